import * as v from 'valibot';

import { MAX_AMOUNT_SAT } from '../constants.js';
import { WalletError } from '../errors.js';
import { encodeRecord } from '../storage/records.js';
import { MAX_DESCRIPTION_BYTES } from './limits.js';
import { createPaymentRecord } from './payment-history.js';
import { readRebuildableRecord } from './rebuildable-record.js';
import { createChannelLocator } from './recovery/recovery-state.js';

const FORMAT_VERSION = 1;
const IMPORTED_PAYMENTS_KEY = 'spending/imported-payments';

const MAX_PAYMENT_COUNT = 100_000;
const MAX_RECORD_COUNT = 1000;
const MAX_DATE_MS = 253_402_300_799_999;

const createIntegerSchema = (min, max) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const createPatternSchema = (pattern) => v.pipe(v.string(), v.regex(pattern));
const createListSchema = (schema, maxLength) => v.pipe(v.array(schema), v.maxLength(maxLength));

const hashSchema = createPatternSchema(/^[0-9a-f]{64}$/);
const hostSchema = createPatternSchema(/^[0-9a-z.:-]{1,253}$/);
const peerEntries = {
  nodeId: createPatternSchema(/^0[23][0-9a-f]{64}$/),
  port: createIntegerSchema(0, 65_535),
};

const backupSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  channels: createListSchema(
    v.object({
      fundingTxid: hashSchema,
      fundingVout: createIntegerSchema(0, 65_535),
      fundingScript: createPatternSchema(/^0020[0-9a-f]{64}$/),
      capacitySat: v.nullable(createIntegerSchema(0, MAX_AMOUNT_SAT)),
      peer: v.nullable(v.object({ ...peerEntries, host: v.nullable(hostSchema) })),
    }),
    MAX_RECORD_COUNT,
  ),
  peers: createListSchema(v.object({ ...peerEntries, host: hostSchema }), MAX_RECORD_COUNT),
  payments: createListSchema(
    v.object({
      paymentHash: hashSchema,
      direction: v.picklist(['in', 'out']),
      status: v.literal('succeeded'),
      amountMsat: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
      feeMsat: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
      description: v.pipe(v.string(), v.maxLength(MAX_DESCRIPTION_BYTES)),
      createdAtMs: createIntegerSchema(0, MAX_DATE_MS),
    }),
    MAX_PAYMENT_COUNT,
  ),
});

/**
 * Spending's part of the backup file: where each channel is and how to reach its peer, and the
 * settled payments. It holds no key, preimage, balance or channel state. The order is fixed, so
 * equal contents give equal data.
 */
export function buildBackupData({ channels, peers, activities }) {
  const peersById = new Map(
    peers.map(({ nodeId, host, port }) => [nodeId, { nodeId, host, port }]),
  );
  return {
    version: FORMAT_VERSION,
    channels: sortBy(channels.map(createChannelLocator), 'fundingTxid'),
    peers: sortBy([...peersById.values()], 'nodeId'),
    payments: activities.filter(({ status }) => status === 'confirmed').map(createPaymentRecord),
  };
}

/** Returns `data` without unknown fields, or throws LIGHTNING_BACKUP_INVALID. */
export function validateBackupData(data) {
  const result = v.safeParse(backupSchema, data, { abortEarly: true });
  if (!result.success) {
    const path = v.getDotPath(result.issues[0]) ?? 'the root';
    throw new WalletError('LIGHTNING_BACKUP_INVALID', `backup data is invalid at ${path}`);
  }
  return result.output;
}

export async function readImportedPayments(database) {
  return (await readRebuildableRecord(database, IMPORTED_PAYMENTS_KEY, FORMAT_VERSION)) ?? [];
}

export async function addImportedPayments(database, payments) {
  const allPayments = [...payments, ...(await readImportedPayments(database))];
  const paymentsByHash = new Map(allPayments.map((payment) => [payment.paymentHash, payment]));
  const value = encodeRecord(FORMAT_VERSION, [...paymentsByHash.values()]);
  await database.commit([{ key: IMPORTED_PAYMENTS_KEY, value }]);
}

function sortBy(records, key) {
  return records.sort((first, second) => (first[key] < second[key] ? -1 : 1));
}
