import { createChannelTable } from '../../src/engine/routing/channel-table.js';
import { readAnnouncement, readUpdate } from '../../src/engine/routing/gossip-messages.js';
import { createLdkGraph } from '../../src/engine/routing/ldk-graph.js';
import { createFakeClock } from '../fakes/clock.js';
import { encodeAnnouncement, encodeUpdate, REGTEST_CHAIN_HASH } from './gossip-fixtures.js';
import { loadLdk } from './load-ldk.js';

/** The engine's channel table over a real LDK graph, with no node around it. */
export async function createGossipTable(channels = []) {
  await loadLdk();
  const clock = createFakeClock();
  const getNowSeconds = () => Math.floor(clock.now() / 1000);
  const graph = createLdkGraph('regtest');
  const table = createChannelTable({ graph, getNowSeconds });

  function updateChannel(channel) {
    for (const direction of [0, 1]) {
      table.applyUpdate(readUpdate(encodeUpdate(channel, direction), REGTEST_CHAIN_HASH));
    }
  }

  function addChannel(channel) {
    table.applyAnnouncement(readAnnouncement(encodeAnnouncement(channel), REGTEST_CHAIN_HASH));
    updateChannel(channel);
  }

  /** The view holds a lock on the graph until it is freed. */
  function readGraph(read) {
    const view = graph.networkGraph.read_only();
    try {
      return read(view);
    } finally {
      view.free();
    }
  }

  channels.forEach(addChannel);
  return {
    graph,
    table,
    getNowSeconds,
    addChannel,
    updateChannel,
    readGraph,
    advanceDays: (dayCount) => clock.advance(dayCount * 24 * 60 * 60 * 1000),
    listGraphIds: () => readGraph((view) => [...view.list_channels().sort()]),
  };
}
