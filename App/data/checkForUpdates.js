import { assertCompatible, UpdateError } from './updateFormat.js';

const runningChecks = new WeakMap();

async function runCheck({ dataStore, updateClient }) {
  const { version } = dataStore.getReader('en').getDatasetInfo();
  try {
    const manifest = await updateClient.fetchManifest();
    if (manifest.version <= version) return { status: 'upToDate', version, changes: null };
    assertCompatible(manifest, version);
    const delta = await updateClient.fetchDelta(manifest);
    if (delta?.version !== manifest.version) {
      throw new UpdateError(
        'failed',
        `The manifest has version ${manifest.version}, its delta ${delta?.version}`,
      );
    }
    return { status: 'updated', version: manifest.version, changes: dataStore.applyDelta(delta) };
  } catch (error) {
    return { status: error instanceof UpdateError ? error.status : 'failed', version, changes: null, error };
  }
}

/**
 * Brings `dataStore` to the host's version. Concurrent calls share one run.
 *
 * Resolves to `{status, version, changes}`. `status` is 'upToDate', 'updated', 'offline', 'failed' or
 * 'appUpdateRequired'; `version` is the one now installed; `changes` is the result of `applyDelta` after an update and
 * null otherwise. A failure also has its `error`, and leaves the data as it was.
 */
export function checkForUpdates({ dataStore, updateClient }) {
  if (!runningChecks.has(dataStore)) {
    const check = runCheck({ dataStore, updateClient }).finally(() => runningChecks.delete(dataStore));
    runningChecks.set(dataStore, check);
  }
  return runningChecks.get(dataStore);
}
