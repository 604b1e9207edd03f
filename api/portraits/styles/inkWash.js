/** Ink wash: washes that bleed into rice paper, under brush lines that swell and run dry. */
import { getLuminance, mixColors } from '../drawing/colors.js';
import { clamp } from '../drawing/geometry.js';
import {
  addGrain,
  blendTowards,
  defineNoise,
  displacePixels,
  getDistanceFromFace,
  multiplyByColor,
  multiplyLayers,
  varyDensity,
} from '../rendering/textures.js';
import { drawSeal, keepFrameColors, markAsFrame } from './frames.js';
import { addBrushContours, isBackground, isFacial, isOnDark } from './tones.js';

const INK = '#17171b';
const BLANK = '#ffffff';
const getBleed = defineNoise('bleed', [
  [40, 40, 5],
  [11, 11, 3],
  [3, 3, 2.2],
]);
const getPooling = defineNoise('pooling', [
  [130, 150, 0.34],
  [40, 50, 0.16],
  [9, 9, 0.06],
]);
const getDryness = defineNoise('dryness', [
  [60, 60, 0.6],
  [2.4, 9, 0.6],
]);
const getFibers = defineNoise('fibers', [
  [3, 3, 2.4],
  [14, 2, 1.6],
]);

function getWash(node, color) {
  const darkness = 1 - getLuminance(color);
  if (['sky', 'cloud', 'highlight'].includes(node.role)) return BLANK;
  if (node.role === 'disc') return mixColors(BLANK, '#c9705a', 0.2);
  if (node.role === 'skin') return mixColors(BLANK, color, 0.5);
  const density = clamp((darkness - 0.16) * 1.25, 0, 1) ** 1.5 * (isBackground(node) ? 0.8 : 1);
  return mixColors(
    mixColors(BLANK, color, isBackground(node) ? 0.1 : 0.2),
    INK,
    density * (node.role === 'garment' ? 0.72 : 0.95),
  );
}

const isDrawnSharp = node => ['contour', 'pupil', 'rouge', 'lips', 'frame'].includes(node.role);

const washPainter = {
  paintShape(node) {
    if (isDrawnSharp(node)) return null;
    const fill = getWash(node, node.color);
    return {
      fill,
      fadeTo: node.fadeTo && node.role !== 'hair' && mixColors(fill, BLANK, isBackground(node) ? 0.95 : 0.25),
    };
  },
  paintLine: node =>
    isOnDark(node) && !isBackground(node) && !node.color ? { color: '#85858a', width: node.width } : null,
  paintShade: node =>
    node.role === 'skin' || isFacial(node)
      ? { color: '#c9a68e', opacity: Math.min(0.3, node.opacity) }
      : { color: INK, opacity: node.opacity * 2 },
  paintGlow: node => ({ color: node.color, opacity: node.opacity * 0.6 }),
};

const linePainter = keepFrameColors({
  paintShape(node) {
    if (node.role === 'contour') return { fill: isBackground(node) ? '#8a8a8e' : INK };
    if (node.role === 'pupil') return { fill: mixColors(node.color, INK, 0.5) };
    return { fill: isDrawnSharp(node) ? mixColors(node.color, BLANK, 0.25) : BLANK };
  },
  paintLine(node) {
    if (node.role === 'disc' || (node.role === 'hair' && !node.color && isOnDark(node))) return null;
    if (node.role === 'pattern' || isBackground(node)) return { color: '#85858a', width: node.width * 1.2 };
    return { color: INK, width: node.width * (isFacial(node) || !node.isTapered ? 1.1 : 1.7) };
  },
});

export const inkWash = {
  arrangeScene: ({ background, figure }, random) => [
    addBrushContours([background, figure], random, node =>
      node.role === 'skin' ? 2.6 : isBackground(node) ? 2.6 : 5.4,
    ),
    markAsFrame(drawSeal(706, 62, '#c2402e', BLANK)),
  ],
  render(rasterize, random) {
    const [bleedX, bleedY, dryness, mist] = [
      getBleed(random),
      getBleed(random),
      getDryness(random),
      getPooling(random),
    ];
    const washes = displacePixels(rasterize(washPainter), bleedX, bleedY, 0.1);
    const lines = blendTowards(
      rasterize(linePainter),
      BLANK,
      (index, x, y) => (dryness[index] - 0.2) * 1.6 * getDistanceFromFace(x, y),
    );
    const pixels = multiplyLayers(varyDensity(washes, getPooling(random)), lines);
    blendTowards(
      pixels,
      BLANK,
      (index, x, y) => (y - 800) / 150 + mist[index] * 1.2 * clamp((y - 700) / 100, 0, 1),
    );
    return addGrain(multiplyByColor(pixels, '#f3eddf'), getFibers(random));
  },
};
