import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, useTapGesture } from 'react-native-gesture-handler';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { createAntipodalNodes, createSphereNodes, findNearestItem } from '../../domain/sphere.js';
import { estimateTextWidth, fitFontSize } from '../../domain/textWidth.js';
import { sampleFigures } from '../../domain/weightedPick.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { Text } from '../../ui/Text.jsx';
import { FIXED_COLORS, FLOATING_SHADOW, MOTION_DURATION_MS, RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { BallNode } from './BallNode.jsx';
import { PALETTE } from './palette.js';

// English names are longer, so fewer of them fit. `fontRatio` is the font size as a share of the diameter.
// A name wider than `fullSizeWidthEm` is set smaller, down to `MIN_FONT_SCALE` of that size.
const CHINESE_LAYOUT = { pointCount: 66, fontRatio: 0.062, fullSizeWidthEm: 5.5 };
const ENGLISH_LAYOUT = { pointCount: 46, fontRatio: 0.052, fullSizeWidthEm: 9 };
const MAX_NAME_WIDTH_EM = { dense: 8, sparse: 11 };
const MIN_POINT_COUNT = 20;
const MIN_FONT_SCALE = 0.8;
const NAME_RADIUS_RATIO = 0.44;
const MAX_TAP_DISTANCE = 0.3;

const fitNameFontSize = (name, fontSize, fullSizeWidthEm) =>
  fitFontSize(name, fullSizeWidthEm * fontSize, Math.round(MIN_FONT_SCALE * fontSize), fontSize);

/** Samples `candidates` onto `pointCount` points. With too few to fill the ball, every name stays in view. */
function createNameNodes(candidates, pointCount) {
  const listFitting = maxWidthEm => candidates.filter(({ name }) => estimateTextWidth(name, 1) <= maxWidthEm);
  const figures = listFitting(MAX_NAME_WIDTH_EM.dense);
  if (figures.length > pointCount / 2) {
    return createSphereNodes(sampleFigures(figures, pointCount, Math.random), pointCount);
  }
  const sparseFigures = sampleFigures(listFitting(MAX_NAME_WIDTH_EM.sparse), pointCount / 2, Math.random);
  return createAntipodalNodes(sparseFigures, Math.max(MIN_POINT_COUNT, 2 * sparseFigures.length));
}

/**
 * A rotating sphere with a sample of `candidates` on it and `pickedFigure` in front. `rotation` comes from
 * `useBallRotation`. It is hidden from screen readers, which get the same pick from the card and the re-roll button.
 */
export function NameBall({ diameter, candidates, pickedFigure, rotation, onSelect, onOpen }) {
  const { pointCount, fontRatio, fullSizeWidthEm } = useLanguage() === 'en' ? ENGLISH_LAYOUT : CHINESE_LAYOUT;
  const radius = diameter * NAME_RADIUS_RATIO;
  const fontSize = Math.round(diameter * fontRatio);
  const nodes = useMemo(() => createNameNodes(candidates, pointCount), [candidates, pointCount]);

  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate({ x, y }) {
      const target = { x: (x - diameter / 2) / radius, y: (y - diameter / 2) / radius };
      const figure = findNearestItem(nodes, rotation.orientation.get(), target, MAX_TAP_DISTANCE);
      if (figure) onSelect(figure);
    },
  });
  const gesture = useCompetingGestures(rotation.panGesture, tapGesture);

  return (
    <View aria-hidden style={styles.centered}>
      <GestureDetector gesture={gesture}>
        <View
          testID="name-ball"
          style={[styles.centered, styles.ball, { width: diameter, height: diameter }]}
        >
          <Moon diameter={diameter} />
          {nodes.map(({ point, item }, index) => (
            <BallNode
              key={index}
              point={point}
              figure={item === pickedFigure ? null : item}
              orientation={rotation.orientation}
              radius={radius}
              fontSize={item ? fitNameFontSize(item.name, fontSize, fullSizeWidthEm) : fontSize}
            />
          ))}
        </View>
      </GestureDetector>
      <PickedName key={pickedFigure.id} name={pickedFigure.name} diameter={diameter} onPress={onOpen} />
    </View>
  );
}

function Moon({ diameter }) {
  return (
    <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id="moon" cx="42%" cy="38%" r="66%">
          <Stop offset={0} stopColor={PALETTE.moonHighlight} />
          <Stop offset={0.65} stopColor={PALETTE.moon} />
          <Stop offset={1} stopColor={PALETTE.moonShade} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill="url(#moon)" />
    </Svg>
  );
}

function PickedName({ name, diameter, onPress }) {
  const fontSize = fitFontSize(name, diameter * 0.56, 15, Math.round(diameter * 0.1));
  return (
    <Animated.View
      entering={ZoomIn.duration(MOTION_DURATION_MS)}
      style={[styles.overlay, { maxWidth: diameter * 0.8 }]}
    >
      <Touchable focusable={false} onPress={onPress} style={styles.seal}>
        <Text
          variant="title2"
          color="onColor"
          allowFontScaling={false}
          style={[styles.sealText, { fontSize, lineHeight: fontSize * 1.4 }]}
        >
          {name}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ball: { borderRadius: RADII.pill, overflow: 'hidden' },
  overlay: { position: 'absolute' },
  seal: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sm,
    borderWidth: 2,
    borderColor: PALETTE.moonHighlight,
    backgroundColor: FIXED_COLORS.seal,
    boxShadow: FLOATING_SHADOW,
  },
  sealText: { textAlign: 'center' },
});
