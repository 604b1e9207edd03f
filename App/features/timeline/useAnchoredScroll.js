import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Animated } from 'react-native';

// After a jump, scroll events that report the old or a clamped offset can still arrive. They are ignored until one
// reports the target, or for this long.
const JUMP_TIMEOUT_MS = 250;

/**
 * Keeps a ScrollView at `scrollOffset` whenever `jumpKey` or its content size changes, and reports the user's own
 * scrolling to `onUserScroll(offset)`. `scrollY` follows the offset on the UI thread.
 */
export function useAnchoredScroll({ scrollOffset, jumpKey, onUserScroll }) {
  const [scrollY] = useState(() => new Animated.Value(scrollOffset));
  const scrollRef = useRef(null);
  const latest = useRef(null);
  const jump = useRef({ offset: null, deadline: 0 });

  useLayoutEffect(() => {
    latest.current = { scrollOffset, onUserScroll };
  });

  const [scrollToAnchor] = useState(() => () => {
    const offset = latest.current.scrollOffset;
    jump.current = { offset, deadline: Date.now() + JUMP_TIMEOUT_MS };
    scrollY.setValue(offset);
    scrollRef.current.scrollTo({ y: offset, animated: false });
  });

  useLayoutEffect(scrollToAnchor, [scrollToAnchor, jumpKey]);

  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
        useNativeDriver: true,
        listener({ nativeEvent }) {
          const offset = nativeEvent.contentOffset.y;
          if (jump.current.offset !== null && Math.abs(offset - jump.current.offset) <= 1)
            jump.current.deadline = 0;
          else if (Date.now() >= jump.current.deadline) {
            jump.current.offset = null;
            latest.current.onUserScroll(offset);
          }
        },
      }),
    [scrollY],
  );

  return {
    scrollY,
    scrollProps: { ref: scrollRef, onScroll, onContentSizeChange: scrollToAnchor, scrollEventThrottle: 16 },
  };
}
