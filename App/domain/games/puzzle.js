// One figure to guess. An attempt is `{clueCount, score}`, with `score` null until the attempt is finished.
// `slots` has one entry for each character of the answer: the index of the tile in that slot, or null.

export const CLUE_COUNT = 4;
export const MAX_SCORE = CLUE_COUNT;
export const NEW_ATTEMPT = { clueCount: 1, score: null };

export const getClueScore = clueCount => MAX_SCORE + 1 - clueCount;

export const isAttemptFinished = attempt => attempt.score !== null;

/**
 * Returns the attempt after `move`, which is `{type, clueCount}`. `move.clueCount` is the number of clues that the
 * player saw, so a move that is delivered twice takes effect once.
 */
export function applyMove(attempt, move) {
  if (isAttemptFinished(attempt) || move.clueCount !== attempt.clueCount) return attempt;
  const hasHiddenClue = attempt.clueCount < CLUE_COUNT;
  const withNextClue = { ...attempt, clueCount: attempt.clueCount + 1 };
  const failed = { ...attempt, score: 0 };
  switch (move.type) {
    case 'correctAnswer':
      return { ...attempt, score: getClueScore(attempt.clueCount) };
    case 'wrongAnswer':
      return hasHiddenClue ? withNextClue : failed;
    case 'revealClue':
      return hasHiddenClue ? withNextClue : attempt;
    case 'giveUp':
      return failed;
    default:
      throw new RangeError(`Unknown move.type: ${move.type}`);
  }
}

export const createSlots = answer => Array.from(answer, () => null);

export const areSlotsFull = slots => !slots.includes(null);

/** Puts the tile in the first empty slot, unless it is already placed. */
export function placeTile(slots, tileIndex) {
  if (slots.includes(tileIndex)) return slots;
  const emptyIndex = slots.indexOf(null);
  return slots.map((value, index) => (index === emptyIndex ? tileIndex : value));
}

export const clearSlot = (slots, slotIndex) =>
  slots.map((value, index) => (index === slotIndex ? null : value));

/** Compares characters, not tile indexes, so either tile of a repeated character is accepted. `slots` must be full. */
export const spellsAnswer = (slots, { tiles, answer }) =>
  slots.map(tileIndex => tiles[tileIndex].character).join('') === answer;
