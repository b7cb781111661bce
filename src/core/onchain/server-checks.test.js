import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { RECIPIENT_ADDRESS, startRegtestWallet } from '../../../dev/fixtures/regtest-wallet.js';
import { createRegtestChain } from '../../../dev/regtest/chain.js';
import { createInProcessElectrumClient } from '../../../dev/regtest/in-process-socket.js';

describe('a reorganisation that swaps a payment for one of the same amount', () => {
  async function swapPayment() {
    const fixture = await startRegtestWallet({ coinAmountsSat: [9000] });
    const { regtestChain, getState } = fixture;
    const [{ txid, height }] = getState().utxos;
    regtestChain.reorganize(1, { transactions: [regtestChain.encodeFundingReplacement(txid)] });
    return { ...fixture, txid, height };
  }

  test('is noticed when the server calls the stale transaction unconfirmed', async () => {
    const { wallet, client, txid, getActivity } = await swapPayment();
    client.getTransactionStatus = async () => ({ height: null, blockTimeMs: null });

    await wallet.sync();

    assert.equal(getActivity(txid).status, 'replaced');
  });

  test('is noticed at the next block when the index lagged behind the tip', async () => {
    const { wallet, client, txid, height, mineAndSync, getActivity } = await swapPayment();
    const { getTransactionStatus } = client;
    client.getTransactionStatus = async () => ({ height, blockTimeMs: 0 });
    await wallet.sync();
    client.getTransactionStatus = getTransactionStatus;

    await mineAndSync();

    assert.equal(getActivity(txid).status, 'replaced');
  });
});

describe('a script whose history is too large for the server', () => {
  const MAX_HISTORY_LENGTH = 2;

  async function startOnLimitedServer(context, coinAmountsSat) {
    const regtestChain = createRegtestChain();
    const client = createInProcessElectrumClient(regtestChain);
    client.faults.maxHistoryLength = MAX_HISTORY_LENGTH;
    context.after(client.close);
    return startRegtestWallet({ regtestChain, client, coinAmountsSat });
  }

  /** Index 0 holds a coin of 9,000 sats, and then receives more payments than the server lists. */
  async function exceedLimit(context) {
    const fixture = await startOnLimitedServer(context, [9000]);
    for (let count = 0; count < MAX_HISTORY_LENGTH; count++) fixture.fundAddress({}, 1000);
    await fixture.wallet.sync();
    return fixture;
  }

  /** Nothing but the oversized history of index 19 leads the scan on to the coin at index 39. */
  async function restoreOversizedWallet(context) {
    const { wallet, regtestChain, fundAddress } = await startRegtestWallet();
    await wallet.stop();
    for (const index of [0, 0, 0, 19, 19, 19, 39]) fundAddress({ index }, 1000);
    const client = createInProcessElectrumClient(regtestChain);
    client.faults.maxHistoryLength = MAX_HISTORY_LENGTH;
    context.after(client.close);
    return startRegtestWallet({ regtestChain, client });
  }

  test('counts as used, so a restore continues past it', async (context) => {
    const { getState } = await restoreOversizedWallet(context);

    assert.deepEqual([getState().scan.status, getState().balanceSat], ['complete', 1000]);
  });

  test('is not offered for receiving', async (context) => {
    const { wallet } = await restoreOversizedWallet(context);

    assert.notEqual((await wallet.getReceiveAddress()).index, 0);
  });

  test('is reported, and keeps its known coins', async (context) => {
    const { getState } = await exceedLimit(context);

    const { unreadableAddressCount, balanceSat, errorCode } = getState();
    assert.deepEqual([unreadableAddressCount, balanceSat, errorCode], [1, 9000, null]);
  });

  test('does not keep a payment from its coins pending', async (context) => {
    const { send, mineAndSync, getActivity } = await exceedLimit(context);
    const { txid } = await send({ amountSat: 2000 });

    await mineAndSync();

    assert.equal(getActivity(txid).status, 'confirmed');
  });

  test('is read again from another server', async (context) => {
    const { wallet, client, settings, getState } = await exceedLimit(context);
    client.faults.maxHistoryLength = Infinity;
    await settings.update({ serverUrl: 'ssl://other.example:50002' });

    await wallet.sync();

    assert.deepEqual([getState().unreadableAddressCount, getState().balanceSat], [0, 11_000]);
  });

  test("does not prevent a replacement when it is the recipient's", async (context) => {
    const { regtestChain, send, boost } = await startOnLimitedServer(context, [9000]);
    for (const amountSat of [1000, 2000]) regtestChain.fundAddress(RECIPIENT_ADDRESS, amountSat);
    const { activityId } = await send({ amountSat: 2000 });

    const { txid } = await boost({ activityId, feeRateSatVb: 10 });

    assert.ok(regtestChain.getMempoolTxids().includes(txid));
  });

  test("does not prevent a child when it is the sender's", async (context) => {
    const { wallet, client, fundAddress } = await startOnLimitedServer(context, []);
    const txid = fundAddress({}, 20_000);
    await wallet.sync();
    client.faults.maxHistoryLength = 0;

    assert.equal((await wallet.getBoostLimits(`tx:${txid}`)).method, 'cpfp');
  });
});
