export const solo = {
  title: ['猜人闯关', '猜人闖關', 'Who Am I?'],
  playerRange: ['单人', '單人', 'Solo'],
  tagline: [
    '四条线索，十八个字，拼出我是谁。',
    '四條線索，十八個字，拼出我是誰。',
    'Four clues, eighteen tiles. Spell the name.',
  ],
  rules: {
    1: [
      '读一条线索，从 18 个字里拼出人物的名字。点一下已选的字可以取回。',
      '讀一條線索，從 18 個字裡拼出人物的名字。點一下已選的字可以取回。',
      'Read a clue and spell the Chinese name from 18 tiles, each with its pinyin. Tap a placed tile to take it back.',
    ],
    2: [
      '只用一条线索答对得 4 分，每多看一条少 1 分。',
      '只用一條線索答對得 4 分，每多看一條少 1 分。',
      'A right answer on the first clue scores 4. Each further clue costs a point.',
    ],
    3: [
      '答错会翻开下一条线索；第四条仍答错，这一关记 0 分。',
      '答錯會翻開下一條線索；第四條仍答錯，這一關記 0 分。',
      'A wrong answer shows the next clue. A wrong answer on the fourth scores 0.',
    ],
  },
  level: ['第 {{level}} 关', '第 {{level}} 關', 'Level {{level}}'],
  progress: [
    '已过 {{finishedCount}} / {{levelCount}} 关',
    '已過 {{finishedCount}} / {{levelCount}} 關',
    '{{finishedCount}} of {{levelCount}} levels',
  ],
  nextLevel: ['下一关', '下一關', 'Next level'],
  seeEnding: ['查看总成绩', '查看總成績', 'See your final score'],
  levels: ['关卡', '關卡', 'Levels'],
  playLevel: ['挑战第 {{level}} 关', '挑戰第 {{level}} 關', 'Play level {{level}}'],
  lockedLevel: ['第 {{level}} 关，未解锁', '第 {{level}} 關，未解鎖', 'Level {{level}}, locked'],
  finishedLevel: [
    '第 {{level}} 关，{{name}}，{{points}}',
    '第 {{level}} 關，{{name}}，{{points}}',
    'Level {{level}}, {{name}}, {{points}}',
  ],
  quitMessage: [
    '总分和已翻开的线索都会保留，这一局会记为“中途退出”。',
    '總分和已翻開的線索都會保留，這一局會記為「中途離開」。',
    'Your score and the clues you have seen are kept. This game will show in your history as abandoned.',
  ],
  ending: {
    title: ['阅尽千秋', '閱盡千秋', 'You have met them all'],
    message: [
      '{{count}} 位人物，你都见过了。',
      '{{count}} 位人物，你都見過了。',
      'All {{count}} levels are behind you.',
    ],
    restart: ['从头再来', '從頭再來', 'Start over'],
    restartTitle: ['从第 1 关重来？', '從第 1 關重來？', 'Start again from level 1?'],
    restartMessage: [
      '各关得分和总分会清零，游戏记录保留。',
      '各關得分和總分會歸零，遊戲紀錄保留。',
      'Your level scores and total return to zero. Your game history is kept.',
    ],
    restartConfirm: ['清零并重来', '歸零並重來', 'Reset my score'],
  },
};
