import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createFakeClock } from '../../dev/fakes/clock.js';
import { createFakeLightning, FAKE_PEERS } from '../../dev/fakes/lightning-node.js';
import { createTestNetwork } from '../../dev/lightning/test-network.js';
import { createTestWallet } from '../../dev/lightning/test-wallet.js';
import { createRegtestChain } from '../../dev/regtest/chain.js';
import { waitUntil } from '../../dev/wait-until.js';
import { deriveChannelId } from '../../src/core/lightning/channel-id.js';
import { decodeInvoice } from '../../src/core/payments/bolt11.js';

const CHANNEL_SAT = 100_000;
const CHANNEL_FIELDS = `canSendSat capacitySat closeReason closingTxid commitmentFeeSat
  confirmationCount createdAtMs disputeDelayBlocks forceCloseDelayBlocks fundingScript fundingTxid
  fundingVout fundsAvailableAtHeight hasAnchors hasUrgentClaim id inboundSat isOutbound isPeerConnected localSat
  nextHtlcExpiryHeight peer peerNodeId requiredConfirmationCount reserveSat state`.split(/\s+/);

// Each returns a started wallet, and the same few controls of the other side.
const IMPLEMENTATIONS = {
  async engine(context) {
    const network = await createTestNetwork(context);
    const { peer } = network;
    return {
      ...network,
      peerAddress: peer.address,
      openUsableChannel: () => network.openChannel({ amountSat: CHANNEL_SAT }),
      createPayeeInvoice: (fields) => peer.createInvoice(fields).invoice,
      payInvoice: (invoice) => peer.pay({ invoice }),
      rejectNextPayment: () => peer.failNextPayment(),
      disconnectPeer: () => peer.setOnline(false),
    };
  },

  async fake(context) {
    const clock = createFakeClock();
    const chain = createRegtestChain();
    const fake = createFakeLightning({ clock, regtestChain: chain });
    const wallet = createTestWallet({ chain, clock, createNode: fake.createNode });
    context.after(() => wallet.stop());
    await wallet.start();
    const [peerAddress] = FAKE_PEERS;
    const mineBlocks = (blockCount) => {
      chain.mineBlocks(blockCount);
      return wallet.node.sync();
    };
    return {
      chain,
      clock,
      wallet,
      peerAddress,
      mineBlocks,
      async openUsableChannel() {
        const { id } = await requestChannel({ wallet, peerAddress });
        await mineBlocks(1);
        return wallet.getChannel(id);
      },
      waitUntilIdle: async () => {},
      createPayeeInvoice: (fields) => fake.createPayeeInvoice(fields).encoded,
      payInvoice: (invoice) => fake.receivePayment({ invoice }),
      rejectNextPayment: () => fake.failNextPayment('PAYMENT_REJECTED'),
      disconnectPeer: () => fake.setPeerConnected(false),
    };
  },
};

function requestChannel({ wallet, peerAddress }, amountSat = CHANNEL_SAT) {
  const { createFundingTransaction } = wallet;
  return wallet.node.openChannel({ peer: peerAddress, amountSat, createFundingTransaction });
}

const listEventTypes = (wallet) => wallet.events.map(({ type }) => type);

for (const [name, createNetwork] of Object.entries(IMPLEMENTATIONS)) {
  async function createNetworkWithChannel(context) {
    const network = await createNetwork(context);
    return { ...network, channel: await network.openUsableChannel() };
  }

  describe(`LightningNode: ${name}`, () => {
    test('a new channel is opening, with its funding in the mempool', async (context) => {
      const network = await createNetwork(context);

      const channel = await requestChannel(network);

      assert.deepEqual([channel.state, channel.localSat], ['opening', CHANNEL_SAT]);
      assert.ok(network.chain.getMempoolTxids().includes(channel.fundingTxid));
    });

    test('one confirmation opens a channel that has the documented fields', async (context) => {
      const { wallet, channel } = await createNetworkWithChannel(context);

      assert.deepEqual(Object.keys(channel).sort(), CHANNEL_FIELDS);
      assert.equal(channel.id, deriveChannelId(channel));
      assert.deepEqual(listEventTypes(wallet), ['channelOpened']);
    });

    test('a channel outside the limits is refused', async (context) => {
      const network = await createNetwork(context);

      await assert.rejects(requestChannel(network, 19_999), { code: 'CHANNEL_TOO_SMALL' });
      await assert.rejects(requestChannel(network, 1_000_001), { code: 'CAPACITY_LIMIT_EXCEEDED' });
    });

    test('an unreachable peer opens no channel', async (context) => {
      const network = await createNetwork(context);
      network.disconnectPeer();

      await assert.rejects(requestChannel(network), { code: 'PEER_UNREACHABLE' });
    });

    test('a payment is pending, then sent, and lowers the balance', async (context) => {
      const { wallet, channel, ...network } = await createNetworkWithChannel(context);

      await wallet.pay({ invoice: network.createPayeeInvoice({ amountMsat: 4_000_000 }) });
      await network.waitUntilIdle();

      assert.deepEqual(listEventTypes(wallet).slice(1), ['paymentPending', 'paymentSent']);
      assert.equal(wallet.getChannel(channel.id).localSat, CHANNEL_SAT - 4000);
    });

    test('a paid invoice is refused, also after a restart', async (context) => {
      const { wallet, createPayeeInvoice } = await createNetworkWithChannel(context);
      const invoice = createPayeeInvoice({ amountMsat: 1_000_000 });
      await wallet.pay({ invoice });

      await wallet.start();

      await assert.rejects(wallet.node.pay({ invoice }), { code: 'INVOICE_ALREADY_PAID' });
    });

    test('a rejected payment fails for good and can be retried', async (context) => {
      const { wallet, ...network } = await createNetworkWithChannel(context);
      const invoice = network.createPayeeInvoice({ amountMsat: 1_000_000 });
      network.rejectNextPayment();

      assert.equal((await wallet.pay({ invoice })).failureCode, 'PAYMENT_REJECTED');
      assert.equal((await wallet.pay({ invoice })).status, 'succeeded');
    });

    test('an invoice that cannot be paid is refused with its cause', async (context) => {
      const { wallet, clock, createPayeeInvoice } = await createNetworkWithChannel(context);
      const expiredInvoice = createPayeeInvoice({ amountMsat: 1000, expirySeconds: 60 });
      clock.advance(61_000);
      const invoicesByCode = {
        INVOICE_EXPIRED: expiredInvoice,
        INVOICE_AMOUNT_REQUIRED: createPayeeInvoice({ amountMsat: null }),
        INSUFFICIENT_SPENDING_BALANCE: createPayeeInvoice({ amountMsat: CHANNEL_SAT * 1000 }),
      };

      for (const [code, invoice] of Object.entries(invoicesByCode)) {
        await assert.rejects(wallet.node.pay({ invoice }), { code });
      }
      assert.deepEqual(await wallet.node.listPayments(), []);
    });

    test('no invoice is issued without inbound capacity', async (context) => {
      const { wallet } = await createNetworkWithChannel(context);

      await assert.rejects(wallet.node.createInvoice({ amountMsat: 1000 }), {
        code: 'INBOUND_CAPACITY_EXCEEDED',
      });
    });

    test("an invoice carries the node's signature and is received once paid", async (context) => {
      const { wallet, ...network } = await createNetworkWithChannel(context);
      await wallet.pay({ invoice: network.createPayeeInvoice({ amountMsat: 30_000_000 }) });
      await network.waitUntilIdle();

      const request = { amountMsat: 2_000_000, description: 'Lunch' };
      const { invoice, paymentHash } = await wallet.node.createInvoice(request);
      await network.payInvoice(invoice);

      const { direction, amountMsat, description } = await wallet.waitForOutcome(paymentHash);
      assert.deepEqual({ direction, amountMsat, description }, { direction: 'in', ...request });
      assert.equal(decodeInvoice(invoice).payeeNodeId, wallet.node.getState().nodeId);
    });

    test('a cooperative close pays Savings and is final after six blocks', async (context) => {
      const { wallet, chain, channel, mineBlocks } = await createNetworkWithChannel(context);

      await wallet.node.closeChannel({ channelId: channel.id, isForced: false });
      await waitUntil(() => chain.getOutputSpend(channel.fundingTxid, channel.fundingVout));
      await mineBlocks(5);
      assert.equal(wallet.getChannel(channel.id).state, 'closing');
      await mineBlocks(1);

      assert.equal(wallet.getChannel(channel.id).state, 'closed');
      assert.ok(wallet.getSavingsSat() > CHANNEL_SAT - 2000);
    });

    test('a cooperative close needs the peer', async (context) => {
      const { wallet, channel, disconnectPeer } = await createNetworkWithChannel(context);
      disconnectPeer();
      await wallet.waitForChannel(channel.id, ({ isPeerConnected }) => !isPeerConnected);

      await assert.rejects(wallet.node.closeChannel({ channelId: channel.id, isForced: false }), {
        code: 'PEER_OFFLINE',
      });
    });

    test('a recovery request for an active channel is refused', async (context) => {
      const { wallet, channel, peerAddress: peer } = await createNetworkWithChannel(context);

      await assert.rejects(wallet.node.requestChannelClose({ peer, channelId: channel.id }), {
        code: 'CHANNEL_IS_ACTIVE',
      });
    });

    test('a stopped node refuses calls', async (context) => {
      const { wallet } = await createNetwork(context);

      await wallet.node.stop();

      await assert.rejects(wallet.node.createInvoice({ amountMsat: 1000 }), {
        code: 'LIGHTNING_UNAVAILABLE',
      });
    });
  });
}
