import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SETTINGS_RECORD } from '../../data/records/settings.js';
import { useRecord } from '../../data/records/useRecord.js';
import { LANGUAGES } from '../../domain/languages.js';
import { Card } from '../../ui/Card.jsx';
import { Icon } from '../../ui/Icon.jsx';
import { useContentWidth } from '../../ui/layout.js';
import { Screen, ScrollColumn } from '../../ui/Screen.jsx';
import { Section } from '../../ui/Section.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { AboutContent } from './AboutScreen.jsx';
import { AppearancePicker } from './AppearancePicker.jsx';
import { DataCard } from './DataCard.jsx';

const MIN_TWO_COLUMN_WIDTH = 700;
// Each language is named in itself, so that it can be found from any other.
const LANGUAGE_NAMES = { 'zh-Hans': '简体中文', 'zh-Hant': '繁體中文', en: 'English' };
const LINK_ICONS = { GameHistory: Trophy, Credits: BookOpen, About: Info };

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const [settings, updateSettings] = useRecord(SETTINGS_RECORD);
  const hasTwoColumns = useContentWidth() >= MIN_TWO_COLUMN_WIDTH;
  const changeSettings = changes => updateSettings(current => ({ ...current, ...changes }));
  const linkNames = Object.keys(LINK_ICONS).filter(name => name !== 'About' || !hasTwoColumns);

  return (
    <Screen isTabRoot title={t('common:tabs.Settings')}>
      <ScrollColumn maxWidth={1100} style={hasTwoColumns && styles.columns}>
        <View style={[styles.column, hasTwoColumns && styles.half]}>
          <DataCard />
          <Section title={t('language')}>
            <Card role="radiogroup" aria-label={t('language')} style={styles.list}>
              {['system', ...LANGUAGES].map((language, index) => (
                <Row
                  key={language}
                  role="radio"
                  aria-checked={settings.language === language}
                  label={LANGUAGE_NAMES[language] ?? t('system')}
                  isFirst={index === 0}
                  onPress={() => changeSettings({ language })}
                >
                  {settings.language === language ? <Icon icon={Check} size={20} color="accent" /> : null}
                </Row>
              ))}
            </Card>
          </Section>
          <Section title={t('appearance.title')}>
            <AppearancePicker
              value={settings.appearance}
              onChange={appearance => changeSettings({ appearance })}
            />
          </Section>
          <Card style={styles.list}>
            {linkNames.map((name, index) => (
              <Row
                key={name}
                icon={LINK_ICONS[name]}
                label={t(`links.${name}`)}
                isFirst={index === 0}
                onPress={() => navigation.navigate(name)}
              >
                <Icon icon={ChevronRight} size={18} color="textSecondary" />
              </Row>
            ))}
          </Card>
        </View>
        {hasTwoColumns ? (
          <Card style={[styles.column, styles.half, styles.about]}>
            <AboutContent />
          </Card>
        ) : null}
      </ScrollColumn>
    </Screen>
  );
}

function Row({ icon, label, isFirst, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.row, !isFirst && styles.separated]} {...props}>
      {icon ? <Icon icon={icon} size={20} color="textSecondary" /> : null}
      <Text style={styles.label}>{label}</Text>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { gap: SPACING.xl },
  half: { flex: 1 },
  about: { padding: SPACING.xl },
  list: { paddingVertical: 0 },
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
  label: { flex: 1 },
}));
