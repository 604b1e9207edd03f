import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTaxonomy } from '../../data/useReader.js';
import { NAME_KINDS } from '../../domain/chineseNames.js';
import { formatYearRange } from '../../domain/yearText.js';
import { Card } from '../../ui/Card.jsx';
import { IconParagraph } from '../../ui/IconParagraph.jsx';
import { useHasLargeText } from '../../ui/layout.js';
import { Section } from '../../ui/Section.jsx';
import { Text } from '../../ui/Text.jsx';
import { SPACING } from '../../ui/tokens.js';
import { SourceLink } from './SourceLink.jsx';

const CHINESE_NUMERALS = ['一', '二', '三', '四', '五'];

export function Highlights({ figure }) {
  const { t, i18n } = useTranslation('figure');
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

/** Stands in for the highlights of a figure that has none, and names what the record lacks. */
export function BriefRecordNote({ figure }) {
  const { t } = useTranslation('figure');
  const missingItems = [
    !figure.birth && 'birth',
    !figure.death && 'death',
    NAME_KINDS.every(kind => figure.names[kind].length === 0) && 'otherNames',
    'highlights',
  ].filter(Boolean);
  const items = missingItems.map(item => t(`briefRecord.items.${item}`)).join(t('listSeparator'));
  return (
    <Card>
      <IconParagraph
        icon={ScrollText}
        title={t('briefRecord.title')}
        text={t('briefRecord.text', { items })}
      />
    </Card>
  );
}

/** The table of names, offices and polity. */
export function FigureFacts({ figure }) {
  const { t, i18n } = useTranslation('figure');
  const polity = useTaxonomy().polities.find(candidate => candidate.id === figure.polityId);
  const isStacked = useHasLargeText();
  const labelStyle = i18n.language === 'en' ? styles.englishFactLabel : styles.factLabel;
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
            <View key={label} style={!isStacked && styles.fact}>
              <Text variant="footnote" color="textSecondary" style={!isStacked && labelStyle}>
                {label}
              </Text>
              <Text isSerif selectable style={!isStacked && styles.factValue}>
                {values.join(t('listSeparator'))}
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
    <SourceLink
      url={source.url}
      credit={t('source.imported', { name: source.name, license: source.license })}
    />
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
});
