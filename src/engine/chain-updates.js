import { hexToBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { decodeTxid, formatOutpoint } from './ldk-values.js';
import { isMonitorActive, listWatchedOutputs } from './monitor-set.js';
import { parseTransaction } from './transactions.js';

/** The engine's half of the chain sync: it says what to watch, and applies what the host found. */
export function createChainUpdates({
  manager,
  monitors,
  chain,
  records,
  sweeper,
  reserve,
  sending,
}) {
  function listOutputs() {
    const activeMonitors = monitors.list().filter(isMonitorActive);
    return [...activeMonitors.flatMap(listWatchedOutputs), ...sweeper.listOutputs()];
  }

  function getWatchList() {
    const transactions = records
      .list()
      .filter(({ fundingTxid }) => chain.countConfirmations(fundingTxid) === 0)
      .map(({ fundingTxid, fundingScript }) => ({ txid: fundingTxid, script: fundingScript }));
    return {
      tip: chain.getTip(),
      confirmations: chain
        .listConfirmations()
        .map(({ txid, height, blockHash }) => ({ txid, height, blockHash })),
      transactions,
      outputs: listOutputs()
        .filter((output) => chain.getSpendingTxid(output) === null)
        .map(({ txid, vout, script }) => ({ txid, vout, script })),
      reserveScript: reserve.script,
    };
  }

  function unconfirmTransaction(txid) {
    chain.removeConfirmation(txid);
    monitors.unconfirmTransaction(decodeTxid(txid));
    manager.as_Confirm().transaction_unconfirmed(decodeTxid(txid));
  }

  function updateTip({ height, hash, header, timeMs }) {
    if (chain.getTip()?.hash === hash && chain.getHeight() === height) return;
    chain.setValue('tip', { height, hash, timeMs });
    monitors.updateBestBlock(hexToBytes(header), height);
    manager.as_Confirm().best_block_updated(hexToBytes(header), height);
  }

  function confirmTransaction({ transaction, height, blockHash, header, position }) {
    // Only the outputs watched now count as seen. One that is watched later is looked up again,
    // and LDK then gets this transaction a second time, which it tolerates.
    const watchedOutpoints = listOutputs().map(formatOutpoint);
    const spentOutpoints = transaction.inputs
      .map(formatOutpoint)
      .filter((outpoint) => watchedOutpoints.includes(outpoint));
    chain.addConfirmation({ txid: transaction.txid, height, blockHash, spentOutpoints });

    const bytes = hexToBytes(transaction.transactionHex);
    const entries = [ldk.TwoTuple_usizeTransactionZ.constructor_new(position, bytes)];
    monitors.confirmTransactions(hexToBytes(header), entries, height);
    manager.as_Confirm().transactions_confirmed(hexToBytes(header), entries, height);
    records.observeTransaction(transaction);
    sending.observeTransaction(transaction);
  }

  return {
    beginChainSync({ feeEstimate, savingsScript }) {
      if (feeEstimate) chain.setValue('feeEstimate', feeEstimate);
      chain.setValue('savingsScript', savingsScript);
      return getWatchList();
    },
    /**
     * The tip comes last. After a long absence, LDK would otherwise time out a funding or an HTLC
     * that the chain has long since settled.
     */
    applyChainUpdate({ tip, unconfirmedTxids, confirmations, reserveTransactions }) {
      const orderedConfirmations = confirmations
        .map((entry) => ({ ...entry, transaction: parseTransaction(entry.transactionHex) }))
        .sort((first, second) => first.height - second.height || first.position - second.position);
      if (reserveTransactions) reserve.setTransactions(reserveTransactions.map(parseTransaction));
      unconfirmedTxids.forEach(unconfirmTransaction);
      orderedConfirmations.forEach(confirmTransaction);
      updateTip(tip);
      return getWatchList();
    },
  };
}
