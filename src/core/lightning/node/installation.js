import { WalletError } from '../../errors.js';
import { decodeRecord, encodeRecord } from '../../storage/records.js';
import { ENGINE_ROW_PREFIX } from './protocol.js';

const KEY = 'installation';
const VERSION = 1;

/**
 * Reads the engine's rows, but only those that this installation wrote with these keys. A copy
 * from another phone or from a backup can hold a revoked commitment, and using it loses the channel.
 */
export async function readEngineRows({ database, owner }) {
  const [ownerText, rows] = await runStorageTask(() =>
    Promise.all([database.get(KEY), database.list(ENGINE_ROW_PREFIX)]),
  );
  const storedOwner = decodeRecord(VERSION, ownerText);
  const isOwner = Object.keys(owner).every((name) => storedOwner?.[name] === owner[name]);
  if (isOwner) return rows;
  if (rows.length > 0) {
    throw new WalletError('INSTALLATION_MISMATCH', 'the channel state has another installationId');
  }
  await runStorageTask(() => database.commit([{ key: KEY, value: encodeRecord(VERSION, owner) }]));
  return rows;
}

async function runStorageTask(task) {
  try {
    return await task();
  } catch {
    throw new WalletError('ENGINE_STORAGE_FAILED', 'the Lightning database is not usable');
  }
}
