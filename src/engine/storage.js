import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { WalletError } from '../core/errors.js';
import { ENGINE_ROW_PREFIX } from '../core/lightning/node/protocol.js';
import { decodeRecord, encodeRecord } from '../core/storage/records.js';

const VERSION = 1;
const CHECKSUM_BYTES = 8;

/**
 * The engine's view of its database: the `rows` of the last commit, plus the changes of the
 * current step. The host commits those changes atomically before it releases the step's outputs.
 */
export function createStorage(rows) {
  const changes = new Map();

  /** A map whose entries are the rows under `name`. Throws STORAGE_CORRUPT for a damaged row. */
  function openTable(name) {
    const prefix = `${ENGINE_ROW_PREFIX}${name}:`;
    const entries = new Map(
      rows
        .filter(({ key }) => key.startsWith(prefix))
        .map(({ key, value }) => [key.slice(prefix.length), decodeRow(key, value)]),
    );
    return {
      get: (id) => entries.get(id) ?? null,
      listIds: () => [...entries.keys()],
      list: () => [...entries.values()],
      set(id, content) {
        entries.set(id, content);
        changes.set(prefix + id, encodeRow(prefix + id, content));
      },
      update(id, fields) {
        this.set(id, { ...entries.get(id), ...fields });
      },
      delete(id) {
        if (entries.delete(id)) changes.set(prefix + id, null);
      },
    };
  }

  return {
    openTable,
    /** Drops the loaded rows of a table, so that it opens empty. */
    discardTable(name) {
      rows = rows.filter(({ key }) => !key.startsWith(`${ENGINE_ROW_PREFIX}${name}:`));
    },
    /** Writes a row that only the host reads. */
    writeRow({ key, value }) {
      changes.set(key, value);
    },
    takeChanges() {
      const takenChanges = [...changes].map(([key, value]) => ({ key, value }));
      changes.clear();
      return takenChanges;
    },
  };
}

function encodeRow(key, content) {
  return encodeRecord(VERSION, { checksum: computeChecksum(key, content), content });
}

function decodeRow(key, value) {
  const { checksum, content } = decodeRecord(VERSION, value) ?? {};
  if (checksum !== computeChecksum(key, content)) {
    throw new WalletError('STORAGE_CORRUPT', `the checksum of row ${key} does not match`);
  }
  return content;
}

function computeChecksum(key, content) {
  const digest = sha256(utf8ToBytes(key + JSON.stringify(content)));
  return bytesToHex(digest.subarray(0, CHECKSUM_BYTES));
}
