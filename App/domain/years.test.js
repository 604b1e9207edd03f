import fc from 'fast-check';
import {
  addYears,
  countYearsBetween,
  getAge,
  getBucketIndex,
  getBucketRange,
  getEstimateReason,
  getLifespan,
  getPositionYear,
} from './years.js';

const SEED = { seed: 221 };
const anyYear = fc.integer({ min: -3200, max: 1949 }).filter(year => year !== 0);
const createDate = (year, precision = 'year') => ({ year, precision });

test('the year after 1 BCE is 1 CE', () => {
  expect(addYears(-1, 1)).toBe(1);
});

test('63 BCE and 14 CE are 76 years apart', () => {
  expect(countYearsBetween(-63, 14)).toBe(76);
});

test('countYearsBetween inverts addYears', () => {
  fc.assert(
    fc.property(anyYear, fc.integer({ min: -500, max: 500 }), (year, yearCount) => {
      expect(countYearsBetween(year, addYears(year, yearCount))).toBe(yearCount);
    }),
    SEED,
  );
});

test('every year lies in the range of its bucket', () => {
  fc.assert(
    fc.property(anyYear, fc.constantFrom(1, 5, 10, 25, 100), (year, bucketSize) => {
      const { startYear, endYear } = getBucketRange(getBucketIndex(year, bucketSize), bucketSize);
      return startYear <= year && year <= endYear && startYear !== 0 && endYear !== 0;
    }),
    SEED,
  );
});

test('a death in 30 with no birth is positioned at 31 BCE', () => {
  expect(getPositionYear({ birth: null, death: createDate(30) })).toBe(-31);
});

test('an undated figure is positioned 30 years before its floruit', () => {
  expect(getPositionYear({ birth: null, death: null, floruitYear: 750 })).toBe(720);
});

test('a life with no recorded death ends after 60 years', () => {
  expect(getLifespan({ birth: createDate(700), death: null })).toEqual({ startYear: 700, endYear: 760 });
});

test('a birth known to the century is an estimate', () => {
  expect(getEstimateReason({ birth: createDate(650, 'century'), death: createDate(700) })).toBe(
    'approximateDates',
  );
});

test('a birth known to the century gives no age', () => {
  expect(getAge({ birth: createDate(650, 'century'), death: createDate(700) }, 690)).toBeNull();
});

test('an undated summary lives 60 years from its position', () => {
  expect(getLifespan({ birth: null, death: null, positionYear: -780 })).toEqual({
    startYear: -780,
    endYear: -720,
  });
});
