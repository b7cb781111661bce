import assert from 'node:assert/strict';
import test from 'node:test';

import { startEngineInWorker } from '../../dev/lightning/node-lightning.js';
import { createTestNetwork } from '../../dev/lightning/test-network.js';
import { createMemoryDatabase } from '../../dev/fakes/database.js';
import { waitUntil } from '../../dev/wait-until.js';
import { getTransactionId } from '../core/chain/transaction-bytes.js';
import {
  buildStaticOutputSweep,
  listStaticOutputScripts,
} from '../core/lightning/static-outputs.js';
import { MAX_STORED_UPDATE_COUNT } from './monitor-storage.js';
import { createStorage } from './storage.js';

async function createUsedNetwork(t) {
  const network = await createTestNetwork(t, { peerOptions: { hasAnchors: false } });
  const channel = await network.openChannel();
  async function payPeer() {
    const payment = await network.wallet.pay(network.peer.createInvoice({ amountMsat: 1_000_000 }));
    await network.waitUntilIdle();
    return payment;
  }
  await payPeer();
  return { ...network, channel, payPeer, rows: network.wallet.database.rows };
}

const listKeys = (rows, tableName) =>
  [...rows.keys()].filter((key) => key.startsWith(`engine:${tableName}:`));
const getUnavailableCode = (wallet) => wallet.node.getState().unavailableCode;

function flipCharacter(rows, key) {
  const text = rows.get(key);
  const index = text.length - 100;
  rows.set(key, text.slice(0, index) + (text[index] === 'A' ? 'B' : 'A') + text.slice(index + 1));
}

/** Changes a row and gives it a valid checksum. */
async function rewriteRow(wallet, tableName, change) {
  const storage = createStorage(await wallet.database.list(''));
  const table = storage.openTable(tableName);
  const [id] = table.listIds();
  table.set(id, change(table.get(id)));
  await wallet.database.commit(storage.takeChanges());
}

async function assertFundsReturn({ wallet, channel, mineBlocks }) {
  await wallet.node.sync();
  for (const blockCount of [1, 144, 6]) await mineBlocks(blockCount);
  assert.equal(wallet.getChannel(channel.id).state, 'closed');
  assert.ok(wallet.getSavingsSat() > 96_000);
}

test('a payment stores monitor updates, which are compacted and survive a restart', async (t) => {
  const { wallet, rows, payPeer } = await createUsedNetwork(t);
  const [monitorKey] = listKeys(rows, 'monitor');
  const firstSnapshot = rows.get(monitorKey);
  await payPeer();
  assert.equal(rows.get(monitorKey), firstSnapshot);

  while (rows.get(monitorKey) === firstSnapshot) {
    assert.ok(listKeys(rows, 'update').length <= MAX_STORED_UPDATE_COUNT);
    await payPeer();
  }
  assert.ok(listKeys(rows, 'update').length < 10);
  await wallet.start();

  assert.equal((await payPeer()).status, 'succeeded');
});

test('state from another installation is neither loaded nor changed', async (t) => {
  const { wallet, rows } = await createUsedNetwork(t);
  await wallet.node.stop();
  const storedRows = new Map(rows);

  await wallet.start({ installationId: 'another phone' });

  assert.equal(getUnavailableCode(wallet), 'INSTALLATION_MISMATCH');
  assert.deepEqual(wallet.node.listChannels(), []);
  assert.deepEqual(rows, storedRows);
});

test('a full disk stops the node before the payment leaves, and the channel lives on', async (t) => {
  const { wallet, peer, payPeer } = await createUsedNetwork(t);
  const { commit } = wallet.database;
  wallet.database.commit = () => Promise.reject(new Error('database or disk is full'));

  await assert.rejects(wallet.node.pay(peer.createInvoice({ amountMsat: 1_000_000 })), {
    code: 'ENGINE_INTERRUPTED',
  });
  assert.equal(getUnavailableCode(wallet), 'ENGINE_STORAGE_FAILED');
  assert.equal(peer.listChannels()[0].htlcCount, 0);
  wallet.database.commit = commit;
  await wallet.node.sync();

  await payPeer();
  assert.equal(wallet.node.listChannels()[0].localSat, 98_000);
});

for (const [fault, damageRows] of Object.entries({
  'a damaged monitor': (rows) => flipCharacter(rows, listKeys(rows, 'monitor')[0]),
  'a missing first update': (rows) => rows.delete(listKeys(rows, 'update')[0]),
  'missing updates': (rows) => listKeys(rows, 'update').forEach((key) => rows.delete(key)),
})) {
  test(`with ${fault}, the node refuses to run and broadcasts nothing (LDK #4712)`, async (t) => {
    const { wallet, chain, rows } = await createUsedNetwork(t);
    await wallet.node.stop();

    damageRows(rows);
    await wallet.start();

    assert.equal(getUnavailableCode(wallet), 'STORAGE_CORRUPT');
    assert.deepEqual(chain.getMempoolTxids(), []);
  });
}

test('rows of a newer release are refused', async (t) => {
  const { wallet } = await createTestNetwork(t);
  await wallet.node.stop();

  wallet.database.rows.set('engine:manager:current', JSON.stringify({ version: 2, data: {} }));
  await wallet.start();

  assert.equal(getUnavailableCode(wallet), 'STORAGE_VERSION_UNSUPPORTED');
});

test('with a damaged manager, the monitors close the channels and return the funds', async (t) => {
  const network = await createUsedNetwork(t);
  await network.wallet.node.stop();
  await network.peer.stop();

  flipCharacter(network.rows, 'engine:manager:current');
  await network.wallet.start();

  await assertFundsReturn(network);
});

test('with a manager that LDK cannot read, the funds return as well (LDK #4982, #3790)', async (t) => {
  const network = await createUsedNetwork(t);
  await network.wallet.node.stop();
  await network.peer.stop();

  await rewriteRow(network.wallet, 'manager', (content) => content.slice(0, 400));
  await network.wallet.start();

  await assertFundsReturn(network);
});

test('a commitment that the signer guard has not recorded closes the channel (LDK #5057, #5561)', async (t) => {
  const network = await createUsedNetwork(t);
  const { wallet, peer, channel } = network;
  await wallet.node.stop();
  await rewriteRow(wallet, 'commitment', (commitment) => ({ ...commitment, number: 0 }));
  await wallet.start();
  const request = peer.createInvoice({ amountMsat: 1000 });

  await wallet.node.pay(request);

  assert.equal(wallet.getChannel(channel.id).closeReason, 'forcedByNode');
  await assertFundsReturn(network);
  assert.equal(peer.getInvoice(request.paymentHash).status, 'open');
  assert.equal((await wallet.node.getPayment(request.paymentHash)).status, 'failed');
});

test('state that the peer proves outdated is never broadcast, and the peer closes', async (t) => {
  const network = await createUsedNetwork(t);
  const { wallet, peer, chain, channel, rows, payPeer } = network;
  const oldDatabase = createMemoryDatabase(new Map(rows));
  await payPeer();
  const peerCommitmentHex = peer.signCommitment(channel.id);
  wallet.client.requestLog.length = 0;

  // LDK panics on the proof, so this engine needs an instance of its own.
  await wallet.start({ database: oldDatabase, startEngine: startEngineInWorker });
  const [closingTxid] = await waitUntil(
    () => chain.getMempoolTxids().length > 0 && chain.getMempoolTxids(),
  );

  assert.equal(closingTxid, getTransactionId(peerCommitmentHex));
  await assert.rejects(wallet.node.closeChannel({ channelId: channel.id, isForced: true }), {
    code: 'CHANNEL_STATE_OUTDATED',
  });
  assert.equal(wallet.client.requestLog.includes('POST /tx'), false);
  await assertFundsReturn(network);
});

test('after the loss of all state, the peer closes on request and the seed sweeps', async (t) => {
  const { wallet, peer, chain, channel } = await createUsedNetwork(t);
  const closeRequest = { peer: peer.address, channelId: channel.id };
  await assert.rejects(wallet.node.requestChannelClose(closeRequest), {
    code: 'CHANNEL_IS_ACTIVE',
  });
  await wallet.start({ database: createMemoryDatabase() });

  await wallet.node.requestChannelClose(closeRequest);

  const txid = await waitUntil(() => chain.getMempoolTxids()[0]);
  const scripts = listStaticOutputScripts(wallet.keys);
  const outputs = chain
    .getTransaction(txid)
    .outputs.map((output, vout) => ({ ...output, txid, vout }))
    .filter(({ script }) => scripts.includes(script));
  const { keys, savingsScript: destinationScript } = wallet;
  chain.submitTransaction(
    buildStaticOutputSweep({ keys, outputs, destinationScript, feeRateSatVb: 1 }).transactionHex,
  );
  assert.ok(wallet.getSavingsSat() > 97_000);
});
