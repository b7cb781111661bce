import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from 'zustand/vanilla';
import { getScriptAddress } from '../onchain/addresses.js';
import { createShopSession } from './shop-session.js';
import { createStorefrontConfig } from './storefront-config.js';

const createAddress = (byte) => getScriptAddress(`0014${byte.repeat(20)}`, 'regtest');
const ADDRESS = createAddress('11');

/** A session whose user is on the gift cards page. */
function createHarness() {
  const storefront = createStorefrontConfig();
  const wallet = { store: createStore(() => ({ activities: [] })) };
  const shop = createShopSession({
    services: { storefront, network: 'regtest', clock: { now: () => 0 } },
    lightning: { store: createStore(() => ({ activities: [] })) },
    onchainWallets: { listWallets: () => [wallet] },
  });
  const getVisit = () => shop.store.getState().visit;

  function submitOrder(address = ADDRESS) {
    const message = { event: 'payment_intent', paymentUri: `bitcoin:${address}?amount=0.001` };
    const data = JSON.stringify(message);
    getVisit().checkout.receiveMessage({ data, senderUrl: storefront.baseUrl });
  }

  function purchase() {
    submitOrder();
    const activity = { layer: 'onchain', direction: 'out', status: 'pending', address: ADDRESS };
    wallet.store.setState({ activities: [activity] });
  }

  shop.enter('giftCards');
  return { shop, firstVisit: getVisit(), getVisit, submitOrder, purchase };
}

test('a visit without an order ends with its screen', () => {
  const { shop, getVisit } = createHarness();
  shop.leave();
  assert.equal(getVisit(), null);
});

test('a visit with an order continues after its screen has closed', () => {
  const { shop, firstVisit, getVisit, submitOrder } = createHarness();
  submitOrder();
  shop.leave();
  shop.enter();
  assert.equal(getVisit(), firstVisit);
});

test('another page replaces an unpaid order without a question', () => {
  const { shop, getVisit, submitOrder } = createHarness();
  submitOrder();
  shop.enter('flights');
  assert.equal(getVisit().page, 'flights');
});

test('another page replaces a purchase only after the confirmation', () => {
  const { shop, firstVisit, getVisit, purchase } = createHarness();
  purchase();
  shop.enter('flights');
  assert.equal(getVisit(), firstVisit);
  shop.replaceVisit();
  assert.equal(getVisit().page, 'flights');
});

test('an earlier purchase needs the confirmation although the current order is unpaid', () => {
  const { shop, firstVisit, getVisit, submitOrder, purchase } = createHarness();
  purchase();
  submitOrder(createAddress('22'));
  shop.enter('flights');
  assert.equal(getVisit(), firstVisit);
});

test('leaving withdraws the requested page', () => {
  const { shop, purchase } = createHarness();
  purchase();
  shop.enter('flights');
  shop.leave();
  assert.equal(shop.store.getState().requestedPage, null);
});
