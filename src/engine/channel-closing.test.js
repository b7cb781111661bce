import assert from 'node:assert/strict';
import test from 'node:test';

import { createTestNetwork } from '../../dev/lightning/test-network.js';
import { waitUntil } from '../../dev/wait-until.js';
import { ANCHOR_RESERVE_SAT, getMaxClosingFeeSat } from '../core/lightning/limits.js';
import {
  buildStaticOutputSweep,
  getAnchorReserveScript,
  listStaticOutputScripts,
} from '../core/lightning/static-outputs.js';

// The commitment, its fee bump, claims and sweeps, at the regtest chain's default fee rates.
const MAX_CLOSING_COST_SAT = 15_000;

/** A 200,000-sat channel of which the wallet has paid 50,000 to the peer. */
async function createUsedNetwork(t, peerOptions) {
  const network = await createTestNetwork(t, { peerOptions });
  const { id, hasAnchors } = await network.openChannel({ amountSat: 200_000 });
  await network.wallet.pay(network.peer.createInvoice({ amountMsat: 50_000_000 }));
  await network.waitUntilIdle();
  const reserveSat = hasAnchors ? ANCHOR_RESERVE_SAT : 0;
  return { ...network, channelId: id, reserveSat };
}

/**
 * Mines until everything is in Savings. After every block, the total must be `expectedSat` less
 * fees at most: a transfer that is counted twice, or not at all, is far outside that range.
 */
async function settleOnChain({ wallet, chain, mineBlocks, channelId }, expectedSat) {
  const isSettled = () =>
    wallet.getChannel(channelId).state === 'closed' && wallet.node.getBalances().totalSat === 0;
  for (let roundCount = 0; !isSettled(); roundCount++) {
    assert.ok(
      roundCount < 40,
      `left outside Savings: ${JSON.stringify(wallet.node.getBalances().items)}`,
    );
    const { fundsAvailableAtHeight } = wallet.getChannel(channelId);
    const isWaiting = fundsAvailableAtHeight !== null && chain.getMempoolTxids().length === 0;
    await mineBlocks(isWaiting ? Math.max(1, fundsAvailableAtHeight - chain.getTip().height) : 1);
    const totalSat = wallet.getTotalSat();
    assert.ok(
      totalSat <= expectedSat && totalSat > expectedSat - MAX_CLOSING_COST_SAT,
      `totalSat is ${totalSat}`,
    );
  }
  assert.equal(wallet.getSavingsSat(), wallet.getTotalSat());
}

async function holdPayment({ wallet, peer }) {
  const request = peer.createInvoice({ amountMsat: 40_000_000, isHeld: true });
  await wallet.node.pay(request);
  await waitUntil(() => peer.getInvoice(request.paymentHash).status === 'held');
  return request;
}

/** Spends the reserve that `fundingTxid` paid, as a recovery on another phone does. */
function spendReserve({ chain, keys, fundingTxid: txid }) {
  const script = getAnchorReserveScript(keys);
  const vout = chain.getTransaction(txid).outputs.findIndex((output) => output.script === script);
  const { transactionHex } = buildStaticOutputSweep({
    keys,
    outputs: [{ txid, vout, script, valueSat: ANCHOR_RESERVE_SAT }],
    destinationScript: `0014${'ab'.repeat(20)}`,
    feeRateSatVb: 2,
  });
  chain.submitTransaction(transactionHex);
}

const waitForMempool = (chain) => waitUntil(() => chain.getMempoolTxids().length > 0);

for (const hasAnchors of [true, false]) {
  const channelType = hasAnchors ? 'anchors' : 'static_remotekey';

  test(`${channelType}: a cooperative close pays Savings`, async (t) => {
    const network = await createUsedNetwork(t, { hasAnchors });
    const { wallet, chain, channelId, reserveSat } = network;

    await wallet.node.closeChannel({ channelId });
    await waitForMempool(chain);
    await settleOnChain(network, 150_000 + reserveSat);

    assert.equal(wallet.getChannel(channelId).closeReason, 'cooperative');
    assert.ok(
      wallet.database.rows.has(`engine:monitor:${channelId}`),
      'a monitor is never archived',
    );
    assert.equal(wallet.events.filter(({ type }) => type === 'channelClosed').length, 1);
  });

  test(`${channelType}: our force close is swept after the delay that it shows`, async (t) => {
    const network = await createUsedNetwork(t, { hasAnchors });
    const { wallet, peer, chain, channelId, reserveSat, mineBlocks } = network;
    peer.setOnline(false);

    await wallet.node.closeChannel({ channelId, isForced: true });
    await mineBlocks(1);
    assert.equal(wallet.getChannel(channelId).fundsAvailableAtHeight, chain.getTip().height + 143);
    await wallet.start();
    await settleOnChain(network, 150_000 + reserveSat);

    assert.equal(wallet.getChannel(channelId).closeReason, 'forcedByUser');
  });

  test(`${channelType}: the peer's force close pays a seed-derived key, and is swept`, async (t) => {
    const network = await createUsedNetwork(t, { hasAnchors });
    const { wallet, peer, chain, channelId, reserveSat } = network;
    await wallet.node.stop();

    peer.closeChannel({ channelId, isForced: true });
    const { outputs } = chain.getTransaction(chain.getMempoolTxids()[0]);
    chain.mineBlocks(1);
    await wallet.start();
    await settleOnChain(network, 150_000 + reserveSat);

    assert.ok(outputs.some(({ script }) => listStaticOutputScripts(wallet.keys).includes(script)));
    assert.equal(wallet.getChannel(channelId).closeReason, 'forcedByPeer');
  });

  test(`${channelType}: a revoked commitment is punished after 1,000 blocks offline`, async (t) => {
    const network = await createUsedNetwork(t, { hasAnchors });
    const { wallet, peer, chain, channelId, reserveSat, waitUntilIdle } = network;
    const revokedHex = peer.signCommitment(channelId);
    await peer.pay(await wallet.node.createInvoice({ amountMsat: 20_000_000 }));
    await waitUntilIdle();
    await wallet.node.stop();
    await peer.stop();

    chain.submitTransaction(revokedHex);
    chain.mineBlocks(1000);
    await wallet.start();

    await settleOnChain(network, 200_000 + reserveSat);
  });

  test(`${channelType}: an HTLC that the peer abandons times out, and fails only then`, async (t) => {
    const network = await createUsedNetwork(t, { hasAnchors });
    const { wallet, peer, chain, channelId, reserveSat, mineBlocks } = network;
    const { paymentHash } = await holdPayment(network);
    await peer.stop();

    await mineBlocks(wallet.getChannel(channelId).nextHtlcExpiryHeight - chain.getTip().height + 3);
    await mineBlocks(1);
    assert.equal((await wallet.node.getPayment(paymentHash)).status, 'pending');
    await mineBlocks(1);
    await settleOnChain(network, 150_000 + reserveSat);

    assert.equal((await wallet.node.getPayment(paymentHash)).status, 'failed');
  });
}

test('an HTLC that the peer claims on-chain is a successful payment', async (t) => {
  const network = await createUsedNetwork(t);
  const { wallet, peer, chain, channelId, reserveSat, mineBlocks } = network;
  const { paymentHash } = await holdPayment(network);
  peer.setOnline(false);
  peer.settleInvoice(paymentHash);

  await wallet.node.closeChannel({ channelId, isForced: true });
  await mineBlocks(1);
  await waitForMempool(chain);
  await settleOnChain(network, 110_000 + reserveSat);

  assert.equal((await wallet.node.getPayment(paymentHash)).status, 'succeeded');
});

test('a penalty counts as an urgent claim until it confirms', async (t) => {
  const { wallet, peer, chain, channelId, mineBlocks, waitUntilIdle } = await createUsedNetwork(t);
  const revokedHex = peer.signCommitment(channelId);
  await peer.pay(await wallet.node.createInvoice({ amountMsat: 20_000_000 }));
  await waitUntilIdle();
  await peer.stop();
  chain.submitTransaction(revokedHex);

  await mineBlocks(1);
  const wasUrgent = wallet.getChannel(channelId).hasUrgentClaim;
  await mineBlocks(1);

  assert.deepEqual([wasUrgent, wallet.getChannel(channelId).hasUrgentClaim], [true, false]);
});

test("the peer's cooperative close pays Savings", async (t) => {
  const network = await createUsedNetwork(t);

  network.peer.closeChannel({ channelId: network.channelId });
  await waitForMempool(network.chain);

  await settleOnChain(network, 150_000 + network.reserveSat);
});

test('a cooperative close costs no more than the quoted maximum', async (t) => {
  const { wallet, chain, channelId } = await createUsedNetwork(t);

  await wallet.node.closeChannel({ channelId });
  await waitForMempool(chain);

  const { feeSat } = chain.getTransaction(chain.getMempoolTxids()[0]);
  assert.ok(feeSat <= getMaxClosingFeeSat(chain.getFeeRates()), `feeSat is ${feeSat}`);
});

test('a cooperative close does not start once it could cost more than maxFeeSat', async (t) => {
  const { wallet, chain, openChannel } = await createTestNetwork(t);
  const { id: channelId } = await openChannel();
  const maxFeeSat = getMaxClosingFeeSat(chain.getFeeRates());
  chain.setFeeRates({ halfHourSatVb: 7 });
  await wallet.node.sync();

  await assert.rejects(wallet.node.closeChannel({ channelId, maxFeeSat }), {
    code: 'CLOSING_FEE_EXCEEDED',
  });
});

test('a cooperative close needs the peer', async (t) => {
  const { wallet, peer, channelId } = await createUsedNetwork(t);
  peer.setOnline(false);
  await wallet.waitForChannel(channelId, ({ isPeerConnected }) => !isPeerConnected);

  await assert.rejects(wallet.node.closeChannel({ channelId }), { code: 'PEER_OFFLINE' });
  assert.equal(wallet.getChannel(channelId).state, 'open');
});

test('a cooperative close does not start with an HTLC pending (LDK #5080)', async (t) => {
  const network = await createUsedNetwork(t);
  await holdPayment(network);

  await assert.rejects(network.wallet.node.closeChannel({ channelId: network.channelId }), {
    code: 'CHANNEL_HAS_PENDING_PAYMENTS',
  });
});

test('a cooperative close that never confirms can be forced (LDK #5507)', async (t) => {
  const network = await createUsedNetwork(t);
  const { wallet, peer, chain, channelId, reserveSat } = network;
  await wallet.node.closeChannel({ channelId });
  await waitUntil(
    () => peer.listChannels().length === 0 && wallet.getChannel(channelId).closingTxid,
  );
  await wallet.node.sync();
  const [cooperativeTxid] = chain.getMempoolTxids();
  chain.dropTransaction(cooperativeTxid);

  await wallet.node.closeChannel({ channelId, isForced: true });
  await settleOnChain(network, 150_000 + reserveSat);

  assert.equal(chain.getTransaction(cooperativeTxid), null);
});

test('a commitment is bumped as far as the reserve allows when the fee target is out of reach', async (t) => {
  const { wallet, peer, chain, channelId } = await createUsedNetwork(t);
  peer.setOnline(false);
  chain.setFeeRates({ fastestSatVb: 300, halfHourSatVb: 200, hourSatVb: 150 });
  await wallet.node.sync();

  await wallet.node.closeChannel({ channelId, isForced: true });

  const [, child] = chain.getMempoolTxids().map(chain.getTransaction);
  assert.ok(child.feeSat > ANCHOR_RESERVE_SAT / 2);
});

test('an anchor commitment is broadcast even with no reserve', async (t) => {
  const { wallet, peer, chain, openChannel, mineBlocks } = await createTestNetwork(t);
  const { id, fundingTxid } = await openChannel();
  await peer.stop();
  spendReserve({ chain, keys: wallet.keys, fundingTxid });
  await mineBlocks(1);

  await wallet.node.closeChannel({ channelId: id, isForced: true });

  assert.deepEqual(chain.getMempoolTxids(), [wallet.getChannel(id).closingTxid]);
});

test('a sweep is replaced when the fee estimate rises', async (t) => {
  const { wallet, peer, chain, channelId, mineBlocks } = await createUsedNetwork(t, {
    hasAnchors: false,
  });
  peer.closeChannel({ channelId, isForced: true });
  await mineBlocks(6);
  const firstSweep = chain.getTransaction(chain.getMempoolTxids()[0]);

  chain.setFeeRates({ fastestSatVb: 20, halfHourSatVb: 20, hourSatVb: 20 });
  await mineBlocks(1, { isEmpty: true });

  const [secondSweep] = chain.getMempoolTxids().map(chain.getTransaction);
  assert.ok(secondSweep.feeSat > firstSweep.feeSat * 5);
  assert.equal(wallet.getTotalSat(), secondSweep.outputs[0].valueSat);
});
