import { readTaxonomy } from './taxonomy.js';

const COLUMN_SELECTORS = {
  'zh-Hans': column => `${column}_hans`,
  'zh-Hant': column => `coalesce(${column}_hant, ${column}_hans)`,
  en: column => `${column}_en`,
};

/** Returns a function that calls `computeValue` on first use and then returns the same value. */
export function memoize(computeValue) {
  let value;
  return () => (value ??= computeValue());
}

export const indexById = entries => new Map(entries.map(entry => [entry.id, entry]));

/** Returns what every query module of one reader shares. A reader's data never changes, so values may be memoized. */
export function createQueryContext(driver, language) {
  if (!COLUMN_SELECTORS[language]) throw new RangeError(`Unsupported language: ${language}`);
  const context = {
    language,
    query: (sql, params = []) => driver.query(sql, params),
    /** Returns the SQL expression for a localized column in the reader's language. */
    localize: COLUMN_SELECTORS[language],
    /** The same for Chinese text, which English readers get in simplified characters. */
    localizeChinese: COLUMN_SELECTORS[language === 'en' ? 'zh-Hans' : language],
    getTaxonomy: memoize(() => readTaxonomy(context)),
    getPolitiesById: memoize(() => indexById(context.getTaxonomy().polities)),
    getFieldsById: memoize(() => indexById(context.getTaxonomy().fields)),
  };
  return context;
}
