import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodeInvoice } from '../../src/core/payments/bolt11.js';
import { parsePaymentRequest } from '../../src/core/payments/payment-request.js';
import { readConformanceFile } from './files.js';

const vectors = readConformanceFile('vectors/bolt11.json');
// The first vector's description names the node that signs the examples.
const [, SIGNER_NODE_ID] = /@([0-9a-f]{66})/.exec(vectors[0].description);

for (const { description, valid: isValid, invoice } of vectors) {
  if (!isValid) {
    test(`BOLT11 refuses: ${description}`, () => {
      assert.throws(() => decodeInvoice(invoice), { name: 'WalletError' });
      assert.throws(() => parsePaymentRequest(invoice, 'mainnet'), { name: 'WalletError' });
    });
    continue;
  }
  test(`BOLT11 accepts: ${description}`, () => {
    const { encoded, invoicePrefix, payeeNodeId } = decodeInvoice(invoice);
    assert.equal(encoded, invoice.toLowerCase());
    if (!description.includes('high-S')) assert.equal(payeeNodeId, SIGNER_NODE_ID);
    if (invoicePrefix === 'lnbc') {
      assert.equal(parsePaymentRequest(invoice, 'mainnet').invoice.encoded, encoded);
    }
  });
}
