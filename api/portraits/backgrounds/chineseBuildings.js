import { CRIMSON, GOLD, IVORY, RED, TEAL, WHITE, WOOD, darken, mixColors } from '../drawing/colors.js';
import { createEllipse, createSeries, createSpiral, createZigzag, mirrorPath } from '../drawing/geometry.js';
import { drawCloudScroll, drawRoundel } from '../drawing/motifs.js';
import {
  drawBand,
  drawBead,
  drawLine,
  drawPair,
  drawShape,
  drawStrands,
  drawWire,
  placeAt,
  repeatAlong,
} from '../drawing/nodes.js';
import { drawBirds, drawCloud, drawHill, drawRanges } from './landscapes.js';
import { drawBattlements, drawBlock } from './masonry.js';

/** One storey of a timber hall, with its eaves at y = 0. */
function drawStorey(halfWidth, wallHeight, roofColor, wallColor = '#a8402f') {
  const wallX = halfWidth * 0.68;
  return [
    drawBlock(-wallX, 0, wallX * 2, wallHeight, wallColor),
    createSeries(4, (_, ratio) =>
      drawBlock((ratio - 0.5) * wallX * 1.4 - wallX * 0.15, 20, wallX * 0.3, wallHeight - 28, '#e2b877'),
    ),
    drawBlock(-wallX - 6, 0, wallX * 2 + 12, 13, TEAL),
    drawShape(
      mirrorPath(
        `M0 -46L${halfWidth * 0.5} -46Q${halfWidth * 0.66} -12 ${halfWidth + 8} -20Q${halfWidth * 0.9} 4 ${halfWidth * 0.6} 3L0 3`,
      ),
      roofColor,
    ),
    drawStrands(
      `M${-halfWidth * 0.44} -42L${-halfWidth * 0.7} 0`,
      `M${halfWidth * 0.44} -42L${halfWidth * 0.7} 0`,
      Math.round(halfWidth / 9),
      1.3,
    ),
  ];
}

function drawHall(x, y, halfWidth, roofColor) {
  const ridge = drawBand(
    `M${-halfWidth * 0.44} -62Q${-halfWidth * 0.42} -46 ${-halfWidth * 0.3} -46L${halfWidth * 0.3} -46Q${halfWidth * 0.42} -46 ${halfWidth * 0.44} -62`,
    7,
    darken(roofColor, 0.2),
  );
  return [
    placeAt(x, y + 92, drawStorey(halfWidth, 84, roofColor)),
    placeAt(x, y, [drawStorey(halfWidth * 0.8, 48, roofColor), ridge]),
  ];
}

export function drawPalace(scenery, random) {
  const roofColor = random.pickItem([GOLD, scenery.near]);
  const y = random.getNumber(340, 400);
  return [
    drawCloud(650, 150, 0.8, scenery),
    drawBlock(
      -10,
      y + 176,
      788,
      500,
      mixColors('#b8583c', scenery.far, 0.25),
      mixColors(CRIMSON, scenery.near, 0.6),
    ),
    drawHall(50, y, 150, roofColor),
    drawHall(718, y, 150, roofColor),
    drawBlock(-10, y + 172, 788, 22, IVORY),
    drawCloud(50, y + 260, -1.1, scenery),
    drawCloud(720, y + 280, 1.1, scenery),
  ];
}

function drawBanner(x, y, color, scaleX) {
  const flag = 'M0 8C50 -6 90 36 156 30C110 80 60 110 0 150';
  return placeAt(
    x,
    y,
    [
      drawShape(createZigzag(flag, 19, 14), IVORY),
      drawShape(flag, color, darken(color, 0.15)),
      placeAt(48, 62, drawRoundel(27, GOLD)),
      drawBand('M0 -14L0 1200', 7, WOOD),
      drawShape('M0 -54L9 -20L0 -8L-9 -20', GOLD),
    ],
    { scaleX, scaleY: Math.abs(scaleX), angle: scaleX * 4 },
  );
}

export function drawCityWall(scenery, random) {
  return [
    drawBirds(scenery, random),
    drawRanges(scenery, random, 340, 1),
    drawHall(70, 360, 130, scenery.near),
    drawBanner(664, 350, RED, 0.6),
    drawBattlements(540, mixColors('#a39a88', scenery.far, 0.35)),
  ];
}

export function drawBanners(scenery, random) {
  const color = random.pickItem([CRIMSON, RED, '#2f4a6e']);
  return [
    drawRanges(scenery, random, 480, 2),
    drawBanner(150, 340, scenery.near, -0.8),
    drawBanner(630, 370, scenery.near, 0.8),
    drawBanner(150, random.getNumber(90, 150), color, -1),
    drawBanner(622, random.getNumber(130, 190), color, 1),
  ];
}

export function drawPagoda(scenery, random) {
  const storeys = createSeries(6, index =>
    placeAt(96, 560 - index * 72, drawStorey(100 - index * 10, 44, scenery.near)),
  );
  return [
    drawBirds(scenery, random),
    drawRanges(scenery, random, 400),
    drawBand('M96 160L96 84', [14, 8, 1], GOLD),
    storeys,
    drawCloud(70, 630, -1.1, scenery),
  ];
}

/** A white-walled keep on a sloping stone base. */
export function drawKeep(scenery, random) {
  const stone = mixColors('#a39a88', scenery.far, 0.35);
  const keep = [
    drawShape(mirrorPath('M0 60L112 60Q124 220 190 480L0 480'), stone, darken(stone, 0.3)),
    drawStrands('M-112 96L112 96', 'M-150 330L150 330', 8, 1.2),
    createSeries(3, index => placeAt(0, -index * 92, drawStorey(156 - index * 32, 60, scenery.near, WHITE))),
  ];
  return [drawBirds(scenery, random), drawRanges(scenery, random, 400, 2), placeAt(84, 500, keep)];
}

export function drawTiledTown(scenery, random) {
  const drawHouse = ([x, y, halfWidth]) =>
    placeAt(x, y + random.getNumber(-14, 14), drawStorey(halfWidth, 130, scenery.near));
  const houses = [
    [130, 470, 70],
    [650, 480, 76],
    [30, 520, 100],
    [740, 540, 100],
    [110, 620, 110],
    [680, 640, 110],
  ];
  return [
    drawBirds(scenery, random),
    drawRanges(scenery, random, 320, 1),
    houses.map(drawHouse),
    drawHill(760, 10, scenery.far, scenery.near, random),
  ];
}

/** A throne hall seen from inside: lacquered pillars, a painted beam and lanterns. */
export function drawThroneHall(scenery, random) {
  const lantern = [
    drawWire('M0 -110L0 90', 2, GOLD),
    drawShape(createEllipse(0, 0, 34, 40), '#e8a04a', RED),
    drawStrands('M-6 -38Q-40 0 -6 38', 'M6 -38Q40 0 6 38', 4, 1.3),
    [-46, 38].map(y => drawBlock(-15, y, 30, 8, GOLD)),
    drawBand('M0 58L0 104', [5, 12], RED),
  ];
  const side = [
    drawBlock(230, 560, 170, 14, IVORY),
    drawBlock(230, 574, 170, 420, darken(IVORY, 0.12), scenery.near),
    [250, 300].map(x => [drawBlock(x, 536, 16, 460, IVORY), drawBead(x + 8, 528, 12, IVORY)]),
    drawShape('M196 30Q236 44 250 62Q290 62 300 96Q326 100 330 130L330 30', scenery.near),
    drawLine(createSpiral(304, 62, 17, 1.5), 2.4, GOLD),
    drawBlock(326, -10, 62, 990, '#b5402c', CRIMSON),
    [150, 470].map(y => drawBlock(324, y, 66, 14, GOLD)),
    placeAt(282, random.getNumber(190, 230), lantern),
  ];
  return [
    placeAt(384, 0, drawPair(side)),
    drawBlock(-10, -10, 788, 42, scenery.near),
    repeatAlong('M24 14L744 14', 13, drawCloudScroll(13, GOLD)),
  ];
}
