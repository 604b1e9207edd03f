import { zipSync } from 'fflate';

/** Returns a set's archive, in which each image holds the text `image of <name>`. */
export function createSetArchive(names = ['li_bai.jpg', 'du_fu.jpg'], options = { level: 0 }) {
  const entries = names.map(name => [name, new Uint8Array(Buffer.from(`image of ${name}`))]);
  return Buffer.from(zipSync(Object.fromEntries(entries), options));
}

/** A `respond` function that reports half of a download, then sends nothing more. */
export function stallHalfway({ onProgress }) {
  onProgress({ receivedByteCount: 50, totalByteCount: 100 });
  return new Promise(() => {});
}

/**
 * The `fileSystem` service over the Map `files`, which holds Buffers by path. `respond({url, onProgress})` stands for
 * the host: it resolves to `{statusCode, retryAfter, body}`, or rejects as a network error does.
 */
export function createMemoryFileSystem({ files = new Map(), freeByteCount = 1e9 } = {}) {
  const listPaths = path => [...files.keys()].filter(key => key === path || key.startsWith(`${path}/`));
  const respond = jest.fn(async () => ({ body: createSetArchive() }));

  return {
    files,
    respond,
    getUri: path => `documents://${path}`,
    hasPath: async path => listPaths(path).length > 0,
    getByteLength: async path => files.get(path).length,
    getFreeByteCount: jest.fn(async () => freeByteCount),
    makeDirectory: async () => {},
    deletePath: async path => listPaths(path).forEach(key => files.delete(key)),
    readBase64: jest.fn(async (path, offset, length) =>
      files.get(path).toString('base64', offset, offset + length),
    ),
    writeBase64: jest.fn(async (path, base64) => void files.set(path, Buffer.from(base64, 'base64'))),

    async movePath(sourcePath, targetPath) {
      for (const key of listPaths(sourcePath)) {
        files.set(key.replace(sourcePath, targetPath), files.get(key));
        files.delete(key);
      }
    },

    async downloadFile({ url, path, signal, onProgress }) {
      // Like Android, it leaves a partial file when the download fails.
      files.set(path, Buffer.from('partial'));
      const {
        statusCode = 200,
        retryAfter = null,
        body,
      } = await new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The download was aborted')));
        respond({ url, onProgress }).then(resolve, reject);
      });
      if (body) files.set(path, body);
      return { statusCode, retryAfter };
    },
  };
}
