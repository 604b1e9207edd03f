import { BLACK, BLUE, CRIMSON, GOLD, INDIGO, IVORY, JADE, RED, TEAL, WHITE } from '../drawing/colors.js';

/** For each vocabulary colour: the shades of the cloth, and the trims that suit it. */
export const ROBE_PALETTES = {
  black: { shades: ['#2d2b32', '#2a2f36', '#332c2d'], trims: [RED, '#a8803a', CRIMSON, '#6b7f86'] },
  white: { shades: ['#f2ecdc', '#eee6d2', '#e9ebe2'], trims: [BLUE, TEAL, '#39414d', '#7d9a8c', '#8a5a3c'] },
  red: { shades: ['#b93a2a', '#c2482f', '#ae3329'], trims: [BLACK, TEAL, INDIGO, '#d9b36a'] },
  crimson: { shades: ['#8c2632', '#7e2430', '#992f39'], trims: [BLACK, '#c99f52', INDIGO, '#2c5a56'] },
  purple: { shades: ['#683d66', '#5a3c6c', '#743f5e'], trims: ['#c99f52', BLACK, IVORY, '#2f5f5c'] },
  blue: { shades: ['#3d6898', '#4d7aa3', '#35598a'], trims: [IVORY, '#212c47', '#c99f52', '#a9c4cc'] },
  indigo: { shades: ['#2b3b61', '#28344f', '#304470'], trims: [IVORY, '#b8904a', '#7fa0b8', '#a8452f'] },
  teal: { shades: ['#2f7370', '#3f8580', '#2a6266'], trims: [IVORY, '#1f3540', '#d3ac62', '#a8452f'] },
  green: { shades: ['#4b7a55', '#5f845c', '#3b6b4e'], trims: [IVORY, '#233a30', '#d3ac62', '#8c3a2c'] },
  yellow: { shades: ['#e3b13c', '#e8bd4e', '#dba637'], trims: [RED, INDIGO, '#8a4a24', TEAL] },
  ochre: { shades: ['#c0853e', '#c98f4c', '#b8743a'], trims: ['#4a3226', IVORY, TEAL, CRIMSON] },
  brown: { shades: ['#7b553a', '#6c4a38', '#8a6244'], trims: [IVORY, '#30262a', '#c9a25e', '#3f5f5a'] },
  gray: { shades: ['#84888a', '#75808a', '#93918a'], trims: ['#30343c', WHITE, INDIGO, '#48625e'] },
  pink: { shades: ['#e3a29c', '#dd9296', '#e9b2a2'], trims: [TEAL, CRIMSON, JADE, WHITE] },
};

export const ACCENT_COLORS = [RED, TEAL, BLUE, GOLD, CRIMSON];

export const SKIN_COLORS = {
  fair: ['#f8e0c8', '#f6dac2', '#f7dfcb'],
  light: ['#f2d3ae', '#efcba4', '#f3d6b6', '#ebc59e'],
  tan: ['#dfb084', '#d8a577', '#e2b68c'],
  brown: ['#b98156', '#ae764e', '#c08a5e'],
  dark: ['#875638', '#7c4e34', '#905e3e'],
};

export const HAIR_COLORS = {
  black: '#242125',
  brown: '#573a29',
  blond: '#c9a05a',
  red: '#a5502b',
  gray: '#8d8a87',
  white: '#e6e2d9',
};

const createScenery = (sky, horizon, disc, far, near, cloud) => ({ sky, horizon, disc, far, near, cloud });

export const DAY_SCENERIES = {
  silk: createScenery('#e2cda0', '#f0e3c2', '#d9774c', '#8fb09c', '#3a7a72', '#f7efdb'),
  gilt: createScenery('#e9dab4', '#f2e8cd', '#e0ab3e', '#97b3a4', '#396a8a', '#f9f3e2'),
  celadon: createScenery('#a9c6b6', '#e6e6cc', '#f7edcd', '#6fa096', '#2e6868', '#f4f1de'),
  apricot: createScenery('#e5a878', '#f4dfb8', '#faeccb', '#b98a76', '#566f68', '#fbf0da'),
  azure: createScenery('#86abc0', '#e2e6d6', '#f6e8be', '#6690a4', '#31587a', '#f3f1e4'),
  cinnabar: createScenery('#a53b2c', '#d0774a', '#eec56c', '#8f4436', '#4d3434', '#ecc896'),
  malachite: createScenery('#2d6660', '#78a48c', '#ecd393', '#478476', '#204c50', '#c5dac0'),
  dusk: createScenery('#56688a', '#e6c4a2', '#f0b878', '#6c809c', '#33496a', '#eadccb'),
  rose: createScenery('#c9a092', '#f0dfc6', '#f8ead0', '#a88c9a', '#5b6482', '#fbf1e2'),
  amber: createScenery('#cf9a3f', '#edd296', '#f8ecc8', '#a8874e', '#4f6648', '#f8eed2'),
};

export const NIGHT_SCENERIES = {
  indigo: createScenery('#22365a', '#54769a', '#f5e6b2', '#44658a', '#24505e', '#93adc2'),
  plum: createScenery('#3f3054', '#96697a', '#f3d9a8', '#65527a', '#35345a', '#c1a0ac'),
  pine: createScenery('#1d414c', '#52857f', '#f1e7c0', '#3a6c70', '#1c3f48', '#9dbfb4'),
};
