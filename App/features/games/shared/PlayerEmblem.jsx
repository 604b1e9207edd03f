import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../ui/theme.js';
import { CloudMotif } from '../covers/motifs.jsx';
import { KEYFRAMES, Motion } from './motion.jsx';
import { ART_COLORS, PLAYER_COLORS } from './palette.js';
import { PlayerBadge } from './PlayerBadge.jsx';

const RAY_ANGLES = Array.from({ length: 36 }, (_, index) => index * 10);
const MAX_SIZE = 340;

/** A player's badge inside rings and clouds. Its size is `heightRatio` of the window's height. */
export function PlayerEmblem({ playerIndex, heightRatio }) {
  const { colors } = useTheme();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * heightRatio);
  const color = PLAYER_COLORS[playerIndex];
  return (
    <View aria-hidden style={[styles.emblem, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        <Circle r={82} fill={color} opacity={0.14} />
        <Circle r={66} fill={color} opacity={0.2} />
        <Circle r={55} fill="none" stroke={ART_COLORS.gold} strokeWidth={1.5} />
        <G stroke={ART_COLORS.gold} strokeWidth={1.4} strokeLinecap="round">
          {RAY_ANGLES.map(angle => (
            <Path
              key={angle}
              d={angle % 30 === 0 ? 'M0-88v-10' : 'M0-88v-4'}
              transform={`rotate(${angle})`}
            />
          ))}
        </G>
        <CloudMotif x={-98} y={58} scale={0.72} fill={colors.surface} stroke={colors.neutralBar} />
        <CloudMotif x={44} y={-40} scale={0.58} fill={colors.surface} stroke={colors.neutralBar} />
      </Svg>
      <Motion keyframes={KEYFRAMES.scaleIn} delayMs={80}>
        <PlayerBadge playerIndex={playerIndex} size={size / 2} />
      </Motion>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
