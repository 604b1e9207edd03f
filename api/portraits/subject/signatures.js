import { CHINESE_SIGNATURES } from './chineseSignatures.js';
import { WORLD_SIGNATURES } from './worldSignatures.js';

/**
 * The touches that make the best-known figures recognisable, by catalog id. Every key is optional:
 * - `portrait` overrides the descriptor. Beyond the vocabulary it takes `mustache`, `neckwear`,
 *   `coversHead`, `hasLongPlumes`, and the headdresses and objects that only signatures use.
 * - `face`, `pose` and `colors` override the seeded values of the same names.
 * - `scenery` names a background palette, and `marks` lists facial marks.
 */
export const SIGNATURES = { ...CHINESE_SIGNATURES, ...WORLD_SIGNATURES };
