const MAX_TOTAL_LENGTH = 8_000_000;

/** Verified transaction hex by txid. The oldest entries leave when the total length is exceeded. */
export function createTransactionCache({ maxTotalLength = MAX_TOTAL_LENGTH } = {}) {
  const hexByTxid = new Map();
  let totalLength = 0;

  function deleteTransaction(txid) {
    totalLength -= hexByTxid.get(txid)?.length ?? 0;
    hexByTxid.delete(txid);
  }

  function setTransaction(txid, hex) {
    deleteTransaction(txid);
    hexByTxid.set(txid, hex);
    totalLength += hex.length;
    while (totalLength > maxTotalLength) deleteTransaction(hexByTxid.keys().next().value);
  }

  return { get: (txid) => hexByTxid.get(txid), set: setTransaction };
}
