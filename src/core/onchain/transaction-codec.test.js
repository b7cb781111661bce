import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bytesToHex } from '@noble/hashes/utils.js';
import { Transaction } from 'bitcoinjs-lib';
import fc from 'fast-check';

import { decodeTransaction, encodeTransaction, getTxid } from './transaction-codec.js';

const hexOf = (constraints) => fc.uint8Array(constraints).map(bytesToHex);
const uint32 = fc.integer({ min: 0, max: 2 ** 32 - 1 });
const script = hexOf({ maxLength: 300, size: 'max' });
const plainRecord = (fields) => fc.record(fields, { noNullPrototype: true });

const transactions = plainRecord({
  version: fc.integer({ min: 1, max: 3 }),
  lockTime: uint32,
  inputs: fc.array(
    plainRecord({
      txid: hexOf({ minLength: 32, maxLength: 32 }),
      vout: uint32,
      scriptSig: script,
      sequence: uint32,
      witness: fc.array(script, { maxLength: 2 }),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  outputs: fc.array(plainRecord({ valueSat: fc.integer({ min: 0, max: 7e14 }), script }), {
    minLength: 1,
    maxLength: 3,
  }),
});

const SIMPLE_HEX = encodeTransaction({
  version: 2,
  lockTime: 0,
  inputs: [{ txid: '11'.repeat(32), vout: 0, sequence: 0 }],
  outputs: [{ valueSat: 1000, script: '51' }],
});

test('a transaction survives encoding, with the txid and size that bitcoinjs-lib computes', () => {
  const property = fc.property(transactions, (transaction) => {
    const hex = encodeTransaction(transaction);
    const reference = Transaction.fromHex(hex);

    const sizes = { weight: reference.weight(), vsize: reference.virtualSize() };
    assert.deepEqual(decodeTransaction(hex), { ...transaction, ...sizes });
    assert.equal(getTxid(transaction), reference.getId());
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});

for (const [description, hex] of [
  ['a truncated transaction', SIMPLE_HEX.slice(0, -2)],
  ['trailing bytes', `${SIMPLE_HEX}00`],
  ['a non-canonical input count', `02000000fd0100${SIMPLE_HEX.slice(10)}`],
  ['an input count beyond the data', '02000000feffffff7f'],
  ['an amount above 21 million bitcoin', SIMPLE_HEX.replace('e803000000000000', 'ff'.repeat(8))],
  ['a value that is not text', null],
]) {
  test(`decodeTransaction refuses ${description}`, () => {
    assert.throws(() => decodeTransaction(hex), { code: 'TRANSACTION_MALFORMED' });
  });
}

test('a damaged transaction decodes or is refused with a WalletError', () => {
  const property = fc.property(transactions, fc.nat(), hexOf(), (transaction, position, patch) => {
    const hex = encodeTransaction(transaction);
    const offset = position % hex.length;
    try {
      const decoded = decodeTransaction(hex.slice(0, offset) + patch + hex.slice(offset + 2));
      assert.ok(decoded.outputs.every((output) => Number.isSafeInteger(output.valueSat)));
    } catch (error) {
      assert.equal(error.code, 'TRANSACTION_MALFORMED');
    }
  });
  fc.assert(property, { seed: 4, numRuns: 1000 });
});
