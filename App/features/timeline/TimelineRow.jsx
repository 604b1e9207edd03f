import { memo } from 'react';
import { View } from 'react-native';
import { COLUMN_GAP, ROW_PADDING } from '../../domain/timelineLayout.js';
import { createThemedStyles } from '../../ui/theme.js';
import { CardColumn } from './CardColumn.jsx';
import { EventMarker } from './EventMarker.jsx';
import { CARDS_LEFT, CARDS_RIGHT_MARGIN } from './metrics.js';
import { RowAxis } from './RowAxis.jsx';
import { useTimelineStore } from './timelineStore.js';

export const TimelineRow = memo(function TimelineRow({ row, eventHeight }) {
  const styles = useStyles();
  const highlight = useTimelineStore(state => {
    const year = state.highlight?.event?.year ?? state.highlight?.figure?.positionYear;
    return year >= row.startYear && year <= row.endYear ? state.highlight : null;
  });

  // A highlighted event that the row has no room for takes the last marker.
  const isEventHidden = highlight?.event && !row.events.some(event => event.id === highlight.event.id);
  const events = isEventHidden
    ? [...row.events.slice(0, -1), highlight.event].sort((first, second) => first.year - second.year)
    : row.events;

  return (
    <View style={[styles.row, { top: row.offset, height: row.height }]}>
      <RowAxis row={row} />
      <View style={styles.divider} />
      {events.map(event => (
        <EventMarker
          key={event.id}
          event={event}
          height={eventHeight}
          isHighlighted={event.id === highlight?.event?.id}
        />
      ))}
      <View style={styles.columns}>
        {row.columns.map(column => (
          <CardColumn
            key={column.civilization}
            column={column}
            startYear={row.startYear}
            endYear={row.endYear}
            highlightedFigure={
              highlight?.figure?.civilization === column.civilization ? highlight.figure : null
            }
          />
        ))}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  divider: {
    height: ROW_PADDING,
    marginLeft: CARDS_LEFT,
    marginRight: CARDS_RIGHT_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  columns: { flexDirection: 'row', gap: COLUMN_GAP, marginLeft: CARDS_LEFT },
}));
