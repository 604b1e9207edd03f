import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.jsx';
import { useTheme } from '../../ui/theme.js';
import { COLOR_SCHEMES, RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';

const SCHEMES_BY_APPEARANCE = { system: ['light', 'dark'], light: ['light'], dark: ['dark'] };

export function AppearancePicker({ value, onChange }) {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('appearance.title')} style={styles.options}>
      {Object.entries(SCHEMES_BY_APPEARANCE).map(([appearance, schemes]) => {
        const isSelected = appearance === value;
        return (
          <Touchable
            key={appearance}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(appearance)}
            style={styles.option}
          >
            <View style={[styles.frame, { borderColor: isSelected ? colors.accent : colors.border }]}>
              {schemes.map(scheme => (
                <Miniature key={scheme} colors={COLOR_SCHEMES[scheme]} />
              ))}
            </View>
            <Text
              variant="footnote"
              isBold={isSelected}
              color={isSelected ? 'accent' : 'textSecondary'}
              style={styles.label}
            >
              {t(appearance === 'system' ? 'system' : `appearance.${appearance}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The timeline in small: a band and three cards. */
function Miniature({ colors }) {
  return (
    <View style={[styles.miniature, { backgroundColor: colors.background }]}>
      <View style={[styles.band, { backgroundColor: colors.accent }]} />
      <View style={styles.cards}>
        {[2, 1, 1].map((flex, index) => (
          <View key={index} style={[styles.card, { flex, backgroundColor: colors.border }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.md },
  option: { flex: 1, gap: 6 },
  frame: { height: 72, flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.md, borderWidth: 2 },
  label: { textAlign: 'center' },
  miniature: { flex: 1, flexDirection: 'row', gap: 6, padding: SPACING.sm },
  band: { width: 5, borderRadius: 2 },
  cards: { flex: 1, gap: SPACING.xs },
  card: { borderRadius: 3 },
});
