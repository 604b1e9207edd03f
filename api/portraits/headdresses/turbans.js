import { BLACK, GOLD, GREEN, IVORY, RED, WHITE, darken, lighten } from '../drawing/colors.js';
import { createEllipse, createSeries } from '../drawing/geometry.js';
import { drawFeather, drawJewel } from '../drawing/motifs.js';
import { drawBand, drawBeads, drawFold, drawShape } from '../drawing/nodes.js';
import { drawCombedHair, drawSymmetric } from './parts.js';

function drawWrappedCloth(halfWidth, top, color) {
  const createLobe = side =>
    `M${side * 90} -26C${side * (halfWidth + 14)} -60 ${side * halfWidth} ${top + 20} ${side * 20} ${top}C${side * -40} ${top - 4} ${side * -70} ${top + 30} ${side * -50} -120L${side * -8} -66Q${side * 56} -60 ${side * 90} -26`;
  return [-1, 1].map(side => [
    drawShape(createLobe(side), lighten(color, 0.1), darken(color, 0.08)),
    createSeries(4, (_, ratio) =>
      drawFold(
        `M${side * (-14 - ratio * 32)} ${-76 + ratio * (top + 110)}Q${side * (50 + ratio * 10)} ${-80 + ratio * (top + 100)} ${side * (92 + ratio * (halfWidth - 112))} ${-44 + ratio * (top + 100) * 0.8}`,
        9,
      ),
    ),
  ]);
}

function drawTurban(subject) {
  const color = subject.colors.headdress ?? subject.random.pickItem([WHITE, WHITE, IVORY, '#d9b36a']);
  return {
    back: drawBand('M-84 -40Q-124 60 -112 190', [24, 44, 50], color),
    front: [
      drawCombedHair(subject),
      drawShape(createEllipse(0, -160, 34, 26), subject.colors.accent),
      drawWrappedCloth(122, -166, color),
    ],
  };
}

function drawOttomanTurban(subject) {
  return {
    front: [
      drawCombedHair(subject),
      drawSymmetric('M0 -250Q20 -250 24 -200L0 -200', RED),
      drawWrappedCloth(160, -216, WHITE),
      drawFeather('M0 -110Q10 -170 44 -214', 22, BLACK),
      drawJewel(0, -106, 15, GREEN),
    ],
  };
}

function drawMughalTurban(subject) {
  const color = subject.random.pickItem([RED, '#d98a3c', WHITE]);
  return {
    front: [
      drawCombedHair(subject),
      drawFeather('M10 -130Q0 -220 -64 -226', 26, WHITE),
      drawWrappedCloth(108, -152, color),
      drawBand('M-84 -104Q0 -140 92 -66', 20, GOLD),
      drawBeads('M-90 -50Q-30 -70 8 -118', 12, 4.4, WHITE),
      drawJewel(10, -120, 15, GREEN),
    ],
  };
}

export const TURBANS = {
  turban: drawTurban,
  ottoman_turban: drawOttomanTurban,
  mughal_turban: drawMughalTurban,
};
