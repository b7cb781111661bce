import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parsePaymentRequest } from '../../src/core/payments/payment-request.js';
import { readConformanceFile } from './files.js';

/** The parts of `actual` that `expected` names. */
function pickFields(actual, expected) {
  if (expected === null || typeof expected !== 'object') return actual;
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [key, pickFields(actual[key], value)]),
  );
}

for (const { name, text, expected } of readConformanceFile('inputs/payment-requests.json')) {
  test(`payment request: ${name}`, () => {
    const parseText = () => parsePaymentRequest(text, 'mainnet');
    if (expected === null) assert.throws(parseText, { name: 'WalletError' });
    else assert.deepEqual(pickFields(parseText(), expected), expected);
  });
}
