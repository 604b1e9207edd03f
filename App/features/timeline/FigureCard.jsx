import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { View } from 'react-native';
import { NAME_FONT_SIZE, NAME_PADDING } from '../../domain/cardLayout.js';
import { estimateTextWidth, fitFontSize, fitWrappedText } from '../../domain/textWidth.js';
import { hasEstimatedYears } from '../../domain/years.js';
import { formatLifespan } from '../../domain/yearText.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { openFigure } from '../../navigation/actions.js';
import { SelectedFigureContext } from '../../ui/layout.js';
import { Portrait } from '../../ui/Portrait.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';

const PADDING = 9;
const SUMMARY_LINE_HEIGHT = 17;
// Noto Serif's descenders reach below a tight line, where `numberOfLines` would clip them.
const DESCENDER_ROOM = { paddingBottom: 2, marginBottom: -2 };

/** A large card (portrait, name, years, summary) or a medium one (name, years), at a frame from `layOutCards`. */
export function FigureCard({ figure, frame, grid, ageText, isHighlighted }) {
  const styles = useStyles();
  const lifespan = formatLifespan(figure, useLanguage());
  const years = ageText ? `${ageText} · ${lifespan}` : lifespan;
  const { size, ...box } = frame;
  const isLarge = size === 'large';
  return (
    <CardFrame
      figure={figure}
      isHighlighted={isHighlighted}
      style={[styles.card, isLarge ? styles.large : styles.medium, box]}
    >
      {isLarge ? (
        <LargeContent figure={figure} years={years} grid={grid} />
      ) : (
        <MediumContent figure={figure} years={years} grid={grid} width={frame.width} />
      )}
    </CardFrame>
  );
}

/** The smallest card: a name. */
export function NameCard({ figure, grid, estimateMark, isHighlighted }) {
  const styles = useStyles();
  const mark = hasEstimatedYears(figure) ? ` ${estimateMark}` : '';
  const textWidth = (grid.width - 2 * NAME_PADDING - 2) / grid.fontScale;
  const textProps = getFittedTextProps(figure.name + mark, textWidth, 26, NAME_FONT_SIZE);
  return (
    <CardFrame
      figure={figure}
      isHighlighted={isHighlighted}
      hitSlop={{ top: 6, bottom: 6 }}
      style={[styles.nameCard, { height: grid.nameHeight }]}
    >
      <Text isSerif {...textProps}>
        {figure.name}
        {mark ? (
          <Text color="textSecondary" style={[textProps.style, styles.estimateMark]}>
            {mark}
          </Text>
        ) : null}
      </Text>
    </CardFrame>
  );
}

function CardFrame({ figure, isHighlighted, style, ...props }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isSelected = useContext(SelectedFigureContext) === figure.id || Boolean(isHighlighted);
  return (
    <Touchable
      testID="figure-card"
      id={`figure-${figure.id}`}
      aria-selected={isSelected}
      onPress={() => openFigure(navigation, figure.id)}
      style={[style, hasEstimatedYears(figure) && styles.estimated, isSelected && styles.selected]}
      {...props}
    />
  );
}

function getFittedTextProps(text, width, height, maxFontSize) {
  const { lineCount, ...style } = fitWrappedText(text, { width, height, maxFontSize });
  return { numberOfLines: lineCount, style: { ...style, ...DESCENDER_ROOM } };
}

function MediumContent({ figure, years, grid, width }) {
  const textWidth = (width - 2 * PADDING - 2) / grid.fontScale;
  const nameHeight = grid.nameLineCount > 1 ? 36 : 24;
  return (
    <>
      <Text
        isSerif
        isBold
        {...getFittedTextProps(figure.name, textWidth, nameHeight, grid.nameLineCount > 1 ? 14 : 16)}
      >
        {figure.name}
      </Text>
      <Detail text={years} width={textWidth} />
      {grid.showsPolity ? <PolityLine figure={figure} width={textWidth} /> : null}
    </>
  );
}

function LargeContent({ figure, years, grid }) {
  const styles = useStyles();
  const language = useLanguage();
  const { largeWidth, largeHeight, stackedPortraitHeight, fontScale, showsPolity } = grid;
  const portraitWidth = stackedPortraitHeight
    ? largeWidth - 2
    : Math.round(Math.min(largeHeight * 0.88, largeWidth * 0.36));
  const portraitHeight = stackedPortraitHeight ?? largeHeight - 2;

  // Sizes below are in unscaled points, since the system applies the font scale to each Text.
  const textWidth = (largeWidth - (stackedPortraitHeight ? 0 : portraitWidth) - 2 * PADDING - 2) / fontScale;
  const textHeight = (largeHeight - (stackedPortraitHeight ?? 0) - 10) / fontScale;
  const fontSize = fitFontSize(figure.name, textWidth, 15, language === 'en' ? 18 : 21);
  const nameWidth = estimateTextWidth(figure.name, fontSize);
  const nameLineCount = nameWidth > textWidth ? 2 : 1;
  const lineHeight = Math.round(fontSize * 1.25);
  const areYearsInline = nameWidth + estimateTextWidth(years, 12) + SPACING.sm <= textWidth;
  const headingHeight = nameLineCount * lineHeight + (areYearsInline ? 0 : 16) + (showsPolity ? 16 : 0);
  const summaryLineCount = Math.max(1, Math.floor((textHeight - headingHeight) / SUMMARY_LINE_HEIGHT));

  return (
    <View style={stackedPortraitHeight ? styles.stacked : styles.sideBySide}>
      <Portrait key={figure.id} figure={figure} width={portraitWidth} height={portraitHeight} />
      <View style={styles.largeText}>
        <View style={areYearsInline && styles.inlineHeading}>
          <Text
            variant="title3"
            numberOfLines={nameLineCount}
            style={{ fontSize, lineHeight, ...DESCENDER_ROOM }}
          >
            {figure.name}
          </Text>
          <Detail text={years} width={textWidth} />
        </View>
        {showsPolity ? <PolityLine figure={figure} width={textWidth} /> : null}
        <Text
          variant="footnote"
          color="textSecondary"
          numberOfLines={summaryLineCount}
          style={[styles.summary, language === 'en' && styles.englishSummary]}
        >
          {figure.summary}
        </Text>
      </View>
    </View>
  );
}

function Detail({ text, width }) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      style={{ fontSize: fitFontSize(text, width * 1.06, 9, 12) }}
    >
      {text}
    </Text>
  );
}

function PolityLine({ figure, width }) {
  const styles = useStyles();
  return (
    <View style={styles.polity}>
      <View style={[styles.swatch, { backgroundColor: figure.color }]} />
      <Detail text={figure.polityName} width={width - 11} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  large: { borderRadius: RADII.md },
  medium: { justifyContent: 'center', paddingHorizontal: PADDING, borderRadius: RADII.sm },
  nameCard: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: NAME_PADDING,
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  estimated: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  estimateMark: { fontSize: 11 },
  stacked: { flex: 1 },
  sideBySide: { flex: 1, flexDirection: 'row' },
  largeText: { flex: 1, justifyContent: 'center', paddingHorizontal: PADDING },
  inlineHeading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  summary: { marginTop: 3, lineHeight: SUMMARY_LINE_HEIGHT },
  englishSummary: { fontSize: 12, lineHeight: SUMMARY_LINE_HEIGHT - 1 },
  polity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 7, height: 7, borderRadius: 2 },
}));
