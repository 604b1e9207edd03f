const YEAR_RANGE = { startYear: 'start_year', endYear: 'end_year' };

const selectDynasty = ({ localize, localizeChinese }) => ({
  id: 'id',
  name: localize('name'),
  chineseName: localizeChinese('name'),
  ...YEAR_RANGE,
  color: 'color',
});

export const readPeriods = context => context.readTable('periods', selectDynasty(context), 'start_year');

export function readPolities(context) {
  const columns = { ...selectDynasty(context), civilization: 'civilization', periodId: 'period_id' };
  return context.readTable('polities', columns, 'sort_order');
}

export const readFields = ({ readTable, localize }) =>
  readTable('fields', { id: 'id', name: localize('name') }, 'sort_order');

export function readReignEras({ readTable, localize }) {
  const columns = {
    name: localize('name'),
    polityId: 'polity_id',
    ...YEAR_RANGE,
    firstRegnalYear: 'first_regnal_year',
  };
  return readTable('reign_eras', columns, 'sort_order');
}
