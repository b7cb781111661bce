import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_EXPORT_LENGTH, parseMerchantExport } from './merchant-export.js';
import { decodeMerchantChunk, encodeMerchantFile } from './merchant-file.js';

const PLACE = {
  id: 7,
  osm_id: 'node:1',
  name: 'Café Um',
  lat: 38.7,
  lon: -9.1,
  icon: 'local_cafe',
};
const parsePlaces = (...places) => parseMerchantExport(JSON.stringify(places));

test('converts a BTC Map place', () => {
  const { merchants } = parsePlaces({
    ...PLACE,
    'osm:addr:city': 'Lisboa',
    'osm:payment:lightning': 'yes',
    'osm:payment:onchain': 'no',
    required_app_url: 'https://pay.example/app',
  });
  assert.deepEqual(merchants, [
    {
      id: 'node:1',
      name: 'Café Um',
      lat: 38.7,
      lon: -9.1,
      category: 'local_cafe',
      city: 'Lisboa',
      acceptsLightning: true,
      acceptsOnchain: false,
      requiredAppUrl: 'https://pay.example/app',
    },
  ]);
});

test('an absent payment tag is unknown, not false', () => {
  assert.equal(parsePlaces(PLACE).merchants[0].acceptsLightning, null);
});

test('reads its own Merchant records unchanged', () => {
  const { merchants } = parsePlaces({ ...PLACE, 'osm:payment:lightning': 'yes' });
  assert.deepEqual(parsePlaces(...merchants).merchants, merchants);
});

for (const [reason, entry] of Object.entries({
  deleted: { ...PLACE, osm_id: 'node:2', deleted_at: '2026-01-01T00:00:00Z' },
  unnamed: { ...PLACE, osm_id: 'node:2', name: 'Unnamed' },
  'out of range': { ...PLACE, osm_id: 'node:2', lat: 91 },
  repeated: PLACE,
  'not an object': 'text',
})) {
  test(`skips an entry that is ${reason}`, () => {
    const { merchants, skippedCount } = parsePlaces(PLACE, entry);
    assert.deepEqual([merchants.length, skippedCount], [1, 1]);
  });
}

test('removes control characters and bidirectional overrides from a name', () => {
  assert.equal(
    parsePlaces({ ...PLACE, name: '\u202eCafé\n\u0000Um' }).merchants[0].name,
    'Café Um',
  );
});

test('drops a companion app URL that is not a web address', () => {
  const { merchants } = parsePlaces({ ...PLACE, required_app_url: 'javascript:void(0)' });
  assert.equal(merchants[0].requiredAppUrl, null);
});

for (const [text, message] of [
  ['<html>', /is not JSON/],
  ['{}', /is not a JSON array/],
  ['[]', /has no valid merchant/],
  [' '.repeat(MAX_EXPORT_LENGTH + 1), /is longer than/],
]) {
  test(`refuses an export that ${message.source}`, () => {
    assert.throws(() => parseMerchantExport(text), { code: 'MERCHANT_EXPORT_INVALID', message });
  });
}

test('whatever a field holds, the result encodes to a file that decodes', () => {
  const fields = [...Object.keys(PLACE), 'category', 'osm:addr:city', 'required_app_url'];
  fc.assert(
    fc.property(fc.constantFrom(...fields), fc.jsonValue(), (field, value) => {
      const { merchants } = parsePlaces(PLACE, { ...PLACE, osm_id: 'node:2', [field]: value });
      const decoded = encodeMerchantFile(merchants).chunks.flatMap(decodeMerchantChunk);
      assert.equal(decoded.length, merchants.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});
