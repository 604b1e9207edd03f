// Solo progress is `attempts`, a map from figure id to attempt (see puzzle.js). It holds no level number, because a
// data update can reorder or remove levels. `figureIds` lists the current levels in order.
import { applyMove, isAttemptFinished, MAX_SCORE, NEW_ATTEMPT } from './puzzle.js';

export const getAttempt = (attempts, figureId) => attempts[figureId] ?? NEW_ATTEMPT;

export const recordMove = (attempts, figureId, move) => ({
  ...attempts,
  [figureId]: applyMove(getAttempt(attempts, figureId), move),
});

export const listScores = attempts =>
  Object.values(attempts)
    .filter(isAttemptFinished)
    .map(attempt => attempt.score);

export const sumScores = scores => scores.reduce((total, score) => total + score, 0);

/** `level` is the first unfinished level, or null when there is none. `totalScore` includes removed figures. */
export function getSoloProgress(attempts, figureIds) {
  const isFinished = figureId => isAttemptFinished(getAttempt(attempts, figureId));
  const levelIndex = figureIds.findIndex(figureId => !isFinished(figureId));
  return {
    level: levelIndex === -1 ? null : levelIndex + 1,
    levelCount: figureIds.length,
    finishedCount: figureIds.filter(isFinished).length,
    totalScore: sumScores(listScores(attempts)),
  };
}

/** Returns `{score, count}` for each possible score, the highest first. */
export function countLevelsByScore(attempts) {
  const scores = listScores(attempts);
  return Array.from({ length: MAX_SCORE + 1 }, (_, index) => MAX_SCORE - index).map(score => ({
    score,
    count: scores.filter(other => other === score).length,
  }));
}

/** Returns the history entry of one sitting, from the progress at its start (`initialAttempts`) and now. */
export function summarizeSoloGame(initialAttempts, attempts) {
  const changedAttempts = Object.keys(attempts)
    .filter(figureId => attempts[figureId] !== initialAttempts[figureId])
    .map(figureId => attempts[figureId]);
  const scores = listScores(changedAttempts);
  const isBetweenLevels = scores.length > 0 && changedAttempts.every(isAttemptFinished);
  return {
    mode: 'solo',
    players: [{ name: '', score: sumScores(scores) }],
    roundCount: scores.length,
    result: isBetweenLevels ? 'completed' : 'abandoned',
  };
}
