import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useContentWidth } from '../../../ui/layout.js';
import { Motion } from './motion.jsx';
import { ART_COLORS } from './palette.js';

const PIECE_COUNT = 36;
const PIECE_COLORS = [ART_COLORS.gold, ART_COLORS.vermilion, ART_COLORS.gold, ART_COLORS.celadon];

const pickBetween = (min, max) => Math.round(min + Math.random() * (max - min));

const getTransform = (x, y, angle) => [{ translateX: x }, { translateY: y }, { rotate: `${angle}deg` }];

function createPiece(index, width, height) {
  const x = pickBetween(-width / 2, width / 2);
  const peakY = pickBetween(-height * 0.3, height * 0.1);
  const angle = pickBetween(-540, 540);
  return {
    keyframes: {
      '0%': { opacity: 0, transform: getTransform(0, 0, 0) },
      '25%': { opacity: 1, transform: getTransform(x * 0.8, peakY, angle / 3) },
      '100%': { opacity: 0, transform: getTransform(x, peakY + height * 0.5, angle) },
    },
    durationMs: pickBetween(1400, 2400),
    style: {
      width: pickBetween(7, 11),
      height: pickBetween(11, 18),
      backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
    },
  };
}

/** One burst of petals over its parent. */
export function Confetti() {
  const width = useContentWidth();
  const { height } = useWindowDimensions();
  const [pieces] = useState(() =>
    Array.from({ length: PIECE_COUNT }, (_, index) => createPiece(index, width, height)),
  );
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {pieces.map(({ style, ...motion }, index) => (
        <Motion key={index} style={[styles.piece, style]} {...motion} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  piece: {
    position: 'absolute',
    top: '30%',
    left: '50%',
    borderTopLeftRadius: 9,
    borderBottomRightRadius: 9,
  },
});
