import { createTestDataStore } from '../../../test/createTestDataStore.js';
import { createFigure, createRelation } from '../../../test/factories.js';

const getReader = (language = 'zh-Hans', records) => createTestDataStore(records).getReader(language);
const listIds = entries => entries.map(({ id }) => id);

describe('getFigure', () => {
  test('returns a catalog figure', () => {
    expect(getReader().getFigure('li_bai')).toEqual({
      id: 'li_bai',
      name: '李白',
      chineseName: '李白',
      tier: 1,
      civilization: 'china',
      polityId: 'tang',
      polityName: '唐',
      color: '#9A5B1E',
      birth: { year: 701, precision: 'year' },
      death: { year: 762, precision: 'year' },
      positionYear: 701,
      summary: '盛唐的诗仙。',
      hasPortrait: true,
      names: {
        birthName: [],
        courtesy: ['太白'],
        art: ['青莲居士'],
        temple: [],
        posthumous: [],
        aliases: ['诗仙', 'Li Po'],
      },
      pinyin: 'Lǐ Bái',
      gender: 'male',
      floruitYear: null,
      periodId: 'tang',
      fields: [{ id: 'literature', name: '文学' }],
      offices: ['翰林供奉'],
      highlights: ['事迹一。', '事迹二。', '事迹三。'],
      isCatalog: true,
      source: null,
      likeness: expect.objectContaining({ fileName: 'Q7071.webp' }),
    });
  });

  test.each([
    ['zh-Hant', { name: '諸葛亮', chineseName: '諸葛亮', summary: '蜀漢丞相。', polityName: '蜀漢' }],
    [
      'en',
      {
        name: 'Zhuge Liang',
        chineseName: '诸葛亮',
        summary: 'Chancellor of Shu Han.',
        polityName: 'Shu Han',
      },
    ],
  ])('returns text in %s', (language, expected) => {
    expect(getReader(language).getFigure('zhuge_liang')).toMatchObject(expected);
  });

  test('an import without English text gets pinyin and a line from its polity and field', () => {
    expect(getReader('en').getFigure('Q2')).toMatchObject({ name: 'Li Yangbing', summary: 'Tang · Arts' });
  });

  test('an import credits its source', () => {
    expect(getReader().getFigure('Q1')).toMatchObject({
      isCatalog: false,
      source: { name: 'Wikidata', license: 'CC0 1.0', url: 'https://www.wikidata.org/wiki/Q1' },
    });
  });

  test('a woman has the derived field after her main one', () => {
    expect(listIds(getReader().getFigure('ban_zhao').fields)).toEqual(['history', 'notable_women']);
  });

  test('the period is limited to those of the polity', () => {
    expect(getReader().getFigure('cao_cao').periodId).toBe('three_kingdoms');
  });

  test('a merged id resolves to its catalog figure', () => {
    expect(getReader().getFigure('Q7071').id).toBe('li_bai');
  });

  test.each(['unknown', undefined])('is null for the id %s', figureId => {
    expect(getReader().getFigure(figureId)).toBeNull();
  });
});

test('listFiguresByIds keeps the order and drops unknown ids', () => {
  expect(listIds(getReader().listFiguresByIds(['nero', 'unknown', 'Q7071', 'du_fu']))).toEqual([
    'nero',
    'li_bai',
    'du_fu',
  ]);
});

describe('listRelations', () => {
  const listLabels = (reader, figureId) =>
    reader.listRelations(figureId).map(({ type, label, figure }) => [type, label, figure.id]);

  test('labels both stated and derived sides, closest first within a type', () => {
    expect(listLabels(getReader('en'), 'tang_xuanzong')).toEqual([
      ['kin', 'Consort', 'yang_guifei'],
      ['kin', 'Ancestor', 'tang_taizong'],
      ['ruler_minister', 'Subject', 'li_bai'],
      ['ruler_minister', 'Subject', 'an_lushan'],
    ]);
  });

  test('has one row per person and type, with the closest role', () => {
    const reader = getReader('en', {
      figures: [createFigure({ id: 'son' }), createFigure({ id: 'father' })],
      relations: [
        createRelation('father', 'relative', 'son'),
        createRelation('son', 'father', 'father'),
        createRelation('son', 'ruler', 'father'),
      ],
    });
    expect(listLabels(reader, 'father')).toEqual([
      ['kin', 'Son', 'son'],
      ['ruler_minister', 'Subject', 'son'],
    ]);
  });
});

describe('events', () => {
  test('listEvents is in year order', () => {
    expect(listIds(getReader().listEvents())).toEqual([
      'caesar_assassination',
      'red_cliffs',
      'an_lushan_rebellion',
    ]);
  });

  test('getEvent has the sections, sources and participants in their stated order', () => {
    expect(getReader('zh-Hant').getEvent('red_cliffs')).toMatchObject({
      title: '赤壁之戰',
      endYear: null,
      course: '事件經過。',
      sources: ['《資治通鑑》'],
      participants: [{ id: 'cao_cao' }, { id: 'liu_bei' }, { id: 'zhuge_liang' }],
    });
  });

  test('getEvent is null for an unknown id', () => {
    expect(getReader().getEvent('unknown')).toBeNull();
  });

  test('listFigureEvents lists those that a figure took part in', () => {
    expect(listIds(getReader().listFigureEvents('du_fu'))).toEqual(['an_lushan_rebellion']);
  });
});
