import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createTimelineLayout } from '../../domain/timelineLayout.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useContentWidth, useFontScale } from '../../ui/layout.js';
import { Seal } from '../../ui/Seal.jsx';
import { Text } from '../../ui/Text.jsx';
import { SPACING } from '../../ui/tokens.js';
import { BandLabels } from './BandLabels.jsx';
import { AXIS_LEFT, CARDS_LEFT, CARDS_RIGHT_MARGIN } from './metrics.js';
import { useTimelineData, useTimelineStore } from './timelineStore.js';
import { useAnchoredScroll } from './useAnchoredScroll.js';
import { usePinchZoom } from './usePinchZoom.js';
import { VisibleRows } from './VisibleRows.jsx';
import { ZoomButtons } from './ZoomButtons.jsx';

/**
 * The scrolling axis. It mounts the rows around the store's position itself: FlatList renders a jump's target only
 * after the scroll event arrives, which shows a blank list first.
 */
export const TimelineList = memo(function TimelineList() {
  const layout = useTimelineLayout();
  const windowHeight = useWindowDimensions().height;
  const [viewportHeight, setViewportHeight] = useState(windowHeight);
  const { scrollY, scrollProps } = useAnchoredScroll(layout);
  const { gesture, isPinching } = usePinchZoom(layout);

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
          <VisibleRows layout={layout} viewportHeight={viewportHeight} />
          <ListEnd height={viewportHeight} />
        </Animated.ScrollView>
      </GestureDetector>
      <BandLabels layout={layout} viewportHeight={viewportHeight} scrollY={scrollY} />
      <ZoomButtons />
    </View>
  );
});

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
      <Text variant="headline" style={styles.endMessage}>
        {t('end.title')}
      </Text>
      <Text variant="footnote" color="textSecondary" style={styles.endMessage}>
        {t('end.message')}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  end: { alignItems: 'center', gap: SPACING.sm, paddingTop: 56, paddingHorizontal: AXIS_LEFT },
  endMessage: { maxWidth: 300, textAlign: 'center' },
});
