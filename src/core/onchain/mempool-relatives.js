import { catchHistoryTooLarge } from '../chain/history-limit.js';
import { WalletError } from '../errors.js';
import { yieldIfDue } from './steps.js';
import { decodeTransaction, formatOutpoint, sumValues } from './transaction-codec.js';
import { isDataScript } from './transaction-records.js';

// Electrum answers from the history of a stranger's script. Where that is too large, the relative
// is left out: the boost can then pay too little, which is better than no boost.

/** BIP125 lets one replacement evict at most this many transactions. */
const MAX_EVICTED_COUNT = 100;

/** Nodes accept no child of a longer chain of unconfirmed transactions. */
const MAX_PACKAGE_COUNT = 24;

/** Resolves with `{ vsize, feeSat, outputs, spentOutputs }`, all from verified bytes. */
async function fetchTransaction(client, txid) {
  const [hex] = await client.getTransactions([txid]);
  const { inputs, outputs, vsize } = decodeTransaction(hex);
  const parentTxids = [...new Set(inputs.map((input) => input.txid))];
  const parentHexes = await client.getTransactions(parentTxids);
  const parentsByTxid = new Map();
  for (const [index, parentTxid] of parentTxids.entries()) {
    parentsByTxid.set(parentTxid, decodeTransaction(parentHexes[index]));
    await yieldIfDue();
  }
  const spentOutputs = inputs.map((input) => ({
    txid: input.txid,
    ...parentsByTxid.get(input.txid).outputs[input.vout],
  }));
  const feeSat = sumValues(spentOutputs) - sumValues(outputs);
  // NaN when an input names an output that does not exist.
  if (!(feeSat >= 0)) {
    throw new WalletError('TRANSACTION_MALFORMED', `txid ${txid} spends more than its inputs hold`);
  }
  return { vsize, feeSat, outputs, spentOutputs };
}

/** Resolves with `[{ vsize, feeSat }]` for `txid` and then for its unconfirmed ancestors. */
export async function fetchPackage(client, txid) {
  // A Set's iterator also visits the elements that are added while it runs.
  const packageTxids = new Set([txid]);
  const members = [];
  for (const memberTxid of packageTxids) {
    const { vsize, feeSat, spentOutputs } = await fetchTransaction(client, memberTxid);
    members.push({ vsize, feeSat });
    const parents = [...new Map(spentOutputs.map((output) => [output.txid, output])).values()];
    const statuses = await Promise.all(
      parents.map(({ txid: parentTxid, script }) =>
        catchHistoryTooLarge(client.getTransactionStatus({ txid: parentTxid, script }), null),
      ),
    );
    parents.forEach((parent, index) => {
      if (statuses[index]?.height === null) packageTxids.add(parent.txid);
    });
    if (packageTxids.size > MAX_PACKAGE_COUNT) throwTooManyRelatives(txid, MAX_PACKAGE_COUNT);
  }
  return members;
}

/**
 * Resolves with `[{ txid, feeSat }]` for every transaction that descends from `record`, those of
 * its recipient included.
 */
export async function fetchDescendants({ client, history, addressBook, record }) {
  const familyByTxid = new Map([[record.txid, record]]);

  async function findSpenderTxid(txid, vout, script) {
    const knownSpender = history.spendersByOutpoint.get(formatOutpoint({ txid, vout }));
    if (knownSpender) return knownSpender.txid;
    if (isDataScript(script) || addressBook.getByScript(script)) return null;
    const spend = await catchHistoryTooLarge(client.getOutputSpend({ txid, vout, script }), null);
    return spend?.txid ?? null;
  }

  async function describeDescendant(txid) {
    const entry = history.entriesByTxid.get(txid);
    if (entry?.isOwnFunded) return { txid, outputs: entry.record.outputs, feeSat: entry.feeSat };
    return { txid, ...(await fetchTransaction(client, txid)) };
  }

  for (const { txid, outputs } of familyByTxid.values()) {
    for (const [vout, { script }] of outputs.entries()) {
      const spenderTxid = await findSpenderTxid(txid, vout, script);
      if (spenderTxid === null || familyByTxid.has(spenderTxid)) continue;
      familyByTxid.set(spenderTxid, await describeDescendant(spenderTxid));
      if (familyByTxid.size > MAX_EVICTED_COUNT) throwTooManyRelatives(txid, MAX_EVICTED_COUNT);
    }
  }
  return [...familyByTxid.values()].slice(1).map(({ txid, feeSat }) => ({ txid, feeSat }));
}

function throwTooManyRelatives(txid, maxCount) {
  throw new WalletError(
    'BOOST_UNAVAILABLE',
    `txid ${txid} is linked to more than ${maxCount} unconfirmed transactions`,
    { reason: 'tooManyRelatives' },
  );
}
