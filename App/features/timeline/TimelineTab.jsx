import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { TIMELINE_POSITION_RECORD } from '../../data/records/timelinePosition.js';
import { useServices } from '../../data/services.js';
import { useReader, useTaxonomy } from '../../data/useReader.js';
import { createDensitySeries, filterByView } from '../../domain/density.js';
import { listConcurrentStates } from '../../domain/periods.js';
import { createSpanScale } from '../../domain/spanScale.js';
import { useWindowClass } from '../../ui/layout.js';
import { AxisScreen } from './AxisScreen.jsx';
import { EraScreen } from './EraScreen.jsx';
import {
  createTimelineStore,
  selectYear,
  TimelineDataContext,
  TimelineStoreContext,
} from './timelineStore.js';
import { YearSlider } from './YearSlider.jsx';

const SAVE_DELAY_MS = 500;
const Stack = createNativeStackNavigator();

export function TimelineTab() {
  const store = usePersistedStore();
  const timelineData = useTimelineDataFor(useStore(store, state => state.civilization));
  return (
    <TimelineStoreContext value={store}>
      <TimelineDataContext value={timelineData}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: 'fade' }}
          layout={({ children }) => <SliderLayout>{children}</SliderLayout>}
        >
          <Stack.Screen name="Axis" component={AxisScreen} />
          <Stack.Screen name="Era" component={EraScreen} />
        </Stack.Navigator>
      </TimelineDataContext>
    </TimelineStoreContext>
  );
}

// The slider is outside both screens, so a drag continues while the era slice replaces the axis.
function SliderLayout({ children }) {
  // A tablet has no tab bar to keep the slider above the system bar.
  const { isTablet } = useWindowClass();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, isTablet && { marginBottom: insets.bottom }]}>
      {children}
      <YearSlider />
    </View>
  );
}

function usePersistedStore() {
  const { recordStore } = useServices();
  const [store] = useState(() => createTimelineStore(recordStore.getValue(TIMELINE_POSITION_RECORD)));

  useEffect(() => {
    let timer;
    function scheduleSave(state) {
      const { civilization, yearsPerRow } = state;
      clearTimeout(timer);
      timer = setTimeout(
        () =>
          recordStore.updateValue(TIMELINE_POSITION_RECORD, () => ({
            year: selectYear(state),
            civilization,
            yearsPerRow,
          })),
        SAVE_DELAY_MS,
      );
    }
    // A link's target is applied before this effect runs, so the first state is saved too.
    scheduleSave(store.getState());
    const unsubscribe = store.subscribe(scheduleSave);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, recordStore]);

  return store;
}

function useTimelineDataFor(view) {
  const reader = useReader();
  const taxonomy = useTaxonomy();
  const yearCounts = useMemo(() => reader.listYearCounts(), [reader]);
  const events = useMemo(() => reader.listEvents(), [reader]);
  return useMemo(() => {
    const { endYear } = taxonomy.periods.at(-1);
    const startYear = filterByView([...yearCounts, ...events], view).reduce(
      (earliestYear, record) => Math.min(earliestYear, record.year),
      endYear - 1,
    );
    return {
      yearCounts,
      events,
      densitySeries: createDensitySeries(yearCounts, view),
      spanScale: createSpanScale(startYear, endYear),
      concurrentStates: listConcurrentStates(taxonomy),
    };
  }, [yearCounts, events, taxonomy, view]);
}

const styles = StyleSheet.create({ container: { flex: 1 } });
