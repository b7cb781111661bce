import assert from 'node:assert/strict';
import test from 'node:test';

import { bytesToHex } from '@noble/hashes/utils.js';
import { RawTx } from '@scure/btc-signer';

import { createTestNetwork } from '../../dev/lightning/test-network.js';
import { waitUntil } from '../../dev/wait-until.js';
import { decodeRawTransaction, getTransactionId } from '../core/chain/transaction-bytes.js';
import { ANCHOR_RESERVE_SAT, MAX_TOTAL_CAPACITY_SAT } from '../core/lightning/limits.js';

function startOpening({ wallet, peer }, parameters = {}) {
  const { createFundingTransaction } = wallet;
  return wallet.node.openChannel({
    peer: peer.address,
    amountSat: 100_000,
    createFundingTransaction,
    ...parameters,
  });
}

test('a channel is opening until its first confirmation, then open', async (t) => {
  const network = await createTestNetwork(t);
  const { wallet, chain, mineBlocks } = network;

  const channel = await startOpening(network);
  assert.equal(channel.state, 'opening');
  assert.deepEqual(chain.getMempoolTxids(), [channel.fundingTxid]);
  await mineBlocks(1);

  const openChannel = await wallet.waitForChannel(channel.id, ({ state }) => state === 'open');
  assert.equal(openChannel.localSat, 100_000);
  assert.equal(openChannel.disputeDelayBlocks, 2016);
  assert.deepEqual(
    wallet.events.map(({ type }) => type),
    ['channelOpened'],
  );
});

test('until it confirms, each balance item names the funding transaction', async (t) => {
  const network = await createTestNetwork(t);
  const listItems = () =>
    network.wallet.node.getBalances().items.map((item) => [item.amountSat, item.fundingTxid]);

  const { fundingTxid } = await startOpening(network);
  assert.deepEqual(listItems(), [
    [100_000, fundingTxid],
    [ANCHOR_RESERVE_SAT, fundingTxid],
  ]);
  await network.mineBlocks(1);

  assert.deepEqual(listItems(), [
    [100_000, null],
    [ANCHOR_RESERVE_SAT, null],
  ]);
});

test('only the first anchor channel funds the reserve', async (t) => {
  const network = await createTestNetwork(t);

  await Promise.all([startOpening(network), startOpening(network)]);

  assert.equal(network.wallet.node.getBalances().totalSat, 200_000 + ANCHOR_RESERVE_SAT);
});

test('a peer without anchors gets a channel with no reserve', async (t) => {
  const network = await createTestNetwork(t, { peerOptions: { hasAnchors: false } });

  const channel = await network.openChannel();

  assert.equal(channel.hasAnchors, false);
  assert.equal(network.wallet.node.getBalances().anchorReserveSat, 0);
});

test('the amount must be within the channel limits', async (t) => {
  const network = await createTestNetwork(t);
  await startOpening(network, { amountSat: MAX_TOTAL_CAPACITY_SAT - 30_000 });

  await assert.rejects(startOpening(network, { amountSat: 19_999 }), { code: 'CHANNEL_TOO_SMALL' });
  await assert.rejects(startOpening(network, { amountSat: 30_001 }), {
    code: 'CAPACITY_LIMIT_EXCEEDED',
    details: { remainingSat: 30_000 },
  });
});

test("a refusal carries the peer's words", async (t) => {
  const network = await createTestNetwork(t, { peerOptions: { minChannelSat: 400_000 } });

  const error = await startOpening(network).catch((reason) => reason);

  assert.equal(error.code, 'CHANNEL_REFUSED');
  assert.match(error.details.peerMessage, /400000/);
  assert.deepEqual(network.wallet.node.listPeers(), []);
});

test('a peer that refuses 2,016 blocks of dispute delay is offered 1,008', async (t) => {
  const network = await createTestNetwork(t, { peerOptions: { maxDisputeDelayBlocks: 1500 } });

  assert.equal((await startOpening(network)).disputeDelayBlocks, 1008);
});

test('a peer that refuses 1,008 blocks of dispute delay gets no channel', async (t) => {
  const network = await createTestNetwork(t, { peerOptions: { maxDisputeDelayBlocks: 1007 } });

  await assert.rejects(startOpening(network), { code: 'CHANNEL_REFUSED' });
});

test('a peer that would lock our funds for over 2,016 blocks is refused', async (t) => {
  const network = await createTestNetwork(t, { peerOptions: { forceCloseDelayBlocks: 2017 } });

  await assert.rejects(startOpening(network), { code: 'CHANNEL_TERMS_UNACCEPTABLE' });
});

test('a peer that is down, or that has another node id, is unreachable', async (t) => {
  const network = await createTestNetwork(t);
  const { nodeId } = await network.addPeer();

  const otherIdentity = { peer: { ...network.peer.address, nodeId } };
  await assert.rejects(startOpening(network, otherIdentity), { code: 'PEER_UNREACHABLE' });
  network.peer.setOnline(false);
  await assert.rejects(startOpening(network), { code: 'PEER_UNREACHABLE' });
});

test('nothing is broadcast when the peer leaves before it has signed', async (t) => {
  const network = await createTestNetwork(t);
  const { wallet, peer, chain } = network;
  function createFundingTransaction(request) {
    peer.setOnline(false);
    return wallet.createFundingTransaction(request);
  }

  await assert.rejects(startOpening(network, { createFundingTransaction }), {
    code: 'PEER_UNREACHABLE',
  });
  await wallet.start();
  await wallet.node.sync();

  assert.deepEqual(chain.getMempoolTxids(), []);
  assert.deepEqual(wallet.node.listChannels(), []);
});

test('a peer that claims our funding outpoint cannot make us broadcast it (LDK #5562)', async (t) => {
  const network = await createTestNetwork(t);
  const { wallet, chain } = network;
  const { nodeId } = wallet.node.getState();
  const otherPeer = await network.addPeer();
  await wallet.node.approvePeer(otherPeer.address);
  await waitUntil(() => otherPeer.isConnected(nodeId));
  async function createFundingTransaction(request) {
    const transactionHex = wallet.createFundingTransaction(request);
    const claimedOutput = { txid: getTransactionId(transactionHex), vout: 0 };
    await otherPeer.openChannel({ nodeId, amountSat: 100_000, claimedOutput });
    return transactionHex;
  }

  const error = await startOpening(network, { createFundingTransaction }).catch((reason) => reason);
  await network.mineBlocks(1, { isEmpty: true });

  assert.notEqual(error.code, 'ENGINE_INTERRUPTED');
  assert.deepEqual(chain.getMempoolTxids(), []);
  assert.deepEqual(
    wallet.node.listChannels().map(({ isOutbound }) => isOutbound),
    [false],
  );
});

test('a failure of the funding callback frees the capacity', async (t) => {
  const network = await createTestNetwork(t);
  const amountSat = MAX_TOTAL_CAPACITY_SAT;
  const createFundingTransaction = () => Promise.reject(new Error('no coins'));

  await assert.rejects(startOpening(network, { amountSat, createFundingTransaction }), /no coins/);

  assert.equal((await startOpening(network, { amountSat })).capacitySat, amountSat);
});

test('a funding transaction is refused unless it is what was asked for', async (t) => {
  const network = await createTestNetwork(t);
  const fund = network.wallet.createFundingTransaction;
  const stripWitnesses = (hex) =>
    bytesToHex(
      RawTx.encode({ ...decodeRawTransaction(hex), segwitFlag: false, witnesses: undefined }),
    );

  for (const createFundingTransaction of [
    (request) => fund({ ...request, amountSat: request.amountSat - 1 }),
    (request) => fund({ ...request, reserveOutput: null }),
    (request) => stripWitnesses(fund(request)),
  ]) {
    await assert.rejects(startOpening(network, { createFundingTransaction }), {
      code: 'FUNDING_TRANSACTION_INVALID',
    });
  }
  assert.deepEqual(network.chain.getMempoolTxids(), []);
});

test('a funding transaction that the mempool drops is broadcast again', async (t) => {
  const network = await createTestNetwork(t);
  const { fundingTxid } = await startOpening(network);

  network.chain.dropTransaction(fundingTxid);
  await network.mineBlocks(1);

  assert.deepEqual(network.chain.getMempoolTxids(), [fundingTxid]);
});

test('a funding transaction whose coins are spent elsewhere ends the channel', async (t) => {
  const network = await createTestNetwork(t);
  const { wallet, chain, mineBlocks } = network;
  const { id, fundingTxid } = await startOpening(network);

  chain.replaceFunding(fundingTxid, { outputs: [] });
  await mineBlocks(1);
  await mineBlocks(6);

  const channel = await wallet.waitForChannel(id, ({ state }) => state === 'closed');
  assert.equal(channel.closeReason, 'fundingFailed');
  assert.equal(wallet.node.getBalances().totalSat, 0);
});

test('a new node contacts no peer', async (t) => {
  const hosts = [];
  const connectTcp = ({ host }) => hosts.push(host);
  const { wallet } = await createTestNetwork(t, { nodeOptions: { connectTcp } });

  await wallet.node.sync();

  await waitUntil(() => wallet.node.getState().isChainSynced);
  assert.deepEqual(hosts, []);
});
