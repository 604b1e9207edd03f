import { describeMatch, MATCH_GROUPS } from '../../domain/nameMatching.js';
import { createJumpFinder, getTitleKeys, matchesTitle } from '../../domain/searchJumps.js';
import { foldText, MAX_QUERY_LENGTH } from '../../domain/searchKeys.js';
import { memoize } from './context.js';
import { selectEventSummary } from './events.js';
import { parseSummary, selectSummary } from './figureSummaries.js';

const DEFAULT_LIMIT = 30;
const MAX_EVENT_COUNT = 5;
/** Sorts after every character of a key, so that `key < prefix + LAST_CODE_POINT` ends a prefix range. */
const LAST_CODE_POINT = '\u{10ffff}';

/** Folding makes the traditional text redundant. */
const selectAllLanguages = column => `json_array(${column}_hans, ${column}_en)`;

/** Returns a Map from the rank of each of the best `limit` figures to its match group, in result order. */
function findMatches({ query }, queryKey, limit) {
  const exactRows = query(
    `SELECT rank, match_group FROM search_keys WHERE tier IN (1, 2, 3) AND search_key = ? AND match_group < ?
     ORDER BY match_group, rank LIMIT ?`,
    [queryKey, MATCH_GROUPS.partial, limit],
  );
  const groupByRank = new Map(exactRows.map(row => [row.rank, row.match_group]));
  // One tier at a time: a short query fills its page without reading the long tail.
  for (let tier = 1; tier <= 3 && groupByRank.size < limit; tier++) {
    const partialRows = query(
      `SELECT DISTINCT rank FROM search_keys WHERE tier = ? AND search_key >= ? AND search_key < ?
       ORDER BY rank LIMIT ?`,
      [tier, queryKey, queryKey + LAST_CODE_POINT, limit],
    );
    for (const { rank } of partialRows) {
      if (groupByRank.size < limit && !groupByRank.has(rank)) groupByRank.set(rank, MATCH_GROUPS.partial);
    }
  }
  return groupByRank;
}

function toSearchableFigure(packedNames, civilization, language) {
  const [nameHans, nameHant, otherNamesHans, otherNamesHant, englishName, readings] = JSON.parse(packedNames);
  const scripts = [
    { name: nameHans, names: otherNamesHans ?? {} },
    { name: nameHant ?? nameHans, names: otherNamesHant ?? otherNamesHans ?? {} },
  ];
  if (language === 'zh-Hant') scripts.reverse();
  return {
    civilization,
    scripts,
    englishName,
    readings: readings.split('|'),
    prefersEnglish: language === 'en',
  };
}

function searchFigures(context, queryKey, limit) {
  const groupByRank = findMatches(context, queryKey, limit);
  const rows = context.query(
    `SELECT rank, ${selectSummary(context)},
       json_array(name_hans, name_hant, json(other_names_hans), json(other_names_hant), name_en, readings) AS packedNames
     FROM json_each(?) AS matches CROSS JOIN figures ON rank = matches.value ORDER BY matches.key`,
    [JSON.stringify([...groupByRank.keys()])],
  );
  return rows.map(row => {
    const figure = parseSummary(context, row);
    const searchableFigure = toSearchableFigure(row.packedNames, figure.civilization, context.language);
    return { figure, ...describeMatch(searchableFigure, queryKey, groupByRank.get(row.rank)) };
  });
}

function readJumpTargets({ readTable, getTaxonomy }) {
  const addAllNames = (entries, tableName, order) => {
    const rows = readTable(tableName, { allNames: selectAllLanguages('name') }, order);
    return entries.map((entry, index) => ({ ...entry, ...rows[index] }));
  };
  const { periods, polities, reignEras } = getTaxonomy();
  return {
    periods: addAllNames(periods, 'periods', 'start_year'),
    polities: addAllNames(polities, 'polities', 'sort_order'),
    reignEras: addAllNames(reignEras, 'reign_eras', 'sort_order'),
  };
}

function readEventTitles({ readTable }) {
  const rows = readTable('events', { id: 'id', titles: selectAllLanguages('title') }, 'prominence DESC, id');
  return rows.map(({ id, titles }) => ({ id, titleKeys: getTitleKeys(titles) }));
}

function readEventSummary(context, eventId) {
  return context.query(`SELECT ${selectEventSummary(context)} FROM events WHERE id = ?`, [eventId])[0];
}

export function createSearchQueries(context) {
  const getJumpFinder = memoize(() => createJumpFinder(readJumpTargets(context), context.language));
  const getEventTitles = memoize(() => readEventTitles(context));

  return {
    search(queryText, { limit = DEFAULT_LIMIT } = {}) {
      const queryKey = foldText(queryText);
      if (queryKey === '' || [...queryText.trim()].length > MAX_QUERY_LENGTH) {
        return { figures: [], events: [], jumps: [] };
      }
      const matchingTitles = getEventTitles().filter(({ titleKeys }) => matchesTitle(titleKeys, queryKey));
      return {
        figures: searchFigures(context, queryKey, limit),
        events: matchingTitles.slice(0, MAX_EVENT_COUNT).map(({ id }) => readEventSummary(context, id)),
        jumps: getJumpFinder()(queryText),
      };
    },
  };
}
