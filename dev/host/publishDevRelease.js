import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { readJson, readJsonIfPresent, writeJson } from '../../api/dataset/files.js';
import { openDatabase } from '../../api/dataset/loadSqlite.js';
import { ASSETS_DIRECTORY, DATABASE_FILE_NAME } from '../../api/dataset/paths.js';
import { publishRelease } from '../../api/dataset/publish/publishRelease.js';

/** The one change of the development release. */
export const UPDATED_FIGURE = {
  id: 'li_bai',
  summaries: {
    'zh-Hans': '号青莲居士，存诗近千首，贺知章一见便称他为谪仙人。',
    'zh-Hant': '號青蓮居士，存詩近千首，賀知章一見便稱他為謫仙人。',
    en: 'He left nearly a thousand poems, and He Zhizhang hailed him on sight as a banished immortal.',
  },
};

const RELEASE_FILE_PATTERN = /^(manifest\.json|delta-\d+\.json|dataset-\d+\.sqlite)$/;

/** Other files, such as the paid sets, stay. */
async function removeRelease(outputDirectory) {
  const fileNames = existsSync(outputDirectory) ? await readdir(outputDirectory) : [];
  const releaseFileNames = fileNames.filter(fileName => RELEASE_FILE_PATTERN.test(fileName));
  await Promise.all(releaseFileNames.map(fileName => rm(path.join(outputDirectory, fileName))));
}

function advanceVersion(driver, version) {
  const { id, summaries } = UPDATED_FIGURE;
  driver.query('UPDATE figures SET summary_hans = ?, summary_hant = ?, summary_en = ? WHERE id = ?', [
    summaries['zh-Hans'],
    summaries['zh-Hant'],
    summaries.en,
    id,
  ]);
  driver.query("UPDATE metadata SET value = ? WHERE name = 'version'", [JSON.stringify(version + 1)]);
}

/**
 * Publishes the dataset in `assetsDirectory`, then a version one higher in which `UPDATED_FIGURE` has a new summary.
 * It does nothing when `outputDirectory` already has that release of the same build. Resolves to the manifest.
 */
export async function publishDevRelease({ outputDirectory, assetsDirectory = ASSETS_DIRECTORY }) {
  const { buildId, version } = await readJson(path.join(assetsDirectory, 'dataset.json'));
  const inputKey = JSON.stringify([buildId, UPDATED_FIGURE]);
  const cachePath = path.join(outputDirectory, '.dev-release.json');
  const published = await readJsonIfPresent(path.join(outputDirectory, 'manifest.json'));
  if (published?.version === version + 1 && (await readJsonIfPresent(cachePath)) === inputKey)
    return published;

  await removeRelease(outputDirectory);
  const driver = await openDatabase(path.join(assetsDirectory, DATABASE_FILE_NAME));
  try {
    const options = { driver, outputDirectory, log: () => {} };
    await publishRelease(options);
    advanceVersion(driver, version);
    const manifest = await publishRelease(options);
    await writeJson(cachePath, inputKey);
    return manifest;
  } finally {
    driver.close();
  }
}
