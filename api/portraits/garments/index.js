import { ANCIENT_DRESS } from './ancientDress.js';
import { ARMORS } from './armor.js';
import { ASIAN_ROBES } from './asianRobes.js';
import { HAN_ROBES } from './hanRobes.js';
import { TAILORED_DRESS } from './tailoredDress.js';
import { WESTERN_DRESS } from './westernDress.js';
import { WOMENS_ROBES } from './womensRobes.js';

/** For each garment: `draw(subject)` for the neck and torso, and the kind of sleeve on a raised arm. */
export const GARMENTS = {
  ...TAILORED_DRESS,
  ...WOMENS_ROBES,
  ...HAN_ROBES,
  ...ARMORS,
  ...ASIAN_ROBES,
  ...ANCIENT_DRESS,
  ...WESTERN_DRESS,
};
