import assert from 'node:assert/strict';
import test from 'node:test';

import { createTestNetwork } from '../../dev/lightning/test-network.js';
import { waitUntil } from '../../dev/wait-until.js';
import { hasErrorCode } from '../core/errors.js';

// L6. A commit that throws ends the engine and all of its output, as the end of the process does.

/** Makes commit number `commitIndex` of `database` throw, before or after it is durable. */
function armStop(database, { commitIndex, isDurable }) {
  const { commit } = database;
  const stop = { hasFired: false, disarm: () => (database.commit = commit) };
  let commitCount = 0;
  database.commit = async (changes) => {
    if (commitCount++ !== commitIndex) return commit(changes);
    if (isDurable) await commit(changes);
    stop.hasFired = true;
    throw new Error('the process ended');
  };
  return stop;
}

/**
 * Runs a scenario once for each commit that it makes, stopping the node before that commit, and
 * once more stopping after it. Returns the number of stops. `prepare` returns { start, isFinished,
 * verify }, and `verify` runs on the restarted node.
 */
async function stopAtEveryCommit({ wallet }, prepare) {
  let stopCount = 0;
  for (const isDurable of [false, true]) {
    for (let commitIndex = 0, hasFired = true; hasFired; commitIndex++) {
      const { start, isFinished, verify } = await prepare();
      const stop = armStop(wallet.database, { commitIndex, isDurable });
      await start().catch((error) => {
        if (!hasErrorCode(error, 'ENGINE_INTERRUPTED', 'LIGHTNING_UNAVAILABLE')) throw error;
      });
      await waitUntil(async () => stop.hasFired || (await isFinished()));
      stop.disarm();
      hasFired = stop.hasFired;
      if (hasFired) await wallet.start();
      await wallet.node.sync();
      await verify();
      stopCount += Number(hasFired);
    }
  }
  return stopCount;
}

function waitUntilAtRest({ wallet, peer }) {
  return waitUntil(
    () =>
      wallet.node
        .listChannels()
        .every((channel) => channel.isPeerConnected && channel.nextHtlcExpiryHeight === null) &&
      peer.listChannels().every(({ isUsable, htlcCount }) => isUsable && htlcCount === 0),
  );
}

const isPaidAndIdle = async ({ node }, paymentHash) =>
  (await node.getPayment(paymentHash))?.status === 'succeeded' &&
  node.listChannels()[0].nextHtlcExpiryHeight === null;

function assertBalances({ wallet, peer, chain }, localSat) {
  const [channel] = wallet.node.listChannels();
  assert.deepEqual([channel.state, channel.localSat], ['open', localSat]);
  assert.equal(peer.listChannels()[0].localSat, channel.capacitySat - localSat);
  assert.deepEqual(chain.getMempoolTxids(), []);
}

test('a send survives a stop before and after every commit', async (t) => {
  const network = await createTestNetwork(t);
  const { wallet, peer } = network;
  await network.openChannel({ amountSat: 500_000 });
  let localSat = 500_000;

  const stopCount = await stopAtEveryCommit(network, () => {
    const request = peer.createInvoice({ amountMsat: 5_000_000 });
    return {
      start: () => wallet.node.pay(request),
      isFinished: () => isPaidAndIdle(wallet, request.paymentHash),
      async verify() {
        // The user taps Pay again, whatever happened.
        await wallet.node.pay(request).catch((error) => {
          assert.ok(hasErrorCode(error, 'PAYMENT_IN_PROGRESS', 'INVOICE_ALREADY_PAID'), error);
        });
        assert.equal((await wallet.waitForOutcome(request.paymentHash)).status, 'succeeded');
        await waitUntilAtRest(network);
        assert.equal(peer.getInvoice(request.paymentHash).paymentCount, 1);
        assertBalances(network, (localSat -= 5000));
      },
    };
  });

  assert.ok(stopCount >= 6, `stopCount is ${stopCount}`);
  assert.equal((await wallet.node.listPayments()).length, stopCount + 2);
});

test('a receive survives a stop before and after every commit', async (t) => {
  const network = await createTestNetwork(t);
  const { wallet, peer } = network;
  await network.acceptChannel({ amountSat: 500_000 });
  let localSat = 0;

  const stopCount = await stopAtEveryCommit(network, () => {
    let request = null;
    let payment = null;
    async function start() {
      request = await wallet.node.createInvoice({ amountMsat: 5_000_000 });
      payment = peer.pay(request);
    }
    return {
      start,
      isFinished: () => isPaidAndIdle(wallet, request.paymentHash),
      async verify() {
        if (!request) await waitUntilAtRest(network).then(start);
        await payment;
        await waitUntilAtRest(network);
        assert.equal((await wallet.node.getPayment(request.paymentHash)).amountMsat, 5_000_000);
        assertBalances(network, (localSat += 5000));
      },
    };
  });

  assert.ok(stopCount >= 8, `stopCount is ${stopCount}`);
  assert.equal((await wallet.node.listPayments()).length, stopCount + 2);
});

test('an open survives a stop before and after every commit', async (t) => {
  const network = await createTestNetwork(t);
  const { wallet, chain } = network;
  let isConfirmed = false;

  const stopCount = await stopAtEveryCommit(network, async () => {
    const peer = await network.addPeer();
    const findChannel = () =>
      wallet.node.listChannels().find(({ peerNodeId }) => peerNodeId === peer.nodeId);
    return {
      async start() {
        isConfirmed = false;
        const { createFundingTransaction } = wallet;
        await wallet.node.openChannel({
          peer: peer.address,
          amountSat: 20_000,
          createFundingTransaction,
        });
        isConfirmed = true;
        await network.mineBlocks(1);
      },
      isFinished: () => findChannel()?.state === 'open',
      async verify() {
        // The coins are spent if, and only if, the node has the channel.
        const channel = findChannel();
        if (!isConfirmed)
          assert.deepEqual(chain.getMempoolTxids(), channel ? [channel.fundingTxid] : []);
        await network.mineBlocks(1);
        if (channel) {
          await wallet.waitForChannel(
            channel.id,
            ({ state, localSat }) => state === 'open' && localSat === 20_000,
          );
        }
        await peer.stop();
      },
    };
  });

  assert.ok(stopCount >= 8, `stopCount is ${stopCount}`);
});

test('a cooperative close survives a stop before and after every commit', async (t) => {
  const network = await createTestNetwork(t, { peerOptions: { hasAnchors: false } });
  const { wallet, chain } = network;

  const stopCount = await stopAtEveryCommit(network, async () => {
    const { id: channelId } = await network.openChannel({ amountSat: 50_000 });
    const savingsSat = wallet.getSavingsSat();
    const start = () => wallet.node.closeChannel({ channelId });
    return {
      start,
      isFinished: () => wallet.getChannel(channelId).closingTxid !== null,
      async verify() {
        if (wallet.getChannel(channelId).state === 'open') await start();
        await waitUntil(() => chain.getMempoolTxids().length > 0);
        await network.mineBlocks(6);
        const { state, closeReason, closingTxid } = wallet.getChannel(channelId);
        assert.deepEqual([state, closeReason], ['closed', 'cooperative']);
        assert.equal(
          wallet.getSavingsSat(),
          savingsSat + 50_000 - chain.getTransaction(closingTxid).feeSat,
        );
      },
    };
  });

  assert.ok(stopCount >= 4, `stopCount is ${stopCount}`);
});
