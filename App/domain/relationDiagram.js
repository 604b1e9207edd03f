import { RELATION_TYPES } from './relations.js';

// prettier-ignore
const SENIOR_ROLES = ['father', 'mother', 'adoptive_parent', 'grandparent', 'uncle', 'maternal_uncle',
  'parent_in_law', 'ancestor', 'ruler', 'lord', 'patron', 'teacher'];
// prettier-ignore
const JUNIOR_ROLES = ['child', 'adopted_child', 'grandchild', 'nephew', 'sisters_child', 'child_in_law',
  'descendant', 'minister', 'subordinate', 'protege', 'student'];

/** Returns `[{type, relations}]` for each type that has a relation, in the order of `RELATION_TYPES`. */
export function groupRelations(relations) {
  return RELATION_TYPES.map(type => ({
    type,
    relations: relations.filter(relation => relation.type === type),
  })).filter(group => group.relations.length > 0);
}

/** Reorders `items` round-robin by `getKey`: the first item of each key, then the second of each, and so on. */
function interleaveBy(items, getKey) {
  const countsByKey = new Map();
  const rounds = [];
  for (const item of items) {
    const roundIndex = countsByKey.get(getKey(item)) ?? 0;
    countsByKey.set(getKey(item), roundIndex + 1);
    (rounds[roundIndex] ??= []).push(item);
  }
  return rounds.flat();
}

/**
 * Picks the closest of `relations` (given closest first) for a diagram with two rows of `columnCount` nodes.
 * Seniors go in `upperRow`, juniors in `lowerRow` and peers in the shorter one. Types and roles are interleaved, so
 * forty sons do not exclude the one teacher. A figure with several roles appears once.
 */
export function createRelationDiagram(relations, columnCount) {
  const candidates = interleaveBy(
    interleaveBy(relations, relation => relation.role),
    relation => relation.type,
  );
  const upperRow = [];
  const lowerRow = [];

  function selectRow({ role }) {
    if (SENIOR_ROLES.includes(role)) return upperRow;
    if (JUNIOR_ROLES.includes(role)) return lowerRow;
    return upperRow.length <= lowerRow.length ? upperRow : lowerRow;
  }

  for (const relation of candidates) {
    const row = selectRow(relation);
    const isDuplicate = [...upperRow, ...lowerRow].some(({ figure }) => figure.id === relation.figure.id);
    if (row.length < columnCount && !isDuplicate) row.push(relation);
  }

  const sortByType = row => groupRelations(row).flatMap(group => group.relations);
  return { upperRow: sortByType(upperRow), lowerRow: sortByType(lowerRow) };
}
