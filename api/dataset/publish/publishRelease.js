import { rm } from 'node:fs/promises';
import path from 'node:path';
import { readMetadata } from '../../../App/data/queries/metadata.js';
import { DELTA_TABLE_NAMES } from '../../../App/data/schema.js';
import { MAX_DELTA_BYTE_LENGTH } from '../../../App/data/updateFormat.js';
import { DataError } from '../DataError.js';
import { readJson, readJsonIfPresent, writeJson, writeOutput } from '../files.js';
import { openDatabase } from '../loadSqlite.js';
import { createBaselineDelta, createDelta, dumpTable } from './createDelta.js';

/** The published copy of a version's database, against which the next release is compared. */
const getDatabasePath = (outputDirectory, version) => path.join(outputDirectory, `dataset-${version}.sqlite`);

function listCatalogIds(driver) {
  return driver.query('SELECT id FROM figures WHERE source_id IS NULL').map(({ id }) => id);
}

/** Returns the delta for the database behind `driver`, or null when that database is the published one. */
async function compareWithPublished({ driver, manifest, outputDirectory, log }) {
  const previousDriver = await openDatabase(getDatabasePath(outputDirectory, manifest.version));
  try {
    if (DELTA_TABLE_NAMES.every(name => dumpTable(previousDriver, name) === dumpTable(driver, name)))
      return null;
    const catalogIds = new Set(listCatalogIds(driver));
    const removedIds = listCatalogIds(previousDriver).filter(id => !catalogIds.has(id));
    if (removedIds.length > 0)
      log(`Warning: links to these removed catalog ids will break: ${removedIds.join(', ')}`);
    const previousDelta = await readJson(path.join(outputDirectory, manifest.deltaUrl));
    return createDelta({ previousDriver, previousDelta, driver });
  } finally {
    previousDriver.close();
  }
}

/**
 * Publishes the database behind `driver` into `outputDirectory` and resolves to its manifest.
 * `writeOtherFiles()` runs once the release is known to be valid, and the manifest is written after everything else.
 * A new schema or `isNewBaseline` starts a new delta history, to which older apps cannot update.
 */
export async function publishRelease({
  driver,
  outputDirectory,
  isNewBaseline = false,
  writeOtherFiles,
  maxDeltaByteLength = MAX_DELTA_BYTE_LENGTH,
  log = console.log,
}) {
  const manifestPath = path.join(outputDirectory, 'manifest.json');
  const published = await readJsonIfPresent(manifestPath);
  const { version, schemaVersion } = readMetadata(driver);
  const delta =
    isNewBaseline || published?.schemaVersion !== schemaVersion
      ? createBaselineDelta(driver)
      : await compareWithPublished({ driver, manifest: published, outputDirectory, log });
  if (delta === null) {
    await writeOtherFiles?.();
    log(`Version ${version} is already published`);
    return published;
  }
  if (published && version <= published.version) {
    throw new DataError(
      `Version ${published.version} is published, and this build of version ${version} differs from it. ` +
        'Raise the version in api/dataset/version.json.',
    );
  }
  const deltaContent = Buffer.from(JSON.stringify(delta));
  const byteLength = deltaContent.length;
  if (byteLength > maxDeltaByteLength) {
    throw new DataError(
      `The delta has ${byteLength} bytes, and the app accepts ${maxDeltaByteLength}. ` +
        'Ship this version in an app release, and publish it with --new-baseline.',
    );
  }

  const manifest = {
    version,
    deltaUrl: `/delta-${version}.json`,
    baseVersion: delta.baseVersion,
    schemaVersion,
    byteLength,
  };
  await writeOtherFiles?.();
  await writeOutput(getDatabasePath(outputDirectory, version), driver.serialize());
  await writeOutput(path.join(outputDirectory, manifest.deltaUrl), deltaContent);
  await writeJson(manifestPath, manifest);
  // Older deltas stay, for an app that has just read the previous manifest.
  if (published) await rm(getDatabasePath(outputDirectory, published.version), { force: true });
  log(`Published version ${version} with a delta of ${byteLength} bytes from version ${delta.baseVersion}`);
  return manifest;
}
