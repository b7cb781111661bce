import { bytesToHex } from '@noble/hashes/utils.js';
import * as v from 'valibot';

import { WalletError } from '../errors.js';
import { openElectrumRpc } from './electrum-rpc.js';
import { createHistoryTooLargeError, isHistoryRefusal } from './history-limit.js';
import { hashSchema, parseResponse, sanitizeServerMessage } from './responses.js';
import { hashScript } from './transaction-bytes.js';

const PROTOCOL_VERSION = '1.4';
// The name is left empty, so that the server cannot tell which wallet is asking.
const CLIENT_NAME = '';
const BUSY_ERROR_CODES = [-101, -102];

const statusSchema = v.nullable(hashSchema);

export function getElectrumScriptHash(script) {
  return bytesToHex(hashScript(script).reverse());
}

/** The WalletError for an RPC error that the caller has no specific meaning for. */
export function createServerError(method, { code, message }) {
  return new WalletError(
    BUSY_ERROR_CODES.includes(code) ? 'SERVER_RATE_LIMITED' : 'SERVER_FAILED',
    `${method} failed with code ${code}`,
    { serverMessage: sanitizeServerMessage(message) },
  );
}

/** One connection to an Electrum server, with the subscriptions that live as long as it does. */
export function openElectrumSession({ onNotification, onClose, ...rpcOptions }) {
  const statusPromisesByScriptHash = new Map();
  const notifiedStatusesByScriptHash = new Map();
  const rpc = openElectrumRpc({ ...rpcOptions, onNotification: handleNotification, onClose });
  let handshake = null;

  function handleNotification(method, [subject, status]) {
    if (method === 'blockchain.headers.subscribe') onNotification();
    if (method === 'blockchain.scripthash.subscribe' && statusPromisesByScriptHash.has(subject)) {
      notifiedStatusesByScriptHash.set(subject, parseResponse(statusSchema, status));
      onNotification();
    }
  }

  async function negotiateVersion() {
    const { error } = await rpc.call('server.version', [CLIENT_NAME, PROTOCOL_VERSION]);
    if (!error) return;
    const serverError = createServerError('server.version', error);
    rpc.close(serverError);
    throw serverError;
  }

  /** Resolves with `{ result }`, or with `{ error }` when the server refused this one request. */
  async function tryCall(method, params, options) {
    await (handshake ??= negotiateVersion());
    const response = await rpc.call(method, params, options);
    if (BUSY_ERROR_CODES.includes(response.error?.code)) {
      throw createServerError(method, response.error);
    }
    return response;
  }

  async function call(method, params, schema, options) {
    const { result, error } = await tryCall(method, params, options);
    if (error && isHistoryRefusal(error.message)) throw createHistoryTooLargeError();
    if (error) throw createServerError(method, error);
    return parseResponse(schema, result);
  }

  /** Subscribes on the first call. Later calls are answered from notifications, with no request. */
  async function getScriptStatus(scriptHash) {
    if (!statusPromisesByScriptHash.has(scriptHash)) {
      const promise = call('blockchain.scripthash.subscribe', [scriptHash], statusSchema);
      statusPromisesByScriptHash.set(scriptHash, promise);
      promise.catch(() => statusPromisesByScriptHash.delete(scriptHash));
    }
    const initialStatus = await statusPromisesByScriptHash.get(scriptHash);
    return notifiedStatusesByScriptHash.has(scriptHash)
      ? notifiedStatusesByScriptHash.get(scriptHash)
      : initialStatus;
  }

  return { call, tryCall, getScriptStatus, close: rpc.close };
}
