import { readMetadata } from '../../../App/data/queries/metadata.js';
import { DELTA_TABLE_NAMES, getColumnNames, getKeyIndexes, TABLES } from '../../../App/data/schema.js';

/** Returns a table as text, one JSON row a line, in primary key order. */
export function dumpTable(driver, tableName) {
  const [{ text }] = driver.query(
    `SELECT group_concat(json_array(${getColumnNames(tableName)}), char(10)) AS text
     FROM (SELECT * FROM ${tableName} ORDER BY ${TABLES[tableName].primaryKey})`,
  );
  return text ?? '';
}

const splitLines = text => (text === '' ? [] : text.split('\n'));

function listChangedRows(oldText, newText) {
  if (oldText === newText) return [];
  const [oldLines, newLines] = [oldText, newText].map(text => new Set(splitLines(text)));
  return [...oldLines, ...newLines]
    .filter(line => oldLines.has(line) !== newLines.has(line))
    .map(line => JSON.parse(line));
}

function diffTable(tableName, oldText, newText, { upserts = [], deletes = [] } = {}) {
  const keyIndexes = getKeyIndexes(tableName);
  const getKey = row => JSON.stringify(keyIndexes.map(index => row[index]));
  // A key that any earlier release changed stays in the delta, because some installed version still differs there.
  const changedKeys = new Set([
    ...deletes.map(key => JSON.stringify(key)),
    ...[...upserts, ...listChangedRows(oldText, newText)].map(getKey),
  ]);
  if (changedKeys.size === 0) return null;
  const changedRows = splitLines(newText)
    .map(line => JSON.parse(line))
    .filter(row => changedKeys.has(getKey(row)));
  const remainingKeys = new Set(changedRows.map(getKey));
  const deletedKeys = [...changedKeys].filter(key => !remainingKeys.has(key)).sort();
  return { upserts: changedRows, deletes: deletedKeys.map(key => JSON.parse(key)) };
}

/** Returns the delta of a first release, which no older version can be updated to. */
export function createBaselineDelta(driver) {
  const { version, schemaVersion } = readMetadata(driver);
  return { version, baseVersion: version, schemaVersion, tables: {} };
}

/**
 * Returns the cumulative delta that takes every version since `previousDelta.baseVersion` to the database behind
 * `driver`. `previousDriver` and `previousDelta` are the last published release.
 */
export function createDelta({ previousDriver, previousDelta, driver }) {
  const tables = {};
  for (const tableName of DELTA_TABLE_NAMES) {
    const [oldText, newText] = [previousDriver, driver].map(source => dumpTable(source, tableName));
    const changes = diffTable(tableName, oldText, newText, previousDelta.tables[tableName]);
    if (changes) tables[tableName] = changes;
  }
  return { ...createBaselineDelta(driver), baseVersion: previousDelta.baseVersion, tables };
}
