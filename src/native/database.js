import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { openDatabaseAsync } from 'expo-sqlite';

import { WalletError } from '../core/errors.js';
import { createSerialQueue } from '../core/scheduling.js';

// `synchronous` and `fullfsync` make a commit survive power loss, which channel state requires.
const SETUP_SQL = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS records (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
`;
const CLEAR_SQL = 'DELETE FROM records; VACUUM; PRAGMA wal_checkpoint(TRUNCATE);';

// Below SQLite's limit on bound parameters, with two parameters a row.
const MAX_ROWS_PER_STATEMENT = 400;
const HIGHEST_CODE_POINT = '\u{10ffff}';

/** A key-value store with atomic, durable commits, in one SQLite file. */
export function createDatabase(fileName) {
  // One operation at a time, so that no read sees an open transaction.
  const enqueueOperation = createSerialQueue();
  let connection = null;

  function runOperation(operation) {
    return enqueueOperation(async () => {
      try {
        connection ??= await openConnection(fileName);
        return await operation();
      } catch (error) {
        throw new WalletError('STORAGE_FAILED', `${fileName}: ${error.message}`);
      }
    });
  }

  async function readValue(key) {
    const row = await connection.getFirstAsync('SELECT value FROM records WHERE key = ?', [key]);
    return row?.value ?? null;
  }

  function readRange(prefix) {
    return connection.getAllAsync(
      'SELECT key, value FROM records WHERE key >= ? AND key < ? ORDER BY key',
      [prefix, prefix + HIGHEST_CODE_POINT],
    );
  }

  function writeChanges(changes) {
    const lastChanges = [...new Map(changes.map(({ key, value }) => [key, value]))];
    const deletedKeys = lastChanges.filter(([, value]) => value === null).map(([key]) => key);
    const writtenRows = lastChanges.filter(([, value]) => value !== null);
    return connection.withTransactionAsync(async () => {
      for (const keys of splitIntoBatches(deletedKeys)) {
        const placeholders = keys.map(() => '?').join();
        await connection.runAsync(`DELETE FROM records WHERE key IN (${placeholders})`, keys);
      }
      for (const rows of splitIntoBatches(writtenRows)) {
        const placeholders = rows.map(() => '(?, ?)').join();
        await connection.runAsync(`REPLACE INTO records VALUES ${placeholders}`, rows.flat());
      }
    });
  }

  return {
    get: (key) => runOperation(() => readValue(key)),
    list: (prefix) => runOperation(() => readRange(prefix)),
    commit: (changes) => runOperation(() => writeChanges(changes)),
    clear: () => runOperation(() => connection.execAsync(CLEAR_SQL)),
  };
}

// Channel state restored from a phone backup is old, and old state loses the channel's funds.
// On Android the manifest turns backups off.
async function openConnection(fileName) {
  const directory = `${DocumentDirectoryPath}/databases`;
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  const connection = await openDatabaseAsync(fileName, {}, directory);
  await connection.execAsync(SETUP_SQL);
  return connection;
}

function splitIntoBatches(items) {
  const batchCount = Math.ceil(items.length / MAX_ROWS_PER_STATEMENT);
  return Array.from({ length: batchCount }, (_, index) =>
    items.slice(index * MAX_ROWS_PER_STATEMENT, (index + 1) * MAX_ROWS_PER_STATEMENT),
  );
}
