import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listKnownPeers } from './known-peers.js';

const bundledPeer = { nodeId: 'bundled', host: '192.0.2.1', port: 9735 };
const otherPeer = { nodeId: 'other', host: '192.0.2.2', port: 9735 };

function listRequests({ peers = [], channels = [] }) {
  return listKnownPeers({ peers, channels, bundledPeers: [bundledPeer] }).map(
    ({ nodeId, requestedAtMs }) => [nodeId, requestedAtMs],
  );
}

test('the peer of a closed channel and the bundled peers can be asked', () => {
  const channels = [{ peer: otherPeer, stage: 'recovered', requestedAtMs: null }];
  assert.deepEqual(listRequests({ channels }), [
    ['other', null],
    ['bundled', null],
  ]);
});

test('a peer that was asked to close one channel has been asked about all', () => {
  const channels = [{ peer: bundledPeer, stage: 'recovered', requestedAtMs: 1000 }];
  assert.deepEqual(listRequests({ channels }), [['bundled', 1000]]);
});

test('the peer of a channel that is still open is not listed again', () => {
  const channels = [{ peer: bundledPeer, stage: 'open', requestedAtMs: null }];
  assert.deepEqual(listRequests({ channels }), []);
});
