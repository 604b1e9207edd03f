/** Returns the three columns of a localized value. The traditional one is null where it equals the simplified one. */
export function toColumns(columnName, hans, hant, en) {
  return {
    [`${columnName}_hans`]: hans,
    [`${columnName}_hant`]: hant === hans ? null : hant,
    [`${columnName}_en`]: en,
  };
}

/** Returns the functions that turn `{zh, en}` texts into columns, using `convertText` for traditional Chinese. */
export function createLocalizer(convertText) {
  const selectors = [text => text.zh, text => text.zh && convertText(text.zh), text => text.en];
  return {
    localizeText: (columnName, text) =>
      toColumns(columnName, ...selectors.map(selectText => selectText(text))),

    /** `buildValue(selectText)` returns the value to store as JSON in one language. */
    localizeJson: (columnName, buildValue) =>
      toColumns(columnName, ...selectors.map(selectText => JSON.stringify(buildValue(selectText)))),
  };
}
