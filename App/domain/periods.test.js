import taxonomy from '../../api/content/taxonomy.json';
import { getPeriodCharacter, listConcurrentStates } from './periods.js';

const listStatesIn1120 = () =>
  listConcurrentStates(taxonomy).filter(state => state.startYear <= 1120 && state.endYear > 1120);

test('Liao, Western Xia and Jin are concurrent with Song in 1120', () => {
  expect(listStatesIn1120().map(state => state.id)).toEqual(['liao', 'western_xia', 'jurchen_jin']);
});

test('concurrent states have different lanes', () => {
  expect(new Set(listStatesIn1120().map(state => state.laneIndex)).size).toBe(3);
});

test.each([
  ['西汉', '汉'],
  ['南北朝', '南'],
  ['唐', '唐'],
])('the character of %s is %s', (chineseName, expected) => {
  expect(getPeriodCharacter({ chineseName })).toBe(expected);
});
