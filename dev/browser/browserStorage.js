/** AsyncStorage's interface over localStorage. */
export const browserStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
  getMany: async keys => Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
};
