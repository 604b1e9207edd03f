import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { toTermKey } from './findTerms.js';
import { mapFields } from './mapFields.js';
import { mapPolity } from './mapPolity.js';
import { countries, labelsByPolityId, taxonomy, termsByFieldId } from './tables.js';

const getIds = records => new Set(records.map(record => record.id));

describe('mapping tables', () => {
  it('cover exactly the polities of the taxonomy', () => {
    const polityIds = [...Object.keys(labelsByPolityId), ...countries.flatMap(country => country.polityIds)];
    assert.deepEqual(new Set(polityIds), getIds(taxonomy.polities));
  });

  it('cover every field except the one derived from gender', () => {
    assert.deepEqual(new Set([...Object.keys(termsByFieldId), 'notable_women']), getIds(taxonomy.fields));
  });

  it('list each state label once', () => {
    const keys = [...Object.values(labelsByPolityId), ...countries.map(({ labels }) => labels)]
      .flat()
      .map(toTermKey);
    assert.deepEqual(
      keys.filter((key, index) => keys.indexOf(key) !== index),
      [],
    );
  });
});

describe('mapPolity', () => {
  for (const [description, input, expectedId] of [
    ['maps a modern country by year', { stateLabels: ['Germany'], activeYear: 1725 }, 'holy_roman_empire'],
    ['separates dynasties of one name', { stateLabels: ['Jin dynasty'], activeYear: 1200 }, 'jurchen_jin'],
    ['prefers a state to a country', { stateLabels: ['China', 'Shu Han'], activeYear: 215 }, 'shu_han'],
    [
      'chooses between states by year',
      { stateLabels: ['Ming dynasty', 'Qing dynasty'], activeYear: 1670 },
      'qing',
    ],
    [
      'falls back to the description',
      { stateLabels: [], description: 'Japanese poet', activeYear: 1684 },
      'edo',
    ],
    ['refuses a state far from the year', { stateLabels: ['Tang dynasty'], activeYear: 1500 }, null],
  ]) {
    it(description, () => assert.equal(mapPolity(input), expectedId));
  }
});

describe('mapFields', () => {
  for (const [description, input, expectedIds] of [
    [
      'puts the described field first',
      { description: 'Chinese poet', occupationLabels: ['politician', 'poet'] },
      ['literature', 'politics'],
    ],
    [
      'puts a throne before occupations',
      { occupationLabels: ['painter'], positionLabels: ['Emperor of China'] },
      ['ruler', 'arts'],
    ],
    ['matches the longest term', { occupationLabels: ['military strategist'] }, ['strategy']],
    ["ignores another person's title", { description: 'daughter of Emperor Wu' }, []],
    [
      'keeps three fields',
      { occupationLabels: ['poet', 'painter', 'monk', 'physician'] },
      ['literature', 'arts', 'religion'],
    ],
  ]) {
    it(description, () => {
      assert.deepEqual(mapFields({ occupationLabels: [], positionLabels: [], ...input }), expectedIds);
    });
  }
});
