// Evidence that two records describe one person.
import { getSurname, removeQualifier } from '../../../App/domain/chineseNames.js';
import { containsHan, foldText } from '../../../App/domain/searchKeys.js';
import { getLifespan } from '../../../App/domain/years.js';
import { DATE_TOLERANCES } from '../figureYears.js';

/** Years by which sources commonly disagree on a date that each gives as exact. Ancient chronologies differ more. */
const getSourceDisagreement = year => (year < -850 ? 80 : year < -300 ? 20 : 3);
/** One date may be off by this many more years when the other agrees. */
const MAX_SECOND_DATE_DIFFERENCE = 27;
/** Years that an estimated lifespan may miss another by. */
const LIFESPAN_MARGIN = 20;

const foldName = name => foldText(removeQualifier(name));

/** Returns the folded names that can identify a figure. A bare courtesy, temple or posthumous name cannot. */
export function getIdentifyingKeys({ name, names }) {
  const fullNames = [name.zh, ...(names.birthName ?? [])];
  const citedNames = (names.courtesy ?? []).map(courtesyName => getSurname(fullNames.at(-1)) + courtesyName);
  const keys = [...fullNames, ...(names.aliases ?? []), ...citedNames, name.en ?? ''].map(foldName);
  return new Set(keys.filter(key => key.length > 1 || key === foldName(name.zh)));
}

/** Returns the folded Chinese display name and birth names. */
export const getFullNameKeys = ({ name, names }) => [name.zh, ...(names.birthName ?? [])].map(foldName);

/** Returns the longer words of the English name and the character pairs of the Chinese one. */
export function getNameFragments({ name }) {
  const words = (name.en ?? '').split(/[\s,-]+/).map(foldText);
  const characters = [...foldText(name.zh)].filter(containsHan);
  const pairs = characters.slice(1).map((character, index) => characters[index] + character);
  return new Set([...words.filter(word => word.length > 3), ...pairs]);
}

/**
 * Returns 'agree' when a recorded date of each matches, 'conflict' when their dates exclude each other, and
 * 'plausible' when there is no date to compare but the estimated lifespans meet.
 */
export function compareYears(first, second) {
  const differences = ['birth', 'death']
    .filter(key => first[key] && second[key])
    .map(key => {
      const tolerance = Math.max(
        DATE_TOLERANCES[first[key].precision],
        DATE_TOLERANCES[second[key].precision],
      );
      return (
        Math.abs(first[key].year - second[key].year) - tolerance - getSourceDisagreement(first[key].year)
      );
    });
  if (differences.length > 0) {
    const agree = Math.min(...differences) <= 0 && Math.max(...differences) <= MAX_SECOND_DATE_DIFFERENCE;
    return agree ? 'agree' : 'conflict';
  }
  return getLifespanGap(first, second) <= LIFESPAN_MARGIN ? 'plausible' : 'conflict';
}

/** Returns the years between two lifespans, negative where they overlap. */
export function getLifespanGap(first, second) {
  const [firstSpan, secondSpan] = [first, second].map(getLifespan);
  return (
    Math.max(firstSpan.startYear, secondSpan.startYear) - Math.min(firstSpan.endYear, secondSpan.endYear)
  );
}

export const haveEqualDates = (first, second) =>
  ['birth', 'death'].every(key => first[key] && first[key].year === second[key]?.year);

export const haveCompatibleGender = (first, second) =>
  !first.gender || !second.gender || first.gender === second.gender;

/** Returns a Map from each key that `getKeys` gives for a figure to the figures that have it. */
export function indexFigures(figures, getKeys) {
  const index = new Map();
  for (const figure of figures) {
    for (const key of getKeys(figure)) index.set(key, [...(index.get(key) ?? []), figure]);
  }
  return index;
}
