import { useCallback, useContext, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { getPositionAtOffset } from '../../domain/timelineLayout.js';
import { FOCUS_OFFSET, getScrollOffset, TimelineStoreContext } from './timelineStore.js';

// After a jump, scroll events that report the old or a clamped offset can still arrive. They are ignored until one
// reports the target, or for this long.
const JUMP_TIMEOUT_MS = 250;

/**
 * Ties a ScrollView to the store without rendering on each scroll event: the user's scrolling moves the store's
 * position, and a jump or a new `layout` scrolls to that position. `scrollY` follows the offset on the UI thread.
 */
export function useAnchoredScroll(layout) {
  const store = useContext(TimelineStoreContext);
  const [scrollY] = useState(() => new Animated.Value(getScrollOffset(store.getState(), layout)));
  const scrollRef = useRef(null);
  const jump = useRef(null);

  const scrollToAnchor = useCallback(() => {
    const offset = getScrollOffset(store.getState(), layout);
    jump.current = { offset, deadline: Date.now() + JUMP_TIMEOUT_MS };
    scrollY.setValue(offset);
    scrollRef.current.scrollTo({ y: offset, animated: false });
  }, [store, layout, scrollY]);

  useLayoutEffect(scrollToAnchor, [scrollToAnchor]);
  useLayoutEffect(
    () => store.subscribe((state, previous) => state.jumpCount !== previous.jumpCount && scrollToAnchor()),
    [store, scrollToAnchor],
  );

  const onScroll = useMemo(() => {
    function followScroll({ nativeEvent }) {
      const offset = nativeEvent.contentOffset.y;
      if (jump.current && Math.abs(offset - jump.current.offset) <= 1) jump.current.deadline = 0;
      else if (!jump.current || Date.now() >= jump.current.deadline) {
        jump.current = null;
        store.getState().followScroll(getPositionAtOffset(layout, offset + FOCUS_OFFSET));
      }
    }
    return Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
      useNativeDriver: true,
      listener: followScroll,
    });
  }, [store, layout, scrollY]);

  // A native list can scroll to the anchor only once its content has the new height.
  return {
    scrollY,
    scrollProps: { ref: scrollRef, onScroll, onContentSizeChange: scrollToAnchor, scrollEventThrottle: 16 },
  };
}
