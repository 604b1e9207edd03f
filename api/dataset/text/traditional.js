import { Converter } from 'opencc-js/cn2t';
import { CONTEXT_RULES, LATER_DYNASTY_PATTERN, NAME_CHARACTERS, PHRASES } from './traditionalOverrides.js';

/** Common words start with these characters, so a two-character name that does is too ambiguous to protect. */
const AMBIGUOUS_FIRST_CHARACTERS = '于后干里余游发面复征历台';

let openCcConverter;
const convertWithOpenCc = text => (openCcConverter ??= Converter({ from: 'cn', to: 'tw' }))(text);

/** Returns a function that overwrites, in a converted text, each span whose source is a key of `phrases`. */
function createPhraseCorrector(phrases) {
  const longestByPrefix = new Map();
  for (const phrase of phrases.keys()) {
    const characters = [...phrase];
    const prefix = characters[0] + characters[1];
    longestByPrefix.set(prefix, Math.max(characters.length, longestByPrefix.get(prefix) ?? 0));
  }
  return (source, converted) => {
    for (let index = 0; index < source.length - 1; index++) {
      for (let length = longestByPrefix.get(source[index] + source[index + 1]) ?? 0; length >= 2; length--) {
        const phrase = phrases.get(source.slice(index, index + length).join(''));
        if (!phrase) continue;
        const replacement = [...phrase];
        converted.splice(index, replacement.length, ...replacement);
        index += replacement.length - 1;
        break;
      }
    }
    return converted.join('');
  };
}

const CORNER_QUOTES = { '“': '「', '”': '」', '‘': '『', '’': '』' };

const correctFixedPhrases = createPhraseCorrector(PHRASES);

/** Converts the name of a person or a reign era. The result has as many code points as `name`. */
export function convertName(name) {
  const source = [...name];
  const converted = Array.from(
    convertWithOpenCc(name),
    (character, index) => NAME_CHARACTERS.get(source[index]) ?? character,
  );
  if (LATER_DYNASTY_PATTERN.test(name)) converted[0] = '後';
  return correctFixedPhrases(source, converted);
}

/**
 * Returns `convertText(text)`, in which names keep the form that `convertName` gives them.
 * `names` are protected wherever they occur; `minorNames` only where they cannot be part of a common word.
 */
export function createTextConverter({ names, minorNames = [] }) {
  const isUnambiguous = name => name.length > 2 || !AMBIGUOUS_FIRST_CHARACTERS.includes(name[0]);
  const protectedNames = [...names, ...minorNames.filter(isUnambiguous)].filter(name => {
    const characters = [...name];
    return characters.length > 1 && characters.some(character => NAME_CHARACTERS.has(character));
  });
  const correctPhrases = createPhraseCorrector(
    new Map([...protectedNames.map(name => [name, convertName(name)]), ...PHRASES]),
  );

  return function convertText(text) {
    const converted = Array.from(convertWithOpenCc(text), character => CORNER_QUOTES[character] ?? character);
    for (const [pattern, character] of CONTEXT_RULES) {
      for (const { index } of text.matchAll(pattern)) converted[[...text.slice(0, index)].length] = character;
    }
    return correctPhrases([...text], converted);
  };
}
