// Years are integers, negative for BCE, with no year 0. All year arithmetic goes through this module.

/** Life length assumed when a birth or a death is not recorded. */
export const ASSUMED_LIFESPAN = 60;
/** Age assumed at a figure's floruit year. */
export const ASSUMED_FLORUIT_AGE = 30;

/** Maps a year to a gapless integer scale on which 1 BCE is 0. */
export const toOrdinal = year => (year < 0 ? year + 1 : year);

export const fromOrdinal = ordinal => (ordinal <= 0 ? ordinal - 1 : ordinal);

export const addYears = (year, yearCount) => fromOrdinal(toOrdinal(year) + yearCount);

export const countYearsBetween = (startYear, endYear) => toOrdinal(endYear) - toOrdinal(startYear);

/**
 * Returns the index of the `bucketSize`-year bucket that holds `year`. Buckets start on round years (750, 220 BCE),
 * so bucket 0 starts at 1 CE and is one year short. With `bucketSize` 1, bucket 0 holds no year.
 */
export const getBucketIndex = (year, bucketSize) => Math.floor(year / bucketSize);

export function getBucketRange(bucketIndex, bucketSize) {
  return { startYear: bucketIndex * bucketSize || 1, endYear: (bucketIndex + 1) * bucketSize - 1 };
}

/** Returns the year at which a figure sits on the timeline. `birth` and `death` are `{year, precision}` or null. */
export function getPositionYear({ birth, death, floruitYear }) {
  if (birth) return birth.year;
  if (death) return addYears(death.year, -ASSUMED_LIFESPAN);
  return addYears(floruitYear, -ASSUMED_FLORUIT_AGE);
}

/** Returns the first and last year of a life, estimating an unrecorded end from `ASSUMED_LIFESPAN`. */
export function getLifespan(figure) {
  // A summary from the reader has `positionYear` in place of `floruitYear`.
  const startYear = figure.positionYear ?? getPositionYear(figure);
  return { startYear, endYear: figure.death?.year ?? addYears(startYear, ASSUMED_LIFESPAN) };
}

/** Returns why a figure's years are an estimate, or null when both dates are known to the year. */
export function getEstimateReason({ birth, death }) {
  if (!birth && !death) return 'unknownDates';
  if (!birth) return 'unknownBirth';
  if (!death) return 'unknownDeath';
  return birth.precision === 'year' && death.precision === 'year' ? null : 'approximateDates';
}

export const hasEstimatedYears = figure => getEstimateReason(figure) !== null;

/** Returns a figure's age in `year`, or null when the dates are too uncertain or `year` is outside the life. */
export function getAge({ birth, death }, year) {
  if (!birth || !death || !['year', 'circa'].includes(birth.precision)) return null;
  return year < birth.year || year > death.year ? null : countYearsBetween(birth.year, year);
}
