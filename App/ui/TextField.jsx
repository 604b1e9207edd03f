import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from './Text.jsx';
import { createThemedStyles, useTheme } from './theme.js';
import { MAX_FONT_SCALE, RADII, SPACING } from './tokens.js';

import { useAnnouncement } from './useAnnouncement.js';

/**
 * A text input with its error below it. `leading` and `trailing` sit inside the frame. Pass no `maxLength`: it cuts
 * pinyin that an input method is still composing.
 */
export function TextField({ label, error, leading, trailing, style, inputStyle, onFocus, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={style}>
      <View style={[styles.frame, (isFocused || error) && styles.activeFrame]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <Text variant="footnote" color="accent" role="alert" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeFrame: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.sm,
    fontSize: 17,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  error: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
}));
