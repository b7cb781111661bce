import { createFakeClock } from '../fakes/clock.js';
import { createRegtestChain } from '../regtest/chain.js';
import { waitUntil } from '../wait-until.js';
import { createRegtestPeer } from './regtest-peer.js';
import { createTestWallet } from './test-wallet.js';

/**
 * A regtest chain with a started wallet and a peer, all of which stop with `testContext`.
 * `peerOptions` go to the peer, `nodeOptions` to the wallet's node.
 */
export async function createTestNetwork(
  testContext,
  { peerOptions, nodeOptions, chain = createRegtestChain() } = {},
) {
  const clock = createFakeClock();
  const wallets = [];
  const peers = [];
  stopAfterTest(testContext, [wallets, peers]);

  async function addPeer(options) {
    peers.push(await createRegtestPeer({ chain, clock, name: `peer ${peers.length}`, ...options }));
    return peers.at(-1);
  }

  async function addWallet(options, overrides) {
    wallets.push(createTestWallet({ chain, clock, name: `wallet ${wallets.length}`, ...options }));
    await wallets.at(-1).start(overrides);
    return wallets.at(-1);
  }

  async function syncWallets() {
    await Promise.all(wallets.map(({ node }) => node.sync()));
  }

  async function mineBlocks(count = 1, options = {}) {
    chain.mineBlocks(count, options);
    await syncWallets();
  }

  async function waitUntilUsable(owner, counterparty, channelId) {
    await mineBlocks();
    await waitUntil(() =>
      counterparty.listChannels().some(({ id, isUsable }) => id === channelId && isUsable),
    );
    return owner.waitForChannel(
      channelId,
      ({ state, isPeerConnected }) => state === 'open' && isPeerConnected,
    );
  }

  const peer = await addPeer(peerOptions);
  const wallet = await addWallet({}, nodeOptions);

  return {
    chain,
    clock,
    peer,
    wallet,
    addPeer,
    addWallet,
    syncWallets,
    mineBlocks,
    /** A usable channel that the wallet funds. */
    async openChannel({ amountSat = 100_000, from = wallet, to = peer } = {}) {
      const { createFundingTransaction } = from;
      const { id } = await from.node.openChannel({
        peer: to.address,
        amountSat,
        createFundingTransaction,
      });
      return waitUntilUsable(from, to, id);
    },
    /** A usable channel that a peer funds. */
    async acceptChannel({ amountSat = 100_000, pushSat = 0, from = peer, to = wallet } = {}) {
      const { nodeId } = to.node.getState();
      await to.node.approvePeer(from.address);
      await waitUntil(() => from.isConnected(nodeId));
      const { channelId } = await from.openChannel({ nodeId, amountSat, pushSat });
      return waitUntilUsable(to, from, channelId);
    },
    /** A usable channel between two peers. */
    async linkPeers(from, to, { amountSat = 500_000, ...options } = {}) {
      if (!from.isConnected(to.nodeId)) await from.connect(to.address);
      const { channelId } = await from.openChannel({ nodeId: to.nodeId, amountSat, ...options });
      // A channel is announced at six confirmations.
      await mineBlocks(options.isAnnounced ? 6 : 1);
      const isUsable = (member) =>
        member.listChannels().some((channel) => channel.id === channelId && channel.isUsable);
      await waitUntil(() => isUsable(from) && isUsable(to));
      return channelId;
    },
    /** Waits until neither the wallet nor the peer has an HTLC. */
    waitUntilIdle: () =>
      waitUntil(
        () =>
          peer.listChannels().every(({ htlcCount }) => htlcCount === 0) &&
          wallet.node.listChannels().every((channel) => channel.nextHtlcExpiryHeight === null),
      ),
  };
}

/** The test runner keeps every hook, so this one lets go of the nodes for the collector. */
function stopAfterTest(testContext, groups) {
  testContext.after(() =>
    Promise.all(groups.flatMap((members) => members.splice(0)).map((member) => member.stop())),
  );
}
