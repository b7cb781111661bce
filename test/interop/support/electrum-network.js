import assert from 'node:assert/strict';

import { generateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

import { createNodeLightningNode } from '../../../dev/lightning/node-lightning.js';
import { createInProcessChainClient } from '../../../dev/regtest/in-process-client.js';
import { createSandbox } from '../../../dev/sandbox.js';
import { waitUntil } from '../../../dev/wait-until.js';
import { startSpendingWallet } from '../../support/spending.js';
import { startConsensusDaemon } from './consensus-daemon.js';
import { startElectrumNode } from './electrum-node.js';

export const SAVINGS_SAT = 900_000;
export const CHANNEL_SAT = 300_000;
/** The `minimum_depth` of Electrum's `accept_channel`. */
const ELECTRUM_CONFIRMATION_COUNT = 3;

/**
 * The consensus daemon and Electrum's Lightning node on one chain, for all tests of a file.
 * `config` overrides Electrum's settings.
 */
export async function startElectrumNetwork({ config } = {}) {
  const consensus = await startConsensusDaemon();
  const { chain, assertChainAccepted } = consensus;
  const electrum = await startElectrumNode({ chain, config }).catch(async (error) => {
    await consensus.stop();
    throw error;
  });
  return {
    chain,
    electrum,
    assertChainAccepted,
    startWallet: (context) => startWallet(context, { chain, electrum, assertChainAccepted }),
    stop: () => Promise.all([electrum.stop(), consensus.stop()]),
  };
}

function createSandboxOnChain(regtestChain) {
  const chainClient = createInProcessChainClient(regtestChain);
  const { services } = createSandbox({
    createChainClient: () => chainClient,
    createLightningNode: createNodeLightningNode,
    lightningPeers: [],
  });
  return { services, regtestChain };
}

/** The whole application with SAVINGS_SAT. New words make it a node that Electrum has never met. */
async function startWallet(context, { chain, electrum, assertChainAccepted }) {
  const wallet = await startSpendingWallet(context, {
    sandbox: createSandboxOnChain(chain),
    mnemonic: generateMnemonic(wordlist),
    coinAmountsSat: [SAVINGS_SAT],
  });
  const { mineUntilSpendingIsEmpty } = wallet;
  const getChannel = (channelId) =>
    wallet.getSpending().channels.find(({ id }) => id === channelId);

  async function mineBlocks(blockCount) {
    await wallet.mineBlocks(blockCount);
    await electrum.waitUntilSynced();
  }

  /** Resolves with the channel once both sides can use it and neither has an HTLC. */
  async function waitUntilIdle(channelId) {
    await waitUntil(() => electrum.isChannelIdle(channelId));
    return waitUntil(() => {
      const channel = getChannel(channelId);
      const isUsable = channel.state === 'open' && channel.isPeerConnected;
      return isUsable && channel.nextHtlcExpiryHeight === null && channel;
    });
  }

  async function waitUntilAllIdle() {
    for (const { id } of wallet.getSpending().channels) await waitUntilIdle(id);
  }

  /** Resolves with the activity of a payment once it has succeeded or failed. */
  function waitForOutcome(paymentHash) {
    return waitUntil(() => {
      const activity = wallet.lightning.getActivity(paymentHash);
      return activity && activity.status !== 'pending' && activity;
    });
  }

  async function payInvoice(request) {
    const { txidOrHash: paymentHash } = await wallet.lightning.pay(request);
    const activity = await waitForOutcome(paymentHash);
    await waitUntilAllIdle();
    return activity;
  }

  return Object.assign(wallet, {
    getChannel,
    waitUntilIdle,
    waitForOutcome,
    payInvoice,

    /** Resolves with a usable channel that the wallet funded. */
    async openChannelToElectrum(amountSat = CHANNEL_SAT) {
      const quote = await wallet.quoteTransfer(amountSat, electrum.address);
      const { id } = await wallet.lightning.startTransfer(quote);
      await mineBlocks(ELECTRUM_CONFIRMATION_COUNT);
      return waitUntilIdle(id);
    },

    /** Resolves with a usable channel that Electrum funded. */
    async acceptChannelFromElectrum({ amountSat = CHANNEL_SAT, pushSat = 0 } = {}) {
      const { nodeId } = wallet.getSpending();
      await wallet.lightning.approvePeer(electrum.address);
      const id = await electrum.openChannel({ nodeId, amountSat, pushSat });
      await mineBlocks(1);
      return waitUntilIdle(id);
    },

    async payElectrum(amountSat) {
      const activity = await payInvoice(await electrum.createInvoice(amountSat));
      assert.equal(activity.status, 'confirmed', `failureCode is ${activity.failureCode}`);
      return activity;
    },

    async receiveFromElectrum(amountSat) {
      const { encoded, paymentHash } = await wallet.lightning.createInvoice({ amountSat });
      await electrum.pay(encoded);
      const activity = await waitForOutcome(paymentHash);
      await waitUntilAllIdle();
      return activity;
    },

    /** Mines until Savings has confirmed all of Spending. The consensus daemon must accept it all. */
    async mineUntilSpendingIsEmpty() {
      await mineUntilSpendingIsEmpty();
      await assertChainAccepted();
    },
  });
}
