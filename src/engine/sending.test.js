import assert from 'node:assert/strict';
import test from 'node:test';

import { randomBytes } from '@noble/hashes/utils.js';

import { createTestNetwork } from '../../dev/lightning/test-network.js';
import { waitUntil } from '../../dev/wait-until.js';
import { encodeInvoice } from '../core/lightning/invoice-encoder.js';

async function createFundedNetwork(t) {
  const network = await createTestNetwork(t);
  return { ...network, channel: await network.openChannel({ amountSat: 100_000 }) };
}

/** wallet → peer → recipient, over a channel that only the invoice's hint names. */
async function createRoutedNetwork(t, recipientChannel = {}) {
  const network = await createTestNetwork(t, { peerOptions: { feeBaseMsat: 7000 } });
  const recipient = await network.addPeer();
  await network.openChannel({ amountSat: 100_000 });
  await network.linkPeers(network.peer, recipient, recipientChannel);
  await waitUntil(() => recipient.listRouteHints()[0].feeBaseMsat === 7000);
  return { ...network, recipient };
}

async function startHeldPayment({ wallet, peer }, amountMsat = 20_000_000) {
  const request = peer.createInvoice({ amountMsat, isHeld: true });
  await wallet.node.pay(request);
  await waitUntil(() => peer.getInvoice(request.paymentHash).status === 'held');
  return request;
}

function createForeignInvoice(fields) {
  return encodeInvoice({
    network: 'regtest',
    privateKey: randomBytes(32),
    amountMsat: 1_000_000,
    paymentHash: '11'.repeat(32),
    paymentSecret: '22'.repeat(32),
    description: '',
    timestampSeconds: Math.floor(Date.now() / 1000),
    expirySeconds: 3600,
    ...fields,
  });
}

const getLocalSat = (wallet) => wallet.node.listChannels()[0].localSat;

test('a payment to the peer succeeds, with its preimage and no fee', async (t) => {
  const { wallet, peer } = await createFundedNetwork(t);
  const request = peer.createInvoice({ amountMsat: 30_000_000, description: 'Coffee' });

  const payment = await wallet.pay(request);

  assert.equal(payment.status, 'succeeded');
  assert.equal(payment.description, 'Coffee');
  assert.equal(payment.feeMsat, 0);
  assert.match(payment.preimage, /^[0-9a-f]{64}$/);
  assert.equal(getLocalSat(wallet), 70_000);
  assert.deepEqual(await wallet.node.listPayments(), [payment]);
});

test('an invoice for 41,250 msat is paid exactly', async (t) => {
  const { wallet, peer } = await createFundedNetwork(t);
  const request = peer.createInvoice({ amountMsat: 41_250 });

  const payment = await wallet.pay({ ...request, amountMsat: 42_000 });

  await waitUntil(() => peer.getInvoice(request.paymentHash).status === 'paid');
  assert.equal(payment.amountMsat, 41_250);
  assert.equal(peer.getInvoice(request.paymentHash).receivedMsat, 41_250);
});

test('an invoice with no amount is paid with the given one, and not without', async (t) => {
  const { wallet, peer } = await createFundedNetwork(t);
  const request = peer.createInvoice();

  await assert.rejects(wallet.node.pay(request), { code: 'INVOICE_AMOUNT_REQUIRED' });
  await wallet.pay({ ...request, amountMsat: 2_000_000 });

  assert.equal(getLocalSat(wallet), 98_000);
});

test('everything that canSendSat reports can be sent', async (t) => {
  const { wallet, peer } = await createFundedNetwork(t);
  const amountMsat = wallet.node.getBalances().canSendSat * 1000;

  assert.equal((await wallet.pay(peer.createInvoice({ amountMsat }))).status, 'succeeded');
});

test('a payment follows a route hint and pays the forwarding fee', async (t) => {
  const { wallet, recipient } = await createRoutedNetwork(t);

  const payment = await wallet.pay(recipient.createInvoice({ amountMsat: 10_000_000 }));

  assert.equal(payment.feeMsat, 7000);
  assert.equal(getLocalSat(wallet), 89_993);
});

test('a route above the fee limit is not used', async (t) => {
  const { wallet, recipient } = await createRoutedNetwork(t);
  const request = recipient.createInvoice({ amountMsat: 10_000_000 });

  await assert.rejects(wallet.node.pay({ ...request, maxFeeMsat: 6999 }), { code: 'NO_ROUTE' });
  assert.deepEqual(await wallet.node.listPayments(), []);
});

test('a balance that covers the amount but not the fee is insufficient', async (t) => {
  const { wallet, recipient } = await createRoutedNetwork(t);
  const amountMsat = wallet.node.getBalances().canSendSat * 1000;

  await assert.rejects(wallet.node.pay(recipient.createInvoice({ amountMsat })), {
    code: 'INSUFFICIENT_SPENDING_BALANCE',
  });
});

test('a hop without liquidity fails the payment with NO_ROUTE and returns the amount', async (t) => {
  const { wallet, recipient } = await createRoutedNetwork(t, { amountSat: 20_000 });

  const payment = await wallet.pay(recipient.createInvoice({ amountMsat: 50_000_000 }));

  assert.equal(payment.failureCode, 'NO_ROUTE');
  assert.equal(getLocalSat(wallet), 100_000);
});

test('a payment above any one channel is split over two', async (t) => {
  const { wallet, peer, openChannel } = await createFundedNetwork(t);
  await openChannel({ amountSat: 100_000 });

  const payment = await wallet.pay(peer.createInvoice({ amountMsat: 150_000_000 }));

  assert.equal(payment.status, 'succeeded');
  assert.ok(wallet.node.listChannels().every(({ localSat }) => localSat < 100_000));
});

/** Two channels to the peer, and a recipient behind it whose hint charges 0.1%. */
async function createSplitRequest(t) {
  const { wallet, recipient, openChannel } = await createRoutedNetwork(t);
  await openChannel({ amountSat: 100_000 });
  const routeHints = recipient.listRouteHints().map((hint) => ({ ...hint, feeMillionths: 1001 }));
  return { wallet, request: recipient.createInvoice({ amountMsat: 150_000_000, routeHints }) };
}

test('the parts of a payment can share a hop with a proportional fee', async (t) => {
  const { wallet, request } = await createSplitRequest(t);

  const payment = await wallet.pay(request);

  assert.equal(payment.status, 'succeeded');
});

test('the fee limit covers the sum of the parts', async (t) => {
  const { wallet, request } = await createSplitRequest(t);

  // Either part alone costs less than this limit, and both cost about 164,000 msat.
  await assert.rejects(wallet.node.pay({ ...request, maxFeeMsat: 160_000 }), { code: 'NO_ROUTE' });
});

test('each refusal has the code of its cause, and stores nothing', async (t) => {
  const { wallet, peer, clock } = await createFundedNetwork(t);
  const expectRefusal = (request, code) => assert.rejects(wallet.node.pay(request), { code });

  await expectRefusal({ invoice: 'lnbcrt1nonsense' }, 'INVOICE_INVALID');
  await expectRefusal(
    { invoice: createForeignInvoice({ network: 'mainnet' }) },
    'INVOICE_WRONG_NETWORK',
  );
  await expectRefusal({ invoice: createForeignInvoice({}) }, 'NO_ROUTE');
  await expectRefusal(
    peer.createInvoice({ amountMsat: 99_999_000 }),
    'INSUFFICIENT_SPENDING_BALANCE',
  );
  const shortRequest = peer.createInvoice({ amountMsat: 1000, expirySeconds: 60 });
  clock.advance(61_000);
  await expectRefusal(shortRequest, 'INVOICE_EXPIRED');
  peer.setOnline(false);
  await waitUntil(() => !wallet.node.listPeers()[0].isConnected);
  await expectRefusal(peer.createInvoice({ amountMsat: 1000 }), 'PEER_OFFLINE');

  assert.deepEqual(await wallet.node.listPayments(), []);
});

test("the wallet's own invoice is refused", async (t) => {
  const { wallet, acceptChannel } = await createTestNetwork(t);
  await acceptChannel({ pushSat: 50_000 });

  const request = await wallet.node.createInvoice({ amountMsat: 1000 });

  await assert.rejects(wallet.node.pay(request), { code: 'PAYMENT_TO_SELF' });
});

test('a payment that the recipient rejects is final, and can be retried', async (t) => {
  const { wallet, peer } = await createFundedNetwork(t);
  const request = peer.createInvoice({ amountMsat: 5_000_000 });
  peer.failNextPayment();

  assert.equal((await wallet.pay(request)).failureCode, 'PAYMENT_REJECTED');
  assert.equal((await wallet.pay(request)).status, 'succeeded');

  assert.equal((await wallet.node.listPayments()).length, 1);
  assert.equal(getLocalSat(wallet), 95_000);
});

test('a double tap starts one payment', async (t) => {
  const { wallet, peer } = await createFundedNetwork(t);
  const request = peer.createInvoice({ amountMsat: 5_000_000 });

  const [first, second] = await Promise.allSettled([
    wallet.node.pay(request),
    wallet.node.pay(request),
  ]);

  assert.equal(first.status, 'fulfilled');
  assert.equal(second.reason.code, 'PAYMENT_IN_PROGRESS');
});

test('a paid invoice is refused after a restart', async (t) => {
  const { wallet, peer } = await createFundedNetwork(t);
  const request = peer.createInvoice({ amountMsat: 5_000_000 });
  await wallet.pay(request);

  await wallet.start();

  await assert.rejects(wallet.node.pay(request), { code: 'INVOICE_ALREADY_PAID' });
});

test('a payment right after the start waits for the connection', async (t) => {
  const { wallet, peer } = await createFundedNetwork(t);

  await wallet.start();

  assert.equal((await wallet.pay(peer.createInvoice({ amountMsat: 1000 }))).status, 'succeeded');
});

test('a payment that settles after 90 s is pending throughout and debited once', async (t) => {
  const network = await createFundedNetwork(t);
  const { wallet, peer, clock } = network;
  const request = await startHeldPayment(network);

  clock.advance(90_000);
  await assert.rejects(wallet.node.pay(request), { code: 'PAYMENT_IN_PROGRESS' });
  assert.equal((await wallet.node.getPayment(request.paymentHash)).status, 'pending');
  assert.equal(getLocalSat(wallet), 80_000);
  peer.settleInvoice(request.paymentHash);

  assert.equal((await wallet.waitForOutcome(request.paymentHash)).status, 'succeeded');
  assert.equal(getLocalSat(wallet), 80_000);
});

test('a failure that arrives after a restart returns the amount', async (t) => {
  const network = await createFundedNetwork(t);
  const { wallet, peer } = network;
  const { paymentHash } = await startHeldPayment(network);

  await wallet.node.stop();
  peer.cancelInvoice(paymentHash);
  await wallet.start();

  assert.equal((await wallet.waitForOutcome(paymentHash)).status, 'failed');
  assert.equal(getLocalSat(wallet), 100_000);
});

test('a payment stays pending while the peer is gone, and settles when it returns', async (t) => {
  const network = await createFundedNetwork(t);
  const { wallet, peer, channel } = network;
  const { paymentHash } = await startHeldPayment(network);

  peer.setOnline(false);
  peer.settleInvoice(paymentHash);
  await wallet.waitForChannel(channel.id, ({ isPeerConnected }) => !isPeerConnected);
  assert.equal((await wallet.node.getPayment(paymentHash)).status, 'pending');
  peer.setOnline(true);

  assert.equal((await wallet.waitForOutcome(paymentHash)).status, 'succeeded');
  assert.equal(wallet.getChannel(channel.id).state, 'open');
});

test('twenty concurrent payments all succeed', async (t) => {
  const { wallet, peer } = await createFundedNetwork(t);
  const requests = Array.from({ length: 20 }, () => peer.createInvoice({ amountMsat: 1_000_000 }));

  const payments = await Promise.all(requests.map(wallet.pay));

  assert.ok(payments.every(({ status }) => status === 'succeeded'));
  assert.equal(getLocalSat(wallet), 80_000);
});

test("another node's invoice with the hash of the wallet's own is refused", async (t) => {
  const { wallet, acceptChannel } = await createTestNetwork(t);
  await acceptChannel({ pushSat: 50_000 });
  const { paymentHash } = await wallet.node.createInvoice({ amountMsat: 1000 });

  const invoice = createForeignInvoice({ paymentHash });

  await assert.rejects(wallet.node.pay({ invoice }), { code: 'PAYMENT_TO_SELF' });
});
