import fc from 'fast-check';
import { createTestDataStore } from '../../../test/createTestDataStore.js';
import { SAMPLE_RECORDS } from '../../../test/sampleRecords.js';

const getReader = (language = 'zh-Hans') => createTestDataStore().getReader(language);
const listIds = figures => figures.map(({ id }) => id);

test.each([
  [{}, 31],
  [{ civilization: 'world' }, 5],
  [{ periodId: 'tang', fieldId: 'literature' }, 4],
  [{ polityId: 'rome', fieldId: 'ruler' }, 2],
  [{ fieldId: 'notable_women' }, 2],
  [{ polityId: 'rome', civilization: 'china' }, 0],
  [{ polityId: 'unknown' }, 0],
])('%j matches %i figures', (filter, expected) => {
  expect(getReader().countBrowseFigures(filter)).toBe(expected);
});

test('each picker counts under the choice of the other one', () => {
  expect(getReader().getBrowseCounts({ periodId: 'tang', fieldId: 'ruler' })).toMatchObject({
    byPeriod: { tang: 2, qing: 1, ming: 0 },
    byPolity: { rome: 2 },
    byField: { literature: 4, ruler: 2 },
  });
});

test.each([
  ['prominence', 'zh-Hans', ['julius_caesar', 'augustus', 'nero']],
  ['year', 'zh-Hans', ['julius_caesar', 'augustus', 'nero']],
  ['name', 'zh-Hans', ['augustus', 'julius_caesar', 'nero']],
])('sorts by %s in %s', (sort, language, expected) => {
  expect(listIds(getReader(language).listBrowseFigures({ polityId: 'rome', sort, limit: 10 }))).toEqual(
    expected,
  );
});

test('English names sort by their English spelling', () => {
  const figures = getReader('en').listBrowseFigures({ periodId: 'spring_autumn', sort: 'name', limit: 10 });
  expect(figures.map(({ name }) => name)).toEqual(['Confucius', 'Ning Qi']);
});

test('the pages of any list join up to every match, once and in order', () => {
  const reader = getReader();
  const figures = SAMPLE_RECORDS.figures.map(({ id }) => reader.getFigure(id));
  const filters = fc.record(
    {
      polityId: fc.constantFrom('tang', 'rome', 'franks'),
      fieldId: fc.constantFrom('ruler', 'arts'),
      sort: fc.constantFrom('prominence', 'year', 'name'),
    },
    { requiredKeys: ['sort'] },
  );
  fc.assert(
    fc.property(filters, fc.integer({ min: 1, max: 9 }), (filter, limit) => {
      const pagedIds = [];
      for (let offset = 0; offset < figures.length; offset += limit) {
        pagedIds.push(...listIds(reader.listBrowseFigures({ ...filter, limit, offset })));
      }
      const matches = figures
        .filter(({ polityId }) => !filter.polityId || polityId === filter.polityId)
        .filter(({ fields }) => !filter.fieldId || listIds(fields).includes(filter.fieldId));
      expect(pagedIds).toEqual(listIds(reader.listBrowseFigures(filter)));
      expect(pagedIds.sort()).toEqual(listIds(matches).sort());
    }),
    { seed: 1 },
  );
});

describe('collections', () => {
  test('the cover shows the most prominent members', () => {
    expect(getReader('en').listCollections()).toMatchObject([
      {
        title: 'Great Poets',
        figureCount: 3,
        coverFigures: [{ id: 'li_bai' }, { id: 'du_fu' }, { id: 'meng_haoran' }],
      },
    ]);
  });

  test('getCollection keeps the display order', () => {
    expect(listIds(getReader().getCollection('great_poets').figures)).toEqual([
      'meng_haoran',
      'li_bai',
      'du_fu',
    ]);
  });

  test('getCollection is null for an unknown id', () => {
    expect(getReader().getCollection('unknown')).toBeNull();
  });
});
