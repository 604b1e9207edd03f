// Recognizes a year, period, polity or reign era in a search query.
import { formatReignYear, getCalendarYear, parseRegnalYear } from './reignEras.js';
import { containsHan, foldText, listMatchOffsets } from './searchKeys.js';
import { parseYearInput } from './yearInput.js';

const MAX_JUMP_COUNT = 4;
const MIN_LATIN_QUERY_LENGTH = 3;
const DYNASTY_SUFFIX = /(?<=.)(?:王朝|时期|时代|帝国|朝|代|dynasty|period|empire)$/;

/** Returns the keys under which a title is found: the title from each Chinese character or word onward. */
export function getTitleKeys(titles) {
  return titles.flatMap(title => {
    const key = foldText(title);
    return listMatchOffsets(title).map(offset => key.slice(offset));
  });
}

/** One or two Latin letters start too many titles to be useful, so they match none. */
export function matchesTitle(titleKeys, queryKey) {
  if (!containsHan(queryKey) && queryKey.length < MIN_LATIN_QUERY_LENGTH) return false;
  return titleKeys.some(key => key.startsWith(queryKey));
}

function findYearJumps(periods, query) {
  const { year } = parseYearInput(query);
  const period = periods.find(({ startYear, endYear }) => startYear <= year && year <= endYear);
  return period ? [{ kind: 'year', name: null, year, civilization: 'china', color: period.color }] : [];
}

function findDynastyJumps(dynasties, queryKey) {
  const stem = queryKey.replace(DYNASTY_SUFFIX, '');
  const exactMatches = dynasties.filter(
    ({ nameKeys }) => nameKeys.includes(queryKey) || nameKeys.includes(stem),
  );
  const matches =
    exactMatches.length > 0
      ? exactMatches
      : dynasties.filter(({ titleKeys }) => matchesTitle(titleKeys, stem));
  // A dynasty that is both a period and a polity is offered once.
  return matches
    .filter((match, index) => matches.findIndex(other => other.nameKeys[0] === match.nameKeys[0]) === index)
    .map(({ jump }) => jump);
}

function findReignEraJump({ era, nameKeys, color }, queryKey, language) {
  const nameKey = nameKeys.find(key => queryKey.startsWith(key));
  if (!nameKey) return [];
  const jump = { kind: 'reignEra', name: era.name, year: era.startYear, civilization: 'china', color };
  if (nameKey === queryKey) return [jump];
  const regnalYear = parseRegnalYear(queryKey.slice(nameKey.length));
  const year = regnalYear === null ? null : getCalendarYear(era, regnalYear);
  if (year === null) return [];
  return [{ ...jump, year, name: formatReignYear({ name: era.name, regnalYear }, year, language) }];
}

/**
 * Returns `findJumps(query)`. Each of `periods`, `polities` and `reignEras` is a taxonomy entry with `allNames`, its
 * name in every language, simplified Chinese first.
 */
export function createJumpFinder({ periods, polities, reignEras }, language) {
  const toDynasty = (kind, { name, allNames, startYear, civilization = 'china', color }) => ({
    jump: { kind, name, year: startYear, civilization, color },
    nameKeys: allNames.map(foldText),
    titleKeys: getTitleKeys(allNames),
  });
  const dynasties = [
    ...periods.map(period => toDynasty('period', period)),
    ...polities.map(polity => toDynasty('polity', polity)),
  ];
  const colorByPolityId = new Map(polities.map(({ id, color }) => [id, color]));
  const eras = reignEras.map(era => ({
    era,
    nameKeys: era.allNames.map(foldText),
    color: colorByPolityId.get(era.polityId),
  }));

  return function findJumps(query) {
    const queryKey = foldText(query);
    return [
      ...findYearJumps(periods, query),
      ...findDynastyJumps(dynasties, queryKey),
      ...eras.flatMap(era => findReignEraJump(era, queryKey, language)),
    ].slice(0, MAX_JUMP_COUNT);
  };
}
