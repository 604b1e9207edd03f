import { COLOR_SCHEMES, FIXED_COLORS } from '../../ui/tokens.js';

const { light, dark } = COLOR_SCHEMES;

/** Returns the poster's colour choices by id. They do not follow the app's appearance. */
export const getPalettes = figure => ({
  paper: {
    background: '#F8F2E4',
    text: light.textPrimary,
    secondaryText: light.textSecondary,
    accent: light.accent,
    rule: light.neutralBar,
  },
  polity: {
    background: figure.color,
    text: FIXED_COLORS.onColor,
    secondaryText: FIXED_COLORS.onColor,
    accent: FIXED_COLORS.onColor,
    rule: 'rgba(255, 255, 255, 0.45)',
  },
  ink: {
    background: '#1D1C21',
    text: dark.textPrimary,
    secondaryText: dark.textSecondary,
    accent: FIXED_COLORS.gold,
    rule: dark.neutralBar,
  },
});
