import { MAX_LIFESPAN } from '../../App/data/schema.js';
import { countYearsBetween } from '../../App/domain/years.js';

/** Years by which a date of each precision may be off. */
export const DATE_TOLERANCES = { year: 0, circa: 10, decade: 10, century: 100 };

/** Returns `{field, message}` when a figure's years are impossible, or null. */
export function findYearError({ birth, death, floruitYear }) {
  if (!birth && !death && floruitYear === null) {
    return { field: 'floruit', message: 'required when birth and death are both unknown' };
  }
  if (!birth || !death) return null;
  const age = countYearsBetween(birth.year, death.year);
  if (age < 0) return { field: 'death', message: `${death.year} is before the birth in ${birth.year}` };
  if (age > MAX_LIFESPAN)
    return { field: 'death', message: `a life of ${age} years exceeds ${MAX_LIFESPAN}` };
  return null;
}
