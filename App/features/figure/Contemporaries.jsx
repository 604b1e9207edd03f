import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReader } from '../../data/useReader.js';
import { countYearsBetween, getAge, getLifespan, hasEstimatedYears } from '../../domain/years.js';
import { formatLifespan, formatYear } from '../../domain/yearText.js';
import { openFigure, showTab } from '../../navigation/actions.js';
import { Button } from '../../ui/Button.jsx';
import { Card } from '../../ui/Card.jsx';
import { Section } from '../../ui/Section.jsx';
import { SegmentedControl } from '../../ui/SegmentedControl.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';

const CONTEMPORARY_COUNT = 7;

/** Returns the `left` and `width` of `figure`'s life on `scale`, in percent. */
function getLifespanStyle(figure, scale) {
  const { startYear, endYear } = getLifespan(figure);
  const toPercent = yearCount =>
    `${(100 * yearCount) / Math.max(1, countYearsBetween(scale.startYear, scale.endYear))}%`;
  return {
    left: toPercent(countYearsBetween(scale.startYear, startYear)),
    width: toPercent(countYearsBetween(startYear, endYear)),
  };
}

/** The lives that overlap `figure`'s, as bars over a band that marks its own, with each age gap. */
export function Contemporaries({ figure }) {
  const { t, i18n } = useTranslation('figure');
  const styles = useStyles();
  const navigation = useNavigation();
  const reader = useReader();
  const [civilization, setCivilization] = useState(figure.civilization);
  const others = useMemo(
    () => reader.listContemporaries({ figureId: figure.id, civilization, limit: CONTEMPORARY_COUNT }),
    [reader, figure.id, civilization],
  );

  const figures = [figure, ...others].sort((first, second) => first.positionYear - second.positionYear);
  const scale = {
    startYear: figures[0].positionYear,
    endYear: Math.max(...figures.map(other => getLifespan(other).endYear)),
  };
  // The era slice selects by position year, so only a slice near the birth holds this figure's generation.
  const eraYear = figure.positionYear;

  return (
    <Section title={t('contemporaries.title')}>
      <SegmentedControl
        label={t('contemporaries.title')}
        options={['china', 'world'].map(value => ({ value, label: t(`common:civilization.${value}`) }))}
        value={civilization}
        onChange={setCivilization}
      />
      <Card>
        <View>
          <View style={[styles.subjectBand, getLifespanStyle(figure, scale)]} />
          {figures.map(other => (
            <LifespanRow key={other.id} figure={other} subject={figure} scale={scale} />
          ))}
        </View>
        <View aria-hidden style={styles.axis}>
          <Text variant="caption" color="textSecondary">
            {formatYear(scale.startYear, i18n.language)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatYear(scale.endYear, i18n.language)}
          </Text>
        </View>
        {others.length === 0 ? <Text color="textSecondary">{t('contemporaries.empty')}</Text> : null}
      </Card>
      <Button
        variant="plain"
        icon={Users}
        label={t('contemporaries.showEra', { year: formatYear(eraYear, i18n.language) })}
        onPress={() =>
          showTab(navigation, 'Timeline', { screen: 'Era', params: { year: eraYear, civilization } })
        }
      />
    </Section>
  );
}

function LifespanRow({ figure, subject, scale }) {
  const { t, i18n } = useTranslation('figure');
  const styles = useStyles();
  const navigation = useNavigation();
  const isSubject = figure.id === subject.id;
  const years = formatLifespan(figure, i18n.language);
  const gapText = isSubject ? '' : formatAgeGap(figure, subject, t);
  const Row = isSubject ? View : Touchable;

  return (
    <Row
      accessible
      aria-label={[figure.name, years, gapText].filter(Boolean).join(', ')}
      onPress={isSubject ? undefined : () => openFigure(navigation, figure.id)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text isSerif isBold color={isSubject ? 'accent' : 'textPrimary'} style={styles.name}>
          {figure.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {years}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.gap}>
          {gapText}
        </Text>
      </View>
      <View
        style={[
          styles.bar,
          isSubject && styles.subjectBar,
          hasEstimatedYears(figure) && styles.estimatedBar,
          getLifespanStyle(figure, scale),
        ]}
      />
    </Row>
  );
}

function formatAgeGap(figure, subject, t) {
  const hasAge = person => getAge(person, person.positionYear) !== null;
  if (!hasAge(figure) || !hasAge(subject))
    return hasEstimatedYears(figure) ? t('contemporaries.estimatedYears') : '';
  const gap = countYearsBetween(figure.birth.year, subject.birth.year);
  const text =
    gap === 0
      ? t('contemporaries.sameAge')
      : t(gap > 0 ? 'contemporaries.older' : 'contemporaries.younger', { count: Math.abs(gap) });
  const isExact = figure.birth.precision === 'year' && subject.birth.precision === 'year';
  return isExact ? text : t('contemporaries.approximateGap', { gap: text });
}

const useStyles = createThemedStyles(colors => ({
  row: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
  gap: { flexGrow: 1, textAlign: 'right' },
  subjectBand: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.accentMuted, opacity: 0.6 },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  bar: { height: 8, minWidth: 8, borderRadius: RADII.pill, backgroundColor: colors.neutralBar },
  subjectBar: { backgroundColor: colors.accent },
  estimatedBar: { opacity: 0.7, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textSecondary },
}));
