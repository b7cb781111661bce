import assert from 'node:assert/strict';
import { test } from 'node:test';

import { waitUntil } from '../../dev/wait-until.js';
import { ANCHOR_RESERVE_SAT } from '../../src/core/lightning/limits.js';
import { getErrorText } from '../../src/lib/error-text/index.js';
import { SAVINGS_SAT, startRealWallet } from '../support/real-lightning.js';

const CHANNEL_SAT = 100_000;
// Above the fees of any one step, and below the fee reserve, the smallest amount that moves.
const MAX_FEE_STEP_SAT = 5000;

/** Nothing was counted twice or left out: each change of the total is at most a fee. */
function assertOnlyFeesChanged(totals) {
  const isFeeStep = (totalSat, index) => Math.abs(totalSat - totals[index]) < MAX_FEE_STEP_SAT;
  assert.ok(totals.slice(1).every(isFeeStep), `totals were ${totals.join(', ')}`);
}

function assertAllActivitiesAreTransfers(wallet) {
  const { transfersByTxid } = wallet.getSpending();
  const laterActivities = wallet.getSavings().activities.slice(0, -1);
  assert.ok(laterActivities.every(({ txidOrHash }) => txidOrHash in transfersByTxid));
}

test('a transfer changes the total once, by the quoted fee', async (context) => {
  const { wallet, peer } = await startRealWallet(context);
  const quote = await wallet.quoteTransfer(CHANNEL_SAT, peer.address);
  const totals = wallet.recordTotals();

  await wallet.lightning.startTransfer(quote);
  assert.equal(wallet.getSpending().breakdown.openingSat, CHANNEL_SAT);
  await wallet.mineBlocks(1);
  await waitUntil(() => wallet.getSpending().breakdown.openSat === CHANNEL_SAT);
  await wallet.mineBlocks(6);

  assert.deepEqual(totals, [SAVINGS_SAT, SAVINGS_SAT - quote.feeSat]);
  assert.equal(wallet.getSpending().breakdown.feeReserveSat, ANCHOR_RESERVE_SAT);
});

test('the total holds through a restart while the funding confirms', async (context) => {
  const { wallet, peer } = await startRealWallet(context);
  const quote = await wallet.quoteTransfer(CHANNEL_SAT, peer.address);
  await wallet.lightning.startTransfer(quote);

  await wallet.restart(() => wallet.regtestChain.mineBlocks(1));
  const totals = wallet.recordTotals();
  await wallet.refreshUntil(() => wallet.getSpending().canSendSat > 0);

  assert.deepEqual(totals, [SAVINGS_SAT - quote.feeSat]);
});

test('the total holds when a reorganization unconfirms the funding', async (context) => {
  const { wallet, openChannel } = await startRealWallet(context);
  await openChannel(CHANNEL_SAT);
  const totals = wallet.recordTotals();

  wallet.regtestChain.reorganize(1);
  await wallet.runtime.refresh();
  await wallet.mineBlocks(1);
  await wallet.mineBlocks(1);

  assertOnlyFeesChanged(totals);
});

test('the total holds when the funding is evicted and sent again', async (context) => {
  const { wallet, peer } = await startRealWallet(context);
  const quote = await wallet.quoteTransfer(CHANNEL_SAT, peer.address);
  const { fundingTxid } = await wallet.lightning.startTransfer(quote);
  const totals = wallet.recordTotals();

  wallet.regtestChain.dropTransaction(fundingTxid);
  await waitUntil(async () => {
    await wallet.mineBlocks(1);
    return wallet.getSpending().canSendSat > 0;
  });
  await wallet.runtime.refresh();

  assertOnlyFeesChanged(totals);
  assert.equal(totals.at(-1), SAVINGS_SAT - quote.feeSat);
});

test('a peer without anchors costs less than the quote and needs no fee reserve', async (context) => {
  const { wallet, peer, openChannel } = await startRealWallet(context, { hasAnchors: false });
  const quote = await wallet.quoteTransfer(CHANNEL_SAT, peer.address);

  await openChannel(CHANNEL_SAT);

  assert.equal(wallet.getSpending().balanceSat, CHANNEL_SAT);
  assert.ok(wallet.getTotalSat() > SAVINGS_SAT - quote.feeSat);
});

test('a second transfer extends Spending and adds no second fee reserve', async (context) => {
  const { wallet, openChannel } = await startRealWallet(context);
  await openChannel(CHANNEL_SAT);

  await openChannel(50_000);

  assert.equal(wallet.getSpending().balanceSat, CHANNEL_SAT + 50_000 + ANCHOR_RESERVE_SAT);
});

test('a funding with a low fee is boosted by a child and keeps its txid', async (context) => {
  const { wallet, peer } = await startRealWallet(context);
  const { hotWallet } = wallet.runtime;
  const quote = await wallet.quoteTransfer(CHANNEL_SAT, peer.address);
  const { fundingTxid } = await wallet.lightning.startTransfer(quote);

  const plan = await hotWallet.planBoost({ activityId: `tx:${fundingTxid}`, feeRateSatVb: 20 });

  assert.deepEqual([plan.kind, plan.parentTxid], ['cpfp', fundingTxid]);
});

test("a peer's refusal names its minimum and leaves Savings untouched", async (context) => {
  const { wallet, peer } = await startRealWallet(context, { minChannelSat: 200_000 });
  const quote = await wallet.quoteTransfer(CHANNEL_SAT, peer.address);

  const error = await wallet.lightning.startTransfer(quote).catch((rejection) => rejection);

  const { message } = getErrorText(error, { formatSats: String });
  assert.match(message, /at least 200000/);
  assert.equal(wallet.getSavings().spendableSat, SAVINGS_SAT);
});

test('a payment that fails after a restart returns to the balance', async (context) => {
  const { wallet, peer, openChannel } = await startRealWallet(context);
  await openChannel(CHANNEL_SAT);
  const { balanceSat } = wallet.getSpending();
  const { invoice, paymentHash } = peer.createInvoice({ amountMsat: 4_000_000, isHeld: true });
  await wallet.lightning.pay({ invoice });
  await waitUntil(() => peer.getInvoice(paymentHash).status === 'held');
  assert.equal(wallet.getSpending().balanceSat, balanceSat - 4000);

  await wallet.restart(() => peer.cancelInvoice(paymentHash));

  await waitUntil(() => wallet.lightning.getActivity(paymentHash).status === 'failed');
  await waitUntil(() => wallet.getSpending().balanceSat === balanceSat);
});

test('600 sats below the channel reserve count as balance and cannot be sent', async (context) => {
  const { wallet, peer, acceptChannel } = await startRealWallet(context);
  await acceptChannel({ amountSat: CHANNEL_SAT, pushSat: 0 });

  await peer.pay({ invoice: (await wallet.lightning.createInvoice({ amountSat: 600 })).encoded });

  await waitUntil(() => wallet.getSpending().balanceSat === 600);
  const { canSendSat, channels } = wallet.getSpending();
  assert.deepEqual([canSendSat, channels[0].reserveSat], [0, 1000]);
});

test("a fee reserve paid from Savings is counted once, and admits a peer's anchor channel", async (context) => {
  const network = await startRealWallet(context);
  const totals = network.wallet.recordTotals();

  const { feeSat } = await network.fundFeeReserve();
  const channel = await network.acceptChannel({ amountSat: CHANNEL_SAT, pushSat: 0 });

  assert.equal(channel.hasAnchors, true);
  assert.deepEqual(totals, [SAVINGS_SAT, SAVINGS_SAT - feeSat]);
});

test('an unused fee reserve returns to Savings when its peer is removed', async (context) => {
  const { wallet, peer, fundFeeReserve, mineUntilSpendingIsEmpty } = await startRealWallet(context);
  await fundFeeReserve();
  const totals = wallet.recordTotals();

  await wallet.lightning.removePeer(peer.address);
  await mineUntilSpendingIsEmpty();

  assertOnlyFeesChanged(totals);
  assertAllActivitiesAreTransfers(wallet);
});

test('Move to savings returns the channel and the fee reserve, counted once', async (context) => {
  const { wallet, openChannel, waitForClose, mineUntilSpendingIsEmpty } =
    await startRealWallet(context);
  const channel = await openChannel(CHANNEL_SAT);
  const totals = wallet.recordTotals();

  await wallet.lightning.closeChannel({ channelId: channel.id, isForced: false });
  await waitForClose(channel);
  assert.equal(wallet.lightning.getWipeBlockers()[0].code, 'CHANNEL_FUNDS_IN_FLIGHT');
  await mineUntilSpendingIsEmpty();

  assertOnlyFeesChanged(totals);
  assertAllActivitiesAreTransfers(wallet);
  assert.deepEqual(wallet.lightning.getWipeBlockers(), []);
});

for (const hasAnchors of [true, false]) {
  const channelType = hasAnchors ? 'an anchor channel' : 'a channel without anchors';

  test(`a force close of ${channelType} shows its wait and is counted once`, async (context) => {
    const network = await startRealWallet(context, { hasAnchors, forceCloseDelayBlocks: 144 });
    const { wallet, peer } = network;
    const channel = await network.openChannel(CHANNEL_SAT);
    peer.setOnline(false);
    const totals = wallet.recordTotals();

    await wallet.lightning.closeChannel({ channelId: channel.id, isForced: true });
    await network.waitForClose(channel);
    await wallet.mineBlocks(1);
    const { channels, blockHeight } = wallet.getSpending();
    assert.equal(channels[0].fundsAvailableAtHeight - blockHeight, 143);
    await wallet.mineBlocks(142);
    await network.mineUntilSpendingIsEmpty();

    assertOnlyFeesChanged(totals);
    assertAllActivitiesAreTransfers(wallet);
  });
}

test('a close by the peer while the app is stopped is counted once', async (context) => {
  const { wallet, peer, openChannel, mineUntilSpendingIsEmpty } = await startRealWallet(context);
  const channel = await openChannel(CHANNEL_SAT);
  const totalSat = wallet.getTotalSat();

  await wallet.restart(() => {
    peer.closeChannel({ channelId: channel.id, isForced: true });
    wallet.regtestChain.mineBlocks(10);
  });
  const totals = wallet.recordTotals();
  await mineUntilSpendingIsEmpty();

  assertOnlyFeesChanged([totalSat, ...totals]);
});

test('a cooperative close that becomes final while the app is stopped is counted once', async (context) => {
  const network = await startRealWallet(context);
  const { wallet } = network;
  const channel = await network.openChannel(CHANNEL_SAT);
  const totalSat = wallet.getTotalSat();
  await wallet.lightning.closeChannel({ channelId: channel.id, isForced: false });
  await network.waitForClose(channel);

  await wallet.restart(() => wallet.regtestChain.mineBlocks(10));
  const totals = wallet.recordTotals();
  await network.mineUntilSpendingIsEmpty();

  assertOnlyFeesChanged([totalSat, ...totals]);
});
