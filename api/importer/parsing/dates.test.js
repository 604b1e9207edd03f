import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createEntity,
  createSnak,
  createStatement,
  createTimeStatement,
} from '../../../test/wikimedia/entityFactories.js';
import { parseDate } from './dates.js';

const CIRCA_QUALIFIERS = { P1480: [createSnak({ 'numeric-id': 5727902 })] };

for (const [description, statements, expectedDate] of [
  ['keeps a BCE year unshifted', [createTimeStatement(-44)], { year: -44, precision: 'year' }],
  [
    'reads +0700 as the 7th century',
    [createTimeStatement(700, { precision: 7 })],
    { year: 650, precision: 'century' },
  ],
  [
    'reads a BCE century',
    [createTimeStatement(-1300, { precision: 7 })],
    { year: -1250, precision: 'century' },
  ],
  ['reads a decade', [createTimeStatement(1450, { precision: 8 })], { year: 1455, precision: 'decade' }],
  ['ignores a millennium', [createTimeStatement(1000, { precision: 6 })], null],
  ['ignores an unknown value', [createStatement()], null],
  ['ignores a deprecated date', [createTimeStatement(701, { rank: 'deprecated' })], null],
  [
    'takes the preferred date',
    [createTimeStatement(699), createTimeStatement(701, { rank: 'preferred' })],
    { year: 701, precision: 'year' },
  ],
  [
    'takes a year over a century',
    [createTimeStatement(800, { precision: 7 }), createTimeStatement(701)],
    { year: 701, precision: 'year' },
  ],
  [
    'marks conflicting years as circa',
    [createTimeStatement(701), createTimeStatement(699)],
    { year: 701, precision: 'circa' },
  ],
  [
    'reads the circa qualifier',
    [createTimeStatement(701, { qualifiers: CIRCA_QUALIFIERS })],
    { year: 701, precision: 'circa' },
  ],
]) {
  test(description, () => {
    assert.deepEqual(parseDate(createEntity({ claims: { P569: statements } }), 'P569'), expectedDate);
  });
}
