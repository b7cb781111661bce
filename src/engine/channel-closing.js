import { secp256k1 } from '@noble/curves/secp256k1.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { WalletError } from '../core/errors.js';
import { FINAL_CONFIRMATION_COUNT, getMaxClosingFeeSat } from '../core/lightning/limits.js';
import { listLiveChannels } from './channel-details.js';
import { getFundingOutput } from './channel-records.js';
import { decodeChannelId, encodeChannelId, formatOutpoint } from './ldk-values.js';

const ERROR_MESSAGE_TYPE = 17;
const REESTABLISH_MESSAGE_TYPE = 136;
const ALL_CHANNELS_ID = '00'.repeat(32);
// Two commitment numbers and a per-commitment secret, all zero, then any valid point.
const LOST_STATE_FIELDS = concatBytes(new Uint8Array(8 + 8 + 32), secp256k1.Point.BASE.toBytes());
const CLOSE_REQUEST_TEXT = 'Channel state is lost; please force-close';

/** Ends channels: at the user's request, by a guard, or by asking the peer. */
export function createChannelClosing({ manager, monitors, chain, records, sockets, broadcaster }) {
  const findLiveChannel = (channelId) =>
    listLiveChannels(manager).find(({ id }) => id === channelId);
  const isSpent = (record) => chain.getSpendingTxid(getFundingOutput(record)) !== null;
  const getIds = ({ id, peerNodeId }) => [decodeChannelId(id), hexToBytes(peerNodeId)];

  function forceClose(record, closeReason) {
    if (!findLiveChannel(record.id)) return;
    records.update(record.id, { closeReason });
    manager.force_close_broadcasting_latest_txn(...getIds(record), 'Channel force-closed');
  }

  function closeCooperatively(record, channel, maxFeeSat) {
    // A restart during a close with HTLCs ends in a force close (LDK #5080).
    if (channel.htlcs.length > 0) {
      throw new WalletError('CHANNEL_HAS_PENDING_PAYMENTS', `channel ${record.id} has HTLCs`);
    }
    const feeSat = record.isOutbound ? getMaxClosingFeeSat(chain.getFeeEstimate()) : 0;
    if (maxFeeSat !== null && feeSat > maxFeeSat) {
      const message = `the close can cost feeSat ${feeSat}, above maxFeeSat ${maxFeeSat}`;
      throw new WalletError('CLOSING_FEE_EXCEEDED', message);
    }
    // LDK makes a target fee rate its minimum, and force-closes when LND proposes less.
    if (!manager.close_channel(...getIds(record)).is_ok()) {
      throw new WalletError('PEER_OFFLINE', `peer ${record.peerNodeId} is not connected`);
    }
  }

  function closeChannel({ channelId, isForced, maxFeeSat }) {
    const record = records.get(channelId);
    if (!record || isSpent(record)) {
      throw new WalletError('CHANNEL_NOT_FOUND', `channel ${channelId} is unknown or closed`);
    }
    if (record.isOutdated) {
      throw new WalletError('CHANNEL_STATE_OUTDATED', `only the peer can close ${channelId}`);
    }
    const channel = findLiveChannel(channelId);
    if (channel && isForced) {
      forceClose(record, 'forcedByUser');
    } else if (channel && !channel.isClosing) {
      closeCooperatively(record, channel, maxFeeSat);
    } else if (isForced && record.closeReason === 'cooperative') {
      // The agreed transaction does not confirm: its fee is too low, or it is invalid (LDK #5507).
      records.update(channelId, { closeReason: 'forcedByUser' });
      monitors.broadcastCommitment(monitors.get(channelId));
    }
  }

  function sendMessage(nodeId, typeId, payload) {
    if (!sockets.isConnected(nodeId)) {
      throw new WalletError('PEER_UNREACHABLE', `peer ${nodeId} is not connected`);
    }
    sockets.sendMessage(nodeId, typeId, payload);
  }

  function sendError(nodeId, channelId) {
    const text = utf8ToBytes(CLOSE_REQUEST_TEXT);
    const payload = concatBytes(hexToBytes(channelId), Uint8Array.of(0, text.length), text);
    sendMessage(nodeId, ERROR_MESSAGE_TYPE, payload);
  }

  return {
    closeChannel,
    checkCloseRequest({ channelId }) {
      // An `error` with the zero id closes every channel with the peer.
      if (channelId !== null && (records.get(channelId) || channelId === ALL_CHANNELS_ID)) {
        throw new WalletError('CHANNEL_IS_ACTIVE', `channel ${channelId} belongs to this node`);
      }
    },
    /** Makes the peer broadcast its commitment of a channel that this node has no state for. */
    sendCloseRequest({ nodeId, channelId }) {
      // LND closes on this message alone, and only when no `error` precedes it. Eclair needs both.
      const payload = concatBytes(hexToBytes(channelId), LOST_STATE_FIELDS);
      sendMessage(nodeId, REESTABLISH_MESSAGE_TYPE, payload);
      sendError(nodeId, channelId);
    },
    /** Asks the peer to close every channel, unless this node has one of them. */
    sendCloseAllRequest({ nodeId }) {
      const hasOwnChannel = listLiveChannels(manager).some(
        ({ peerNodeId }) => peerNodeId === nodeId,
      );
      if (!hasOwnChannel) sendError(nodeId, ALL_CHANNELS_ID);
    },
    forceCloseByOutpoint(outpoint) {
      const record = records
        .list()
        .find((entry) => formatOutpoint(getFundingOutput(entry)) === outpoint);
      if (record) forceClose(record, 'forcedByNode');
    },
    forceCloseByPeer(nodeId) {
      for (const record of records.list()) {
        if (record.peerNodeId === nodeId) forceClose(record, 'forcedByNode');
      }
    },
    /** Our commitment of this channel is revoked, so the peer has to broadcast its own. */
    abandonOutdatedChannel(channelId) {
      const record = records.get(channelId);
      if (!record || record.isOutdated) return;
      records.update(channelId, { isOutdated: true, closeReason: 'forcedByPeer' });
      manager.force_close_without_broadcasting_txn(...getIds(record), CLOSE_REQUEST_TEXT);
    },
    /** Notes whether the chain server says that the funding transaction's coins are spent. */
    reportBroadcast({ txid, isConflicted }) {
      const record = records.list().find(({ fundingTxid }) => fundingTxid === txid);
      if (!record || isConflicted === (record.fundingConflictHeight !== null)) return;
      records.update(record.id, { fundingConflictHeight: isConflicted ? chain.getHeight() : null });
    },
    /** LDK repeats its claims, but broadcasts a funding or closing transaction only once. */
    rebroadcastTransactions() {
      for (const record of records.list()) {
        const { fundingTransactionHex, fundingConflictHeight, cooperativeTransactionHex } = record;
        if (fundingTransactionHex && chain.countConfirmations(record.fundingTxid) === 0) {
          broadcaster.broadcast(fundingTransactionHex);
          const conflictDepth = chain.getHeight() - (fundingConflictHeight ?? Infinity);
          if (conflictDepth >= FINAL_CONFIRMATION_COUNT) forceClose(record, 'fundingFailed');
        }
        if (cooperativeTransactionHex && !isSpent(record)) {
          broadcaster.broadcast(cooperativeTransactionHex);
        }
      }
    },
    handleEvent(event) {
      if (!(event instanceof ldk.Event_ChannelClosed)) return;
      const record = records.get(encodeChannelId(event.channel_id));
      const isOwnPeer = record?.peerNodeId === bytesToHex(event.counterparty_node_id);
      if (isOwnPeer && record.closeReason === null) {
        records.update(record.id, { closeReason: getCloseReason(event.reason, record) });
      }
    },
  };
}

function getCloseReason(reason, { closingTxid, cooperativeTxids }) {
  if (
    reason instanceof ldk.ClosureReason_LocallyInitiatedCooperativeClosure ||
    reason instanceof ldk.ClosureReason_CounterpartyInitiatedCooperativeClosure ||
    cooperativeTxids.includes(closingTxid)
  ) {
    return 'cooperative';
  }
  if (
    reason instanceof ldk.ClosureReason_CounterpartyForceClosed ||
    reason instanceof ldk.ClosureReason_CommitmentTxConfirmed
  ) {
    return 'forcedByPeer';
  }
  return reason instanceof ldk.ClosureReason_FundingTimedOut ? 'fundingFailed' : 'forcedByNode';
}
