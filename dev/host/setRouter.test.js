/** @jest-environment node */
import express from 'express';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSetRouter } from './setRouter.js';

let directory;
let server;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'sets-'));
});

afterEach(async () => {
  server.closeAllConnections();
  server.close();
  await rm(directory, { recursive: true });
});

async function writeSet({ styleId, outputDirectory }) {
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${styleId}.zip`), `archive of ${styleId}`);
}

/** Resolves to a function that fetches a set. */
async function startRouter(options) {
  server = express()
    .use(createSetRouter({ directory, ...options }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return styleId => fetch(`http://127.0.0.1:${server.address().port}/sets/${styleId}.zip`);
}

test('builds a set on its first request and serves it', async () => {
  const fetchSet = await startRouter({ buildSet: writeSet, holdTimeoutMs: 60_000 });
  expect(await (await fetchSet('porcelain')).text()).toBe('archive of porcelain');
});

test('answers 503 with Retry-After while the one build of a set runs', async () => {
  const buildSet = jest.fn(() => new Promise(() => {}));
  const fetchSet = await startRouter({ buildSet, holdTimeoutMs: 0 });
  await fetchSet('porcelain');
  const response = await fetchSet('porcelain');
  expect([response.status, response.headers.get('Retry-After')]).toEqual([503, '1']);
  expect(buildSet).toHaveBeenCalledTimes(1);
});

test('builds nothing for a style that is not sold', async () => {
  const fetchSet = await startRouter({ buildSet: writeSet });
  expect((await fetchSet('mineral')).status).toBe(404);
});
