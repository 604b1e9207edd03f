import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp.jsx';

const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

test('tells the event from summary to impact, in order', async () => {
  await renderApp({ path: 'event/red_cliffs' });
  const paragraphs = screen.getAllByText(/^The \w+\.$/).map(({ props }) => props.children);
  expect(paragraphs).toEqual(['The summary.', 'The cause.', 'The course.', 'The result.', 'The impact.']);
});

test('a Chinese event is dated by its reign era', async () => {
  await renderApp({ path: 'event/an_lushan_rebellion' });
  expect(screen.getByText(/^Tang · Tianbao/)).toBeOnTheScreen();
});

test('lists the sources', async () => {
  await renderApp({ path: 'event/red_cliffs' });
  expect(screen.getByText('Zizhi Tongjian')).toBeOnTheScreen();
});

test('a participant chip opens the figure', async () => {
  await renderApp({ path: 'event/red_cliffs' });
  pressButton('Zhuge Liang, Age 27');
  expect(screen.getByRole('heading', { name: 'Zhuge Liang' })).toBeOnTheScreen();
});

test.each([
  [/^Previous event/, 'Assassination of Caesar'],
  [/^Next event/, 'An Lushan Rebellion'],
])('%s opens "%s"', async (buttonName, title) => {
  await renderApp({ path: 'event/red_cliffs' });
  pressButton(buttonName);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test.each([
  ['caesar_assassination', /^Previous event/],
  ['an_lushan_rebellion', /^Next event/],
])('%s, at one end of the list, has no %s', async (eventId, name) => {
  await renderApp({ path: `event/${eventId}` });
  expect(screen.queryByRole('button', { name })).toBeNull();
});

test('after stepping to another event, the back button leaves the event pages', async () => {
  await renderApp({ path: 'event/red_cliffs' });
  pressButton(/^Next event/);
  pressButton('Back');
  expect(screen.queryByTestId('event-page')).toBeNull();
});

test('"Show on timeline" highlights the marker of a world event', async () => {
  await renderApp({ path: 'event/caesar_assassination' });
  pressButton('Show on timeline');
  expect(screen.getByRole('button', { name: /Assassination of Caesar/ })).toBeSelected();
});

test('an unknown id shows the not-found page', async () => {
  await renderApp({ path: 'event/nothing' });
  expect(screen.getByText('Not in the records')).toBeOnTheScreen();
});
