import { common } from './messages/common.js';
import { density } from './messages/density.js';
import { figure } from './messages/figure.js';
import { search } from './messages/search.js';
import { timeline } from './messages/timeline.js';

/** One namespace a feature: `useTranslation('timeline')`. */
export const MESSAGES = { common, density, figure, search, timeline };
