// Builders for Wikibase entity JSON. The ids of test entities are arbitrary.

export const createSnak = value =>
  value === undefined ? { snaktype: 'somevalue' } : { snaktype: 'value', datavalue: { value } };

export const createStatement = (value, overrides) => ({
  mainsnak: createSnak(value),
  rank: 'normal',
  ...overrides,
});

export const createItemStatements = (...ids) => ids.map(id => createStatement({ id }));

export function createTimeStatement(year, { precision = 9, ...overrides } = {}) {
  const time = `${year < 0 ? '-' : '+'}${String(Math.abs(year)).padStart(4, '0')}-00-00T00:00:00Z`;
  return createStatement({ time, precision }, overrides);
}

const createTerms = textsByLanguage =>
  Object.fromEntries(
    Object.entries(textsByLanguage).map(([language, value]) => [language, { language, value }]),
  );

export function createEntity({ id = 'Q100', labels = {}, descriptions = {}, sitelinkCount = 0, ...rest }) {
  const sitelinks = Array.from({ length: sitelinkCount }, (_, index) => [`site${index}`, { title: id }]);
  return {
    id,
    labels: createTerms(labels),
    descriptions: createTerms(descriptions),
    sitelinks: Object.fromEntries(sitelinks),
    claims: {},
    ...rest,
  };
}
