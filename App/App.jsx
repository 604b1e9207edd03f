import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './AppFrame.jsx';
import { RECORD_DEFINITIONS } from './data/records/definitions.js';
import { loadRecordStore } from './data/records/recordStore.js';
import { SETTINGS_RECORD } from './data/records/settings.js';
import { useRecord } from './data/records/useRecord.js';
import { ServicesContext, useServices } from './data/services.js';
import { DatasetContext } from './data/useReader.js';
import { LaunchScreen } from './features/launch/LaunchScreen.jsx';
import { useLanguage } from './i18n/useLanguage.js';
import { RootNavigator } from './navigation/RootNavigator.jsx';
import { ErrorBoundary } from './ui/ErrorBoundary.jsx';
import { showToast } from './ui/toast.jsx';

/** The root component. `services` comes from an entry point: index.js, or one of those in dev/. */
export function App({ services }) {
  const { launch, retryLaunch } = useLaunch(services);
  useEffect(() => {
    services.launchScreen.hide();
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={launch.services ?? services}>
          {launch.services ? (
            <LaunchedApp />
          ) : (
            <AppFrame settings={SETTINGS_RECORD.defaultValue}>
              <LaunchScreen hasFailed={Boolean(launch.error)} onRetry={retryLaunch} />
            </AppFrame>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Opens the database and loads the user's records. `launch` gains `services` or `error`. */
function useLaunch(services) {
  const [launch, setLaunch] = useState({});
  const isPending = !launch.services && !launch.error;

  useEffect(() => {
    if (!isPending) return;
    Promise.all([
      services.openDataStore(),
      loadRecordStore({ userStorage: services.userStorage, definitions: RECORD_DEFINITIONS }),
    ]).then(
      ([dataStore, recordStore]) => setLaunch({ services: { ...services, dataStore, recordStore } }),
      error => setLaunch({ error }),
    );
  }, [services, isPending]);

  return { launch, retryLaunch: () => setLaunch({}) };
}

function LaunchedApp() {
  const [settings] = useRecord(SETTINGS_RECORD);
  return (
    <AppFrame settings={settings}>
      <WriteErrorNotifier />
      <ErrorBoundary>
        <DatasetProvider>
          <RootNavigator />
        </DatasetProvider>
      </ErrorBoundary>
    </AppFrame>
  );
}

function DatasetProvider({ children }) {
  const { dataStore } = useServices();
  const language = useLanguage();
  const reader = useSyncExternalStore(dataStore.subscribe, () => dataStore.getReader(language));
  const dataset = useMemo(() => ({ reader, taxonomy: reader.getTaxonomy() }), [reader]);
  return <DatasetContext value={dataset}>{children}</DatasetContext>;
}

function WriteErrorNotifier() {
  const { t } = useTranslation();
  const { recordStore } = useServices();
  useEffect(
    () => recordStore.subscribeToWriteErrors(() => showToast(t('error.saveFailed'))),
    [recordStore, t],
  );
  return null;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
