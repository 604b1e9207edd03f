import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
import { createUpdateClient } from '../data/updateClient.js';
import { bundledAssets } from './bundledAssets.js';
import { fileSystem } from './fileSystem.js';
import { haptics } from './haptics.js';
import { openDataStore } from './openDataStore.js';
import { photoLibrary } from './photoLibrary.js';
import { shareSheet } from './shareSheet.js';
import { viewCapture } from './viewCapture.js';

/** Returns the `services` of `App` on a phone. The entry point chooses `hostUrl` and `billing`. */
export function createNativeServices({ hostUrl, billing }) {
  return {
    hostUrl,
    billing,
    openDataStore,
    bundledAssets,
    fileSystem,
    haptics,
    photoLibrary,
    shareSheet,
    viewCapture,
    updateClient: createUpdateClient({ hostUrl, fetch }),
    userStorage: createAsyncStorage('userRecords'),
    deviceLocale: { getLanguageTags: () => getLocales().map(locale => locale.languageTag) },
    launchScreen: { hide: () => BootSplash.hide({ fade: true }) },
  };
}
