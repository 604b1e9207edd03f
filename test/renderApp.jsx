import { act, render } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { App } from '../App/App.jsx';
import { createTestServices } from './createTestServices.js';

export const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const WIDE_TABLET = { width: 1180, height: 820, scale: 2, fontScale: 1 };

export const setWindow = dimensions => act(() => Dimensions.set({ window: dimensions, screen: dimensions }));

/**
 * Launches the whole app at the deep link `path`, in English, and resolves to its services once it has opened.
 * `services` overrides those of `createTestServices`.
 */
export async function renderApp({ path, window = PHONE, services: overrides } = {}) {
  const services = createTestServices(overrides);
  setWindow(window);
  Linking.getInitialURL.mockResolvedValue(path ? `qianqiu://${path}` : null);
  render(<App services={services} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return services;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());
