import { getQuizAnswer } from '../../domain/chineseNames.js';
import { getCategoryPeriod } from '../categories.js';
import { memoize } from './context.js';
import { parseSummary, selectSummary } from './figureSummaries.js';

const QUIZ_FIGURES = 'FROM quiz_items JOIN figures ON figures.id = quiz_items.figure_id';

export function createGameQueries(context) {
  const { query, localize, localizeChinese } = context;

  return {
    countQuizItems: memoize(() => query('SELECT count(*) AS itemCount FROM quiz_items')[0].itemCount),

    /** Returns the figure id of each level, in level order. */
    listQuizFigureIds: memoize(() =>
      query('SELECT figure_id FROM quiz_items ORDER BY level').map(row => row.figure_id),
    ),

    /** `level` starts at 1. Returns null for a level that does not exist. */
    getQuizItem(level) {
      const [row] = query(
        `SELECT ${selectSummary(context)}, ${localize('clues')} AS clues, ${localizeChinese('tiles')} AS tiles,
           tile_readings AS tileReadings
         ${QUIZ_FIGURES} WHERE level = ?`,
        [level],
      );
      if (!row) return null;
      const figure = parseSummary(context, row);
      const readings = row.tileReadings.split(' ');
      return {
        level,
        figure,
        answer: getQuizAnswer(figure.chineseName),
        clues: JSON.parse(row.clues),
        tiles: Array.from(row.tiles, (character, index) => ({ character, pinyin: readings[index] })),
      };
    },

    /** Returns the quiz figures with both dates, by rank. `factionId` and `factionName` may be null. */
    listUndercoverCandidates: memoize(() => {
      const rows = query(
        `SELECT ${selectSummary(context)}, category, faction_id AS factionId,
           ${localize('factions.name')} AS factionName
         ${QUIZ_FIGURES} LEFT JOIN factions ON factions.id = faction_id
         WHERE has_both_dates ORDER BY rank`,
      );
      return rows.map(row => ({
        ...parseSummary(context, row),
        periodId: getCategoryPeriod(row.category, context.getTaxonomy()).id,
        factionId: row.factionId,
        factionName: row.factionName,
      }));
    }),
  };
}
