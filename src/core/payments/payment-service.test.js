import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createPaymentHarness, waitForOutcome } from '../../../dev/fixtures/payment-harness.js';
import { getRecipientAddress } from '../../../dev/fixtures/payment-requests.js';
import { waitUntil } from '../../../dev/wait-until.js';
import { WalletError } from '../errors.js';
import { createSeedSigner } from '../onchain/seed-signer.js';

const WITH_PIN = { isPinVerified: true };
const WITH_QUICK_PAY = { settings: { quickPayEnabled: true } };

describe('a Lightning attempt', () => {
  test('pays nothing without the PIN or quick pay', async (context) => {
    const { sandbox, createLightningAttempt } = await createPaymentHarness(context);
    const attempt = createLightningAttempt({ amountSat: 100 });
    await attempt.send();
    assert.equal(attempt.store.getState().error.code, 'PIN_REQUIRED');
    assert.deepEqual(sandbox.fakeLightning.paymentAttempts, []);
  });

  test('pays the exact millisatoshis, and quick pay counts them rounded up', async (context) => {
    const harness = await createPaymentHarness(context, WITH_QUICK_PAY);
    const attempt = harness.createLightningAttempt({ amountMsat: 41_250 });
    await attempt.send();
    await waitForOutcome(attempt);
    assert.deepEqual(harness.sandbox.fakeLightning.paymentAttempts, [
      { paymentHash: attempt.paymentHash, amountMsat: 41_250, maxFeeMsat: 50_000 },
    ]);
    assert.equal(harness.runtime.quickPay.getUsage().spentSat, 42);
  });

  test('confirmed with the PIN leaves the quick pay allowance alone', async (context) => {
    const harness = await createPaymentHarness(context, WITH_QUICK_PAY);
    const attempt = harness.createLightningAttempt({ amountSat: 100, source: 'shop' });
    await attempt.send(WITH_PIN);
    assert.equal((await waitForOutcome(attempt)).status, 'succeeded');
    assert.equal(harness.runtime.quickPay.getUsage().spentSat, 0);
  });

  test('sent twice at once pays once', async (context) => {
    const { sandbox, createLightningAttempt } = await createPaymentHarness(context);
    const attempt = createLightningAttempt({ amountSat: 100 });
    await Promise.all([attempt.send(WITH_PIN), attempt.send(WITH_PIN)]);
    await waitForOutcome(attempt);
    assert.equal(sandbox.fakeLightning.paymentAttempts.length, 1);
  });

  test('follows a payment of the same invoice that is in flight', async (context) => {
    const { sandbox, createLightningAttempt } = await createPaymentHarness(context);
    sandbox.fakeLightning.holdPayments();
    const firstAttempt = createLightningAttempt({ amountSat: 100 });
    await firstAttempt.send(WITH_PIN);
    const secondAttempt = createLightningAttempt({ encoded: firstAttempt.invoice.encoded });
    await secondAttempt.send(WITH_PIN);
    sandbox.fakeLightning.settlePayment(firstAttempt.paymentHash);
    assert.equal((await waitForOutcome(secondAttempt)).status, 'succeeded');
    assert.equal(sandbox.fakeLightning.paymentAttempts.length, 1);
  });

  test('counts as pending while it waits for the node', async (context) => {
    const { sandbox, runtime, createLightningAttempt } = await createPaymentHarness(context);
    sandbox.fakeLightning.setStatus('starting');
    const attempt = createLightningAttempt({ amountSat: 100 });
    attempt.send(WITH_PIN);
    assert.equal(runtime.payments.getPaymentStatus(attempt.paymentHash), 'pending');
    sandbox.fakeLightning.setStatus('ready');
    assert.equal((await waitForOutcome(attempt)).status, 'succeeded');
  });

  test('stays pending after an engine crash until the node knows the outcome', async (context) => {
    const { sandbox, runtime, createLightningAttempt } = await createPaymentHarness(context);
    context.mock.method(runtime.lightning, 'pay', async () => {
      sandbox.fakeLightning.setStatus('starting');
      await waitUntil(() => runtime.lightning.store.getState().status === 'starting');
      throw new WalletError('ENGINE_INTERRUPTED', 'the engine ended during the call');
    });
    const attempt = createLightningAttempt({ amountSat: 100 });
    await attempt.send(WITH_PIN);
    assert.equal(attempt.store.getState().status, 'pending');
    sandbox.fakeLightning.setStatus('ready');
    assert.equal((await waitForOutcome(attempt)).error.code, 'PAYMENT_NOT_STARTED');
  });

  test('can be retried after a final failure until the invoice expires', async (context) => {
    const { sandbox, createLightningAttempt } = await createPaymentHarness(context);
    sandbox.fakeLightning.failNextPayment('NO_ROUTE');
    const attempt = createLightningAttempt({ amountSat: 100 });
    await attempt.send(WITH_PIN);
    await waitForOutcome(attempt);
    const { expiresAtMs } = attempt.invoice;
    assert.deepEqual(
      [attempt.canRetry(expiresAtMs - 1), attempt.canRetry(expiresAtMs)],
      [true, false],
    );
  });

  test('that fails after a restart returns the balance and the allowance', async (context) => {
    const harness = await createPaymentHarness(context, WITH_QUICK_PAY);
    const { fakeLightning } = harness.sandbox;
    const { balanceSat } = harness.runtime.lightning.store.getState();
    fakeLightning.holdPayments();
    const attempt = harness.createLightningAttempt({ amountSat: 4000 });
    await attempt.send();

    await harness.restart();
    const { lightning, quickPay } = harness.runtime;
    await lightning.waitUntilReady();
    assert.equal(quickPay.getUsage().spentSat, 4000);
    fakeLightning.failPayment(attempt.paymentHash, 'NO_ROUTE');
    await waitUntil(() => quickPay.getUsage().spentSat === 0);
    assert.equal(lightning.getActivity(attempt.paymentHash).status, 'failed');
    assert.equal(lightning.store.getState().balanceSat, balanceSat);
  });
});

describe('an on-chain attempt', () => {
  async function setUp(context) {
    const { sandbox, application, runtime } = await createPaymentHarness(context, {
      coinAmountsSat: [100_000],
    });
    const wallet = runtime.hotWallet;
    const recipientAddress = getRecipientAddress();
    const plan = await wallet.planSend({ recipientAddress, amountSat: 5000, feeRateSatVb: 2 });
    const signer = createSeedSigner({ vault: application.security.vault, network: 'regtest' });
    const signed = await wallet.signPlan(plan, signer);
    const attempt = runtime.payments.createOnchainAttempt({ wallet, signed, note: 'Rent' });
    return { sandbox, runtime, attempt, signed, faults: sandbox.chainClient.faults };
  }

  test('saves the note of the request', async (context) => {
    const { runtime, attempt, signed } = await setUp(context);
    await attempt.send();
    assert.equal(runtime.labels.getLabel(`tx:${signed.txid}`).note, 'Rent');
  });

  test('retries a refused broadcast with the same transaction', async (context) => {
    const { runtime, attempt, signed, faults } = await setUp(context);
    faults.rejectNextBroadcast = 'mempool full';
    await attempt.send();
    assert.equal(attempt.store.getState().status, 'failed');
    await attempt.send();
    const { activities } = runtime.hotWallet.store.getState();
    const sentTxids = activities.filter(({ direction }) => direction === 'out');
    assert.deepEqual(
      sentTxids.map(({ txidOrHash }) => txidOrHash),
      [signed.txid],
    );
  });

  test('with a lost answer succeeds once a sync finds the transaction', async (context) => {
    const { runtime, attempt, faults } = await setUp(context);
    faults.dropNextBroadcastResponse = true;
    await attempt.send();
    await runtime.refresh();
    assert.equal((await waitForOutcome(attempt)).status, 'succeeded');
  });

  test('never reports a failure while the wallet will resend the transaction', async (context) => {
    const { sandbox, attempt, faults } = await setUp(context);
    const { database } = sandbox.services;
    const { commit } = database;
    faults.rejectNextBroadcast = 'mempool full';
    // The disk fills after the refusal, so the stored transaction cannot be removed.
    context.mock.method(database, 'commit', async (changes) => {
      if (!faults.rejectNextBroadcast) throw new WalletError('STORAGE_FAILED', 'disk is full');
      await commit(changes);
    });
    await attempt.send();
    assert.equal(attempt.store.getState().status, 'unconfirmed');
  });

  test('never reports a failure after the server may have had the transaction', async (context) => {
    const { runtime, attempt } = await setUp(context);
    const codes = ['BROADCAST_UNCONFIRMED', 'BROADCAST_REJECTED'];
    context.mock.method(runtime.hotWallet, 'broadcastSigned', async () => {
      throw new WalletError(codes.shift(), 'broadcast failed');
    });
    await attempt.send();
    await attempt.send();
    assert.deepEqual([codes, attempt.store.getState().status], [[], 'unconfirmed']);
  });
});
