import fc from 'fast-check';
import { createRelationDiagram, groupRelations } from './relationDiagram.js';
import { getRelationType, RELATION_ROLES } from './relations.js';

const createRelation = (role, id) => ({ role, type: getRelationType(role), figure: { id } });
const listIds = relations => relations.map(relation => relation.figure.id);
const assertProperty = (...definition) => fc.assert(fc.property(...definition), { seed: 1 });

const anyRelations = fc.array(
  fc.tuple(fc.constantFrom(...RELATION_ROLES), fc.nat(20)).map(([role, id]) => createRelation(role, id)),
  { maxLength: 200 },
);
const anyColumnCount = fc.integer({ min: 2, max: 5 });

test('seniors go in the upper row and juniors in the lower row', () => {
  const relations = [
    createRelation('father', 'a'),
    createRelation('child', 'b'),
    createRelation('ruler', 'c'),
  ];
  const { upperRow, lowerRow } = createRelationDiagram(relations, 4);
  expect([listIds(upperRow), listIds(lowerRow)]).toEqual([['a', 'c'], ['b']]);
});

test('peers are shared between the rows', () => {
  const friends = ['a', 'b', 'c', 'd'].map(id => createRelation('friend', id));
  const { upperRow, lowerRow } = createRelationDiagram(friends, 4);
  expect([upperRow.length, lowerRow.length]).toEqual([2, 2]);
});

test('forty children do not exclude the one student', () => {
  const children = Array.from({ length: 40 }, (_, index) => createRelation('child', index));
  const { lowerRow } = createRelationDiagram([...children, createRelation('student', 'student')], 3);
  expect(listIds(lowerRow)).toContain('student');
});

test('no row is longer than columnCount', () => {
  assertProperty(anyRelations, anyColumnCount, (relations, columnCount) => {
    const { upperRow, lowerRow } = createRelationDiagram(relations, columnCount);
    expect(Math.max(upperRow.length, lowerRow.length)).toBeLessThanOrEqual(columnCount);
  });
});

test('no figure appears twice', () => {
  assertProperty(anyRelations, anyColumnCount, (relations, columnCount) => {
    const { upperRow, lowerRow } = createRelationDiagram(relations, columnCount);
    const ids = listIds([...upperRow, ...lowerRow]);
    expect(new Set(ids).size).toBe(ids.length);
  });
});

test('grouping keeps every relation', () => {
  assertProperty(anyRelations, relations => {
    expect(groupRelations(relations).flatMap(group => group.relations)).toHaveLength(relations.length);
  });
});
