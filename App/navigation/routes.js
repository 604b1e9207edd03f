import { BROWSE_SCREENS, BROWSE_TAB } from '../features/browse/routes.js';
import { EVENT_SCREENS } from '../features/event/routes.js';
import { FIGURE_SCREENS } from '../features/figure/routes.js';
import { GALLERY_SCREENS, GALLERY_TAB } from '../features/gallery/routes.js';
import { GAMES_SCREENS, GAMES_TAB } from '../features/games/routes.js';
import { POSTER_SCREENS } from '../features/poster/routes.js';
import { SEARCH_SCREENS } from '../features/search/routes.js';
import { SETTINGS_SCREENS, SETTINGS_TAB } from '../features/settings/routes.js';
import { TIMELINE_SCREENS, TIMELINE_TAB } from '../features/timeline/routes.js';
import { NotFoundScreen } from '../ui/NotFoundScreen.jsx';

// A route is `{name, component, link, options}`, and a tab also has an `icon`. `link` is the route's entry in React
// Navigation's linking config; a route without one has no deep link.

export const TABS = [TIMELINE_TAB, BROWSE_TAB, GAMES_TAB, GALLERY_TAB, SETTINGS_TAB].filter(Boolean);

export const STACK_SCREENS = [
  ...TIMELINE_SCREENS,
  ...SEARCH_SCREENS,
  ...FIGURE_SCREENS,
  ...EVENT_SCREENS,
  ...BROWSE_SCREENS,
  ...GAMES_SCREENS,
  ...GALLERY_SCREENS,
  ...POSTER_SCREENS,
  ...SETTINGS_SCREENS,
  { name: 'NotFound', component: NotFoundScreen, link: '*' },
];
