export const COLOR_SCHEMES = {
  light: {
    background: '#F6F1E7',
    surface: '#FFFDF8',
    surfaceMuted: '#ECE4D4',
    surfaceSelected: '#FFFDF8',
    border: '#E0D7C5',
    borderStrong: '#ADA18A',
    textPrimary: '#231F1A',
    textSecondary: '#675E52',
    accent: '#B23A2B',
    accentMuted: '#F5E1D9',
    onAccent: '#FFFFFF',
    chinaSeries: '#2F6B63',
    worldSeries: '#3F5F94',
    neutralBar: '#CDB690',
    scrim: 'rgba(28, 24, 18, 0.55)',
  },
  dark: {
    background: '#15161A',
    surface: '#202228',
    surfaceMuted: '#2A2C33',
    surfaceSelected: '#444752',
    border: '#33353D',
    borderStrong: '#66666A',
    textPrimary: '#F0E9DB',
    textSecondary: '#ABA393',
    accent: '#E8806B',
    accentMuted: '#3A2725',
    onAccent: '#15161A',
    chinaSeries: '#74B5A8',
    worldSeries: '#8FABDC',
    neutralBar: '#7D7059',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
};

/** Colours that are the same in both schemes: the seal, and text drawn on dynasty colours or pictures. */
export const FIXED_COLORS = {
  seal: '#B23A2B',
  gold: '#D9AE55',
  onColor: '#FFFFFF',
  imageOverlay: 'rgba(24, 20, 16, 0.74)',
};

export const FONT_FAMILIES = { serif: 'NotoSerifSC-Regular', serifBold: 'NotoSerifSC-Bold' };

// Serif lines are at least 1.4 em: below that, Android clips the descenders of Noto Serif.
export const TYPE_SCALE = {
  display: { fontSize: 46, lineHeight: 64, isSerif: true, isBold: true },
  title1: { fontSize: 34, lineHeight: 48, isSerif: true, isBold: true },
  title2: { fontSize: 28, lineHeight: 40, isSerif: true, isBold: true },
  title3: { fontSize: 21, lineHeight: 30, isSerif: true, isBold: true },
  headline: { fontSize: 17, lineHeight: 24, isSerif: true, isBold: true },
  body: { fontSize: 17, lineHeight: 27, isSerif: true },
  callout: { fontSize: 15, lineHeight: 22 },
  footnote: { fontSize: 13, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 2;
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { sm: 10, md: 14, lg: 20, pill: 999 };
export const ICON_STROKE_WIDTH = 1.7;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 240;
export const READING_WIDTH = 640;
export const FLOATING_SHADOW = '0 6px 20px rgba(35, 31, 26, 0.16)';
