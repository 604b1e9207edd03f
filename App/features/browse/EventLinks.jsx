import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReader } from '../../data/useReader.js';
import { formatYearRange } from '../../domain/yearText.js';
import { Icon } from '../../ui/Icon.jsx';
import { Section } from '../../ui/Section.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles, useTheme } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { CIVILIZATIONS } from './useBrowseFilter.js';

const MAX_TICK_HEIGHT = 32;

/** One card for each civilization that has events. It opens their chronological list. */
export function EventLinks() {
  const { t } = useTranslation('browse');
  const styles = useStyles();
  const allEvents = useReader().listEvents();
  return (
    <Section title={t('events.title')}>
      <View style={styles.cards}>
        {CIVILIZATIONS.map(civilization => {
          const events = allEvents.filter(event => event.civilization === civilization);
          return events.length > 0 ? (
            <EventLink key={civilization} civilization={civilization} events={events} />
          ) : null;
        })}
      </View>
    </Section>
  );
}

function EventLink({ civilization, events }) {
  const { t, i18n } = useTranslation('browse');
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [firstYear, lastYear] = [events[0].year, events.at(-1).year];
  const getTickStyle = ({ year, prominence }) => ({
    left: `${(100 * (year - firstYear)) / Math.max(1, lastYear - firstYear)}%`,
    height: MAX_TICK_HEIGHT * (prominence / 100) ** 2,
    backgroundColor: colors[`${civilization}Series`],
  });
  return (
    <Touchable onPress={() => navigation.navigate('Events', { civilization })} style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.text}>
          <Text variant="headline">{t(`events.${civilization}`)}</Text>
          <Text variant="footnote" color="textSecondary">
            {t('events.count', { count: events.length })} ·{' '}
            {formatYearRange(firstYear, lastYear, i18n.language)}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </View>
      <View aria-hidden style={styles.axis}>
        {events.map(event => (
          <View key={event.id} style={[styles.tick, getTickStyle(event)]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: {
    flexGrow: 1,
    flexBasis: 280,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.md,
    backgroundColor: colors.surface,
  },
  heading: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  axis: { height: MAX_TICK_HEIGHT, borderBottomWidth: 1, borderBottomColor: colors.neutralBar },
  tick: { position: 'absolute', bottom: 0, width: 1.5, opacity: 0.75 },
}));
