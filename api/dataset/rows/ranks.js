import { compareStrings } from '../arrays.js';
import { hashText } from './hashText.js';

const STEPS_PER_POINT = 25;
const STEPS_PER_TIER = 2600;
const SLOTS_PER_STEP = 2 ** 18;

/**
 * Returns a Map from figure id to rank: a unique integer below 2^31 that ascends by tier, then by falling prominence.
 * Ranks are sparse, with ties ordered by a hash of the id, so adding a figure changes no other figure's rows in a
 * delta.
 */
export function assignRanks(figures) {
  const rankById = new Map();
  const usedRanks = new Set();
  for (const { id, tier, prominence } of figures.toSorted((first, second) =>
    compareStrings(first.id, second.id),
  )) {
    const step = tier * STEPS_PER_TIER - 1 - Math.round(prominence * STEPS_PER_POINT);
    let slot = hashText(id) % SLOTS_PER_STEP;
    while (usedRanks.has(step * SLOTS_PER_STEP + slot)) slot = (slot + 1) % SLOTS_PER_STEP;
    const rank = step * SLOTS_PER_STEP + slot;
    usedRanks.add(rank);
    rankById.set(id, rank);
  }
  return rankById;
}
