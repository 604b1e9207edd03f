import { BLACK, BLUE, GOLD, GREEN, JADE, PINK, RED, TEAL, WHITE, darken } from '../drawing/colors.js';
import { createArc, createEllipse, createRibbon, createScallops, mirrorPath } from '../drawing/geometry.js';
import { drawBlossom, drawJewel, drawLeaf, drawPendant, drawPeony, drawPhoenix } from '../drawing/motifs.js';
import {
  drawBand,
  drawBeads,
  drawLine,
  drawPair,
  drawShape,
  drawStrands,
  placeAt,
  repeatAlong,
} from '../drawing/nodes.js';
import { drawCurls } from './hairstyles.js';
import { drawHair, drawNapeHair, drawSweptHair, drawSymmetric } from './parts.js';

function drawDanglingPin(x, y) {
  return [
    drawBand(`M30 ${y + 44}L${x} ${y}`, 4.5, GOLD),
    drawPendant(x, y, 56),
    placeAt(x, y, drawBlossom(13, GOLD, RED)),
  ];
}

function drawComb(y) {
  return [
    drawShape(createScallops(createArc(0, y, 38, 28, 180, 360), 7, 4), GOLD),
    drawJewel(0, y - 13, 9, TEAL),
  ];
}

function drawBun(subject, x, y, radiusX, radiusY) {
  const drawStrand = side =>
    `M${x} ${y + radiusY}C${x + side * radiusX * 1.1} ${y + radiusY * 0.6} ${x + side * radiusX * 1.1} ${y - radiusY * 0.7} ${x} ${y - radiusY * 0.94}`;
  return drawHair(
    subject,
    createEllipse(x, y, radiusX, radiusY),
    drawStrands(drawStrand(-1), drawStrand(1), 8, 1.1),
  );
}

function drawLowBun(subject) {
  return {
    back: [
      drawBand('M-60 90L-150 30', 5, subject.year > 1900 ? BLACK : JADE),
      drawBun(subject, -76, 72, 46, 44),
      drawNapeHair(subject, 84),
    ],
    front: [drawSweptHair(subject), placeAt(-90, -44, drawBlossom(16, WHITE))],
  };
}

function drawHighBun(subject) {
  const shape = subject.random.pickItem([
    'M0 -236C44 -236 70 -190 36 -120L0 -120',
    'M0 -214C84 -222 90 -150 40 -120L0 -120',
  ]);
  return {
    back: drawNapeHair(subject, 76, 96),
    front: [
      drawPair(drawDanglingPin(118, -160)),
      drawHair(
        subject,
        mirrorPath(shape),
        drawStrands('M-22 -130Q-56 -190 -14 -210', 'M22 -130Q56 -190 14 -210', 7, 1.1),
      ),
      drawSweptHair(subject, 10),
      drawComb(-116),
    ],
  };
}

function drawDoubleBun(subject) {
  const loop = 'M26 -122C0 -220 110 -240 84 -150Q74 -124 50 -112';
  return {
    back: drawNapeHair(subject, 80, 94),
    front: [
      drawPair(drawHair(subject, createRibbon(loop, 26), drawLine(loop, 1.1))),
      drawSweptHair(subject, 4),
      drawPair([placeAt(46, -122, drawBlossom(17, PINK)), drawPendant(102, -80, 50)]),
    ],
  };
}

function drawFlowerBun(subject) {
  return {
    back: drawNapeHair(subject, 84, 104),
    front: [
      drawPair(drawDanglingPin(128, -130)),
      drawBun(subject, 0, -152, 74, 50),
      drawSweptHair(subject, 16),
      [-70, 80].map(angle => placeAt(-14, -180, drawLeaf(70, 30, GREEN), { angle })),
      placeAt(-14, -186, drawPeony(46, subject.random.pickItem([PINK, '#dd6a62']))),
      drawComb(-100),
      drawPair(placeAt(76, -86, drawBlossom(14, WHITE))),
    ],
  };
}

function drawPhoenixCrown(subject) {
  const color = subject.colors.headdress ?? subject.random.pickItem([BLUE, TEAL]);
  const wing = angle =>
    placeAt(
      84,
      -70,
      [
        drawShape(createRibbon('M0 0Q50 -6 92 10', [12, 26, 30, 8]), color),
        drawBeads('M14 -1Q50 -4 82 7', 7, 3.6, WHITE),
      ],
      { angle },
    );
  return {
    back: [drawPair([46, 20, -6].map(wing)), drawNapeHair(subject, 76, 96)],
    front: [
      drawSweptHair(subject, 6),
      drawSymmetric('M0 -190C70 -190 112 -140 102 -62Q56 -94 0 -92', color, darken(color, 0.2)),
      repeatAlong('M-92 -96C-84 -196 84 -196 92 -96', 9, drawBlossom(15, GOLD, WHITE)),
      placeAt(0, -176, drawPhoenix(RED), { scale: 1.15 }),
      repeatAlong('M-60 -112Q0 -134 60 -112', 5, drawBlossom(13, WHITE, RED)),
      drawBand('M-102 -64C-56 -102 56 -102 102 -64', 17, GOLD),
      drawBeads('M-98 -66C-56 -102 56 -102 98 -66', 19, 4.2, WHITE),
      drawPair([drawBand('M84 -140Q116 -166 130 -134', [12, 7, 3], GOLD), drawPendant(130, -134, 130)]),
      drawPendant(0, -92, 16),
    ],
  };
}

function drawLiangbatou(subject) {
  return {
    back: drawNapeHair(subject, 84),
    front: [
      drawSymmetric('M0 -196L150 -200Q172 -150 156 -96L70 -124L0 -110', BLACK),
      drawSweptHair(subject),
      placeAt(0, -158, drawPeony(40, PINK)),
      drawPair([placeAt(84, -160, drawBlossom(22, JADE)), placeAt(126, -166, drawBlossom(14, GOLD, RED))]),
      [-150, -160].map(x => drawPendant(x, -104, 130)),
    ],
  };
}

function drawBob(subject) {
  const outline = mirrorPath('M0 -132C70 -134 108 -90 108 0Q114 70 78 82C84 40 80 -10 68 -44Q36 -56 0 -52');
  return {
    back: drawNapeHair(subject, 90, 100),
    front: drawHair(
      subject,
      outline,
      drawPair([
        drawStrands('M4 -124Q8 -90 6 -58', 'M20 -124Q60 -100 62 -52', 5, 1.1),
        drawStrands('M30 -122C90 -90 88 0 86 72', 'M40 -124C108 -100 104 0 102 50', 3, 1.1),
      ]),
    ),
  };
}

function drawGreekBun(subject) {
  return {
    back: [drawBun(subject, -84, -84, 48, 44), drawNapeHair(subject, 66)],
    front: [
      drawSweptHair(subject, 4),
      drawCurls('M-88 8C-80 -100 80 -100 88 8', 13, 7),
      drawBand('M-98 -56C-60 -122 60 -122 98 -56', 9, GOLD),
      drawBand('M-82 -96C-46 -136 46 -136 82 -96', 6, GOLD),
    ],
  };
}

function drawUpdo(subject) {
  return {
    back: drawNapeHair(subject, 56, 92),
    front: [
      drawBun(subject, 0, -146, 48, 34),
      drawSweptHair(subject, 10),
      subject.garment === 'gown' &&
        subject.year < 1860 &&
        drawBeads('M-60 -116Q0 -146 60 -116', 13, 4.6, WHITE),
    ],
  };
}

export const WOMENS_COIFFURES = {
  low_bun: drawLowBun,
  high_bun: drawHighBun,
  double_bun: drawDoubleBun,
  flower_bun: drawFlowerBun,
  phoenix_crown: drawPhoenixCrown,
  liangbatou: drawLiangbatou,
  bob: drawBob,
  greek_bun: drawGreekBun,
  updo: drawUpdo,
};
