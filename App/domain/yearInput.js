const YEAR_PATTERN =
  /^(?:(?<bcePrefix>(?:公元|西元)?前|[-−–]|bce?)|公元|西元|ad|ce)?(?<digits>\d{1,4})年?(?:(?<bceSuffix>bce?)|ad|ce)?$/;

/** Parses a typed year such as "前221", "221 BC" or "７５０". Returns `{year}` or `{error}`. */
export function parseYearInput(text) {
  const compactText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s|(?<=[a-z])\./g, '');
  if (compactText === '') return { error: 'empty' };
  const groups = YEAR_PATTERN.exec(compactText)?.groups;
  if (!groups) return { error: 'notAYear' };
  const magnitude = Number(groups.digits);
  if (magnitude === 0) return { error: 'yearZero' };
  return { year: groups.bcePrefix || groups.bceSuffix ? -magnitude : magnitude };
}
