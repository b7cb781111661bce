import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { getRecipientAddress, signInvoice } from '../../../dev/fixtures/payment-requests.js';
import { MAX_AMOUNT_SAT } from '../constants.js';
import { getScriptAddress } from '../onchain/addresses.js';
import { parsePaymentRequest } from './payment-request.js';
import { buildPaymentUri, buildQrPayload } from './payment-uri.js';
import { sanitizeNote } from './untrusted-text.js';

const address = getRecipientAddress('mainnet');
const invoice = signInvoice();

test('builds a unified request', () => {
  assert.equal(
    buildPaymentUri({ address, amountSat: 7, note: 'Tea & cake', invoice }),
    `bitcoin:${address}?amount=0.00000007&message=Tea%20%26%20cake&lightning=${invoice}`,
  );
});

test('an address alone has no query', () => {
  assert.equal(buildPaymentUri({ address, amountSat: 0, note: '' }), `bitcoin:${address}`);
});

test('an invoice alone is a lightning URI', () => {
  assert.equal(buildPaymentUri({ invoice }), `lightning:${invoice}`);
});

test('a QR payload keeps the case of a legacy address', () => {
  const legacyAddress = getScriptAddress(`76a914${'ab'.repeat(20)}88ac`, 'mainnet');
  assert.equal(buildQrPayload({ address: legacyAddress }), `bitcoin:${legacyAddress}`);
});

test('a QR payload parses to the same request as the URI', () => {
  const request = { address, amountSat: 21_000, note: 'Tea', invoice };
  assert.deepEqual(
    parsePaymentRequest(buildQrPayload(request), 'mainnet'),
    parsePaymentRequest(buildPaymentUri(request), 'mainnet'),
  );
});

test('a note that ends in half an emoji still builds', () => {
  assert.match(buildPaymentUri({ address, note: 'Tea\ud83c' }), /message=Tea%EF%BF%BD$/);
});

test('fuzz: the amount and the note survive a round trip', () => {
  const amountArbitrary = fc.integer({ min: 1, max: MAX_AMOUNT_SAT });
  fc.assert(
    fc.property(amountArbitrary, fc.string({ unit: 'grapheme' }), (amountSat, note) => {
      const request = parsePaymentRequest(buildPaymentUri({ address, amountSat, note }), 'mainnet');
      assert.deepEqual([request.amountSat, request.note], [amountSat, sanitizeNote(note)]);
    }),
    { seed: 321, numRuns: 1000 },
  );
});
