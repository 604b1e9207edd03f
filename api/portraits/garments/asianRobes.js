/** Dress of the steppe, the Qing, Korea, Japan, and South and West Asia. */
import {
  BLACK,
  FUR,
  GOLD,
  INDIGO,
  IVORY,
  JADE,
  RED,
  WHITE,
  darken,
  getLuminance,
  lighten,
} from '../drawing/colors.js';
import { createRibbon, createSeries, createZigzag, mirrorPath } from '../drawing/geometry.js';
import { drawBlossom, drawDragon } from '../drawing/motifs.js';
import {
  drawBand,
  drawBead,
  drawBeads,
  drawFold,
  drawLine,
  drawPair,
  drawShape,
  drawWire,
  placeAt,
} from '../drawing/nodes.js';
import { drawDragonRoundel, drawRankBadge } from './hanRobes.js';
import {
  FLORAL_PATTERNS,
  RICH_PATTERNS,
  createFrontPanel,
  drawBareTorso,
  drawBelt,
  drawCrossCollar,
  drawNeck,
  drawOpenFront,
  drawStandingCollar,
  drawTorso,
  drawTrim,
} from './parts.js';

/** The Manchu-style opening, which runs from the throat to under the wearer's right arm. */
const SIDE_OPENING = 'M0 196C-10 226 -70 216 -104 240Q-140 270 -150 340';

function drawFrogButton(x, y, color, angle = 0) {
  return placeAt(x, y, [drawBand('M-22 0L22 0', 6, color), drawBead(0, 0, 6, color)], { angle });
}

function drawSteppeRobe(subject) {
  const fur = subject.random.pickItem([FUR, '#b89a72', IVORY]);
  return [
    drawTorso(subject, { patterns: [...RICH_PATTERNS, null] }),
    drawCrossCollar(subject, { width: 32 }),
    subject.random.getBoolean(0.6) &&
      drawPair([
        drawShape(
          createZigzag(createRibbon('M74 138C136 190 128 300 122 600', [30, 58, 44, 40]), 70, 6),
          fur,
        ),
      ]),
    drawBelt(476, FUR, 110),
  ];
}

function drawCourtBeads() {
  const strand = 'M56 150C84 260 70 420 0 520';
  return drawPair([
    drawBeads(strand, 32, 6.2, '#c8583a'),
    drawBead(70, 290, 12, JADE),
    drawBead(46, 428, 12, JADE),
  ]);
}

function drawQingCourtRobe(subject) {
  const cape = 'M0 150L56 136Q150 176 258 176C236 250 110 270 0 226';
  return [
    drawTorso(subject, { patterns: ['clouds'], strength: 0.5 }),
    placeAt(0, 362, drawDragonRoundel(subject)),
    drawPair([
      drawShape(cape, INDIGO),
      drawTrim('M252 180C228 246 110 262 2 222', 14, GOLD),
      placeAt(138, 208, drawDragon(GOLD, RED), { scaleX: 0.52, scaleY: 0.34 }),
    ]),
    drawStandingCollar(subject, INDIGO, GOLD),
    drawCourtBeads(),
  ];
}

function drawQingOfficialRobe(subject) {
  return [
    drawTorso(subject),
    placeAt(0, 346, drawRankBadge(darken(subject.colors.robe, 0.45)), { scale: 0.94 }),
    drawLine('M0 196L0 600'),
    drawStandingCollar(subject, '#8fb2c4'),
    drawCourtBeads(),
  ];
}

function drawMagua(subject) {
  const { robe, trim } = subject.colors;
  return [
    drawTorso(subject, { patterns: ['roundels'], strength: 0.22 }),
    drawWire('M0 196L0 600'),
    createSeries(5, index => drawFrogButton(0, 222 + index * 72, trim)),
    drawStandingCollar(subject, darken(robe, 0.15), trim),
  ];
}

function drawChangshan(subject) {
  const knotColor = darken(subject.colors.robe, 0.35);
  return [
    drawTorso(subject),
    drawFold(SIDE_OPENING, 8),
    drawPair(drawFold('M84 340Q70 460 80 600')),
    drawStandingCollar(subject, subject.colors.robe, WHITE),
    drawFrogButton(0, 198, knotColor),
    drawFrogButton(-88, 231, knotColor, 70),
    drawFrogButton(-144, 312, knotColor, 20),
  ];
}

function drawQipao(subject) {
  const { robe, trim } = subject.colors;
  return [
    drawTorso(subject, { patterns: FLORAL_PATTERNS, strength: 0.6 }),
    drawTrim(SIDE_OPENING, subject.year < 1912 ? 30 : 11, trim, subject.year < 1912 ? 10 : 0, 2),
    drawStandingCollar(subject, robe, trim),
    drawFrogButton(0, 198, GOLD),
    drawFrogButton(-88, 231, GOLD, 70),
  ];
}

function drawKaftan(subject) {
  const { robe, trim, accent } = subject.colors;
  const innerColor = getLuminance(robe) > 0.6 ? accent : IVORY;
  return [
    drawTorso(subject, { patterns: [...RICH_PATTERNS, 'sprigs'], strength: 0.5 }),
    drawShape(createFrontPanel(62), innerColor),
    drawNeck(subject, 190),
    drawBand('M-50 134C-50 210 50 210 50 134', 13, GOLD),
    createSeries(7, index => drawFrogButton(0, 226 + index * 34, GOLD)),
    drawBand('M-64 480Q0 492 64 480', 50, RED),
    drawOpenFront(66, 38, trim, 18, 2),
  ];
}

function drawDrapedShawl(subject) {
  const { robe, trim } = subject.colors;
  return [
    subject.isFemale
      ? [drawTorso(subject, { color: trim }), drawNeck(subject, 226, 72)]
      : drawBareTorso(subject),
    subject.accessory === 'earrings' && drawBeads('M-52 150C-70 290 70 290 52 150', 24, 6, GOLD),
    drawShape(
      'M60 146C100 168 160 176 198 196C248 226 262 360 284 600L-166 600L-162 408C-50 380 44 280 60 146',
      lighten(robe, 0.05),
      darken(robe, 0.12),
    ),
    createSeries(5, index =>
      drawFold(
        `M${94 + index * 24} ${180 + index * 10}C${80 + index * 30} ${310 + index * 30} ${-30 + index * 30} ${410 + index * 36} ${-154 + index * 20} ${446 + index * 36}`,
      ),
    ),
    drawTrim('M66 148C50 282 -46 386 -160 414', 18, subject.color === 'white' ? IVORY : darken(robe, 0.2)),
  ];
}

function drawHanbok(subject) {
  const { robe, accent } = subject.colors;
  return [
    drawTorso(subject, { patterns: ['roundels', null], strength: 0.2 }),
    drawCrossCollar(subject, { color: darken(robe, 0.12), width: 34, isDecorated: false }),
    drawBand('M50 126C46 186 4 228 -28 262', 13, WHITE),
    ['M-52 316Q-70 420 -54 560', 'M-48 316Q-20 410 -22 520', 'M-50 314Q0 290 26 318'].map(path =>
      drawBand(path, [16, 26, 24], accent),
    ),
    drawBead(-50, 316, 13, accent),
  ];
}

function drawKimono(subject) {
  const { robe, trim, accent } = subject.colors;
  const layers = subject.isFemale
    ? [
        [26, GOLD],
        [13, accent],
      ]
    : [];
  return [
    drawTorso(subject, {
      patterns: subject.isFemale ? FLORAL_PATTERNS : ['lozenges', null],
      strength: subject.isFemale ? 0.6 : 0.2,
    }),
    layers.map(([offset, color]) =>
      drawPair(
        drawBand(
          `M${62 + offset} ${134 + offset * 0.6}C${58 + offset} ${196 + offset} 20 ${236 + offset} 0 ${258 + offset * 1.5}`,
          28,
          color,
        ),
      ),
    ),
    drawCrossCollar(subject, { color: trim, width: 26, isDecorated: false }),
    !subject.isFemale &&
      drawPair([drawBead(128, 256, 21, WHITE), placeAt(128, 256, drawBlossom(16, BLACK, WHITE))]),
    drawShape(mirrorPath('M0 452L164 440L166 520L0 532'), subject.isFemale ? accent : darken(robe, 0.4)),
  ];
}

export const ASIAN_ROBES = {
  steppe_robe: { sleeve: 'narrow', draw: drawSteppeRobe },
  qing_court_robe: { sleeve: 'narrow', draw: drawQingCourtRobe },
  qing_official_robe: { sleeve: 'narrow', draw: drawQingOfficialRobe },
  magua: { sleeve: 'narrow', draw: drawMagua },
  changshan: { sleeve: 'tailored', draw: drawChangshan },
  qipao: { sleeve: 'narrow', draw: drawQipao },
  kaftan: { sleeve: 'narrow', draw: drawKaftan },
  draped_shawl: { sleeve: 'bare', draw: drawDrapedShawl },
  hanbok: { sleeve: 'wide', draw: drawHanbok },
  kimono: { sleeve: 'wide', draw: drawKimono },
};
