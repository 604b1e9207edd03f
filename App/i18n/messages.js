import { browse } from './messages/browse.js';
import { common } from './messages/common.js';
import { density } from './messages/density.js';
import { event } from './messages/event.js';
import { figure } from './messages/figure.js';
import { gallery } from './messages/gallery.js';
import { games } from './messages/games.js';
import { poster } from './messages/poster.js';
import { search } from './messages/search.js';
import { settings } from './messages/settings.js';
import { timeline } from './messages/timeline.js';

/** One namespace a feature: `useTranslation('timeline')`. */
export const MESSAGES = {
  browse,
  common,
  density,
  event,
  figure,
  gallery,
  games,
  poster,
  search,
  settings,
  timeline,
};
