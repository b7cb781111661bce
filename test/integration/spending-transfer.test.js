import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FAKE_CLOSE_FEE_SAT } from '../../dev/fakes/lightning/channels.js';
import { fundWallet } from '../../dev/fixtures/wallet.js';
import { waitUntil } from '../../dev/wait-until.js';
import { startSpendingWallet } from '../support/spending.js';

const SAVINGS_SAT = 500_000;
const coinAmountsSat = [SAVINGS_SAT];

function assertSavingsUntouched(wallet) {
  assert.equal(wallet.getSavings().spendableSat, SAVINGS_SAT);
  assert.equal(wallet.getTotalSat(), SAVINGS_SAT);
  assert.deepEqual(wallet.regtestChain.getMempoolTxids(), []);
}

test('a transfer takes exactly the quoted total from Savings', async (context) => {
  const wallet = await startSpendingWallet(context, { coinAmountsSat });
  const quote = await wallet.quoteTransfer(100_000);

  await wallet.lightning.startTransfer(quote);

  assert.equal(wallet.getSavings().balanceSat, SAVINGS_SAT - quote.totalSat);
});

test('a quote marks a fee above half of the amount as high', async (context) => {
  const { lightning, services } = await startSpendingWallet(context, { coinAmountsSat });
  const [peer] = services.lightningPeers;

  const quote = await lightning.quoteTransfer({ peer, amountSat: 20_000, feeRateSatVb: 100 });

  assert.equal(quote.isFeeHigh, true);
});

test('the largest transfer keeps a change output for a boost', async (context) => {
  const wallet = await startSpendingWallet(context, { coinAmountsSat });
  const { maxSat } = await wallet.lightning.getTransferLimits({ feeRateSatVb: 4 });

  await wallet.lightning.startTransfer(await wallet.quoteTransfer(maxSat));

  assert.equal(wallet.getSavings().activities[0].boostMethod, 'cpfp');
});

test('legacy and unconfirmed coins are reported and fund nothing', async (context) => {
  const wallet = await startSpendingWallet(context);
  await fundWallet(wallet, 300_000, { addressType: 'p2pkh' });
  await fundWallet(wallet, 200_000, { isConfirmed: false });
  await wallet.runtime.refresh();

  const { maxSat, legacySat, unconfirmedSat } = await wallet.lightning.getTransferLimits({
    feeRateSatVb: 4,
  });

  assert.deepEqual([maxSat, legacySat, unconfirmedSat], [0, 300_000, 200_000]);
});

test('all channels together stay within the capacity limit', async (context) => {
  const channel = { capacitySat: 900_000, localSat: 0 };
  const wallet = await startSpendingWallet(context, { coinAmountsSat, channel });

  await assert.rejects(wallet.quoteTransfer(100_001), {
    code: 'CAPACITY_LIMIT_EXCEEDED',
    details: { remainingSat: 100_000 },
  });
});

test('a wallet that is not backed up contacts no peer', async (context) => {
  const wallet = await startSpendingWallet(context, { mnemonic: null, coinAmountsSat });

  await assert.rejects(wallet.lightning.startTransfer(await wallet.quoteTransfer(100_000)), {
    code: 'TRANSFER_NEEDS_BACKUP',
  });
  assert.deepEqual(wallet.fakeLightning.contactedNodeIds, []);
});

test('a double tap opens one channel', async (context) => {
  const wallet = await startSpendingWallet(context, { coinAmountsSat });
  const quote = await wallet.quoteTransfer(100_000);

  await Promise.all([wallet.lightning.startTransfer(quote), wallet.lightning.startTransfer(quote)]);

  assert.equal(wallet.getSpending().channels.length, 1);
});

test('a node that stops before it releases the funding leaves Savings untouched', async (context) => {
  const wallet = await startSpendingWallet(context, { coinAmountsSat });
  wallet.fakeLightning.interruptNextChannel('beforeRelease');

  await assert.rejects(wallet.lightning.startTransfer(await wallet.quoteTransfer(100_000)), {
    code: 'ENGINE_INTERRUPTED',
  });

  assertSavingsUntouched(wallet);
});

test('a node that stops after it releases the funding still completes the transfer', async (context) => {
  const wallet = await startSpendingWallet(context, { coinAmountsSat });
  wallet.fakeLightning.interruptNextChannel('afterRelease');

  const { fundingTxid } = await wallet.lightning.startTransfer(await wallet.quoteTransfer(100_000));

  assert.deepEqual(wallet.regtestChain.getMempoolTxids(), [fundingTxid]);
});

test('coins that a killed app left reserved are released at the next start', async (context) => {
  const wallet = await startSpendingWallet(context, { coinAmountsSat });
  const { hotWallet } = wallet.runtime;
  hotWallet.releaseReservation = async () => {};
  wallet.fakeLightning.interruptNextChannel('beforeRelease');
  await assert.rejects(wallet.lightning.startTransfer(await wallet.quoteTransfer(100_000)));
  assert.equal(wallet.getSavings().spendableSat, 0);

  await wallet.restart();
  await waitUntil(() => wallet.getSavings().reservedTxids.length === 0);

  assertSavingsUntouched(wallet);
});

test('a funding that the server rejects at first is counted once throughout', async (context) => {
  const wallet = await startSpendingWallet(context, { coinAmountsSat });
  const quote = await wallet.quoteTransfer(100_000);
  const totals = wallet.recordTotals();
  wallet.fakeLightning.interruptNextChannel('afterRelease');
  wallet.chainClient.faults.rejectNextBroadcast = 'mempool min fee not met';

  await wallet.lightning.startTransfer(quote);
  await wallet.refreshUntil(() => wallet.regtestChain.getMempoolTxids().length === 1);

  assert.deepEqual(new Set(totals), new Set([SAVINGS_SAT, SAVINGS_SAT - quote.feeSat]));
});

test('a close that reaches Savings while the node cannot run is counted once', async (context) => {
  const channel = { localSat: 100_000, isOnchain: true };
  const wallet = await startSpendingWallet(context, { channel });
  const totals = wallet.recordTotals();
  wallet.fakeLightning.setStatus('unavailable', 'ENGINE_CRASHED');

  await wallet.fakeLightning.closeByPeer(wallet.getSpending().channels[0].id);
  await wallet.mineBlocks(1);

  assert.deepEqual(totals, [100_000, 100_000 - FAKE_CLOSE_FEE_SAT]);
});

test('funds that the node has finished with count until Savings has synced', async (context) => {
  const channel = { localSat: 100_000, isOnchain: true };
  const wallet = await startSpendingWallet(context, { channel });
  const totals = wallet.recordTotals();
  wallet.chainClient.faults.isOffline = true;

  await wallet.lightning.closeChannel({ channelId: wallet.getSpending().channels[0].id });
  await wallet.mineBlocks(6);
  assert.deepEqual(wallet.getSpending().channels, []);
  wallet.chainClient.faults.isOffline = false;
  await wallet.runtime.refresh();

  assert.deepEqual(totals, [100_000, 100_000 - FAKE_CLOSE_FEE_SAT]);
});
