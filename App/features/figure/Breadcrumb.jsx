import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReader } from '../../data/useReader.js';
import { Icon } from '../../ui/Icon.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { returnToTrailIndex } from './trail.js';

const MIN_COUNTED_ITEM_COUNT = 4;

/** The figures of `trail`, then `figure`. The first stays pinned; the rest scroll and start at their end. */
export function Breadcrumb({ figure, trail }) {
  const { t } = useTranslation('figure');
  const styles = useStyles();
  const reader = useReader();
  const scrollRef = useRef(null);
  // An id that an update removed has no figure and gets no item, so each item carries its own `trailIndex`.
  const [firstItem, ...laterItems] = useMemo(
    () =>
      trail.flatMap((figureId, trailIndex) =>
        reader.listFiguresByIds([figureId]).map(({ name }) => ({ name, trailIndex })),
      ),
    [reader, trail],
  );
  if (!firstItem) return null;

  return (
    <View role="navigation" aria-label={t('breadcrumb.label')} style={styles.breadcrumb}>
      <BreadcrumbItem {...firstItem} style={styles.firstItem} />
      {laterItems.length >= MIN_COUNTED_ITEM_COUNT ? (
        <View style={styles.count}>
          <Text variant="caption" color="textSecondary">
            {t('breadcrumb.stepCount', { count: trail.length })}
          </Text>
        </View>
      ) : null}
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current.scrollToEnd({ animated: false })}
      >
        {laterItems.map(item => (
          <BreadcrumbItem key={item.trailIndex} {...item} />
        ))}
        <View testID="breadcrumb-item" style={styles.item}>
          <Text variant="footnote" isBold>
            {figure.name}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}

function BreadcrumbItem({ name, trailIndex, style }) {
  const { t } = useTranslation('figure');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      testID="breadcrumb-item"
      aria-label={t('breadcrumb.returnTo', { name })}
      onPress={() => returnToTrailIndex(navigation, trailIndex)}
      style={[styles.item, style]}
    >
      <Text variant="footnote" color="accent" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Icon icon={ChevronRight} size={14} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  breadcrumb: { flexDirection: 'row', marginTop: -SPACING.lg, marginBottom: -SPACING.xl },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  firstItem: { maxWidth: '45%' },
  name: { flexShrink: 1 },
  count: {
    alignSelf: 'center',
    marginRight: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
