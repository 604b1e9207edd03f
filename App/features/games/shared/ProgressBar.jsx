import { View } from 'react-native';
import { createThemedStyles } from '../../../ui/theme.js';
import { RADII } from '../../../ui/tokens.js';

/** A decorative bar filled to `value` out of `max`. The text beside it must state the numbers. */
export function ProgressBar({ value, max, color, style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, style]}>
      {value > 0 ? (
        <View
          style={[styles.fill, { width: `${(100 * value) / max}%` }, color && { backgroundColor: color }]}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 6, borderRadius: RADII.pill, overflow: 'hidden', backgroundColor: colors.border },
  fill: { flex: 1, minWidth: 6, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
