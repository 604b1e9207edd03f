import { countLevelsByScore, getSoloProgress, summarizeSoloGame } from './solo.js';

const ATTEMPTS = {
  li_bai: { clueCount: 2, score: 3 },
  du_fu: { clueCount: 4, score: 0 },
  cao_cao: { clueCount: 3, score: null },
};

describe('getSoloProgress', () => {
  test('the level is the first unfinished one', () => {
    expect(getSoloProgress(ATTEMPTS, ['li_bai', 'du_fu', 'cao_cao', 'liu_bei'])).toEqual({
      level: 3,
      levelCount: 4,
      finishedCount: 2,
      totalScore: 3,
    });
  });

  test('a finished figure is not asked again after the levels are reordered', () => {
    expect(getSoloProgress(ATTEMPTS, ['du_fu', 'liu_bei', 'li_bai'])).toMatchObject({
      level: 2,
      finishedCount: 2,
    });
  });

  test('the points of a removed figure are kept', () => {
    expect(getSoloProgress(ATTEMPTS, ['du_fu', 'cao_cao'])).toMatchObject({
      finishedCount: 1,
      totalScore: 3,
    });
  });

  test('the level is null when all are finished', () => {
    expect(getSoloProgress(ATTEMPTS, ['li_bai', 'du_fu']).level).toBeNull();
  });
});

test('countLevelsByScore leaves out unfinished levels', () => {
  expect(countLevelsByScore(ATTEMPTS).map(({ count }) => count)).toEqual([0, 1, 0, 0, 1]);
});

describe('summarizeSoloGame', () => {
  const withSolvedLevel = { ...ATTEMPTS, cao_cao: { clueCount: 3, score: 2 } };

  test('counts only the levels of this game', () => {
    expect(summarizeSoloGame(ATTEMPTS, withSolvedLevel)).toMatchObject({
      players: [{ score: 2 }],
      roundCount: 1,
      result: 'completed',
    });
  });

  test('a game that stops in the middle of a level is abandoned', () => {
    const attempts = { ...withSolvedLevel, liu_bei: { clueCount: 2, score: null } };
    expect(summarizeSoloGame(ATTEMPTS, attempts).result).toBe('abandoned');
  });
});
