import { copyFile, exists, unlink } from '@dr.pogodin/react-native-fs';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { viewCapture } from './viewCapture.js';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const TEMPORARY_URI = 'file:///external/snapshot.jpg';
const capturePoster = () => viewCapture.captureView({ current: {} }, 'poster');

beforeEach(() => {
  jest.resetAllMocks();
  captureRef.mockResolvedValue(TEMPORARY_URI);
});

test('resolves to a named copy in the internal cache directory', async () => {
  expect(await capturePoster()).toBe('file:///caches/captures/poster.jpg');
  expect(copyFile).toHaveBeenCalledWith(TEMPORARY_URI, '/caches/captures/poster.jpg');
});

test('deletes the previous capture', async () => {
  exists.mockResolvedValue(true);
  await capturePoster();
  expect(unlink).toHaveBeenCalledWith('/caches/captures');
});

test('releases the temporary file even when the copy fails', async () => {
  copyFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(capturePoster()).rejects.toThrow('ENOSPC');
  expect(releaseCapture).toHaveBeenCalledWith(TEMPORARY_URI);
});
