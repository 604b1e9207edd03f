import { createUpdateClient } from '../App/data/updateClient.js';
import { createFakeBilling } from '../dev/standIns/fakeBilling.js';
import { createMemoryFileSystem } from './memoryFileSystem.js';
import { createMemoryStorage } from './memoryStorage.js';
import { createTestDataStore } from './createTestDataStore.js';

const HOST_URL = 'https://host.test';

/** Returns in-memory services over the sample dataset. `overrides` replaces any of them. */
export function createTestServices(overrides) {
  return {
    openDataStore: async () => createTestDataStore(),
    userStorage: createMemoryStorage(),
    bundledAssets: { getUri: relativePath => `bundle://${relativePath}` },
    deviceLocale: { getLanguageTags: () => ['en-US'] },
    fileSystem: createMemoryFileSystem(),
    photoLibrary: { saveImage: jest.fn(async () => 'saved'), openSettings: jest.fn() },
    shareSheet: { shareImage: jest.fn(async () => {}) },
    viewCapture: { captureView: jest.fn(async (viewRef, name) => `capture://${name}.jpg`) },
    haptics: { trigger: jest.fn() },
    launchScreen: { hide: jest.fn() },
    hostUrl: HOST_URL,
    updateClient: createUpdateClient({
      hostUrl: HOST_URL,
      fetch: () => Promise.reject(new TypeError('Network request failed')),
    }),
    billing: createFakeBilling({ storage: createMemoryStorage(), getOutcome: () => 'purchased' }),
    ...overrides,
  };
}
