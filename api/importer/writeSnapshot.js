import { existsSync, readdirSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ImportError } from './importError.js';

const MANIFEST = {
  formatVersion: 1,
  isDevelopmentOnly: false,
  sources: [
    {
      id: 'wikidata',
      name: 'Wikidata',
      license: 'CC0 1.0',
      url: 'https://www.wikidata.org',
      attribution: 'Wikidata contributors.',
    },
    {
      id: 'commons',
      name: 'Wikimedia Commons',
      license: 'Public domain, CC0, CC BY or CC BY-SA, by file',
      url: 'https://commons.wikimedia.org',
      attribution: 'Each likeness is resized, and names its author, licence and file page.',
    },
  ],
};

const toJsonLines = records => records.map(record => `${JSON.stringify(record)}\n`).join('');
const removeDirectory = directory => rm(directory, { recursive: true, force: true });

/** The output directory is replaced whole, so it must hold a snapshot or nothing. */
export function assertReplaceable(outputDirectory) {
  const fileNames = existsSync(outputDirectory) ? readdirSync(outputDirectory) : [];
  if (fileNames.length > 0 && !fileNames.includes('figures.jsonl')) {
    throw new ImportError(`The output directory ${outputDirectory} holds files that are not a snapshot.`);
  }
}

/** Writes beside `outputDirectory` and renames, so that it never holds a partial snapshot. */
export async function writeSnapshot(outputDirectory, { figures, relations, likenessesById }) {
  const stagingDirectory = `${outputDirectory}.partial`;
  const previousDirectory = `${outputDirectory}.previous`;
  await Promise.all([stagingDirectory, previousDirectory].map(removeDirectory));
  await mkdir(path.join(stagingDirectory, 'likenesses'), { recursive: true });
  const writeStagedFile = (fileName, content) => writeFile(path.join(stagingDirectory, fileName), content);

  const creditsById = new Map();
  for (const [id, { image, ...credit }] of likenessesById) {
    const fileName = `${id}.webp`;
    await writeStagedFile(`likenesses/${fileName}`, image);
    creditsById.set(id, { fileName, ...credit });
  }
  const records = figures.map(figure => ({ ...figure, likeness: creditsById.get(figure.id) ?? null }));
  await writeStagedFile('figures.jsonl', toJsonLines(records));
  await writeStagedFile('relations.jsonl', toJsonLines(relations));
  await writeStagedFile('manifest.json', JSON.stringify(MANIFEST, null, 2));

  if (existsSync(outputDirectory)) await rename(outputDirectory, previousDirectory);
  await rename(stagingDirectory, outputDirectory);
  await removeDirectory(previousDirectory);
}
