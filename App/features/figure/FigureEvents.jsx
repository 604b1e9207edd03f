import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReader } from '../../data/useReader.js';
import { formatAge } from '../../i18n/formatAge.js';
import { openEvent } from '../../navigation/actions.js';
import { EventRow } from '../../ui/EventRow.jsx';
import { Section } from '../../ui/Section.jsx';

/** The events that `figure` took part in, with the age at the start of each. */
export function FigureEvents({ figure }) {
  const { t } = useTranslation('figure');
  const navigation = useNavigation();
  const reader = useReader();
  const events = useMemo(() => reader.listFigureEvents(figure.id), [reader, figure.id]);
  if (events.length === 0) return null;

  return (
    <Section title={t('events')} style={styles.section}>
      {events.map(event => (
        <EventRow
          key={event.id}
          event={event}
          note={formatAge(figure, event.year, t)}
          onPress={() => openEvent(navigation, event.id)}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ section: { gap: 0 } });
