import { Converter } from 'opencc-js/t2cn';
import { getStatements, getValue } from './statements.js';

const SIMPLIFIED_LANGUAGES = ['zh-hans', 'zh-cn'];
const CHINESE_LANGUAGES = [...SIMPLIFIED_LANGUAGES, 'zh', 'zh-hant', 'zh-tw', 'zh-hk'];
export const LABEL_LANGUAGES = [...CHINESE_LANGUAGES, 'mul', 'en'];

const NAME_PROPERTIES = {
  birth: 'P1477',
  courtesy: 'P1782',
  art: 'P1787',
  temple: 'P1785',
  posthumous: 'P1786',
};
const NATIVE_NAME = 'P1559';
const MAX_ALIAS_COUNT = 8;

const convertToSimplified = Converter({ from: 't', to: 'cn' });

/** Keeps 乾, which names read as qián, and any character whose simplified form is outside the BMP (勣, 頫). */
function simplifyCharacter(character) {
  const simplified = convertToSimplified(character);
  return character === '乾' || simplified.length > 1 ? character : simplified;
}

const simplifyText = text => [...text].map(simplifyCharacter).join('');
const hasHanCharacter = text => /\p{Script=Han}/u.test(text);
const removeDisambiguation = name => name.replace(/\s*[(（][^()（）]*[)）]$/, '').trim();

/** Returns the first Chinese term of `termsByLanguage` (labels or descriptions) in simplified script, or null. */
export function getChineseTerm(termsByLanguage = {}) {
  const text = CHINESE_LANGUAGES.map(language => termsByLanguage[language]?.value ?? '').find(
    hasHanCharacter,
  );
  return text ? simplifyText(text) : null;
}

export const getEnglishTerm = (termsByLanguage = {}) =>
  (termsByLanguage.en ?? termsByLanguage.mul)?.value ?? null;

/** Name properties hold a plain string or monolingual text. */
const getChineseNames = (entity, propertyId) =>
  getStatements(entity, propertyId)
    .map(getValue)
    .map(value => value.text ?? value)
    .filter(hasHanCharacter)
    .map(simplifyText);

function getAliases(entity) {
  const getAliasValues = language => (entity.aliases?.[language] ?? []).map(alias => alias.value);
  const chineseAliases = CHINESE_LANGUAGES.flatMap(language => [
    entity.labels?.[language]?.value ?? '',
    ...getAliasValues(language),
  ]);
  return [
    ...chineseAliases.filter(hasHanCharacter).map(simplifyText),
    ...getChineseNames(entity, NATIVE_NAME),
    ...getAliasValues('en'),
  ].map(removeDisambiguation);
}

/** Returns the snapshot's `names` object, or null when the entity has no Chinese name. */
export function parseNames(entity) {
  const label = getChineseTerm(entity.labels) ?? simplifyText(entity.sitelinks?.zhwiki?.title ?? '');
  const zh = removeDisambiguation(label);
  if (!hasHanCharacter(zh)) return null;
  const englishLabel = getEnglishTerm(entity.labels);
  const names = {
    zh,
    en: englishLabel && !hasHanCharacter(englishLabel) ? removeDisambiguation(englishLabel) : null,
  };

  for (const [nameType, propertyId] of Object.entries(NAME_PROPERTIES)) {
    const typedNames = [...new Set(getChineseNames(entity, propertyId))].filter(name => name !== zh);
    if (typedNames.length > 0) names[nameType] = typedNames;
  }
  const knownNames = Object.values(names).flat();
  const aliases = [...new Set(getAliases(entity))].filter(alias => alias && !knownNames.includes(alias));
  if (aliases.length > 0) names.aliases = aliases.slice(0, MAX_ALIAS_COUNT);
  return names;
}
