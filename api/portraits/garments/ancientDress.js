import { BLACK, BLUE, GOLD, IVORY, RED, TEAL, WHITE, darken, lighten } from '../drawing/colors.js';
import { createArc, createRectangle, createSeries, mirrorPath } from '../drawing/geometry.js';
import { createLeaf, drawJewel } from '../drawing/motifs.js';
import {
  drawBand,
  drawBead,
  drawBeads,
  drawFold,
  drawPair,
  drawShape,
  drawStrands,
  drawWire,
  placeAt,
  repeatAlong,
} from '../drawing/nodes.js';
import { SQUARE_TORSO, drawBareTorso, drawNeck, drawTorso, drawTrim } from './parts.js';

const MANTLE =
  'M64 140C100 166 160 172 200 194C250 224 264 360 286 600L-168 600L-165 426C-60 400 50 300 64 140';
const MANTLE_EDGE = 'M72 144C58 302 -56 400 -162 430';

function drawMantle(color) {
  return [
    drawShape(MANTLE, lighten(color, 0.05), darken(color, 0.12)),
    createSeries(5, index =>
      drawFold(
        `M${104 + index * 22} ${176 + index * 10}C${92 + index * 30} ${320 + index * 30} ${-30 + index * 34} ${430 + index * 34} ${-156 + index * 30} ${474 + index * 32}`,
        18,
      ),
    ),
  ];
}

function drawTunic(subject, color) {
  return [
    drawTorso(subject, { color }),
    drawNeck(subject, 214, 62),
    drawBand('M-62 144C-52 236 52 236 62 144', 9, darken(color, 0.1)),
    ['M-92 190Q-60 290 10 280', 'M-122 210Q-100 330 -30 350'].map(path => drawFold(path)),
  ];
}

function drawHimation(subject) {
  const { robe, trim } = subject.colors;
  return [
    drawTunic(subject, subject.color === 'white' ? '#dccfb2' : WHITE),
    drawMantle(robe),
    drawTrim(MANTLE_EDGE, 26, trim, 21, 1),
  ];
}

function drawToga(subject) {
  const isWhite = subject.color === 'white';
  return [
    drawTunic(subject, WHITE),
    drawBand('M-104 172Q-112 300 -104 420', 20, '#74305a'),
    drawMantle(subject.colors.robe),
    drawTrim(MANTLE_EDGE, 30, isWhite ? '#74305a' : GOLD, isWhite ? 0 : 20, 2),
  ];
}

function drawEgyptianCollar(subject) {
  const createRow = radius => createArc(0, 150, radius, radius * 0.92, 8, 172);
  return [
    drawBareTorso(subject),
    drawShape(mirrorPath('M0 250L150 250L166 340L164 600L0 600'), subject.colors.robe),
    drawStrands('M-140 330L-150 600', 'M140 330L150 600', 13, 1.5),
    repeatAlong(createRow(158), 25, drawShape(createLeaf(28, 17), GOLD)),
    [
      [148, BLUE],
      [126, GOLD],
      [106, RED],
      [86, TEAL],
      [66, GOLD],
    ].map(([radius, color]) => [
      drawBand(createRow(radius), 22, color),
      repeatAlong(createRow(radius), Math.round(radius / 4.5), drawWire('M0 -9L0 9', 1.2)),
    ]),
  ];
}

function drawFringedRobe(subject) {
  const { robe, trim } = subject.colors;
  return [
    drawTorso(subject, { patterns: ['florets', 'roundels'], strength: 0.6 }),
    drawNeck(subject, 196),
    drawTrim('M-56 136C-56 222 56 222 56 136', 20, GOLD, 9, 3),
    drawMantle(darken(robe, 0.15)),
    repeatAlong(MANTLE_EDGE, 42, drawBand('M0 0L6 -42', 7, GOLD)),
    drawTrim(MANTLE_EDGE, 24, trim, 18, 0),
  ];
}

function drawJeweledRobe(subject) {
  const collar = createArc(0, 150, 108, 96, 8, 172);
  return [
    drawTorso(subject, { patterns: ['roundels', 'lozenges'], strength: 0.6 }),
    drawBand('M0 240L0 600', 76, GOLD),
    createSeries(5, index => drawJewel(0, 320 + index * 56, 19, index % 2 ? TEAL : RED)),
    drawPair(drawBeads('M30 290L30 590', 22, 4.4, WHITE)),
    drawNeck(subject, 226, 70),
    drawBand(collar, 76, GOLD),
    repeatAlong(collar, 9, index => drawJewel(0, 0, 17, index % 2 ? TEAL : RED)).slice(1, -1),
    [138, 78].map(radius =>
      drawBeads(createArc(0, 150, radius, radius - 12, 12, 168), Math.round(radius / 4.6), 4.6, WHITE),
    ),
  ];
}

function drawAndeanTunic(subject) {
  const colors = [RED, GOLD, BLACK, IVORY, TEAL];
  const drawTocapu = (column, row) =>
    placeAt(column * 46 - 138, 330 + row * 46, [
      drawShape(createRectangle(-23, -23, 46, 46), colors[(column + row * 2) % 5]),
      drawShape(
        (column + row) % 2 ? 'M0 -16L16 0L0 16L-16 0' : 'M-14 14L-14 4L-4 4L-4 -6L6 -6L6 -15L15 -15L15 14',
        colors[(column + row * 2 + 2) % 5],
      ),
    ]);
  return [
    drawTorso(subject, { outline: SQUARE_TORSO }),
    createSeries(3, row => createSeries(7, column => drawTocapu(column, row))),
    drawShape(
      mirrorPath('M0 140L60 140L130 172L130 200L96 200L96 232L62 232L62 262L28 262L28 290L0 290'),
      subject.colors.trim,
    ),
    drawNeck(subject, 210),
    drawBead(0, 246, 27, GOLD),
    drawBead(0, 246, 15, GOLD),
  ];
}

export const ANCIENT_DRESS = {
  egyptian_collar: { sleeve: 'bare', draw: drawEgyptianCollar },
  fringed_robe: { sleeve: 'narrow', draw: drawFringedRobe },
  himation: { sleeve: 'bare', draw: drawHimation },
  toga: { sleeve: 'bare', draw: drawToga },
  jeweled_robe: { sleeve: 'narrow', draw: drawJeweledRobe },
  andean_tunic: { sleeve: 'bare', draw: drawAndeanTunic },
};
