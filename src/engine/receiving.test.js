import assert from 'node:assert/strict';
import test from 'node:test';

import { decode } from 'light-bolt11-decoder';

import { createTestNetwork } from '../../dev/lightning/test-network.js';
import { waitUntil } from '../../dev/wait-until.js';

async function createReceivingNetwork(t) {
  const network = await createTestNetwork(t);
  return { ...network, channel: await network.acceptChannel({ amountSat: 100_000 }) };
}

const readSection = (invoice, name) =>
  decode(invoice).sections.find((entry) => entry.name === name).value;
const listEventTypes = (wallet) => wallet.events.map(({ type }) => type);

test('a paid invoice becomes one payment, with one event', async (t) => {
  const { wallet, peer, waitUntilIdle } = await createReceivingNetwork(t);
  const request = await wallet.node.createInvoice({ amountMsat: 25_000_000, description: 'Rent' });
  assert.deepEqual(await wallet.node.listPayments(), []);

  const { preimage } = await peer.pay(request);
  await waitUntilIdle();
  await wallet.start();

  const [payment, ...otherPayments] = await wallet.node.listPayments();
  assert.deepEqual(otherPayments, []);
  assert.deepEqual(
    [payment.direction, payment.amountMsat, payment.description, payment.preimage],
    ['in', 25_000_000, 'Rent', preimage],
  );
  assert.deepEqual(listEventTypes(wallet), ['channelOpened', 'paymentReceived']);
});

test('the balance already holds a payment when its event fires', async (t) => {
  const { wallet, peer } = await createReceivingNetwork(t);
  let totalSat = null;
  wallet.node.onEvent(({ type }) => {
    if (type === 'paymentReceived') totalSat = wallet.node.getBalances().totalSat;
  });

  await peer.pay(await wallet.node.createInvoice({ amountMsat: 25_000_000 }));

  assert.equal(totalSat, 25_000);
});

test("an invoice has the clock's timestamp and the requested expiry", async (t) => {
  const { wallet, clock } = await createReceivingNetwork(t);
  clock.advance(30 * 86_400_000);
  const earliestSeconds = Math.floor(clock.now() / 1000);

  const { invoice, expiresAtMs } = await wallet.node.createInvoice({
    amountMsat: 1000,
    expirySeconds: 600,
  });

  const timestampSeconds = readSection(invoice, 'timestamp');
  assert.ok(timestampSeconds >= earliestSeconds && timestampSeconds <= clock.now() / 1000);
  assert.equal(readSection(invoice, 'expiry'), 600);
  assert.equal(expiresAtMs, (timestampSeconds + 600) * 1000);
});

test('a payer behind the peer reaches the wallet through the route hint', async (t) => {
  const { wallet, peer, addPeer, linkPeers } = await createReceivingNetwork(t);
  const payer = await addPeer();
  await linkPeers(payer, peer);

  const { feeMsat } = await payer.pay(await wallet.node.createInvoice({ amountMsat: 10_000_000 }));

  assert.equal(feeMsat, 1000);
  assert.equal(wallet.node.getBalances().totalSat, 10_000);
});

test('an invoice with no amount takes what the payer sends', async (t) => {
  const { wallet, peer } = await createReceivingNetwork(t);
  const request = await wallet.node.createInvoice({ amountMsat: null });

  await peer.pay({ ...request, amountMsat: 1_234_567 });

  assert.equal((await wallet.node.getPayment(request.paymentHash)).amountMsat, 1_234_567);
});

test('the whole inbound capacity can be received, and no invoice asks for more', async (t) => {
  const { wallet, peer } = await createReceivingNetwork(t);
  const { inboundCapacitySat } = wallet.node.getBalances();

  await assert.rejects(wallet.node.createInvoice({ amountMsat: (inboundCapacitySat + 1) * 1000 }), {
    code: 'INBOUND_CAPACITY_EXCEEDED',
    details: { inboundCapacitySat },
  });
  await peer.pay(await wallet.node.createInvoice({ amountMsat: inboundCapacitySat * 1000 }));

  assert.equal(wallet.node.getBalances().totalSat, inboundCapacitySat);
});

test('a payment above any one channel arrives in parts', async (t) => {
  const { wallet, peer, acceptChannel } = await createReceivingNetwork(t);
  await acceptChannel({ amountSat: 100_000 });

  await peer.pay(await wallet.node.createInvoice({ amountMsat: 150_000_000 }));

  await waitUntil(() => wallet.node.getBalances().totalSat === 150_000);
  assert.equal((await wallet.node.listPayments()).length, 1);
});

test('600 sats under a 1,000-sat reserve are a balance that cannot be sent', async (t) => {
  const { wallet, peer, channel, waitUntilIdle } = await createReceivingNetwork(t);

  await peer.pay(await wallet.node.createInvoice({ amountMsat: 600_000 }));
  await waitUntilIdle();

  const { localSat, canSendSat, reserveSat } = wallet.getChannel(channel.id);
  assert.deepEqual([localSat, canSendSat, reserveSat], [600, 0, 1000]);
});

test('an invoice made before a restart is paid after it', async (t) => {
  const { wallet, peer } = await createReceivingNetwork(t);
  const request = await wallet.node.createInvoice({ amountMsat: 1_000_000 });

  await wallet.start();
  await waitUntil(
    () => wallet.node.listChannels()[0].isPeerConnected && peer.listChannels()[0].isUsable,
  );
  await peer.pay(request);

  assert.equal((await wallet.node.getPayment(request.paymentHash)).status, 'succeeded');
});

test('a late payment is rejected', async (t) => {
  const { wallet, peer, clock } = await createReceivingNetwork(t);
  const request = await wallet.node.createInvoice({ amountMsat: 1_000_000, expirySeconds: 60 });

  clock.advance(61_000);

  await assert.rejects(peer.pay(request), /RecipientRejected/);
  assert.equal(wallet.node.getBalances().totalSat, 0);
});

test('a second payment of one invoice is rejected (LDK #5541)', async (t) => {
  const { wallet, peer, waitUntilIdle } = await createReceivingNetwork(t);
  const request = await wallet.node.createInvoice({ amountMsat: 1_000_000 });
  await peer.pay(request);
  await waitUntilIdle();

  await assert.rejects(peer.pay(request), /RecipientRejected/);
  assert.equal(wallet.node.getBalances().totalSat, 1000);
});

test('keysend is rejected (LDK #5541, #4558)', async (t) => {
  const { wallet, peer } = await createReceivingNetwork(t);

  const keysend = peer.sendKeysend({
    nodeId: wallet.node.getState().nodeId,
    amountMsat: 1_000_000,
  });

  await assert.rejects(keysend, /RecipientRejected/);
});

test('the wallet never forwards', async (t) => {
  const { wallet, peer, addPeer, openChannel } = await createReceivingNetwork(t);
  const recipient = await addPeer();
  await openChannel({ to: recipient });
  const request = recipient.createInvoice({ amountMsat: 1_000_000 });
  assert.equal(recipient.listRouteHints()[0].nodeId, wallet.node.getState().nodeId);

  await assert.rejects(peer.pay(request), /the payment failed/);

  assert.equal(recipient.getInvoice(request.paymentHash).status, 'open');
});

test('after a long suspension, a payment is taken only once the chain is synced again', async (t) => {
  const { wallet, peer, clock } = await createReceivingNetwork(t);
  const request = await wallet.node.createInvoice({ amountMsat: 1_000_000 });
  wallet.client.faults.isOffline = true;
  clock.advance(20 * 60_000);

  const payment = peer.pay(request);
  await waitUntil(() => !wallet.node.listPeers()[0].isConnected);
  assert.equal(await wallet.node.getPayment(request.paymentHash), null);
  wallet.client.faults.isOffline = false;
  await wallet.node.sync();
  await payment;

  assert.equal(wallet.node.getBalances().totalSat, 1000);
});
