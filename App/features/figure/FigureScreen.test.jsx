import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking, StatusBar } from 'react-native';
import { createTestDataStore } from '../../../test/createTestDataStore.js';
import { createFigure } from '../../../test/factories.js';
import { renderApp, WIDE_TABLET } from '../../../test/renderApp.jsx';

const getButton = name => screen.getByRole('button', { name });
const listStatusBarStyles = () => screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.barStyle);

describe('the record', () => {
  test('lists the highlights', async () => {
    await renderApp({ path: 'figure/li_bai' });
    expect(screen.getAllByText(/^Deed \d/)).toHaveLength(3);
  });

  test('lists the offices held', async () => {
    await renderApp({ path: 'figure/li_bai' });
    expect(screen.getByText('Hanlin attendant')).toBeOnTheScreen();
  });

  test('gives the reason for estimated years', async () => {
    await renderApp({ path: 'figure/lu_bu' });
    expect(screen.getByText(/The birth year is unknown/)).toBeOnTheScreen();
  });

  test('a sparse figure names what its record lacks', async () => {
    await renderApp({ path: 'figure/Q2' });
    expect(screen.getByText('Not in this entry: death year, other names, notable deeds.')).toBeOnTheScreen();
  });

  test('an imported figure links to its source', async () => {
    Linking.openURL.mockResolvedValue();
    await renderApp({ path: 'figure/Q2' });
    fireEvent.press(screen.getByRole('link', { name: /Wikidata \(CC0 1\.0\)/ }));
    expect(Linking.openURL).toHaveBeenCalledWith('https://www.wikidata.org/wiki/Q2');
  });

  test('a source that fails to open shows a notice', async () => {
    Linking.openURL.mockRejectedValue(new Error('no browser'));
    await renderApp({ path: 'figure/Q2' });
    fireEvent.press(screen.getByRole('link', { name: /Wikidata/ }));
    expect(await screen.findByText('Could not open the link')).toBeOnTheScreen();
  });

  test('an unknown id shows the not-found page', async () => {
    await renderApp({ path: 'figure/nobody' });
    expect(screen.getByText('Not in the records')).toBeOnTheScreen();
  });
});

test('"Share poster" opens the poster of the figure', async () => {
  await renderApp({ path: 'figure/li_bai' });
  fireEvent.press(getButton('Share poster'));
  expect(getButton(/^Save/)).toBeOnTheScreen();
});

describe('the historical likeness', () => {
  test('is credited with its author and licence', async () => {
    await renderApp({ path: 'figure/li_bai' });
    expect(screen.getByRole('link', { name: /Liang Kai\s+Licence: Public domain/ })).toBeOnTheScreen();
  });

  test('is hidden when the figure has none', async () => {
    await renderApp({ path: 'figure/du_fu' });
    expect(screen.queryByText('Historical likeness')).toBeNull();
  });

  test('is hidden when its image fails to load', async () => {
    await renderApp({ path: 'figure/li_bai' });
    fireEvent(screen.getByLabelText('Historical likeness of Li Bai'), 'error');
    expect(screen.queryByText('Historical likeness')).toBeNull();
  });
});

describe('events', () => {
  test("show the figure's age", async () => {
    await renderApp({ path: 'figure/du_fu' });
    expect(getButton(/An Lushan Rebellion/)).toHaveTextContent(/Age 43/);
  });

  test('open the event page', async () => {
    await renderApp({ path: 'figure/du_fu' });
    fireEvent.press(getButton(/An Lushan Rebellion/));
    expect(screen.getByRole('heading', { name: 'Cause' })).toBeOnTheScreen();
  });

  test('are hidden when there are none', async () => {
    await renderApp({ path: 'figure/li_bai' });
    expect(screen.queryByRole('heading', { name: 'Events' })).toBeNull();
  });
});

describe('contemporaries', () => {
  test('show the age gap', async () => {
    await renderApp({ path: 'figure/li_bai' });
    expect(getButton('Du Fu, 712–770, 11 yr younger')).toBeOnTheScreen();
  });

  test('an undated one shows no age gap', async () => {
    await renderApp({ path: 'figure/li_bai' });
    expect(getButton(/^Wang Lun.*years est\.$/)).toBeOnTheScreen();
  });

  test('switch to the other civilization', async () => {
    await renderApp({ path: 'figure/du_fu' });
    fireEvent.press(screen.getByRole('radio', { name: 'World' }));
    expect(getButton(/^Charlemagne.*about 30 yr younger$/)).toBeOnTheScreen();
  });

  test('say so when there are none', async () => {
    const figures = [createFigure({ id: 'hermit', birth: 700, death: 760 })];
    const openDataStore = async () => createTestDataStore({ figures });
    await renderApp({ path: 'figure/hermit', services: { openDataStore } });
    expect(screen.getByText('No one else is recorded in these years.')).toBeOnTheScreen();
  });

  test('lead on to the era slice', async () => {
    await renderApp({ path: 'figure/du_fu' });
    fireEvent.press(getButton('See everyone around 712'));
    expect(within(screen.getByTestId('era-slice')).getByRole('heading', { name: '712' })).toBeOnTheScreen();
  });
});

describe('the status bar', () => {
  test('is light over the hero', async () => {
    await renderApp({ path: 'figure/li_bai' });
    expect(listStatusBarStyles()).toContain('light-content');
  });

  test('follows the theme once the hero has scrolled away', async () => {
    await renderApp({ path: 'figure/li_bai' });
    fireEvent(screen.getByTestId('hero'), 'layout', { nativeEvent: { layout: { height: 375 } } });
    fireEvent.scroll(screen.getByTestId('hero-page-scroll'), { nativeEvent: { contentOffset: { y: 400 } } });
    expect(listStatusBarStyles()).toEqual(['dark-content']);
  });

  test('follows the theme beside the detail pane', async () => {
    await renderApp({ path: 'figure/li_bai', window: WIDE_TABLET });
    expect(listStatusBarStyles()).toEqual(['dark-content']);
  });
});
