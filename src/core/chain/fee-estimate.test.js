import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildFeeEstimate } from './fee-estimate.js';

const listRates = (ratesByTarget) => Object.values(buildFeeEstimate(ratesByTarget));

test('takes targets 1, 3, 6, 144 and 1008, rounded up to a tenth', () => {
  const rates = { 1: 20.01, 2: 15, 3: 9.5, 6: 3.0000000000000004, 144: 1.26, 1008: 1.1 };
  assert.deepEqual(listRates(rates), [20.1, 9.5, 3, 1.3, 1.1]);
});

test('fills a missing or unavailable target from the next faster one', () => {
  assert.deepEqual(listRates({ 1: -1, 2: 15, 5: 8, 144: -1 }), [15, 15, 8, 8, 8]);
});

test('gives the minimum rate when the server has no estimates', () => {
  assert.deepEqual(listRates({}), [1, 1, 1, 1, 1]);
});

test('keeps every rate between 1 and 500 sat/vB', () => {
  assert.deepEqual(listRates({ 1: 90_000, 3: 600, 6: 0.2 }), [500, 500, 1, 1, 1]);
});

test('never prices a slower tier above a faster one', () => {
  assert.deepEqual(listRates({ 1: 5, 3: 9, 6: 2, 144: 4 }), [5, 5, 2, 2, 2]);
});
