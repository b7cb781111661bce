import { once } from 'node:events';
import { createServer } from 'node:net';

import { bytesToHex, concatBytes, randomBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { createPeerSockets } from '../../src/engine/peer-sockets.js';
import { reserveHeap } from '../../src/engine/routing/ldk-graph.js';
import {
  encodeAnnouncement,
  encodeIdList,
  encodeUpdate,
  REGTEST_CHAIN_HASH,
} from './gossip-fixtures.js';
import { loadLdk } from './load-ldk.js';

const MESSAGE_TYPES = { announcement: 256, update: 258, queryEnd: 262, idList: 264 };
const IDS_PER_LIST = 4000;
const MAX_HEIGHT_COUNT = 0xffffffff;

/**
 * A peer without channels that answers both BOLT 7 queries from `channels`, as LDK itself does
 * not. It ignores timestamp filters. `queriedIds` logs the channels that it was asked for, and
 * `pause()` holds its answers until `resume()`.
 */
export async function createGossipPeer({ channels }) {
  await loadLdk();
  const keysManager = ldk.KeysManager.constructor_new(randomBytes(32), 0n, 0);
  const nodeSigner = keysManager.as_NodeSigner();
  const connections = new Map();
  const queriedIds = [];
  const answers = [];
  let channelsById;
  let isPaused = false;
  let nextSocketId = 1;

  const sockets = createPeerSockets({
    manager: ldk.ErroringMessageHandler.constructor_new(),
    routingHandler: createQueryHandler({
      onListQuery: (nodeId) => answers.push(() => sendIdLists(nodeId)),
      onChannelQuery(nodeId, channelIds) {
        queriedIds.push(...channelIds);
        answers.push(() => sendChannels(nodeId, channelIds));
      },
    }),
    nodeSigner,
    logger: ldk.Logger.new_impl({ log() {} }),
    nowSeconds: Math.floor(Date.now() / 1000),
    onWrite: (socketId, bytes) => connections.get(socketId)?.write(bytes),
    onClose: (socketId) => connections.get(socketId)?.end(),
  });

  function sendIdLists(nodeId) {
    const ids = [...BigUint64Array.from(channelsById.keys()).sort()];
    let firstHeight = 0;
    do {
      const channelIds = ids.splice(0, IDS_PER_LIST);
      const isComplete = ids.length === 0;
      const endHeight = isComplete ? MAX_HEIGHT_COUNT : Number(channelIds.at(-1) >> 40n) + 1;
      const list = { channelIds, firstHeight, heightCount: endHeight - firstHeight, isComplete };
      sockets.sendMessage(nodeId, MESSAGE_TYPES.idList, encodeIdList(list));
      firstHeight = endHeight;
    } while (ids.length > 0);
  }

  function sendChannels(nodeId, channelIds) {
    reserveHeap();
    for (const channel of channelIds.map((id) => channelsById.get(id)).filter(Boolean)) {
      sockets.sendMessage(nodeId, MESSAGE_TYPES.announcement, encodeAnnouncement(channel));
      sockets.sendMessage(nodeId, MESSAGE_TYPES.update, encodeUpdate(channel, 0));
      sockets.sendMessage(nodeId, MESSAGE_TYPES.update, encodeUpdate(channel, 1));
    }
    const queryEnd = concatBytes(REGTEST_CHAIN_HASH, Uint8Array.of(1));
    sockets.sendMessage(nodeId, MESSAGE_TYPES.queryEnd, queryEnd);
  }

  function runStep(action) {
    action();
    if (!isPaused) answers.splice(0).forEach((sendAnswer) => sendAnswer());
    sockets.processEvents();
    sockets.flush();
  }

  function setChannels(newChannels) {
    channelsById = new Map(newChannels.map((channel) => [channel.channelId, channel]));
  }

  const server = createServer({ noDelay: true }, (connection) => {
    const socketId = nextSocketId++;
    connections.set(socketId, connection);
    connection.on('data', (bytes) => runStep(() => sockets.readSocket(socketId, bytes)));
    // 'close' follows every error.
    connection.on('error', () => {});
    connection.on('close', () => {
      connections.delete(socketId);
      runStep(() => sockets.closeSocket(socketId));
    });
    runStep(() => sockets.openSocket(socketId, null));
  });
  setChannels(channels);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const nodeId = bytesToHex(nodeSigner.get_node_id(ldk.Recipient.LDKRecipient_Node).res);

  return {
    address: { nodeId, host: '127.0.0.1', port: server.address().port },
    queriedIds,
    setChannels,
    pause: () => runStep(() => (isPaused = true)),
    resume: () => runStep(() => (isPaused = false)),
    async stop() {
      for (const connection of connections.values()) connection.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

function createQueryHandler({ onListQuery, onChannelQuery }) {
  const handled = ldk.Result_NoneLightningErrorZ.constructor_ok();
  const notRelayed = ldk.Result_boolLightningErrorZ.constructor_ok(false);
  return ldk.RoutingMessageHandler.new_impl(
    {
      handle_query_channel_range(nodeId) {
        onListQuery(bytesToHex(nodeId));
        return handled;
      },
      handle_query_short_channel_ids(nodeId, query) {
        onChannelQuery(bytesToHex(nodeId), [...query.get_short_channel_ids()]);
        return handled;
      },
      provided_init_features() {
        const features = ldk.InitFeatures.constructor_empty();
        features.set_gossip_queries_optional();
        return features;
      },
      provided_node_features: () => ldk.NodeFeatures.constructor_empty(),
      peer_connected: () => ldk.Result_NoneNoneZ.constructor_ok(),
      handle_node_announcement: () => notRelayed,
      handle_channel_announcement: () => notRelayed,
      handle_channel_update: () => notRelayed,
      handle_reply_channel_range: () => handled,
      handle_reply_short_channel_ids_end: () => handled,
      get_next_channel_announcement: () =>
        ldk.Option_C3Tuple_ChannelAnnouncementChannelUpdateChannelUpdateZZ.constructor_none(),
      get_next_node_announcement: () => null,
      processing_queue_high: () => false,
    },
    { get_and_clear_pending_msg_events: () => [] },
  );
}
