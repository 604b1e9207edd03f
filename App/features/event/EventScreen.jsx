import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Milestone from 'lucide-react-native/icons/milestone';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReader } from '../../data/useReader.js';
import { showTimeline } from '../../navigation/actions.js';
import { Button } from '../../ui/Button.jsx';
import { HeroPage } from '../../ui/HeroPage.jsx';
import { Icon } from '../../ui/Icon.jsx';
import { NotFoundScreen } from '../../ui/NotFoundScreen.jsx';
import { Section } from '../../ui/Section.jsx';
import { Text } from '../../ui/Text.jsx';
import { SPACING } from '../../ui/tokens.js';
import { useIsDeepInStack } from '../../ui/useIsDeepInStack.js';
import { AdjacentEvents } from './AdjacentEvents.jsx';
import { EventHero, useEventColor } from './EventHero.jsx';
import { EventSequence } from './EventSequence.jsx';
import { Participants } from './Participants.jsx';

export function EventScreen({ route }) {
  const reader = useReader();
  const isDeepInStack = useIsDeepInStack();
  const { eventId } = route.params;
  const event = useMemo(() => reader.getEvent(eventId), [reader, eventId]);
  if (isDeepInStack) return null;
  return event ? <EventPage key={event.id} event={event} /> : <NotFoundScreen />;
}

function EventPage({ event }) {
  const { t } = useTranslation('event');
  const navigation = useNavigation();
  const color = useEventColor(event);
  return (
    <HeroPage testID="event-page" title={event.title} hero={<EventHero event={event} color={color} />}>
      <View style={styles.introduction}>
        <Text variant="title3" isBold={false} style={styles.summary}>
          {event.summary}
        </Text>
        <Button
          icon={Milestone}
          label={t('common:showOnTimeline')}
          onPress={() => showTimeline(navigation, { eventId: event.id })}
        />
      </View>
      <EventSequence event={event} color={color} />
      <Participants event={event} />
      <Section title={t('sources')}>
        {event.sources.map(source => (
          <View key={source} style={styles.source}>
            <Icon icon={BookOpen} size={18} color="textSecondary" />
            <Text isSerif selectable style={styles.sourceText}>
              {source}
            </Text>
          </View>
        ))}
        <Text variant="caption" color="textSecondary">
          {t('authorship')}
        </Text>
      </Section>
      <AdjacentEvents eventId={event.id} />
    </HeroPage>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.xs },
  summary: { fontSize: 19, lineHeight: 30, textAlign: 'center' },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sourceText: { flex: 1 },
});
