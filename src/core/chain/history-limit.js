import { hasErrorCode, WalletError } from '../errors.js';

// Anyone can pay a script until its history exceeds a server's limit or the client's. That is a
// fault of the one script, so it neither marks the server offline nor ends a sync.

/** The most transactions that one script may have. It bounds a server that never stops paging. */
export const MAX_HISTORY_LENGTH = 50_000;

/** What `getScriptStatuses` returns for a script whose status the server refuses to compute. */
export const UNREADABLE_STATUS = 'unreadable';

// The refusals of ElectrumX, of Blockstream's and mempool's electrs, and of romanz/electrs.
const REFUSAL_PATTERN = /(history|response) too large|too many history|query may take/i;

export const isHistoryRefusal = (serverMessage) => REFUSAL_PATTERN.test(serverMessage);

export function createHistoryTooLargeError() {
  return new WalletError('HISTORY_TOO_LARGE', 'script history exceeds a server or client limit');
}

/** Resolves like `promise`, or with `fallback` if it rejects with HISTORY_TOO_LARGE. */
export async function catchHistoryTooLarge(promise, fallback) {
  try {
    return await promise;
  } catch (error) {
    if (hasErrorCode(error, 'HISTORY_TOO_LARGE')) return fallback;
    throw error;
  }
}
