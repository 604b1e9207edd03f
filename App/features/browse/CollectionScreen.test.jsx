import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp.jsx';

test('a cover opens its collection, in display order', async () => {
  await renderApp({ path: 'browse' });
  fireEvent.press(screen.getByRole('button', { name: 'Great Poets, 3 figures' }));
  expect(screen.getAllByTestId('figure-row')[0]).toHaveTextContent(/Meng Haoran/);
});

test('the page of all collections leads to each one', async () => {
  await renderApp({ path: 'collections' });
  fireEvent.press(screen.getByRole('button', { name: 'Great Poets, 3 figures' }));
  expect(screen.getByRole('heading', { name: 'Great Poets' })).toBeOnTheScreen();
});

test('an unknown collection id shows the not-found page', async () => {
  await renderApp({ path: 'collection/unknown' });
  expect(screen.getByText('Not in the records')).toBeOnTheScreen();
});
