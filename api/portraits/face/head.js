/** The head is drawn turned towards +x, so -x is the near side. The composer reflects it as needed. */
import { darken, mixColors } from '../drawing/colors.js';
import { createSpline, joinPaths } from '../drawing/geometry.js';
import { assignRole, drawGlow, drawLine, drawShade, drawShape, placeAt } from '../drawing/nodes.js';

const CENTER_SHIFT = 23;

/** The x of the face's centre line. */
export const getCenterX = ({ pose }) => CENTER_SHIFT * pose.turn;
export const getMouthY = ({ face }) => face.noseLength + (face.chinY - face.noseLength) * 0.37;
export const getSkinShadow = ({ colors }) => mixColors(darken(colors.skin, 0.2), '#a8482e', 0.3);

/** The contour from the far temple, round the chin, to the near temple. */
export function createJawline(subject) {
  const { cheekWidth, jawWidth, chinWidth, chinY } = subject.face;
  const { turn } = subject.pose;
  const chinX = getCenterX(subject) * 0.85;
  return createSpline([
    [85, -32],
    [(cheekWidth + 84) / 2 - 3.5 * turn, -2],
    [cheekWidth, 32],
    [jawWidth + 3 * turn, chinY * 0.64],
    [chinX + chinWidth, chinY - 8],
    [chinX, chinY],
    [chinX - chinWidth - 4 * turn, chinY - 8],
    [-jawWidth + 2 * turn, chinY * 0.65],
    [-cheekWidth + 1, 32],
    [-85, -4],
    [-85, -32],
  ]);
}

export function createHeadOutline(subject) {
  return joinPaths(createJawline(subject), 'M-85 -32C-88 -88 -50 -120 0 -120C50 -120 87 -88 85 -32');
}

export function drawEars(subject) {
  const { colors, face, pose, isFemale } = subject;
  const ear = [
    drawShape(
      'M-6 2C2 -14 20 -12 19 8C19 24 12 32 9 43C6 53 -6 52 -10 42',
      mixColors(colors.skin, '#d0765a', 0.14),
    ),
    drawLine('M2 5C8 -6 15 0 12 13Q11 22 6 27', 1.7),
    drawLine('M2 14Q8 20 2 32', 1.7),
  ];
  const scaleY = face.earLength ?? (isFemale ? 0.86 : 1);
  return assignRole('skin', [
    placeAt(-face.cheekWidth + 1, -2, ear, { scaleX: -1, scaleY }),
    placeAt(face.cheekWidth - 4 - 13 * pose.turn, -2, ear, { scaleY }),
  ]);
}

/** Tones that model the cheeks, eye sockets and jaw. The caller clips them to the head outline. */
export function drawFaceTones(subject) {
  const { face, isFemale, isEastAsian } = subject;
  const centerX = getCenterX(subject);
  const shadow = getSkinShadow(subject);
  const blushOpacity = isFemale ? 0.42 : 0.2;
  const socketOpacity = isEastAsian ? 0.26 : 0.48;
  const edgeX = -face.cheekWidth + 19;
  const nearShadow = `M-40 -130Q${edgeX - 2} -70 ${edgeX} -10C${edgeX - 8} 40 ${edgeX + 10} 84 ${centerX - 14} ${face.chinY + 2}L-110 150L-110 -130`;
  return [
    drawShade(nearShadow, isFemale ? 0.16 : 0.26, shadow),
    drawGlow(centerX - 52, 40, 38, 32, '#e0604e', blushOpacity),
    drawGlow(centerX + 46, 40, 30, 30, '#e0604e', blushOpacity),
    drawGlow(centerX - 32, -7, 34, 20, shadow, socketOpacity),
    drawGlow(centerX + 28, -7, 28, 20, shadow, socketOpacity),
  ];
}
