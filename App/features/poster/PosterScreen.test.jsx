import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { renderApp } from '../../../test/renderApp.jsx';
import { PICTURE_TIMEOUT_MS } from './PosterScreen.jsx';

const AI_LABEL = 'AI illustration · not a historical likeness';

const getPoster = () => screen.getByTestId('poster');
const getButton = name => screen.getByRole('button', { name });

async function pressButton(name) {
  fireEvent.press(getButton(name));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function openLoadedPoster() {
  const services = await renderApp({ path: 'poster/li_bai' });
  fireEvent(getPoster().findByType(Image), 'load');
  return services;
}

async function denySave() {
  const services = await openLoadedPoster();
  services.photoLibrary.saveImage.mockResolvedValueOnce('denied');
  await pressButton('Save');
  return services;
}

test.each(['Li Bai', 'Tang · 701–762', 'The Poet Immortal of High Tang.', 'Qianqiu', AI_LABEL])(
  'the captured view holds "%s"',
  async text => {
    await renderApp({ path: 'poster/li_bai' });
    expect(within(getPoster()).getByText(text)).toBeOnTheScreen();
  },
);

test('a historical likeness carries its credit in place of the label', async () => {
  await renderApp({ path: 'poster/li_bai' });
  fireEvent.press(screen.getByRole('radio', { name: 'Likeness' }));
  expect(within(getPoster()).getByText('Historical likeness · Liang Kai · Public domain')).toBeOnTheScreen();
  expect(within(getPoster()).queryByText(AI_LABEL)).toBeNull();
});

test('estimated years are marked', async () => {
  await renderApp({ path: 'poster/ban_zhao' });
  expect(within(getPoster()).getByText(/est\. 49–120/)).toBeOnTheScreen();
});

test('a figure with no picture can be shared at once', async () => {
  const { shareSheet } = await renderApp({ path: 'poster/meng_haoran' });
  await pressButton('Share');
  expect(shareSheet.shareImage).toHaveBeenCalledWith('capture://qianqiu-meng_haoran.jpg');
});

test('an unknown figure says so', async () => {
  await renderApp({ path: 'poster/nobody' });
  expect(screen.getByText('Not in the records')).toBeOnTheScreen();
});

test('Save waits for the picture to load', async () => {
  await renderApp({ path: 'poster/li_bai' });
  expect(getButton('Save')).toBeDisabled();
});

test('a picture that never loads does not block Save', async () => {
  await renderApp({ path: 'poster/li_bai' });
  await act(() => jest.advanceTimersByTimeAsync(PICTURE_TIMEOUT_MS));
  expect(getButton('Save')).toBeEnabled();
});

test('Save adds the capture to the photo library and says so', async () => {
  const { photoLibrary } = await openLoadedPoster();
  await pressButton('Save');
  expect(photoLibrary.saveImage).toHaveBeenCalledWith('capture://qianqiu-li_bai.jpg');
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
});

test('a double tap saves once', async () => {
  const { photoLibrary } = await openLoadedPoster();
  fireEvent.press(getButton('Save'));
  await pressButton('Save');
  expect(photoLibrary.saveImage).toHaveBeenCalledTimes(1);
});

test('a denied permission offers the system settings', async () => {
  const { photoLibrary } = await denySave();
  await pressButton('Open Settings');
  expect(photoLibrary.openSettings).toHaveBeenCalled();
});

test('Share works after a denied permission', async () => {
  const { shareSheet } = await denySave();
  await pressButton('Share');
  expect(shareSheet.shareImage).toHaveBeenCalledWith('capture://qianqiu-li_bai.jpg');
});

test('the explanation goes away once a save succeeds', async () => {
  await denySave();
  await pressButton('Save');
  expect(screen.queryByText('Qianqiu cannot add to your photos')).toBeNull();
});

test.each([
  ['Save', 'The poster was not saved. Try again.'],
  ['Share', 'The poster was not shared. Try again.'],
])('a failed capture is reported by %s', async (buttonName, expectedText) => {
  const { viewCapture } = await openLoadedPoster();
  viewCapture.captureView.mockRejectedValue(new Error('ENOSPC'));
  await pressButton(buttonName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
