import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitFontSize } from '../../domain/textWidth.js';
import { formatLifespan } from '../../domain/yearText.js';
import { Seal } from '../../ui/Seal.jsx';
import { Text } from '../../ui/Text.jsx';
import { SPACING } from '../../ui/tokens.js';
import { breakAtClauses } from './breakAtClauses.js';
import { PICTURE_SIZE, PosterPicture } from './PosterPicture.jsx';

export const POSTER_WIDTH = 400;

const MARGIN = 28;
const TEXT_WIDTH = POSTER_WIDTH - 2 * MARGIN;
const CHINESE_SUMMARY_SIZE = 21;
const CHINESE_LINE_LENGTH = Math.floor(TEXT_WIDTH / CHINESE_SUMMARY_SIZE);
const MAX_VERTICAL_FONT_SIZE = 50;
const VERTICAL_LINE_HEIGHT_RATIO = 1.2;
/** A name of up to 12 Chinese characters and separators can be set in one column. */
const VERTICAL_NAME_PATTERN = /^[\u2e80-\u{10ffff}·]{1,12}$/u;

const PosterText = ({ tint, style, ...props }) => <Text style={[{ color: tint }, style]} {...props} />;

/** The captured view. It has the same layout on every device, and its height follows its text. */
export function PosterCard({ ref, figure, pictureKind, palette, onPictureLoad }) {
  const { t, i18n } = useTranslation('poster');
  const isChinese = i18n.language !== 'en';
  const hasVerticalName = VERTICAL_NAME_PATTERN.test(figure.chineseName);
  const hasHeadline = !hasVerticalName || figure.name !== figure.chineseName;
  const headlineSize = fitFontSize(figure.name, TEXT_WIDTH, 26, 36);
  const years = formatLifespan(figure, i18n.language);
  // A figure with no written summary gets one made of its polity and field.
  const isPolityInSummary = figure.summary.startsWith(`${figure.polityName} · `);
  const { author, license } = figure.likeness ?? {};

  return (
    <View
      ref={ref}
      testID="poster"
      collapsable={false}
      style={[styles.poster, { backgroundColor: palette.background }]}
    >
      <View style={[styles.border, { borderColor: palette.rule }]} />
      <View style={[styles.top, !hasVerticalName && styles.centered]}>
        <View style={[styles.picture, { borderColor: palette.rule }]}>
          <PosterPicture figure={figure} kind={pictureKind} onLoad={onPictureLoad} />
        </View>
        {hasVerticalName ? <VerticalName name={figure.chineseName} palette={palette} /> : null}
      </View>
      {pictureKind === 'likeness' ? (
        <PosterText variant="caption" tint={palette.secondaryText} style={styles.credit}>
          {t('likenessCredit', { credit: [author, license].filter(Boolean).join(' · ') })}
        </PosterText>
      ) : null}
      <View style={styles.body}>
        {hasHeadline ? (
          <PosterText
            variant="title1"
            tint={palette.text}
            style={{ fontSize: headlineSize, lineHeight: Math.ceil(headlineSize * 1.4) }}
          >
            {figure.name}
          </PosterText>
        ) : null}
        <PosterText variant="headline" tint={palette.accent}>
          {isPolityInSummary ? years : `${figure.polityName} · ${years}`}
        </PosterText>
        <PosterText variant="body" tint={palette.text} style={isChinese && styles.chineseSummary}>
          {isChinese ? breakAtClauses(figure.summary, CHINESE_LINE_LENGTH) : figure.summary}
        </PosterText>
      </View>
      <View style={[styles.footer, { borderTopColor: palette.rule }]}>
        <Seal size={30} />
        <PosterText variant="headline" tint={palette.text} style={styles.appName}>
          {t('common:appName')}
        </PosterText>
        <PosterText variant="footnote" isSerif tint={palette.secondaryText}>
          {t('tagline')}
        </PosterText>
      </View>
    </View>
  );
}

function VerticalName({ name, palette }) {
  const characters = [...name];
  const lineHeight = Math.floor(
    Math.min(
      MAX_VERTICAL_FONT_SIZE * VERTICAL_LINE_HEIGHT_RATIO,
      (PICTURE_SIZE.height - SPACING.lg) / characters.length,
    ),
  );
  return (
    <View accessible aria-label={name} style={styles.verticalName}>
      <PosterText
        variant="display"
        tint={palette.text}
        style={[styles.characters, { fontSize: lineHeight / VERTICAL_LINE_HEIGHT_RATIO, lineHeight }]}
      >
        {characters.join('\n')}
      </PosterText>
      <View style={[styles.verticalRule, { backgroundColor: palette.rule }]} />
      <View style={[styles.diamond, { backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { width: POSTER_WIDTH, minHeight: 580, padding: MARGIN, paddingBottom: SPACING.xl },
  border: { position: 'absolute', top: 10, right: 10, bottom: 10, left: 10, borderWidth: 1 },
  top: { flexDirection: 'row', gap: SPACING.md },
  centered: { justifyContent: 'center' },
  picture: { borderWidth: 1 },
  verticalName: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  characters: { textAlign: 'center' },
  verticalRule: { flex: 1, width: 1 },
  diamond: { width: 6, height: 6, transform: [{ rotate: '45deg' }] },
  credit: { marginTop: 6 },
  body: { flexGrow: 1, justifyContent: 'center', gap: 6, paddingVertical: 18 },
  chineseSummary: { fontSize: CHINESE_SUMMARY_SIZE, lineHeight: 32 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: 14, borderTopWidth: 1 },
  appName: { flex: 1 },
});
