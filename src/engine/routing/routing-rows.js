import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { WalletError } from '../../core/errors.js';
import { decodeRecord, encodeRecord } from '../../core/storage/records.js';

const VERSION = 1;
const CHECKSUM_BYTES = 8;
/** Each row crosses the bridge in a message of its own, which Hermes parses in one block. */
export const MAX_ROW_LENGTH = 128 * 1024;

/**
 * Reads and writes the routing rows, whose content is text. Each callback runs in a step of its
 * own, so the engine serves its sockets between two rows.
 */
export function createRoutingRows({ network, host }) {
  return {
    /** `onRead` receives the content, or null when the row is missing, damaged or unreadable. */
    read(key, onRead) {
      host.readRoutingRows(key).then((rows) => {
        const value = rows?.find((row) => row.key === key)?.value ?? null;
        host.runStep(() => onRead(decodeRoutingRow({ network, key, value })));
      });
    },
    /** `onWritten` receives whether the commit succeeded. */
    write(key, content, onWritten) {
      const value = encodeRecord(VERSION, {
        checksum: computeChecksum(network, key, content),
        content,
      });
      host
        .commitRoutingRows([{ key, value }])
        .then((result) => onWritten && host.runStep(() => onWritten(result !== null)));
    },
  };
}

/** Routing data can be fetched again, so a row of another version counts as missing. */
export function decodeRoutingRow({ network, key, value }) {
  if (value === null || value.length > MAX_ROW_LENGTH) return null;
  try {
    const { checksum, content } = decodeRecord(VERSION, value) ?? {};
    const isIntact =
      typeof content === 'string' && checksum === computeChecksum(network, key, content);
    return isIntact ? content : null;
  } catch (error) {
    if (error instanceof WalletError) return null;
    throw error;
  }
}

function computeChecksum(network, key, content) {
  const digest = sha256(utf8ToBytes(`${network}:${key}:${content}`));
  return bytesToHex(digest.subarray(0, CHECKSUM_BYTES));
}
