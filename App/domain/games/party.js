// Phases: handover -> puzzle -> result for each turn, then scoreboard after a round, or podium after the last one.
import { applyMove, isAttemptFinished, NEW_ATTEMPT } from './puzzle.js';
import { pickIndex, sampleItems } from './random.js';
import { sumScores } from './solo.js';

export const ROUND_COUNT_RANGE = { min: 1, max: 10 };
/** The levels of one round all come from this many consecutive levels, which makes them equally difficult. */
export const DIFFICULTY_WINDOW_SIZE = 16;
/** A short game stays among the best-known figures; each round adds more obscure ones. */
const BASE_POOL_SIZE = 120;
const POOL_SIZE_PER_ROUND = 24;

/**
 * Returns the level of each turn, in playing order, or null when `levelCount` is too small. Each round draws from a
 * range of its own, so no level repeats and rounds get harder.
 */
export function drawPartyLevels({ playerCount, roundCount, levelCount, random }) {
  const poolSize = Math.min(levelCount, BASE_POOL_SIZE + POOL_SIZE_PER_ROUND * roundCount);
  const rangeSize = Math.floor(poolSize / roundCount);
  if (rangeSize < playerCount) return null;

  const windowSize = Math.min(rangeSize, DIFFICULTY_WINDOW_SIZE);
  return Array.from({ length: roundCount }, (_, roundIndex) => {
    const firstLevel = 1 + roundIndex * rangeSize + pickIndex(rangeSize - windowSize + 1, random);
    const levels = Array.from({ length: windowSize }, (_, offset) => firstLevel + offset);
    return sampleItems(levels, playerCount, random);
  }).flat();
}

/** `quizItems` has one item for each turn. `turnScores` grows by one score with each finished turn. */
export const createPartyGame = ({ names, quizItems }) => ({
  names,
  quizItems,
  phase: 'handover',
  turnIndex: 0,
  attempt: NEW_ATTEMPT,
  turnScores: [],
});

export const getTurn = ({ names, quizItems, turnIndex }) => ({
  playerIndex: turnIndex % names.length,
  round: Math.floor(turnIndex / names.length) + 1,
  roundCount: quizItems.length / names.length,
  quizItem: quizItems[turnIndex],
});

/** Returns `{name, score, roundScore}` for each player. `roundScore` is that of the player's latest turn. */
export function listPartyPlayers({ names, turnScores }) {
  return names.map((name, playerIndex) => {
    const scores = turnScores.filter((_, turnIndex) => turnIndex % names.length === playerIndex);
    return { name, score: sumScores(scores), roundScore: scores.at(-1) ?? 0 };
  });
}

/** Returns the phase that follows the current turn's result. */
export function getPhaseAfterResult({ names, quizItems, turnIndex }) {
  if (turnIndex === quizItems.length - 1) return 'podium';
  return (turnIndex + 1) % names.length === 0 ? 'scoreboard' : 'handover';
}

const startNextTurn = game => ({
  ...game,
  phase: 'handover',
  turnIndex: game.turnIndex + 1,
  attempt: NEW_ATTEMPT,
});

function playMove(game, { move }) {
  const attempt = applyMove(game.attempt, move);
  if (!isAttemptFinished(attempt)) return { ...game, attempt };
  return { ...game, attempt, phase: 'result', turnScores: [...game.turnScores, attempt.score] };
}

function closeResult(game) {
  const phase = getPhaseAfterResult(game);
  return phase === 'handover' ? startNextTurn(game) : { ...game, phase };
}

const TRANSITIONS = {
  handover: { startTurn: game => ({ ...game, phase: 'puzzle' }) },
  puzzle: { playMove },
  result: { closeResult },
  scoreboard: { startRound: startNextTurn },
  podium: {},
};

/** An action that does not belong to the current phase, such as the second of a double tap, changes nothing. */
export const reducePartyGame = (game, action) => TRANSITIONS[game.phase][action.type]?.(game, action) ?? game;

export const summarizePartyGame = game => ({
  mode: 'party',
  players: listPartyPlayers(game).map(({ name, score }) => ({ name, score })),
  roundCount: Math.floor(game.turnScores.length / game.names.length),
  result: game.turnScores.length === game.quizItems.length ? 'completed' : 'abandoned',
});
