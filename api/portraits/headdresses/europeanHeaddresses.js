import {
  BLACK,
  BLUE,
  CHARCOAL,
  CRIMSON,
  GOLD,
  IVORY,
  PALE_GOLD,
  RED,
  TEAL,
  WHITE,
  darken,
  lighten,
} from '../drawing/colors.js';
import { createSeries, mirrorPath } from '../drawing/geometry.js';
import { createLeaf, drawJewel, drawPendant } from '../drawing/motifs.js';
import {
  drawBand,
  drawBead,
  drawBeads,
  drawFold,
  drawLine,
  drawPair,
  drawShape,
  drawWire,
  placeAt,
  repeatAlong,
} from '../drawing/nodes.js';
import { drawLongHair, drawShortHair } from './hairstyles.js';
import {
  GAUZE,
  createRim,
  drawCap,
  drawNapeHair,
  drawRibbons,
  drawRimBand,
  drawSweptHair,
  drawSymmetric,
} from './parts.js';

const drawCross = (y, color) =>
  placeAt(0, y, drawSymmetric('M0 -20L5 -20L4 -5L16 -6L16 5L4 4L5 20L0 20', color));
const drawJewelRow = (path, count, radius) =>
  repeatAlong(path, count, index => drawJewel(0, 0, radius, index % 2 ? TEAL : RED));

function drawByzantineCrown(subject) {
  return {
    back: drawNapeHair(subject, 70, 94),
    front: [
      drawSweptHair(subject),
      drawCross(-178, GOLD),
      drawSymmetric('M0 -160Q70 -158 90 -100L0 -100', CRIMSON),
      drawCap('M0 -128Q60 -128 102 -104L98 -40', GOLD),
      drawJewelRow(createRim(36, 82), 5, 16),
      [7, 64].map(rise => drawBeads(createRim(rise, 96), 21, 4.2, WHITE)),
      drawPair([100, 112].map(x => drawPendant(x, -44, 116))),
    ],
  };
}

function drawEuropeanCrown(subject) {
  const hair = drawLongHair(subject, subject.isFemale ? 200 : 96);
  const fleuron = [
    drawSymmetric('M0 -36L5 -36Q8 -10 22 4L0 4', GOLD),
    [-62, 62, 0].map(angle =>
      placeAt(0, -32, drawShape(createLeaf(angle ? 22 : 32, 15), PALE_GOLD), { angle }),
    ),
    drawBead(0, -32, 4.6, WHITE),
  ];
  return {
    middle: hair.middle,
    front: [
      hair.front,
      drawSymmetric('M0 -150Q70 -148 84 -84L0 -84', CRIMSON),
      createSeries(5, (_, ratio) =>
        placeAt((ratio - 0.5) * 164, -100 + (ratio - 0.5) ** 2 * 76, fleuron, { angle: (ratio - 0.5) * 30 }),
      ),
      drawBand(createRim(28, 98), 26, GOLD),
      drawJewelRow(createRim(28, 84), 7, 9),
    ],
  };
}

function drawMitre(subject) {
  return {
    back: drawRibbons(subject, IVORY, 160),
    front: [
      drawShortHair(subject).front,
      drawCap('M0 -252Q84 -200 102 -130L93 -36', WHITE),
      drawBand('M0 -238L0 -70', 28, GOLD),
      drawRimBand(24, GOLD),
      drawJewelRow('M0 -206L0 -104', 4, 9),
      drawPair(placeAt(54, 0, drawCross(-138, RED))),
    ],
  };
}

function drawHood(subject) {
  const { robe } = subject.colors;
  return {
    middle: drawSymmetric('M0 -150C110 -130 126 0 122 100Q110 170 0 200', darken(robe, 0.45)),
    front: [
      drawSymmetric(
        'M0 -162C96 -140 130 -40 128 70Q128 170 0 216L0 190C70 150 92 80 86 0C82 -50 50 -76 0 -80',
        lighten(robe, 0.06),
        darken(robe, 0.1),
      ),
      drawPair(drawFold('M10 -110C100 -90 130 80 50 176')),
    ],
  };
}

function drawVeil(subject) {
  const color =
    subject.colors.headdress ?? subject.random.pickItem([WHITE, IVORY, lighten(subject.colors.robe, 0.2)]);
  const veil =
    'M0 -142C84 -142 116 -80 118 0C120 100 150 170 176 250Q130 280 92 250C80 170 92 80 86 0C82 -56 50 -90 0 -92';
  return {
    back: drawSymmetric('M0 -100L100 -60L120 200L0 200', darken(color, 0.25)),
    front: [
      drawSweptHair(subject),
      drawSymmetric(veil, color, darken(color, 0.08)),
      drawPair([
        drawFold('M50 -112C120 -60 90 120 128 256'),
        drawWire('M0 -98C54 -96 88 -58 92 0C98 80 86 170 98 250', 3, GOLD),
      ]),
    ],
  };
}

function drawBeret(subject) {
  const hair = drawLongHair(subject, 92);
  const color = subject.random.pickItem([GAUZE, GAUZE, CRIMSON]);
  return {
    middle: hair.middle,
    front: [
      hair.front,
      drawShape('M-94 -56C-160 -80 -120 -150 -10 -158C90 -164 150 -110 96 -66', lighten(color, 0.08), color),
      drawFold('M-90 -84Q-70 -120 -30 -134'),
      drawFold('M80 -90Q70 -122 40 -138'),
      drawBand(createRim(14, 97), 22, darken(color, 0.15)),
      drawJewel(-52, -68, 9, WHITE),
    ],
  };
}

function drawBicorne(subject) {
  return {
    front: [
      drawShortHair(subject).front,
      drawShape(mirrorPath('M0 -194C84 -194 96 -110 196 -52Q204 -26 166 -30Q90 -66 0 -64'), '#35333a', BLACK),
      drawPair(drawLine('M0 -180C80 -180 92 -100 182 -46', 1.6)),
      [
        [24, RED],
        [16, WHITE],
        [8, BLUE],
      ].map(([radius, color]) => drawBead(44, -136, radius, subject.polity === 'france' ? color : CHARCOAL)),
      drawBand('M44 -132L36 -78', 6, GOLD),
    ],
  };
}

function drawTopHat(subject) {
  return {
    front: [
      drawShortHair(subject).front,
      drawSymmetric('M0 -232Q60 -232 88 -224Q76 -150 84 -70L0 -70', '#3c3a42', GAUZE),
      drawLine('M46 -216Q40 -160 44 -110', 5),
      drawBand('M-83 -88Q0 -100 83 -88', 24, '#54505a'),
      drawBand('M-132 -74C-110 -44 -60 -72 0 -68C60 -72 110 -44 132 -74', [8, 20, 20, 20, 8], BLACK),
    ],
  };
}

export const EUROPEAN_HEADDRESSES = {
  byzantine_crown: drawByzantineCrown,
  european_crown: drawEuropeanCrown,
  mitre: drawMitre,
  hood: drawHood,
  veil: drawVeil,
  beret: drawBeret,
  bicorne: drawBicorne,
  top_hat: drawTopHat,
};
