import { memoize } from './context.js';
import { listSummaries } from './figureSummaries.js';

const COVER_FIGURE_COUNT = 3;

const MEMBERS = `FROM collection_members JOIN figures ON figures.id = collection_members.figure_id
  WHERE collection_id = ?`;

export function createCollectionQueries(context) {
  const { query, localize } = context;

  const listCollections = memoize(() => {
    const rows = query(
      `SELECT id, ${localize('title')} AS title, ${localize('introduction')} AS introduction,
         (SELECT count(*) FROM collection_members WHERE collection_id = id) AS figureCount
       FROM collections ORDER BY sort_order`,
    );
    return rows.map(row => ({
      ...row,
      coverFigures: listSummaries(context, `${MEMBERS} ORDER BY rank LIMIT ?`, [row.id, COVER_FIGURE_COUNT]),
    }));
  });

  return {
    listCollections,

    /** Returns an entry of `listCollections` with its `figures` in display order, or null. */
    getCollection(collectionId) {
      const collection = listCollections().find(({ id }) => id === collectionId);
      if (!collection) return null;
      return {
        ...collection,
        figures: listSummaries(context, `${MEMBERS} ORDER BY sort_order`, [collectionId]),
      };
    },
  };
}
