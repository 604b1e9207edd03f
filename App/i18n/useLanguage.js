import { useContext } from 'react';
import { I18nContext } from 'react-i18next';

/** Returns one of `LANGUAGES`. It is far cheaper than `useTranslation`, which matters in list cells. */
export const useLanguage = () => useContext(I18nContext).i18n.language;
