export function createFakeScreenPrivacy() {
  const activeKeys = new Set();
  return {
    protect: async (key) => void activeKeys.add(key),
    release: async (key) => void activeKeys.delete(key),
    isProtected: () => activeKeys.size > 0,
  };
}
