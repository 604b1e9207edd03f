import { area, curveMonotoneX } from 'd3-shape';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTaxonomy } from '../../data/useReader.js';
import { addYears } from '../../domain/years.js';
import { createThemedStyles, useTheme } from '../../ui/theme.js';
import { SERIES_COLOR_TOKENS } from './metrics.js';
import { useTimelineData } from './timelineStore.js';

const STRIP_HEIGHT = 6;
const THUMB_SIZE = 20;
const SAMPLE_SPACING = 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The density curve of the whole span above a strip of the periods. A drag or a tap calls `onChangeYear`, which must
 * be stable. `children` is a `SpanThumb`; it is separate so that a moving thumb does not render the chart again.
 */
export function SpanChart({ curveHeight, onChangeYear, testID, children }) {
  const { spanScale } = useTimelineData();
  const [width, setWidth] = useState(0);

  const { panConfig, tapConfig } = useMemo(() => {
    const selectYear = ({ x }) => onChangeYear(spanScale.getYear(x / width));
    const config = { disableReanimated: true, onActivate: selectYear };
    return { tapConfig: config, panConfig: { ...config, activeOffsetX: [-3, 3], onUpdate: selectYear } };
  }, [onChangeYear, spanScale, width]);
  const gesture = useCompetingGestures(usePanGesture(panConfig), useTapGesture(tapConfig));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID={testID}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: curveHeight + STRIP_HEIGHT + THUMB_SIZE / 2 }}
      >
        {width > 0 ? <Curves width={width} height={curveHeight} /> : null}
        {children}
      </View>
    </GestureDetector>
  );
}

/** Marks `year` on a `SpanChart`. A screen reader adjusts it by `yearStep`. */
export function SpanThumb({ year, yearStep, label, valueText, onChangeYear }) {
  const styles = useStyles();
  const { spanScale } = useTimelineData();

  function stepYear({ nativeEvent }) {
    onChangeYear(
      spanScale.clampYear(addYears(year, nativeEvent.actionName === 'increment' ? yearStep : -yearStep)),
    );
  }

  return (
    <View
      accessible
      // iOS gives the adjustable trait for this prop only, not for `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepYear}
      style={[styles.thumb, { left: `${(spanScale.getFraction(year) * 100).toFixed(1)}%` }]}
    >
      <View style={styles.needle} />
      <View style={styles.knob} />
    </View>
  );
}

const Curves = memo(function Curves({ width, height }) {
  const { colors } = useTheme();
  const { periods } = useTaxonomy();
  const { densitySeries, spanScale } = useTimelineData();
  const sampleCount = Math.ceil(width / SAMPLE_SPACING);
  const fractions = Array.from({ length: sampleCount + 1 }, (_, index) => index / sampleCount);
  return (
    <Svg width={width} height={height + STRIP_HEIGHT}>
      {densitySeries.flatMap(({ civilization, getLevel }) => {
        const color = colors[SERIES_COLOR_TOKENS[civilization]];
        const shape = area()
          .curve(curveMonotoneX)
          .x(fraction => fraction * width)
          .y0(height)
          .y1(fraction => height - getLevel(spanScale.getPosition(fraction)) * (height - 2))
          .digits(1);
        return [
          <Path key={`${civilization}-area`} d={shape(fractions)} fill={color} fillOpacity={0.2} />,
          <Path
            key={`${civilization}-line`}
            d={shape.lineY1()(fractions)}
            fill="none"
            stroke={color}
            strokeWidth={1.2}
            strokeLinejoin="round"
          />,
        ];
      })}
      {periods.map(period => {
        const left = spanScale.getFraction(period.startYear) * width;
        return (
          <Rect
            key={period.id}
            x={left}
            y={height}
            width={width - left}
            height={STRIP_HEIGHT}
            fill={period.color}
          />
        );
      })}
    </Svg>
  );
});

const useStyles = createThemedStyles(colors => ({
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: STRIP_HEIGHT / 2,
    width: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    alignItems: 'center',
  },
  needle: { flex: 1, width: 1.5, backgroundColor: colors.accent },
  knob: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
