import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  createTimelineLayout,
  getOffsetAtPosition,
  getPositionAtOffset,
  getRowAtPosition,
  listRowsBetween,
} from '../../domain/timelineLayout.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useContentWidth, useFontScale } from '../../ui/layout.js';
import { Seal } from '../../ui/Seal.jsx';
import { Text } from '../../ui/Text.jsx';
import { SPACING } from '../../ui/tokens.js';
import { BandLabels } from './BandLabels.jsx';
import { CARDS_LEFT, CARDS_RIGHT_MARGIN } from './metrics.js';
import { TimelineRow } from './TimelineRow.jsx';
import { FOCUS_OFFSET, useTimelineActions, useTimelineData, useTimelineStore } from './timelineStore.js';
import { useAnchoredScroll } from './useAnchoredScroll.js';
import { usePinchZoom } from './usePinchZoom.js';
import { ZoomButtons } from './ZoomButtons.jsx';

const OVERSCAN = 200;

/**
 * The scrolling axis. It mounts the rows around the store's position itself: FlatList renders a jump's target only
 * after the scroll event arrives, which shows a blank list first.
 */
export function TimelineList() {
  const layout = useTimelineLayout();
  const windowHeight = useWindowDimensions().height;
  const [viewportHeight, setViewportHeight] = useState(windowHeight);
  const position = useTimelineStore(state => state.position);
  const anchorOffset = useTimelineStore(state => state.anchorOffset);
  const jumpCount = useTimelineStore(state => state.jumpCount);
  const yearsPerRow = useTimelineStore(state => state.yearsPerRow);
  const { followScroll } = useTimelineActions();

  const isRowAligned = anchorOffset === null;
  const scrollOffset = isRowAligned
    ? getRowAtPosition(layout, position).offset
    : Math.max(0, Math.round(getOffsetAtPosition(layout, position) - anchorOffset));
  const { scrollY, scrollProps } = useAnchoredScroll({
    scrollOffset,
    jumpKey: useMemo(() => ({ layout, jumpCount }), [layout, jumpCount]),
    onUserScroll: offset => followScroll(getPositionAtOffset(layout, offset + FOCUS_OFFSET)),
  });
  const { gesture, isPinching } = usePinchZoom({ layout, scrollOffset, yearsPerRow });

  const rows = listRowsBetween(
    layout,
    scrollOffset - (isRowAligned ? 0 : OVERSCAN),
    scrollOffset + viewportHeight + (isRowAligned ? 0 : OVERSCAN),
  );

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height || windowHeight)}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.ScrollView
          testID="timeline-list"
          showsVerticalScrollIndicator={false}
          scrollEnabled={!isPinching}
          {...scrollProps}
        >
          <View style={{ height: layout.height }}>
            {rows.map(row => (
              <TimelineRow key={row.startYear} row={row} eventHeight={layout.eventHeight} />
            ))}
          </View>
          <ListEnd height={viewportHeight} />
        </Animated.ScrollView>
      </GestureDetector>
      <BandLabels
        layout={layout}
        scrollY={scrollY}
        startYear={rows[0].startYear}
        endYear={rows.at(-1).endYear}
      />
      <ZoomButtons />
    </View>
  );
}

function useTimelineLayout() {
  const { yearCounts, events, spanScale } = useTimelineData();
  const view = useTimelineStore(state => state.civilization);
  const yearsPerRow = useTimelineStore(state => state.yearsPerRow);
  const width = useContentWidth() - CARDS_LEFT - CARDS_RIGHT_MARGIN;
  const language = useLanguage();
  const fontScale = useFontScale();
  const { endYear } = spanScale;
  return useMemo(
    () =>
      createTimelineLayout({ yearCounts, events, view, yearsPerRow, endYear, width, language, fontScale }),
    [yearCounts, events, view, yearsPerRow, endYear, width, language, fontScale],
  );
}

/** It is one viewport tall, so that the last row can scroll to the top. */
const ListEnd = memo(function ListEnd({ height }) {
  const { t } = useTranslation('timeline');
  return (
    <View style={[styles.end, { height }]}>
      <Seal size={44} />
      <Text variant="headline">{t('end.title')}</Text>
      <Text variant="footnote" color="textSecondary" style={styles.endMessage}>
        {t('end.message')}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  end: { alignItems: 'center', gap: SPACING.sm, paddingTop: 56, paddingHorizontal: SPACING.xxl },
  endMessage: { maxWidth: 300, textAlign: 'center' },
});
