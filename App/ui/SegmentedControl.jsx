import { View } from 'react-native';
import { Text } from './Text.jsx';
import { createThemedStyles } from './theme.js';
import { RADII, SPACING } from './tokens.js';
import { Touchable } from './Touchable.jsx';

/** One choice among `options`, each `{value, label}`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="footnote"
              isBold={isSelected}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.lg, backgroundColor: colors.surfaceMuted },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.lg,
  },
  selected: { backgroundColor: colors.surfaceSelected },
  label: { textAlign: 'center' },
}));
