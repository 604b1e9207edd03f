// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { LANGUAGES } from '../domain/languages.js';
import { MESSAGES } from './messages.js';

/**
 * Selects one language from a message tree. A leaf is `[simplified, traditional, english]`, where `english` is a string
 * or, for a message with a `count`, `{one, other}`.
 */
function selectLanguage(messages, languageIndex) {
  const resources = {};
  for (const [key, message] of Object.entries(messages)) {
    const text = Array.isArray(message) ? message[languageIndex] : null;
    if (text === null) resources[key] = selectLanguage(message, languageIndex);
    else if (typeof text === 'string') resources[key] = text;
    else Object.assign(resources, { [`${key}_one`]: text.one, [`${key}_other`]: text.other });
  }
  return resources;
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    load: 'currentOnly',
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: selectLanguage(MESSAGES, LANGUAGES.indexOf(language)) },
    defaultNS: 'common',
    interpolation: { escapeValue: false },
  });
  return i18n;
}
