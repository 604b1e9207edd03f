import { describeMatch, MATCH_GROUPS } from '../../domain/nameMatching.js';
import { foldText, getKeyRange, MAX_QUERY_LENGTH } from '../../domain/searchKeys.js';
import { parseSummary, selectSummary } from './figureSummaries.js';
import { findEvents, findJumps } from './titleSearch.js';

const DEFAULT_LIMIT = 30;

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
      `SELECT DISTINCT rank FROM search_keys WHERE tier = ? AND search_key BETWEEN ? AND ?
       ORDER BY rank LIMIT ?`,
      [tier, ...getKeyRange(queryKey), limit],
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

export function createSearchQueries(context) {
  return {
    search(queryText, { limit = DEFAULT_LIMIT } = {}) {
      const queryKey = foldText(queryText);
      if (queryKey === '' || [...queryText.trim()].length > MAX_QUERY_LENGTH) {
        return { figures: [], events: [], jumps: [] };
      }
      return {
        figures: searchFigures(context, queryKey, limit),
        events: findEvents(context, queryKey),
        jumps: findJumps(context, queryText, queryKey),
      };
    },
  };
}
