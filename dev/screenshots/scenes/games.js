import { GAME_SETUP_RECORD, SESSIONS_RECORD, SOLO_RECORD } from '../../../App/data/records/games.js';
import { createGamePlayer, seedRecord } from '../../../test/browser/gamePlayer.js';

const NAMES = ['小满', 'Alexandrina', '阿禾', 'Ben'];
const STARTED_AT = Date.UTC(2026, 9, 3, 12, 30);

const createSession = (id, mode, result, scores, details) => ({
  id,
  mode,
  result,
  players: scores.map((score, index) => ({ name: NAMES[index], score })),
  startedAt: STARTED_AT,
  endedAt: result === 'abandoned' ? null : STARTED_AT,
  roundCount: 2,
  ...details,
});

const SESSIONS = [
  createSession('1', 'party', 'completed', [5, 7, 3]),
  createSession('2', 'undercover', 'undercoverWon', [0, 0, 1, 0], { undercoverIndex: 2 }),
  createSession('3', 'solo', 'abandoned', [6]),
];

function seedFinishedLevels({ page, quizItems }, levelCount) {
  const scores = [4, 3, 4, 2, 3, 0, 1, 4, 3];
  const attempts = quizItems
    .slice(0, levelCount)
    .map(({ figure }, index) => [figure.id, { clueCount: 1, score: scores[index % scores.length] }]);
  return seedRecord(page, SOLO_RECORD, Object.fromEntries(attempts));
}

async function startGame({ page, press }, roundCount = 2) {
  await seedRecord(page, GAME_SETUP_RECORD, { party: NAMES, undercover: NAMES, roundCount });
  await press('setup.start');
}

async function startDiscussion(player) {
  await startGame(player);
  return NAMES[await player.viewCards(NAMES.length)];
}

/** `prepare` receives the page together with the actions of `createGamePlayer`. */
const createScene = (name, path, prepare) => ({
  name: `games-${name}`,
  path: `/games${path}`,
  prepare: async ({ page }) => prepare?.({ page, ...(await createGamePlayer(page)) }),
});

export const SCENES = [
  createScene('tab-new', ''),
  createScene('tab-played', '', async player => {
    await seedRecord(player.page, SESSIONS_RECORD, SESSIONS);
    await seedFinishedLevels(player, 111);
    await player.page.getByText(player.t('undercover.tagline')).scrollIntoViewIfNeeded();
  }),
  createScene('tab-rules', '', ({ press, t }) => press('rulesOf', { title: t('undercover.title') })),
  createScene('solo-puzzle', '/solo', async ({ press, pressTile, listAnswerTiles }) => {
    await press('puzzle.revealClue');
    await pressTile((await listAnswerTiles())[0]);
  }),
  createScene('solo-solved', '/solo', ({ finishPuzzle }) => finishPuzzle(3)),
  createScene('solo-failed', '/solo', ({ finishPuzzle }) => finishPuzzle(0)),
  createScene('solo-quit', '/solo', ({ press }) => press('leave')),
  createScene('solo-levels', '/levels', player => seedFinishedLevels(player, 41)),
  createScene('solo-ending', '/solo', player => seedFinishedLevels(player, Infinity)),
  createScene('party-setup', '/party'),
  createScene('party-errors', '/party', async ({ page, press }) => {
    await seedRecord(page, GAME_SETUP_RECORD, {
      party: ['Ann', 'ann', ''],
      undercover: null,
      roundCount: 10,
    });
    await press('setup.start');
  }),
  createScene('party-handover', '/party', startGame),
  createScene('party-scoreboard', '/party', async player => {
    await startGame(player);
    await player.playRound([3, 4, 0, 3], 'scoreboard');
  }),
  createScene('party-podium', '/party', async player => {
    await startGame(player, 1);
    await player.playRound([4, 3, 0, 2], 'podium');
  }),
  createScene('party-tie', '/party', async player => {
    await startGame(player, 1);
    await player.playRound([4, 4, 0, 3], 'podium');
  }),
  createScene('undercover-setup', '/undercover'),
  createScene('undercover-back', '/undercover', startGame),
  createScene('undercover-face', '/undercover', async player => {
    await startGame(player);
    await player.press('undercover.showCard');
  }),
  createScene('undercover-discussion', '/undercover', startDiscussion),
  createScene('undercover-vote', '/undercover', async player => {
    await startDiscussion(player);
    await player.press('undercover.discussion.startVote');
    await player.page.getByRole('radio').first().click();
  }),
  createScene('undercover-tie', '/undercover', async player => {
    await startDiscussion(player);
    await player.castVotes([NAMES[1], NAMES[0], NAMES[0], NAMES[1]]);
  }),
  createScene('undercover-tally', '/undercover', async player =>
    player.voteOut(NAMES, await startDiscussion(player)),
  ),
  createScene('undercover-ending', '/undercover', async player => {
    await player.voteOut(NAMES, await startDiscussion(player));
    await player.press('undercover.tally.reveal');
  }),
  createScene('history-empty', '/history'),
  createScene('history-list', '/history', ({ page }) => seedRecord(page, SESSIONS_RECORD, SESSIONS)),
];
