import assert from 'node:assert/strict';
import { test } from 'node:test';

import { generateChannels } from '../../../dev/lightning/gossip-fixtures.js';
import { createGossipNetwork } from '../../../dev/lightning/gossip-network.js';
import { createTestNetwork } from '../../../dev/lightning/test-network.js';
import { waitUntil } from '../../../dev/wait-until.js';
import { SHARD_COUNT } from './channel-table.js';
import { SYNC_INTERVAL_SECONDS } from './gossip-sync.js';
import { MAX_ROW_LENGTH } from './routing-rows.js';

const AMOUNT_MSAT = 5_000_000;

function waitForStatus(wallet, status) {
  return waitUntil(() => wallet.node.getState().routing.status === status);
}

test('pays over three hops that it learned from an LDK peer', async (testContext) => {
  const network = await createTestNetwork(testContext);
  const { wallet, peer, addPeer, linkPeers, openChannel, mineBlocks } = network;
  const [relay, payee] = [await addPeer(), await addPeer()];
  await linkPeers(peer, relay, { isAnnounced: true });
  await linkPeers(relay, payee, { isAnnounced: true });
  // LDK repeats its announcements at the next block, when both ends know the channel.
  await mineBlocks();
  await waitUntil(() => {
    const graph = peer.getGraph().read_only();
    const channels = [...graph.list_channels()].map((id) => graph.channel(id));
    const policies = channels.flatMap((info) => [info.get_one_to_two(), info.get_two_to_one()]);
    graph.free();
    return policies.filter(({ ptr }) => ptr !== 0n).length === 4;
  });
  await openChannel();

  const { invoice } = payee.createInvoice({ amountMsat: AMOUNT_MSAT, routeHints: [] });
  const payment = await wallet.pay({ invoice });

  assert.deepEqual([payment.status, payment.feeMsat], ['succeeded', 2000]);
});

test('a payment during the first sync waits for its route', async (testContext) => {
  const network = await createGossipNetwork(testContext, { otherChannels: generateChannels(1200) });
  const { wallet, gossipPeer, peer } = network;
  gossipPeer.pause();
  await wallet.node.approvePeer(gossipPeer.address);
  await waitForStatus(wallet, 'syncing');
  const waitingPayment = network.payPayee();

  await testContext.test('while the direct peer is paid at once', async () => {
    const payment = await wallet.pay(peer.createInvoice({ amountMsat: 1000 }));
    assert.equal(payment.status, 'succeeded');
    assert.equal(wallet.node.getState().routing.status, 'syncing');
  });

  const progressValues = new Set();
  wallet.node.onEvent(() => progressValues.add(wallet.node.getState().routing.progress));
  gossipPeer.resume();
  assert.equal((await waitingPayment).status, 'succeeded');

  await testContext.test('and the progress rises to 1', async () => {
    await waitForStatus(wallet, 'ready');
    const values = [...progressValues];
    assert.ok(values.some((value) => value > 0 && value < 1));
    assert.deepEqual(values, values.toSorted());
    assert.equal(values.at(-1), 1);
  });
});

test('after a stored sync', async (testContext) => {
  const otherChannels = generateChannels(603);
  const laterChannels = otherChannels.splice(600);
  const network = await createGossipNetwork(testContext, { otherChannels });
  const { wallet, gossipPeer, clock, payeeChannel, payPayee, waitForStoredSync } = network;
  const { rows } = wallet.routingDatabase;
  const listShardKeys = () => [...rows.keys()].filter((key) => key.startsWith('routing:shard:'));
  await waitForStoredSync();
  testContext.beforeEach(() => gossipPeer.queriedIds.splice(0));

  async function restartAfter(durationSeconds) {
    await wallet.node.stop();
    clock.advance(durationSeconds * 1000);
    await waitForStoredSync(wallet.start);
  }

  await testContext.test('the rows are small and apart from the channel state', () => {
    assert.ok(listShardKeys().length > 100);
    assert.ok([...rows.values()].every((value) => value.length < MAX_ROW_LENGTH));
    assert.ok([...wallet.database.rows.keys()].every((key) => !key.startsWith('routing:')));
  });

  await testContext.test('a restart pays from the stored graph alone', async () => {
    await wallet.start();
    assert.equal((await payPayee()).status, 'succeeded');
    assert.deepEqual(gossipPeer.queriedIds, []);
  });

  await testContext.test('a refresh fetches only the new channels', async () => {
    gossipPeer.setChannels([payeeChannel, ...otherChannels, ...laterChannels]);
    await restartAfter(SYNC_INTERVAL_SECONDS);
    const expectedIds = laterChannels.map(({ channelId }) => channelId);
    assert.deepEqual(gossipPeer.queriedIds, expectedIds);
  });

  await testContext.test('the channels of a damaged row are fetched again', async () => {
    const key = `routing:shard:${String(payeeChannel.channelId % BigInt(SHARD_COUNT)).padStart(3, '0')}`;
    rows.set(key, rows.get(key).replace('"content":"', '"content":"AAAA'));
    await restartAfter(2);
    assert.ok(gossipPeer.queriedIds.includes(payeeChannel.channelId));
    assert.ok(gossipPeer.queriedIds.length < 20);
    assert.equal((await payPayee()).status, 'succeeded');
  });

  await testContext.test('a damaged manifest means a fresh sync', async () => {
    await wallet.node.stop();
    rows.set('routing:manifest', '{"version":1,"data":{"content":"{}"}}');
    rows.set('routing:results', 'not JSON');
    await wallet.start();
    await waitUntil(() => gossipPeer.queriedIds.length === 604);
    assert.equal((await payPayee()).status, 'succeeded');
  });
});

test('a fee that has risen is fetched at the next sync, also after a restart', async (testContext) => {
  const network = await createGossipNetwork(testContext);
  const { wallet, gossipPeer, clock, payeeChannel, payPayee, waitForStoredSync } = network;
  const oldTimestamp = payeeChannel.timestamp - 60;
  gossipPeer.setChannels([{ ...payeeChannel, feeBaseMsat: 0, timestamp: oldTimestamp }]);
  await waitForStoredSync();
  assert.equal((await payPayee()).failureCode, 'NO_ROUTE');

  gossipPeer.setChannels([payeeChannel]);
  await wallet.node.stop();
  clock.advance(SYNC_INTERVAL_SECONDS * 1000);
  await waitForStoredSync(wallet.start);

  assert.equal((await payPayee()).status, 'succeeded');
});

test('routing works from memory when its storage fails', async (testContext) => {
  const { wallet, gossipPeer, payPayee } = await createGossipNetwork(testContext);
  const failCall = () => Promise.reject(new Error('disk is full'));
  await wallet.start({ routingDatabase: { list: failCall, commit: failCall } });
  await wallet.node.approvePeer(gossipPeer.address);
  await waitUntil(() => gossipPeer.queriedIds.length > 0);

  assert.equal((await payPayee()).status, 'succeeded');
});
