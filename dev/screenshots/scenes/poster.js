import { setSwitch } from '../../../test/browser/fixtures.js';

const selectOption =
  key =>
  ({ page, t }) =>
    page.getByRole('radio', { name: t(`poster:${key}`) }).click();

export const SCENES = [
  { name: 'poster-paper', path: '/poster/li_bai' },
  { name: 'poster-ink', path: '/poster/wu_zetian', prepare: selectOption('palette.ink') },
  { name: 'poster-long-name', path: '/poster/wei_xiaowendi', prepare: selectOption('palette.polity') },
  { name: 'poster-monogram', path: '/poster/wei_xiaomingdi' },
  {
    name: 'poster-denied',
    path: '/poster/zhuge_liang',
    async prepare({ page, t }) {
      await setSwitch(page, 'photoPermission', 'denied');
      await page.getByRole('button', { name: t('poster:save') }).click();
      await page.getByText(t('poster:denied.title')).waitFor();
    },
  },
];
