/** Shadow puppet: dyed, pierced hide with rivets and rods, lit from behind a cloth screen. */
import { getLuminance, lookUpColor, mixColors } from '../drawing/colors.js';
import { createSeries, measureLength } from '../drawing/geometry.js';
import { createLeaf } from '../drawing/motifs.js';
import {
  assignRole,
  drawBead,
  drawDot,
  drawPatch,
  drawWire,
  placeAt,
  repeatAlong,
  repeatAround,
} from '../drawing/nodes.js';
import { addGrain, blendTowards, defineNoise, multiplyByColor, varyDensity } from '../rendering/textures.js';
import { createInset, drawMat, drawRule, keepFrameColors, markAsFrame, placeInCorners } from './frames.js';
import { createInnerContour, expandNodes, getThickness, isBackground, isFacial, isOnDark } from './tones.js';

const LIGHT = '#ffffff';
const HIDE = '#2e160c';
const LACQUER = '#3a1410';
const DYES = [
  ['#262326', '#33201a'],
  ['#b93a2a', '#d62e1a'],
  ['#8c2632', '#b01e1c'],
  ['#683d66', '#8a2a44'],
  ['#3d6898', '#1f7a8a'],
  ['#2b3b61', '#1c4c5c'],
  ['#2f7370', '#1c8060'],
  ['#4b7a55', '#38883c'],
  ['#8fbca2', '#8cbc70'],
  ['#dcae4a', '#f0a828'],
  ['#7b553a', '#9a4c1c'],
  ['#84888a', '#6f8c88'],
  ['#e3a29c', '#f07c5c'],
  ['#f2ecdc', '#f2d08c'],
  ['#d2b070', '#e8b458'],
];
const getHideMottle = defineNoise('hide', [
  [60, 60, 0.14],
  [14, 14, 0.06],
]);
const getWeave = defineNoise('screen', [
  [2.4, 40, 3],
  [40, 2.4, 3],
]);

function getDye(node) {
  if (['sky', 'disc', 'highlight', 'piercing'].includes(node.role)) return LIGHT;
  if (node.role === 'skin') return mixColors(node.color, '#ffe9d0', 0.35);
  if (node.role === 'pupil') return HIDE;
  if (['hair', 'lips'].includes(node.role)) return node.color;
  if (node.role === 'pattern') return LIGHT;
  return mixColors(lookUpColor(node.color, DYES), LIGHT, isBackground(node) ? 0.55 : 0);
}

const painter = keepFrameColors(
  {
    paintShape: node => ({
      fill: getDye(node),
      stroke: (node.isOutlined || node.role === 'pattern') && (isBackground(node) ? '#b08458' : HIDE),
      strokeWidth: Math.min(node.role === 'pattern' ? 1.6 : 5, 1.2 + getThickness(node) / 4),
    }),
    paintLine(node) {
      if (isBackground(node)) return { color: '#c09868', width: node.width * 1.2 };
      const isCutThrough =
        !isFacial(node) &&
        !(node.role === 'hair' && node.color) &&
        (isOnDark(node, 0.5) || node.role === 'pattern');
      return {
        color: isCutThrough ? '#fff0c8' : HIDE,
        width: node.width * (node.role === 'hair' ? 0.9 : 1.45),
      };
    },
    paintGlow: node => (node.color === '#e0604e' ? { color: '#f05030', opacity: node.opacity * 1.3 } : null),
  },
  HIDE,
);

/** Punches a row of holes inside the edge of each broad piece. */
function addPiercings(node) {
  if (!node.isOutlined || ['skin', 'hair'].includes(node.role) || getThickness(node) < 26) return node;
  const contour = createInnerContour(node, 11);
  const hole = index => (index % 2 ? drawDot(0, 0, 2.4, LIGHT) : drawPatch('M-7 0Q0 -6 7 0Q0 6 -7 0', LIGHT));
  const edging = getLuminance(node.color) > 0.6 && drawWire(contour, 15, '#b8501c');
  return [
    node,
    markAsFrame(edging),
    assignRole('piercing', repeatAlong(contour, Math.round(measureLength(contour) / 14), hole)),
  ];
}

function drawRods() {
  const rivet = [
    drawBead(0, 0, 20, '#d62e1a'),
    repeatAround(8, placeAt(0, -6, drawPatch(createLeaf(12, 6), LIGHT))),
    drawDot(0, 0, 5, HIDE),
  ];
  return markAsFrame(
    [
      [196, 60],
      [572, 716],
    ].map(([x, footX]) => [
      placeAt(x, 640, rivet),
      drawWire(
        [
          [x, 640],
          [footX, 960],
        ],
        4.5,
        HIDE,
      ),
    ]),
  );
}

function drawStage() {
  const fret = ['M0 74L18 74L18 18L74 18L74 0', 'M0 46L46 46L46 0'].map(path => drawWire(path, 7, LACQUER));
  return markAsFrame([
    drawMat(createInset(22), LACQUER),
    drawRule(12, 2, '#e0a040'),
    placeInCorners(22, fret),
    createSeries(2, index => drawRule(22 + index * 7, 2, LACQUER)),
  ]);
}

export const shadowPuppet = {
  arrangeScene: ({ background, figure }) => [
    background,
    expandNodes(
      figure.filter(({ layer }) => layer !== 'arms'),
      addPiercings,
    ),
    figure.some(({ role }) => role === 'skin') && drawRods(),
    expandNodes(
      figure.filter(({ layer }) => layer === 'arms'),
      addPiercings,
    ),
    drawStage(),
  ],
  render(rasterize, random) {
    const pixels = multiplyByColor(varyDensity(rasterize(painter), getHideMottle(random)), '#ffefc2');
    blendTowards(
      pixels,
      '#8a3c0c',
      (index, x, y) => (((x - 384) / 480) ** 2 + ((y - 380) / 640) ** 2 - 0.12) * 0.5,
    );
    return addGrain(pixels, getWeave(random));
  },
};
