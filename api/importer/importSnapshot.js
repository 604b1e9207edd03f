import { buildRelations } from './buildRelations.js';
import { ImportError } from './importError.js';
import { isMappedLabel } from './mapping/mapPolity.js';
import { getChineseTerm, getEnglishTerm } from './parsing/names.js';
import { parsePerson } from './parsing/person.js';
import { getEnglishLabels, selectFigures } from './selectFigures.js';
import { fetchEntities } from './wikimedia/entities.js';
import { createHttpClient } from './wikimedia/httpClient.js';
import { fetchLikenesses } from './wikimedia/likenesses.js';
import { listCandidateIds } from './wikimedia/listCandidateIds.js';
import { createResponseCache } from './wikimedia/responseCache.js';
import { assertReplaceable, writeSnapshot } from './writeSnapshot.js';

/** Returns `[label, personCount]` for the state labels that the mapping tables lack, most frequent first. */
function countUnmappedLabels(people, labelsById) {
  const countsByLabel = new Map();
  for (const label of people.flatMap(person => getEnglishLabels(person.stateIds, labelsById))) {
    if (!isMappedLabel(label)) countsByLabel.set(label, (countsByLabel.get(label) ?? 0) + 1);
  }
  return [...countsByLabel].sort(([, leftCount], [, rightCount]) => rightCount - leftCount);
}

/** Imports Wikidata and Commons into a snapshot in `outputDirectory`, and returns the counts to report. */
export async function importSnapshot({
  endpoints,
  contact,
  requestIntervalMs,
  cacheDirectory,
  shouldRefresh,
  outputDirectory,
  figureLimits,
  likenessLimit,
  logMessage,
  reportProgress,
}) {
  assertReplaceable(outputDirectory);
  const cache = createResponseCache(cacheDirectory);
  if (shouldRefresh) await cache.clear();
  const fetchBody = createHttpClient({ contact, requestIntervalMs, logMessage });
  const context = { endpoints, cache, fetchBody, logMessage, reportProgress };

  const peopleById = await fetchEntities(context, {
    stepName: 'Fetching people',
    ids: await listCandidateIds(context),
    props: ['labels', 'aliases', 'descriptions', 'claims', 'sitelinks'],
    parseEntity: parsePerson,
  });
  const people = [...peopleById.values()];
  const labelsById = await fetchEntities(context, {
    stepName: 'Fetching labels',
    ids: people.flatMap(person => [...person.stateIds, ...person.occupationIds, ...person.positionIds]),
    props: ['labels'],
    parseEntity: ({ labels }) => ({ zh: getChineseTerm(labels), en: getEnglishTerm(labels) }),
  });

  const { figures, skipCounts } = selectFigures({ peopleById, labelsById, figureLimits });
  if (figures.length === 0)
    throw new ImportError(`None of ${people.length} listed people could be imported.`);
  const selectedPeople = figures.map(figure => peopleById.get(figure.id));
  const relations = buildRelations(selectedPeople);
  const picturedPeople = selectedPeople.filter(person => person.imageTitle).slice(0, likenessLimit);
  const likenessesById = await fetchLikenesses(context, picturedPeople);
  await writeSnapshot(outputDirectory, { figures, relations, likenessesById });

  return {
    figureCount: figures.length,
    relationCount: relations.length,
    likenessCount: likenessesById.size,
    skipCounts,
    unmappedLabels: countUnmappedLabels(people, labelsById),
  };
}
