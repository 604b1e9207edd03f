import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { rotatePoint } from '../../domain/sphere.js';
import { Text } from '../../ui/Text.jsx';
import { PALETTE } from './palette.js';

/** One point of the name ball: the name of `figure`, or a dot without one. Its parent must centre it. */
export const BallNode = memo(function BallNode({ point, figure, orientation, radius, fontSize }) {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, z } = rotatePoint(point, orientation.value);
    const depthOpacity = interpolate(z, [-1, 0, 0.2, 0.5, 1], [0.04, 0.08, 0.5, 1, 1]);
    // A name fades as it passes behind the picked name, which covers a wide ellipse at the centre.
    const centerOpacity = interpolate(Math.hypot(x / 2.4, y), [0.18, 0.3], [0, 1], Extrapolation.CLAMP);
    return {
      opacity: depthOpacity * centerOpacity,
      transform: [
        { translateX: x * radius },
        { translateY: y * radius },
        { scale: interpolate(z, [-1, 0, 1], [0.5, 0.58, 1]) },
        // Foreshortening keeps a name near the edge inside the ball.
        { scaleX: Math.sqrt(1 - 0.7 * x * x) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.node, animatedStyle]}>
      {figure ? (
        <Text
          isSerif
          isBold={figure.tier === 1}
          allowFontScaling={false}
          numberOfLines={1}
          selectable={false}
          style={{ color: figure.color, fontSize, lineHeight: fontSize * 1.4 }}
        >
          {figure.name}
        </Text>
      ) : (
        <View style={styles.dot} />
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  node: { position: 'absolute' },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: PALETTE.star },
});
