import { getAnchorReserveTopUpSat } from '../core/lightning/limits.js';
import { formatOutpoint } from './ldk-values.js';
import { MIN_SWEEP_VALUE_SAT } from './sweeper.js';
import { listOutputsTo, parseTransaction } from './transactions.js';

/** The coins that pay for force-closing an anchor channel. They all have the one `script`. */
export function createAnchorReserve({ storage, script, chain, records, sweeper }) {
  const table = storage.openTable('reserve');

  /** Confirmed outputs that no confirmed transaction spends, so a fee bump can be replaced. */
  function listConfirmedOutputs() {
    return (table.get('outputs') ?? []).filter((output) => !sweeper.hasOutput(output));
  }

  function listUnconfirmedOutputs() {
    return records
      .list()
      .filter(({ fundingTransactionHex }) => fundingTransactionHex !== null)
      .filter(({ fundingConflictHeight }) => fundingConflictHeight === null)
      .filter(({ fundingTxid }) => chain.countConfirmations(fundingTxid) === 0)
      .flatMap((record) => listOutputsTo(parseTransaction(record.fundingTransactionHex), script));
  }

  function getBalanceSat() {
    const outputs = [...listConfirmedOutputs(), ...listUnconfirmedOutputs()];
    return outputs.reduce((sum, { valueSat }) => sum + valueSat, 0);
  }

  return {
    script,
    listConfirmedOutputs,
    listUnconfirmedOutputs,
    getBalanceSat,
    /** The confirmed transactions whose reserve outputs the balance items include. */
    listTxids: () => (table.get('outputs') ?? []).map(({ txid }) => txid),
    getTopUpOutput() {
      const amountSat = getAnchorReserveTopUpSat(getBalanceSat());
      return amountSat > 0 ? { script, amountSat } : null;
    },
    /** `transactions` are the confirmed ones that pay or spend the reserve script. */
    setTransactions(transactions) {
      const spentOutpoints = transactions.flatMap(({ inputs }) => inputs.map(formatOutpoint));
      const outputs = transactions
        .flatMap((transaction) => listOutputsTo(transaction, script))
        .filter(({ valueSat }) => valueSat >= MIN_SWEEP_VALUE_SAT)
        .filter((output) => !spentOutpoints.includes(formatOutpoint(output)));
      if (JSON.stringify(outputs) !== JSON.stringify(table.get('outputs') ?? [])) {
        table.set('outputs', outputs);
      }
    },
    /** After a restore the reserve may serve another phone, so it stays until this is called. */
    allowRelease() {
      table.set('canRelease', true);
    },
    /** Returns the reserve to Savings. Call it only while no anchor channel needs it or is expected. */
    release() {
      if (!table.get('canRelease')) return;
      for (const output of listConfirmedOutputs()) {
        sweeper.addOutput({ ...output, channelId: null, delayedDescriptor: null });
      }
    },
  };
}
