import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { showTimeline } from '../navigation/actions.js';
import { MessageState } from './MessageState.jsx';
import { Screen, ScrollColumn } from './Screen.jsx';

/** Shown for an unknown link, and by any page whose record does not exist. */
export function NotFoundScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScrollColumn>
        <MessageState
          icon={SearchX}
          title={t('notFound.title')}
          message={t('notFound.message')}
          actionLabel={t('notFound.action')}
          onAction={() => showTimeline(navigation)}
        />
      </ScrollColumn>
    </Screen>
  );
}
