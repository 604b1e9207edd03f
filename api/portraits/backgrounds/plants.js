import {
  GOLD,
  GREEN,
  PINK,
  RED,
  WHITE,
  darken,
  getLuminance,
  lighten,
  mixColors,
} from '../drawing/colors.js';
import { createArc, createEllipse, createScallops, createSeries, resamplePath } from '../drawing/geometry.js';
import { createLeaf, drawBlossom, drawLotusFlower } from '../drawing/motifs.js';
import {
  drawBand,
  drawDot,
  drawLine,
  drawPatch,
  drawShape,
  placeAt,
  repeatAlong,
  repeatAround,
} from '../drawing/nodes.js';
import { drawBirds, drawRanges, drawWater } from './landscapes.js';

const BARK = '#54402f';
const getFoliageColor = ({ near, sky }) =>
  getLuminance(sky) < 0.45 ? '#8fb47c' : mixColors(near, GREEN, 0.6);

function drawBamboo(scenery, random) {
  const foliage = getFoliageColor(scenery);
  const drawCulm = (x, width, color) => {
    const lean = random.getNumber(-4, 4);
    const phase = random.getNumber(-110, -10);
    const segments = createSeries(8, index =>
      drawBand(
        `M0 ${phase + index * 132}L0 ${phase + index * 132 + 128}`,
        [width * 1.2, width, width, width * 1.2],
        color,
      ),
    );
    const drawSpray = index =>
      placeAt(
        0,
        phase + 132 * (index + 1),
        [0, 32, 66, -34].map(angle =>
          placeAt(0, -16, drawPatch(createLeaf(random.getNumber(66, 100), 17), darken(color, 0.12)), {
            angle,
          }),
        ),
        { angle: (index % 2 ? 1 : -1) * random.getNumber(80, 130) - 16 },
      );
    return placeAt(x, 0, [segments, createSeries(4, drawSpray)], { angle: lean });
  };
  const paleColor = mixColors(foliage, scenery.horizon, 0.55);
  return [
    drawCulm(130, 11, paleColor),
    drawCulm(650, 12, paleColor),
    drawCulm(52, 22, foliage),
    drawCulm(728, 19, foliage),
  ];
}

function drawPine(scenery, random) {
  const foliage = getFoliageColor(scenery);
  const tuft = [
    drawShape([...createScallops(createArc(0, 0, 42, 32, 180, 360), 7, 3), [0, 9]], foliage),
    createSeries(9, index => placeAt(0, 4, drawLine('M0 0L0 -33', 1.3), { angle: index * 19 - 76 })),
  ];
  const drawBough = ([x, y]) =>
    [
      [0, -22],
      [-44, 0],
      [44, 2],
      [0, 10],
    ].map(([offsetX, offsetY]) => placeAt(x + offsetX + random.getNumber(-8, 8), y + offsetY, tuft));
  const trunk = 'M20 900C90 640 0 460 56 290C80 200 110 130 250 70';
  return [
    drawRanges(scenery, random, 420, 2),
    drawBand('M50 320Q100 290 150 300', [20, 6], BARK),
    drawBand(trunk, [74, 60, 48, 34, 10], BARK),
    repeatAlong(trunk, 22, index => drawLine(createArc(0, (index % 3) * 9 - 9, 12, 7, 0, 260), 1.5)).slice(
      0,
      -4,
    ),
    [
      [250, 66],
      [110, 110],
      [10, 210],
      [130, 290],
    ].map(drawBough),
    drawBirds(scenery, random),
  ];
}

function drawPlumBlossom(scenery, random) {
  const color = random.pickItem([WHITE, PINK, RED]);
  const branches = [
    ['M-10 560L60 420L44 300L120 170L230 96L300 40', 30],
    ['M56 420L120 380L150 310', 11],
    ['M50 290L20 190L50 80', 12],
    ['M120 170L124 90L160 40', 9],
    ['M780 470L700 380L716 270L650 170', 18],
    ['M712 280L756 190L740 110', 8],
  ];
  const drawFlowers = path =>
    resamplePath(path, 8)
      .slice(2)
      .map(([x, y], index) =>
        placeAt(
          x + random.getNumber(-18, 18),
          y + random.getNumber(-12, 12),
          index % 3 === 1 ? drawDot(0, 0, 6, color) : drawBlossom(random.getNumber(14, 20), color, GOLD),
          { angle: x },
        ),
      );
  return [
    drawRanges(scenery, random, 500, 2),
    branches.map(([path, width]) => drawBand(path, [width, width * 0.6, 3], BARK)),
    branches.map(([path]) => drawFlowers(path)),
  ];
}

function drawLotusPond(scenery, random) {
  const foliage = getFoliageColor(scenery);
  const drawStem = (x, y) => drawBand(`M${x} ${y}Q${x - 18} ${y + 160} ${x} 900`, 6, darken(foliage, 0.1));
  const pad = [
    drawShape(createScallops(createEllipse(0, 0, 78), 9, 7), lighten(foliage, 0.2), foliage),
    repeatAround(9, drawLine('M0 -6L0 -72', 1.8)),
  ];
  return [
    drawWater(scenery, random, 600),
    [
      [88, 330, 76],
      [690, 400, 66],
      [716, 230, 40],
    ].map(([x, y, size]) => {
      const top = y + random.getNumber(-30, 30);
      return [drawStem(x, top), placeAt(x, top, drawLotusFlower(size, '#e08c8c'))];
    }),
    [
      [40, 470, -16],
      [730, 530, 14],
      [110, 600, 8],
    ].map(([x, y, angle]) => [drawStem(x, y), placeAt(x, y, pad, { angle, scaleY: 0.52 })]),
  ];
}

function drawWillow(scenery, random) {
  const color = lighten(getFoliageColor(scenery), 0.12);
  const drawWithe = (x, length) => {
    const path = `M${x - 30} -10C${x + 10} ${length * 0.2} ${x + 14} ${length * 0.6} ${x - 8} ${length}`;
    return [
      drawLine(path, 2.2, darken(color, 0.3)),
      repeatAlong(path, Math.round(length / 19), index =>
        placeAt(0, 0, drawPatch(createLeaf(34, 9), color), { angle: index % 2 ? 60 : 120 }),
      ),
    ];
  };
  const withes = [
    [20, 480],
    [62, 400],
    [108, 440],
    [156, 260],
    [210, 130],
    [640, 170],
    [696, 330],
    [748, 420],
  ];
  return [
    drawRanges(scenery, random, 450, 1),
    drawWater(scenery, random, 590),
    withes.map(([x, length]) => drawWithe(x, length * random.getNumber(0.8, 1.15))),
  ];
}

export const PLANTS = {
  bamboo: drawBamboo,
  pine: drawPine,
  plum_blossom: drawPlumBlossom,
  lotus: drawLotusPond,
  willow: drawWillow,
};
