import { area } from 'd3-shape';

import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTaxonomy } from '../../data/useReader.js';
import { DECADE } from '../../domain/density.js';
import { getOffsetInRow, getPositionInRow } from '../../domain/timelineLayout.js';
import { getBucketIndex, getBucketRange, toOrdinal } from '../../domain/years.js';
import { formatYearNumber, formatYearRange } from '../../domain/yearText.js';
import { useLanguage, useTranslate } from '../../i18n/useLanguage.js';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles, useTheme } from '../../ui/theme.js';
import { AXIS_LEFT, BAND_WIDTH, CURVE_WIDTH, LANE_WIDTH, SERIES_COLOR_TOKENS } from './metrics.js';
import { useTimelineActions, useTimelineData, useTimelineStore } from './timelineStore.js';

// Android crashes on large bitmaps, so a tall row draws its curve in several pieces.
const MAX_CURVE_HEIGHT = 320;
const CURVE_SAMPLE_SPACING = 5;

/** One row's segment of the dynasty band, the lanes of concurrent states, the year label and the density curve. */
export function RowAxis({ row }) {
  const styles = useStyles();
  const language = useLanguage();
  const { periods } = useTaxonomy();
  const { concurrentStates } = useTimelineData();
  const overlapsRow = span => span.startYear <= row.endYear && span.endYear >= row.startYear;
  const curveCount = Math.ceil(row.height / MAX_CURVE_HEIGHT);

  return (
    <View style={styles.axis}>
      {periods.filter(overlapsRow).map(period => (
        <View
          key={period.id}
          style={[
            styles.band,
            getFrame(row, period.startYear, period.endYear + 1),
            { backgroundColor: period.color },
          ]}
        />
      ))}
      {concurrentStates.filter(overlapsRow).map(state => (
        <View
          key={state.id}
          style={[
            styles.lane,
            getFrame(row, state.startYear, state.endYear),
            { left: BAND_WIDTH + 1 + state.laneIndex * LANE_WIDTH, backgroundColor: state.color },
          ]}
        />
      ))}
      <Text variant="caption" isSerif color="textSecondary" allowFontScaling={false} style={styles.year}>
        {formatYearNumber(row.startYear, language).replace(' ', '\n')}
      </Text>
      <View aria-hidden style={styles.curve}>
        {Array.from({ length: curveCount }, (_, index) => (
          <CurveSegment key={index} row={row} top={index * MAX_CURVE_HEIGHT} />
        ))}
      </View>
      {listDecades(row).map((decade, index) => (
        <DecadeTarget
          key={index}
          decade={decade}
          frame={
            row.isEmpty ? { top: 0, height: row.height } : getFrame(row, decade.startYear, decade.endYear + 1)
          }
        />
      ))}
    </View>
  );
}

/** Returns the part of `row` from the start of `startYear` to the start of `endYear`; an `endYear` of 0 means 1 CE. */
function getFrame(row, startYear, endYear) {
  const top = Math.round(getOffsetInRow(row, toOrdinal(startYear)));
  return { top, height: Math.round(getOffsetInRow(row, toOrdinal(endYear || 1))) - top };
}

function listDecades(row) {
  const firstIndex = getBucketIndex(row.startYear, DECADE);
  const decadeCount = row.isEmpty ? 1 : getBucketIndex(row.endYear, DECADE) - firstIndex + 1;
  return Array.from({ length: decadeCount }, (_, index) => getBucketRange(firstIndex + index, DECADE));
}

function CurveSegment({ row, top }) {
  const { colors } = useTheme();
  const { densitySeries } = useTimelineData();
  const height = Math.min(MAX_CURVE_HEIGHT, row.height - top);
  const sampleCount = Math.ceil(height / CURVE_SAMPLE_SPACING);
  const offsets = Array.from({ length: sampleCount + 1 }, (_, index) => (height * index) / sampleCount);
  return (
    <Svg width={CURVE_WIDTH} height={height}>
      {densitySeries.flatMap(({ civilization, getLevel }) => {
        const color = colors[SERIES_COLOR_TOKENS[civilization]];
        const shape = area()
          .y(offset => offset)
          .x0(0)
          .x1(offset => getLevel(getPositionInRow(row, top + offset)) * (CURVE_WIDTH - 1))
          .digits(1);
        return [
          <Path key={`${civilization}-area`} d={shape(offsets)} fill={color} fillOpacity={0.2} />,
          <Path
            key={`${civilization}-line`}
            d={shape.lineX1()(offsets)}
            fill="none"
            stroke={color}
            strokeWidth={1.4}
          />,
        ];
      })}
    </Svg>
  );
}

function DecadeTarget({ decade, frame }) {
  const t = useTranslate();
  const language = useLanguage();
  const styles = useStyles();
  const { setReadoutYear } = useTimelineActions();
  const isSelected = useTimelineStore(state => state.readoutYear === decade.startYear);
  return (
    <Pressable
      role="button"
      aria-label={t('density:readDecade', {
        range: formatYearRange(decade.startYear, decade.endYear, language),
      })}
      onPress={() => setReadoutYear(isSelected ? null : decade.startYear)}
      style={({ pressed }) => [styles.decade, frame, (pressed || isSelected) && styles.selectedDecade]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  axis: { position: 'absolute', top: 0, bottom: 0, left: 0, width: AXIS_LEFT + CURVE_WIDTH },
  band: { position: 'absolute', left: 0, width: BAND_WIDTH },
  lane: { position: 'absolute', width: LANE_WIDTH - 1 },
  year: {
    position: 'absolute',
    top: 2,
    left: BAND_WIDTH,
    width: AXIS_LEFT - BAND_WIDTH - 3,
    fontSize: 11,
    lineHeight: 13,
    textAlign: 'right',
  },
  curve: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: AXIS_LEFT - 1,
    borderLeftWidth: 1,
    borderLeftColor: colors.neutralBar,
  },
  decade: { position: 'absolute', left: AXIS_LEFT - 12, right: 0 },
  selectedDecade: { borderRadius: 6, backgroundColor: colors.accent, opacity: 0.2 },
}));
