import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { getButton, giveUp, press, readLatestSession } from '../../../../test/gameActions.js';
import { renderApp } from '../../../../test/renderApp.jsx';

let services;
beforeEach(async () => {
  services = await renderApp({ path: 'games/party' });
});

afterEach(() => act(async () => DeviceEventEmitter.emit('keyboardDidHide')));

const typeName = (number, name) =>
  fireEvent.changeText(screen.getByLabelText(`Name of player ${number}`), name);

async function pressEach(names) {
  for (const name of names) await press(name);
}

async function playShortestGame() {
  await pressEach(['Remove player 3', 'Fewer rounds', 'Fewer rounds', 'Start the game']);
  for (const nextLabel of ['Next player', 'See who won']) {
    await press('I’m ready');
    await giveUp();
    await press(nextLabel);
  }
}

describe('setup', () => {
  test.each([
    ['ＰＬＡＹＥＲ ａ', 'Another player has this name.'],
    [' ', 'Enter a name.'],
    ['zhugekongming', 'Use at most 12 characters.'],
  ])('the name %j is refused', async (name, message) => {
    typeName(2, name);
    await press('Start the game');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('text longer than a name can be typed, as pinyin is', () => {
    typeName(1, 'zhugekongming');
    expect(screen.getByLabelText('Name of player 1')).toHaveDisplayValue('zhugekongming');
  });

  test('the start button gives its space to the form while the keyboard is visible', async () => {
    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500 } }));
    expect(screen.queryByRole('button', { name: 'Start the game' })).toBeNull();
  });

  test('a ninth player cannot be added', async () => {
    await pressEach(Array(5).fill('Add a player'));
    expect(screen.queryByRole('button', { name: 'Add a player' })).toBeNull();
  });

  test('the last two players cannot be removed', async () => {
    await press('Remove player 1');
    expect(screen.queryByRole('button', { name: /Remove player/ })).toBeNull();
  });

  test('an added player gets an unused name', async () => {
    await pressEach(['Remove player 1', 'Add a player']);
    expect(screen.getByLabelText('Name of player 3')).toHaveDisplayValue('Player A');
  });

  test('more turns than figures shows a message', async () => {
    await pressEach(['More rounds', 'More rounds', 'Start the game']);
    expect(screen.getByText('Not enough figures')).toBeOnTheScreen();
  });
});

test('the hand-over screen shows no clue', async () => {
  await press('Start the game');
  expect(screen.getByRole('heading', { name: 'Player A' })).toBeOnTheScreen();
  expect(screen.queryByTestId('clue')).toBeNull();
});

test('the hand-over is announced to a screen reader', async () => {
  await press('Start the game');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Pass the device to Player A');
});

test('a game is stored as abandoned from its start', async () => {
  await press('Start the game');
  expect(await readLatestSession(services)).toMatchObject({
    mode: 'party',
    result: 'abandoned',
    endedAt: null,
  });
});

test('declining to quit keeps the game', async () => {
  await pressEach(['Start the game', 'Leave the game', 'Keep playing']);
  expect(getButton('I’m ready')).toBeOnTheScreen();
});

test('equal scores share the podium', async () => {
  await playShortestGame();
  expect(screen.getByText('It’s a draw')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Rank 1,/)).toHaveLength(2);
});

test('a rematch is a new game of the same players', async () => {
  await playShortestGame();
  const finishedSession = await readLatestSession(services);
  await press('Rematch');
  const session = await readLatestSession(services);
  expect(session.id).not.toBe(finishedSession.id);
  expect(session.players).toEqual(finishedSession.players);
});
