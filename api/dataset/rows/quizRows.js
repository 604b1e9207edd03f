import {
  getQuizAnswer,
  KINDS_CITED_WITH_SURNAME,
  listSurnames,
  splitSyllables,
} from '../../../App/domain/chineseNames.js';
import { containsHan, foldText } from '../../../App/domain/searchKeys.js';
import { compareStrings } from '../arrays.js';
import { hashText } from './hashText.js';

const TILE_COUNT = 18;
/** How far ahead the level order looks for a figure of another period. */
const LOOKAHEAD_COUNT = 12;
const RECENT_LEVEL_COUNT = 2;

/** Orders figures from famous to obscure, moving one forward where that avoids repeating a recent period. */
export function orderLevels(figures) {
  // The fraction of a prominence comes from the snapshot, and the level order must not depend on it.
  const remaining = figures.toSorted(
    (first, second) =>
      Math.floor(second.prominence) - Math.floor(first.prominence) ||
      hashText(first.id) - hashText(second.id),
  );
  const levels = [];
  while (remaining.length > 0) {
    const recentPeriodIds = levels.slice(-RECENT_LEVEL_COUNT).map(figure => figure.periodId);
    const index = remaining
      .slice(0, LOOKAHEAD_COUNT)
      .findIndex(figure => !recentPeriodIds.includes(figure.periodId));
    levels.push(...remaining.splice(Math.max(index, 0), 1));
  }
  return levels;
}

function listNameTiles({ scripts, readings }) {
  const [simplified, traditional] = scripts.map(({ name }) => [...getQuizAnswer(name)]);
  const syllables = splitSyllables(readings[0]);
  return simplified.map((hans, index) => ({
    hans,
    hant: traditional[index],
    reading: syllables[index],
    key: foldText(hans),
  }));
}

/** Returns the folded characters of each other name by which a player could know the figure. */
function listOtherNames({ scripts: [{ name, names }] }) {
  const citedNames = KINDS_CITED_WITH_SURNAME.flatMap(kind => names[kind] ?? []).flatMap(text =>
    listSurnames(name, names).map(surname => surname + text),
  );
  return [...Object.values(names).flat(), ...citedNames].filter(containsHan).map(text => [...foldText(text)]);
}

/** Returns the answer's tiles plus tiles from the names of `contemporaries`, shuffled. */
function buildTiles(figure, contemporaries) {
  const tiles = listNameTiles(figure);
  const usedKeys = new Set(tiles.map(tile => tile.key));
  const otherNames = listOtherNames(figure);
  const completesOtherName = key =>
    otherNames.some(name => name.includes(key) && name.every(other => other === key || usedKeys.has(other)));

  for (const contemporary of contemporaries) {
    for (const tile of listNameTiles(contemporary)) {
      if (tiles.length === TILE_COUNT || usedKeys.has(tile.key) || completesOtherName(tile.key)) continue;
      tiles.push(tile);
      usedKeys.add(tile.key);
    }
    if (tiles.length === TILE_COUNT) {
      return tiles
        .map((tile, index) => ({ ...tile, sortKey: hashText(`${figure.id} ${index}`) }))
        .sort((first, second) => first.sortKey - second.sortKey);
    }
  }
  throw new Error(
    `Cannot build ${TILE_COUNT} quiz tiles for ${figure.id}: the other names have too few characters`,
  );
}

/** Yields the figures of each pool in turn, the nearest in time to `figure` first. A later pool is rarely reached. */
function* listContemporaries(figure, pools) {
  for (const pool of pools) {
    const entries = pool.map(other => ({
      other,
      distance: Math.abs(other.lifespan.startYear - figure.lifespan.startYear),
    }));
    for (const { other } of entries.sort((first, second) => first.distance - second.distance)) yield other;
  }
}

export function buildQuizRows(figures, { localizeJson }) {
  const catalogFigures = figures
    .filter(figure => !figure.source && figure.civilization === 'china')
    .sort((first, second) => compareStrings(first.id, second.id));
  const quizFigures = catalogFigures.filter(figure => figure.clues.length > 0);
  return orderLevels(quizFigures).map((figure, index) => {
    // Other quiz figures come first, since players know their names.
    const tiles = buildTiles(figure, listContemporaries(figure, [quizFigures, catalogFigures]));
    return {
      level: index + 1,
      figure_id: figure.id,
      ...localizeJson('clues', selectText => figure.clues.map(selectText)),
      tiles_hans: tiles.map(tile => tile.hans).join(''),
      tiles_hant: tiles.map(tile => tile.hant).join(''),
      tile_readings: tiles.map(tile => tile.reading).join(' '),
    };
  });
}
