/** Coats, suits and uniforms from the eighteenth century on. */
import {
  BLACK,
  CRIMSON,
  FUR,
  GOLD,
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
import { createStar, drawJewel } from '../drawing/motifs.js';
import {
  drawBand,
  drawBead,
  drawBeads,
  drawLine,
  drawPair,
  drawShape,
  drawWire,
  placeAt,
  repeatAlong,
} from '../drawing/nodes.js';
import { SQUARE_TORSO, drawBelt, drawNeck, drawStandingCollar, drawTorso, drawTrim } from './parts.js';

const drawCoat = subject => drawTorso(subject, { outline: SQUARE_TORSO });

function drawLapels(color, depth) {
  return drawPair([
    drawShape(
      `M52 130L84 160L104 216L84 226L112 244Q70 ${depth - 70} 0 ${depth}Q46 260 52 130`,
      lighten(color, 0.07),
    ),
    drawLine('M84 226L56 212', 1.6),
  ]);
}

function drawBowTie(color) {
  return [drawPair(drawShape('M0 188L42 172Q48 192 42 210', color)), drawBead(0, 190, 9, color)];
}

function drawScarf(color) {
  return [
    drawBand('M0 196Q-24 250 -12 316', [18, 34, 6], color),
    drawBand('M0 196Q26 240 18 290', [18, 30, 6], color),
    drawBand('M-50 148Q0 226 50 148', [12, 30, 12], color),
  ];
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
  const neckwear = { jabot, bow_tie: drawBowTie(BLACK), red_scarf: drawScarf(RED) };
  return [
    drawCoat(subject),
    drawShape(mirrorPath('M0 140L60 140L60 600L0 600'), subject.year < 1825 ? trim : darken(robe, 0.2)),
    drawShape(mirrorPath('M0 140L54 140L40 240L0 316'), WHITE),
    drawBeads('M0 336L0 570', 7, 5, GOLD),
    drawNeck(subject, 170),
    drawShape(mirrorPath('M0 156Q36 152 48 114L54 150Q40 196 0 200'), WHITE),
    drawPair([
      drawShape(
        'M52 124Q80 134 90 168L100 206L84 216L122 236Q96 330 58 400L62 600L46 600Q34 300 52 124',
        lighten(robe, 0.08),
      ),
      drawBeads('M84 400L88 560', 3, 7, subject.year < 1825 ? GOLD : robe),
    ]),
    neckwear[subject.neckwear ?? (subject.year < 1825 ? 'jabot' : 'bow_tie')],
  ];
}

function drawWesternSuit(subject) {
  const { robe } = subject.colors;
  const hasBowTie = subject.neckwear === 'bow_tie';
  const tieColor = subject.random.pickItem([CRIMSON, BLACK, '#2f4a6e', '#5a4030']);
  return [
    drawCoat(subject),
    drawShape(mirrorPath('M0 136L54 136L50 260L0 420'), WHITE),
    drawNeck(subject, 186),
    !hasBowTie && [
      drawShape(mirrorPath('M0 206L8 206L22 340L0 420'), tieColor),
      drawShape(mirrorPath('M0 182L16 186L9 212L0 212'), tieColor),
    ],
    drawPair(drawShape('M0 180Q36 164 48 120L56 146Q54 190 32 216', WHITE)),
    drawLapels(robe, 420),
    hasBowTie && drawBowTie(tieColor),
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
      drawBand('M88 170L190 198', [14, 20], GOLD),
      placeAt(208, 203, drawShape(createEllipse(0, 0, 44, 19), GOLD), { angle: 10 }),
    ]),
    placeAt(132, 320, [drawShape(createStar(32, 8, 0.55), STEEL), drawJewel(0, 0, 12)]),
    drawStandingCollar(subject, RED, GOLD),
  ];
}

export const TAILORED_DRESS = {
  frock_coat: { sleeve: 'tailored', draw: drawFrockCoat },
  western_suit: { sleeve: 'tailored', draw: drawWesternSuit },
  zhongshan_suit: { sleeve: 'tailored', draw: drawZhongshanSuit },
  military_uniform: { sleeve: 'tailored', draw: drawMilitaryUniform },
  tailcoat_uniform: { sleeve: 'tailored', draw: drawTailcoatUniform },
};
