import {
  BLACK,
  CRIMSON,
  FUR,
  GOLD,
  IVORY,
  RED,
  STEEL,
  WHITE,
  darken,
  getLuminance,
  lighten,
} from '../drawing/colors.js';
import {
  createArc,
  createEllipse,
  createRectangle,
  createScallops,
  createSeries,
  mirrorPath,
} from '../drawing/geometry.js';
import { createLeaf, createStar, drawJewel } from '../drawing/motifs.js';
import {
  drawBand,
  drawBead,
  drawBeads,
  drawFold,
  drawLine,
  drawPair,
  drawPatch,
  drawShape,
  drawWire,
  placeAt,
  repeatAlong,
} from '../drawing/nodes.js';
import {
  RICH_PATTERNS,
  SQUARE_TORSO,
  drawBelt,
  drawNeck,
  drawStandingCollar,
  drawTorso,
  drawTrim,
} from './parts.js';

const drawCoat = subject => drawTorso(subject, { outline: SQUARE_TORSO });

function drawMedievalTunic(subject) {
  const { trim } = subject.colors;
  return [
    drawTorso(subject, { patterns: ['lozenges', null] }),
    drawNeck(subject, 196),
    drawTrim('M0 200L0 300', 24, GOLD, 5, 0),
    drawTrim('M-54 136C-54 220 54 220 54 136', 18, GOLD),
    drawBelt(480, FUR),
    drawPair([
      drawShape(
        'M62 136C90 164 150 170 194 200C246 236 266 360 290 600L150 600C140 420 110 280 70 210',
        trim,
        darken(trim, 0.15),
      ),
      drawFold('M110 210C170 320 190 460 200 600'),
      drawFold('M170 230C220 330 236 460 246 600'),
    ]),
    drawBeads('M-76 214Q0 270 76 214', 17, 4.6, GOLD),
    drawPair(drawJewel(80, 210, 16)),
  ];
}

function drawRoyalMantle(subject) {
  const spots = [
    [96, 196],
    [150, 214],
    [196, 250],
    [60, 290],
    [112, 268],
    [156, 300],
    [48, 390],
    [48, 470],
    [48, 550],
  ];
  return [
    drawTorso(subject, { patterns: RICH_PATTERNS, strength: 0.75 }),
    drawPair([
      drawShape('M20 300L78 300L78 600L20 600', WHITE),
      drawShape(
        [
          [0, 150],
          [56, 130],
          [130, 166],
          [194, 198],
          ...createScallops('M228 262C200 340 80 346 0 326', 7, 5),
        ],
        WHITE,
        IVORY,
      ),
      spots.map(([x, y]) => placeAt(x, y + 12, drawPatch(createLeaf(22, 8), BLACK))),
    ]),
    drawNeck(subject, 196),
    drawBand('M-52 134C-52 216 52 216 52 134', 13, GOLD),
    repeatAlong('M-124 170C-100 296 100 296 124 170', 13, index =>
      drawJewel(0, 0, 12, index % 2 ? RED : '#2f6a8a'),
    ),
    placeAt(0, 300, drawShape(createStar(26, 8, 0.55), GOLD)),
  ];
}

function drawClericalRobe(subject) {
  const { robe } = subject.colors;
  return [
    drawTorso(subject),
    drawPair(drawFold('M60 380Q50 480 60 600')),
    drawShape(
      mirrorPath('M0 130L56 128C80 160 150 170 194 200Q232 232 244 320Q130 392 0 384'),
      lighten(robe, 0.07),
      darken(robe, 0.05),
    ),
    drawPair([drawFold('M120 210Q150 280 150 356'), drawFold('M70 250Q84 310 78 372')]),
    drawNeck(subject, 186),
    drawShape(mirrorPath('M0 178Q40 170 50 118Q92 130 94 166Q66 222 0 230'), darken(robe, 0.1)),
    drawBand('M-48 126C-42 196 42 196 48 126', 9, WHITE),
    drawPair(drawWire('M46 216Q34 270 0 300', 2.4, GOLD)),
    drawShape(mirrorPath('M0 296L6 296L6 314L23 314L23 326L6 326L6 362L0 362'), GOLD),
  ];
}

function drawRuff(radius) {
  const edge = createArc(0, 138, radius, radius * 0.52, -30, 210);
  return [
    drawShape(createScallops(edge, 22, 8), WHITE),
    createSeries(23, (_, ratio) => {
      const radians = ((-30 + 240 * ratio) * Math.PI) / 180;
      return drawLine(
        [0.3, 1].map(share => [
          share * radius * Math.cos(radians),
          138 + share * radius * 0.52 * Math.sin(radians),
        ]),
        1.5,
      );
    }),
  ];
}

function drawDoublet(subject) {
  const { robe, trim } = subject.colors;
  const hasRuff = subject.year > 1550 && subject.year < 1625;
  const flatCollar = drawPair(drawShape('M1 176Q38 166 50 122L104 170Q84 222 34 236', WHITE));
  return [
    drawTorso(subject, { outline: SQUARE_TORSO, patterns: ['lozenges', 'florets', null] }),
    drawPair([
      drawTrim('M150 178Q186 240 176 320', 24, trim, 7, 3),
      [60, 104].map(x =>
        [280, 380].map(y => placeAt(x, y + 60, drawShape(createLeaf(70, 12), lighten(trim, 0.2)))),
      ),
    ]),
    drawBand('M0 190L0 600', 20, darken(robe, 0.2)),
    drawBeads('M0 226L0 580', 11, 6, GOLD),
    drawNeck(subject, 186),
    hasRuff ? drawRuff(124) : flatCollar,
  ];
}

function drawGown(subject) {
  const { trim } = subject.colors;
  const laceEdge = 'M138 172C136 260 76 302 0 304C-76 302 -136 260 -138 172';
  return [
    drawTorso(subject, { patterns: ['florets', 'sprigs', 'lozenges'], strength: 0.5 }),
    drawShape(mirrorPath('M0 270L86 270Q70 440 20 600L0 600'), trim),
    createSeries(4, index => drawJewel(0, 330 + index * 56, 12)),
    drawNeck(subject, 290, 122),
    drawShape([...createScallops(laceEdge, 20, 7), ...createArc(0, 172, 116, 100, 180, 0)], WHITE),
    drawBeads('M-48 148C-50 232 50 232 48 148', 17, 5, WHITE),
    drawJewel(0, 224, 11),
    subject.year > 1550 && subject.year < 1625 && drawRuff(132),
  ];
}

function drawLapels(color, depth) {
  return drawPair([
    drawShape(
      `M52 130L84 160L104 216L84 226L112 244Q70 ${depth - 70} 0 ${depth}Q46 260 52 130`,
      lighten(color, 0.07),
    ),
    drawLine('M84 226L56 212', 1.6),
  ]);
}

function drawFrockCoat(subject) {
  const { robe, trim } = subject.colors;
  const jabot = createSeries(3, index =>
    drawShape(
      [
        [-12, 190],
        [12, 190],
        ...createScallops(createArc(0, 270 - index * 32, 26 + index * 3, 30, 0, 180), 4, 5),
      ],
      WHITE,
    ),
  );
  const bowTie = [drawPair(drawShape('M0 188L42 172Q48 192 42 210', BLACK)), drawBead(0, 190, 9, BLACK)];
  return [
    drawCoat(subject),
    drawShape(mirrorPath('M0 140L60 140L60 600L0 600'), trim),
    drawShape(mirrorPath('M0 140L54 140L40 240L0 316'), WHITE),
    drawBeads('M0 336L0 570', 7, 5, GOLD),
    drawNeck(subject, 170),
    drawShape(mirrorPath('M0 156Q36 152 48 114L54 150Q40 196 0 200'), WHITE),
    drawPair([
      drawShape(
        'M52 124Q80 134 90 168L100 206L84 216L122 236Q96 330 58 400L62 600L46 600Q34 300 52 124',
        lighten(robe, 0.08),
      ),
      drawBeads('M84 400L88 560', 3, 7, GOLD),
    ]),
    subject.year < 1825 ? jabot : bowTie,
  ];
}

function drawWesternSuit(subject) {
  const { robe } = subject.colors;
  const tieColor = subject.random.pickItem([CRIMSON, BLACK, '#2f4a6e', '#5a4030']);
  return [
    drawCoat(subject),
    drawShape(mirrorPath('M0 136L54 136L50 260L0 420'), WHITE),
    drawNeck(subject, 186),
    drawShape(mirrorPath('M0 206L8 206L22 340L0 420'), tieColor),
    drawShape(mirrorPath('M0 182L16 186L9 212L0 212'), tieColor),
    drawPair(drawShape('M0 180Q36 164 48 120L56 146Q54 190 32 216', WHITE)),
    drawLapels(robe, 420),
    drawLine('M0 420L-4 600'),
    drawBead(8, 446, 7, darken(robe, 0.4)),
    drawShape('M104 330L120 308L132 322L142 312L150 326', WHITE),
    drawLine('M96 332L156 326', 3),
  ];
}

function drawPocketedTunic(subject, buttonColor) {
  const { robe } = subject.colors;
  return [
    drawCoat(subject),
    drawWire('M-9 196L-9 600'),
    drawBeads('M2 224L2 540', 5, 7.5, buttonColor),
    drawPair([
      drawShape('M52 296L136 296L136 380Q94 396 52 380', robe),
      drawShape('M49 288L139 288L139 314Q110 316 94 330Q78 316 49 314', lighten(robe, 0.06)),
      drawBead(94, 312, 5.5, buttonColor),
    ]),
  ];
}

function drawZhongshanSuit(subject) {
  const { robe } = subject.colors;
  return [
    drawPocketedTunic(subject, darken(robe, 0.4)),
    drawNeck(subject, 180),
    drawPair(drawShape('M1 172Q36 162 49 122L62 150Q60 190 34 212Q14 196 1 172', lighten(robe, 0.06))),
  ];
}

function drawMilitaryUniform(subject) {
  return [
    drawPocketedTunic(subject, GOLD),
    drawPair(drawTrim('M88 166L196 198', 20, darken(subject.colors.robe, 0.25), 5, 3)),
    drawBand('M-124 178L130 490', 20, FUR),
    drawBelt(490, FUR),
    [RED, GOLD, '#3a6494'].map((color, index) =>
      drawShape(createRectangle(60 + index * 23, 266, 23, 12), color),
    ),
    drawStandingCollar(subject, subject.colors.robe),
    drawPair(drawShape('M8 172L34 160L38 178L10 190', RED)),
  ];
}

function drawTailcoatUniform(subject) {
  const facingColor = getLuminance(subject.colors.robe) > 0.6 ? RED : WHITE;
  return [
    drawCoat(subject),
    drawShape(
      mirrorPath('M0 186L60 180L108 226Q84 360 70 600L0 600'),
      facingColor,
      darken(facingColor, 0.08),
    ),
    drawLine('M0 196L0 600'),
    drawPair([
      drawBeads('M86 238Q66 360 54 560', 7, 7, GOLD),
      repeatAlong('M176 216Q214 228 246 214', 9, drawBand('M0 0L3 58', 8, GOLD)),
      drawBand('M92 166L190 194', 22, GOLD),
      placeAt(208, 203, drawShape(createEllipse(0, 0, 44, 19), GOLD), { angle: 10 }),
    ]),
    placeAt(132, 320, [drawShape(createStar(32, 8, 0.55), STEEL), drawJewel(0, 0, 12)]),
    drawStandingCollar(subject, RED, GOLD),
  ];
}

export const WESTERN_DRESS = {
  medieval_tunic: { sleeve: 'narrow', draw: drawMedievalTunic },
  royal_mantle: { sleeve: 'narrow', draw: drawRoyalMantle },
  clerical_robe: { sleeve: 'tailored', draw: drawClericalRobe },
  doublet: { sleeve: 'tailored', draw: drawDoublet },
  gown: { sleeve: 'tailored', draw: drawGown },
  frock_coat: { sleeve: 'tailored', draw: drawFrockCoat },
  western_suit: { sleeve: 'tailored', draw: drawWesternSuit },
  zhongshan_suit: { sleeve: 'tailored', draw: drawZhongshanSuit },
  military_uniform: { sleeve: 'tailored', draw: drawMilitaryUniform },
  tailcoat_uniform: { sleeve: 'tailored', draw: drawTailcoatUniform },
};
