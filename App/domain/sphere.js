// Points lie on the unit sphere: x points right, y down and z toward the viewer. Angles are in radians.

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Returns `pointCount` evenly spaced points: a Fibonacci lattice, from top to bottom. */
export function createSpherePoints(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => {
    const y = (2 * index + 1) / pointCount - 1;
    const ringRadius = Math.sqrt(1 - y * y);
    const longitude = index * GOLDEN_ANGLE;
    return { x: ringRadius * Math.sin(longitude), y, z: ringRadius * Math.cos(longitude) };
  });
}

function assignItems(points, items) {
  const itemsByIndex = new Map(
    items.map((item, index) => [Math.floor(((index + 0.5) * points.length) / items.length), item]),
  );
  return points.map((point, index) => ({ point, item: itemsByIndex.get(index) ?? null }));
}

/** Returns `pointCount` nodes `{point, item}`, with `items` spread from top to bottom and null on the other points. */
export function createSphereNodes(items, pointCount) {
  return assignItems(createSpherePoints(pointCount), items);
}

/**
 * Like `createSphereNodes`, for at most `pointCount / 2` items: each is on two opposite points, so that it faces the
 * viewer at every orientation.
 */
export function createAntipodalNodes(items, pointCount) {
  const pairCount = Math.floor(pointCount / 2);
  const upperPoints = createSpherePoints(pointCount).slice(0, pairCount);
  return assignItems(upperPoints, items).flatMap(({ point, item }) => [
    { point, item },
    { point: { x: -point.x, y: -point.y, z: -point.z }, item },
  ]);
}

/** A positive `yaw` moves the front of the sphere right, and a positive `pitch` moves it down. */
export function rotatePoint({ x, y, z }, { yaw, pitch }) {
  'worklet';
  const yawedZ = z * Math.cos(yaw) - x * Math.sin(yaw);
  return {
    x: x * Math.cos(yaw) + z * Math.sin(yaw),
    y: y * Math.cos(pitch) + yawedZ * Math.sin(pitch),
    z: yawedZ * Math.cos(pitch) - y * Math.sin(pitch),
  };
}

/** Returns the item of the front-facing node nearest to `target` (`{x, y}`), or null if none is within `maxDistance`. */
export function findNearestItem(nodes, orientation, target, maxDistance) {
  let nearest = { item: null, distance: maxDistance };
  for (const { point, item } of nodes) {
    const { x, y, z } = rotatePoint(point, orientation);
    const distance = Math.hypot(x - target.x, y - target.y);
    if (item && z > 0 && distance < nearest.distance) nearest = { item, distance };
  }
  return nearest.item;
}
