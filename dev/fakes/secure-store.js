/** Secure storage in memory. `items` maps a key to `{ value, accessibility }`. */
export function createFakeSecureStore(items = new Map()) {
  let isDeviceLocked = false;

  function assertAccessible(accessibility) {
    if (isDeviceLocked && accessibility === 'whenUnlocked') {
      throw new Error('User interaction is not allowed.');
    }
  }

  return {
    items,
    async getItem(key) {
      const item = items.get(key);
      if (item === undefined) return null;
      assertAccessible(item.accessibility);
      if (item.isInvalidated) throw new Error(`Could not decrypt the value for key '${key}'.`);
      return item.value;
    },
    async setItem(key, value, options) {
      // As in the iOS keychain, the first write fixes the accessibility.
      const { accessibility } = items.get(key) ?? options;
      assertAccessible(accessibility);
      items.set(key, { value, accessibility });
    },
    async deleteItem(key) {
      items.delete(key);
    },
    setDeviceLocked(value) {
      isDeviceLocked = value;
    },
    /** The items were copied from another phone: reads throw until an item is rewritten. */
    invalidateItems() {
      for (const [key, item] of [...items]) items.set(key, { ...item, isInvalidated: true });
    },
  };
}
