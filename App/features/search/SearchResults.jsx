import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addRecentSearch, RECENT_SEARCHES_RECORD } from '../../data/records/recentSearches.js';
import { useRecord } from '../../data/records/useRecord.js';
import { useReader } from '../../data/useReader.js';
import { openEvent, openFigure, showTab, showTimeline } from '../../navigation/actions.js';
import { EventRow } from '../../ui/EventRow.jsx';
import { MessageState } from '../../ui/MessageState.jsx';
import { ScrollColumn } from '../../ui/Screen.jsx';
import { Text } from '../../ui/Text.jsx';
import { READING_WIDTH, SPACING } from '../../ui/tokens.js';
import { FigureResult, JumpResult } from './ResultRows.jsx';

const PAGE_SIZE = 30;

export const SearchResults = memo(function SearchResults({ query }) {
  const { t } = useTranslation('search');
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const reader = useReader();
  const [, updateRecentSearches] = useRecord(RECENT_SEARCHES_RECORD);
  const [paging, setPaging] = useState(null);
  const limit = paging?.query === query ? paging.limit : PAGE_SIZE;
  const { figures, events, jumps } = useMemo(() => reader.search(query, { limit }), [reader, query, limit]);
  const hasMore = figures.length === limit;

  function selectResult(openResult, target) {
    Keyboard.dismiss();
    updateRecentSearches(queries => addRecentSearch(queries, query));
    openResult(navigation, target);
  }

  if (figures.length + events.length + jumps.length === 0) {
    return (
      <ScrollColumn>
        <MessageState
          icon={SearchX}
          title={t('empty.title')}
          message={t('empty.message')}
          actionLabel={t('empty.action')}
          onAction={() => showTab(navigation, 'Browse')}
          style={styles.empty}
        />
      </ScrollColumn>
    );
  }

  const eventSection = events.length > 0 && (
    <View>
      <SectionLabel text={t('events', { total: events.length })} />
      {events.map(event => (
        <EventRow key={event.id} event={event} onPress={() => selectResult(openEvent, event.id)} />
      ))}
    </View>
  );
  // Events lead only when few match, so that a one-character query still opens on its figures.
  const leadsWithEvents = events.length <= 2;

  return (
    <FlatList
      key={query}
      data={figures}
      keyExtractor={result => result.figure.id}
      renderItem={({ item }) => (
        <FigureResult result={item} onPress={() => selectResult(openFigure, item.figure.id)} />
      )}
      ListHeaderComponent={
        <View>
          {jumps.map(jump => (
            <JumpResult
              key={`${jump.kind}:${jump.name}:${jump.year}`}
              jump={jump}
              onPress={() =>
                selectResult(showTimeline, {
                  year: jump.year,
                  civilization: jump.kind === 'year' ? undefined : jump.civilization,
                })
              }
            />
          ))}
          {leadsWithEvents ? eventSection : null}
          {figures.length > 0 ? (
            <SectionLabel text={t('figures', { total: hasMore ? `${limit}+` : figures.length })} />
          ) : null}
        </View>
      }
      ListFooterComponent={leadsWithEvents ? null : eventSection}
      onEndReached={() => hasMore && setPaging({ query, limit: limit + PAGE_SIZE })}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
    />
  );
});

function SectionLabel({ text }) {
  return (
    <Text variant="footnote" color="textSecondary" role="heading" style={styles.sectionLabel}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.lg },
  sectionLabel: { paddingTop: SPACING.md },
  empty: { flexGrow: 0, paddingTop: 48 },
});
