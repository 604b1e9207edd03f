export const history = {
  title: ['游戏记录', '遊戲紀錄', 'Game history'],
  gameCount: [
    '{{count, number}} 局',
    '{{count, number}} 局',
    { one: '1 game', other: '{{count, number}} games' },
  ],
  abandoned: ['中途退出', '中途離開', 'Abandoned'],
  you: ['你', '你', 'You'],
  levelCount: [
    '完成 {{count}} 关',
    '完成 {{count}} 關',
    { one: '1 level played', other: '{{count}} levels played' },
  ],
  deleteGame: ['删除 {{date}} 的{{title}}', '刪除 {{date}} 的{{title}}', 'Delete {{title}}, {{date}}'],
  delete: {
    title: ['删除这条记录？', '刪除這筆紀錄？', 'Delete this game?'],
    message: [
      '删除后无法恢复，闯关进度不受影响。',
      '刪除後無法復原，闖關進度不受影響。',
      'This cannot be undone. Your level progress is not affected.',
    ],
    confirm: ['删除', '刪除', 'Delete'],
  },
  empty: {
    title: ['还没有记录', '還沒有紀錄', 'No games yet'],
    message: [
      '每一局的比分都会留在这里。',
      '每一局的比分都會留在這裡。',
      'The scores of every game you play will be kept here.',
    ],
    action: ['去玩一局', '去玩一局', 'Choose a game'],
  },
};
