/** Returns a `prepare` step that scrolls the heading with the message `key` to just below the header. */
export const scrollToHeading =
  key =>
  ({ page, t }) =>
    page.getByRole('heading', { name: t(key), exact: true }).evaluate(heading => {
      heading.style.scrollMarginTop = '72px';
      heading.scrollIntoView();
    });

const LONG_TRAIL = Array.from({ length: 50 }, (_, index) => (index % 2 === 0 ? 'li_bai' : 'du_fu'));

export const SCENES = [
  { name: 'figure-top', path: '/figure/li_bai?trail=du_fu' },
  { name: 'figure-relations', path: '/figure/li_bai', prepare: scrollToHeading('figure:relations.title') },
  {
    name: 'figure-many-relations',
    path: '/figure/cao_cao',
    prepare: scrollToHeading('figure:relations.title'),
  },
  { name: 'figure-events', path: '/figure/tang_xuanzong', prepare: scrollToHeading('figure:events') },
  {
    name: 'figure-contemporaries',
    path: '/figure/li_bai',
    prepare: scrollToHeading('figure:contemporaries.title'),
  },
  { name: 'figure-facts', path: '/figure/li_bai', prepare: scrollToHeading('figure:facts') },
  { name: 'figure-long-trail', path: `/figure/meng_haoran?trail=${LONG_TRAIL}` },
  { name: 'figure-estimated', path: '/figure/homer' },
  // Without a snapshot these two show the not-found page.
  { name: 'figure-sparse', path: '/figure/Q598059' },
  { name: 'figure-long-name', path: '/figure/Q701085' },
  { name: 'figure-not-found', path: '/figure/nobody' },
];
