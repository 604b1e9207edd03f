export const LANGUAGES = ['zh-Hans', 'zh-Hant', 'en'];

/** Returns the first supported language among the device's BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags) {
  const tag = languageTags.find(candidate => /^(zh|en)\b/i.test(candidate));
  if (!tag || /^en/i.test(tag)) return 'en';
  return /^zh-(Hant|TW|HK|MO)\b/i.test(tag) ? 'zh-Hant' : 'zh-Hans';
}
