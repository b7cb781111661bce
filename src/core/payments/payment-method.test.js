import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createStore } from 'zustand/vanilla';

import { getLightningFeeLimitSat, getMaxLightningAmountSat } from './lightning-amounts.js';
import {
  choosePaymentMethod,
  findEarlierPayment,
  getDraftAmountSat,
  getFirstStep,
  getLightningBlocker,
} from './payment-method.js';

const INVOICE = { amountMsat: 41_250, expiresAtMs: 1000 };

function createDraft(requestFields, draftFields) {
  const request = { address: 'address', invoice: INVOICE, lnurlEndpoint: null, amountSat: null };
  return {
    request: { ...request, ...requestFields },
    walletId: 'hot',
    preferredLayer: null,
    amountSat: null,
    ...draftFields,
  };
}

test('a payable unified request goes over Lightning', () => {
  assert.deepEqual(choosePaymentMethod(createDraft(), null), {
    layer: 'lightning',
    fallbackReason: null,
  });
});

for (const blocker of ['expired', 'balance', 'unavailable']) {
  test(`a unified request falls back to its address for the reason ${blocker}`, () => {
    assert.deepEqual(choosePaymentMethod(createDraft(), blocker), {
      layer: 'onchain',
      fallbackReason: blocker,
    });
  });
}

for (const blocker of ['paid', 'inFlight']) {
  test(`the address is not offered while the invoice is ${blocker}`, () => {
    const draft = createDraft({}, { preferredLayer: 'onchain' });
    assert.equal(choosePaymentMethod(draft, blocker).layer, 'lightning');
  });
}

test('a hardware wallet pays the address of a unified request', () => {
  assert.equal(choosePaymentMethod(createDraft({}, { walletId: 'cold' }), null).layer, 'onchain');
});

test('a paid invoice reads as paid after it has expired', () => {
  const blocker = getLightningBlocker({
    invoice: INVOICE,
    paymentStatus: 'confirmed',
    nowMs: 2000,
  });
  assert.equal(blocker, 'paid');
});

test('each layer pays its own amount', () => {
  const draft = createDraft({ amountSat: 900 });
  assert.deepEqual(
    [getDraftAmountSat(draft, 'lightning'), getDraftAmountSat(draft, 'onchain')],
    [42, 900],
  );
});

test('an invoice without an amount takes that of the URI', () => {
  const draft = createDraft({ amountSat: 900, invoice: { ...INVOICE, amountMsat: null } });
  assert.equal(getDraftAmountSat(draft, 'lightning'), 900);
});

test('an expired invoice without an amount skips the amount step', () => {
  const draft = createDraft({ address: null, invoice: { ...INVOICE, amountMsat: null } });
  assert.deepEqual([getFirstStep(draft, 999), getFirstStep(draft, 1000)], ['amount', 'review']);
});

test('the fee limit is 1% plus 50 sats', () => {
  assert.deepEqual([1, 4200, 1_000_000].map(getLightningFeeLimitSat), [50, 92, 10_050]);
});

test('the Lightning maximum leaves room for its fee limit', () => {
  for (const canSendSat of [51, 999, 179_650]) {
    const amountSat = getMaxLightningAmountSat(canSendSat);
    assert.ok(amountSat > 0 && amountSat + getLightningFeeLimitSat(amountSat) <= canSendSat);
  }
});

const PAYMENT = { direction: 'out', address: 'bc1q', amountSat: 700, status: 'pending' };
const createWallet = (...activities) => ({ store: createStore(() => ({ activities })) });

test('finds an earlier payment that another wallet made', () => {
  assert.equal(findEarlierPayment([createWallet(), createWallet(PAYMENT)], PAYMENT), PAYMENT);
});

test('a failed payment is no earlier payment', () => {
  assert.equal(findEarlierPayment([createWallet({ ...PAYMENT, status: 'failed' })], PAYMENT), null);
});
