import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getRecipientAddress } from '../../dev/fixtures/payment-requests.js';
import { parsePaymentRequest } from '../../src/core/payments/payment-request.js';
import { readConformanceFile } from './files.js';

const ADDRESS = getRecipientAddress('mainnet');

// The destinations of these vectors are invalid on purpose, so each query gets a valid address.
for (const standard of ['bip21', 'bip321']) {
  for (const { uri, description, validSyntax } of readConformanceFile(`vectors/${standard}.json`)) {
    const [scheme] = uri.split(':');
    const [, query = ''] = uri.split('?');
    test(`${standard} ${validSyntax ? 'accepts' : 'refuses'}: ${description}`, () => {
      const parseUri = () => parsePaymentRequest(`${scheme}:${ADDRESS}?${query}`, 'mainnet');
      if (validSyntax) assert.equal(parseUri().address, ADDRESS);
      else assert.throws(parseUri, { name: 'WalletError' });
    });
  }
}
