import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { photoLibrary } from './photoLibrary.js';

jest.mock('@react-native-camera-roll/camera-roll', () => ({ CameraRoll: { saveAsset: jest.fn() } }));

const URI = 'file:///caches/poster.jpg';
const platformVersion = jest.spyOn(Platform, 'Version', 'get');
const requestPermission = jest.spyOn(PermissionsAndroid, 'request');

beforeEach(() => {
  jest.resetAllMocks();
  platformVersion.mockReturnValue(29);
});

test('saves a photo with no album, which add-only access allows', async () => {
  expect(await photoLibrary.saveImage(URI)).toBe('saved');
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(URI, { type: 'photo' });
});

test('requests no storage permission from API level 29', async () => {
  await photoLibrary.saveImage(URI);
  expect(requestPermission).not.toHaveBeenCalled();
});

test.each([
  ['granted', { android: 'saved', ios: 'saved' }],
  ['denied', { android: 'denied', ios: 'saved' }],
  ['never_ask_again', { android: 'denied', ios: 'saved' }],
])('at version 28, a storage permission of %s gives %j', async (permission, expectedOutcomes) => {
  platformVersion.mockReturnValue(28);
  requestPermission.mockResolvedValue(permission);
  expect(await photoLibrary.saveImage(URI)).toBe(expectedOutcomes[Platform.OS]);
});

test.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
  '%s is a denial',
  async code => {
    CameraRoll.saveAsset.mockRejectedValue({ code });
    expect(await photoLibrary.saveImage(URI)).toBe('denied');
  },
);

test('any other error rejects', async () => {
  CameraRoll.saveAsset.mockRejectedValue({ code: 'E_UNABLE_TO_SAVE' });
  await expect(photoLibrary.saveImage(URI)).rejects.toEqual({ code: 'E_UNABLE_TO_SAVE' });
});
