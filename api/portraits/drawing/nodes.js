/**
 * The display list. Drawing functions return nodes, or nested arrays of nodes in paint order in which
 * falsy entries are skipped. Nodes carry natural colours; a style decides how each one is painted.
 */
import {
  createEllipse,
  createRibbon,
  createSeries,
  getNormal,
  interpolatePoint,
  resamplePath,
  toPoints,
} from './geometry.js';

export const CANVAS_WIDTH = 768;
export const CANVAS_HEIGHT = 960;

export function flattenNodes(nodes, result = []) {
  if (Array.isArray(nodes)) nodes.forEach(child => flattenNodes(child, result));
  else if (nodes) result.push(nodes);
  return result;
}

/** Every node has all fields, because copying objects of one layout is several times faster. */
function createNode(kind, path, { color, fadeTo, width, opacity, isOutlined, isTapered, children }) {
  const points = toPoints(path);
  return {
    kind,
    points,
    color,
    fadeTo,
    width,
    opacity,
    isOutlined,
    isTapered,
    children,
    role: null,
    layer: null,
    bounds: null,
    backdrop: null,
  };
}

/** An outlined area. `fadeTo` grades the fill from top to bottom. */
export function drawShape(path, color, fadeTo) {
  return createNode('shape', path, { color, fadeTo, isOutlined: true });
}

/** An area without an outline. */
export function drawPatch(path, color, fadeTo) {
  return createNode('shape', path, { color, fadeTo, isOutlined: false });
}

/** A tapered brush line. Without `color` it contrasts with the shape beneath it. */
export function drawLine(path, width = 2, color) {
  return createNode('line', path, { width, color, isTapered: true });
}

/** A line of constant width. */
export function drawWire(path, width = 2, color) {
  return createNode('line', path, { width, color, isTapered: false });
}

/** A translucent shadow or highlight. Styles without tones omit it. */
export function drawShade(path, opacity = 0.16, color = '#24141c') {
  return createNode('shade', path, { opacity, color });
}

/** A radial tint that fades to transparent at its edge. */
export function drawGlow(x, y, radiusX, radiusY, color, opacity) {
  return createNode('glow', createEllipse(x, y, radiusX, radiusY), { color, opacity });
}

export function clipTo(path, children) {
  return createNode('clip', path, { children: flattenNodes(children) });
}

export const drawBand = (path, width, color) => drawShape(createRibbon(path, width), color);
export const drawBead = (x, y, radius, color) => drawShape(createEllipse(x, y, radius), color);
export const drawDot = (x, y, radius, color) => drawPatch(createEllipse(x, y, radius), color);

/** A crease in cloth: a line with a shadow along it. */
export function drawFold(path, shadowWidth = 14) {
  return [drawShade(createRibbon(path, [0, shadowWidth, shadowWidth * 0.7, 0]), 0.11), drawLine(path, 2.3)];
}

/** `count` lines that blend from `firstPath` to `lastPath`. */
export function drawStrands(firstPath, lastPath, count, width = 1.3, color) {
  const first = resamplePath(firstPath, 14);
  const last = resamplePath(lastPath, 14);
  return createSeries(count, (_, ratio) =>
    drawLine(
      first.map((point, index) => interpolatePoint(point, last[index], ratio)),
      width,
      color,
    ),
  );
}

/** Applies `mapNode` to every node, including the children of clips. */
export function mapNodes(nodes, mapNode) {
  return flattenNodes(nodes).map(node =>
    mapNode(node.children ? { ...node, children: mapNodes(node.children, mapNode) } : node),
  );
}

export const warpNodes = (nodes, mapPoint) =>
  mapNodes(nodes, node => ({ ...node, points: node.points.map(mapPoint) }));

/** Sets `role` on the nodes that have none. Styles treat roles such as `skin` and `hair` specially. */
export const assignRole = (role, nodes) => mapNodes(nodes, node => ({ ...node, role: node.role ?? role }));

/** Scales, rotates clockwise by `angle` degrees, then moves the origin of `nodes` to (x, y). */
export function placeAt(x, y, nodes, { angle = 0, scale = 1, scaleX = scale, scaleY = scale } = {}) {
  const cosine = Math.cos((angle * Math.PI) / 180);
  const sine = Math.sin((angle * Math.PI) / 180);
  return warpNodes(nodes, point => [
    x + point[0] * scaleX * cosine - point[1] * scaleY * sine,
    y + point[0] * scaleX * sine + point[1] * scaleY * cosine,
  ]);
}

export const flipNodes = nodes => warpNodes(nodes, ([x, y]) => [-x, y]);

/** `nodes` and their reflection about x = 0. */
export const drawPair = nodes => [flipNodes(nodes), nodes];

/** Places `count` motifs along `path`, each with its x axis on the tangent. `motif` may be a function of the index. */
export function repeatAlong(path, count, motif) {
  const anchors = resamplePath(path, count);
  return anchors.map(([x, y], index) => {
    const [normalX, normalY] = getNormal(anchors, index);
    const angle = (Math.atan2(normalX, -normalY) * 180) / Math.PI;
    return placeAt(x, y, typeof motif === 'function' ? motif(index) : motif, { angle });
  });
}

export function repeatAround(count, motif) {
  return createSeries(count, index => placeAt(0, 0, motif, { angle: (360 * index) / count }));
}

export const drawBeads = (path, count, radius, color) =>
  repeatAlong(path, count, drawBead(0, 0, radius, color));
export const drawDots = (path, count, radius, color) =>
  repeatAlong(path, count, drawDot(0, 0, radius, color));
