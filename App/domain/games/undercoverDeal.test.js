import fc from 'fast-check';
import { RANDOM_ARBITRARY } from '../../../test/randomArbitrary.js';
import { addYears } from '../years.js';
import { dealFigures, MAX_DRAW_COUNT } from './undercoverDeal.js';

const createCandidate = (id, birthYear, deathYear, overrides) => ({
  id,
  tier: 1,
  periodId: 'han',
  polityId: 'western_han',
  factionId: null,
  birth: { year: birthYear },
  death: { year: deathYear },
  ...overrides,
});
const canDeal = (...candidates) => dealFigures(candidates, () => 0) !== null;

test('every deal is two well-known contemporaries of one period and side', () => {
  const traits = fc.record({
    tier: fc.constantFrom(1, 1, 2),
    periodId: fc.constantFrom('han', 'xin'),
    polityId: fc.constantFrom('western_han', 'western_chu'),
    factionId: fc.constantFrom(null, 'reformers', 'loyalists'),
  });
  const candidatesArbitrary = fc
    .array(fc.tuple(fc.integer({ min: 1, max: 120 }), fc.integer({ min: 5, max: 80 }), traits), {
      minLength: 10,
    })
    .map(rows => rows.map(([year, age, rest], id) => createCandidate(id, year, addYears(year, age), rest)));

  fc.assert(
    fc.property(candidatesArbitrary, RANDOM_ARBITRARY, (candidates, random) => {
      const figures = dealFigures(candidates, random);
      fc.pre(figures !== null);
      const { civilianFigure: first, undercoverFigure: second } = figures;
      const overlap =
        Math.min(first.death.year, second.death.year) - Math.max(first.birth.year, second.birth.year);
      expect(first.id).not.toBe(second.id);
      expect([first.tier, second.tier]).toEqual([1, 1]);
      expect(first.periodId).toBe(second.periodId);
      expect(first.polityId === second.polityId || (first.factionId ?? 'none') === second.factionId).toBe(
        true,
      );
      expect(overlap).toBeGreaterThanOrEqual(10);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an overlap of exactly 10 years is enough', () => {
  expect(canDeal(createCandidate('a', 1, 50), createCandidate('b', 40, 90))).toBe(true);
});

test('an overlap from 5 BCE to 5 CE is 9 years', () => {
  expect(canDeal(createCandidate('a', -50, 5), createCandidate('b', -5, 50))).toBe(false);
});

test('a faction joins figures of different polities', () => {
  const first = createCandidate('a', 1, 50, { factionId: 'reformers' });
  expect(canDeal(first, { ...first, id: 'b', polityId: 'western_chu' })).toBe(true);
});

test('the draw stops after 20 attempts', () => {
  const random = jest.fn(() => 0);
  expect(dealFigures([createCandidate('a', 1, 50)], random)).toBeNull();
  expect(random).toHaveBeenCalledTimes(MAX_DRAW_COUNT);
});

test('an empty dataset gives no deal', () => {
  expect(canDeal()).toBe(false);
});
