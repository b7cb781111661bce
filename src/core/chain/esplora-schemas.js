import * as v from 'valibot';

import { MAX_AMOUNT_SAT } from '../constants.js';
import { encodeTransaction, getTxid } from '../onchain/transaction-codec.js';
import { createInvalidResponseError, hashSchema, hexSchema, uint32Schema } from './responses.js';

const amountSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_AMOUNT_SAT));

const statusSchema = v.pipe(
  v.variant('confirmed', [
    v.object({ confirmed: v.literal(false) }),
    v.object({ confirmed: v.literal(true), block_height: uint32Schema, block_time: uint32Schema }),
  ]),
  v.transform((status) =>
    status.confirmed
      ? { height: status.block_height, blockTimeMs: status.block_time * 1000 }
      : { height: null, blockTimeMs: null },
  ),
);

const statisticsSchema = v.object({
  tx_count: uint32Schema,
  funded_txo_sum: v.number(),
  spent_txo_sum: v.number(),
});

export const scriptSchema = v.object({
  chain_stats: statisticsSchema,
  mempool_stats: statisticsSchema,
});

// `prevout` and `fee` are not read: no hash commits to them, so a server could invent them.
export const transactionSchema = v.object({
  txid: hashSchema,
  version: v.pipe(v.number(), v.integer()),
  locktime: uint32Schema,
  vin: v.array(
    v.object({
      txid: hashSchema,
      vout: uint32Schema,
      scriptsig: hexSchema,
      witness: v.nullish(v.array(hexSchema), []),
      sequence: uint32Schema,
    }),
  ),
  vout: v.array(v.object({ scriptpubkey: hexSchema, value: amountSchema })),
  status: statusSchema,
});

export const transactionListSchema = v.array(transactionSchema);
export const blockSchema = v.object({ height: uint32Schema });
export const feeEstimatesSchema = v.record(v.string(), v.number());
export const outputSpendSchema = v.variant('spent', [
  v.object({ spent: v.literal(false) }),
  v.object({ spent: v.literal(true), txid: hashSchema, status: statusSchema }),
]);

/** Serializes a transaction that Esplora described as JSON, and checks it against its txid. */
export function serializeTransaction({ txid, version, locktime, vin, vout }) {
  const transaction = {
    // Some servers print the version as signed.
    version: version >>> 0,
    lockTime: locktime,
    inputs: vin.map(({ scriptsig, ...input }) => ({ ...input, scriptSig: scriptsig })),
    outputs: vout.map(({ scriptpubkey, value }) => ({ script: scriptpubkey, valueSat: value })),
  };
  if (getTxid(transaction) !== txid) {
    throw createInvalidResponseError('transaction fields do not hash to the stated txid');
  }
  return encodeTransaction(transaction);
}
