import { createGamePlayer } from './gamePlayer.js';
import { expect, filterVisible, test } from './fixtures.js';

const UNDERCOVER_NAMES = ['Player A', 'Player B', 'Player C', 'Player D'];

async function openPage(page, path) {
  await page.goto(path);
  return createGamePlayer(page);
}

/** Starts Undercover with its default players. Returns the player's actions and the names of both sides. */
async function dealUndercover(page) {
  const player = await openPage(page, '/games/undercover');
  await player.press('setup.start');
  const undercoverName = UNDERCOVER_NAMES[await player.viewCards(UNDERCOVER_NAMES.length)];
  return {
    ...player,
    undercoverName,
    civilianNames: UNDERCOVER_NAMES.filter(name => name !== undercoverName),
  };
}

/** Taps the centre of `locator` twice, as a finger does, whatever the first tap puts there. */
async function tapTwice(page, locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.dblclick(x + width / 2, y + height / 2);
}

test('acceptance 1: offline, China figures appear and the Undercover setup opens', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Games' }).waitFor();
  await context.setOffline(true);
  await expect(page.getByTestId('figure-card').filter({ hasText: 'Li Bai' })).toBeVisible();
  await page.getByRole('tab', { name: 'Games' }).click();
  await page.getByRole('button', { name: 'Play Undercover' }).click();
  await expect(page.getByRole('textbox', { name: 'Name of player 3' })).toBeVisible();
});

for (const locale of ['en-US', 'zh-CN', 'zh-TW']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('acceptance 8: solving on clue 2 adds 3 points', async ({ page }) => {
      const { press, pressTile, listAnswerTiles } = await openPage(page, '/games/solo');
      await expect(page.getByTestId('total-score')).toHaveText(/^0 /);
      await press('puzzle.revealClue');
      await expect(page.getByTestId('clue')).toHaveCount(2);
      for (const tile of await listAnswerTiles()) await pressTile(tile);
      await expect(page.getByTestId('total-score')).toHaveText(/^3 /);
    });
  });
}

test('acceptance 9: a party of 3 players and 2 rounds is in the history with 3 scores', async ({ page }) => {
  const { press, playRound } = await openPage(page, '/games/party');
  for (const [index, name] of ['Ann', 'Ben', 'Cai'].entries()) {
    await page.getByRole('textbox', { name: `Name of player ${index + 1}` }).fill(name);
  }
  await press('party.fewerRounds');
  await press('setup.start');
  await playRound([4, 3, 0], 'scoreboard');
  await press('party.startRound', { round: 2 });
  await playRound([4, 4, 3], 'podium');
  await expect(page.getByRole('heading', { name: 'Ann wins' })).toBeVisible();

  await page.goto('/games/history');
  await expect(page.getByTestId('session-score')).toHaveText([/Ann8 pts/, /Ben7 pts/, /Cai3 pts/]);
});

test('the civilians win after a tie and a re-vote', async ({ page }) => {
  const { press, castVotes, undercoverName, civilianNames } = await dealUndercover(page);
  const [suspectName, supporterName] = civilianNames;
  const getTarget = name => ([undercoverName, supporterName].includes(name) ? suspectName : undercoverName);
  await castVotes(UNDERCOVER_NAMES.map(getTarget));
  await press('undercover.tally.revote');
  await castVotes([undercoverName, undercoverName]);
  await press('undercover.tally.reveal');
  await expect(page.getByRole('heading', { name: 'Civilians win' })).toBeVisible();
});

test('the undercover player wins at two players left', async ({ page }) => {
  const { press, voteOut, undercoverName, civilianNames } = await dealUndercover(page);
  await voteOut(UNDERCOVER_NAMES, civilianNames[0]);
  await press('undercover.tally.nextRound');
  await voteOut(
    UNDERCOVER_NAMES.filter(name => name !== civilianNames[0]),
    civilianNames[1],
  );
  await press('undercover.tally.reveal');
  await expect(page.getByRole('heading', { name: 'Undercover wins' })).toBeVisible();
  await expect(page.getByText(`${undercoverName} was undercover`)).toBeVisible();
});

test('a double tap on "Hide my card" does not show the next card', async ({ page }) => {
  const { press } = await openPage(page, '/games/undercover');
  await press('setup.start');
  await press('undercover.showCard');
  await tapTwice(page, page.getByRole('button', { name: 'Hide my card' }));
  await expect(page.getByRole('heading', { name: 'Player B' })).toBeVisible();
  await expect(page.getByTestId('secret-card')).toHaveCount(0);
});

test('a game killed with a card open is in the history as abandoned', async ({ page }) => {
  const { press } = await openPage(page, '/games/undercover');
  await press('setup.start');
  await press('undercover.showCard');
  await page.goto('/games/history');
  await expect(page.getByTestId('game-session')).toContainText('Abandoned');
});

test('quitting a level asks first and keeps its revealed clues', async ({ page }) => {
  const { press } = await openPage(page, '/games');
  await press('solo.playLevel', { level: 1 });
  await press('puzzle.revealClue');
  await press('leave');
  await press('quit.confirm');
  await press('solo.playLevel', { level: 1 });
  await expect(filterVisible(page.getByTestId('clue'))).toHaveCount(2);
});
