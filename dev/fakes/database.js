/** The database interface in memory. Tests inspect and copy `rows`. */
export function createMemoryDatabase(rows = new Map()) {
  return {
    rows,
    async get(key) {
      return rows.get(key) ?? null;
    },
    async list(prefix) {
      const keys = [...rows.keys()].filter((key) => key.startsWith(prefix)).sort();
      return keys.map((key) => ({ key, value: rows.get(key) }));
    },
    async commit(changes) {
      for (const { key, value } of changes) {
        if (value === null) rows.delete(key);
        else rows.set(key, value);
      }
    },
    async clear() {
      rows.clear();
    },
  };
}
