import { createI18n } from './createI18n.js';
import { MESSAGES } from './messages.js';

function listLeaves(messages, path = '') {
  return Object.entries(messages).flatMap(([key, message]) =>
    Array.isArray(message) ? [{ path: path + key, message }] : listLeaves(message, `${path}${key}.`),
  );
}

test('every message has text in all three languages', () => {
  const incomplete = listLeaves(MESSAGES).filter(({ message }) => message.filter(Boolean).length !== 3);
  expect(incomplete.map(leaf => leaf.path)).toEqual([]);
});

test.each([
  ['en', 1, '1 figure'],
  ['en', 1200, '1,200 figures'],
  ['zh-Hant', 1, '1 人'],
])('in %s, a count of %i reads "%s"', (language, count, expected) => {
  expect(createI18n(language).t('figureCount', { count })).toBe(expected);
});
