import { bytesToHex } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { parseTransaction } from './transactions.js';

/** Collects the transactions of a step, in order and once each, for the host to broadcast. */
export function createBroadcaster() {
  const transactionHexes = new Set();
  return {
    ldkBroadcaster: ldk.BroadcasterInterface.new_impl({
      broadcast_transactions(transactions) {
        for (const bytes of transactions) transactionHexes.add(bytesToHex(bytes));
      },
    }),
    broadcast(transactionHex) {
      transactionHexes.add(transactionHex);
    },
    takeTransactions() {
      const transactions = [...transactionHexes].map(parseTransaction);
      transactionHexes.clear();
      return transactions;
    },
  };
}
