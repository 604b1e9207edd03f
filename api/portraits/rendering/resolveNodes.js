import { containsPoint, getBounds } from '../drawing/geometry.js';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../drawing/nodes.js';

function isOnCanvas({ left, top, right, bottom }) {
  return right >= 0 && bottom >= 0 && left <= CANVAS_WIDTH && top <= CANVAS_HEIGHT;
}

/** The topmost of `shapes` under the middle of `node`. */
function findBackdrop(shapes, node) {
  const point = node.points[Math.floor(node.points.length / 2)];
  const [x, y] = point;
  return shapes.findLast(
    ({ bounds, points }) =>
      x >= bounds.left &&
      x <= bounds.right &&
      y >= bounds.top &&
      y <= bounds.bottom &&
      containsPoint(points, point),
  );
}

/** Drops nodes outside the canvas, and gives each remaining node its `bounds` and the shape under it as `backdrop`. */
export function resolveNodes(nodes, shapes = []) {
  return nodes.flatMap(node => {
    const bounds = getBounds(node.points);
    if (!isOnCanvas(bounds)) return [];
    if (node.kind === 'clip') return [{ ...node, children: resolveNodes(node.children, [...shapes]) }];
    const needsBackdrop = node.kind === 'line' || (node.kind === 'shape' && !node.isOutlined);
    const resolved = { ...node, bounds, backdrop: needsBackdrop ? findBackdrop(shapes, node) : undefined };
    if (node.kind === 'shape') shapes.push(resolved);
    return [resolved];
  });
}
