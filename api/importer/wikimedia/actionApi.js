const MAX_LAG_SECONDS = 5;

/** The Action API's limit on the ids or titles of one request. */
export const BATCH_SIZE = 50;

export function splitIntoBatches(values) {
  return Array.from({ length: Math.ceil(values.length / BATCH_SIZE) }, (_, batchIndex) =>
    values.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
}

/** The API reports errors, maxlag included, under HTTP 200. got retries by the `code` thrown here. */
function rejectErrorBody(response) {
  if (!response.ok) return response;
  let apiError;
  try {
    apiError = JSON.parse(response.body).error;
  } catch {
    apiError = { code: 'invalidJson', info: 'The response body is not JSON' };
  }
  if (apiError) throw Object.assign(new Error(`${apiError.code}: ${apiError.info}`), { code: apiError.code });
  return response;
}

/** Returns the parsed response of a MediaWiki Action API `url`. Only successful responses are cached. */
export async function fetchActionApi({ cache, fetchBody }, url) {
  const body = await cache.getOrLoad(url, () =>
    fetchBody(`${url}&maxlag=${MAX_LAG_SECONDS}`, { hooks: { afterResponse: [rejectErrorBody] } }),
  );
  return JSON.parse(body);
}
