import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createDensitySeries, getDecadeReadout } from '../../domain/density.js';
import { formatYear, formatYearRange } from '../../domain/yearText.js';
import { Card } from '../../ui/Card.jsx';
import { Section } from '../../ui/Section.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { useTimelineData } from './timelineStore.js';

// Registered population, from the Book of Han (Treatise on Geography) and the Tongdian.
const CENSUSES = [
  { year: 2, millions: 57.7 },
  { year: 755, millions: 52.9 },
];

/** Two censuses of about the same size, beside the number of Chinese figures in the same decades. */
export function CensusComparison() {
  const { t, i18n } = useTranslation('density');
  const styles = useStyles();
  const { yearCounts } = useTimelineData();
  const chinaSeries = useMemo(() => createDensitySeries(yearCounts, 'china'), [yearCounts]);

  const populationBars = CENSUSES.map(({ year, millions }) => ({
    label: formatYear(year, i18n.language),
    value: millions,
    valueText: t('census.population', { millions, tenThousands: Math.round(millions * 100) }),
  }));
  const figureBars = CENSUSES.map(({ year }) => getDecadeReadout(chinaSeries, year)).map(decade => ({
    label: formatYearRange(decade.startYear, decade.endYear, i18n.language),
    value: decade.figureCount,
    valueText: t('common:figureCount', { count: decade.figureCount }),
  }));

  return (
    <Section title={t('census.title')} style={styles.section}>
      <Card style={styles.card}>
        <BarGroup title={t('census.populationTitle')} bars={populationBars} barStyle={styles.populationBar} />
        <View style={styles.divider} />
        <BarGroup title={t('census.figuresTitle')} bars={figureBars} barStyle={styles.figureBar} />
      </Card>
    </Section>
  );
}

function BarGroup({ title, bars, barStyle }) {
  const styles = useStyles();
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));
  return (
    <View style={styles.group}>
      <Text variant="footnote" isBold>
        {title}
      </Text>
      {bars.map(({ label, value, valueText }) => (
        <View key={label} accessible style={styles.row}>
          <Text variant="footnote" color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <View style={styles.track}>
            <View style={[styles.bar, barStyle, { width: `${(100 * value) / maxValue}%` }]} />
          </View>
          <Text variant="footnote" style={styles.value}>
            {valueText}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  section: { marginTop: SPACING.sm },
  card: { gap: SPACING.md },
  divider: { height: 1, backgroundColor: colors.border },
  group: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 2 },
  track: { flex: 5 },
  value: { flex: 2.6, textAlign: 'right' },
  bar: { height: 8, borderRadius: RADII.pill },
  populationBar: { backgroundColor: colors.neutralBar },
  figureBar: { backgroundColor: colors.chinaSeries },
}));
