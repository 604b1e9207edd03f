import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';
import { getOffsetAtPosition, getRowAtPosition } from '../../domain/timelineLayout.js';
import { fromOrdinal, toOrdinal } from '../../domain/years.js';

/** Distance from the top of the list to the line whose year the slider shows. */
export const FOCUS_OFFSET = 72;

/**
 * The state of the timeline tab. The year is the state, not the scroll offset: `position` (a fractional ordinal year)
 * is shown `anchorOffset` points below the top of the list, whatever the layout. With `anchorOffset` null, the row that
 * holds `position` starts at the top. `jumpCount` changes when the list must scroll to follow.
 */
export function createTimelineStore({ year, civilization, yearsPerRow }) {
  return createStore((set, get) => ({
    position: toOrdinal(year),
    anchorOffset: null,
    jumpCount: 0,
    civilization,
    yearsPerRow,
    /** The year of the open era slice, or null. */
    eraYear: null,
    /** `{event}`, `{figure}` or null. */
    highlight: null,
    /** A year of the decade whose count is being read out, or null. */
    readoutYear: null,

    followScroll: position => set({ position, anchorOffset: FOCUS_OFFSET, readoutYear: null }),
    jumpToYear: (targetYear, highlight = null) =>
      set({
        position: toOrdinal(targetYear),
        anchorOffset: null,
        jumpCount: get().jumpCount + 1,
        highlight,
        readoutYear: null,
      }),
    /** `anchor` is the `{position, anchorOffset}` to keep still; without it, the current one is kept. */
    setZoom: (nextYearsPerRow, anchor) => set({ yearsPerRow: nextYearsPerRow, ...anchor }),
    setCivilization: nextCivilization => set({ civilization: nextCivilization }),
    setEraYear: eraYear => set({ eraYear, readoutYear: null }),
    setReadoutYear: readoutYear => set({ readoutYear }),
    /** Moves whichever is showing: the era slice or the axis. */
    goToYear: targetYear =>
      get().eraYear === null ? get().jumpToYear(targetYear) : get().setEraYear(targetYear),
    closeEra() {
      get().jumpToYear(selectYear(get()));
      set({ eraYear: null });
    },
  }));
}

/** Returns the scroll offset at which `layout` shows the state's position. */
export function getScrollOffset({ position, anchorOffset }, layout) {
  if (anchorOffset === null) return getRowAtPosition(layout, position).offset;
  return Math.max(0, Math.round(getOffsetAtPosition(layout, position) - anchorOffset));
}

export const selectAxisYear = state => fromOrdinal(Math.floor(state.position));

export const selectYear = state => state.eraYear ?? selectAxisYear(state);

export const TimelineStoreContext = createContext(null);

export const useTimelineStore = selector => useStore(useContext(TimelineStoreContext), selector);

/** Returns the store's actions, which never change. */
export const useTimelineActions = () => useContext(TimelineStoreContext).getState();

/** Holds `{yearCounts, events, densitySeries, spanScale, concurrentStates}` for the chosen civilization. */
export const TimelineDataContext = createContext(null);

export const useTimelineData = () => useContext(TimelineDataContext);
