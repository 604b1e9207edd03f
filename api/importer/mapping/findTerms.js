const splitWords = text => text.toLowerCase().match(/[\p{L}']+/gu) ?? [];
const MAX_TERM_WORD_COUNT = 7;

/** Returns the form under which a label or a term is looked up: lowercase words without punctuation. */
export const toTermKey = text => splitWords(text).join(' ');

/**
 * Returns the values of the terms that occur in `text` as whole words, in text order. The longest term wins, so
 * "queen consort" hides "queen". The keys of `valuesByTermKey` come from `toTermKey`.
 */
export function findTerms(text, valuesByTermKey) {
  const words = splitWords(text ?? '');
  const values = [];
  let startIndex = 0;
  while (startIndex < words.length) {
    const termWords = words.slice(startIndex, startIndex + MAX_TERM_WORD_COUNT);
    while (termWords.length > 0 && !valuesByTermKey.has(termWords.join(' '))) termWords.pop();
    if (termWords.length > 0) values.push(valuesByTermKey.get(termWords.join(' ')));
    startIndex += Math.max(termWords.length, 1);
  }
  return values;
}
