import { WalletError } from '../errors.js';
import { sanitizeServerMessage } from './responses.js';

// Every server wraps Bitcoin Core's reject reason differently, so the reason is searched for.
const ALREADY_KNOWN_PATTERN =
  /already in block ?chain|already in utxo set|txn-already-(known|in-mempool)|txn-same-nonwitness/i;
const REASON_PATTERNS = [
  ['feeTooLow', /fee not met|insufficient fee|mempool full/i],
  ['inputsSpent', /missingorspent|missing.inputs|mempool-conflict|spends-conflicting-tx/i],
  ['notFinal', /non-(BIP68-)?final/i],
  ['dust', /\bdust\b/i],
  ['chainTooLong', /too-long-mempool-chain|too-large-cluster/i],
];

/** Whether a refusal only says that the node already has the transaction. */
export function isAlreadyKnownMessage(serverMessage) {
  return ALREADY_KNOWN_PATTERN.test(serverMessage);
}

export function createBroadcastRejectedError(text) {
  const [reason] = REASON_PATTERNS.find(([, pattern]) => pattern.test(text)) ?? ['other'];
  const serverMessage = sanitizeServerMessage(text);
  return new WalletError('BROADCAST_REJECTED', `broadcast rejected: ${serverMessage}`, {
    reason,
    serverMessage,
  });
}
