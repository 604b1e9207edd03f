import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

// Back to front. `peakHeights` are in points, spread evenly across the width.
const RIDGES = [
  { peakHeights: [120, 168, 84, 60, 72, 150, 108], opacity: 0.08 },
  { peakHeights: [96, 124, 52, 44, 112, 76], opacity: 0.12 },
  { peakHeights: [70, 40, 30, 38, 58, 84, 50], opacity: 0.2 },
];
const HEIGHT = 170;

/** Translucent mountain ridges along the bottom edge of a coloured parent. */
export function Landscape({ width }) {
  return (
    <Svg aria-hidden width={width} height={HEIGHT} style={styles.landscape}>
      {RIDGES.map(({ peakHeights, opacity }) => (
        <Path key={opacity} d={createRidgePath(width, peakHeights)} fill="#000" opacity={opacity} />
      ))}
    </Svg>
  );
}

function createRidgePath(width, peakHeights) {
  const step = width / (peakHeights.length - 1);
  const points = peakHeights.map((peakHeight, index) => ({ x: index * step, y: HEIGHT - peakHeight }));
  const curves = points
    .slice(1)
    .map(({ x, y }, index) => `C${x - step / 2} ${points[index].y} ${x - step / 2} ${y} ${x} ${y}`);
  return `M0 ${HEIGHT}V${points[0].y}${curves.join('')}V${HEIGHT}Z`;
}

const styles = StyleSheet.create({ landscape: { position: 'absolute', left: 0, bottom: 0 } });
