import { WalletError } from '../../../src/core/errors.js';
import {
  getAnchorReserveTopUpSat,
  getRemainingCapacitySat,
  MIN_CHANNEL_SAT,
} from '../../../src/core/lightning/limits.js';
import { getAnchorReserveScript } from '../../../src/core/lightning/static-outputs.js';
import { decodeTransaction, getTxid } from '../../../src/core/onchain/transaction-codec.js';
import { createChannelRecord, createSpendableScript } from './channels.js';

/** The fake node's channel and peer methods. `model` is the fake's state; see lightning-node.js. */
export function createFakeChannelCalls(dependencies) {
  const { model, clock, regtestChain, settlement, snapshot, emitEvent } = dependencies;

  /** As with a real peer, any connection makes it close the channels that the node has lost. */
  function connectPeer({ nodeId }) {
    model.contactedNodeIds.push(nodeId);
    if (!model.isPeerConnected) throw new WalletError('PEER_UNREACHABLE', `peer ${nodeId} is down`);
    closeLostChannels(({ peerNodeId }) => peerNodeId === nodeId);
  }

  function closeLostChannels(isMatch) {
    for (const channel of model.lostChannels.filter(isMatch)) {
      if (channel.closingTxid === null)
        settlement.publishPeerCommitment(channel, model.options.keys);
    }
  }

  function assertChannelSize(amountSat) {
    const remainingSat = getRemainingCapacitySat(model.channels);
    if (amountSat < MIN_CHANNEL_SAT) {
      const details = { minimumSat: MIN_CHANNEL_SAT };
      throw new WalletError('CHANNEL_TOO_SMALL', `amountSat ${amountSat} is too small`, details);
    }
    if (amountSat > remainingSat) {
      const message = `amountSat ${amountSat} exceeds ${remainingSat}`;
      throw new WalletError('CAPACITY_LIMIT_EXCEEDED', message, { remainingSat });
    }
  }

  async function openChannel({ peer, amountSat, createFundingTransaction }) {
    assertChannelSize(amountSat);
    connectPeer(peer);
    const peerMessage = model.nextRefusals.shift();
    if (peerMessage !== undefined) {
      throw new WalletError('CHANNEL_REFUSED', 'the peer refused the channel', { peerMessage });
    }

    const funding = createSpendableScript();
    const reserveSat = getAnchorReserveTopUpSat(snapshot.getBalances().anchorReserveSat);
    const reserveScript = getAnchorReserveScript(model.options.keys);
    const hex = await createFundingTransaction({
      outputScript: funding.script,
      amountSat,
      reserveOutput: reserveSat > 0 ? { script: reserveScript, amountSat: reserveSat } : null,
    });
    const transaction = decodeTransaction(hex);
    const findVout = (script, valueSat) =>
      transaction.outputs.findIndex((out) => out.script === script && out.valueSat === valueSat);
    const fundingVout = findVout(funding.script, amountSat);
    if (fundingVout < 0) {
      throw new WalletError('FUNDING_TRANSACTION_INVALID', 'the funding output is missing');
    }
    const interruption = model.nextInterruptions.shift();
    if (interruption === 'beforeRelease') throw createInterruption();

    const fundingTxid = getTxid(transaction);
    const channel = createChannelRecord({
      funding,
      fundingTxid,
      fundingVout,
      peer,
      state: 'opening',
      capacitySat: amountSat,
      localMsat: amountSat * 1000,
      isFundedByWallet: true,
      createdAtMs: clock.now(),
    });
    model.channels.push(channel);
    if (reserveSat > 0) {
      const vout = findVout(reserveScript, reserveSat);
      model.reserves.push({ txid: fundingTxid, vout, valueSat: reserveSat, savingsTxids: [] });
    }
    emitEvent({ type: 'stateChanged' });
    if (interruption === 'afterRelease') throw createInterruption();
    regtestChain.submitTransaction(hex);
    return snapshot.describeChannel(channel);
  }

  async function closeChannel({ channelId, isForced = false }) {
    const channel = model.channels.find(
      ({ id, state }) => id === channelId && (state === 'open' || state === 'opening'),
    );
    const reject = (code) => Promise.reject(new WalletError(code, `channel ${channelId} stays`));
    if (!channel) return reject('CHANNEL_NOT_FOUND');
    if (!isForced && !model.isPeerConnected) return reject('PEER_OFFLINE');
    if (!isForced && snapshot.describeChannel(channel).nextHtlcExpiryHeight !== null) {
      return reject('CHANNEL_HAS_PENDING_PAYMENTS');
    }
    return startClose(channelId, isForced ? 'forcedByUser' : 'cooperative');
  }

  async function startClose(channelId, closeReason) {
    const channel = model.channels.find(({ id }) => id === channelId);
    await settlement.closeChannel(channel, closeReason);
    emitEvent({ type: 'channelClosed', channel: snapshot.describeChannel(channel) });
  }

  function requestChannelClose({ peer, channelId }) {
    if (model.channels.some(({ id }) => id === channelId)) {
      throw new WalletError('CHANNEL_IS_ACTIVE', `channel ${channelId} is this node's own`);
    }
    connectPeer(peer);
  }

  function removePeer({ nodeId }) {
    model.approvedPeers = model.approvedPeers.filter((peer) => peer.nodeId !== nodeId);
    emitEvent({ type: 'stateChanged' });
  }

  function approvePeer(peer) {
    removePeer(peer);
    model.approvedPeers.push(peer);
    if (model.isPeerConnected) connectPeer(peer);
    emitEvent({ type: 'stateChanged' });
  }

  return {
    openChannel,
    closeChannel,
    startClose,
    requestChannelClose,
    approvePeer,
    removePeer,
    closeLostChannels,
  };
}

function createInterruption() {
  return new WalletError('ENGINE_INTERRUPTED', 'the engine stopped during the call');
}
