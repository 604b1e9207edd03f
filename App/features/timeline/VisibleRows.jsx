import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { getRowIndexAtOffset } from '../../domain/timelineLayout.js';
import { useContentWidth } from '../../ui/layout.js';
import { TimelineRow } from './TimelineRow.jsx';
import { getScrollOffset, useTimelineStore } from './timelineStore.js';

// Rows are mounted ahead over this area, in square points, on each side: a narrow list gets more distance for the
// same number of cards.
const OVERSCAN_AREA = 200_000;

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

/** Extends `viewport` by those rows of `surroundings` that the background render, `rendered`, has reached. */
function getMountedRange(viewport, surroundings, rendered) {
  const isAdjacent =
    rendered.layout === viewport.layout &&
    rendered.firstIndex <= viewport.lastIndex &&
    rendered.lastIndex >= viewport.firstIndex;
  if (!isAdjacent) return viewport;
  return {
    firstIndex: Math.min(viewport.firstIndex, Math.max(surroundings.firstIndex, rendered.firstIndex)),
    lastIndex: Math.max(viewport.lastIndex, Math.min(surroundings.lastIndex, rendered.lastIndex)),
  };
}

/** Renders the viewport's rows at once, and the rows around them in the background. */
export function VisibleRows({ layout, viewportHeight }) {
  const viewport = useRowRange(layout, viewportHeight, 0);
  const surroundings = useRowRange(layout, viewportHeight, OVERSCAN_AREA / useContentWidth());
  const { firstIndex, lastIndex } = getMountedRange(
    viewport,
    surroundings,
    useDeferredValue(surroundings, viewport),
  );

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
