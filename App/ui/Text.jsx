import { Text as NativeText, StyleSheet } from 'react-native';
import { useFontScale } from './layout.js';
import { createThemedStyles } from './theme.js';
import { FONT_FAMILIES, MAX_FONT_SCALE, TYPE_SCALE } from './tokens.js';

/**
 * All text in the app. `variant` is a key of `TYPE_SCALE` and `color` a colour token. It applies the user's font scale
 * itself: Android does not cap line heights at `maxFontSizeMultiplier`, and its scale is not linear as card layouts are.
 */
export function Text({
  variant = 'callout',
  color = 'textPrimary',
  isSerif,
  isBold,
  allowFontScaling = true,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...props
}) {
  const colorStyles = useColorStyles();
  const fontScale = Math.min(useFontScale(), allowFontScaling ? maxFontSizeMultiplier : 1);
  const type = TYPE_SCALE[variant];
  const styles = [
    sizeStyles[variant],
    getFontStyle(isSerif ?? type.isSerif, isBold ?? type.isBold),
    colorStyles[color],
    style,
  ];
  if (fontScale > 1) {
    const { fontSize, lineHeight } = { ...type, ...StyleSheet.flatten(style) };
    styles.push({ fontSize: fontSize * fontScale, lineHeight: lineHeight * fontScale });
  }
  return <NativeText allowFontScaling={false} style={styles} {...props} />;
}

function getFontStyle(isSerif, isBold) {
  if (isSerif) return isBold ? fontStyles.serifBold : fontStyles.serif;
  return isBold ? fontStyles.systemBold : null;
}

const mapValues = (object, getValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, getValue(value)]));

const useColorStyles = createThemedStyles(colors => mapValues(colors, color => ({ color })));

const sizeStyles = StyleSheet.create(
  mapValues(TYPE_SCALE, ({ fontSize, lineHeight }) => ({ fontSize, lineHeight, includeFontPadding: false })),
);

// Android resolves a bundled font by file name only when no fontWeight is set, so each weight is its own family.
const fontStyles = StyleSheet.create({
  serif: { fontFamily: FONT_FAMILIES.serif },
  serifBold: { fontFamily: FONT_FAMILIES.serifBold },
  systemBold: { fontWeight: '600' },
});
