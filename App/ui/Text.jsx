import { Text as NativeText, StyleSheet } from 'react-native';
import { createThemedStyles } from './theme.js';
import { FONT_FAMILIES, MAX_FONT_SCALE, TYPE_SCALE } from './tokens.js';

/** All text in the app. `variant` is a key of `TYPE_SCALE` and `color` a colour token. */
export function Text({ variant = 'callout', color = 'textPrimary', isSerif, isBold, style, ...props }) {
  const colorStyles = useColorStyles();
  const type = TYPE_SCALE[variant];
  const fontStyle = getFontStyle(isSerif ?? type.isSerif, isBold ?? type.isBold);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[sizeStyles[variant], fontStyle, colorStyles[color], style]}
      {...props}
    />
  );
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
