import { MAX_DELTA_BYTE_LENGTH, parseManifest, UpdateError } from './updateFormat.js';

export const REQUEST_TIMEOUT_MS = 15_000;
const MAX_MANIFEST_BYTE_LENGTH = 10_000;
/** React Native's fetch reports nothing until the whole body has arrived, so a large file gets time for its size. */
const SLOWEST_BYTES_PER_MS = 100;

function assertWithinLimit(byteLength, maxByteLength, url) {
  if (byteLength > maxByteLength)
    throw new UpdateError('failed', `${url} exceeds the limit of ${maxByteLength} bytes`);
}

/** Returns the app's only client of the update host at `hostUrl`. Its methods reject with an UpdateError. */
export function createUpdateClient({ hostUrl, fetch }) {
  async function fetchText(url, { maxByteLength, signal }) {
    const response = await fetch(url, {
      signal,
      credentials: 'omit',
      headers: { Accept: 'application/json' },
    });
    if (!response.ok) throw new UpdateError('offline', `${url} answered HTTP ${response.status}`);
    assertWithinLimit(Number(response.headers.get('Content-Length')), maxByteLength, url);
    const text = await response.text();
    // A compressed or chunked response does not declare its size. A UTF-16 unit stands for at least one byte.
    assertWithinLimit(text.length, maxByteLength, url);
    return text;
  }

  async function fetchJson(urlPath, { maxByteLength, timeoutMs }) {
    const url = hostUrl.replace(/\/$/, '') + urlPath;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    let text;
    try {
      text = await fetchText(url, { maxByteLength, signal: controller.signal });
    } catch (error) {
      if (error instanceof UpdateError) throw error;
      throw new UpdateError('offline', `${url} is unreachable: ${error.message}`, { cause: error });
    } finally {
      clearTimeout(timer);
    }
    try {
      return JSON.parse(text);
    } catch (error) {
      throw new UpdateError('failed', `${url} is not JSON: ${error.message}`, { cause: error });
    }
  }

  return {
    async fetchManifest() {
      const limits = { maxByteLength: MAX_MANIFEST_BYTE_LENGTH, timeoutMs: REQUEST_TIMEOUT_MS };
      return parseManifest(await fetchJson('/manifest.json', limits));
    },

    /** Resolves to the parsed JSON that `manifest` names. `applyDelta` validates it. */
    async fetchDelta({ deltaUrl, byteLength = 0 }) {
      assertWithinLimit(byteLength, MAX_DELTA_BYTE_LENGTH, deltaUrl);
      const timeoutMs = REQUEST_TIMEOUT_MS + Math.floor(byteLength / SLOWEST_BYTES_PER_MS);
      return fetchJson(deltaUrl, { maxByteLength: MAX_DELTA_BYTE_LENGTH, timeoutMs });
    },
  };
}
