import { createYielder } from '../../scheduling.js';
import { decodeRecord, encodeRecord } from '../../storage/records.js';

// The engine writes payment rows and the host reads them, so history never crosses the bridge.
const KEY_PREFIX = 'payment:';
const VERSION = 1;

export function encodePaymentRow(payment) {
  return { key: KEY_PREFIX + payment.paymentHash, value: encodeRecord(VERSION, payment) };
}

export async function readPayment(database, paymentHash) {
  return decodeRecord(VERSION, await database.get(KEY_PREFIX + paymentHash));
}

/** Every stored payment, newest first. */
export async function readPayments(database) {
  const yieldIfDue = createYielder();
  const payments = [];
  for (const { value } of await database.list(KEY_PREFIX)) {
    payments.push(decodeRecord(VERSION, value));
    await yieldIfDue();
  }
  return payments.sort((first, second) => second.createdAtMs - first.createdAtMs);
}
