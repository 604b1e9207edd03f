import { fireEvent, screen } from '@testing-library/react-native';
import packageInfo from '../../../package.json';
import { renderApp } from '../../../test/renderApp.jsx';
import libraries from './licenses.json';

const pressCheck = () => fireEvent.press(screen.getByRole('button', { name: 'Check for updates' }));

test('changing the script converts content at once', async () => {
  await renderApp({ path: 'settings' });
  fireEvent.press(screen.getByRole('radio', { name: '繁體中文' }));
  fireEvent.press(screen.getByRole('tab', { name: '時間軸' }));
  expect(await screen.findByText('安祿山')).toBeOnTheScreen();
});

test('the appearance is stored', async () => {
  const { userStorage } = await renderApp({ path: 'settings' });
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await screen.findByRole('radio', { name: 'Dark', checked: true });
  expect(JSON.parse(await userStorage.getItem('settings')).value.appearance).toBe('dark');
});

test('a check without a network says "Offline – try later"', async () => {
  await renderApp({ path: 'settings' });
  pressCheck();
  expect(await screen.findByText('Offline – try later')).toBeOnTheScreen();
});

test('a host with no newer version says the data is up to date', async () => {
  await renderApp({
    path: 'settings',
    services: { updateClient: { fetchManifest: async () => ({ version: 1 }) } },
  });
  pressCheck();
  expect(await screen.findByText('Your data is up to date')).toBeOnTheScreen();
});

test('the button is disabled while a check runs', async () => {
  await renderApp({
    path: 'settings',
    services: { updateClient: { fetchManifest: () => new Promise(() => {}) } },
  });
  pressCheck();
  expect(screen.getByRole('button', { name: 'Checking…' })).toBeDisabled();
});

test("the credits list the dataset's own sources", async () => {
  await renderApp({ path: 'settings/credits' });
  expect(screen.getByRole('link', { name: /Wikidata/ })).toBeOnTheScreen();
});

test('licenses.json names every dependency (run `npm run licenses`)', () => {
  expect(libraries.map(library => library.name)).toEqual(Object.keys(packageInfo.dependencies));
});
