import { listWatchedOutputs } from './monitor-set.js';

const P2WPKH_SCRIPT_PATTERN = /^0014[0-9a-f]{40}$/;

/** The facts about each funded channel that LDK does not keep, or forgets at the close. */
export function createChannelRecords({ storage, monitors, reserveScript }) {
  const table = storage.openTable('channel');

  function findBySpend({ inputs }) {
    const spendsFunding = ({ fundingTxid, fundingVout }) =>
      inputs.some(({ txid, vout }) => txid === fundingTxid && vout === fundingVout);
    return table.list().find(spendsFunding) ?? null;
  }

  function observeClose(record, { txid, transactionHex }) {
    if (record.closingTxid === txid) return;
    table.update(record.id, { closingTxid: txid });
    if (record.cooperativeTxids.includes(txid)) {
      table.update(record.id, { cooperativeTransactionHex: transactionHex });
    }
  }

  /** A claim of an HTLC or of a revoked output pays Savings directly, with no sweep. */
  function observeClaim({ txid, inputs, outputs }) {
    const [{ script, valueSat }] = outputs;
    if (outputs.length > 1 || script === reserveScript || !P2WPKH_SCRIPT_PATTERN.test(script))
      return;
    const record = table
      .list()
      .find(({ id }) =>
        listWatchedOutputs(monitors.get(id)).some((output) =>
          inputs.some((input) => input.txid === output.txid && input.vout === output.vout),
        ),
      );
    if (!record || record.claims.some((claim) => claim.txid === txid)) return;
    table.update(record.id, { claims: [...record.claims, { txid, valueSat }] });
  }

  return {
    get: table.get,
    list: table.list,
    update: (channelId, fields) => table.update(channelId, fields),
    findBySpend,
    add(fields) {
      table.set(fields.id, {
        ...fields,
        fundingConflictHeight: null,
        closeReason: null,
        closingTxid: null,
        cooperativeTxids: [],
        cooperativeTransactionHex: null,
        claims: [],
        isOutdated: false,
      });
    },
    /** The peer can broadcast any closing transaction from the moment that we sign it. */
    observeSignedClose(transaction) {
      const record = findBySpend(transaction);
      if (!record || record.cooperativeTxids.includes(transaction.txid)) return;
      table.update(record.id, { cooperativeTxids: [...record.cooperativeTxids, transaction.txid] });
    },
    /** Notes a broadcast or confirmed transaction that closes a channel or claims from one. */
    observeTransaction(transaction) {
      const record = findBySpend(transaction);
      if (record) observeClose(record, transaction);
      else if (transaction.outputs.length > 0) observeClaim(transaction);
    },
  };
}

export function getFundingOutput({ fundingTxid, fundingVout }) {
  return { txid: fundingTxid, vout: fundingVout };
}
