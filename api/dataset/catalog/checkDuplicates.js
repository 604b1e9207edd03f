import { containsHan } from '../../../App/domain/searchKeys.js';
import {
  compareYears,
  getFullNameKeys,
  getIdentifyingKeys,
  getLifespanGap,
  haveCompatibleGender,
  haveEqualDates,
  indexFigures,
} from '../merge/compareFigures.js';
import { createProblem } from './problems.js';

function isSamePerson(first, second, sharedKey) {
  if (!haveCompatibleGender(first, second)) return false;
  const isFullName = figure => containsHan(sharedKey) && getFullNameKeys(figure).includes(sharedKey);
  if (!isFullName(first) && !isFullName(second)) return haveEqualDates(first, second);
  const years = compareYears(first, second);
  if (years === 'plausible') return first.polityId === second.polityId && getLifespanGap(first, second) < 0;
  return years === 'agree';
}

/** Yields a problem for each figure that an earlier record already describes. */
export function* checkDuplicates({ figures, mergeOverrides }) {
  // An import belongs to one figure, so two figures that each list one in `same` are different people.
  const identifiedIds = new Set(
    mergeOverrides.filter(({ sameIds }) => sameIds.length > 0).map(({ id }) => id),
  );
  const areDistinct = (first, second) => identifiedIds.has(first.id) && identifiedIds.has(second.id);
  const reportedFigures = new Set();
  for (const [key, namesakes] of indexFigures(figures, getIdentifyingKeys)) {
    for (const [index, figure] of namesakes.entries()) {
      const original = namesakes
        .slice(0, index)
        .find(
          other => other.id !== figure.id && !areDistinct(other, figure) && isSamePerson(other, figure, key),
        );
      if (!original || reportedFigures.has(figure)) continue;
      reportedFigures.add(figure);
      yield createProblem(
        figure,
        'name',
        `the same person as ${original.id} in ${original.origin.fileName} (${key})`,
      );
    }
  }
}
