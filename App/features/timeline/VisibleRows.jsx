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
  return layout.rows.slice(firstIndex, lastIndex + 1);
}

export function VisibleRows({ layout, viewportHeight }) {
  const rows = useVisibleRows(layout, viewportHeight);
  return (
    <View style={{ height: layout.height }}>
      {rows.map(row => (
        <TimelineRow key={row.startYear} row={row} eventHeight={layout.eventHeight} />
      ))}
    </View>
  );
}
