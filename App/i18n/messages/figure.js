export const figure = {
  highlights: ['高光事迹', '高光事蹟', 'Highlights'],
  facts: ['名号与身份', '名號與身分', 'Names and offices'],
  offices: ['官职', '官職', 'offices'],
  polity: ['政权', '政權', 'polity'],
  events: ['亲历事件', '親歷事件', 'Events'],
  estimatedAge: ['约 {{count}} 岁', '約 {{count}} 歲', 'Age c. {{count}}'],
  sharePoster: ['分享海报', '分享海報', 'Share poster'],
  listSeparator: ['、', '、', ', '],
  breadcrumb: {
    label: ['漫游路径', '漫遊路徑', 'Breadcrumb'],
    stepCount: ['{{count}} 步', '{{count}} 步', '{{count}} steps'],
    returnTo: ['回到{{name}}', '回到{{name}}', 'Back to {{name}}'],
  },
  relations: {
    title: ['人物关系', '人物關係', 'Relations'],
    types: {
      kin: ['亲属', '親屬', 'Kin'],
      ruler_minister: ['君臣', '君臣', 'Ruler and minister'],
      teacher_friend: ['师友', '師友', 'Teachers and friends'],
    },
    showMore: [
      '显示更多（还有 {{count}} 位）',
      '顯示更多（還有 {{count}} 位）',
      'Show more ({{count}} left)',
    ],
    empty: ['暂无关系记录', '尚無關係紀錄', 'No recorded relations'],
    emptyHint: [
      '不妨从同时代的人接着看。',
      '不妨從同時代的人接著看。',
      'Carry on with the contemporaries below.',
    ],
  },
  briefRecord: {
    title: ['记载简略', '記載簡略', 'A brief record'],
    text: ['这条记录没有收录：{{items}}。', '這筆紀錄沒有收錄：{{items}}。', 'Not in this entry: {{items}}.'],
    items: {
      birth: ['生年', '生年', 'birth year'],
      death: ['卒年', '卒年', 'death year'],
      otherNames: ['字号别名', '字號別名', 'other names'],
      highlights: ['生平事迹', '生平事蹟', 'notable deeds'],
    },
  },
  likeness: {
    title: ['历史图像', '歷史圖像', 'Historical likeness'],
    description: ['{{name}}的历史图像', '{{name}}的歷史圖像', 'Historical likeness of {{name}}'],
    note: [
      '取自开放的图像档案，并非本应用的插画。古人的画像多为后世所作。',
      '取自開放的圖像典藏，並非本 App 的插畫。古人的畫像多為後世所作。',
      'From an open archive, not one of our illustrations. Many likenesses were made long after the life.',
    ],
    credit: [
      '作者：{{author}}\n许可：{{license}}',
      '作者：{{author}}\n授權：{{license}}',
      'Author: {{author}}\nLicence: {{license}}',
    ],
    unknownAuthor: ['未注明', '未註明', 'not stated'],
  },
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
    showEra: ['查看{{year}}前后的人物', '查看{{year}}前後的人物', 'See everyone around {{year}}'],
    approximateGap: ['约{{gap}}', '約{{gap}}', 'about {{gap}}'],
    estimatedYears: ['年代推定', '年代推定', 'years est.'],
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
    openFailed: ['没能打开链接', '沒能開啟連結', 'Could not open the link'],
    open: ['查看来源 ›', '查看來源 ›', 'Open the source ›'],
  },
};
