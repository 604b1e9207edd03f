import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../data/useReader.js';
import { MessageState } from '../../ui/MessageState.jsx';
import { ANY_DYNASTY } from './useBrowseFilter.js';

const ANY_FIELD = { fieldId: undefined };

/** Shown when `filter` matches no figure. Its action keeps the dynasty if that has figures in another field. */
export function EmptyFilterState({ filter, onChange }) {
  const { t } = useTranslation('browse');
  const hasOtherFields = useReader().countBrowseFigures({ ...filter, ...ANY_FIELD }) > 0;
  return (
    <MessageState
      icon={UserSearch}
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t(hasOtherFields ? 'empty.clearField' : 'empty.clearFilter')}
      onAction={() => onChange(hasOtherFields ? ANY_FIELD : { ...ANY_FIELD, ...ANY_DYNASTY })}
    />
  );
}
