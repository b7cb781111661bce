import assert from 'node:assert/strict';
import test from 'node:test';

import { createTestNetwork } from '../../dev/lightning/test-network.js';
import { waitUntil } from '../../dev/wait-until.js';
import { startConsensusDaemon } from './support/consensus-daemon.js';

// The regtest chain does not run witness scripts. Here the consensus daemon judges every
// transaction with which the engine leaves a channel.

const daemon = await startConsensusDaemon();
test.after(daemon.stop);

/** A 200,000-sat channel of which the wallet has paid 50,000 to the peer. */
async function createUsedNetwork(t, hasAnchors) {
  const network = await createTestNetwork(t, { chain: daemon.chain, peerOptions: { hasAnchors } });
  const { id } = await network.openChannel({ amountSat: 200_000 });
  await network.wallet.pay(network.peer.createInvoice({ amountMsat: 50_000_000 }));
  await network.waitUntilIdle();
  return { ...network, channelId: id, initialSavingsSat: network.wallet.getSavingsSat() };
}

async function assertSettlesWith(
  { wallet, chain, mineBlocks, channelId, initialSavingsSat },
  minimumSat,
) {
  await waitUntil(async () => {
    await mineBlocks(chain.getMempoolTxids().length > 0 ? 1 : 25);
    return (
      wallet.getChannel(channelId).state === 'closed' && wallet.node.getBalances().totalSat === 0
    );
  });
  await daemon.assertChainAccepted();
  assert.ok(wallet.getSavingsSat() - initialSavingsSat >= minimumSat);
}

for (const hasAnchors of [true, false]) {
  const channelType = hasAnchors ? 'anchors' : 'static_remotekey';

  test(`${channelType}: the cooperative close`, async (t) => {
    const network = await createUsedNetwork(t, hasAnchors);

    await network.wallet.node.closeChannel({ channelId: network.channelId });
    await waitUntil(() => network.chain.getMempoolTxids().length > 0);

    await assertSettlesWith(network, 147_000);
  });

  test(`${channelType}: our commitment, its HTLC timeout and their delayed sweeps`, async (t) => {
    const network = await createUsedNetwork(t, hasAnchors);
    const { wallet, peer, channelId } = network;
    const request = peer.createInvoice({ amountMsat: 40_000_000, isHeld: true });
    await wallet.node.pay(request);
    await waitUntil(() => peer.getInvoice(request.paymentHash).status === 'held');
    await peer.stop();

    await wallet.node.closeChannel({ channelId, isForced: true });

    await assertSettlesWith(network, 140_000);
  });

  test(`${channelType}: the sweep of the peer's commitment`, async (t) => {
    const network = await createUsedNetwork(t, hasAnchors);
    await network.wallet.node.stop();

    network.peer.closeChannel({ channelId: network.channelId, isForced: true });
    network.chain.mineBlocks(1);
    await network.wallet.start();

    await assertSettlesWith(network, 147_000);
  });

  test(`${channelType}: the penalty`, async (t) => {
    const network = await createUsedNetwork(t, hasAnchors);
    const { wallet, peer, chain, channelId } = network;
    const revokedHex = peer.signCommitment(channelId);
    await peer.pay(await wallet.node.createInvoice({ amountMsat: 20_000_000 }));
    await network.waitUntilIdle();
    await peer.stop();

    chain.submitTransaction(revokedHex);

    await assertSettlesWith(network, 195_000);
  });
}
