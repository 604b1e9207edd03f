import {
  BLACK,
  BRONZE,
  CHARCOAL,
  CRIMSON,
  GOLD,
  GREEN,
  INDIGO,
  IVORY,
  JADE,
  PALE_GOLD,
  PINK,
  RED,
  STRAW,
  TEAL,
  WHITE,
  WOOD,
  darken,
  lighten,
} from '../drawing/colors.js';
import { createArc, createEllipse, createSeries, mirrorPath } from '../drawing/geometry.js';
import { createLeaf, drawBlossom, drawFeather, drawJewel, drawLeaf, drawPeony } from '../drawing/motifs.js';
import {
  drawBand,
  drawBead,
  drawBeads,
  drawDot,
  drawDots,
  drawLine,
  drawPair,
  drawPatch,
  drawShape,
  drawStrands,
  drawWire,
  placeAt,
} from '../drawing/nodes.js';

export function drawTassel(x, y, color = RED) {
  return placeAt(x, y, [
    drawWire('M0 0L0 24', 2, color),
    drawShape(mirrorPath('M0 22Q9 26 10 70L0 72'), color),
    drawBead(0, 24, 6, GOLD),
  ]);
}

function drawFeatherFan() {
  const drawPlume = angle => {
    const length = 190 - Math.abs(angle) * 1.2;
    return placeAt(
      0,
      -62,
      [
        drawFeather(`M0 0L0 ${-length}`, 40, WHITE),
        placeAt(0, 36 - length, drawPatch(createLeaf(36, 22), CHARCOAL)),
      ],
      { angle },
    );
  };
  return [
    [-36, 36, -24, 24, -12, 12, 0].map(drawPlume),
    drawBand('M0 -70L0 66', 13, WOOD),
    drawShape(mirrorPath('M0 -104Q30 -104 30 -84Q16 -62 0 -56'), GOLD),
    drawJewel(0, -84, 10, TEAL),
    drawTassel(0, 66),
  ];
}

function drawRoundFan() {
  return [
    drawBand('M0 -70L0 70', 9, WOOD),
    drawBead(0, -140, 78, WOOD),
    drawBead(0, -140, 73, WHITE),
    drawLine('M-46 -96Q-20 -140 40 -172', 3.4, WOOD),
    [
      [-26, -118, -70],
      [6, -148, 120],
      [22, -160, -10],
    ].map(([x, y, angle]) => placeAt(x, y, drawLeaf(30, 14, GREEN), { angle })),
    placeAt(-8, -150, drawPeony(24, PINK)),
    placeAt(38, -172, drawBlossom(12, RED)),
    drawTassel(0, 70),
  ];
}

function drawFoldingFan() {
  return placeAt(0, -20, [
    createSeries(11, index => placeAt(0, 0, drawBand('M0 30L0 -90', 5, WOOD), { angle: index * 10 - 50 })),
    drawShape([...createArc(0, 0, 170, 170, -142, -38), ...createArc(0, 0, 76, 76, -38, -142)], WHITE, IVORY),
    drawPatch('M-96 -92Q-70 -150 -44 -112Q-14 -170 20 -116Q50 -140 84 -88Q0 -112 -96 -92', JADE),
    drawDot(62, -132, 10, RED),
    createSeries(11, index => placeAt(0, 0, drawLine('M0 -76L0 -170', 1), { angle: index * 10 - 50 })),
  ]);
}

function drawWineCup({ isEastAsian, year }) {
  if (isEastAsian && year < 220) {
    return [
      drawPair(drawBand('M14 -40L26 2', [12, 4], BRONZE)),
      drawBand('M14 -96L14 -120', 6, BRONZE),
      drawShape('M-52 -104Q0 -88 62 -108Q30 -84 28 -50Q0 -24 -28 -50Q-28 -84 -52 -104', GOLD, BRONZE),
      drawDots('M-20 -64L20 -64', 4, 3, WOOD),
    ];
  }
  return [
    drawShape(mirrorPath('M0 -84L46 -84Q44 -38 10 -28L8 -10L26 2L0 4'), GOLD, darken(GOLD, 0.2)),
    drawShape(createEllipse(0, -84, 46, 10), lighten(GOLD, 0.4)),
    drawPatch(createEllipse(0, -82, 37, 6), CRIMSON),
    drawDots('M-32 -60Q0 -48 32 -60', 6, 3, WHITE),
  ];
}

function drawTeaBowl() {
  return [
    [-12, 14].map(x => drawLine(`M${x} -72C${x - 20} -96 ${x + 18} -112 ${x} -146`, 4, WHITE)),
    drawShape(mirrorPath('M0 -56L56 -56Q48 -14 20 -4L20 4L0 4'), JADE, TEAL),
    drawShape(createEllipse(0, -56, 56, 11), lighten(JADE, 0.5)),
    drawPatch(createEllipse(0, -54, 44, 6), '#9a8a3c'),
  ];
}

function drawZither() {
  return [
    drawShape(
      mirrorPath('M0 -270L34 -268L38 -226Q26 -212 42 -194L38 -20Q24 -4 34 14L28 170L0 172'),
      '#5a2f26',
      BLACK,
    ),
    drawBand('M-35 -244L35 -244', 8, WOOD),
    drawStrands('M-20 -244L-13 168', 'M20 -244L13 168', 7, 1.4, IVORY),
    drawDots('M31 -190L26 -40', 7, 2.4, WHITE),
  ];
}

function drawPipa() {
  return placeAt(0, 60, [
    drawPair([-272, -250].map(y => drawBand(`M0 ${y}L36 ${y - 6}`, [6, 10], WOOD))),
    drawShape(mirrorPath('M0 -240L13 -240C14 -130 84 -60 84 40Q80 124 0 126'), WOOD),
    drawShape(mirrorPath('M0 -170L11 -170C24 -110 76 -50 76 40Q72 116 0 118'), lighten(STRAW, 0.25), STRAW),
    drawShape(mirrorPath('M0 -304Q24 -300 14 -280L12 -236L0 -236'), WOOD),
    drawStrands('M-13 -224L13 -224', 'M-22 -100L22 -100', 8, 4, IVORY),
    drawBand('M-28 72L28 72', 12, WOOD),
    drawStrands('M-6 -240L-18 70', 'M6 -240L18 70', 4, 1.2, CHARCOAL),
  ]);
}

function drawFlute() {
  return [
    drawBand('M0 -230L0 130', 15, '#9c8a48'),
    [-214, -60, 110].map(y => drawBand(`M0 ${y}L0 ${y + 8}`, 17, BLACK)),
    drawDots('M0 -186L0 -80', 6, 3.4, BLACK),
    drawTassel(-10, -206),
  ];
}

function drawHerb() {
  const sprigs = [
    [0, -190, 0],
    [0, -150, -52],
    [0, -140, 50],
    [0, -104, -66],
    [0, -92, 62],
  ];
  return [
    drawBand('M0 -196Q6 -60 0 70', 6, darken(GREEN, 0.2)),
    sprigs.map(([x, y, angle]) => placeAt(x, y, drawLeaf(66, 30, '#6a9a5c'), { angle })),
    [
      [-10, -196],
      [8, -204],
      [4, -186],
    ].map(([x, y]) => drawBead(x, y, 8, RED)),
    [-16, 2, 18].map(x => drawBand(`M0 64Q${x} 84 ${x * 1.3} 116`, [9, 1], STRAW)),
  ];
}

function drawApple() {
  return [
    drawBand('M0 -70L5 -96', 4, WOOD),
    placeAt(3, -84, drawLeaf(36, 18, GREEN), { angle: 66 }),
    drawShape(mirrorPath('M0 -72C50 -98 62 -20 18 3Q8 4 0 0'), '#d4502f', CRIMSON),
  ];
}

function drawButterflies() {
  const butterfly = [
    drawPair([
      drawShape('M2 4C44 4 44 52 12 34', TEAL),
      drawShape('M2 0C16 -60 78 -44 44 -4Q24 8 2 4', PALE_GOLD, GOLD),
      drawDot(34, -22, 6, TEAL),
      drawLine('M1 -14Q4 -32 14 -38', 1.5, BLACK),
    ]),
    drawBand('M0 -16L0 26', [6, 8, 2], BLACK),
  ];
  return [
    placeAt(10, -70, butterfly, { angle: 16 }),
    placeAt(-70, -250, butterfly, { angle: -24, scale: 0.62 }),
  ];
}

function drawFlower({ colors, random }) {
  return [
    drawBand('M0 -150Q8 -60 0 76', 6, darken(GREEN, 0.2)),
    [
      [-112, -64],
      [-88, 58],
      [-140, 70],
    ].map(([y, angle]) => placeAt(2, y, drawLeaf(62, 30, GREEN), { angle })),
    placeAt(0, -162, drawPeony(44, colors.flower ?? random.pickItem([PINK, '#d8605a', '#f0cf6a']))),
  ];
}

function drawPalette() {
  const paints = [
    [-44, -70, RED],
    [-12, -96, GOLD],
    [28, -100, TEAL],
    [64, -80, INDIGO],
    [78, -46, WHITE],
  ];
  return [
    [-14, 6].map(x => [
      drawBand(`M10 -20L${x * 3} -170`, 6, WOOD),
      drawBand(`M${x * 3} -168L${x * 3.4} -196`, [9, 10, 0], BLACK),
    ]),
    drawShape(createEllipse(18, -56, 90, 64), STRAW),
    paints.map(([x, y, color]) => drawBead(x, y, 12, color)),
  ];
}

function drawFlask() {
  return [
    drawShape(mirrorPath('M0 -150L19 -150L14 -140L14 -94C66 -72 58 2 0 2'), '#e2eeea'),
    drawPatch(mirrorPath('M0 -52L42 -52C44 -22 26 -3 0 -3'), '#4fa08a'),
    [
      [-6, -66, 4],
      [6, -86, 3],
      [2, -168, 5],
    ].map(([x, y, radius]) => drawBead(x, y, radius, JADE)),
  ];
}

function drawPrayerBeads() {
  return [drawBeads('M4 -36C-34 30 -20 130 12 136C48 126 52 20 4 -36', 26, 8, WOOD), drawTassel(12, 140)];
}

/** `apple` and `butterflies` are not in the vocabulary: only signatures use them. */
export const SCHOLAR_OBJECTS = {
  apple: { draw: drawApple, hold: 'cradle' },
  butterflies: { draw: drawButterflies, hold: 'cradle' },
  feather_fan: { draw: drawFeatherFan, angle: -14 },
  round_fan: { draw: drawRoundFan, angle: -15 },
  folding_fan: { draw: drawFoldingFan, angle: -10 },
  wine_cup: { draw: drawWineCup, hold: 'cradle' },
  tea_bowl: { draw: drawTeaBowl, hold: 'cradle' },
  qin_zither: { draw: drawZither, angle: -12 },
  pipa: { draw: drawPipa, angle: -14 },
  flute: { draw: drawFlute, angle: -16 },
  herb: { draw: drawHerb, angle: -12 },
  flower: { draw: drawFlower, angle: -12 },
  palette: { draw: drawPalette, angle: -8 },
  flask: { draw: drawFlask, hold: 'cradle' },
  prayer_beads: { draw: drawPrayerBeads },
};
