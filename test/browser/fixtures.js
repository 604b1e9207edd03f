import { test as base, expect } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails on any uncaught error or console error of the app. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      const isNetworkFailure = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isNetworkFailure) errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Screens below the top one stay in the page, hidden; this narrows a locator to what the user sees. */
export const filterVisible = locator => locator.filter({ visible: true });

/** Sets a dev switch (see dev/browser/switches.js) on a loaded page. */
export const setSwitch = (page, name, value) =>
  page.evaluate(([key, item]) => localStorage.setItem(key, item), [`switch.${name}`, value]);
