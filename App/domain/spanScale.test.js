import fc from 'fast-check';
import { createSpanScale } from './spanScale.js';

test('getYear inverts getFraction for every year of the span', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(-3160, -1000, -551),
      fc.integer({ min: -3160, max: 1949 }),
      (startYear, year) => {
        fc.pre(year >= startYear && year !== 0);
        const scale = createSpanScale(startYear, 1949);
        expect(scale.getYear(scale.getFraction(year))).toBe(year);
      },
    ),
    { seed: 750 },
  );
});

test('a drag past either end stays in the span', () => {
  const scale = createSpanScale(-3160, 1949);
  expect([scale.getYear(-0.2), scale.getYear(1.2)]).toEqual([-3160, 1949]);
});
