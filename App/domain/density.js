import { getBucketIndex, getBucketRange, toOrdinal } from './years.js';

export const DECADE = 10;
const SMOOTHING_WEIGHTS = [1, 4, 6, 4, 1];
const SMOOTHING_RADIUS = (SMOOTHING_WEIGHTS.length - 1) / 2;

export const getFigureCount = yearCount => yearCount.tier1Count + yearCount.tier2Count + yearCount.tier3Count;

export const listCivilizations = view => (view === 'all' ? ['china', 'world'] : [view]);

export const filterByView = (records, view) =>
  records.filter(record => view === 'all' || record.civilization === view);

/** Returns a Map from decade index to the number of `civilization` figures positioned in that decade. */
export function countByDecade(yearCounts, civilization) {
  const decadeCounts = new Map();
  for (const yearCount of yearCounts) {
    if (yearCount.civilization !== civilization) continue;
    const decadeIndex = getBucketIndex(yearCount.year, DECADE);
    decadeCounts.set(decadeIndex, (decadeCounts.get(decadeIndex) ?? 0) + getFigureCount(yearCount));
  }
  return decadeCounts;
}

/** Spreads each decade's count over its non-empty neighbours, so the total is kept and empty decades stay empty. */
export function smoothDecadeCounts(decadeCounts) {
  const smoothedCounts = new Map();
  for (const [decadeIndex, count] of decadeCounts) {
    const neighbors = SMOOTHING_WEIGHTS.map((weight, index) => ({
      weight,
      index: decadeIndex + index - SMOOTHING_RADIUS,
    })).filter(neighbor => decadeCounts.has(neighbor.index));
    const totalWeight = neighbors.reduce((sum, neighbor) => sum + neighbor.weight, 0);
    for (const { index, weight } of neighbors) {
      smoothedCounts.set(index, (smoothedCounts.get(index) ?? 0) + (count * weight) / totalWeight);
    }
  }
  return smoothedCounts;
}

/** Returns the smoothed count at `position`, a fractional ordinal year. It is continuous and 0 in an empty decade. */
export function getDensityAt(smoothedCounts, position) {
  const decadeIndex = getBucketIndex(position < 1 ? position - 1 : position, DECADE);
  const count = smoothedCounts.get(decadeIndex);
  if (count === undefined) return 0;

  const { startYear, endYear } = getBucketRange(decadeIndex, DECADE);
  const progress = (position - toOrdinal(startYear)) / (endYear - startYear + 1);
  const neighborCount = smoothedCounts.get(progress < 0.5 ? decadeIndex - 1 : decadeIndex + 1);
  const distanceFromCenter = Math.abs(progress - 0.5);
  if (neighborCount === undefined) return count * Math.cos(Math.PI * distanceFromCenter) ** 2;
  return count + (neighborCount - count) * distanceFromCenter;
}

/**
 * Returns one series for each civilization of `view`. `getLevel(position)` runs from 0 to 1 on a cube-root scale
 * shared by the series: on a linear scale, Zhou would be a flat line beside Qing.
 */
export function createDensitySeries(yearCounts, view) {
  const series = listCivilizations(view).map(civilization => {
    const decadeCounts = countByDecade(yearCounts, civilization);
    return { civilization, decadeCounts, smoothedCounts: smoothDecadeCounts(decadeCounts) };
  });
  const maxCount = Math.max(1, ...series.flatMap(({ smoothedCounts }) => [...smoothedCounts.values()]));
  return series.map(({ civilization, decadeCounts, smoothedCounts }) => ({
    civilization,
    decadeCounts,
    getLevel: position => Math.cbrt(getDensityAt(smoothedCounts, position) / maxCount),
  }));
}

/** Returns the decade that holds `year`, with its true, unsmoothed counts. */
export function getDecadeReadout(densitySeries, year) {
  const decadeIndex = getBucketIndex(year, DECADE);
  const counts = densitySeries.map(({ civilization, decadeCounts }) => ({
    civilization,
    figureCount: decadeCounts.get(decadeIndex) ?? 0,
  }));
  const figureCount = counts.reduce((sum, count) => sum + count.figureCount, 0);
  return { ...getBucketRange(decadeIndex, DECADE), counts, figureCount };
}

/** Returns the readout of the decade with the most figures. */
export function getFullestDecade(densitySeries) {
  const decadeIndexes = densitySeries.flatMap(({ decadeCounts }) => [...decadeCounts.keys()]);
  return decadeIndexes
    .map(decadeIndex => getDecadeReadout(densitySeries, getBucketRange(decadeIndex, DECADE).startYear))
    .reduce(
      (fullest, readout) => (readout.figureCount > fullest.figureCount ? readout : fullest),
      getDecadeReadout(densitySeries, 1),
    );
}

/** Sums the records of `view`: all figures, those with estimated dates, and those recorded as women or as men. */
export function summarizeRecords(yearCounts, view) {
  const included = filterByView(yearCounts, view);
  const sumCounts = getCount => included.reduce((sum, yearCount) => sum + getCount(yearCount), 0);
  return {
    figureCount: sumCounts(getFigureCount),
    estimatedCount: sumCounts(yearCount => yearCount.estimatedCount),
    femaleCount: sumCounts(yearCount => yearCount.femaleCount),
    maleCount: sumCounts(yearCount => yearCount.maleCount),
  };
}

export function countFiguresInRange(yearCounts, view, startYear, endYear) {
  return filterByView(yearCounts, view)
    .filter(({ year }) => year >= startYear && year <= endYear)
    .reduce((sum, yearCount) => sum + getFigureCount(yearCount), 0);
}

export function findNearestRecordedYear(yearCounts, view, year) {
  return filterByView(yearCounts, view)
    .map(yearCount => yearCount.year)
    .reduce((nearest, candidate) =>
      Math.abs(candidate - year) < Math.abs(nearest - year) ? candidate : nearest,
    );
}
