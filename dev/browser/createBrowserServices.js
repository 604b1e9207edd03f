import { createUpdateClient } from '../../App/data/updateClient.js';
import { createFakeBilling } from '../standIns/fakeBilling.js';
import { openBrowserDataStore } from './browserDataStore.js';
import { browserStorage } from './browserStorage.js';
import { getSwitch } from './switches.js';

/** The preview's stand-ins for App/platform. */
export function createBrowserServices() {
  return {
    openDataStore: openBrowserDataStore,
    userStorage: browserStorage,
    bundledAssets: { getUri: relativePath => `/${relativePath}` },
    deviceLocale: { getLanguageTags: () => [...navigator.languages] },
    haptics: { trigger() {} },
    launchScreen: { hide() {} },
    hostUrl: location.origin,
    updateClient: createUpdateClient({ hostUrl: location.origin, fetch }),
    billing: createFakeBilling({ storage: browserStorage, getOutcome: () => getSwitch('purchase') }),
  };
}
