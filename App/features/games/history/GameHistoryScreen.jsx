import { FlashList } from '@shopify/flash-list';
import Dices from 'lucide-react-native/icons/dices';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { deleteSession } from '../../../data/records/games.js';
import { useServices } from '../../../data/services.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { showTab } from '../../../navigation/actions.js';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.jsx';
import { MessageState } from '../../../ui/MessageState.jsx';
import { Screen, ScrollColumn } from '../../../ui/Screen.jsx';
import { Text } from '../../../ui/Text.jsx';
import { SPACING } from '../../../ui/tokens.js';
import { useSessions } from '../shared/useSessions.js';
import { SessionCard } from './SessionCard.jsx';

const DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' };

export function GameHistoryScreen({ navigation }) {
  const { t } = useTranslation('games');
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const { recordStore } = useServices();
  const sessions = useSessions();
  const [sessionIdToDelete, setSessionIdToDelete] = useState(null);
  const dateFormat = useMemo(() => new Intl.DateTimeFormat(language, DATE_OPTIONS), [language]);

  function confirmDeletion() {
    deleteSession(recordStore, sessionIdToDelete);
    setSessionIdToDelete(null);
  }

  if (sessions.length === 0) {
    return (
      <Screen title={t('history.title')}>
        <ScrollColumn>
          <MessageState
            icon={Dices}
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            actionLabel={t('history.empty.action')}
            onAction={() => showTab(navigation, 'Games')}
          />
        </ScrollColumn>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('history.title')}
      accessory={
        <Text color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.count}>
          {t('history.gameCount', { count: sessions.length })}
        </Text>
      }
    >
      <FlashList
        data={sessions}
        keyExtractor={session => session.id}
        getItemType={session => session.mode}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
        renderItem={({ item: session }) => (
          <SessionCard
            session={session}
            dateText={dateFormat.format(session.startedAt)}
            onDelete={() => setSessionIdToDelete(session.id)}
          />
        )}
      />
      {sessionIdToDelete ? (
        <ConfirmSheet
          title={t('history.delete.title')}
          message={t('history.delete.message')}
          confirmLabel={t('history.delete.confirm')}
          onConfirm={confirmDeletion}
          onCancel={() => setSessionIdToDelete(null)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ count: { paddingHorizontal: SPACING.sm } });
