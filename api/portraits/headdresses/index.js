import { ANCIENT_HEADDRESSES } from './ancientHeaddresses.js';
import { ASIAN_HATS } from './asianHats.js';
import { CHINESE_CROWNS } from './chineseCrowns.js';
import { EUROPEAN_HEADDRESSES } from './europeanHeaddresses.js';
import { HAIRSTYLES } from './hairstyles.js';
import { KOREAN_AND_JAPANESE_HATS } from './koreanAndJapaneseHats.js';
import { SIGNATURE_HAIRSTYLES } from './signatureHairstyles.js';
import { TURBANS } from './turbans.js';
import { WIGS } from './wigs.js';
import { WOMENS_COIFFURES } from './womensCoiffures.js';

/**
 * Each function takes the subject and returns up to three layers: `back` (behind the torso), `middle`
 * (between the torso and the face) and `front` (over the face).
 */
export const HEADDRESSES = {
  ...TURBANS,
  ...KOREAN_AND_JAPANESE_HATS,
  ...WIGS,
  ...SIGNATURE_HAIRSTYLES,
  ...CHINESE_CROWNS,
  ...ASIAN_HATS,
  ...HAIRSTYLES,
  ...WOMENS_COIFFURES,
  ...ANCIENT_HEADDRESSES,
  ...EUROPEAN_HEADDRESSES,
};
