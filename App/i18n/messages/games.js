import { history } from './games/history.js';
import { party } from './games/party.js';
import { puzzle } from './games/puzzle.js';
import { solo } from './games/solo.js';
import { undercover } from './games/undercover.js';

export const games = {
  history,
  party,
  puzzle,
  solo,
  undercover,
  play: ['开始', '開始', 'Play'],
  resume: ['继续', '繼續', 'Continue'],
  playMode: ['开始{{title}}', '開始{{title}}', 'Play {{title}}'],
  rules: ['玩法', '玩法', 'Rules'],
  rulesOf: ['{{title}}的玩法', '{{title}}的玩法', '{{title}} rules'],
  lastGame: ['上一局：{{result}}', '上一局：{{result}}', 'Last game: {{result}}'],
  notPlayed: ['还没玩过，约上朋友来一局', '還沒玩過，約朋友來一局', 'Not played yet. Gather some friends.'],
  points: ['{{count, number}} 分', '{{count, number}} 分', { one: '1 pt', other: '{{count, number}} pts' }],
  listSeparator: ['、', '、', ', '],
  round: ['第 {{round}} 轮', '第 {{round}} 輪', 'Round {{round}}'],
  handTo: ['请把设备交给', '請把裝置交給', 'Pass the device to'],
  rematch: ['再来一局', '再來一局', 'Rematch'],
  changePlayers: ['调整玩家', '調整玩家', 'Change players'],
  leave: ['退出游戏', '離開遊戲', 'Leave the game'],
  quit: {
    title: ['退出这一局？', '要離開這一局嗎？', 'Quit this game?'],
    message: [
      '这一局无法继续，会在游戏记录里标为“中途退出”。',
      '這一局無法繼續，會在遊戲紀錄裡標為「中途離開」。',
      'It cannot be resumed, and will show in your history as abandoned.',
    ],
    confirm: ['退出', '離開', 'Quit'],
    cancel: ['接着玩', '繼續玩', 'Keep playing'],
  },
  setup: {
    players: ['玩家', '玩家', 'Players'],
    playerRange: ['{{min}}–{{max}} 人', '{{min}}–{{max}} 人', '{{min}}–{{max}} players'],
    seatMarks: ['甲乙丙丁戊己庚辛壬癸', '甲乙丙丁戊己庚辛壬癸', 'ABCDEFGHIJ'],
    defaultName: ['玩家{{mark}}', '玩家{{mark}}', 'Player {{mark}}'],
    nameLabel: ['第 {{number}} 位玩家的名字', '第 {{number}} 位玩家的名字', 'Name of player {{number}}'],
    namePlaceholder: ['名字', '名字', 'Name'],
    addPlayer: ['添加玩家', '新增玩家', 'Add a player'],
    removePlayer: ['移除第 {{number}} 位玩家', '移除第 {{number}} 位玩家', 'Remove player {{number}}'],
    start: ['开始游戏', '開始遊戲', 'Start the game'],
    errors: {
      empty: ['请填写名字。', '請填寫名字。', 'Enter a name.'],
      tooLong: [
        '名字最多 {{limit}} 个字。',
        '名字最多 {{limit}} 個字。',
        'Use at most {{limit}} characters.',
      ],
      duplicate: ['这个名字有人用了。', '這個名字有人用了。', 'Another player has this name.'],
    },
  },
};
