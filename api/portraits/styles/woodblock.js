/** Woodblock print: a heavy key block over a few flat inks printed slightly out of register. */
import { getLuminance, lookUpColor, mixColors } from '../drawing/colors.js';
import { createSeries } from '../drawing/geometry.js';
import { clipTo, drawPatch, drawWire, mapNodes, placeAt, repeatAround } from '../drawing/nodes.js';
import {
  addGrain,
  blendTowards,
  defineNoise,
  shiftPixels,
  multiplyByColor,
  multiplyLayers,
  varyDensity,
} from '../rendering/textures.js';
import { createInset, drawMat, drawRule, markAsFrame, placeInCorners } from './frames.js';
import {
  addBrushContours,
  createHatching,
  expandNodes,
  getArea,
  isBackground,
  isFacial,
  isOnDark,
} from './tones.js';

const KEY = '#1d1a20';
const BLANK = '#ffffff';
const [SCARLET, GAMBOGE, PRUSSIAN] = ['#de4a30', '#f5c540', '#2c5c94'];
const INKS = [
  ['#262326', '#35323c'],
  ['#b93a2a', SCARLET],
  ['#8c2632', '#c2342e'],
  ['#683d66', '#7c4a8c'],
  ['#3d6898', '#4a86bc'],
  ['#2b3b61', PRUSSIAN],
  ['#2f7370', '#2f9080'],
  ['#4b7a55', '#4c9a5c'],
  ['#8fbca2', '#a6d2b4'],
  ['#dcae4a', GAMBOGE],
  ['#7b553a', '#a8683c'],
  ['#84888a', '#9ab0c0'],
  ['#e3a29c', '#f4a4a0'],
  ['#f2ecdc', BLANK],
  ['#d2b070', '#f3d98c'],
];
const getWoodGrain = defineNoise('wood', [
  [150, 3, 0.06],
  [260, 14, 0.04],
  [90, 90, 0.06],
]);
const getSpeckle = defineNoise('speckle', [
  [2.4, 2.4, 0.7],
  [50, 50, 0.3],
]);
const getPaperGrain = defineNoise('washi', [[3, 3, 2]]);

function getInk(node) {
  if (node.layer === 'frame') return node.color;
  if (node.role === 'skin') return mixColors(node.color, BLANK, 0.3);
  return node.role === 'hair' ? mixColors(node.color, BLANK, 0.06) : lookUpColor(node.color, INKS);
}

const colorPainter = {
  paintShape(node) {
    if (['contour', 'pupil'].includes(node.role)) return null;
    return {
      fill: getInk(node),
      fadeTo: isBackground(node) && node.fadeTo && mixColors(getInk(node), BLANK, 0.75),
    };
  },
  paintLine(node) {
    if (node.color && node.layer !== 'frame') return { color: getInk(node), width: node.width * 1.3 };
    return isOnDark(node) && node.role !== 'hatching' ? { color: '#8a868e', width: node.width } : null;
  },
  paintGlow: node => (node.color === '#e0604e' ? { color: '#f0606a', opacity: node.opacity * 1.4 } : null),
};

const keyPainter = {
  paintShape: node => ({ fill: ['contour', 'pupil'].includes(node.role) ? KEY : BLANK }),
  paintLine(node) {
    if (node.layer === 'frame') return { color: KEY, width: node.width };
    const isPrintedInColor = isOnDark(node) || (node.color && getLuminance(node.color) > 0.3);
    return isPrintedInColor ? null : { color: KEY, width: node.width * (isFacial(node) ? 1.3 : 1.5) };
  },
};

/** Cuts the larger shadows on cloth as hatching. */
function hatchShadow(node) {
  if (node.kind !== 'shade' || node.role !== 'garment' || getArea(node) < 1400) return node;
  return clipTo(
    node.points,
    mapNodes(
      createHatching(node.points, 13, -1.3).map(line => drawWire(line, 1)),
      line => ({ ...line, role: 'hatching' }),
    ),
  );
}

function drawSky(random) {
  const [skyColor, discColor] = random.pickItem([
    [PRUSSIAN, '#f4a4a0'],
    [SCARLET, GAMBOGE],
    ['#2f9080', GAMBOGE],
    [PRUSSIAN, GAMBOGE],
  ]);
  const bands = createSeries(22, (index, ratio) =>
    drawPatch(
      `M0 ${index * 14}L768 ${index * 14}L768 960L0 960`,
      mixColors(skyColor, '#fff6dc', ratio ** 0.7),
    ),
  );
  const rays = placeAt(384, 330, repeatAround(72, drawWire('M0 -276L0 -304', 1.6)));
  return { sky: markAsFrame([bands, rays]), discColor };
}

export const woodblock = {
  arrangeScene({ background, figure }, random) {
    const { sky, discColor } = drawSky(random);
    const scenery = background
      .filter(({ role }) => role !== 'sky')
      .map(node =>
        node.role === 'disc'
          ? { ...node, color: discColor, fadeTo: undefined, isOutlined: node.kind === 'shape' }
          : node,
      );
    return [
      sky,
      expandNodes(
        addBrushContours([scenery, figure], random, node =>
          isBackground(node) ? 3.2 : node.role === 'skin' ? 3.8 : 5.6,
        ),
        hatchShadow,
      ),
      markAsFrame([
        drawMat(createInset(26), BLANK),
        placeInCorners(26, [drawPatch('M-2 -2L34 -2Q34 34 -2 34', SCARLET), drawWire('M34 0Q34 34 0 34', 4)]),
        drawRule(26, 7),
        drawRule(14, 2),
      ]),
    ];
  },
  render(rasterize, random) {
    const speckle = getSpeckle(random);
    const inks = varyDensity(shiftPixels(rasterize(colorPainter), 2, 1), getWoodGrain(random));
    const pixels = blendTowards(
      multiplyLayers(inks, rasterize(keyPainter)),
      BLANK,
      index => (speckle[index] - 0.56) * 1.6,
    );
    return addGrain(multiplyByColor(pixels, '#f4e8cc'), getPaperGrain(random));
  },
};
