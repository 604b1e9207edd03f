import { countYearsBetween } from '../../../App/domain/years.js';
import { findTerms, toTermKey } from './findTerms.js';
import { countries, labelsByPolityId, taxonomy } from './tables.js';

/** A polity still applies this many years outside its span: founders and loyalists live across its ends. */
const MAX_YEAR_DISTANCE = 60;

const politiesById = new Map(taxonomy.polities.map(polity => [polity.id, polity]));

const createEntries = (labels, polityIds) => labels.map(label => [toTermKey(label), polityIds]);
const polityIdsByTermKey = new Map([
  ...Object.entries(labelsByPolityId).flatMap(([polityId, labels]) => createEntries(labels, [polityId])),
  ...countries.flatMap(({ labels, polityIds }) => createEntries(labels, polityIds)),
]);

export const getCivilization = polityId => politiesById.get(polityId).civilization;

export const isMappedLabel = label => polityIdsByTermKey.has(toTermKey(label));

/** Returns one list of English labels for each Chinese polity, and one for each dynasty that spans several. */
export const getChineseStateLabels = () =>
  [
    ...Object.entries(labelsByPolityId).map(([polityId, labels]) => ({ polityIds: [polityId], labels })),
    ...countries.filter(country => country.isDynasty),
  ]
    .filter(({ polityIds }) => getCivilization(polityIds[0]) === 'china')
    .map(({ labels }) => labels);

function getYearDistance(polityId, year) {
  const { startYear, endYear } = politiesById.get(polityId);
  return Math.max(0, countYearsBetween(year, startYear), countYearsBetween(endYear, year));
}

function findNearestPolityId(polityIds, year) {
  return polityIds
    .filter(polityId => getYearDistance(polityId, year) <= MAX_YEAR_DISTANCE)
    .sort((left, right) => getYearDistance(left, year) - getYearDistance(right, year))[0];
}

/** A named state outranks a country, which only implies a polity through the year. */
function choosePolityId(polityIdLists, year) {
  const stateIds = polityIdLists.filter(polityIds => polityIds.length === 1).flat();
  return findNearestPolityId(stateIds, year) ?? findNearestPolityId(polityIdLists.flat(), year);
}

/** Returns the polity id for English `stateLabels`, else for the English `description`, else null. */
export function mapPolity({ stateLabels, description, activeYear }) {
  const labelledLists = stateLabels.map(label => polityIdsByTermKey.get(toTermKey(label)) ?? []);
  return (
    choosePolityId(labelledLists, activeYear) ??
    choosePolityId(findTerms(description, polityIdsByTermKey), activeYear) ??
    null
  );
}
