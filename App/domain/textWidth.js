const FIRST_FULL_WIDTH_CODE_POINT = 0x2e80;
const NARROW_CHARACTERS = " .,'ijlI-";
const WIDE_CHARACTERS = 'mwMW';

function getCharacterWidth(character) {
  if (character.codePointAt(0) >= FIRST_FULL_WIDTH_CODE_POINT || character === '·') return 1;
  if (NARROW_CHARACTERS.includes(character)) return 0.34;
  if (WIDE_CHARACTERS.includes(character)) return 1;
  return character >= 'A' && character <= 'Z' ? 0.76 : 0.62;
}

/** Estimates a text's width without measuring it, erring on the wide side, so that layouts stay pure functions. */
export function estimateTextWidth(text, fontSize) {
  let emCount = 0;
  for (const character of text) emCount += getCharacterWidth(character);
  return Math.ceil(emCount * fontSize);
}

/** Returns the largest size from `minFontSize` to `maxFontSize` at which `text` fits in `width`. */
export function fitFontSize(text, width, minFontSize, maxFontSize) {
  const fontSize = Math.floor((maxFontSize * width) / estimateTextWidth(text, maxFontSize));
  return Math.max(minFontSize, Math.min(maxFontSize, fontSize));
}

const MIN_WRAPPED_FONT_SIZE = 10;

function countWrappedLines(text, width, fontSize) {
  // A line breaks after a space or a hyphen, and between any two Chinese characters.
  const words = text.match(/[\u2e80-\u{10ffff}]|[^\u2e80-\u{10ffff} -]+[ -]?/gu) ?? [];
  let lineCount = 1;
  let line = '';
  for (const word of words) {
    if (line !== '' && estimateTextWidth((line + word).trimEnd(), fontSize) > width) {
      lineCount++;
      line = '';
    }
    line += word;
  }
  return lineCount;
}

/** Returns the largest `{fontSize, lineHeight}` at which `text` wraps into the box, and the `lineCount` that it holds. */
export function fitWrappedText(text, { width, height, maxFontSize }) {
  for (let fontSize = maxFontSize; ; fontSize--) {
    const lineHeight = Math.round(fontSize * (fontSize > 12 ? 1.28 : 1.12));
    const lineCount = Math.floor(height / lineHeight);
    if (fontSize === MIN_WRAPPED_FONT_SIZE || countWrappedLines(text, width, fontSize) <= lineCount)
      return { fontSize, lineHeight, lineCount };
  }
}
