import { createStore, delMany, entries, setMany } from 'idb-keyval';
import { getSwitch } from './switches.js';

const store = createStore('documents', 'files');
/** Blobs by path. They are handles to IndexedDB's files, listed at load because `getUri` is synchronous. */
const blobs = new Map(await entries(store));
const objectUrls = new WeakMap();

const listPaths = path => [...blobs.keys()].filter(key => key === path || key.startsWith(`${path}/`));

async function writeBlobs(blobEntries) {
  await setMany(blobEntries, store);
  for (const [path, blob] of blobEntries) blobs.set(path, blob);
}

async function deletePath(path) {
  const paths = listPaths(path);
  await delMany(paths, store);
  paths.forEach(key => blobs.delete(key));
}

/** For each value of the `download` switch, what becomes of a downloaded body. */
const DOWNLOAD_FAULTS = {
  normal: body => body,
  truncated: body => body.slice(0, Math.floor(body.size / 2)),
  corrupt: body => new Blob([body.slice(0, 1000), 'corrupt', body.slice(1007)]),
};

async function readBody(response, { signal, onProgress }) {
  const totalByteCount = Number(response.headers.get('Content-Length'));
  if (getSwitch('download') === 'stalled') {
    onProgress({ receivedByteCount: totalByteCount / 2, totalByteCount });
    await new Promise(resolve => signal.addEventListener('abort', resolve));
    signal.throwIfAborted();
  }
  const chunks = [];
  let receivedByteCount = 0;
  const reader = response.body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    chunks.push(chunk.value);
    receivedByteCount += chunk.value.length;
    onProgress({ receivedByteCount, totalByteCount });
  }
  return DOWNLOAD_FAULTS[getSwitch('download')](new Blob(chunks));
}

/** The `fileSystem` service over IndexedDB, so a downloaded set survives a reload and shows offline. */
export const browserFileSystem = {
  hasPath: async path => listPaths(path).length > 0,
  getByteLength: async path => blobs.get(path).size,
  getFreeByteCount: async () => (getSwitch('storage') === 'full' ? 0 : Infinity),
  makeDirectory: async () => {},
  deletePath,

  getUri(path) {
    const blob = blobs.get(path);
    // An empty data URL fails to load, as a missing file does.
    if (!blob) return 'data:,';
    if (!objectUrls.has(blob)) objectUrls.set(blob, URL.createObjectURL(blob));
    return objectUrls.get(blob);
  },

  async movePath(sourcePath, targetPath) {
    await writeBlobs(listPaths(sourcePath).map(key => [key.replace(sourcePath, targetPath), blobs.get(key)]));
    await deletePath(sourcePath);
  },

  async readBase64(path, offset, length) {
    const bytes = new Uint8Array(
      await blobs
        .get(path)
        .slice(offset, offset + length)
        .arrayBuffer(),
    );
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },

  async writeBase64(path, base64) {
    const response = await fetch(`data:image/jpeg;base64,${base64}`);
    await writeBlobs([[path, await response.blob()]]);
  },

  async downloadFile({ url, path, signal, onProgress }) {
    const response = await fetch(url, { signal, cache: 'no-store' });
    if (response.ok) await writeBlobs([[path, await readBody(response, { signal, onProgress })]]);
    return { statusCode: response.status, retryAfter: response.headers.get('Retry-After') };
  },
};
