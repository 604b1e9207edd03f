import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useContext, useEffectEvent, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReader } from '../../data/useReader.js';
import { Icon } from '../../ui/Icon.jsx';
import { IconButton } from '../../ui/IconButton.jsx';
import { useContentWidth, useFontScale, useWindowClass } from '../../ui/layout.js';
import { Seal } from '../../ui/Seal.jsx';
import { SegmentedControl } from '../../ui/SegmentedControl.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { CARDS_LEFT, CARDS_RIGHT_MARGIN, SERIES_COLOR_TOKENS } from './metrics.js';
import { parseCivilizationParam, parseYearParam } from './routeParams.js';
import { TimelineList } from './TimelineList.jsx';
import { TimelineStoreContext, useTimelineActions, useTimelineStore } from './timelineStore.js';

const MIN_WIDTH_FOR_NAME = 360;

export function AxisScreen({ route }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useTargetParams(route.params);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Header />
      <Legend />
      <TimelineList />
    </View>
  );
}

/** Jumps to the year, event or figure that `params` names, widening the view when it would hide the target. */
function useTargetParams(params) {
  const reader = useReader();
  const store = useContext(TimelineStoreContext);

  const showTarget = useEffectEvent(target => {
    const { civilization, setCivilization, jumpToYear } = store.getState();
    const event = target.eventId && reader.getEvent(target.eventId);
    const figure = target.figureId && reader.getFigure(target.figureId);
    const record = event || figure;
    if (record && civilization !== record.civilization) setCivilization('all');
    else setCivilization(parseCivilizationParam(target.civilization) ?? civilization);

    const year = parseYearParam(target.year);
    if (event) jumpToYear(event.year, { event });
    else if (figure) jumpToYear(figure.positionYear, { figure });
    else if (year !== null) jumpToYear(year);
  });

  useLayoutEffect(() => {
    if (params) showTarget(params);
  }, [params]);
}

function Header() {
  const navigation = useNavigation();
  const openSearch = () => navigation.navigate('Search');
  const { t } = useTranslation(['timeline', 'common']);
  const styles = useStyles();
  const { isTablet } = useWindowClass();
  const showsName = useContentWidth() / useFontScale() >= MIN_WIDTH_FOR_NAME;
  const civilization = useTimelineStore(state => state.civilization);
  const { setCivilization } = useTimelineActions();
  return (
    <View style={styles.header}>
      {isTablet ? null : <Seal size={32} />}
      <Text
        variant={isTablet ? 'title2' : 'title3'}
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.name}
      >
        {showsName ? t('common:appName') : ''}
      </Text>
      <SegmentedControl
        label={t('civilizationLabel')}
        options={['china', 'world', 'all'].map(value => ({
          value,
          label: t(`common:civilization.${value}`),
        }))}
        value={civilization}
        onChange={setCivilization}
      />
      {isTablet ? (
        <Touchable aria-label={t('search')} onPress={openSearch} style={styles.searchField}>
          <Icon icon={Search} size={18} color="textSecondary" />
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {t('search:placeholder')}
          </Text>
        </Touchable>
      ) : (
        <IconButton icon={Search} label={t('search')} onPress={openSearch} style={styles.searchButton} />
      )}
    </View>
  );
}

function Legend() {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const civilization = useTimelineStore(state => state.civilization);
  if (civilization === 'china') return null;
  if (civilization === 'world') {
    return (
      <Text variant="caption" color="textSecondary" style={styles.referenceNote}>
        {t('bandsAreReference')}
      </Text>
    );
  }
  return (
    <View style={styles.legend}>
      {['china', 'world'].map(column => (
        <Text
          key={column}
          variant="caption"
          isBold
          color={SERIES_COLOR_TOKENS[column]}
          style={styles.columnName}
        >
          ● {t(`common:civilization.${column}`)}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1 },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: CARDS_RIGHT_MARGIN,
  },
  name: { flex: 1 },
  searchButton: { marginHorizontal: -SPACING.sm },
  searchField: {
    width: 236,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  referenceNote: { paddingHorizontal: SPACING.lg, paddingBottom: 6 },
  legend: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: CARDS_LEFT,
    paddingRight: CARDS_RIGHT_MARGIN,
    paddingBottom: 6,
  },
  columnName: { flex: 1 },
}));
