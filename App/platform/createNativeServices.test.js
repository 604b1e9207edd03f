import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { createNativeServices } from './createNativeServices.js';
import { unavailableBilling } from './unavailableBilling.js';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/nativeFileSystem.js'));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: name => ({ name }) }));
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'zh-Hant-TW' }, { languageTag: 'en-US' }],
}));

const services = createNativeServices({ hostUrl: 'https://host.example', billing: unavailableBilling });

test("returns a bundled image's URI in the platform's form", () => {
  const expectedUris = {
    ios: 'file:///My%20Apps/Qianqiu.app/assets/portraits/li_bai.webp',
    android: 'asset:///portraits/li_bai.webp',
  };
  expect(services.bundledAssets.getUri('portraits/li_bai.webp')).toBe(expectedUris[Platform.OS]);
});

test('keeps the storage name under which installed apps hold their records', () => {
  expect(services.userStorage.name).toBe('userRecords');
});

test("lists the device's language tags in order of preference", () => {
  expect(services.deviceLocale.getLanguageTags()).toEqual(['zh-Hant-TW', 'en-US']);
});

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['impact', 'impactLight'],
])('triggers %s feedback as %s', (feedbackType, expectedType) => {
  services.haptics.trigger(feedbackType);
  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});

test('fades the launch screen out', () => {
  services.launchScreen.hide();
  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

test.each(['getProducts', 'buy', 'restore'])(
  'release billing rejects %s as unavailable',
  async methodName => {
    await expect(services.billing[methodName]()).rejects.toMatchObject({ code: 'storeUnavailable' });
  },
);
