import { darken, lighten } from '../drawing/colors.js';
import {
  createRibbon,
  createScallops,
  createSeries,
  createSpiral,
  createZigzag,
  interpolatePoint,
  joinPaths,
  mirrorPath,
  offsetPath,
  resamplePath,
  shiftPath,
} from '../drawing/geometry.js';
import {
  assignRole,
  drawBand,
  drawLine,
  drawPatch,
  drawShape,
  drawStrands,
  flipNodes,
  placeAt,
} from '../drawing/nodes.js';
import { createJawline, getCenterX, getMouthY } from './head.js';

/** The right half of each mustache, from under the nose: a spine and its widths. */
const MUSTACHES = {
  drooping: ['M1.5 -1C16 -2 29 6 37 29', [5, 11, 10, 6, 0]],
  flowing: ['M1.5 -1C20 -2 32 10 37 28Q41 44 52 52', [5, 12, 10, 5.5, 0]],
  neat: ['M1 0Q18 -1 33 15', [8, 11, 9, 0]],
  thick: ['M-1 1Q20 -1 38 23', [13, 18, 14, 1]],
  walrus: ['M-2 4Q22 2 40 28', [20, 25, 19, 3]],
  level: ['M-1 1Q14 1 28 7', [15, 16, 12]],
  upturned: ['M0 1C14 0 26 16 48 -3', [8, 13, 9, 0]],
};

function drawMustache(subject, defaultShape = subject.face.mustacheShape) {
  const shapeName = subject.mustache ?? defaultShape;
  if (shapeName === 'none') return [];
  const [spine, widths] = MUSTACHES[shapeName];
  const half = [
    drawBand(spine, widths, subject.colors.hair),
    drawStrands(shiftPath(spine, 0, -2), shiftPath(spine, -2, 3), 2, 0.9),
  ];
  const y = (subject.face.noseLength + getMouthY(subject)) / 2 + 1;
  return placeAt(getCenterX(subject) + 2, y, [
    flipNodes(half),
    placeAt(0, 0, half, { scaleX: 1 - 0.2 * subject.pose.turn }),
  ]);
}

/** A tapering lock that hangs from (x, y) and ends `sway` to the side. */
function drawLock(color, x, y, length, width, sway) {
  const spine = `M${x} ${y}C${x - sway * 0.5} ${y + length * 0.35} ${x + sway * 0.1} ${y + length * 0.65} ${x + sway} ${y + length}`;
  const createGuide = (side, spread) =>
    offsetPath(spine, ratio => side * width * spread * Math.sin(0.3 + ratio * 2.5));
  return [
    [-1, 1].map(side => drawLine(createGuide(side, 0.62), 1.2, color)),
    drawPatch(createRibbon(spine, [width * 0.15, width, width * 0.85, width * 0.45, 0]), color),
    drawStrands(createGuide(-1, 0.26), createGuide(1, 0.26), Math.ceil(width / 9), 1),
  ];
}

/** Short hairs that soften `edge`, each leaning by `lean`. */
function drawWisps({ colors, random }, edge, count, lean) {
  return resamplePath(edge, count).map(([x, y]) => {
    const length = random.getNumber(3, 10);
    return drawLine(
      [
        [x - lean, y - length],
        [x + lean, y + length],
      ],
      1.3,
      colors.hair,
    );
  });
}

const drawLipTuft = subject =>
  drawPatch(
    shiftPath(mirrorPath('M0 0Q4 0 7 -1Q6 8 0 17'), getCenterX(subject) + 1, getMouthY(subject) + 13),
    subject.colors.hair,
  );

function drawChinTuft(subject, length) {
  const { face, colors, random } = subject;
  const x = getCenterX(subject) * 0.9;
  const sway = random.getNumber(-14, 16);
  const root = mirrorPath('M0 -4Q12 -3 25 -12Q24 22 0 44');
  const drawStrand = ([offset, ratio, width]) =>
    drawLock(
      colors.hair,
      x + offset,
      face.chinY - 11,
      length * face.beardLength * ratio,
      width,
      sway - offset * 0.4,
    );
  return [
    drawPatch(shiftPath(root, x - 1, face.chinY - 8), colors.hair),
    [
      [-14, 0.72, 17],
      [12, 0.66, 16],
      [0, 1, 26],
    ].map(drawStrand),
    drawLipTuft(subject),
  ];
}

/** The upper and lower edges of a beard that hangs `length` below the chin, both from far ear to near ear. */
function createBeardEdges(subject, length, pointedness) {
  const centerX = getCenterX(subject);
  const mouthY = getMouthY(subject);
  const jaw = resamplePath(
    createJawline(subject).filter(([, y]) => y > 14),
    31,
  );
  const lower = offsetPath(jaw, ratio => 1 + 7 * Math.sin(ratio * Math.PI)).map(([x, y], index) => {
    const weight = (1 - Math.abs(index - 15) / 15) ** pointedness;
    return [x, y + length * Math.sin((weight * Math.PI) / 2) ** 1.5];
  });
  const [farX, nearX] = [jaw[0][0], jaw.at(-1)[0]];
  const upper = `M${farX} 14Q${farX - 2} ${mouthY - 2} ${centerX + 33} ${mouthY + 4}C${centerX + 22} ${mouthY + 26} ${centerX - 22} ${mouthY + 26} ${centerX - 35} ${mouthY + 4}Q${nearX + 16} ${mouthY - 4} ${nearX + 10} 12L${nearX} 4`;
  return { upper: resamplePath(upper, 61), lower };
}

function drawBeardMass(subject, { length, pointedness = 1, shapeEdge = edge => edge }) {
  const { upper, lower } = createBeardEdges(subject, length * subject.face.beardLength, pointedness);
  const { hair } = subject.colors;
  const strands = createSeries(23, index => {
    const root = upper[8 + index * 2];
    const tip = interpolatePoint(lower[4 + index], root, 0.06 + (index % 3) * 0.09);
    const [startX, startY] = interpolatePoint(root, tip, 0.1 + (index % 2) * 0.14);
    return drawLine(
      `M${startX} ${startY}Q${startX + (index < 11 ? 5 : -5)} ${(startY + tip[1]) / 2} ${tip[0]} ${tip[1]}`,
      1.2,
    );
  });
  const mass = drawShape(
    joinPaths(shapeEdge(lower), upper.toReversed()),
    darken(hair, 0.04),
    lighten(hair, 0.07),
  );
  return { mass, strands, upper, lower };
}

function drawStraightBeard(subject, options) {
  const { mass, strands, upper } = drawBeardMass(subject, options);
  return [
    { ...mass, isOutlined: false },
    drawLine(mass.points.slice(0, -upper.length), 1.8, darken(subject.colors.hair, 0.5)),
    drawWisps(subject, upper.slice(3, 19), 20, -2),
    drawWisps(subject, upper.slice(38, 55), 26, 3),

    strands,
    drawLipTuft(subject),
  ];
}

function drawLongBeard(subject) {
  const { colors, face, random } = subject;
  const x = getCenterX(subject) * 0.7;
  const sway = random.getNumber(-22, 22);
  const tresses = [
    [-52, 128],
    [46, 118],
    [-34, 168],
    [28, 158],
    [-16, 196],
    [8, 212],
  ];
  const drawTress = ([offsetX, length], index) =>
    drawLock(
      darken(colors.hair, index < 4 ? 0.1 - index * 0.02 : 0),
      x + offsetX,
      face.chinY - 14 - Math.abs(offsetX) * 0.6,
      length * face.beardLength,
      38,
      sway - offsetX * 0.42,
    );
  return [drawStraightBeard(subject, { length: 70, pointedness: 1.1 }), tresses.map(drawTress)];
}

function drawCurledBeard(subject) {
  const { mass, upper, lower } = drawBeardMass(subject, {
    length: 44,
    pointedness: 0.6,
    shapeEdge: edge => createScallops(edge, 17, 5),
  });
  const drawRow = (ratio, start, count) =>
    createSeries(count, index => {
      const column = start + index * 2;
      return drawLine(
        createSpiral(...interpolatePoint(upper[column * 2], lower[column], ratio), 6.5, 1.2, index * 70),
        1.5,
      );
    });
  return [mass, drawRow(0.25, 7, 9), drawRow(0.53, 4, 12), drawRow(0.82, 5, 11)];
}

function drawSideburns({ colors, face }) {
  const drawSide = width => [
    drawShape(
      joinPaths(
        createScallops('M4 -14Q8 36 -10 72', 6, 2.5),
        `M-10 72Q${-width - 8} 62 ${-width} 44Q${-width * 0.5} 16 -10 -14`,
      ),
      colors.hair,
    ),
    drawStrands('M0 0Q3 36 -10 66', `M-6 4Q-8 30 ${-width} 54`, 3, 1),
  ];
  return [
    placeAt(face.cheekWidth - 2, 0, drawSide(14)),
    placeAt(2 - face.cheekWidth, 0, drawSide(26), { scaleX: -1 }),
  ];
}

function drawThreeStrands(subject) {
  const { colors, face } = subject;
  return [
    drawLock(colors.hair, -face.cheekWidth + 4, 2, 150 * face.beardLength, 11, 18),
    drawLock(colors.hair, face.cheekWidth - 2, 44, 116 * face.beardLength, 8, -12),
    drawChinTuft(subject, 124),
  ];
}

const getFullMustache = ({ isEastAsian }) => (isEastAsian ? 'flowing' : 'thick');

/** For each beard: the hair under the mouth, and the mustache over it. */
export const BEARDS = {
  none: () => ({}),
  mustache: subject => ({ mustache: drawMustache(subject, subject.year > 1900 ? 'neat' : undefined) }),
  goatee: subject => ({
    beard: drawChinTuft(subject, subject.isEastAsian ? 72 : 44),
    mustache: drawMustache(subject),
  }),
  three_strand: subject => ({ beard: drawThreeStrands(subject), mustache: drawMustache(subject, 'flowing') }),
  short: subject => ({
    beard: drawStraightBeard(subject, { length: 14, shapeEdge: edge => createZigzag(edge, 36, 3) }),
    mustache: drawMustache(subject, 'neat'),
  }),
  full: subject => ({
    beard: drawStraightBeard(subject, {
      length: 58,
      pointedness: subject.isEastAsian ? 1.3 : 0.85,
      shapeEdge: edge => createZigzag(edge, 30, 4),
    }),
    mustache: drawMustache(subject, 'thick'),
  }),
  long: subject => ({
    beard: drawLongBeard(subject),
    mustache: drawMustache(subject, getFullMustache(subject)),
  }),
  bristling: subject => ({
    beard: drawStraightBeard(subject, {
      length: 24,
      pointedness: 0.6,
      shapeEdge: edge => createZigzag(edge, 30, 15),
    }),
    mustache: drawMustache(subject, 'upturned'),
  }),
  curled: subject => ({ beard: drawCurledBeard(subject), mustache: drawMustache(subject, 'thick') }),
  sideburns: subject => ({ beard: drawSideburns(subject) }),
};

export function drawFacialHair(subject) {
  const { beard, mustache } = BEARDS[subject.beard](subject);
  return { beard: assignRole('hair', beard), mustache: assignRole('hair', mustache) };
}
