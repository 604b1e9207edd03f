import { memoize } from './context.js';
import { listSummaries } from './figureSummaries.js';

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

/** Returns one count per polity, period and field. A count with a null `fieldId` covers all fields. */
function readCounts({ query, getPolitiesById }) {
  return query('SELECT polity_id AS polityId, counts FROM browse_counts').flatMap(({ polityId, counts }) => {
    const { civilization } = getPolitiesById().get(polityId);
    return JSON.parse(counts).map(([periodId, fieldId, figureCount]) => ({
      civilization,
      polityId,
      periodId,
      fieldId,
      figureCount,
    }));
  });
}

const isInCivilization = (count, { civilization }) =>
  !civilization || civilization === 'all' || count.civilization === civilization;
const isInDynasty = (count, { polityId, periodId }) =>
  (!polityId || count.polityId === polityId) && (!periodId || count.periodId === periodId);
const isInField = (count, { fieldId }) => count.fieldId === (fieldId || null);

function sumByKey(counts, key, taxonomyEntries) {
  const totals = Object.fromEntries(taxonomyEntries.map(({ id }) => [id, 0]));
  for (const count of counts) {
    if (count[key] !== null) totals[count[key]] += count.figureCount;
  }
  return totals;
}

function buildConditions({ polityId, periodId, fieldId, civilization }, { fields }) {
  const conditions = [
    polityId && ['polity_id = ?', polityId],
    periodId && ['period_id = ?', periodId],
    fieldId && ['field_mask & ?', 1 << fields.findIndex(({ id }) => id === fieldId)],
    civilization && civilization !== 'all' && ['is_chinese = ?', Number(civilization === 'china')],
  ].filter(Boolean);
  return {
    where: conditions.length > 0 ? `WHERE ${conditions.map(([sql]) => sql).join(' AND ')}` : '',
    params: conditions.map(([, param]) => param),
  };
}

export function createBrowseQueries(context) {
  const getCounts = memoize(() => readCounts(context));

  function countBrowseFigures(filter = {}) {
    return getCounts()
      .filter(
        count => isInField(count, filter) && isInDynasty(count, filter) && isInCivilization(count, filter),
      )
      .reduce((total, count) => total + count.figureCount, 0);
  }

  return {
    countBrowseFigures,

    /**
     * Returns, by id, how many figures each choice of a picker would list. Period and polity are the same picker, so
     * `byPeriod` and `byPolity` ignore both, and `byField` ignores `fieldId`.
     */
    getBrowseCounts(filter = {}) {
      const { periods, polities, fields } = context.getTaxonomy();
      const counts = getCounts().filter(count => isInCivilization(count, filter));
      const countsInField = counts.filter(count => isInField(count, filter));
      const countsInDynasty = counts.filter(count => isInDynasty(count, filter));
      return {
        byPeriod: sumByKey(countsInField, 'periodId', periods),
        byPolity: sumByKey(countsInField, 'polityId', polities),
        byField: sumByKey(countsInDynasty, 'fieldId', fields),
      };
    },

    listBrowseFigures({ sort = 'prominence', limit = Infinity, offset = 0, ...filter } = {}) {
      const totalCount = countBrowseFigures(filter);
      const pageSize = Math.min(limit, totalCount - offset);
      if (pageSize <= 0) return [];
      // OFFSET walks the index, so a page in the second half is read from the far end.
      const offsetFromEnd = totalCount - offset - pageSize;
      const direction = offsetFromEnd < offset ? 'DESC' : 'ASC';
      const { indexName, columns } = getSortOrder(sort, context.language);
      const { where, params } = buildConditions(filter, context.getTaxonomy());
      return listSummaries(
        context,
        `FROM figures WHERE rank IN (
           SELECT rank FROM figures INDEXED BY ${indexName} ${where}
           ORDER BY ${columns.map(column => `${column} ${direction}`)} LIMIT ? OFFSET ?
         ) ORDER BY ${columns}`,
        [...params, pageSize, Math.min(offset, offsetFromEnd)],
      );
    },
  };
}
