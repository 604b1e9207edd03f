import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createMemoryFileSystem, stallHalfway } from '../../../test/memoryFileSystem.js';
import { renderApp } from '../../../test/renderApp.jsx';
import { unavailableBilling } from '../../platform/unavailableBilling.js';

const BUY_LABEL = 'Buy for ¥12.00: Ink Wash';

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

const listImageUris = () => screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri);
const getPosterImage = () => screen.getByTestId('poster').findByType(Image);

function createBilling(overrides) {
  return {
    getProducts: async productIds => productIds.map(productId => ({ productId, displayPrice: '¥12.00' })),
    ...overrides,
  };
}

async function buyWithResponse(respond, path = 'gallery') {
  const fileSystem = createMemoryFileSystem();
  fileSystem.respond.mockImplementationOnce(respond);
  const services = await renderApp({ path, services: { fileSystem } });
  await pressButton(BUY_LABEL);
  return services;
}

/** Buys a set, and returns the services that the next launch finds. */
async function installSetAndQuit() {
  const { userStorage, fileSystem } = await renderApp({ path: 'gallery' });
  await pressButton(BUY_LABEL);
  screen.unmount();
  return { userStorage, fileSystem };
}

test('the free set is in use and the other nine have the price from the store', async () => {
  await renderApp({ path: 'gallery' });
  expect(screen.getByLabelText('In use: Mineral Colour')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Buy for ¥12.00/ })).toHaveLength(9);
});

test('selecting a figure previews it in every style', async () => {
  await renderApp({ path: 'gallery' });
  await pressButton('Zhuge Liang');
  expect(listImageUris().filter(uri => /previews\/\w+\/zhuge_liang/.test(uri))).toHaveLength(10);
});

test("a card opens its set's page on the selected figure", async () => {
  await renderApp({ path: 'gallery' });
  await pressButton('Zhuge Liang');
  await pressButton('Ink Wash');
  expect(screen.getByRole('radio', { name: 'Zhuge Liang', checked: true })).toBeOnTheScreen();
});

test('a link to an unknown set says so', async () => {
  await renderApp({ path: 'gallery/oil' });
  expect(screen.getByText('Not in the records')).toBeOnTheScreen();
});

test('"Use" switches the style', async () => {
  await renderApp({ path: 'gallery' });
  await pressButton(BUY_LABEL);
  await pressButton('Use: Mineral Colour');
  expect(screen.getByLabelText('In use: Mineral Colour')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use: Ink Wash' })).toBeOnTheScreen();
});

test('the button is disabled while the store handles a purchase', async () => {
  await renderApp({
    path: 'gallery',
    services: { billing: createBilling({ buy: () => new Promise(() => {}) }) },
  });
  await pressButton(BUY_LABEL);
  expect(screen.getByRole('button', { name: 'Buying…: Ink Wash' })).toBeDisabled();
});

test('a failed purchase is reported', async () => {
  await renderApp({ path: 'gallery', services: { billing: createBilling({ buy: async () => 'failed' }) } });
  await pressButton(BUY_LABEL);
  expect(screen.getByText('The purchase did not go through. Try again.')).toBeOnTheScreen();
});

test('a download shows its progress', async () => {
  await buyWithResponse(stallHalfway);
  expect(screen.getByRole('progressbar', { name: 'Downloading: Ink Wash' })).toHaveAccessibilityValue({
    now: 40,
  });
});

test('a cancelled download can be started again', async () => {
  await buyWithResponse(stallHalfway);
  await pressButton('Cancel download: Ink Wash');
  await pressButton('Download: Ink Wash');
  expect(screen.getByRole('button', { name: 'Use: Ink Wash' })).toBeOnTheScreen();
});

test('a busy host is explained', async () => {
  await buyWithResponse(async () => ({ statusCode: 503, retryAfter: '5' }), 'gallery/ink_wash');
  expect(screen.getByText(/^The server is preparing this set/)).toBeOnTheScreen();
});

test('a download without a network says "Offline – try later" and offers a retry', async () => {
  await buyWithResponse(() => Promise.reject(new Error('No route')));
  expect(screen.getByText('Offline – try later')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry download: Ink Wash' })).toBeOnTheScreen();
});

test('a download that was killed offers a retry on the next launch', async () => {
  const { userStorage, fileSystem } = await buyWithResponse(stallHalfway);
  screen.unmount();
  await renderApp({ path: 'gallery', services: { userStorage, fileSystem } });
  expect(screen.getByRole('button', { name: 'Retry download: Ink Wash' })).toBeOnTheScreen();
  expect(fileSystem.files.size).toBe(0);
});

test('a removed download stays owned', async () => {
  await renderApp({ path: 'gallery/ink_wash' });
  await pressButton(BUY_LABEL);
  await pressButton('Remove download');
  await pressButton('Remove');
  expect(screen.getByRole('button', { name: 'Download: Ink Wash' })).toBeOnTheScreen();
});

test('restored purchases can be downloaded', async () => {
  const billing = createBilling({ restore: async () => ['app.qianqiu.style.ink_wash'] });
  await renderApp({ path: 'gallery', services: { billing } });
  await pressButton('Restore purchases');
  expect(screen.getByRole('button', { name: 'Download: Ink Wash' })).toBeOnTheScreen();
});

test('an account with no purchases says so', async () => {
  await renderApp({ path: 'gallery' });
  await pressButton('Restore purchases');
  expect(screen.getByText('No purchases to restore')).toBeOnTheScreen();
});

test('an unavailable store is explained and sells nothing', async () => {
  await renderApp({ path: 'gallery', services: { billing: unavailableBilling } });
  expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test('an owned set stays in use while the store is unavailable', async () => {
  await renderApp({
    path: 'gallery',
    services: { ...(await installSetAndQuit()), billing: unavailableBilling },
  });
  expect(screen.getByLabelText('In use: Ink Wash')).toBeOnTheScreen();
});

test('prices that failed to load can be loaded again', async () => {
  const getProducts = jest.fn(createBilling().getProducts).mockRejectedValueOnce(new Error('No route'));
  await renderApp({ path: 'gallery', services: { billing: { getProducts } } });
  expect(screen.getByText('Offline – try later')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
});

test('other screens show the active style', async () => {
  await renderApp({ path: 'poster/li_bai', services: await installSetAndQuit() });
  expect(getPosterImage().props.source.uri).toBe('documents://sets/ink_wash/li_bai.jpg');
});

test('an image that is missing from the active set falls back to the free set', async () => {
  await renderApp({ path: 'poster/zhuge_liang', services: await installSetAndQuit() });
  fireEvent(getPosterImage(), 'error');
  expect(getPosterImage().props.source.uri).toBe('bundle://portraits/zhuge_liang.webp');
});
