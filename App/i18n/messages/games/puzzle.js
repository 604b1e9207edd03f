export const puzzle = {
  clueMarks: ['一二三四', '一二三四', '1234'],
  revealClue: ['再看一条线索', '再看一條線索', 'Show another clue'],
  lockedClue: ['线索{{mark}}', '線索{{mark}}', 'Clue {{mark}}'],
  currentValue: ['现在答对得 {{count}} 分', '現在答對得 {{count}} 分', 'A right answer now scores {{count}}'],
  emptySlot: ['第 {{number}} 个字，空', '第 {{number}} 個字，空', 'Character {{number}}, empty'],
  takeBack: ['取回“{{character}}”', '取回「{{character}}」', 'Take back {{character}}'],
  wrongAnswer: ['不对，再看看新线索', '不對，再看看新線索', 'Not that one. Here is another clue.'],
  giveUp: {
    action: ['放弃这一题', '放棄這一題', 'Give up'],
    title: ['直接看答案？', '直接看答案？', 'See the answer?'],
    message: [
      '这一题记 0 分，不能重答。',
      '這一題記 0 分，不能重答。',
      'This one scores 0 and cannot be retried.',
    ],
    confirm: ['看答案', '看答案', 'Show the answer'],
  },
  verdicts: {
    4: ['一语中的', '一語中的', 'On the first clue!'],
    3: ['慧眼识人', '慧眼識人', 'Sharp eye!'],
    2: ['水落石出', '水落石出', 'Well reasoned!'],
    1: ['柳暗花明', '柳暗花明', 'Just in time!'],
    0: ['原来是这位', '原來是這位', 'The answer was'],
  },
  openFigure: ['查看人物', '查看人物', 'Read their story'],
};
