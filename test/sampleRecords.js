// The default dataset of createTestDataStore: 31 figures of all tiers, 12 of them in the quiz.
import {
  circa,
  createCollection,
  createEvent,
  createFaction,
  createFigure,
  createImportedFigure,
  createRecords,
  createReignEra,
  createRelation,
  TEST_TAXONOMY,
} from './factories.js';

const LIKENESS = {
  fileName: 'Q7071.webp',
  author: 'Liang Kai',
  license: 'Public domain',
  sourceUrl: 'https://commons.wikimedia.org/wiki/File:Example.jpg',
};
const NUMERALS = [...'一二三四'];

/** Adds three highlights ("Deed 1.") and, for a Chinese figure, four clues ("Clue 1."). */
function createFullFigure(overrides) {
  const { civilization } = TEST_TAXONOMY.polities.find(({ id }) => id === overrides.polityId);
  const highlights = NUMERALS.slice(0, 3).map((numeral, index) => `事迹${numeral}。 | Deed ${index + 1}.`);
  const clues = NUMERALS.map((numeral, index) => `线索${numeral}。 | Clue ${index + 1}.`);
  return createFigure({ tier: 1, highlights, clues: civilization === 'china' ? clues : [], ...overrides });
}

// prettier-ignore
const figures = [
  createFullFigure({ id: 'li_bai', name: '李白 | Li Bai', birth: 701, death: 762, polityId: 'tang', fieldIds: ['literature'], prominence: 99,
    summary: '盛唐的诗仙。 | The Poet Immortal of High Tang.',
    courtesy: ['太白'], art: ['青莲居士'], aliases: ['诗仙', 'Li Po'],
    offices: ['翰林供奉 | Hanlin attendant'], mergedIds: ['Q7071'], likeness: LIKENESS }),
  createFullFigure({ id: 'du_fu', name: '杜甫 | Du Fu', birth: 712, death: 770, polityId: 'tang', fieldIds: ['literature'], prominence: 97,
    summary: '以诗记录乱世。 | He recorded a war in verse.', courtesy: ['子美'] }),
  createFullFigure({ id: 'tang_taizong', name: '唐太宗 | Emperor Taizong of Tang', birth: 598, death: 649, polityId: 'tang', fieldIds: ['ruler'], prominence: 98,
    summary: '开创贞观之治。 | He presided over the Zhenguan era.', birthName: ['李世民'], temple: ['太宗'] }),
  createFullFigure({ id: 'tang_xuanzong', name: '唐玄宗 | Emperor Xuanzong of Tang', birth: 685, death: 762, polityId: 'tang', fieldIds: ['ruler'], prominence: 90,
    summary: '见证唐朝盛极而衰。 | He saw the Tang peak and break.', birthName: ['李隆基'], aliases: ['唐明皇'] }),
  createFullFigure({ id: 'yang_guifei', name: '杨贵妃 | Yang Guifei', birth: 719, death: 756, polityId: 'tang', fieldIds: ['royal_family'], prominence: 88,
    summary: '死于马嵬驿的宠妃。 | The favourite who died at Mawei.', gender: 'female' }),
  createFullFigure({ id: 'zhuge_liang', name: '诸葛亮 | Zhuge Liang', birth: 181, death: 234, polityId: 'shu_han', fieldIds: ['strategy'], prominence: 96,
    summary: '蜀汉丞相。 | Chancellor of Shu Han.',
    courtesy: ['孔明'], posthumous: ['忠武侯'], aliases: ['卧龙'], factionId: 'liu_bei_camp' }),
  createFullFigure({ id: 'liu_bei', name: '刘备 | Liu Bei', birth: 161, death: 223, polityId: 'shu_han', fieldIds: ['ruler'], prominence: 92,
    summary: '蜀汉开国皇帝。 | Founder of Shu Han.', courtesy: ['玄德'], factionId: 'liu_bei_camp' }),
  createFullFigure({ id: 'cao_cao', name: '曹操 | Cao Cao', birth: 155, death: 220, polityId: 'cao_wei', fieldIds: ['military'], prominence: 95,
    summary: '统一了北方。 | He unified the north.', courtesy: ['孟德'] }),
  createFullFigure({ id: 'confucius', name: '孔子 | Confucius', birth: -551, death: -479, polityId: 'lu_state', fieldIds: ['philosophy'], prominence: 100,
    summary: '儒家的创始人。 | Founder of the Confucian school.', birthName: ['孔丘'], courtesy: ['仲尼'] }),
  createFullFigure({ id: 'liu_bang', name: '刘邦 | Liu Bang', birth: -256, death: -195, polityId: 'western_han', fieldIds: ['ruler'], prominence: 94,
    summary: '汉朝开国皇帝。 | Founder of the Han.', aliases: ['汉高祖'] }),
  createFullFigure({ id: 'wei_zheng', name: '魏征 | Wei Zheng', birth: 580, death: 643, polityId: 'tang', fieldIds: ['politics'], prominence: 78,
    summary: '以直谏闻名。 | Famous for frank advice.', tier: 2 }),
  createFullFigure({ id: 'helian_bobo', name: '赫连勃勃 | Helian Bobo', birth: 381, death: 425, polityId: 'sixteen_kingdoms', fieldIds: ['ruler'], prominence: 55,
    summary: '修筑统万城。 | He built Tongwan City.', tier: 2 }),
  createFullFigure({ id: 'julius_caesar', name: '恺撒 | Julius Caesar', birth: -100, death: -44, polityId: 'rome', fieldIds: ['military'], prominence: 98,
    summary: '罗马的独裁官。 | Dictator of Rome.', aliases: ['凯撒'] }),
  createFullFigure({ id: 'augustus', name: '奥古斯都 | Augustus', birth: -63, death: 14, polityId: 'rome', fieldIds: ['ruler'], prominence: 93,
    summary: '罗马第一位皇帝。 | The first Roman emperor.' }),
  createFullFigure({ id: 'charlemagne', name: '查理曼 | Charlemagne', birth: circa(742), death: 814, polityId: 'franks', fieldIds: ['ruler'], prominence: 91,
    summary: '加冕为皇帝的法兰克国王。 | The Frankish king crowned emperor.' }),
  createFigure({ id: 'meng_haoran', name: '孟浩然 | Meng Haoran', birth: 689, death: 740, polityId: 'tang', fieldIds: ['literature'], prominence: 70,
    summary: '山水田园诗人。 | A poet of hills and fields.' }),
  createFigure({ id: 'an_lushan', name: '安禄山 | An Lushan', birth: 703, death: 757, polityId: 'tang', fieldIds: ['military'], prominence: 72,
    summary: '起兵反唐的节度使。 | The governor who rebelled.' }),
  createFigure({ id: 'shan_xiongxin', name: '单雄信 | Shan Xiongxin', death: 621, polityId: 'sui', fieldIds: ['military'], prominence: 45,
    summary: '瓦岗军将领。 | A general of the Wagang rebels.' }),
  createFigure({ id: 'lu_bu', name: '吕布 | Lü Bu', death: 199, polityId: 'eastern_han', fieldIds: ['military'], prominence: 75,
    summary: '屡次易主的猛将。 | A warrior who kept changing sides.', courtesy: ['奉先'] }),
  createFigure({ id: 'ban_zhao', name: '班昭 | Ban Zhao', birth: circa(49), death: circa(120), polityId: 'eastern_han', fieldIds: ['history'], prominence: 68,
    summary: '续成《汉书》。 | She completed the Book of Han.', gender: 'female' }),
  createFigure({ id: 'zhong_yao', name: '钟繇 | Zhong Yao', birth: 151, death: 230, polityId: 'cao_wei', fieldIds: ['arts'], prominence: 60,
    summary: '楷书的先驱。 | A pioneer of regular script.' }),
  createFigure({ id: 'ning_qi', name: '宁戚 | Ning Qi', polityId: 'qi_state', fieldIds: ['politics'], prominence: 35,
    summary: '齐桓公的大夫。 | A minister of Duke Huan.', floruitYear: -680 }),
  createFigure({ id: 'song_taizong', name: '宋太宗 | Emperor Taizong of Song', birth: 939, death: 997, polityId: 'northern_song', fieldIds: ['ruler'], prominence: 74,
    summary: '灭北汉的皇帝。 | He conquered Northern Han.', temple: ['太宗'] }),
  createFigure({ id: 'qianlong', name: '乾隆 | Qianlong Emperor', birth: 1711, death: 1799, polityId: 'qing', fieldIds: ['ruler'], prominence: 79,
    summary: '在位六十年。 | He reigned for sixty years.', birthName: ['弘历'] }),
  createFigure({ id: 'zeng_guofan', name: '曾国藩 | Zeng Guofan', birth: 1811, death: 1872, polityId: 'qing', fieldIds: ['politics'], prominence: 76,
    summary: '湘军的创立者。 | Founder of the Hunan Army.' }),
  createFigure({ id: 'nero', name: '尼禄 | Nero', birth: 37, death: 68, polityId: 'rome', fieldIds: ['ruler'], prominence: 73,
    summary: '朱里亚·克劳狄王朝末帝。 | The last Julio-Claudian.' }),
  createImportedFigure({ id: 'Q1', name: '汪伦', floruitYear: 755, fieldIds: [], prominence: 60 }),
  createImportedFigure({ id: 'Q2', name: '李阳冰', birth: 722, fieldIds: ['arts'], summary: '唐代书法家', prominence: 70 }),
  createImportedFigure({ id: 'Q3', name: '白行简', birth: 776, death: 826, courtesy: ['知退'], prominence: 65 }),
  createImportedFigure({ id: 'Q4', name: '李白', birth: 1910, death: 1949, polityId: 'republic', fieldIds: [] }),
  createImportedFigure({ id: 'Q5', name: '伊姆霍特普 | Imhotep', birth: { year: -2650, precision: 'century' },
    polityId: 'ancient_egypt', fieldIds: ['politics'], summary: '古埃及大臣 | Egyptian chancellor' }),
];

export const SAMPLE_RECORDS = createRecords({
  figures,
  relations: [
    createRelation('li_bai', 'ruler', 'tang_xuanzong'),
    createRelation('li_bai', 'friend', 'du_fu'),
    createRelation('li_bai', 'friend', 'meng_haoran'),
    createRelation('li_bai', 'friend', 'Q1'),
    createRelation('li_bai', 'relative', 'Q2'),
    createRelation('yang_guifei', 'consort_of', 'tang_xuanzong'),
    createRelation('an_lushan', 'ruler', 'tang_xuanzong'),
    createRelation('tang_xuanzong', 'ancestor', 'tang_taizong'),
    createRelation('wei_zheng', 'ruler', 'tang_taizong'),
    createRelation('zhuge_liang', 'ruler', 'liu_bei'),
    createRelation('zhong_yao', 'lord', 'cao_cao'),
    createRelation('augustus', 'adoptive_parent', 'julius_caesar'),
  ],
  events: [
    createEvent({
      id: 'caesar_assassination',
      title: '恺撒遇刺 | Assassination of Caesar',
      year: -44,
      civilization: 'world',
      prominence: 85,
      participantIds: ['julius_caesar'],
    }),
    createEvent({
      id: 'red_cliffs',
      title: '赤壁之战 | Battle of Red Cliffs',
      year: 208,
      prominence: 90,
      participantIds: ['cao_cao', 'liu_bei', 'zhuge_liang'],
    }),
    createEvent({
      id: 'an_lushan_rebellion',
      title: '安史之乱 | An Lushan Rebellion',
      year: 755,
      endYear: 763,
      prominence: 95,
      participantIds: ['an_lushan', 'tang_xuanzong', 'yang_guifei', 'du_fu'],
    }),
  ],
  collections: [
    createCollection({
      id: 'great_poets',
      title: '大诗人 | Great Poets',
      figureIds: ['meng_haoran', 'li_bai', 'du_fu'],
    }),
  ],
  factions: [createFaction('liu_bei_camp', "刘备集团 | Liu Bei's camp")],
  reignEras: [
    createReignEra('贞观 | Zhenguan', 'tang', 627, 649),
    createReignEra('开元 | Kaiyuan', 'tang', 713, 741),
    createReignEra('天宝 | Tianbao', 'tang', 742, 756),
    createReignEra('乾隆 | Qianlong', 'qing', 1736, 1795),
  ],
});
