import { addYears, ASSUMED_FLORUIT_AGE, ASSUMED_LIFESPAN } from '../../../App/domain/years.js';
import { getChineseStateLabels } from '../mapping/mapPolity.js';
import { LAST_BIRTH_YEAR } from '../selectFigures.js';

// A partition is `{start, end, buildPattern}`: a SPARQL pattern over the integer range [start, end).

const FIRST_YEAR = -3500;
// Wikidata has far more people in recent years, so recent partitions are shorter.
const YEAR_BOUNDARIES = [FIRST_YEAR, 1, 1000, 1400, 1600, 1700, 1750, 1800, 1820, 1840, 1860, 1880, 1900];
const MAX_STATEMENT_COUNT = 4096;

function formatDateTime(year) {
  const digits = String(Math.abs(year)).padStart(4, '0');
  return `"${year < 0 ? '-' : ''}${digits}-01-01T00:00:00Z"^^xsd:dateTime`;
}

/** SPARQL shifts BCE years by one. The ranges are contiguous, so no item is lost and no correction is needed. */
function createDatePartitions(propertyId, lastYear) {
  const buildPattern = (start, end) => `?item wdt:${propertyId} ?date. hint:Prior hint:rangeSafe true.
  FILTER(?date >= ${formatDateTime(start)} && ?date < ${formatDateTime(end)})`;
  return YEAR_BOUNDARIES.map((start, index) => ({
    start,
    end: YEAR_BOUNDARIES[index + 1] ?? lastYear + 1,
    buildPattern,
  }));
}

/** Finds people by dynasty, since many have no date. The statement count only gives a range to split. */
function createStatePartition(labels) {
  const values = labels.map(label => `${JSON.stringify(label)}@en`).join(' ');
  const buildPattern = (start, end) => `VALUES ?label { ${values} }
  ?state rdfs:label ?label.
  ?item wdt:P27|wdt:P2348 ?state; wikibase:statements ?count.
  FILTER(?count >= ${start} && ?count < ${end})`;
  return { start: 0, end: MAX_STATEMENT_COUNT, buildPattern };
}

export const createCandidatePartitions = () => [
  ...createDatePartitions('P569', LAST_BIRTH_YEAR),
  ...createDatePartitions('P570', addYears(LAST_BIRTH_YEAR, ASSUMED_LIFESPAN)),
  ...createDatePartitions('P1317', addYears(LAST_BIRTH_YEAR, ASSUMED_FLORUIT_AGE)),
  ...getChineseStateLabels().map(createStatePartition),
];

/** Selects the humans (Q5) of a partition that have a Chinese Wikipedia article, and so a Chinese name. */
export const buildCandidateQuery = ({ start, end, buildPattern }) => `SELECT DISTINCT ?item WHERE {
  hint:Query hint:optimizer "None".
  ${buildPattern(start, end)}
  ?article schema:about ?item; schema:isPartOf <https://zh.wikipedia.org/>.
  ?item wdt:P31 wd:Q5.
}`;
