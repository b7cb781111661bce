import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import {
  encodeField,
  encodeInteger,
  INVOICE_TIMESTAMP_SECONDS,
  PAYEE_NODE_ID,
  signInvoice,
} from '../../../dev/fixtures/payment-requests.js';
import { decodeInvoice, MAX_INVOICE_LENGTH } from './bolt11.js';

const FUZZ_OPTIONS = { seed: 11, numRuns: 200 };
const OTHER_NODE_ID = '0279be667ef9dcbbac55a06295ce870b07029bfcdb2dce28d959f2815b16f81798';
const CREATED_AT_MS = INVOICE_TIMESTAMP_SECONDS * 1000;

test('decodes the fields and recovers the payee', () => {
  const encoded = signInvoice({ fields: { x: encodeInteger(60, 2) } });
  assert.deepEqual(decodeInvoice(encoded.toUpperCase()), {
    encoded,
    invoicePrefix: 'lnbc',
    amountMsat: 21_000_000,
    description: 'Coffee',
    descriptionHash: null,
    paymentHash: '01'.repeat(32),
    paymentSecret: '02'.repeat(32),
    payeeNodeId: PAYEE_NODE_ID,
    createdAtMs: CREATED_AT_MS,
    expiresAtMs: CREATED_AT_MS + 60_000,
    routeHints: [],
  });
});

test('an invoice without an expiry lasts one hour', () => {
  assert.equal(decodeInvoice(signInvoice()).expiresAtMs, CREATED_AT_MS + 3_600_000);
});

test('an expiry beyond the number range stays a safe integer', () => {
  const { expiresAtMs } = decodeInvoice(signInvoice({ fields: { x: new Array(300).fill(31) } }));
  assert.equal(expiresAtMs, Number.MAX_SAFE_INTEGER);
});

test('an expiry padded with many zero words keeps its value', () => {
  const fields = { x: encodeInteger(60, 300) };
  assert.equal(decodeInvoice(signInvoice({ fields })).expiresAtMs, CREATED_AT_MS + 60_000);
});

test('a regtest invoice has its own prefix, with or without an amount', () => {
  for (const prefix of ['lnbcrt', 'lnbcrt5u']) {
    assert.equal(decodeInvoice(signInvoice({ prefix })).invoicePrefix, 'lnbcrt');
  }
});

test('accepts a stated payee that signed the invoice', () => {
  const encoded = signInvoice({ fields: { n: hexToBytes(PAYEE_NODE_ID) } });
  assert.equal(decodeInvoice(encoded).payeeNodeId, PAYEE_NODE_ID);
});

for (const [name, options] of Object.entries({
  'a stated payee that did not sign': { fields: { n: hexToBytes(OTHER_NODE_ID) } },
  'a stated payee that is no curve point': { fields: { n: new Uint8Array(33).fill(7) } },
  'an amount of zero': { prefix: 'lnbc0u' },
  'an amount beyond the safe integers': { prefix: 'lnbc100000' },
  'a short payment hash': { fields: { p: new Uint8Array(31) } },
  'no description': { fields: { d: null } },
  'a description and a description hash': { fields: { h: new Uint8Array(32) } },
  'two expiries': { fields: { x: [1] }, extraWords: encodeField('x', [2]) },
  'a truncated route hint': { fields: { r: new Uint8Array(50) } },
  'a field that runs into the signature': { extraWords: [31, 0, 9, 1] },
})) {
  test(`refuses ${name}`, () => {
    assert.throws(() => decodeInvoice(signInvoice(options)), { code: 'INVOICE_INVALID' });
  });
}

test('refuses an unknown required feature', () => {
  const encoded = signInvoice({ fields: { 9: encodeInteger(2 ** 30, 7) } });
  assert.throws(() => decodeInvoice(encoded), { code: 'INVOICE_FEATURE_UNSUPPORTED' });
});

test('ignores an unknown optional feature', () => {
  const encoded = signInvoice({ fields: { 9: encodeInteger(2 ** 31, 7) } });
  assert.equal(decodeInvoice(encoded).amountMsat, 21_000_000);
});

test('refuses oversized text before decoding it', () => {
  assert.throws(() => decodeInvoice('q'.repeat(MAX_INVOICE_LENGTH + 1)), {
    code: 'REQUEST_TOO_LARGE',
  });
});

test('fuzz: signed arbitrary fields decode to the signer or throw a WalletError', () => {
  const wordsArbitrary = fc.array(fc.integer({ min: 0, max: 31 }), { maxLength: 90 });
  const fieldArbitrary = fc.tuple(fc.constantFrom(...'psdhnxcrf9mq'), wordsArbitrary);
  fc.assert(
    fc.property(fc.array(fieldArbitrary, { maxLength: 2 }), fc.boolean(), (fields, isCut) => {
      const extraWords = fields.flatMap(([letter, words]) => encodeField(letter, words));
      const encoded = signInvoice({ extraWords: isCut ? extraWords.slice(0, -1) : extraWords });
      try {
        const { payeeNodeId, expiresAtMs } = decodeInvoice(encoded);
        return payeeNodeId === PAYEE_NODE_ID && Number.isSafeInteger(expiresAtMs);
      } catch (error) {
        return error.name === 'WalletError';
      }
    }),
    FUZZ_OPTIONS,
  );
});
