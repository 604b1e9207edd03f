import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { getRowIndexAtOffset } from '../../domain/timelineLayout.js';
import { useContentWidth } from '../../ui/layout.js';
import { TimelineRow } from './TimelineRow.jsx';
import { getScrollOffset, useTimelineStore } from './timelineStore.js';

// Rows are mounted ahead over this area, in square points, on each side: a narrow list gets more distance for the
// same number of cards.
const OVERSCAN_AREA = 130_000;

/** Returns the indexes of the first and last row within `overscan` of the viewport. */
export function useRowRange(layout, viewportHeight, overscan) {
  const firstIndex = useTimelineStore(state =>
    getRowIndexAtOffset(layout, getScrollOffset(state, layout) - overscan),
  );
  const lastIndex = useTimelineStore(state =>
    getRowIndexAtOffset(layout, getScrollOffset(state, layout) + viewportHeight + overscan),
  );
  return useMemo(() => ({ layout, firstIndex, lastIndex }), [layout, firstIndex, lastIndex]);
}

/** Returns `range` joined with `other`, unless a jump or a new layout has left `other` behind. */
function extendRange(range, other) {
  const isAdjacent =
    other.layout === range.layout &&
    other.firstIndex <= range.lastIndex &&
    other.lastIndex >= range.firstIndex;
  if (!isAdjacent) return range;
  return {
    firstIndex: Math.min(range.firstIndex, other.firstIndex),
    lastIndex: Math.max(range.lastIndex, other.lastIndex),
  };
}

/** Renders the viewport's rows at once, and the rows around them in the background. */
export function VisibleRows({ layout, viewportHeight }) {
  const viewport = useRowRange(layout, viewportHeight, 0);
  const surroundings = useDeferredValue(
    useRowRange(layout, viewportHeight, OVERSCAN_AREA / useContentWidth()),
    viewport,
  );
  const { firstIndex, lastIndex } = extendRange(viewport, surroundings);

  // Keys count from the first row of the last jump or layout. A jump then updates the mounted rows in place, which
  // costs far less than replacing them, while scrolling keeps each row's key.
  const jumpCount = useTimelineStore(state => state.jumpCount);
  const [origin, setOrigin] = useState({ layout, jumpCount, index: viewport.firstIndex });
  if (origin.layout !== layout || origin.jumpCount !== jumpCount)
    setOrigin({ layout, jumpCount, index: viewport.firstIndex });

  return (
    <View style={{ height: layout.height }}>
      {layout.rows.slice(firstIndex, lastIndex + 1).map((row, index) => (
        <TimelineRow key={firstIndex + index - origin.index} row={row} eventHeight={layout.eventHeight} />
      ))}
    </View>
  );
}
