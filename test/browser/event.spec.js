import { expect, test } from './fixtures.js';

const showOnTimeline = page => page.getByRole('button', { name: 'Show on timeline' }).click();
const getHighlightedMarker = page =>
  page.getByTestId('event-marker').and(page.locator('[aria-selected="true"]'));

test('acceptance 7: "Show on timeline" scrolls to the year and highlights the marker', async ({ page }) => {
  await page.goto('/event/battle_of_red_cliffs');
  await showOnTimeline(page);
  await expect(getHighlightedMarker(page)).toHaveText(/208.*Red Cliffs/);
  await expect(getHighlightedMarker(page)).toBeInViewport();
});

test('"Show on timeline" widens the civilization for a world event', async ({ page }) => {
  await page.goto('/event/magna_carta');
  await showOnTimeline(page);
  await expect(getHighlightedMarker(page)).toHaveText(/Magna Carta/);
  await expect(getHighlightedMarker(page)).toBeInViewport();
});

test('a timeline marker opens its event page', async ({ page }) => {
  await page.goto('/timeline?year=755');
  await page.getByRole('button', { name: /An Lushan Rebellion/ }).click();
  await expect(page.getByRole('heading', { name: 'An Lushan Rebellion' })).toBeVisible();
});
