import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CLUE_COUNT, getClueScore } from '../../../domain/games/puzzle.js';
import { Text } from '../../../ui/Text.jsx';
import { createThemedStyles } from '../../../ui/theme.js';
import { RADII, SPACING } from '../../../ui/tokens.js';

const CLUE_NUMBERS = Array.from({ length: CLUE_COUNT }, (_, index) => index + 1);

/** Shows how many clues are revealed and what a correct answer now scores. */
export function ScoreMeter({ clueCount }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('puzzle.currentValue', { count: getClueScore(clueCount) })}
      style={styles.meter}
    >
      {CLUE_NUMBERS.map(number => (
        <View key={number} style={styles.step}>
          <View style={[styles.bar, number <= clueCount && styles.revealedBar]} />
          <Text
            variant="footnote"
            isBold={number === clueCount}
            color={number === clueCount ? 'accent' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
          >
            {t('points', { count: getClueScore(number) })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  meter: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { alignSelf: 'stretch', height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  revealedBar: { backgroundColor: colors.accent },
}));
