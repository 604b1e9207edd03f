import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useTaxonomy } from '../../data/useReader.js';
import { formatYearRange } from '../../domain/yearText.js';
import { Card } from '../../ui/Card.jsx';
import { Section } from '../../ui/Section.jsx';
import { Text } from '../../ui/Text.jsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';

const NAME_KINDS = ['birthName', 'courtesy', 'art', 'temple', 'posthumous', 'aliases'];
const CHINESE_NUMERALS = ['一', '二', '三', '四', '五'];

export function Highlights({ figure }) {
  const { t, i18n } = useTranslation('figure');
  if (figure.highlights.length === 0) return null;
  return (
    <Section title={t('highlights')}>
      {figure.highlights.map((highlight, index) => (
        <View key={highlight} style={styles.highlight}>
          <Text aria-hidden variant="body" color="accent">
            {i18n.language === 'en' ? index + 1 : CHINESE_NUMERALS[index]}
          </Text>
          <Text variant="body" style={styles.highlightText}>
            {highlight}
          </Text>
        </View>
      ))}
    </Section>
  );
}

/** The table of names, offices and polity. */
export function FigureFacts({ figure }) {
  const { t, i18n } = useTranslation('figure');
  const polity = useTaxonomy().polities.find(candidate => candidate.id === figure.polityId);
  const separator = i18n.language === 'en' ? ', ' : '、';
  const facts = [
    ...NAME_KINDS.map(kind => ({ label: t(`common:nameKinds.${kind}`), values: figure.names[kind] })),
    { label: t('common:nameKinds.pinyin'), values: figure.civilization === 'china' ? [figure.pinyin] : [] },
    { label: t('offices'), values: figure.offices },
    {
      label: t('polity'),
      values: [`${polity.name} · ${formatYearRange(polity.startYear, polity.endYear, i18n.language)}`],
    },
  ];
  return (
    <Section title={t('facts')}>
      <Card style={styles.facts}>
        {facts
          .filter(fact => fact.values.length > 0)
          .map(({ label, values }) => (
            <View key={label} style={styles.fact}>
              <Text
                variant="footnote"
                color="textSecondary"
                style={[styles.factLabel, i18n.language === 'en' && styles.englishFactLabel]}
              >
                {label}
              </Text>
              <Text isSerif selectable style={styles.factValue}>
                {values.join(separator)}
              </Text>
            </View>
          ))}
      </Card>
    </Section>
  );
}

export function FigureSource({ figure }) {
  const { t } = useTranslation('figure');
  const { source } = figure;
  if (figure.isCatalog || !source) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('source.catalog')}
      </Text>
    );
  }
  return (
    <Touchable role="link" onPress={() => Linking.openURL(source.url)} style={styles.source}>
      <Text variant="caption" color="textSecondary">
        {t('source.imported', { name: source.name, license: source.license })}{' '}
        <Text variant="caption" color="accent">
          {t('source.open')}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  highlight: { flexDirection: 'row', gap: SPACING.md },
  highlightText: { flex: 1, fontSize: 16 },
  facts: { gap: SPACING.sm },
  fact: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  factLabel: { width: '16%' },
  englishFactLabel: { width: '32%' },
  factValue: { flex: 1 },
  source: { minHeight: MIN_TOUCH_SIZE },
});
