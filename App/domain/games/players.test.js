import { listNameErrors, listWinnerNames, rankPlayers } from './players.js';

const createPlayers = scores => scores.map((score, index) => ({ name: `P${index}`, score }));

test('names that differ in case, spacing or width are duplicates', () => {
  expect(listNameErrors(['Ann', 'ann ', 'Ａｎｎ', 'Anna'])).toEqual([null, 'duplicate', 'duplicate', null]);
});

test.each(['', '   ', '\u3000', '\u200b'])('the name %j is empty', name => {
  expect(listNameErrors([name])).toEqual(['empty']);
});

test('the length limit counts code points', () => {
  expect(listNameErrors(['𪟝'.repeat(12), 'a'.repeat(13)])).toEqual([null, 'tooLong']);
});

test('equal scores share a rank and the next rank is skipped', () => {
  const ranks = rankPlayers(createPlayers([2, 7, 7, 0])).map(({ name, rank }) => [name, rank]);
  expect(Object.fromEntries(ranks)).toEqual({ P1: 1, P2: 1, P0: 3, P3: 4 });
});

test('every player with the top score is a winner', () => {
  expect(listWinnerNames(createPlayers([7, 2, 7]))).toEqual(['P0', 'P2']);
});
