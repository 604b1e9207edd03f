import { encodeFilter, getCategoryPeriod, getCategoryPolity, listCategoryFields } from '../categories.js';
import { memoize } from './context.js';
import { listSummaries } from './figureSummaries.js';

/** Up to this share of all figures, sorting the matches is faster than walking a sorted index past the others. */
const MAX_SORTED_SHARE = 1 / 30;

const SORT_ORDERS = {
  prominence: { indexName: 'figures_by_rank', columns: ['rank'] },
  year: { indexName: 'figures_by_year', columns: ['position_year', 'rank'] },
  chineseName: { indexName: 'figures_by_name_zh', columns: ['sort_key_zh', 'rank'] },
  englishName: { indexName: 'figures_by_name_en', columns: ['sort_key_en', 'rank'] },
};

function getSortOrder(sort, language) {
  if (sort !== 'name') return SORT_ORDERS[sort];
  return language === 'en' ? SORT_ORDERS.englishName : SORT_ORDERS.chineseName;
}

const sumCounts = counts => counts.reduce((total, { figureCount }) => total + figureCount, 0);

/** Returns the figure count for each id of `entries`. `listEntries(category)` gives those that a category is in. */
function sumById(counts, entries, listEntries) {
  const totals = Object.fromEntries(entries.map(({ id }) => [id, 0]));
  for (const { category, figureCount } of counts) {
    for (const entry of listEntries(category)) {
      if (entry) totals[entry.id] += figureCount;
    }
  }
  return totals;
}

export function createBrowseQueries(context) {
  const getCategoryCounts = memoize(() =>
    context.readTable('category_counts', { category: 'category', figureCount: 'figure_count' }, 'category'),
  );

  function listCounts(filter) {
    const { mask, value } = encodeFilter(filter, context.getTaxonomy());
    return getCategoryCounts().filter(({ category }) => (category & mask) === value);
  }

  function selectMatches(filter, counts, indexName) {
    if (sumCounts(counts) <= sumCounts(getCategoryCounts()) * MAX_SORTED_SHARE) {
      return {
        clauses: 'INDEXED BY figures_by_category WHERE category IN (SELECT value FROM json_each(?))',
        params: [JSON.stringify(counts.map(({ category }) => category))],
      };
    }
    const { mask, value } = encodeFilter(filter, context.getTaxonomy());
    return { clauses: `INDEXED BY ${indexName} WHERE category & ? = ?`, params: [mask, value] };
  }

  return {
    countBrowseFigures: (filter = {}) => sumCounts(listCounts(filter)),

    /**
     * Returns, by id, how many figures each choice of a picker would list. Period and polity are the same picker, so
     * `byPeriod` and `byPolity` ignore both, and `byField` ignores `fieldId`.
     */
    getBrowseCounts({ civilization, polityId, periodId, fieldId } = {}) {
      const taxonomy = context.getTaxonomy();
      const inField = listCounts({ civilization, fieldId });
      const inDynasty = listCounts({ civilization, polityId, periodId });
      return {
        byPeriod: sumById(inField, taxonomy.periods, category => [getCategoryPeriod(category, taxonomy)]),
        byPolity: sumById(inField, taxonomy.polities, category => [getCategoryPolity(category, taxonomy)]),
        byField: sumById(inDynasty, taxonomy.fields, category => listCategoryFields(category, taxonomy)),
      };
    },

    listBrowseFigures({ sort = 'prominence', limit = Infinity, offset = 0, ...filter } = {}) {
      const counts = listCounts(filter);
      const totalCount = sumCounts(counts);
      const pageSize = Math.min(limit, totalCount - offset);
      if (pageSize <= 0) return [];
      // OFFSET walks the rows that it skips, so a page in the second half is read from the far end.
      const offsetFromEnd = totalCount - offset - pageSize;
      const direction = offsetFromEnd < offset ? 'DESC' : 'ASC';
      const { indexName, columns } = getSortOrder(sort, context.language);
      const { clauses, params } = selectMatches(filter, counts, indexName);
      return listSummaries(
        context,
        `FROM figures WHERE rank IN (
           SELECT rank FROM figures ${clauses}
           ORDER BY ${columns.map(column => `${column} ${direction}`)} LIMIT ? OFFSET ?
         ) ORDER BY ${columns}`,
        [...params, pageSize, Math.min(offset, offsetFromEnd)],
      );
    },
  };
}
