import { ANCIENT_DRESS } from './ancientDress.js';
import { ARMORS } from './armor.js';
import { ASIAN_ROBES } from './asianRobes.js';
import { HAN_ROBES } from './hanRobes.js';
import { WESTERN_DRESS } from './westernDress.js';

/** For each garment: `draw(subject)` for the neck and torso, and the kind of sleeve on a raised arm. */
export const GARMENTS = { ...HAN_ROBES, ...ARMORS, ...ASIAN_ROBES, ...ANCIENT_DRESS, ...WESTERN_DRESS };
