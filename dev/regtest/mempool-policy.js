import { getMedianTimeSeconds } from './blocks.js';
import { hasValidSignatures } from './signatures.js';
import { FINAL_SEQUENCE, getOutpoint, sumValues } from './transactions.js';

const LOCKTIME_THRESHOLD = 500_000_000;
const SEQUENCE_DISABLE_FLAG = 0x80000000;
const SEQUENCE_TIME_FLAG = 0x00400000;
const SEQUENCE_MASK = 0xffff;
const MAX_STANDARD_WEIGHT = 400_000;
const DUST_RELAY_RATE_SAT_VB = 3;
const INCREMENTAL_RELAY_RATE_SAT_VB = 1;

/** An error with the reject reason and RPC code that Bitcoin Core gives. */
export function createRejection(reason, rpcCode = -26) {
  return Object.assign(new Error(reason), { rpcCode });
}

function isDust({ script, valueSat }) {
  if (script.startsWith('6a')) return false;
  const isWitnessProgram = /^(00|5[1-9a-f]|60)/.test(script);
  const spendSize = isWitnessProgram ? 67 : 148;
  return valueSat < (9 + script.length / 2 + spendSize) * DUST_RELAY_RATE_SAT_VB;
}

function isFinal({ lockTime, inputs }, blocks) {
  if (inputs.every(({ sequence }) => sequence === FINAL_SEQUENCE)) return true;
  const isHeightLock = lockTime < LOCKTIME_THRESHOLD;
  return (
    lockTime < (isHeightLock ? blocks.length : getMedianTimeSeconds(blocks, blocks.length - 1))
  );
}

/** BIP68, for inclusion in the next block. */
function isSequenceLockOpen({ sequence }, parentHeight, blocks) {
  if (sequence & SEQUENCE_DISABLE_FLAG) return true;
  const coinHeight = parentHeight ?? blocks.length;
  const lockValue = sequence & SEQUENCE_MASK;
  if (!(sequence & SEQUENCE_TIME_FLAG)) return coinHeight + lockValue <= blocks.length;
  const unlockTimeSeconds = getMedianTimeSeconds(blocks, coinHeight - 1) + lockValue * 512;
  return unlockTimeSeconds <= getMedianTimeSeconds(blocks, blocks.length - 1);
}

/** Whether the locktime and every sequence lock allow `transaction` in the next block. */
export function findLockRejection(transaction, { index, blocks }) {
  if (!isFinal(transaction, blocks)) return createRejection('non-final');
  const areLocksOpen =
    transaction.version < 2 ||
    transaction.inputs.every((input) =>
      isSequenceLockOpen(input, index.getTransaction(input.txid).height, blocks),
    );
  return areLocksOpen ? null : createRejection('non-BIP68-final');
}

function assertStandard({ inputs, outputs, weight }) {
  if (outputs.length === 0) throw createRejection('bad-txns-vout-empty');
  if (new Set(inputs.map(getOutpoint)).size < inputs.length) {
    throw createRejection('bad-txns-inputs-duplicate');
  }
  if (weight > MAX_STANDARD_WEIGHT) throw createRejection('tx-size');
  if (outputs.some(isDust)) throw createRejection('dust');
}

function assertFee({ txid, vsize }, { feeSat, minimumSatVb, conflicts, evictedTransactions }) {
  const minimumFeeSat = Math.ceil(vsize * minimumSatVb);
  if (feeSat < minimumFeeSat) {
    throw createRejection(`min relay fee not met, ${feeSat} < ${minimumFeeSat}`);
  }
  if (conflicts.length === 0) return;
  const evictedFeeSat = evictedTransactions.reduce((sum, evicted) => sum + evicted.feeSat, 0);
  const hasHigherRate = conflicts.every((other) => feeSat * other.vsize > other.feeSat * vsize);
  if (!hasHigherRate || feeSat < evictedFeeSat + vsize * INCREMENTAL_RELAY_RATE_SAT_VB) {
    throw createRejection(`insufficient fee, rejecting replacement ${txid}`);
  }
}

/**
 * Applies Bitcoin Core's mempool rules, with full replace-by-fee. Returns the fee and the
 * transactions that acceptance evicts, or throws the rejection.
 */
export function evaluateTransaction(transaction, context) {
  const { index, minimumSatVb, verifiesSignatures, ignoresFees } = context;
  const { inputs, outputs } = transaction;
  assertStandard(transaction);

  const previousOutputs = inputs.map(index.getOutput);
  const spends = inputs.map(({ txid, vout }) => index.getOutputSpend(txid, vout)).filter(Boolean);
  const conflicts = spends.map(({ txid }) => index.getTransaction(txid));
  if (previousOutputs.includes(null) || conflicts.some(({ height }) => height !== null)) {
    throw createRejection('bad-txns-inputs-missingorspent', -25);
  }
  const lockRejection = findLockRejection(transaction, context);
  if (lockRejection) throw lockRejection;

  const feeSat = sumValues(previousOutputs) - sumValues(outputs);
  if (feeSat < 0) throw createRejection('bad-txns-in-belowout');
  const evictedTransactions = index.listWithDescendants(conflicts.map(({ txid }) => txid));
  if (evictedTransactions.some(({ txid }) => inputs.some((input) => input.txid === txid))) {
    throw createRejection('bad-txns-spends-conflicting-tx');
  }
  if (!ignoresFees)
    assertFee(transaction, { feeSat, minimumSatVb, conflicts, evictedTransactions });
  if (verifiesSignatures && !hasValidSignatures(transaction, previousOutputs)) {
    throw createRejection('mandatory-script-verify-flag-failed (Signature is invalid)');
  }
  return { feeSat, evictedTransactions };
}
