import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { PALETTE } from './palette.js';

// The paths are drawn in a 400 by 100 box, which is stretched to the full width.
const FAR_HILLS =
  'M0 38C12 30 20 4 38 4s26 50 50 54 22-14 38-12 34 36 74 36 52-28 72-30 22 8 36 2 28-44 50-44 26 30 42 36V100H0Z';
const NEAR_HILLS = 'M0 74c20-2 34-22 56-22s40 34 76 36 44-6 70-4 50 8 78 2 36-30 60-30 36 20 60 22V100H0Z';
const CLOUD = 'M0 0h38M12 7h42M4 14h22';

/** A backdrop of hills and clouds that fills a parent of `width` by `height`. `sunRadius` adds a centred sun. */
export function Landscape({ width, height, sunRadius }) {
  const hillHeight = height * 0.46;
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={width} height={height}>
        {sunRadius ? (
          <G fill={PALETTE.moon}>
            <Circle cx={width / 2} cy={height / 2} r={sunRadius * 1.25} opacity={0.14} />
            <Circle cx={width / 2} cy={height / 2} r={sunRadius} />
          </G>
        ) : null}
        <G stroke={PALETTE.moon} strokeWidth={1.5} strokeLinecap="round" opacity={0.4}>
          <Path d={CLOUD} transform={`translate(${width * 0.03} ${height * 0.16})`} />
          <Path d={CLOUD} transform={`translate(${width * 0.97 - 54} ${height * 0.08})`} />
        </G>
        <G
          fill={PALETTE.hill}
          transform={`translate(0 ${height - hillHeight}) scale(${width / 400} ${hillHeight / 100})`}
        >
          <Path d={FAR_HILLS} opacity={0.24} />
          <Path d={NEAR_HILLS} opacity={0.36} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
