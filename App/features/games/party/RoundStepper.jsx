import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUND_COUNT_RANGE } from '../../../domain/games/party.js';
import { IconButton } from '../../../ui/IconButton.jsx';
import { Section } from '../../../ui/Section.jsx';
import { Text } from '../../../ui/Text.jsx';
import { useAnnouncement } from '../../../ui/useAnnouncement.js';

export function RoundStepper({ roundCount, onChange }) {
  const { t } = useTranslation('games');
  const label = t('party.roundCount', { count: roundCount });
  useAnnouncement(label);
  return (
    <Section
      title={t('party.rounds')}
      accessory={
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={t('party.fewerRounds')}
            isFilled
            disabled={roundCount <= ROUND_COUNT_RANGE.min}
            onPress={() => onChange(roundCount - 1)}
          />
          <Text variant="title2" aria-label={label} maxFontSizeMultiplier={1.4} style={styles.value}>
            {roundCount}
          </Text>
          <IconButton
            icon={Plus}
            label={t('party.moreRounds')}
            isFilled
            disabled={roundCount >= ROUND_COUNT_RANGE.max}
            onPress={() => onChange(roundCount + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 56, textAlign: 'center' },
});
