import { getBestStatements, getQualifierValues, getValue, toItemId } from './statements.js';

const CENTURY_PRECISION = 7;
const DECADE_PRECISION = 8;
const YEAR_PRECISION = 9;
const SOURCING_CIRCUMSTANCES = 'P1480';
const CIRCA = 'Q5727902';

/**
 * Returns `{year, precision}` for a Wikibase time value, or null when it is coarser than a century.
 * A decade or a century is given by its middle year. Entity JSON has no year 0, like the app.
 */
export function parseTime({ time, precision }) {
  const year = Number.parseInt(time, 10);
  if (year === 0 || precision < CENTURY_PRECISION) return null;
  const [sign, magnitude] = [Math.sign(year), Math.abs(year)];
  if (precision === CENTURY_PRECISION) {
    return { year: sign * (Math.ceil(magnitude / 100) * 100 - 50), precision: 'century' };
  }
  if (precision === DECADE_PRECISION) {
    return { year: sign * (Math.floor(magnitude / 10) * 10 + 5), precision: 'decade' };
  }
  return { year, precision: 'year' };
}

const getYearPrecision = statement => Math.min(getValue(statement).precision, YEAR_PRECISION);

const isMarkedCirca = statement =>
  getQualifierValues(statement, SOURCING_CIRCUMSTANCES).map(toItemId).includes(CIRCA);

/** Returns the most precise best-rank date of `propertyId`. Conflicting years make it circa. */
export function parseDate(entity, propertyId) {
  const statements = getBestStatements(entity, propertyId).filter(statement =>
    parseTime(getValue(statement)),
  );
  if (statements.length === 0) return null;
  const bestPrecision = Math.max(...statements.map(getYearPrecision));
  const preciseStatements = statements.filter(statement => getYearPrecision(statement) === bestPrecision);
  const [date, ...otherDates] = preciseStatements.map(getValue).map(parseTime);
  const isCirca = otherDates.some(({ year }) => year !== date.year) || preciseStatements.every(isMarkedCirca);
  return isCirca && date.precision === 'year' ? { ...date, precision: 'circa' } : date;
}
