import { createHash } from 'node:crypto';

const MODULUS = 2147483647;

/** A Park-Miller generator. Equal values of `seed` give equal sequences. */
export function createRandom(seed) {
  let state = (createHash('sha1').update(seed).digest().readUInt32BE(0) % (MODULUS - 1)) + 1;
  const getFraction = () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
  return {
    getNumber: (minimum, maximum) => minimum + getFraction() * (maximum - minimum),
    getBoolean: (probability = 0.5) => getFraction() < probability,
    pickItem: items => items[Math.floor(getFraction() * items.length)],
  };
}
