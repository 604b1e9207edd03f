// Search over short titles: periods, polities, reign eras and events.
import { containsHan, foldText, listMatchOffsets } from './searchKeys.js';

const MIN_LATIN_QUERY_LENGTH = 3;
const DYNASTY_SUFFIX = /(?<=.)(?:王朝|时期|时代|帝国|朝|代|dynasty|period|empire)$/;

/** Returns a Map from each key of `titles` (a title from any character or word onward) to whether it is a whole title. */
export function getTitleKeys(titles) {
  const partialKeys = titles.flatMap(title =>
    listMatchOffsets(title).map(offset => foldText(title).slice(offset)),
  );
  return new Map([...partialKeys.map(key => [key, false]), ...titles.map(title => [foldText(title), true])]);
}

/** One or two Latin letters start too many titles to be useful. */
export const canMatchPartially = queryKey =>
  containsHan(queryKey) || queryKey.length >= MIN_LATIN_QUERY_LENGTH;

/** "唐朝" and "Tang dynasty" ask for the title "唐" or "Tang". */
export const removeDynastySuffix = queryKey => queryKey.replace(DYNASTY_SUFFIX, '');
