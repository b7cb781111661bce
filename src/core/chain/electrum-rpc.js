import * as v from 'valibot';

import { WalletError } from '../errors.js';
import {
  createInvalidResponseError,
  MAX_RESPONSE_LENGTH,
  parseJsonResponse,
  parseResponse,
} from './responses.js';

/** Blockstream's electrs refuses a batch of more than 20 requests. */
export const DEFAULT_ELECTRUM_LIMITS = {
  maxBatchLength: 20,
  maxOpenBatchCount: 2,
  timeoutMs: 20_000,
};

// ElectrumX limits the size of a whole batch response, and fails the requests that exceed it.
const BATCH_TOO_LARGE_PATTERN = /response too large/i;

const errorSchema = v.union([
  v.object({ code: v.optional(v.number()), message: v.string() }),
  v.pipe(
    v.string(),
    v.transform((message) => ({ message })),
  ),
]);
const messageSchema = v.object({
  id: v.nullish(v.number()),
  method: v.optional(v.string()),
  params: v.optional(v.array(v.unknown()), []),
  result: v.optional(v.unknown()),
  error: v.nullish(errorSchema),
});

/**
 * Newline-delimited JSON-RPC over one TLS socket. Calls made in the same tick share batches, and
 * nothing is written until the server has shown the certificate with `certificateFingerprint`.
 * `call` resolves with `{ result }` or `{ error }`. Any transport failure ends the connection.
 */
export function openElectrumRpc(options) {
  const { host, port, certificateFingerprint, openTlsSocket, limits } = options;
  const waitingCalls = [];
  const sentCallsById = new Map();
  const openBatches = new Set();
  let nextId = 0;
  let partialLine = '';
  let isTrusted = false;
  let closeError = null;

  const startTimeout = () =>
    setTimeout(() => {
      close(new WalletError('SERVER_TIMEOUT', `no response within timeoutMs ${limits.timeoutMs}`));
    }, limits.timeoutMs);

  const connectTimer = startTimeout();
  const socket = openTlsSocket({
    host,
    port,
    onSecure: handleSecure,
    onData: handleData,
    onClose: (error) => close(error ?? new WalletError('SERVER_UNREACHABLE', 'the socket closed')),
  });

  function handleSecure({ fingerprint }) {
    clearTimeout(connectTimer);
    if (fingerprint !== certificateFingerprint) {
      const message = `certificate fingerprint ${fingerprint} is not the approved one`;
      close(new WalletError('SERVER_CERTIFICATE_UNTRUSTED', message, { fingerprint }));
      return;
    }
    isTrusted = true;
    sendWaitingCalls();
  }

  function takeBatchCalls() {
    const limitedCalls = waitingCalls.slice(0, limits.maxBatchLength);
    const soloIndex = limitedCalls.findIndex(({ isSolo }) => isSolo);
    return waitingCalls.splice(0, soloIndex < 0 ? limitedCalls.length : Math.max(soloIndex, 1));
  }

  function sendWaitingCalls() {
    while (isTrusted && waitingCalls.length > 0 && openBatches.size < limits.maxOpenBatchCount) {
      const calls = takeBatchCalls();
      const batch = { length: calls.length, openCount: calls.length, timer: startTimeout() };
      openBatches.add(batch);
      const requests = calls.map((pendingCall) => {
        const id = nextId++;
        sentCallsById.set(id, { ...pendingCall, batch });
        return { jsonrpc: '2.0', id, method: pendingCall.method, params: pendingCall.params };
      });
      socket.write(`${JSON.stringify(requests.length === 1 ? requests[0] : requests)}\n`);
    }
  }

  function handleMessage({ id, method, params, result, error }) {
    if (method !== undefined) return options.onNotification(method, params);
    if (!sentCallsById.has(id)) throw createInvalidResponseError('response id matches no request');
    const { batch, ...pendingCall } = sentCallsById.get(id);
    sentCallsById.delete(id);
    batch.openCount -= 1;
    if (batch.openCount === 0) {
      clearTimeout(batch.timer);
      openBatches.delete(batch);
    }
    if (error && batch.length > 1 && BATCH_TOO_LARGE_PATTERN.test(error.message)) {
      waitingCalls.push({ ...pendingCall, isSolo: true });
    } else {
      pendingCall.resolve(error ? { error } : { result });
    }
  }

  function handleData(text) {
    if (!isTrusted) return;
    try {
      const lines = text.split('\n');
      lines[0] = partialLine + lines[0];
      if (lines.some((line) => line.length > MAX_RESPONSE_LENGTH)) {
        throw createInvalidResponseError(`response length exceeds ${MAX_RESPONSE_LENGTH}`);
      }
      partialLine = lines.pop();
      const messages = lines.filter((line) => line.trim() !== '').flatMap(parseJsonResponse);
      for (const message of messages) handleMessage(parseResponse(messageSchema, message));
    } catch (error) {
      close(error);
    }
    sendWaitingCalls();
  }

  function call(method, params, { isUrgent = false } = {}) {
    return new Promise((resolve, reject) => {
      if (closeError) throw closeError;
      if (isUrgent) waitingCalls.unshift({ method, params, resolve, reject });
      else waitingCalls.push({ method, params, resolve, reject });
      Promise.resolve().then(sendWaitingCalls);
    });
  }

  function close(error) {
    if (closeError) return;
    closeError = error;
    isTrusted = false;
    clearTimeout(connectTimer);
    for (const { timer } of openBatches) clearTimeout(timer);
    socket.close();
    options.onClose();
    for (const { reject } of [...sentCallsById.values(), ...waitingCalls.splice(0)]) reject(error);
  }

  return { call, close };
}
