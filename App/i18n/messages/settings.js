export const settings = {
  language: ['语言与字形', '語言與字形', 'Language and script'],
  system: ['跟随系统', '跟隨系統', 'Match the device'],
  appearance: {
    title: ['外观', '外觀', 'Appearance'],
    light: ['浅色', '淺色', 'Light'],
    dark: ['深色', '深色', 'Dark'],
  },
  links: {
    GameHistory: ['游戏记录', '遊戲紀錄', 'Game history'],
    Credits: ['数据来源与许可', '資料來源與授權', 'Data credits and licences'],
    About: ['关于千秋', '關於千秋', 'About Qianqiu'],
  },
  data: {
    version: ['数据版本 {{version}}', '資料版本 {{version}}', 'Data version {{version}}'],
    neverChecked: ['还没有检查过更新', '還沒有檢查過更新', 'Not checked for updates yet'],
    lastChecked: [
      '上次检查：{{date, datetime(dateStyle: long)}}',
      '上次檢查：{{date, datetime(dateStyle: long)}}',
      'Last checked {{date, datetime(dateStyle: long)}}',
    ],
    number: ['{{value, number}}', '{{value, number}}', '{{value, number}}'],
    figureCount: ['人物', '人物', 'Figures'],
    relationCount: ['关系', '關係', 'Relations'],
    eventCount: ['事件', '事件', 'Events'],
  },
  update: {
    check: ['检查更新', '檢查更新', 'Check for updates'],
    checking: ['正在检查…', '正在檢查…', 'Checking…'],
    upToDate: ['已是最新数据', '已是最新資料', 'Your data is up to date'],
    updated: ['已更新到版本 {{version}}', '已更新到版本 {{version}}', 'Updated to version {{version}}'],
    failed: [
      '更新没有完成，仍在使用版本 {{version}}',
      '更新沒有完成，仍在使用版本 {{version}}',
      'The update failed. You still have version {{version}}.',
    ],
    appUpdateRequired: [
      '新数据需要先更新应用',
      '新資料需要先更新應用程式',
      'The new data needs a newer version of the app',
    ],
    addedFigureCount: [
      '新增 {{count}} 人',
      '新增 {{count}} 人',
      { one: '1 new figure', other: '{{count}} new figures' },
    ],
    updatedFigureCount: [
      '修订 {{count}} 人',
      '修訂 {{count}} 人',
      { one: '1 figure revised', other: '{{count}} figures revised' },
    ],
    removedFigureCount: [
      '移除 {{count}} 人',
      '移除 {{count}} 人',
      { one: '1 figure removed', other: '{{count}} figures removed' },
    ],
    changedEventCount: [
      '变更 {{count}} 个事件',
      '變更 {{count}} 個事件',
      { one: '1 event changed', other: '{{count}} events changed' },
    ],
  },
  about: {
    tagline: [
      '古今中外，同在一条时间轴上。',
      '古今中外，同在一條時間軸上。',
      'China and the world, on one timeline.',
    ],
    version: ['版本 {{version}}', '版本 {{version}}', 'Version {{version}}'],
    privacy: {
      title: ['不注册，不收集', '不註冊，不蒐集', 'No account, no tracking'],
      text: [
        '千秋不收集个人数据。游戏记录和设置都保存在你的设备上，相册权限只用来保存海报。',
        '千秋不蒐集個人資料。遊戲紀錄和設定都儲存在你的裝置上，相簿權限只用來儲存海報。',
        'Qianqiu collects no personal data. Your games and settings are stored on your device, and photo access is used only to save posters.',
      ],
    },
    offline: {
      title: ['离线可用', '離線可用', 'It works offline'],
      text: [
        '只有检查更新、购买和下载画风时才联网。',
        '只有檢查更新、購買和下載畫風時才連網。',
        'It goes online only when you check for updates, or buy or download a style.',
      ],
    },
    text: {
      title: ['文字由 AI 模型撰写', '文字由 AI 模型撰寫', 'The text is model-written'],
      text: [
        '人物事迹、事件和线索由模型撰写，并对照开放数据核查，仍可能有误。引用前请查对原始文献。',
        '人物事蹟、事件和線索由模型撰寫，並對照開放資料核查，仍可能有誤。引用前請查對原始文獻。',
        'Deeds, events and clues are written by an AI model and checked against open data. Errors remain possible, so consult the sources before you cite them.',
      ],
    },
    portraits: {
      title: ['插画不是真容', '插畫不是真容', 'Illustrations are not likenesses'],
      text: [
        'AI 插画参照时代衣冠绘成，面容出于想象。传世画像另行标出作者与许可。',
        'AI 插畫參照時代衣冠繪成，面容出於想像。傳世畫像另行標出作者與授權。',
        'The AI illustrations follow the dress of each period, but the faces are imagined. Historical portraits appear separately, with their author and licence.',
      ],
    },
  },
  credits: {
    catalog: [
      '主要人物、关系、事件和线索由 AI 模型撰写，并对照开放数据核查。导入的人物和传世画像在各自的页面上注明来源。',
      '主要人物、關係、事件和線索由 AI 模型撰寫，並對照開放資料核查。匯入的人物和傳世畫像在各自的頁面上註明來源。',
      'The main figures, relations, events and clues are model-written and checked against open data. Imported figures and historical portraits name their source on their own pages.',
    ],
    data: ['开放数据', '開放資料', 'Open data'],
    font: ['字体', '字型', 'Typeface'],
    libraries: ['开源软件', '開源軟體', 'Open-source software'],
  },
};
