import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bytesToHex } from '@noble/hashes/utils.js';

import {
  createChannel,
  generateChannels,
  generateNodeIds,
} from '../../../dev/lightning/gossip-fixtures.js';
import { createGossipTable } from '../../../dev/lightning/gossip-table.js';
import { encodeBase64 } from '../../core/lightning/node/base64.js';
import { MAX_SHARD_CHANNEL_COUNT, SHARD_COUNT } from './channel-table.js';
import { MAX_ROW_LENGTH } from './routing-rows.js';

const channels = generateChannels(10);
const [channel] = channels;
const listIds = (items) => items.map(({ channelId }) => channelId);

function readPolicy({ readGraph }, channelId) {
  return readGraph((view) => {
    const policy = view.channel(channelId).get_two_to_one();
    return {
      cltvExpiryDelta: policy.get_cltv_expiry_delta(),
      htlcMinimumMsat: policy.get_htlc_minimum_msat(),
      htlcMaximumMsat: policy.get_htlc_maximum_msat(),
      feeBaseMsat: policy.get_fees().get_base_msat(),
      feeMillionths: policy.get_fees().get_proportional_millionths(),
    };
  });
}

function pruneToList({ table, getNowSeconds }, listedChannels) {
  const listedIds = new Set(listIds(listedChannels));
  table.pruneChannels({ listedIds, isListComplete: true, startSeconds: getNowSeconds() });
}

test("a stored shard gives LDK's graph every field of a policy", async () => {
  const policy = {
    cltvExpiryDelta: 144,
    htlcMinimumMsat: 7n,
    htlcMaximumMsat: 5_000_000_000n,
    feeBaseMsat: 11,
    feeMillionths: 13,
  };
  const source = await createGossipTable([{ ...channel, ...policy }]);
  const restored = await createGossipTable();
  const shardIndex = Number(channel.channelId % BigInt(SHARD_COUNT));

  restored.table.loadShard(shardIndex, source.table.encodeShard(shardIndex));

  assert.deepEqual(readPolicy(restored, channel.channelId), policy);
});

test('a policy is replaced by a newer one, and not by an older or a far-future one', async () => {
  const fixture = await createGossipTable([channel]);
  const sendFee = (feeBaseMsat, offsetSeconds) =>
    fixture.updateChannel({
      ...channel,
      feeBaseMsat,
      timestamp: channel.timestamp + offsetSeconds,
    });

  sendFee(1, 2 * 24 * 60 * 60);
  sendFee(2, 10);
  sendFee(3, 5);

  assert.equal(readPolicy(fixture, channel.channelId).feeBaseMsat, 2);
});

test('a later announcement replaces the nodes of a false one', async () => {
  const falseChannel = { ...channel, nodeIds: channels.at(-1).nodeIds };
  const { readGraph } = await createGossipTable([falseChannel, channel]);

  const nodeIds = readGraph((view) => {
    const info = view.channel(channel.channelId);
    return [info.get_node_one(), info.get_node_two()].map((id) => bytesToHex(id.as_slice()));
  });

  assert.deepEqual(nodeIds, channel.nodeIds);
});

test('a channel whose node id is not a curve point is refused', async () => {
  const nodeIds = [channel.nodeIds[0], `02${'00'.repeat(32)}`];
  const { listGraphIds } = await createGossipTable([createChannel({ ...channel, nodeIds })]);

  assert.deepEqual(listGraphIds(), []);
});

test('ids aimed at one shard stop at its limit, and its row stays readable', async () => {
  const nodeIds = generateNodeIds(2);
  const flood = Array.from({ length: MAX_SHARD_CHANNEL_COUNT + 10 }, (_, index) =>
    createChannel({ channelId: BigInt(index * SHARD_COUNT), nodeIds }),
  );
  const { table, listGraphIds } = await createGossipTable(flood);

  assert.equal(listGraphIds().length, MAX_SHARD_CHANNEL_COUNT);
  assert.ok(encodeBase64(table.encodeShard(0)).length < MAX_ROW_LENGTH - 100);
});

test('a channel needs a fetch again after five days', async () => {
  const { table, advanceDays } = await createGossipTable([channel]);

  advanceDays(4);
  assert.equal(table.needsFetch(channel.channelId), false);
  advanceDays(2);
  assert.equal(table.needsFetch(channel.channelId), true);
});

test('an unlisted channel is pruned, and returns with its next announcement', async () => {
  const fixture = await createGossipTable(channels);
  fixture.advanceDays(1);

  pruneToList(fixture, channels.slice(1));
  assert.deepEqual(fixture.listGraphIds(), listIds(channels.slice(1)));

  fixture.addChannel(channel);
  assert.equal(readPolicy(fixture, channel.channelId).feeBaseMsat, channel.feeBaseMsat);
});

test('a peer that lists little of the network prunes only stale channels', async () => {
  const fixture = await createGossipTable(channels);

  fixture.advanceDays(13);
  pruneToList(fixture, [channel]);
  assert.deepEqual(fixture.listGraphIds(), listIds(channels));

  fixture.advanceDays(2);
  pruneToList(fixture, [channel]);
  assert.deepEqual(fixture.listGraphIds(), [channel.channelId]);
});
