import { setSwitch } from '../../../test/browser/fixtures.js';

const SET_TIMEOUT_MS = 90_000;

function locateAction({ page, t }, actionKey, styleId) {
  const action = t(`gallery:${actionKey}`, { price: '¥12.00' });
  return page
    .getByLabel(t('gallery:actions.labelForSet', { action, name: t(`gallery:styles.${styleId}.name`) }))
    .filter({ visible: true });
}

/** Buys `styleId` with the `download` switch at `downloadFault`, and waits for the action `expectedKey`. */
async function buySet(context, styleId, downloadFault, expectedKey) {
  await setSwitch(context.page, 'download', downloadFault);
  await locateAction(context, 'actions.buy', styleId).click();
  await locateAction(context, expectedKey, styleId).waitFor({ timeout: SET_TIMEOUT_MS });
}

async function disableStore({ page }) {
  await setSwitch(page, 'purchase', 'unavailable');
  await page.reload();
  await page.getByRole('alert').first().waitFor({ state: 'attached' });
}

export const SCENES = [
  { name: 'gallery-main', path: '/gallery' },
  {
    name: 'gallery-downloads',
    path: '/gallery',
    async prepare(context) {
      await buySet(context, 'ink_wash', 'normal', 'status.active');
      await buySet(context, 'line_drawing', 'corrupt', 'actions.retry');
      await buySet(context, 'dunhuang', 'stalled', 'actions.cancel');
    },
  },
  { name: 'gallery-unavailable', path: '/gallery', prepare: disableStore },
  { name: 'gallery-set', path: '/gallery/porcelain' },
  { name: 'gallery-set-free', path: '/gallery/mineral' },
  { name: 'gallery-set-unavailable', path: '/gallery/paper_cut', prepare: disableStore },
  {
    name: 'gallery-set-downloading',
    path: '/gallery/dunhuang',
    prepare: context => buySet(context, 'dunhuang', 'stalled', 'actions.cancel'),
  },
  {
    name: 'gallery-set-offline',
    path: '/gallery/gold_indigo',
    async prepare(context) {
      await context.page.route('**/sets/*', route => route.abort('internetdisconnected'));
      await buySet(context, 'gold_indigo', 'normal', 'actions.retry');
    },
  },
  {
    name: 'gallery-set-removal',
    path: '/gallery/ink_wash',
    async prepare(context) {
      await buySet(context, 'ink_wash', 'normal', 'status.active');
      await context.page.getByRole('button', { name: context.t('gallery:actions.remove') }).click();
    },
  },
];
