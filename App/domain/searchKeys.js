// Text folding for search. The build folds names into keys and the app folds queries with the same function.
import traditionalToSimplified from 'opencc-js/dict/TSCharacters';

/** Longest accepted query, in code points. */
export const MAX_QUERY_LENGTH = 40;

// Variants that OpenCC keeps apart, and Latin letters that Unicode does not decompose.
const VARIANTS =
  '锺 钟|甯 宁|徳 德|徵 征|著 着|祕 秘|昇 升|喆 哲|淩 凌|濬 浚|璿 璇|邨 村|钜 巨|麋 糜|祩 袾|ß ss|æ ae|œ oe|ø o|ł l|đ d|ð d|þ th|ı i';
const UNSEARCHABLE_CHARACTERS = /[^\p{L}\p{N}]|[ʻʼʾʿ]/gu;

const parseDictionary = dictionary => dictionary.split('|').map(entry => entry.split(' '));

let replacements;
const foldedCharacters = new Map();

function replaceVariant(character) {
  replacements ??= new Map([...parseDictionary(traditionalToSimplified), ...parseDictionary(VARIANTS)]);
  const replacement = replacements.get(character) ?? character;
  return replacement === character ? character : replaceVariant(replacement);
}

function foldCharacter(character) {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const baseCharacters = character.normalize('NFKD').toLowerCase().replace(UNSEARCHABLE_CHARACTERS, '');
    folded = Array.from(baseCharacters, replaceVariant).join('');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/**
 * Removes case, width, diacritics, whitespace and punctuation, and maps traditional characters to simplified ones.
 * It folds one code point at a time, because phrase conversion gives a name and its substring different keys.
 */
export function foldText(text) {
  let key = '';
  for (const character of text) key += foldCharacter(character);
  return key;
}

export const containsHan = text => /[\u3400-\u9fff\u{20000}-\u{323af}]/u.test(text);

/** Maps the range `keyStart` to `keyEnd` of `foldText(text)` back to UTF-16 offsets in `text`. */
export function getSourceRange(text, keyStart, keyEnd) {
  const range = { start: 0, end: 0 };
  let keyOffset = 0;
  for (const character of text) {
    if (keyOffset >= keyEnd) break;
    if (keyOffset <= keyStart) range.start = range.end;
    keyOffset += foldCharacter(character).length;
    range.end += character.length;
  }
  return range;
}

/** Returns the offsets in `foldText(text)` at which a match may start: each Chinese character and each word. */
export function listMatchOffsets(text) {
  const offsets = [];
  let keyOffset = 0;
  let isWordStart = true;
  for (const character of text) {
    const { length } = foldCharacter(character);
    const isHan = containsHan(character);
    if (length > 0 && (isWordStart || isHan)) offsets.push(keyOffset);
    isWordStart = length === 0 || isHan;
    keyOffset += length;
  }
  return offsets;
}

/** Returns the inclusive bounds of the keys that start with `queryKey`. No key holds the last code point. */
export const getKeyRange = queryKey => [queryKey, `${queryKey}\u{10ffff}`];
