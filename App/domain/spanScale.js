import { fromOrdinal, toOrdinal } from './years.js';

export const COMPRESSED_BEFORE_YEAR = -1000;
const COMPRESSED_SHARE = 0.08;

/**
 * Maps the whole span to 0..1 for the slider and the note's chart. The years before `COMPRESSED_BEFORE_YEAR` hold
 * few records, so they are compressed and leave the width to the rest.
 */
export function createSpanScale(startYear, endYear) {
  const start = toOrdinal(startYear);
  const end = toOrdinal(endYear);
  const knee = Math.max(start, toOrdinal(COMPRESSED_BEFORE_YEAR));
  const kneeFraction = Math.min(COMPRESSED_SHARE, (knee - start) / (end - start));

  const getPosition = fraction =>
    fraction < kneeFraction
      ? start + (fraction / kneeFraction) * (knee - start)
      : knee + ((fraction - kneeFraction) / (1 - kneeFraction)) * (end - knee);

  function getFraction(year) {
    const position = Math.max(start, Math.min(end, toOrdinal(year)));
    return position < knee
      ? ((position - start) / (knee - start)) * kneeFraction
      : kneeFraction + ((position - knee) / (end - knee)) * (1 - kneeFraction);
  }

  return {
    startYear,
    endYear,
    getPosition,
    getFraction,
    getYear: fraction => fromOrdinal(Math.round(getPosition(Math.max(0, Math.min(1, fraction))))),
    clampYear: year => Math.max(startYear, Math.min(endYear, year)),
  };
}
