import * as v from 'valibot';

import { MAX_AMOUNT_SAT } from '../../constants.js';
import { WalletError } from '../../errors.js';
import { MAX_INVOICE_EXPIRY_SECONDS } from '../limits.js';
import { isNodeId } from '../node-uri.js';

/** The prefix of the rows that the engine loads at its start. */
export const ENGINE_ROW_PREFIX = 'engine:';
export const ROUTING_ROW_PREFIX = 'routing:';
export const TICK_INTERVAL_MS = 10_000;

const MAX_MESSAGE_LENGTH = 64 * 1024 * 1024;
const MAX_INVOICE_LENGTH = 7089;

const createHexSchema = (byteCount) =>
  v.pipe(v.string(), v.regex(/^[0-9a-f]*$/), v.length(byteCount * 2));
const createIntegerSchema = (min, max = Number.MAX_SAFE_INTEGER) =>
  v.pipe(v.number(), v.safeInteger(), v.minValue(min), v.maxValue(max));

const hash = createHexSchema(32);
const header = createHexSchema(80);
const height = createIntegerSchema(0, 499_999_999);
const id = createIntegerSchema(0);
const timeMs = createIntegerSchema(0);
// LDK panics on a public key that is not a point of the curve.
const nodeId = v.pipe(v.string(), v.check(isNodeId));
const transactionHex = v.pipe(v.string(), v.regex(/^[0-9a-f]+$/));
const base64 = v.pipe(
  v.string(),
  v.check((text) => text.length % 4 === 0 && /^[A-Za-z0-9+/]*={0,2}$/.test(text)),
);
const amountMsat = v.nullish(createIntegerSchema(1), null);
const feeRate = v.pipe(v.number(), v.minValue(0.1), v.maxValue(10_000));
const invoice = v.pipe(v.string(), v.maxLength(MAX_INVOICE_LENGTH));
const row = v.object({ key: v.string(), value: v.nullable(v.string()) });
const error = v.object({ code: v.string(), message: v.string(), details: v.any() });
const fault = v.object({
  kind: v.picklist(['peer', 'manager', 'outdatedChannel']),
  id: v.string(),
});
const peer = v.object({
  nodeId,
  host: v.pipe(v.string(), v.nonEmpty(), v.maxLength(255)),
  port: createIntegerSchema(1, 65_535),
});

/** The engine's methods, with the parameters of each. */
const METHOD_PARAMETERS = {
  start: {
    network: v.picklist(['mainnet', 'regtest']),
    keys: v.object({ nodeSeed: hash, paymentKeySeed: hash, anchorReserveKey: hash }),
    rows: v.array(v.object({ key: v.string(), value: v.string() })),
    faults: v.array(fault),
  },
  tick: {},
  resolveStorageRequest: { requestId: id, rows: v.nullable(v.array(row)) },

  openSocket: { socketId: id, nodeId },
  readSocket: { socketId: id, data: base64 },
  closeSocket: { socketId: id },
  approvePeer: { peer },
  removePeer: { nodeId },

  beginChainSync: {
    savingsScript: v.pipe(createHexSchema(22), v.startsWith('0014')),
    feeEstimate: v.nullable(
      v.object({
        fastestSatVb: feeRate,
        halfHourSatVb: feeRate,
        hourSatVb: feeRate,
        economySatVb: feeRate,
        minimumSatVb: feeRate,
      }),
    ),
  },
  applyChainUpdate: {
    tip: v.object({ height, hash, header, timeMs }),
    unconfirmedTxids: v.array(hash),
    confirmations: v.array(
      v.object({ transactionHex, height, blockHash: hash, header, position: height }),
    ),
    reserveTransactions: v.nullable(v.array(transactionHex)),
  },
  finishChainSync: {},
  reportBroadcast: { txid: hash, isConflicted: v.boolean() },
  releaseAnchorReserve: {},

  createInvoice: {
    amountMsat,
    description: v.optional(v.string(), ''),
    expirySeconds: v.optional(createIntegerSchema(1, MAX_INVOICE_EXPIRY_SECONDS)),
  },
  getPaymentHash: { invoice },
  startPayment: { invoice, amountMsat, maxFeeMsat: v.nullish(createIntegerSchema(0), null) },

  checkChannelOpen: { peer, amountSat: createIntegerSchema(0, MAX_AMOUNT_SAT) },
  negotiateChannel: { openId: id, peer, amountSat: createIntegerSchema(0, MAX_AMOUNT_SAT) },
  fundChannel: { openId: id, transactionHex },
  abortChannelOpen: { openId: id },
  closeChannel: {
    channelId: hash,
    isForced: v.optional(v.boolean(), false),
    maxFeeSat: v.nullish(createIntegerSchema(0), null),
  },
  checkCloseRequest: { peer, channelId: v.nullish(hash, null) },
  sendCloseRequest: { nodeId, channelId: hash },
  sendCloseAllRequest: { nodeId },
};

const HOST_MESSAGE = v.object({
  id: v.nullable(id),
  method: v.picklist(Object.keys(METHOD_PARAMETERS)),
  params: v.unknown(),
  nowMs: timeMs,
});

const OUTPUT = v.variant('type', [
  v.object({ type: v.literal('response'), id, result: v.any(), error: v.nullable(error) }),
  v.object({ type: v.literal('socketWrite'), socketId: id, data: v.string() }),
  v.object({ type: v.literal('socketClose'), socketId: id }),
  v.object({ type: v.literal('broadcast'), txid: hash, transactionHex }),
  v.object({ type: v.literal('event'), event: v.any() }),
  v.object({ type: v.literal('routingRead'), requestId: id, prefix: v.string() }),
  v.object({ type: v.literal('routingCommit'), requestId: id, changes: v.array(row) }),
]);

const ENGINE_MESSAGE = v.variant('type', [
  v.object({ type: v.literal('loaded') }),
  v.object({ type: v.literal('fatal'), error, fault: v.nullable(fault) }),
  v.object({
    type: v.literal('batch'),
    changes: v.array(row),
    snapshot: v.nullable(v.looseObject({})),
    outputs: v.array(OUTPUT),
  }),
]);

/** Whether a missing route may still turn up. `routing` is the state in the engine's snapshot. */
export function isRoutingLoading(routing) {
  return routing.status === 'loading' || routing.status === 'syncing';
}

/** Parses a call from the host: { id (null when no response is expected), method, params, nowMs }. */
export function parseHostMessage(text) {
  return parseMessage(HOST_MESSAGE, text);
}

/** Parses a message from the engine: `loaded`, `fatal` or a `batch` of changes and outputs. */
export function parseEngineMessage(text) {
  return parseMessage(ENGINE_MESSAGE, text);
}

/** Returns the validated `params` of `method`. The error names the parameter, never its value. */
export function parseMethodParameters(method, params) {
  const result = v.safeParse(v.object(METHOD_PARAMETERS[method]), params);
  if (result.success) return result.output;
  const name = v.getDotPath(result.issues[0]) ?? 'params';
  throw new WalletError('INVALID_ARGUMENT', `${name} of ${method} is invalid`);
}

function parseMessage(schema, text) {
  const isWithinLimit = typeof text === 'string' && text.length <= MAX_MESSAGE_LENGTH;
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), isWithinLimit ? text : '');
  if (result.success) return result.output;
  throw new WalletError('ENGINE_MESSAGE_INVALID', 'the bridge message is malformed or too long');
}
