import fc from 'fast-check';
import { RANDOM_ARBITRARY } from '../../../test/randomArbitrary.js';
import { pickItem } from './random.js';
import {
  createUndercoverGame,
  getCurrentVoter,
  getOutcome,
  getPlayerFigure,
  listSpeakers,
  listVoters,
  listVoteTargets,
  reduceUndercoverGame,
  summarizeUndercoverGame,
} from './undercover.js';

const FIGURES = { civilianFigure: 'li_bai', undercoverFigure: 'du_fu' };

/** With the default `random`, player 0 is undercover and speaks first. */
const createGame = (playerCount, random = () => 0) =>
  createUndercoverGame({ names: [...'ABCDEFGHIJ'].slice(0, playerCount), figures: FIGURES, random });

const dealCards = game =>
  game.names.reduce(
    (dealt, _, playerIndex) => reduceUndercoverGame(dealt, { type: 'passCard', playerIndex }),
    game,
  );

const castVote = (game, targetIndex) =>
  reduceUndercoverGame(game, { type: 'castVote', voterIndex: getCurrentVoter(game), targetIndex });

const startVote = game => reduceUndercoverGame(game, { type: 'startVote' });
const closeTally = game => reduceUndercoverGame(game, { type: 'closeTally' });
const playVote = (game, targetIndexes) => closeTally(targetIndexes.reduce(castVote, startVote(game)));

test('exactly one player holds the other figure', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 10 }), RANDOM_ARBITRARY, (playerCount, random) => {
      const game = createGame(playerCount, random);
      expect(game.names.filter((_, index) => getPlayerFigure(game, index) === 'du_fu')).toHaveLength(1);
    }),
    { seed: 1 },
  );
});

test('speaking starts at the drawn player and follows the seats', () => {
  expect(listSpeakers(createGame(4, () => 0.5))).toEqual([2, 3, 0, 1]);
});

test('a card that is passed twice skips no player', () => {
  const action = { type: 'passCard', playerIndex: 0 };
  expect([action, action].reduce(reduceUndercoverGame, createGame(3)).viewerIndex).toBe(1);
});

test('a vote that is cast twice counts once', () => {
  const action = { type: 'castVote', voterIndex: 0, targetIndex: 2 };
  const game = startVote(dealCards(createGame(4)));
  expect([action, action].reduce(reduceUndercoverGame, game).ballots).toEqual([2]);
});

test('a player cannot vote for themselves', () => {
  expect(castVote(startVote(dealCards(createGame(3))), 0).ballots).toEqual([]);
});

test('the civilians win when the undercover player is out', () => {
  const game = playVote(dealCards(createGame(3)), [1, 0, 0]);
  expect(summarizeUndercoverGame(game)).toMatchObject({
    result: 'civiliansWon',
    players: [{ score: 0 }, { score: 1 }, { score: 1 }],
  });
});

test('the undercover player wins at two players left', () => {
  const game = playVote(playVote(dealCards(createGame(4)), [3, 3, 3, 1]), [2, 2, 1]);
  expect(summarizeUndercoverGame(game)).toMatchObject({ result: 'undercoverWon', undercoverIndex: 0 });
});

test('the round after an elimination starts at the next seat', () => {
  expect(listSpeakers(playVote(dealCards(createGame(4)), [1, 2, 1, 1]))).toEqual([2, 3, 0]);
});

test('after a tie, the tied players speak again and the others vote again', () => {
  const game = playVote(dealCards(createGame(4)), [1, 0, 0, 1]);
  expect(listSpeakers(game)).toEqual([0, 1]);
  expect(listVoters(game)).toEqual([2, 3]);
});

test('when everyone is tied, everyone votes again', () => {
  expect(listVoters(playVote(dealCards(createGame(3)), [1, 2, 0]))).toEqual([0, 1, 2]);
});

test('the summary of an undecided game does not name the undercover player', () => {
  expect(summarizeUndercoverGame(createGame(3))).toMatchObject({
    result: 'abandoned',
    undercoverIndex: undefined,
  });
});

test('random voting always reaches an outcome', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 10 }), RANDOM_ARBITRARY, (playerCount, random) => {
      let game = dealCards(createGame(playerCount, random));
      for (let voteIndex = 0; voteIndex < 200 && game.phase !== 'ending'; voteIndex++) {
        game = startVote(game);
        game = listVoters(game).reduce(
          voted => castVote(voted, pickItem(listVoteTargets(voted), random)),
          game,
        );
        game = closeTally(game);
      }
      expect(getOutcome(game)).not.toBeNull();
    }),
    { seed: 1 },
  );
});
