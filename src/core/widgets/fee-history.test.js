import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addFeeSample, getIntervalRates, isGoodTimeToSend } from './fee-history.js';

const HOUR_MS = 60 * 60 * 1000;

function buildHistory(...hoursAndRates) {
  return hoursAndRates
    .map(([hour, feeRateSatVb]) => ({ timeMs: hour * HOUR_MS, feeRateSatVb }))
    .reduce(addFeeSample, []);
}

test('exactly 1.5 times the minimum is a good time', () => {
  assert.equal(isGoodTimeToSend(buildHistory([0, 1.4], [1, 2.1])), true);
});

test('just above 1.5 times the minimum is not', () => {
  assert.equal(isGoodTimeToSend(buildHistory([0, 1.4], [1, 2.2])), false);
});

test('with no history the current rate is the minimum', () => {
  assert.equal(isGoodTimeToSend(buildHistory([0, 80])), true);
});

test('a minimum older than 24 hours no longer counts', () => {
  assert.equal(isGoodTimeToSend(buildHistory([0, 1], [24.1, 10])), true);
});

test('samples from the future are dropped after the clock is set back', () => {
  assert.deepEqual(buildHistory([5, 1], [2, 10]), buildHistory([2, 10]));
});

test('an interval without a sample has no rate', () => {
  const rates = getIntervalRates(buildHistory([0, 9], [21, 5], [24, 4]));
  assert.deepEqual(rates, [9, 0, 0, 0, 0, 0, 0, 0, 0, 0, 5, 4]);
});
