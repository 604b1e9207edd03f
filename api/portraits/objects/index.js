import { drawPair, placeAt } from '../drawing/nodes.js';
import { SLEEVES, drawHand, drawJoinedSleeves } from './arms.js';
import { DOCUMENTS } from './documents.js';
import { REGALIA } from './regalia.js';
import { SCHOLAR_OBJECTS } from './scholarObjects.js';
import { WEAPONS } from './weapons.js';

const HAND_Y = 336;
/** The Confucian salute, which only a signature uses. */
const CLASPED_HANDS = { draw: () => [], hold: 'both' };

/**
 * For each held object: `draw(subject)`, upright and with the hand at the origin; `hold`, which is
 * 'grip' (the default), 'cradle' or 'both'; and `angle`, its lean in degrees. An object that can be held open
 * between two hands also has `drawUnrolled(subject, halfWidth)`.
 */
export const OBJECTS = {
  ...DOCUMENTS,
  ...SCHOLAR_OBJECTS,
  ...WEAPONS,
  ...REGALIA,
  clasped_hands: CLASPED_HANDS,
};

export function drawArms(subject, sleeve) {
  const { pose, random } = subject;
  if (subject.object === 'none') return sleeve === 'wide' ? drawJoinedSleeves(subject) : [];
  const { draw, drawUnrolled, hold = 'grip', angle = 0 } = OBJECTS[subject.object];
  const scale = subject.isFemale ? 0.86 : 0.96;
  const arm = [drawHand(subject, hold), SLEEVES[sleeve](subject)];
  const handX = -134 * pose.bodyWidth;

  if (drawUnrolled && pose.prefersTwoHands) {
    return [
      placeAt(0, HAND_Y, drawUnrolled(subject, -handX)),
      drawPair(placeAt(handX, HAND_Y + 14, arm, { scale })),
    ];
  }
  const object = placeAt(0, 0, draw(subject), { angle: angle && angle + random.getNumber(-4, 4) });
  const nodes =
    hold === 'both'
      ? placeAt(0, HAND_Y + 30, [object, placeAt(4, 34, arm, { scaleX: -1 }), placeAt(-4, 0, arm)], { scale })
      : placeAt(handX, HAND_Y + random.getNumber(-6, 14), [object, arm], { scale });
  return placeAt(0, 0, nodes, { scaleX: -pose.direction });
}
