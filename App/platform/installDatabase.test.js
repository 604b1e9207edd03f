import { assets, files } from '../../test/nativeFileSystem.js';
import { DATABASE_DIRECTORY, installDatabase } from './installDatabase.js';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/nativeFileSystem.js'));

const createContent = (buildId, version) => `${buildId} version ${version}`;
const getPath = fileName => `${DATABASE_DIRECTORY}/${fileName}`;
const readDataVersion = fileName => Number(files.get(getPath(fileName)).split('version ')[1]) || null;

function bundleDataset({ buildId, version, schemaVersion = 1 }) {
  const content = createContent(buildId, version);
  assets.set('qianqiu.sqlite', content);
  assets.set('dataset.json', JSON.stringify({ buildId, version, schemaVersion, byteLength: content.length }));
}

const installAndRead = async () => files.get(getPath(await installDatabase(readDataVersion)));

async function installAndOverwrite(content) {
  files.set(getPath(await installDatabase(readDataVersion)), content);
}

beforeEach(() => {
  files.clear();
  bundleDataset({ buildId: 'first', version: 1 });
});

test('installs the bundled database on first launch', async () => {
  expect(await installAndRead()).toBe('first version 1');
});

test('keeps an updated database on later launches', async () => {
  await installAndOverwrite('first version 2');
  expect(await installAndRead()).toBe('first version 2');
});

test('installs again after a kill during the copy', async () => {
  files.set(getPath('schema1-first.sqlite.partial'), 'fir');
  expect(await installAndRead()).toBe('first version 1');
});

test('never gives a short copy the final name', async () => {
  assets.set('qianqiu.sqlite', 'fir');
  await expect(installDatabase(readDataVersion)).rejects.toThrow('has 3 bytes');
  expect(files.has(getPath('schema1-first.sqlite'))).toBe(false);
});

test('replaces an unreadable database', async () => {
  await installAndOverwrite('corrupt');
  expect(await installAndRead()).toBe('first version 1');
});

test.each([2, 3])('replaces installed version 2 with another build of version %i', async version => {
  await installAndOverwrite('first version 2');
  bundleDataset({ buildId: 'second', version });
  expect(await installAndRead()).toBe(createContent('second', version));
});

test('keeps a database that updates took past the bundled version', async () => {
  await installAndOverwrite('first version 3');
  bundleDataset({ buildId: 'second', version: 2 });
  expect(await installAndRead()).toBe('first version 3');
});

test('replaces a database of another schema, whatever its version', async () => {
  await installAndOverwrite('first version 3');
  bundleDataset({ buildId: 'second', version: 2, schemaVersion: 2 });
  expect(await installAndRead()).toBe('second version 2');
});

test('deletes the replaced database and its journal', async () => {
  await installDatabase(readDataVersion);
  files.set(getPath('schema1-first.sqlite-journal'), '');
  bundleDataset({ buildId: 'second', version: 2 });
  await installDatabase(readDataVersion);
  expect([...files.keys()]).toEqual([getPath('schema1-second.sqlite')]);
});
