import { gunzipSync, gzipSync } from 'node:zlib';
import cacache from 'cacache';

const CACHE_MISS_CODES = ['ENOENT', 'EINTEGRITY', 'EBADSIZE'];

/** Stores response bodies in `directory`. cacache writes atomically, so an interrupted import can resume. */
export function createResponseCache(directory) {
  return {
    /** Returns the buffer stored under `key`, or stores and returns the result of `loadBody`. */
    async getOrLoad(key, loadBody) {
      try {
        return gunzipSync((await cacache.get(directory, key)).data);
      } catch (error) {
        if (!CACHE_MISS_CODES.includes(error.code)) throw error;
      }
      const body = await loadBody();
      await cacache.put(directory, key, gzipSync(body));
      return body;
    },
    clear: () => cacache.rm.all(directory),
  };
}
