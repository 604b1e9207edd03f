// `random` returns a number from 0 up to but excluding 1, like `Math.random`.

const TIER_WEIGHTS = { 1: 40, 2: 4, 3: 1 };

/**
 * Returns a random element of `figures`, weighted toward tier 1, or null when there is none.
 * The figure with `excludedId` is returned only when it is the sole element.
 */
export function pickFigure(figures, random, excludedId) {
  const candidates = figures.length > 1 ? figures.filter(({ id }) => id !== excludedId) : figures;
  const totalWeight = candidates.reduce((total, { tier }) => total + TIER_WEIGHTS[tier], 0);
  let remainingWeight = random() * totalWeight;
  for (const figure of candidates) {
    remainingWeight -= TIER_WEIGHTS[figure.tier];
    if (remainingWeight < 0) return figure;
  }
  return null;
}

/** Returns up to `count` different elements of `figures`, weighted toward tier 1, in random order. */
export function sampleFigures(figures, count, random) {
  // Efraimidis-Spirakis sampling: the largest values of random^(1/weight) form a weighted sample.
  return figures
    .map(figure => ({ figure, sortKey: random() ** (1 / TIER_WEIGHTS[figure.tier]) }))
    .sort((first, second) => second.sortKey - first.sortKey)
    .slice(0, count)
    .map(({ figure }) => figure);
}
