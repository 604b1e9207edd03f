import sharp from 'sharp';
import { expect, setSwitch, test } from './fixtures.js';

const CAPTURE_WIDTH = 1200;

/** Presses `buttonName`, and resolves to the file that the preview's stand-in downloads. */
async function exportPoster(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName, exact: true }).click(),
  ]);
  return download;
}

test('acceptance 11: a denied photo permission is explained, and Share still works', async ({ page }) => {
  await page.goto('/poster/li_bai');
  await setSwitch(page, 'photoPermission', 'denied');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Qianqiu cannot add to your photos')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  expect((await exportPoster(page, 'Share')).suggestedFilename()).toBe('qianqiu-li_bai.jpg');
});

test('a small screen saves the poster at full size', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/poster/li_bai');
  const download = await exportPoster(page, 'Save');
  expect(await sharp(await download.path()).metadata()).toMatchObject({
    format: 'jpeg',
    width: CAPTURE_WIDTH,
  });
});

test('the saved image holds the label', async ({ page }) => {
  await page.goto('/poster/li_bai');
  const captureImage = async () =>
    sharp(await (await exportPoster(page, 'Share')).path())
      .raw()
      .toBuffer();
  const labelledImage = await captureImage();
  expect((await captureImage()).equals(labelledImage)).toBe(true);
  await page
    .getByTestId('poster')
    .getByText('AI illustration · not a historical likeness')
    .evaluate(label => (label.style.visibility = 'hidden'));
  expect((await captureImage()).equals(labelledImage)).toBe(false);
});

test('a long English name stays inside the poster', async ({ page }) => {
  await page.goto('/poster/wei_xiaowendi');
  const poster = page.getByTestId('poster');
  const name = poster.getByText('Emperor Xiaowen of Northern Wei');
  await expect(name).toBeVisible();
  const listOverflows = element => [
    element.scrollWidth > element.clientWidth,
    element.scrollHeight > element.clientHeight,
  ];
  expect(await poster.evaluate(listOverflows)).toEqual([false, false]);
});
