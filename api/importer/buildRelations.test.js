import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEntity, createItemStatements } from '../../test/wikimedia/entityFactories.js';
import { buildRelations } from './buildRelations.js';
import { parsePerson } from './parsing/person.js';

const buildPairRelations = (firstClaims, secondClaims = {}) =>
  buildRelations(
    [createEntity({ id: 'Q1', claims: firstClaims }), createEntity({ id: 'Q2', claims: secondClaims })].map(
      parsePerson,
    ),
  );

test("inverts a child statement by the parent's gender", () => {
  const relations = buildPairRelations({
    P21: createItemStatements('Q6581072'),
    P40: createItemStatements('Q2'),
  });
  assert.deepEqual(relations, [{ fromId: 'Q2', toId: 'Q1', role: 'mother' }]);
});

test('inverts a student statement', () => {
  assert.deepEqual(buildPairRelations({ P802: createItemStatements('Q2') }), [
    { fromId: 'Q2', toId: 'Q1', role: 'teacher' },
  ]);
});

test('keeps the most specific role of a pair', () => {
  const relations = buildPairRelations(
    { P1038: createItemStatements('Q2') },
    { P22: createItemStatements('Q1') },
  );
  assert.deepEqual(relations, [{ fromId: 'Q2', toId: 'Q1', role: 'father' }]);
});

test('drops links to oneself and to people outside the snapshot', () => {
  assert.deepEqual(buildPairRelations({ P26: createItemStatements('Q1', 'Q3') }), []);
});
