import { BLACK, GOLD, JADE, RED, WHITE } from '../drawing/colors.js';
import { createEllipse, createSeries } from '../drawing/geometry.js';
import { createLeaf, drawBlossom, drawJewel, drawPendant } from '../drawing/motifs.js';
import {
  drawBand,
  drawBead,
  drawBeads,
  drawDots,
  drawFold,
  drawLine,
  drawPair,
  drawShape,
  drawStrands,
  placeAt,
} from '../drawing/nodes.js';
import {
  GAUZE,
  createRim,
  drawCap,
  drawChinCords,
  drawCombedHair,
  drawRimBand,
  drawSymmetric,
} from './parts.js';

function drawGat(subject) {
  return {
    back: drawShape(createEllipse(0, -74, 196, 38), '#4a464c'),
    middle: drawPair(drawBeads('M92 -50C112 90 80 220 0 250', 26, 5, '#c98a3c')),
    front: [
      drawCombedHair(subject),
      drawRimBand(24, BLACK, 88),
      drawSymmetric('M0 -114Q150 -110 196 -74Q110 -86 0 -80', '#3a373e'),
      drawSymmetric('M0 -208L54 -204L68 -100Q40 -92 0 -92', '#3a373e', GAUZE),
      drawLine('M-66 -112Q0 -100 66 -112', 1.6),
    ],
  };
}

function drawSillaCrown(subject) {
  const upright = [
    drawBand('M0 0L0 -140', 9, GOLD),
    [-40, -78, -116].map(y => [
      drawBand(`M-20 ${y - 22}L-20 ${y}L20 ${y}L20 ${y - 22}`, 7, GOLD),
      drawBead(0, y, 5.5, JADE),
    ]),
    placeAt(0, -136, drawShape(createLeaf(22, 16), GOLD)),
  ];
  return {
    front: [
      drawCombedHair(subject),
      drawPair([placeAt(64, -66, upright, { angle: 10, scale: 0.9 }), drawPendant(98, -40, 130, JADE)]),
      placeAt(0, -76, upright),
      drawRimBand(22, GOLD),
      drawDots(createRim(10, 86), 9, 4, JADE),
    ],
  };
}

function drawKabuto(subject) {
  const neckGuard = createSeries(4, index => {
    const y = 64 - index * 32;
    const halfWidth = 158 - index * 14;
    return [
      drawSymmetric(`M0 ${y - 40}L${halfWidth - 16} ${y - 36}L${halfWidth} ${y}L0 ${y + 20}`, BLACK),
      drawDots(`M${-halfWidth + 14} ${y - 14}L${halfWidth - 14} ${y - 14}`, 22, 4, RED),
    ];
  });
  return {
    back: neckGuard,
    middle: drawChinCords(subject.colors.accent),
    front: [
      drawCap('M0 -150C64 -150 102 -110 98 -40', '#34343c'),
      drawStrands('M-6 -148Q-80 -130 -84 -60', 'M6 -148Q80 -130 84 -60', 11, 1.4),
      drawPair([
        drawShape('M88 -62L134 -82Q146 -44 130 -10L88 -22', BLACK),
        placeAt(114, -44, drawBlossom(13, GOLD, RED)),
      ]),
      drawBand(createRim(6, 96), [10, 26, 26, 10], BLACK),
      drawPair(drawBand('M8 -92C60 -110 50 -190 92 -236', [18, 20, 24, 36], GOLD)),
      drawJewel(0, -92, 20),
    ],
  };
}

function drawEboshi(subject) {
  return {
    middle: drawChinCords(WHITE),
    front: [
      drawCombedHair(subject),
      drawShape('M-86 -56C-84 -130 -84 -236 -24 -244C50 -244 70 -150 86 -56Q0 -90 -86 -56', '#3a373e', GAUZE),
      drawFold('M10 -210Q-24 -160 14 -112'),
      drawLine('M-80 -70Q0 -102 80 -70', 1.4),
    ],
  };
}

export const KOREAN_AND_JAPANESE_HATS = {
  gat: drawGat,
  silla_crown: drawSillaCrown,
  kabuto: drawKabuto,
  eboshi: drawEboshi,
};
