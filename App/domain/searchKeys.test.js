import fc from 'fast-check';
import { foldText, getSourceRange, listMatchOffsets } from './searchKeys.js';

const SEED = { seed: 1 };
const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'諸葛亮乾𫖯· Aüß%７') }),
);

test.each([
  ['諸葛亮', '诸葛亮'],
  [' 诸葛·亮 ', '诸葛亮'],
  ['徳', '德'],
  ['Zhūgě Liàng', 'zhugeliang'],
  ['Ｌü Bu', 'lubu'],
  ['Skłodowska', 'sklodowska'],
  ['%_\'"\\', ''],
])('foldText(%j) is %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('folding a folded text changes nothing', () => {
  fc.assert(
    fc.property(anyText, text => foldText(foldText(text)) === foldText(text)),
    SEED,
  );
});

test('the key of a concatenation is the concatenation of the keys', () => {
  fc.assert(
    fc.property(
      anyText,
      anyText,
      (first, second) => foldText(first + second) === foldText(first) + foldText(second),
    ),
    SEED,
  );
});

test('a match may start at each Chinese character and each word', () => {
  expect([listMatchOffsets('诸葛·亮'), listMatchOffsets('Joan of Arc')]).toEqual([
    [0, 1, 2],
    [0, 4, 6],
  ]);
});

test('the source range of a key suffix folds back to that suffix', () => {
  fc.assert(
    fc.property(anyText, text => {
      const key = foldText(text);
      for (const offset of listMatchOffsets(text)) {
        const { start, end } = getSourceRange(text, offset, key.length);
        expect(foldText(text.slice(start, end))).toBe(key.slice(offset));
      }
    }),
    SEED,
  );
});
