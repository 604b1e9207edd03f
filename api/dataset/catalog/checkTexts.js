import { containsHan, foldText } from '../../../App/domain/searchKeys.js';
import { getPinyin } from '../text/pinyin.js';
import { convertName, createTextConverter } from '../text/traditional.js';
import { createProblem } from './problems.js';

/** Shorter sentences, such as a bare title, may repeat. */
const MIN_SENTENCE_LENGTH = { zh: 10, en: 30 };
const SENTENCE_END = { zh: /[。！？]/, en: /(?<=[a-z]{2}[.!?])\s+(?=[A-Z])/ };
/** A shorter romanization is too often another word or name. */
const MIN_ROMANIZATION_LENGTH = 6;
const EVENT_PROSE_FIELDS = ['summary', 'cause', 'course', 'result', 'impact'];

const listFieldTexts = (records, fields) =>
  records.flatMap(record =>
    fields.flatMap(field => [record[field]].flat().map(text => ({ record, field, text }))),
  );

const listProse = ({ figures, events, collections }) => [
  ...listFieldTexts(figures, ['summary', 'highlights', 'clues']),
  ...listFieldTexts(events, EVENT_PROSE_FIELDS),
  ...listFieldTexts(collections, ['introduction']),
];

/** Returns whether consecutive whole words of `text` spell `name`, ignoring case, diacritics and spacing. */
function containsWords(text, name) {
  const words = text.split(/[^\p{L}]+/u).map(foldText);
  const key = foldText(name);
  return words.some((_, startIndex) => {
    let spelled = '';
    for (const word of words.slice(startIndex)) {
      spelled += word;
      if (spelled.length >= key.length) break;
    }
    return spelled === key;
  });
}

const containsCharacters = (text, name) =>
  text.split(/[，。；：！？、]/).some(clause => foldText(clause).includes(foldText(name)));

function findLeakedName({ name, names }, clue) {
  const otherNames = Object.values(names).flat();
  const chineseNames = [name.zh, ...otherNames.filter(text => containsHan(text) && [...text].length > 1)];
  const romanizations = chineseNames
    .map(text => foldText(getPinyin(text, { isChinese: true })))
    .filter(key => key.length >= MIN_ROMANIZATION_LENGTH);
  const latinNames = [name.en, ...otherNames.filter(text => !containsHan(text)), ...romanizations];
  return (
    chineseNames.find(text => containsCharacters(clue.zh, text) || containsCharacters(clue.en, text)) ??
    latinNames.find(text => containsWords(clue.en, text) || containsWords(clue.zh, text))
  );
}

export function* checkClues({ figures }) {
  for (const figure of figures) {
    for (const [index, clue] of figure.clues.entries()) {
      const leakedName = findLeakedName(figure, clue);
      if (leakedName)
        yield createProblem(figure, `clues.${index}`, `contains the figure's name "${leakedName}"`);
    }
  }
}

export function* checkRepeatedSentences(catalog) {
  const firstUses = new Map();
  for (const { record, field, text } of listProse(catalog)) {
    for (const language of ['zh', 'en']) {
      for (const sentence of text[language].split(SENTENCE_END[language])) {
        const key = foldText(sentence);
        if (key.length < MIN_SENTENCE_LENGTH[language]) continue;
        if (firstUses.has(key))
          yield createProblem(record, field, `repeats "${sentence}" of ${firstUses.get(key)}`);
        else firstUses.set(key, record.id);
      }
    }
  }
}

/** Yields a problem for each text with a character, in either script, for which `hasGlyph(codePoint)` is false. */
export function* checkGlyphs(catalog, hasGlyph) {
  const { figures, events, collections, factions, reignEras } = catalog;
  const convertText = createTextConverter({ names: figures.map(figure => figure.name.zh) });
  const texts = [
    ...listProse(catalog),
    ...listFieldTexts(figures, ['offices']),
    ...listFieldTexts([...events, ...collections], ['title']),
    ...listFieldTexts(events, ['sources']),
    ...listFieldTexts(factions, ['name']),
  ].map(entry => ({ ...entry, content: entry.text.zh + entry.text.en + convertText(entry.text.zh) }));
  const names = [...figures, ...reignEras].flatMap(record =>
    Object.entries({ name: [record.name.zh, record.name.en], ...record.names }).flatMap(([field, values]) =>
      values.map(name => ({ record, field, content: name + convertName(name) })),
    ),
  );
  for (const { record, field, content } of [...names, ...texts]) {
    const missingCharacters = [...new Set(content)].filter(character => !hasGlyph(character.codePointAt(0)));
    if (missingCharacters.length > 0) {
      yield createProblem(record, field, `the font has no glyph for ${missingCharacters.join(' ')}`);
    }
  }
}
