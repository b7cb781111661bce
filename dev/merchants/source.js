import { createFakeMerchantSource } from '../fakes/merchant-source.js';

/** Serves the file that `prepareDevMerchantFile` wrote, or else the sample. */
export function createDevMerchantSource() {
  return {
    async load() {
      try {
        return require('../generated/merchants.json');
      } catch {
        return createFakeMerchantSource().load();
      }
    },
  };
}
