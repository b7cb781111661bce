import assert from 'node:assert/strict';
import test from 'node:test';

import { SAVINGS_SAT, startElectrumNetwork } from './support/electrum-network.js';

const MAX_SWEEP_FEE_SAT = 2000;

const { chain, electrum, startWallet, stop } = await startElectrumNetwork();
test.after(stop);

const getLostChannels = (wallet) => wallet.getSpending().recovery.channels;

/** Savings holds `expectedSat`, less the fee of one sweep. */
function assertRecovered(wallet, expectedSat) {
  const sweepFeeSat = expectedSat - wallet.getSavings().spendableSat;
  assert.ok(sweepFeeSat > 0 && sweepFeeSat < MAX_SWEEP_FEE_SAT, `sweepFeeSat is ${sweepFeeSat}`);
  assert.deepEqual(
    getLostChannels(wallet).map(({ stage }) => stage),
    ['recovered'],
  );
}

test('the 12 words alone bring back a channel that the wallet funded', async (context) => {
  const wallet = await startWallet(context);
  const channel = await wallet.openChannelToElectrum();
  await wallet.payElectrum(50_000);
  const totalSat = wallet.getTotalSat();

  await wallet.restoreAfterDataLoss();
  await wallet.lightning.approveRecovery(getLostChannels(wallet).map(({ id }) => id));
  const { feeSat } = await wallet.waitForClose(channel);
  await wallet.mineUntilSpendingIsEmpty();

  assertRecovered(wallet, totalSat - feeSat);
});

test('the 12 words alone bring back both of two channels', async (context) => {
  const wallet = await startWallet(context);
  const channels = [await wallet.openChannelToElectrum(), await wallet.openChannelToElectrum()];

  await wallet.restoreAfterDataLoss();
  await wallet.lightning.approveRecovery(getLostChannels(wallet).map(({ id }) => id));
  await Promise.all(channels.map(wallet.waitForClose));
  await wallet.mineUntilSpendingIsEmpty();

  assert.deepEqual(
    getLostChannels(wallet).map(({ stage }) => stage),
    ['recovered', 'recovered'],
  );
});

test("the 12 words and Electrum's address bring back a channel that it funded", async (context) => {
  const wallet = await startWallet(context);
  const channel = await wallet.acceptChannelFromElectrum();
  await wallet.receiveFromElectrum(50_000);

  await wallet.restoreAfterDataLoss();
  await wallet.lightning.recoverFromPeer(electrum.address);
  await wallet.waitForClose(channel);
  await wallet.mineUntilSpendingIsEmpty();

  assertRecovered(wallet, SAVINGS_SAT + 50_000);
});

test('the 12 words alone bring back a channel that Electrum has closed', async (context) => {
  const wallet = await startWallet(context);
  const channel = await wallet.acceptChannelFromElectrum({ pushSat: 40_000 });

  await wallet.restoreAfterDataLoss(async () => {
    await electrum.closeChannel({ channelId: channel.id, isForced: true });
    chain.mineBlocks(10);
  });
  await wallet.mineUntilSpendingIsEmpty();

  assertRecovered(wallet, SAVINGS_SAT + 40_000);
});
