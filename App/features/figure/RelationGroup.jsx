import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { formatLifespan } from '../../domain/yearText.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { Button } from '../../ui/Button.jsx';
import { useColumnWidth } from '../../ui/HeroPage.jsx';
import { useFontScale } from '../../ui/layout.js';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { RELATION_COLORS, RelationEdge } from './RelationEdge.jsx';

const INITIAL_COUNT = 6;
const PAGE_SIZE = 24;
const MIN_TILE_WIDTHS = { chinese: 136, english: 160 };

/** The relations of one `type` as a grid. A long group shows its first few and grows a page at a time. */
export function RelationGroup({ type, relations, onFollow }) {
  const { t, i18n } = useTranslation('figure');
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const width = useColumnWidth();
  const minTileWidth = MIN_TILE_WIDTHS[i18n.language === 'en' ? 'english' : 'chinese'] * useFontScale();
  const columnCount = Math.max(1, Math.min(3, Math.floor(width / minTileWidth)));
  const tileWidth = Math.floor((width - SPACING.sm * (columnCount - 1)) / columnCount);
  const hiddenCount = relations.length - visibleCount;

  return (
    <View testID={`relations-${type}`} style={styles.group}>
      <View style={styles.header}>
        <Svg aria-hidden width={22} height={4}>
          <RelationEdge type={type} path="M1 2H21" />
        </Svg>
        <Text role="heading" isBold style={styles.title}>
          {t(`relations.types.${type}`)}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {relations.length}
        </Text>
      </View>
      <View style={styles.grid}>
        {relations.slice(0, visibleCount).map(relation => (
          <RelationTile
            key={`${relation.role}:${relation.figure.id}`}
            relation={relation}
            width={tileWidth}
            onPress={() => onFollow(relation.figure.id)}
          />
        ))}
      </View>
      {hiddenCount > 0 ? (
        <Button
          variant="plain"
          icon={ChevronDown}
          label={t('relations.showMore', { count: hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null}
    </View>
  );
}

function RelationTile({ relation: { type, label, figure }, width, onPress }) {
  const styles = useStyles();
  const years = formatLifespan(figure, useLanguage());
  return (
    <Touchable
      testID="relation"
      aria-label={`${label}, ${figure.name}, ${years}`}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <Text isSerif isBold>
        {figure.name}
      </Text>
      <View style={styles.details}>
        <Text variant="caption" isBold color={RELATION_COLORS[type]} style={styles.title}>
          {label}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.title}>
          {years}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { gap: SPACING.sm, marginTop: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));
