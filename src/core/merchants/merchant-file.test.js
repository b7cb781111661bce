import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SAMPLE_MERCHANTS } from '../../../dev/fixtures/merchants.js';
import { checkMerchantFile, decodeMerchantChunk, encodeMerchantFile } from './merchant-file.js';

test('every field survives encoding, across several chunks', () => {
  const merchants = Array.from({ length: 1200 }, (_, index) => ({
    ...SAMPLE_MERCHANTS[index % SAMPLE_MERCHANTS.length],
    id: `node:${index}`,
  }));
  const { chunks } = encodeMerchantFile(merchants);
  const decoded = chunks.flatMap(decodeMerchantChunk);
  decoded.forEach((merchant) => delete merchant.searchText);
  assert.equal(chunks.length, 3);
  assert.deepEqual(decoded, merchants);
});

test('a chunk is ASCII', () => {
  assert.match(encodeMerchantFile(SAMPLE_MERCHANTS).chunks[0], /^[ -~]+$/);
});

test('two cities with one name are counted apart', () => {
  const createMerchant = (lat, lon) => ({ ...SAMPLE_MERCHANTS[0], city: 'San José', lat, lon });
  const merchants = [
    createMerchant(37.3, -121.9),
    createMerchant(9.9, -84),
    createMerchant(9.9, -84),
  ];
  assert.deepEqual(encodeMerchantFile(merchants).topCities, [
    { name: 'San José', lat: 9.9, lon: -84, merchantCount: 2 },
    { name: 'San José', lat: 37.3, lon: -121.9, merchantCount: 1 },
  ]);
});

test('refuses a newer version', () => {
  const file = { ...encodeMerchantFile(SAMPLE_MERCHANTS), version: 2 };
  assert.throws(() => checkMerchantFile(file), { code: 'MERCHANT_FILE_INVALID' });
});

test('an arbitrary chunk decodes or is refused with a WalletError', () => {
  fc.assert(
    fc.property(fc.oneof(fc.json(), fc.anything()), (chunk) => {
      try {
        return Array.isArray(decodeMerchantChunk(chunk));
      } catch (error) {
        return error.code === 'MERCHANT_FILE_INVALID';
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
