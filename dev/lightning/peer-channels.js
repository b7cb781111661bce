import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { listLiveChannels } from '../../src/engine/channel-details.js';
import {
  decodeChannelId,
  decodeTxid,
  encodeChannelId,
  readOutpoint,
  unwrapResult,
} from '../../src/engine/ldk-values.js';
import { createPeerConfig } from './peer-node.js';

/** The channels of a regtest peer. It accepts every proposal, and funds its own from the faucet. */
export function createPeerChannels({ chain, manager, broadcaster, configOptions }) {
  const openings = new Map();

  function fundChannel(event) {
    const { claimedOutput } = openings.get(encodeChannelId(event.temporary_channel_id));
    if (claimedOutput) {
      const outpoint = ldk.OutPoint.constructor_new(
        decodeTxid(claimedOutput.txid),
        claimedOutput.vout,
      );
      const ids = [event.temporary_channel_id, event.counterparty_node_id];
      return manager.unsafe_manual_funding_transaction_generated(...ids, outpoint);
    }
    const txid = chain.fundScript(
      bytesToHex(event.output_script),
      Number(event.channel_value_satoshis),
    );
    const { hex } = chain.getTransaction(txid);
    // LDK broadcasts it again once the other node has signed.
    chain.dropTransaction(txid);
    manager.funding_transaction_generated(
      event.temporary_channel_id,
      event.counterparty_node_id,
      hexToBytes(hex),
    );
  }

  return {
    methods: {
      /**
       * Resolves with { channelId, fundingTxid } once the funding is in the mempool. With
       * `claimedOutput` ({ txid, vout }), the peer names that as the funding and pays nothing.
       */
      async openChannel({
        nodeId,
        amountSat,
        pushSat = 0,
        isAnnounced = false,
        temporaryChannelId,
        claimedOutput,
      }) {
        const config = createPeerConfig({ ...configOptions, isAnnounced });
        const proposedId = temporaryChannelId ? decodeChannelId(temporaryChannelId) : null;
        const amounts = [BigInt(amountSat), BigInt(pushSat) * 1000n];
        const result = manager.create_channel(
          hexToBytes(nodeId),
          ...amounts,
          0n,
          proposedId,
          config,
        );
        const temporaryId = encodeChannelId(unwrapResult(result, `opening a channel to ${nodeId}`));
        return new Promise((resolve, reject) =>
          openings.set(temporaryId, { resolve, reject, claimedOutput }),
        );
      },
      listChannels: () =>
        listLiveChannels(manager).map(({ details, htlcs, ...channel }) => ({
          ...channel,
          localSat: Math.floor(channel.localMsat / 1000),
          htlcCount: htlcs.length,
        })),
      closeChannel({ channelId, isForced = false }) {
        const { peerNodeId } = listLiveChannels(manager).find(({ id }) => id === channelId);
        const ids = [decodeChannelId(channelId), hexToBytes(peerNodeId)];
        const result = isForced
          ? manager.force_close_broadcasting_latest_txn(...ids, 'Channel force-closed')
          : manager.close_channel(...ids);
        unwrapResult(result, `closing channel ${channelId}`);
      },
    },
    handleEvent(event) {
      if (event instanceof ldk.Event_OpenChannelRequest) {
        manager.accept_inbound_channel(event.temporary_channel_id, event.counterparty_node_id, 0n);
      } else if (event instanceof ldk.Event_FundingGenerationReady) {
        fundChannel(event);
      } else if (event instanceof ldk.Event_ChannelPending) {
        openings.get(encodeChannelId(event.former_temporary_channel_id))?.resolve({
          channelId: encodeChannelId(event.channel_id),
          fundingTxid: readOutpoint(event.funding_txo).txid,
        });
      } else if (event instanceof ldk.Event_ChannelClosed) {
        openings.get(encodeChannelId(event.channel_id))?.reject(new Error(event.reason.to_str()));
      } else if (event.bump_transaction?.commitment_tx) {
        // The peer has no coins to bump with; regtest blocks take every transaction.
        broadcaster.broadcast(bytesToHex(event.bump_transaction.commitment_tx));
      }
    },
  };
}
