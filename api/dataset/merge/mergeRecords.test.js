import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createFigure,
  createImportedFigure,
  createRelation,
  TEST_TAXONOMY,
} from '../../../test/factories.js';
import { mergeRecords } from './mergeRecords.js';

const LI_BAI = { id: 'li_bai', name: '李白 | Li Bai', birth: 701, death: 762 };
const CONSORT = { ...LI_BAI, name: '董鄂妃 | Consort Donggo', gender: 'female', fieldIds: ['royal_family'] };
const CAESAR = { id: 'caesar', name: '恺撒 | Caesar', birth: -100, death: -44, polityId: 'rome' };

function merge(catalogFigures, importedFigures, importedRelations = [], overrides = []) {
  const catalog = {
    taxonomy: TEST_TAXONOMY,
    figures: catalogFigures.map(figure => createFigure({ relations: [], ...figure })),
    mergeOverrides: overrides.map(override => ({
      sameIds: [],
      differentIds: [],
      unrelatedIds: [],
      ...override,
    })),
  };
  const figures = importedFigures.map(figure =>
    createImportedFigure({ id: 'Q1', percentile: 0.5, ...figure }),
  );
  return mergeRecords({
    catalog,
    snapshot: { sources: [], figures, relations: importedRelations },
    version: 1,
  });
}

for (const [description, figure, imported] of [
  ['both dates of a consort', CONSORT, { ...CONSORT, id: 'Q1', name: '孝献端敬皇后' }],
  ['a name and close years', LI_BAI, { name: '李白', birth: 699, death: 762 }],
  ['a name in the other script', { ...LI_BAI, name: '刘长卿 | Liu' }, { name: '劉長卿', death: 762 }],
  [
    'a birth name',
    { ...LI_BAI, name: '唐太宗 | Taizong', birthName: ['李世民'] },
    { name: '李世民', birth: 701 },
  ],
  ['a name and a floruit within the life', LI_BAI, { name: '李白', floruitYear: 742 }],
  [
    'a name under a qualifier',
    { ...LI_BAI, name: '李白（唐） | Li Bai of Tang' },
    { name: '李白', floruitYear: 742 },
  ],
  ['a name under a title', { ...LI_BAI, name: '诗仙李白 | The Poet' }, { name: '李白', death: 762 }],
  ['both dates and part of a name', CAESAR, { ...CAESAR, id: 'Q1', name: '尤利乌斯·凯撒 | Julius Caesar' }],
  [
    'two names and a floruit without its sign',
    CAESAR,
    { name: '恺撒 | Caesar', floruitYear: 60, polityId: 'rome' },
  ],
]) {
  test(`merges by ${description}`, () => {
    assert.deepEqual(
      merge([figure], [imported]).figures.map(({ id, mergedIds }) => [id, mergedIds]),
      [[figure.id, ['Q1']]],
    );
  });
}

for (const [description, figure, imported] of [
  ['a homonym of another era', LI_BAI, { name: '李白', floruitYear: 1937, polityId: 'republic' }],
  ['a namesake of the same polity who died decades earlier', LI_BAI, { name: '李白', death: 710 }],
  ['a homophone of the same era', LI_BAI, { name: '李柏 | Li Bai', floruitYear: 742 }],
  [
    'a holder of the same courtesy name',
    { ...LI_BAI, courtesy: ['太白'] },
    { name: '王某', courtesy: ['太白'], birth: 701 },
  ],
  ['another person with the same dates', LI_BAI, { name: '王维', birth: 701, death: 762 }],
]) {
  test(`keeps apart ${description}`, () => assert.equal(merge([figure], [imported]).figures.length, 2));
}

test('an undated namesake stays apart once the figure has its dated record', () => {
  const { figures } = merge(
    [LI_BAI],
    [
      { name: '李白', floruitYear: 742 },
      { id: 'Q2', name: '李白', birth: 701 },
    ],
  );
  assert.deepEqual(
    figures.map(({ id }) => id),
    ['li_bai', 'Q1'],
  );
});

for (const [description, override, imports, expectedIds] of [
  [
    'merges an import that no rule matches',
    { sameIds: ['Q1'] },
    [{ name: '太白', floruitYear: 1200 }],
    ['Q1'],
  ],
  [
    'merges several imports in its own order',
    { sameIds: ['Q2', 'Q1'] },
    [{ name: '甲' }, { id: 'Q2', name: '乙' }],
    ['Q2', 'Q1'],
  ],
  [
    'displaces an undated namesake',
    { sameIds: ['Q2'] },
    [
      { name: '李白', floruitYear: 742 },
      { id: 'Q2', name: '太白' },
    ],
    ['Q2'],
  ],
  [
    'keeps apart a namesake with equal dates',
    { differentIds: ['Q1'] },
    [{ name: '李白', birth: 701, death: 762 }],
    [],
  ],
  [
    'ignores ids that the snapshot lacks',
    { sameIds: ['Q7'], differentIds: ['Q8'], unrelatedIds: ['Q9'] },
    [{ name: '李白', floruitYear: 742 }],
    ['Q1'],
  ],
]) {
  test(`an override ${description}`, () => {
    const [figure] = merge([LI_BAI], imports, [], [{ id: 'li_bai', ...override }]).figures;
    assert.deepEqual(figure.mergedIds, expectedIds);
  });
}

test('the catalog wins each field that it has, and the import fills the rest', () => {
  const likeness = { fileName: 'Q1.webp' };
  const imported = { name: '李白', birth: 700, courtesy: ['少白'], art: ['青莲居士'], likeness };
  const [figure] = merge([{ ...LI_BAI, courtesy: ['太白'] }], [imported]).figures;
  assert.deepEqual(
    [figure.birth.year, figure.names.courtesy, figure.names.art, figure.likeness],
    [701, ['太白'], ['青莲居士'], likeness],
  );
});

test("a merged import's relations move to the catalog figure", () => {
  const { relations } = merge(
    [LI_BAI],
    [{ name: '李白', birth: 701 }, { id: 'Q2' }],
    [createRelation('Q2', 'friend', 'Q1')],
  );
  assert.deepEqual(relations, [createRelation('Q2', 'friend', 'li_bai')]);
});

test('an imported father is dropped where the catalog states one', () => {
  const stated = createRelation('li_bai', 'father', 'li_ke');
  const catalogFigures = [
    { ...LI_BAI, relations: [stated] },
    { id: 'li_ke', name: '李客 | Li Ke' },
  ];
  const { relations } = merge(
    catalogFigures,
    [{ name: '李白', birth: 701 }, { id: 'Q2' }],
    [createRelation('Q1', 'father', 'Q2')],
  );
  assert.deepEqual(relations, [stated]);
});

for (const [description, others, importedRelations] of [
  ['a friend of another century', [{ id: 'Q2', birth: 1037 }], [createRelation('Q1', 'friend', 'Q2')]],
  ['a father who is younger', [{ id: 'Q2', birth: 730 }], [createRelation('Q1', 'father', 'Q2')]],
  ['a male mother', [{ id: 'Q2', gender: 'male' }], [createRelation('Q1', 'mother', 'Q2')]],
  [
    'two fathers',
    [{ id: 'Q2' }, { id: 'Q3' }],
    [createRelation('Q1', 'father', 'Q2'), createRelation('Q1', 'father', 'Q3')],
  ],
]) {
  test(`drops imported relations that give a figure ${description}`, () => {
    const { relations } = merge([LI_BAI], [{ name: '李白', birth: 701 }, ...others], importedRelations);
    assert.deepEqual(relations, []);
  });
}

test('an override drops imported relations with an unrelated import, in either direction', () => {
  const { relations } = merge(
    [LI_BAI],
    [{ name: '李白', birth: 701 }, { id: 'Q2' }, { id: 'Q3' }],
    [
      createRelation('Q1', 'sibling', 'Q2'),
      createRelation('Q2', 'teacher', 'Q1'),
      createRelation('Q1', 'friend', 'Q3'),
    ],
    [{ id: 'li_bai', unrelatedIds: ['Q2'] }],
  );
  assert.deepEqual(relations, [createRelation('li_bai', 'friend', 'Q3')]);
});

test('tier 1 is prominent full figures, tier 2 the rest of the catalog and the top imports', () => {
  const highlights = ['事迹 | A deed'];
  const { figures } = merge(
    [
      { id: 'a', prominence: 80, highlights },
      { id: 'b', prominence: 79, highlights },
      { id: 'c', prominence: 99 },
    ],
    [
      { name: '甲', percentile: 0.99 },
      { id: 'Q2', name: '乙' },
    ],
  );
  assert.deepEqual(
    figures.map(({ tier }) => tier),
    [1, 2, 2, 2, 3],
  );
});
