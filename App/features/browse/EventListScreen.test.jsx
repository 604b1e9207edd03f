import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp.jsx';

test('Chinese events are grouped by period, oldest first', async () => {
  await renderApp({ path: 'browse' });
  fireEvent.press(screen.getByRole('button', { name: /Events in China/ }));
  const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
  expect(headings).toEqual(['Great events', 'Eastern Han', 'Tang']);
});

test('World replaces the Chinese events', async () => {
  await renderApp({ path: 'events' });
  fireEvent.press(screen.getByRole('radio', { name: 'World' }));
  expect(screen.getByTestId('event-row')).toHaveTextContent(/Assassination of Caesar/);
});
