/**
 * Parts shared by headdresses, drawn frontally in head units: the skull is 86 in half-width, its top
 * is at y = -120, and the brows are near y = -28.
 */
import { BLACK, GOLD, darken, lighten } from '../drawing/colors.js';
import { joinPaths, mirrorPath } from '../drawing/geometry.js';
import {
  assignRole,
  drawBand,
  drawLine,
  drawPair,
  drawShape,
  drawStrands,
  placeAt,
} from '../drawing/nodes.js';

export const GAUZE = '#2a282e';

export const drawSymmetric = (halfPath, color, fadeTo) => drawShape(mirrorPath(halfPath), color, fadeTo);

export function drawHair({ colors }, path, ...details) {
  return assignRole('hair', [
    drawShape(path, lighten(colors.hair, 0.05), darken(colors.hair, 0.08)),
    details,
  ]);
}

/** Hair combed up from the forehead and temples. It is also what shows under most hats. */
export function drawCombedHair(subject) {
  const outline = mirrorPath(
    'M0 -127C56 -127 96 -92 90 -10L86 4L80 20Q79 -12 72 -28Q62 -40 64 -56Q44 -78 0 -73',
  );
  return drawHair(
    subject,
    outline,
    drawPair([
      drawStrands('M7 -78Q7 -100 3 -124', 'M62 -66Q56 -104 20 -122', 6, 1.1),
      drawStrands('M72 -42Q76 -96 30 -120', 'M84 -6Q96 -84 44 -116', 3, 1.1),
    ]),
  );
}

/** A woman's hair, parted in the middle and swept over the temples with `volume` extra width. */
export function drawSweptHair(subject, volume = 0) {
  const outerX = 103 + volume;
  const outline = mirrorPath(
    `M0 -132C60 -134 ${outerX + 2} -96 ${outerX} -30C${outerX + 4} 4 ${outerX - 2} 30 85 36C78 20 80 4 76 -14C68 -46 40 -68 0 -76`,
  );
  return drawHair(
    subject,
    outline,
    drawPair(
      drawStrands(
        'M3 -82C56 -70 84 -30 86 16',
        `M3 -126C60 -128 ${outerX - 2} -90 ${outerX - 5} -10`,
        7,
        1.1,
      ),
    ),
  );
}

/** The hair behind the ears and neck, down to `depth`. */
export function drawNapeHair(subject, depth = 70, halfWidth = 88) {
  return drawHair(
    subject,
    mirrorPath(
      `M0 -60L${halfWidth} -40Q${halfWidth + 4} ${depth - 20} ${halfWidth - 26} ${depth}L0 ${depth}`,
    ),
  );
}

/** A cap whose dome is `halfPath`, drawn from the top centre to the right temple at (93, -36). */
export function drawCap(halfPath, color, rimY = -60) {
  return drawSymmetric(
    joinPaths(halfPath, `M93 -36Q56 ${rimY - 1} 0 ${rimY}`),
    lighten(color, 0.07),
    darken(color, 0.05),
  );
}

/** A curve across the forehead, `rise` above the rim of a cap. */
export const createRim = (rise, halfWidth = 93) =>
  `M${-halfWidth} ${-37 - rise}C-52 ${-68 - rise} 52 ${-68 - rise} ${halfWidth} ${-37 - rise}`;

export const drawRimBand = (width, color, halfWidth) =>
  drawBand(createRim(width / 2 - 1, halfWidth), width, color);

export function drawHairpin(y, halfLength, color = GOLD) {
  return drawBand(`M${-halfLength} ${y + 2}L${halfLength} ${y - 2}`, [9, 6, 5, 3], color);
}

/** Two ribbons that fall from behind the head to the shoulders. */
export function drawRibbons({ random }, color = GAUZE, length = 170) {
  return [-1, 1].map(side => {
    const reach = random.getNumber(118, 146);
    const spine = `M${side * 70} -70C${side * 124} -70 ${side * (reach - 26)} ${length * 0.4} ${side * reach} ${length}`;
    return [drawBand(spine, [12, 16, 20, 25, 29, 24, 2], color), drawLine(spine, 1.1)];
  });
}

/** The two ends of a cloth tied at (x, y), blown to the near side. */
export function drawFlutteringEnds(x, y, color) {
  const ends = ['M0 0C-40 -26 -70 22 -122 -6', 'M0 0C-44 4 -50 60 -108 58'];
  return placeAt(
    x,
    y,
    ends.map(path => [drawBand(path, [7, 15, 19, 14, 0], color), drawLine(path, 1)]),
  );
}

/** Cords that tie a crown under the chin, seen beside the jaw. */
export function drawChinCords(color = BLACK) {
  return drawPair([
    drawBand('M88 -30C98 60 70 130 4 166', 4.5, color),
    drawBand('M2 164Q18 190 14 236', [5, 4, 7], color),
  ]);
}
