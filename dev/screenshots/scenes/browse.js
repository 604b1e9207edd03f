const openPicker = (page, label) => page.getByRole('button', { name: `${label}:` }).click();

export const SCENES = [
  { name: 'browse-home', path: '/browse' },
  { name: 'browse-filtered', path: '/browse?polityId=carthage' },
  { name: 'browse-empty', path: '/browse?polityId=inca&fieldId=strategy' },
  {
    name: 'browse-bottom',
    path: '/browse',
    prepare: ({ page, t }) => page.getByText(t('browse:events.world')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'browse-pane',
    path: '/browse?periodId=tang',
    prepare: ({ page }) => page.getByTestId('picked-figure').click(),
  },
  {
    name: 'picker-dynasty',
    path: '/browse?periodId=qin&fieldId=literature',
    prepare: ({ page, t }) => openPicker(page, t('browse:dynasty.label')),
  },
  {
    name: 'picker-world',
    path: '/browse?civilization=world',
    prepare: ({ page, t }) => openPicker(page, t('browse:dynasty.label')),
  },
  {
    name: 'picker-field',
    path: '/browse?polityId=carthage',
    prepare: ({ page, t }) => openPicker(page, t('browse:field.label')),
  },
  { name: 'list-figures', path: '/figures?periodId=tang&fieldId=literature' },
  { name: 'list-empty', path: '/figures?polityId=inca&fieldId=strategy' },
  { name: 'list-events-china', path: '/events' },
  { name: 'list-events-world', path: '/events?civilization=world' },
  { name: 'collection-all', path: '/collections' },
  { name: 'collection-page', path: '/collection/eight_masters' },
  { name: 'collection-unknown', path: '/collection/unknown' },
];
