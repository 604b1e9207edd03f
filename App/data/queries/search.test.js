import { createTestDataStore } from '../../../test/createTestDataStore.js';
import { createFigure, createImportedFigure } from '../../../test/factories.js';

const search = (query, language = 'zh-Hans') => createTestDataStore().getReader(language).search(query);
const listIds = result => result.figures.map(({ figure }) => figure.id);
const getHighlightedText = ({ matchedText, highlight }) => matchedText.slice(highlight.start, highlight.end);

describe('figures', () => {
  test.each([
    ['諸葛亮', 'zhuge_liang', 'primary'],
    [' 诸葛 亮 ', 'zhuge_liang', 'primary'],
    ['诸葛·亮', 'zhuge_liang', 'primary'],
    ['孔明', 'zhuge_liang', 'courtesy'],
    ['诸葛孔明', 'zhuge_liang', 'courtesy'],
    ['臥龍', 'zhuge_liang', 'aliases'],
    ['忠武侯', 'zhuge_liang', 'posthumous'],
    ['zhugeliang', 'zhuge_liang', 'pinyin'],
    ['Zhūgě Liàng', 'zhuge_liang', 'pinyin'],
    ['zgl', 'zhuge_liang', 'initials'],
    ['青莲', 'li_bai', 'art'],
    ['li po', 'li_bai', 'aliases'],
    ['李世民', 'tang_taizong', 'birthName'],
    ['lishimin', 'tang_taizong', 'pinyin'],
    ['唐太宗', 'tang_taizong', 'primary'],
    ['魏征', 'wei_zheng', 'primary'],
    ['魏徵', 'wei_zheng', 'primary'],
    ['钟繇', 'zhong_yao', 'primary'],
    ['鍾繇', 'zhong_yao', 'primary'],
    ['锺繇', 'zhong_yao', 'primary'],
    ['宁戚', 'ning_qi', 'primary'],
    ['甯戚', 'ning_qi', 'primary'],
    ['乾', 'qianlong', 'primary'],
    ['zengguofan', 'zeng_guofan', 'pinyin'],
    ['lvbu', 'lu_bu', 'pinyin'],
    ['lubu', 'lu_bu', 'pinyin'],
    ['shanxiongxin', 'shan_xiongxin', 'pinyin'],
    ['汉高祖', 'liu_bang', 'aliases'],
    ['唐明皇', 'tang_xuanzong', 'aliases'],
    ['恺撒', 'julius_caesar', 'primary'],
    ['凯撒', 'julius_caesar', 'aliases'],
    ['凱撒', 'julius_caesar', 'aliases'],
    ['Caesar', 'julius_caesar', 'english'],
  ])('"%s" finds %s first, by %s', (query, figureId, matchedField) => {
    expect(search(query).figures[0]).toMatchObject({ figure: { id: figureId }, matchedField });
  });

  test('a temple name lists every holder', () => {
    expect(search('太宗').figures).toMatchObject([
      { figure: { polityName: '唐', birth: { year: 598 } }, matchedField: 'temple' },
      { figure: { polityName: '北宋', birth: { year: 939 } }, matchedField: 'temple' },
    ]);
  });

  test('one character matches anywhere in a name, most prominent first', () => {
    expect(listIds(search('白'))).toEqual(['li_bai', 'Q3', 'Q4']);
  });

  test('an exact primary name precedes an exact other name, which precedes a partial match', () => {
    const figures = [
      createFigure({ id: 'partial', name: '王子安 | A', tier: 1, prominence: 99 }),
      createFigure({ id: 'other_name', name: '王勃 | B', courtesy: ['子安'] }),
      createImportedFigure({ id: 'primary_name', name: '子安' }),
    ];
    const result = createTestDataStore({ figures }).getReader('zh-Hans').search('子安');
    expect(listIds(result)).toEqual(['primary_name', 'other_name', 'partial']);
  });

  test('limit keeps the best results', () => {
    expect(listIds(createTestDataStore().getReader('en').search('李', { limit: 2 }))).toEqual([
      'li_bai',
      'tang_taizong',
    ]);
  });

  test.each([
    ['葛', 'zh-Hans', '诸葛亮', '葛'],
    ['诸葛', 'zh-Hant', '諸葛亮', '諸葛'],
    ['caes', 'en', 'Julius Caesar', 'Caes'],
    ['zhugel', 'zh-Hans', 'Zhūgě Liàng', 'Zhūgě L'],
    ['zhugel', 'en', 'Zhuge Liang', 'Zhuge L'],
  ])('"%s" in %s highlights its part of %s', (query, language, matchedText, highlightedText) => {
    const [match] = search(query, language).figures;
    expect([match.matchedText, getHighlightedText(match)]).toEqual([matchedText, highlightedText]);
  });

  test('highlight offsets count a character outside the BMP as two units', () => {
    const figures = [createFigure({ id: 'zhao_mengfu', name: '赵孟𫖯 | Zhao Mengfu' })];
    const [match] = createTestDataStore({ figures }).getReader('zh-Hans').search('頫').figures;
    expect(match.highlight).toEqual({ start: 2, end: 4 });
  });

  test.each(['', '%', '_', "'", '"', '\\', '·，。', '   ', '\u0000', '\ud800', '李'.repeat(41)])(
    '%j finds nothing',
    query => {
      expect(search(query)).toEqual({ figures: [], events: [], jumps: [] });
    },
  );
});

describe('jumps', () => {
  test.each([
    ['前221', { kind: 'year', name: null, year: -221 }],
    ['唐', { kind: 'period', name: '唐', year: 618, civilization: 'china' }],
    ['唐朝', { kind: 'period', name: '唐' }],
    ['三國', { kind: 'period', name: '三国', year: 220 }],
    ['Rome', { kind: 'polity', name: '古罗马', year: -753, civilization: 'world' }],
    ['贞观', { kind: 'reignEra', name: '贞观', year: 627 }],
    ['贞观三年', { kind: 'reignEra', name: '贞观三年', year: 629 }],
    ['天寶九載', { kind: 'reignEra', name: '天宝九载', year: 750 }],
    ['Tianbao 9', { kind: 'reignEra', year: 750 }],
  ])('"%s" offers one jump', (query, expectedJump) => {
    expect(search(query).jumps).toMatchObject([expectedJump]);
  });

  test.each(['贞观九十年', '0', '2500', 'ro'])('"%s" offers none', query => {
    expect(search(query).jumps).toEqual([]);
  });
});

test.each(['赤壁', '之戰', 'red cliffs'])('"%s" matches an event title', query => {
  expect(search(query).events).toMatchObject([{ id: 'red_cliffs', title: '赤壁之战', year: 208 }]);
});
