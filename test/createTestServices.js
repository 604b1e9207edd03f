import { createFakeBilling } from '../dev/standIns/fakeBilling.js';
import { createMemoryStorage } from './memoryStorage.js';
import { createTestDataStore } from './createTestDataStore.js';

/** Returns in-memory services over the sample dataset. `overrides` replaces any of them. */
export function createTestServices(overrides) {
  return {
    openDataStore: async () => createTestDataStore(),
    userStorage: createMemoryStorage(),
    bundledAssets: { getUri: relativePath => `bundle://${relativePath}` },
    deviceLocale: { getLanguageTags: () => ['en-US'] },
    haptics: { trigger: jest.fn() },
    launchScreen: { hide: jest.fn() },
    hostUrl: 'https://host.test',
    billing: createFakeBilling({ storage: createMemoryStorage(), getOutcome: () => 'purchased' }),
    ...overrides,
  };
}
