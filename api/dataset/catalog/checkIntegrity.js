// The checks without which a database would be broken. Both the build and `check:content` run them.
import { groupBy } from '../arrays.js';
import { findYearError } from '../figureYears.js';
import { createProblem } from './problems.js';

const CLUE_COUNT = 4;
const MIN_HIGHLIGHT_COUNT = 3;
const MAX_HIGHLIGHT_COUNT = 5;

export const isFullFigure = figure => figure.highlights.length > 0;

function* checkUnique(records, field, getValue) {
  for (const [value, [first, ...repeats]] of groupBy(records.filter(getValue), getValue)) {
    for (const record of repeats) {
      yield createProblem(record, field, `${value} is already used in ${first.origin.fileName}`);
    }
  }
}

function* checkReferences(record, field, ids, knownIds) {
  for (const id of ids) {
    if (id !== null && !knownIds.has(id)) yield createProblem(record, field, `unknown id ${id}`);
  }
}

function* checkYearRange(record, startYear) {
  if (record.endYear !== null && record.endYear < startYear) {
    yield createProblem(record, 'endYear', `${record.endYear} is before ${startYear}`);
  }
}

function* checkCompleteness(figure, civilization) {
  const isFull = isFullFigure(figure);
  const highlightCount = figure.highlights.length;
  if (isFull && (highlightCount < MIN_HIGHLIGHT_COUNT || highlightCount > MAX_HIGHLIGHT_COUNT)) {
    const message = `expected ${MIN_HIGHLIGHT_COUNT} to ${MAX_HIGHLIGHT_COUNT}, found ${highlightCount}`;
    yield createProblem(figure, 'highlights', message);
  }
  if (isFull !== Boolean(figure.portrait)) {
    yield createProblem(figure, 'portrait', 'a figure has both highlights and a portrait, or neither');
  }
  const expectedClueCount = isFull && civilization === 'china' ? CLUE_COUNT : 0;
  if (civilization && figure.clues.length !== expectedClueCount) {
    yield createProblem(figure, 'clues', `expected ${expectedClueCount}, found ${figure.clues.length}`);
  }
}

function* checkFigures({ figures, factions, taxonomy }, figureIds) {
  const civilizationByPolityId = new Map(taxonomy.polities.map(polity => [polity.id, polity.civilization]));
  const fieldIds = new Set(taxonomy.fields.map(field => field.id));
  const factionIds = new Set(factions.map(faction => faction.id));
  for (const figure of figures) {
    yield* checkReferences(figure, 'polity', [figure.polityId], civilizationByPolityId);
    yield* checkReferences(figure, 'fields', figure.fieldIds, fieldIds);
    if (figure.fieldIds.includes('notable_women')) {
      yield createProblem(figure, 'fields', 'notable_women is derived from gender');
    }
    yield* checkReferences(figure, 'faction', [figure.factionId], factionIds);
    for (const { toId, role } of figure.relations) {
      yield* checkReferences(figure, `relations.${role}`, [toId], figureIds);
      if (toId === figure.id) yield createProblem(figure, `relations.${role}`, 'refers to the figure itself');
    }
    yield* checkCompleteness(figure, civilizationByPolityId.get(figure.polityId));
    const yearError = findYearError(figure);
    if (yearError) yield createProblem(figure, yearError.field, yearError.message);
  }
}

function* checkMergeOverrides(overrides, figureIds) {
  const claims = overrides.flatMap(({ origin, sameIds }) => sameIds.map(importId => ({ origin, importId })));
  yield* checkUnique(claims, 'same', ({ importId }) => importId);
  for (const override of overrides) {
    yield* checkReferences(override, 'id', [override.id], figureIds);
    for (const importId of override.differentIds.filter(id => override.sameIds.includes(id))) {
      yield createProblem(override, 'different', `${importId} is also listed in same`);
    }
  }
}

/** Yields a problem for each repeated or dangling id, impossible year and incomplete figure. */
export function* checkIntegrity(catalog) {
  const { figures, events, reignEras, factions, collections, mergeOverrides, taxonomy } = catalog;
  for (const records of [figures, events, factions, collections, mergeOverrides])
    yield* checkUnique(records, 'id', ({ id }) => id);

  const figureIds = new Set(figures.map(figure => figure.id));
  const polityIds = new Set(taxonomy.polities.map(polity => polity.id));
  yield* checkFigures(catalog, figureIds);
  yield* checkMergeOverrides(mergeOverrides, figureIds);
  for (const event of events) {
    yield* checkReferences(event, 'participants', event.participantIds, figureIds);
    yield* checkYearRange(event, event.year);
  }
  for (const era of reignEras) {
    yield* checkReferences(era, 'polity', [era.polityId], polityIds);
    yield* checkYearRange(era, era.startYear);
  }
  for (const collection of collections)
    yield* checkReferences(collection, 'figures', collection.figureIds, figureIds);
}
