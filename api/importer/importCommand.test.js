import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { startWikimediaStandIn } from '../../test/wikimedia/startWikimediaStandIn.js';

async function runCommand(context, { endpoints, contact = 'operator@example.org' }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'import-'));
  context.after(() => rm(directory, { recursive: true }));
  const commandPath = path.join(import.meta.dirname, 'importCommand.js');
  return promisify(execFile)(process.execPath, [commandPath, '--request-interval=0'], {
    cwd: directory,
    env: {
      IMPORT_CONTACT: contact,
      WIKIDATA_SPARQL_URL: endpoints.sparqlUrl,
      WIKIDATA_API_URL: endpoints.wikidataApiUrl,
      COMMONS_API_URL: endpoints.commonsApiUrl,
    },
  });
}

async function getClosedEndpoints() {
  const standIn = await startWikimediaStandIn();
  await standIn.stop();
  return standIn.endpoints;
}

test('prints its progress and a summary', async context => {
  const standIn = await startWikimediaStandIn();
  context.after(standIn.stop);
  const { stdout } = await runCommand(context, standIn);
  assert.match(stdout, /Fetching people: 1\/1 \(100%\)/);
  assert.match(stdout, /Wrote 3 figures, 1 relations and 1 likenesses to .*build.snapshot/);
});

test('requires a contact', async context => {
  await assert.rejects(runCommand(context, { endpoints: await getClosedEndpoints(), contact: '' }), {
    code: 1,
    stderr: /^Set IMPORT_CONTACT/,
  });
});

test('stops without a retry when the service is unreachable', async context => {
  await assert.rejects(runCommand(context, { endpoints: await getClosedEndpoints() }), {
    code: 1,
    stderr: /^Cannot reach 127\.0\.0\.1:\d+ \(ECONNREFUSED\)/,
  });
});
