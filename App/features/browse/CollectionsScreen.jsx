import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReader } from '../../data/useReader.js';
import { useContentWidth } from '../../ui/layout.js';
import { Screen } from '../../ui/Screen.jsx';
import { SPACING } from '../../ui/tokens.js';
import { CollectionCard } from './CollectionCard.jsx';

const MIN_CELL_WIDTH = 270;

export function CollectionsScreen() {
  const { t } = useTranslation('browse');
  const insets = useSafeAreaInsets();
  const collections = useReader().listCollections();
  const gridWidth = useContentWidth() - 2 * SPACING.sm;
  const columnCount = Math.max(1, Math.floor(gridWidth / MIN_CELL_WIDTH));
  const cardWidth = Math.floor(gridWidth / columnCount) - 2 * SPACING.sm;
  return (
    <Screen title={t('collections.title')}>
      <FlashList
        data={collections}
        numColumns={columnCount}
        keyExtractor={collection => collection.id}
        renderItem={({ item }) => <CollectionCard collection={item} width={cardWidth} style={styles.card} />}
        contentContainerStyle={{ paddingHorizontal: SPACING.sm, paddingBottom: insets.bottom + SPACING.xl }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, margin: SPACING.sm } });
