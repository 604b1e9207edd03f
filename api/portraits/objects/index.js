import { placeAt } from '../drawing/nodes.js';
import { SLEEVES, drawHand, drawJoinedSleeves } from './arms.js';
import { REGALIA } from './regalia.js';
import { SCHOLAR_OBJECTS } from './scholarObjects.js';
import { WEAPONS } from './weapons.js';

const HAND_Y = 336;

/**
 * For each held object: `draw(subject)`, upright and with the hand at the origin; `hold`, which is
 * 'grip' (the default), 'cradle' or 'both'; and `angle`, its lean in degrees.
 */
export const OBJECTS = { ...SCHOLAR_OBJECTS, ...WEAPONS, ...REGALIA };

export function drawArms(subject, sleeve) {
  const { bodyWidth, direction } = subject.pose;
  if (subject.object === 'none') return sleeve === 'wide' ? drawJoinedSleeves(subject) : [];
  const { draw, hold = 'grip', angle = 0 } = OBJECTS[subject.object];
  const scale = subject.isFemale ? 0.86 : 0.96;
  const arm = [drawHand(subject, hold), SLEEVES[sleeve](subject)];
  const object = placeAt(0, 0, draw(subject), { angle: angle && angle + subject.random.getNumber(-3, 3) });
  const nodes =
    hold === 'both'
      ? placeAt(0, HAND_Y + 30, [object, placeAt(4, 34, arm, { scaleX: -1 }), placeAt(-4, 0, arm)], { scale })
      : placeAt(-134 * bodyWidth, HAND_Y, [object, arm], { scale });
  return placeAt(0, 0, nodes, { scaleX: -direction });
}
