import { screen } from '@testing-library/react-native';
import { createStorageWith, press } from '../../../test/gameActions.js';
import { renderApp } from '../../../test/renderApp.jsx';
import { SOLO_RECORD } from '../../data/records/games.js';

test('the solo cover shows the stored progress', async () => {
  const userStorage = createStorageWith(SOLO_RECORD, { confucius: { clueCount: 2, score: 3 } });
  await renderApp({ path: 'games', services: { userStorage } });
  expect(screen.getByText('1 of 12 levels')).toBeOnTheScreen();
  expect(screen.getByText('3 pts')).toBeOnTheScreen();
});

test('a cover opens its rules', async () => {
  await renderApp({ path: 'games' });
  await press('Undercover rules');
  expect(screen.getByText(/Civilians win by voting out/)).toBeOnTheScreen();
});

test('a cover shows the result of its last game', async () => {
  await renderApp({ path: 'games' });
  for (const name of ['Play Party Quiz', 'Start the game', 'Leave the game', 'Quit']) await press(name);
  expect(screen.getByText('Last game: Abandoned')).toBeOnTheScreen();
});
