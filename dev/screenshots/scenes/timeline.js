const clickButton = (page, name) =>
  page.getByRole('button', { name }).filter({ visible: true }).first().click();

async function zoom(page, label, stepCount) {
  for (let step = 0; step < stepCount; step++) await clickButton(page, label);
}

export const SCENES = [
  { name: 'timeline-china', path: '/' },
  { name: 'timeline-all', path: '/timeline?year=-63&civilization=all' },
  { name: 'timeline-world', path: '/timeline?year=1450&civilization=world' },
  { name: 'timeline-concurrent', path: '/timeline?year=1140' },
  {
    name: 'timeline-widest',
    path: '/timeline?year=-260',
    prepare: ({ page, t }) => zoom(page, t('timeline:zoomOut'), 3),
  },
  {
    name: 'timeline-closest',
    path: '/timeline?year=1893',
    prepare: ({ page, t }) => zoom(page, t('timeline:zoomIn'), 2),
  },
  { name: 'timeline-end', path: '/timeline?year=1930' },
  {
    name: 'timeline-readout',
    path: '/',
    prepare: ({ page, t }) => clickButton(page, t('density:readDecade', { range: '700–709' })),
  },
  {
    name: 'timeline-periods',
    path: '/',
    prepare: ({ page, t }) => clickButton(page, t('timeline:choosePeriodFrom', { names: '' })),
  },
  { name: 'timeline-year', path: '/', prepare: ({ page }) => page.getByTestId('slider-year').click() },
  { name: 'timeline-pane', path: '/', prepare: ({ page }) => page.locator('#figure-li_bai').click() },
  { name: 'note-top', path: '/', prepare: ({ page, t }) => clickButton(page, t('density:button')) },
  {
    name: 'note-bottom',
    path: '/',
    async prepare({ page, t }) {
      await clickButton(page, t('density:button'));
      await page.getByText(t('density:reading.selection.title')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'era-nearby', path: '/era/710' },
  {
    name: 'era-alive',
    path: '/era/755',
    prepare: ({ page, t }) => page.getByRole('radio', { name: t('timeline:era.alive') }).click(),
  },
  { name: 'era-empty', path: '/era/-2000' },
  { name: 'era-range', path: '/years/720/729' },
];
