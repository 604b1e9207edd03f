import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { checkForUpdates } from '../../../App/data/checkForUpdates.js';
import { createDataStore } from '../../../App/data/dataStore.js';
import { createUpdateClient } from '../../../App/data/updateClient.js';
import { publishDevRelease, UPDATED_FIGURE } from '../../../dev/host/publishDevRelease.js';
import { createTemporaryDirectory, writeSnapshot } from '../../../test/datasetFixtures.js';
import { createFigure, createRecords } from '../../../test/factories.js';
import { readJson, writeJson, writeOutput } from '../files.js';
import { fillDatabase } from '../fillDatabase.js';
import { openDatabase } from '../loadSqlite.js';
import { resolveProjectPath } from '../paths.js';
import { publishRelease } from './publishRelease.js';

async function createDriver(version, figureIds) {
  const driver = await openDatabase();
  fillDatabase(driver, createRecords({ version, figures: figureIds.map(id => createFigure({ id })) }));
  return driver;
}

/** Resolves to `{outputDirectory, log, publish}`, with version 1 of the figure `a` already published. */
async function createHost(testContext) {
  const outputDirectory = await createTemporaryDirectory(testContext);
  const log = testContext.mock.fn();
  const publish = async (version, figureIds, options) =>
    publishRelease({ driver: await createDriver(version, figureIds), outputDirectory, log, ...options });
  await publish(1, ['a']);
  return { outputDirectory, log, publish };
}

function updateFrom(outputDirectory, dataStore) {
  const fetch = async filePath => new Response(await readFile(filePath));
  return checkForUpdates({
    dataStore,
    updateClient: createUpdateClient({ hostUrl: outputDirectory, fetch }),
  });
}

test('an app two versions behind updates from the published files', async testContext => {
  const { outputDirectory, publish } = await createHost(testContext);
  await publish(2, ['a', 'b']);
  await publish(3, ['b', 'c']);
  const dataStore = createDataStore(await createDriver(1, ['a']));
  await updateFrom(outputDirectory, dataStore);
  assert.deepEqual(
    dataStore
      .getReader('en')
      .listFiguresByIds(['a', 'b', 'c'])
      .map(({ id }) => id),
    ['b', 'c'],
  );
});

test('the directory keeps every delta and only the newest database', async testContext => {
  const { outputDirectory, publish } = await createHost(testContext);
  await publish(2, ['a', 'b']);
  assert.deepEqual((await readdir(outputDirectory)).sort(), [
    'dataset-2.sqlite',
    'delta-1.json',
    'delta-2.json',
    'manifest.json',
  ]);
});

test('a failure while writing other files leaves the manifest as it was', async testContext => {
  const { outputDirectory, publish } = await createHost(testContext);
  const writeOtherFiles = () => Promise.reject(new Error('disk full'));
  await assert.rejects(publish(2, ['a', 'b'], { writeOtherFiles }), /disk full/);
  assert.equal((await readJson(path.join(outputDirectory, 'manifest.json'))).version, 1);
});

test('publishing the same data again succeeds', async testContext => {
  const { publish } = await createHost(testContext);
  assert.equal((await publish(1, ['a'])).version, 1);
});

test('changed data under a published version is refused', async testContext => {
  const { publish } = await createHost(testContext);
  await assert.rejects(publish(1, ['a', 'b']), /Raise the version/);
});

test('a delta past the size limit is refused', async testContext => {
  const { publish } = await createHost(testContext);
  await assert.rejects(publish(2, ['a', 'b'], { maxDeltaByteLength: 100 }), /--new-baseline/);
});

test('after a new baseline an older app is told to update itself', async testContext => {
  const { outputDirectory, publish } = await createHost(testContext);
  await publish(2, ['a', 'b'], { isNewBaseline: true });
  const { status } = await updateFrom(outputDirectory, createDataStore(await createDriver(1, ['a'])));
  assert.equal(status, 'appUpdateRequired');
});

test('a removed catalog id is reported', async testContext => {
  const { log, publish } = await createHost(testContext);
  await publish(2, ['b']);
  assert.ok(log.mock.calls.some(call => /removed catalog ids .*: a$/.test(call.arguments[0])));
});

test('the publish command refuses a development-only snapshot', async testContext => {
  const snapshotDirectory = await writeSnapshot(testContext, { figures: [], isDevelopmentOnly: true });
  const outputDirectory = path.join(snapshotDirectory, 'published');
  const { status, stderr } = spawnSync(
    process.execPath,
    [resolveProjectPath('api/dataset/commands/publish.js'), '--output', outputDirectory],
    {
      env: { ...process.env, OPEN_DATA_DIRECTORY: snapshotDirectory },
      encoding: 'utf8',
    },
  );
  assert.match(stderr, /for development only/);
  assert.deepEqual([status, existsSync(outputDirectory)], [1, false]);
});

test('the development release is one version higher and changes one summary', async testContext => {
  const [assetsDirectory, outputDirectory] = [
    await createTemporaryDirectory(testContext),
    await createTemporaryDirectory(testContext),
  ];
  const driver = await createDriver(4, [UPDATED_FIGURE.id]);
  await writeOutput(path.join(assetsDirectory, 'qianqiu.sqlite'), driver.serialize());
  await writeJson(path.join(assetsDirectory, 'dataset.json'), { buildId: 'test', version: 4 });
  await publishDevRelease({ outputDirectory, assetsDirectory });
  const dataStore = createDataStore(driver);
  const { version } = await updateFrom(outputDirectory, dataStore);
  assert.deepEqual(
    [version, dataStore.getReader('en').getFigure(UPDATED_FIGURE.id).summary],
    [5, UPDATED_FIGURE.summaries.en],
  );
});
