import { RELATION_ROLES } from '../domain/relations.js';
import { readMetadata } from './queries/metadata.js';
import { FOREIGN_KEYS, getColumnNames, SCHEMA_VERSION } from './schema.js';
import { deleteRows, upsertRows } from './tableWrites.js';
import { parseDelta, UpdateError } from './updateFormat.js';

const MAX_LISTED_FIGURE_COUNT = 5;
const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';

function listUpsertedValues(delta, tableName, columnName) {
  const columnIndex = getColumnNames(tableName).indexOf(columnName);
  return (delta.tables[tableName]?.upserts ?? []).map(row => row[columnIndex]);
}

function selectValues(driver, expression, clauses, params = []) {
  return JSON.parse(
    driver.query(`SELECT json_group_array(${expression}) AS json ${clauses}`, params)[0].json,
  );
}

/** Returns the figures that `delta` writes, replaces or deletes, and all events, as `{id, rank, content}`. */
function readAffectedRecords(driver, delta) {
  const selectRecord = (tableName, rank) => {
    const contentColumns = getColumnNames(tableName).filter(name => name !== 'rank');
    return `json_object('id', id, 'rank', ${rank}, 'content', concat_ws('|', ${contentColumns}))`;
  };
  const ranks = [
    ...listUpsertedValues(delta, 'figures', 'rank'),
    ...(delta.tables.figures?.deletes ?? []).flat(),
  ];
  return {
    figures: selectValues(
      driver,
      selectRecord('figures', 'rank'),
      `FROM figures WHERE rank ${IN_JSON_LIST} OR id ${IN_JSON_LIST}`,
      [JSON.stringify(ranks), JSON.stringify(listUpsertedValues(delta, 'figures', 'id'))],
    ),
    events: selectValues(driver, selectRecord('events', 'NULL'), 'FROM events'),
  };
}

function compareRecords(oldRecords, newRecords) {
  const oldContentById = new Map(oldRecords.map(({ id, content }) => [id, content]));
  const changed = newRecords.filter(({ id, content }) => oldContentById.get(id) !== content);
  const addedCount = changed.filter(({ id }) => !oldContentById.has(id)).length;
  return { changed, addedCount, removedCount: oldRecords.length + addedCount - newRecords.length };
}

function summarizeChanges(before, after) {
  const figures = compareRecords(before.figures, after.figures);
  const events = compareRecords(before.events, after.events);
  return {
    addedFigureCount: figures.addedCount,
    updatedFigureCount: figures.changed.length - figures.addedCount,
    removedFigureCount: figures.removedCount,
    changedEventCount: events.changed.length + events.removedCount,
    figureIds: figures.changed
      .sort((first, second) => first.rank - second.rank)
      .slice(0, MAX_LISTED_FIGURE_COUNT)
      .map(({ id }) => id),
  };
}

/**
 * Checks the values that the delta wrote and the parents that it may have removed. `PRAGMA foreign_key_check` would
 * look up every search key, which alone takes half a second.
 */
function assertNoDanglingIds(driver, delta, oldFigures) {
  for (const { tableName, columnName, parentTableName, parentColumnName } of FOREIGN_KEYS) {
    // A figure has two unique keys, so an upsert can remove a value of either one.
    const oldParentValues =
      parentTableName === 'figures'
        ? oldFigures.map(figure => figure[parentColumnName])
        : (delta.tables[parentTableName]?.deletes ?? []).flat();
    const values = new Set([...listUpsertedValues(delta, tableName, columnName), ...oldParentValues]);
    const missingValues = selectValues(
      driver,
      'value',
      `FROM json_each(?) WHERE value IS NOT NULL AND value NOT IN (SELECT ${parentColumnName} FROM ${parentTableName})`,
      [JSON.stringify([...values])],
    );
    if (missingValues.length === 0) continue;
    const [row] = driver.query(
      `SELECT ${columnName} AS id FROM ${tableName} WHERE ${columnName} ${IN_JSON_LIST} LIMIT 1`,
      [JSON.stringify(missingValues)],
    );
    if (row)
      throw new UpdateError('failed', `${tableName}.${columnName} would refer to the missing ${row.id}`);
  }
}

function assertKnownRoles(delta) {
  const unknownRole = listUpsertedValues(delta, 'relations', 'role').find(
    role => !RELATION_ROLES.includes(role),
  );
  if (unknownRole !== undefined)
    throw new UpdateError('failed', `The delta has the unknown role ${unknownRole}`);
}

/** A wrong count shows that the delta was made for other data than the installed one. */
function assertMetadataMatches(driver, delta) {
  const metadata = readMetadata(driver);
  const [{ figureCount }] = driver.query('SELECT count(*) AS figureCount FROM figures');
  for (const [name, expected] of Object.entries({
    version: delta.version,
    schemaVersion: SCHEMA_VERSION,
    figureCount,
  })) {
    if (metadata[name] !== expected) {
      throw new UpdateError(
        'failed',
        `After the delta, metadata has ${name} ${metadata[name]}, expected ${expected}`,
      );
    }
  }
}

function runInTransaction(driver, run) {
  driver.query('BEGIN IMMEDIATE');
  try {
    const result = run();
    driver.query('COMMIT');
    return result;
  } catch (error) {
    try {
      driver.query('ROLLBACK');
    } catch {
      // After some errors, such as a full disk, SQLite has already rolled back. `error` is the cause to report.
    }
    throw error;
  }
}

/**
 * Validates `input` and applies it in one transaction. Returns `{addedFigureCount, updatedFigureCount,
 * removedFigureCount, changedEventCount, figureIds}`, or null when the delta is not newer than the database.
 * If it throws, the database is unchanged.
 */
export function applyDelta(driver, input) {
  const installedVersion = readMetadata(driver).version;
  const delta = parseDelta(input, installedVersion);
  if (delta.version <= installedVersion) return null;
  assertKnownRoles(delta);

  return runInTransaction(driver, () => {
    const before = readAffectedRecords(driver, delta);
    for (const [tableName, { upserts = [], deletes = [] } = {}] of Object.entries(delta.tables)) {
      deleteRows(driver, tableName, deletes);
      upsertRows(driver, tableName, upserts);
    }
    assertNoDanglingIds(driver, delta, before.figures);
    assertMetadataMatches(driver, delta);
    return summarizeChanges(before, readAffectedRecords(driver, delta));
  });
}
