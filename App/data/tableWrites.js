// Bulk writes. Rows travel as one JSON parameter, so a write crosses the native bridge once per chunk, not per row.
import { getColumnNames, TABLES } from './schema.js';

const CHUNK_ROW_COUNT = 5000;

// Materializing each row as JSONB parses it once, not once per column.
const selectJsonRows = columnNames =>
  `WITH input AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))
   SELECT ${columnNames.map((_, index) => `cells ->> ${index}`).join(', ')} FROM input`;

function writeChunks(driver, sql, rows) {
  for (let offset = 0; offset < rows.length; offset += CHUNK_ROW_COUNT) {
    driver.query(sql, [JSON.stringify(rows.slice(offset, offset + CHUNK_ROW_COUNT))]);
  }
}

/** Inserts or replaces `rows`, each an array of values in the table's column order. */
export function upsertRows(driver, tableName, rows) {
  writeChunks(
    driver,
    `INSERT OR REPLACE INTO ${tableName} ${selectJsonRows(getColumnNames(tableName))}`,
    rows,
  );
}

/** Deletes the rows named by `keys`, each an array of primary key values. */
export function deleteRows(driver, tableName, keys) {
  const { primaryKey } = TABLES[tableName];
  writeChunks(
    driver,
    `DELETE FROM ${tableName} WHERE (${primaryKey}) IN (${selectJsonRows(primaryKey)})`,
    keys,
  );
}
