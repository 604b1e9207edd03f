/** Blue-and-white porcelain: graded cobalt under a crackled glaze, in a lobed panel with a scroll border. */
import { getLuminance, mixColors } from '../drawing/colors.js';
import { clamp, createSpiral, joinPaths } from '../drawing/geometry.js';
import { createLeaf, drawBlossom } from '../drawing/motifs.js';
import { drawLine, drawPatch, drawWire, placeAt } from '../drawing/nodes.js';
import { blendTowards, defineNoise, multiplyByColor, varyDensity } from '../rendering/textures.js';
import { drawMat, drawRule, keepFrameColors, markAsFrame, placeInCorners, repeatOnBorder } from './frames.js';
import { isBackground, isOnDark } from './tones.js';

const GLAZE = '#ffffff';
const COBALT = '#17348a';
const PALE_COBALT = '#6f96d6';
const getHeaping = defineNoise('heaping', [
  [46, 46, 0.14],
  [12, 16, 0.1],
  [4, 4, 0.05],
]);
const getCrackle = defineNoise('crackle', [
  [90, 120, 1],
  [20, 20, 0.08],
]);

function getCobalt(density) {
  return density < 0.5
    ? mixColors(GLAZE, PALE_COBALT, density * 2)
    : mixColors(PALE_COBALT, COBALT, density * 2 - 1);
}

function getDensity(node) {
  const fixedDensity = {
    sky: 0.16,
    disc: 0,
    skin: 0,
    cloud: 0,
    highlight: 0,
    pupil: 1,
    lips: 0.3,
    rouge: 0.8,
  }[node.role];
  return (
    fixedDensity ?? clamp((0.86 - getLuminance(node.color)) * 1.4, 0, 1) * (isBackground(node) ? 0.8 : 1)
  );
}

const painter = keepFrameColors(
  {
    paintShape(node) {
      const density = getDensity(node);
      const isReserved = node.role === 'pattern' && node.backdrop && getDensity(node.backdrop) > 0.45;
      return {
        fill: isReserved ? GLAZE : getCobalt(node.role === 'pattern' ? 0.7 : density),
        fadeTo:
          node.fadeTo && node.role !== 'hair' && getCobalt(density * (isBackground(node) ? 0.15 : 0.72)),
        stroke: node.isOutlined && COBALT,
        strokeWidth: isBackground(node) ? 1.6 : 2.4,
      };
    },
    paintLine: node => ({
      color: isOnDark(node, node.role === 'pattern' ? 0.5 : 0.33) ? '#dfe9fa' : COBALT,
      width: node.width * 1.15,
    }),
    paintShade: node => ({
      color: '#3f68bc',
      opacity: node.role === 'garment' ? node.opacity * 1.6 : Math.min(0.16, node.opacity * 0.5),
    }),
    paintGlow: node => ({ color: PALE_COBALT, opacity: node.opacity * 0.5 }),
  },
  COBALT,
);

function drawBorder() {
  const panel = joinPaths(
    'M110 38L658 38Q690 38 694 74Q730 78 730 110L730 850Q730 882 694 886Q690 922 658 922L110 922Q78 922 74 886Q38 882 38 850L38 110Q38 78 74 74Q78 38 110 38',
  );
  const drawScroll = index =>
    placeAt(
      0,
      0,
      [
        drawLine('M-24 0Q-8 -16 12 -9Q20 -6 24 0', 2.6, GLAZE),
        drawLine(createSpiral(2, 1, 10, 1.2, -60), 2.6, GLAZE),
        placeAt(-20, -2, drawPatch(createLeaf(15, 7), GLAZE), { angle: 150 }),
      ],
      { scaleY: index % 2 ? 1 : -1 },
    );
  return markAsFrame([
    drawMat(panel, COBALT),
    drawWire(panel, 7, GLAZE),
    drawWire(panel, 2, COBALT),
    drawRule(2, 5, GLAZE),
    repeatOnBorder(20, 46, drawScroll),
    placeInCorners(38, drawBlossom(28, GLAZE, PALE_COBALT, 7)),
  ]);
}

export const porcelain = {
  arrangeScene: ({ background, figure }) => [background, figure, drawBorder()],
  render(rasterize, random) {
    const pixels = varyDensity(rasterize(painter), getHeaping(random));
    for (const crackle of [getCrackle(random), getCrackle(random)]) {
      blendTowards(pixels, '#8a94a0', index => (1 - Math.abs(crackle[index]) * 90) * 0.16);
    }
    multiplyByColor(pixels, '#f1f5f4');
    const getReflection = (x, y) => Math.max(0, 1 - Math.abs(x + y * 0.45 - 210) / 70) * 0.2;
    return blendTowards(pixels, GLAZE, (index, x, y) => getReflection(x, y));
  },
};
