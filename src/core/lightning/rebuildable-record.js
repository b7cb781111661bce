import { hasErrorCode } from '../errors.js';
import { decodeRecord } from '../storage/records.js';

/**
 * Reads a record that the node, the chain or a backup file can supply again. A corrupt one reads as
 * missing, because it must not keep the node from watching its channels.
 */
export async function readRebuildableRecord(database, key, version) {
  try {
    return decodeRecord(version, await database.get(key));
  } catch (error) {
    if (hasErrorCode(error, 'STORAGE_CORRUPT')) return null;
    throw error;
  }
}
