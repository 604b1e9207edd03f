import { useEffect, useRef, useState } from 'react';

/** Returns the props of a ScrollView that keeps `input`, a TextInput inside it or null, at its vertical centre. */
export function useScrollToInput(input) {
  const ref = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  useEffect(() => {
    input?.measureLayout(ref.current.getInnerViewRef(), (x, y, width, height) =>
      ref.current?.scrollTo({ y: Math.max(0, y - (viewportHeight - height) / 2) }),
    );
  }, [input, viewportHeight]);
  return { ref, onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height) };
}
