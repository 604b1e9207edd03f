import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text.jsx';
import { SPACING } from '../../../ui/tokens.js';
import { ProgressBar } from '../shared/ProgressBar.jsx';

export function SoloProgressSummary({ progress, style }) {
  const { t } = useTranslation('games');
  const { finishedCount, levelCount, totalScore } = progress;
  return (
    <View style={[styles.summary, style]}>
      <View style={styles.line}>
        <Text variant="footnote" color="textSecondary">
          {t('solo.progress', { finishedCount, levelCount })}
        </Text>
        <Text variant="footnote" isBold>
          {t('points', { count: totalScore })}
        </Text>
      </View>
      <ProgressBar value={finishedCount} max={levelCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
