import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useTaxonomy } from '../../data/useReader.js';
import { estimateTextWidth } from '../../domain/textWidth.js';
import { getOffsetAtPosition } from '../../domain/timelineLayout.js';
import { toOrdinal } from '../../domain/years.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { Text } from '../../ui/Text.jsx';
import { Touchable } from '../../ui/Touchable.jsx';
import { BAND_WIDTH } from './metrics.js';
import { PeriodSheet } from './PeriodSheet.jsx';
import { selectAxisYear, useTimelineData, useTimelineStore } from './timelineStore.js';

import { useRowRange } from './VisibleRows.jsx';

const LABEL_PADDING = 8;
const PERIOD_FONT_SIZE = 14;
const STATE_FONT_SIZE = 12;

/** The names on the dynasty band. Each sticks to the top while its period is in view, and never leaves its own band. */
export function BandLabels({ layout, viewportHeight, scrollY }) {
  const { firstIndex, lastIndex } = useRowRange(layout, viewportHeight, viewportHeight / 2);
  const { periods } = useTaxonomy();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = useCallback(() => setIsPickerOpen(true), []);
  return (
    <View style={styles.container}>
      {periods
        .filter(
          period =>
            period.startYear <= layout.rows[lastIndex].endYear &&
            period.endYear >= layout.rows[firstIndex].startYear,
        )
        .map(period => (
          <PeriodLabel
            key={period.id}
            period={period}
            layout={layout}
            scrollY={scrollY}
            onPress={openPicker}
          />
        ))}
      {isPickerOpen ? <PeriodSheet onClose={() => setIsPickerOpen(false)} /> : null}
    </View>
  );
}

const PeriodLabel = memo(function PeriodLabel({ period, layout, scrollY, onPress }) {
  const { t } = useTranslation('timeline');
  const language = useLanguage();
  const { concurrentStates } = useTimelineData();
  const listStates = year =>
    concurrentStates.filter(state => state.startYear <= year && year < state.endYear);
  const stateIds = useTimelineStore(state => {
    const year = Math.max(period.startYear + 2, Math.min(period.endYear, selectAxisYear(state)));
    return listStates(year)
      .map(polity => polity.id)
      .join();
  });

  const top = getOffsetAtPosition(layout, toOrdinal(period.startYear));
  const bandHeight = getOffsetAtPosition(layout, toOrdinal(period.endYear) + 1) - top;
  const states = concurrentStates.filter(state => stateIds.split(',').includes(state.id));
  const { labels, height } = fitLabels(period, states, bandHeight, language);

  const translateY = useMemo(() => {
    const lastTop = top + bandHeight - height;
    return scrollY.interpolate({
      inputRange: [top - 1, top, lastTop, lastTop + 1],
      outputRange: [1, 0, 0, -1],
    });
  }, [scrollY, top, bandHeight, height]);

  if (labels.length === 0) return null;
  return (
    <Animated.View style={[styles.label, { transform: [{ translateY }] }]}>
      <Touchable
        aria-label={t('choosePeriodFrom', { names: [period, ...states].map(span => span.name).join(', ') })}
        hitSlop={{ right: 20, bottom: 12 }}
        onPress={onPress}
      >
        {labels.map(label => (
          <VerticalLabel key={label.id} {...label} isRotated={language === 'en'} />
        ))}
      </Touchable>
    </Animated.View>
  );
});

/** Returns the period's label, shortened to `bandHeight`, then the labels of the concurrent states that fit below it. */
function fitLabels(period, states, bandHeight, language) {
  const getLength = (name, fontSize) =>
    language === 'en' ? estimateTextWidth(name, fontSize - 1) : [...name].length * (fontSize + 3);
  if (bandHeight < (language === 'en' ? 30 : PERIOD_FONT_SIZE + 3)) return { labels: [], height: 0 };

  let height = Math.min(bandHeight, getLength(period.name, PERIOD_FONT_SIZE) + 2 * LABEL_PADDING);
  const labels = [{ id: period.id, name: period.name, fontSize: PERIOD_FONT_SIZE, height }];
  for (const { id, name, color } of states) {
    const stateHeight = getLength(name, STATE_FONT_SIZE) + LABEL_PADDING;
    if (height + stateHeight > bandHeight) break;
    labels.push({ id, name, color, fontSize: STATE_FONT_SIZE, height: stateHeight });
    height += stateHeight;
  }
  return { labels, height };
}

function VerticalLabel({ name, color, fontSize, height, isRotated }) {
  const lineHeight = fontSize + 3;
  const rotatedStyle = {
    position: 'absolute',
    width: height,
    fontSize: fontSize - 1,
    lineHeight: BAND_WIDTH,
    transform: [{ rotate: '90deg' }],
  };
  return (
    <View style={[styles.cell, { height }, color && [styles.stateCell, { backgroundColor: color }]]}>
      <Text
        variant="headline"
        color="onColor"
        allowFontScaling={false}
        numberOfLines={isRotated ? 1 : undefined}
        style={[styles.text, { fontSize, lineHeight }, isRotated && [rotatedStyle, { maxWidth: height }]]}
      >
        {isRotated ? name : [...name].slice(0, Math.floor(height / lineHeight)).join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: BAND_WIDTH,
    pointerEvents: 'box-none',
  },
  label: { position: 'absolute', top: 0, left: 0 },
  cell: { width: BAND_WIDTH, alignItems: 'center', justifyContent: 'center' },
  stateCell: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: 'rgba(255, 255, 255, 0.45)' },
  text: { textAlign: 'center' },
});
