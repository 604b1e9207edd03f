import {
  BLACK,
  CHARCOAL,
  CRIMSON,
  GOLD,
  INDIGO,
  IVORY,
  RED,
  STRAW,
  WHITE,
  WOOD,
  darken,
  lighten,
} from '../drawing/colors.js';
import { createRectangle, createSeries, mirrorPath } from '../drawing/geometry.js';
import { drawBlossom, drawFeather } from '../drawing/motifs.js';
import { drawBand, drawLine, drawPair, drawShape, drawStrands, drawWire, placeAt } from '../drawing/nodes.js';

function drawScroll({ colors, isEastAsian }) {
  return [
    drawBand('M0 -176L0 96', 17, WOOD),
    drawShape('M10 -154Q50 -160 74 -146L70 -52Q44 -66 10 -58', WHITE),
    isEastAsian
      ? drawStrands('M34 -142L33 -80', 'M60 -138L58 -90', 3, 2.6, CHARCOAL)
      : drawStrands('M28 -140L64 -136', 'M28 -78L60 -74', 6, 2, CHARCOAL),
    drawShape(createRectangle(-21, -160, 42, 238), WHITE, IVORY),
    [-160, 62].map(y => drawShape(createRectangle(-21, y, 42, 16), colors.accent)),
    drawBand('M-22 -96L22 -92', 6, RED),
  ];
}

function drawBambooSlips() {
  const drawSlip = index => [
    drawShape(
      createRectangle(index * 16 - 12, -166 + (index % 2) * 2, 16, 200),
      index % 2 ? STRAW : darken(STRAW, 0.08),
    ),
    createSeries(5, row =>
      drawLine(
        `M${index * 16 - 8} ${-122 + row * 17}L${index * 16} ${-119 + row * 17 + ((index + row) % 3) * 2}`,
        3,
        CHARCOAL,
      ),
    ),
  ];
  return [
    createSeries(7, drawSlip),
    [-142, -24].map(y => drawWire(`M-12 ${y}L100 ${y}`, 3, CRIMSON)),
    drawShape(createRectangle(-30, -170, 30, 208), darken(STRAW, 0.16)),
    drawStrands('M-21 -168L-21 36', 'M-10 -168L-10 36', 2),
  ];
}

function drawBook({ isEastAsian, random }) {
  const cover = createRectangle(-14, -150, 124, 172);
  const pages = drawShape(createRectangle(-8, -144, 126, 172), WHITE);
  if (isEastAsian) {
    return [
      pages,
      drawShape(cover, random.pickItem([INDIGO, '#35566e', '#b08a4c'])),
      drawShape(createRectangle(70, -138, 26, 96), WHITE),
      createSeries(4, index => [
        drawLine(`M76 ${-126 + index * 21}L90 ${-122 + index * 21}`, 3.4, BLACK),
        drawWire(`M-14 ${-130 + index * 44}L2 ${-130 + index * 44}`, 2, WHITE),
      ]),
      drawWire('M2 -150L2 22', 2, WHITE),
    ];
  }
  return [
    pages,
    drawShape(cover, random.pickItem([CRIMSON, WOOD, '#2f5448'])),
    drawWire(createRectangle(4, -138, 94, 148), 2.4, GOLD),
    placeAt(51, -76, drawBlossom(24, GOLD, CRIMSON, 8)),
  ];
}

function drawBrush() {
  return [
    drawBand('M0 -130L0 80', 11, STRAW),
    drawBand('M0 -140L0 -120', 15, BLACK),
    drawShape(mirrorPath('M0 -138L7 -138Q17 -160 0 -198'), BLACK, WHITE),
    drawBand('M0 72L0 86', 13, BLACK),
  ];
}

function drawQuill() {
  return [drawBand('M0 -70L2 78', [6, 7, 1], IVORY), drawFeather('M0 -50Q-4 -150 -34 -226', 44, WHITE)];
}

/** A column of brush marks that suggests writing without forming characters. */
function drawScript(random, x, top, markCount) {
  return createSeries(markCount, row => {
    const strokes = [
      `M-4 0L4 ${random.getNumber(-2, 1)}`,
      `M${random.getNumber(-2, 2)} -4L${random.getNumber(-4, 4)} 8`,
      'M-4 6L5 5',
    ];
    return placeAt(
      x,
      top + row * 18,
      strokes.map(path => drawLine(path, 1.8, CHARCOAL)),
    );
  });
}

function drawUnrolledScroll({ colors, random, isEastAsian }, halfWidth) {
  const createSheet = (top, bottom) =>
    mirrorPath(
      `M0 ${top + 8}Q${halfWidth / 2} ${top + 8} ${halfWidth} ${top}L${halfWidth} ${bottom}Q${halfWidth / 2} ${bottom + 8} 0 ${bottom + 8}`,
    );
  const textX = halfWidth - 56;
  return [
    drawShape(createSheet(-78, 70), isEastAsian ? colors.accent : IVORY),
    drawShape(createSheet(-66, 58), WHITE, IVORY),
    isEastAsian
      ? createSeries(7, (_, ratio) =>
          drawScript(random, textX * (2 * ratio - 1), -42, Math.round(random.getNumber(3, 5))),
        )
      : drawStrands(`M${-textX} -40Q0 -34 ${textX} -40`, `M${-textX} 40Q0 46 ${textX} 40`, 7, 2.2, CHARCOAL),
    drawPair([
      drawBand(`M${halfWidth} -98L${halfWidth} 90`, 13, WOOD),
      drawBand(`M${halfWidth} -82L${halfWidth} 74`, 27, IVORY),
    ]),
  ];
}

function drawUnrolledSlips({ random }, halfWidth) {
  const slipCount = Math.round(halfWidth / 8);
  const slips = createSeries(slipCount + 1, (index, ratio) =>
    placeAt(halfWidth * (2 * ratio - 1), 12 * Math.sin(ratio * Math.PI), [
      drawShape(createRectangle(-8, -82, 16, 156), index % 2 ? STRAW : lighten(STRAW, 0.15)),
      drawScript(random, 0, -42, 5),
    ]),
  );
  return [
    slips,
    [-62, 56].map(y => drawWire(`M${-halfWidth - 8} ${y}Q0 ${y + 24} ${halfWidth + 8} ${y}`, 2.6, CRIMSON)),
  ];
}

export const DOCUMENTS = {
  scroll: { draw: drawScroll, drawUnrolled: drawUnrolledScroll, angle: -14 },
  bamboo_slips: { draw: drawBambooSlips, drawUnrolled: drawUnrolledSlips, angle: -12 },
  book: { draw: drawBook, angle: -12 },
  brush: { draw: drawBrush, angle: -10 },
  quill: { draw: drawQuill, angle: -8 },
};
