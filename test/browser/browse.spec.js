import { openDatabase } from '../../api/dataset/loadSqlite.js';
import { ASSETS_DIRECTORY, DATABASE_FILE_NAME } from '../../api/dataset/paths.js';
import { createDataStore } from '../../App/data/dataStore.js';
import { expect, filterVisible, test } from './fixtures.js';

/** Returns the inline styles of the ball's nodes, which hold their positions. */
const readBallStyles = page =>
  page.getByTestId('name-ball').evaluate(ball => [...ball.children].map(node => node.style.cssText).join());

async function waitForFrames(page, frameCount) {
  for (let index = 0; index < frameCount; index++)
    await page.evaluate(() => new Promise(requestAnimationFrame));
}

async function openBrowse(page) {
  await page.goto('/browse');
  await page.getByTestId('name-ball').waitFor();
  await waitForFrames(page, 5);
}

async function expectBallStill(page) {
  await waitForFrames(page, 5);
  const initialStyles = await readBallStyles(page);
  await waitForFrames(page, 10);
  expect(await readBallStyles(page)).toBe(initialStyles);
}

test('the name ball rotates by itself', async ({ page }) => {
  await openBrowse(page);
  const initialStyles = await readBallStyles(page);
  await expect.poll(() => readBallStyles(page)).not.toBe(initialStyles);
});

test('the name ball stops while another tab is shown', async ({ page }) => {
  await openBrowse(page);
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expectBallStill(page);
});

test.describe('under reduced motion', () => {
  test.beforeEach(async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openBrowse(page);
  });

  test('the name ball is still', ({ page }) => expectBallStill(page));

  test('a drag rotates the name ball', async ({ page }) => {
    const initialStyles = await readBallStyles(page);
    const { x, y, height } = await page.getByTestId('name-ball').boundingBox();
    await page.mouse.move(x + 40, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 160, y + height / 2, { steps: 8 });
    await page.mouse.up();
    await expect.poll(() => readBallStyles(page)).not.toBe(initialStyles);
  });

  test('a tap on a name picks that figure', async ({ page }) => {
    const frontNode = page
      .getByTestId('name-ball')
      .locator('> [style*="opacity: 1;"]', { hasText: /./ })
      .first();
    const name = await frontNode.textContent();
    // The gesture belongs to the ball, so it does not matter if a name on the far side overlaps this one.
    await frontNode.click({ force: true });
    await expect(page.getByTestId('picked-name')).toHaveText(name);
  });
});

test('a re-roll never repeats the last pick', async ({ page }) => {
  await page.goto('/browse?polityId=carthage');
  const pickedName = page.getByTestId('picked-name');
  for (let roll = 0; roll < 12; roll++) {
    const previousName = await pickedName.textContent();
    await page.getByRole('button', { name: 'Re-roll' }).click();
    await expect(pickedName).not.toHaveText(previousName);
  }
});

test('scrolling the full list loads its further pages', async ({ page }) => {
  const dataStore = createDataStore(await openDatabase(`${ASSETS_DIRECTORY}/${DATABASE_FILE_NAME}`));
  const [expected] = dataStore.getReader('en').listBrowseFigures({ limit: 1, offset: 150 });
  await page.goto('/figures');
  const rows = page.getByTestId('figure-row');
  await rows.first().hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 500);
        return rows.getByText(expected.name, { exact: true }).count();
      },
      { intervals: [100] },
    )
    .toBeGreaterThan(0);
});

test('the 100 most influential has 100 figures', async ({ page }) => {
  await page.goto('/browse');
  await page.getByRole('button', { name: 'The 100 Most Influential, 100 figures' }).click();
  await expect(filterVisible(page.getByTestId('figure-row')).first()).toContainText('Hammurabi');
});

test('an event of the chronological list opens its page', async ({ page }) => {
  await page.goto('/events?civilization=world');
  await page.getByTestId('event-row').first().click();
  await expect(page).toHaveURL(/\/event\/\w+/);
});

test('on a wide tablet a figure opens beside its collection', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await page.goto('/collection/eight_masters');
  await page.getByTestId('figure-row').filter({ hasText: 'Han Yu' }).first().click();
  await expect(page.getByTestId('detail-pane')).toContainText('Han Yu');
  await expect(page.getByRole('heading', { name: 'Eight Masters of Tang and Song' })).toBeVisible();
});
