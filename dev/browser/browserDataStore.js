import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { createWasmDriver } from '../../api/dataset/wasmDriver.js';
import { createDataStore } from '../../App/data/dataStore.js';

/** Opens an in-memory copy of the bundled database, so a reload discards an applied update. */
export async function openBrowserDataStore() {
  // A phone installs its database once; the benchmark subtracts this measure from the launch time.
  const startTime = performance.now();
  const [sqlite3, response] = await Promise.all([initializeSqlite(), fetch('/qianqiu.sqlite')]);
  const driver = createWasmDriver(sqlite3, new Uint8Array(await response.arrayBuffer()));
  performance.measure('installDatabase', { start: startTime });
  return createDataStore(driver);
}
