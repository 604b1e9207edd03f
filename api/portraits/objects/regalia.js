import {
  BLUE,
  BRONZE,
  GOLD,
  IVORY,
  JADE,
  PALE_GOLD,
  RED,
  STRAW,
  WHITE,
  WOOD,
  lighten,
} from '../drawing/colors.js';
import {
  createEllipse,
  createRectangle,
  createScallops,
  createSeries,
  mirrorPath,
} from '../drawing/geometry.js';
import { createStar, drawDragon, drawJewel } from '../drawing/motifs.js';
import {
  drawBand,
  drawBead,
  drawLine,
  drawPatch,
  drawShape,
  drawStrands,
  drawWire,
  placeAt,
  repeatAlong,
} from '../drawing/nodes.js';
import { drawTassel } from './scholarObjects.js';

function drawCourtTablet() {
  return [
    drawShape(mirrorPath('M0 -186Q18 -186 19 -172L26 80L0 80'), WHITE, IVORY),
    drawLine('M11 -168L16 -50', 1.2),
  ];
}

/** A jade seal with a coiled dragon for its knob and cinnabar on its face. */
function drawSeal() {
  return [
    placeAt(-2, -92, drawDragon(GOLD, PALE_GOLD), { scaleX: 0.56, scaleY: 0.5 }),
    drawShape('M-50 -54L-40 -66L40 -66L50 -54', lighten(JADE, 0.6)),
    drawShape(createRectangle(-50, -54, 100, 54), lighten(JADE, 0.45), JADE),
    repeatAlong('M-32 -32L32 -32', 4, drawWire('M-8 8L-8 -8L8 -8L8 6L-2 6L-2 -2', 1.5)),
    drawBand('M-50 -3L50 -3', 9, RED),
  ];
}

function drawWhisk() {
  return [
    drawBand('M0 -170L0 76', 10, WOOD),
    drawBand('M0 -170C-4 -240 -76 -220 -74 -130Q-72 -70 -92 0', [10, 28, 38, 28, 0], WHITE),
    drawStrands(
      'M-2 -190C-20 -216 -62 -200 -64 -130Q-66 -70 -88 -10',
      'M-2 -196C-24 -230 -84 -214 -84 -130Q-80 -70 -90 -10',
      4,
      1.1,
    ),
    drawBand('M0 -182L0 -160', 16, GOLD),
  ];
}

function drawRuyi() {
  return [
    drawBand('M0 -150C-16 -100 10 -40 0 80', [14, 20, 16], JADE),
    drawShape(createScallops(createEllipse(0, -168, 30, 22), 5, 12), JADE),
    drawJewel(0, -168, 13),
    drawTassel(0, 80),
  ];
}

function drawCrook() {
  return [
    drawBand('M0 90L0 -140C0 -170 30 -176 24 -206C14 -236 -40 -226 -32 -176', 14, GOLD),
    createSeries(4, index => drawBand(`M0 ${-140 + index * 28}L0 ${-126 + index * 28}`, 14, BLUE)),
  ];
}

function drawScepter({ isEastAsian, polity }) {
  if (isEastAsian) return drawRuyi();
  if (polity === 'ancient_egypt') return drawCrook();
  return [
    drawBand('M0 -190L0 130', 12, GOLD),
    [-90, -160, 130].map(y => drawBead(0, y, 11, GOLD)),
    placeAt(0, -232, drawShape(createStar(22, 4), GOLD)),
    drawJewel(0, -196, 23),
  ];
}

function drawCompass() {
  return placeAt(0, -54, [
    drawBead(0, 0, 56, BRONZE),
    drawBead(0, 0, 47, WHITE),
    drawWire(createEllipse(0, 0, 38), 1.2),
    drawShape(createStar(36, 8, 0.3), STRAW),
    drawShape('M-6 -3L20 -38L6 3', RED),
    drawBead(0, 0, 5, GOLD),
  ]);
}

function drawGlobe() {
  return placeAt(0, -60, [
    drawShape(createEllipse(0, 0, 60), '#7fb0b8', BLUE),
    [
      'M-40 -34Q-10 -52 0 -32Q-18 -18 -10 0Q6 14 -12 42Q-26 16 -28 0Q-48 -10 -40 -34',
      'M18 -40Q46 -34 52 -6Q38 0 36 26Q18 12 20 -8Q6 -20 18 -40',
    ].map(path => drawPatch(path, STRAW)),
    drawWire(createEllipse(0, 0, 28, 60), 1.1),
    drawWire(createEllipse(0, 0, 65), 5, GOLD),
    drawBand('M-66 -12Q0 34 66 12', 7, GOLD),
  ]);
}

export const REGALIA = {
  court_tablet: { draw: drawCourtTablet, hold: 'both', angle: -17 },
  seal: { draw: drawSeal, hold: 'cradle' },
  whisk: { draw: drawWhisk, angle: -8 },
  scepter: { draw: drawScepter, angle: -12 },
  compass: { draw: drawCompass, hold: 'cradle' },
  globe: { draw: drawGlobe, hold: 'cradle' },
};
