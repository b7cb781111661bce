/** The part of AsyncStorage that the app uses, in memory. */
export function createMemoryCacheStorage(rows = new Map()) {
  return {
    rows,
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async (key) => void rows.delete(key),
    clear: async () => rows.clear(),
  };
}
