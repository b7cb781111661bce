import { hasErrorCode } from '../errors.js';
import { decodeRecord, encodeRecord } from '../storage/records.js';
import { getChainKey } from './address-book.js';
import { forEachInSteps, runInSlices } from './steps.js';

const FORMAT_VERSION = 1;
const INDEX_DIGIT_COUNT = 7;
const ADDRESS_PAGE_SIZE = 1000;
const TXID_PAGE_PREFIXES = [...'0123456789abcdef'];

const formatIndex = (index) => String(index).padStart(INDEX_DIGIT_COUNT, '0');

/**
 * The database rows of one wallet. The fingerprint is part of every key, so rows that another
 * seed left under the same wallet id are never read. Lists are read in pages, because the
 * conversion of one large result would block the JavaScript thread.
 */
export function createWalletStorage({ database, walletId, fingerprint }) {
  const keyPrefix = `onchain/${walletId}/${fingerprint}/`;

  const readRow = async (key) => decodeRecord(FORMAT_VERSION, await database.get(keyPrefix + key));

  async function readPage(prefix, visit) {
    const rows = await database.list(keyPrefix + prefix);
    await runInSlices(
      forEachInSteps(rows, (row) => visit(decodeRecord(FORMAT_VERSION, row.value))),
    );
    return rows.length;
  }

  async function readSummary() {
    try {
      return await readRow('summary');
    } catch (error) {
      // The summary only shortens the start, and the history rebuilds it.
      if (hasErrorCode(error, 'STORAGE_CORRUPT')) return null;
      throw error;
    }
  }

  async function forEachAddress(chainKey, visit) {
    for (let startIndex = 0; ; startIndex += ADDRESS_PAGE_SIZE) {
      const pagePrefix = `address/${chainKey}/${formatIndex(startIndex).slice(0, -3)}`;
      if ((await readPage(pagePrefix, visit)) < ADDRESS_PAGE_SIZE) return;
    }
  }

  async function forEachRecord(visit) {
    for (const txidPrefix of TXID_PAGE_PREFIXES) await readPage(`transaction/${txidPrefix}`, visit);
  }

  /** Writes all of the changes in one atomic commit. */
  async function commit({ records, removedTxids, hexByTxid, addresses, checkpoint, summary }) {
    const changes = [];
    const write = (key, data) =>
      changes.push({
        key: keyPrefix + key,
        value: data === null ? null : encodeRecord(FORMAT_VERSION, data),
      });
    function* encodeRows() {
      yield* forEachInSteps(records ?? [], (record) => write(`transaction/${record.txid}`, record));
      yield* forEachInSteps(hexByTxid ?? [], ([txid, hex]) => write(`hex/${txid}`, hex));
      yield* forEachInSteps(addresses ?? [], (entry) =>
        write(`address/${getChainKey(entry)}/${formatIndex(entry.index)}`, entry),
      );
    }
    await runInSlices(encodeRows());
    for (const txid of removedTxids ?? []) {
      write(`transaction/${txid}`, null);
      write(`hex/${txid}`, null);
    }
    if (checkpoint) write('checkpoint', checkpoint);
    if (summary) write('summary', summary);
    if (changes.length > 0) await database.commit(changes);
  }

  async function erase() {
    const rows = await database.list(keyPrefix);
    await database.commit(rows.map(({ key }) => ({ key, value: null })));
  }

  return {
    readSummary,
    readCheckpoint: () => readRow('checkpoint'),
    readTransactionHex: (txid) => readRow(`hex/${txid}`),
    forEachAddress,
    forEachRecord,
    commit,
    erase,
  };
}
