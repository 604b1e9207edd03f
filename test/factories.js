// Builders of dataset records, in the shapes that `buildRows` takes. Text arguments are "简体中文 | English".

const toText = text => {
  const [zh, en = null] = text.split(' | ');
  return { zh: zh || null, en };
};

const toDate = date => (typeof date === 'number' ? { year: date, precision: 'year' } : date);

export const circa = year => ({ year, precision: 'circa' });

export const TEST_SOURCE = {
  id: 'wikidata',
  name: 'Wikidata',
  license: 'CC0 1.0',
  url: 'https://www.wikidata.org',
  attribution: 'Wikidata contributors',
};

/** A catalog figure. `birth` and `death` may be plain years; other names are lists such as `courtesy: ['太白']`. */
export function createFigure({
  id,
  name = '某人 | Someone',
  birthName = [],
  courtesy = [],
  art = [],
  temple = [],
  posthumous = [],
  aliases = [],
  birth = null,
  death = null,
  summary = '一位历史人物。 | A historical figure.',
  offices = [],
  highlights = [],
  clues = [],
  ...overrides
}) {
  return {
    id,
    name: toText(name),
    names: { birthName, courtesy, art, temple, posthumous, aliases },
    gender: 'male',
    birth: toDate(birth),
    death: toDate(death),
    floruitYear: birth || death ? null : 750,
    polityId: 'tang',
    fieldIds: ['literature'],
    tier: 2,
    prominence: 50,
    summary: toText(summary),
    offices: offices.map(toText),
    highlights: highlights.map(toText),
    clues: clues.map(toText),
    portrait: highlights.length > 0 ? { headdress: 'topknot' } : null,
    factionId: null,
    source: null,
    likeness: null,
    mergedIds: [],
    ...overrides,
  };
}

/** A figure from a snapshot: tier 3, with no summary and an unknown gender unless given. */
export function createImportedFigure(overrides) {
  const source = { id: TEST_SOURCE.id, url: `${TEST_SOURCE.url}/wiki/${overrides.id}` };
  return createFigure({ name: '某人', summary: '', gender: null, tier: 3, source, ...overrides });
}

/** Reads "`toId` is the `role` of `fromId`". */
export const createRelation = (fromId, role, toId) => ({ fromId, toId, role });

export function createEvent({
  title = '某事件 | An event',
  summary = '事件概要。 | The summary.',
  cause = '事件起因。 | The cause.',
  course = '事件经过。 | The course.',
  result = '事件结果。 | The result.',
  impact = '事件影响。 | The impact.',
  sources = ['《资治通鉴》 | Zizhi Tongjian'],
  ...overrides
}) {
  const texts = Object.entries({ title, summary, cause, course, result, impact });
  return {
    ...Object.fromEntries(texts.map(([key, text]) => [key, toText(text)])),
    year: 755,
    endYear: null,
    civilization: 'china',
    prominence: 50,
    participantIds: [],
    sources: sources.map(toText),
    ...overrides,
  };
}

export function createCollection({
  id,
  title = '某专题 | A collection',
  introduction = '简介。 | An introduction.',
  figureIds,
}) {
  return { id, title: toText(title), introduction: toText(introduction), figureIds };
}

export const createFaction = (id, name) => ({ id, name: toText(name) });

export function createReignEra(name, polityId, startYear, endYear, firstRegnalYear = 1) {
  return { name: toText(name), polityId, startYear, endYear, firstRegnalYear };
}

const createPeriod = (id, name, startYear, endYear, color) => ({
  id,
  ...toText(name),
  startYear,
  endYear,
  color,
});

function createPolity(id, name, startYear, endYear, color, periodId) {
  const civilization = periodId ? 'china' : 'world';
  return { ...createPeriod(id, name, startYear, endYear, color), civilization, periodId };
}

/** Gapless periods from 3200 BCE to 1949, with the polities and fields that the sample uses. */
export const TEST_TAXONOMY = {
  periods: [
    createPeriod('pre_zhou', '上古 | Early Antiquity', -3200, -1047, '#6E5A43'),
    createPeriod('western_zhou', '西周 | Western Zhou', -1046, -771, '#5F6E4C'),
    createPeriod('spring_autumn', '春秋 | Spring and Autumn', -770, -476, '#3F6F62'),
    createPeriod('warring_states', '战国 | Warring States', -475, -222, '#6B5B7B'),
    createPeriod('qin', '秦 | Qin', -221, -207, '#3A3633'),
    createPeriod('western_han', '西汉 | Western Han', -206, 24, '#A8452F'),
    createPeriod('eastern_han', '东汉 | Eastern Han', 25, 219, '#8E3B2E'),
    createPeriod('three_kingdoms', '三国 | Three Kingdoms', 220, 265, '#566785'),
    createPeriod('western_jin', '西晋 | Western Jin', 266, 316, '#75628A'),
    createPeriod('eastern_jin', '东晋十六国 | Eastern Jin and Sixteen Kingdoms', 317, 419, '#4F7268'),
    createPeriod('northern_southern', '南北朝 | Northern and Southern Dynasties', 420, 580, '#85566F'),
    createPeriod('sui', '隋 | Sui', 581, 617, '#5A5C8F'),
    createPeriod('tang', '唐 | Tang', 618, 906, '#9A5B1E'),
    createPeriod('five_dynasties', '五代十国 | Five Dynasties and Ten Kingdoms', 907, 959, '#756650'),
    createPeriod('northern_song', '北宋 | Northern Song', 960, 1126, '#35736C'),
    createPeriod('southern_song', '南宋 | Southern Song', 1127, 1270, '#4A6F45'),
    createPeriod('yuan', '元 | Yuan', 1271, 1367, '#4A6C96'),
    createPeriod('ming', '明 | Ming', 1368, 1643, '#9C3540'),
    createPeriod('qing', '清 | Qing', 1644, 1911, '#7F6615'),
    createPeriod('republic', '民国 | Republic', 1912, 1949, '#4B5A6B'),
  ],
  polities: [
    createPolity('lu_state', '鲁 | Lu', -1042, -249, '#7A6433', 'spring_autumn'),
    createPolity('qi_state', '齐 | Qi', -1046, -221, '#74508A', 'spring_autumn'),
    createPolity('western_han', '西汉 | Western Han', -202, 8, '#A8452F', 'western_han'),
    createPolity('eastern_han', '东汉 | Eastern Han', 25, 220, '#8E3B2E', 'eastern_han'),
    createPolity('cao_wei', '曹魏 | Cao Wei', 220, 266, '#566785', 'three_kingdoms'),
    createPolity('shu_han', '蜀汉 | Shu Han', 221, 263, '#4A7145', 'three_kingdoms'),
    createPolity('sixteen_kingdoms', '十六国 | Sixteen Kingdoms', 304, 439, '#7D5F3C', 'eastern_jin'),
    createPolity('sui', '隋 | Sui', 581, 618, '#5A5C8F', 'sui'),
    createPolity('tang', '唐 | Tang', 618, 907, '#9A5B1E', 'tang'),
    createPolity('liao', '辽 | Liao', 916, 1125, '#5B5F8C', 'northern_song'),
    createPolity('northern_song', '北宋 | Northern Song', 960, 1127, '#35736C', 'northern_song'),
    createPolity('qing', '清 | Qing', 1636, 1912, '#7F6615', 'qing'),
    createPolity('republic', '民国 | Republic of China', 1912, 1949, '#4B5A6B', 'republic'),
    createPolity('ancient_egypt', '古埃及 | Ancient Egypt', -3100, -30, '#8A6620'),
    createPolity('rome', '古罗马 | Ancient Rome', -753, 476, '#96363A'),
    createPolity('franks', '法兰克 | Frankish Kingdoms', 481, 987, '#4E6288'),
  ],
  fields: [
    ['ruler', '君主 | Rulers'],
    ['politics', '政治 | Politics'],
    ['military', '军事 | Military'],
    ['strategy', '谋略 | Strategy'],
    ['literature', '文学 | Literature'],
    ['philosophy', '思想学术 | Thought and Learning'],
    ['history', '史学 | History'],
    ['arts', '艺术 | Arts'],
    ['royal_family', '后妃宗室 | Royalty and Nobility'],
    ['notable_women', '巾帼 | Notable Women'],
  ].map(([id, name]) => ({ id, ...toText(name) })),
};

/** A whole dataset. Every kind of record that `overrides` omits is empty. */
export function createRecords(overrides) {
  return {
    version: 1,
    sources: [TEST_SOURCE],
    taxonomy: TEST_TAXONOMY,
    factions: [],
    reignEras: [],
    figures: [],
    relations: [],
    events: [],
    collections: [],
    ...overrides,
  };
}
