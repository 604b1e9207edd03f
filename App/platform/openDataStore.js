import { open } from '@op-engineering/op-sqlite';
import { createDataStore } from '../data/dataStore.js';
import { readMetadata } from '../data/queries/metadata.js';
import { DATABASE_DIRECTORY, installDatabase } from './installDatabase.js';

function openDriver(fileName) {
  const database = open({ name: fileName, location: DATABASE_DIRECTORY, failOnCreate: true });
  return {
    query: (sql, params = []) => database.executeSync(sql, params).rows,
    close: () => database.close(),
  };
}

function readDataVersion(fileName) {
  let driver;
  try {
    driver = openDriver(fileName);
    return readMetadata(driver).version;
  } catch (error) {
    console.warn(`The installed database ${fileName} is unreadable and will be replaced: ${error.message}`);
    return null;
  } finally {
    driver?.close();
  }
}

export async function openDataStore() {
  const driver = openDriver(await installDatabase(readDataVersion));
  // Android has no temporary directory that SQLite can write, so large sorts and statement journals would fail.
  driver.query('PRAGMA temp_store = MEMORY');
  return createDataStore(driver);
}
