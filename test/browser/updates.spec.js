import { UPDATED_FIGURE } from '../../dev/host/publishDevRelease.js';
import { expect, test } from './fixtures.js';

async function openSettings(page) {
  await page.goto('/settings');
  return Number((await page.getByText(/^Data version/).textContent()).match(/\d+/)[0]);
}

const checkForUpdates = page => page.getByRole('button', { name: 'Check for updates' }).click();

test('acceptance 12: an update raises the data version and shows the changed text', async ({ page }) => {
  const version = await openSettings(page);
  await checkForUpdates(page);
  await expect(page.getByText(`Data version ${version + 1}`)).toBeVisible();
  await page.getByRole('button', { name: 'Li Bai' }).click();
  await expect(page.getByText(UPDATED_FIGURE.summaries.en)).toBeVisible();
});

test('a timeline that was already open shows the update', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await checkForUpdates(page);
  await expect(page.getByText(/^Updated to version/)).toBeVisible();
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(page.locator('#figure-li_bai')).toContainText(UPDATED_FIGURE.summaries.en);
});

test('an offline check says "Offline – try later"', async ({ page, context }) => {
  await openSettings(page);
  await context.setOffline(true);
  await checkForUpdates(page);
  await expect(page.getByText('Offline – try later')).toBeVisible();
});

test("a captive portal's page keeps the installed version", async ({ page }) => {
  await page.route('**/delta-*', route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' }),
  );
  const version = await openSettings(page);
  await checkForUpdates(page);
  await expect(page.getByText(`The update failed. You still have version ${version}.`)).toBeVisible();
});
