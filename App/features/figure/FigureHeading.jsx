import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getEstimateReason } from '../../domain/years.js';
import { formatLifespan, formatYear } from '../../domain/yearText.js';
import { Chip, ChipGroup } from '../../ui/Chip.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';

/** Name, polity, fields, years (with the reason when they are an estimate) and summary. */
export function FigureHeading({ figure }) {
  const { t, i18n } = useTranslation('figure');
  const styles = useStyles();
  const estimateReason = getEstimateReason(figure);
  // The reader substitutes "polity · field" for a missing summary, which the chips already show.
  const hasOwnSummary = !figure.summary.startsWith(`${figure.polityName} · `);
  const subtitle = i18n.language === 'en' ? figure.chineseName : formatStyleNames(figure.names, t);

  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <Text
          variant={figure.name.length > 16 ? 'title2' : 'title1'}
          role="heading"
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {figure.name}
        </Text>
        {subtitle ? (
          <Text isSerif color="textSecondary" style={styles.name}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <ChipGroup>
        <Chip label={figure.polityName} fillColor={figure.color} />
        {figure.fields.map(field => (
          <Chip key={field.id} label={field.name} />
        ))}
        <Text testID="figure-years" variant="body">
          {formatLifespan(figure, i18n.language)}
        </Text>
      </ChipGroup>
      {hasOwnSummary ? <Text variant="body">{figure.summary}</Text> : null}
      {estimateReason ? (
        <View style={styles.estimate}>
          <Text variant="footnote" color="textSecondary">
            {t(`estimate.${estimateReason}`, { year: formatYear(figure.positionYear, i18n.language) })}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const formatStyleNames = (names, t) =>
  ['courtesy', 'art']
    .filter(kind => names[kind].length > 0)
    .map(kind => `${t(`common:nameKinds.${kind}`)}${names[kind][0]}`)
    .join(' · ');

const useStyles = createThemedStyles(colors => ({
  heading: { gap: SPACING.md },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
  name: { flexShrink: 1 },
  estimate: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
