import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Gift from 'lucide-react-native/icons/gift';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePrices } from '../../data/styleSets/usePrices.js';
import { useStyleSetManager, useStyleSets } from '../../data/styleSets/useStyleSets.js';
import { Button } from '../../ui/Button.jsx';
import { Chip } from '../../ui/Chip.jsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.jsx';
import { IconParagraph } from '../../ui/IconParagraph.jsx';
import { useContentWidth } from '../../ui/layout.js';
import { NotFoundScreen } from '../../ui/NotFoundScreen.jsx';
import { Screen, ScrollColumn } from '../../ui/Screen.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { READING_WIDTH, SPACING } from '../../ui/tokens.js';
import { DownloadFailure } from './DownloadStatus.jsx';
import { SetAction } from './SetAction.jsx';
import { getOwnershipKey } from './SetCard.jsx';
import { SetShowcase } from './SetShowcase.jsx';
import { StoreNotice } from './StoreNotice.jsx';
import { PREVIEW_HEIGHT_RATIO } from './StylePreview.jsx';

const MIN_TWO_COLUMN_WIDTH = 640;
const MAX_PAGE_WIDTH = 1040;
const MAX_PORTRAIT_WIDTH = 400;
const BENEFIT_ICONS = { everywhere: Images, offline: CloudDownload, included: Gift };

function useLayout() {
  const width = Math.min(useContentWidth(), MAX_PAGE_WIDTH);
  const { height } = useWindowDimensions();
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH && width > height;
  const widthLimit = (hasTwoColumns ? width / 2 : width) - 112;
  const heightLimit = (height * (hasTwoColumns ? 0.6 : 0.42)) / PREVIEW_HEIGHT_RATIO;
  return { hasTwoColumns, portraitWidth: Math.floor(Math.min(widthLimit, heightLimit, MAX_PORTRAIT_WIDTH)) };
}

export function StyleSetScreen({ route }) {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const storefront = usePrices();
  const { hasTwoColumns, portraitWidth } = useLayout();
  const styleSet = useStyleSets().find(({ id }) => id === route.params.styleId);
  if (!styleSet) return <NotFoundScreen />;

  const ownershipKey = getOwnershipKey(styleSet);
  const isDownloaded = !styleSet.isFree && ['ready', 'active'].includes(styleSet.status);
  const action = <ActionPanel styleSet={styleSet} storefront={storefront} />;
  return (
    <Screen
      title={t(`styles.${styleSet.id}.name`)}
      accessory={
        ownershipKey ? (
          <View style={styles.badge}>
            <Chip label={t(ownershipKey)} />
          </View>
        ) : null
      }
    >
      <ScrollColumn
        maxWidth={hasTwoColumns ? MAX_PAGE_WIDTH : READING_WIDTH}
        style={hasTwoColumns && styles.columns}
      >
        <SetShowcase
          styleId={styleSet.id}
          initialFigureId={route.params.previewId}
          portraitWidth={portraitWidth}
          style={hasTwoColumns && styles.half}
        />
        <View style={[styles.details, hasTwoColumns && styles.half]}>
          {ownershipKey ? null : (
            <StoreNotice storeStatus={storefront.storeStatus} onRetry={storefront.loadPrices} />
          )}
          <View style={styles.description}>
            <Text variant={hasTwoColumns ? 'title2' : 'title3'}>{t(`styles.${styleSet.id}.tagline`)}</Text>
            <Text variant="body">{t(`styles.${styleSet.id}.description`)}</Text>
          </View>
          {hasTwoColumns ? action : null}
          {['everywhere', styleSet.isFree ? 'included' : 'offline'].map(key => (
            <IconParagraph
              key={key}
              icon={BENEFIT_ICONS[key]}
              title={t(`benefits.${key}.title`)}
              text={t(`benefits.${key}.text`)}
            />
          ))}
          {isDownloaded ? <RemoveButton styleId={styleSet.id} /> : null}
        </View>
      </ScrollColumn>
      {hasTwoColumns ? null : (
        <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.md }]}>{action}</View>
      )}
    </Screen>
  );
}

function ActionPanel({ styleSet, storefront }) {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  return (
    <View style={styles.actionPanel}>
      {styleSet.status === 'failed' ? (
        <View>
          <DownloadFailure reason={styleSet.failureReason} isBold />
          <Text variant="footnote" color="textSecondary">
            {t('failures.noCharge')}
          </Text>
        </View>
      ) : null}
      {styleSet.progress?.phase === 'waiting' ? (
        <Text variant="footnote" color="textSecondary">
          {t('waitingNote')}
        </Text>
      ) : null}
      <SetAction styleSet={styleSet} storefront={storefront} />
    </View>
  );
}

function RemoveButton({ styleId }) {
  const { t } = useTranslation('gallery');
  const manager = useStyleSetManager();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={Trash}
        label={t('actions.remove')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmSheet
          title={t('removal.title', { name: t(`styles.${styleId}.name`) })}
          message={t('removal.message')}
          confirmLabel={t('removal.confirm')}
          onConfirm={() => manager.removeDownload(styleId)}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: { marginHorizontal: SPACING.sm },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxl },
  half: { flex: 1 },
  details: { gap: SPACING.xl },
  description: { gap: SPACING.sm },
  actionPanel: {
    width: '100%',
    maxWidth: READING_WIDTH - 2 * SPACING.lg,
    alignSelf: 'center',
    gap: SPACING.sm,
  },
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
