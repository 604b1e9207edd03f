import { useContext } from 'react';
import { I18nContext } from 'react-i18next';

// `useTranslation` copies the i18next instance on each mount. List cells mount often, so they use these instead;
// a change of language replaces the instance, which renders them again.

/** Returns one of `LANGUAGES`. */
export const useLanguage = () => useContext(I18nContext).i18n.language;

/** Returns `t`. A key outside `common` needs its namespace: `t('timeline:zoomIn')`. */
export const useTranslate = () => useContext(I18nContext).i18n.t;
