import { readFields, readPeriods, readPolities, readReignEras } from './taxonomy.js';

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

const indexById = entries => new Map(entries.map(entry => [entry.id, entry]));

/** Returns what every query module of one reader shares. A reader's data never changes, so values may be memoized. */
export function createQueryContext(driver, language) {
  if (!COLUMN_SELECTORS[language]) throw new RangeError(`Unsupported language: ${language}`);
  const context = {
    language,
    query: (sql, params = []) => driver.query(sql, params),
    /**
     * Reads a whole table as one JSON value, which is several times faster than row by row. `columns` maps each
     * property of the returned objects to an SQL expression.
     */
    readTable(tableName, columns, order) {
      const properties = Object.entries(columns).map(([name, expression]) => `'${name}', ${expression}`);
      const sql = `SELECT json_group_array(json_object(${properties}) ORDER BY ${order}) AS json FROM ${tableName}`;
      return JSON.parse(driver.query(sql, [])[0].json);
    },
    /** Returns the SQL expression for a localized column in the reader's language. */
    localize: COLUMN_SELECTORS[language],
    /** The same for Chinese text, which English readers get in simplified characters. */
    localizeChinese: COLUMN_SELECTORS[language === 'en' ? 'zh-Hans' : language],
    getPeriods: memoize(() => readPeriods(context)),
    getPolities: memoize(() => readPolities(context)),
    getFields: memoize(() => readFields(context)),
    getPolitiesById: memoize(() => indexById(context.getPolities())),
    getFieldsById: memoize(() => indexById(context.getFields())),
    getTaxonomy: memoize(() => ({
      periods: context.getPeriods(),
      polities: context.getPolities(),
      fields: context.getFields(),
      reignEras: readReignEras(context),
    })),
  };
  return context;
}
