import { compareRoles, getInverseRole, getRelationType } from '../../../App/domain/relations.js';
import { groupBy } from '../arrays.js';

/** Identifies two figures and a relation type, in either direction. */
export const getPairKey = ({ fromId, toId, role }) =>
  [...[fromId, toId].sort(), getRelationType(role)].join(' ');

/** Returns both directions of each relation. Of several roles of one type between two figures, the closest is kept. */
export function buildRelationRows(relations) {
  return [...groupBy(relations, getPairKey).values()].flatMap(pairRelations => {
    const [{ fromId, toId, role }] = pairRelations.toSorted((first, second) =>
      compareRoles(first.role, second.role),
    );
    return [
      { figure_id: fromId, other_id: toId, role },
      { figure_id: toId, other_id: fromId, role: getInverseRole(role) },
    ];
  });
}
