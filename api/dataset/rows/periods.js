import { addYears, countYearsBetween, getLifespan } from '../../../App/domain/years.js';

const ADULT_AGE = 20;
/** A shorter overlap is a transition: the Qing were founded in 1636, but their figures are not of the Ming period. */
const MIN_SPANNED_YEARS = 20;

/** Returns the year in the middle of a figure's adult life. */
export function getActiveYear(figure) {
  if (figure.floruitYear !== null) return figure.floruitYear;
  const { startYear, endYear } = getLifespan(figure);
  const adultYearCount = Math.max(0, countYearsBetween(startYear, endYear) - ADULT_AGE);
  return addYears(endYear, -Math.floor(adultYearCount / 2));
}

/** Returns the id of the period that holds a Chinese figure's adult years, among those that `polity` spans. */
export function getPeriodId(figure, polity, periods) {
  if (polity.civilization !== 'china') return null;
  const spannedPeriods = periods.filter(period => {
    const overlap = Math.min(period.endYear, polity.endYear) - Math.max(period.startYear, polity.startYear);
    return period.id === polity.periodId || overlap >= MIN_SPANNED_YEARS;
  });
  const activeYear = getActiveYear(figure);
  return (spannedPeriods.find(period => activeYear <= period.endYear) ?? spannedPeriods.at(-1)).id;
}
