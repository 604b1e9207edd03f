import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createEntity,
  createItemStatements,
  createTimeStatement,
} from '../../test/wikimedia/entityFactories.js';
import { parsePerson } from './parsing/person.js';
import { resolveDates } from './resolveDates.js';

const createPerson = claims => parsePerson(createEntity({ claims }));
const resolveClaims = (claims, peopleById = new Map()) => resolveDates(createPerson(claims), peopleById);

test('refuses a death before the birth', () => {
  assert.equal(resolveClaims({ P569: [createTimeStatement(762)], P570: [createTimeStatement(701)] }), null);
});

test('drops a birth century whose middle follows the death', () => {
  const dates = resolveClaims({
    P569: [createTimeStatement(700, { precision: 7 })],
    P570: [createTimeStatement(640)],
  });
  assert.deepEqual(dates, { birth: null, death: { year: 640, precision: 'year' }, floruitYear: null });
});

test('places an undated person a generation after the father', () => {
  const peopleById = new Map([['Q101', createPerson({ P569: [createTimeStatement(701)] })]]);
  assert.equal(resolveClaims({ P22: createItemStatements('Q101') }, peopleById).floruitYear, 759);
});

test('refuses a person without any year', () => assert.equal(resolveClaims({}), null));
