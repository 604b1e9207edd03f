import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp.jsx';

const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));
const pressRadio = name => fireEvent.press(screen.getByRole('radio', { name }));
const getPickedName = () => screen.getByTestId('picked-name').props.children;

test('the pick matches both the dynasty and the field', async () => {
  await renderApp({ path: 'browse' });
  pressButton('Dynasty: All');
  pressRadio(/^Three Kingdoms,/);
  pressButton('Field: All');
  pressRadio(/^Strateg/);
  expect(getPickedName()).toBe('Zhuge Liang');
});

test('the dynasty picker counts the figures of the chosen field in a world polity', async () => {
  await renderApp({ path: 'browse?fieldId=ruler' });
  pressButton('Dynasty: All');
  pressRadio('World');
  expect(screen.getByRole('radio', { name: /Rome, 2 figures/ })).toBeOnTheScreen();
});

test('the field picker counts the figures of the chosen dynasty', async () => {
  await renderApp({ path: 'browse?polityId=rome' });
  pressButton('Field: All');
  expect(screen.getByRole('radio', { name: /^Military.*, 1 figure$/ })).toBeOnTheScreen();
});

test('a re-roll between two figures gives the other one', async () => {
  await renderApp({ path: 'browse?polityId=rome&fieldId=ruler' });
  const firstName = getPickedName();
  pressButton('Re-roll');
  expect([firstName, getPickedName()].sort()).toEqual(['Augustus', 'Nero']);
});

test('a sole figure cannot be re-rolled', async () => {
  await renderApp({ path: 'browse?polityId=rome&fieldId=military' });
  expect(screen.getByRole('button', { name: 'Re-roll' })).toBeDisabled();
});

test('an empty combination offers the other fields of its dynasty', async () => {
  await renderApp({ path: 'browse?polityId=franks&fieldId=literature' });
  pressButton('Show all fields');
  expect(getPickedName()).toBe('Charlemagne');
});

test('a dynasty with no figure offers everyone', async () => {
  await renderApp({ path: 'browse?periodId=western_zhou' });
  pressButton('Show everyone');
  expect(screen.getByRole('button', { name: 'Dynasty: All' })).toBeOnTheScreen();
});

test('an unknown id in a link is ignored', async () => {
  await renderApp({ path: 'browse?periodId=atlantis' });
  expect(screen.getByTestId('picked-figure')).toBeOnTheScreen();
});

test('the full list keeps the filter', async () => {
  await renderApp({ path: 'browse?polityId=rome' });
  pressButton('Full list');
  expect(screen.getAllByTestId('figure-row')).toHaveLength(3);
});
