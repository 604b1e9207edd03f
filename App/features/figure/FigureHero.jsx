import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { useContentWidth } from '../../ui/layout.js';
import { Portrait } from '../../ui/Portrait.jsx';
import { Text } from '../../ui/Text.jsx';
import { FIXED_COLORS, RADII } from '../../ui/tokens.js';

/** How far the page's panel covers the bottom of the hero. */
export const HERO_OVERLAP = 20;

const MAX_FULL_BLEED_WIDTH = 480;
const FRAMED_PORTRAIT = { width: 340, height: 380 };
const MONOGRAM_HEIGHT = 210;

/** The top of a figure's page: the illustration, or the monogram over a landscape in the polity's colour. */
export function FigureHero({ figure }) {
  const insets = useSafeAreaInsets();
  const width = useContentWidth();
  if (figure.hasPortrait && width <= MAX_FULL_BLEED_WIDTH) {
    return (
      <Portrait figure={figure} width={width} height={Math.round(width * 0.96)} labelInset={HERO_OVERLAP} />
    );
  }

  const height = insets.top + (figure.hasPortrait ? FRAMED_PORTRAIT.height + 32 : MONOGRAM_HEIGHT);
  return (
    <View style={[styles.hero, { height, backgroundColor: figure.color }]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Circle cx={width / 2} cy={height - 116} r={78} fill={FIXED_COLORS.onColor} opacity={0.14} />
        <Path d={createRidgePath(width, height, [96, 132, 52, 44, 120, 84])} fill="#000" opacity={0.13} />
        <Path d={createRidgePath(width, height, [70, 40, 30, 38, 58, 92, 50])} fill="#000" opacity={0.2} />
      </Svg>
      {figure.hasPortrait ? (
        <Portrait
          figure={figure}
          {...FRAMED_PORTRAIT}
          labelInset={HERO_OVERLAP}
          style={styles.framedPortrait}
        />
      ) : (
        <Text aria-hidden variant="display" color="onColor" allowFontScaling={false} style={styles.monogram}>
          {[...figure.chineseName][0]}
        </Text>
      )}
    </View>
  );
}

function createRidgePath(width, height, peakHeights) {
  const step = width / (peakHeights.length - 1);
  const points = peakHeights.map((peakHeight, index) => ({ x: index * step, y: height - peakHeight }));
  const curves = points
    .slice(1)
    .map(({ x, y }, index) => `C${x - step / 2} ${points[index].y} ${x - step / 2} ${y} ${x} ${y}`);
  return `M0 ${height}V${points[0].y}${curves.join('')}V${height}Z`;
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', justifyContent: 'flex-end' },
  framedPortrait: { borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  monogram: { marginBottom: 52, fontSize: 92, lineHeight: 132 },
});
