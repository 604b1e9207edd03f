import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Svg } from 'react-native-svg';
import { createTestDataStore } from '../../../test/createTestDataStore.js';
import { createImportedFigure } from '../../../test/factories.js';
import { PHONE, renderApp, setWindow, WIDE_TABLET } from '../../../test/renderApp.jsx';

const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));
const pressRadio = name => fireEvent.press(screen.getByRole('radio', { name }));
const getSliderYear = () => screen.getByTestId('slider-year');
const stepSlider = () =>
  fireEvent(screen.getByRole('adjustable', { name: 'Year slider' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

function submitYear(text) {
  pressButton(/Enter a year/);
  fireEvent.changeText(screen.getByLabelText('Year'), text);
  pressButton('Go');
}

function renderCrowdedDecade() {
  const figures = Array.from({ length: 400 }, (_, index) =>
    createImportedFigure({ id: `Q${index}`, birth: 700 + (index % 10), death: 760 }),
  );
  return renderApp({ services: { openDataStore: async () => createTestDataStore({ figures }) } });
}

describe('the axis', () => {
  test('shows China only by default', async () => {
    await renderApp({ path: 'timeline?year=-63' });
    expect(screen.queryByText('Augustus')).toBeNull();
  });

  test('a world card names its polity', async () => {
    await renderApp({ path: 'timeline?year=-63&civilization=world' });
    expect(screen.getByRole('button', { name: /Augustus/ })).toHaveTextContent(/Ancient Rome/);
  });

  test('an estimated name-only card is marked', async () => {
    await renderApp({ path: 'timeline?year=720' });
    expect(screen.getByRole('button', { name: /Wang Lun/ })).toHaveTextContent(/est\./);
  });

  test('"+N" counts the figures that have no card', async () => {
    await renderCrowdedDecade();
    const cardCount = screen.getAllByTestId('figure-card').length;
    expect(screen.getByRole('button', { name: `${400 - cardCount} more in 700–709` })).toBeOnTheScreen();
  });

  test('"+N" opens the whole row', async () => {
    await renderCrowdedDecade();
    pressButton(/more in 700–709/);
    expect(within(screen.getByTestId('figure-range')).getByText(/400 figures/)).toBeOnTheScreen();
  });

  test('no Svg is taller than the screen', async () => {
    await renderApp({ path: 'timeline?year=700', window: { ...PHONE, fontScale: 2 } });
    expect(Math.max(...screen.UNSAFE_getAllByType(Svg).map(svg => svg.props.height))).toBeLessThan(
      PHONE.height,
    );
  });

  test('the period picker jumps to the start of a period', async () => {
    await renderApp();
    pressButton(/Tang\. Jump to a period/);
    pressButton(/^Qing/);
    expect(getSliderYear()).toHaveTextContent('1644');
  });

  test('a later launch restores the position', async () => {
    const { userStorage } = await renderApp({ path: 'timeline?year=1811' });
    await act(() => jest.advanceTimersByTimeAsync(1000));
    screen.unmount();
    await renderApp({ services: { userStorage } });
    expect(getSliderYear()).toHaveTextContent('1811');
  });

  test('a linked world event widens the view and is highlighted', async () => {
    await renderApp({ path: 'timeline?eventId=caesar_assassination' });
    expect(screen.getByRole('button', { name: /Assassination of Caesar/, selected: true })).toBeOnTheScreen();
  });

  test('a linked figure is drawn even in a crowded row', async () => {
    const figures = Array.from({ length: 50 }, (_, index) =>
      createImportedFigure({ id: `Q${index}`, birth: 700, prominence: 99 - index }),
    );
    await renderApp({
      path: 'timeline?figureId=Q49',
      services: { openDataStore: async () => createTestDataStore({ figures }) },
    });
    expect(screen.getByRole('button', { selected: true }).props.id).toBe('figure-Q49');
  });

  test.each([
    ['zooming', () => pressButton('Zoom out')],
    ['switching civilization', () => pressRadio('All')],
    ['rotating', () => setWindow(WIDE_TABLET)],
  ])('%s keeps the year in view', async (_, changeView) => {
    await renderApp({ path: 'timeline?year=1811' });
    changeView();
    expect(screen.getByText('Zeng Guofan')).toBeOnTheScreen();
  });
});

describe('the year slider', () => {
  test('shows the dynasty, reign era and sexagenary year', async () => {
    await renderApp({
      path: 'timeline?year=750',
      services: { deviceLocale: { getLanguageTags: () => ['zh-CN'] } },
    });
    expect(screen.getByText('唐 · 天宝九载 · 庚寅')).toBeOnTheScreen();
  });

  test('takes a typed year', async () => {
    await renderApp();
    submitYear('221 bc');
    expect(getSliderYear()).toHaveTextContent('221 BCE');
  });

  test.each([
    ['0', /There is no year 0/],
    ['2020', /The timeline runs from/],
    ['soon', /That is not a year/],
  ])('explains why "%s" is refused', async (text, expected) => {
    await renderApp();
    submitYear(text);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('steps from 1 BCE to 1 CE', async () => {
    await renderApp({ path: 'timeline?year=-1' });
    pressButton(/Enter a year/);
    pressButton('Next year');
    expect(screen.getByLabelText('Year')).toHaveDisplayValue('1');
  });

  test('moving it opens the era slice', async () => {
    await renderApp();
    stepSlider();
    expect(within(screen.getByTestId('era-slice')).getByText(/701–751/)).toBeOnTheScreen();
  });
});

describe('the era slice', () => {
  test('lists who was alive, with their ages', async () => {
    await renderApp({ path: 'era/755' });
    pressRadio('Alive in this year');
    expect(screen.getByRole('button', { name: /Li Bai/ })).toHaveTextContent(/Age 54/);
  });

  test('a link can name the civilization', async () => {
    await renderApp({ path: 'era/-63?civilization=world' });
    expect(within(screen.getByTestId('era-slice')).getByText('Augustus')).toBeOnTheScreen();
  });

  test('going back lands on its year', async () => {
    await renderApp({ path: 'era/1811' });
    pressButton('Back');
    expect(screen.getByText('Zeng Guofan')).toBeOnTheScreen();
  });

  test('an empty slice leads to the nearest record', async () => {
    await renderApp({ path: 'era/1600' });
    pressButton('Go to the nearest record');
    expect(getSliderYear()).toHaveTextContent('1711');
  });
});

describe('the density curve', () => {
  test("a touch reads out the decade's true count", async () => {
    await renderApp();
    pressButton('Count for 700–709');
    expect(screen.getByRole('button', { name: 'See 2 figures ›' })).toBeOnTheScreen();
  });

  test('the note says what the curve shows', async () => {
    await renderApp();
    pressButton('Records survive');
    expect(screen.getByText('It shows how many records survive')).toBeOnTheScreen();
  });

  test("the note's summary comes from the installed data", async () => {
    await renderCrowdedDecade();
    pressButton('Records survive');
    expect(
      screen.getByText('400 figures span 700–1949. The fullest decade is 700–709, with 400.'),
    ).toBeOnTheScreen();
  });
});
