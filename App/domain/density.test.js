import fc from 'fast-check';
import { anyYear, anyYearCounts, createYearCount } from '../../test/yearCounts.js';
import {
  countByDecade,
  createDensitySeries,
  getDecadeReadout,
  getDensityAt,
  getFullestDecade,
  smoothDecadeCounts,
  summarizeRecords,
} from './density.js';
import { toOrdinal } from './years.js';

const SEED = { seed: 755 };
const sumCounts = counts => [...counts.values()].reduce((sum, count) => sum + count, 0);

test('smoothing neither invents nor loses figures', () => {
  fc.assert(
    fc.property(anyYearCounts, yearCounts => {
      const decadeCounts = countByDecade(yearCounts, 'china');
      expect(sumCounts(smoothDecadeCounts(decadeCounts))).toBeCloseTo(sumCounts(decadeCounts));
    }),
    SEED,
  );
});

test('the curve is above zero exactly in the decades that have records', () => {
  fc.assert(
    fc.property(anyYearCounts, anyYear, (yearCounts, year) => {
      const series = createDensitySeries(yearCounts, 'china');
      expect(series[0].getLevel(toOrdinal(year) + 0.5) > 0).toBe(
        getDecadeReadout(series, year).figureCount > 0,
      );
    }),
    SEED,
  );
});

test('every level is between 0 and 1', () => {
  fc.assert(
    fc.property(anyYearCounts, anyYear, (yearCounts, year) =>
      createDensitySeries(yearCounts, 'all').every(
        ({ getLevel }) => getLevel(year) >= 0 && getLevel(year) <= 1,
      ),
    ),
    SEED,
  );
});

test('the curve has no step at the start of any year, 1 CE included', () => {
  fc.assert(
    fc.property(anyYearCounts, yearCounts => {
      const smoothedCounts = smoothDecadeCounts(countByDecade(yearCounts, 'china'));
      const positions = Array.from({ length: 81 }, (_, index) => index - 40);
      return positions.every(
        position =>
          Math.abs(getDensityAt(smoothedCounts, position) - getDensityAt(smoothedCounts, position - 1e-7)) <
          0.001,
      );
    }),
    SEED,
  );
});

test('1 BCE and 1 CE are in different decades, and neither has a year 0', () => {
  const series = createDensitySeries([createYearCount(-1), createYearCount(1, { tier3Count: 2 })], 'china');
  expect([getDecadeReadout(series, -1), getDecadeReadout(series, 1)]).toMatchObject([
    { startYear: -10, endYear: -1, figureCount: 1 },
    { startYear: 1, endYear: 9, figureCount: 2 },
  ]);
});

test('a decade of 10 figures keeps a fifth of the height of one with 1,250', () => {
  const [series] = createDensitySeries(
    [createYearCount(705, { tier3Count: 10 }), createYearCount(1895, { tier3Count: 1250 })],
    'china',
  );
  expect(series.getLevel(705)).toBeCloseTo(0.2);
});

test('the fullest decade of the All view counts both civilizations', () => {
  const yearCounts = [
    createYearCount(700, { tier3Count: 3 }),
    createYearCount(900, { tier3Count: 2 }),
    createYearCount(905, { tier3Count: 2, civilization: 'world' }),
  ];
  expect(getFullestDecade(createDensitySeries(yearCounts, 'all'))).toMatchObject({
    startYear: 900,
    figureCount: 4,
  });
});

test('the summary counts only the chosen civilization', () => {
  const yearCounts = [
    createYearCount(700, { femaleCount: 1 }),
    createYearCount(700, { civilization: 'world' }),
  ];
  expect(summarizeRecords(yearCounts, 'china')).toMatchObject({ figureCount: 1, femaleCount: 1 });
});
