import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../ui/Sheet.jsx';
import { Text } from '../../../ui/Text.jsx';
import { SPACING } from '../../../ui/tokens.js';

export function RulesSheet({ mode, onClose }) {
  const { t } = useTranslation('games');
  const rules = Object.values(t(`${mode}.rules`, { returnObjects: true }));
  return (
    <Sheet title={t('rulesOf', { title: t(`${mode}.title`) })} onClose={onClose}>
      {rules.map((rule, index) => (
        <View key={rule} style={styles.rule}>
          <Text variant="body" color="accent" isBold>
            {t('puzzle.clueMarks')[index]}
          </Text>
          <Text variant="body" style={styles.text}>
            {rule}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rule: { flexDirection: 'row', gap: SPACING.md }, text: { flex: 1 } });
