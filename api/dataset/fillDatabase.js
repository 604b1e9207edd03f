import { CREATE_INDEX_STATEMENTS, CREATE_TABLE_STATEMENTS, getColumnNames } from '../../App/data/schema.js';
import { upsertRows } from '../../App/data/tableWrites.js';
import { buildRows } from './rows/buildRows.js';

/** Creates the schema in the empty database behind `driver` and fills it from `records` (see `buildRows`). */
export function fillDatabase(driver, records) {
  driver.query('BEGIN');
  for (const statement of CREATE_TABLE_STATEMENTS) driver.query(statement);
  for (const [tableName, rows] of Object.entries(buildRows(records))) {
    const columnNames = getColumnNames(tableName);
    const valueRows = rows.map(row => columnNames.map(columnName => row[columnName] ?? null));
    upsertRows(driver, tableName, valueRows);
  }
  for (const statement of CREATE_INDEX_STATEMENTS) driver.query(statement);
  driver.query('COMMIT');
  driver.query('VACUUM');
}
