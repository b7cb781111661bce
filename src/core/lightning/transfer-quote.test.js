import assert from 'node:assert/strict';
import { test } from 'node:test';

import { selectDefaultPeer } from './transfer-quote.js';

const largePeer = { nodeId: 'large', minChannelSat: 150_000 };
const smallPeer = { nodeId: 'small', minChannelSat: 50_000 };
const bundledPeers = [largePeer, smallPeer];

test('the first bundled peer is the default when Savings meets its minimum', () => {
  assert.equal(selectDefaultPeer({ bundledPeers, channels: [], maxSat: 150_000 }), largePeer);
});

test('a peer with a lower minimum is the default for smaller Savings', () => {
  assert.equal(selectDefaultPeer({ bundledPeers, channels: [], maxSat: 149_999 }), smallPeer);
});

test('the lowest minimum is the default when Savings meets none', () => {
  assert.equal(selectDefaultPeer({ bundledPeers, channels: [], maxSat: 0 }), smallPeer);
});

test("an existing channel's peer is the default", () => {
  const channels = [{ state: 'open', peer: { nodeId: 'own', host: 'node.example', port: 9735 } }];
  assert.deepEqual(
    selectDefaultPeer({ bundledPeers, channels, maxSat: 500_000 }),
    channels[0].peer,
  );
});
