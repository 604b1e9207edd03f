import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp.jsx';

test.each([
  ['Prominence', /Emperor Taizong of Tang/],
  ['Year', /Liu Bang/],
  ['Name', /Augustus/],
])('sorted by %s, the list of rulers starts with %s', async (sortLabel, expected) => {
  await renderApp({ path: 'figures?fieldId=ruler' });
  fireEvent.press(screen.getByRole('radio', { name: sortLabel }));
  expect(screen.getAllByTestId('figure-row')[0]).toHaveTextContent(expected);
});

test('an unknown sort in a link falls back to prominence', async () => {
  await renderApp({ path: 'figures?sort=height' });
  expect(screen.getByRole('radio', { name: 'Prominence' })).toBeChecked();
});

test('an empty combination says so', async () => {
  await renderApp({ path: 'figures?polityId=rome&fieldId=literature' });
  expect(screen.getByText('No one in this combination')).toBeOnTheScreen();
});
