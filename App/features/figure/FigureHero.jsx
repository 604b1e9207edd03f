import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HERO_OVERLAP, useHeroInset } from '../../ui/HeroPage.jsx';
import { Landscape } from '../../ui/Landscape.jsx';
import { useContentWidth } from '../../ui/layout.js';
import { Portrait } from '../../ui/Portrait.jsx';
import { Text } from '../../ui/Text.jsx';
import { RADII, SPACING } from '../../ui/tokens.js';

const MAX_FULL_BLEED_WIDTH = 480;
const FULL_BLEED_ASPECT_RATIO = 1.04;
const FRAMED_PORTRAIT_SIZES = { regular: { width: 340, height: 380 }, compact: { width: 240, height: 240 } };
const MIN_REGULAR_WINDOW_HEIGHT = 700;
const DISC_SIZE = 148;

/** The top of a figure's page: the illustration, or the monogram over a landscape in the polity's colour. */
export function FigureHero({ figure }) {
  const heroInset = useHeroInset();
  const width = useContentWidth();
  const sizeClass = useWindowDimensions().height >= MIN_REGULAR_WINDOW_HEIGHT ? 'regular' : 'compact';
  if (figure.hasPortrait && width <= MAX_FULL_BLEED_WIDTH) {
    const height = Math.round(width / FULL_BLEED_ASPECT_RATIO);
    return <Portrait figure={figure} width={width} height={height} labelInset={HERO_OVERLAP} />;
  }

  return (
    <View style={[styles.hero, { paddingTop: heroInset + SPACING.xl, backgroundColor: figure.color }]}>
      <Landscape width={width} />
      {figure.hasPortrait ? (
        <Portrait
          figure={figure}
          {...FRAMED_PORTRAIT_SIZES[sizeClass]}
          labelInset={HERO_OVERLAP}
          style={styles.framedPortrait}
        />
      ) : (
        <View aria-hidden style={styles.disc}>
          <Text variant="display" color="onColor" allowFontScaling={false} style={styles.monogram}>
            {[...figure.chineseName][0]}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  framedPortrait: { borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: HERO_OVERLAP + SPACING.xl,
    borderRadius: RADII.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.14)',
  },
  monogram: { fontSize: 88, lineHeight: 126 },
});
