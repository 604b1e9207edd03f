const checkForUpdates = ({ page, t }) =>
  page.getByRole('button', { name: t('settings:update.check') }).click();

export const SCENES = [
  { name: 'settings-main', path: '/settings' },
  {
    name: 'settings-updated',
    path: '/settings',
    async prepare({ page, t }) {
      await checkForUpdates({ page, t });
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'settings-offline',
    path: '/settings',
    async prepare({ page, t }) {
      await page.context().setOffline(true);
      await checkForUpdates({ page, t });
    },
  },
  { name: 'settings-about', path: '/settings/about' },
  { name: 'settings-credits', path: '/settings/credits' },
];
