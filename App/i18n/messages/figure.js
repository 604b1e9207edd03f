export const figure = {
  highlights: ['高光事迹', '高光事蹟', 'Highlights'],
  facts: ['名号与身份', '名號與身分', 'Names and offices'],
  offices: ['官职', '官職', 'offices'],
  polity: ['政权', '政權', 'polity'],
  estimate: {
    unknownDates: [
      '生卒年不详。时间轴按其活动年代，推定在{{year}}。',
      '生卒年不詳。時間軸按其活動年代，推定在{{year}}。',
      'Birth and death are unknown. The timeline puts this figure at {{year}}, estimated from the years of known activity.',
    ],
    unknownBirth: [
      '生年不详。时间轴上排在卒前 60 年，即{{year}}。',
      '生年不詳。時間軸上排在卒前 60 年，即{{year}}。',
      'The birth year is unknown. The timeline puts this figure 60 years before the death, at {{year}}.',
    ],
    unknownDeath: [
      '卒年不详，在世年份按 60 岁推定。',
      '卒年不詳，在世年份按 60 歲推定。',
      'The death year is unknown, so a life of 60 years is assumed.',
    ],
    approximateDates: [
      '史料对生卒年没有确切记载，这里是约数。',
      '史料對生卒年沒有確切記載，這裡是約數。',
      'The sources do not settle these years, so they are approximate.',
    ],
  },
  contemporaries: {
    title: ['同时代的人', '同時代的人', 'Contemporaries'],
    empty: ['这一时期没有其他记录。', '這一時期沒有其他紀錄。', 'No one else is recorded in these years.'],
    older: ['长{{count}}岁', '長{{count}}歲', '{{count}} yr older'],
    younger: ['小{{count}}岁', '小{{count}}歲', '{{count}} yr younger'],
    sameAge: ['同岁', '同歲', 'same age'],
  },
  source: {
    catalog: [
      '本页文字由 AI 模型撰写，并对照开放数据核查。',
      '本頁文字由 AI 模型撰寫，並對照開放資料核查。',
      'This page is model-written and checked against open data.',
    ],
    imported: [
      '资料来源：{{name}}（{{license}}）',
      '資料來源：{{name}}（{{license}}）',
      'Source: {{name}} ({{license}}).',
    ],
    open: ['查看来源 ›', '查看來源 ›', 'Open the source ›'],
  },
};
