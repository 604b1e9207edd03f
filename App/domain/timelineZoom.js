/** Years per timeline row, from the widest view to the closest. */
export const ZOOM_LEVELS = [100, 50, 25, 10, 5, 1];
export const DEFAULT_YEARS_PER_ROW = 10;

const PINCH_SCALE_PER_LEVEL = 1.4;

/** Returns the level `stepCount` steps closer than `yearsPerRow`; a negative `stepCount` zooms out. */
export function getZoomLevel(yearsPerRow, stepCount) {
  const index = ZOOM_LEVELS.indexOf(yearsPerRow) + stepCount;
  return ZOOM_LEVELS[Math.max(0, Math.min(ZOOM_LEVELS.length - 1, index))];
}

export const getPinchStepCount = scale => Math.trunc(Math.log(scale) / Math.log(PINCH_SCALE_PER_LEVEL));
