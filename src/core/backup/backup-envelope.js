// The encrypted container of a backup file. docs/backup-and-recovery.md specifies the format.
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, createView, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { WalletError } from '../errors.js';
import { createYielder } from '../scheduling.js';

export const FORMAT_VERSION = 1;
export const MAX_CONTENT_BYTE_COUNT = 50_000_000;
/** The content limit plus room for the overhead of content that does not compress. */
export const MAX_FILE_BYTE_COUNT = 51_000_000;

const MAGIC = utf8ToBytes('HOLDFAST');
const KEY_BYTE_COUNT = 32;
const SALT_BYTE_COUNT = 16;
const KEY_CHECK_BYTE_COUNT = 16;
const CHECKSUM_BYTE_COUNT = 4;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
const CHUNK_BYTE_COUNT = 16_384;

const VERSION_OFFSET = 8;
const CONTENT_SIZE_OFFSET = 9;
const SALT_OFFSET = 13;
const KEY_CHECK_OFFSET = 29;
const CHECKSUM_OFFSET = 45;
const HEADER_BYTE_COUNT = 49;

/** The wallet's backup key. The passphrase is part of the seed, so it changes this key. */
export function deriveBackupKey(seed, network) {
  return hkdf(sha256, seed, undefined, utf8ToBytes(`holdfast/backup/${network}`), KEY_BYTE_COUNT);
}

export function createCorruptError(reason) {
  return new WalletError('BACKUP_CORRUPT', reason);
}

export function assertByteCount(byteCount, maxByteCount) {
  if (byteCount > maxByteCount) {
    throw new WalletError('BACKUP_TOO_LARGE', `byteCount ${byteCount} exceeds ${maxByteCount}`);
  }
}

/** Encrypts `payload`, whose uncompressed size is `contentByteCount`, into a file's bytes. */
export async function sealEnvelope({
  backupKey,
  payload,
  contentByteCount,
  version = FORMAT_VERSION,
}) {
  const salt = randomBytes(SALT_BYTE_COUNT);
  const { fileKey, keyCheck } = deriveFileKeys(backupKey, salt);
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  header.set(MAGIC);
  header[VERSION_OFFSET] = version;
  createView(header).setUint32(CONTENT_SIZE_OFFSET, contentByteCount);
  header.set(salt, SALT_OFFSET);
  header.set(keyCheck, KEY_CHECK_OFFSET);
  header.set(getHeaderChecksum(header), CHECKSUM_OFFSET);

  const chunks = await transformChunks(payload, CHUNK_BYTE_COUNT, (chunk, nonce) =>
    chacha20poly1305(fileKey, nonce, header).encrypt(chunk),
  );
  return concatBytes(header, ...chunks);
}

/** Authenticates and decrypts a file. Resolves with `{ chunks, contentByteCount }`. */
export async function openEnvelope({ backupKey, bytes }) {
  assertByteCount(bytes.length, MAX_FILE_BYTE_COUNT);
  const header = readHeader(bytes);
  const salt = header.subarray(SALT_OFFSET, KEY_CHECK_OFFSET);
  const { fileKey, keyCheck } = deriveFileKeys(backupKey, salt);
  if (!equalBytes(keyCheck, header.subarray(KEY_CHECK_OFFSET, CHECKSUM_OFFSET))) {
    throw new WalletError('BACKUP_WALLET_MISMATCH', 'keyCheck is not that of backupKey');
  }
  const contentByteCount = createView(header).getUint32(CONTENT_SIZE_OFFSET);
  assertByteCount(contentByteCount, MAX_CONTENT_BYTE_COUNT);

  const body = bytes.subarray(HEADER_BYTE_COUNT);
  const chunks = await transformChunks(body, CHUNK_BYTE_COUNT + TAG_BYTE_COUNT, (chunk, nonce) => {
    try {
      return chacha20poly1305(fileKey, nonce, header).decrypt(chunk);
    } catch {
      throw createCorruptError('a chunk fails authentication');
    }
  });
  return { chunks, contentByteCount };
}

/** The checksum tells a damaged header from another wallet's or a newer version's. */
function readHeader(bytes) {
  if (!equalBytes(bytes.subarray(0, MAGIC.length), MAGIC)) {
    throw new WalletError('BACKUP_FORMAT_UNKNOWN', 'bytes do not start with the magic value');
  }
  const header = bytes.subarray(0, HEADER_BYTE_COUNT);
  if (!equalBytes(header.subarray(CHECKSUM_OFFSET), getHeaderChecksum(header))) {
    throw createCorruptError('header checksum does not match');
  }
  if (header[VERSION_OFFSET] !== FORMAT_VERSION) {
    throw new WalletError(
      'BACKUP_VERSION_UNSUPPORTED',
      `version ${header[VERSION_OFFSET]} is not the supported version ${FORMAT_VERSION}`,
    );
  }
  return header;
}

function getHeaderChecksum(header) {
  return sha256(header.subarray(0, CHECKSUM_OFFSET)).subarray(0, CHECKSUM_BYTE_COUNT);
}

/** Both values depend on the salt, so two files of one wallet cannot be linked without the key. */
function deriveFileKeys(backupKey, salt) {
  return {
    fileKey: hkdf(sha256, backupKey, salt, utf8ToBytes('file key'), KEY_BYTE_COUNT),
    keyCheck: hkdf(sha256, backupKey, salt, utf8ToBytes('key check'), KEY_CHECK_BYTE_COUNT),
  };
}

/** Each nonce holds the chunk's index and a last-chunk flag, so reordering and truncation fail. */
async function transformChunks(bytes, chunkByteCount, transformChunk) {
  const yieldIfDue = createYielder();
  const chunkCount = Math.max(1, Math.ceil(bytes.length / chunkByteCount));
  const chunks = [];
  for (let index = 0; index < chunkCount; index += 1) {
    const nonce = new Uint8Array(NONCE_BYTE_COUNT);
    createView(nonce).setUint32(NONCE_BYTE_COUNT - 5, index);
    nonce[NONCE_BYTE_COUNT - 1] = index === chunkCount - 1 ? 1 : 0;
    const offset = index * chunkByteCount;
    chunks.push(transformChunk(bytes.subarray(offset, offset + chunkByteCount), nonce));
    await yieldIfDue();
  }
  return chunks;
}
