import { createTestDataStore } from '../../../test/createTestDataStore.js';
import { circa, createFigure, createImportedFigure } from '../../../test/factories.js';

const getReader = figures => createTestDataStore(figures && { figures }).getReader('zh-Hans');
const listIds = figures => figures.map(({ id }) => id);

test('listYearCounts counts each position year by tier, certainty and gender', () => {
  const reader = getReader([
    createFigure({ id: 'a', birth: 700, death: 750, tier: 1 }),
    createFigure({ id: 'b', birth: circa(700), death: 750, gender: 'female' }),
    createImportedFigure({ id: 'c', death: 760 }),
    createFigure({ id: 'd', death: 30, polityId: 'rome' }),
  ]);
  expect(reader.listYearCounts()).toEqual([
    expect.objectContaining({ year: -31, civilization: 'world', tier2Count: 1 }),
    {
      year: 700,
      civilization: 'china',
      tier1Count: 1,
      tier2Count: 1,
      tier3Count: 1,
      estimatedCount: 2,
      undatedCount: 1,
      femaleCount: 1,
      maleCount: 1,
    },
  ]);
});

describe('listFigures', () => {
  const range = { civilization: 'china', startYear: 701, endYear: 722, limit: 10 };

  test('lists an inclusive range by tier, then prominence', () => {
    expect(listIds(getReader().listFigures(range))).toEqual([
      'li_bai',
      'du_fu',
      'yang_guifei',
      'an_lushan',
      'Q2',
    ]);
  });

  test('pages with limit and offset', () => {
    expect(listIds(getReader().listFigures({ ...range, limit: 2, offset: 2 }))).toEqual([
      'yang_guifei',
      'an_lushan',
    ]);
  });

  test.each([
    ['china', ['ban_zhao']],
    ['world', ['nero']],
    ['all', ['nero', 'ban_zhao']],
  ])('filters by %s', (civilization, expected) => {
    expect(listIds(getReader().listFigures({ civilization, startYear: 1, endYear: 99, limit: 10 }))).toEqual(
      expected,
    );
  });
});

describe('alive in a year', () => {
  const figures = [
    createFigure({ id: 'dated', birth: 700, death: 750, prominence: 10 }),
    createFigure({ id: 'no_death', birth: 700, prominence: 90 }),
    createImportedFigure({ id: 'minor', birth: 740, death: 800 }),
  ];

  test('dated figures precede estimated ones within a tier', () => {
    const alive = getReader(figures).listFiguresAlive({ civilization: 'all', year: 750, limit: 10 });
    expect(listIds(alive)).toEqual(['dated', 'no_death', 'minor']);
  });

  test.each([
    [699, 0],
    [700, 2],
    [760, 2],
    [761, 1],
    [801, 0],
  ])('in %i the count is %i', (year, expected) => {
    expect(getReader(figures).countFiguresAlive({ civilization: 'china', year })).toBe(expected);
  });
});

describe('listContemporaries', () => {
  test('leaves out the figure itself and a life that barely overlaps', () => {
    const reader = getReader([
      createFigure({ id: 'subject', birth: 700, death: 760 }),
      createFigure({ id: 'peer', birth: 720, death: 790 }),
      createFigure({ id: 'successor', birth: 755, death: 820, tier: 1 }),
    ]);
    expect(
      listIds(reader.listContemporaries({ figureId: 'subject', civilization: 'all', limit: 5 })),
    ).toEqual(['peer']);
  });

  test('is empty for an unknown figure', () => {
    expect(getReader().listContemporaries({ figureId: 'unknown', civilization: 'all', limit: 5 })).toEqual(
      [],
    );
  });
});
