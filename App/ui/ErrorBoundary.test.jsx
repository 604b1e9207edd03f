import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDriver } from '../../test/createTestDataStore.js';
import { renderApp } from '../../test/renderApp.jsx';
import { createDataStore } from '../data/dataStore.js';

test('a screen whose query fails opens on a retry', async () => {
  const driver = createTestDriver();
  await renderApp({ path: 'search', services: { openDataStore: async () => createDataStore(driver) } });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const query = jest.spyOn(driver, 'query').mockImplementation(() => {
    throw new Error('disk I/O error');
  });
  fireEvent.changeText(screen.getByRole('searchbox'), 'Li Bai');
  query.mockRestore();
  consoleError.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});
