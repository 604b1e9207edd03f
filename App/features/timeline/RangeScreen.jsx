import Wind from 'lucide-react-native/icons/wind';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReader, useTaxonomy } from '../../data/useReader.js';
import { countFiguresInRange } from '../../domain/density.js';
import { getPeriodAt } from '../../domain/periods.js';
import { formatYearRange } from '../../domain/yearText.js';
import { MessageState } from '../../ui/MessageState.jsx';
import { NotFoundScreen } from '../../ui/NotFoundScreen.jsx';
import { SPACING } from '../../ui/tokens.js';
import { FigureGrid } from './FigureGrid.jsx';
import { PeriodHeader } from './PeriodHeader.jsx';
import { parseCivilizationParam, parseYearParam } from './routeParams.js';

/** Every figure of one timeline row or one decade of the curve. */
export function RangeScreen({ navigation, route }) {
  const { t, i18n } = useTranslation('timeline');
  const insets = useSafeAreaInsets();
  const reader = useReader();
  const { periods } = useTaxonomy();
  const startYear = parseYearParam(route.params.startYear);
  const endYear = parseYearParam(route.params.endYear);
  const civilization = parseCivilizationParam(route.params.civilization) ?? 'china';

  const listPage = useCallback(
    page => reader.listFigures({ civilization, startYear, endYear, ...page }),
    [reader, civilization, startYear, endYear],
  );
  const figureCount = useMemo(
    () => countFiguresInRange(reader.listYearCounts(), civilization, startYear, endYear),
    [reader, civilization, startYear, endYear],
  );
  if (startYear === null || endYear === null || startYear > endYear) return <NotFoundScreen />;

  const period = getPeriodAt(periods, startYear);
  const summary = [
    period.name,
    t(`common:civilization.${civilization}`),
    t('common:figureCount', { count: figureCount }),
  ];
  return (
    <View testID="figure-range" style={styles.screen}>
      <PeriodHeader
        period={period}
        title={formatYearRange(startYear, endYear, i18n.language)}
        captions={[summary.join(' · '), t('rangeNote')]}
      />
      <FigureGrid
        listPage={listPage}
        civilization={civilization}
        startYear={startYear}
        bottomInset={insets.bottom + SPACING.xl}
        emptyState={
          <MessageState
            icon={Wind}
            title={t('era.empty')}
            actionLabel={t('common:back')}
            onAction={() => navigation.goBack()}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
