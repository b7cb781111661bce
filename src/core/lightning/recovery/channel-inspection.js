import { decodeTransaction } from '../../onchain/transaction-codec.js';
import { FINAL_CONFIRMATION_COUNT } from '../limits.js';
import { isLiveTransaction } from '../savings-view.js';

/**
 * Reads from the chain how far the lost `channel` has come. Nothing is carried over from an
 * earlier inspection, so a reorganization or an evicted sweep corrects itself.
 *
 * Returns `{ progress, sweepableOutput }`. `progress` holds the channel's `stage`, `amountSat`,
 * `closingTxid`, `savingsTxids` and `isFinal`; `sweepableOutput` is a confirmed, unspent output.
 */
export async function inspectChannel({ channel, chain, staticScripts, savingsTransactions }) {
  const { fundingTxid: txid, fundingVout: vout, fundingScript: script } = channel;
  const report = (stage, fields = {}, sweepableOutput = null) => ({
    progress: { stage, amountSat: null, closingTxid: null, isFinal: false, ...fields },
    sweepableOutput,
  });
  const isFinal = ({ height }) =>
    height !== null && chain.store.getState().tip.height - height + 1 >= FINAL_CONFIRMATION_COUNT;

  const close = await chain.client.getOutputSpend({ txid, vout, script });
  if (close === null) {
    const funding = await chain.client.getTransactionStatus({ txid, script });
    return report(funding === null ? 'unfunded' : 'open');
  }

  const closingTxid = close.txid;
  const [closingHex] = await chain.client.getTransactions([closingTxid]);
  const output = decodeTransaction(closingHex)
    .outputs.map((candidate, index) => ({ ...candidate, txid: closingTxid, vout: index }))
    .find((candidate) => staticScripts.includes(candidate.script));

  if (!output) {
    // A cooperative close pays Savings itself, and so does the former node's own sweep.
    const savingsTxids = savingsTransactions
      .filter(isLiveTransaction)
      .filter((transaction) => isOrSpends(transaction, closingTxid))
      .map((transaction) => transaction.txid);
    const stage = savingsTxids.length > 0 ? 'recovered' : 'empty';
    return report(stage, { amountSat: 0, closingTxid, savingsTxids, isFinal: isFinal(close) });
  }

  const fields = { amountSat: output.valueSat, closingTxid };
  const sweep = await chain.client.getOutputSpend(output);
  if (sweep === null) return report('closing', fields, close.height === null ? null : output);
  return report(sweep.height === null ? 'sweeping' : 'recovered', {
    ...fields,
    savingsTxids: [...new Set([...channel.savingsTxids, sweep.txid])],
    isFinal: isFinal(sweep),
  });
}

function isOrSpends({ txid, inputs }, closingTxid) {
  return txid === closingTxid || inputs.some((outpoint) => outpoint.startsWith(closingTxid));
}
