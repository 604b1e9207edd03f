export const party = {
  title: ['群英会', '群英會', 'Party Quiz'],
  tagline: [
    '一台设备轮流猜，看谁最识古人。',
    '一台裝置輪流猜，看誰最識古人。',
    'Pass one device around and guess for points.',
  ],
  rules: {
    1: [
      '每轮每人猜一位人物。同一轮难度相当，越往后越难。',
      '每輪每人猜一位人物。同一輪難度相當，越往後越難。',
      'Each player guesses one figure a round. A round’s figures are equally hard, and later rounds are harder.',
    ],
    2: [
      '第一条线索答对得 4 分；每多看一条或答错一次，少 1 分。',
      '第一條線索答對得 4 分；每多看一條或答錯一次，少 1 分。',
      'The first clue is worth 4 points. Each further clue or wrong answer costs one.',
    ],
    3: [
      '总分最高的人获胜，同分则并列。',
      '總分最高的人獲勝，同分則並列。',
      'The highest total wins. Equal totals share a place.',
    ],
  },
  rounds: ['轮数', '輪數', 'Rounds'],
  roundCount: ['{{count}} 轮', '{{count}} 輪', { one: '1 round', other: '{{count}} rounds' }],
  fewerRounds: ['减少一轮', '減少一輪', 'Fewer rounds'],
  moreRounds: ['增加一轮', '增加一輪', 'More rounds'],
  roundOf: [
    '第 {{round}} / {{roundCount}} 轮',
    '第 {{round}} / {{roundCount}} 輪',
    'Round {{round}} of {{roundCount}}',
  ],
  ready: ['准备好了', '準備好了', 'I’m ready'],
  afterResult: {
    handover: ['下一位', '下一位', 'Next player'],
    scoreboard: ['查看比分', '查看比分', 'See the scores'],
    podium: ['揭晓名次', '揭曉名次', 'See who won'],
  },
  scoreboard: ['当前比分', '目前比分', 'Scoreboard'],
  finalScores: ['最终名次', '最終名次', 'Results'],
  startRound: ['开始第 {{round}} 轮', '開始第 {{round}} 輪', 'Start round {{round}}'],
  standing: [
    '第 {{rank}} 名，{{name}}，{{points}}',
    '第 {{rank}} 名，{{name}}，{{points}}',
    'Rank {{rank}}, {{name}}, {{points}}',
  ],
  winner: ['{{names}} 夺魁', '{{names}} 奪魁', '{{names}} wins'],
  sharedWin: ['{{names}} 并列第一', '{{names}} 並列第一', '{{names}} share first place'],
  allTied: ['不分胜负', '不分勝負', 'It’s a draw'],
  tooFewFigures: {
    title: ['题目不够分', '題目不夠分', 'Not enough figures'],
    message: ['减少几位玩家或几轮再试。', '減少幾位玩家或幾輪再試。', 'Try fewer players or fewer rounds.'],
  },
};
