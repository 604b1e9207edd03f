// Which texts of a figure are searchable. The build indexes them, and the app finds the one that a query matched.
import {
  formatPinyin,
  KINDS_CITED_WITH_SURNAME,
  listSurnames,
  NAME_KINDS,
  removeQualifier,
  splitSyllables,
} from './chineseNames.js';
import { containsHan, foldText, getSourceRange, listMatchOffsets } from './searchKeys.js';

/** Result groups, best first. A key has its group when a query equals it, and `partial` when a query starts it. */
export const MATCH_GROUPS = { primaryName: 0, otherName: 1, pinyin: 2, partial: 3 };

/**
 * @typedef {object} SearchableFigure
 * @property {'china' | 'world'} civilization
 * @property {{name: string, names: Object<string, string[]>}[]} scripts Names per Chinese script, preferred first.
 * @property {string} englishName
 * @property {string[]} readings Stored pinyin of the primary name, then of other names.
 * @property {boolean} [prefersEnglish] Whether the English name is reported where pinyin matches equally well.
 */

const createEntry = (field, text, group, matchesInside) => ({
  field,
  text,
  group,
  matchesInside,
  key: foldText(removeQualifier(text)),
});

function* listNameEntries({ name, names }, civilization) {
  yield createEntry('primary', name, MATCH_GROUPS.primaryName, true);
  for (const kind of NAME_KINDS) {
    for (const text of names[kind] ?? []) {
      yield createEntry(kind, text, MATCH_GROUPS.otherName, true);
      if (civilization !== 'china' || !KINDS_CITED_WITH_SURNAME.includes(kind)) continue;
      for (const surname of listSurnames(name, names))
        yield createEntry(kind, surname + text, MATCH_GROUPS.otherName, false);
    }
  }
}

function* listPinyinEntries({ readings, civilization }) {
  for (const reading of readings) {
    const text = formatPinyin(reading);
    const entry = createEntry('pinyin', text, MATCH_GROUPS.pinyin, false);
    yield entry;
    // Pinyin keyboards type ü as v.
    const keyboardKey = foldText(text.replace(/[üǖǘǚǜ]/g, 'v'));
    if (keyboardKey !== entry.key) yield { ...entry, key: keyboardKey };
    if (civilization === 'china') {
      const initials = splitSyllables(reading).map(syllable => foldText(syllable).charAt(0));
      yield { ...entry, field: 'initials', group: MATCH_GROUPS.partial, key: initials.join('') };
    }
  }
}

function listLatinEntries(figure) {
  const english = createEntry('english', figure.englishName, MATCH_GROUPS.primaryName, true);
  const pinyinEntries = [...listPinyinEntries(figure)];
  // A romanized name ranks as pinyin, so that "libai" orders its homophones by prominence alone.
  if (english.key === pinyinEntries[0].key) {
    Object.assign(english, { group: MATCH_GROUPS.pinyin, matchesInside: false });
  }
  return figure.prefersEnglish ? [english, ...pinyinEntries] : [...pinyinEntries, english];
}

const listOffsets = entry => (entry.matchesInside ? listMatchOffsets(removeQualifier(entry.text)) : [0]);

/** Returns a Map from each index key of a `SearchableFigure` to its best match group. */
export function getSearchKeys(figure) {
  const nameEntries = figure.scripts.flatMap(script => [...listNameEntries(script, figure.civilization)]);
  const groupByKey = new Map();
  for (const entry of [...nameEntries, ...listLatinEntries(figure)]) {
    for (const offset of listOffsets(entry)) {
      const key = entry.key.slice(offset);
      const group = offset === 0 ? entry.group : MATCH_GROUPS.partial;
      if (key) groupByKey.set(key, Math.min(group, groupByKey.get(key) ?? group));
    }
  }
  return groupByKey;
}

function* listCandidateEntries(figure, queryKey) {
  const isChineseQuery = containsHan(queryKey);
  if (!isChineseQuery) yield* listLatinEntries(figure);
  for (const script of figure.scripts) yield* listNameEntries(script, figure.civilization);
  // A rare character with no known reading stays in the pinyin as it is.
  if (isChineseQuery) yield* listLatinEntries(figure);
}

function findMatchOffset(entry, queryKey) {
  if (!entry.key.includes(queryKey)) return undefined;
  return listOffsets(entry).find(offset => entry.key.startsWith(queryKey, offset));
}

/**
 * Returns `{matchedField, matchedText, highlight}` for the text of a `SearchableFigure` that put it in result group
 * `matchGroup` for `queryKey`, or null when no text matches.
 */
export function describeMatch(figure, queryKey, matchGroup) {
  for (const entry of listCandidateEntries(figure, queryKey)) {
    const isInGroup =
      matchGroup === MATCH_GROUPS.partial || (entry.group === matchGroup && entry.key === queryKey);
    const offset = isInGroup ? findMatchOffset(entry, queryKey) : undefined;
    if (offset === undefined) continue;
    const highlight =
      entry.field === 'initials'
        ? { start: 0, end: entry.text.length }
        : getSourceRange(entry.text, offset, offset + queryKey.length);
    return { matchedField: entry.field, matchedText: entry.text, highlight };
  }
  return null;
}
