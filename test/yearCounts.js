import fc from 'fast-check';

/** A row of `listYearCounts`. */
export const createYearCount = (year, overrides) => ({
  year,
  civilization: 'china',
  tier1Count: 0,
  tier2Count: 0,
  tier3Count: 1,
  estimatedCount: 0,
  femaleCount: 0,
  maleCount: 0,
  ...overrides,
});

export const anyYear = fc.integer({ min: -400, max: 400 }).filter(year => year !== 0);

export const anyYearCounts = fc.array(
  fc
    .tuple(
      anyYear,
      fc.record({
        civilization: fc.constantFrom('china', 'world'),
        tier1Count: fc.nat(4),
        tier2Count: fc.nat(30),
        tier3Count: fc.integer({ min: 1, max: 400 }),
      }),
    )
    .map(([year, counts]) => createYearCount(year, counts)),
  { minLength: 1, maxLength: 40 },
);
