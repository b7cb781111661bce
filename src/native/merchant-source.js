/** `load` resolves to the file that `npm run merchants:update` wrote, or null without one. */
export function createMerchantSource() {
  return {
    async load() {
      // Metro treats a `require` inside `try` as optional, and evaluates it only when it is reached.
      try {
        return require('../../generated/merchants.json');
      } catch {
        return null;
      }
    },
  };
}
