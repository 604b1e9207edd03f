// Phases: deal, then discussion -> vote -> tally until one side wins, then ending. Players are indexes into `names`.
import { pickIndex } from './random.js';

const UNDERCOVER_WIN_PLAYER_COUNT = 2;

/** `figures` is the result of `dealFigures`. */
export function createUndercoverGame({ names, figures, random }) {
  const playerIndexes = names.map((_, index) => index);
  return {
    names,
    ...figures,
    undercoverIndex: pickIndex(names.length, random),
    firstSpeakerIndex: pickIndex(names.length, random),
    phase: 'deal',
    viewerIndex: 0,
    round: 1,
    activeIndexes: playerIndexes,
    // The players who speak and can be voted for: all active players, or the tied ones in a re-vote.
    candidateIndexes: playerIndexes,
    isRevote: false,
    ballots: [],
  };
}

export const getPlayerFigure = (game, playerIndex) =>
  playerIndex === game.undercoverIndex ? game.undercoverFigure : game.civilianFigure;

/** Returns the candidates in seating order, starting at `firstSpeakerIndex`. */
export const listSpeakers = ({ candidateIndexes, firstSpeakerIndex }) => [
  ...candidateIndexes.filter(index => index >= firstSpeakerIndex),
  ...candidateIndexes.filter(index => index < firstSpeakerIndex),
];

/** The players who are not candidates vote. When every active player is a candidate, all of them vote. */
export function listVoters({ activeIndexes, candidateIndexes }) {
  const otherIndexes = activeIndexes.filter(index => !candidateIndexes.includes(index));
  return otherIndexes.length > 0 ? otherIndexes : activeIndexes;
}

export const getCurrentVoter = game => listVoters(game)[game.ballots.length];

export const listVoteTargets = game => game.candidateIndexes.filter(index => index !== getCurrentVoter(game));

/** Returns `{playerIndex, voteCount}` for each candidate, the most votes first. */
export const countVotes = ({ candidateIndexes, ballots }) =>
  candidateIndexes
    .map(playerIndex => ({ playerIndex, voteCount: ballots.filter(target => target === playerIndex).length }))
    .sort((first, second) => second.voteCount - first.voteCount || first.playerIndex - second.playerIndex);

/** Returns the candidates with the most votes. More than one means a tie. */
export function listMostVoted(game) {
  const counts = countVotes(game);
  return counts.filter(count => count.voteCount === counts[0].voteCount).map(count => count.playerIndex);
}

/** Returns `'civiliansWon'`, `'undercoverWon'`, or null while the game goes on. */
export function getOutcome({ activeIndexes, undercoverIndex }) {
  if (!activeIndexes.includes(undercoverIndex)) return 'civiliansWon';
  return activeIndexes.length <= UNDERCOVER_WIN_PLAYER_COUNT ? 'undercoverWon' : null;
}

function passCard(game, { playerIndex }) {
  if (playerIndex !== game.viewerIndex) return game;
  const isLastViewer = playerIndex === game.names.length - 1;
  return isLastViewer ? { ...game, phase: 'discussion' } : { ...game, viewerIndex: playerIndex + 1 };
}

function castVote(game, { voterIndex, targetIndex }) {
  if (voterIndex !== getCurrentVoter(game) || !listVoteTargets(game).includes(targetIndex)) return game;
  const votedGame = { ...game, ballots: [...game.ballots, targetIndex] };
  if (votedGame.ballots.length < listVoters(game).length) return votedGame;

  const mostVoted = listMostVoted(votedGame);
  const activeIndexes = game.activeIndexes.filter(index => mostVoted.length > 1 || index !== mostVoted[0]);
  return { ...votedGame, phase: 'tally', activeIndexes };
}

function closeTally(game) {
  if (getOutcome(game)) return { ...game, phase: 'ending' };
  const mostVoted = listMostVoted(game);
  const discussion = { ...game, phase: 'discussion', ballots: [] };
  if (mostVoted.length > 1) return { ...discussion, isRevote: true, candidateIndexes: mostVoted };
  return {
    ...discussion,
    isRevote: false,
    round: game.round + 1,
    candidateIndexes: game.activeIndexes,
    firstSpeakerIndex: (mostVoted[0] + 1) % game.names.length,
  };
}

const TRANSITIONS = {
  deal: { passCard },
  discussion: { startVote: game => ({ ...game, phase: 'vote' }) },
  vote: { castVote },
  tally: { closeTally },
  ending: {},
};

/** An action that does not belong to the current phase or player, such as the second of a double tap, changes nothing. */
export const reduceUndercoverGame = (game, action) =>
  TRANSITIONS[game.phase][action.type]?.(game, action) ?? game;

/** Each player of the winning side scores 1. `undercoverIndex` is stored only once the game is decided. */
export function summarizeUndercoverGame(game) {
  const outcome = getOutcome(game);
  const getWinningOutcome = index => (index === game.undercoverIndex ? 'undercoverWon' : 'civiliansWon');
  return {
    mode: 'undercover',
    players: game.names.map((name, index) => ({ name, score: outcome === getWinningOutcome(index) ? 1 : 0 })),
    roundCount: game.names.length - game.activeIndexes.length,
    result: outcome ?? 'abandoned',
    undercoverIndex: outcome ? game.undercoverIndex : undefined,
  };
}
