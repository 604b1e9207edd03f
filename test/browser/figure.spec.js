import { expect, filterVisible, test } from './fixtures.js';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const getBreadcrumbItems = page => filterVisible(page.getByTestId('breadcrumb-item'));
const followRelation = (page, name) =>
  page.getByTestId('relation-diagram').getByRole('button', { name }).click();

test('acceptance 6: a ruler–minister relation opens the minister with a breadcrumb of two', async ({
  page,
}) => {
  await page.goto('/figure/liu_bei');
  await page
    .getByTestId('relations-ruler_minister')
    .getByRole('button', { name: /Zhuge Liang/ })
    .click();
  await expect(getHeading(page, 'Zhuge Liang')).toBeVisible();
  await expect(getBreadcrumbItems(page)).toHaveText(['Liu Bei', 'Zhuge Liang']);
});

test('a breadcrumb item goes back after a reload', async ({ page }) => {
  await page.goto('/figure/du_fu');
  await followRelation(page, /Li Bai/);
  await followRelation(page, /Meng Haoran/);
  await expect(page).toHaveURL(/meng_haoran/);
  await page.reload();
  await page.getByRole('button', { name: 'Back to Li Bai' }).click();
  await expect(getBreadcrumbItems(page)).toHaveText(['Du Fu', 'Li Bai']);
});

test('a trail of 50 shows both its ends and returns to the first figure', async ({ page }) => {
  test.slow();
  await page.goto('/figure/du_fu');
  for (let step = 1; step < 50; step++) await followRelation(page, step % 2 === 1 ? /Li Bai/ : /Du Fu/);
  const items = getBreadcrumbItems(page);
  await expect(items).toHaveCount(50);
  await expect(items.last()).toBeInViewport();
  await items.first().click();
  await expect(page).toHaveURL(/figure\/du_fu$/);
});

test('"Show on timeline" brings the card into view', async ({ page }) => {
  await page.goto('/figure/augustus');
  await page.getByRole('button', { name: 'Show on timeline' }).click();
  await expect(page.locator('#figure-augustus')).toBeInViewport();
});

test.describe('in the detail pane', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('going back restores the scroll offset', async ({ page }) => {
    await page.goto('/figure/du_fu');
    await followRelation(page, /Li Bai/);
    await expect(getHeading(page, 'Li Bai')).toBeInViewport();
    await page.getByRole('button', { name: 'Back to Du Fu' }).click();
    await expect(getHeading(page, 'Du Fu')).not.toBeInViewport();
    await expect(page.getByTestId('relation-diagram')).toBeInViewport();
  });
});
