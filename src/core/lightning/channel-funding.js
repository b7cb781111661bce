import { WalletError } from '../errors.js';
import { createSerialQueue } from '../scheduling.js';
import { encodeRecoveryTag } from './recovery/recovery-tag.js';

/**
 * Funds channels from the on-chain wallet. A signed funding transaction stays reserved there until
 * the node has committed its channel: broadcast earlier, its funds would be lost to the peer.
 */
export function createChannelFunding({ hotWallet, signer, node, recoveryTagKey, waitUntilReady }) {
  // Opening and settling share a queue, so a reservation is never released in mid-negotiation.
  const enqueueTask = createSerialQueue();

  async function signFunding(quote, { outputScript, reserveOutput }) {
    const { peer, amountSat, feeRateSatVb } = quote;
    const tagScript = encodeRecoveryTag({ recoveryTagKey, fundingScript: outputScript, peer });
    const extraOutputs = [{ script: tagScript, valueSat: 0 }];
    if (reserveOutput) {
      extraOutputs.push({ script: reserveOutput.script, valueSat: reserveOutput.amountSat });
    }
    const plan = await hotWallet.planFunding({
      recipientScript: outputScript,
      amountSat,
      feeRateSatVb,
      extraOutputs,
      selectedOutpoints: quote.outpoints,
    });
    if (plan.feeSat > quote.feeSat || (reserveOutput?.amountSat ?? 0) > quote.feeReserveSat) {
      throw new WalletError('PLAN_STALE', `the costs exceed the quoted totalSat ${quote.totalSat}`);
    }
    const signed = await hotWallet.signPlan(plan, signer);
    await hotWallet.reserveSigned(signed);
    return signed;
  }

  function findChannel(txid) {
    return node
      .listChannels()
      .find(({ fundingTxid, state }) => fundingTxid === txid && state !== 'closed');
  }

  async function settleReservations() {
    for (const txid of hotWallet.store.getState().reservedTxids) {
      // Only a ready node's list tells whether it released the transaction.
      if (node.getState().status !== 'ready') return;
      const settlement = findChannel(txid)
        ? hotWallet.broadcastReserved(txid)
        : hotWallet.releaseReservation(txid);
      // The transaction stays stored, and the next poll settles or resends it.
      await settlement.catch(() => {});
    }
  }

  async function openChannel(quote) {
    let signing = Promise.resolve(null);
    const { nodeId, host, port } = quote.peer;
    try {
      return await node.openChannel({
        peer: { nodeId, host, port },
        amountSat: quote.amountSat,
        async createFundingTransaction(request) {
          signing = signFunding(quote, request);
          return (await signing).hex;
        },
      });
    } catch (error) {
      const signed = await signing.catch(() => null);
      if (signed === null) throw error;
      // The node can fail after it has released the transaction.
      await waitUntilReady().catch(() => {
        throw new WalletError('TRANSFER_OUTCOME_UNKNOWN', `funding ${signed.txid} is reserved`);
      });
      const channel = findChannel(signed.txid);
      if (!channel) throw error;
      return channel;
    } finally {
      await settleReservations();
    }
  }

  return {
    /** Resolves with the opening channel. Only TRANSFER_OUTCOME_UNKNOWN leaves coins reserved. */
    openChannel: (quote) => enqueueTask(() => openChannel(quote)),
    /** Broadcasts or releases what an interrupted transfer left reserved. Never rejects. */
    settleReservations: () => enqueueTask(settleReservations),
  };
}
