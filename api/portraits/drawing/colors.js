import { interpolate } from './geometry.js';

export const BLACK = '#262326';
export const CHARCOAL = '#3b383d';
export const WHITE = '#f6f0e1';
export const IVORY = '#e9ddc0';
export const GOLD = '#dcae4a';
export const PALE_GOLD = '#efd48a';
export const BRONZE = '#a77b38';
export const STEEL = '#aab3b6';
export const IRON = '#5f6a73';
export const RED = '#bb3a2a';
export const CRIMSON = '#8c2630';
export const PINK = '#e5a5a0';
export const JADE = '#8fbca2';
export const GREEN = '#47795a';
export const TEAL = '#2f7370';
export const BLUE = '#3a6494';
export const INDIGO = '#2a3c63';
export const WOOD = '#7a4e30';
export const STRAW = '#d2b070';
export const FUR = '#6b4a35';

export function parseColor(color) {
  const value = Number.parseInt(color.slice(1), 16);
  return [Math.floor(value / 65536), Math.floor(value / 256) % 256, value % 256];
}

export function mixColors(from, to, ratio) {
  const target = parseColor(to);
  const channels = parseColor(from).map((channel, index) =>
    Math.round(interpolate(channel, target[index], ratio)),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Darkens by way of a warm brown, so that pale colours do not turn grey. */
export const darken = (color, ratio) =>
  mixColors(
    mixColors(color, '#b07c3c', ratio * getLuminance(color) ** 3),
    '#1c1218',
    ratio * (1 - 0.4 * getLuminance(color) ** 4),
  );
export const lighten = (color, ratio) => mixColors(color, '#fff8e8', ratio);

/** Perceived brightness, from 0 to 1. */
export function getLuminance(color) {
  const [red, green, blue] = parseColor(color);
  return (0.299 * red + 0.587 * green + 0.114 * blue) / 255;
}

export function measureColorDistance(first, second) {
  const secondChannels = parseColor(second);
  return Math.hypot(...parseColor(first).map((channel, index) => channel - secondChannels[index]));
}

/** Converts `color` with a table of [reference, result] pairs: the nearest reference wins. */
export function lookUpColor(color, table) {
  const distances = table.map(([reference]) => measureColorDistance(reference, color));
  return table[distances.indexOf(Math.min(...distances))][1];
}
