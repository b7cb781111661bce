import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';

import { deriveChannelId } from '../../../src/core/lightning/channel-id.js';
import {
  DISPUTE_DELAY_BLOCKS,
  FINAL_CONFIRMATION_COUNT,
} from '../../../src/core/lightning/limits.js';
import {
  buildStaticOutputSweep,
  getAnchorReserveScript,
  listStaticOutputScripts,
} from '../../../src/core/lightning/static-outputs.js';
import { DUST_LIMIT_SAT } from '../../../src/core/onchain/fees.js';
import { encodeTransaction } from '../../../src/core/onchain/transaction-codec.js';

export const FAKE_CLOSE_FEE_SAT = 500;

const FAKE_FORCE_CLOSE_DELAY_BLOCKS = 144;
const DEFAULT_RESERVE_SAT = 1000;
const COMMITMENT_LOCK_TIME = 0x20000000;
const COMMITMENT_SEQUENCE = 0x80000000;

/** A unique P2WSH script that needs no signature: <random> OP_DROP OP_TRUE. */
export function createSpendableScript() {
  const witnessScript = `20${bytesToHex(randomBytes(32))}7551`;
  return { witnessScript, script: `0020${bytesToHex(sha256(hexToBytes(witnessScript)))}` };
}

/** The fake's own record of a channel: the fields of a Channel that are not derived, and more. */
export function createChannelRecord({ funding = createSpendableScript(), ...fields }) {
  const { fundingTxid = bytesToHex(randomBytes(32)), fundingVout = 0 } = fields;
  return {
    id: deriveChannelId({ fundingTxid, fundingVout }),
    peerNodeId: fields.peer.nodeId,
    state: 'open',
    reserveSat: DEFAULT_RESERVE_SAT,
    commitmentFeeSat: 0,
    requiredConfirmationCount: 1,
    isOutbound: true,
    hasAnchors: true,
    fundingTxid,
    fundingVout,
    fundingScript: funding.script,
    disputeDelayBlocks: DISPUTE_DELAY_BLOCKS,
    forceCloseDelayBlocks: FAKE_FORCE_CLOSE_DELAY_BLOCKS,
    closeReason: null,
    closingTxid: null,
    fundsAvailableAtHeight: null,
    witnessScript: funding.witnessScript,
    delayedOutput: null,
    savingsTxids: [],
    ...fields,
  };
}

/** Publishes the fake's channels on `regtestChain`, as real transactions that pay real scripts. */
export function createChannelSettlement({ regtestChain, getOptions }) {
  function getConfirmationCount(txid) {
    const height = regtestChain?.getTransaction(txid)?.height ?? null;
    return height === null ? 0 : regtestChain.getTip().height - height + 1;
  }

  function spendOutput({ txid, vout, witnessScript, outputs, isCommitment = false }) {
    const sequence = isCommitment ? COMMITMENT_SEQUENCE : 0xffffffff;
    const hex = encodeTransaction({
      version: 2,
      lockTime: isCommitment ? COMMITMENT_LOCK_TIME : 0,
      inputs: [{ txid, vout, sequence, witness: [witnessScript] }],
      outputs: outputs.filter(({ valueSat }) => valueSat >= DUST_LIMIT_SAT),
    });
    return regtestChain.submitTransaction(hex);
  }

  /** Spends the funding output, paying the wallet's balance less the fee to `script`. */
  function publishClose(channel, script, isCommitment) {
    // A channel from `addChannel` reaches the chain only when it closes.
    if (!regtestChain.getTransaction(channel.fundingTxid)) {
      channel.fundingTxid = regtestChain.fundScript(channel.fundingScript, channel.capacitySat);
    }
    const valueSat = Math.max(0, Math.floor(channel.localMsat / 1000) - FAKE_CLOSE_FEE_SAT);
    const peerSat = channel.capacitySat - valueSat - FAKE_CLOSE_FEE_SAT;
    channel.closingTxid = spendOutput({
      txid: channel.fundingTxid,
      vout: channel.fundingVout,
      witnessScript: channel.witnessScript,
      outputs: [
        { script, valueSat },
        { script: createSpendableScript().script, valueSat: peerSat },
      ],
      isCommitment,
    });
    return valueSat >= DUST_LIMIT_SAT ? valueSat : 0;
  }

  async function closeChannel(channel, closeReason) {
    const delayed = createSpendableScript();
    const isForced = closeReason !== 'cooperative';
    const script = isForced ? delayed.script : await getOptions().getSavingsScript();
    const valueSat = publishClose(channel, script, isForced);
    Object.assign(channel, { state: 'closing', closeReason, localMsat: valueSat * 1000 });
    if (isForced && valueSat > 0) channel.delayedOutput = { ...delayed, valueSat };
    else channel.savingsTxids = [channel.closingTxid];
  }

  /** The peer's commitment for a channel that the node has lost. */
  function publishPeerCommitment(channel, keys) {
    const [keyHashScript, anchorsScript] = listStaticOutputScripts(keys);
    publishClose(channel, channel.hasAnchors ? anchorsScript : keyHashScript, true);
  }

  /** Moves `channel` on with the chain. */
  async function advanceChannel(channel) {
    if (channel.state === 'opening' && getConfirmationCount(channel.fundingTxid) > 0) {
      channel.state = 'open';
    }
    if (channel.state !== 'closing') return;
    const closingHeight = regtestChain.getTransaction(channel.closingTxid)?.height ?? null;
    if (channel.delayedOutput && closingHeight !== null) {
      channel.fundsAvailableAtHeight = closingHeight + channel.forceCloseDelayBlocks;
      if (regtestChain.getTip().height >= channel.fundsAvailableAtHeight)
        await sweepDelayed(channel);
    }
    if (getConfirmationCount(channel.savingsTxids[0]) >= FINAL_CONFIRMATION_COUNT) {
      channel.state = 'closed';
    }
  }

  async function sweepDelayed(channel) {
    const script = await getOptions().getSavingsScript();
    const { witnessScript, valueSat } = channel.delayedOutput;
    const outputs = [{ script, valueSat: valueSat - FAKE_CLOSE_FEE_SAT }];
    channel.delayedOutput = null;
    channel.savingsTxids = [
      spendOutput({ txid: channel.closingTxid, vout: 0, witnessScript, outputs }),
    ];
  }

  async function sweepReserve(reserve) {
    const { keys, getSavingsScript } = getOptions();
    const { transactionHex } = buildStaticOutputSweep({
      keys,
      outputs: [{ ...reserve, script: getAnchorReserveScript(keys) }],
      destinationScript: await getSavingsScript(),
      feeRateSatVb: 2,
    });
    reserve.savingsTxids = [regtestChain.submitTransaction(transactionHex)];
  }

  return {
    getConfirmationCount,
    isFinal: (txid) => getConfirmationCount(txid) >= FINAL_CONFIRMATION_COUNT,
    closeChannel,
    publishPeerCommitment,
    advanceChannel,
    sweepReserve,
  };
}
