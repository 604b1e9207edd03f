import { darken, lighten } from '../drawing/colors.js';
import {
  createScallops,
  createSeries,
  createSpiral,
  createZigzag,
  interpolatePoint,
  joinPaths,
  offsetPath,
  resamplePath,
} from '../drawing/geometry.js';
import {
  assignRole,
  drawBand,
  drawLine,
  drawShape,
  drawStrands,
  flipNodes,
  placeAt,
} from '../drawing/nodes.js';
import { createJawline, getCenterX, getMouthY } from './head.js';

/** The right half of each mustache, from under the nose: a spine and its widths. */
const MUSTACHES = {
  drooping: ['M2 0C16 -1 30 6 33 40', [4, 8.5, 6.5, 4, 0]],
  flowing: ['M2 0C20 -2 36 10 38 38Q39 56 46 72', [4, 9, 6.5, 4, 0]],
  neat: ['M1 0Q18 -1 33 15', [7, 10, 8, 0]],
  thick: ['M-1 1Q20 -1 36 21', [13, 17, 13, 1]],
  upturned: ['M0 1C14 0 26 16 46 -3', [7, 12, 8, 0]],
};

function drawMustache(subject, shapeName = subject.face.mustacheShape) {
  const [spine, widths] = MUSTACHES[shapeName];
  const half = [drawBand(spine, widths, subject.colors.hair), drawLine(spine, 0.9)];
  const y = (subject.face.noseLength + getMouthY(subject)) / 2 + 1;
  return placeAt(getCenterX(subject) + 2, y, [
    flipNodes(half),
    placeAt(0, 0, half, { scaleX: 1 - 0.2 * subject.pose.turn }),
  ]);
}

/** A tapering lock that hangs from (x, y) and ends `sway` to the side. */
function drawLock(color, x, y, length, width, sway) {
  const spine = `M${x} ${y}C${x - sway * 0.3} ${y + length * 0.35} ${x + sway * 0.1} ${y + length * 0.65} ${x + sway} ${y + length}`;
  const createGuide = side => offsetPath(spine, ratio => side * width * 0.3 * (1 - ratio * ratio));
  return [
    drawBand(spine, [width * 0.55, width, width * 0.8, width * 0.42, 0], color),
    drawStrands(createGuide(-1), createGuide(1), Math.ceil(width / 9), 1),
  ];
}

function drawChinTuft(subject, length) {
  const { face, colors, random } = subject;
  const x = getCenterX(subject) * 0.9;
  const sway = random.getNumber(-12, 14);
  const scaledLength = length * face.beardLength;
  return [
    drawLock(colors.hair, x - 12, face.chinY - 9, scaledLength * 0.72, 16, sway),
    drawLock(colors.hair, x + 12, face.chinY - 9, scaledLength * 0.66, 15, sway - 3),
    drawLock(colors.hair, x, face.chinY - 11, scaledLength, 25, sway),
    drawLock(colors.hair, x + 2, getMouthY(subject) + 14, 20, 9, 0),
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
  const upper = `M${farX} 14Q${farX - 6} ${mouthY - 14} ${centerX + 31} ${mouthY - 4}C${centerX + 26} ${mouthY + 27} ${centerX - 26} ${mouthY + 27} ${centerX - 33} ${mouthY - 4}Q${nearX + 18} ${mouthY - 14} ${nearX + 10} 12L${nearX} 10`;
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
  const { mass, strands } = drawBeardMass(subject, options);
  return [
    mass,
    strands,
    drawLock(subject.colors.hair, getCenterX(subject) + 1, getMouthY(subject) + 12, 22, 12, 0),
  ];
}

function drawLongBeard(subject) {
  const { colors, face, random } = subject;
  const x = getCenterX(subject) * 0.8;
  const sway = random.getNumber(-20, 20);
  const drawTress = ([offsetX, length]) =>
    drawLock(colors.hair, x + offsetX, face.chinY - 24, length * face.beardLength, 40, sway - offsetX * 0.4);
  return [
    [
      [-44, 130],
      [36, 120],
      [-24, 172],
      [18, 160],
      [-3, 196],
    ].map(drawTress),
    drawStraightBeard(subject, { length: 96, pointedness: 1.25 }).map(node =>
      node.kind ? { ...node, isOutlined: false } : node,
    ),
  ];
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
    drawLock(colors.hair, -face.cheekWidth + 7, 30, 140 * face.beardLength, 13, 22),
    drawLock(colors.hair, face.cheekWidth - 5, 40, 124 * face.beardLength, 10, -10),
    drawChinTuft(subject, 124),
  ];
}

const getFullMustache = ({ isEastAsian }) => (isEastAsian ? 'flowing' : 'thick');

/** For each beard: the hair under the mouth, and the mustache over it. */
export const BEARDS = {
  none: () => ({}),
  mustache: subject => ({ mustache: drawMustache(subject) }),
  goatee: subject => ({
    beard: drawChinTuft(subject, subject.isEastAsian ? 72 : 44),
    mustache: drawMustache(subject),
  }),
  three_strand: subject => ({ beard: drawThreeStrands(subject), mustache: drawMustache(subject, 'flowing') }),
  short: subject => ({
    beard: drawStraightBeard(subject, { length: 12 }),
    mustache: drawMustache(subject, 'neat'),
  }),
  full: subject => ({
    beard: drawStraightBeard(subject, {
      length: 58,
      pointedness: subject.isEastAsian ? 1.3 : 0.85,
      shapeEdge: edge => createScallops(edge, 13, 2),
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
      shapeEdge: edge => createZigzag(edge, 24, 17),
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
