import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  encodeAnnouncement,
  encodeUpdate,
  generateChannels,
  REGTEST_CHAIN_HASH,
} from '../../../dev/lightning/gossip-fixtures.js';
import { createGossipTable } from '../../../dev/lightning/gossip-table.js';
import { readAnnouncement, readUpdate } from './gossip-messages.js';
import { createGossipSync } from './gossip-sync.js';
import {
  MAX_SILENT_TICK_COUNT,
  MAX_THROTTLED_TICK_COUNT,
  MAX_TICK_COUNT,
  QUERY_CHANNEL_COUNT,
} from './peer-sync.js';

const channels = generateChannels(QUERY_CHANNEL_COUNT + 20);
const listIds = (items) => items.map(({ channelId }) => channelId);

/** A sync that has just met the peer 'first'. The test plays the peer, and reads `takeSent()`. */
async function createSyncFixture(knownChannels) {
  const fixture = await createGossipTable(knownChannels);
  const sent = [];
  const syncTimes = new Map();
  const connectedIds = new Set();
  const sync = createGossipSync({
    ...fixture,
    isPeerConnected: (nodeId) => connectedIds.has(nodeId),
    storage: {
      isLoaded: () => true,
      saveChannels() {},
      getSyncSeconds: (nodeId) => syncTimes.get(nodeId) ?? null,
      setSyncSeconds: (nodeId, seconds) => syncTimes.set(nodeId, seconds),
    },
    sender: {
      queryAllIds: (nodeId) => sent.push(`${nodeId}: list`),
      queryChannels: (nodeId, channelIds) => sent.push(`${nodeId}: query ${channelIds.length}`),
      sendFilter: (nodeId, seconds) => sent.push(`${nodeId}: ${seconds ? 'updates' : 'history'}`),
    },
  });

  function runStep(action) {
    action();
    sync.advance();
  }

  function sendChannel(channel) {
    const announcement = readAnnouncement(encodeAnnouncement(channel), REGTEST_CHAIN_HASH);
    sync.handleAnnouncement('first', announcement);
    for (const direction of [0, 1]) {
      sync.handleUpdate('first', readUpdate(encodeUpdate(channel, direction), REGTEST_CHAIN_HASH));
    }
  }

  function connectPeer(nodeId) {
    connectedIds.add(nodeId);
    runStep(() => sync.addPeer(nodeId));
  }

  const tick = () => runStep(sync.tick);
  connectPeer('first');
  return {
    ...fixture,
    sync,
    syncTimes,
    connectPeer,
    tick,
    takeSent: () => sent.splice(0),
    disconnectPeer: (nodeId) => runStep(() => connectedIds.delete(nodeId)),
    sendList: (items, isLast = true) =>
      runStep(() =>
        sync.handleIdList('first', { channelIds: listIds(items), isLast, isComplete: isLast }),
      ),
    sendChannels: (items) => runStep(() => items.forEach(sendChannel)),
    endQuery: () => runStep(() => sync.handleQueryEnd('first')),
    runTimeout() {
      for (let count = 0; count < MAX_SILENT_TICK_COUNT; count++) tick();
    },
  };
}

test('channels are queried in batches, and then updates are subscribed to', async () => {
  const { sendList, endQuery, takeSent, sync } = await createSyncFixture();

  sendList(channels.slice(0, 10), false);
  sendList(channels.slice(10));
  endQuery();
  endQuery();

  const expected = ['first: list', 'first: query 500', 'first: query 20', 'first: updates'];
  assert.deepEqual(takeSent(), expected);
  assert.equal(sync.getProgress(), null);
});

test('old channels are queried again, and fresh ones are not', async () => {
  const fixture = await createSyncFixture(channels);
  fixture.advanceDays(6);
  channels.slice(7).forEach(fixture.addChannel);

  fixture.sendList(channels);

  assert.deepEqual(fixture.takeSent(), ['first: list', 'first: query 7']);
});

test('a peer that only lists its ids is asked for its history', async () => {
  const { sendList, runTimeout, sendChannels, takeSent, sync, listGraphIds } =
    await createSyncFixture();

  sendList(channels);
  runTimeout();
  assert.deepEqual(takeSent(), ['first: list', 'first: query 500', 'first: history']);

  sendChannels(channels);
  assert.equal(sync.getProgress(), null);
  assert.deepEqual(listGraphIds(), listIds(channels));
});

test('a peer that drops a later query is asked again', async () => {
  const { sendList, endQuery, takeSent, tick } = await createSyncFixture();
  sendList(channels);
  endQuery();
  takeSent();

  for (let count = 0; count < MAX_THROTTLED_TICK_COUNT; count++) tick();

  assert.deepEqual(takeSent(), ['first: query 20']);
});

test('a few unanswered channels are not worth the whole history', async () => {
  const { sendList, runTimeout, takeSent } = await createSyncFixture(channels.slice(5));

  sendList(channels);
  runTimeout();

  assert.deepEqual(takeSent(), ['first: list', 'first: query 5', 'first: updates']);
});

test('a peer that answers only the filter is synced once its stream ends', async () => {
  const { runTimeout, sendChannels, takeSent, tick, syncTimes } = await createSyncFixture();
  runTimeout();
  assert.deepEqual(takeSent(), ['first: list', 'first: history']);

  for (const channel of channels.slice(0, 5)) {
    sendChannels([channel]);
    tick();
  }
  assert.equal(syncTimes.has('first'), false);

  runTimeout();
  assert.equal(syncTimes.has('first'), true);
});

test('a silent peer prunes nothing', async () => {
  const fixture = await createSyncFixture(channels.slice(0, 5));
  fixture.advanceDays(30);

  fixture.runTimeout();
  fixture.runTimeout();

  assert.equal(fixture.sync.getProgress(), null);
  assert.equal(fixture.listGraphIds().length, 5);
});

test('a channel that closed is pruned when the sync ends, and not before', async () => {
  const fixture = await createSyncFixture(channels.slice(0, -1));
  fixture.disconnectPeer('first');
  fixture.advanceDays(1);
  fixture.connectPeer('first');

  fixture.sendList(channels.slice(1));
  assert.ok(fixture.listGraphIds().includes(channels[0].channelId));

  fixture.endQuery();
  assert.ok(!fixture.listGraphIds().includes(channels[0].channelId));
});

test('the next peer takes over from one that disconnects', async () => {
  const { connectPeer, disconnectPeer, takeSent, syncTimes } = await createSyncFixture();

  connectPeer('second');
  assert.deepEqual(takeSent(), ['first: list']);
  disconnectPeer('first');

  assert.deepEqual(takeSent(), ['second: list']);
  assert.equal(syncTimes.size, 0);
});

test('a pause holds the next query until the next tick', async () => {
  const { sendList, endQuery, takeSent, tick, sync } = await createSyncFixture();
  sendList(channels);
  takeSent();

  sync.setPaused(true);
  endQuery();
  assert.deepEqual(takeSent(), []);

  tick();
  assert.deepEqual(takeSent(), ['first: query 20']);
});

test('a peer that never ends its list cannot hold the sync', async () => {
  const { sendList, tick, sync } = await createSyncFixture();

  for (let count = 0; count < MAX_TICK_COUNT; count++) {
    sendList([], false);
    tick();
  }

  assert.equal(sync.getProgress(), null);
});
