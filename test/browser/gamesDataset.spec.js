// The game rules over the database that the preview serves.
import fc from 'fast-check';
import { createSlots, placeTile, spellsAnswer } from '../../App/domain/games/puzzle.js';
import { dealFigures } from '../../App/domain/games/undercoverDeal.js';
import { LANGUAGES } from '../../App/domain/languages.js';
import { countYearsBetween } from '../../App/domain/years.js';
import { RANDOM_ARBITRARY } from '../randomArbitrary.js';
import { expect, test } from './fixtures.js';
import { listQuizItems, openServedDataStore } from './gamePlayer.js';

const TILE_COUNT = 18;
const TILE_INDEXES = Array.from({ length: TILE_COUNT }, (_, index) => index);

/** Returns whether a player who scans the tiles in `scanOrder` can spell the answer. */
function isSolvable(quizItem, scanOrder) {
  let slots = createSlots(quizItem.answer);
  for (const character of quizItem.answer) {
    const tileIndex = scanOrder.find(
      index => quizItem.tiles[index].character === character && !slots.includes(index),
    );
    if (tileIndex === undefined) return false;
    slots = placeTile(slots, tileIndex);
  }
  return spellsAnswer(slots, quizItem);
}

for (const language of LANGUAGES) {
  test(`every level is solvable in ${language}`, async ({ request }) => {
    const quizItems = listQuizItems((await openServedDataStore(request)).getReader(language));
    expect(quizItems.length).toBeGreaterThan(0);
    fc.assert(
      fc.property(fc.shuffledSubarray(TILE_INDEXES, { minLength: TILE_COUNT }), scanOrder => {
        expect(quizItems.filter(item => !isSolvable(item, scanOrder)).map(item => item.figure.id)).toEqual(
          [],
        );
      }),
      { seed: 1, numRuns: 20 },
    );
  });
}

test('every deal is two contemporaries of one period and side', async ({ request }) => {
  const candidates = (await openServedDataStore(request)).getReader('en').listUndercoverCandidates();
  fc.assert(
    fc.property(RANDOM_ARBITRARY, random => {
      const { civilianFigure: first, undercoverFigure: second } = dealFigures(candidates, random);
      const overlapYears = countYearsBetween(
        Math.max(first.birth.year, second.birth.year),
        Math.min(first.death.year, second.death.year),
      );
      const sharesSide =
        first.polityId === second.polityId || (first.factionId ?? 'none') === second.factionId;
      return first.id !== second.id && first.periodId === second.periodId && sharesSide && overlapYears >= 10;
    }),
    { seed: 1, numRuns: 5000 },
  );
});
