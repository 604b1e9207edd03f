import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../data/services.js';
import { useStyleSetManager } from '../../data/styleSets/useStyleSets.js';
import { Button } from '../../ui/Button.jsx';
import { Icon } from '../../ui/Icon.jsx';
import { IconButton } from '../../ui/IconButton.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { showToast } from '../../ui/toast.jsx';
import { RADII, SPACING } from '../../ui/tokens.js';
import { DownloadProgress } from './DownloadStatus.jsx';

const PURCHASE_NOTICE_KEYS = { failed: 'purchase.failed', storeUnavailable: 'store.unavailable' };

/** The one thing to do with `styleSet` in its status. `storefront` is the result of `usePrices`. */
export function SetAction({ styleSet, storefront, isCompact }) {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const { haptics } = useServices();
  const manager = useStyleSetManager();
  const { id, status } = styleSet;
  const name = t(`styles.${id}.name`);
  const price = storefront.prices[styleSet.productId];
  const sizeStyle = isCompact ? styles.compact : styles.regular;
  const getLabel = action => t('actions.labelForSet', { action, name });

  async function buySet() {
    const noticeKey = PURCHASE_NOTICE_KEYS[await manager.buySet(id)];
    if (noticeKey) showToast(t(noticeKey));
  }

  function activateSet() {
    haptics.trigger('selection');
    manager.activateSet(id);
  }

  if (status === 'downloading') {
    return (
      <View style={[styles.row, sizeStyle]}>
        <DownloadProgress progress={styleSet.progress} setName={name} />
        <IconButton
          icon={X}
          color="textSecondary"
          label={getLabel(t('actions.cancel'))}
          onPress={() => manager.cancelDownload(id)}
          style={styles.cancel}
        />
      </View>
    );
  }
  if (status === 'active') {
    return (
      <View
        accessible
        aria-label={getLabel(t('status.active'))}
        style={[styles.row, styles.active, sizeStyle]}
      >
        <Icon icon={Check} size={18} color="chinaSeries" />
        <Text isBold color="chinaSeries">
          {t('status.active')}
        </Text>
      </View>
    );
  }
  if (status === 'forSale' && !price) {
    const isLoading = storefront.storeStatus === 'loading';
    return (
      <View
        aria-busy={isLoading}
        style={[styles.row, isLoading ? styles.skeleton : styles.notForSale, sizeStyle]}
      >
        <Text variant="footnote" color="textSecondary">
          {isLoading ? null : t('status.notForSale')}
        </Text>
      </View>
    );
  }

  const downloadSet = () => manager.downloadSet(id);
  const { label, shortLabel, ...buttonProps } = {
    forSale: { label: t('actions.buy', { price }), shortLabel: price, onPress: buySet },
    buying: { label: t('actions.buying'), disabled: true },
    owned: { label: t('actions.download'), icon: Download, onPress: downloadSet },
    failed: { label: t('actions.retry'), shortLabel: t('common:retry'), onPress: downloadSet },
    ready: { label: t('actions.use'), onPress: activateSet },
  }[status];
  const isSecondary = isCompact && ['owned', 'failed', 'ready'].includes(status);
  return (
    <Button
      label={(isCompact && shortLabel) || label}
      aria-label={getLabel(label)}
      variant={isSecondary ? 'secondary' : 'primary'}
      style={[sizeStyle, isCompact && styles.compactButton]}
      {...buttonProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  regular: { minHeight: 48 },
  compact: { minHeight: 44 },
  compactButton: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  cancel: { marginRight: -SPACING.md },
  active: { borderRadius: RADII.pill, borderWidth: 1, borderColor: colors.chinaSeries },
  skeleton: { borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  notForSale: { borderRadius: RADII.pill, borderWidth: 1, borderColor: colors.border },
}));
