import { createTestDataStore } from '../../test/createTestDataStore.js';
import { createTestDelta } from '../../test/createTestDelta.js';
import { checkForUpdates } from './checkForUpdates.js';
import { SCHEMA_VERSION } from './schema.js';
import { createUpdateClient, REQUEST_TIMEOUT_MS } from './updateClient.js';
import { MAX_DELTA_BYTE_LENGTH } from './updateFormat.js';

const HOST_URL = 'https://host.test';
const MANIFEST = { version: 2, deltaUrl: '/delta-2.json' };

const respondWithText = (text, options) => async () => new Response(text, options);
const respondWithJson = value => respondWithText(JSON.stringify(value));
const respondWithDelta = overrides => request =>
  respondWithJson({ ...createTestDelta(), ...overrides })(request);
const refuseConnection = () => Promise.reject(new TypeError('Network request failed'));
const neverRespond = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

function createServices({ manifest = respondWithJson(MANIFEST), delta = respondWithDelta() } = {}) {
  const handlers = { [`${HOST_URL}/manifest.json`]: manifest, [`${HOST_URL}/delta-2.json`]: delta };
  const fetch = jest.fn((url, options) => handlers[url](options));
  return {
    fetch,
    dataStore: createTestDataStore(),
    updateClient: createUpdateClient({ hostUrl: HOST_URL, fetch }),
  };
}

const getSummary = ({ dataStore }) => dataStore.getReader('en').getFigure('li_bai').summary;

afterEach(() => jest.useRealTimers());

test('a higher version is applied', async () => {
  const services = createServices();
  expect(await checkForUpdates(services)).toMatchObject({
    status: 'updated',
    version: 2,
    changes: { updatedFigureCount: 1 },
  });
  expect(getSummary(services)).toBe('A new summary.');
});

test('the same version needs no delta', async () => {
  const services = createServices({ manifest: respondWithJson({ ...MANIFEST, version: 1 }) });
  expect(await checkForUpdates(services)).toEqual({ status: 'upToDate', version: 1, changes: null });
  expect(services.fetch).toHaveBeenCalledTimes(1);
});

test('a lower version is ignored', async () => {
  const services = createServices({ manifest: respondWithJson({ ...MANIFEST, version: 1 }) });
  services.dataStore.applyDelta(createTestDelta());
  expect(await checkForUpdates(services)).toMatchObject({ status: 'upToDate', version: 2 });
});

test('concurrent calls share one run', async () => {
  const services = createServices();
  const results = await Promise.all([checkForUpdates(services), checkForUpdates(services)]);
  expect(results.map(({ status }) => status)).toEqual(['updated', 'updated']);
  expect(services.fetch).toHaveBeenCalledTimes(2);
});

test('a call after a failure starts a new run', async () => {
  const services = createServices();
  services.fetch.mockImplementationOnce(refuseConnection);
  await checkForUpdates(services);
  expect((await checkForUpdates(services)).status).toBe('updated');
});

const OVER_LIMIT = MAX_DELTA_BYTE_LENGTH + 1;
const withManifest = overrides => ({ manifest: respondWithJson({ ...MANIFEST, ...overrides }) });

test.each([
  ['a refused connection', 'offline', { manifest: refuseConnection }],
  ['HTTP 500 for the manifest', 'offline', { manifest: respondWithText('', { status: 500 }) }],
  ['HTTP 500 for the delta', 'offline', { delta: respondWithText('', { status: 500 }) }],
  ["a captive portal's HTML", 'failed', { manifest: respondWithText('<html>Sign in</html>') }],
  ['truncated JSON', 'failed', { delta: respondWithText('{"version":2,"tables":{') }],
  ['a manifest of the wrong shape', 'failed', withManifest({ version: '2' })],
  ['a deltaUrl on another host', 'failed', withManifest({ deltaUrl: '//other.test/delta-2.json' })],
  ['a delta of null', 'failed', { delta: respondWithJson(null) }],
  ['a delta of the wrong shape', 'failed', { delta: respondWithDelta({ tables: { figures: [] } }) }],
  [
    'a dangling id',
    'failed',
    { delta: respondWithDelta({ tables: { merged_ids: { upserts: [['Q9', 'nobody']], deletes: [] } } }) },
  ],
  ['a version mismatch', 'failed', withManifest({ version: 3 })],
  ['a size over the limit in the manifest', 'failed', withManifest({ byteLength: OVER_LIMIT })],
  [
    'a Content-Length over the limit',
    'failed',
    { delta: respondWithText('{}', { headers: { 'Content-Length': OVER_LIMIT } }) },
  ],
  [
    'a body over the limit',
    'failed',
    { delta: request => respondWithDelta({ padding: ' '.repeat(OVER_LIMIT) })(request) },
  ],
  [
    'a newer schema in the manifest',
    'appUpdateRequired',
    withManifest({ schemaVersion: SCHEMA_VERSION + 1 }),
  ],
  [
    'a newer schema in the delta',
    'appUpdateRequired',
    { delta: respondWithDelta({ schemaVersion: SCHEMA_VERSION + 1, tables: null }) },
  ],
  ['a base version above the installed one', 'appUpdateRequired', withManifest({ baseVersion: 2 })],
])('%s gives %s and keeps the previous version', async (_, status, handlers) => {
  const services = createServices(handlers);
  expect(await checkForUpdates(services)).toMatchObject({ status, version: 1, changes: null });
  expect(getSummary(services)).toBe('The Poet Immortal of High Tang.');
});

test.each(['manifest', 'delta'])('no answer for the %s gives offline at the timeout', async fileKind => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  let handleRequest;
  const requestStarted = new Promise(resolve => (handleRequest = resolve));
  const handler = request => {
    handleRequest(request);
    return neverRespond(request);
  };
  const check = checkForUpdates(createServices({ [fileKind]: handler }));
  const { signal } = await requestStarted;
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect((await check).status).toBe('offline');
});
