import { GOLD, WHITE } from '../drawing/colors.js';
import {
  createArc,
  createEllipse,
  createRibbon,
  createScallops,
  createSeries,
  createSpiral,
  joinPaths,
  measureLength,
  mirrorPath,
  toPoints,
} from '../drawing/geometry.js';
import { drawJewel } from '../drawing/motifs.js';
import {
  assignRole,
  drawBand,
  drawBeads,
  drawGlow,
  drawLine,
  drawPair,
  drawShade,
  drawStrands,
  placeAt,
  repeatAlong,
} from '../drawing/nodes.js';
import {
  drawCombedHair,
  drawFlutteringEnds,
  drawHair,
  drawHairpin,
  drawNapeHair,
  drawSweptHair,
} from './parts.js';

const SCALP = mirrorPath('M0 -119C50 -119 86 -88 84 -24Q70 -40 64 -58Q44 -78 0 -74');

export const drawCurls = (path, count, radius = 8) =>
  repeatAlong(path, count, index => drawLine(createSpiral(0, 0, radius, 1.1, index * 100), 1.5));

export function drawBraid(subject, path, width) {
  const plaitCount = Math.round(measureLength(toPoints(path)) / width);
  return repeatAlong(
    path,
    plaitCount + 2,
    drawHair(
      subject,
      createEllipse(0, 0, width * 0.7, width * 0.55),
      drawLine(`M${-width * 0.4} ${-width * 0.3}L${width * 0.4} ${width * 0.3}`, 1.1),
    ),
  );
}

function drawShavedHead() {
  return { front: [drawShade(SCALP, 0.1, '#40566a'), drawGlow(14, -92, 34, 16, '#fff8e8', 0.4)] };
}

export function drawQueue(subject) {
  return {
    back: drawNapeHair(subject, 60),
    middle: drawBraid(subject, 'M-70 50C-84 140 -112 200 -104 380', 22),
    front: [
      drawShavedHead().front,
      drawHair(subject, mirrorPath('M0 -125C54 -125 94 -90 89 -6L83 -6C84 -80 50 -114 0 -114')),
    ],
  };
}

function drawTopknot(subject) {
  const { accent } = subject.colors;
  return {
    front: [
      drawFlutteringEnds(-16, -130, accent),
      drawCombedHair(subject),
      drawHairpin(-150, 62),
      drawHair(
        subject,
        createEllipse(0, -154, 34, 32),
        drawStrands('M-14 -128Q-38 -160 -10 -182', 'M14 -128Q38 -160 10 -182', 5, 1.1),
      ),
      drawBand('M-29 -126Q0 -132 29 -126', 14, accent),
    ],
  };
}

function drawKhitanHair(subject) {
  const lock = drawHair(
    subject,
    createRibbon('M70 -76C100 -40 88 60 104 160', [8, 26, 20, 14, 0]),
    drawLine('M76 -66C98 -30 88 60 102 140', 1.1),
  );
  return {
    front: [
      drawShavedHead().front,
      drawPair(lock),
      drawHair(subject, mirrorPath('M0 -88L26 -84L18 -64L10 -72L0 -58')),
    ],
  };
}

function drawChonmage(subject) {
  const side = drawHair(
    subject,
    'M44 -108C84 -98 100 -60 92 -6L80 20Q78 -20 64 -44Q66 -80 44 -108',
    drawStrands('M70 -44Q72 -80 54 -102', 'M84 4Q96 -60 66 -96', 4, 1.1),
  );
  return {
    front: [
      drawShavedHead().front,
      drawPair(side),
      drawHair(subject, mirrorPath('M0 -156Q16 -154 14 -132L11 -106L0 -104')),
      drawBand('M-14 -136L14 -136', 8, WHITE),
    ],
  };
}

export function drawShortHair(subject) {
  const hairlineY = subject.random.getNumber(-80, -68);
  const outline = mirrorPath(
    `M0 -132C58 -132 98 -98 90 -10L82 14Q80 -16 72 -30Q68 -46 68 -64Q44 ${hairlineY - 8} 0 ${hairlineY}`,
  );
  return {
    front: drawHair(
      subject,
      outline,
      drawPair(drawStrands('M6 -86Q10 -104 8 -124', 'M72 -70Q78 -84 70 -102', 8, 1.1)),
    ),
  };
}

export function drawPartedHair(subject) {
  const outline =
    'M-81 16L-91 -10C-102 -80 -76 -122 -40 -128C10 -156 108 -124 91 -10L82 16Q80 -20 68 -50C40 -58 0 -66 -38 -84Q-66 -70 -70 -36Q-78 -16 -81 16';
  const hair = drawHair(
    subject,
    outline,
    drawStrands('M-34 -90C10 -76 70 -70 82 -30', 'M-36 -124C20 -146 90 -116 88 -50', 7, 1.2),
    drawStrands('M-44 -88Q-74 -70 -80 -20', 'M-44 -122Q-92 -100 -88 -30', 4, 1.2),
  );
  const scaleX = subject.random.pickItem([-1, 1]);
  return { front: placeAt(0, 0, hair, { scaleX, scaleY: subject.random.getNumber(0.98, 1.08) }) };
}

function drawBaldingHair(subject) {
  const side = joinPaths(
    createScallops('M60 -92C100 -80 104 -30 92 4', 5, 4),
    'M92 4L81 18Q80 -20 70 -40Q74 -70 60 -92',
  );
  return {
    back: drawNapeHair(subject, 56, 92),
    front: [
      drawGlow(14, -90, 36, 18, '#fff8e8', 0.4),
      drawPair(drawHair(subject, side, drawStrands('M72 -78Q90 -72 94 -56', 'M80 -18Q90 -12 92 -2', 5, 1.1))),
    ],
  };
}

function drawTonsure(subject) {
  const ring = joinPaths(
    'M-90 4C-102 -50 -88 -88 -68 -98Q0 -84 68 -98C88 -88 102 -50 90 4L80 12L72 -44',
    createScallops('M72 -44Q0 -78 -72 -44', 9, 3),
    [[-80, 12]],
  );
  return { front: drawHair(subject, ring, drawStrands('M-66 -90L-68 -54', 'M66 -90L68 -54', 13, 1.1)) };
}

function drawFallingHair(subject, depth, waveHeight) {
  const edge = createScallops(
    `M92 -60C116 0 112 ${depth * 0.5} 128 ${depth - 20}Q100 ${depth + 10} 56 ${depth}`,
    6,
    waveHeight,
  );
  return drawHair(
    subject,
    mirrorPath([[0, -90], ...edge, [44, 100], [0, 60]]),
    drawPair(drawStrands(`M70 60Q76 110 66 ${depth - 6}`, `M98 -30C112 30 104 80 120 ${depth - 24}`, 6, 1.2)),
  );
}

export function drawLongHair(subject, depth = subject.isFemale ? 230 : 128) {
  const crown = mirrorPath('M0 -128C60 -138 108 -92 104 -10Q108 40 88 70C76 30 82 -10 68 -42Q48 -76 0 -80');
  return {
    middle: drawFallingHair(subject, depth, 5),
    front: drawHair(
      subject,
      crown,
      drawPair(drawStrands('M3 -86C70 -80 80 -20 88 56', 'M3 -122C80 -130 104 -60 98 30', 6, 1.2)),
    ),
  };
}

function drawLooseHair(subject) {
  return {
    middle: drawFallingHair(subject, 190, 0),
    front: [
      drawSweptHair(subject),
      drawHair(subject, createRibbon('M-50 -66C-84 -20 -66 50 -86 120', [3, 9, 6, 0])),
    ],
  };
}

function drawStraightLongHair(subject) {
  const curtain = mirrorPath(
    'M0 -130C70 -134 104 -90 106 0C108 100 126 200 140 330L92 340C84 220 76 100 80 20C78 -30 50 -70 0 -80',
  );
  return {
    back: drawNapeHair(subject, 200, 100),
    front: drawHair(
      subject,
      curtain,
      drawPair(drawStrands('M3 -86C90 -60 76 60 98 330', 'M3 -124C140 -130 84 60 134 324', 6, 1.1)),
    ),
  };
}

function drawWildHair(subject) {
  const { random } = subject;
  const drawTuft = (ratio, reach) => {
    const length = reach * random.getNumber(0.75, 1.15);
    const bend = (ratio < 0.5 ? -1 : 1) * random.getNumber(14, 34);
    const spine = `M0 10C${-bend * 0.5} ${-length * 0.4} ${bend * 0.3} ${-length * 0.8} ${bend * 1.3} ${-length}`;
    return drawHair(subject, createRibbon(spine, [36, 38, 24, 0]), drawLine(spine, 1.2));
  };
  const drawTufts = (path, count, reach) =>
    repeatAlong(path, count, index => drawTuft(index / (count - 1), reach));
  const hairline = 'M81 14Q80 -30 64 -56Q44 -88 6 -80Q-42 -92 -64 -56Q-80 -30 -81 14';
  const crown = drawHair(subject, joinPaths(createArc(0, -30, 100, 104, 156, 384), hairline));
  return {
    back: drawTufts(createArc(0, -24, 84, 88, 140, 400), 17, 60),
    front: [
      crown.map(node => ({ ...node, isOutlined: false })),
      assignRole('hair', [
        drawLine(hairline, 1.6),
        drawPair([
          drawStrands('M6 -84Q4 -116 24 -142', 'M62 -62Q74 -92 108 -92', 6, 1.4),
          drawStrands('M72 -48Q90 -72 118 -62', 'M84 4Q100 -4 114 14', 5, 1.4),
        ]),
      ]),
    ],
  };
}

export function drawCurlyHair(subject) {
  const outer = createScallops('M-86 12C-120 -80 -66 -134 0 -134C66 -134 120 -80 86 12', 15, 7);
  const fringe = createScallops('M82 12C78 -50 60 -70 0 -68C-60 -70 -78 -50 -82 12', 13, 5);
  return {
    front: drawHair(
      subject,
      joinPaths(outer, fringe),
      drawCurls('M-86 -14C-84 -100 84 -100 86 -14', 12, 7),
      drawCurls('M-84 -70C-56 -134 56 -134 84 -70', 9),
    ),
  };
}

function drawIndianTopknot(subject) {
  return {
    back: drawNapeHair(subject, 90),
    front: [
      drawCombedHair(subject),
      createSeries(3, index =>
        drawHair(
          subject,
          createEllipse(0, -134 - index * 22, 48 - index * 12, 20),
          drawLine(
            `M${-30 + index * 9} ${-128 - index * 22}Q0 ${-126 - index * 22} ${30 - index * 9} ${-142 - index * 22}`,
            1.2,
          ),
        ),
      ),
      drawBeads('M-44 -122Q0 -112 44 -122', 11, 4.6, GOLD),
      subject.garment !== 'draped_shawl' && drawJewel(0, -128, 12),
    ],
  };
}

export const HAIRSTYLES = {
  topknot: drawTopknot,
  shaved: drawShavedHead,
  khitan_hair: drawKhitanHair,
  queue: drawQueue,
  short_hair: drawShortHair,
  parted_hair: drawPartedHair,
  loose_hair: drawLooseHair,
  balding: drawBaldingHair,
  curly_hair: drawCurlyHair,
  tonsure: drawTonsure,
  long_hair: drawLongHair,
  wild_hair: drawWildHair,
  indian_topknot: drawIndianTopknot,
  chonmage: drawChonmage,
  straight_long_hair: drawStraightLongHair,
};
