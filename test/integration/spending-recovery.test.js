import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FAKE_CLOSE_FEE_SAT } from '../../dev/fakes/lightning/channels.js';
import { FAKE_PEERS } from '../../dev/fakes/lightning-node.js';
import { startSpendingWallet } from '../support/spending.js';

const [PEER, OTHER_PEER] = FAKE_PEERS;
const UNLISTED_PEER = {
  nodeId: '02f9308a019258c31049344f85f89d5229b531c845836f99b08601f113bce036f9',
  host: 'node.example',
  port: 9735,
};
const INBOUND_CHANNEL = { localSat: 60_000, isOutbound: false, isOnchain: true };

/** A wallet restored from its words after it lost a channel of 100,000 sats with `peer`. */
async function startRestoredWallet(context, peer = PEER) {
  const wallet = await startSpendingWallet(context, { coinAmountsSat: [500_000] });
  await wallet.openChannel(100_000, peer);
  await wallet.restoreAfterDataLoss();
  wallet.fakeLightning.contactedNodeIds.length = 0;
  return wallet;
}

const getLostChannel = (wallet) => wallet.getSpending().recovery.channels[0];

async function approveRecovery(wallet) {
  await wallet.lightning.approveRecovery([getLostChannel(wallet).id]);
  await wallet.lightning.checkRecovery();
}

test("a wallet's own channel is never offered for recovery", async (context) => {
  const wallet = await startSpendingWallet(context, { coinAmountsSat: [500_000] });
  await wallet.openChannel(100_000);

  await wallet.lightning.checkRecovery();

  assert.deepEqual(wallet.getSpending().recovery.channels, []);
});

test('no way of contacting a former peer works before consent', async (context) => {
  const wallet = await startRestoredWallet(context);
  const expected = { code: 'RECOVERY_CONSENT_REQUIRED' };

  await assert.rejects(
    wallet.lightning.startTransfer(await wallet.quoteTransfer(50_000)),
    expected,
  );
  await assert.rejects(wallet.lightning.approvePeer(PEER), expected);

  assert.deepEqual(wallet.fakeLightning.contactedNodeIds, []);
});

test('a transfer to another peer leaves the earlier channel open', async (context) => {
  const wallet = await startRestoredWallet(context);

  await wallet.openChannel(150_000, OTHER_PEER);

  assert.equal(getLostChannel(wallet).stage, 'open');
});

test('an unreachable peer is asked again later, also after a restart', async (context) => {
  const wallet = await startRestoredWallet(context);
  wallet.fakeLightning.setPeerConnected(false);
  await approveRecovery(wallet);
  assert.equal(getLostChannel(wallet).errorCode, 'PEER_UNREACHABLE');

  await wallet.restart(() => wallet.fakeLightning.setPeerConnected(true));

  await wallet.refreshUntil(() => getLostChannel(wallet)?.stage === 'closing');
});

test('a peer with a host name is reached through the address that the user enters', async (context) => {
  const wallet = await startRestoredWallet(context, UNLISTED_PEER);
  await approveRecovery(wallet);
  assert.equal(getLostChannel(wallet).errorCode, 'RECOVERY_ADDRESS_UNKNOWN');

  await wallet.lightning.recoverFromPeer(UNLISTED_PEER);

  await wallet.refreshUntil(() => getLostChannel(wallet).stage === 'closing');
});

test('an evicted sweep is sent again and counted once', async (context) => {
  const wallet = await startRestoredWallet(context);
  await approveRecovery(wallet);
  await wallet.mineBlocks(1);
  const totalSat = wallet.getTotalSat();
  const totals = wallet.recordTotals();

  wallet.regtestChain.dropTransaction(getLostChannel(wallet).savingsTxids[0]);
  await wallet.runtime.refresh();
  await wallet.mineBlocks(1);

  assert.equal(getLostChannel(wallet).stage, 'recovered');
  assert.ok(
    totals.every((value) => Math.abs(value - totalSat) < 1000),
    totals.join(),
  );
});

test('Check again corrects a channel that a server had reported as settled', async (context) => {
  const wallet = await startRestoredWallet(context);
  await approveRecovery(wallet);
  await wallet.mineBlocks(1);
  await wallet.mineBlocks(6);

  wallet.regtestChain.reorganize(6, { droppedTxids: getLostChannel(wallet).savingsTxids });
  await wallet.runtime.chain.refresh();
  await wallet.lightning.checkRecovery();

  assert.equal(getLostChannel(wallet).stage, 'sweeping');
});

test('a small balance waits until the fee is less than what arrives', async (context) => {
  const wallet = await startSpendingWallet(context, {
    channel: { ...INBOUND_CHANNEL, localSat: 5000 },
  });
  wallet.regtestChain.setFeeRates({ fastestSatVb: 30, halfHourSatVb: 30, hourSatVb: 30 });
  await wallet.restoreAfterDataLoss(() => {
    wallet.fakeLightning.loseChannels();
    wallet.fakeLightning.closeLostChannels();
    wallet.regtestChain.mineBlocks(1);
  });
  assert.equal(getLostChannel(wallet).stage, 'uneconomical');
  assert.equal(wallet.getTotalSat(), 5000 - FAKE_CLOSE_FEE_SAT);

  wallet.regtestChain.setFeeRates({ hourSatVb: 2 });
  await wallet.mineBlocks(1);

  assert.equal(getLostChannel(wallet).stage, 'sweeping');
});

test('a channel that its peer closes long after the restore is still swept', async (context) => {
  const wallet = await startSpendingWallet(context, { channel: INBOUND_CHANNEL });
  await wallet.restoreAfterDataLoss();

  wallet.fakeLightning.closeLostChannels();
  wallet.services.clock.advance(30 * 86_400_000);
  await wallet.mineBlocks(1);

  assert.equal(getLostChannel(wallet).stage, 'sweeping');
});

test("a peer's channel is offered for recovery when only the node's storage is lost", async (context) => {
  const wallet = await startSpendingWallet(context, { mnemonic: null, channel: INBOUND_CHANNEL });

  await wallet.restart(wallet.fakeLightning.loseChannels);
  await wallet.lightning.waitUntilReady();
  await wallet.lightning.checkRecovery();

  assert.equal(getLostChannel(wallet)?.stage, 'open');
});

test('a channel closed before the data loss needs nothing', async (context) => {
  const wallet = await startSpendingWallet(context, { coinAmountsSat: [500_000] });
  const { id } = await wallet.openChannel(100_000);
  await wallet.lightning.closeChannel({ channelId: id });
  await wallet.mineBlocks(6);
  await wallet.mineBlocks(6);
  const totalSat = wallet.getTotalSat();

  await wallet.restoreAfterDataLoss();

  assert.equal(getLostChannel(wallet).stage, 'recovered');
  assert.equal(wallet.getTotalSat(), totalSat);
});

test('importing a backup file finds an inbound channel and contacts no peer', async (context) => {
  const wallet = await startSpendingWallet(context, { channel: INBOUND_CHANNEL });
  await wallet.lightning.approvePeer(PEER);
  const backupData = await wallet.lightning.exportBackupData();
  await wallet.restoreAfterDataLoss();
  wallet.fakeLightning.contactedNodeIds.length = 0;

  await wallet.lightning.importBackupData(backupData);
  await wallet.lightning.checkRecovery();

  assert.equal(getLostChannel(wallet).stage, 'open');
  assert.deepEqual(wallet.getSpending().approvedPeers, []);
  assert.deepEqual(wallet.fakeLightning.contactedNodeIds, []);
});

test('consent for a channel also frees its peer from the backup file for a new transfer', async (context) => {
  const wallet = await startRestoredWallet(context);
  await wallet.lightning.importBackupData({
    version: 1,
    channels: [],
    peers: [PEER],
    payments: [],
  });

  await approveRecovery(wallet);

  assert.equal((await wallet.openChannel(50_000, PEER)).peerNodeId, PEER.nodeId);
});

test("a stranger's copy of a recovery tag is no channel", async (context) => {
  const wallet = await startSpendingWallet(context, { coinAmountsSat: [500_000] });
  const { fundingTxid } = await wallet.openChannel(100_000);
  const { script } = await wallet.runtime.hotWallet.getReceiveAddress();
  const { outputs } = wallet.regtestChain.getTransaction(fundingTxid);

  wallet.regtestChain.fundOutputs([...outputs, { script, valueSat: 1000 }]);
  await wallet.mineBlocks(1);
  await wallet.lightning.checkRecovery();

  assert.deepEqual(wallet.getSpending().recovery.channels, []);
});

test('corrupt recovery data does not keep the node from running', async (context) => {
  const wallet = await startRestoredWallet(context);
  const { database } = wallet.services;
  const rows = await database.list('spending/');

  await wallet.restart(() => database.commit(rows.map(({ key }) => ({ key, value: '{' }))));
  await wallet.lightning.waitUntilReady();

  await wallet.refreshUntil(() => getLostChannel(wallet)?.stage === 'open');
});

test('storage copied to another phone brings neither a balance nor consent', async (context) => {
  const wallet = await startRestoredWallet(context);
  wallet.fakeLightning.addChannel({ ...INBOUND_CHANNEL, peer: OTHER_PEER });
  wallet.fakeLightning.setPeerConnected(false);
  await approveRecovery(wallet);
  const { database } = wallet.services;
  const copiedRows = await database.list('spending/');

  await wallet.restoreAfterDataLoss(() => wallet.fakeLightning.setPeerConnected(true));
  await wallet.restart(() => database.commit(copiedRows));
  await wallet.lightning.waitUntilReady();
  await wallet.refreshUntil(() => wallet.getSpending().recovery.channels.length === 2);

  const { recovery, breakdown } = wallet.getSpending();
  assert.equal(breakdown.openSat, 0);
  assert.ok(recovery.channels.every(({ stage, isApproved }) => stage === 'open' && !isApproved));
});
