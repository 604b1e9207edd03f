/** Dunhuang mural: earth and copper pigments on flaking plaster, with a banded halo and a valance. */
import { lookUpColor, mixColors } from '../drawing/colors.js';
import { createEllipse, createSeries } from '../drawing/geometry.js';
import { createLeaf, drawBlossom } from '../drawing/motifs.js';
import {
  drawBead,
  drawDot,
  drawDots,
  drawPatch,
  drawShape,
  placeAt,
  repeatAround,
} from '../drawing/nodes.js';
import { addGrain, blendTowards, defineNoise, getDistanceFromFace } from '../rendering/textures.js';
import { createInset, drawMat, drawRule, keepFrameColors, markAsFrame, repeatOnBorder } from './frames.js';
import { isBackground, isOnDark } from './tones.js';

const [EARTH_RED, MALACHITE, AZURITE, OCHRE, LEAD_WHITE, SOOT] = [
  '#a4482f',
  '#5fa088',
  '#3c6690',
  '#d6a458',
  '#eee0c2',
  '#35282a',
];
const LINE_COLOR = '#5e2a1e';
const PIGMENTS = [
  ['#262326', SOOT],
  ['#b93a2a', '#b5502f'],
  ['#8c2632', '#7c3328'],
  ['#683d66', '#64423e'],
  ['#3d6898', AZURITE],
  ['#2b3b61', '#30496a'],
  ['#2f7370', '#3f8572'],
  ['#4b7a55', MALACHITE],
  ['#8fbca2', '#93bca0'],
  ['#dcae4a', OCHRE],
  ['#7b553a', '#7a4a32'],
  ['#84888a', '#8a9488'],
  ['#e3a29c', '#dc9c7c'],
  ['#f2ecdc', LEAD_WHITE],
  ['#d2b070', '#d9bc8a'],
];
const getFlaking = defineNoise('flaking', [
  [150, 150, 0.5],
  [36, 36, 0.34],
  [11, 11, 0.22],
  [4, 4, 0.12],
]);
const getCracks = defineNoise('cracks', [
  [230, 300, 1],
  [40, 40, 0.1],
  [8, 8, 0.018],
]);
const getPlaster = defineNoise('plaster', [
  [2.6, 2.6, 5],
  [16, 16, 4],
  [90, 90, 8],
]);

function getPigment(node) {
  if (node.role === 'skin') return mixColors(node.color, '#e6c49c', 0.5);
  if (['hair', 'pupil', 'highlight', 'lips'].includes(node.role)) return node.color;
  return lookUpColor(node.color, PIGMENTS);
}

const painter = keepFrameColors(
  {
    paintShape: node => ({
      fill: getPigment(node),
      stroke: node.isOutlined && LINE_COLOR,
      strokeWidth: isBackground(node) ? 1.6 : 2.6,
    }),
    paintLine: node => ({
      color: node.color ? getPigment(node) : isOnDark(node) ? '#75594a' : LINE_COLOR,
      width: node.width * 1.25,
    }),
    paintShade: node => ({ color: '#8a3c22', opacity: Math.min(0.4, node.opacity * 1.4) }),
    paintGlow: node => ({ color: '#c8603c', opacity: node.opacity * 1.2 }),
  },
  LINE_COLOR,
);

function drawWall(random) {
  const [first, second] = random.pickItem([
    [MALACHITE, AZURITE],
    [AZURITE, MALACHITE],
  ]);
  const flowers = createSeries(11, row =>
    createSeries(8, column =>
      placeAt(
        column * 104 + (row % 2) * 52,
        70 + row * 80,
        drawBlossom(10, (row + column) % 2 ? LEAD_WHITE : MALACHITE, SOOT, 4),
      ),
    ),
  );
  const halo = [
    repeatAround(36, placeAt(0, -250, drawShape(createLeaf(52, 44), second))),
    [
      [268, LEAD_WHITE],
      [258, SOOT],
      [234, OCHRE],
      [216, first],
      [186, mixColors(first, LEAD_WHITE, 0.55)],
    ].map(([radius, color]) => drawBead(0, 0, radius, color)),
    drawDots(createEllipse(0, 0, 246), 61, 5.5, LEAD_WHITE),
  ];
  return markAsFrame([drawPatch(createInset(0), EARTH_RED), flowers, placeAt(384, 350, halo)]);
}

function drawValance() {
  const pennants = createSeries(16, index =>
    placeAt(index * 48 + 24, 22, [
      drawShape('M-24 0L24 0L0 34', [MALACHITE, LEAD_WHITE, AZURITE, OCHRE][index % 4]),
      drawDot(0, 38, 4, LEAD_WHITE),
    ]),
  );
  return markAsFrame([
    pennants,
    drawMat(createInset(24), SOOT),
    drawRule(24, 3, OCHRE),
    repeatOnBorder(12, 22, drawDot(0, 0, 5.5, LEAD_WHITE)),
  ]);
}

export const dunhuang = {
  arrangeScene: ({ background, figure }, random) => [
    drawWall(random),
    background.filter(({ role }) => role !== 'sky' && role !== 'disc'),
    drawValance(),
    figure,
  ],
  render(rasterize, random) {
    const [flaking, cracks] = [getFlaking(random), getCracks(random)];
    const pixels = blendTowards(rasterize(painter), '#d9c29c', (index, x, y) => {
      const wear = flaking[index] - 0.5 * (1 - getDistanceFromFace(x, y));
      return wear > 0.5 ? 0.88 : 0.1 + Math.max(0, wear) * 0.4;
    });
    blendTowards(
      pixels,
      '#4a3022',
      (index, x, y) => (1 - Math.abs(cracks[index]) * 190) * 0.5 * getDistanceFromFace(x, y),
    );
    return addGrain(pixels, getPlaster(random));
  },
};
