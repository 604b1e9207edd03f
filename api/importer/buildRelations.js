/** The snapshot stores each pair once. The earliest role in this list wins. */
const ROLE_PRIORITY = ['father', 'mother', 'spouse', 'sibling', 'teacher', 'relative'];
const PARENT_ROLES_BY_GENDER = { male: 'father', female: 'mother' };

function listRelations({ id, gender, linkedIds }) {
  const linkTo = (linkType, role) => linkedIds[linkType].map(toId => ({ fromId: id, toId, role }));
  const linkFrom = (linkType, role) => linkedIds[linkType].map(fromId => ({ fromId, toId: id, role }));
  return [
    ...ROLE_PRIORITY.flatMap(role => linkTo(role, role)),
    ...linkTo('advisor', 'teacher'),
    ...linkFrom('student', 'teacher'),
    ...linkFrom('child', PARENT_ROLES_BY_GENDER[gender] ?? 'relative'),
  ];
}

/** Returns the `{fromId, toId, role}` relations whose two ends are both in `people`. */
export function buildRelations(people) {
  const ids = new Set(people.map(person => person.id));
  const relations = people
    .flatMap(listRelations)
    .filter(({ fromId, toId }) => fromId !== toId && ids.has(fromId) && ids.has(toId))
    .sort((left, right) => ROLE_PRIORITY.indexOf(left.role) - ROLE_PRIORITY.indexOf(right.role));
  const relationsByPair = new Map();
  for (const relation of relations) {
    const pairKey = [relation.fromId, relation.toId].sort().join();
    if (!relationsByPair.has(pairKey)) relationsByPair.set(pairKey, relation);
  }
  return [...relationsByPair.values()];
}
