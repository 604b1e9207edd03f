import assert from 'node:assert/strict';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { openSync } from 'fontkit';
import { stringify } from 'yaml';
import {
  createSnapshotFigure,
  createTemporaryDirectory,
  createYamlFigure,
  writeCatalog,
  writeSnapshot,
} from '../../test/datasetFixtures.js';
import { buildAssets } from './buildAssets.js';
import { buildDatabase } from './buildDatabase.js';
import { readJson, writeOutput } from './files.js';
import { findSnapshotDirectory } from './loadSnapshot.js';

const LIKENESS = { fileName: 'Q1.webp', author: null, license: 'Public domain', sourceUrl: null };

async function createOptions(testContext, { figures = [createYamlFigure()], importedFigures } = {}) {
  return {
    contentDirectory: await writeCatalog(testContext, { 'figures/a.yaml': figures }),
    snapshotDirectory: importedFigures
      ? await writeSnapshot(testContext, { figures: importedFigures })
      : null,
    outputDirectory: await createTemporaryDirectory(testContext),
    cacheDirectory: await createTemporaryDirectory(testContext),
    version: 1,
    log: testContext.mock.fn(),
  };
}

test('dataset.json describes the database of the catalog alone', async testContext => {
  const options = await createOptions(testContext);
  await buildAssets(options);
  const { byteLength, figureCount, isDevelopmentOnly } = await readJson(
    path.join(options.outputDirectory, 'dataset.json'),
  );
  const { size } = await stat(path.join(options.outputDirectory, 'qianqiu.sqlite'));
  assert.deepEqual([byteLength, figureCount, isDevelopmentOnly], [size, 1, false]);
});

test("a snapshot's likenesses are bundled", async testContext => {
  const options = await createOptions(testContext, {
    importedFigures: [createSnapshotFigure({ likeness: LIKENESS })],
  });
  await buildAssets(options);
  assert.deepEqual(await readdir(path.join(options.outputDirectory, 'likenesses')), ['Q1.webp']);
});

test('the fonts cover the content in both scripts and leave out other characters', async testContext => {
  const options = await createOptions(testContext, {
    figures: [createYamlFigure({ summary: '鹦鹉。 | A parrot.' })],
  });
  await buildAssets(options);
  const font = openSync(path.join(options.outputDirectory, 'fonts/NotoSerifSC-Bold.ttf'));
  assert.deepEqual(
    [...'鹦鸚鼯'].map(character => font.hasGlyphForCodePoint(character.codePointAt(0))),
    [true, true, false],
  );
});

test('unchanged inputs leave the database file untouched', async testContext => {
  const options = await createOptions(testContext);
  const getInode = async () => (await stat(path.join(options.outputDirectory, 'qianqiu.sqlite'))).ino;
  await buildAssets(options);
  const inode = await getInode();
  await buildAssets(options);
  assert.equal(await getInode(), inode);
});

test('an edit of the catalog gives a new buildId', async testContext => {
  const options = await createOptions(testContext);
  const { buildId } = await buildAssets(options);
  await writeOutput(
    path.join(options.contentDirectory, 'figures/a.yaml'),
    stringify([createYamlFigure({ birth: 700 })]),
  );
  assert.notEqual((await buildAssets(options)).buildId, buildId);
});

test('two builds of the same inputs are identical', async testContext => {
  const options = await createOptions(testContext, { importedFigures: [createSnapshotFigure()] });
  assert.deepEqual((await buildDatabase(options)).bytes, (await buildDatabase(options)).bytes);
});

test('a catalog error fails the build with its file, record and field', async testContext => {
  const options = await createOptions(testContext, { figures: [createYamlFigure({ polity: 'atlantis' })] });
  await assert.rejects(buildDatabase(options), /figures\/a.yaml: li_bai: polity: unknown id atlantis/);
});

test('an import that died before its birth is reported and left out', async testContext => {
  const dates = { birth: { year: 750, precision: 'year' }, death: { year: 700, precision: 'year' } };
  const options = await createOptions(testContext, { importedFigures: [createSnapshotFigure(dates)] });
  assert.equal((await buildDatabase(options)).info.figureCount, 1);
  assert.match(options.log.mock.calls[0].arguments[0], /Q1: death: 700 is before the birth in 750/);
});

test('a malformed snapshot fails the build with its line and field', async testContext => {
  const options = await createOptions(testContext, {
    importedFigures: [createSnapshotFigure({ polityId: 'atlantis' })],
  });
  await assert.rejects(buildDatabase(options), /figures.jsonl:1: polityId: not in taxonomy.json/);
});

test('an empty OPEN_DATA_DIRECTORY selects no snapshot', () => {
  assert.equal(findSnapshotDirectory({ OPEN_DATA_DIRECTORY: '' }), null);
});

test('an OPEN_DATA_DIRECTORY without a snapshot is an error', async testContext => {
  const environment = { OPEN_DATA_DIRECTORY: await createTemporaryDirectory(testContext) };
  assert.throws(() => findSnapshotDirectory(environment), /has no manifest.json/);
});
