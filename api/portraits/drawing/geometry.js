/**
 * Polyline geometry. A `path` is an array of [x, y] points, or a string of absolute SVG commands
 * (M, L, Q, C) with one subpath. Curves are flattened so that any point mapping can warp them.
 */
const OPERAND_COUNTS = { M: 2, L: 2, Q: 4, C: 6 };
const CURVE_STEP = 8;
const LINE_STEP = 36;

export const interpolate = (from, to, ratio) => from + (to - from) * ratio;
export const clamp = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value));
export const measureDistance = (from, to) => Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);

export function interpolatePoint(from, to, ratio) {
  return [interpolate(from[0], to[0], ratio), interpolate(from[1], to[1], ratio)];
}

/** Calls `createItem(index, ratio)` `count` times, with `ratio` running from 0 to 1. */
export function createSeries(count, createItem) {
  const items = [];
  for (let index = 0; index < count; index += 1)
    items.push(createItem(index, count > 1 ? index / (count - 1) : 0.5));
  return items;
}

export function measureLength(points) {
  let length = 0;
  for (let index = 1; index < points.length; index += 1) {
    length += measureDistance(points[index - 1], points[index]);
  }
  return length;
}

function evaluateBezier(controls, ratio) {
  const rest = 1 - ratio;
  const [first, second, third, fourth] = controls;
  if (!third) return interpolatePoint(first, second, ratio);
  const evaluateAxis = axis =>
    fourth
      ? rest * rest * (rest * first[axis] + 3 * ratio * second[axis]) +
        ratio * ratio * (3 * rest * third[axis] + ratio * fourth[axis])
      : rest * rest * first[axis] + 2 * rest * ratio * second[axis] + ratio * ratio * third[axis];
  return [evaluateAxis(0), evaluateAxis(1)];
}

/** Flattens one Bézier segment of degree 1 to 3, omitting its start point. */
function flattenSegment(controls) {
  const length = measureLength(controls);
  const stepCount =
    controls.length === 2 ? Math.ceil(length / LINE_STEP) : clamp(Math.ceil(length / CURVE_STEP), 5, 26);
  return createSeries(stepCount, index => evaluateBezier(controls, (index + 1) / stepCount));
}

export function toPoints(path) {
  if (typeof path !== 'string') return path;
  const points = [];
  for (const [, command, operandText] of path.matchAll(/([A-Z])([^A-Z]*)/g)) {
    const operands = operandText.trim().split(/\s+/).map(Number);
    if (operands.length !== OPERAND_COUNTS[command] || operands.some(Number.isNaN)) {
      throw new Error(`Invalid segment "${command}${operandText}" in path "${path}"`);
    }
    const controls = createSeries(operands.length / 2, index => operands.slice(index * 2, index * 2 + 2));
    points.push(...(command === 'M' ? controls : flattenSegment([points.at(-1), ...controls])));
  }
  return points;
}

export const flipPath = path => toPoints(path).map(([x, y]) => [-x, y]);
export const shiftPath = (path, offsetX, offsetY) =>
  toPoints(path).map(([x, y]) => [x + offsetX, y + offsetY]);
export const joinPaths = (...paths) => paths.flatMap(toPoints);

/** Completes the right half of an outline with its reflection about x = 0. */
export const mirrorPath = halfPath => joinPaths(halfPath, flipPath(halfPath).reverse());

/** An elliptical arc. Angles are in degrees, clockwise from the positive x axis. */
export function createArc(x, y, radiusX, radiusY, startAngle, endAngle) {
  const fullCount = clamp(Math.sqrt(Math.max(radiusX, radiusY)) * 6, 9, 110);
  const count = Math.ceil((fullCount * Math.abs(endAngle - startAngle)) / 360) + 1;
  return createSeries(count, (_, ratio) => {
    const radians = (interpolate(startAngle, endAngle, ratio) * Math.PI) / 180;
    return [x + radiusX * Math.cos(radians), y + radiusY * Math.sin(radians)];
  });
}

export const createEllipse = (x, y, radiusX, radiusY = radiusX) => createArc(x, y, radiusX, radiusY, 0, 360);

export function createRectangle(x, y, width, height) {
  return toPoints(`M${x} ${y}L${x + width} ${y}L${x + width} ${y + height}L${x} ${y + height}L${x} ${y}`);
}

export function createSpiral(x, y, radius, turnCount = 1.5, startAngle = 0) {
  return createSeries(Math.ceil(Math.abs(turnCount) * 14), (_, ratio) => {
    const radians = (startAngle * Math.PI) / 180 + ratio * turnCount * 2 * Math.PI;
    const distance = radius * (1 - 0.85 * ratio);
    return [x + distance * Math.cos(radians), y + distance * Math.sin(radians)];
  });
}

/** A Catmull-Rom spline through `knots`. */
export function createSpline(knots) {
  const getKnot = index => knots[clamp(index, 0, knots.length - 1)];
  const getHandle = (index, sign) =>
    [0, 1].map(
      axis => getKnot(index)[axis] + (sign * (getKnot(index + 1)[axis] - getKnot(index - 1)[axis])) / 6,
    );
  const segments = createSeries(knots.length - 1, index =>
    flattenSegment([knots[index], getHandle(index, 1), getHandle(index + 1, -1), knots[index + 1]]),
  );
  return [knots[0], ...segments.flat()];
}

/** `count` points at equal distances along `path`, both ends included. */
export function resamplePath(path, count) {
  const points = toPoints(path);
  const totalLength = measureLength(points);
  let index = 1;
  let startDistance = 0;
  return createSeries(count, (_, ratio) => {
    const distance = ratio * totalLength;
    let segmentLength = measureDistance(points[index - 1], points[index]);
    while (index < points.length - 1 && startDistance + segmentLength < distance) {
      startDistance += segmentLength;
      index += 1;
      segmentLength = measureDistance(points[index - 1], points[index]);
    }
    return interpolatePoint(
      points[index - 1],
      points[index],
      (distance - startDistance) / (segmentLength || 1),
    );
  });
}

/** The unit normal at `index`, to the left of the direction of travel on screen. */
export function getNormal(points, index) {
  const previous = points[Math.max(0, index - 1)];
  const next = points[Math.min(points.length - 1, index + 1)];
  const length = measureDistance(previous, next) || 1;
  return [(next[1] - previous[1]) / length, (previous[0] - next[0]) / length];
}

/** Moves each point along its normal by `getOffset(ratio)`. */
export function offsetPath(path, getOffset) {
  const points = toPoints(path);
  const totalLength = measureLength(points) || 1;
  let distance = 0;
  return points.map((point, index) => {
    if (index > 0) distance += measureDistance(points[index - 1], point);
    const offset = getOffset(Math.min(1, distance / totalLength));
    const [normalX, normalY] = getNormal(points, index);
    return [point[0] + normalX * offset, point[1] + normalY * offset];
  });
}

/** The Catmull-Rom interpolation of `values`, which are at equal intervals of `ratio`. */
function interpolateSeries(values, ratio) {
  const lastIndex = values.length - 1;
  const index = Math.floor(ratio * lastIndex);
  const fraction = ratio * lastIndex - index;
  const before = values[Math.max(index - 1, 0)];
  const from = values[index];
  const to = values[Math.min(index + 1, lastIndex)];
  const after = values[Math.min(index + 2, lastIndex)];
  const quadratic = 2 * before - 5 * from + 4 * to - after;
  const cubic = 3 * (from - to) + after - before;
  return from + (fraction * (to - before + fraction * (quadratic + fraction * cubic))) / 2;
}

/** The outline of a stroke. `width` is a number, or widths at equal intervals along the path. */
export function createRibbon(path, width) {
  const widths = Array.isArray(width) ? width : [width];
  const points = toPoints(path);
  const spine = points.length < 8 && widths.length > 1 ? resamplePath(points, 8) : points;
  const leftEdge = offsetPath(spine, ratio => interpolateSeries(widths, ratio) / 2);
  const rightEdge = leftEdge.map((point, index) => interpolatePoint(point, spine[index], 2));
  return leftEdge.concat(rightEdge.reverse());
}

/** Replaces `path` with `count` arcs that bulge by `height` to the left of the direction of travel. */
export function createScallops(path, count, height) {
  const knots = resamplePath(path, count + 1);
  const arcs = createSeries(count, index => {
    const ends = [knots[index], knots[index + 1]];
    const [normalX, normalY] = getNormal(ends, 0);
    const handles = shiftPath(
      [0.1, 0.9].map(ratio => interpolatePoint(...ends, ratio)),
      normalX * height * 1.33,
      normalY * height * 1.33,
    );
    return flattenSegment([ends[0], ...handles, ends[1]]);
  });
  return [knots[0], ...arcs.flat()];
}

/** Replaces `path` with `count` teeth of `height` to the left of the direction of travel. */
export function createZigzag(path, count, height) {
  const knots = resamplePath(path, count * 2 + 1);
  return knots.map(([x, y], index) => {
    const [normalX, normalY] = getNormal(knots, index);
    return index % 2 ? [x + normalX * height, y + normalY * height] : [x, y];
  });
}

export function getBounds(points) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const point of points) {
    const x = point[0];
    const y = point[1];
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** Positive for a polygon that runs clockwise on screen. */
export function measureSignedArea(points) {
  let doubleArea = 0;
  points.forEach(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    doubleArea += x * nextY - nextX * y;
  });
  return doubleArea / 2;
}

export function containsPoint(polygon, [x, y]) {
  let isInside = false;
  for (let index = 0; index < polygon.length; index += 1) {
    const from = polygon[index];
    const to = polygon[(index + 1) % polygon.length];
    const crossesRow = from[1] > y !== to[1] > y;
    if (crossesRow && x < interpolate(from[0], to[0], (y - from[1]) / (to[1] - from[1])))
      isInside = !isInside;
  }
  return isInside;
}
