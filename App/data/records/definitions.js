import { DATA_VERSION_RECORD } from './dataVersion.js';
import { GALLERY_RECORDS } from './gallery.js';
import { GAME_RECORDS } from './games.js';
import { RECENT_SEARCHES_RECORD } from './recentSearches.js';
import { SETTINGS_RECORD } from './settings.js';
import { TIMELINE_POSITION_RECORD } from './timelinePosition.js';

/** Every record that is loaded at launch. */
export const RECORD_DEFINITIONS = [
  SETTINGS_RECORD,
  TIMELINE_POSITION_RECORD,
  RECENT_SEARCHES_RECORD,
  DATA_VERSION_RECORD,
  ...GAME_RECORDS,
  ...GALLERY_RECORDS,
];
