import { fireEvent, screen } from '@testing-library/react-native';
import {
  createStorageWith,
  getButton,
  getSampleReader,
  giveUp,
  press,
  readLatestSession,
  spell,
  waitForInputUnlock,
} from '../../../../test/gameActions.js';
import { renderApp } from '../../../../test/renderApp.jsx';
import { SOLO_RECORD } from '../../../data/records/games.js';

// Level 1 of the sample dataset is Confucius.
const ANSWER = '孔子';
const WRONG_ANSWER = '子孔';

/** Opens `path` with every level solved on its first clue, except those of `unfinishedIds`. */
function renderWithUnfinished(path, unfinishedIds) {
  const finishedIds = getSampleReader()
    .listQuizFigureIds()
    .filter(figureId => !unfinishedIds.includes(figureId));
  const attempts = Object.fromEntries(finishedIds.map(figureId => [figureId, { clueCount: 1, score: 4 }]));
  return renderApp({ path, services: { userStorage: createStorageWith(SOLO_RECORD, attempts) } });
}

describe('on the first level', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({ path: 'games/solo' });
  });

  test('solving on the second clue scores 3', async () => {
    await press('Show another clue');
    await spell(ANSWER);
    expect(screen.getByTestId('total-score')).toHaveTextContent('3 pts');
    expect(services.haptics.trigger).toHaveBeenLastCalledWith('success');
  });

  test('a placed tile can be taken back', async () => {
    await spell('子');
    await press('Take back 子');
    await spell(ANSWER);
    expect(screen.getByTestId('total-score')).toHaveTextContent('4 pts');
  });

  test('a wrong answer reveals the next clue and returns the tiles', async () => {
    await spell(WRONG_ANSWER);
    await waitForInputUnlock();
    expect(screen.getByText('Clue 2.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Take back/ })).toBeNull();
  });

  test('the fourth wrong answer fails the level', async () => {
    await spell(WRONG_ANSWER.repeat(4));
    expect(screen.getByText('The answer was')).toBeOnTheScreen();
  });

  test('a double tap reveals one clue', async () => {
    await press('Show another clue');
    fireEvent.press(getButton('Show another clue'));
    expect(screen.getAllByTestId('clue')).toHaveLength(2);
  });

  test('revealed clues are kept after a restart', async () => {
    await press('Show another clue');
    screen.unmount();
    await renderApp({ path: 'games/solo', services: { userStorage: services.userStorage } });
    expect(screen.getAllByTestId('clue')).toHaveLength(2);
  });

  test('the result leads to the figure page', async () => {
    await giveUp();
    await press('Read their story');
    expect(screen.getByText('Deed 1.')).toBeOnTheScreen();
  });

  test('the result leads to the next level', async () => {
    await giveUp();
    await press('Next level');
    expect(screen.getByRole('heading', { name: 'Level 2' })).toBeOnTheScreen();
  });

  test('leaving after a result asks nothing and ends the game', async () => {
    await spell(ANSWER);
    await press('Leave the game');
    expect(screen.queryByText('Quit this game?')).toBeNull();
    expect(await readLatestSession(services)).toMatchObject({
      result: 'completed',
      endedAt: expect.any(Number),
    });
  });
});

test('a name with a repeated character can be spelled', async () => {
  await renderWithUnfinished('games/solo', ['helian_bobo']);
  await spell('赫连勃勃');
  expect(screen.getByRole('heading', { name: 'Helian Bobo' })).toBeOnTheScreen();
});

test('the last level leads to the ending', async () => {
  await renderWithUnfinished('games/solo', ['confucius']);
  await spell(ANSWER);
  await press('See your final score');
  expect(screen.getByText('48 pts')).toBeOnTheScreen();
});

test('the ending can restart at level 1', async () => {
  await renderWithUnfinished('games/solo', []);
  await press('Start over');
  await press('Reset my score');
  expect(screen.getByRole('heading', { name: 'Level 1' })).toBeOnTheScreen();
});

test('the overview names finished levels only', async () => {
  await renderWithUnfinished('games/levels', ['li_bai']);
  await waitForInputUnlock();
  expect(getButton('Level 1, Confucius, 4 pts')).toBeOnTheScreen();
  expect(screen.queryByText('Li Bai')).toBeNull();
});
