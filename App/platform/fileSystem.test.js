import * as nativeFileSystem from '@dr.pogodin/react-native-fs';
import { fileSystem } from './fileSystem.js';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/My Documents',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  read: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

/** `nativePromise` is the library's result; by default it never settles. */
function startDownload(nativePromise = new Promise(() => {})) {
  nativeFileSystem.downloadFile.mockReturnValue({ jobId: 7, promise: nativePromise });
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = fileSystem.downloadFile({
    url: 'https://host.test/set.zip',
    path: 'set.zip',
    signal: controller.signal,
    onProgress,
  });
  return { result, controller, onProgress, nativeOptions: nativeFileSystem.downloadFile.mock.calls[0][0] };
}

test('an image URI is an encoded file URL under the documents directory', () => {
  expect(fileSystem.getUri('sets/porcelain/li_bai.jpg')).toBe(
    'file:///My%20Documents/sets/porcelain/li_bai.jpg',
  );
});

test('a read passes the length before the offset, and keeps the bytes as base64', () => {
  fileSystem.readBase64('set.zip', 100, 30);
  expect(nativeFileSystem.read).toHaveBeenCalledWith('/My Documents/set.zip', 30, 100, 'base64');
});

test('a write passes base64 through', () => {
  fileSystem.writeBase64('li_bai.jpg', 'AAAA');
  expect(nativeFileSystem.writeFile).toHaveBeenCalledWith('/My Documents/li_bai.jpg', 'AAAA', 'base64');
});

test.each([
  [true, 1],
  [false, 0],
])('when exists is %s, deleting a path calls unlink %i times', async (isPresent, expectedCount) => {
  nativeFileSystem.exists.mockResolvedValue(isPresent);
  await fileSystem.deletePath('sets/porcelain');
  expect(nativeFileSystem.unlink).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [{ statusCode: 200 }, { statusCode: 200, retryAfter: null }],
  [
    { statusCode: 503, headers: { 'RETRY-After': '5' } },
    { statusCode: 503, retryAfter: '5' },
  ],
])('a download that ends in %j resolves to %j', async (nativeResult, expectedResult) => {
  await expect(startDownload(Promise.resolve(nativeResult)).result).resolves.toEqual(expectedResult);
});

test('a download reports its progress in bytes', () => {
  const { nativeOptions, onProgress } = startDownload();
  nativeOptions.progress({ jobId: 7, bytesWritten: 10, contentLength: 40 });
  expect(onProgress).toHaveBeenCalledWith({ receivedByteCount: 10, totalByteCount: 40 });
});

test('a network error rejects the download', async () => {
  await expect(startDownload(Promise.reject(new Error('No route'))).result).rejects.toThrow('No route');
});

test('an abort stops the native job and rejects without waiting for it', async () => {
  const { result, controller } = startDownload();
  controller.abort();
  await expect(result).rejects.toThrow('aborted');
  expect(nativeFileSystem.stopDownload).toHaveBeenCalledWith(7);
});

test('an interruption that iOS reports as resumable rejects the download', async () => {
  const { result, nativeOptions } = startDownload();
  nativeOptions.resumable({ jobId: 7 });
  await expect(result).rejects.toThrow('was lost');
});
