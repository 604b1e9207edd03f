import { countYearsBetween } from '../years.js';
import { pickItem } from './random.js';

export const MIN_OVERLAP_YEARS = 10;
export const MAX_DRAW_COUNT = 20;
const WELL_KNOWN_TIER = 1;

/** Returns the years in which both figures lived. `yearCount` is negative for lives that do not overlap. */
export function getOverlap(first, second) {
  const startYear = Math.max(first.birth.year, second.birth.year);
  const endYear = Math.min(first.death.year, second.death.year);
  return { startYear, endYear, yearCount: countYearsBetween(startYear, endYear) };
}

export const sharesFaction = (first, second) =>
  first.factionId !== null && first.factionId === second.factionId;

const isValidPair = (first, second) =>
  first.id !== second.id &&
  first.periodId === second.periodId &&
  (first.polityId === second.polityId || sharesFaction(first, second)) &&
  getOverlap(first, second).yearCount >= MIN_OVERLAP_YEARS;

/** Returns `{civilianFigure, undercoverFigure}`, or null when `MAX_DRAW_COUNT` drawn figures all lack a partner. */
export function dealFigures(candidates, random) {
  const figures = candidates.filter(figure => figure.tier === WELL_KNOWN_TIER);
  if (figures.length === 0) return null;

  for (let drawIndex = 0; drawIndex < MAX_DRAW_COUNT; drawIndex++) {
    const civilianFigure = pickItem(figures, random);
    const partners = figures.filter(figure => isValidPair(civilianFigure, figure));
    if (partners.length > 0) return { civilianFigure, undercoverFigure: pickItem(partners, random) };
  }
  return null;
}
