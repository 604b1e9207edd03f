export const timeline = {
  search: ['搜索', '搜尋', 'Search'],
  civilizationLabel: ['文明', '文明', 'Civilization'],
  bandsAreReference: [
    '色带为中国朝代，仅作对照',
    '色帶為中國朝代，僅作對照',
    'The bands show Chinese periods, for reference',
  ],
  zoomIn: ['放大', '放大', 'Zoom in'],
  zoomOut: ['缩小', '縮小', 'Zoom out'],
  zoomLevel: ['{{count}}年', '{{count}}年', '{{count}} yr'],
  yearsPerRow: [
    '每行 {{count}} 年',
    '每列 {{count}} 年',
    { one: '1 year a row', other: '{{count}} years a row' },
  ],
  choosePeriod: ['跳到朝代', '跳到朝代', 'Jump to a period'],
  choosePeriodFrom: ['{{names}}，跳到其他朝代', '{{names}}，跳到其他朝代', '{{names}}. Jump to a period'],
  moreFigures: [
    '{{range}}，另有 {{count}} 人',
    '{{range}}，另有 {{count}} 人',
    '{{count}} more in {{range}}',
  ],
  yearSlider: ['年份滑块', '年份滑桿', 'Year slider'],
  enterYear: ['输入年份', '輸入年份', 'Enter a year'],
  rangeNote: [
    '生于这些年，或推定生于这些年的人',
    '生於這些年，或推定生於這些年的人',
    'Born, or estimated to be born, in these years',
  ],
  end: {
    title: ['千秋至此', '千秋至此', 'The record ends here'],
    message: [
      '收录止于 1949 年。人物排在出生的那一年，所以最后几十年人很少。',
      '收錄止於 1949 年。人物排在出生的那一年，所以最後幾十年人很少。',
      'Coverage stops in 1949. Figures sit at their birth, so the last decades hold few of them.',
    ],
  },
  era: {
    modeLabel: ['显示范围', '顯示範圍', 'Figures to show'],
    nearby: ['前后 25 年', '前後 25 年', 'Within 25 years'],
    alive: ['这一年在世', '這一年在世', 'Alive in this year'],
    empty: ['这些年没有留下名字', '這些年沒有留下名字', 'No names survive from these years'],
    nearestRecord: ['去最近的记录', '去最近的紀錄', 'Go to the nearest record'],
  },
  yearSheet: {
    title: ['前往某一年', '前往某一年', 'Go to a year'],
    field: ['年份', '年份', 'Year'],
    placeholder: ['750 或 前221', '750 或 前221', '750 or 221 BCE'],
    previous: ['前一年', '前一年', 'Previous year'],
    next: ['后一年', '後一年', 'Next year'],
    submit: ['前往', '前往', 'Go'],
    errors: {
      empty: [
        '请输入年份，如 750 或 前221。',
        '請輸入年份，如 750 或 前221。',
        'Enter a year, such as 750 or 221 BCE.',
      ],
      notAYear: [
        '这不是年份。试试 750 或 前221。',
        '這不是年份。試試 750 或 前221。',
        'That is not a year. Try 750 or 221 BCE.',
      ],
      yearZero: [
        '没有公元 0 年：前1年之后就是公元1年。',
        '沒有公元 0 年：前1年之後就是公元1年。',
        'There is no year 0: 1 BCE is followed by 1 CE.',
      ],
      outOfRange: [
        '时间轴从{{first}}到{{last}}。',
        '時間軸從{{first}}到{{last}}。',
        'The timeline runs from {{first}} to {{last}}.',
      ],
    },
  },
};
