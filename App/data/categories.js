// A category packs everything that Browse filters by into one integer, so that a filter is one comparison on a
// narrow index. Positions are those of taxonomy.json. From the low bit: one bit per field, the period, the polity,
// and whether the figure is Chinese.

const FIELD_BIT_COUNT = 16;
const PERIOD_BIT_COUNT = 6;
const POLITY_BIT_COUNT = 8;
const POLITY_SHIFT = FIELD_BIT_COUNT + PERIOD_BIT_COUNT;
const PERIOD_MASK = ((1 << PERIOD_BIT_COUNT) - 1) << FIELD_BIT_COUNT;
const POLITY_MASK = ((1 << POLITY_BIT_COUNT) - 1) << POLITY_SHIFT;
const CHINESE_BIT = 1 << (POLITY_SHIFT + POLITY_BIT_COUNT);

// Period and polity numbers start at 1, and 0 stands for none.
const getNumber = (entries, id) => entries.findIndex(entry => entry.id === id) + 1;

export function encodeCategory(
  { civilization, polityId, periodId, fieldIds },
  { periods, polities, fields },
) {
  return (
    (civilization === 'china' ? CHINESE_BIT : 0) |
    (getNumber(polities, polityId) << POLITY_SHIFT) |
    (getNumber(periods, periodId) << FIELD_BIT_COUNT) |
    fields.reduce((bits, { id }, index) => (fieldIds.includes(id) ? bits | (1 << index) : bits), 0)
  );
}

export const getCategoryPolity = (category, { polities }) =>
  polities[((category & POLITY_MASK) >> POLITY_SHIFT) - 1];

export const getCategoryPeriod = (category, { periods }) =>
  periods[((category & PERIOD_MASK) >> FIELD_BIT_COUNT) - 1] ?? null;

export const listCategoryFields = (category, { fields }) =>
  fields.filter((_, index) => category & (1 << index));

/** Returns `{mask, value}`, where a category passes `filter` when `(category & mask) === value`. */
export function encodeFilter({ civilization, polityId, periodId, fieldId }, taxonomy) {
  const { periods, polities, fields } = taxonomy;
  const isUnknown = (entries, id) => id && getNumber(entries, id) === 0;
  if (isUnknown(polities, polityId) || isUnknown(periods, periodId) || isUnknown(fields, fieldId)) {
    return { mask: 0, value: -1 };
  }
  const value = encodeCategory({ civilization, polityId, periodId, fieldIds: [fieldId] }, taxonomy);
  const mask =
    value |
    (civilization === 'world' ? CHINESE_BIT : 0) |
    (polityId ? POLITY_MASK : 0) |
    (periodId ? PERIOD_MASK : 0);
  return { mask, value };
}
