/** Stone rubbing: ink dabbed over a weathered stele, whose incised lines stay the colour of the paper. */
import { getLuminance } from '../drawing/colors.js';
import { drawPatch, drawWire } from '../drawing/nodes.js';
import { blendTowards, defineNoise, displacePixels, getDistanceFromFace } from '../rendering/textures.js';
import {
  createInset,
  drawMat,
  drawRule,
  drawSeal,
  keepFrameColors,
  markAsFrame,
  repeatOnBorder,
} from './frames.js';
import { isBackground } from './tones.js';
import { createTwoTonePainter } from './twoTone.js';

const INK = '#1b1a1a';
const PAPER = '#e6dcc4';
const getChipping = defineNoise('chipping', [
  [3, 3, 0.9],
  [9, 9, 0.7],
]);
const getDabbing = defineNoise('dabbing', [
  [2.6, 2.6, 0.5],
  [7, 7, 0.2],
  [80, 80, 0.26],
]);
const getErosion = defineNoise('erosion', [
  [120, 120, 0.45],
  [22, 22, 0.35],
  [6, 6, 0.3],
]);

function isInked(shape) {
  if (['skin', 'disc', 'highlight'].includes(shape.role)) return false;
  if (shape.role === 'frame') return shape.color === INK;
  return isBackground(shape) || getLuminance(shape.color) < (shape.role === 'garment' ? 0.8 : 0.58);
}

const painter = keepFrameColors(
  createTwoTonePainter({ ink: INK, paper: PAPER, isInked, lineScale: 1.35, outlineWidth: 2.6 }),
);

function drawBorder() {
  return markAsFrame([
    drawMat(createInset(46), INK),
    drawRule(46, 3, PAPER),
    repeatOnBorder(30, 34, [
      drawWire('M-17 0L0 -10L17 0L0 10L-17 0', 2, PAPER),
      drawPatch('M-5 0L0 -3L5 0L0 3', PAPER),
    ]),
    drawMat(createInset(13), PAPER),
    drawSeal(682, 88, '#b5402e', PAPER),
  ]);
}

export const rubbing = {
  arrangeScene: ({ background, figure }) => [background, figure, drawBorder()],
  render(rasterize, random) {
    const [chippingX, chippingY, dabbing, erosion] = [
      getChipping(random),
      getChipping(random),
      getDabbing(random),
      getErosion(random),
    ];
    const pixels = displacePixels(rasterize(painter), chippingX, chippingY, 0.4);
    blendTowards(pixels, INK, index => -dabbing[index] * 0.2);
    return blendTowards(
      pixels,
      PAPER,
      (index, x, y) =>
        Math.max(0, dabbing[index] * 0.42) +
        Math.max(0, erosion[index] * getDistanceFromFace(x, y) - 0.6) * 9,
    );
  },
};
