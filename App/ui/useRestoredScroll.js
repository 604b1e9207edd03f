import { useRoute } from '@react-navigation/native';
import { useRef } from 'react';

// A route's `params` object lives as long as its stack entry, so an offset is released together with the entry.
const offsetsByParams = new WeakMap();

/**
 * Keeps the scroll offset of a page that unmounts while its route stays in the stack, as in the detail pane.
 * Call `saveOffset` on scroll and `restoreOffset` once the content has a size. The route must have params.
 */
export function useRestoredScroll() {
  const { params } = useRoute();
  const scrollRef = useRef(null);
  const pendingOffsetRef = useRef(offsetsByParams.get(params));

  function restoreOffset(contentWidth, contentHeight) {
    if (!pendingOffsetRef.current || contentHeight === 0) return;
    scrollRef.current.scrollTo({ y: pendingOffsetRef.current, animated: false });
    pendingOffsetRef.current = null;
  }

  function saveOffset(offset) {
    // A throttled scroll event can arrive after the page has unmounted, and then reports 0.
    if (scrollRef.current) offsetsByParams.set(params, offset);
  }

  return { scrollRef, restoreOffset, saveOffset };
}
