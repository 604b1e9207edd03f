// `random` returns a number from 0 up to but excluding 1, like `Math.random`.

export const pickIndex = (length, random) => Math.floor(random() * length);

export const pickItem = (items, random) => items[pickIndex(items.length, random)];

/** Returns `count` different elements of `items`, in random order. */
export function sampleItems(items, count, random) {
  const remaining = [...items];
  return Array.from({ length: count }, () => remaining.splice(pickIndex(remaining.length, random), 1)[0]);
}
