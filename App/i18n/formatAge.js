import { getAge } from '../domain/years.js';

/** Returns the age of `figure` in `year`, marked when the birth is approximate, or null when it has none. */
export function formatAge(figure, year, t) {
  const age = getAge(figure, year);
  if (age === null) return null;
  return t(figure.birth.precision === 'year' ? 'common:age' : 'figure:estimatedAge', { count: age });
}
