import { createNodeLightningNode } from '../../dev/lightning/node-lightning.js';
import { createRegtestPeer } from '../../dev/lightning/regtest-peer.js';
import { createSandbox } from '../../dev/sandbox.js';
import { waitUntil } from '../../dev/wait-until.js';
import { createSeedSigner } from '../../src/core/onchain/seed-signer.js';
import { startSpendingWallet } from './spending.js';

export const SAVINGS_SAT = 500_000;

/** The whole wallet with the real engine and SAVINGS_SAT, and a real peer on loopback. */
export async function startRealWallet(context, peerOptions = {}) {
  const sandbox = createSandbox({ createLightningNode: createNodeLightningNode });
  const { regtestChain: chain, services } = sandbox;
  const peer = await createRegtestPeer({ chain, clock: services.clock, ...peerOptions });
  context.after(() => peer.stop());
  services.lightningPeers = [];
  const wallet = await startSpendingWallet(context, { sandbox, coinAmountsSat: [SAVINGS_SAT] });

  async function waitUntilIdle() {
    await waitUntil(() =>
      peer.listChannels().every((channel) => channel.isUsable && !channel.htlcCount),
    );
    return waitUntil(() => {
      const { channels } = wallet.getSpending();
      const isIdle = (channel) => channel.isPeerConnected && channel.nextHtlcExpiryHeight === null;
      return channels.every(isIdle) && channels.at(-1);
    });
  }

  return {
    wallet,
    peer,
    /** Resolves with a usable channel that the wallet funded. */
    async openChannel(amountSat) {
      await wallet.openChannel(amountSat, peer.address);
      return waitUntilIdle();
    },
    /** Resolves with a usable channel that the peer funded. */
    async acceptChannel({ amountSat, pushSat }) {
      const { nodeId } = wallet.getSpending();
      await wallet.lightning.approvePeer(peer.address);
      await waitUntil(() => peer.isConnected(nodeId));
      await peer.openChannel({ nodeId, amountSat, pushSat });
      await wallet.mineBlocks(1);
      return waitUntilIdle();
    },
    /** Approves the peer and pays the fee reserve from Savings. Resolves with the payment's plan. */
    async fundFeeReserve() {
      const { hotWallet } = wallet.runtime;
      await wallet.lightning.approvePeer(peer.address);
      const { address, shortfallSat } = wallet.getSpending().feeReserve;
      const plan = await hotWallet.planSend({
        recipientAddress: address,
        amountSat: shortfallSat,
        feeRateSatVb: 4,
      });
      const signer = createSeedSigner({
        vault: wallet.application.security.vault,
        network: services.network,
      });
      await hotWallet.broadcastSigned(await hotWallet.signPlan(plan, signer));
      await wallet.mineBlocks(1);
      await wallet.refreshUntil(() => wallet.getSpending().feeReserve.shortfallSat === 0);
      return plan;
    },
    async payPeer(amountSat) {
      const { invoice, paymentHash } = peer.createInvoice({ amountMsat: amountSat * 1000 });
      await wallet.lightning.pay({ invoice });
      await waitUntil(() => wallet.lightning.getActivity(paymentHash).status === 'confirmed');
      await waitUntilIdle();
    },
    waitForClose: wallet.waitForClose,
    mineUntilSpendingIsEmpty: wallet.mineUntilSpendingIsEmpty,
  };
}
