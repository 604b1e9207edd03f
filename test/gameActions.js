// Actions for the games' screen tests. They need the fake timers of renderApp.jsx.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { LATEST_SESSION_RECORD } from '../App/data/records/games.js';
import { createTestDataStore } from './createTestDataStore.js';
import { createMemoryStorage } from './memoryStorage.js';

/** Runs the timers that lock input after a transition or a wrong answer. */
export const waitForInputUnlock = () => act(() => jest.advanceTimersByTimeAsync(1000));

export const getButton = name => screen.getByRole('button', { name });

export async function press(name, role = 'button') {
  await waitForInputUnlock();
  fireEvent.press(screen.getAllByRole(role, { name, disabled: false })[0]);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Presses the English tile of each character of `text`. */
export async function spell(text) {
  for (const character of text) await press(new RegExp(`^${character} `));
}

export async function giveUp() {
  await press('Give up');
  await press('Show the answer');
}

export const getSampleReader = () => createTestDataStore().getReader('en');

/** Returns a storage that holds `value` as the record `definition`. */
export const createStorageWith = ({ key, schemaVersion }, value) =>
  createMemoryStorage({ [key]: JSON.stringify({ schemaVersion, value }) });

export const readLatestSession = async ({ userStorage }) =>
  JSON.parse(await userStorage.getItem(LATEST_SESSION_RECORD.key)).value;
