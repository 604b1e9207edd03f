import { addYears, getPositionYear } from '../../App/domain/years.js';
import { mapFields } from './mapping/mapFields.js';
import { getCivilization, mapPolity } from './mapping/mapPolity.js';
import { resolveDates } from './resolveDates.js';

/** Coverage ends with the people who were 30 years old by 1949. */
export const LAST_BIRTH_YEAR = 1919;
const ACTIVE_AGE = 40;
const MAX_POSITION_COUNT = 6;
/** One Wikipedia edition counts as much as this many statements. */
const SITELINK_WEIGHT = 10;

const getScore = person => person.sitelinkCount * SITELINK_WEIGHT + person.statementCount;

export const getEnglishLabels = (ids, labelsById) => ids.flatMap(id => labelsById.get(id)?.en ?? []);

function getActiveYear(dates) {
  return (
    dates.floruitYear ?? Math.min(addYears(getPositionYear(dates), ACTIVE_AGE), dates.death?.year ?? Infinity)
  );
}

/** Returns `{figure}` without its prominence and likeness, or `{skipReason}`. */
function buildFigure(person, peopleById, labelsById) {
  if (!person.names) return { skipReason: 'no Chinese name' };
  const dates = resolveDates(person, peopleById);
  if (!dates) return { skipReason: 'no usable date' };
  if (getPositionYear(dates) > LAST_BIRTH_YEAR) return { skipReason: `born after ${LAST_BIRTH_YEAR}` };

  const description = person.description.en;
  const stateLabels = getEnglishLabels(person.stateIds, labelsById);
  const polityId = mapPolity({ stateLabels, description, activeYear: getActiveYear(dates) });
  if (!polityId) return { skipReason: 'no polity' };

  const positions = person.positionIds.map(id => labelsById.get(id)).filter(labels => labels?.zh);
  const figure = {
    id: person.id,
    names: person.names,
    gender: person.gender,
    ...dates,
    polityId,
    fieldIds: mapFields({
      description,
      occupationLabels: getEnglishLabels(person.occupationIds, labelsById),
      positionLabels: getEnglishLabels(person.positionIds, labelsById),
    }),
    ...(positions.length > 0 && { positions: positions.slice(0, MAX_POSITION_COUNT) }),
    description: person.description,
    sourceId: 'wikidata',
    sourceUrl: `https://www.wikidata.org/wiki/${person.id}`,
  };
  return { figure };
}

/**
 * Returns the highest-scoring `figures` of each civilization, most prominent first, and `skipCounts` by reason.
 * `figureLimits` is `{china, world}`.
 */
export function selectFigures({ peopleById, labelsById, figureLimits }) {
  const rankedPeople = [...peopleById.values()].sort(
    (left, right) => getScore(right) - getScore(left) || left.id.localeCompare(right.id, 'en'),
  );
  const figuresByCivilization = { china: [], world: [] };
  const skipCounts = {};
  for (const person of rankedPeople) {
    const { figure, skipReason } = buildFigure(person, peopleById, labelsById);
    if (figure) figuresByCivilization[getCivilization(figure.polityId)].push(figure);
    else skipCounts[skipReason] = (skipCounts[skipReason] ?? 0) + 1;
  }
  const figures = Object.entries(figuresByCivilization)
    .flatMap(([civilization, rankedFigures]) =>
      rankedFigures.slice(0, figureLimits[civilization]).map((figure, rank, { length }) => ({
        ...figure,
        prominence: Number((1 - rank / length).toFixed(5)),
      })),
    )
    .sort((left, right) => right.prominence - left.prominence);
  return { figures, skipCounts };
}
