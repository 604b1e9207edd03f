import { getInverseRole, getRelationLabel, getRelationType, RELATION_ROLES } from './relations.js';

test('the inverse of a role has the same type', () => {
  for (const role of RELATION_ROLES.filter(getInverseRole)) {
    expect(getRelationType(getInverseRole(role))).toBe(getRelationType(role));
  }
});

test.each(['zh-Hans', 'zh-Hant', 'en'])('every role has a label for every gender in %s', language => {
  const labels = RELATION_ROLES.flatMap(role =>
    ['male', 'female', null].map(gender => getRelationLabel(role, gender, language)),
  );
  expect(labels.filter(label => !label)).toEqual([]);
});

test.each([
  ['male', 'Son'],
  ['female', 'Daughter'],
  [null, 'Child'],
])('a child of gender %s is labelled %s', (gender, expected) => {
  expect(getRelationLabel('child', gender, 'en')).toBe(expected);
});
