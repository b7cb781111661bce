import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';

import { createCheckout } from '../../src/core/shop/checkout.js';
import { buildStorefrontUrl } from '../../src/core/shop/storefront-config.js';
import { createSignedInvoice } from '../fakes/lightning/invoices.js';
import { createDevStorefrontConfig } from './config.js';
import { createStorefrontHandler } from './http-handler.js';
import { createOrderClient } from './order-client.js';
import { createOrderService } from './order-service.js';

async function startStorefront(context) {
  const privateKey = new Uint8Array(32).fill(7);
  const orders = createOrderService({
    createInvoice: (request) =>
      createSignedInvoice({ ...request, privateKey, createdAtMs: 0 }).encoded,
  });
  const server = http.createServer(createStorefrontHandler({ orders }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

test('serves the products of the page that the app asks for', async (context) => {
  const storefront = createDevStorefrontConfig(await startStorefront(context));
  const response = await fetch(buildStorefrontUrl(storefront, { page: 'flights' }));
  assert.match(await response.text(), /Paper Plane Airways/);
});

test('issues an order that the checkout accepts', async (context) => {
  const origin = await startStorefront(context);
  const checkout = createCheckout({
    storefront: createDevStorefrontConfig(origin),
    network: 'regtest',
  });
  const data = JSON.stringify(await createOrderClient(origin).createOrder('coffee'));
  assert.equal(checkout.receiveMessage({ data, senderUrl: origin }).amountSat, 5000);
});

test('refuses an unknown product', async (context) => {
  const orders = createOrderClient(await startStorefront(context));
  await assert.rejects(orders.createOrder('yacht'), /unknown product/);
});
