const FIRST_CONCURRENT_YEAR = 220;

/** Returns the period that holds `year`; the first and last period extend beyond their dates. */
export const getPeriodAt = (periods, year) =>
  periods.findLast(period => period.startYear <= year) ?? periods[0];

/**
 * Returns the Chinese states that shared their time with another, each with a `laneIndex` in which it overlaps no
 * other. The feudal states of Zhou are left out: they are too many for the axis and were formally one realm.
 */
export function listConcurrentStates({ periods, polities }) {
  const laneEndYears = [];
  return polities
    .filter(polity => polity.civilization === 'china' && polity.startYear >= FIRST_CONCURRENT_YEAR)
    .filter(polity => !periods.some(period => period.id === polity.id))
    .sort((first, second) => first.startYear - second.startYear)
    .map(polity => {
      const freeIndex = laneEndYears.findIndex(endYear => endYear <= polity.startYear);
      const laneIndex = freeIndex === -1 ? laneEndYears.length : freeIndex;
      laneEndYears[laneIndex] = polity.endYear;
      return { ...polity, laneIndex };
    });
}

/** Returns the one character that stands for a period: 汉 for 西汉, 古 for 上古, 民 for 民国. */
export const getPeriodCharacter = period =>
  [...period.chineseName.replace(/^(上|东|東|西|北|南(?!北))/, '')][0];
