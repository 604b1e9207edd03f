import { useState } from 'react';
import { View } from 'react-native';
import { getRowIndexAtOffset } from '../../domain/timelineLayout.js';
import { TimelineRow } from './TimelineRow.jsx';
import { getScrollOffset, useTimelineStore } from './timelineStore.js';

const OVERSCAN = 200;

/** Returns the rows in and near the viewport. The caller renders again only when that set changes. */
export function useVisibleRows(layout, viewportHeight) {
  // Right after a jump nothing is scrolling, so only the viewport's own rows are drawn.
  const getOverscan = state => (state.anchorOffset === null ? 0 : OVERSCAN);
  const firstIndex = useTimelineStore(state =>
    getRowIndexAtOffset(layout, getScrollOffset(state, layout) - getOverscan(state)),
  );
  const lastIndex = useTimelineStore(state =>
    getRowIndexAtOffset(layout, getScrollOffset(state, layout) + viewportHeight + getOverscan(state)),
  );
  return { firstIndex, rows: layout.rows.slice(firstIndex, lastIndex + 1) };
}

export function VisibleRows({ layout, viewportHeight }) {
  const { firstIndex, rows } = useVisibleRows(layout, viewportHeight);
  const jumpCount = useTimelineStore(state => state.jumpCount);

  // Keys count from the first row of the last jump or layout. A jump then updates the mounted rows in place, which
  // costs far less than replacing them, while scrolling keeps each row's key.
  const [origin, setOrigin] = useState({ layout, jumpCount, firstIndex });
  if (origin.layout !== layout || origin.jumpCount !== jumpCount)
    setOrigin({ layout, jumpCount, firstIndex });

  return (
    <View style={{ height: layout.height }}>
      {rows.map((row, index) => (
        <TimelineRow
          key={firstIndex + index - origin.firstIndex}
          row={row}
          eventHeight={layout.eventHeight}
        />
      ))}
    </View>
  );
}
