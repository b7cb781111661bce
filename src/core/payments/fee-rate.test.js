import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { parseFeeRate } from './fee-rate.js';

for (const [text, expectedSatVb] of [
  ['1', 1],
  ['500', 500],
  ['2.5', 2.5],
  ['2,5', 2.5],
  [' 12. ', 12],
  ['4 sat/vB', 4],
]) {
  test(`reads "${text}" as ${expectedSatVb} sat/vB`, () => {
    assert.equal(parseFeeRate(text, 1), expectedSatVb);
  });
}

for (const [text, code] of [
  ['0.5', 'FEE_RATE_OUT_OF_RANGE'],
  ['500.01', 'FEE_RATE_OUT_OF_RANGE'],
  ['1.234', 'AMOUNT_TOO_PRECISE'],
  ['-2', 'FEE_RATE_INVALID'],
  ['1e2', 'FEE_RATE_INVALID'],
  ['1'.repeat(100), 'FEE_RATE_INVALID'],
]) {
  test(`refuses "${text.slice(0, 10)}" with ${code}`, () => {
    assert.throws(() => parseFeeRate(text, 1), { code });
  });
}

test('fuzz: any text gives a rate within the range or a WalletError', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0159.,- es') }), (text) => {
      try {
        const feeRateSatVb = parseFeeRate(text, 3);
        return feeRateSatVb >= 3 && feeRateSatVb <= 500;
      } catch (error) {
        return error.name === 'WalletError';
      }
    }),
    { seed: 5, numRuns: 1000 },
  );
});
