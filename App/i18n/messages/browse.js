export const browse = {
  dynasty: {
    label: ['朝代', '朝代', 'Dynasty'],
    choose: ['选择朝代', '選擇朝代', 'Choose a dynasty'],
    all: ['古今中外', '古今中外', 'All'],
    china: ['中国历代', '中國歷代', 'All of China'],
    world: ['世界各地', '世界各地', 'Beyond China'],
    states: ['诸侯国与并立政权', '諸侯國與並立政權', 'States and rival dynasties'],
  },
  field: {
    label: ['领域', '領域', 'Field'],
    choose: ['选择领域', '選擇領域', 'Choose a field'],
    all: ['全部领域', '全部領域', 'All'],
  },
  civilization: ['地域', '地域', 'Region'],
  reroll: ['换一位', '換一位', 'Re-roll'],
  fullList: ['完整名单', '完整名單', 'Full list'],
  sort: {
    label: ['排序', '排序', 'Sort by'],
    prominence: ['知名度', '知名度', 'Prominence'],
    year: ['年代', '年代', 'Year'],
    name: ['姓名', '姓名', 'Name'],
  },
  empty: {
    title: ['这个组合还没有人', '這個組合還沒有人', 'No one in this combination'],
    message: [
      '放宽一个条件，再找找看。',
      '放寬一個條件，再找找看。',
      'Widen one of the two choices and look again.',
    ],
    clearField: ['不限领域', '不限領域', 'Show all fields'],
    clearFilter: ['查看所有人物', '查看所有人物', 'Show everyone'],
  },
  collections: {
    title: ['专题', '專題', 'Collections'],
    showAll: ['全部 {{count}} 个', '全部 {{count}} 個', 'See all {{count}}'],
  },
  events: {
    title: ['大事记', '大事記', 'Great events'],
    china: ['中国大事', '中國大事', 'Events in China'],
    world: ['世界大事', '世界大事', 'World events'],
    count: ['{{count}} 件', '{{count}} 件', { one: '1 event', other: '{{count}} events' }],
    ages: {
      ancient: ['古代', '古代', 'Antiquity'],
      medieval: ['中世纪', '中世紀', 'The Middle Ages'],
      earlyModern: ['近代早期', '近代早期', 'The Early Modern Age'],
      modern: ['近现代', '近現代', 'The Modern Age'],
    },
  },
};
