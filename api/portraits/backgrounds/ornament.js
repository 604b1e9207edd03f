import { GOLD, IVORY, PALE_GOLD, WHITE, darken, mixColors } from '../drawing/colors.js';
import { createEllipse, createRectangle, createScallops, createSeries } from '../drawing/geometry.js';
import { createLeaf, createStar, drawBlossom } from '../drawing/motifs.js';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  assignRole,
  drawBead,
  drawBeads,
  drawPatch,
  drawShape,
  drawWire,
  placeAt,
  repeatAround,
} from '../drawing/nodes.js';
import { createRandom } from '../drawing/random.js';

const GROUND_COLORS = ['#1f5a52', '#24406a', '#2a5a6a', '#33583c', '#5a2a38'];

/** A geometric medallion on a tiled ground, for figures whose tradition forbids depiction. */
export function drawOrnament(figureId) {
  const random = createRandom(`${figureId}:ornament`);
  const ground = random.pickItem(GROUND_COLORS);
  const accent = random.pickItem(['#b5452c', '#3f8f8a', '#3d68a0']);
  const pointCount = random.pickItem([8, 10, 12, 16]);
  const tile = drawWire([...createStar(48, 8, 0.76), [0, -48]], 1.6, mixColors(ground, GOLD, 0.45));
  const drawPetals = (radius, length, width, color) =>
    repeatAround(pointCount, placeAt(0, -radius, drawShape(createLeaf(length, width), color)));
  const medallion = [
    placeAt(0, 0, drawPetals(230, 90, 54, GOLD), { angle: 180 / pointCount }),
    drawShape(createScallops(createEllipse(0, 0, 252), pointCount * 2, 16), GOLD),
    drawBead(0, 0, 240, darken(ground, 0.3)),
    drawBeads(createEllipse(0, 0, 226), pointCount * 5 + 1, 5, WHITE),
    drawShape(createStar(210, pointCount, random.getNumber(0.68, 0.8)), IVORY),
    drawPetals(86, 104, 480 / pointCount, accent),
    repeatAround(pointCount, placeAt(0, -132, drawBlossom(10, PALE_GOLD, ground))),
    drawShape(createStar(104, pointCount, random.getNumber(0.7, 0.82)), GOLD),
    drawBead(0, 0, 64, ground),
    drawPetals(10, 48, 170 / pointCount, WHITE),
    drawBead(0, 0, 13, GOLD),
  ];
  return {
    background: [
      assignRole(
        'sky',
        drawPatch(createRectangle(0, 0, CANVAS_WIDTH, CANVAS_HEIGHT), ground, darken(ground, 0.3)),
      ),
      assignRole(
        'pattern',
        createSeries(11, row => createSeries(9, column => placeAt(column * 96, row * 96, tile))),
      ),
    ],
    medallion: assignRole('ornament', placeAt(CANVAS_WIDTH / 2, 372, medallion)),
  };
}
