import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTestNetwork } from '../../dev/lightning/test-network.js';
import { MAX_RECENT_PAYMENT_COUNT } from './payment-history-limit.js';

test('after a burst of payments', async (testContext) => {
  const { wallet, peer, openChannel, waitUntilIdle } = await createTestNetwork(testContext);
  await openChannel();
  const invoices = [];
  const managerLengths = [];
  while (invoices.length < MAX_RECENT_PAYMENT_COUNT + 10) {
    invoices.push(peer.createInvoice({ amountMsat: 1000 }).invoice);
    await wallet.pay({ invoice: invoices.at(-1) });
    await waitUntilIdle();
    managerLengths.push(wallet.database.rows.get('engine:manager:current').length);
  }

  await testContext.test('the stored manager has stopped growing', () => {
    assert.ok(managerLengths.at(-1) <= managerLengths[MAX_RECENT_PAYMENT_COUNT]);
  });

  await testContext.test('an invoice that LDK has forgotten is still not paid twice', async () => {
    await assert.rejects(wallet.node.pay({ invoice: invoices[0] }), {
      code: 'INVOICE_ALREADY_PAID',
    });
  });
});
