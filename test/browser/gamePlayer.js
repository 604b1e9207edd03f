// Plays the games in a page, for the browser tests and the screenshot scenes.
import { loadSqlite } from '../../api/dataset/loadSqlite.js';
import { createWasmDriver } from '../../api/dataset/wasmDriver.js';
import { createDataStore } from '../../App/data/dataStore.js';
import { resolveLanguage } from '../../App/domain/languages.js';
import { createI18n } from '../../App/i18n/createI18n.js';

let dataStorePromise;

async function downloadDataStore(request) {
  const response = await request.get('/qianqiu.sqlite');
  return createDataStore(createWasmDriver(await loadSqlite(), new Uint8Array(await response.body())));
}

/** Opens the database that the preview serves, once per process. */
export const openServedDataStore = request => (dataStorePromise ??= downloadDataStore(request));

export const listQuizItems = reader =>
  reader.listQuizFigureIds().map((_, index) => reader.getQuizItem(index + 1));

/** Stores `value` as the record `definition` and reloads the page. */
export async function seedRecord(page, { key, schemaVersion }, value) {
  await page.evaluate(
    entry => localStorage.setItem(...entry),
    [key, JSON.stringify({ schemaVersion, value })],
  );
  await page.reload();
  await page.getByRole('button').first().waitFor();
}

/** Returns actions on the loaded `page`. Message keys are those of the `games` namespace. */
export async function createGamePlayer(page) {
  const language = resolveLanguage(await page.evaluate(() => [...navigator.languages]));
  const t = createI18n(language).getFixedT(null, 'games');
  const quizItems = listQuizItems((await openServedDataStore(page.request)).getReader(language));
  const getButton = name => page.getByRole('button', { name, exact: true, disabled: false }).first();
  const press = (key, values) => getButton(t(key, values)).click();
  const pressTile = ({ character, pinyin }) =>
    getButton(language === 'en' ? `${character} ${pinyin}` : character).click();

  async function getShownQuizItem() {
    const firstClue = await page.getByTestId('clue').first().textContent();
    return quizItems.find(item => item.clues[0] === firstClue);
  }

  async function listAnswerTiles() {
    const { answer, tiles } = await getShownQuizItem();
    return Array.from(answer, character => tiles.find(tile => tile.character === character));
  }

  /** Finishes the puzzle on screen with `score`, by revealing clues and answering, or by giving up. */
  async function finishPuzzle(score) {
    if (score === 0) {
      await press('puzzle.giveUp.action');
      await press('puzzle.giveUp.confirm');
      return;
    }
    for (let value = 4; value > score; value--) await press('puzzle.revealClue');
    for (const tile of await listAnswerTiles()) await pressTile(tile);
  }

  /** Plays one party round with a score for each player, then presses the button that leads to `nextPhase`. */
  async function playRound(scores, nextPhase) {
    for (const [index, score] of scores.entries()) {
      await press('party.ready');
      await finishPuzzle(score);
      await press(`party.afterResult.${index === scores.length - 1 ? nextPhase : 'handover'}`);
    }
  }

  /** Shows and hides each player's card. Returns the index of the player whose card differs. */
  async function viewCards(playerCount) {
    const figureNames = [];
    for (let index = 0; index < playerCount; index++) {
      await press('undercover.showCard');
      figureNames.push(await page.getByTestId('secret-card').getByRole('heading').textContent());
      await press('undercover.hideCard');
    }
    return figureNames.findIndex(name => figureNames.indexOf(name) === figureNames.lastIndexOf(name));
  }

  /** Starts a vote and casts one ballot for each of `targetNames`, in order. */
  async function castVotes(targetNames) {
    await press('undercover.discussion.startVote');
    for (const name of targetNames) {
      await page.getByRole('radio', { name, exact: true }).click();
      await press('undercover.vote.confirm', { name });
    }
  }

  /** Everyone in `activeNames` votes for `targetName`, who votes for another player. */
  function voteOut(activeNames, targetName) {
    const otherName = activeNames.find(name => name !== targetName);
    return castVotes(activeNames.map(name => (name === targetName ? otherName : targetName)));
  }

  return {
    t,
    quizItems,
    press,
    pressTile,
    listAnswerTiles,
    finishPuzzle,
    playRound,
    viewCards,
    castVotes,
    voteOut,
  };
}
