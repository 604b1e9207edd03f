import { createRibbon, getBounds, containsPoint } from '../drawing/geometry.js';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../drawing/nodes.js';

const TAPER_PROFILE = [0.3, 1, 1.1, 0.75, 0.12];

/** Coordinates are written as integers, in tenths of a pixel. */
const PRECISION = 10;

function formatPoints(points) {
  let text = 'M';
  for (const [x, y] of points) text += `${Math.round(x * PRECISION)} ${Math.round(y * PRECISION)} `;
  return text;
}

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

/**
 * Writes resolved nodes as SVG. `painter` has one optional function per node kind; a node is omitted
 * when its function is missing or returns null.
 * - `paintShape(node)` returns `{fill, fadeTo?, stroke?, strokeWidth?}`.
 * - `paintLine(node)` returns `{color, width}`.
 * - `paintShade(node)` and `paintGlow(node)` return `{color, opacity}`.
 */
export function toSvg(nodes, painter) {
  const definitions = new Map();
  const define = (tag, attributes, content) => {
    const key = tag + attributes + content;
    if (!definitions.has(key)) definitions.set(key, { id: `d${definitions.size}`, tag, attributes, content });
    return `url(#${definitions.get(key).id})`;
  };
  const formatStroke = (color, width) => `stroke="${color}" stroke-width="${Math.round(width * PRECISION)}"`;

  const writers = {
    shape(node) {
      const paint = painter.paintShape(node);
      if (!paint) return '';
      const { fill, fadeTo, stroke, strokeWidth } = paint;
      const fillValue = fadeTo
        ? define(
            'linearGradient',
            'x2="0" y2="1"',
            `<stop stop-color="${fill}"/><stop offset=".75" stop-color="${fadeTo}"/>`,
          )
        : fill;
      return `<path d="${formatPoints(node.points)}Z" fill="${fillValue}" ${stroke ? formatStroke(stroke, strokeWidth) : ''}/>`;
    },
    line(node) {
      const paint = painter.paintLine?.(node);
      if (!paint) return '';
      if (!node.isTapered)
        return `<path d="${formatPoints(node.points)}" fill="none" ${formatStroke(paint.color, paint.width)}/>`;
      const outline = createRibbon(
        node.points,
        TAPER_PROFILE.map(ratio => ratio * paint.width),
      );
      return `<path d="${formatPoints(outline)}" fill="${paint.color}"/>`;
    },
    shade(node) {
      const paint = painter.paintShade?.(node);
      return paint
        ? `<path d="${formatPoints(node.points)}" fill="${paint.color}" fill-opacity="${paint.opacity}"/>`
        : '';
    },
    glow(node) {
      const paint = painter.paintGlow?.(node);
      if (!paint) return '';
      const stops = `<stop stop-color="${paint.color}" stop-opacity="${paint.opacity}"/><stop offset="1" stop-color="${paint.color}" stop-opacity="0"/>`;
      return `<path d="${formatPoints(node.points)}" fill="${define('radialGradient', '', stops)}"/>`;
    },
    clip(node) {
      const content = writeNodes(node.children);
      return (
        content &&
        `<g clip-path="${define('clipPath', '', `<path d="${formatPoints(node.points)}"/>`)}">${content}</g>`
      );
    },
  };
  const writeNodes = list => list.map(node => writers[node.kind](node)).join('');

  const body = writeNodes(nodes);
  const header = [...definitions.values()].map(
    ({ id, tag, attributes, content }) => `<${tag} id="${id}" ${attributes}>${content}</${tag}>`,
  );
  const size = `width="${CANVAS_WIDTH}" height="${CANVAS_HEIGHT}" viewBox="0 0 ${CANVAS_WIDTH * PRECISION} ${CANVAS_HEIGHT * PRECISION}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} stroke-miterlimit="2"><defs>${header.join('')}</defs>${body}</svg>`;
}
