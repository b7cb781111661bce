import assert from 'node:assert/strict';
import test from 'node:test';

import { createTestNetwork } from '../../dev/lightning/test-network.js';
import { waitUntil } from '../../dev/wait-until.js';
import { MAX_TOTAL_CAPACITY_SAT } from '../core/lightning/limits.js';
import { MAX_ACCEPTED_HTLC_COUNT } from './config.js';

async function createApprovedNetwork(t) {
  const network = await createTestNetwork(t);
  const { wallet, peer } = network;
  const { nodeId } = wallet.node.getState();
  await wallet.node.approvePeer(peer.address);
  await waitUntil(() => peer.isConnected(nodeId));
  const proposeChannel = (options) => peer.openChannel({ nodeId, amountSat: 100_000, ...options });
  return { ...network, proposeChannel };
}

test('a pushed amount counts only once the funding has confirmed', async (t) => {
  const { wallet, proposeChannel, mineBlocks } = await createApprovedNetwork(t);

  const { channelId } = await proposeChannel({ pushSat: 30_000 });
  assert.equal(wallet.getChannel(channelId).state, 'opening');
  assert.equal(wallet.node.getBalances().totalSat, 0);
  await mineBlocks(1);

  await wallet.waitForChannel(channelId, ({ state }) => state === 'open');
  assert.equal(wallet.node.getBalances().totalSat, 30_000);
});

test('a peer with a channel cannot open another without approval', async (t) => {
  const { wallet, peer, openChannel } = await createTestNetwork(t);
  await openChannel();

  const proposal = peer.openChannel({ nodeId: wallet.node.getState().nodeId, amountSat: 100_000 });

  await assert.rejects(proposal, /only from approved peers/);
});

test('a removed peer is no longer approved', async (t) => {
  const { wallet, peer, proposeChannel } = await createApprovedNetwork(t);

  await wallet.node.removePeer(peer.address);

  await assert.rejects(proposeChannel(), /only from approved peers/);
  assert.deepEqual(wallet.node.listPeers(), []);
});

test('an approved peer is reconnected after a restart', async (t) => {
  const { wallet, peer } = await createApprovedNetwork(t);

  await wallet.start();

  await waitUntil(() => wallet.node.listPeers()[0].isConnected);
  assert.deepEqual(wallet.node.listPeers(), [
    { ...peer.address, isApproved: true, isConnected: true },
  ]);
});

test('announced, small and oversized channels are refused', async (t) => {
  const { proposeChannel } = await createApprovedNetwork(t);
  await proposeChannel({ amountSat: MAX_TOTAL_CAPACITY_SAT - 30_000 });

  await assert.rejects(proposeChannel({ isAnnounced: true }), /only unannounced/);
  await assert.rejects(proposeChannel({ amountSat: 19_999 }), /minimum channel size is 20000/);
  await assert.rejects(proposeChannel({ amountSat: 30_001 }), /maximum channel size is 30000/);
});

test('without a fee reserve, a peer with anchors has to open its channel without them', async (t) => {
  const { wallet, proposeChannel } = await createApprovedNetwork(t);

  const { channelId } = await proposeChannel();

  assert.equal(wallet.getChannel(channelId).hasAnchors, false);
});

test("with a fee reserve, a peer's anchor channel is accepted", async (t) => {
  const { openChannel, acceptChannel } = await createTestNetwork(t);
  await openChannel();

  assert.equal((await acceptChannel()).hasAnchors, true);
});

test('the id of a closed channel cannot be proposed again (LDK #5545, #5562)', async (t) => {
  const { wallet, proposeChannel, acceptChannel } = await createApprovedNetwork(t);
  const { id } = await acceptChannel();
  await wallet.node.closeChannel({ channelId: id });
  await wallet.waitForChannel(id, ({ closingTxid }) => closingTxid);

  await assert.rejects(proposeChannel({ temporaryChannelId: id }), /channel id is in use/);
});

test('a peer cannot add more than the accepted HTLC count (LDK #3933, #3923)', async (t) => {
  const { wallet, peer, acceptChannel } = await createTestNetwork(t);
  await acceptChannel();
  const requests = [];
  while (requests.length <= MAX_ACCEPTED_HTLC_COUNT) {
    requests.push(await wallet.node.createInvoice({ amountMsat: 1_000_000 }));
  }

  const results = await Promise.allSettled(requests.map(peer.pay));

  assert.equal(
    results.filter(({ status }) => status === 'fulfilled').length,
    MAX_ACCEPTED_HTLC_COUNT,
  );
});

test("a funder's fee rate far above our estimate neither closes the channel nor fails a payment", async (t) => {
  const { wallet, peer, chain, acceptChannel } = await createTestNetwork(t, {
    peerOptions: { hasAnchors: false },
  });
  const { id } = await acceptChannel({ amountSat: 500_000 });

  chain.setFeeRates({ fastestSatVb: 45, halfHourSatVb: 45 });
  peer.tick();
  await peer.pay(await wallet.node.createInvoice({ amountMsat: 20_000_000 }));

  assert.equal(wallet.getChannel(id).state, 'open');
});
