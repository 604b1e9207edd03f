import {
  BLUE,
  CRIMSON,
  GOLD,
  INDIGO,
  IRON,
  IVORY,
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
  mirrorPath,
  resamplePath,
} from '../drawing/geometry.js';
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
  warpNodes,
} from '../drawing/nodes.js';
import { drawBirds, drawCloud, drawDunes, drawHill, drawRanges } from './landscapes.js';
import { drawArch, drawBattlements, drawBlock } from './masonry.js';

const MINARET_POLITIES = [
  'early_caliphates',
  'abbasid',
  'ottoman',
  'iran',
  'middle_east',
  'inner_asia',
  'mughal',
];

export function drawColumns(scenery, random) {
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

function drawSteppedPyramids(scenery, random) {
  const terraces = createSeries(6, level =>
    drawBlock(-60 - level * 24, level * 36, 120 + level * 48, 38, IVORY, STRAW),
  );
  const temple = [
    drawBlock(-40, -52, 80, 52, RED),
    drawArch(0, 0, 12, 34, WOOD),
    terraces,
    drawShape('M-22 0L22 0L34 218L-34 218', WHITE),
    drawStrands('M-22 10L22 10', 'M-33 206L33 206', 14),
  ];
  return [
    drawBirds(scenery, random),
    placeAt(90, 390, temple),
    placeAt(690, 470, temple, { scale: 0.7 }),
    drawHill(600, 16, scenery.far, scenery.near, random),
  ];
}

export function drawPyramids(scenery, random, { polity }) {
  if (polity === 'mesoamerica') return drawSteppedPyramids(scenery, random);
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

export function drawDomes(scenery, random, { polity }) {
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
    MINARET_POLITIES.includes(polity) && placeAt(716, 270, tower),
    placeAt(74, 440, hall),
    placeAt(690, 540, hall, { scale: 0.75 }),
  ];
}

export function drawCastle(scenery, random) {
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

export function drawCity(scenery, random) {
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

export function drawClassicalPalace(scenery, random) {
  const stone = mixColors(IVORY, scenery.horizon, 0.4);
  const wing = [
    drawBlock(-130, 0, 260, 600, stone, darken(stone, 0.25)),
    drawShape('M-140 0L0 -64L140 0', stone),
    drawBead(0, -24, 13, GOLD),
    [0, 120].map(y => [
      drawBlock(-138, y, 276, 13, lighten(stone, 0.4)),
      [-92, -46, 0, 46, 92].map(x => drawArch(x, y + 104, 13, 70, scenery.near)),
    ]),
  ];
  const y = random.getNumber(380, 430);
  return [
    drawCloud(650, 160, 0.8, scenery),
    [50, 718].map(x => placeAt(x, y, wing)),
    drawHill(700, 12, scenery.far, scenery.near, random),
  ];
}

const TRICOLOR = [BLUE, WHITE, RED];

export function drawStandards(scenery, random, { polity, year }) {
  // Modern banners take a neutral colour, so that they do not read as the flag of a party.
  const plainColor = year > 1900 ? IRON : random.pickItem([CRIMSON, INDIGO]);
  const colors =
    polity === 'france' && year > 1789 ? TRICOLOR : [plainColor, darken(plainColor, 0.12), plainColor];
  const wave = ([x, y]) => [x, y + x * 0.22 + Math.sin(x / 26) * 9];
  const createStripe = left => [
    ...resamplePath(
      [
        [left, 0],
        [left + 52, 0],
      ],
      8,
    ),
    ...resamplePath(
      [
        [left + 52, 130],
        [left, 130],
      ],
      8,
    ),
  ];
  const stripes = colors.map((color, index) =>
    drawShape(createStripe(index * 52), color, darken(color, 0.12)),
  );
  const standard = [
    warpNodes(stripes, wave),
    drawBand('M0 -10L0 1100', 7, WOOD),
    drawShape('M0 -50L9 -18L0 -6L-9 -18', GOLD),
  ];
  return [
    drawHill(540, 30, scenery.far, scenery.horizon, random),
    drawHill(640, 24, scenery.near, scenery.far, random),
    placeAt(140, random.getNumber(150, 210), standard, { scaleX: -0.9, scaleY: 0.9, angle: -5 }),
    placeAt(630, random.getNumber(220, 280), standard, { scale: 0.9, angle: 5 }),
  ];
}

export function drawRamparts(scenery, random) {
  const stone = mixColors('#cdb38a', scenery.far, 0.2);
  const tower = [
    [-54, -14, 26].map(x => drawBlock(x, -24, 28, 26, stone)),
    drawBlock(-54, 0, 108, 700, stone, darken(stone, 0.3)),
    drawBlock(-54, 26, 108, 18, scenery.near),
    drawArch(0, 130, 11, 50, darken(stone, 0.6)),
  ];
  return [
    drawBirds(scenery, random),
    drawBattlements(540, stone),
    placeAt(66, random.getNumber(330, 380), tower),
    placeAt(708, 420, tower),
  ];
}
