import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReader } from '../../data/useReader.js';
import { formatYear } from '../../domain/yearText.js';
import { Icon } from '../../ui/Icon.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';

/** Links to the events just before and after `eventId` in time. */
export function AdjacentEvents({ eventId }) {
  const styles = useStyles();
  const events = useReader().listEvents();
  const index = events.findIndex(event => event.id === eventId);
  return (
    <View style={styles.row}>
      {index > 0 ? <AdjacentEvent direction="previous" event={events[index - 1]} /> : null}
      {index < events.length - 1 ? <AdjacentEvent direction="next" event={events[index + 1]} /> : null}
    </View>
  );
}

function AdjacentEvent({ direction, event }) {
  const { t, i18n } = useTranslation('event');
  const styles = useStyles();
  const navigation = useNavigation();
  const isNext = direction === 'next';
  const year = formatYear(event.year, i18n.language);
  // Replacing the page keeps one back step to the screen that opened the first event.
  return (
    <Touchable
      aria-label={`${t(direction)}, ${event.title}, ${year}`}
      onPress={() => navigation.replace('Event', { eventId: event.id })}
      style={styles.card}
    >
      <View style={[styles.direction, isNext && styles.reversed]}>
        <Icon icon={isNext ? ArrowRight : ArrowLeft} size={16} color="accent" />
        <Text variant="caption" isBold color="accent" style={styles.directionLabel}>
          {t(direction)}
        </Text>
      </View>
      <Text isSerif isBold style={isNext && styles.rightAligned}>
        {event.title}
      </Text>
      <Text variant="caption" color="textSecondary" style={isNext && styles.rightAligned}>
        {year}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  card: {
    flex: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  direction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  directionLabel: { flexShrink: 1 },
  reversed: { flexDirection: 'row-reverse' },
  rightAligned: { textAlign: 'right' },
}));
