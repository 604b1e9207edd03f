import { resolveLanguage } from './languages.js';

test.each([
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['fr-FR', 'zh-Hant-HK'], 'zh-Hant'],
  [['en-GB', 'zh-CN'], 'en'],
  [['de-DE'], 'en'],
])('resolves the device languages %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});
