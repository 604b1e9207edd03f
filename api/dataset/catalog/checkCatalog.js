import { checkDuplicates } from './checkDuplicates.js';
import { checkIntegrity } from './checkIntegrity.js';
import { checkLifetimes } from './checkLifetimes.js';
import { checkClues, checkGlyphs, checkRepeatedSentences } from './checkTexts.js';

/** Returns the problems that every check finds in a loaded catalog. `hasGlyph` takes a code point. */
export function checkCatalog(catalog, hasGlyph) {
  return [
    ...checkIntegrity(catalog),
    ...checkDuplicates(catalog),
    ...checkLifetimes(catalog),
    ...checkClues(catalog),
    ...checkRepeatedSentences(catalog),
    ...checkGlyphs(catalog, hasGlyph),
  ];
}
