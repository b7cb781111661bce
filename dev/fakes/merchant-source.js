import { encodeMerchantFile } from '../../src/core/merchants/merchant-file.js';
import { SAMPLE_MERCHANTS } from '../fixtures/merchants.js';

/** Serves the sample until `setFile` replaces it; null stands for a build without data. */
export function createFakeMerchantSource() {
  let getFile = () => encodeMerchantFile(SAMPLE_MERCHANTS);
  let loadCount = 0;
  return {
    async load() {
      loadCount += 1;
      return getFile();
    },
    getLoadCount: () => loadCount,
    setFile(file) {
      getFile = () => file;
    },
  };
}
