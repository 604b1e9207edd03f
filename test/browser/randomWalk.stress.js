import fc from 'fast-check';
import { expect, test } from './fixtures.js';

const TAPS_PER_LEG = 500;
const LEG_COUNT = 4;
const MAX_HEAP_GROWTH = 1.5;
// A walk that only goes deeper would measure the back stack, so a share of the taps leave the screen.
const BACK_SHARE = 0.2;

/**
 * Runs in the page. Taps one reachable control for each pair of `randomValues`, and returns the faults that it saw:
 * an error screen, a control with no accessible name, or a message key in place of its text.
 */
async function tapRandomly({ randomValues, backShare }) {
  const faults = new Set();
  const backPattern = /^(Back|Close|返回|关闭|關閉)$/;
  const errorPattern = /This page did not open|这一页没能打开|這一頁沒能開啟|\bNaN\b|\bundefined\b|\{\{/;
  const keyPattern = /^[a-z]+([A-Z][a-z]+)*([.:][a-zA-Z]+)+$/m;
  const getName = element => element.getAttribute('aria-label') ?? element.textContent;

  function isReachable(element) {
    const { left, top, width, height } = element.getBoundingClientRect();
    return width > 0 && element.contains(document.elementFromPoint(left + width / 2, top + height / 2));
  }

  for (const [kindValue, indexValue] of randomValues) {
    const controls = [...document.querySelectorAll('[role=button], [role=tab], [role=radio]')].filter(
      isReachable,
    );
    const backControls = controls.filter(control => backPattern.test(getName(control)));
    const candidates = kindValue < backShare && backControls.length > 0 ? backControls : controls;
    if (controls.some(control => getName(control).trim() === ''))
      faults.add(`Unnamed control at ${location.pathname}`);
    candidates[Math.floor(indexValue * candidates.length)]?.click();
    await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));

    const text = document.body.innerText;
    const match = text.match(errorPattern) ?? text.match(keyPattern);
    if (match) faults.add(`"${match[0]}" at ${location.pathname}`);
  }
  return [...faults];
}

function createRandomValues(seed) {
  const anyFraction = fc.noBias(fc.nat(9999)).map(value => value / 10000);
  return fc.sample(fc.tuple(anyFraction, anyFraction), { seed, numRuns: TAPS_PER_LEG });
}

test('2,000 seeded random taps cause no error and no steady memory growth', async ({ page }) => {
  test.setTimeout(1_500_000);
  const session = await page.context().newCDPSession(page);
  await page.goto('/');
  await page.getByTestId('figure-card').first().waitFor();

  const heapSizes = [];
  for (let leg = 0; leg < LEG_COUNT; leg++) {
    expect(
      await page.evaluate(tapRandomly, { randomValues: createRandomValues(leg), backShare: BACK_SHARE }),
    ).toEqual([]);
    await session.send('HeapProfiler.collectGarbage');
    heapSizes.push((await session.send('Runtime.getHeapUsage')).usedSize);
  }

  console.log(
    `Heap after each ${TAPS_PER_LEG} taps: ${heapSizes.map(size => (size / 1e6).toFixed(1)).join(', ')} MB`,
  );
  // A leg can end on a heavy screen, so growth is steady only when both of the last two legs show it.
  expect(Math.min(...heapSizes.slice(-2))).toBeLessThan(heapSizes[0] * MAX_HEAP_GROWTH);
});
