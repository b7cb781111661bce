import { formatOutpoint } from './ldk-values.js';

// Used only until the first estimate arrives; no channel opens before that.
const FALLBACK_FEE_ESTIMATE = {
  fastestSatVb: 20,
  halfHourSatVb: 10,
  hourSatVb: 5,
  economySatVb: 2,
  minimumSatVb: 1,
};

/** What the engine has been told about the chain. It is committed with the monitors. */
export function createChainState(storage) {
  const values = storage.openTable('chain');
  const confirmations = storage.openTable('confirmation');
  const getTip = () => values.get('tip');

  function countConfirmations(txid) {
    const confirmation = confirmations.get(txid);
    return confirmation ? getTip().height - confirmation.height + 1 : 0;
  }

  return {
    getTip,
    getHeight: () => getTip()?.height ?? 0,
    hasFeeEstimate: () => values.get('feeEstimate') !== null,
    getFeeEstimate: () => values.get('feeEstimate') ?? FALLBACK_FEE_ESTIMATE,
    getSavingsScript: () => values.get('savingsScript'),
    /** Stores `tip`, `feeEstimate` or `savingsScript` when it has changed. */
    setValue(name, value) {
      if (JSON.stringify(value) !== JSON.stringify(values.get(name))) values.set(name, value);
    },
    countConfirmations,
    listConfirmations: confirmations.list,
    /** `confirmation` is { txid, height, blockHash, spentOutpoints }. */
    addConfirmation: (confirmation) => confirmations.set(confirmation.txid, confirmation),
    removeConfirmation: confirmations.delete,
    /** The txid of the confirmed transaction that spends a watched `output`, or null. */
    getSpendingTxid(output) {
      const outpoint = formatOutpoint(output);
      const spend = confirmations.list().find((entry) => entry.spentOutpoints.includes(outpoint));
      return spend?.txid ?? null;
    },
  };
}
