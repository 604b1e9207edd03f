import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme, useWindowDimensions, View } from 'react-native';
import { useServices } from './data/services.js';
import { resolveLanguage } from './domain/languages.js';
import { createI18n } from './i18n/createI18n.js';
import { FontScaleContext } from './ui/layout.js';
import { ColorSchemeContext } from './ui/theme.js';
import { ToastHost } from './ui/toast.jsx';
import { COLOR_SCHEMES, MAX_FONT_SCALE } from './ui/tokens.js';

/** Applies the language and the appearance of `settings`, following the device where they say `system`. */
export function AppFrame({ settings, children }) {
  const { deviceLocale } = useServices();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = settings.appearance === 'system' ? deviceScheme : settings.appearance;
  const language =
    settings.language === 'system' ? resolveLanguage(deviceLocale.getLanguageTags()) : settings.language;
  const fontScale = Math.max(1, Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale));
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={scheme}>
        <FontScaleContext value={fontScale}>
          <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
          <View style={{ flex: 1, backgroundColor: COLOR_SCHEMES[scheme].background }}>{children}</View>
          <ToastHost />
        </FontScaleContext>
      </ColorSchemeContext>
    </I18nextProvider>
  );
}
