import { containsHan, foldText } from '../../../App/domain/searchKeys.js';
import { compareStrings } from '../arrays.js';
import {
  compareYears,
  getFullNameKeys,
  getIdentifyingKeys,
  getLifespanGap,
  getNameFragments,
  haveCompatibleGender,
  indexFigures,
} from './compareFigures.js';

// Kinds of evidence, strongest first. Only the first two may add a second import to a catalog figure.
const EVIDENCE = {
  wikidataId: 0,
  fullNameAndDate: 1,
  nameAndDate: 2,
  nameAndEra: 3,
  datesAndNameFragment: 4,
  nameAndPolity: 5,
};
/** How far apart two records of one name and polity may be, when one of them has only an estimate. */
const MAX_ESTIMATE_GAP = 150;

const getDatesKey = ({ birth, death }) => (birth && death ? [`${birth.year} ${death.year}`] : []);

const hasFirmDate = ({ birth, death }) => [birth, death].some(date => date?.precision === 'year');

function getNameEvidence(figure, imported, sharedKeys, isSameCivilization) {
  const years = compareYears(figure, imported);
  const importedFullNames = getFullNameKeys(imported);
  const sharesFullName = getFullNameKeys(figure).some(key => importedFullNames.includes(key));
  if (years === 'agree') {
    if (sharesFullName) return EVIDENCE.fullNameAndDate;
    return isSameCivilization && haveCompatibleGender(figure, imported) ? EVIDENCE.nameAndDate : null;
  }
  // Without a date to compare, a shared romanization or a pair of aliases is too weak.
  const isDisplayName = key => [figure, imported].some(({ name }) => foldText(name.zh) === key);
  const sharesName = sharesFullName || sharedKeys.some(key => containsHan(key) && isDisplayName(key));
  if (!sharesName || !haveCompatibleGender(figure, imported)) return null;
  if (years === 'plausible' && (isSameCivilization || sharesFullName)) return EVIDENCE.nameAndEra;
  const isEstimate = !hasFirmDate(figure) || !hasFirmDate(imported);
  const isNear = getLifespanGap(figure, imported) <= (isEstimate ? MAX_ESTIMATE_GAP : -1);
  return sharesFullName && figure.polityId === imported.polityId && isNear ? EVIDENCE.nameAndPolity : null;
}

function* listCandidates(catalogFigures, importedFigures, polities) {
  const civilizationByPolityId = new Map(polities.map(polity => [polity.id, polity.civilization]));
  const isSameCivilization = (...figures) =>
    new Set(figures.map(figure => civilizationByPolityId.get(figure.polityId))).size === 1;
  const byWikidataId = indexFigures(catalogFigures, figure => (figure.wikidataId ? [figure.wikidataId] : []));
  const byName = indexFigures(catalogFigures, getIdentifyingKeys);
  const byDates = indexFigures(catalogFigures, getDatesKey);

  for (const imported of importedFigures) {
    for (const figure of byWikidataId.get(imported.id) ?? [])
      yield { figure, imported, evidence: EVIDENCE.wikidataId };

    const keys = [...getIdentifyingKeys(imported)].filter(key => byName.has(key));
    for (const figure of new Set(keys.flatMap(key => byName.get(key)))) {
      const sharedKeys = keys.filter(key => byName.get(key).includes(figure));
      const evidence = getNameEvidence(figure, imported, sharedKeys, isSameCivilization(figure, imported));
      if (evidence !== null) yield { figure, imported, evidence };
    }

    // Foreign names have many transliterations: 尤利乌斯·凯撒 and 恺撒 share only the English "Caesar".
    for (const figure of byDates.get(getDatesKey(imported)[0]) ?? []) {
      const fragments = getNameFragments(figure);
      const isMatch =
        civilizationByPolityId.get(imported.polityId) === 'world' &&
        isSameCivilization(figure, imported) &&
        haveCompatibleGender(figure, imported) &&
        [...getNameFragments(imported)].some(fragment => fragments.has(fragment));
      if (isMatch) yield { figure, imported, evidence: EVIDENCE.datesAndNameFragment };
    }
  }
}

const isSamePolity = ({ figure, imported }) => Number(figure.polityId === imported.polityId);

/**
 * Returns a Map from an imported figure's id to the catalog figure that is the same person. Entries are in order of
 * evidence, so the first import of a catalog figure is its best one.
 */
export function matchFigures(catalogFigures, importedFigures, polities) {
  const candidates = [...listCandidates(catalogFigures, importedFigures, polities)].sort(
    (first, second) =>
      first.evidence - second.evidence ||
      isSamePolity(second) - isSamePolity(first) ||
      second.imported.percentile - first.imported.percentile ||
      second.figure.prominence - first.figure.prominence ||
      compareStrings(first.imported.id, second.imported.id),
  );
  const figureByImportedId = new Map();
  const matchedFigures = new Set();
  for (const { figure, imported, evidence } of candidates) {
    const namesAnotherItem =
      figure.wikidataId && /^Q\d+$/.test(imported.id) && figure.wikidataId !== imported.id;
    if (namesAnotherItem || figureByImportedId.has(imported.id)) continue;
    if (matchedFigures.has(figure) && evidence > EVIDENCE.fullNameAndDate) continue;
    figureByImportedId.set(imported.id, figure);
    matchedFigures.add(figure);
  }
  return figureByImportedId;
}
