import { groupBy } from '../arrays.js';
import { fitsLifetimes, PARENT_GENDERS } from '../catalog/checkLifetimes.js';
import { getPairKey } from '../rows/relationRows.js';

const isParentRelation = ({ role }) => role in PARENT_GENDERS;
const getParentKey = ({ fromId, role }) => `${fromId} ${role}`;

/** Returns whether `other` can be the `role` of `figure`. Either is undefined when the snapshot lacks its id. */
function isPossibleRelation({ figure, role, other }) {
  if (!figure || !other || figure === other) return false;
  const hasWrongGender = role in PARENT_GENDERS && other.gender && other.gender !== PARENT_GENDERS[role];
  return !hasWrongGender && fitsLifetimes(figure, role, other);
}

/** Returns the parent keys for which `relations` name more than one father, or more than one mother. */
function findDisputedParents(relations) {
  const disputes = [...groupBy(relations.filter(isParentRelation), getParentKey)].filter(
    ([, claims]) => new Set(claims.map(({ toId }) => toId)).size > 1,
  );
  return new Set(disputes.map(([parentKey]) => parentKey));
}

/** Returns `isUnrelated(figure, other)`: whether the override of `figure` lists an import of `other` as `unrelated`. */
function createUnrelatedCheck(mergeOverrides, resolveFigure) {
  const unrelatedFiguresById = new Map(
    mergeOverrides.map(({ id, unrelatedIds }) => [id, unrelatedIds.map(resolveFigure)]),
  );
  return (figure, other) => (unrelatedFiguresById.get(figure.id) ?? []).includes(other);
}

/**
 * Returns the catalog's relations, then each imported one that is possible, is not overridden or already stated, and
 * gives no figure a second father or mother. `resolveFigure` maps an import's id to its figure after the merge.
 */
export function mergeRelations(catalog, importedRelations, resolveFigure) {
  const catalogRelations = catalog.figures.flatMap(figure => figure.relations);
  const isUnrelated = createUnrelatedCheck(catalog.mergeOverrides, resolveFigure);
  const statedPairs = new Set(catalogRelations.map(getPairKey));
  const additions = importedRelations
    .map(({ fromId, toId, role }) => ({ figure: resolveFigure(fromId), role, other: resolveFigure(toId) }))
    .filter(isPossibleRelation)
    .filter(({ figure, other }) => !isUnrelated(figure, other) && !isUnrelated(other, figure))
    .map(({ figure, role, other }) => ({ fromId: figure.id, toId: other.id, role }))
    .filter(relation => !statedPairs.has(getPairKey(relation)));
  const disputedParents = findDisputedParents([...catalogRelations, ...additions]);
  return [...catalogRelations, ...additions.filter(relation => !disputedParents.has(getParentKey(relation)))];
}
