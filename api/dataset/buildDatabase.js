import { getColumnNames, SCHEMA_VERSION, TABLES } from '../../App/data/schema.js';
import { checkIntegrity } from './catalog/checkIntegrity.js';
import { loadCatalog } from './catalog/loadCatalog.js';
import { throwIfProblems } from './catalog/problems.js';
import { hashContent } from './files.js';
import { fillDatabase } from './fillDatabase.js';
import { loadSnapshot } from './loadSnapshot.js';
import { openDatabase } from './loadSqlite.js';
import { mergeRecords } from './merge/mergeRecords.js';

const DISPLAYED_COLUMN = /_(hans|hant|en)$|readings$|^likeness$|^value$/;

/** Returns every character that a screen can show from the database. */
function collectCharacters(driver) {
  const characters = new Set();
  for (const tableName of Object.keys(TABLES)) {
    for (const columnName of getColumnNames(tableName).filter(name => DISPLAYED_COLUMN.test(name))) {
      const [{ text }] = driver.query(`SELECT group_concat(${columnName}, '') AS text FROM ${tableName}`);
      for (const character of text ?? '') characters.add(character);
    }
  }
  return [...characters].sort().join('');
}

/**
 * Returns `{bytes, info, characters, catalog, records}`: the database file, the content of dataset.json, the
 * characters that need a glyph, and the inputs before and after the merge. Throws a DataError for an invalid catalog.
 */
export async function buildDatabase({ contentDirectory, snapshotDirectory, version, log }) {
  const { catalog, problems } = await loadCatalog(contentDirectory);
  throwIfProblems([...problems, ...checkIntegrity(catalog)]);
  const snapshot = await loadSnapshot(snapshotDirectory, catalog.taxonomy);
  snapshot.warnings.forEach(warning => log(warning));

  log(`Merging ${catalog.figures.length} catalog figures with ${snapshot.figures.length} imported ones`);
  const records = mergeRecords({ catalog, snapshot, version });
  const driver = await openDatabase();
  try {
    log('Writing the database');
    fillDatabase(driver, records);
    const bytes = driver.serialize();
    const info = {
      buildId: hashContent(bytes),
      version,
      schemaVersion: SCHEMA_VERSION,
      byteLength: bytes.length,
      isDevelopmentOnly: snapshot.isDevelopmentOnly,
      figureCount: records.figures.length,
    };
    return { bytes, info, characters: collectCharacters(driver), catalog, records };
  } finally {
    driver.close();
  }
}
