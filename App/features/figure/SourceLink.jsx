import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Text } from '../../ui/Text.jsx';
import { showToast } from '../../ui/toast.jsx';
import { MIN_TOUCH_SIZE } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';

/** A `credit` line that opens `url` in the browser. */
export function SourceLink({ credit, url }) {
  const { t } = useTranslation('figure');
  const openSource = () => Linking.openURL(url).catch(() => showToast(t('source.openFailed')));
  return (
    <Touchable role="link" onPress={openSource} style={styles.link}>
      <Text variant="caption" color="textSecondary">
        {credit}
      </Text>
      <Text variant="caption" isBold color="accent">
        {t('source.open')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 2 } });
