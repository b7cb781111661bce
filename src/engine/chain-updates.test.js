import assert from 'node:assert/strict';
import test from 'node:test';

import { createTestNetwork } from '../../dev/lightning/test-network.js';
import { waitUntil } from '../../dev/wait-until.js';
import { getAnchorReserveScript } from '../core/lightning/static-outputs.js';

/** Restarts the wallet on a chain server whose answers `overrides` replace. */
async function startWithServer(wallet, overrides) {
  const { chainConnection } = wallet;
  await wallet.node.stop();
  await chainConnection.refresh();
  return wallet.start({
    chain: { ...chainConnection, client: { ...chainConnection.client, ...overrides } },
  });
}

test('a reorganization above the funding block leaves the channel open', async (t) => {
  const { wallet, chain, openChannel, mineBlocks, syncWallets } = await createTestNetwork(t);
  const { id } = await openChannel();
  await mineBlocks(2);

  chain.reorganize(2);
  await syncWallets();

  assert.deepEqual(
    [wallet.getChannel(id).state, wallet.getChannel(id).confirmationCount],
    ['open', 4],
  );
});

test('a reorganization of our funding closes the channel, and the funds come back', async (t) => {
  const network = await createTestNetwork(t, { peerOptions: { hasAnchors: false } });
  const { wallet, peer, chain, mineBlocks } = network;
  const { id, fundingTxid } = await network.openChannel();
  await peer.stop();

  chain.reorganize(1, { droppedTxids: [fundingTxid] });
  await network.syncWallets();
  assert.equal(wallet.getChannel(id).state, 'closing');
  assert.equal(chain.getTransaction(fundingTxid).height, null);
  for (const blockCount of [1, 1, 144, 6]) await mineBlocks(blockCount);

  assert.equal(wallet.getChannel(id).state, 'closed');
  assert.ok(wallet.getSavingsSat() > 98_000);
});

test("a peer's funding that is reorganized and double-spent leaves no balance", async (t) => {
  const { wallet, peer, chain, acceptChannel, syncWallets } = await createTestNetwork(t);
  const { id, fundingTxid } = await acceptChannel({ pushSat: 30_000 });
  await peer.stop();

  chain.reorganize(1);
  chain.replaceFunding(fundingTxid, { outputs: [] });
  await syncWallets();

  assert.equal(wallet.getChannel(id).state, 'closed');
  assert.equal(wallet.node.getBalances().totalSat, 0);
});

test('a closing transaction that is reorganized away is broadcast again', async (t) => {
  const { wallet, peer, chain, openChannel, mineBlocks, syncWallets } = await createTestNetwork(t);
  const { id } = await openChannel();
  await wallet.node.closeChannel({ channelId: id });
  const { closingTxid } = await wallet.waitForChannel(id, (channel) => channel.closingTxid);
  await syncWallets();
  await peer.stop();
  await mineBlocks(1);

  chain.reorganize(1, { droppedTxids: [closingTxid] });
  await syncWallets();

  assert.deepEqual(chain.getMempoolTxids(), [closingTxid]);
});

test('a confirmation with a false merkle proof is not believed', async (t) => {
  const { wallet, peer, chain } = await createTestNetwork(t);
  const { createFundingTransaction } = wallet;
  const { id } = await wallet.node.openChannel({
    peer: peer.address,
    amountSat: 50_000,
    createFundingTransaction,
  });
  chain.mineBlocks(1, { isEmpty: true });
  const { height } = chain.getTip();

  await startWithServer(wallet, {
    getTransactionStatus: async () => ({ height }),
    getMerkleProof: async () => ({
      height,
      position: 1,
      siblings: [chain.getBlock(height).txids[0]],
    }),
  });
  await wallet.node.sync();

  assert.equal(wallet.getChannel(id).confirmationCount, 0);
  assert.equal(wallet.node.getState().isChainSynced, false);
});

test('a server that is one block behind undoes nothing', async (t) => {
  const { wallet, chain, openChannel } = await createTestNetwork(t);
  const { id } = await openChannel();
  const { height, hash } = chain.getBlock(chain.getTip().height - 1);
  const { chainConnection } = wallet;
  const store = {
    getState: () => ({ ...chainConnection.store.getState(), tip: { height, hash } }),
  };

  await wallet.start({ chain: { ...chainConnection, store } });
  await wallet.node.sync();

  assert.deepEqual(
    [wallet.getChannel(id).state, wallet.getChannel(id).confirmationCount],
    ['open', 1],
  );
});

test('with the chain server down, the node starts, shows its balance and contacts no peer', async (t) => {
  const { wallet, peer, clock, openChannel } = await createTestNetwork(t);
  await openChannel();
  wallet.client.faults.isOffline = true;
  clock.advance(60_000);

  await wallet.start();

  assert.equal(wallet.node.listChannels()[0].localSat, 100_000);
  await assert.rejects(wallet.node.pay(peer.createInvoice({ amountMsat: 1000 })), {
    code: 'CHAIN_NOT_SYNCED',
  });
  assert.equal(wallet.node.listPeers()[0].isConnected, false);
});

test('a broadcast that does not reach the server is repeated at the next poll', async (t) => {
  const { wallet, peer, chain, openChannel } = await createTestNetwork(t);
  const { id } = await openChannel();
  await peer.stop();
  wallet.client.faults.isOffline = true;
  await wallet.node.closeChannel({ channelId: id, isForced: true });

  wallet.client.faults.isOffline = false;
  await wallet.node.sync();

  assert.ok(chain.getMempoolTxids().includes(wallet.getChannel(id).closingTxid));
});

test('a poll with no new block costs the node no request', async (t) => {
  const { wallet, openChannel } = await createTestNetwork(t);
  await openChannel();
  wallet.client.requestLog.length = 0;

  await wallet.node.sync();

  assert.deepEqual(
    wallet.client.requestLog.filter((line) => !/\/blocks|fee/.test(line)),
    [],
  );
});

test('a reserve found after a restore stays until it is released', async (t) => {
  const { wallet, chain, mineBlocks } = await createTestNetwork(t);
  chain.fundScript(getAnchorReserveScript(wallet.keys), 10_000);
  await mineBlocks(1);
  assert.equal(wallet.node.getBalances().anchorReserveSat, 10_000);
  assert.deepEqual(chain.getMempoolTxids(), []);

  await wallet.node.releaseAnchorReserve();

  await waitUntil(() => wallet.getSavingsSat() > 9000);
  assert.equal(wallet.getTotalSat(), wallet.getSavingsSat());
});

test('a lookup that the server refuses does not hide a revoked commitment', async (t) => {
  const network = await createTestNetwork(t);
  const { wallet, peer, chain } = network;
  const { id } = await network.openChannel();
  await wallet.pay(peer.createInvoice({ amountMsat: 50_000_000 }));
  await network.waitUntilIdle();
  const revokedHex = peer.signCommitment(id);
  await peer.pay(await wallet.node.createInvoice({ amountMsat: 20_000_000 }));
  await network.waitUntilIdle();
  await peer.stop();
  chain.submitTransaction(revokedHex);
  chain.mineBlocks(1);

  await startWithServer(wallet, { getScriptHistory: () => Promise.reject(new Error('too many')) });
  await wallet.node.sync();

  assert.ok(wallet.getSavingsSat() > 45_000);
  assert.equal(wallet.node.getState().isChainSynced, false);
});

test("a peer's channel that confirmed 2,100 blocks ago is not timed out", async (t) => {
  const { wallet, peer, chain } = await createTestNetwork(t);
  const { nodeId } = wallet.node.getState();
  await wallet.node.approvePeer(peer.address);
  await waitUntil(() => peer.isConnected(nodeId));
  const { channelId } = await peer.openChannel({ nodeId, amountSat: 100_000 });
  await wallet.node.stop();

  chain.mineBlocks(2100);
  await wallet.start();

  const channel = await wallet.waitForChannel(channelId, ({ state }) => state !== 'opening');
  assert.equal(channel.state, 'open');
});

test('a false height from one server does not block the next server for good', async (t) => {
  const { wallet, chain, openChannel } = await createTestNetwork(t);
  const { id } = await openChannel();
  chain.mineBlocks(1);
  const { chainConnection } = wallet;
  const { hash, header, timeMs } = chain.getBlock(chain.getTip().height);
  const store = {
    getState: () => ({ ...chainConnection.store.getState(), tip: { height: 900_000, hash } }),
  };
  const client = { ...chainConnection.client, getBlockHeader: async () => header };
  await wallet.start({ chain: { ...chainConnection, store, client } });
  await waitUntil(() => wallet.node.getState().blockHeight === 900_000);

  chain.mineBlocks(1, { timeMs: timeMs + 3 * 3_600_000 });
  await wallet.start();
  await wallet.node.sync();

  assert.equal(wallet.node.getState().blockHeight, chain.getTip().height);
  assert.equal(wallet.getChannel(id).state, 'open');
});
