import {
  GOLD,
  IVORY,
  PALE_GOLD,
  RED,
  TEAL,
  WHITE,
  darken,
  getLuminance,
  lighten,
} from '../drawing/colors.js';
import { createScallops, createSeries } from '../drawing/geometry.js';
import { drawBlossom, drawJewel, drawRoundel } from '../drawing/motifs.js';
import {
  assignRole,
  drawBand,
  drawBeads,
  drawFold,
  drawPair,
  drawShape,
  drawStrands,
  placeAt,
} from '../drawing/nodes.js';
import { drawSash } from './hanRobes.js';
import {
  FLORAL_PATTERNS,
  RICH_PATTERNS,
  createFrontPanel,
  drawCollarTrim,
  drawCrossCollar,
  fitToShoulders,
  drawNeck,
  drawOpenFront,
  drawTorso,
  drawTrim,
} from './parts.js';

function drawQuju(subject) {
  return [
    drawTorso(subject, { patterns: ['clouds', 'lozenges', 'sprigs'], strength: 0.45 }),
    drawTrim('M166 420Q40 520 -120 600', 34, subject.colors.trim, 14, 2),
    drawCrossCollar(subject, { width: 40, isDecorated: true }),
    drawSash(440, subject.colors.accent),
  ];
}

function drawNecklace() {
  return [drawBeads('M-46 152C-40 226 40 226 46 152', 15, 4.6, WHITE), drawJewel(0, 218, 11)];
}

function drawBodice(subject, color) {
  return [
    drawShape(createFrontPanel(72), color),
    drawNeck(subject, 300, 84),
    drawShape('M-84 272Q0 258 84 272L84 600L-84 600', color, darken(color, 0.1)),
    drawStrands('M-46 310L-56 600', 'M46 310L56 600', 5, 1.5),
    drawTrim('M-84 280Q0 266 84 280', 28, subject.colors.accent, 9, 0),
  ];
}

function drawRuqun(subject) {
  const stoleColor = lighten(subject.colors.trim, 0.35);
  return [
    drawTorso(subject, { patterns: FLORAL_PATTERNS, strength: 0.55 }),
    drawBodice(subject, getLuminance(subject.colors.robe) > 0.6 ? '#c8503a' : IVORY),
    drawPair(drawBand('M2 290Q26 380 12 520', [8, 16, 10], subject.colors.accent)),
    drawNecklace(),
    drawPair([
      drawCollarTrim('M64 136C100 200 84 320 80 600', 28, subject.colors.trim, 18, 3),
      drawShape(
        'M170 188L200 210C176 300 180 440 224 600L170 600C130 440 132 290 170 188',
        stoleColor,
        lighten(stoleColor, 0.3),
      ),
      drawFold('M184 206C152 300 156 440 196 590', 8),
    ]),
  ];
}

function drawBeizi(subject) {
  return [
    drawTorso(subject, { patterns: FLORAL_PATTERNS }),
    drawShape(createFrontPanel(46), IVORY),
    drawNeck(subject, 262, 56),
    drawShape('M-60 240Q0 234 60 240L50 600L-50 600', lighten(subject.colors.accent, 0.45)),
    drawOpenFront(44, 30, subject.colors.trim, 20, 2),
  ];
}

function drawEmpressRobe(subject) {
  const capelet = [
    ...createScallops('M196 204C190 330 -190 330 -196 204', 7, 24),
    [-130, 168],
    [-58, 132],
    [58, 132],
    [130, 168],
  ];
  return [
    drawTorso(subject, { patterns: RICH_PATTERNS, strength: 0.7 }),
    drawPair([
      drawTrim('M70 260L52 600', 44, subject.colors.trim),
      createSeries(5, index => placeAt(65 - index * 3, 356 + index * 54, drawBlossom(13, GOLD, RED))),
    ]),
    drawShape(capelet, GOLD),
    placeAt(0, 11, drawShape(capelet, subject.colors.trim), { scale: 0.93 }),
    assignRole(
      'pattern',
      [
        [-138, 230],
        [-76, 266],
        [0, 282],
        [76, 266],
        [138, 230],
      ].map(([x, y]) => placeAt(x, y, drawRoundel(23, PALE_GOLD))),
    ),
    drawNeck(subject, 226, 54),
    fitToShoulders(drawTrim('M-55 112C-88 268 88 268 55 112', 20, RED)),
    drawBeads('M-60 136C-76 260 76 260 60 136', 19, 4.6, WHITE),
    drawJewel(0, 232, 15, TEAL),
  ];
}

export const WOMENS_ROBES = {
  quju: { sleeve: 'wide', draw: drawQuju },
  ruqun: { sleeve: 'wide', draw: drawRuqun },
  beizi: { sleeve: 'wide', draw: drawBeizi },
  empress_robe: { sleeve: 'wide', draw: drawEmpressRobe },
};
