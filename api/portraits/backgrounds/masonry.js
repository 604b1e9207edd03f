import { darken } from '../drawing/colors.js';
import { createRectangle, createSeries, mirrorPath } from '../drawing/geometry.js';
import { drawShape, drawWire, placeAt } from '../drawing/nodes.js';

export const drawBlock = (x, y, width, height, color, fadeTo) =>
  drawShape(createRectangle(x, y, width, height), color, fadeTo);
export const drawArch = (x, y, halfWidth, height, color) =>
  placeAt(
    x,
    y,
    drawShape(
      mirrorPath(
        `M0 ${-height}Q${halfWidth} ${-height + 2} ${halfWidth} ${-height + halfWidth * 1.3}L${halfWidth} 0L0 0`,
      ),
      color,
    ),
  );

export function drawBattlements(y, color) {
  const courses = createSeries(8, row => [
    drawWire(`M-10 ${y + 26 + row * 30}L778 ${y + 26 + row * 30}`, 1),
    [20, 80, 140, 600, 660, 720].map(x =>
      drawWire(`M${x + (row % 2) * 30} ${y + 26 + row * 30}L${x + (row % 2) * 30} ${y + 56 + row * 30}`, 1),
    ),
  ]);
  return [
    createSeries(15, index => drawBlock(index * 54 - 12, y - 26, 36, 30, color)),
    drawBlock(-10, y, 788, 980 - y, color, darken(color, 0.3)),
    courses,
  ];
}
