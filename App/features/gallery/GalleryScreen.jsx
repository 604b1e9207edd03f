import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { usePrices } from '../../data/styleSets/usePrices.js';
import { useStyleSetManager, useStyleSets } from '../../data/styleSets/useStyleSets.js';
import { Button } from '../../ui/Button.jsx';
import { Chip } from '../../ui/Chip.jsx';
import { useContentWidth, useFontScale } from '../../ui/layout.js';
import { Screen, ScrollColumn } from '../../ui/Screen.jsx';
import { Text } from '../../ui/Text.jsx';
import { showToast } from '../../ui/toast.jsx';
import { SPACING } from '../../ui/tokens.js';
import { SetCard } from './SetCard.jsx';
import { StoreNotice } from './StoreNotice.jsx';
import { usePreviewFigures } from './StylePreview.jsx';

const MAX_GRID_WIDTH = 1240;
const MIN_CARD_WIDTH = 134;
const PREFERRED_CARD_WIDTH = 176;
const MAX_COLUMN_COUNT = 5;
const GRID_GAP = SPACING.md;
const RESTORE_NOTICE_KEYS = {
  restored: 'restore.restored',
  empty: 'restore.empty',
  failed: 'common:offline',
  storeUnavailable: 'store.unavailable',
};

function useCardWidth() {
  const rowWidth = Math.min(useContentWidth(), MAX_GRID_WIDTH) - 2 * SPACING.lg + GRID_GAP;
  const fittingCount = Math.floor(rowWidth / (MIN_CARD_WIDTH * useFontScale() + GRID_GAP));
  const preferredCount = Math.round(rowWidth / (PREFERRED_CARD_WIDTH + GRID_GAP));
  const columnCount = Math.max(1, Math.min(fittingCount, preferredCount, MAX_COLUMN_COUNT));
  return Math.floor(rowWidth / columnCount) - GRID_GAP;
}

export function GalleryScreen({ navigation }) {
  const { t } = useTranslation('gallery');
  const styleSets = useStyleSets();
  const storefront = usePrices();
  const figures = usePreviewFigures();
  const [figureId, setFigureId] = useState(null);
  const figure = figures.find(({ id }) => id === figureId) ?? figures[0];
  const cardWidth = useCardWidth();

  return (
    <Screen isTabRoot title={t('common:tabs.Gallery')} accessory={<RestoreButton />}>
      <ScrollColumn maxWidth={MAX_GRID_WIDTH} style={styles.column}>
        <StoreNotice storeStatus={storefront.storeStatus} onRetry={storefront.loadPrices} />
        <View style={styles.introduction}>
          <Text variant="body" color="textSecondary">
            {t('introduction')}
          </Text>
          <ScrollView
            horizontal
            aria-label={t('previewFigure')}
            showsHorizontalScrollIndicator={false}
            style={styles.picker}
            contentContainerStyle={styles.chips}
          >
            {figures.map(({ id, name }) => (
              <Chip key={id} label={name} isSelected={id === figure.id} onPress={() => setFigureId(id)} />
            ))}
          </ScrollView>
        </View>
        <View style={styles.grid}>
          {styleSets.map(styleSet => (
            <SetCard
              key={styleSet.id}
              styleSet={styleSet}
              figure={figure}
              storefront={storefront}
              width={cardWidth}
              onOpen={() => navigation.navigate('StyleSet', { styleId: styleSet.id, previewId: figure.id })}
            />
          ))}
        </View>
        <Text variant="footnote" color="textSecondary" style={styles.footnote}>
          {t('footnote')}
        </Text>
      </ScrollColumn>
    </Screen>
  );
}

function RestoreButton() {
  const { t } = useTranslation('gallery');
  const manager = useStyleSetManager();
  const isStoreBusy = useStore(manager.activity, state => state.storeRequest !== null);

  async function restorePurchases() {
    const noticeKey = RESTORE_NOTICE_KEYS[await manager.restorePurchases()];
    if (noticeKey) showToast(t(noticeKey));
  }

  return (
    <Button
      variant="plain"
      label={t('restore.action')}
      disabled={isStoreBusy}
      onPress={restorePurchases}
      style={styles.restore}
    />
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md, paddingTop: 0 },
  introduction: { gap: SPACING.xs },
  picker: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  footnote: { marginTop: SPACING.sm, textAlign: 'center' },
  restore: { maxWidth: '56%' },
});
