import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import * as ldk from 'lightningdevkit';

import {
  encodeAnnouncement,
  encodeIdList,
  encodeUpdate,
  generateChannels,
  REGTEST_CHAIN_HASH,
} from '../../../dev/lightning/gossip-fixtures.js';
import { loadLdk } from '../../../dev/lightning/load-ldk.js';
import { readAnnouncement, readUpdate } from './gossip-messages.js';
import { createRouting } from './routing.js';
import { decodeRoutingRow } from './routing-rows.js';

const SEED = 7;
const channels = generateChannels(24);
const peerId = hexToBytes(channels[0].nodeIds[0]);

/** The handler of a routing with empty storage, which a peer has just connected to. */
async function createHandlerFixture() {
  await loadLdk();
  const routing = createRouting({
    network: 'regtest',
    logger: ldk.Logger.new_impl({ log() {} }),
    entropySource: ldk.KeysManager.constructor_new(new Uint8Array(32), 0n, 0).as_EntropySource(),
    getNowMs: Date.now,
    isPeerConnected: () => true,
    host: {
      runStep: (action) => action(),
      readRoutingRows: async () => [],
      commitRoutingRows: async () => [],
    },
  });
  const handler = routing.messageHandler;
  const init = ldk.Init.constructor_new(
    handler.provided_init_features(peerId),
    ldk.Option_CVec_ThirtyTwoBytesZZ.constructor_none(),
    ldk.Option_SocketAddressZ.constructor_none(),
  );
  await setImmediate();
  handler.peer_connected(peerId, init, false);
  return { routing, handler };
}

function findRoute(routing, { nodeIds }) {
  const payee = ldk.PaymentParameters.constructor_from_node_id(hexToBytes(nodeIds[1]), 40);
  const parameters = ldk.RouteParameters.constructor_from_payment_params_and_value(payee, 1000n);
  return routing.router.find_route(peerId, parameters, null, ldk.InFlightHtlcs.constructor_new());
}

test('mutated gossip never throws, and neither does a route search over it', async () => {
  const { routing, handler } = await createHandlerFixture();
  const list = { firstHeight: 0, heightCount: 0xffffffff, isComplete: true };
  const kinds = [
    [ldk.ChannelAnnouncement, 'handle_channel_announcement', encodeAnnouncement],
    [ldk.ChannelUpdate, 'handle_channel_update', (channel) => encodeUpdate(channel, 0)],
    [ldk.ChannelUpdate, 'handle_channel_update', (channel) => encodeUpdate(channel, 1)],
    [
      ldk.ReplyChannelRange,
      'handle_reply_channel_range',
      ({ channelId }) => encodeIdList({ ...list, channelIds: [channelId] }),
    ],
  ];
  // The edits count from the end, where the fields are; the signatures come first.
  const edits = fc.array(fc.tuple(fc.nat(175), fc.nat(255)), { maxLength: 3 });
  let timestamp = channels[0].timestamp;
  let routeCount = 0;

  const property = fc.property(
    fc.constantFrom(...kinds),
    fc.constantFrom(...channels),
    edits,
    ([messageType, methodName, encodePayload], channel, byteEdits) => {
      const payload = encodePayload({ ...channel, timestamp: timestamp++ });
      for (const [offset, byte] of byteEdits)
        payload[payload.length - 1 - (offset % payload.length)] = byte;
      const message = messageType.constructor_read(payload);
      if (message.is_ok()) assert.ok(handler[methodName](peerId, message.res).is_ok());
      if (findRoute(routing, channel).is_ok()) routeCount += 1;
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 800 });

  assert.ok(routeCount > 0);
});

test('arbitrary bytes are read as no message', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 600, size: 'max' }), (bytes) => {
    assert.equal(readAnnouncement(bytes, REGTEST_CHAIN_HASH), null);
    assert.equal(readUpdate(bytes, REGTEST_CHAIN_HASH), null);
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});

test('gossip of another chain is ignored', () => {
  const otherChainHash = new Uint8Array(32);

  assert.equal(readAnnouncement(encodeAnnouncement(channels[0]), otherChainHash), null);
  assert.equal(readUpdate(encodeUpdate(channels[0], 0), otherChainHash), null);
});

test('an announcement with its node ids out of order is ignored', () => {
  const channel = { ...channels[0], nodeIds: channels[0].nodeIds.toReversed() };

  assert.equal(readAnnouncement(encodeAnnouncement(channel), REGTEST_CHAIN_HASH), null);
});

test('an arbitrary row, or one of another version, is read as missing', () => {
  const record = fc.record({ version: fc.nat(2), data: fc.jsonValue() }).map(JSON.stringify);
  const property = fc.property(fc.oneof(fc.string(), fc.json(), record), (value) => {
    assert.equal(decodeRoutingRow({ network: 'regtest', key: 'manifest', value }), null);
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});
