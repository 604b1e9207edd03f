const YEAR_RANGE = 'start_year AS startYear, end_year AS endYear';

export function readTaxonomy({ query, localize, localizeChinese }) {
  const name = `${localize('name')} AS name`;
  const names = `${name}, ${localizeChinese('name')} AS chineseName`;
  return {
    periods: query(`SELECT id, ${names}, ${YEAR_RANGE}, color FROM periods ORDER BY start_year`),
    polities: query(
      `SELECT id, ${names}, civilization, ${YEAR_RANGE}, period_id AS periodId, color FROM polities ORDER BY sort_order`,
    ),
    fields: query(`SELECT id, ${name} FROM fields ORDER BY sort_order`),
    reignEras: query(
      `SELECT ${name}, polity_id AS polityId, ${YEAR_RANGE}, first_regnal_year AS firstRegnalYear
       FROM reign_eras ORDER BY sort_order`,
    ),
  };
}
