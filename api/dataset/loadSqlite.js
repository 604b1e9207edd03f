import { readFile } from 'node:fs/promises';
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { createWasmDriver } from './wasmDriver.js';

let sqlitePromise;

/** Returns the sqlite-wasm module, initialized once per process. */
export const loadSqlite = () => (sqlitePromise ??= initializeSqlite());

/** Opens an in-memory copy of the database file at `databasePath`, or an empty database. */
export async function openDatabase(databasePath) {
  const bytes = databasePath ? await readFile(databasePath) : undefined;
  return createWasmDriver(
    await loadSqlite(),
    bytes && new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length),
  );
}
