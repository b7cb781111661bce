import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { writeMerchantFile } from '../../scripts/merchants/write-merchant-file.js';

const outputPath = fileURLToPath(new URL('../generated/merchants.json', import.meta.url));

/** Builds the dev entry's merchant file from `source`. Without one, the entry uses the sample. */
export async function prepareDevMerchantFile(source) {
  if (source) await writeMerchantFile({ source, outputPath });
  else await rm(outputPath, { force: true });
}
