import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Piscina } from 'piscina';
import { selectPortraitInput } from '../subject/createSubject.js';

const SOURCE_DIRECTORY = new URL('../', import.meta.url);
const MAXIMUM_WORKER_COUNT = 8;
const PROGRESS_INTERVAL = 100;
const RETENTION_MS = 60 * 60 * 1000;

export const hashText = text => createHash('sha1').update(text).digest('hex').slice(0, 16);

function hashSources() {
  const fileNames = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter(
    name => name.endsWith('.js') && !name.endsWith('.test.js'),
  );
  return hashText(
    fileNames
      .sort()
      .map(name => readFileSync(new URL(name, SOURCE_DIRECTORY), 'utf8'))
      .join(''),
  );
}

const SOURCE_HASH = hashSources();

/** A job that renders `figure` once and encodes it in each of `formats`. Its cache paths change with any input. */
export function createJob({ figure, styleId, formats, cacheDirectory }) {
  const input = selectPortraitInput(figure);
  const hash = hashText(JSON.stringify([SOURCE_HASH, styleId, input]));
  const outputs = formats.map(format => ({
    format,
    cachePath: path.join(cacheDirectory, `${figure.id}.${hash}.${format}`),
  }));
  return { figure: input, styleId, outputs };
}

async function renderJobs(jobs, reportProgress) {
  const workerCount = Math.min(availableParallelism(), MAXIMUM_WORKER_COUNT, jobs.length);
  const pool = new Piscina({
    filename: new URL('./renderWorker.js', import.meta.url).href,
    minThreads: workerCount,
    maxThreads: workerCount,
  });
  let completedCount = 0;
  try {
    await Promise.all(
      jobs.map(async job => {
        await pool.run(job);
        completedCount += 1;
        if (completedCount % PROGRESS_INTERVAL === 0 || completedCount === jobs.length)
          reportProgress(`${completedCount} of ${jobs.length} rendered`);
      }),
    );
  } finally {
    await pool.destroy();
  }
}

/** Deletes the entries that no job uses. Recent ones are kept, because a concurrent build may need them. */
async function deleteStaleEntries(jobs, cacheDirectory) {
  const usedPaths = new Set(jobs.flatMap(({ outputs }) => outputs.map(({ cachePath }) => cachePath)));
  const isExpired = entryPath =>
    Date.now() - statSync(entryPath, { throwIfNoEntry: false })?.mtimeMs > RETENTION_MS;
  const entryPaths = (await readdir(cacheDirectory)).map(name => path.join(cacheDirectory, name));
  const stalePaths = entryPaths.filter(entryPath => !usedPaths.has(entryPath) && isExpired(entryPath));
  await Promise.all(stalePaths.map(entryPath => rm(entryPath, { force: true })));
}

/** Renders the jobs whose outputs are missing from `cacheDirectory`, and deletes stale entries. */
export async function updateCache({ jobs, cacheDirectory, reportProgress }) {
  await mkdir(cacheDirectory, { recursive: true });
  const pendingJobs = jobs.filter(({ outputs }) => outputs.some(({ cachePath }) => !existsSync(cachePath)));
  reportProgress(`${jobs.length - pendingJobs.length} cached, ${pendingJobs.length} to render`);
  if (pendingJobs.length > 0) await renderJobs(pendingJobs, reportProgress);

  await deleteStaleEntries(jobs, cacheDirectory);
}
