import {
  BLUE,
  CRIMSON,
  GOLD,
  GREEN,
  IVORY,
  JADE,
  RED,
  STRAW,
  TEAL,
  WHITE,
  WOOD,
  darken,
  lighten,
  mixColors,
} from '../drawing/colors.js';
import {
  createEllipse,
  createRectangle,
  createSeries,
  createSpiral,
  createZigzag,
  mirrorPath,
} from '../drawing/geometry.js';
import { drawLeaf, drawRoundel } from '../drawing/motifs.js';
import {
  drawBand,
  drawBead,
  drawLine,
  drawPair,
  drawPatch,
  drawShade,
  drawShape,
  drawStrands,
  drawWire,
  placeAt,
} from '../drawing/nodes.js';
import { drawBirds, drawCloud, drawDunes, drawHill, drawRanges } from './landscapes.js';

const drawBlock = (x, y, width, height, color, fadeTo) =>
  drawShape(createRectangle(x, y, width, height), color, fadeTo);
const drawArch = (x, y, halfWidth, height, color) =>
  placeAt(
    x,
    y,
    drawShape(
      mirrorPath(
        `M0 ${-height}Q${halfWidth} ${-height + 2} ${halfWidth} ${-height + halfWidth * 1.3}L${halfWidth} 0L0 0`,
      ),
      color,
    ),
  );

/** One storey of a timber hall, with its eaves at y = 0. */
function drawStorey(halfWidth, wallHeight, roofColor) {
  const wallX = halfWidth * 0.68;
  return [
    drawBlock(-wallX, 0, wallX * 2, wallHeight, '#a8402f'),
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

function drawPalace(scenery, random) {
  const roofColor = random.pickItem([GOLD, scenery.near]);
  const y = random.getNumber(340, 400);
  return [
    drawCloud(650, 150, 0.8, scenery),
    drawBlock(-10, y + 176, 788, 500, '#b8583c', CRIMSON),
    drawHall(50, y, 150, roofColor),
    drawHall(718, y, 150, roofColor),
    drawBlock(-10, y + 172, 788, 22, IVORY),
    drawCloud(50, y + 260, -1.1, scenery),
    drawCloud(720, y + 280, 1.1, scenery),
  ];
}

function drawBattlements(y, color) {
  const courses = createSeries(8, row => [
    drawWire(`M-10 ${y + 26 + row * 30}L778 ${y + 26 + row * 30}`, 1),
    [20, 80, 140, 600, 660, 720].map(x =>
      drawWire(`M${x + (row % 2) * 30} ${y + 26 + row * 30}L${x + (row % 2) * 30} ${y + 56 + row * 30}`, 1),
    ),
  ]);
  return [
    createSeries(15, index => drawBlock(index * 54 - 12, y - 26, 36, 30, color)),
    drawBlock(-10, y, 788, 980 - y, color, darken(color, 0.3)),
    courses,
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
      drawBand('M0 -14L0 800', 7, WOOD),
      drawShape('M0 -54L9 -20L0 -8L-9 -20', GOLD),
    ],
    { scaleX, scaleY: Math.abs(scaleX), angle: scaleX * 4 },
  );
}

function drawCityWall(scenery, random) {
  return [
    drawBirds(scenery, random),
    drawRanges(scenery, random, 340, 1),
    drawHall(70, 360, 130, scenery.near),
    drawBanner(664, 350, RED, 0.6),
    drawBattlements(540, mixColors('#a39a88', scenery.far, 0.35)),
  ];
}

function drawBanners(scenery, random) {
  const color = random.pickItem([CRIMSON, RED, '#2f4a6e']);
  return [
    drawRanges(scenery, random, 480, 2),
    drawBanner(150, 340, scenery.near, -0.8),
    drawBanner(630, 370, scenery.near, 0.8),
    drawBanner(150, random.getNumber(90, 150), color, -1),
    drawBanner(622, random.getNumber(130, 190), color, 1),
  ];
}

function drawPagoda(scenery, random) {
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

function drawStudy({ near, far }, random, { isEastAsian }) {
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

function drawColumns(scenery, random) {
  const marble = mixColors(WHITE, scenery.horizon, 0.4);
  const column = [
    drawBlock(-36, 0, 72, 800, marble, darken(marble, 0.2)),
    drawStrands('M-25 30L-25 800', 'M25 30L25 800', 5, 2),
    drawShade(createRectangle(16, 0, 20, 800), 0.1),
    drawBlock(-48, -14, 96, 26, marble),
    drawPair([drawBead(44, 6, 19, marble), drawLine(createSpiral(44, 6, 14, 1.7), 2)]),
    drawBlock(-60, -28, 120, 14, marble),
  ];
  const top = random.getNumber(170, 280);
  return [
    drawHill(560, 30, scenery.far, scenery.horizon, random),
    [
      [160, 0.56],
      [608, 0.56],
    ].map(([x, scale]) => placeAt(x, top + 220, column, { scale })),
    [62, 706].map(x => placeAt(x, top, column)),
  ];
}

function drawPyramids(scenery, random) {
  const pyramid = [
    drawShape('M0 -210L190 30L-190 30', '#e4c488'),
    drawPatch('M0 -208L188 30L50 30', '#b98c54'),
    createSeries(6, index =>
      drawLine(`M${-24 - index * 24} ${-178 + index * 31}L${24 + index * 24} ${-178 + index * 31}`, 1.2),
    ),
  ];
  return [
    drawBirds(scenery, random),
    placeAt(84, 540, pyramid),
    placeAt(690, 560, pyramid, { scale: 0.72 }),
    drawDunes(scenery, random, 570),
  ];
}

function drawDomes(scenery, random) {
  const wall = mixColors(IVORY, scenery.horizon, 0.4);
  const color = random.pickItem([TEAL, GOLD, BLUE]);
  const hall = [
    drawBand('M0 -140L0 -186', [8, 1], GOLD),
    drawShape(mirrorPath('M0 -150C20 -116 96 -100 70 -10L0 -10'), lighten(color, 0.2), color),
    drawStrands('M-2 -142C-20 -110 -70 -90 -52 -14', 'M2 -142C20 -110 70 -90 52 -14', 5, 1.3),
    drawBlock(-72, -14, 144, 30, GOLD),
    drawBlock(-100, 16, 200, 600, wall, darken(wall, 0.2)),
    [-62, 0, 62].map(x => drawArch(x, 130, 20, 86, scenery.near)),
  ];
  const tower = [
    drawBlock(-15, 0, 30, 760, wall),
    drawShape(mirrorPath('M0 -56Q24 -20 17 0L0 0'), color),
    [50, 170].map(y => drawBlock(-23, y, 46, 13, GOLD)),
    drawArch(0, 40, 6, 26, scenery.near),
  ];
  return [
    drawBirds(scenery, random),
    placeAt(716, 270, tower),
    placeAt(74, 440, hall),
    placeAt(690, 540, hall, { scale: 0.75 }),
  ];
}

function drawCastle(scenery, random) {
  const stone = mixColors('#c2b8a2', scenery.far, 0.3);
  const tower = [
    drawBand('M0 -110L0 -160', 3, WOOD),
    drawShape('M0 -160L46 -148L0 -136', RED),
    drawBlock(-38, 0, 76, 700, stone, darken(stone, 0.3)),
    drawBlock(-46, 0, 92, 24, stone),
    drawShape(mirrorPath('M0 -116Q20 -50 54 0L0 0'), scenery.near),
    [90, 180].map(y => drawArch(0, y, 9, 38, darken(stone, 0.6))),
  ];
  return [
    drawCloud(640, 140, 0.75, scenery),
    drawRanges(scenery, random, 420, 1),
    placeAt(140, 420, tower, { scale: 0.66 }),
    placeAt(56, 320, tower),
    placeAt(706, 400, tower, { scale: 0.9 }),
    drawBattlements(590, stone),
  ];
}

function drawCity(scenery, random) {
  const { far, near, horizon, disc } = scenery;
  const drawHouse = (x, top, color) => [
    drawShape(
      `M${x - 4} ${top}L${x + 14} ${top - 34}L${x + 62} ${top - 34}L${x + 80} ${top}`,
      darken(color, 0.25),
    ),
    drawBlock(x, top, 76, 980 - top, color, darken(color, 0.15)),
    createSeries(4, row =>
      [12, 32, 52].map(offset =>
        drawPatch(createRectangle(x + offset, top + 18 + row * 42, 12, 24), lighten(disc, 0.4)),
      ),
    ),
  ];
  const paleColor = mixColors(far, horizon, 0.35);
  const clockTower = [
    drawShape('M-34 0L0 -100L34 0', near),
    drawBlock(-30, 0, 60, 600, paleColor),
    drawShape(createEllipse(0, 38, 20), WHITE),
    drawWire('M0 24L0 38L10 44', 2),
  ];
  return [
    drawCloud(660, 170, 0.8, scenery),
    placeAt(84, 290, clockTower),
    [-30, 110, 600, 690].map(x => drawHouse(x, random.getNumber(410, 480), paleColor)),
    [-10, 66, 632, 708].map(x =>
      drawHouse(x, random.getNumber(530, 600), mixColors(far, near, random.getNumber(0.2, 0.9))),
    ),
  ];
}

export const BUILDINGS = {
  palace: drawPalace,
  city_wall: drawCityWall,
  banners: drawBanners,
  pagoda: drawPagoda,
  study: drawStudy,
  columns: drawColumns,
  pyramids: drawPyramids,
  domes: drawDomes,
  castle: drawCastle,
  city: drawCity,
};
