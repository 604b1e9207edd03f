import * as v from 'valibot';
import { createMemoryStorage } from '../../../test/memoryStorage.js';
import { loadRecordStore } from './recordStore.js';

const SCORE = { key: 'score', schemaVersion: 1, schema: v.number(), defaultValue: 0 };
const NAME = { key: 'name', schemaVersion: 1, schema: v.string(), defaultValue: '' };
const toStoredText = (value, schemaVersion = 1) => JSON.stringify({ schemaVersion, value });
const loadStore = userStorage => loadRecordStore({ userStorage, definitions: [SCORE, NAME] });
const createFailingMock = () => jest.fn().mockRejectedValue(new Error('storage failure'));

test('a written value is there after a relaunch', async () => {
  const storage = createMemoryStorage();
  await (await loadStore(storage)).updateValue(SCORE, score => score + 3);
  expect((await loadStore(storage)).getValue(SCORE)).toBe(3);
});

test.each([
  ['truncated JSON', '{"schemaVersion":1,"val'],
  ['a wrong shape', toStoredText('three')],
  ['a newer schema', toStoredText(3, 2)],
])('%s is kept under a backup key', async (_, text) => {
  const storage = createMemoryStorage({ score: text });
  await (await loadStore(storage)).updateValue(SCORE, () => 1);
  const backupKey = (await storage.getAllKeys()).find(key => key.startsWith('score.backup.'));
  expect(await storage.getItem(backupKey)).toBe(text);
});

test('a corrupt record loses no other record', async () => {
  const store = await loadStore(createMemoryStorage({ score: '???', name: toStoredText('Ann') }));
  expect([store.getValue(SCORE), store.getValue(NAME)]).toEqual([0, 'Ann']);
});

test('a record that could not be read is never overwritten', async () => {
  const storage = createMemoryStorage({ score: toStoredText(9) });
  const store = await loadStore({ ...storage, getItem: createFailingMock() });
  await store.updateValue(SCORE, () => 1);
  expect(await storage.getItem('score')).toBe(toStoredText(9));
});

test('a failed write is reported', async () => {
  const store = await loadStore({ ...createMemoryStorage(), setItem: createFailingMock() });
  const onWriteError = jest.fn();
  store.subscribeToWriteErrors(onWriteError);
  await store.updateValue(SCORE, () => 1);
  expect(onWriteError).toHaveBeenCalledTimes(1);
});

test('the write after a failed one stores both changes', async () => {
  const storage = createMemoryStorage();
  const store = await loadStore({
    ...storage,
    setItem: jest.fn(storage.setItem).mockRejectedValueOnce(new Error('disk full')),
  });
  await store.updateValue(SCORE, score => score + 1);
  await store.updateValue(SCORE, score => score + 1);
  expect(await storage.getItem('score')).toBe(toStoredText(2));
});
