import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parsePaymentRequest } from '../../src/core/payments/payment-request.js';
import { readConformanceFile } from './files.js';

for (const { url, lnurl } of readConformanceFile('vectors/lud01.json')) {
  test(`LUD-01 decodes to ${url}`, () => {
    assert.equal(parsePaymentRequest(lnurl, 'mainnet').lnurlEndpoint, url);
  });
}
