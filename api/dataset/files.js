import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

export const readJson = async filePath => JSON.parse(await readFile(filePath, 'utf8'));

export const readJsonIfPresent = filePath => (existsSync(filePath) ? readJson(filePath) : null);

/** Writes by atomic rename, so that a concurrent reader sees the old file or the new one. */
export async function writeOutput(filePath, content) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFileAtomic(filePath, content, { fsync: false });
}

export const writeJson = (filePath, value) => writeOutput(filePath, `${JSON.stringify(value)}\n`);

/** Returns the sorted paths of the files below `directory` whose names match `pattern`, test files excepted. */
export async function listFiles(directory, pattern) {
  if (!existsSync(directory)) return [];
  const relativePaths = await readdir(directory, { recursive: true });
  return relativePaths
    .filter(relativePath => pattern.test(relativePath) && !relativePath.includes('.test.'))
    .sort()
    .map(relativePath => path.join(directory, relativePath));
}

export const hashContent = content => createHash('sha256').update(content).digest('hex').slice(0, 16);

export async function hashFiles(filePaths) {
  const hashes = await Promise.all(
    filePaths.map(async filePath => path.basename(filePath) + hashContent(await readFile(filePath))),
  );
  return hashContent(hashes.join());
}
