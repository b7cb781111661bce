import { createReadStream } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  MAX_EXPORT_LENGTH,
  parseMerchantExport,
} from '../../src/core/merchants/merchant-export.js';
import { encodeMerchantFile } from '../../src/core/merchants/merchant-file.js';

const EXPORT_FIELDS = [
  'id',
  'osm_id',
  'name',
  'lat',
  'lon',
  'icon',
  'required_app_url',
  'osm:addr:city',
  'osm:payment:lightning',
  'osm:payment:onchain',
];
const DOWNLOAD_TIMEOUT_MS = 120_000;
const ATTRIBUTION = '© OpenStreetMap contributors, via BTC Map. Open Database License 1.0.';

export const BTC_MAP_EXPORT_URL = `https://api.btcmap.org/v4/places?fields=${EXPORT_FIELDS.join(',')}`;

/** `source` is a URL or a path. A failure leaves the previous file at `outputPath` in place. */
export async function writeMerchantFile({ source, outputPath }) {
  const { merchants, skippedCount } = parseMerchantExport(await readSource(source));
  const file = { attribution: ATTRIBUTION, ...encodeMerchantFile(merchants) };
  const temporaryPath = `${outputPath}.tmp`;
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(temporaryPath, JSON.stringify(file));
  await rename(temporaryPath, outputPath);
  return { merchantCount: merchants.length, skippedCount };
}

async function readSource(source) {
  const stream = /^https?:\/\//.test(source)
    ? await openDownload(source)
    : createReadStream(source);
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > MAX_EXPORT_LENGTH) throw new Error(`source exceeds ${MAX_EXPORT_LENGTH} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString('utf8');
}

async function openDownload(url) {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`server answered HTTP ${response.status}`);
  return response.body;
}
