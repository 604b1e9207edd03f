import fc from 'fast-check';
import { breakAtClauses } from './breakAtClauses.js';

test('a text that fits stays on one line', () => {
  expect(breakAtClauses('诗仙，盛唐的诗人。', 16)).toBe('诗仙，盛唐的诗人。');
});

test('a longer text breaks after a clause', () => {
  expect(breakAtClauses('隆中定三分，为蜀汉鞠躬尽瘁的丞相。', 16)).toBe(
    '隆中定三分，\n为蜀汉鞠躬尽瘁的丞相。',
  );
});

test('a closing quotation mark stays with its clause', () => {
  expect(breakAtClauses('他说“不可。”众人从之。', 8)).toBe('他说“不可。”\n众人从之。');
});

test('no character is lost or reordered', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'李白诗，。；”a ') });
  fc.assert(
    fc.property(texts, fc.integer({ min: 1, max: 20 }), (text, maxLineLength) => {
      expect(breakAtClauses(text, maxLineLength).replaceAll('\n', '')).toBe(text);
    }),
    { seed: 5 },
  );
});
