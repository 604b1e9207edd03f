import {
  BLUE,
  BRONZE,
  CRIMSON,
  GOLD,
  GREEN,
  IVORY,
  JADE,
  RED,
  STRAW,
  WHITE,
  WOOD,
  darken,
  lighten,
} from '../drawing/colors.js';
import { createRectangle, createSeries, mirrorPath } from '../drawing/geometry.js';
import { createLeaf, drawLeaf, drawRoundel } from '../drawing/motifs.js';
import {
  drawBand,
  drawDot,
  drawPatch,
  drawShape,
  drawWire,
  placeAt,
  repeatAround,
} from '../drawing/nodes.js';
import { drawBlock } from './masonry.js';

function drawBookshelves({ near, far }, random, { isEastAsian }) {
  const colors = [near, far, CRIMSON, IVORY, STRAW];
  const drawStack = y =>
    createSeries(4, index => [
      drawBlock(14 + random.getNumber(0, 12), y - 19 - index * 19, 92, 19, random.pickItem(colors)),
    ]);
  const drawSpines = y =>
    createSeries(6, index => {
      const height = random.getNumber(76, 108);
      return [
        drawBlock(4 + index * 21, y - height, 21, height, random.pickItem(colors)),
        drawWire(`M${7 + index * 21} ${y - height + 16}L${22 + index * 21} ${y - height + 16}`, 2.4, GOLD),
      ];
    });
  const vase = [
    [-34, 4, 40].map(angle => placeAt(0, -84, drawLeaf(96, 20, GREEN), { angle })),
    drawShape(mirrorPath('M0 -96L16 -96Q6 -78 14 -68C48 -50 34 -12 20 0L0 0'), isEastAsian ? JADE : IVORY),
    placeAt(0, -36, drawRoundel(17, BLUE)),
  ];
  return [
    drawBlock(-10, 110, 146, 870, darken(far, 0.25), darken(near, 0.2)),
    [250, 400, 550, 700].map(y => [
      isEastAsian ? drawStack(y) : drawSpines(y),
      drawBlock(-10, y, 150, 12, WOOD),
    ]),
    drawBlock(134, 104, 13, 876, WOOD),
    drawBlock(-10, 98, 166, 14, WOOD),
    placeAt(690, 540, vase),
    drawBlock(610, 540, 170, 15, WOOD),
    drawBlock(726, 555, 14, 420, WOOD),
  ];
}

/** A hanging scroll on one side, and a lattice screen and a candle on the other. */
function drawScrollAndLattice({ near, far }) {
  const lattice = createSeries(8, row =>
    createSeries(2, column =>
      placeAt(column * 60 + 676, row * 60 + 110, [
        drawWire(createRectangle(-16, -16, 32, 32), 3.4, WOOD),
        repeatAround(4, drawWire('M0 -16L0 -30', 3.4, WOOD)),
      ]),
    ),
  );
  return [
    drawWire('M36 90L80 50L124 90', 1.6, WOOD),
    drawBlock(24, 90, 112, 400, far),
    drawBlock(36, 130, 88, 310, WHITE, IVORY),
    drawPatch('M38 380Q54 240 72 280Q88 170 104 260Q114 250 122 330L122 420L38 420', near, IVORY),
    drawDot(58, 176, 10, RED),
    [90, 490].map(y => drawBand(`M14 ${y}L146 ${y}`, 10, WOOD)),
    drawBlock(640, 74, 140, 900, WOOD),
    drawBlock(648, 82, 132, 476, lighten(far, 0.7)),
    lattice,
    drawBlock(-10, 640, 190, 340, darken(WOOD, 0.2)),
    drawBlock(62, 574, 16, 56, WHITE),
    drawBlock(46, 628, 48, 12, BRONZE),
    placeAt(70, 572, drawShape(createLeaf(32, 15), GOLD, RED)),
  ];
}

export function drawStudy(scenery, random, subject) {
  const hasScroll = subject.isEastAsian && random.getBoolean(0.55);
  return hasScroll ? drawScrollAndLattice(scenery) : drawBookshelves(scenery, random, subject);
}
