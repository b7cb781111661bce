// Builds the bundled merchant file: npm run merchants:update [-- URL_OR_FILE]
import { fileURLToPath } from 'node:url';
import { BTC_MAP_EXPORT_URL, writeMerchantFile } from './merchants/write-merchant-file.js';

const source = process.argv[2] ?? (process.env.MERCHANTS_FILE || BTC_MAP_EXPORT_URL);
const outputPath = fileURLToPath(new URL('../generated/merchants.json', import.meta.url));

try {
  const { merchantCount, skippedCount } = await writeMerchantFile({ source, outputPath });
  console.log(`Wrote ${merchantCount} merchants to ${outputPath} (${skippedCount} skipped)`);
} catch (error) {
  console.error(`Cannot build the merchant file from ${source}: ${error.message}`);
  process.exitCode = 1;
}
