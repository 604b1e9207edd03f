import { useContext, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useNativeGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import { getPositionAtOffset } from '../../domain/timelineLayout.js';
import { getPinchStepCount, getZoomLevel } from '../../domain/timelineZoom.js';
import { getScrollOffset, TimelineStoreContext } from './timelineStore.js';

/** Returns the gesture that steps through the zoom levels while the year under the fingers stays where it is. */
export function usePinchZoom(layout) {
  const store = useContext(TimelineStoreContext);
  const [isPinching, setIsPinching] = useState(false);
  const pinchStart = useRef(null);
  // The layout changes during a pinch; reading it from a ref keeps the handler from being reconfigured.
  const layoutRef = useRef(layout);
  useLayoutEffect(() => {
    layoutRef.current = layout;
  }, [layout]);

  const pinchConfig = useMemo(
    () => ({
      disableReanimated: true,
      onActivate({ focalY }) {
        const state = store.getState();
        const position = getPositionAtOffset(
          layoutRef.current,
          getScrollOffset(state, layoutRef.current) + focalY,
        );
        pinchStart.current = { yearsPerRow: state.yearsPerRow, anchor: { position, anchorOffset: focalY } };
        setIsPinching(true);
      },
      onUpdate({ scale }) {
        const { yearsPerRow, setZoom } = store.getState();
        const level = getZoomLevel(pinchStart.current.yearsPerRow, getPinchStepCount(scale));
        if (level !== yearsPerRow) setZoom(level, pinchStart.current.anchor);
      },
      onDeactivate: () => setIsPinching(false),
    }),
    [store],
  );

  return { gesture: useSimultaneousGestures(usePinchGesture(pinchConfig), useNativeGesture()), isPinching };
}
