import { expect, filterVisible, setSwitch, test } from './fixtures.js';

// The host renders a sample set on its first request.
const expectWithHostTimeout = expect.configure({ timeout: 90_000 });

const getButton = (page, action) => page.getByRole('button', { name: `${action}: Blue and White` });
const getInUseMark = page => filterVisible(page.getByLabel('In use: Blue and White'));

async function buySet(page, switches = {}) {
  await page.goto('/gallery');
  for (const [name, value] of Object.entries(switches)) await setSwitch(page, name, value);
  await getButton(page, 'Buy for ¥12.00').click();
}

async function installSet(page) {
  await buySet(page);
  await expectWithHostTimeout(getInUseMark(page)).toBeVisible();
}

/** Resolves to whether the first image in `locator` is decoded at full size and mostly blue, as porcelain is. */
function showsPorcelain(locator) {
  return locator
    .locator('img')
    .first()
    .evaluate(async image => {
      await image.decode();
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, 1, 1);
      const [red, , blue] = context.getImageData(0, 0, 1, 1).data;
      return image.src.startsWith('blob:') && image.naturalWidth === 768 && blue > red;
    });
}

test('acceptance 10: a bought set shows offline, with the AI label', async ({ page, context }) => {
  await installSet(page);
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await page.locator('#figure-li_bai').click();
  const figurePage = page.getByTestId('figure-page');
  await expect(figurePage.getByText('AI illustration · not a historical likeness')).toBeVisible();
  expect(await showsPorcelain(figurePage)).toBe(true);
});

test('a set survives a relaunch without the host', async ({ page }) => {
  await installSet(page);
  await page.route('**/sets/*', route => route.abort());
  await page.goto('/poster/wu_zetian');
  expect(await showsPorcelain(page.getByTestId('poster'))).toBe(true);
});

test('a figure that the set lacks shows in the free style', async ({ page }) => {
  await installSet(page);
  await page.goto('/poster/du_fu');
  await expect(page.getByTestId('poster').locator('img')).toHaveAttribute('src', '/portraits/du_fu.webp');
});

test('a cancelled purchase changes nothing', async ({ page }) => {
  await buySet(page, { purchase: 'cancelled' });
  await page.reload();
  await expect(getButton(page, 'Buy for ¥12.00')).toBeVisible();
});

for (const [name, value, normalValue, expectedText] of [
  ['download', 'truncated', 'normal', 'Download failed: damaged file'],
  ['download', 'corrupt', 'normal', 'Download failed: damaged file'],
  ['storage', 'full', 'available', 'Download failed: 200 MB of free space needed'],
]) {
  test(`with ${name} ${value}, the download fails and a retry needs no store`, async ({ page }) => {
    await buySet(page, { [name]: value });
    await expectWithHostTimeout(page.getByText(expectedText)).toBeVisible();
    await setSwitch(page, name, normalValue);
    await setSwitch(page, 'purchase', 'unavailable');
    await getButton(page, 'Retry download').click();
    await expectWithHostTimeout(getButton(page, 'Use')).toBeVisible();
  });
}

test('an offline download says "Offline – try later"', async ({ page, context }) => {
  await page.goto('/gallery');
  await getButton(page, 'Buy for ¥12.00').waitFor();
  await context.setOffline(true);
  await getButton(page, 'Buy for ¥12.00').click();
  await expect(page.getByText('Offline – try later')).toBeVisible();
});

test('a relaunch during a download offers a retry', async ({ page }) => {
  await buySet(page, { download: 'stalled' });
  await expectWithHostTimeout(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '40');
  await page.reload();
  await expect(getButton(page, 'Retry download')).toBeVisible();
});

test('after a reinstall, "Restore purchases" brings the set back', async ({ page }) => {
  await installSet(page);
  await page.evaluate(() => localStorage.removeItem('styleSets'));
  await page.reload();
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await getButton(page, 'Download').click();
  await expect(getButton(page, 'Use')).toBeVisible();
});
