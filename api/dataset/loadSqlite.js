import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { createWasmDriver, loadWasmDriver } from './wasmDriver.js';

let sqlitePromise;

/** Returns the sqlite-wasm module, initialized once per process. */
export const loadSqlite = () => (sqlitePromise ??= initializeSqlite());

/** Opens an in-memory copy of the database file at `databasePath`, or an empty database. */
export async function openDatabase(databasePath) {
  const sqlite3 = await loadSqlite();
  if (!databasePath) return createWasmDriver(sqlite3);
  const descriptor = openSync(databasePath);
  try {
    return loadWasmDriver(sqlite3, fstatSync(descriptor).size, memory => readSync(descriptor, memory));
  } finally {
    closeSync(descriptor);
  }
}
