import { pinyin, polyphonic } from 'pinyin-pro';
import { formatPinyin, getSurname, removeQualifier } from '../../../App/domain/chineseNames.js';
import { containsHan, foldText } from '../../../App/domain/searchKeys.js';

const NAME_PART_SEPARATOR = /[^\p{L}\p{N}]+/u;

/** Returns the readings of `characters` that spell the folded `spelling`, or null when none do. */
function findReadings(characters, preferredReadings, spelling) {
  if (characters.length === 0) return spelling === '' ? [] : null;
  for (const reading of [preferredReadings[0], ...polyphonic(characters[0], { type: 'array' })[0]]) {
    const key = foldText(reading);
    const rest =
      spelling.startsWith(key) &&
      findReadings(characters.slice(1), preferredReadings.slice(1), spelling.slice(key.length));
    if (rest) return [reading, ...rest];
  }
  return null;
}

/** Returns how many syllables make the first word of a Chinese name: its surname, or half of a title (寿阳公主). */
function getFirstWordLength(name) {
  const characterCount = [...name].length;
  return characterCount > 3 ? 2 : [...getSurname(name)].length;
}

/**
 * Returns the stored pinyin of `name` ("zhū-gě liàng"). Where `englishName` is a romanization, it selects among the
 * readings of a character (刘禅, Liu Shan).
 */
export function getPinyin(name, { isChinese, englishName }) {
  const parts = removeQualifier(name).split(NAME_PART_SEPARATOR).filter(Boolean);
  const words = parts.flatMap((part, partIndex) => {
    if (!containsHan(part)) return [[part]];
    const hasSurname = isChinese && partIndex === 0;
    let syllables = pinyin(part, { type: 'array', toneSandhi: false, surname: hasSurname ? 'head' : 'off' });
    if (!isChinese || parts.length > 1) return [syllables];
    if (englishName) syllables = findReadings([...part], syllables, foldText(englishName)) ?? syllables;
    const firstWordLength = getFirstWordLength(part);
    return [syllables.slice(0, firstWordLength), syllables.slice(firstWordLength)];
  });
  return words
    .filter(syllables => syllables.length > 0)
    .map(syllables => syllables.join('-'))
    .join(' ');
}

/** Returns stored pinyin as an English name: capitalized, without tone marks, with ü. */
export function romanize(storedPinyin) {
  return formatPinyin(storedPinyin)
    .normalize('NFD')
    .replace(/[\u0300\u0301\u0304\u030c]/g, '')
    .normalize('NFC');
}
