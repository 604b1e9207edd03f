import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withDecay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const FULL_TURN = 2 * Math.PI;
const IDLE_TURN_DURATION_MS = 48000;
const SPIN_DURATION_MS = 900;
const INITIAL_PITCH = 0.25;
const MAX_PITCH = 1;
const DRAG_THRESHOLD = 8;

/**
 * Rotates a ball of `radius` points on the UI thread. Returns its `orientation` (a shared `{yaw, pitch}`), the
 * `panGesture` that drags it, and `spinBall`. It moves by itself only on a focused screen without reduced motion.
 */
export function useBallRotation(radius) {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const idleYaw = useSharedValue(0);
  const userYaw = useSharedValue(0);
  const pitch = useSharedValue(INITIAL_PITCH);
  const orientation = useDerivedValue(() => ({ yaw: idleYaw.value + userYaw.value, pitch: pitch.value }));

  useEffect(() => {
    if (!isFocused || isMotionReduced) return undefined;
    const timing = { duration: IDLE_TURN_DURATION_MS, easing: Easing.linear };
    idleYaw.set(withRepeat(withTiming(idleYaw.get() - FULL_TURN, timing), -1));
    return () => cancelAnimation(idleYaw);
  }, [isFocused, isMotionReduced, idleYaw]);

  // Only a horizontal drag activates, so a vertical one still scrolls the page.
  const panGesture = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      userYaw.set(userYaw.get() + changeX / radius);
      pitch.set(clamp(pitch.get() + changeY / radius, -MAX_PITCH, MAX_PITCH));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      if (!isMotionReduced) userYaw.set(withDecay({ velocity: velocityX / radius }));
    },
  });

  function spinBall() {
    if (isMotionReduced) return;
    const timing = { duration: SPIN_DURATION_MS, easing: Easing.out(Easing.cubic) };
    userYaw.set(withTiming(userYaw.get() - 0.6 * FULL_TURN, timing));
  }

  return { orientation, panGesture, spinBall };
}
