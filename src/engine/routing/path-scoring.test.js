import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hexToBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { createChannel, generateNodeIds } from '../../../dev/lightning/gossip-fixtures.js';
import { createGossipTable } from '../../../dev/lightning/gossip-table.js';
import { readOption } from '../ldk-values.js';
import { createPathScoring } from './path-scoring.js';
import { MAX_ROW_LENGTH } from './routing-rows.js';

const AMOUNT_MSAT = 5_000_000n;
const OWN_CHANNEL_ID = 1n << 50n;
const PUBLIC_CHANNEL_ID = 2n << 50n;
const [peerId, relayId, hostileId] = generateNodeIds(3);
const publicChannel = createChannel({ channelId: PUBLIC_CHANNEL_ID, nodeIds: [peerId, relayId] });

async function createScoringFixture(storedRows = new Map()) {
  const fixture = await createGossipTable([publicChannel]);
  const scoring = createPathScoring({
    ...fixture,
    onGraphEdit() {},
    logger: ldk.Logger.new_impl({ log() {} }),
    rows: {
      read: (key, onRead) => onRead(storedRows.get(key) ?? null),
      write: (key, content) => storedRows.set(key, content),
    },
  });
  scoring.loadResults();

  /** The most that the scorer believes the public channel can carry, or null with no data. */
  function getMaxLiquidityMsat() {
    const target = ldk.NodeId.constructor_from_pubkey(hexToBytes(relayId));
    const range = scoring.scorer.estimated_channel_liquidity_range(PUBLIC_CHANNEL_ID, target);
    return readOption(range)?.get_b() ?? null;
  }
  return { ...fixture, scoring, storedRows, getMaxLiquidityMsat };
}

/** From the wallet to `firstNodeId`, and on to the relay under the public channel's id. */
function createPath(firstNodeId) {
  const createHop = (nodeId, channelId) =>
    ldk.RouteHop.constructor_new(
      hexToBytes(nodeId),
      ldk.NodeFeatures.constructor_empty(),
      channelId,
      ldk.ChannelFeatures.constructor_empty(),
      AMOUNT_MSAT,
      40,
      true,
    );
  const hops = [createHop(firstNodeId, OWN_CHANNEL_ID), createHop(relayId, PUBLIC_CHANNEL_ID)];
  return ldk.Path.constructor_new(hops, null);
}

function createFailure({ firstNodeId = peerId, isPermanent = false } = {}) {
  const update = ldk.NetworkUpdate.constructor_channel_failure(PUBLIC_CHANNEL_ID, isPermanent);
  return ldk.Event.constructor_payment_path_failed(
    ldk.Option_ThirtyTwoBytesZ.constructor_none(),
    new Uint8Array(32),
    false,
    ldk.PathFailure.constructor_on_path(ldk.Option_NetworkUpdateZ.constructor_some(update)),
    createPath(firstNodeId),
    ldk.Option_u64Z.constructor_some(PUBLIC_CHANNEL_ID),
  );
}

test('a failure lowers the liquidity estimate of its channel', async () => {
  const { scoring, getMaxLiquidityMsat } = await createScoringFixture();

  scoring.handleEvent(createFailure());

  assert.equal(getMaxLiquidityMsat(), AMOUNT_MSAT);
});

test('a success takes its amount off the liquidity estimate', async () => {
  const { scoring, getMaxLiquidityMsat } = await createScoringFixture();
  const noHash = ldk.Option_ThirtyTwoBytesZ.constructor_none();

  scoring.handleEvent(
    ldk.Event.constructor_payment_path_successful(new Uint8Array(32), noHash, createPath(peerId)),
  );

  assert.equal(getMaxLiquidityMsat(), publicChannel.htlcMaximumMsat - AMOUNT_MSAT);
});

test('the estimate survives a restart', async () => {
  const { scoring, storedRows } = await createScoringFixture();
  scoring.handleEvent(createFailure());

  const { getMaxLiquidityMsat } = await createScoringFixture(storedRows);

  // The estimate decays towards the capacity with every second.
  assert.ok(getMaxLiquidityMsat() >= AMOUNT_MSAT && getMaxLiquidityMsat() < 2n * AMOUNT_MSAT);
});

test('the stored results stay within a row', async () => {
  const { scoring, storedRows } = await createScoringFixture();
  const failure = createFailure();

  for (let count = 0; count < 400; count++) scoring.handleEvent(failure);

  assert.ok(JSON.stringify(storedRows.get('results')).length < MAX_ROW_LENGTH - 100);
});

test('a temporary failure makes the next sync fetch the channel', async () => {
  const { scoring, table } = await createScoringFixture();

  scoring.handleEvent(createFailure());

  assert.equal(table.needsFetch(PUBLIC_CHANNEL_ID), true);
});

test('a permanent failure removes the channel', async () => {
  const { scoring, listGraphIds } = await createScoringFixture();

  scoring.handleEvent(createFailure({ isPermanent: true }));

  assert.deepEqual(listGraphIds(), []);
});

test("a hint that borrows a public channel's id neither removes nor scores it", async () => {
  const { scoring, listGraphIds, getMaxLiquidityMsat } = await createScoringFixture();

  scoring.handleEvent(createFailure({ firstNodeId: hostileId, isPermanent: true }));

  assert.deepEqual(listGraphIds(), [PUBLIC_CHANNEL_ID]);
  assert.equal(getMaxLiquidityMsat(), null);
});
