/** An in-memory stand-in for AsyncStorage. `items` exposes what is stored. */
export function createMemoryStorage(entries = []) {
  const items = new Map(entries);
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    setItem: async (key, text) => {
      items.set(key, text);
    },
    removeItem: async (key) => {
      items.delete(key);
    },
  };
}
