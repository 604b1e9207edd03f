/** Everyday caps, helmets and hats of China and the steppe. */
import {
  BLACK,
  BRONZE,
  FUR,
  GOLD,
  IRON,
  IVORY,
  JADE,
  PALE_GOLD,
  RED,
  STEEL,
  STRAW,
  WHITE,
  darken,
  lighten,
} from '../drawing/colors.js';
import {
  createEllipse,
  createRectangle,
  createRibbon,
  createSeries,
  createZigzag,
  mirrorPath,
} from '../drawing/geometry.js';
import { createLeaf, drawBlossom, drawJewel, drawPendant } from '../drawing/motifs.js';
import {
  assignRole,
  drawBand,
  drawBead,
  drawBeads,
  drawDots,
  drawFold,
  drawLine,
  drawPair,
  drawShape,
  drawStrands,
  drawWire,
  placeAt,
} from '../drawing/nodes.js';
import { drawBraid, drawQueue } from './hairstyles.js';
import {
  GAUZE,
  createRim,
  drawCap,
  drawChinCords,
  drawCombedHair,
  drawFlutteringEnds,
  drawRibbons,
  drawRimBand,
  drawSymmetric,
} from './parts.js';

const CLOTH_COLORS = ['#3d5a70', '#4a4640', '#38605c', '#6a5240', '#33384a', GAUZE];
const pickClothColor = ({ colors, random }) => colors.headdress ?? random.pickItem(CLOTH_COLORS);

function drawLunjin(subject) {
  const color = pickClothColor(subject);
  return {
    back: drawRibbons(subject, color, 190),
    front: [
      drawCombedHair(subject),
      drawCap('M0 -212C50 -212 84 -196 84 -150Q82 -100 93 -36', color),
      drawStrands('M-66 -66C-60 -120 -84 -190 -40 -204', 'M66 -66C60 -120 84 -190 40 -204', 7, 2),
      drawRimBand(22, darken(color, 0.45)),
      drawShape(createRectangle(-12, -81, 24, 21), lighten(JADE, 0.5)),
    ],
  };
}

function drawKerchief(subject, color) {
  return {
    back: drawFlutteringEnds(-70, 0, color),
    front: [
      drawCombedHair(subject),
      drawCap('M0 -138C64 -138 102 -100 93 -36', color),
      ['M-84 -56Q-10 -126 66 -112', 'M-40 -66Q20 -100 84 -78'].map(path => drawFold(path, 10)),
    ],
  };
}

/** A cloth tied over the topknot alone, or over the whole head. */
function drawHeadcloth(subject) {
  const color = pickClothColor(subject);
  if (!subject.isEastAsian) return drawKerchief(subject, color);
  const coversHead = subject.coversHead ?? subject.random.getBoolean(0.6);
  const knotWidth = subject.random.getNumber(46, 64);
  return {
    back: [
      drawFlutteringEnds(-24, -132, color),
      coversHead && drawBand('M-60 -60C-110 -20 -96 70 -128 150', [30, 44, 40, 4], darken(color, 0.12)),
    ],
    front: [
      drawCombedHair(subject),
      coversHead && [
        drawCap('M0 -132C60 -132 97 -100 93 -36', color),
        drawPair([drawFold('M16 -124Q64 -106 80 -56', 9), drawFold('M6 -120Q34 -100 40 -72', 8)]),
        drawRimBand(13, darken(color, 0.2)),
      ],
      !coversHead && drawSymmetric('M0 -130L32 -130Q54 -116 58 -98Q28 -110 0 -102', color),
      drawSymmetric(`M0 -186C40 -190 ${knotWidth} -156 32 -126L0 -126`, lighten(color, 0.08), color),
      drawStrands('M-18 -130Q-34 -160 -16 -180', 'M18 -130Q34 -160 16 -180', 3, 1.5),
      drawBand('M-37 -126Q0 -134 37 -126', 10, lighten(color, 0.35)),
    ],
  };
}

function drawDongpoHat(subject) {
  return {
    front: [
      drawCombedHair(subject),
      drawSymmetric('M0 -222L68 -212L72 -100L0 -100', '#3a373e', GAUZE),
      drawLine('M0 -220L0 -130', 1.5),
      drawPair(drawShape('M0 -60L5 -142L99 -160L93 -36Q56 -61 0 -60', '#403c44', GAUZE)),
      drawPair(drawLine('M14 -133L88 -148', 1.2)),
    ],
  };
}

function drawSquareCap(subject) {
  return {
    back: drawRibbons(subject, GAUZE, 130),
    front: [
      drawCombedHair(subject),
      drawCap('M0 -196L100 -180Q88 -110 93 -36', GAUZE),
      drawLine('M0 -194L0 -84', 1.6),
      drawLine(createRim(22, 90), 1.4),
    ],
  };
}

function drawChineseHelmet(subject) {
  const metal = subject.colors.headdress ?? subject.random.pickItem([GOLD, STEEL, BRONZE, IRON]);
  const plumeColor = subject.random.pickItem([RED, RED, RED, WHITE, BLACK]);
  // Phoenix-wing helmets appear in the Tang.
  const wingCount = subject.year > 600 ? 4 : 0;
  const wing = createSeries(wingCount, index =>
    placeAt(92, -34, drawShape(createLeaf(84 - index * 12, 22), PALE_GOLD), { angle: 14 + index * 20 }),
  );
  return {
    middle: [
      drawSymmetric(
        'M0 -60L98 -60Q112 50 140 128Q100 150 56 130L40 70L0 60',
        darken(subject.colors.robe, 0.15),
      ),
      drawPair([
        drawStrands('M90 20L108 14', 'M70 116L132 112', 6, 1.6),
        drawBand('M58 130Q100 150 140 128', 10, GOLD),
      ]),
    ],
    front: [
      drawBand('M0 -196C-20 -250 -84 -226 -92 -140', [14, 44, 38, 0], plumeColor),
      drawStrands('M-6 -208C-30 -236 -78 -216 -90 -150', 'M-10 -198C-30 -212 -66 -200 -88 -150', 3, 1.2),
      drawBand('M0 -146L0 -226', [22, 9, 14, 1], GOLD),
      assignRole('metal', drawCap('M0 -156C60 -154 102 -110 98 -40', metal)),
      drawStrands('M-6 -152Q-70 -130 -72 -66', 'M6 -152Q70 -130 72 -66', wingCount ? 5 : 9, 1.8),
      !wingCount && [drawWire('M-88 -90Q0 -126 88 -90', 1.6), drawWire('M-66 -122Q0 -146 66 -122', 1.6)],
      drawPair([
        wing,
        drawShape('M78 -46L99 -46Q110 10 98 58Q78 44 82 6Q84 -20 78 -46', metal),
        drawDots('M92 -10L94 38', 4, 2.4, GOLD),
        drawJewel(93, -32, 12),
      ]),
      drawSymmetric('M0 -104Q16 -82 44 -82Q76 -76 96 -54L93 -34Q50 -62 20 -54L0 -42', GOLD),
      drawJewel(0, -72, 11),
    ],
  };
}

function drawFanyangHat(subject) {
  return {
    back: drawShape(createEllipse(0, -50, 168, 44), darken(IVORY, 0.35)),
    middle: drawChinCords(RED),
    front: [
      drawCombedHair(subject),
      drawSymmetric('M0 -164C50 -164 80 -130 86 -90Q130 -80 168 -52Q90 -70 0 -64', IVORY),
      drawBand('M-86 -92Q0 -108 86 -92', 11, BLACK),
      drawShape([[0, -196], [26, -178], ...createZigzag('M46 -142L-46 -142', 7, 12), [-26, -178]], RED),
      drawBead(0, -194, 8, GOLD),
    ],
  };
}

function drawStrawHat(subject) {
  return {
    back: drawShape(createEllipse(0, -46, 184, 36), darken(STRAW, 0.4)),
    middle: drawChinCords(FUR),
    front: [
      drawCombedHair(subject),
      drawSymmetric('M0 -184Q80 -110 186 -48Q90 -68 0 -64', lighten(STRAW, 0.15), STRAW),
      drawStrands('M-3 -178Q-80 -108 -170 -54', 'M3 -178Q80 -108 170 -54', 17, 1.1),
      drawBand('M-186 -48C-90 -72 90 -72 186 -48', 7, darken(STRAW, 0.25)),
    ],
  };
}

function drawFurHat(subject) {
  const fur = subject.random.pickItem(subject.isFemale ? [WHITE] : [FUR, '#4a3a32', '#8a6a4a', '#e6dfd0']);
  const brim = createRim(22, 100);
  return {
    middle: drawPair(
      drawShape(createZigzag(createRibbon('M96 -50Q118 50 104 150', [30, 46, 36, 6]), 34, 5), fur),
    ),
    front: [
      drawCombedHair(subject),
      drawCap('M0 -184C40 -170 92 -130 93 -36', subject.colors.accent),
      drawStrands('M-4 -178Q-56 -140 -60 -90', 'M4 -178Q56 -140 60 -90', 3, 2, GOLD),
      drawBead(0, -186, 9, GOLD),
      drawShape(createZigzag(createRibbon(brim, 48), 60, 5), fur),
      drawStrands('M-92 -78L-90 -52', 'M92 -78L90 -52', 2, 1.2),
      drawStrands('M-64 -92L-62 -66', 'M64 -92L62 -66', 9, 1.2),
    ],
  };
}

function drawMongolHat(subject) {
  const color = subject.colors.headdress ?? subject.random.pickItem([WHITE, IVORY, '#b5552c']);
  return {
    back: drawSymmetric('M0 -70L98 -70Q122 30 130 170L0 170', darken(color, 0.1)),
    middle: drawPair(drawBraid(subject, 'M92 30C124 70 112 140 88 124Q74 90 88 50', 16)),
    front: [
      drawCombedHair(subject),
      drawCap('M0 -150C60 -150 98 -110 96 -36', color, -66),
      drawStrands('M-4 -146Q-56 -130 -62 -86', 'M4 -146Q56 -130 62 -86', 3, 1.4),
      drawBand(createRim(16, 97), [18, 28, 28, 18], '#3a2e2a'),
      drawJewel(0, -156, 11),
    ],
  };
}

function drawSkullcap(subject) {
  const hasQueue = subject.polity === 'qing';
  return {
    middle: hasQueue && drawQueue(subject).middle,
    front: [
      !hasQueue && drawCombedHair(subject),
      drawCap('M0 -134C60 -134 97 -100 93 -36', GAUZE),
      drawStrands('M-3 -132Q-60 -116 -66 -70', 'M3 -132Q60 -116 66 -70', 4, 1.3),
      drawRimBand(20, BLACK),
      subject.isChinese && [drawBead(0, -140, 10, RED), drawShape(createRectangle(-8, -78, 16, 16), JADE)],
    ],
  };
}

function drawGuguHat(subject) {
  return {
    back: drawSymmetric('M0 -60L98 -60Q112 40 120 180L0 170', darken(RED, 0.2)),
    front: [
      drawCombedHair(subject),
      drawSymmetric('M0 -244L68 -244Q70 -216 36 -196L32 -110L0 -110', RED),
      drawCap('M0 -130C60 -130 97 -100 93 -36', RED),
      drawRimBand(16, BLACK),
      drawBeads(createRim(20, 88), 19, 4.4, WHITE),
      drawBeads('M-60 -234L60 -234', 12, 4.4, WHITE),
      [-190, -146].map(y => placeAt(0, y, drawBlossom(18, WHITE, GOLD, 8))),
      drawPair([94, 108].map(x => drawPendant(x, -36, 130))),
    ],
  };
}

function drawPeakedCap(subject) {
  const { robe } = subject.colors;
  return {
    front: [
      drawCombedHair(subject),
      drawSymmetric('M0 -164Q90 -160 118 -122Q108 -96 90 -80L0 -80', lighten(robe, 0.08), darken(robe, 0.12)),
      drawShape(mirrorPath('M0 -102Q56 -102 92 -86L92 -46L0 -60'), darken(robe, 0.3)),
      drawSymmetric('M0 -72Q56 -72 92 -52Q64 -36 0 -36', BLACK),
      drawWire('M-88 -58Q0 -88 88 -58', 4, GOLD),
      drawJewel(0, -118, 14, BRONZE),
    ],
  };
}

export const ASIAN_HATS = {
  lunjin: drawLunjin,
  headcloth: drawHeadcloth,
  dongpo_hat: drawDongpoHat,
  square_cap: drawSquareCap,
  chinese_helmet: drawChineseHelmet,
  fanyang_hat: drawFanyangHat,
  straw_hat: drawStrawHat,
  fur_hat: drawFurHat,
  mongol_hat: drawMongolHat,
  skullcap: drawSkullcap,
  gugu_hat: drawGuguHat,
  peaked_cap: drawPeakedCap,
};
