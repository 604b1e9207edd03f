import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/Button.jsx';
import { Card } from '../../ui/Card.jsx';
import { Icon } from '../../ui/Icon.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';

const NOTICES = {
  unavailable: { icon: Store, titleKey: 'store.unavailable' },
  offline: { icon: WifiOff, titleKey: 'common:offline' },
};

/** Explains why there are no prices. It renders nothing while the store is loading or available. */
export function StoreNotice({ storeStatus, onRetry }) {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const notice = NOTICES[storeStatus];
  if (!notice) return null;
  return (
    <Card role="alert" style={styles.notice}>
      <View style={styles.disc}>
        <Icon icon={notice.icon} size={26} color="accent" />
      </View>
      <View style={styles.text}>
        <Text variant="headline">{t(notice.titleKey)}</Text>
        <Text variant="footnote" color="textSecondary">
          {t('store.message')}
        </Text>
        <Button variant="plain" label={t('common:retry')} onPress={onRetry} style={styles.retry} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: { flexDirection: 'row', gap: SPACING.lg, paddingBottom: SPACING.xs },
  disc: {
    padding: SPACING.md,
    alignSelf: 'flex-start',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentMuted,
  },
  text: { flex: 1, gap: 2 },
  retry: { alignSelf: 'flex-start', marginLeft: -SPACING.sm },
}));
