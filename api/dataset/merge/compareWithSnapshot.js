// Findings for an editor to resolve. Either side can be the wrong one, so none of them is an error.
import { countYearsBetween } from '../../../App/domain/years.js';
import { createProblem } from '../catalog/problems.js';
import { getFullNameKeys, getLifespanGap, haveCompatibleGender, indexFigures } from './compareFigures.js';
import { isStatedDifferent, matchFigures } from './matchFigures.js';

const MAX_YEAR_DIFFERENCE = 1;

function listYearDifferences(figure, imported) {
  return ['birth', 'death']
    .filter(key => figure[key]?.precision === 'year' && imported[key]?.precision === 'year')
    .filter(key => Math.abs(countYearsBetween(figure[key].year, imported[key].year)) > MAX_YEAR_DIFFERENCE)
    .map(key =>
      createProblem(figure, key, `${figure[key].year}, but ${imported.id} has ${imported[key].year}`),
    );
}

function describeImport({ id, name, birth, death, polityId, summary }) {
  return `${id} (${name.zh}, ${birth?.year ?? '?'} to ${death?.year ?? '?'}, ${polityId}, ${summary.zh ?? summary.en})`;
}

/** Returns `{mergedCount, yearDifferences, possibleDuplicates}`. */
export function compareWithSnapshot(catalog, snapshot) {
  const figureByImportedId = matchFigures(catalog, snapshot.figures);
  const mergedFigures = new Set(figureByImportedId.values());
  // Chinese polities are so populous that equal dates alone say nothing.
  const worldPolityIds = new Set(
    catalog.taxonomy.polities.filter(polity => polity.civilization === 'world').map(({ id }) => id),
  );
  const getKeys = figure => [
    ...getFullNameKeys(figure),
    ...(figure.birth && figure.death && worldPolityIds.has(figure.polityId)
      ? [`${figure.polityId} ${figure.birth.year} ${figure.death.year}`]
      : []),
  ];
  const catalogIndex = indexFigures(catalog.figures, getKeys);
  const yearDifferences = [];
  const possibleDuplicates = [];
  for (const imported of snapshot.figures) {
    const match = figureByImportedId.get(imported.id);
    if (match) {
      yearDifferences.push(...listYearDifferences(match, imported));
      continue;
    }
    for (const figure of new Set(getKeys(imported).flatMap(key => catalogIndex.get(key) ?? []))) {
      const isClose = getLifespanGap(figure, imported) < 0 && haveCompatibleGender(figure, imported);
      if (
        isClose &&
        !mergedFigures.has(figure) &&
        !isStatedDifferent(catalog.mergeOverrides, figure, imported)
      ) {
        possibleDuplicates.push(createProblem(figure, 'name', `may be ${describeImport(imported)}`));
      }
    }
  }
  return { mergedCount: mergedFigures.size, yearDifferences, possibleDuplicates };
}
