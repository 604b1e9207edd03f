import {
  BLACK,
  BRONZE,
  GOLD,
  IRON,
  PALE_GOLD,
  RED,
  STEEL,
  darken,
  getLuminance,
  lighten,
} from '../drawing/colors.js';
import {
  createArc,
  createEllipse,
  createRibbon,
  createScallops,
  createSeries,
  createSpiral,
  getBounds,
  mirrorPath,
  toPoints,
} from '../drawing/geometry.js';
import { drawBlossom, drawJewel } from '../drawing/motifs.js';
import {
  assignRole,
  clipTo,
  drawBand,
  drawBead,
  drawDots,
  drawFold,
  drawLine,
  drawPair,
  drawShade,
  drawShape,
  drawStrands,
  drawWire,
  placeAt,
} from '../drawing/nodes.js';
import {
  RICH_PATTERNS,
  SQUARE_TORSO,
  drawPattern,
  getThreadColor,
  drawBelt,
  drawCollarTrim,
  drawCrossCollar,
  drawNeck,
  drawTorso,
  drawTrim,
} from './parts.js';

const BREASTPLATE = mirrorPath('M0 170L130 174Q170 260 170 340L160 600L0 600');
const PAULDRON = 'M128 170C200 174 252 206 268 350Q216 372 168 344Q160 240 128 170';

/** `path` covered with rows of scales. */
function drawScales(path, color, scaleWidth = 22) {
  const { left, top, right, bottom } = getBounds(toPoints(path));
  const columnCount = Math.ceil((right - left) / scaleWidth) + 1;
  const rows = createSeries(Math.ceil((bottom - top) / 20), row => {
    const startX = left - (row % 2) * scaleWidth * 0.5;
    const y = top + row * 20;
    return drawWire(
      createScallops(
        [
          [startX, y],
          [startX + columnCount * scaleWidth, y],
        ],
        columnCount,
        -15,
      ),
      1.5,
    );
  });
  return [
    assignRole('metal', drawShape(path, lighten(color, 0.14), darken(color, 0.18))),
    clipTo(path, rows),
  ];
}

function drawPauldron(metalColor, edgeColor) {
  return [drawScales(PAULDRON, metalColor), drawTrim('M166 344Q216 372 270 348', 20, edgeColor, 6, 3)];
}

function drawScarf(subject, color) {
  return [
    drawNeck(subject, 190),
    drawPair(drawShape('M2 214Q44 226 52 284Q14 268 2 214', color)),
    drawShape(mirrorPath('M0 176Q40 168 50 122Q84 138 90 168Q60 214 0 222'), color),
    drawPair(drawFold('M66 146Q54 188 12 202', 8)),
    drawBead(0, 212, 14, darken(color, 0.1)),
  ];
}

const getScarfColor = ({ colors }) => (getLuminance(colors.robe) < 0.22 ? RED : colors.robe);

function drawChestMirror(x, y, radius) {
  return assignRole('metal', [
    drawShape(createScallops(createEllipse(x, y, radius), 14, 5), GOLD),
    drawShape(createEllipse(x, y, radius * 0.8), '#f1f0e4', STEEL),
    drawLine(createArc(x, y, radius * 0.6, radius * 0.6, 10, 100), 2),
  ]);
}

function drawLamellarArmor(subject) {
  const metalColor = subject.random.pickItem([IRON, BRONZE, '#7f8a8c', '#55505a']);
  return [
    drawTorso(subject, { outline: SQUARE_TORSO }),
    drawScales(BREASTPLATE, metalColor),
    drawPair([
      drawPauldron(metalColor, subject.colors.robe),
      drawTrim('M112 166Q128 230 126 300', 26, darken(subject.colors.robe, 0.3), 6, 3),
    ]),
    drawTrim('M-160 312Q0 330 160 312', 24, subject.colors.robe, 14, 0),
    drawBelt(470, BLACK),
    drawScarf(subject, getScarfColor(subject)),
  ];
}

/** The taotie mask of a shoulder guard. */
function drawBeastMask() {
  return assignRole('metal', [
    drawShape(createScallops(createEllipse(0, 0, 44, 38), 12, 6), PALE_GOLD, BRONZE),
    drawPair([
      drawLine(createSpiral(22, -19, 12, 1.4, 160), 2.4),
      drawShape('M8 2Q16 -9 32 -5Q26 6 8 2', BRONZE),
      drawLine(createSpiral(25, 19, 10, -1.3, 170), 2.2),
    ]),
    drawShape(mirrorPath('M0 -28L5 -22L4 6Q15 14 8 20L0 22'), GOLD),
  ]);
}

function drawMingguangArmor(subject) {
  const metalColor = subject.random.pickItem([GOLD, '#c29a4c', STEEL]);
  return [
    drawTorso(subject, { outline: SQUARE_TORSO }),
    drawScales(BREASTPLATE, metalColor),
    drawPair([
      drawPauldron(metalColor, subject.colors.robe),
      placeAt(196, 226, drawBeastMask(), { angle: 28 }),
      drawShape('M6 214L122 196Q150 280 146 366Q80 392 6 376', darken(subject.colors.robe, 0.15)),
      drawChestMirror(76, 300, 52),
    ]),
    drawBand('M0 220L0 400', 10, RED),
    drawBand('M-162 390Q0 412 162 390', 12, RED),
    drawBelt(478, BLACK),
    drawScarf(subject, getScarfColor(subject)),
  ];
}

function drawArmorWithRobe(subject) {
  const { robe, trim } = subject.colors;
  const metalColor = subject.color === 'yellow' ? IRON : subject.random.pickItem([GOLD, STEEL, BRONZE, IRON]);
  const drape =
    'M58 132C90 164 160 174 204 194C252 220 266 360 288 600L-190 600L-170 470C-40 420 50 290 58 132';
  return [
    drawTorso(subject, { outline: SQUARE_TORSO }),
    drawScales(BREASTPLATE, metalColor),
    placeAt(
      0,
      0,
      [
        drawPauldron(metalColor, RED),
        subject.isEastAsian && placeAt(196, 226, drawBeastMask(), { angle: 28 }),
      ],
      { scaleX: -1 },
    ),
    drawChestMirror(-36, 312, 50),
    drawScarf(subject, trim),
    drawShape(drape, lighten(robe, 0.05), darken(robe, 0.12)),
    clipTo(drape, drawPattern(subject.random.pickItem(RICH_PATTERNS), getThreadColor(robe, 0.55))),
    ['M120 200Q100 360 -40 490', 'M196 300C180 400 180 500 190 600'].map(path => drawFold(path)),
    drawCollarTrim('M64 136C56 290 -36 424 -172 474', 26, trim, 20, 2),
  ];
}

function drawCuirass(subject) {
  const { robe } = subject.colors;
  const strap = (x, y) => drawTrim(`M${x} ${y}L${x + 12} ${y + 130}`, 22, '#8a5a3c');
  return [
    drawTorso(subject, { outline: SQUARE_TORSO }),
    drawPair([strap(232, 232), strap(208, 214), strap(184, 204)]),
    assignRole(
      'metal',
      drawShape(mirrorPath('M0 170L70 156L176 186Q160 280 170 340L160 600L0 600'), PALE_GOLD, BRONZE),
    ),
    drawPair([
      drawFold('M8 350Q80 392 150 330'),
      drawFold('M10 440Q50 456 90 436'),
      drawTrim('M112 168L104 290', 40, BRONZE, 4, 3),
    ]),
    placeAt(0, 308, drawBlossom(32, GOLD, BRONZE, 12)),
    drawNeck(subject, 196, 54),
    drawShape(
      'M-128 176L-60 146C-30 206 40 200 62 140C110 166 170 178 208 194C252 220 262 360 284 600L190 600C190 460 170 340 140 268C60 282 -60 262 -128 176',
      lighten(robe, 0.04),
      darken(robe, 0.14),
    ),
    [
      'M-104 184C-40 236 60 240 120 186',
      'M-80 208C0 264 110 256 168 200',
      'M190 240C214 340 226 460 232 600',
    ].map(path => drawFold(path)),
    drawJewel(-116, 182, 20),
  ];
}

function drawPlateArmor(subject) {
  const drawPlate = path => assignRole('metal', drawShape(path, '#d8dcda', darken(STEEL, 0.2)));
  return [
    drawTorso(subject, { outline: SQUARE_TORSO, color: IRON }),
    drawPlate(BREASTPLATE),
    drawShade('M0 230L140 230L164 330L160 600L0 600', 0.12),
    drawLine('M0 230L0 600', 2.4),
    drawTrim('M-130 196Q-20 380 160 500', 52, subject.colors.robe),
    drawPair([
      [110, 74, 38].map(offset =>
        placeAt(offset * 0.1, offset, drawPlate('M164 220L250 220L258 290Q210 270 168 294')),
      ),
      drawPlate('M116 172C190 160 262 200 262 286Q206 258 160 290Q150 220 116 172'),
      drawWire('M124 178Q156 222 164 282Q208 252 256 276', 4, GOLD),
      drawDots('M176 268Q208 244 246 260', 4, 3, BRONZE),
    ]),
    drawNeck(subject, 180),
    drawPlate(mirrorPath('M0 186L60 146L104 168Q76 236 0 244')),
    drawPlate(mirrorPath('M0 164Q38 160 50 124L60 150Q46 198 0 202')),
    drawWire('M-98 172Q-72 230 0 238Q72 230 98 172', 4, GOLD),
  ];
}

function drawSamuraiArmor(subject) {
  const { robe } = subject.colors;
  const drawLames = (left, right, top, count) =>
    createSeries(count, index => {
      const y = top + (count - 1 - index) * 36;
      return [
        drawShape(`M${left} ${y}L${right} ${y}L${right} ${y + 40}L${left} ${y + 40}`, BLACK),
        drawStrands(
          `M${left + 8} ${y + 8}L${left + 8} ${y + 36}`,
          `M${right - 8} ${y + 8}L${right - 8} ${y + 36}`,
          Math.round((right - left) / 13),
          8,
          getScarfColor(subject),
        ),
        drawWire(`M${left} ${y + 39}L${right} ${y + 39}`, 2.4, GOLD),
      ];
    });
  return [
    drawTorso(subject, { outline: SQUARE_TORSO, patterns: ['florets'] }),
    clipTo(
      mirrorPath('M0 30L120 30L120 270L0 270'),
      drawCrossCollar(subject, { color: darken(robe, 0.4), width: 22, isDecorated: false }),
    ),
    drawLames(-152, 152, 300, 8),
    drawShape(mirrorPath('M0 252L120 240L152 306L0 306'), BLACK),
    placeAt(0, 280, drawBlossom(19, GOLD, BLACK)),
    drawPair([
      drawShape(createRibbon('M100 164L98 262', 38), BLACK),
      drawBand('M82 240L116 240', 8, GOLD),
      placeAt(208, 192, drawLames(-52, 52, 0, 5), { angle: -13 }),
    ]),
  ];
}

export const ARMORS = {
  lamellar_armor: { sleeve: 'bracer', draw: drawLamellarArmor },
  mingguang_armor: { sleeve: 'bracer', draw: drawMingguangArmor },
  armor_with_robe: { sleeve: 'bracer', draw: drawArmorWithRobe },
  cuirass: { sleeve: 'bracer', draw: drawCuirass },
  plate_armor: { sleeve: 'plate', draw: drawPlateArmor },
  samurai_armor: { sleeve: 'bracer', draw: drawSamuraiArmor },
};
