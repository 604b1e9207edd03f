/** AsyncStorage's interface over a Map, which starts with the strings of `initialItems`. */
export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
  };
}
