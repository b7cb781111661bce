import assert from 'node:assert/strict';
import { test } from 'node:test';

import { waitUntil } from '../../dev/wait-until.js';
import { checkChannelsOnchain } from '../../src/core/lightning/channel-watch.js';
import { startSpendingWallet } from '../support/spending.js';

const channel = { capacitySat: 500_000, localSat: 100_000 };
const DAY_MS = 86_400_000;

async function startPayment(wallet, invoiceFields) {
  const invoice = wallet.fakeLightning.createPayeeInvoice(invoiceFields);
  await wallet.lightning.pay({ invoice: invoice.encoded });
  return invoice;
}

function waitForStatus(wallet, { paymentHash }, status) {
  return waitUntil(() => wallet.lightning.getActivity(paymentHash)?.status === status);
}

test('a payment of 41,250 msat is shown as 42 sats', async (context) => {
  const wallet = await startSpendingWallet(context, { channel });

  const { paymentHash } = await startPayment(wallet, { amountMsat: 41_250 });

  assert.equal(wallet.lightning.getActivity(paymentHash).amountSat, 42);
});

test('a failure that arrives after a restart fails the activity and returns the balance', async (context) => {
  const wallet = await startSpendingWallet(context, { channel });
  wallet.fakeLightning.holdPayments();
  const { paymentHash } = await startPayment(wallet, { amountSat: 4000 });

  await wallet.restart(() => wallet.fakeLightning.failPayment(paymentHash, 'NO_ROUTE'));
  await wallet.lightning.waitUntilReady();

  const { status, failureCode } = wallet.lightning.getActivity(paymentHash);
  assert.deepEqual([status, failureCode], ['failed', 'NO_ROUTE']);
  assert.equal(wallet.getSpending().balanceSat, 100_000);
});

test('a pending payment blocks a wipe until it settles', async (context) => {
  const wallet = await startSpendingWallet(context, { channel });
  wallet.fakeLightning.holdPayments();
  const invoice = await startPayment(wallet, { amountSat: 4000 });
  assert.deepEqual(wallet.lightning.getWipeBlockers(), [
    { code: 'PAYMENT_IN_FLIGHT', amountSat: 4000 },
  ]);

  wallet.fakeLightning.settlePayment(invoice.paymentHash);
  await waitForStatus(wallet, invoice, 'confirmed');

  assert.deepEqual(wallet.lightning.getWipeBlockers(), []);
});

test('a listener for a received payment finds the store current', async (context) => {
  const wallet = await startSpendingWallet(context, { channel });
  const { encoded } = await wallet.lightning.createInvoice({ amountSat: 600, note: 'Lunch' });
  const stateAtEvent = new Promise((resolve) => {
    wallet.lightning.onEvent(
      ({ type }) => type === 'paymentReceived' && resolve(wallet.getSpending()),
    );
  });

  wallet.fakeLightning.receivePayment({ invoice: encoded });

  const { balanceSat, activities } = await stateAtEvent;
  assert.deepEqual([balanceSat, activities[0].description], [100_600, 'Lunch']);
});

test('a node that cannot run leaves the last balance and history, and says why', async (context) => {
  const wallet = await startSpendingWallet(context, { channel });
  await waitForStatus(wallet, await startPayment(wallet, { amountSat: 4000 }), 'confirmed');

  await wallet.restart(() => wallet.fakeLightning.setStatus('unavailable', 'ENGINE_UNSUPPORTED'));

  await assert.rejects(wallet.lightning.waitUntilReady(), { code: 'ENGINE_UNSUPPORTED' });
  assert.equal(wallet.getSpending().balanceSat, 96_000);
  assert.equal(wallet.getSpending().activities.length, 1);
});

test('an invoice from the imported history is not paid again', async (context) => {
  const wallet = await startSpendingWallet(context, { channel });
  const invoice = await startPayment(wallet, { amountSat: 4000 });
  await waitForStatus(wallet, invoice, 'confirmed');
  const backupData = await wallet.lightning.exportBackupData();
  await wallet.restoreAfterDataLoss();
  wallet.fakeLightning.addChannel(channel);

  await wallet.lightning.importBackupData(backupData);
  await wallet.restart();

  await assert.rejects(wallet.lightning.pay({ invoice: invoice.encoded }), {
    code: 'INVOICE_ALREADY_PAID',
  });
});

test('the backup data holds no preimage and no invoice', async (context) => {
  const wallet = await startSpendingWallet(context, { channel });
  const invoice = await startPayment(wallet, { amountSat: 4000 });
  await waitForStatus(wallet, invoice, 'confirmed');

  const json = JSON.stringify(await wallet.lightning.exportBackupData());

  assert.ok(json.includes(invoice.paymentHash));
  assert.ok(!json.includes(wallet.lightning.getActivity(invoice.paymentHash).preimage));
  assert.ok(!json.includes(invoice.encoded));
});

test('reminders move forward only when the chain was checked', async (context) => {
  const wallet = await startSpendingWallet(context, { channel });
  const { clock, notifications } = wallet.services;
  const getTriggerMs = () => notifications.scheduledById.get('spending-dispute-1')?.triggerAtMs;
  const firstTriggerMs = await waitUntil(getTriggerMs);
  clock.advance(3 * DAY_MS);

  wallet.setOffline(true);
  await wallet.runtime.chain.refresh();
  await wallet.mineBlocks(1);
  assert.equal(getTriggerMs(), firstTriggerMs);

  wallet.setOffline(false);
  await wallet.runtime.refresh();
  assert.ok(getTriggerMs() >= firstTriggerMs + 3 * DAY_MS);
});

test('closing the last channel cancels the reminders', async (context) => {
  const wallet = await startSpendingWallet(context, { channel });
  const { scheduledById } = wallet.services.notifications;
  await waitUntil(() => scheduledById.size === 3);

  await wallet.lightning.closeChannel({ channelId: wallet.getSpending().channels[0].id });
  await wallet.mineBlocks(6);

  assert.equal(scheduledById.size, 0);
});

test('a close is found on-chain with the app stopped', async (context) => {
  const wallet = await startSpendingWallet(context, { channel: { ...channel, isOnchain: true } });
  const { database } = wallet.services;
  const [{ id, fundingTxid }] = wallet.getSpending().channels;
  await wallet.application.stop();
  const check = () => checkChannelsOnchain({ database, chainClient: wallet.chainClient });
  assert.deepEqual(await check(), []);

  await wallet.fakeLightning.forceCloseByPeer(id);

  const closingTxid = wallet.regtestChain.getOutputSpend(fundingTxid, 0).txid;
  assert.deepEqual(await check(), [{ channelId: id, closingTxid }]);
});
