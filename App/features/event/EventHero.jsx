import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTaxonomy } from '../../data/useReader.js';
import { getPeriodAt } from '../../domain/periods.js';
import { formatReignYear, getReignYear } from '../../domain/reignEras.js';
import { fitFontSize } from '../../domain/textWidth.js';
import { formatYearRange } from '../../domain/yearText.js';
import { openFigure } from '../../navigation/actions.js';
import { HERO_HEADER_HEIGHT, HERO_OVERLAP, useColumnWidth, useHeroInset } from '../../ui/HeroPage.jsx';
import { Landscape } from '../../ui/Landscape.jsx';
import { useContentWidth } from '../../ui/layout.js';
import { Portrait } from '../../ui/Portrait.jsx';
import { Text } from '../../ui/Text.jsx';
import { FIXED_COLORS, RADII, READING_WIDTH, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';

const MAX_PORTRAIT_COUNT = 3;
const MAX_PORTRAIT_WIDTH = 124;
const PORTRAIT_ROTATION_DEGREES = 5;

/** Returns the colour of an event: its period's in China, else that of its first participant's polity. */
export function useEventColor(event) {
  const period = getPeriodAt(useTaxonomy().periods, event.year);
  return (event.civilization === 'world' && event.participants[0]?.color) || period.color;
}

/** The years and the title on the event's colour, over the illustrations of its leading participants. */
export function EventHero({ event, color }) {
  const { t, i18n } = useTranslation('event');
  const { periods, reignEras } = useTaxonomy();
  const width = useContentWidth();
  const columnWidth = useColumnWidth();
  const paddingTop = useHeroInset() + HERO_HEADER_HEIGHT;
  const years = formatYearRange(event.year, event.endYear ?? event.year, i18n.language);
  const fontSize = fitFontSize(years, columnWidth, 28, 60);
  const reignYear = getReignYear(reignEras, event.year);
  const captionParts =
    event.civilization === 'world'
      ? [t('worldHistory')]
      : [
          getPeriodAt(periods, event.year).name,
          reignYear && formatReignYear(reignYear, event.year, i18n.language),
        ];

  return (
    <View style={[styles.hero, { paddingTop, backgroundColor: color }]}>
      <Landscape width={width} />
      <View style={styles.heading}>
        <Text variant="footnote" isBold color="onColor" style={styles.text}>
          {captionParts.filter(Boolean).join(' · ')}
        </Text>
        <Text
          variant="display"
          isBold={false}
          color="onColor"
          allowFontScaling={false}
          style={[styles.text, { fontSize, lineHeight: Math.ceil(fontSize * 1.4) }]}
        >
          {years}
        </Text>
        <Text
          variant={event.title.length > 9 ? 'title2' : 'title1'}
          role="heading"
          maxFontSizeMultiplier={1.4}
          color="onColor"
          style={styles.text}
        >
          {event.title}
        </Text>
      </View>
      <PortraitRow
        figures={event.participants.filter(figure => figure.hasPortrait).slice(0, MAX_PORTRAIT_COUNT)}
      />
    </View>
  );
}

/** Fans the illustrations of `figures` out from the centre. */
function PortraitRow({ figures }) {
  const navigation = useNavigation();
  const width = Math.min(MAX_PORTRAIT_WIDTH, Math.floor(useColumnWidth() / MAX_PORTRAIT_COUNT) - SPACING.lg);
  return (
    <View style={styles.portraits}>
      {figures.map((figure, index) => {
        const offset = index - (figures.length - 1) / 2;
        const transform = [
          { translateY: Math.abs(offset) * SPACING.sm },
          { rotate: `${offset * PORTRAIT_ROTATION_DEGREES}deg` },
        ];
        return (
          <Touchable
            key={figure.id}
            aria-label={figure.name}
            onPress={() => openFigure(navigation, figure.id)}
            style={[styles.portraitFrame, { transform }]}
          >
            <Portrait figure={figure} width={width} height={Math.round(width * 1.2)} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.lg, paddingBottom: HERO_OVERLAP + SPACING.xl },
  heading: { maxWidth: READING_WIDTH, paddingHorizontal: 20 },
  text: { textAlign: 'center' },
  portraits: { minHeight: SPACING.xl, flexDirection: 'row', gap: SPACING.md },
  portraitFrame: {
    overflow: 'hidden',
    borderRadius: RADII.sm,
    borderWidth: 2,
    borderColor: FIXED_COLORS.onColor,
  },
});
