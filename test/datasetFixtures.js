// Small catalogs and snapshots on disk, for the tests of api/dataset.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';
import { writeJson, writeOutput } from '../api/dataset/files.js';
import { TEST_SOURCE, TEST_TAXONOMY } from './factories.js';

export async function createTemporaryDirectory(testContext) {
  const directory = await mkdtemp(path.join(tmpdir(), 'qianqiu-dataset-'));
  testContext.after(() => rm(directory, { recursive: true }));
  return directory;
}

/** A brief figure as a YAML file spells it. */
export const createYamlFigure = overrides => ({
  id: 'li_bai',
  name: '李白 | Li Bai',
  gender: 'male',
  birth: 701,
  death: 762,
  polity: 'tang',
  fields: ['literature'],
  prominence: 99,
  summary: '诗仙。 | A poet.',
  ...overrides,
});

/** `files` maps a catalog file name to its records, or to its text. Resolves to the content directory. */
export async function writeCatalog(testContext, files) {
  const directory = await createTemporaryDirectory(testContext);
  await writeJson(path.join(directory, 'taxonomy.json'), TEST_TAXONOMY);
  for (const [fileName, content] of Object.entries(files)) {
    await writeOutput(
      path.join(directory, fileName),
      typeof content === 'string' ? content : stringify(content),
    );
  }
  return directory;
}

/** A figure as figures.jsonl spells it. */
export const createSnapshotFigure = overrides => ({
  id: 'Q1',
  names: { zh: '汪伦', en: null },
  gender: null,
  birth: null,
  death: null,
  floruitYear: 755,
  polityId: 'tang',
  fieldIds: [],
  description: { zh: null, en: null },
  prominence: 0.5,
  sourceId: TEST_SOURCE.id,
  sourceUrl: null,
  likeness: null,
  ...overrides,
});

/** Resolves to the snapshot directory. */
export async function writeSnapshot(testContext, { figures, isDevelopmentOnly = false }) {
  const directory = await createTemporaryDirectory(testContext);
  await writeJson(path.join(directory, 'manifest.json'), {
    formatVersion: 1,
    isDevelopmentOnly,
    sources: [TEST_SOURCE],
  });
  await writeOutput(
    path.join(directory, 'figures.jsonl'),
    figures.map(figure => JSON.stringify(figure)).join('\n'),
  );
  await writeOutput(path.join(directory, 'relations.jsonl'), '');
  for (const { likeness } of figures.filter(figure => figure.likeness)) {
    await writeOutput(path.join(directory, 'likenesses', likeness.fileName), 'image');
  }
  return directory;
}
