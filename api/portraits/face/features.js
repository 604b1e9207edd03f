import { darken, getLuminance, mixColors } from '../drawing/colors.js';
import {
  clamp,
  createEllipse,
  createRibbon,
  joinPaths,
  mirrorPath,
  shiftPath,
  toPoints,
} from '../drawing/geometry.js';
import { assignRole, drawDot, drawLine, drawPatch, drawShade, flipNodes, placeAt } from '../drawing/nodes.js';
import { getCenterX, getMouthY, getSkinShadow } from './head.js';

const LASH_COLOR = '#21171a';

/** Brow widths from the inner to the outer end, as multiples of `browThickness`. */
const BROW_PROFILES = {
  willow: [0.45, 1, 0.9, 0.55, 0],
  sword: [0.35, 0.75, 1, 1.15, 0],
  level: [0.8, 1, 0.95, 0.8, 0.15],
  drooping: [0.3, 0.9, 1.2, 0.9, 0],
};

/** Places one feature per side. `drawSide(side)` draws it with x pointing away from the nose. */
export function placeAtEyes(subject, drawSide) {
  const { eyeSpacing } = subject.face;
  const { turn } = subject.pose;
  const centerX = getCenterX(subject);
  return [
    placeAt(centerX - eyeSpacing - turn, 0, drawSide(-1), { scaleX: -1 }),
    placeAt(centerX + eyeSpacing - 6 * turn, 0, drawSide(1), { scaleX: 1 - 0.17 * turn }),
  ];
}

function getYAt(points, x) {
  const index = clamp(
    points.findLastIndex(point => point[0] <= x),
    0,
    points.length - 2,
  );
  const [[fromX, fromY], [toX, toY]] = points.slice(index, index + 2);
  return fromY + (toY - fromY) * clamp((x - fromX) / (toX - fromX), 0, 1);
}

function drawClosedEye({ face }) {
  const lid = `M${-face.eyeWidth} 1Q0 11 ${face.eyeWidth + 3} ${-face.eyeSlant}`;
  return [
    assignRole('pupil', drawPatch(createRibbon(lid, [1, 3.4, 3.4, 0.4]), LASH_COLOR)),
    drawLine(`M${-face.eyeWidth + 2} -5Q0 -14 ${face.eyeWidth} -8`, 1.2),
  ];
}

function drawEye({ face, pose, colors, isFemale }, side) {
  const { eyeWidth: width, eyeHeight: height, eyeSlant: slant } = face;
  const outerY = 2 - slant;
  const upperLid = toPoints(
    `M${-width} 3C${-width * 0.55} ${-height} ${width * 0.4} ${-height - slant * 0.5} ${width} ${outerY}`,
  );
  const lowerLid = toPoints(
    `M${-width} 3C${-width * 0.4} ${2 + height * 0.45} ${width * 0.55} ${2 + height * 0.6} ${width} ${outerY}`,
  );
  const irisX = side * face.gaze * 2.6 * pose.turn + 0.6;
  const createVisibleDisc = radius =>
    createEllipse(irisX, -2, radius).map(([x, y]) => [x, clamp(y, getYAt(upperLid, x), getYAt(lowerLid, x))]);
  const lashLine = joinPaths(upperLid, [[width + (isFemale ? 6 : 4), outerY - slant * 0.2]]);
  return [
    assignRole(
      'highlight',
      drawPatch(joinPaths(upperLid, lowerLid.toReversed()), mixColors('#fdf9f0', colors.skin, 0.22)),
    ),
    assignRole('pupil', [
      drawPatch(createVisibleDisc(9), colors.iris),
      drawPatch(createVisibleDisc(4.6), '#140e10'),
      drawPatch(createRibbon(lashLine, [1, 3, isFemale ? 4.2 : 3.6, 3.6, 0.3]), LASH_COLOR),
    ]),
    assignRole('highlight', drawDot(irisX + side * 2.8, -2.6, 1.6, '#fffaf0')),
    drawLine(lowerLid, 1.2),
    face.hasLidCrease && drawLine(shiftPath(upperLid.slice(1), 1, -5.2), 1.3),
  ];
}

function drawBrow({ face, colors }) {
  const { browY, browSlant, browArch, browShape, browThickness } = face;
  const outerY = browY - browSlant * 0.7 + ({ drooping: 13, sword: -2 }[browShape] ?? 4);
  const spine = `M-22 ${browY + browSlant * 0.7 + 2}C-8 ${browY - browArch * 0.5} 12 ${browY - browArch - browSlant * 0.4} ${browShape === 'drooping' ? 32 : 28} ${outerY}`;
  const widths = BROW_PROFILES[browShape].map(ratio => ratio * browThickness);
  const color = darken(colors.hair, getLuminance(colors.hair) > 0.45 ? 0.3 : 0.1);
  return assignRole('pupil', drawPatch(createRibbon(spine, widths), color));
}

function drawNose(subject) {
  const { noseLength: length, noseWidth: width, noseBridge: bridge } = subject.face;
  const { turn } = subject.pose;
  const tipX = 7 + 8 * turn + width * 0.15;
  const shadow = getSkinShadow(subject);
  const ridge = `M10 -15C2 0 ${tipX * 0.5 + bridge} ${length * 0.36} ${tipX - 1} ${length - 17}C${tipX + 4} ${length - 8} ${tipX} ${length - 1} ${tipX - 10} ${length + 1}`;
  const wingX = -width + 2 * turn;
  return [
    drawShade(
      `M-16 -16C-2 -4 -2 ${length * 0.5} -2 ${length - 10}Q4 ${length - 4} ${tipX - 2} ${length - 3}Q2 ${length + 11} ${wingX} ${length - 1}Q${wingX - 2} ${length - 12} ${wingX + 5} ${length - 19}Q-7 10 -16 -16`,
      subject.isFemale ? 0.17 : 0.26,
      shadow,
    ),
    drawLine(ridge, subject.isFemale ? 1.9 : 2.3),
    drawLine(
      `M${wingX + 5} ${length - 16}C${wingX - 4} ${length - 11} ${wingX - 3} ${length - 1} ${wingX + 5} ${length - 1}`,
      2,
    ),
    drawLine(`M${wingX + 6} ${length - 3}Q${wingX + 11} ${length - 6} ${wingX + 17} ${length}`, 2.8),
    turn < 0.75 &&
      drawLine(`M${tipX + 1} ${length - 14}Q${tipX + 9} ${length - 5} ${tipX - 1} ${length - 1}`, 1.7),
  ];
}

function drawMouth(subject) {
  const { face, colors, isFemale } = subject;
  const { mouthWidth: width, lipThickness: thickness, smile } = face;
  const lipColor = isFemale
    ? mixColors(
        colors.skin,
        getLuminance(colors.skin) < 0.62 ? '#7e2a2c' : '#bd2a2a',
        subject.isEastAsian ? 0.82 : 0.62,
      )
    : mixColors(colors.skin, '#b04a42', 0.46);
  const seam = `M0 1.4Q${width * 0.25} -0.6 ${width * 0.5} 0.4Q${width * 0.8} 0.8 ${width} ${-smile}`;
  const fullSeam = joinPaths(
    toPoints(seam)
      .map(([x, y]) => [-x, y])
      .reverse(),
    toPoints(seam).slice(1),
  );
  const corner = drawLine(
    `M${width - 1} ${-smile - 3}Q${width + 3} ${-smile - 1} ${width + 2} ${-smile + 3}`,
    1.5,
  );
  return [
    drawShade(createEllipse(-1, thickness + 8, width * 0.55, 3.6), 0.3, getSkinShadow(subject)),
    assignRole(isFemale ? 'rouge' : 'lips', [
      drawPatch(
        mirrorPath(`M0 -1L${width} ${-smile}Q${width * 0.6} ${thickness * 1.35} 0 ${thickness * 1.3}`),
        lipColor,
      ),
      drawPatch(
        mirrorPath(
          `M0 ${-thickness * 0.55}Q${width * 0.25} ${-thickness * 1.3} ${width * 0.55} ${-thickness * 0.55}L${width} ${-smile}L${width * 0.5} 0.6L0 1.4`,
        ),
        darken(lipColor, 0.12),
      ),
    ]),
    drawLine(fullSeam, 2.3),
    corner,
    flipNodes(corner),
  ];
}

function drawWrinkles(subject) {
  const { age, face, expression, isFemale, build } = subject;
  const centerX = getCenterX(subject);
  const isOld = age === 'old';
  const isAged = isOld || (age === 'mature' && !isFemale);
  const createCheekFold = side =>
    `M${centerX + side * (face.noseWidth + 5)} ${face.noseLength - 8}Q${centerX + side * (face.mouthWidth + 10)} ${face.noseLength + 5} ${centerX + side * (face.mouthWidth + 10)} ${getMouthY(subject) + 2}`;
  return assignRole('wrinkle', [
    isAged && placeAtEyes(subject, () => drawLine('M-12 12Q2 19 17 10', 1.2)),
    isAged && [-1, 0.9].map(side => drawLine(createCheekFold(side), 1.5)),
    isOld && placeAtEyes(subject, () => [drawLine('M23 3L32 8', 1.1), drawLine('M25 -2L34 -2', 1.1)]),
    isOld &&
      !isFemale &&
      [-46, -56].map(y =>
        drawLine(
          `M${centerX - 44} ${y + 1}Q${centerX - 20} ${y - 5} ${centerX} ${y - 1}Q${centerX + 18} ${y - 5} ${centerX + 36} ${y + 1}`,
          1.2,
        ),
      ),
    isAged && build === 'slim' && drawLine(`M${centerX - 70} 34Q${centerX - 56} 46 ${centerX - 56} 70`, 1.2),
    !isFemale &&
      ['stern', 'fierce'].includes(expression) &&
      [-7, 4].map(x =>
        drawLine(`M${centerX + x * 1.3} -36Q${centerX + x * 0.6} -27 ${centerX + x} -18`, 1.4),
      ),
    build === 'heavy' &&
      !isFemale &&
      drawLine(
        `M${centerX - 30} ${face.chinY - 19}Q${centerX - 2} ${face.chinY - 5} ${centerX + 22} ${face.chinY - 18}`,
        1.4,
      ),
  ]);
}

export function drawMouthAtPosition(subject) {
  return assignRole('feature', placeAt(getCenterX(subject) + 1, getMouthY(subject), drawMouth(subject)));
}

/** Eyes, brows, nose and wrinkles. The mouth is drawn separately, over the beard. */
export function drawFeatures(subject) {
  return assignRole('feature', [
    drawWrinkles(subject),
    placeAt(getCenterX(subject), 0, drawNose(subject)),
    placeAtEyes(subject, side => [
      subject.face.hasClosedEyes ? drawClosedEye(subject) : drawEye(subject, side),
      drawBrow(subject),
    ]),
  ]);
}
