import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDataStore } from '../test/createTestDataStore.js';
import { renderApp } from '../test/renderApp.jsx';

test('opens on the High Tang', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: /Li Bai/ })).toBeOnTheScreen();
});

test('follows the device language', async () => {
  await renderApp({ services: { deviceLocale: { getLanguageTags: () => ['zh-Hant-TW'] } } });
  expect(screen.getByRole('tab', { name: '時間軸' })).toBeOnTheScreen();
});

test('a database that fails to open can be retried', async () => {
  const openDataStore = jest
    .fn(async () => createTestDataStore())
    .mockRejectedValueOnce(new Error('disk full'));
  await renderApp({ services: { openDataStore } });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
});

test('an unknown link shows the not-found page', async () => {
  await renderApp({ path: 'nowhere' });
  expect(screen.getByText('Not in the records')).toBeOnTheScreen();
});
