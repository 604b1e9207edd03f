// The real DataStore over an in-memory database, filled through the real row builders.
//
// Importing this file registers a `beforeAll` that loads SQLite, so a test needs no setup of its own. Call these
// functions inside a test or a hook, not at the top level of a file or a `describe`.
import { fillDatabase } from '../api/dataset/fillDatabase.js';
import { createWasmDriver } from '../api/dataset/wasmDriver.js';
import { createDataStore } from '../App/data/dataStore.js';
import { createRecords } from './factories.js';
import { SAMPLE_RECORDS } from './sampleRecords.js';

let sqlite3;
let sampleBytes;

beforeAll(async () => {
  // sqlite-wasm is an ES module that locates its own files, so Node loads it in place of Jest.
  const requireFromNode = process.getBuiltinModule('node:module').createRequire(__filename);
  sqlite3 = await requireFromNode('@sqlite.org/sqlite-wasm').default();
});

function createFilledDriver(records) {
  const driver = createWasmDriver(sqlite3);
  fillDatabase(driver, createRecords(records));
  return driver;
}

/** Returns a driver on a new database of `records` (see `createRecords`), by default those of sampleRecords.js. */
export function createTestDriver(records) {
  if (records) return createFilledDriver(records);
  sampleBytes ??= createFilledDriver(SAMPLE_RECORDS).serialize();
  return createWasmDriver(sqlite3, sampleBytes);
}

export const createTestDataStore = records => createDataStore(createTestDriver(records));
