import { getBucketIndex, hasEstimatedYears } from '../../../App/domain/years.js';
import { groupBy } from '../arrays.js';

function countYear(year, figures) {
  const count = predicate => figures.filter(predicate).length;
  return [
    year,
    ...[1, 2, 3].map(tier => count(figure => figure.tier === tier)),
    count(hasEstimatedYears),
    count(figure => !figure.birth),
    count(figure => figure.gender === 'female'),
    count(figure => figure.gender === 'male'),
  ];
}

/** A century is one row with a JSON array: the whole span loads in about 100 rows, and a delta rewrites few. */
export function buildYearCountRows(figures) {
  const getYear = figure => figure.lifespan.startYear;
  const getCentury = figure => getBucketIndex(getYear(figure), 100);
  const groups = groupBy(figures, figure => `${figure.civilization} ${getCentury(figure)}`);
  return Array.from(groups.values(), group => {
    const years = [...groupBy(group, getYear)].sort(([firstYear], [secondYear]) => firstYear - secondYear);
    return {
      century: getCentury(group[0]),
      civilization: group[0].civilization,
      counts: JSON.stringify(years.map(([year, yearFigures]) => countYear(year, yearFigures))),
    };
  });
}

export function buildCategoryCountRows(figures) {
  const groups = groupBy(figures, figure => figure.category);
  return Array.from(groups, ([category, group]) => ({ category, figure_count: group.length }));
}
