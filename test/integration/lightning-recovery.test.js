import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMemoryCacheStorage } from '../../dev/fakes/cache-storage.js';
import { createMemoryDatabase } from '../../dev/fakes/database.js';
import { createFakeSecureStore } from '../../dev/fakes/secure-store.js';
import { waitUntil } from '../../dev/wait-until.js';
import { startRealWallet } from '../support/real-lightning.js';
import { startSpendingWallet } from '../support/spending.js';

const CHANNEL_SAT = 100_000;
// The commitment's fee and anchors, the sweep, and the sweep of the fee reserve.
const MAX_RECOVERY_FEES_SAT = 4000;

const getLostChannels = (wallet) => wallet.getSpending().recovery.channels;

async function approveRecovery(wallet) {
  await wallet.lightning.approveRecovery(getLostChannels(wallet).map(({ id }) => id));
}

function assertRecovered(wallet, formerTotalSat) {
  const lossSat = formerTotalSat - wallet.getSavings().spendableSat;
  assert.ok(lossSat > 0 && lossSat < MAX_RECOVERY_FEES_SAT, `lossSat is ${lossSat}`);
  assert.ok(getLostChannels(wallet).every(({ stage }) => stage === 'recovered'));
}

/** Restores the same words on a second phone that shares only the chain with `wallet`'s. */
async function restoreOnSecondPhone(context, wallet) {
  const services = {
    ...wallet.services,
    database: createMemoryDatabase(),
    lightningDatabase: createMemoryDatabase(),
    cacheStorage: createMemoryCacheStorage(),
    secureStore: createFakeSecureStore(),
  };
  const secondWallet = await startSpendingWallet(context, {
    sandbox: { ...wallet.sandbox, services },
  });
  await secondWallet.lightning.checkRecovery();
  return secondWallet;
}

for (const hasAnchors of [true, false]) {
  const channelType = hasAnchors
    ? 'an anchor channel and the fee reserve'
    : 'a channel without anchors';

  test(`the 12 words alone bring back ${channelType}`, async (context) => {
    const network = await startRealWallet(context, { hasAnchors });
    const { wallet } = network;
    const channel = await network.openChannel(CHANNEL_SAT);
    await network.payPeer(30_000);
    const formerTotalSat = wallet.getTotalSat();

    await wallet.restoreAfterDataLoss();
    await approveRecovery(wallet);
    await network.waitForClose(channel);
    await network.mineUntilSpendingIsEmpty();

    assertRecovered(wallet, formerTotalSat);
  });
}

test('recovered funds enter the total once', async (context) => {
  const network = await startRealWallet(context);
  const { wallet } = network;
  const channel = await network.openChannel(CHANNEL_SAT);
  const formerTotalSat = wallet.getTotalSat();
  await wallet.restoreAfterDataLoss();
  await approveRecovery(wallet);
  await network.waitForClose(channel);
  await wallet.lightning.checkRecovery();
  const totals = wallet.recordTotals();

  await network.mineUntilSpendingIsEmpty();
  await wallet.mineBlocks(6);

  const isInRange = (totalSat) =>
    totalSat < formerTotalSat && formerTotalSat - totalSat < MAX_RECOVERY_FEES_SAT;
  assert.ok(totals.every(isInRange), `totals were ${totals.join(', ')}`);
});

test('a channel that the peer has already closed is swept without contacting it', async (context) => {
  const network = await startRealWallet(context);
  const { wallet, peer } = network;
  const channel = await network.openChannel(CHANNEL_SAT);
  const formerTotalSat = wallet.getTotalSat();

  await wallet.restoreAfterDataLoss(async () => {
    peer.closeChannel({ channelId: channel.id, isForced: true });
    await network.waitForClose(channel);
    wallet.regtestChain.mineBlocks(10);
  });
  await network.mineUntilSpendingIsEmpty();

  assertRecovered(wallet, formerTotalSat);
  assert.equal(peer.isConnected(wallet.getSpending().nodeId), false);
});

test('a channel that the peer opened comes back through the backup file', async (context) => {
  const network = await startRealWallet(context);
  const { wallet } = network;
  const channel = await network.acceptChannel({ amountSat: CHANNEL_SAT, pushSat: 40_000 });
  const formerTotalSat = wallet.getTotalSat();
  await wallet.runtime.backup.exportBackup();
  const { bytes } = wallet.services.files.sharedFiles.at(-1);
  await wallet.restoreAfterDataLoss();
  assert.deepEqual(getLostChannels(wallet), []);

  await wallet.runtime.backup.importBackup(bytes);
  await waitUntil(() => getLostChannels(wallet).length === 1);
  await approveRecovery(wallet);
  await network.waitForClose(channel);
  await network.mineUntilSpendingIsEmpty();

  assertRecovered(wallet, formerTotalSat);
});

test("a channel that the peer opened comes back through the peer's address", async (context) => {
  const network = await startRealWallet(context);
  const { wallet, peer } = network;
  const channel = await network.acceptChannel({ amountSat: CHANNEL_SAT, pushSat: 40_000 });
  const formerTotalSat = wallet.getTotalSat();
  await wallet.restoreAfterDataLoss();

  await wallet.lightning.recoverFromPeer(peer.address);
  await network.waitForClose(channel);
  await network.mineUntilSpendingIsEmpty();

  assertRecovered(wallet, formerTotalSat);
});

test('a fee reserve that never had a channel comes back when its peer is asked', async (context) => {
  const network = await startRealWallet(context);
  const { wallet, peer } = network;
  await network.fundFeeReserve();
  const formerTotalSat = wallet.getTotalSat();
  await wallet.restoreAfterDataLoss();
  await wallet.refreshUntil(() => wallet.getSpending().balanceSat > 0);

  await wallet.lightning.recoverFromPeer(peer.address);
  await network.mineUntilSpendingIsEmpty();

  assertRecovered(wallet, formerTotalSat);
});

test('a second phone leaves the live channel and its fee reserve alone until the user agrees', async (context) => {
  const network = await startRealWallet(context);
  await network.openChannel(CHANNEL_SAT);
  const { feeReserveSat } = network.wallet.getSpending().breakdown;

  const secondWallet = await restoreOnSecondPhone(context, network.wallet);
  await secondWallet.mineBlocks(6);
  await network.wallet.mineBlocks(1);
  await network.payPeer(1000);

  assert.equal(getLostChannels(secondWallet)[0].stage, 'open');
  assert.equal(network.wallet.getSpending().breakdown.feeReserveSat, feeReserveSat);
});

test('a second phone recovers the latest balance while the first still runs', async (context) => {
  const network = await startRealWallet(context);
  const { wallet } = network;
  const channel = await network.openChannel(CHANNEL_SAT);
  const secondWallet = await restoreOnSecondPhone(context, wallet);
  await network.payPeer(30_000);
  const formerTotalSat = wallet.getTotalSat();

  // A peer keeps one connection per node id.
  await wallet.restart(async () => {
    await approveRecovery(secondWallet);
    await network.waitForClose(channel);
  });
  await secondWallet.mineBlocks(1);
  await network.mineUntilSpendingIsEmpty();
  await secondWallet.runtime.refresh();

  assertRecovered(secondWallet, formerTotalSat);
  assert.equal(wallet.getTotalSat(), secondWallet.getTotalSat());
});
