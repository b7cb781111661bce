import assert from 'node:assert/strict';
import test from 'node:test';

import * as ldk from 'lightningdevkit';

import { loadLdk } from '../../dev/lightning/load-ldk.js';
import { convertToSatPerKw, createFeeEstimator } from './fee-estimator.js';

await loadLdk();

function estimateAnchorFeeSatPerKw({ hourSatVb, minimumSatVb }) {
  const rates = { fastestSatVb: hourSatVb, halfHourSatVb: hourSatVb, hourSatVb, minimumSatVb };
  return createFeeEstimator(() => rates).get_est_sat_per_1000_weight(
    ldk.ConfirmationTarget.LDKConfirmationTarget_AnchorChannelFee,
  );
}

test('an anchor commitment pays the one-hour rate while fees are ordinary', () => {
  assert.equal(
    estimateAnchorFeeSatPerKw({ hourSatVb: 30, minimumSatVb: 1 }),
    convertToSatPerKw(30),
  );
});

test("an anchor commitment stays below Eclair's limit of 100 sat/vB in a fee spike", () => {
  assert.ok(
    estimateAnchorFeeSatPerKw({ hourSatVb: 400, minimumSatVb: 5 }) < convertToSatPerKw(100),
  );
});

test('an anchor commitment stays above a high mempool minimum', () => {
  assert.ok(
    estimateAnchorFeeSatPerKw({ hourSatVb: 400, minimumSatVb: 80 }) > convertToSatPerKw(80),
  );
});
