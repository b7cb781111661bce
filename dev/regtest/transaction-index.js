import { bytesToHex } from '@noble/hashes/utils.js';

import { hashScript } from '../../src/core/chain/transaction-bytes.js';
import { getOutpoint } from './transactions.js';

/** Every transaction of the chain and the mempool, by txid, by spent output and by script. */
export function createTransactionIndex() {
  const transactionsByTxid = new Map();
  const spendsByOutpoint = new Map();
  const txidsByScriptHash = new Map();

  const getTransaction = (txid) => transactionsByTxid.get(txid) ?? null;
  const getOutput = ({ txid, vout }) => getTransaction(txid)?.outputs[vout] ?? null;
  const getOutputSpend = (txid, vout) => spendsByOutpoint.get(getOutpoint({ txid, vout })) ?? null;

  function addTransaction(transaction) {
    const { txid, inputs, outputs } = transaction;
    for (const output of outputs) output.scriptHash = bytesToHex(hashScript(output.script));
    const touchedOutputs = [...inputs.map(getOutput).filter(Boolean), ...outputs];
    transaction.scriptHashes = new Set(touchedOutputs.map(({ scriptHash }) => scriptHash));

    transactionsByTxid.set(txid, transaction);
    inputs.forEach((input, vin) => spendsByOutpoint.set(getOutpoint(input), { txid, vin }));
    for (const scriptHash of transaction.scriptHashes) {
      if (!txidsByScriptHash.has(scriptHash)) txidsByScriptHash.set(scriptHash, new Set());
      txidsByScriptHash.get(scriptHash).add(txid);
    }
  }

  function removeTransaction({ txid, inputs, scriptHashes }) {
    transactionsByTxid.delete(txid);
    for (const input of inputs) spendsByOutpoint.delete(getOutpoint(input));
    for (const scriptHash of scriptHashes) txidsByScriptHash.get(scriptHash).delete(txid);
  }

  /** The transactions `txids` and all that spend from them. */
  function listWithDescendants(txids) {
    const foundTxids = new Set(txids);
    for (const txid of foundTxids) {
      getTransaction(txid).outputs.forEach((_, vout) => {
        const spend = getOutputSpend(txid, vout);
        if (spend) foundTxids.add(spend.txid);
      });
    }
    return [...foundTxids].map(getTransaction);
  }

  /** The transactions that pay or spend a script, in block order, with the unconfirmed ones last. */
  function listScriptTransactions(scriptHash) {
    const transactions = [...(txidsByScriptHash.get(scriptHash) ?? [])].map(getTransaction);
    const confirmedTransactions = transactions
      .filter(({ height }) => height !== null)
      .sort((first, second) => first.height - second.height || first.position - second.position);
    return [...confirmedTransactions, ...transactions.filter(({ height }) => height === null)];
  }

  function listUnspentOutputs(scriptHash) {
    return listScriptTransactions(scriptHash).flatMap(({ txid, height, outputs }) =>
      outputs
        .map((output, vout) => ({ ...output, txid, vout, height }))
        .filter((output) => output.scriptHash === scriptHash && !getOutputSpend(txid, output.vout)),
    );
  }

  return {
    addTransaction,
    removeTransaction,
    getTransaction,
    getOutput,
    getOutputSpend,
    listWithDescendants,
    listScriptTransactions,
    listUnspentOutputs,
  };
}
