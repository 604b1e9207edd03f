import Wind from 'lucide-react-native/icons/wind';
import { useCallback, useDeferredValue, useContext, useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReader } from '../../data/useReader.js';
import { countFiguresInRange, findNearestRecordedYear } from '../../domain/density.js';
import { addYears } from '../../domain/years.js';
import { formatYearRange } from '../../domain/yearText.js';
import { MessageState } from '../../ui/MessageState.jsx';
import { SegmentedControl } from '../../ui/SegmentedControl.jsx';
import { FigureGrid } from './FigureGrid.jsx';
import { SLIDER_CLEARANCE } from './metrics.js';
import { PeriodHeader } from './PeriodHeader.jsx';
import { parseCivilizationParam, parseYearParam } from './routeParams.js';
import {
  selectYear,
  TimelineStoreContext,
  useTimelineActions,
  useTimelineData,
  useTimelineStore,
} from './timelineStore.js';
import { useYearCaption } from './useYearCaption.js';

const ERA_RADIUS = 25;

/** The era slice: the figures positioned within `ERA_RADIUS` years of the slider's year, or those alive in it. */
export function EraScreen({ route }) {
  const { t, i18n } = useTranslation('timeline');
  const reader = useReader();
  const { yearCounts } = useTimelineData();
  const { setEraYear } = useTimelineActions();
  const civilization = useTimelineStore(state => state.civilization);
  const [mode, setMode] = useState('nearby');
  useEraParams(route.params);

  // The slider's thumb follows the finger at once; this screen follows as fast as it can render.
  const year = useDeferredValue(useTimelineStore(selectYear));
  const { period, yearText, caption } = useYearCaption(year);
  const startYear = addYears(year, -ERA_RADIUS);
  const endYear = addYears(year, ERA_RADIUS);
  const isAlive = mode === 'alive';

  const listPage = useCallback(
    page =>
      isAlive
        ? reader.listFiguresAlive({ civilization, year, ...page })
        : reader.listFigures({ civilization, startYear, endYear, ...page }),
    [reader, isAlive, civilization, year, startYear, endYear],
  );
  const figureCount = useMemo(
    () =>
      isAlive
        ? reader.countFiguresAlive({ civilization, year })
        : countFiguresInRange(yearCounts, civilization, startYear, endYear),
    [reader, yearCounts, isAlive, civilization, year, startYear, endYear],
  );
  const emptyState = useMemo(
    () => (
      <MessageState
        icon={Wind}
        title={t('era.empty')}
        actionLabel={t('era.nearestRecord')}
        onAction={() => setEraYear(findNearestRecordedYear(yearCounts, civilization, year))}
      />
    ),
    [t, setEraYear, yearCounts, civilization, year],
  );

  const scope = isAlive ? t('era.alive') : formatYearRange(startYear, endYear, i18n.language);
  const summary = [
    t(`common:civilization.${civilization}`),
    scope,
    t('common:figureCount', { count: figureCount }),
  ];
  return (
    <View testID="era-slice" style={styles.screen}>
      <PeriodHeader
        period={period}
        title={yearText}
        captions={[caption, summary.join(' · ')]}
        control={
          <SegmentedControl
            label={t('era.modeLabel')}
            options={['nearby', 'alive'].map(value => ({ value, label: t(`era.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
        }
      />

      <FigureGrid
        listKey={`${mode}:${year}`}
        listPage={listPage}
        civilization={civilization}
        startYear={startYear}
        ageYear={isAlive ? year : undefined}
        bottomInset={SLIDER_CLEARANCE}
        emptyState={emptyState}
      />
    </View>
  );
}

/** Applies a linked year and civilization, and lands the axis on the slice's year when the screen closes. */
function useEraParams(params) {
  const store = useContext(TimelineStoreContext);
  useLayoutEffect(() => {
    const state = store.getState();
    const civilization = parseCivilizationParam(params?.civilization);
    if (civilization && state.civilization !== 'all') state.setCivilization(civilization);
    state.setEraYear(parseYearParam(params?.year) ?? selectYear(state));
  }, [store, params]);
  useLayoutEffect(() => store.getState().closeEra, [store]);
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
