/** Hands and sleeves. The origin is where the hand meets its object; the forearm comes from the lower left. */
import { BRONZE, GOLD, STEEL, WHITE, darken, lighten } from '../drawing/colors.js';
import { createRibbon } from '../drawing/geometry.js';
import {
  assignRole,
  drawBand,
  drawDots,
  drawFold,
  drawLine,
  drawPair,
  drawShade,
  drawShape,
  drawStrands,
  placeAt,
} from '../drawing/nodes.js';
import { getSkinShadow } from '../face/head.js';
import { drawTrim } from '../garments/parts.js';

const FOREARM = 'M-84 20C-112 46 -150 104 -156 170Q-158 250 -104 250C-72 210 -52 140 -38 70';
const WRIST = 'M-86 20Q-56 36 -38 72';

function drawGrippingHand(subject) {
  const { skin } = subject.colors;
  return [
    drawShape('M-58 -6C-50 -32 -32 -46 -12 -55Q3 -61 7 -53Q9 -45 -3 -40L-16 -26', skin),
    drawLine('M-9 -53Q-6 -47 3 -50', 1.2),
    drawShape(
      'M-92 38C-70 16 -62 -10 -42 -24Q-26 -36 -8 -36L18 -33Q35 -30 35 -21Q34 -14 27 -13Q40 -9 38 0Q37 6 28 6Q37 11 34 18Q32 24 22 23Q28 29 24 35Q20 40 8 39Q-14 42 -28 48Q-44 56 -58 80',
      skin,
    ),
    drawShade(
      'M-74 44Q-40 32 -12 32L22 34Q20 40 8 39Q-14 42 -28 48Q-44 56 -58 78',
      0.3,
      getSkinShadow(subject),
    ),
    ['M30 -13Q8 -19 -16 -15', 'M31 6Q10 0 -14 4', 'M25 23Q6 18 -12 22'].map(path => drawLine(path, 2)),
    ['M9 -31Q12 -26 10 -21', 'M12 -12Q15 -7 13 -2', 'M10 7Q13 11 11 16'].map(path => drawLine(path, 1)),
  ];
}

function drawCradlingHand(subject) {
  const { skin } = subject.colors;
  return [
    drawShape('M-10 4Q22 2 38 -14Q46 -22 51 -16Q53 -10 44 2L10 24', skin),
    drawShape(
      'M-94 40C-74 22 -66 4 -56 -10Q-50 -24 -41 -30Q-31 -34 -30 -25Q-33 -12 -29 -1Q-10 8 14 7Q36 4 52 -7Q61 -11 62 -3Q58 8 44 15Q54 15 50 23Q40 31 24 33Q30 38 20 42Q-4 48 -24 50Q-44 56 -58 82',
      skin,
    ),
    drawShade('M-72 48Q-36 36 22 36L20 42Q-4 48 -24 50Q-44 56 -58 80', 0.3, getSkinShadow(subject)),
    ['M46 14Q22 23 -2 20', 'M28 32Q10 35 -6 33', 'M-29 -1Q-30 14 -44 24'].map(path => drawLine(path, 1.9)),
  ];
}

export function drawHand(subject, hold) {
  return assignRole('skin', hold === 'cradle' ? drawCradlingHand(subject) : drawGrippingHand(subject));
}

function drawWideSleeve({ colors }) {
  const opening = 'M-80 14C-46 44 -22 140 -30 300';
  return [
    drawShade(createRibbon('M-50 60C-20 110 -6 190 -12 300', [0, 24, 30]), 0.16),
    drawBand('M-72 12C-40 36 -14 110 -18 220', [10, 16, 0], WHITE),
    drawShape(
      'M-80 12C-112 20 -146 56 -160 110Q-174 190 -172 300L-30 300C-22 140 -46 44 -80 12',
      lighten(colors.robe, 0.06),
      darken(colors.robe, 0.1),
    ),
    ['M-104 44C-88 110 -84 190 -96 290', 'M-130 70C-122 130 -126 190 -140 250'].map(path => drawFold(path)),
    drawTrim(opening, 24, colors.trim),
  ];
}

function drawForearm(color) {
  return [
    drawShade(createRibbon('M-34 74C-46 140 -66 210 -98 256', [4, 18, 6]), 0.16),
    drawShape(FOREARM, lighten(color, 0.06), darken(color, 0.1)),
    ['M-118 96Q-100 130 -72 140', 'M-140 140Q-120 176 -92 186'].map(path => drawFold(path, 10)),
  ];
}

function drawBracer(color) {
  return assignRole('metal', [
    drawShape(
      'M-86 18Q-120 54 -138 102Q-104 146 -56 152L-36 72Q-54 36 -86 18',
      lighten(color, 0.15),
      darken(color, 0.15),
    ),
    drawStrands('M-100 38Q-68 56 -42 94', 'M-128 82Q-96 120 -52 134', 3, 1.8),
    drawBand(WRIST, 12, GOLD),
    drawDots('M-126 96Q-98 132 -60 142', 6, 2.6, darken(color, 0.5)),
  ]);
}

function drawBareForearm(subject) {
  return [
    assignRole(
      'skin',
      drawShape(
        'M-80 26C-108 60 -146 120 -152 180Q-154 250 -108 250C-80 200 -66 130 -48 66',
        subject.colors.skin,
      ),
    ),
    drawBand('M-82 24Q-60 38 -45 68', 13, subject.garment === 'egyptian_collar' ? GOLD : BRONZE),
  ];
}

/** Hands hidden in joined sleeves, the formal pose of an empty-handed figure. In figure units. */
export function drawJoinedSleeves({ colors, pose }) {
  const half = [
    drawShade(createRibbon('M0 372C50 354 120 392 210 410', [14, 18, 0]), 0.15),
    drawShape(
      'M0 378C50 360 110 392 170 408Q226 416 258 392Q282 480 290 600L0 600',
      lighten(colors.robe, 0.06),
      darken(colors.robe, 0.1),
    ),
    ['M60 386Q104 470 84 600', 'M112 400Q170 480 156 600', 'M170 414Q226 470 226 570'].map(path =>
      drawFold(path),
    ),
    drawTrim('M15 376Q26 480 15 600', 30, colors.trim, 10, 2),
  ];
  return placeAt(0, 0, drawPair(half), { scaleX: pose.bodyWidth });
}

export const SLEEVES = {
  wide: drawWideSleeve,
  narrow: ({ colors }) => [drawForearm(colors.robe), drawTrim(WRIST, 24, colors.trim)],
  tailored: ({ colors }) => [
    drawBand('M-78 16Q-52 30 -36 64', 14, WHITE),
    drawForearm(colors.robe),
    drawBand(WRIST, 12, colors.robe),
  ],
  bracer: ({ colors }) => [drawForearm(colors.robe), drawBracer(BRONZE)],
  plate: () => [drawForearm(STEEL), drawBracer(STEEL)],
  bare: drawBareForearm,
};
