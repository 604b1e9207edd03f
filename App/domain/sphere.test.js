import fc from 'fast-check';
import {
  createAntipodalNodes,
  createSphereNodes,
  createSpherePoints,
  findNearestItem,
  rotatePoint,
} from './sphere.js';

const OPTIONS = { seed: 1 };
const FRONT = { x: 0, y: 0, z: 1 };
const BACK = { x: 0, y: 0, z: -1 };
const UNROTATED = { yaw: 0, pitch: 0 };
const pointCounts = fc.integer({ min: 2, max: 80 });
const angles = fc.double({ min: -20, max: 20, noNaN: true });
const getDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);

test('rotated points stay on the unit sphere', () => {
  const property = fc.property(pointCounts, angles, angles, (pointCount, yaw, pitch) => {
    for (const point of createSpherePoints(pointCount)) {
      const { x, y, z } = rotatePoint(point, { yaw, pitch });
      expect(Math.hypot(x, y, z)).toBeCloseTo(1);
    }
  });
  fc.assert(property, OPTIONS);
});

test('no two points are closer than 2 / sqrt(pointCount)', () => {
  const property = fc.property(pointCounts, pointCount => {
    const points = createSpherePoints(pointCount);
    const distances = points.flatMap((point, index) =>
      points.slice(0, index).map(other => getDistance(point, other)),
    );
    expect(Math.min(...distances)).toBeGreaterThan(2 / Math.sqrt(pointCount));
  });
  fc.assert(property, OPTIONS);
});

test('every item gets a node of its own', () => {
  const property = fc.property(
    fc.uniqueArray(fc.nat(), { maxLength: 30 }),
    fc.nat(30),
    (items, extraCount) => {
      const nodes = createSphereNodes(items, items.length + extraCount);
      expect(nodes.map(node => node.item).filter(item => item !== null)).toEqual(items);
    },
  );
  fc.assert(property, OPTIONS);
});

test('antipodal nodes keep every item on the front hemisphere', () => {
  const property = fc.property(
    fc.uniqueArray(fc.nat(), { maxLength: 23 }),
    angles,
    angles,
    (items, yaw, pitch) => {
      const frontNodes = createAntipodalNodes(items, 46).filter(
        ({ point }) => rotatePoint(point, { yaw, pitch }).z >= 0,
      );
      expect(frontNodes.map(node => node.item)).toEqual(expect.arrayContaining(items));
    },
  );
  fc.assert(property, OPTIONS);
});

test('a positive yaw moves the front to the right', () => {
  expect(rotatePoint(FRONT, { yaw: Math.PI / 2, pitch: 0 }).x).toBeCloseTo(1);
});

test('a positive pitch moves the front down', () => {
  expect(rotatePoint(FRONT, { yaw: 0, pitch: Math.PI / 2 }).y).toBeCloseTo(1);
});

test('the nearest item is the one that the rotation brings to the front', () => {
  const nodes = [
    { point: FRONT, item: 'front' },
    { point: BACK, item: 'back' },
  ];
  expect(findNearestItem(nodes, { yaw: Math.PI, pitch: 0 }, { x: 0, y: 0 }, 0.3)).toBe('back');
});

test('an item beyond maxDistance is not found', () => {
  expect(findNearestItem([{ point: FRONT, item: 'front' }], UNROTATED, { x: 0.5, y: 0 }, 0.3)).toBeNull();
});
