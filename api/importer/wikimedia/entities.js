import { WBK } from 'wikibase-sdk';
import { LABEL_LANGUAGES } from '../parsing/names.js';
import { fetchActionApi, splitIntoBatches } from './actionApi.js';

/**
 * Returns a map from entity id to `parseEntity(entity)`. Each batch is parsed as it arrives, because the raw
 * entities do not fit in memory together. A redirected id appears under its target's id.
 */
export async function fetchEntities(context, { ids, props, parseEntity, stepName }) {
  const wikibase = WBK({ instance: context.endpoints.wikidataApiUrl });
  // Sorting keeps the batches, and so the cache keys, equal between runs.
  const batches = splitIntoBatches([...new Set(ids)].sort());
  const resultsById = new Map();
  for (const [batchIndex, batch] of batches.entries()) {
    const url = wikibase.getEntities({ ids: batch, props, languages: LABEL_LANGUAGES });
    const { entities } = await fetchActionApi(context, url);
    for (const entity of Object.values(entities)) {
      if (!('missing' in entity)) resultsById.set(entity.id, parseEntity(entity));
    }
    context.reportProgress(stepName, batchIndex + 1, batches.length);
  }
  return resultsById;
}
