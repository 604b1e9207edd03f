import { View } from 'react-native';
import { estimateTextWidth } from '../../../domain/textWidth.js';
import { useWindowClass } from '../../../ui/layout.js';
import { Text } from '../../../ui/Text.jsx';
import { createThemedStyles } from '../../../ui/theme.js';
import { RADII, SPACING } from '../../../ui/tokens.js';
import { PlayerBadge } from './PlayerBadge.jsx';

const MAX_LARGE_NAME_WIDTH_EM = 6;

/**
 * A player in a list, in type that can be read across a table. `leading` and `children` flank the name, and `detail`
 * is below it.
 */
export function PlayerRow({ playerIndex, name, isHighlighted, leading, detail, children, ...props }) {
  const styles = useStyles();
  const { isTablet } = useWindowClass();
  const phoneVariant = estimateTextWidth(name, 1) > MAX_LARGE_NAME_WIDTH_EM ? 'headline' : 'title3';
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]} {...props}>
      {leading}
      <PlayerBadge playerIndex={playerIndex} size={isTablet ? 52 : 40} />
      <View style={styles.body}>
        <Text variant={isTablet ? 'title2' : phoneVariant} maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        {detail}
      </View>
      {children}
    </View>
  );
}

export function PlayerList(props) {
  const styles = useStyles();
  return <View style={styles.list} {...props} />;
}

/** The rank or speaking order at the start of a row. */
export function RowNumber({ children }) {
  const styles = useStyles();
  return (
    <Text variant="headline" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.number}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  body: { flex: 1 },
  number: { minWidth: 20, textAlign: 'center' },
}));
