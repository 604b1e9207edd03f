/** Line drawing (baimiao): ink lines alone, with hatching for dark areas, on a ruled album leaf. */
import { getLuminance } from '../drawing/colors.js';
import { clipTo, drawWire, mapNodes } from '../drawing/nodes.js';
import { addGrain, defineNoise } from '../rendering/textures.js';
import {
  createInset,
  drawMat,
  drawRule,
  drawSeal,
  keepFrameColors,
  markAsFrame,
  placeInCorners,
} from './frames.js';
import { addBrushContours, createHatching, expandNodes, getArea, isBackground } from './tones.js';

const PAPER = '#f5eedc';
const INK = '#241f1c';
const PALE_INK = '#8a7f6e';
const VERMILION = '#b8402c';
const getPaperGrain = defineNoise('album', [
  [3, 3, 2],
  [120, 120, 3],
]);

function addHatching(node) {
  const isDark = node.kind === 'shape' && getLuminance(node.color) < 0.26;
  if (!isDark || !['hair', 'headdress', 'trim'].includes(node.role) || getArea(node) < 150) return node;
  const slopes = node.role === 'hair' ? [0.06] : [0.8, -0.8];
  const lines = slopes.flatMap(slope => createHatching(node.points, node.role === 'hair' ? 2.6 : 5.4, slope));
  return [
    node,
    clipTo(
      node.points,
      mapNodes(
        lines.map(line => drawWire(line, 1)),
        line => ({ ...line, role: 'hatching' }),
      ),
    ),
  ];
}

const painter = keepFrameColors({
  paintShape(node) {
    const ink = isBackground(node) ? PALE_INK : INK;
    if (['contour', 'pupil'].includes(node.role)) return { fill: ink };
    if (node.role === 'rouge') return { fill: VERMILION };
    if (node.role === 'sky') return { fill: '#ebe1c8' };
    const needsStroke = !node.isOutlined && node.role !== 'highlight';
    return {
      fill: PAPER,
      stroke: needsStroke && (node.role === 'pattern' ? PALE_INK : ink),
      strokeWidth: node.role === 'lips' ? 0.8 : 1.1,
    };
  },
  paintLine: node => ({
    color: isBackground(node) || node.role === 'pattern' ? PALE_INK : INK,
    width: Math.min(node.width, 3) * (node.role === 'hair' ? 1.5 : 1),
  }),
});

export const lineDrawing = {
  arrangeScene: ({ background, figure }, random) => [
    expandNodes(
      addBrushContours([background, figure], random, node => (isBackground(node) ? 1.9 : 2.9)),
      addHatching,
    ),
    markAsFrame([
      drawMat(createInset(24), PAPER),
      drawRule(16, 4, VERMILION),
      drawRule(25, 1.4, VERMILION),
      placeInCorners(25, drawWire('M0 44L14 44L14 14L44 14L44 0', 1.6, VERMILION)),
      drawSeal(690, 82, VERMILION, PAPER),
    ]),
  ],
  render: (rasterize, random) => addGrain(rasterize(painter), getPaperGrain(random)),
};
