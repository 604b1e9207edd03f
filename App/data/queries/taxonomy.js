const YEAR_RANGE = { startYear: 'start_year', endYear: 'end_year' };

export function readTaxonomy({ readTable, localize, localizeChinese }) {
  const name = localize('name');
  const dynasty = { id: 'id', name, chineseName: localizeChinese('name'), ...YEAR_RANGE, color: 'color' };
  const reignEra = { name, polityId: 'polity_id', ...YEAR_RANGE, firstRegnalYear: 'first_regnal_year' };
  return {
    periods: readTable('periods', dynasty, 'start_year'),
    polities: readTable(
      'polities',
      { ...dynasty, civilization: 'civilization', periodId: 'period_id' },
      'sort_order',
    ),
    fields: readTable('fields', { id: 'id', name }, 'sort_order'),
    reignEras: readTable('reign_eras', reignEra, 'sort_order'),
  };
}
