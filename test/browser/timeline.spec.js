import { ASSETS_DIRECTORY, DATABASE_FILE_NAME } from '../../api/dataset/paths.js';
import { openDatabase } from '../../api/dataset/loadSqlite.js';
import { createDataStore } from '../../App/data/dataStore.js';
import { expect, filterVisible, test } from './fixtures.js';

let reader;
test.beforeAll(async () => {
  reader = createDataStore(await openDatabase(`${ASSETS_DIRECTORY}/${DATABASE_FILE_NAME}`)).getReader('en');
});

const getSliderYear = async page => Number(await page.getByTestId('slider-year').textContent());

async function listCardFigures(container) {
  const cards = filterVisible(container.getByTestId('figure-card'));
  await cards.first().waitFor();
  const ids = await cards.evaluateAll(elements => elements.map(element => element.id.replace('figure-', '')));
  return reader.listFiguresByIds(ids);
}

/** Drags the slider's thumb until it shows `year`, halving the distance as a finger would. */
async function dragSliderTo(page, year) {
  const { x, y, width, height } = await page.getByTestId('year-slider').boundingBox();
  let [low, high] = [x, x + width];
  await page.mouse.move(x + 40, y + height / 2);
  await page.mouse.down();
  for (let step = 0; step < 20 && (await getSliderYear(page)) !== year; step++) {
    const middle = (low + high) / 2;
    await page.mouse.move(middle, y + height / 2, { steps: 2 });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    if ((await getSliderYear(page)) > year) high = middle;
    else low = middle;
  }
  await page.mouse.up();
}

async function pinchApart(page, focalY) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, spread) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spread ? [-spread, spread].map((offset, id) => ({ id, x: 220 + offset, y: focalY })) : [],
    });
  await sendTouch('touchStart', 50);
  for (let spread = 55; spread <= 110; spread += 5) await sendTouch('touchMove', spread);
  await sendTouch('touchEnd');
}

test('acceptance 2: All shows a Roman of the 1st century beside Han figures', async ({ page }) => {
  await page.goto('/timeline?year=37');
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(page.locator('#figure-nero')).toBeInViewport();
  expect((await listCardFigures(page)).map(figure => figure.polityId)).toContain('eastern_han');
});

test('acceptance 3: dragging the slider to 750 shows only cards of 725 to 775', async ({ page }) => {
  await page.goto('/');
  await dragSliderTo(page, 750);
  await expect(page.getByTestId('era-slice').getByText(/725–775/)).toBeVisible();
  const years = (await listCardFigures(page)).map(figure => figure.positionYear);
  expect(years.filter(year => year < 725 || year > 775)).toEqual([]);
});

test('acceptance 4: a traditional courtesy name finds the simplified figure', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('雲長');
  await expect(page.getByTestId('search-result').first()).toContainText(/Guan Yu.*courtesy name云长/);
});

test('acceptance 5: an undated figure is marked on its page and on its card', async ({ page }) => {
  await page.goto('/figure/ning_qi');
  await expect(page.getByTestId('figure-years')).toContainText('est.');
  await page.getByRole('button', { name: 'Show on timeline' }).click();
  await expect(page.locator('#figure-ning_qi')).toContainText('est.');
  await expect(page.locator('#figure-ning_qi')).toHaveCSS('border-style', 'dashed');
});

test('a jump from Zhou to 1911 lands there with cards drawn', async ({ page }) => {
  await page.goto('/timeline?year=-800');
  await page.getByTestId('slider-year').click();
  await page.getByLabel('Year', { exact: true }).fill('１９１１');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('slider-year')).toHaveText('1911');
  await expect(page.getByTestId('figure-card').first()).toBeInViewport();
});

test('scrolling moves the year', async ({ page }) => {
  await page.goto('/');
  await page.locator('#figure-li_bai').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await getSliderYear(page)).toBeGreaterThan(740);
  }).toPass();
});

test('going back from the era slice lands on its year', async ({ page }) => {
  await page.goto('/era/1037');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.locator('#figure-su_shi')).toBeInViewport();
});

test('rotating a tablet keeps the year in view', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await page.goto('/timeline?year=1037');
  await expect(page.locator('#figure-su_shi')).toBeInViewport();
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.locator('#figure-su_shi')).toBeInViewport();
});

test('a wide window opens a figure beside the timeline', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await page.goto('/');
  await page.locator('#figure-li_bai').click();
  await page.locator('#figure-du_fu').click();
  await expect(page.getByTestId('detail-pane').getByRole('heading', { name: 'Du Fu' })).toBeVisible();
});

test.describe('with touch', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms in and keeps the year under the fingers', async ({ page }) => {
    await page.goto('/');
    const yearLabel = page.getByTestId('timeline-list').getByText('710', { exact: true });
    const { y } = await yearLabel.boundingBox();
    await pinchApart(page, y);
    await expect(page.getByText('10 yr')).toBeHidden();
    expect(Math.abs((await yearLabel.boundingBox()).y - y)).toBeLessThan(30);
  });
});
