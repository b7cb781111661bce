import { bytesToHex } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { DISPUTE_DELAY_BLOCKS, MIN_CHANNEL_SAT } from '../core/lightning/limits.js';
import { hasAnchorOutputs, listLiveChannels } from './channel-details.js';
import { getFreeCapacitySat } from './channel-opening.js';
import { encodeChannelId } from './ldk-values.js';

/** Decides on the channels that peers propose. It answers in the same step (LDK #5545). */
export function createChannelAcceptance({ manager, monitors, records, peers, reserve, addRecord }) {
  const termsByTemporaryId = new Map();

  function getRefusal(event) {
    const channelId = encodeChannelId(event.temporary_channel_id);
    const capacitySat = Number(event.funding_satoshis);
    const freeCapacitySat = getFreeCapacitySat(manager);
    if (!peers.isApproved(bytesToHex(event.counterparty_node_id))) {
      return 'This node accepts channels only from approved peers';
    }
    if (monitors.get(channelId) || listLiveChannels(manager).some(({ id }) => id === channelId)) {
      return 'The channel id is in use';
    }
    if (event.is_announced) return 'This node accepts only unannounced channels';
    if (capacitySat < MIN_CHANNEL_SAT) return `The minimum channel size is ${MIN_CHANNEL_SAT} sat`;
    if (capacitySat > freeCapacitySat) return `The maximum channel size is ${freeCapacitySat} sat`;
    // Without the reserve no HTLC of an anchor channel can be claimed on-chain, so the peer could
    // take back a payment after it has learnt the preimage. LDK then proposes the older type.
    if (hasAnchorOutputs(event.channel_type) && reserve.getTopUpOutput() !== null) {
      return 'This node has no on-chain reserve for anchors; use option_static_remotekey';
    }
    return null;
  }

  function handleRequest(event) {
    const { temporary_channel_id: channelId, counterparty_node_id: nodeId } = event;
    const refusal = getRefusal(event);
    if (refusal) {
      manager.force_close_without_broadcasting_txn(channelId, nodeId, refusal);
    } else if (manager.accept_inbound_channel(channelId, nodeId, 0n).is_ok()) {
      termsByTemporaryId.set(encodeChannelId(channelId), {
        capacitySat: Number(event.funding_satoshis),
        isOutbound: false,
        disputeDelayBlocks: DISPUTE_DELAY_BLOCKS,
        forceCloseDelayBlocks: event.params.get_to_self_delay(),
        fundingTransactionHex: null,
      });
    }
  }

  function handlePending(event) {
    const temporaryId = encodeChannelId(event.former_temporary_channel_id);
    const terms = termsByTemporaryId.get(temporaryId);
    // A peer can reuse the temporary id of a channel that we fund, which has its record by now.
    if (!terms || records.get(encodeChannelId(event.channel_id))) return;
    addRecord(event, terms);
    termsByTemporaryId.delete(temporaryId);
  }

  return {
    handleEvent(event) {
      if (event instanceof ldk.Event_OpenChannelRequest) handleRequest(event);
      else if (event instanceof ldk.Event_ChannelPending) handlePending(event);
    },
  };
}
