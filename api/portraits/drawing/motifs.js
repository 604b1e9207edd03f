/** Ornaments shared by headdresses, garments, backgrounds and frames. Each is centred on the origin. */
import { GOLD, PALE_GOLD, RED, WHITE, darken, lighten } from './colors.js';
import {
  createArc,
  createEllipse,
  createRibbon,
  createScallops,
  createSeries,
  createSpiral,
  createZigzag,
  mirrorPath,
  resamplePath,
} from './geometry.js';
import {
  drawBand,
  drawBead,
  drawBeads,
  drawDot,
  drawLine,
  drawPatch,
  drawShape,
  drawWire,
  placeAt,
  repeatAlong,
  repeatAround,
} from './nodes.js';

/** A pointed oval from the origin to (0, -length). */
export function createLeaf(length, width) {
  return mirrorPath(`M0 0C${width * 0.7} ${-length * 0.2} ${width * 0.6} ${-length * 0.65} 0 ${-length}`);
}

export function createStar(radius, pointCount = 5, innerRatio = 0.42) {
  return createSeries(pointCount * 2, index => {
    const distance = index % 2 ? radius * innerRatio : radius;
    const radians = (index * Math.PI) / pointCount;
    return [distance * Math.sin(radians), -distance * Math.cos(radians)];
  });
}

export function drawLeaf(length, width, color) {
  return [drawShape(createLeaf(length, width), color), drawLine(`M0 -2L0 ${-length * 0.8}`, 1.1)];
}

export function drawBlossom(radius, color, centerColor = GOLD, petalCount = 5) {
  const petals = createScallops(createEllipse(0, 0, radius * 0.58), petalCount, (radius * 2.3) / petalCount);
  return [drawShape(petals, color), drawDot(0, 0, radius * 0.26, centerColor)];
}

export function drawPeony(radius, color) {
  return [
    drawShape(createScallops(createEllipse(0, 0, radius * 0.8), 8, radius * 0.24), darken(color, 0.1)),
    placeAt(0, 0, drawShape(createScallops(createEllipse(0, 0, radius * 0.54), 6, radius * 0.22), color), {
      angle: 20,
    }),
    drawBlossom(radius * 0.44, lighten(color, 0.4)),
  ];
}

export function drawLotusFlower(size, color) {
  const petal = drawShape(createLeaf(size, size * 0.5), color, lighten(color, 0.75));
  return [-78, 78, -50, 50, -24, 24, 0].map(angle => placeAt(0, 0, petal, { angle }));
}

export function drawJewel(x, y, radius, color = RED) {
  return [
    drawBead(x, y, radius, GOLD),
    drawBead(x, y, radius * 0.64, color),
    drawDot(x - radius * 0.2, y - radius * 0.22, radius * 0.17, WHITE),
  ];
}

/** A string of pearls that hangs from (x, y) and ends in a drop of `color`. */
export function drawPendant(x, y, length, color = RED) {
  return [
    drawWire(`M${x} ${y}L${x} ${y + length}`, 1.3, GOLD),
    drawBeads(`M${x} ${y + 8}L${x} ${y + length - 6}`, Math.max(2, Math.round(length / 12)), 3.4, WHITE),
    placeAt(x, y + length + 15, drawShape(createLeaf(17, 11), color)),
  ];
}

export function drawFeather(path, width, color) {
  return [
    drawBand(path, [width * 0.2, width * 0.8, width, width * 0.85, 0], color),
    repeatAlong(
      resamplePath(path, 12).slice(2, -2),
      7,
      drawLine(`M7 ${-width * 0.36}L0 0L7 ${width * 0.36}`, 1.1),
    ),
    drawLine(path, 1.6),
  ];
}

export function drawRoundel(radius, color, accentColor = color) {
  return [
    drawWire(createScallops(createEllipse(0, 0, radius * 0.9), 12, radius * 0.12), 1.7, color),
    repeatAround(6, placeAt(0, -radius * 0.22, drawPatch(createLeaf(radius * 0.58, radius * 0.34), color))),
    placeAt(0, 0, repeatAround(6, drawDot(0, -radius * 0.7, radius * 0.07, accentColor)), { angle: 30 }),
    drawDot(0, 0, radius * 0.13, accentColor),
  ];
}

export function drawCloudScroll(size, color) {
  const scroll = [
    drawLine(createSpiral(-9, 0, 10, 1.3, 80), 2.4, color),
    drawLine(createSpiral(8, -5, 12, -1.3, 90), 2.4, color),
    drawLine('M-10 10Q8 16 18 8Q26 3 36 8', 2.4, color),
  ];
  return placeAt(0, 0, scroll, { scale: size / 24 });
}

/** A coiled dragon about 100 units in radius. */
export function drawDragon(color, accentColor) {
  const spine = 'M4 -44C-60 -78 -98 -6 -46 8C-10 16 40 -14 62 18C84 60 16 84 -24 66C-44 58 -60 62 -72 46';
  const leg = [
    drawBand('M0 0Q18 -4 22 -24', [13, 7], color),
    [-50, -5, 40, 85].map(angle => placeAt(22, -23, drawShape(createLeaf(17, 7), color), { angle })),
  ];
  return [
    drawPatch(createZigzag(createRibbon(spine, [18, 24, 22, 16, 2]), 56, 7), accentColor),
    placeAt(-62, -44, leg, { angle: -80 }),
    placeAt(-48, 10, leg, { angle: -100 }),
    placeAt(58, 8, leg, { angle: 0 }),
    placeAt(44, 62, leg, { angle: 70 }),
    drawBand(spine, [18, 24, 22, 16, 2], color),
    repeatAlong(resamplePath(spine, 30).slice(0, -5), 26, drawLine(createArc(0, 0, 5, 7, -90, 90), 1.3)),
    [-40, -70, -100, -130].map(angle =>
      placeAt(6, -48, drawShape(createLeaf(32, 11), accentColor), { angle }),
    ),
    drawBand('M14 -58Q8 -78 -12 -88', [6, 1], color),
    drawBand('M22 -58Q22 -78 8 -94', [6, 1], color),
    drawShape('M-2 -52Q10 -68 28 -58L46 -56Q56 -64 58 -50L32 -43L50 -32Q24 -24 2 -34Q-6 -42 -2 -52', color),
    drawBead(22, -52, 3.6, WHITE),
    drawLine('M54 -54Q74 -70 82 -50', 1.8, color),
    drawBead(76, -30, 8, accentColor),
  ];
}

/** A crane in flight, about 60 units in radius. */
export function drawCrane(color = WHITE) {
  const wing = createScallops('M-52 -44Q-30 -8 -8 8', 6, -5);
  return [
    drawWire('M-14 14L-58 38', 1.8, darken(color, 0.5)),
    drawShape([...wing, [10, 2], [0, -26]], color),
    drawShape('M-30 20Q-6 -6 18 0Q30 -4 38 -20Q44 -26 49 -20L64 -17L46 -14Q38 10 16 15Q-6 24 -30 20', color),
    drawShape([...createScallops('M30 56Q2 42 -8 14', 6, 5), [14, 8], [26, 28]], color),
    drawDot(43, -22, 3.2, RED),
  ];
}

/** A phoenix facing the viewer with spread wings, about 60 units in radius. */
export function drawPhoenix(accentColor) {
  const plume = [drawShape(createLeaf(66, 17), GOLD), drawDot(0, -42, 4, accentColor)];
  return [
    [-88, 88, -66, 66, -44, 44, -22, 22, 0].map(angle => placeAt(0, 10, plume, { angle })),
    drawShape(mirrorPath('M0 -26Q8 -26 6 -14Q18 4 0 24'), PALE_GOLD),
    drawJewel(0, 4, 8, accentColor),
  ];
}
