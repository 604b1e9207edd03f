import fc from 'fast-check';
import { pickFigure, sampleFigures } from './weightedPick.js';

const OPTIONS = { seed: 1 };
const createFigures = tiers => tiers.map((tier, index) => ({ id: `figure_${index}`, tier }));
const figureLists = minLength => fc.array(fc.integer({ min: 1, max: 3 }), { minLength }).map(createFigures);
const randomValues = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });

test('a pick is one of the figures', () => {
  const property = fc.property(figureLists(1), randomValues, (figures, value) => {
    expect(figures).toContain(pickFigure(figures, () => value));
  });
  fc.assert(property, OPTIONS);
});

test('a pick is never the excluded figure when another exists', () => {
  const property = fc.property(figureLists(2), fc.nat(), randomValues, (figures, index, value) => {
    const excludedId = figures[index % figures.length].id;
    expect(pickFigure(figures, () => value, excludedId).id).not.toBe(excludedId);
  });
  fc.assert(property, OPTIONS);
});

test('a sole figure is picked even when it is excluded', () => {
  const [figure] = createFigures([2]);
  expect(pickFigure([figure], () => 0.5, figure.id)).toBe(figure);
});

test('an empty list has no pick', () => {
  expect(pickFigure([], () => 0.5)).toBeNull();
});

test('tiers 1, 2 and 3 are picked in the ratio 40:4:1', () => {
  const figures = createFigures([1, 2, 3]);
  const picks = Array.from({ length: 45 }, (_, index) => pickFigure(figures, () => (index + 0.5) / 45));
  expect(figures.map(figure => picks.filter(pick => pick === figure).length)).toEqual([40, 4, 1]);
});

test('a sample has no duplicate and is as large as count and the list allow', () => {
  const randomStreams = fc.infiniteStream(randomValues);
  const property = fc.property(figureLists(0), fc.nat(20), randomStreams, (figures, count, stream) => {
    const sample = sampleFigures(figures, count, () => stream.next().value);
    expect(new Set(sample).size).toBe(Math.min(count, figures.length));
  });
  fc.assert(property, OPTIONS);
});

test('with equal random values, a sample prefers the higher tiers', () => {
  const sample = sampleFigures(createFigures([3, 1, 2]), 2, () => 0.5);
  expect(sample.map(figure => figure.tier)).toEqual([1, 2]);
});
