import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useServices } from '../../data/services.js';
import { Portrait } from '../../ui/Portrait.jsx';
import { Text } from '../../ui/Text.jsx';

export const PICTURE_SIZE = { width: 272, height: 340 };

const MOON = { cx: 136, cy: 136, r: 84 };
const MOON_COLOR = '#F6EBCB';
const FAR_HILLS_PATH =
  'M0 232c14-6 20-46 40-46s26 62 58 66 40-18 62-16 34 6 48-16 20-52 36-52 20 26 28 32v140H0Z';

/** `kind` is `illustration`, `likeness` or `monogram`. `onLoad` is called for the first two. */
export function PosterPicture({ figure, kind, onLoad }) {
  const { bundledAssets } = useServices();
  if (kind === 'illustration') return <Portrait figure={figure} {...PICTURE_SIZE} onLoad={onLoad} />;
  if (kind === 'monogram') return <MonogramLandscape figure={figure} />;
  return (
    <Image
      source={{ uri: bundledAssets.getUri(`likenesses/${figure.likeness.fileName}`) }}
      onLoad={onLoad}
      resizeMode="contain"
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      style={styles.likeness}
    />
  );
}

/** The first character of the name on a moon, over hills in the polity's colour. */
function MonogramLandscape({ figure }) {
  return (
    <View aria-hidden style={PICTURE_SIZE}>
      <Svg {...PICTURE_SIZE}>
        <Rect {...PICTURE_SIZE} fill={figure.color} />
        <Rect {...PICTURE_SIZE} fill="#000" opacity={0.16} />
        <Circle {...MOON} r={MOON.r + 30} fill={MOON_COLOR} opacity={0.07} />
        <Circle {...MOON} r={MOON.r + 14} fill={MOON_COLOR} opacity={0.12} />
        <Circle {...MOON} fill={MOON_COLOR} />
        <Path d={FAR_HILLS_PATH} fill={figure.color} />
        <Path d={FAR_HILLS_PATH} fill="#FFF" opacity={0.14} />
        <Path
          d="M0 286c26 0 38-44 66-44s36 44 72 46 44-40 74-40 36 28 60 30v62H0Z"
          fill="#000"
          opacity={0.26}
        />
        <Path d="M0 296c30-8 48 20 92 20s56-22 92-22 52 22 88 16v30H0Z" fill="#000" opacity={0.34} />
        <Path
          d="M16 62h46M30 71h44M206 44h44M220 53h38M104 326h64M120 332h32"
          stroke={MOON_COLOR}
          strokeWidth={1.5}
          strokeLinecap="round"
          opacity={0.6}
        />
      </Svg>
      <Text variant="display" allowFontScaling={false} style={[styles.monogram, { color: figure.color }]}>
        {[...figure.chineseName][0]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  likeness: { ...PICTURE_SIZE, backgroundColor: '#2A2622' },
  monogram: {
    position: 'absolute',
    top: MOON.cy - 76,
    left: 0,
    right: 0,
    fontSize: 100,
    lineHeight: 144,
    textAlign: 'center',
  },
});
