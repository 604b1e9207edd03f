import { View } from 'react-native';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { createThemedStyles } from './theme.js';
import { RADII, SPACING } from './tokens.js';
import { Touchable } from './Touchable.jsx';

/** A pill. `fillColor` is a dynasty colour; without `onPress` the chip is a static tag. */
export function Chip({ label, icon, fillColor, isSelected, onPress, ...props }) {
  const styles = useStyles();
  const selectionColor = isSelected ? 'onAccent' : 'textPrimary';
  const color = fillColor ? 'onColor' : selectionColor;
  const style = [styles.chip, isSelected && styles.selected, fillColor && { backgroundColor: fillColor }];
  const content = (
    <>
      {icon ? <Icon icon={icon} size={15} color={color} /> : null}
      <Text variant={onPress ? 'callout' : 'footnote'} color={color} style={styles.label}>
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      aria-selected={isSelected}
      hitSlop={4}
      style={[style, styles.pressable]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

/** Lays chips out in wrapping lines. */
export function ChipGroup({ style, children }) {
  const styles = useStyles();
  return <View style={[styles.group, style]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.lg,
    backgroundColor: colors.surfaceMuted,
  },
  pressable: { minHeight: 36, paddingHorizontal: 14 },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
}));
