import { ImportError } from '../importError.js';
import { buildCandidateQuery, createCandidatePartitions } from './candidatePartitions.js';

/** Cached in place of a result, so that a resumed import does not repeat the timeout. */
const TIMEOUT_BODY = Buffer.from('{"hasTimedOut":true}');

/** A timeout shows as HTTP 500 or 504, a closed connection, or JSON cut short under HTTP 200. */
const isQueryTimeout = error =>
  error instanceof SyntaxError ||
  ['ETIMEDOUT', 'ECONNRESET'].includes(error.code) ||
  [500, 504].includes(error.response?.statusCode);

async function runQuery({ endpoints, fetchBody }, query, canSplit) {
  try {
    const body = await fetchBody(endpoints.sparqlUrl, {
      method: 'POST',
      form: { query },
      headers: { accept: 'application/sparql-results+json' },
      retry: { statusCodes: [429, 502, 503], errorCodes: [] },
    });
    JSON.parse(body);
    return body;
  } catch (error) {
    if (error.event === 'connect') {
      throw new ImportError(
        `Cannot connect to ${endpoints.sparqlUrl}. The import needs an internet connection.`,
      );
    }
    if (!isQueryTimeout(error)) throw error;
    if (canSplit) return TIMEOUT_BODY;
    throw new ImportError(`This query timed out and its range cannot be split further:\n${query}`);
  }
}

async function listPartitionIds(context, partition) {
  const { start, end } = partition;
  const query = buildCandidateQuery(partition);
  const body = await context.cache.getOrLoad(query, () => runQuery(context, query, end - start > 1));
  const { hasTimedOut, results } = JSON.parse(body);
  if (!hasTimedOut) return results.bindings.map(({ item }) => item.value.split('/').at(-1));

  const middle = Math.floor((start + end) / 2);
  context.logMessage(`The query for range ${start} to ${end} timed out; splitting it at ${middle}.`);
  return [
    ...(await listPartitionIds(context, { ...partition, end: middle })),
    ...(await listPartitionIds(context, { ...partition, start: middle })),
  ];
}

/** Returns the Wikidata ids of every person who may belong in the snapshot. An id can repeat. */
export async function listCandidateIds(context) {
  const partitions = createCandidatePartitions();
  const idLists = [];
  for (const partition of partitions) {
    idLists.push(await listPartitionIds(context, partition));
    context.reportProgress('Listing people', idLists.length, partitions.length);
  }
  return idLists.flat();
}
