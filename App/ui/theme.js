import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { COLOR_SCHEMES, FIXED_COLORS } from './tokens.js';

const THEMES = {
  light: { isDark: false, colors: { ...COLOR_SCHEMES.light, ...FIXED_COLORS } },
  dark: { isDark: true, colors: { ...COLOR_SCHEMES.dark, ...FIXED_COLORS } },
};

/** Holds `'light'` or `'dark'`. A subtree that must keep one scheme provides its own value. */
export const ColorSchemeContext = createContext('light');

export const useTheme = () => THEMES[useContext(ColorSchemeContext)];

/** Returns a hook that gives the style sheet which `getStyles(colors)` describes for the current scheme. */
export function createThemedStyles(getStyles) {
  // Sheets are created on first use, so launch pays only for the screen and the scheme that it shows.
  const styleSheets = {};
  return function useStyles() {
    const scheme = useContext(ColorSchemeContext);
    styleSheets[scheme] ??= StyleSheet.create(getStyles(THEMES[scheme].colors));
    return styleSheets[scheme];
  };
}
