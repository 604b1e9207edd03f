import { addYears, countYearsBetween } from '../../domain/years.js';
import { MAX_LIFESPAN } from '../schema.js';
import { memoize } from './context.js';
import { resolveFigureId } from './figures.js';
import { listSummaries } from './figureSummaries.js';

const IS_CHINESE_VALUES = { china: '1', world: '0', all: '0, 1' };
/** Years that two lives must share to count as contemporary, unless that is over half of the figure's life. */
const CONTEMPORARY_OVERLAP = 20;

// The index and each ordering start with the tier, so SQLite stops before the long tail once a page is full.
function selectByPosition(civilization = 'all') {
  return `FROM figures INDEXED BY figures_by_lifespan
    WHERE tier IN (1, 2, 3) AND is_chinese IN (${IS_CHINESE_VALUES[civilization]})
      AND position_year BETWEEN ? AND ?`;
}

function listPage(context, { clauses, params, order, limit = -1, offset = 0 }) {
  return listSummaries(
    context,
    `FROM figures WHERE rank IN (SELECT rank ${clauses} ORDER BY ${order} LIMIT ? OFFSET ?) ORDER BY ${order}`,
    [...params, limit, offset],
  );
}

const selectAlive = (civilization, year) => ({
  clauses: `${selectByPosition(civilization)} AND end_year >= ?`,
  params: [addYears(year, -MAX_LIFESPAN), year, year],
});

const DATED_FIRST = 'tier, has_both_dates DESC, rank';

function readYearCounts({ query }) {
  const yearCounts = [];
  for (const { civilization, counts } of query('SELECT civilization, counts FROM year_counts')) {
    for (const values of JSON.parse(counts)) {
      const [year, tier1Count, tier2Count, tier3Count, estimatedCount, undatedCount, femaleCount, maleCount] =
        values;
      // prettier-ignore
      yearCounts.push({
        year, civilization, tier1Count, tier2Count, tier3Count, estimatedCount, undatedCount, femaleCount, maleCount,
      });
    }
  }
  return yearCounts.sort(
    (first, second) => first.year - second.year || (first.civilization === 'china' ? -1 : 1),
  );
}

export function createTimelineQueries(context) {
  return {
    listYearCounts: memoize(() => readYearCounts(context)),

    listFigures({ civilization, startYear, endYear, limit, offset }) {
      const clauses = selectByPosition(civilization);
      return listPage(context, { clauses, params: [startYear, endYear], order: 'tier, rank', limit, offset });
    },

    listFiguresAlive({ civilization, year, limit, offset }) {
      return listPage(context, { ...selectAlive(civilization, year), order: DATED_FIRST, limit, offset });
    },

    countFiguresAlive({ civilization, year }) {
      const { clauses, params } = selectAlive(civilization, year);
      return context.query(`SELECT count(*) AS figureCount ${clauses}`, params)[0].figureCount;
    },

    listContemporaries({ figureId, civilization, limit }) {
      const [figure] = context.query(
        `SELECT rank, position_year AS startYear, end_year AS endYear FROM figures
         WHERE id = ?`,
        [resolveFigureId(context, figureId)],
      );
      if (!figure) return [];
      const halfLife = Math.floor(countYearsBetween(figure.startYear, figure.endYear) / 2);
      const overlap = Math.min(CONTEMPORARY_OVERLAP, halfLife);
      const earliestEnd = addYears(figure.startYear, overlap);
      const latestStart = addYears(figure.endYear, -overlap);
      return listPage(context, {
        clauses: `${selectByPosition(civilization)} AND end_year >= ? AND end_year - position_year >= ? AND rank != ?`,
        params: [addYears(earliestEnd, -MAX_LIFESPAN), latestStart, earliestEnd, overlap, figure.rank],
        order: DATED_FIRST,
        limit,
      });
    },
  };
}
