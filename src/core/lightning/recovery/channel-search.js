import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { decodeTransaction } from '../../onchain/transaction-codec.js';
import { isLiveTransaction } from '../savings-view.js';
import { decodeRecoveryTag, hasRecoveryTagForm } from './recovery-tag.js';

const P2WSH_PREFIX = '0020';
// BOLT 3 hides the commitment number under these top bytes of the locktime and the sequence.
const COMMITMENT_LOCK_TIME_BYTE = 0x20;
const COMMITMENT_SEQUENCE_BYTE = 0x80;

/** The locators of the channels that the on-chain wallet's `transactions` funded. */
export function findTaggedChannels({ transactions, recoveryTagKey }) {
  return transactions.filter(isLiveTransaction).flatMap(({ txid, outputs, isOwnFunded }) => {
    const tagOutput = outputs.find(({ script }) => hasRecoveryTagForm(script));
    // Anyone can copy a tag and its funding script into a payment to the wallet.
    if (!tagOutput || !isOwnFunded) return [];
    return outputs.flatMap(({ script: fundingScript, valueSat }, fundingVout) => {
      if (!fundingScript.startsWith(P2WSH_PREFIX)) return [];
      const peer = decodeRecoveryTag({ recoveryTagKey, fundingScript, script: tagOutput.script });
      if (!peer) return [];
      return [{ fundingTxid: txid, fundingVout, fundingScript, capacitySat: valueSat, peer }];
    });
  });
}

/**
 * The locators of the channels whose peer has published a commitment that pays one of
 * `staticScripts`. This finds a closed channel that a peer opened, which has no recovery tag.
 */
export async function findClosedChannels({ chainClient, staticScripts }) {
  const statuses = await chainClient.getScriptStatuses(staticScripts);
  const usedScripts = staticScripts.filter((_, index) => statuses[index] !== null);
  const histories = await Promise.all(
    usedScripts.map((script) => chainClient.getScriptHistory(script)),
  );
  const txids = [...new Set(histories.flat().map(({ txid }) => txid))];
  const transactions = (await chainClient.getTransactions(txids)).map(decodeTransaction);

  return transactions.filter(isCommitment).map(({ inputs: [{ txid, vout, witness }] }) => ({
    fundingTxid: txid,
    fundingVout: vout,
    fundingScript: P2WSH_PREFIX + bytesToHex(sha256(hexToBytes(witness[witness.length - 1]))),
    capacitySat: null,
    peer: null,
  }));
}

function isCommitment({ inputs, lockTime }) {
  return (
    inputs.length === 1 &&
    inputs[0].witness.length > 0 &&
    lockTime >>> 24 === COMMITMENT_LOCK_TIME_BYTE &&
    inputs[0].sequence >>> 24 === COMMITMENT_SEQUENCE_BYTE
  );
}
