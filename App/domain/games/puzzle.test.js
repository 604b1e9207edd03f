import fc from 'fast-check';
import { applyMove, clearSlot, createSlots, NEW_ATTEMPT, placeTile, spellsAnswer } from './puzzle.js';

const playMoves = types =>
  types.reduce((attempt, type) => applyMove(attempt, { type, clueCount: attempt.clueCount }), NEW_ATTEMPT);

test.each([
  [0, 4],
  [1, 3],
  [2, 2],
  [3, 1],
])('a correct answer after %i further clues scores %i', (revealCount, score) => {
  expect(playMoves([...Array(revealCount).fill('revealClue'), 'correctAnswer']).score).toBe(score);
});

test('a wrong answer reveals the next clue', () => {
  expect(playMoves(['wrongAnswer'])).toEqual({ clueCount: 2, score: null });
});

test('a wrong answer on the fourth clue scores 0', () => {
  expect(playMoves(Array(4).fill('wrongAnswer'))).toEqual({ clueCount: 4, score: 0 });
});

test('giving up scores 0', () => {
  expect(playMoves(['giveUp']).score).toBe(0);
});

test('there is no fifth clue', () => {
  expect(playMoves(Array(4).fill('revealClue'))).toEqual({ clueCount: 4, score: null });
});

test('a move that is delivered twice takes effect once', () => {
  const moveType = fc.constantFrom('revealClue', 'wrongAnswer', 'correctAnswer', 'giveUp');
  fc.assert(
    fc.property(fc.array(moveType, { maxLength: 5 }), moveType, (earlierTypes, type) => {
      const attempt = playMoves(earlierTypes);
      const move = { type, clueCount: attempt.clueCount };
      expect(applyMove(applyMove(attempt, move), move)).toEqual(applyMove(attempt, move));
    }),
    { seed: 1 },
  );
});

test('a tile fills the slot that was taken back', () => {
  expect(placeTile(clearSlot([5, 7, null], 0), 9)).toEqual([9, 7, null]);
});

test('a tile cannot be placed twice', () => {
  expect(placeTile([5, null], 5)).toEqual([5, null]);
});

test('a character outside the BMP takes one slot', () => {
  expect(createSlots('李𪟝')).toHaveLength(2);
});

test('either tile of a repeated character is accepted', () => {
  const quizItem = { answer: '赫连勃勃', tiles: Array.from('勃赫勃连', character => ({ character })) };
  expect(spellsAnswer([1, 3, 0, 2], quizItem)).toBe(true);
  expect(spellsAnswer([1, 3, 2, 0], quizItem)).toBe(true);
});
