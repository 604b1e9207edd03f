import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  stat,
  stopDownload,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

const PROGRESS_INTERVAL_MS = 200;
const CONNECTION_TIMEOUT_MS = 15_000;

const resolvePath = path => `${DocumentDirectoryPath}/${path}`;

/** Android keeps the host's letter case in header names. */
const getHeader = (headers, lowerCaseName) =>
  Object.entries(headers ?? {}).find(([name]) => name.toLowerCase() === lowerCaseName)?.[1] ?? null;

/** Resolves to `{statusCode, retryAfter}` for any HTTP status. Rejects on a network error and on abort. */
function downloadToPath({ url, path, signal, onProgress }) {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: resolvePath(path),
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) =>
        onProgress({ receivedByteCount: bytesWritten, totalByteCount: contentLength }),
      // When iOS could resume an interrupted download, it calls this and never settles `promise`.
      resumable: () => reject(new Error(`The connection to ${url} was lost`)),
    });
    function abortJob() {
      stopDownload(jobId);
      reject(new Error(`The download of ${url} was aborted`));
    }
    signal.addEventListener('abort', abortJob);
    promise
      .finally(() => signal.removeEventListener('abort', abortJob))
      .then(
        ({ statusCode, headers }) => resolve({ statusCode, retryAfter: getHeader(headers, 'retry-after') }),
        reject,
      );
  });
}

/** Every path is relative to the documents directory. `getUri` returns a URI that `<Image>` loads. */
export const fileSystem = {
  getUri: path => encodeURI(`file://${resolvePath(path)}`),
  hasPath: path => exists(resolvePath(path)),
  getByteLength: async path => (await stat(resolvePath(path))).size,
  getFreeByteCount: async () => (await getFSInfo()).freeSpace,
  makeDirectory: path => mkdir(resolvePath(path)),
  movePath: (sourcePath, targetPath) => moveFile(resolvePath(sourcePath), resolvePath(targetPath)),
  readBase64: (path, offset, length) => read(resolvePath(path), length, offset, 'base64'),
  writeBase64: (path, base64) => writeFile(resolvePath(path), base64, 'base64'),
  downloadFile: downloadToPath,

  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  async deletePath(path) {
    if (await exists(resolvePath(path))) await unlink(resolvePath(path));
  },
};
