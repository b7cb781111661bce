import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createMemoryDatabase } from '../../../dev/fakes/database.js';
import { createOnchainHarness } from '../../../dev/fixtures/onchain-harness.js';
import {
  deriveAddress,
  getWalletKeys,
  startRegtestWallet,
} from '../../../dev/fixtures/regtest-wallet.js';
import { createRegtestChain } from '../../../dev/regtest/chain.js';
import { createInProcessChainClient } from '../../../dev/regtest/in-process-client.js';

const { record } = await getWalletKeys();

describe('receive addresses', () => {
  test('asking 30 times gives the same address', async () => {
    const { wallet } = await startRegtestWallet();
    for (let count = 0; count < 30; count++)
      assert.equal((await wallet.getReceiveAddress()).index, 0);
  });

  test('an unconfirmed payment moves on to a fresh address', async () => {
    const { wallet, fundAddress } = await startRegtestWallet();
    fundAddress({ index: 0 }, 1000);

    await wallet.sync();

    assert.equal((await wallet.getReceiveAddress()).index, 1);
  });

  test('payments that never confirm cannot push the address beyond the gap limit', async () => {
    const { wallet, fundAddress } = await startRegtestWallet();
    for (let index = 0; index < 25; index++) fundAddress({ index }, 1000);

    await wallet.sync({ isFull: true });

    assert.equal((await wallet.getReceiveAddress()).index, 19);
  });

  test('the address type follows the setting', async () => {
    const { wallet, settings } = await startRegtestWallet();

    await settings.update({ addressType: 'p2tr' });

    const expected = deriveAddress(record, { addressType: 'p2tr' });
    assert.equal((await wallet.getReceiveAddress()).address, expected.address);
  });
});

describe('storage', () => {
  test('start shows the stored balance, activity and address before the history loads', async () => {
    const { wallet, client, database } = await startRegtestWallet({ coinAmountsSat: [9000] });
    await wallet.stop();
    client.faults.isOffline = true;
    const restarted = await createOnchainHarness({ record, client, database });

    await restarted.wallet.start();

    const state = restarted.wallet.store.getState();
    assert.equal(state.isHistoryLoaded, false);
    assert.equal(state.balanceSat, 9000);
    assert.deepEqual(state.activities, wallet.store.getState().activities);
    assert.equal(state.receiveAddresses.p2wpkh.index, 1);
  });

  test('a damaged summary is rebuilt from the transactions', async () => {
    const { database, client, restart } = await startRegtestWallet({ coinAmountsSat: [9000] });
    database.rows.set(`onchain/hot/${record.fingerprint}/summary`, '{');
    client.faults.isOffline = true;

    assert.equal((await restart()).getState().balanceSat, 9000);
  });

  test('rows of another seed under the same wallet id are not read', async () => {
    const { database } = await startRegtestWallet({ coinAmountsSat: [9000] });
    const recordOverrides = { fingerprint: '00000000' };

    const { getState } = await startRegtestWallet({ database, recordOverrides });

    assert.deepEqual(getState().activities, []);
  });

  test('nothing is written after stop, even by a scan that was under way', async () => {
    const regtestChain = createRegtestChain();
    regtestChain.fundScript(deriveAddress(record, { index: 0 }).script, 10_000);
    const client = createInProcessChainClient(regtestChain);
    const { wallet, database } = await createOnchainHarness({ record, client });
    await wallet.start();
    const sync = wallet.sync();
    await new Promise((resolve) =>
      wallet.store.subscribe((state) => state.balanceSat && resolve()),
    );

    await wallet.stop();
    await database.clear();
    await sync;

    assert.equal(database.rows.size, 0);
  });

  test('erase deletes the rows of this wallet alone', async () => {
    const database = createMemoryDatabase(new Map([['registry', 'kept']]));
    const { wallet } = await startRegtestWallet({ coinAmountsSat: [9000], database });

    await wallet.erase();

    assert.deepEqual([...database.rows.keys()], ['registry']);
  });
});
