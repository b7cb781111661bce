import assert from 'node:assert/strict';
import test from 'node:test';

import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { loadLdk } from '../../dev/lightning/load-ldk.js';
import { createReceiving } from './receiving.js';
import { createSending } from './sending.js';
import { createStorage } from './storage.js';

// These faults of LDK cannot be provoked through an honest peer, so the tests raise LDK's own
// event and balance objects against a manager and a monitor that are stubs.

await loadLdk();

const PREIMAGE = new Uint8Array(32).fill(7);
const HASH = sha256(PREIMAGE);

function createDependencies({ tableName, row, balances }) {
  const rowStorage = createStorage([]);
  rowStorage.openTable(tableName).set(bytesToHex(HASH), row);
  const calls = [];
  const listMonitors = () => [{ get_claimable_balances: () => balances }];
  return {
    calls,
    storage: createStorage(rowStorage.takeChanges()),
    getNowMs: () => 0,
    savePayment: (type) => calls.push(type),
    monitors: { list: listMonitors, listOthers: listMonitors },
    manager: {
      list_channels: () => [],
      list_usable_channels: () => [],
      list_recent_payments: () => [],
      claim_funds: () => calls.push('claim'),
      fail_htlc_backwards: () => calls.push('fail'),
    },
  };
}

function createPendingSend() {
  const balances = [ldk.Balance.constructor_maybe_timeout_claimable_htlc(5000n, 900, HASH, true)];
  const row = {
    payment: { paymentHash: bytesToHex(HASH) },
    expiresAtMs: 1,
    failureCode: null,
    preimage: null,
  };
  const dependencies = createDependencies({ tableName: 'attempt', row, balances });
  return { sending: createSending(dependencies), calls: dependencies.calls, balances };
}

function createFailedEvent() {
  const hash = ldk.Option_ThirtyTwoBytesZ.constructor_some(HASH);
  return ldk.Event.constructor_payment_failed(
    HASH,
    hash,
    ldk.Option_PaymentFailureReasonZ.constructor_none(),
  );
}

function createClaimableEvent() {
  const noId = ldk.Option_ThirtyTwoBytesZ.constructor_none();
  const preimage = ldk.Option_ThirtyTwoBytesZ.constructor_some(PREIMAGE);
  return ldk.Event.constructor_payment_claimable(
    hexToBytes('0279be667ef9dcbbac55a06295ce870b07029bfcdb2dce28d959f2815b16f81798'),
    HASH,
    ldk.RecipientOnionFields.constructor_spontaneous_empty(),
    5_000_000n,
    0n,
    ldk.PaymentPurpose.constructor_bolt11_invoice_payment(preimage, HASH),
    ldk.ChannelId.constructor_new_zero(),
    ldk.Option_U128Z.constructor_none(),
    ldk.Option_u32Z.constructor_none(),
    noId,
  );
}

function receivePayment(balances, eventCount = 1) {
  const row = { expiresAtMs: 1, isClaimed: false };
  const dependencies = createDependencies({ tableName: 'invoice', row, balances });
  const receiving = createReceiving(dependencies);
  for (let index = 0; index < eventCount; index++) receiving.handleEvent(createClaimableEvent());
  return dependencies.calls;
}

test('a failure is not final while a balance lists the hash (LDK #4854)', () => {
  const { sending, calls, balances } = createPendingSend();

  sending.handleEvent(createFailedEvent());
  sending.finalizeAttempts();
  assert.deepEqual(calls, []);
  balances.pop();
  sending.finalizeAttempts();

  assert.deepEqual(calls, ['paymentFailed']);
});

test('a preimage on the chain turns a reported failure into a success (LDK #4854)', () => {
  const { sending, calls, balances } = createPendingSend();
  sending.handleEvent(createFailedEvent());

  sending.observeTransaction({ inputs: [{ witness: [new Uint8Array(72), PREIMAGE] }] });
  balances.pop();
  sending.finalizeAttempts();

  assert.deepEqual(calls, ['paymentSent']);
});

test('an attempt that the manager has forgotten fails', () => {
  const { sending, calls, balances } = createPendingSend();
  balances.pop();

  sending.failForgottenAttempts();
  sending.finalizeAttempts();

  assert.deepEqual(calls, ['paymentFailed']);
});

test('no preimage is given for an HTLC on a closed channel (LDK #4154, #5501)', () => {
  const balance = ldk.Balance.constructor_maybe_preimage_claimable_htlc(5000n, 900, HASH);
  assert.deepEqual(receivePayment([balance]), ['fail']);
});

test('an invoice is claimed once, even before the first claim completes (LDK #5541)', () => {
  assert.deepEqual(receivePayment([], 2), ['claim', 'fail']);
});
