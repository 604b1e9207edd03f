import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme, View } from 'react-native';
import { useServices } from './data/services.js';
import { resolveLanguage } from './domain/languages.js';
import { createI18n } from './i18n/createI18n.js';
import { ColorSchemeContext } from './ui/theme.js';
import { ToastHost } from './ui/toast.jsx';
import { COLOR_SCHEMES } from './ui/tokens.js';

/** Applies the language and the appearance of `settings`, following the device where they say `system`. */
export function AppFrame({ settings, children }) {
  const { deviceLocale } = useServices();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = settings.appearance === 'system' ? deviceScheme : settings.appearance;
  const language =
    settings.language === 'system' ? resolveLanguage(deviceLocale.getLanguageTags()) : settings.language;
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={scheme}>
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <View style={{ flex: 1, backgroundColor: COLOR_SCHEMES[scheme].background }}>{children}</View>
        <ToastHost />
      </ColorSchemeContext>
    </I18nextProvider>
  );
}
