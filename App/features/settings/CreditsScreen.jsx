import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useReader } from '../../data/useReader.js';
import { Card } from '../../ui/Card.jsx';
import { Icon } from '../../ui/Icon.jsx';
import { Screen, ScrollColumn } from '../../ui/Screen.jsx';
import { Section } from '../../ui/Section.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import libraries from './licenses.json';

const FONT_CREDIT = {
  name: 'Noto Serif SC',
  license: 'SIL Open Font License 1.1',
  attribution: 'Copyright 2012 Google Inc.',
  url: 'https://openfontlicense.org',
};
const LIBRARY_CREDITS = libraries.map(({ name, license, copyright }) => ({
  name,
  license,
  attribution: copyright,
}));

export function CreditsScreen() {
  const { t } = useTranslation('settings');
  const { sources } = useReader().getDatasetInfo();
  return (
    <Screen title={t('links.Credits')}>
      <ScrollColumn>
        <Text variant="body">{t('credits.catalog')}</Text>
        {sources.length > 0 ? <CreditList title={t('credits.data')} credits={sources} /> : null}
        <CreditList title={t('credits.font')} credits={[FONT_CREDIT]} />
        <CreditList title={t('credits.libraries')} credits={LIBRARY_CREDITS} />
      </ScrollColumn>
    </Screen>
  );
}

function CreditList({ title, credits }) {
  const styles = useStyles();
  return (
    <Section title={title}>
      <Card style={styles.list}>
        {credits.map(({ name, license, attribution, url }, index) => {
          const Row = url ? Touchable : View;
          const linkProps = url
            ? { role: 'link', onPress: () => Linking.openURL(url) }
            : { accessible: true };
          return (
            <Row key={name} style={[styles.row, index > 0 && styles.separated]} {...linkProps}>
              <View style={styles.text}>
                <Text isBold>{name}</Text>
                <Text variant="footnote" color="chinaSeries">
                  {license}
                </Text>
                {attribution ? (
                  <Text variant="footnote" color="textSecondary">
                    {attribution}
                  </Text>
                ) : null}
              </View>
              {url ? <Icon icon={ExternalLink} size={16} color="textSecondary" /> : null}
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
  text: { flex: 1 },
}));
