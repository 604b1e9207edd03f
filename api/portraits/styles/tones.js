/** Queries and scene transformations shared by styles. */
import { getLuminance } from '../drawing/colors.js';
import {
  createRibbon,
  getBounds,
  measureLength,
  measureSignedArea,
  offsetPath,
  resamplePath,
} from '../drawing/geometry.js';
import { flattenNodes } from '../drawing/nodes.js';

export const getArea = node => Math.abs(measureSignedArea(node.points));
export const isBackground = node => node.layer === 'background';
export const isFacial = node => ['feature', 'wrinkle'].includes(node.role) || node.backdrop?.role === 'skin';
export const isOnDark = (node, threshold = 0.24) =>
  Boolean(node.backdrop) && getLuminance(node.backdrop.color) < threshold;

/** Replaces every node, including the children of clips, with the nodes that `expandNode` returns. */
export function expandNodes(nodes, expandNode) {
  return flattenNodes(
    flattenNodes(nodes).map(node =>
      node.children ? { ...node, children: expandNodes(node.children, expandNode) } : expandNode(node),
    ),
  );
}

/** The closed contour of a shape, moved `distance` towards its interior. */
export function createInnerContour(node, distance) {
  const sign = Math.sign(measureSignedArea(node.points));
  return offsetPath([...node.points, node.points[0]], () => -sign * distance);
}

/** The mean width of a shape, estimated from its area and perimeter. */
export const getThickness = node => (2 * getArea(node)) / measureLength(node.points);

/** Follows each outlined shape with its contour as a brush stroke of varying width, in the role `contour`. */
export function addBrushContours(nodes, random, getWidth) {
  return expandNodes(nodes, node => {
    if (!node.isOutlined) return node;
    const contour = [...node.points, node.points[0]];
    const length = measureLength(contour);
    const width = getWidth(node) * Math.min(1, 0.45 + length / 900);
    const widths = Array.from(
      { length: Math.ceil(length / 70) + 2 },
      () => width * random.getNumber(0.35, 1.5),
    );
    const points = createRibbon(resamplePath(contour, Math.ceil(length / 3) + 8), widths);
    return [node, { ...node, role: 'contour', isOutlined: false, points }];
  });
}

/** Parallel lines `spacing` apart that cover the bounds of `points`; `slope` is their run per unit of height. */
export function createHatching(points, spacing, slope) {
  const { left, top, right, bottom } = getBounds(points);
  const run = (bottom - top) * slope;
  const start = left - Math.max(0, run);
  const count = Math.ceil((right - left + Math.abs(run)) / spacing);
  return Array.from({ length: count }, (_, index) => [
    [start + index * spacing, top],
    [start + index * spacing + run, bottom],
  ]);
}
