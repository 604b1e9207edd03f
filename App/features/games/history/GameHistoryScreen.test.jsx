import { screen } from '@testing-library/react-native';
import { createStorageWith, press } from '../../../../test/gameActions.js';
import { renderApp } from '../../../../test/renderApp.jsx';
import { SESSIONS_RECORD } from '../../../data/records/games.js';

const createSession = index => ({
  id: String(index),
  mode: 'party',
  players: [
    { name: 'Ann', score: 3 },
    { name: 'Ben', score: 7 },
  ],
  startedAt: 0,
  endedAt: 1,
  result: 'completed',
  roundCount: 2,
});

function renderHistory(sessionCount) {
  const sessions = Array.from({ length: sessionCount }, (_, index) => createSession(index));
  return renderApp({
    path: 'games/history',
    services: { userStorage: createStorageWith(SESSIONS_RECORD, sessions) },
  });
}

test('a game shows its winner and scores', async () => {
  await renderHistory(1);
  expect(screen.getByTestId('game-session')).toHaveTextContent(/Ben wins.*Ben7 pts.*Ann3 pts/);
});

test('deleting the only game shows the empty state', async () => {
  await renderHistory(1);
  await press(/^Delete Party Quiz/);
  await press('Delete');
  expect(screen.getByText('No games yet')).toBeOnTheScreen();
});

test('a cancelled deletion keeps the game', async () => {
  await renderHistory(1);
  await press(/^Delete Party Quiz/);
  await press('Cancel');
  expect(screen.getByTestId('game-session')).toBeOnTheScreen();
});

test('of 1,000 games only those near the viewport are mounted', async () => {
  await renderHistory(1000);
  expect(screen.getByText('1,000 games')).toBeOnTheScreen();
  expect(screen.getAllByTestId('game-session').length).toBeLessThan(30);
});
