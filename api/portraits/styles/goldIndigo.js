/** Gold on indigo: the frontispiece of a sutra, in gold and silver ink on dyed paper. */
import { getLuminance, mixColors } from '../drawing/colors.js';
import { clamp, createSeries, createSpiral } from '../drawing/geometry.js';
import { drawBlossom } from '../drawing/motifs.js';
import { drawDot, drawLine, drawPatch, drawWire, placeAt, repeatAround } from '../drawing/nodes.js';
import { addGrain, blendTowards, defineNoise } from '../rendering/textures.js';
import {
  createInset,
  drawMat,
  drawRule,
  keepFrameColors,
  markAsFrame,
  placeInCorners,
  repeatOnBorder,
} from './frames.js';
import { getThickness, isBackground } from './tones.js';

const INDIGO = '#141d3e';
const GOLD = '#f0c968';
const DULL_GOLD = '#bb9f5c';
const SILVER = '#aab6cc';
const getBurnish = defineNoise('burnish', [
  [170, 170, 0.5],
  [3, 3, 0.22],
]);
const getPaperGrain = defineNoise('indigo', [
  [2.6, 2.6, 3],
  [60, 8, 2],
]);

/** The coverage of gold ink on a shape, from 0 to 1. */
function getGilding(node) {
  const fixedGilding = {
    skin: 1,
    highlight: 1,
    sky: 0,
    pupil: 0,
    disc: 0.1,
    lips: 0.72,
    rouge: 0.3,
    pattern: 0.85,
  }[node.role];
  if (fixedGilding !== undefined) return fixedGilding;
  const luminance = getLuminance(node.color);
  if (isBackground(node))
    return node.isOutlined || node.bounds.right - node.bounds.left > 100 ? luminance * 0.24 : 0.45;
  const isCloth = node.role === 'garment' && getThickness(node) > 60;
  return isCloth ? luminance * 0.16 : clamp((luminance - 0.3) * 2, 0, 0.88);
}

/** Thin coverage is painted as a paler indigo, because a thin mix with gold would be grey. */
function getFill({ role }, gilding) {
  if (role === 'highlight') return '#fbeec4';
  if (gilding < 0.4) return mixColors(INDIGO, '#3a569c', gilding * 2.4);
  return role === 'hair' ? SILVER : mixColors('#8a6428', GOLD, gilding);
}

const painter = keepFrameColors(
  {
    paintShape(node) {
      const gilding = getGilding(node);
      const lineColor = isBackground(node) ? DULL_GOLD : GOLD;
      return {
        fill: getFill(node, gilding),
        fadeTo: isBackground(node) && node.fadeTo && INDIGO,
        stroke: node.isOutlined && (gilding > 0.55 ? '#4a3c34' : node.role === 'cloud' ? SILVER : lineColor),
        strokeWidth: isBackground(node) ? 1.5 : 2.2,
      };
    },
    paintLine(node) {
      if (node.role === 'feature' || (node.backdrop && getGilding(node.backdrop) > 0.55))
        return { color: '#2c2838', width: node.width * 1.05 };
      return {
        color: node.role === 'cloud' ? SILVER : isBackground(node) ? DULL_GOLD : GOLD,
        width: node.width * 1.1,
      };
    },
    paintShade: node =>
      node.role === 'garment'
        ? { color: '#080c22', opacity: node.opacity * 2 }
        : { color: '#8a5c24', opacity: Math.min(0.3, node.opacity) },
    paintGlow: node => ({ color: '#a86a2c', opacity: node.opacity * 0.8 }),
  },
  INDIGO,
);

function drawRadiance(random) {
  const rays = placeAt(384, 330, [
    repeatAround(48, drawLine('M0 -282L0 -420', 1.6, DULL_GOLD)),
    placeAt(0, 0, repeatAround(48, drawLine('M0 -282L0 -340', 1.3, DULL_GOLD)), { angle: 3.75 }),
  ]);
  const flecks = createSeries(70, () =>
    placeAt(random.getNumber(30, 738), random.getNumber(30, 600), drawPatch('M-2 -2L3 -1L2 2L-2 3', GOLD), {
      scale: random.getNumber(0.4, 1.2),
    }),
  );
  return markAsFrame([rays, flecks]);
}

function drawBorder() {
  const drawVine = index =>
    placeAt(
      0,
      0,
      [
        drawLine('M-20 0Q0 -15 20 0', 2, GOLD),
        drawLine(createSpiral(0, 1, 7, 1.2, -90), 1.8, GOLD),
        drawDot(-17, 6, 1.8, SILVER),
      ],
      { scaleY: index % 2 ? 1 : -1 },
    );
  return markAsFrame([
    drawMat(createInset(36), INDIGO),
    drawRule(36, 2.6, GOLD),
    drawRule(9, 1.6, GOLD),
    repeatOnBorder(22, 40, drawVine),
    placeInCorners(23, drawBlossom(14, GOLD, INDIGO, 8)),
    placeInCorners(43, drawWire('M0 40L0 0L40 0', 1.4, GOLD)),
  ]);
}

export const goldIndigo = {
  arrangeScene: ({ background: [sky, ...scenery], figure }, random) => [
    sky,
    drawRadiance(random),
    scenery,
    figure,
    drawBorder(),
  ],
  render(rasterize, random) {
    const burnish = getBurnish(random);
    return addGrain(
      blendTowards(rasterize(painter), INDIGO, index => burnish[index] * 0.24),
      getPaperGrain(random),
    );
  },
};
