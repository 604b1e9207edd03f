import { fitWrappedText } from './textWidth.js';

const BOX = { width: 112, height: 36, maxFontSize: 14 };

test('a short name keeps the largest size', () => {
  expect(fitWrappedText('Li Bai', BOX).fontSize).toBe(14);
});

test('a name of three long words shrinks until three lines fit', () => {
  expect(fitWrappedText('Emperor Guangzong of Southern Song', BOX).lineCount).toBe(3);
});
