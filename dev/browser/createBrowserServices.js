import { createUpdateClient } from '../../App/data/updateClient.js';
import { createFakeBilling } from '../standIns/fakeBilling.js';
import { openBrowserDataStore } from './browserDataStore.js';
import { browserFileSystem } from './browserFileSystem.js';
import { browserPhotoLibrary, browserShareSheet, browserViewCapture } from './browserPosters.js';
import { browserStorage } from './browserStorage.js';
import { getSwitch } from './switches.js';

/** The preview's stand-ins for App/platform. */
export function createBrowserServices() {
  return {
    openDataStore: openBrowserDataStore,
    userStorage: browserStorage,
    bundledAssets: { getUri: relativePath => `/${relativePath}` },
    deviceLocale: { getLanguageTags: () => [...navigator.languages] },
    fileSystem: browserFileSystem,
    photoLibrary: browserPhotoLibrary,
    shareSheet: browserShareSheet,
    viewCapture: browserViewCapture,
    haptics: { trigger() {} },
    launchScreen: { hide() {} },
    hostUrl: location.origin,
    updateClient: createUpdateClient({ hostUrl: location.origin, fetch }),
    billing: createFakeBilling({ storage: browserStorage, getOutcome: () => getSwitch('purchase') }),
  };
}
