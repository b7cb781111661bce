import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { WalletError } from '../core/errors.js';
import {
  DISPUTE_DELAY_BLOCKS,
  MAX_TOTAL_CAPACITY_SAT,
  MIN_CHANNEL_SAT,
  MIN_DISPUTE_DELAY_BLOCKS,
} from '../core/lightning/limits.js';
import { hasAnchorOutputs, listLiveChannels } from './channel-details.js';
import { createUserConfig } from './config.js';
import { decodeChannelId, decodeTxid, encodeChannelId, readOption } from './ldk-values.js';
import { getFundingScript } from './monitor-set.js';
import { sanitizeText } from './text.js';
import { listOutputsTo, parseTransaction } from './transactions.js';

const MAX_PEER_MESSAGE_BYTES = 200;
// How LND, Core Lightning, Eclair, Electrum and LDK name the dispute delay in a refusal.
const DELAY_REFUSAL_PATTERN = /delay|csv/i;

/** The capacity that a new channel may have. Channels under negotiation count as used. */
export function getFreeCapacitySat(manager) {
  const usedSat = listLiveChannels(manager).reduce((sum, { capacitySat }) => sum + capacitySat, 0);
  return Math.max(0, MAX_TOTAL_CAPACITY_SAT - usedSat);
}

/**
 * Opens channels with the wallet's coins. `negotiateChannel` resolves when the peer has accepted,
 * and `fundChannel` in the step that releases the funding transaction.
 */
export function createChannelOpening({
  manager,
  monitors,
  chain,
  sockets,
  peers,
  logger,
  reserve,
  addRecord,
}) {
  const openings = new Map();

  function findOpening(channelId) {
    const id = encodeChannelId(channelId);
    return [...openings.values()].find((opening) => !opening.error && opening.channelId === id);
  }

  function waitForPeer(opening) {
    return new Promise((resolve, reject) => Object.assign(opening, { resolve, reject }));
  }

  function checkChannelOpen({ amountSat }) {
    if (amountSat < MIN_CHANNEL_SAT) {
      const message = `amountSat ${amountSat} is below the minimum of ${MIN_CHANNEL_SAT}`;
      throw new WalletError('CHANNEL_TOO_SMALL', message, { minimumSat: MIN_CHANNEL_SAT });
    }
    const remainingSat = getFreeCapacitySat(manager);
    if (amountSat > remainingSat) {
      const message = `amountSat ${amountSat} is above the remaining capacity of ${remainingSat}`;
      throw new WalletError('CAPACITY_LIMIT_EXCEEDED', message, { remainingSat });
    }
  }

  function proposeChannel(opening, disputeDelayBlocks) {
    const result = manager.create_channel(
      hexToBytes(opening.nodeId),
      BigInt(opening.amountSat),
      0n,
      0n,
      null,
      createUserConfig(disputeDelayBlocks),
    );
    if (!result.is_ok()) return failOpening(opening, createPeerError(opening));
    Object.assign(opening, { disputeDelayBlocks, channelId: encodeChannelId(result.res) });
  }

  function failOpening(opening, error) {
    if (opening.error) return;
    opening.error = error;
    opening.reject(error);
    if (opening.channelId === null) return;
    const ids = [decodeChannelId(opening.channelId), hexToBytes(opening.nodeId)];
    manager.force_close_without_broadcasting_txn(...ids, 'Cancelled');
  }

  function removeOpening(openId) {
    openings.delete(openId);
    if (openings.size === 0) logger.setPeerMessageListener(null);
  }

  function recordPeerMessage({ nodeId, text }) {
    for (const opening of openings.values()) {
      if (opening.nodeId === nodeId)
        opening.peerMessage = sanitizeText(text, MAX_PEER_MESSAGE_BYTES);
    }
  }

  function handleAccepted(opening, event) {
    const { details } = listLiveChannels(manager).find(({ id }) => id === opening.channelId) ?? {};
    if (!details) return;
    opening.forceCloseDelayBlocks = readOption(details.get_force_close_spend_delay());
    opening.request = {
      outputScript: bytesToHex(event.output_script),
      amountSat: opening.amountSat,
      reserveOutput: hasAnchorOutputs(details.get_channel_type()) ? reserve.getTopUpOutput() : null,
    };
    opening.resolve(opening.request);
  }

  function handleClosed(opening, { reason }) {
    if (reason instanceof ldk.ClosureReason_ProcessingError) {
      const details = { reason: sanitizeText(reason.err, MAX_PEER_MESSAGE_BYTES) };
      const message = `the terms of peer ${opening.nodeId} are outside the limits`;
      return failOpening(opening, new WalletError('CHANNEL_TERMS_UNACCEPTABLE', message, details));
    }
    const canShortenDelay =
      !opening.request && opening.disputeDelayBlocks > MIN_DISPUTE_DELAY_BLOCKS;
    if (canShortenDelay && DELAY_REFUSAL_PATTERN.test(opening.peerMessage ?? '')) {
      return proposeChannel(opening, MIN_DISPUTE_DELAY_BLOCKS);
    }
    failOpening(opening, createPeerError(opening));
  }

  function handlePending(opening, event) {
    // A peer chooses the id of a channel that it funds. Taking such a channel for ours would
    // release the funding transaction without the peer's signature.
    if (getFundingScript(monitors.get(opening.channelId)) !== opening.request?.outputScript) return;
    const { amountSat, disputeDelayBlocks, forceCloseDelayBlocks, fundingTransactionHex } = opening;
    const terms = { disputeDelayBlocks, forceCloseDelayBlocks, fundingTransactionHex };
    addRecord(event, { ...terms, capacitySat: amountSat, isOutbound: true });
    removeOpening(opening.openId);
    opening.resolve(encodeChannelId(event.channel_id));
  }

  return {
    hasOpenings: () => openings.size > 0,
    checkChannelOpen,
    negotiateChannel({ openId, peer, amountSat }) {
      checkChannelOpen({ amountSat });
      if (!chain.getTip() || !chain.hasFeeEstimate()) {
        throw new WalletError('CHAIN_NOT_SYNCED', 'the tip or the fee estimate is unknown');
      }
      peers.saveAddress(peer);
      const opening = { openId, nodeId: peer.nodeId, amountSat, channelId: null, error: null };
      openings.set(openId, opening);
      logger.setPeerMessageListener(recordPeerMessage);
      const accepted = waitForPeer(opening);
      proposeChannel(opening, DISPUTE_DELAY_BLOCKS);
      return accepted;
    },
    fundChannel({ openId, transactionHex }) {
      const opening = openings.get(openId);
      if (opening?.error) throw opening.error;
      if (!opening?.request || opening.fundingTransactionHex) {
        throw new WalletError('INVALID_ARGUMENT', `openId ${openId} is not awaiting its funding`);
      }
      const { txid, vout } = checkFundingTransaction(transactionHex, opening.request);
      const result = manager.funding_transaction_generated(
        decodeChannelId(opening.channelId),
        hexToBytes(opening.nodeId),
        hexToBytes(transactionHex),
      );
      if (!result.is_ok()) throw createFundingError(result.err.err);
      const channelId = ldk.ChannelId.constructor_v1_from_funding_txid(decodeTxid(txid), vout);
      opening.channelId = encodeChannelId(channelId);
      opening.fundingTransactionHex = transactionHex;
      return waitForPeer(opening);
    },
    /** Ends an opening whose funding transaction has not been released. */
    abortChannelOpen({ openId }) {
      const opening = openings.get(openId);
      if (opening) failOpening(opening, createPeerError(opening));
      removeOpening(openId);
    },
    /** LDK would propose the channel again at every reconnection. */
    failDisconnectedOpenings() {
      for (const opening of openings.values()) {
        if (!sockets.isConnected(opening.nodeId)) failOpening(opening, createPeerError(opening));
      }
    },
    handleEvent(event) {
      if (event instanceof ldk.Event_FundingGenerationReady) {
        const opening = findOpening(event.temporary_channel_id);
        if (opening) handleAccepted(opening, event);
      } else if (event instanceof ldk.Event_ChannelPending) {
        const opening = findOpening(event.channel_id);
        if (opening) handlePending(opening, event);
      } else if (event instanceof ldk.Event_ChannelClosed) {
        const opening = findOpening(event.channel_id);
        if (opening) handleClosed(opening, event);
      }
    },
  };
}

/** Returns the funding output of a transaction that pays all that `request` names. */
function checkFundingTransaction(transactionHex, { outputScript, amountSat, reserveOutput }) {
  const transaction = parseTransaction(transactionHex);
  // The txid of a transaction with a legacy input can be changed, which would strand the funds.
  if (transaction.inputs.some(({ witness }) => witness.length === 0)) {
    throw createFundingError('an input has no witness');
  }
  const fundingOutputs = listOutputsTo(transaction, outputScript);
  if (fundingOutputs.length !== 1 || fundingOutputs[0].valueSat !== amountSat) {
    throw createFundingError(`no single output pays amountSat ${amountSat} to the channel`);
  }
  const isReserve = ({ script, valueSat }) =>
    script === reserveOutput.script && valueSat === reserveOutput.amountSat;
  if (reserveOutput && !transaction.outputs.some(isReserve)) {
    throw createFundingError('no output pays the anchor reserve');
  }
  return fundingOutputs[0];
}

function createFundingError(reason) {
  return new WalletError('FUNDING_TRANSACTION_INVALID', `invalid funding transaction: ${reason}`);
}

/** A peer that said anything before the end has refused; a silent one is unreachable. */
function createPeerError({ nodeId, peerMessage }) {
  return peerMessage === undefined
    ? new WalletError('PEER_UNREACHABLE', `peer ${nodeId} did not complete the channel opening`)
    : new WalletError('CHANNEL_REFUSED', `peer ${nodeId} refused the channel`, { peerMessage });
}
