// The results of a search that are not figures: events, and jumps to a year, period, polity or reign era.
import { formatReignYear, getCalendarYear, parseRegnalYear } from '../../domain/reignEras.js';
import { getKeyRange } from '../../domain/searchKeys.js';
import { canMatchPartially, removeDynastySuffix } from '../../domain/titleMatching.js';
import { parseYearInput } from '../../domain/yearInput.js';
import { selectEventSummary } from './events.js';

const MAX_EVENT_COUNT = 5;
const MAX_JUMP_COUNT = 4;

export function findEvents(context, queryKey) {
  if (!canMatchPartially(queryKey)) return [];
  return context.query(
    `SELECT ${selectEventSummary(context)} FROM events
     WHERE id IN (SELECT target_id FROM title_keys WHERE kind = 'event' AND search_key BETWEEN ? AND ?)
     ORDER BY prominence DESC, id LIMIT ?`,
    [...getKeyRange(queryKey), MAX_EVENT_COUNT],
  );
}

function findYearJumps(context, queryText) {
  const { year } = parseYearInput(queryText);
  if (year === undefined) return [];
  const period = context.getPeriods().find(({ startYear, endYear }) => startYear <= year && year <= endYear);
  return period ? [{ kind: 'year', name: null, year, civilization: 'china', color: period.color }] : [];
}

function findDynastyJumps(context, queryKey) {
  const stem = removeDynastySuffix(queryKey);
  const rows = context.query(
    `SELECT kind, target_id AS id, is_whole AND search_key IN (?, ?) AS isExact FROM title_keys
     WHERE kind IN ('period', 'polity') AND search_key BETWEEN ? AND ?`,
    [queryKey, stem, ...(canMatchPartially(stem) ? getKeyRange(stem) : [stem, stem])],
  );
  const matches =
    rows.some(row => row.isExact) || !canMatchPartially(stem) ? rows.filter(row => row.isExact) : rows;
  if (matches.length === 0) return [];
  const listMatches = (kind, entries) =>
    entries
      .filter(({ id }) => matches.some(row => row.kind === kind && row.id === id))
      .map(entry => ({ ...entry, kind }));
  const dynasties = [
    ...listMatches('period', context.getPeriods()),
    ...listMatches('polity', context.getPolities()),
  ];
  // A dynasty that is both a period and a polity is offered once.
  return dynasties
    .filter(
      (dynasty, index) => dynasties.findIndex(other => other.chineseName === dynasty.chineseName) === index,
    )
    .map(({ kind, name, startYear, civilization = 'china', color }) => ({
      kind,
      name,
      year: startYear,
      civilization,
      color,
    }));
}

function findReignEraJumps({ query, localize, language }, queryKey) {
  const prefixes = Array.from(queryKey, (_, index) => queryKey.slice(0, index + 1));
  const eras = query(
    `SELECT search_key AS nameKey, ${localize('era.name')} AS name, era.start_year AS startYear,
       era.end_year AS endYear, first_regnal_year AS firstRegnalYear, color
     FROM title_keys CROSS JOIN reign_eras AS era ON era.sort_order = CAST(target_id AS INTEGER)
       JOIN polities ON polities.id = polity_id
     WHERE kind = 'reignEra' AND search_key IN (SELECT value FROM json_each(?)) ORDER BY era.sort_order`,
    [JSON.stringify(prefixes)],
  );
  return eras.flatMap(era => {
    const jump = {
      kind: 'reignEra',
      name: era.name,
      year: era.startYear,
      civilization: 'china',
      color: era.color,
    };
    if (era.nameKey === queryKey) return [jump];
    const regnalYear = parseRegnalYear(queryKey.slice(era.nameKey.length));
    const year = regnalYear === null ? null : getCalendarYear(era, regnalYear);
    return year === null
      ? []
      : [{ ...jump, year, name: formatReignYear({ name: era.name, regnalYear }, year, language) }];
  });
}

export function findJumps(context, queryText, queryKey) {
  return [
    ...findYearJumps(context, queryText),
    ...findDynastyJumps(context, queryKey),
    ...findReignEraJumps(context, queryKey),
  ].slice(0, MAX_JUMP_COUNT);
}
