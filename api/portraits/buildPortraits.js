import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { zipSync } from 'fflate';
import { FREE_STYLE_ID, PREVIEW_FIGURE_IDS, STYLE_SETS } from '../../App/domain/styleSets.js';
import { createJob, hashText, updateCache } from './rendering/renderCache.js';

const DEFAULT_CACHE_DIRECTORY = fileURLToPath(new URL('../../build/cache/portraits', import.meta.url));
const PAID_STYLE_IDS = STYLE_SETS.filter(({ isFree }) => !isFree).map(({ id }) => id);
const BUNDLE_BYTE_LIMIT = 50_000_000;
const SET_BYTE_LIMIT = 100_000_000;
/** A fixed timestamp makes archives reproducible. */
const ARCHIVE_TIMESTAMP = new Date(2000, 0, 1);

const selectIllustrated = figures => figures.filter(({ portrait }) => portrait);

function assertWithinLimit(name, byteCount, byteLimit) {
  if (byteCount > byteLimit)
    throw new Error(`${name} takes ${byteCount} bytes, over the limit of ${byteLimit}`);
}

function getBundlePath({ figure, styleId }, format) {
  const directory = { full: '', thumbnail: 'thumbnails', preview: path.join('previews', styleId) }[format];
  return path.join(directory, `${figure.id}.webp`);
}

/** Makes the WebP files under `outputDirectory` equal to the outputs of `jobs`, and returns their size in bytes. */
async function copyBundle(jobs, outputDirectory) {
  const cachePaths = new Map(
    jobs.flatMap(job => job.outputs.map(({ format, cachePath }) => [getBundlePath(job, format), cachePath])),
  );
  await mkdir(outputDirectory, { recursive: true });
  for (const name of await readdir(outputDirectory, { recursive: true })) {
    if (name.endsWith('.webp') && !cachePaths.has(name)) await rm(path.join(outputDirectory, name));
  }
  let byteCount = 0;
  for (const [name, cachePath] of cachePaths) {
    const outputPath = path.join(outputDirectory, name);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await copyFile(cachePath, outputPath);
    byteCount += (await stat(cachePath)).size;
  }
  return byteCount;
}

/**
 * Writes the bundled images: `<id>.webp` and `thumbnails/<id>.webp` in the free style, and
 * `previews/<styleId>/<id>.webp` in every style for the preview figures.
 */
export async function buildFreePortraits({
  figures,
  outputDirectory,
  cacheDirectory = DEFAULT_CACHE_DIRECTORY,
  log = console.log,
}) {
  const bundleCacheDirectory = path.join(cacheDirectory, 'bundle');
  const createBundleJob = (figure, styleId, formats) =>
    createJob({ figure, styleId, formats, cacheDirectory: bundleCacheDirectory });
  const illustrated = selectIllustrated(figures);
  const previewFigures = illustrated.filter(({ id }) => PREVIEW_FIGURE_IDS.includes(id));
  const jobs = [
    ...STYLE_SETS.flatMap(({ id }) => previewFigures.map(figure => createBundleJob(figure, id, ['preview']))),
    ...illustrated.map(figure => createBundleJob(figure, FREE_STYLE_ID, ['full', 'thumbnail'])),
  ];
  await updateCache({
    jobs,
    cacheDirectory: bundleCacheDirectory,
    reportProgress: message => log(`Portraits: ${message}`),
  });
  assertWithinLimit('The portrait bundle', await copyBundle(jobs, outputDirectory), BUNDLE_BYTE_LIMIT);
}

async function writeArchive(jobs, archivePath) {
  const entries = {};
  for (const { figure, outputs } of jobs) entries[`${figure.id}.jpg`] = await readFile(outputs[0].cachePath);
  const archive = zipSync(entries, { level: 0, mtime: ARCHIVE_TIMESTAMP });
  assertWithinLimit(path.basename(archivePath), archive.length, SET_BYTE_LIMIT);
  const temporaryPath = `${archivePath}.${process.pid}.tmp`;
  await writeFile(temporaryPath, archive);
  await rename(temporaryPath, archivePath);
}

async function buildPaidSet({ figures, styleId, outputDirectory, cacheDirectory, log }) {
  const setCacheDirectory = path.join(cacheDirectory, styleId);
  const jobs = figures.map(figure =>
    createJob({ figure, styleId, formats: ['download'], cacheDirectory: setCacheDirectory }),
  );
  const archivePath = path.resolve(outputDirectory, `${styleId}.zip`);
  const fingerprintPath = path.join(cacheDirectory, `${styleId}.fingerprint`);
  const fingerprint = hashText(JSON.stringify([archivePath, jobs]));
  const isCurrent =
    existsSync(archivePath) &&
    existsSync(fingerprintPath) &&
    (await readFile(fingerprintPath, 'utf8')) === fingerprint;
  if (isCurrent) return;

  await updateCache({
    jobs,
    cacheDirectory: setCacheDirectory,
    reportProgress: message => log(`Portrait set ${styleId}: ${message}`),
  });
  await writeArchive(jobs, archivePath);
  await writeFile(fingerprintPath, fingerprint);
}

/** Writes `<styleId>.zip`, with one stored `<id>.jpg` per figure, for each of `styleIds` in order. */
export async function buildPaidSets({
  figures,
  outputDirectory,
  styleIds = PAID_STYLE_IDS,
  cacheDirectory = DEFAULT_CACHE_DIRECTORY,
  log = console.log,
}) {
  const unknownId = styleIds.find(styleId => !PAID_STYLE_IDS.includes(styleId));
  if (unknownId) throw new Error(`styleIds contains "${unknownId}", which is not a paid style`);
  await mkdir(outputDirectory, { recursive: true });
  for (const styleId of styleIds) {
    await buildPaidSet({
      figures: selectIllustrated(figures),
      styleId,
      outputDirectory,
      cacheDirectory,
      log,
    });
  }
}
