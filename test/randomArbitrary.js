import fc from 'fast-check';

const UNIT_INTERVAL = fc.noBias(fc.integer({ min: 0, max: 2 ** 30 - 1 })).map(value => value / 2 ** 30);

/** A fast-check arbitrary of functions like `Math.random`, determined by the property's seed. */
export const RANDOM_ARBITRARY = fc.infiniteStream(UNIT_INTERVAL).map(stream => () => stream.next().value);
