import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/Icon.jsx';
import { useFontScale } from '../../ui/layout.js';
import { Monogram } from '../../ui/Monogram.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, READING_WIDTH, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';

const MARK_SIZE = 36;
/** The window width, at a font scale of 1, from which the longest word of a label fits in half a row. */
const MIN_TWO_COLUMN_WIDTHS = { chinese: 300, english: 384 };

/** One choice of a picker, with its figure count. Its mark is `icon`, or else `monogram` (`{character, color}`). */
export function FilterOption({ label, figureCount, icon, monogram, isSelected, onPress }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const minTwoColumnWidth =
    MIN_TWO_COLUMN_WIDTHS[i18n.language === 'en' ? 'english' : 'chinese'] * useFontScale();
  const isFullWidth = Math.min(useWindowDimensions().width, READING_WIDTH) < minTwoColumnWidth;
  const countText = t('figureCount', { count: figureCount });
  const isEmpty = figureCount === 0;
  return (
    <Touchable
      role="radio"
      aria-label={`${label}, ${countText}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isFullWidth && styles.fullWidth,
        isEmpty && styles.empty,
        isSelected && styles.selected,
      ]}
    >
      <View style={[styles.mark, isEmpty && styles.faded]}>
        {icon ? <Icon icon={icon} size={20} color="accent" /> : <Monogram {...monogram} size={MARK_SIZE} />}
      </View>
      <View style={styles.text}>
        <Text isSerif isBold color={isEmpty ? 'textSecondary' : 'textPrimary'} style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" color="textSecondary">
          {countText}
        </Text>
      </View>
    </Touchable>
  );
}

export function FilterOptionGroup({ label, children }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.sm },
  option: {
    width: '49%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fullWidth: { width: '100%' },
  empty: { backgroundColor: colors.background },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: colors.accentMuted,
  },
  faded: { opacity: 0.4 },
  text: { flex: 1 },
  label: { fontSize: 14, lineHeight: 20 },
}));
