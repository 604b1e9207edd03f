import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { buildFreePortraits } from '../portraits/buildPortraits.js';
import { buildDatabase } from './buildDatabase.js';
import { listCatalogFiles, listPortraitRecords } from './catalog/loadCatalog.js';
import { DataError } from './DataError.js';
import { hashFiles, listFiles, readJson, readJsonIfPresent, writeJson, writeOutput } from './files.js';
import { buildFonts } from './fonts.js';
import { findSnapshotDirectory, listSnapshotFiles } from './loadSnapshot.js';
import {
  ASSETS_DIRECTORY,
  CACHE_DIRECTORY,
  CONTENT_DIRECTORY,
  DATABASE_FILE_NAME,
  resolveProjectPath,
} from './paths.js';

const VERSION_PATH = resolveProjectPath('api/dataset/version.json');

/** Returns every file that the database depends on: its inputs, the code that builds it, and the library versions. */
async function listInputFiles({ contentDirectory, snapshotDirectory }) {
  return [
    ...(await listCatalogFiles(contentDirectory)),
    ...listSnapshotFiles(snapshotDirectory),
    ...(await listFiles(resolveProjectPath('api/dataset'), /\.js(on)?$/)),
    ...(await listFiles(resolveProjectPath('App/domain'), /\.js$/)),
    ...[
      'App/data/schema.js',
      'App/data/categories.js',
      'App/data/tableWrites.js',
      'api/portraits/vocabulary.json',
      'package-lock.json',
    ].map(resolveProjectPath),
  ];
}

async function copyLikenesses(figures, snapshotDirectory, outputDirectory) {
  const fileNames = new Set(
    figures.filter(figure => figure.likeness).map(figure => figure.likeness.fileName),
  );
  await mkdir(outputDirectory, { recursive: true });
  for (const fileName of fileNames) {
    const [sourcePath, outputPath] = [path.join(snapshotDirectory, 'likenesses'), outputDirectory].map(
      directory => path.join(directory, fileName),
    );
    if (!existsSync(sourcePath)) throw new DataError(`The snapshot names a missing likeness: ${sourcePath}`);
    const image = readFileSync(sourcePath);
    if (!existsSync(outputPath) || !image.equals(readFileSync(outputPath)))
      await writeOutput(outputPath, image);
  }
  const staleFileNames = (await readdir(outputDirectory)).filter(fileName => !fileNames.has(fileName));
  await Promise.all(
    staleFileNames.map(fileName => rm(path.join(outputDirectory, fileName), { force: true })),
  );
}

/** Rebuilds the database and likenesses if an input changed. Returns what the later steps need from them. */
async function refreshDatabase({
  contentDirectory,
  snapshotDirectory,
  outputDirectory,
  cacheDirectory,
  log,
}) {
  const inputHash = await hashFiles(await listInputFiles({ contentDirectory, snapshotDirectory }));
  const cachePath = path.join(cacheDirectory, 'database.json');
  const [databasePath, infoPath, likenessDirectory] = [DATABASE_FILE_NAME, 'dataset.json', 'likenesses'].map(
    name => path.join(outputDirectory, name),
  );
  const cached = await readJsonIfPresent(cachePath);
  if (cached?.inputHash === inputHash && [databasePath, infoPath, likenessDirectory].every(existsSync))
    return cached;

  const { version } = await readJson(VERSION_PATH);
  const built = await buildDatabase({ contentDirectory, snapshotDirectory, version, log });
  const { info, characters } = built;
  await rm(cachePath, { force: true });
  await copyLikenesses(built.records.figures, snapshotDirectory, likenessDirectory);
  await writeOutput(databasePath, built.bytes);
  await writeJson(infoPath, info);
  const result = { inputHash, info, characters, portraitRecords: listPortraitRecords(built.catalog) };
  await writeJson(cachePath, result);
  return result;
}

/**
 * Writes the app's bundled assets to `outputDirectory`, skipping each step whose inputs are unchanged.
 * Resolves to the content of dataset.json plus `portraitRecords`, the catalog records that have a portrait.
 */
export async function buildAssets({
  contentDirectory = CONTENT_DIRECTORY,
  snapshotDirectory = findSnapshotDirectory(),
  outputDirectory = ASSETS_DIRECTORY,
  cacheDirectory = CACHE_DIRECTORY,
  log = console.log,
} = {}) {
  log(snapshotDirectory ? `Snapshot: ${snapshotDirectory}` : 'Snapshot: none, so the catalog is built alone');
  const directories = { contentDirectory, snapshotDirectory, outputDirectory, cacheDirectory };
  const { info, characters, portraitRecords } = await refreshDatabase({ ...directories, log });
  const fontDirectory = path.join(outputDirectory, 'fonts');
  await buildFonts({ contentCharacters: characters, outputDirectory: fontDirectory, cacheDirectory, log });
  await buildFreePortraits({
    figures: portraitRecords,
    outputDirectory: path.join(outputDirectory, 'portraits'),
    cacheDirectory: path.join(cacheDirectory, 'portraits'),
    log,
  });
  log(`Data version ${info.version}: ${info.figureCount} figures, ${(info.byteLength / 1e6).toFixed(1)} MB`);
  return { ...info, portraitRecords };
}
