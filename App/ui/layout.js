import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 768;
const MIN_DETAIL_PANE_WIDTH = 1000;
// A phone in landscape is as wide as a tablet, but too short for the rail.
const MIN_TABLET_HEIGHT = 500;
const LARGE_TEXT_FONT_SCALE = 1.35;

export const ContentWidthContext = createContext(0);

/** Returns the width that the current screen has: the window less the rail, the detail pane and side insets. */
export const useContentWidth = () => useContext(ContentWidthContext);

export function useWindowClass() {
  const { width, height } = useWindowDimensions();
  const isTablet = width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT;
  return {
    isTablet,
    isShort: height < MIN_TABLET_HEIGHT,
    hasDetailPane: isTablet && width >= MIN_DETAIL_PANE_WIDTH,
  };
}

export const FontScaleContext = createContext(1);

/** Returns the user's text size, from 1 to `MAX_FONT_SCALE`. */
export const useFontScale = () => useContext(FontScaleContext);

/** Returns whether text is too large to share a phone's row with a picture or a label. */
export const useHasLargeText = () => useFontScale() > LARGE_TEXT_FONT_SCALE;

/** Holds the id of the figure that the detail pane shows, so that lists can mark it. */
export const SelectedFigureContext = createContext(null);
