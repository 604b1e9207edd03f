import { useRef, useState } from 'react';
import { useNativeGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import { getPositionAtOffset } from '../../domain/timelineLayout.js';
import { getPinchStepCount, getZoomLevel } from '../../domain/timelineZoom.js';
import { useTimelineActions } from './timelineStore.js';

/** Returns the gesture that steps through the zoom levels while the year under the fingers stays where it is. */
export function usePinchZoom({ layout, scrollOffset, yearsPerRow }) {
  const { setZoom } = useTimelineActions();
  const pinchStart = useRef(null);
  const [isPinching, setIsPinching] = useState(false);

  const pinch = usePinchGesture({
    testID: 'timeline-pinch',
    runOnJS: true,
    onActivate({ focalY }) {
      const anchor = { position: getPositionAtOffset(layout, scrollOffset + focalY), anchorOffset: focalY };
      pinchStart.current = { yearsPerRow, anchor };
      setIsPinching(true);
    },
    onUpdate({ scale }) {
      const level = getZoomLevel(pinchStart.current.yearsPerRow, getPinchStepCount(scale));
      if (level !== yearsPerRow) setZoom(level, pinchStart.current.anchor);
    },
    onDeactivate: () => setIsPinching(false),
  });

  return { gesture: useSimultaneousGestures(pinch, useNativeGesture()), isPinching };
}
