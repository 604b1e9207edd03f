import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { startWikimediaStandIn } from '../../test/wikimedia/startWikimediaStandIn.js';
import { importSnapshot } from './importSnapshot.js';

const EXPECTED_IDS = ['Q101', 'Q103', 'Q102'];

async function setUpImport(context, interceptRequest) {
  const standIn = await startWikimediaStandIn(interceptRequest);
  const directory = await mkdtemp(path.join(tmpdir(), 'import-'));
  context.after(() => Promise.all([standIn.stop(), rm(directory, { recursive: true })]));
  const outputDirectory = path.join(directory, 'snapshot');
  const runImport = overrides =>
    importSnapshot({
      endpoints: standIn.endpoints,
      contact: 'operator@example.org',
      requestIntervalMs: 0,
      cacheDirectory: path.join(directory, 'cache'),
      outputDirectory,
      figureLimits: { china: 10, world: 10 },
      likenessLimit: 10,
      logMessage: () => {},
      reportProgress: () => {},
      ...overrides,
    });
  const readRecords = async fileName =>
    (await readFile(path.join(outputDirectory, fileName), 'utf8'))
      .split('\n')
      .filter(Boolean)
      .map(JSON.parse);
  const readFigure = async id => (await readRecords('figures.jsonl')).find(figure => figure.id === id);
  const readFigureIds = async () => (await readRecords('figures.jsonl')).map(figure => figure.id);
  return { requests: standIn.requests, outputDirectory, runImport, readRecords, readFigure, readFigureIds };
}

/** Returns middleware that answers the first request under `pathPrefix` with `sendFault`. */
function failOnce(pathPrefix, sendFault) {
  let hasFailed = false;
  return (request, response, next) => {
    if (hasFailed || !request.path.startsWith(pathPrefix)) return next();
    hasFailed = true;
    sendFault(response.set('Retry-After', '0'));
  };
}

test('writes a figure in the snapshot format', async context => {
  const { runImport, readFigure } = await setUpImport(context);
  await runImport();
  assert.deepEqual(await readFigure('Q101'), {
    id: 'Q101',
    names: { zh: '李白', en: 'Li Bai', courtesy: ['太白'] },
    gender: 'male',
    birth: { year: 701, precision: 'year' },
    death: { year: 762, precision: 'year' },
    floruitYear: null,
    polityId: 'tang',
    fieldIds: ['literature'],
    description: { zh: '唐代诗人', en: null },
    prominence: 1,
    sourceId: 'wikidata',
    sourceUrl: 'https://www.wikidata.org/wiki/Q101',
    likeness: {
      fileName: 'Q101.webp',
      author: 'Liang Kai',
      license: 'Public domain',
      sourceUrl: 'https://commons.example/File:Li Bai.png',
    },
  });
});

test('writes positions in both languages', async context => {
  const { runImport, readFigure } = await setUpImport(context);
  await runImport();
  assert.deepEqual((await readFigure('Q103')).positions, [{ zh: '罗马皇帝', en: 'Roman emperor' }]);
});

test('writes a relation that both people state once', async context => {
  const { runImport, readRecords } = await setUpImport(context);
  await runImport();
  assert.deepEqual(await readRecords('relations.jsonl'), [{ fromId: 'Q102', toId: 'Q101', role: 'father' }]);
});

test('writes a likeness as WebP of 480 px on the long side', async context => {
  const { runImport, outputDirectory } = await setUpImport(context);
  await runImport();
  const { format, width, height } = await sharp(
    path.join(outputDirectory, 'likenesses/Q101.webp'),
  ).metadata();
  assert.deepEqual({ format, width, height }, { format: 'webp', width: 240, height: 480 });
});

test('keeps the highest-scoring figures of each civilization', async context => {
  const { runImport, readFigureIds } = await setUpImport(context);
  await runImport({ figureLimits: { china: 1, world: 1 } });
  assert.deepEqual(await readFigureIds(), ['Q101', 'Q103']);
});

test('reports the state labels that the tables lack', async context => {
  const { runImport } = await setUpImport(context);
  assert.deepEqual((await runImport()).unmappedLabels, [['Nanzhao', 1]]);
});

test('sends the contact with every request and maxlag with every API request', async context => {
  const { runImport, requests } = await setUpImport(context);
  await runImport();
  const apiRequests = requests.filter(request => request.path.endsWith('api.php'));
  assert.deepEqual(new Set(apiRequests.map(request => request.query.maxlag)), new Set(['5']));
  assert.deepEqual(
    new Set(requests.map(request => request.userAgent)),
    new Set(['QianqiuImporter/1.0 (operator@example.org)']),
  );
});

for (const [faultName, pathPrefix, sendFault] of [
  [
    'a query result cut short under HTTP 200',
    '/sparql',
    response => response.send('{"results":{"bindings":[{'),
  ],
  ['a query timeout under HTTP 500', '/sparql', response => response.status(500).send('TimeoutException')],
  ['a closed query connection', '/sparql', response => response.destroy()],
  ['HTTP 429 from the query service', '/sparql', response => response.sendStatus(429)],
  ['a maxlag refusal', '/wikidata', response => response.json({ error: { code: 'maxlag', info: 'Lagged' } })],
  ['HTTP 429 from Wikidata', '/wikidata', response => response.sendStatus(429)],
  ['HTTP 503 from Commons', '/commons', response => response.sendStatus(503)],
  ['truncated entity JSON', '/wikidata', response => response.send('{"entities":{')],
  ['a deleted thumbnail', '/thumbnails', response => response.sendStatus(404)],
  ['a corrupt thumbnail', '/thumbnails', response => response.send('not an image')],
]) {
  test(`imports every figure after ${faultName}`, async context => {
    const { runImport, readFigureIds } = await setUpImport(context, failOnce(pathPrefix, sendFault));
    await runImport();
    assert.deepEqual(await readFigureIds(), EXPECTED_IDS);
  });
}

test('stops when a one-year query still times out', async context => {
  const { runImport } = await setUpImport(context, (request, response) => response.sendStatus(504));
  await assert.rejects(runImport(), /cannot be split further/);
});

test('names IMPORT_CONTACT after HTTP 403', async context => {
  const { runImport } = await setUpImport(context, (request, response) => response.sendStatus(403));
  await assert.rejects(runImport(), /IMPORT_CONTACT/);
});

const refuseCommonsOnce = () =>
  failOnce('/commons', response => response.json({ error: { code: 'readonly', info: 'Maintenance' } }));

test('leaves no snapshot after a failure', async context => {
  const { runImport, outputDirectory } = await setUpImport(context, refuseCommonsOnce());
  await assert.rejects(runImport(), /readonly/);
  assert.equal(existsSync(outputDirectory), false);
});

test('resumes without repeating a completed request', async context => {
  const { runImport, requests } = await setUpImport(context, refuseCommonsOnce());
  await assert.rejects(runImport());
  requests.length = 0;
  await runImport();
  assert.deepEqual(
    requests.map(request => request.path.split('/')[1]),
    ['commons', 'commons', 'thumbnails'],
  );
});

test('repeats every request on refresh', async context => {
  const { runImport, requests } = await setUpImport(context);
  await runImport();
  const requestCount = requests.length;
  await runImport({ shouldRefresh: true });
  assert.equal(requests.length, requestCount * 2);
});

test('refuses to replace a directory that is not a snapshot', async context => {
  const { runImport, outputDirectory } = await setUpImport(context);
  await mkdir(outputDirectory);
  await writeFile(path.join(outputDirectory, 'notes.txt'), '');
  await assert.rejects(runImport(), /not a snapshot/);
});
