// Precomputed counts. They are stored as one JSON array per century or polity: few rows to read, few to update.
import { getBucketIndex, hasEstimatedYears } from '../../../App/domain/years.js';
import { compareStrings, groupBy } from '../arrays.js';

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

/** Each count is `[periodId, fieldId, figureCount]`. A null `fieldId` counts the figures of all fields once. */
export function buildBrowseCountRows(figures) {
  return Array.from(
    groupBy(figures, figure => figure.polityId),
    ([polityId, polityFigures]) => {
      const cells = polityFigures.flatMap(({ periodId, fieldIds }) =>
        [null, ...new Set(fieldIds)].map(fieldId => [periodId, fieldId]),
      );
      const counts = [...groupBy(cells, String)]
        .sort(([firstKey], [secondKey]) => compareStrings(firstKey, secondKey))
        .map(([, equalCells]) => [...equalCells[0], equalCells.length]);
      return { polity_id: polityId, counts: JSON.stringify(counts) };
    },
  );
}
