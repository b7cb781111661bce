import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import test from 'node:test';

import {
  ENGINE_VERSION,
  getAnchorReserveTopUpSat,
  getMaxFeeMsat,
  getRemainingCapacitySat,
} from './limits.js';

test('the limits belong to the installed LDK release', () => {
  const packageUrl = new URL('package.json', import.meta.resolve('lightningdevkit'));
  assert.equal(JSON.parse(readFileSync(packageUrl, 'utf8')).version.split('-')[0], ENGINE_VERSION);
});

test('the fee limit is 1% plus 50 sats, rounded down', () => {
  assert.deepEqual([1, 41_250, 100_000_000].map(getMaxFeeMsat), [50_000, 50_412, 1_050_000]);
});

test('the anchor reserve is topped up only by a worthwhile amount', () => {
  assert.deepEqual([0, 9000, 9001, 15_000].map(getAnchorReserveTopUpSat), [10_000, 1000, 0, 0]);
});

test('only opening and open channels use capacity', () => {
  const channels = ['opening', 'open', 'closing', 'closed'].map((state) => ({
    state,
    capacitySat: 300_000,
  }));
  assert.equal(getRemainingCapacitySat(channels), 400_000);
});
