import assert from 'node:assert/strict';
import { test } from 'node:test';

import { estimateForceCloseCostSat, getMaxCloseCostSat } from './close-costs.js';

const feeEstimate = { halfHourSatVb: 6, hourSatVb: 3 };

test('the peer pays for closing a channel that it opened', () => {
  assert.equal(getMaxCloseCostSat({ isOutbound: false, localSat: 50_000 }, feeEstimate), 0);
});

test('a balance that would arrive as dust is all cost', () => {
  assert.equal(getMaxCloseCostSat({ isOutbound: false, localSat: 300 }, feeEstimate), 300);
});

test('a force close costs the commitment fee that was agreed when fees were higher', () => {
  const channel = { hasAnchors: false, commitmentFeeSat: 9000 };
  assert.ok(estimateForceCloseCostSat(channel, feeEstimate) > 9000);
});
