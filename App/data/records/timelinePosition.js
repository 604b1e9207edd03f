import * as v from 'valibot';
import { DEFAULT_YEARS_PER_ROW, ZOOM_LEVELS } from '../../domain/timelineZoom.js';

const HIGH_TANG_YEAR = 701;

export const TIMELINE_POSITION_RECORD = {
  key: 'timelinePosition',
  schemaVersion: 1,
  schema: v.object({
    year: v.pipe(v.number(), v.integer(), v.notValue(0)),
    civilization: v.picklist(['china', 'world', 'all']),
    yearsPerRow: v.picklist(ZOOM_LEVELS),
  }),
  defaultValue: { year: HIGH_TANG_YEAR, civilization: 'china', yearsPerRow: DEFAULT_YEARS_PER_ROW },
};
