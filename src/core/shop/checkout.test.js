import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createSignedInvoice } from '../../../dev/fakes/lightning/invoices.js';
import { getScriptAddress } from '../onchain/addresses.js';
import { createCheckout, getOrderStatus } from './checkout.js';
import { createStorefrontConfig } from './storefront-config.js';
import { MAX_MESSAGE_LENGTH } from './storefront-message.js';

const ORIGIN = 'https://embed.bitrefill.com';
const NOW_MS = 1_800_000_000_000;
const ADDRESS = getScriptAddress(`0014${'11'.repeat(20)}`, 'regtest');
const EMPTY_STATE = { order: null, error: null };

function createInvoice(options) {
  const privateKey = new Uint8Array(32).fill(7);
  return createSignedInvoice({
    privateKey,
    amountMsat: 5_000_000,
    createdAtMs: NOW_MS,
    ...options,
  });
}
const invoice = createInvoice();
const INTENT = {
  event: 'payment_intent',
  invoiceId: 'order-1',
  paymentUri: `bitcoin:${ADDRESS}?amount=0.00005&lightning=${invoice.encoded}`,
};

function createHarness() {
  const checkout = createCheckout({ storefront: createStorefrontConfig(), network: 'regtest' });
  const { getState } = checkout.store;
  return {
    checkout,
    getState,
    postMessage: (message, senderUrl = ORIGIN) =>
      checkout.receiveMessage({ data: JSON.stringify(message), senderUrl }),
    getStatus: (activities = [], nowMs = NOW_MS) =>
      getOrderStatus(getState().order, { activities, nowMs }),
  };
}

test('takes the amount from the invoice, not from the message', () => {
  const order = createHarness().postMessage({ ...INTENT, paymentAmount: 1 });
  assert.equal(order.amountSat, 5000);
});

test('reads a bare invoice from paymentAddress', () => {
  const order = createHarness().postMessage({
    event: 'payment_intent',
    paymentAddress: invoice.encoded,
  });
  assert.equal(order.paymentHash, invoice.paymentHash);
});

test('hears a frame of the origin that reports its whole URL', () => {
  assert.notEqual(createHarness().postMessage(INTENT, `${ORIGIN}/checkout?step=2`), null);
});

for (const senderUrl of [
  'https://www.bitrefill.com',
  'https://embed.bitrefill.com.other.example',
  'https://embed.bitrefill.com@other.example',
  'https://embed.bitrefill.com:8443',
  'https://other.example/https://embed.bitrefill.com',
  'http://embed.bitrefill.com',
  'about:blank',
  null,
]) {
  test(`ignores a message from ${senderUrl}`, () => {
    const { postMessage, getState } = createHarness();
    assert.equal(postMessage(INTENT, senderUrl), null);
    assert.deepEqual(getState(), EMPTY_STATE);
  });
}

test('ignores an oversized message', () => {
  assert.equal(
    createHarness().postMessage({ ...INTENT, padding: 'x'.repeat(MAX_MESSAGE_LENGTH) }),
    null,
  );
});

test('ignores the same invoice in another spelling', () => {
  const { postMessage } = createHarness();
  postMessage(INTENT);
  const paymentUri = `LIGHTNING:${invoice.encoded.toUpperCase()}`;
  assert.equal(postMessage({ ...INTENT, invoiceId: 'order-2', paymentUri }), null);
});

test('a second invoice is a new order', () => {
  const { postMessage } = createHarness();
  postMessage(INTENT);
  const { encoded, paymentHash } = createInvoice();
  assert.equal(postMessage({ ...INTENT, paymentUri: encoded }).paymentHash, paymentHash);
});

test('returning to an earlier order makes it current without opening it', () => {
  const { postMessage, getState } = createHarness();
  postMessage(INTENT);
  postMessage({ ...INTENT, paymentUri: createInvoice().encoded });
  assert.equal(postMessage(INTENT), null);
  assert.equal(getState().order.paymentHash, invoice.paymentHash);
});

for (const [description, paymentUri] of [
  ['no amount', createInvoice({ amountMsat: null }).encoded],
  ['an invoice of another network', createInvoice({ network: 'mainnet' }).encoded],
  ['a Lightning address', 'shop@pay.example'],
  ['another currency', 'ethereum:0x0000000000000000000000000000000000000000'],
]) {
  test(`reports an order with ${description}`, () => {
    const { postMessage, getState } = createHarness();
    assert.equal(postMessage({ ...INTENT, paymentUri }), null);
    assert.equal(getState().error.code, 'SHOP_ORDER_INVALID');
  });
}

test('arbitrary data never throws and never opens an order', () => {
  const events = fc.constantFrom('payment_intent', 'invoice_update', 'invoice_complete');
  const messages = fc.record({
    event: events,
    invoiceId: fc.string(),
    paymentUri: fc.jsonValue(),
    status: fc.string(),
  });
  fc.assert(
    fc.property(fc.oneof(fc.anything(), fc.json(), messages.map(JSON.stringify)), (data) => {
      assert.equal(createHarness().checkout.receiveMessage({ data, senderUrl: ORIGIN }), null);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

const LIGHTNING_PAYMENT = { layer: 'lightning', direction: 'out', txidOrHash: invoice.paymentHash };
const ONCHAIN_PAYMENT = { layer: 'onchain', direction: 'out', address: ADDRESS };

for (const [description, activity, expected] of [
  ['a settled Lightning payment', { ...LIGHTNING_PAYMENT, status: 'confirmed' }, 'paid'],
  ['a Lightning payment in flight', { ...LIGHTNING_PAYMENT, status: 'pending' }, 'sending'],
  ['a failed Lightning payment', { ...LIGHTNING_PAYMENT, status: 'failed' }, 'unpaid'],
  ['an unconfirmed transaction', { ...ONCHAIN_PAYMENT, status: 'pending' }, 'sending'],
  [
    'a payment to someone else',
    { ...ONCHAIN_PAYMENT, address: null, status: 'confirmed' },
    'unpaid',
  ],
]) {
  test(`an order with ${description} is ${expected}`, () => {
    const { postMessage, getStatus } = createHarness();
    postMessage(INTENT);
    assert.equal(getStatus([activity]), expected);
  });
}

test('an order expires with its invoice', () => {
  const { postMessage, getStatus } = createHarness();
  postMessage(INTENT);
  assert.equal(getStatus([], invoice.expiresAtMs), 'expired');
});

test("follows the storefront's update of the order", () => {
  const { postMessage, getStatus } = createHarness();
  postMessage(INTENT);
  postMessage({ event: 'invoice_update', invoiceId: 'order-1', status: 'payment_detected' });
  assert.equal(getStatus(), 'paid');
});

test('ignores an update of another order', () => {
  const { postMessage, getStatus } = createHarness();
  postMessage(INTENT);
  postMessage({ event: 'invoice_complete', invoiceId: 'order-2' });
  assert.equal(getStatus(), 'unpaid');
});
