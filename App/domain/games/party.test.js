import fc from 'fast-check';
import { RANDOM_ARBITRARY } from '../../../test/randomArbitrary.js';
import {
  createPartyGame,
  DIFFICULTY_WINDOW_SIZE,
  drawPartyLevels,
  reducePartyGame,
  summarizePartyGame,
} from './party.js';

describe('drawPartyLevels', () => {
  const optionsArbitrary = fc.record({
    playerCount: fc.integer({ min: 2, max: 8 }),
    roundCount: fc.integer({ min: 1, max: 10 }),
    levelCount: fc.integer({ min: 80, max: 826 }),
    random: RANDOM_ARBITRARY,
  });
  const assertEveryDraw = assertDraw =>
    fc.assert(
      fc.property(optionsArbitrary, options => assertDraw(drawPartyLevels(options), options)),
      { seed: 1, numRuns: 300 },
    );

  test('each turn gets a different level', () => {
    assertEveryDraw((levels, { playerCount, roundCount }) => {
      expect(new Set(levels).size).toBe(playerCount * roundCount);
    });
  });

  test('every level exists', () => {
    assertEveryDraw((levels, { levelCount }) => {
      expect(levels.filter(level => !(level >= 1 && level <= levelCount))).toEqual([]);
    });
  });

  test('the levels of a round are equally difficult', () => {
    assertEveryDraw((levels, { playerCount }) => {
      for (let start = 0; start < levels.length; start += playerCount) {
        const roundLevels = levels.slice(start, start + playerCount);
        expect(Math.max(...roundLevels) - Math.min(...roundLevels)).toBeLessThan(DIFFICULTY_WINDOW_SIZE);
      }
    });
  });

  test('returns null when there are fewer levels than turns', () => {
    expect(drawPartyLevels({ playerCount: 4, roundCount: 3, levelCount: 11, random: () => 0 })).toBeNull();
  });
});

describe('a game of two players and two rounds', () => {
  const newGame = createPartyGame({ names: ['Ann', 'Ben'], quizItems: Array(4).fill({}) });
  const play = actions => actions.reduce(reducePartyGame, newGame);
  const createTurn = moveType => [
    { type: 'startTurn' },
    { type: 'playMove', move: { type: moveType, clueCount: 1 } },
    { type: 'closeResult' },
  ];
  const round = [...createTurn('correctAnswer'), ...createTurn('giveUp')];
  const wholeGame = [...round, { type: 'startRound' }, ...round];

  test('a turn leads to the hand-over of the next player', () => {
    expect(play(createTurn('giveUp'))).toMatchObject({ phase: 'handover', turnIndex: 1 });
  });

  test('a round leads to the scoreboard', () => {
    expect(play(round).phase).toBe('scoreboard');
  });

  test('the last round leads to the podium', () => {
    expect(play(wholeGame).phase).toBe('podium');
  });

  test('the summary is abandoned until the last turn is scored', () => {
    expect(summarizePartyGame(play(round))).toMatchObject({ result: 'abandoned', roundCount: 1 });
  });

  test('the summary adds up the turns of each player', () => {
    expect(summarizePartyGame(play(wholeGame))).toMatchObject({
      result: 'completed',
      players: [
        { name: 'Ann', score: 8 },
        { name: 'Ben', score: 0 },
      ],
    });
  });

  test('doubling every action changes nothing', () => {
    expect(play(wholeGame.flatMap(action => [action, action]))).toEqual(play(wholeGame));
  });
});
