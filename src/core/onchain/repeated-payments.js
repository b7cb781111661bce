import { WalletError } from '../errors.js';
import { getPrimaryOutput } from './activities.js';

// A refused or dropped payment is still valid, and anyone who kept it can broadcast it. A new
// payment to the same script therefore spends one of its coins, so that only one can confirm.

/** The records of the dead payments to `script` whose inputs are all still unspent. */
export function findReplayablePayments({ entriesByTxid, spendersByOutpoint }, script) {
  const records = [];
  for (const entry of entriesByTxid.values()) {
    const { record, isLive, isOwnFunded } = entry;
    if (isLive || !isOwnFunded || record.presence === 'reserved') continue;
    const isUnspent = record.inputs.every((outpoint) => !spendersByOutpoint.has(outpoint));
    if (isUnspent && getPrimaryOutput(entry).script === script) records.push(record);
  }
  return records;
}

/** Coins out of `utxos` that together conflict with every one of `payments` that they can. */
export function selectConflictingUtxos(payments, utxos) {
  const conflictingUtxos = [];
  for (const payment of payments) {
    const utxo = findInputUtxo(payment, utxos);
    if (utxo && !findInputUtxo(payment, conflictingUtxos)) conflictingUtxos.push(utxo);
  }
  return conflictingUtxos;
}

/** Throws if one of `payments` has a coin in `selectableUtxos` and none in `requiredUtxos`. */
export function assertConflictsWithPayments(payments, { requiredUtxos, selectableUtxos }) {
  for (const payment of payments) {
    const utxo = findInputUtxo(payment, selectableUtxos);
    if (!utxo || findInputUtxo(payment, requiredUtxos)) continue;
    throw new WalletError(
      'COIN_REQUIRED',
      `txid ${payment.txid} can still confirm unless outpoint ${utxo.outpoint} is spent`,
      { valueSat: utxo.valueSat },
    );
  }
}

function findInputUtxo({ inputs }, utxos) {
  return utxos.find(({ outpoint }) => inputs.includes(outpoint));
}
