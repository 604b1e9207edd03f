import { containsHan, foldText } from '../../../App/domain/searchKeys.js';
import { compareStrings } from '../arrays.js';
import {
  compareYears,
  getFullNameKeys,
  getIdentifyingKeys,
  getLifespanGap,
  getNameFragments,
  haveCompatibleGender,
  haveEqualDates,
  indexFigures,
} from './compareFigures.js';

// Kinds of evidence, strongest first. Only the first may add a second import to a catalog figure.
const EVIDENCE = {
  strongName: 0,
  nameAndDate: 1,
  nameAndEra: 2,
  nameFragmentAndDates: 3,
  nameAndPolity: 4,
  nameWithTitle: 5,
};
/** How far apart two records of one name and polity may be, when one of them has only an estimate. */
const MAX_ESTIMATE_GAP = 150;
/** The largest difference between two exact dates that can still be an error in one source. */
const MAX_FIRM_DATE_ERROR = 30;

const getDatesKeys = ({ birth, death }) => (birth && death ? [`${birth.year} ${death.year}`] : []);

const hasFirmDate = ({ birth, death }) => [birth, death].some(date => date?.precision === 'year');

const haveDistantFirmDates = (figure, imported) =>
  ['birth', 'death'].some(
    key =>
      [figure[key], imported[key]].every(date => date?.precision === 'year') &&
      Math.abs(figure[key].year - imported[key].year) > MAX_FIRM_DATE_ERROR,
  );

/** A floruit that was read from prose can lack its "BCE". */
const hasLostBceSign = (figure, imported) =>
  imported.floruitYear > 0 &&
  compareYears(figure, { ...imported, floruitYear: -imported.floruitYear }) === 'plausible';

const isRoyalWoman = ({ gender, fieldIds }) => gender === 'female' && fieldIds.includes('royal_family');

const intersects = (first, second) => [...first].some(item => [...second].includes(item));

/** Judges a pair that shares the identifying names `sharedKeys`. Returns a value of `EVIDENCE`, or null. */
function getNameEvidence({ figure, imported, isChinese, isSameCivilization, isSamePolity }, sharedKeys) {
  const years = compareYears(figure, imported);
  const sharesFullName = intersects(getFullNameKeys(figure), getFullNameKeys(imported));
  const isSameGender = haveCompatibleGender(figure, imported);
  if (years === 'agree') {
    if (sharesFullName || haveEqualDates(figure, imported)) return EVIDENCE.strongName;
    return isSameCivilization && isSameGender ? EVIDENCE.nameAndDate : null;
  }
  // Imported genders have errors, so a full name in the same polity outweighs one.
  if (!isSameGender && !(sharesFullName && isSamePolity)) return null;
  if (years === 'plausible') {
    // A traveller is often recorded once in each civilization.
    if (!isSameCivilization && sharesFullName && figure.name.en === imported.name.en)
      return EVIDENCE.strongName;
    // Without a date to compare, a short alias is too weak, and so is the romanization of a Chinese name.
    const displayNames = [figure, imported].flatMap(({ name }) =>
      isChinese ? [name.zh] : [name.zh, name.en ?? ''],
    );
    const sharesDisplayName = isSameCivilization && intersects(sharedKeys, displayNames.map(foldText));
    const sharesLongAlias = isSamePolity && sharedKeys.some(key => containsHan(key) && key.length > 2);
    return sharesFullName || sharesDisplayName || sharesLongAlias ? EVIDENCE.nameAndEra : null;
  }
  if (sharedKeys.length > 1 && hasLostBceSign(figure, imported)) return EVIDENCE.nameAndEra;
  if (haveDistantFirmDates(figure, imported)) return null;
  const isEstimate = !hasFirmDate(figure) || !hasFirmDate(imported);
  const gap = getLifespanGap(figure, imported);
  if (sharesFullName && isSamePolity)
    return gap < (isEstimate ? MAX_ESTIMATE_GAP : 0) ? EVIDENCE.nameAndPolity : null;
  return sharesFullName && isSameCivilization && isEstimate && gap < 0 ? EVIDENCE.nameAndPolity : null;
}

/** Foreign names have many transliterations: 尤利乌斯·凯撒 and 恺撒 share only the English "Caesar". */
function getFragmentEvidence({ figure, imported, isSameCivilization, isSamePolity }) {
  // A consort's titles may share nothing (董鄂妃, 孝献端敬皇后), but one court rarely has two with equal dates.
  if (isSamePolity && [figure, imported].every(isRoyalWoman)) return EVIDENCE.nameFragmentAndDates;
  const isMatch =
    isSameCivilization &&
    haveCompatibleGender(figure, imported) &&
    intersects(getNameFragments(figure), getNameFragments(imported));
  return isMatch ? EVIDENCE.nameFragmentAndDates : null;
}

/** Returns a Chinese display name without one or two leading characters, which may be a title: 申公巫臣, 元泰定帝. */
function listNameEndings({ name }) {
  const characters = [...foldText(name.zh)];
  return [1, 2]
    .map(start => characters.slice(start).join(''))
    .filter(ending => containsHan(ending) && ending.length > 1);
}

function getTitleEvidence({ figure, imported, isSameCivilization }) {
  const isSameYear = ['birth', 'death', 'floruitYear'].some(
    key => figure[key] && (figure[key].year ?? figure[key]) === (imported[key]?.year ?? imported[key]),
  );
  const isMatch = isSameCivilization && isSameYear && haveCompatibleGender(figure, imported);
  return isMatch && compareYears(figure, imported) !== 'conflict' ? EVIDENCE.nameWithTitle : null;
}

function* listCandidates(catalogFigures, importedFigures, polities) {
  const civilizationByPolityId = new Map(polities.map(polity => [polity.id, polity.civilization]));
  const getDisplayKeys = ({ name }) => [foldText(name.zh)];
  // Each rule looks an import's keys up in an index of the catalog, and judges the pairs that it finds.
  const rules = [
    [getIdentifyingKeys, getIdentifyingKeys, getNameEvidence],
    [getDatesKeys, getDatesKeys, getFragmentEvidence],
    [listNameEndings, getDisplayKeys, getTitleEvidence],
    [getDisplayKeys, listNameEndings, getTitleEvidence],
  ];
  for (const [getCatalogKeys, getImportKeys, getEvidence] of rules) {
    const index = indexFigures(catalogFigures, getCatalogKeys);
    for (const imported of importedFigures) {
      const keys = [...getImportKeys(imported)].filter(key => index.has(key));
      for (const figure of new Set(keys.flatMap(key => index.get(key)))) {
        const pair = {
          figure,
          imported,
          isChinese: civilizationByPolityId.get(figure.polityId) === 'china',
          isSamePolity: figure.polityId === imported.polityId,
          isSameCivilization:
            civilizationByPolityId.get(figure.polityId) === civilizationByPolityId.get(imported.polityId),
        };
        const evidence = getEvidence(
          pair,
          keys.filter(key => index.get(key).includes(figure)),
        );
        if (evidence !== null) yield { ...pair, evidence };
      }
    }
  }
}

const compareCandidates = (first, second) =>
  first.evidence - second.evidence ||
  second.isSamePolity - first.isSamePolity ||
  second.imported.percentile - first.imported.percentile ||
  second.figure.prominence - first.figure.prominence ||
  compareStrings(first.imported.id, second.imported.id);

/** Returns `[importId, figure]` for each id that an override lists in `same` and the snapshot has. */
function listStatedMatches({ figures, mergeOverrides }, importedFigures) {
  const figuresById = new Map(figures.map(figure => [figure.id, figure]));
  const importIds = new Set(importedFigures.map(({ id }) => id));
  return mergeOverrides
    .filter(({ id }) => figuresById.has(id))
    .flatMap(({ id, sameIds }) =>
      sameIds.filter(importId => importIds.has(importId)).map(importId => [importId, figuresById.get(id)]),
    );
}

/** Returns whether an override lists `imported` as a different person from `figure`. */
export const isStatedDifferent = (mergeOverrides, figure, imported) =>
  mergeOverrides.some(({ id, differentIds }) => id === figure.id && differentIds.includes(imported.id));

/**
 * Returns a Map from an imported figure's id to the catalog figure that is the same person. Overrides come first, then
 * the other entries in order of evidence, so the first import of a catalog figure is its best one.
 */
export function matchFigures(catalog, importedFigures) {
  const candidates = [...listCandidates(catalog.figures, importedFigures, catalog.taxonomy.polities)]
    .filter(({ figure, imported }) => !isStatedDifferent(catalog.mergeOverrides, figure, imported))
    .sort(compareCandidates);
  const figureByImportedId = new Map(listStatedMatches(catalog, importedFigures));
  const matchedFigures = new Set(figureByImportedId.values());
  for (const { figure, imported, evidence } of candidates) {
    if (figureByImportedId.has(imported.id)) continue;
    if (matchedFigures.has(figure) && evidence > EVIDENCE.strongName) continue;
    figureByImportedId.set(imported.id, figure);
    matchedFigures.add(figure);
  }
  return figureByImportedId;
}
