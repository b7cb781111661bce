import { validateBackupData } from '../lightning/backup-data.js';
import {
  assertByteCount,
  deriveBackupKey,
  MAX_FILE_BYTE_COUNT,
  openEnvelope,
  sealEnvelope,
} from './backup-envelope.js';
import { createRecordReader, formatRecords } from './backup-records.js';
import { compressLines, decompressLines } from './compressed-lines.js';

/** Resolves with the bytes of a backup file. backup-records.js describes `contents`. */
export async function encodeBackupFile({ seed, network, contents }) {
  const compressed = await compressLines(formatRecords(contents));
  return sealEnvelope({ backupKey: deriveBackupKey(seed, network), ...compressed });
}

/**
 * Resolves with the validated contents of a backup file. Rejects with BACKUP_FORMAT_UNKNOWN,
 * BACKUP_VERSION_UNSUPPORTED, BACKUP_WALLET_MISMATCH, BACKUP_TOO_LARGE or BACKUP_CORRUPT.
 */
export async function decodeBackupFile({ seed, network, bytes }) {
  const compressed = await openEnvelope({ backupKey: deriveBackupKey(seed, network), bytes });
  const reader = createRecordReader();
  await decompressLines(compressed, reader.readLine);
  const contents = reader.getContents();
  return { ...contents, lightning: validateBackupData(contents.lightning) };
}

/** Lets the user pick a file: `{ name, bytes }`, or null. An oversized file is never read. */
export async function pickBackupFile(files) {
  const file = await files.pickFile();
  if (file === null) return null;
  assertByteCount(file.byteCount, MAX_FILE_BYTE_COUNT);
  return { name: file.name, bytes: await file.readBytes() };
}
