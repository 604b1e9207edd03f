import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button.jsx';
import { Sheet } from './Sheet.jsx';
import { Text } from './Text.jsx';
import { SPACING } from './tokens.js';

/** Asks before an action that cannot be undone. Mount it to open it. */
export function ConfirmSheet({ title, message, confirmLabel, cancelLabel, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="textSecondary">{message}</Text>
      <View style={styles.actions}>
        <Button label={confirmLabel} onPress={onConfirm} />
        <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={onCancel} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } });
