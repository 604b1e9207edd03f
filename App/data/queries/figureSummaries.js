// The one place that turns rows of `figures` into FigureSummary objects.

const UNKNOWN_FIELD_NAMES = { 'zh-Hans': '历史人物', 'zh-Hant': '歷史人物', en: 'Historical figure' };

const toDate = (year, precision) => (year === null ? null : { year, precision: precision ?? 'year' });

/**
 * Returns the SQL expression that packs a FigureSummary into one column. Drivers pay for each value that they
 * convert, so one JSON column is several times faster than a dozen plain ones.
 */
export function selectSummary({ localize, localizeChinese }) {
  return `json_array(figures.id, ${localize('figures.name')}, ${localizeChinese('figures.name')}, figures.tier,
    figures.polity_id, birth_year, birth_precision, death_year, death_precision, position_year,
    ${localize('figures.summary')}, main_field_id,
    (SELECT has_portrait FROM bundled_images WHERE bundled_images.figure_id = figures.id)) AS packedSummary`;
}

/** Returns the FigureSummary of a row that was selected with `selectSummary`. */
export function parseSummary(context, { packedSummary }) {
  // prettier-ignore
  const [id, name, chineseName, tier, polityId, birthYear, birthPrecision, deathYear, deathPrecision, positionYear,
    summary, mainFieldId, hasPortrait] = JSON.parse(packedSummary);
  const polity = context.getPolitiesById().get(polityId);
  const fieldName = context.getFieldsById().get(mainFieldId)?.name ?? UNKNOWN_FIELD_NAMES[context.language];
  return {
    id,
    name,
    chineseName,
    tier,
    civilization: polity.civilization,
    polityId,
    polityName: polity.name,
    color: polity.color,
    birth: toDate(birthYear, birthPrecision),
    death: toDate(deathYear, deathPrecision),
    positionYear,
    summary: summary ?? `${polity.name} · ${fieldName}`,
    hasPortrait: hasPortrait === 1,
  };
}

/** Returns the FigureSummary of each row of `clauses`, the part of a SELECT that starts at FROM. */
export function listSummaries(context, clauses, params) {
  return context
    .query(`SELECT ${selectSummary(context)} ${clauses}`, params)
    .map(row => parseSummary(context, row));
}
