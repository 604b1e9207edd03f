import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReader } from '../../data/useReader.js';
import { useContentWidth } from '../../ui/layout.js';
import { NotFoundScreen } from '../../ui/NotFoundScreen.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { CollectionCover } from './CollectionCover.jsx';
import { FigureList } from './FigureList.jsx';

const MIN_SIDE_BY_SIDE_WIDTH = 640;
const COVER_ASPECT_RATIO = 1.6;
const TITLE_SCROLL_OFFSET = 260;

export function CollectionScreen({ route }) {
  const { t } = useTranslation('browse');
  const reader = useReader();
  const { collectionId } = route.params;
  const collection = useMemo(() => reader.getCollection(collectionId), [reader, collectionId]);
  const [isTitleScrolledOut, setIsTitleScrolledOut] = useState(false);
  if (!collection) return <NotFoundScreen />;
  return (
    <Screen title={isTitleScrolledOut ? collection.title : t('collections.title')}>
      <FigureList
        figures={collection.figures}
        ListHeaderComponent={<CollectionHeader collection={collection} />}
        onScroll={event => setIsTitleScrolledOut(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
      />
    </Screen>
  );
}

function CollectionHeader({ collection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = useContentWidth() - 2 * SPACING.lg;
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH;
  const coverWidth = isSideBySide ? Math.min(440, Math.round(width / 2)) : width;
  return (
    <View style={[styles.header, isSideBySide && styles.row]}>
      <View style={styles.cover}>
        <CollectionCover
          collection={collection}
          width={coverWidth}
          height={Math.round(coverWidth / COVER_ASPECT_RATIO)}
        />
      </View>
      <View style={[styles.text, isSideBySide && styles.side]}>
        <Text variant="title2" role="heading" maxFontSizeMultiplier={1.4}>
          {collection.title}
        </Text>
        <Text isSerif style={styles.introduction}>
          {collection.introduction}
        </Text>
        <Text variant="footnote" isBold color="accent">
          {t('figureCount', { count: collection.figureCount })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    gap: SPACING.lg,
    marginHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  cover: { borderRadius: RADII.lg, overflow: 'hidden' },
  text: { gap: SPACING.sm },
  side: { flex: 1 },
  introduction: { lineHeight: 25 },
}));
