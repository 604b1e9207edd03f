export const density = {
  button: ['存世记录', '存世紀錄', 'Records survive'],
  title: ['关于这条曲线', '關於這條曲線', 'About the curve'],
  headline: ['它画的是存世记录的多少', '它畫的是存世紀錄的多少', 'It shows how many records survive'],
  introduction: [
    '不是人口多少，也不是人物轻重。每一段，数的是十年间留下名字的人。',
    '不是人口多少，也不是人物輕重。每一段，數的是十年間留下名字的人。',
    'Not population, and not importance. Each step counts the figures of one decade.',
  ],
  chartLabel: ['每十年的人物数', '每十年的人物數', 'Figures per decade'],
  summary: [
    '{{span}}，共 {{figureCount, number}} 人。最多的十年是 {{fullestRange}}，有 {{fullestCount, number}} 人。',
    '{{span}}，共 {{figureCount, number}} 人。最多的十年是 {{fullestRange}}，有 {{fullestCount, number}} 人。',
    '{{figureCount, number}} figures span {{span}}. The fullest decade is {{fullestRange}}, with {{fullestCount, number}}.',
  ],
  readDecade: ['{{range}}的人物数', '{{range}}的人物數', 'Count for {{range}}'],
  seeFigures: [
    '查看 {{count, number}} 人 ›',
    '查看 {{count, number}} 人 ›',
    { one: 'See 1 figure ›', other: 'See {{count, number}} figures ›' },
  ],
  noRecords: ['没有记录', '沒有紀錄', 'No records'],
  census: {
    title: ['人口与名字', '人口與名字', 'People and names'],
    populationTitle: ['中国在册人口', '中國在冊人口', 'Census population of China'],
    figuresTitle: ['同一个十年的中国人物', '同一個十年的中國人物', 'Chinese figures of the same decade'],
    population: ['{{tenThousands}} 万', '{{tenThousands}} 萬', '{{millions}} million'],
  },
  causes: {
    title: ['曲线为何起伏', '曲線為何起伏', 'Why it rises and falls'],
    written: {
      title: ['有人写，也有人存', '有人寫，也有人存', 'What was written, and what was kept'],
      text: [
        '正史、科举名录、墓志和方志对各个时代详略不一。印刷让文字流传，战火让它散佚。',
        '正史、科舉名錄、墓誌和方志對各個時代詳略不一。印刷讓文字流傳，戰火讓它散佚。',
        'Official histories, examination lists and epitaphs cover some ages far better than others. Printing preserved names; war and fire erased them.',
      ],
    },
    missing: {
      title: ['谁不在其中', '誰不在其中', 'Who is missing'],
      text: [
        '这些人物中，记为女性的占 {{femaleShare}}，性别未记的占 {{unknownGenderShare}}。绝大多数农人、工匠和士兵从未被写下名字。',
        '這些人物中，記為女性的占 {{femaleShare}}，性別未記的占 {{unknownGenderShare}}。絕大多數農人、工匠和士兵從未被寫下名字。',
        '{{femaleShare}} of these figures are recorded as women, and {{unknownGenderShare}} have no recorded gender. Most farmers, artisans and soldiers were never written down.',
      ],
    },
    ending: {
      title: ['末尾为何下落', '末尾為何下落', 'Why it drops at the end'],
      text: [
        '人物排在出生的那一年，而收录止于 1949 年。此前不久出生的人，那时还没有成名。',
        '人物排在出生的那一年，而收錄止於 1949 年。此前不久出生的人，那時還沒有成名。',
        'Figures sit at their birth, and coverage stops in 1949. People born shortly before then had not yet made a name.',
      ],
    },
  },
  reading: {
    title: ['怎样读它', '怎樣讀它', 'How to read it'],
    scale: {
      title: ['高度按立方根绘制', '高度按立方根繪製', 'The scale is a cube root'],
      text: [
        '高一倍，是八倍的人数，这样记录少的年代也看得清。曲线经过平滑，前1000年以前的横轴有压缩；点按曲线读到的是实际人数。',
        '高一倍，是八倍的人數，這樣紀錄少的年代也看得清。曲線經過平滑，前1000年以前的橫軸有壓縮；點按曲線讀到的是實際人數。',
        'Twice the height means eight times the figures, which keeps sparse ages readable. The curve is smoothed, and the chart compresses the years before 1000 BCE. Touch it for a decade’s true count.',
      ],
    },
    estimates: {
      title: ['有些年份是推定的', '有些年份是推定的', 'Some dates are estimates'],
      text: [
        '{{estimatedShare}} 的人物生卒年不确切或不完整，卡片用虚线框和“约”标出。只知卒年的排在卒前 60 年，生卒都不详的按活动年代推定。',
        '{{estimatedShare}} 的人物生卒年不確切或不完整，卡片用虛線框和「約」標出。只知卒年的排在卒前 60 年，生卒都不詳的按活動年代推定。',
        '{{estimatedShare}} of these figures have uncertain or missing dates. Their cards are dashed and say “est.” With no birth year, a figure sits 60 years before the death, or near the years of known activity.',
      ],
    },
    selection: {
      title: ['这是一份选录', '這是一份選錄', 'It counts a selection'],
      text: [
        '曲线数的是本应用收录的 {{figureCount, number}} 人，不是全部存世记录。取舍不同，起伏也会不同。',
        '曲線數的是本應用程式收錄的 {{figureCount, number}} 人，不是全部存世紀錄。取捨不同，起伏也會不同。',
        'The curve counts this app’s {{figureCount, number}} records, not everything that survives. Another selection would rise and fall differently.',
      ],
    },
  },
};
