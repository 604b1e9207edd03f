/** Accessories of the vocabulary, and the marks that signatures add. All are in head units. */
import { BLACK, GOLD, JADE, RED, STEEL, WHITE, WOOD, darken } from '../drawing/colors.js';
import { createEllipse, createRibbon, mirrorPath } from '../drawing/geometry.js';
import { createLeaf } from '../drawing/motifs.js';
import {
  assignRole,
  drawBand,
  drawBead,
  drawDot,
  drawLine,
  drawPatch,
  drawShade,
  drawShape,
  drawStrands,
  drawWire,
  placeAt,
} from '../drawing/nodes.js';
import { placeAtEyes } from './features.js';
import { getCenterX, getMouthY } from './head.js';

function drawGlasses(subject) {
  const centerX = getCenterX(subject);
  const lens = createEllipse(0, 1, 28, 25);
  const frameColor = '#3a2a22';
  return [
    placeAtEyes(subject, () => [drawShade(lens, 0.14, '#ffffff'), drawWire(lens, 3, frameColor)]),
    drawWire(`M${centerX - 13} -3Q${centerX - 1} -11 ${centerX + 10} -3`, 3, frameColor),
    drawWire(`M${centerX - subject.face.eyeSpacing - 29} -3L-86 -7`, 3, frameColor),
  ];
}

function drawEyepatch(subject) {
  const x = getCenterX(subject) - subject.face.eyeSpacing;
  return [drawBand(`M-86 12Q${x} -6 70 -60`, 5, BLACK), drawShape(createEllipse(x - 1, 1, 25, 20), BLACK)];
}

function drawEarrings({ face, pose, isEastAsian }) {
  const earring = [
    drawWire(createEllipse(0, 7, 6, 9), 2.6, GOLD),
    drawBead(0, 20, 4.5, WHITE),
    drawBead(0, 32, 7, isEastAsian ? JADE : GOLD),
  ];
  return [
    placeAt(-face.cheekWidth - 3, 40, earring),
    placeAt(face.cheekWidth + 2 - 5 * pose.turn, 42, earring, { scale: 0.9 }),
  ];
}

export const ACCESSORIES = { glasses: drawGlasses, eyepatch: drawEyepatch, earrings: drawEarrings };

function drawHuadian(subject) {
  const petals = [-62, 0, 62, 180].map(angle =>
    placeAt(0, 0, drawPatch(createLeaf(angle === 0 ? 15 : 10, 7), RED), { angle }),
  );
  return assignRole('rouge', placeAt(getCenterX(subject), -42, petals));
}

function drawCrescent(subject) {
  return assignRole(
    'highlight',
    placeAt(getCenterX(subject), -42, drawPatch('M4 -12C-14 -10 -14 12 6 11C-5 7 -6 -6 4 -12', WHITE)),
  );
}

function drawKohl(subject) {
  const eyeliner = drawPatch(createRibbon('M12 -4Q24 2 40 -2', [3, 4.5, 1.5]), BLACK);
  return placeAtEyes(subject, () => [
    drawShade('M-16 -4Q2 -24 30 -6Q4 -13 -16 -4', 0.55, '#2f8a86'),
    assignRole('pupil', eyeliner),
  ]);
}

function drawFalseBeard(subject) {
  const beard = [
    drawShape(mirrorPath('M0 -6L13 -6L19 66L0 68'), '#27406e'),
    drawStrands('M-13 4L13 4', 'M-18 60L18 60', 7, 2.6, GOLD),
  ];
  return placeAt(getCenterX(subject) * 0.85, subject.face.chinY, beard);
}

function drawMole(subject) {
  return drawLine(
    createEllipse(getCenterX(subject) - 12, subject.face.chinY - 22, 1.6),
    3,
    darken(subject.colors.skin, 0.6),
  );
}

function drawUrna(subject) {
  return assignRole('rouge', drawDot(getCenterX(subject), -32, 4.4, RED));
}

function drawCigar(subject) {
  const cigar = [
    drawBand('M0 0L72 20', [9, 13, 12], WOOD),
    drawBand('M70 19.5L79 22', 12, STEEL),
    drawLine('M82 12C66 -14 104 -26 90 -62', 3, WHITE),
  ];
  return placeAt(getCenterX(subject) + 12, getMouthY(subject) + 1, cigar);
}

export const MARKS = {
  urna: drawUrna,
  cigar: drawCigar,
  huadian: drawHuadian,
  crescent: drawCrescent,
  kohl: drawKohl,
  false_beard: drawFalseBeard,
  mole: drawMole,
};
