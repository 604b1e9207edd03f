import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';

const ARCHIVE_BYTE_LENGTH = 20_000_000;

async function spawnHost(context, contentsByFileName) {
  const directory = await mkdtemp(path.join(tmpdir(), 'host-'));
  for (const [fileName, content] of Object.entries(contentsByFileName)) {
    await writeFile(path.join(directory, fileName), content);
  }
  const child = spawn(process.execPath, [path.join(import.meta.dirname, 'main.js')], {
    env: { ...process.env, PORT: '0', HOST_DIRECTORY: directory },
  });
  context.after(async () => {
    child.kill();
    await rm(directory, { recursive: true });
  });
  return { child, exitCodePromise: once(child, 'exit').then(([exitCode]) => exitCode) };
}

test('finishes an open download after SIGTERM, then exits with 0', async context => {
  const { child, exitCodePromise } = await spawnHost(context, {
    'manifest.json': '{}',
    'set.zip': Buffer.alloc(ARCHIVE_BYTE_LENGTH),
  });
  const [, port] = String(await once(child.stdout, 'data')).match(/port (\d+)/);
  const response = await fetch(`http://127.0.0.1:${port}/set.zip`, { headers: { Connection: 'close' } });

  child.kill('SIGTERM');

  assert.equal((await response.arrayBuffer()).byteLength, ARCHIVE_BYTE_LENGTH);
  assert.equal(await exitCodePromise, 0);
});

test('exits with 1 when the directory has no manifest', async context => {
  const { child, exitCodePromise } = await spawnHost(context, {});
  assert.match(await text(child.stderr), /has no manifest\.json/);
  assert.equal(await exitCodePromise, 1);
});
