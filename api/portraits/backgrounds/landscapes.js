/** Natural backgrounds, in canvas pixels. Each function takes the scenery colours and a random generator. */
import { STRAW, WHITE, WOOD, darken, lighten, mixColors } from '../drawing/colors.js';
import {
  createArc,
  createEllipse,
  createScallops,
  createSeries,
  createSpiral,
  createSpline,
  joinPaths,
} from '../drawing/geometry.js';
import { createStar, drawCrane } from '../drawing/motifs.js';
import {
  assignRole,
  drawBand,
  drawDot,
  drawLine,
  drawPatch,
  drawShape,
  drawWire,
  placeAt,
} from '../drawing/nodes.js';

export function drawCloud(x, y, scale, { cloud, sky }) {
  const outline = joinPaths(
    'M-70 22C-104 22 -104 -18 -72 -18C-76 -52 -30 -62 -16 -38C0 -66 52 -52 46 -18C70 -26 84 -6 76 6',
    'M76 6Q110 14 150 4C120 36 70 26 40 30C10 46 -20 40 -30 30Q-52 38 -70 22',
  );
  const curls = [
    createSpiral(-44, -8, 20, 1.3, 100),
    createSpiral(14, -12, 24, -1.3, 80),
    'M30 18Q70 16 112 17',
  ];
  const nodes = [
    drawShape(outline, cloud, mixColors(cloud, sky, 0.45)),
    curls.map(path => drawLine(path, 2)),
  ];
  return assignRole('cloud', placeAt(x, y, nodes, { scaleX: scale, scaleY: Math.abs(scale) * 0.9 }));
}

function drawPeak(x, top, halfWidth, color, footColor, random) {
  const height = 330;
  const jitter = () => random.getNumber(-0.07, 0.07);
  const profile = [
    [-1.25, 1],
    [-0.9, 0.6],
    [-0.7, 0.36],
    [-0.46, 0.3],
    [-0.24, 0.05],
    [0.04, 0],
    [0.3, 0.17],
    [0.52, 0.22],
    [0.74, 0.52],
    [1.25, 1],
  ];
  const side = random.pickItem([-1, 1]);
  const knots = profile.map(([u, v]) => [
    x + side * (u + jitter()) * halfWidth,
    top + (v + jitter() * 0.4) * height,
  ]);
  const ridges = [3, 5, 7].map(index => {
    const [ridgeX, ridgeY] = knots[index];
    const lean = side * (index < 5 ? 20 : -22);
    return drawLine(
      createSpline([
        [ridgeX, ridgeY + 4],
        [ridgeX + lean * 0.7, ridgeY + 44],
        [ridgeX + lean * 0.5, ridgeY + 84],
        [ridgeX + lean * 1.5, ridgeY + 140],
      ]),
      1.8,
    );
  });
  const moss = [2, 4, 6].map(index =>
    [-7, 0, 8].map(offset =>
      drawDot(knots[index][0] + offset, knots[index][1] + Math.abs(offset) * 0.6, 3.2, darken(color, 0.35)),
    ),
  );
  return [
    drawShape([[knots[0][0], 980], ...createSpline(knots), [knots.at(-1)[0], 980]], color, footColor),
    ridges,
    moss,
  ];
}

/** Ranges of peaks on both sides of the figure; the highest summit is near `top`. */
export function drawRanges({ far, near, horizon }, random, top = 330, rangeCount = 3) {
  const colors = [mixColors(far, near, 0.1), mixColors(far, near, 0.5), near];
  return createSeries(rangeCount, index =>
    [
      [110 - index * 50, 0],
      [660 + index * 44, 70],
    ].map(([x, drop]) =>
      drawPeak(
        x + random.getNumber(-34, 34),
        top + drop + index * 98 + random.getNumber(-24, 24),
        random.getNumber(104, 140),
        colors[index],
        mixColors(horizon, STRAW, index * 0.22),
        random,
      ),
    ),
  );
}

export function drawHill(y, amplitude, color, footColor, random) {
  const phase = random.getNumber(0, 6);
  const crest = createSpline(
    createSeries(6, (index, ratio) => [-20 + 808 * ratio, y + Math.sin(phase + index * 1.9) * amplitude]),
  );
  return drawShape([...crest, [788, 980], [-20, 980]], color, footColor);
}

export function drawBirds({ near }, random) {
  const bird = drawLine('M-15 -6Q-6 -8 0 2Q6 -9 16 -9', 3, darken(near, 0.2));
  const [x, y] = [random.getNumber(600, 640), random.getNumber(90, 170)];
  return createSeries(4, index =>
    placeAt(x + index * 30, y + (index % 2) * 34 - index * 9, bird, { scale: 1 - index * 0.12 }),
  );
}

export function drawWater({ far, near, cloud }, random, y) {
  const ripples = createSeries(26, index =>
    placeAt(
      (index % 2 ? 30 : 620) + random.getNumber(-30, 130),
      y + 14 + index * 10,
      drawLine('M-44 0Q-22 -7 0 0Q22 7 44 0', 2.2, cloud),
    ),
  );
  return [drawShape(`M-10 ${y}L778 ${y}L778 980L-10 980`, lighten(far, 0.3), near), ripples];
}

function drawClouds(scenery, random) {
  const positions = [
    [650, 130, 0.8],
    [90, 250, -0.9],
    [690, 400, 1.05],
    [70, 520, -1.2],
    [700, 640, 1.3],
    [40, 730, -1.3],
  ];
  return positions.map(([x, y, scale]) =>
    drawCloud(x + random.getNumber(-24, 24), y + random.getNumber(-36, 36), scale, scenery),
  );
}

function drawMountains(scenery, random) {
  const sky = random.getBoolean(0.3)
    ? placeAt(668, 140, drawCrane(), { scaleX: -0.9, scaleY: 0.9 })
    : drawBirds(scenery, random);
  return [sky, drawRanges(scenery, random, random.getNumber(250, 340)), drawCloud(700, 560, 0.7, scenery)];
}

function drawMoonlitPeaks(scenery, random) {
  return [
    drawCloud(640, 210, 0.9, scenery),
    drawCloud(100, 340, -0.7, scenery),
    drawRanges(scenery, random, 420),
  ];
}

function drawBoat({ cloud }) {
  return [
    drawShape('M-4 -10L-2 -96Q36 -80 40 -14', cloud),
    [-70, -50, -30].map(y => drawLine(`M-2 ${y}L34 ${y + 4}`, 1.3)),
    drawShape('M-50 -14Q0 -2 56 -16Q40 8 0 8Q-36 8 -50 -14', WOOD),
  ];
}

function drawRiver(scenery, random) {
  return [
    drawBirds(scenery, random),
    drawRanges(scenery, random, 300, 2),
    drawWater(scenery, random, 520),
    placeAt(86, 556, drawBoat(scenery)),
    placeAt(690, 534, drawBoat(scenery), { scale: 0.5 }),
  ];
}

function drawWaves(scenery, random) {
  const { far, near, cloud } = scenery;
  const drawSwell = (x, y, color) => [
    drawShape([...createArc(x, y, 76, 64, 180, 360), [x + 76, y + 60], [x - 76, y + 60]], color),
    [62, 46, 30].map(radius => drawWire(createArc(x, y, radius, radius * 0.84, 185, 355), 2.4, cloud)),
  ];
  const crest = [
    drawShape(
      'M-110 130C-100 20 -40 -60 30 -50C70 -44 84 -10 66 10C50 -14 10 -8 10 30Q14 90 70 130',
      near,
      far,
    ),
    drawShape(
      [
        ...createScallops('M-64 0C-30 -76 90 -80 70 14', 9, 9),
        ...createScallops('M70 14C50 -40 -10 -44 -64 0', 7, 6),
      ],
      cloud,
    ),
  ];
  return [
    drawBirds(scenery, random),
    placeAt(70, 450, crest),
    placeAt(716, 490, crest, { scaleX: -0.8, scaleY: 0.8 }),
    createSeries(8, row =>
      (row % 2 ? [0, 140, 628, 768] : [-70, 70, 210, 558, 698, 838]).map(x =>
        drawSwell(x, 590 + row * 46, mixColors(far, near, row / 6)),
      ),
    ),
  ];
}

function drawSteppe(scenery, random, { isEastAsian, polity }) {
  const hasYurts = isEastAsian || polity === 'inner_asia';
  const { far, near, horizon } = scenery;
  const yurt = [
    drawShape('M-50 0L-50 -34Q-24 -58 0 -66Q24 -58 50 -34L50 0', WHITE),
    drawBand('M-50 -32L50 -32', 7, near),
    drawShape('M-10 0L-10 -26L10 -26L10 0', '#b5452c'),
  ];
  return [
    drawCloud(660, 190, 0.9, scenery),
    drawCloud(80, 300, -0.7, scenery),
    drawHill(480, 34, mixColors(far, horizon, 0.3), horizon, random),
    drawHill(550, 22, far, horizon, random),
    hasYurts && [placeAt(84, 572, yurt), placeAt(694, 566, yurt, { scale: 0.66 })],
    drawHill(650, 24, near, far, random),
  ];
}

export function drawDunes({ disc }, random, y = 500) {
  return ['#e2c08a', '#d2a066', '#b97f4c'].map((color, index) =>
    drawHill(y + index * 76, 34, mixColors(color, disc, 0.1), lighten(color, 0.4), random),
  );
}

function drawDesert(scenery, random) {
  const camel = [
    drawPatch(
      'M-26 -22Q-22 -50 -10 -38Q0 -54 12 -34Q24 -30 26 -52L40 -50L40 -44L33 -43Q32 -20 14 -16L14 12L10 12L6 -14L-16 -14L-20 12L-24 12',
      '#6a4430',
    ),
  ];
  return [
    drawBirds(scenery, random),
    drawDunes(scenery, random, 480),
    placeAt(50, 528, camel),
    placeAt(124, 532, camel, { scale: 0.9 }),
  ];
}

function drawStars(scenery, random) {
  const { disc } = scenery;
  const dipper = [
    [30, 150],
    [70, 104],
    [112, 92],
    [154, 76],
    [186, 96],
    [232, 62],
    [208, 30],
  ];
  const stars = createSeries(70, () =>
    placeAt(
      random.getNumber(10, 758),
      random.getNumber(10, 600),
      drawPatch(createStar(random.getNumber(3, 8), 4, 0.3), disc),
    ),
  );
  return [
    [312, 352].map(radius => drawWire(createEllipse(384, 340, radius), 1.2, scenery.cloud)),
    assignRole('pattern', stars),
    drawWire(dipper, 1.4, disc),
    dipper.map(([x, y]) => drawDot(x, y, 5, disc)),
    drawRanges(scenery, random, 500, 2),
  ];
}

export const LANDSCAPES = {
  clouds: drawClouds,
  mountains: drawMountains,
  moon: drawMoonlitPeaks,
  river: drawRiver,
  waves: drawWaves,
  steppe: drawSteppe,
  desert: drawDesert,
  stars: drawStars,
};
