import { createMemoryStorage } from '../../../test/memoryStorage.js';
import {
  deleteSession,
  GAME_RECORDS,
  LATEST_SESSION_RECORD,
  listSessions,
  MAX_SESSION_COUNT,
  saveSession,
  SESSIONS_RECORD,
} from './games.js';
import { loadRecordStore } from './recordStore.js';

const ANDROID_ENTRY_LIMIT_BYTES = 2 * 1024 * 1024;

const createSession = (id, overrides) => ({
  id,
  mode: 'party',
  players: [{ name: 'Ann', score: 0 }],
  startedAt: 1,
  endedAt: null,
  result: 'abandoned',
  roundCount: 0,
  ...overrides,
});

let userStorage;
let recordStore;

const loadStore = () => loadRecordStore({ userStorage, definitions: GAME_RECORDS });

async function listStoredIds() {
  const store = await loadStore();
  return listSessions(store.getValue(LATEST_SESSION_RECORD), store.getValue(SESSIONS_RECORD)).map(
    ({ id }) => id,
  );
}

beforeEach(async () => {
  userStorage = createMemoryStorage();
  recordStore = await loadStore();
});

test('games are listed newest first, each once', async () => {
  for (const id of ['a', 'a', 'b', 'c', 'c']) await saveSession(recordStore, createSession(id));
  expect(await listStoredIds()).toEqual(['c', 'b', 'a']);
});

test('a turn does not rewrite the earlier games', async () => {
  for (const id of ['a', 'b']) await saveSession(recordStore, createSession(id));
  const setItem = jest.spyOn(userStorage, 'setItem');
  await saveSession(recordStore, createSession('b', { roundCount: 1 }));
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['latestSession']);
});

test('a game that a kill left in both records is listed once', () => {
  expect(listSessions(createSession('a'), [createSession('a')])).toHaveLength(1);
});

test.each([
  ['b', ['a']],
  ['a', ['b']],
])('deleting game %s leaves %j', async (deletedId, expectedIds) => {
  for (const id of ['a', 'b']) await saveSession(recordStore, createSession(id));
  await deleteSession(recordStore, deletedId);
  expect(await listStoredIds()).toEqual(expectedIds);
});

describe('a full history of the largest games', () => {
  beforeEach(async () => {
    const time = Date.UTC(2030, 0);
    const createLargestSession = index =>
      createSession(`${time}-${100000 + index}`, {
        mode: 'undercover',
        players: Array(10).fill({ name: '𪟝'.repeat(12), score: 1 }),
        startedAt: time,
        endedAt: time,
        result: 'undercoverWon',
        undercoverIndex: 9,
      });
    const sessions = Array.from({ length: MAX_SESSION_COUNT }, (_, index) => createLargestSession(index));
    await recordStore.updateValue(SESSIONS_RECORD, () => sessions);
    for (const id of ['a', 'b']) await saveSession(recordStore, createSession(id));
  });

  test('drops the oldest games', async () => {
    expect(await listStoredIds()).toHaveLength(MAX_SESSION_COUNT);
  });

  test('fits in one Android storage entry', async () => {
    expect(Buffer.byteLength(await userStorage.getItem('sessions'))).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
  });
});
