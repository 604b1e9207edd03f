import Animated, { useReducedMotion } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../../ui/tokens.js';

export const KEYFRAMES = {
  fadeIn: { from: { opacity: 0 }, to: { opacity: 1 } },
  slideIn: {
    from: { opacity: 0, transform: [{ translateX: 28 }] },
    to: { opacity: 1, transform: [{ translateX: 0 }] },
  },
  rise: {
    from: { opacity: 0, transform: [{ translateY: 24 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  scaleIn: {
    from: { opacity: 0, transform: [{ scale: 0.6 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  },
  stamp: {
    from: { opacity: 0, transform: [{ scale: 2.2 }, { rotate: '-24deg' }] },
    to: { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
  },
  flip: {
    from: { transform: [{ perspective: 900 }, { rotateY: '-90deg' }] },
    to: { transform: [{ perspective: 900 }, { rotateY: '0deg' }] },
  },
  shake: {
    '0%': { transform: [{ translateX: 0 }] },
    '20%': { transform: [{ translateX: -10 }] },
    '45%': { transform: [{ translateX: 9 }] },
    '70%': { transform: [{ translateX: -5 }] },
    '100%': { transform: [{ translateX: 0 }] },
  },
};

/** A view that plays `keyframes` once, when it mounts or `keyframes` changes. It is static under reduced motion. */
export function Motion({ keyframes, durationMs = MOTION_DURATION_MS, delayMs = 0, style, ...props }) {
  const isMotionReduced = useReducedMotion();
  const animation = keyframes &&
    !isMotionReduced && {
      animationName: keyframes,
      animationDuration: durationMs,
      animationDelay: delayMs,
      animationTimingFunction: 'ease-out',
      animationFillMode: 'both',
    };
  return <Animated.View style={[style, animation]} {...props} />;
}
