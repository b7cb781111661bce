import { equalBytes } from '@noble/curves/utils.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { readAnnouncement, readUpdate } from './gossip-messages.js';

const MAX_UINT32 = 0xffffffff;

/** The queue of outgoing gossip messages, which LDK's PeerManager empties. */
export function createGossipSender(chainHash) {
  const events = [];
  return {
    takeEvents: () => events.splice(0),
    queryAllIds(nodeId) {
      const message = ldk.QueryChannelRange.constructor_new(chainHash, 0, MAX_UINT32);
      events.push(
        ldk.MessageSendEvent.constructor_send_channel_range_query(hexToBytes(nodeId), message),
      );
    },
    queryChannels(nodeId, channelIds) {
      const sortedIds = BigUint64Array.from(channelIds).sort();
      const message = ldk.QueryShortChannelIds.constructor_new(chainHash, sortedIds);
      events.push(
        ldk.MessageSendEvent.constructor_send_short_ids_query(hexToBytes(nodeId), message),
      );
    },
    /** Asks for all gossip from `firstSeconds` on, past and future. */
    sendFilter(nodeId, firstSeconds) {
      const message = ldk.GossipTimestampFilter.constructor_new(
        chainHash,
        firstSeconds,
        MAX_UINT32 - firstSeconds,
      );
      events.push(
        ldk.MessageSendEvent.constructor_send_gossip_timestamp_filter(hexToBytes(nodeId), message),
      );
    },
    /** The wallet shares no gossip, but BOLT 7 demands a reply. */
    replyWithNoIds(nodeId, query) {
      const message = ldk.ReplyChannelRange.constructor_new(
        query.get_chain_hash(),
        query.get_first_blocknum(),
        query.get_number_of_blocks(),
        true,
        new BigUint64Array(),
      );
      events.push(
        ldk.MessageSendEvent.constructor_send_reply_channel_range(hexToBytes(nodeId), message),
      );
    },
  };
}

/**
 * LDK's `RoutingMessageHandler`, which passes what peers send to `sync` and relays nothing.
 * An exception in one of its callbacks is fatal, and would be blamed on the peer.
 */
export function createGossipHandler({ chainHash, sender, sync }) {
  const handled = ldk.Result_NoneLightningErrorZ.constructor_ok();
  const notRelayed = ldk.Result_boolLightningErrorZ.constructor_ok(false);
  const noAnnouncement =
    ldk.Option_C3Tuple_ChannelAnnouncementChannelUpdateChannelUpdateZZ.constructor_none();

  return ldk.RoutingMessageHandler.new_impl(
    {
      peer_connected(nodeId, init) {
        // BOLT 7: a peer without this feature has no gossip to offer.
        if (init.get_features().supports_gossip_queries()) sync.addPeer(bytesToHex(nodeId));
        return ldk.Result_NoneNoneZ.constructor_ok();
      },
      handle_channel_announcement(nodeId, message) {
        const announcement = readAnnouncement(message.write(), chainHash);
        if (announcement) sync.handleAnnouncement(bytesToHex(nodeId), announcement);
        return notRelayed;
      },
      handle_channel_update(nodeId, message) {
        const update = readUpdate(message.write(), chainHash);
        if (update) sync.handleUpdate(bytesToHex(nodeId), update);
        return notRelayed;
      },
      // Routes need no alias or address, and an invoice carries the payee's features.
      handle_node_announcement: () => notRelayed,
      handle_reply_channel_range(nodeId, message) {
        if (!equalBytes(message.get_chain_hash(), chainHash)) return handled;
        // The bindings return these unsigned fields as signed integers.
        const endHeight =
          (message.get_first_blocknum() >>> 0) + (message.get_number_of_blocks() >>> 0);
        sync.handleIdList(bytesToHex(nodeId), {
          channelIds: message.get_short_channel_ids(),
          isLast: endHeight >= MAX_UINT32,
          isComplete: Boolean(message.get_sync_complete()),
        });
        return handled;
      },
      handle_reply_short_channel_ids_end(nodeId) {
        sync.handleQueryEnd(bytesToHex(nodeId));
        return handled;
      },
      handle_query_channel_range(nodeId, message) {
        sender.replyWithNoIds(bytesToHex(nodeId), message);
        return handled;
      },
      handle_query_short_channel_ids: () => handled,
      get_next_channel_announcement: () => noAnnouncement,
      get_next_node_announcement: () => null,
      processing_queue_high: () => false,
      provided_node_features: () => addGossipQueries(ldk.NodeFeatures.constructor_empty()),
      provided_init_features: () => addGossipQueries(ldk.InitFeatures.constructor_empty()),
    },
    {
      get_and_clear_pending_msg_events() {
        sync.advance();
        return sender.takeEvents();
      },
    },
  );
}

function addGossipQueries(features) {
  features.set_gossip_queries_optional();
  return features;
}
