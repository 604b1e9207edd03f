import { useContext, useLayoutEffect, useState } from 'react';
import { selectYear, TimelineStoreContext } from './timelineStore.js';

const SCROLL_UPDATE_INTERVAL_MS = 120;

/** Returns the year for the slider. A jump or a drag shows at once; during a scroll, it changes at a readable rate. */
export function useDisplayedYear() {
  const store = useContext(TimelineStoreContext);
  const [year, setYear] = useState(() => selectYear(store.getState()));

  useLayoutEffect(() => {
    let timer = null;
    function showYear() {
      clearTimeout(timer);
      timer = null;
      setYear(selectYear(store.getState()));
    }
    showYear();
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.jumpCount !== previous.jumpCount || state.eraYear !== previous.eraYear) showYear();
      else timer ??= setTimeout(showYear, SCROLL_UPDATE_INTERVAL_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);

  return year;
}
