import assert from 'node:assert/strict';
import test from 'node:test';

import { waitUntil } from '../../dev/wait-until.js';
import { CHANNEL_SAT, startElectrumNetwork } from './support/electrum-network.js';

// Electrum forwards for 1,000 msat plus one millionth of the amount.
const ROUTED_SAT = 20_000;
const ROUTING_FEE_MSAT = 1020;
const MULTI_PART_SAT = CHANNEL_SAT + 50_000;

const { chain, electrum, startWallet, stop } = await startElectrumNetwork();
test.after(stop);

/** The wallet and Electrum agree on the wallet's side of the channel. */
async function assertLocalSat(wallet, channelId, expectedSat) {
  await waitUntil(() => wallet.getChannel(channelId).localSat === expectedSat);
  assert.equal((await electrum.getChannel(channelId)).remote_balance, expectedSat);
}

/** Pays an invoice whose HTLC Electrum holds until `electrum.setSettling(true)`. */
async function startHeldPayment(context, wallet, { channelId, amountSat }) {
  await electrum.setSettling(false);
  context.after(() => electrum.setSettling(true));
  const { invoice, paymentHash } = await electrum.createInvoice(amountSat);
  await wallet.lightning.pay({ invoice });
  await waitUntil(async () => {
    const channel = await electrum.getChannel(channelId);
    return channel.remote_unsettled_sent === amountSat && channel.local_ctn === channel.remote_ctn;
  });
  return paymentHash;
}

test("the wallet pays Electrum's invoice", async (context) => {
  const wallet = await startWallet(context);
  const { id } = await wallet.openChannelToElectrum();
  const { invoice, paymentHash } = await electrum.createInvoice(25_000);

  const { status, feeSat } = await wallet.payInvoice({ invoice });

  assert.deepEqual([status, feeSat], ['confirmed', 0]);
  assert.equal(await electrum.isInvoicePaid(paymentHash), true);
  await assertLocalSat(wallet, id, CHANNEL_SAT - 25_000);
});

test('the wallet pays an amount below the dust limit to an invoice without one', async (context) => {
  const wallet = await startWallet(context);
  const { id } = await wallet.openChannelToElectrum();
  const { invoice } = await electrum.createInvoice(0);

  const { status } = await wallet.payInvoice({ invoice, amountMsat: 21_000 });

  assert.equal(status, 'confirmed');
  await assertLocalSat(wallet, id, CHANNEL_SAT - 21);
});

test("Electrum pays the wallet's invoice", async (context) => {
  const wallet = await startWallet(context);
  const { id } = await wallet.acceptChannelFromElectrum();
  const { encoded, paymentHash } = await wallet.lightning.createInvoice({ amountSat: 25_000 });

  const preimage = await electrum.pay(encoded);

  assert.equal((await wallet.waitForOutcome(paymentHash)).preimage, preimage);
  await wallet.waitUntilIdle(id);
  await assertLocalSat(wallet, id, 25_000);
});

const OPENERS = {
  'the wallet': async (wallet) => {
    const channel = await wallet.openChannelToElectrum();
    await wallet.payElectrum(100_000);
    return channel;
  },
  Electrum: (wallet) => wallet.acceptChannelFromElectrum({ pushSat: 100_000 }),
};

for (const [funderName, openChannel] of Object.entries(OPENERS)) {
  test(`all of "Can send" can be sent over a channel that ${funderName} funded`, async (context) => {
    const wallet = await startWallet(context);
    const { id } = await openChannel(wallet);
    const { canSendSat, localSat } = wallet.getChannel(id);

    await wallet.payElectrum(canSendSat);

    await assertLocalSat(wallet, id, localSat - canSendSat);
  });

  test(`all of "Can receive" can be received over a channel that ${funderName} funded`, async (context) => {
    const wallet = await startWallet(context);
    const { id } = await openChannel(wallet);
    const { inboundSat, localSat } = wallet.getChannel(id);

    await wallet.receiveFromElectrum(inboundSat);

    await assertLocalSat(wallet, id, localSat + inboundSat);
  });
}

test('a payment larger than either channel reaches Electrum in parts', async (context) => {
  const wallet = await startWallet(context);
  await wallet.openChannelToElectrum();
  await wallet.openChannelToElectrum();

  await wallet.payElectrum(MULTI_PART_SAT);

  // A part can end in a fraction of a sat, which a channel's balance leaves out as a close would.
  const spentSat = 2 * CHANNEL_SAT - wallet.getSpending().balanceSat;
  assert.ok([MULTI_PART_SAT, MULTI_PART_SAT + 1].includes(spentSat), `spentSat is ${spentSat}`);
});

// Electrum 4.3 cannot be the payer: it sends every part over the same hinted channel of its own.
test('a payment that Electrum forwards in parts arrives as one', async (context) => {
  const payer = await startWallet(context);
  const recipient = await startWallet(context);
  await payer.openChannelToElectrum();
  await payer.openChannelToElectrum();
  await recipient.acceptChannelFromElectrum({ amountSat: 2 * CHANNEL_SAT });
  await payer.runtime.refresh();
  const { encoded, paymentHash } = await recipient.lightning.createInvoice({
    amountSat: MULTI_PART_SAT,
  });

  const { status } = await payer.payInvoice({ invoice: encoded });

  assert.equal(status, 'confirmed');
  assert.equal((await recipient.waitForOutcome(paymentHash)).amountSat, MULTI_PART_SAT);
});

test("a payment is routed through Electrum by the recipient's route hint", async (context) => {
  const payer = await startWallet(context);
  const recipient = await startWallet(context);
  await payer.openChannelToElectrum();
  await recipient.acceptChannelFromElectrum();
  await payer.runtime.refresh();
  const { encoded, paymentHash } = await recipient.lightning.createInvoice({
    amountSat: ROUTED_SAT,
  });

  const { status, feeSat } = await payer.payInvoice({ invoice: encoded });

  assert.deepEqual([status, feeSat], ['confirmed', Math.ceil(ROUTING_FEE_MSAT / 1000)]);
  assert.equal((await recipient.waitForOutcome(paymentHash)).amountSat, ROUTED_SAT);
});

test('a payment that Electrum cannot forward fails and costs nothing', async (context) => {
  const payer = await startWallet(context);
  const recipient = await startWallet(context);
  const { id } = await payer.openChannelToElectrum();
  await recipient.acceptChannelFromElectrum();
  await payer.runtime.refresh();
  const { encoded } = await recipient.lightning.createInvoice({ amountSat: ROUTED_SAT });
  const { nodeId } = recipient.getSpending();
  await recipient.application.stop();
  await waitUntil(async () => !(await electrum.isConnected(nodeId)));

  const { status } = await payer.payInvoice({ invoice: encoded });

  assert.equal(status, 'failed');
  await assertLocalSat(payer, id, CHANNEL_SAT);
});

test('a channel carries payments both ways after a restart', async (context) => {
  const wallet = await startWallet(context);
  const { id } = await wallet.openChannelToElectrum();
  await wallet.payElectrum(50_000);

  await wallet.restart(() => chain.mineBlocks(10));
  await wallet.lightning.waitUntilReady();
  await wallet.waitUntilIdle(id);
  await wallet.payElectrum(7000);
  await wallet.receiveFromElectrum(20_000);

  await assertLocalSat(wallet, id, CHANNEL_SAT - 37_000);
});

test('a payment in flight during a restart settles once', async (context) => {
  const wallet = await startWallet(context);
  const { id } = await wallet.openChannelToElectrum();
  const paymentHash = await startHeldPayment(context, wallet, { channelId: id, amountSat: 30_000 });

  await wallet.restart(() => electrum.setSettling(true));

  assert.equal((await wallet.waitForOutcome(paymentHash)).status, 'confirmed');
  await wallet.waitUntilIdle(id);
  await assertLocalSat(wallet, id, CHANNEL_SAT - 30_000);
});
