import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getChildFeeSat, getMinReplacementFeeRate, getReplacementFeeSat } from './boost-fees.js';
import { assertFeeRate, createSizeCounter, getFeeSat } from './fees.js';

const P2WPKH_SCRIPT_BYTE_COUNT = 22;

test('a fractional fee is rounded up', () => {
  assert.equal(getFeeSat(141, 2.5), 353);
});

test('floating-point error does not add a satoshi', () => {
  assert.equal(getFeeSat(110, 1.1), 121);
});

test('rates from 1 to 500 sat/vB are accepted and all others refused', () => {
  for (const feeRateSatVb of [1, 2.5, 500]) assert.doesNotThrow(() => assertFeeRate(feeRateSatVb));
  for (const feeRateSatVb of [0.99, 500.01, -1, NaN, Infinity, '5', undefined]) {
    assert.throws(() => assertFeeRate(feeRateSatVb), { code: 'FEE_RATE_OUT_OF_RANGE' });
  }
});

test('the input count takes three bytes from the 253rd input', () => {
  const size = createSizeCounter([P2WPKH_SCRIPT_BYTE_COUNT]);
  for (let count = 0; count < 252; count++) size.addInput('p2wpkh');
  const previousVsize = size.getVsize();

  size.addInput('p2wpkh');

  assert.equal(size.getVsize() - previousVsize, 68 + 2);
});

test('a smaller replacement still pays the original fee plus its own relay', () => {
  const original = { feeSat: 1410, evictedFeeSat: 1410, vsize: 141, estimatedVsize: 141 };
  const feeRateSatVb = getMinReplacementFeeRate(original);

  assert.equal(feeRateSatVb, 11.1);
  assert.equal(getReplacementFeeSat({ vsize: 110, feeRateSatVb, evictedFeeSat: 1410 }), 1520);
});

test('the lowest replacement rate exceeds the real rate of a shorter original', () => {
  const original = { feeSat: 56_400, evictedFeeSat: 56_400, vsize: 140, estimatedVsize: 141 };
  assert.equal(getMinReplacementFeeRate(original), 402.9);
});

test('a child pays what the package lacks', () => {
  const parent = { parentVsize: 200, parentFeeSat: 400 };
  assert.equal(getChildFeeSat({ ...parent, vsize: 110, feeRateSatVb: 10 }), 2700);
});
