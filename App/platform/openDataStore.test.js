import { open } from '@op-engineering/op-sqlite';
import { assets, files } from '../../test/nativeFileSystem.js';
import { openDataStore } from './openDataStore.js';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/nativeFileSystem.js'));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const INSTALLED_PATH = '/documents/dataset/schema1-first.sqlite';
const BUNDLED_CONTENT = '1';

/** Opens a mock connection on a file whose whole content is its data version. */
function openMockDatabase({ location, name }) {
  const value = files.get(`${location}/${name}`);
  const executeSync = () => {
    if (value === 'corrupt') throw new Error('file is not a database');
    return { rows: [{ name: 'version', value }] };
  };
  return { executeSync, close: jest.fn() };
}

const openAndReadVersion = async () => (await openDataStore()).getReader('en').getDatasetInfo().version;

beforeEach(() => {
  files.clear();
  open.mockReset().mockImplementation(openMockDatabase);
  assets.set('qianqiu.sqlite', BUNDLED_CONTENT);
  assets.set(
    'dataset.json',
    JSON.stringify({ buildId: 'first', version: 1, schemaVersion: 1, byteLength: 1 }),
  );
});

test('queries the bundled database on first launch', async () => {
  expect(await openAndReadVersion()).toBe(1);
});

test('queries the updated database on a later launch', async () => {
  files.set(INSTALLED_PATH, '2');
  expect(await openAndReadVersion()).toBe(2);
});

test('closes the connection that read the installed version', async () => {
  files.set(INSTALLED_PATH, '2');
  await openDataStore();
  expect(open.mock.results.map(({ value }) => value.close.mock.calls.length)).toEqual([1, 0]);
});

test('reinstalls a corrupt database with a warning', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  files.set(INSTALLED_PATH, 'corrupt');
  expect(await openAndReadVersion()).toBe(1);
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('file is not a database'));
});
