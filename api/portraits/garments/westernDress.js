import { BLACK, FUR, GOLD, IVORY, RED, WHITE, darken, lighten, mixColors } from '../drawing/colors.js';
import { createArc, createScallops, createSeries, mirrorPath } from '../drawing/geometry.js';
import { createLeaf, createStar, drawJewel } from '../drawing/motifs.js';
import {
  drawBand,
  drawBeads,
  drawFold,
  drawLine,
  drawPair,
  drawPatch,
  drawShape,
  drawStrands,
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

const wearsRuff = ({ neckwear, year }) => (neckwear ? neckwear === 'ruff' : year > 1550 && year < 1625);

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

  const flatCollar = drawPair(drawShape('M1 176Q38 166 50 122L104 170Q84 222 34 236', WHITE));
  return [
    drawTorso(subject, { outline: SQUARE_TORSO, patterns: ['lozenges', 'florets', null] }),
    drawPair([
      drawTrim('M150 178Q186 240 176 320', 24, trim, 7, 3),
      [60, 104].map(x =>
        [280, 380].map(y => placeAt(x, y + 60, drawShape(createLeaf(70, 12), mixColors(robe, trim, 0.55)))),
      ),
    ]),
    drawBand('M0 190L0 600', 20, darken(robe, 0.2)),
    drawBeads('M0 226L0 580', 11, 6, GOLD),
    drawNeck(subject, 186),
    wearsRuff(subject) ? drawRuff(124) : flatCollar,
  ];
}

function drawHighNeckedGown(subject) {
  return [
    drawTorso(subject, { overlay: drawStrands('M-70 180L-36 480', 'M70 180L36 480', 8, 1.6) }),
    drawShape([[-56, 140], [56, 140], ...createScallops(createArc(0, 160, 88, 76, 0, 180), 11, 5)], IVORY),
    drawStandingCollar(subject, IVORY),
    drawJewel(0, 200, 13, subject.colors.accent),
  ];
}

function drawGown(subject) {
  if (subject.year > 1840) return drawHighNeckedGown(subject);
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
    wearsRuff(subject) && drawRuff(132),
  ];
}

export const WESTERN_DRESS = {
  medieval_tunic: { sleeve: 'narrow', draw: drawMedievalTunic },
  royal_mantle: { sleeve: 'narrow', draw: drawRoyalMantle },
  clerical_robe: { sleeve: 'tailored', draw: drawClericalRobe },
  doublet: { sleeve: 'tailored', draw: drawDoublet },
  gown: { sleeve: 'tailored', draw: drawGown },
};
