import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestDataStore } from '../../../../test/createTestDataStore.js';
import { getButton, press, readLatestSession } from '../../../../test/gameActions.js';
import { renderApp } from '../../../../test/renderApp.jsx';
import { SAMPLE_RECORDS } from '../../../../test/sampleRecords.js';

/** Starts a game of Players A to D on a dataset of `figureIds`. Player A is undercover. */
async function startGame(figureIds = ['li_bai', 'du_fu']) {
  const worldIds = ['augustus', 'charlemagne'];
  const figures = SAMPLE_RECORDS.figures.filter(
    ({ id, tier }) => figureIds.includes(id) || worldIds.includes(id) || tier > 1,
  );
  const ids = figures.map(({ id }) => id);
  const relations = SAMPLE_RECORDS.relations.filter(
    ({ fromId, toId }) => ids.includes(fromId) && ids.includes(toId),
  );
  const openDataStore = async () => createTestDataStore({ figures, relations });
  const services = await renderApp({ path: 'games/undercover', services: { openDataStore } });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  await press('Start the game');
  return services;
}

async function startDiscussion() {
  const services = await startGame();
  for (let index = 0; index < 4; index++) {
    await press('Show my card');
    await press('Hide my card');
  }
  return services;
}

/** Casts one ballot for each letter of `targetMarks`. */
async function castVotes(targetMarks) {
  await press('Start the vote');
  for (const mark of targetMarks) {
    await press(`Player ${mark}`, 'radio');
    await press(`Vote for Player ${mark}`);
  }
}

afterEach(() => Math.random.mockRestore());

test('a card shows the name and the summary, and no role', async () => {
  await startGame();
  await press('Show my card');
  const card = within(screen.getByTestId('secret-card'));
  expect(card.getByText('Du Fu')).toBeOnTheScreen();
  expect(card.getByText('He recorded a war in verse.')).toBeOnTheScreen();
  expect(screen.queryByText(/undercover|civilian/i)).toBeNull();
});

test('an open card is hidden when the app leaves the foreground', async () => {
  await startGame();
  await press('Show my card');
  act(() => AppState.addEventListener.mock.lastCall[1]('inactive'));
  expect(screen.queryByTestId('secret-card')).toBeNull();
});

test('a double tap on "Hide my card" does not show the next card', async () => {
  await startGame();
  await press('Show my card');
  await press('Hide my card');
  fireEvent.press(getButton('Show my card'));
  expect(screen.queryByTestId('secret-card')).toBeNull();
});

test('a card can be checked again, starting face down', async () => {
  await startDiscussion();
  await press('Check a card');
  await press('Player B');
  expect(screen.queryByTestId('secret-card')).toBeNull();
  await press('Show my card');
  expect(screen.getByRole('heading', { name: 'Li Bai' })).toBeOnTheScreen();
});

test('after a tie only the tied players speak', async () => {
  await startDiscussion();
  await castVotes('BAAB');
  await press('Hear them again');
  expect(screen.getAllByTestId('speaker')).toHaveLength(2);
});

test('the ending reveals both figures and their relation', async () => {
  await startDiscussion();
  await castVotes('BAAA');
  await press('Reveal the cards');
  expect(getButton('Civilians: Li Bai')).toBeOnTheScreen();
  expect(getButton('Undercover: Du Fu')).toBeOnTheScreen();
  expect(screen.getByText('Friend of Li Bai')).toBeOnTheScreen();
});

test('the outcome is stored with the deciding vote', async () => {
  const services = await startDiscussion();
  await castVotes('BAAA');
  expect(await readLatestSession(services)).toMatchObject({
    result: 'civiliansWon',
    endedAt: expect.any(Number),
  });
});

test('a draw that finds no pair offers a retry', async () => {
  await startGame(['li_bai', 'confucius']);
  expect(screen.getByText('No pair this time')).toBeOnTheScreen();
  expect(getButton('Deal again')).toBeOnTheScreen();
});
