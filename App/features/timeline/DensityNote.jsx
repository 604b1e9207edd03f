import Hourglass from 'lucide-react-native/icons/hourglass';
import Library from 'lucide-react-native/icons/library';
import Ruler from 'lucide-react-native/icons/ruler';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DECADE, getDecadeReadout, getFullestDecade, summarizeRecords } from '../../domain/density.js';
import { formatYear, formatYearRange } from '../../domain/yearText.js';
import { Card } from '../../ui/Card.jsx';
import { IconParagraph } from '../../ui/IconParagraph.jsx';
import { Section } from '../../ui/Section.jsx';
import { Sheet } from '../../ui/Sheet.jsx';
import { Text } from '../../ui/Text.jsx';
import { SPACING } from '../../ui/tokens.js';
import { CensusComparison } from './CensusComparison.jsx';
import { DecadeReadout } from './DecadeReadout.jsx';
import { SpanChart, SpanThumb } from './SpanChart.jsx';
import { selectYear, useTimelineData, useTimelineStore } from './timelineStore.js';

const TICK_YEARS = [-1000, 1, 1000, 1900];
const TICK_WIDTH = 64;
const EXPLANATIONS = {
  causes: { written: ScrollText, missing: Users, ending: Hourglass },
  reading: { scale: Ruler, estimates: SquareDashed, selection: Library },
};

/** The "records survive" note. Every number comes from the installed data, and no fixed text describes the shape. */
export function DensityNote({ onClose }) {
  const { t, i18n } = useTranslation('density');
  const { yearCounts, densitySeries, spanScale } = useTimelineData();
  const view = useTimelineStore(state => state.civilization);
  const [year, setYear] = useState(spanScale.clampYear(useTimelineStore(selectYear)));
  const fullest = useMemo(() => getFullestDecade(densitySeries), [densitySeries]);
  const records = useMemo(() => summarizeRecords(yearCounts, view), [yearCounts, view]);

  const formatRange = ({ startYear, endYear }) => formatYearRange(startYear, endYear, i18n.language);
  const formatShare = count => `${((100 * count) / Math.max(1, records.figureCount)).toFixed(1)}%`;
  const readout = getDecadeReadout(densitySeries, year);
  const values = {
    figureCount: records.figureCount,
    estimatedShare: formatShare(records.estimatedCount),
    femaleShare: formatShare(records.femaleCount),
    unknownGenderShare: formatShare(records.figureCount - records.femaleCount - records.maleCount),
    span: formatRange(spanScale),
    fullestRange: formatRange(fullest),
    fullestCount: fullest.figureCount,
  };

  return (
    <Sheet title={t('title')} onClose={onClose}>
      <View style={styles.introduction}>
        <Text variant="title2" role="heading" maxFontSizeMultiplier={1.4}>
          {t('headline')}
        </Text>
        <Text color="textSecondary">{t('introduction')}</Text>
      </View>
      <Card style={styles.chart}>
        <DecadeReadout year={year} onBeforeOpen={onClose} />
        <SpanChart curveHeight={112} onChangeYear={setYear}>
          <SpanThumb
            year={year}
            yearStep={DECADE}
            label={t('chartLabel')}
            valueText={`${formatRange(readout)}, ${t('common:figureCount', { count: readout.figureCount })}`}
            onChangeYear={setYear}
          />
        </SpanChart>
        <View aria-hidden style={styles.ticks}>
          {TICK_YEARS.filter(tickYear => tickYear >= spanScale.startYear).map(tickYear => (
            <Text
              key={tickYear}
              variant="caption"
              color="textSecondary"
              allowFontScaling={false}
              style={[styles.tick, { left: `${spanScale.getFraction(tickYear) * 100}%` }]}
            >
              {formatYear(tickYear, i18n.language)}
            </Text>
          ))}
        </View>
        <Text variant="footnote" color="textSecondary">
          {t('summary', values)}
        </Text>
      </Card>
      <CensusComparison />
      {Object.entries(EXPLANATIONS).map(([group, icons]) => (
        <Section key={group} title={t(`${group}.title`)} style={styles.section}>
          {Object.entries(icons).map(([key, icon]) => (
            <IconParagraph
              key={key}
              icon={icon}
              title={t(`${group}.${key}.title`)}
              text={t(`${group}.${key}.text`, values)}
            />
          ))}
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm },
  chart: { gap: SPACING.xs, paddingTop: SPACING.sm },
  ticks: { height: 22 },
  tick: { position: 'absolute', width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2, textAlign: 'center' },
  section: { marginTop: SPACING.sm },
});
