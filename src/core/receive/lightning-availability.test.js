import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getLightningAvailability } from './lightning-availability.js';

const OPEN_CHANNEL = { status: 'ready', inboundCapacitySat: 10_000, channels: [{ state: 'open' }] };

const CASES = [
  ['no amount', {}, 'available'],
  ['an amount equal to the capacity', { amountSat: 10_000 }, 'available'],
  ['one sat above the capacity', { amountSat: 10_001 }, 'overCapacity'],
  ['an amount with no capacity', { amountSat: 1, inboundCapacitySat: 0 }, 'overCapacity'],
  ['a full channel', { inboundCapacitySat: 0 }, 'noCapacity'],
  ['no channel', { inboundCapacitySat: 0, channels: [] }, 'noChannel'],
  ['a closing channel', { inboundCapacitySat: 0, channels: [{ state: 'closing' }] }, 'noChannel'],
  ['a new channel', { inboundCapacitySat: 0, channels: [{ state: 'opening' }] }, 'channelOpening'],
  ['a starting node', { status: 'starting' }, 'starting'],
  ['a starting node above its capacity', { status: 'starting', amountSat: 50_000 }, 'overCapacity'],
  ['a node that cannot run', { status: 'unavailable' }, 'unavailable'],
  ['no connection', { isOffline: true }, 'offline'],
];

for (const [name, { amountSat = null, isOffline = false, ...changes }, expected] of CASES) {
  test(`${name} gives ${expected}`, () => {
    const lightning = { ...OPEN_CHANNEL, ...changes };
    assert.equal(getLightningAvailability({ lightning, isOffline, amountSat }), expected);
  });
}
