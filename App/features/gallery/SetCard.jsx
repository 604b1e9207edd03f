import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { DownloadFailure } from './DownloadStatus.jsx';
import { SetAction } from './SetAction.jsx';
import { StylePreview } from './StylePreview.jsx';

const BORDER_WIDTH = 1;

/** Returns the message key of "Free" or "Owned", or null for a set that is still for sale. */
export function getOwnershipKey({ isFree, status }) {
  if (isFree) return 'status.free';
  return ['forSale', 'buying'].includes(status) ? null : 'status.owned';
}

export function SetCard({ styleSet, figure, storefront, width, onOpen }) {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const name = t(`styles.${styleSet.id}.name`);
  return (
    <View style={[styles.card, { width }]}>
      <Touchable aria-label={name} accessibilityHint={t('common:portraitLabel.full')} onPress={onOpen}>
        <StylePreview styleId={styleSet.id} figure={figure} width={width - 2 * BORDER_WIDTH} />
        <Text variant="headline" style={styles.name}>
          {name}
        </Text>
      </Touchable>
      <View style={styles.footer}>
        <SetCaption styleSet={styleSet} />
        <SetAction isCompact styleSet={styleSet} storefront={storefront} />
      </View>
    </View>
  );
}

function SetCaption({ styleSet }) {
  const { t } = useTranslation('gallery');
  if (styleSet.status === 'failed')
    return <DownloadFailure reason={styleSet.failureReason} variant="caption" />;
  const ownershipKey = getOwnershipKey(styleSet);
  return (
    <Text variant="caption" color={ownershipKey ? 'chinaSeries' : 'textSecondary'}>
      {t(ownershipKey ?? `styles.${styleSet.id}.tagline`)}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { paddingHorizontal: SPACING.md, paddingTop: 10 },
  footer: { flexGrow: 1, justifyContent: 'space-between', gap: 10, padding: SPACING.md, paddingTop: 2 },
}));
