import {
  BLACK,
  GOLD,
  INDIGO,
  IVORY,
  JADE,
  PALE_GOLD,
  RED,
  TEAL,
  WHITE,
  darken,
  getLuminance,
  lighten,
  mixColors,
} from '../drawing/colors.js';
import {
  createEllipse,
  createRectangle,
  createScallops,
  createSeries,
  mirrorPath,
} from '../drawing/geometry.js';
import { drawCloudScroll, drawCrane, drawDragon } from '../drawing/motifs.js';
import {
  assignRole,
  clipTo,
  drawBand,
  drawBead,
  drawFold,
  drawPair,
  drawShape,
  drawWire,
  placeAt,
} from '../drawing/nodes.js';
import {
  MODEST_PATTERNS,
  createFrontPanel,
  drawBelt,
  drawCollarTrim,
  drawCrossCollar,
  drawRoundCollar,
  drawTorso,
  drawTrim,
} from './parts.js';

export function drawSash(y, color) {
  return [
    drawBand(`M-164 ${y}Q0 ${y + 24} 164 ${y}`, 30, color),
    drawPair([
      drawBand(`M4 ${y + 14}Q30 ${y + 70} 22 600`, [12, 22], color),
      drawShape(`M0 ${y + 12}C30 ${y - 22} 70 ${y + 22} 0 ${y + 16}`, color),
    ]),
    drawBead(0, y + 13, 10, color),
  ];
}

function drawCrossCollarRobe(subject) {
  return [
    drawTorso(subject, { patterns: MODEST_PATTERNS }),
    drawFold('M70 290Q40 380 -50 450'),
    drawFold('M110 340Q90 410 30 462'),
    drawCrossCollar(subject),
    drawSash(478, subject.colors.trim),
  ];
}

function drawImperialRobe(subject) {
  const isDark = getLuminance(subject.colors.robe) < 0.25;
  const emblems = [
    [
      [-146, WHITE],
      [146, RED],
    ].map(([x, color]) => [
      drawBead(x, 236, 29, GOLD),
      drawBead(x, 236, 24, color),
      placeAt(x, 280, drawCloudScroll(26, GOLD)),
    ]),
    drawPair(placeAt(214, 420, drawDragon(GOLD, RED), { scale: 0.62, angle: 70 })),
  ];
  return [
    drawTorso(subject, { patterns: ['clouds', 'lozenges'], overlay: emblems }),
    drawCrossCollar(subject, { width: 38, isDecorated: true, color: isDark ? RED : subject.colors.trim }),
    drawBelt(470, RED),
  ];
}

function drawRoundCollarRobe(subject) {
  return [
    drawTorso(subject, { patterns: ['roundels', 'roundels', 'clouds', null] }),
    drawPair(drawFold('M96 330Q84 410 50 462')),
    drawRoundCollar(subject),
    drawBelt(482, BLACK),
  ];
}

export function drawDragonRoundel({ colors }) {
  const isLight = getLuminance(colors.robe) > 0.6;
  const color = isLight ? '#b5552c' : GOLD;
  return [
    drawShape(createScallops(createEllipse(0, 0, 98), 18, 7), mixColors(colors.robe, color, 0.2)),
    placeAt(0, 6, drawDragon(color, isLight ? TEAL : PALE_GOLD), { scale: 0.92 }),
  ];
}

function drawDragonRobe(subject) {
  const roundel = drawDragonRoundel(subject);
  return [
    drawTorso(subject, {
      patterns: ['clouds'],
      overlay: drawPair(placeAt(190, 232, roundel, { scale: 0.56, angle: 40 })),
    }),
    placeAt(0, 330, roundel, { scale: 0.92 }),
    drawRoundCollar(subject),
    drawBelt(482, RED),
  ];
}

/** A mandarin square with a crane above waves, centred on the origin. */
export function drawRankBadge(groundColor) {
  const square = createRectangle(-84, -84, 168, 168);
  return [
    drawShape(createRectangle(-92, -92, 184, 184), GOLD),
    drawShape(square, groundColor),
    [
      [-52, -58],
      [40, 26],
      [-58, 14],
    ].map(([x, y]) => placeAt(x, y, drawCloudScroll(17, PALE_GOLD))),
    drawBead(58, -58, 13, RED),
    [
      [56, TEAL],
      [70, JADE],
    ].map(([y, color]) =>
      drawShape([...createScallops(`M-84 ${y}L84 ${y}`, 6, 9), [84, 84], [-84, 84]], color),
    ),
    placeAt(-2, -14, drawCrane(), { scale: 0.95 }),
  ];
}

function drawRankBadgeRobe(subject) {
  return [
    drawTorso(subject, { patterns: ['clouds'], strength: 0.18 }),
    placeAt(0, 338, drawRankBadge(INDIGO)),
    drawRoundCollar(subject),
    drawBelt(484, darken(JADE, 0.4)),
  ];
}

function drawLayeredRobe(subject, { innerColor, facingColor, overlay, patterns }) {
  const panel = createFrontPanel(70);
  return [
    drawTorso(subject, { overlay, patterns }),
    drawShape(panel, innerColor),
    clipTo(mirrorPath('M0 30L70 30L84 300L70 600L0 600'), [
      drawCrossCollar(subject, { color: darken(innerColor, 0.12), width: 22, isDecorated: false }),
      drawSash(440, subject.colors.accent),
    ]),
    drawPair(drawCollarTrim('M72 138C92 220 76 320 76 600', 34, facingColor)),
  ];
}

function drawCraneCloak(subject) {
  const isLight = getLuminance(subject.colors.robe) > 0.6;
  return drawLayeredRobe(subject, {
    innerColor: isLight ? lighten(subject.colors.trim, 0.55) : IVORY,
    facingColor: isLight ? subject.colors.trim : BLACK,
    overlay: drawPair(placeAt(168, 262, drawCrane(), { scaleX: -0.72, scaleY: 0.72 })),
    patterns: ['clouds'],
  });
}

function drawDaoistRobe(subject) {
  const drawTrigram = (x, y, gaps) =>
    gaps.map((gap, index) =>
      placeAt(
        x,
        y + index * 11,
        drawPair(drawWire(`M${gap} 0L20 0`, 5, getLuminance(subject.colors.robe) > 0.6 ? BLACK : GOLD)),
      ),
    );
  const trigrams = [
    drawTrigram(-140, 236, [0, 0, 0]),
    drawTrigram(140, 236, [6, 6, 6]),
    drawTrigram(-206, 340, [0, 6, 0]),
    drawTrigram(206, 340, [6, 0, 6]),
  ];
  return drawLayeredRobe(subject, {
    innerColor: WHITE,
    facingColor: BLACK,
    overlay: assignRole('pattern', trigrams),
  });
}

function drawHempRobe(subject) {
  const { robe } = subject.colors;
  const weave = createSeries(46, () =>
    placeAt(
      subject.random.getNumber(-250, 250),
      subject.random.getNumber(190, 560),
      ['M-9 0L9 0', 'M-6 5L12 5', 'M1 -6L1 11'].map(path => drawWire(path, 1, darken(robe, 0.2))),
    ),
  );
  return [
    drawTorso(subject, { overlay: assignRole('pattern', weave) }),
    drawFold('M76 280Q50 380 -50 450'),
    drawCrossCollar(subject, { color: darken(robe, 0.32), width: 24, isDecorated: false }),
    drawSash(480, darken(robe, 0.4)),
  ];
}

function drawMonkRobe(subject) {
  const isWarm = ['red', 'crimson', 'ochre', 'yellow', 'purple', 'brown'].includes(subject.color);
  const kasayaColor = isWarm ? subject.colors.robe : '#a8452f';
  const innerColor = isWarm ? '#d8c69c' : subject.colors.robe;
  const kasaya =
    'M92 156C150 172 176 186 196 202C246 238 266 360 290 600L-170 600L-166 462C-60 440 60 320 92 156';
  const seams = createSeries(7, column => [
    drawWire(`M${column * 70 - 150} 140L${column * 76 - 190} 600`, 3.4, GOLD),
    createSeries(5, row =>
      drawWire(
        `M${column * 73 - 165} ${200 + row * 90 + (column % 2) * 45}L${column * 73 - 95} ${190 + row * 90 + (column % 2) * 45}`,
        3.4,
        GOLD,
      ),
    ),
  ]);
  return [
    drawTorso(subject, { color: innerColor }),
    drawCrossCollar(subject, { color: darken(innerColor, 0.25), width: 26, isDecorated: false }),
    drawShape(kasaya, kasayaColor, darken(kasayaColor, 0.12)),
    clipTo(kasaya, assignRole('pattern', seams)),
    drawTrim('M96 158C64 320 -60 440 -164 466', 20, darken(kasayaColor, 0.3)),
    drawBead(78, 276, 19, WHITE),
    drawBead(78, 276, 10, kasayaColor),
  ];
}

export const HAN_ROBES = {
  cross_collar_robe: { sleeve: 'wide', draw: drawCrossCollarRobe },
  imperial_robe: { sleeve: 'wide', draw: drawImperialRobe },
  round_collar_robe: { sleeve: 'wide', draw: drawRoundCollarRobe },
  dragon_robe: { sleeve: 'wide', draw: drawDragonRobe },
  rank_badge_robe: { sleeve: 'wide', draw: drawRankBadgeRobe },
  crane_cloak: { sleeve: 'wide', draw: drawCraneCloak },
  daoist_robe: { sleeve: 'wide', draw: drawDaoistRobe },
  hemp_robe: { sleeve: 'wide', draw: drawHempRobe },
  monk_robe: { sleeve: 'wide', draw: drawMonkRobe },
};
