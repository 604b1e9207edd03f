import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Palette from 'lucide-react-native/icons/palette';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import packageInfo from '../../../package.json';
import { IconParagraph } from '../../ui/IconParagraph.jsx';
import { Screen, ScrollColumn } from '../../ui/Screen.jsx';
import { Seal } from '../../ui/Seal.jsx';
import { Text } from '../../ui/Text.jsx';
import { SPACING } from '../../ui/tokens.js';

const TOPIC_ICONS = { privacy: ShieldCheck, offline: WifiOff, text: PenLine, portraits: Palette };

export function AboutScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('links.About')}>
      <ScrollColumn>
        <AboutContent />
      </ScrollColumn>
    </Screen>
  );
}

export function AboutContent() {
  const { t } = useTranslation('settings');
  return (
    <>
      <View style={styles.identity}>
        <Seal size={80} />
        <Text variant="title1">{t('common:appName')}</Text>
        <Text variant="body" style={styles.centered}>
          {t('about.tagline')}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {t('about.version', { version: packageInfo.version })}
        </Text>
      </View>
      {Object.entries(TOPIC_ICONS).map(([key, icon]) => (
        <IconParagraph key={key} icon={icon} title={t(`about.${key}.title`)} text={t(`about.${key}.text`)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
  centered: { textAlign: 'center' },
});
