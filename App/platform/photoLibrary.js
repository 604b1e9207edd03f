import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

const IOS_DENIAL_CODES = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];
const FIRST_SCOPED_STORAGE_API_LEVEL = 29;

/** Android 10 and later need no permission to add an image, and on iOS `saveAsset` asks for it. */
async function requestWritePermission() {
  if (Platform.OS !== 'android' || Platform.Version >= FIRST_SCOPED_STORAGE_API_LEVEL) return true;
  const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE);
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

export const photoLibrary = {
  /** Resolves to `saved` or `denied`. */
  async saveImage(uri) {
    if (!(await requestWritePermission())) return 'denied';
    try {
      // An `album` would need read access on iOS.
      await CameraRoll.saveAsset(uri, { type: 'photo' });
      return 'saved';
    } catch (error) {
      if (IOS_DENIAL_CODES.includes(error.code)) return 'denied';
      throw error;
    }
  },

  openSettings: () => Linking.openSettings(),
};
