import { WalletError } from '../errors.js';
import { decodeTransaction, formatOutpoint, sumValues } from './transaction-codec.js';
import { isDataScript } from './transaction-records.js';

/** BIP125 lets one replacement evict at most this many transactions. */
const MAX_EVICTED_COUNT = 100;

/** Resolves with the fee of any transaction, from the verified bytes of its parents. */
export async function fetchFeeSat(client, hex) {
  const { inputs, outputs } = decodeTransaction(hex);
  const parentTxids = [...new Set(inputs.map((input) => input.txid))];
  const parentHexes = await client.getTransactions(parentTxids);
  const parentsByTxid = new Map(
    parentTxids.map((txid, index) => [txid, decodeTransaction(parentHexes[index])]),
  );
  const spentOutputs = inputs.map(({ txid, vout }) => parentsByTxid.get(txid).outputs[vout]);
  if (spentOutputs.includes(undefined) || sumValues(spentOutputs) < sumValues(outputs)) {
    throw new WalletError('TRANSACTION_MALFORMED', 'transaction spends more than its inputs hold');
  }
  return sumValues(spentOutputs) - sumValues(outputs);
}

/**
 * Resolves with `[{ txid, feeSat }]` for every transaction that descends from `record`, those of
 * its recipient included.
 */
export async function fetchDescendants({ client, history, addressBook, record }) {
  // A Map's iterator also visits the elements that are added while it runs.
  const familyByTxid = new Map([[record.txid, record]]);

  async function findSpenderTxid(txid, vout, script) {
    const knownSpender = history.spendersByOutpoint.get(formatOutpoint({ txid, vout }));
    if (knownSpender) return knownSpender.txid;
    if (isDataScript(script) || addressBook.getByScript(script)) return null;
    return (await client.getOutputSpend({ txid, vout, script }))?.txid ?? null;
  }

  async function describeDescendant(txid) {
    const entry = history.entriesByTxid.get(txid);
    if (entry?.isOwnFunded) return { txid, outputs: entry.record.outputs, feeSat: entry.feeSat };
    const [hex] = await client.getTransactions([txid]);
    return {
      txid,
      outputs: decodeTransaction(hex).outputs,
      feeSat: await fetchFeeSat(client, hex),
    };
  }

  for (const { txid, outputs } of familyByTxid.values()) {
    for (const [vout, { script }] of outputs.entries()) {
      const spenderTxid = await findSpenderTxid(txid, vout, script);
      if (spenderTxid === null || familyByTxid.has(spenderTxid)) continue;
      if (familyByTxid.size === MAX_EVICTED_COUNT) {
        throw new WalletError(
          'BOOST_UNAVAILABLE',
          `txid ${record.txid} has ${MAX_EVICTED_COUNT} or more descendants`,
          { reason: 'tooManyDescendants' },
        );
      }
      familyByTxid.set(spenderTxid, await describeDescendant(spenderTxid));
    }
  }
  return [...familyByTxid.values()].slice(1).map(({ txid, feeSat }) => ({ txid, feeSat }));
}
