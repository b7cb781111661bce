import assert from 'node:assert/strict';
import test from 'node:test';

import { waitUntil } from '../../dev/wait-until.js';
import { DISPUTE_DELAY_BLOCKS, getMaxClosingFeeSat } from '../../src/core/lightning/limits.js';
import { CHANNEL_SAT, SAVINGS_SAT, startElectrumNetwork } from './support/electrum-network.js';

// Electrum's default of 1,008 blocks would only lengthen the test of the wallet's force close.
const FORCE_CLOSE_DELAY_BLOCKS = 20;
const ELECTRUM_MIN_CHANNEL_SAT = 200_000;
// Below the regtest chain's one-hour rate.
const LOW_CLOSING_FEE_SAT = 300;
const MAX_SWEEP_FEE_SAT = 2000;

const { chain, electrum, startWallet, assertChainAccepted, stop } = await startElectrumNetwork({
  config: { lightning_to_self_delay: FORCE_CLOSE_DELAY_BLOCKS },
});
test.after(stop);

/** Savings holds `expectedSat`, less the fee of one sweep. */
function assertSweptToSavings(wallet, expectedSat) {
  const sweepFeeSat = expectedSat - wallet.getSavings().spendableSat;
  assert.ok(sweepFeeSat > 0 && sweepFeeSat < MAX_SWEEP_FEE_SAT, `sweepFeeSat is ${sweepFeeSat}`);
}

test('the wallet opens a channel with the full dispute delay', async (context) => {
  const wallet = await startWallet(context);

  const channel = await wallet.openChannelToElectrum();

  await assertChainAccepted();
  assert.equal((await electrum.getChannel(channel.id)).remote_balance, CHANNEL_SAT);
  assert.equal(channel.localSat, CHANNEL_SAT);
  assert.equal(channel.disputeDelayBlocks, DISPUTE_DELAY_BLOCKS);
});

test('Electrum opens a channel once the user has approved it', async (context) => {
  const wallet = await startWallet(context);

  const channel = await wallet.acceptChannelFromElectrum({ pushSat: 40_000 });

  await assertChainAccepted();
  assert.equal((await electrum.getChannel(channel.id)).remote_balance, 40_000);
  assert.equal(wallet.getTotalSat(), SAVINGS_SAT + 40_000);
});

test("a transfer below Electrum's minimum fails and leaves Savings untouched", async (context) => {
  const wallet = await startWallet(context);
  const quote = await wallet.quoteTransfer(ELECTRUM_MIN_CHANNEL_SAT - 1, electrum.address);

  // Electrum refuses by dropping the connection, with no message.
  await assert.rejects(wallet.lightning.startTransfer(quote), { code: 'PEER_UNREACHABLE' });

  assert.equal(wallet.getSavings().spendableSat, SAVINGS_SAT);
});

test('a channel opens when its funding confirms while the app is stopped', async (context) => {
  const wallet = await startWallet(context);
  const quote = await wallet.quoteTransfer(CHANNEL_SAT, electrum.address);
  const { id } = await wallet.lightning.startTransfer(quote);

  await wallet.restart(() => chain.mineBlocks(6));
  await wallet.waitUntilIdle(id);

  assert.equal((await wallet.payElectrum(1000)).amountSat, 1000);
});

const CLOSERS = {
  'the wallet': (wallet, request) => wallet.lightning.closeChannel(request),
  Electrum: (wallet, request) => electrum.closeChannel(request),
};

for (const [closerName, closeChannel] of Object.entries(CLOSERS)) {
  test(`${closerName} closes the wallet's channel, at the wallet's cost`, async (context) => {
    const wallet = await startWallet(context);
    const channel = await wallet.openChannelToElectrum();
    await wallet.payElectrum(50_000);
    const totalSat = wallet.getTotalSat();

    await closeChannel(wallet, { channelId: channel.id, isForced: false });
    const { feeSat } = await wallet.waitForClose(channel);
    await wallet.mineUntilSpendingIsEmpty();

    assert.ok(feeSat <= getMaxClosingFeeSat(chain.getFeeRates()), `feeSat is ${feeSat}`);
    assert.equal(wallet.getSavings().spendableSat, totalSat - feeSat);
  });

  test(`${closerName} closes Electrum's channel, at Electrum's cost`, async (context) => {
    const wallet = await startWallet(context);
    const channel = await wallet.acceptChannelFromElectrum({ pushSat: 40_000 });

    await closeChannel(wallet, { channelId: channel.id, isForced: false });
    await wallet.waitForClose(channel);
    await wallet.mineUntilSpendingIsEmpty();

    assert.equal(wallet.getSavings().spendableSat, SAVINGS_SAT + 40_000);
  });
}

test('a close stays cooperative when the peer proposes a low fee and no range', async (context) => {
  const wallet = await startWallet(context);
  const channel = await wallet.openChannelToElectrum();
  // LND negotiates in this way.
  await electrum.setLegacyClosingFee(LOW_CLOSING_FEE_SAT);
  context.after(() => electrum.setLegacyClosingFee(null));

  await wallet.lightning.closeChannel({ channelId: channel.id, isForced: false });
  const { feeSat } = await wallet.waitForClose(channel);

  await assertChainAccepted();
  assert.ok(feeSat <= LOW_CLOSING_FEE_SAT, `feeSat is ${feeSat}`);
});

test("the wallet's force close reaches Savings after Electrum's delay", async (context) => {
  const wallet = await startWallet(context);
  const channel = await wallet.openChannelToElectrum();
  await wallet.payElectrum(50_000);
  const totalSat = wallet.getTotalSat();

  await wallet.lightning.closeChannel({ channelId: channel.id, isForced: true });
  const { feeSat } = await wallet.waitForClose(channel);
  await wallet.mineUntilSpendingIsEmpty();

  assertSweptToSavings(wallet, totalSat - feeSat);
});

test("Electrum's force close while the app is stopped reaches Savings", async (context) => {
  const wallet = await startWallet(context);
  const channel = await wallet.acceptChannelFromElectrum({ pushSat: 40_000 });

  await wallet.restart(async () => {
    await electrum.closeChannel({ channelId: channel.id, isForced: true });
    chain.mineBlocks(1);
  });
  await wallet.mineUntilSpendingIsEmpty();

  assertSweptToSavings(wallet, SAVINGS_SAT + 40_000);
});

test('a revoked commitment of Electrum forfeits the whole channel', async (context) => {
  const wallet = await startWallet(context);
  const channel = await wallet.acceptChannelFromElectrum();
  const revokedHex = await electrum.signCommitment(channel.id);
  await wallet.receiveFromElectrum(50_000);

  await wallet.restart(() => {
    chain.submitTransaction(revokedHex);
    chain.mineBlocks(1);
  });
  const { feeSat } = await wallet.waitForClose(channel);
  await waitUntil(() => chain.getMempoolTxids().length > 0);
  await wallet.mineUntilSpendingIsEmpty();

  assertSweptToSavings(wallet, SAVINGS_SAT + CHANNEL_SAT - feeSat);
});
