import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReader, useTaxonomy } from '../../data/useReader.js';
import { getPeriodAt, getPeriodCharacter } from '../../domain/periods.js';
import { openEvent } from '../../navigation/actions.js';
import { EventRow } from '../../ui/EventRow.jsx';
import { useContentWidth } from '../../ui/layout.js';
import { Monogram } from '../../ui/Monogram.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { Text } from '../../ui/Text.jsx';
import { COLOR_SCHEMES, READING_WIDTH, SPACING } from '../../ui/tokens.js';
import { CivilizationControl } from './CivilizationControl.jsx';

const WORLD_AGES = [
  { id: 'ancient', character: '古', startYear: -Infinity },
  { id: 'medieval', character: '中', startYear: 477 },
  { id: 'earlyModern', character: '近', startYear: 1492 },
  { id: 'modern', character: '今', startYear: 1789 },
];

/** Returns the `{name, character, color}` of the period, or for a world event the age, that `event` falls in. */
function getSection(event, periods, t) {
  if (event.civilization === 'china') {
    const period = getPeriodAt(periods, event.year);
    return { name: period.name, character: getPeriodCharacter(period), color: period.color };
  }
  const { id, character } = WORLD_AGES.findLast(age => age.startYear <= event.year);
  return { name: t(`events.ages.${id}`), character, color: COLOR_SCHEMES.light.worldSeries };
}

/** Returns `{event, section}` for each of the chronological `events`. Only the first row of a section has one. */
function createRows(events, periods, t) {
  const sections = events.map(event => getSection(event, periods, t));
  return events.map((event, index) => ({
    event,
    section: sections[index].name === sections[index - 1]?.name ? null : sections[index],
  }));
}

export function EventListScreen({ navigation, route }) {
  const { t } = useTranslation('browse');
  const insets = useSafeAreaInsets();
  const reader = useReader();
  const { periods } = useTaxonomy();
  const paddingHorizontal = Math.max(SPACING.lg, (useContentWidth() - READING_WIDTH) / 2);
  const civilization = route.params?.civilization === 'world' ? 'world' : 'china';
  const rows = useMemo(() => {
    const events = reader.listEvents().filter(event => event.civilization === civilization);
    return createRows(events, periods, t);
  }, [reader, civilization, periods, t]);

  return (
    <Screen
      title={t('events.title')}
      accessory={
        <CivilizationControl
          value={civilization}
          onChange={value => navigation.setParams({ civilization: value })}
          style={styles.control}
        />
      }
    >
      <FlashList
        key={civilization}
        data={rows}
        keyExtractor={row => row.event.id}
        renderItem={({ item: { event, section } }) => (
          <View>
            {section ? <SectionHeader section={section} /> : null}
            <EventRow testID="event-row" event={event} onPress={() => openEvent(navigation, event.id)} />
          </View>
        )}
        contentContainerStyle={{ paddingHorizontal, paddingBottom: insets.bottom + SPACING.xl }}
      />
    </Screen>
  );
}

function SectionHeader({ section }) {
  return (
    <View style={styles.header}>
      <View style={styles.mark}>
        <Monogram character={section.character} color={section.color} size={40} />
      </View>
      <Text variant="title3" role="heading" maxFontSizeMultiplier={1.7} style={styles.title}>
        {section.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { marginRight: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xl },
  // As wide as the year column of EventRow.
  mark: { width: 58, alignItems: 'center' },
  title: { flex: 1 },
});
