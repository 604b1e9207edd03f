import { lighten } from '../drawing/colors.js';
import { createEllipse, createRectangle } from '../drawing/geometry.js';
import { CANVAS_HEIGHT, CANVAS_WIDTH, assignRole, drawPatch, drawWire, placeAt } from '../drawing/nodes.js';
import { createRandom } from '../drawing/random.js';
import { BUILDINGS } from './buildings.js';
import { LANDSCAPES } from './landscapes.js';
import { PLANTS } from './plants.js';

export const BACKGROUNDS = { ...LANDSCAPES, ...PLANTS, ...BUILDINGS };

/** The sky, a sun or moon disc behind the head, and the subject's scenery. */
export function drawBackground(subject) {
  const { sky, horizon, disc } = subject.scenery;
  const random = createRandom(`${subject.id}:background`);
  const radius = random.getNumber(226, 262);
  const createDisc = offset => createEllipse(CANVAS_WIDTH / 2, 330, radius + offset);
  const scenery = BACKGROUNDS[subject.background](subject.scenery, random, subject);
  return [
    assignRole('sky', drawPatch(createRectangle(0, 0, CANVAS_WIDTH, CANVAS_HEIGHT), sky, horizon)),
    assignRole('disc', [
      drawPatch(createDisc(0), disc, lighten(disc, 0.22)),
      drawWire(createDisc(11), 1.8, disc),
    ]),
    random.getBoolean() ? placeAt(CANVAS_WIDTH, 0, scenery, { scaleX: -1 }) : scenery,
  ];
}
