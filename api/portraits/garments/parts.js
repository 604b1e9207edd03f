/** Parts shared by garments, in figure units: the chin is near y = 124 and the canvas ends above y = 600. */
import { GOLD, WHITE, darken, getLuminance, lighten, mixColors } from '../drawing/colors.js';
import {
  createRibbon,
  createSeries,
  flipPath,
  joinPaths,
  mirrorPath,
  offsetPath,
  toPoints,
} from '../drawing/geometry.js';
import { createLeaf, drawCloudScroll, drawRoundel } from '../drawing/motifs.js';
import {
  assignRole,
  clipTo,
  drawBand,
  drawDot,
  drawFold,
  drawLine,
  drawPair,
  drawPatch,
  drawShade,
  drawShape,
  drawWire,
  placeAt,
  repeatAlong,
  repeatAround,
  warpNodes,
} from '../drawing/nodes.js';
import { getSkinShadow } from '../face/head.js';

export const SLOPED_TORSO = mirrorPath('M0 128L54 128C78 162 146 172 190 202C242 238 262 360 286 600L0 600');
export const SQUARE_TORSO = mirrorPath('M0 134L50 134C76 166 160 178 204 196C246 214 252 300 270 600L0 600');

const PATTERN_MOTIFS = {
  roundels: { spacing: 150, draw: color => drawRoundel(38, color) },
  clouds: { spacing: 112, draw: color => drawCloudScroll(25, color) },
  florets: {
    spacing: 78,
    draw: color => repeatAround(4, placeAt(0, -2, drawPatch(createLeaf(13, 9), color))),
  },
  lozenges: {
    spacing: 86,
    draw: color => [drawWire('M0 -17L13 0L0 17L-13 0L0 -17', 1.6, color), drawDot(0, 0, 3.4, color)],
  },
  sprigs: {
    spacing: 104,
    draw: color => [
      drawLine('M-20 22Q-4 12 2 -6', 1.8, color),
      [
        [-12, 17, -30],
        [-6, 11, 100],
      ].map(([x, y, angle]) => placeAt(x, y, drawPatch(createLeaf(18, 9), color), { angle })),
      placeAt(4, -12, repeatAround(5, drawDot(0, -7, 4.2, color))),
    ],
  },
};

export const RICH_PATTERNS = ['roundels', 'clouds', 'florets', 'lozenges'];
export const MODEST_PATTERNS = ['clouds', 'lozenges', 'sprigs', 'roundels', null, null];
export const FLORAL_PATTERNS = ['florets', 'sprigs', 'roundels'];

/** A tone of thread that shows on `clothColor`; `strength` runs from 0 (invisible) to 1. */
export function getThreadColor(clothColor, strength) {
  return mixColors(clothColor, getLuminance(clothColor) > 0.62 ? '#8a6a48' : '#e9c97e', strength);
}

export function drawPattern(name, color) {
  const { spacing, draw } = PATTERN_MOTIFS[name];
  const motif = draw(color);
  const rows = createSeries(Math.ceil(400 / (spacing * 0.72)), row =>
    createSeries(Math.ceil(520 / spacing) + (row % 2), (column, ratio) =>
      placeAt(
        (ratio - 0.5) * spacing * (Math.ceil(520 / spacing) + (row % 2) - 1),
        226 + row * spacing * 0.72,
        motif,
      ),
    ),
  );
  return assignRole('pattern', rows);
}

/** The torso in cloth, with one of `patterns` woven in, `overlay` clipped to it, and the folds of the arms. */
export function drawTorso(
  subject,
  { outline = SLOPED_TORSO, color = subject.colors.robe, patterns = [null], strength = 0.3, overlay } = {},
) {
  const pattern = subject.random.pickItem(patterns);
  const sway = subject.random.getNumber(-8, 8);
  const woven = [pattern && drawPattern(pattern, getThreadColor(color, strength)), overlay];
  return [
    drawShape(outline, lighten(color, 0.05), darken(color, 0.12)),
    (pattern || overlay) && clipTo(outline, woven),
    drawPair([
      drawShade('M176 280C160 380 160 480 168 600L208 600C186 480 178 380 176 280', 0.13),
      drawFold(`M${180 + sway} 262C162 350 162 480 168 600`),
      drawFold(`M208 300C${204 + sway} 380 222 450 244 520`, 11),
      outline === SLOPED_TORSO && drawFold(`M136 214Q${146 + sway} 260 140 330`, 10),
    ]),
  ];
}

/** The neck, and the chest down to `depth` and out to `halfWidth`. Collars cover its lower edges. */
export function drawNeck(subject, depth = 200, halfWidth = 47) {
  const shadow = getSkinShadow(subject);
  const shoulderY = 140 + (halfWidth - 47) * 0.5;
  return assignRole('skin', [
    drawShape(
      mirrorPath(
        `M0 40L46 40Q42 100 45 126Q46 ${shoulderY - 4} ${halfWidth} ${shoulderY}Q${halfWidth * 0.8} ${depth - 8} 0 ${depth}`,
      ),
      subject.colors.skin,
    ),
    drawShade(
      mirrorPath(`M0 60L44 60L43 112Q28 ${subject.face.chinY + 20} 0 ${subject.face.chinY + 22}`),
      0.42,
      shadow,
    ),
    halfWidth > 70 && drawPair(drawLine('M12 190Q30 180 62 182', 1.5)),
  ]);
}

export function drawBareTorso(subject) {
  const outline = mirrorPath(
    'M0 40L46 40Q42 100 46 136C60 166 150 178 192 198C236 220 240 320 254 600L0 600',
  );
  return assignRole('skin', [
    drawShape(outline, subject.colors.skin),
    drawShade(
      mirrorPath(`M0 60L44 60L43 112Q28 ${subject.face.chinY + 20} 0 ${subject.face.chinY + 22}`),
      0.42,
      getSkinShadow(subject),
    ),
    drawPair([drawLine('M14 196Q44 184 104 194', 1.7), drawFold('M166 300C156 380 160 480 164 600')]),
  ]);
}

const TRIM_MOTIFS = [
  color => [drawPatch('M-8 0L0 -6L8 0L0 6', color)],
  color => [drawWire('M-8 6L-8 -6L7 -6L7 5L-2 5L-2 -1', 1.5, color)],
  color => [drawLine('M-11 4C-4 -12 10 -6 5 2C2 6 -3 2 0 -1', 2, color)],
  color => [drawDot(0, 0, 3, color)],
];

/** A border along `path`, decorated with `motifCount` repeats of a motif chosen by `motifIndex`. */
export function drawTrim(path, width, color, motifCount = 0, motifIndex = 0) {
  const thread = getThreadColor(color, 0.7);
  return [
    assignRole('trim', drawBand(path, width, color)),
    assignRole('pattern', [
      [-1, 1].map(side =>
        drawWire(
          offsetPath(path, () => side * (width / 2 - 4)),
          1.1,
          thread,
        ),
      ),
      motifCount > 0 &&
        repeatAlong(path, motifCount, TRIM_MOTIFS[motifIndex % TRIM_MOTIFS.length](thread)).slice(1, -1),
    ]),
  ];
}

/** Cuts the parts of `nodes` that rise above the slope from the neck to the shoulders. */
export function fitToShoulders(nodes) {
  const getShoulderY = x => 112 + Math.min(Math.abs(x) - 46, 40) * 0.95;
  return warpNodes(nodes, ([x, y]) => [x, Math.max(y, getShoulderY(x))]);
}

/** A border that comes round from behind the neck and continues along `path`. */
export function drawCollarTrim(path, ...trimOptions) {
  const [startX] = toPoints(path)[0];
  return fitToShoulders(drawTrim(joinPaths([[startX * 0.97, 108]], path), ...trimOptions));
}

/** A collar whose left panel (the viewer's right) closes over the right one. */
export function drawCrossCollar(
  subject,
  {
    color = subject.colors.trim,
    width = subject.random.getNumber(27, 36),
    isDecorated = subject.random.getBoolean(0.6),
  } = {},
) {
  const outer = 'M63 130C58 196 6 250 -48 304C-90 346 -130 378 -186 404';
  const under = 'M-63 130C-58 180 -30 214 6 246';
  const lining = 'M46 108C48 156 20 188 -16 224';
  const motifIndex = Math.floor(subject.random.getNumber(0, TRIM_MOTIFS.length));
  const tuckUnderArm = nodes => warpNodes(nodes, ([x, y]) => [Math.max(x, -165), y]);
  return [
    drawNeck(subject, 215),
    drawBand(flipPath(lining), [6, 18, 22], WHITE),
    drawBand(lining, [6, 18, 22], WHITE),
    drawCollarTrim(under, width, color, isDecorated ? 8 : 0, motifIndex),
    tuckUnderArm([
      drawShade(
        createRibbon(
          offsetPath(outer, () => width / 2 + 2),
          [0, 14, 16, 10],
        ),
        0.15,
      ),
      drawCollarTrim(outer, width, color, isDecorated ? 19 : 0, motifIndex),
    ]),
    drawLine('M-172 300Q-163 370 -165 470', 2.6, darken(subject.colors.robe, 0.55)),
  ];
}

export function drawRoundCollar(subject, color = subject.colors.robe) {
  const lining = 'M47 116C46 150 22 176 -12 200';
  return [
    drawShape(mirrorPath('M0 130L60 130Q60 200 0 206'), WHITE),
    drawNeck(subject, 180),
    drawBand(flipPath(lining), [8, 16, 18], WHITE),
    drawBand(lining, [8, 16, 18], WHITE),
    drawBand('M-62 132C-70 226 70 226 62 132', [13, 19, 19, 13], darken(color, 0.14)),
    drawLine('M-64 176Q-100 190 -112 230Q-120 280 -118 330', 2),
    drawDot(-68, 172, 5, GOLD),
  ];
}

export function drawStandingCollar(subject, color, edgeColor) {
  const half = 'M1 166Q34 160 49 120L57 146Q44 192 1 196';
  return [
    drawNeck(subject, 180),
    drawPair([drawShape(half, color), edgeColor && drawWire('M3 192L3 170Q36 163 50 126', 3, edgeColor)]),
  ];
}

export function drawBelt(y, color, halfWidth = 164) {
  const path = `M${-halfWidth} ${y}Q0 ${y + 26} ${halfWidth} ${y}`;
  return [
    drawBand(path, 34, color),
    repeatAlong(path, 9, drawShape('M-11 -10L11 -10L11 10L-11 10', GOLD)).slice(1, -1),
  ];
}

/** The two facings of a robe that hangs open, `halfGap` from the centre line. */
export function drawOpenFront(halfGap, width, color, motifCount, motifIndex) {
  return drawPair(
    drawCollarTrim(
      `M64 134C${halfGap + 22} 220 ${halfGap} 320 ${halfGap} 600`,
      width,
      color,
      motifCount,
      motifIndex,
    ),
  );
}

export function createFrontPanel(halfGap) {
  return mirrorPath(
    joinPaths('M0 134L64 134', `M64 134C${halfGap + 22} 220 ${halfGap} 320 ${halfGap} 600L0 600`),
  );
}
