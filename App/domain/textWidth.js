const FIRST_FULL_WIDTH_CODE_POINT = 0x2e80;
const NARROW_CHARACTERS = " .,'ijlI-";

function getCharacterWidth(character) {
  if (character.codePointAt(0) >= FIRST_FULL_WIDTH_CODE_POINT || character === '·') return 1;
  return NARROW_CHARACTERS.includes(character) ? 0.34 : 0.62;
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
