import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp.jsx';

async function searchFor(query) {
  await renderApp({ path: 'search' });
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

test('a result names the field that matched', async () => {
  await searchFor('孔明');
  expect(screen.getByTestId('search-result')).toHaveTextContent(/Zhuge Liang.*courtesy name孔明/);
});

test('a newer query replaces the results of an older one', async () => {
  await searchFor('Li Bai');
  fireEvent.changeText(screen.getByRole('searchbox'), 'Confucius');
  expect(screen.getByTestId('search-result')).toHaveTextContent(/Confucius/);
});

test('a reign year jumps to the timeline', async () => {
  await searchFor('贞观三年');
  fireEvent.press(screen.getByTestId('search-jump'));
  expect(screen.getByTestId('slider-year')).toHaveTextContent('629');
});

test('an event title matches', async () => {
  await searchFor('Red Cliffs');
  expect(screen.getByRole('button', { name: /Battle of Red Cliffs/ })).toBeOnTheScreen();
});

test('a query of 41 code points names the limit', async () => {
  await searchFor('𪟝'.repeat(41));
  expect(screen.getByText('A search can be at most 40 characters long.')).toBeOnTheScreen();
});

test('a query of 40 code points outside the BMP is searched', async () => {
  await searchFor('𪟝'.repeat(40));
  expect(screen.getByText('No figure found')).toBeOnTheScreen();
});

test('"No figure found" leads to Browse', async () => {
  await searchFor('xqzv');
  fireEvent.press(screen.getByRole('button', { name: 'Browse by category' }));
  expect(screen.getByRole('tab', { name: 'Browse', selected: true })).toBeOnTheScreen();
});

test('a query that led to a figure is offered again', async () => {
  await searchFor('Du Fu');
  fireEvent.press(screen.getByTestId('search-result'));
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  fireEvent.press(screen.getByRole('button', { name: 'Clear the search' }));
  expect(screen.getByText('Recent')).toBeOnTheScreen();
});
