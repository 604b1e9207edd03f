import { applyDelta } from './applyDelta.js';
import { createBrowseQueries } from './queries/browse.js';
import { createCollectionQueries } from './queries/collections.js';
import { createQueryContext } from './queries/context.js';
import { createEventQueries } from './queries/events.js';
import { createFigureQueries } from './queries/figures.js';
import { createGameQueries } from './queries/games.js';
import { createMetadataQueries } from './queries/metadata.js';
import { createSearchQueries } from './queries/search.js';
import { createTimelineQueries } from './queries/timeline.js';

/**
 * The only thing that a platform supplies.
 *
 * @typedef {object} Driver
 * @property {(sql: string, params?: (string | number | null)[]) => object[]} query Runs one statement synchronously
 *   on a single read-write connection, binding `params` to its `?` placeholders. It returns the rows as objects keyed
 *   by column name (an empty array for a write) and throws on an SQL error. Transactions are `BEGIN` and `COMMIT`
 *   statements, and bulk writes are single statements with a JSON parameter. SQLite must be 3.45 or newer.
 *   With op-sqlite this is `database.executeSync(sql, params).rows`.
 */

function createReader(driver, language) {
  const context = createQueryContext(driver, language);
  return {
    getTaxonomy: context.getTaxonomy,
    ...createMetadataQueries(context),
    ...createTimelineQueries(context),
    ...createFigureQueries(context),
    ...createEventQueries(context),
    ...createSearchQueries(context),
    ...createBrowseQueries(context),
    ...createCollectionQueries(context),
    ...createGameQueries(context),
  };
}

/** @param {Driver} driver */
export function createDataStore(driver) {
  const readers = new Map();
  const listeners = new Set();

  return {
    /** Returns the same reader for `language` ('zh-Hans', 'zh-Hant' or 'en') until the data changes. */
    getReader(language) {
      if (!readers.has(language)) readers.set(language, createReader(driver, language));
      return readers.get(language);
    },

    /** Calls `listener` after each change of the data. Returns a function that unsubscribes it. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Applies a published delta and returns its changes, as `applyDelta` describes. */
    applyDelta(delta) {
      const changes = applyDelta(driver, delta);
      if (changes) {
        readers.clear();
        listeners.forEach(listener => listener());
      }
      return changes;
    },
  };
}
