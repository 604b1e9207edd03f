import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { createHostApp } from './createHostApp.js';

const MANIFEST = { version: 2, deltaUrl: '/delta-2.json' };
const DELTA_TEXT = JSON.stringify({ rows: Array(500).fill('row') });

describe('createHostApp', () => {
  let parentDirectory;
  let server;
  const fetchPath = (urlPath, options) =>
    fetch(`http://127.0.0.1:${server.address().port}${urlPath}`, options);

  before(async () => {
    parentDirectory = await mkdtemp(path.join(tmpdir(), 'host-'));
    const directory = path.join(parentDirectory, 'published');
    await mkdir(directory);
    await writeFile(path.join(parentDirectory, 'outside.txt'), 'private');
    await writeFile(path.join(directory, '.partial'), 'private');
    await writeFile(path.join(directory, 'manifest.json'), JSON.stringify(MANIFEST));
    await writeFile(path.join(directory, 'delta-2.json'), DELTA_TEXT);
    await writeFile(path.join(directory, 'ink-0123abcd.zip'), 'archive');
    server = createHostApp({ directory }).listen(0, '127.0.0.1');
    await once(server, 'listening');
  });

  after(async () => {
    server.close();
    await rm(parentDirectory, { recursive: true });
  });

  it('serves the manifest for revalidation on each use', async () => {
    const response = await fetchPath('/manifest.json');
    assert.deepEqual(await response.json(), MANIFEST);
    assert.equal(response.headers.get('cache-control'), 'no-cache');
  });

  it('marks a file named by its content hash as immutable', async () => {
    const response = await fetchPath('/ink-0123abcd.zip');
    assert.match(response.headers.get('cache-control'), /immutable/);
  });

  it('answers a matching ETag with 304', async () => {
    const etag = (await fetchPath('/manifest.json')).headers.get('etag');
    const response = await fetchPath('/manifest.json', {
      cache: 'no-cache',
      headers: { 'If-None-Match': etag },
    });
    assert.equal(response.status, 304);
  });

  it('compresses a delta', async () => {
    const response = await fetchPath('/delta-2.json', { headers: { 'Accept-Encoding': 'gzip' } });
    assert.equal(response.headers.get('content-encoding'), 'gzip');
    assert.equal(await response.text(), DELTA_TEXT);
  });

  it('serves a byte range uncompressed', async () => {
    const response = await fetchPath('/delta-2.json', {
      headers: { Range: 'bytes=10-2009', 'Accept-Encoding': 'gzip' },
    });
    assert.equal(response.status, 206);
    assert.equal(response.headers.get('content-encoding'), null);
    assert.equal(await response.text(), DELTA_TEXT.slice(10, 2010));
  });

  it('reports its health', async () => {
    assert.deepEqual(await (await fetchPath('/health')).json(), { status: 'ok' });
  });

  for (const [description, urlPath, expectedStatus] of [
    ['a missing file', '/delta-3.json', 404],
    ['a directory listing', '/', 404],
    ['a dotfile', '/.partial', 404],
    ['a path outside the directory', '/..%2Foutside.txt', 403],
  ]) {
    it(`answers ${description} with an empty ${expectedStatus}`, async () => {
      const response = await fetchPath(urlPath);
      assert.equal(response.status, expectedStatus);
      assert.equal(await response.text(), '');
    });
  }

  it('refuses a write method', async () => {
    assert.equal((await fetchPath('/manifest.json', { method: 'PUT' })).status, 405);
  });
});
