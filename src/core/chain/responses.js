import * as v from 'valibot';

import { hasErrorCode, WalletError } from '../errors.js';
import { getTransactionId } from './transaction-bytes.js';

/** A page of Esplora history is the largest legitimate response: up to 75 transactions as JSON. */
export const MAX_RESPONSE_LENGTH = 16_000_000;

const MAX_SERVER_MESSAGE_LENGTH = 200;
const MAX_MERKLE_DEPTH = 20;

export const uint32Schema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(0xffffffff));
export const hexSchema = v.pipe(
  v.string(),
  v.check((text) => text.length % 2 === 0 && !/[^0-9a-f]/.test(text), 'not lower-case hex'),
);
export const hashSchema = v.pipe(hexSchema, v.length(64));
export const headerSchema = v.pipe(hexSchema, v.length(160));
export const merkleProofSchema = v.pipe(
  v.object({
    block_height: uint32Schema,
    pos: uint32Schema,
    merkle: v.pipe(v.array(hashSchema), v.maxLength(MAX_MERKLE_DEPTH)),
  }),
  v.transform(({ block_height, pos, merkle }) => ({
    height: block_height,
    position: pos,
    siblings: merkle,
  })),
);

export function createInvalidResponseError(message, details) {
  return new WalletError('SERVER_RESPONSE_INVALID', message, details);
}

/** Returns `value` as `schema` reads it. The error names the field and never quotes the server. */
export function parseResponse(schema, value) {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw createInvalidResponseError(
    `response field "${v.getDotPath(issue) ?? ''}" fails the ${issue.type} check`,
  );
}

export function parseJsonResponse(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw createInvalidResponseError(`response of ${text.length} characters is not JSON`);
  }
}

/** Returns `hex` if it is the transaction `txid`. This is what makes its amounts trustworthy. */
export function verifyTransactionHex(txid, hex) {
  try {
    if (getTransactionId(hex) === txid) return hex;
  } catch (error) {
    if (!hasErrorCode(error, 'TRANSACTION_MALFORMED')) throw error;
  }
  throw createInvalidResponseError('transaction bytes do not hash to the requested txid');
}

/** Reduces text from a server to one short line of printable ASCII. */
export function sanitizeServerMessage(text) {
  return text
    .replace(/[^\x20-\x7e]+/g, ' ')
    .trim()
    .slice(0, MAX_SERVER_MESSAGE_LENGTH);
}

export function createTransactionNotFoundError(txid) {
  return new WalletError('TRANSACTION_NOT_FOUND', 'the server does not have details.txid', {
    txid,
  });
}

export function createBlockNotFoundError(height) {
  return new WalletError('BLOCK_NOT_FOUND', `the server has no block at height ${height}`);
}

/** The height of a history entry, with an unconfirmed one above every block. */
export const getSortHeight = (entry) => entry.height ?? Number.MAX_SAFE_INTEGER;

/** Orders history entries oldest first, with the unconfirmed ones last. */
export function sortHistory(entries) {
  return [...entries].sort((first, second) => getSortHeight(first) - getSortHeight(second));
}
