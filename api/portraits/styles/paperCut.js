/** Paper cut: one sheet of red paper with crescent and sawtooth cuts, raised above its mount. */
import { getLuminance } from '../drawing/colors.js';
import { createZigzag, joinPaths, measureLength, resamplePath } from '../drawing/geometry.js';
import { createLeaf, drawBlossom } from '../drawing/motifs.js';
import { clipTo, drawDot, drawPatch, drawWire, placeAt, repeatAround } from '../drawing/nodes.js';
import { addGrain, blendTowards, defineNoise, shiftPixels } from '../rendering/textures.js';
import {
  createInset,
  drawMat,
  keepFrameColors,
  markAsFrame,
  placeInCorners,
  repeatOnBorder,
} from './frames.js';
import { expandNodes, isBackground } from './tones.js';
import { createTwoTonePainter } from './twoTone.js';

const RED = '#c2231f';
const MOUNT = '#faf1de';
const getPaperGrain = defineNoise('red paper', [
  [3, 3, 2.4],
  [140, 140, 5],
]);

function isInked(shape) {
  if (['skin', 'disc', 'sky', 'cloud', 'highlight'].includes(shape.role)) return false;
  if (shape.role === 'frame') return shape.color === RED;
  if (shape.role === 'garment' && shape.bounds.bottom - shape.bounds.top > 240 && shape.fadeTo) return true;
  return getLuminance(shape.color) < (isBackground(shape) ? 0.4 : 0.6) && shape.role !== 'trim';
}

const painter = keepFrameColors(
  createTwoTonePainter({ ink: RED, paper: MOUNT, isInked, lineScale: 1.6, outlineWidth: 3.4 }),
  RED,
);

/** Turns the long folds of cloth and the ridges of hills into rows of teeth. */
function cutSawtooth(node) {
  const length = node.kind === 'line' && node.isTapered && !node.color ? measureLength(node.points) : 0;
  if (length < 110 || !(node.role === 'garment' || (isBackground(node) && !node.role))) return node;
  const teeth = createZigzag(node.points, Math.round(length / 9), 13);
  const spine = resamplePath(node.points, teeth.length);
  const tapered = teeth.map((point, index) =>
    point.map(
      (value, axis) =>
        spine[index][axis] + (value - spine[index][axis]) * Math.sin((index / teeth.length) * Math.PI) ** 0.6,
    ),
  );
  return [
    node,
    {
      ...node,
      kind: 'shape',
      color: MOUNT,
      isOutlined: false,
      points: joinPaths(tapered, spine.toReversed()),
    },
  ];
}

/** Cuts sprays of flowers into the torso of a garment that has no woven pattern. */
function decoratePlainCloth(figure) {
  if (figure.some(({ kind, role }) => kind === 'clip' && role === 'garment')) return figure;
  const torso = figure.find(({ role, fadeTo }) => role === 'garment' && fadeTo);
  const spray = [
    repeatAround(10, placeAt(0, -8, drawPatch(createLeaf(24, 9), MOUNT))),
    repeatAround(10, drawDot(11, -35, 2.6, MOUNT)),
  ];
  const positions = [
    [208, 640],
    [560, 640],
    [130, 790],
    [638, 790],
    [300, 740],
    [468, 740],
    [384, 840],
  ];
  return figure.map(node =>
    node === torso
      ? [
          node,
          clipTo(
            node.points,
            positions.map(([x, y]) => placeAt(x, y, spray)),
          ),
        ]
      : node,
  );
}

function serrateHalo(node) {
  return node.role === 'disc' && node.kind === 'line'
    ? { ...node, points: createZigzag(node.points, 110, 12) }
    : node;
}

function drawBorder() {
  const corner = [
    drawPatch('M0 0L92 0Q84 84 0 92', RED),
    placeAt(34, 34, [
      repeatAround(8, placeAt(0, -8, drawPatch(createLeaf(22, 10), MOUNT))),
      drawDot(0, 0, 4, MOUNT),
    ]),
  ];
  return markAsFrame([
    drawMat(createInset(42), RED),
    repeatOnBorder(41, 14, drawPatch('M-7 0L7 0L0 11', RED)),
    repeatOnBorder(27, 40, [drawBlossom(11, MOUNT, RED, 4), drawWire('M17 -6Q23 0 17 6', 2.4, MOUNT)]),
    placeInCorners(12, corner),
    drawMat(createInset(12), MOUNT),
  ]);
}

export const paperCut = {
  arrangeScene: ({ background, figure }) => [
    expandNodes([background.map(serrateHalo), decoratePlainCloth(figure)], cutSawtooth),
    drawBorder(),
  ],
  render(rasterize, random) {
    const pixels = rasterize(painter);
    const shifted = shiftPixels(pixels, 2, 3);
    // The green channel separates the red sheet from the mount, which is shaded where the shifted sheet covers it.
    blendTowards(pixels, '#7a4a34', index => (pixels[index * 3 + 1] - shifted[index * 3 + 1]) / 900);
    return addGrain(pixels, getPaperGrain(random));
  },
};
