import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createOnchainHarness } from '../../../dev/fixtures/onchain-harness.js';
import {
  deriveAddress,
  getWalletKeys,
  startRegtestWallet,
} from '../../../dev/fixtures/regtest-wallet.js';
import { createRegtestChain } from '../../../dev/regtest/chain.js';
import { createInProcessChainClient } from '../../../dev/regtest/in-process-client.js';
import { ADDRESS_TYPES } from '../constants.js';
import { WalletError } from '../errors.js';

const { record } = await getWalletKeys();
const SEGWIT_ONLY = { accounts: record.accounts.filter((item) => item.addressType === 'p2wpkh') };

function createFundedChain(positions) {
  const regtestChain = createRegtestChain();
  for (const position of positions) {
    regtestChain.fundScript(deriveAddress(record, position).script, 10_000);
  }
  regtestChain.mineBlocks();
  return regtestChain;
}

/** A client that fails once it has answered for `budget.scriptCount` scripts. */
function createFailingClient(regtestChain, budget) {
  const client = createInProcessChainClient(regtestChain);
  const requestedScripts = [];
  async function getScriptStatuses(scripts) {
    if (requestedScripts.length >= budget.scriptCount) {
      throw new WalletError('SERVER_TIMEOUT', 'scriptCount is used up');
    }
    requestedScripts.push(...scripts);
    return client.getScriptStatuses(scripts);
  }
  return { ...client, getScriptStatuses, requestedScripts };
}

describe('restore', () => {
  test('both chains of all four address types make one balance', async () => {
    const positions = ADDRESS_TYPES.flatMap((addressType) =>
      [false, true].map((isChange) => ({ addressType, isChange, index: 19 })),
    );
    const { getState } = await startRegtestWallet({ regtestChain: createFundedChain(positions) });

    assert.equal(getState().balanceSat, 80_000);
    assert.equal(getState().scan.status, 'complete');
  });

  test('the scan crosses 19 unused addresses and stops at 20', async () => {
    const regtestChain = createFundedChain([{ index: 0 }, { index: 20 }, { index: 41 }]);
    const { getState } = await startRegtestWallet({ regtestChain });

    assert.equal(getState().balanceSat, 20_000);
  });

  test('funds show before the scan is complete, and progress never falls', async () => {
    const regtestChain = createFundedChain([{ index: 19 }, { index: 39 }, { index: 59 }]);
    const client = createInProcessChainClient(regtestChain);
    const { wallet } = await createOnchainHarness({ record, client });
    const states = [];
    wallet.store.subscribe((state) => states.push(state));

    await wallet.start();
    await wallet.sync();

    assert.ok(states.some((state) => state.balanceSat > 0 && state.scan.status === 'scanning'));
    const progresses = states.map((state) => state.scan.progress);
    assert.deepEqual(progresses, progresses.toSorted());
    assert.equal(progresses.at(-1), 1);
  });

  test('a failed scan is reported as failed, not as an empty wallet', async () => {
    const regtestChain = createFundedChain([{ addressType: 'p2pkh' }]);
    const client = createFailingClient(regtestChain, { scriptCount: 40 });
    const { getState } = await startRegtestWallet({ regtestChain, client });

    assert.equal(getState().scan.status, 'failed');
    assert.equal(getState().scan.errorCode, 'SERVER_TIMEOUT');
    assert.equal(getState().lastSyncedAtMs, null);
  });

  test('an interrupted scan continues after a restart', async () => {
    const regtestChain = createFundedChain([{ index: 5 }, { addressType: 'p2pkh', index: 5 }]);
    const budget = { scriptCount: 80 };
    const client = createFailingClient(regtestChain, budget);
    const { wallet, database } = await startRegtestWallet({ regtestChain, client });
    await wallet.stop();
    const firstScripts = new Set(client.requestedScripts.splice(0));

    budget.scriptCount = Infinity;
    const resumed = await createOnchainHarness({ record, client, database });
    let repeatedCount = null;
    resumed.wallet.store.subscribe(({ scan }) => {
      if (scan.status !== 'complete') return;
      repeatedCount ??= client.requestedScripts.filter((item) => firstScripts.has(item)).length;
    });
    await resumed.wallet.start();
    await resumed.wallet.sync();

    assert.equal(resumed.wallet.store.getState().balanceSat, 20_000);
    assert.equal(repeatedCount, 4, 'only the address on offer of each scanned chain is repeated');
  });

  test('a newly created wallet needs no scan to be known as empty', async () => {
    const client = createInProcessChainClient(createRegtestChain());
    client.faults.isOffline = true;
    const { getState } = await startRegtestWallet({
      client,
      recordOverrides: { origin: 'created' },
    });

    assert.equal(getState().scan.status, 'complete');
  });
});

describe('Search further', () => {
  const startWithDistantCoin = (options) =>
    startRegtestWallet({
      regtestChain: createFundedChain([{ index: 2 }, { index: 61 }]),
      recordOverrides: SEGWIT_ONLY,
      ...options,
    });

  function cancelOnFirstFind(wallet) {
    const unsubscribe = wallet.store.subscribe(({ search }) => {
      if (search.foundTransactionCount === 0) return;
      unsubscribe();
      wallet.cancelSearch();
    });
  }

  test('a restore finds index 2, and the search finds index 61 and one 1,000 later', async () => {
    const { wallet, getState, fundAddress } = await startWithDistantCoin();
    assert.equal(getState().balanceSat, 10_000);
    fundAddress({ index: 1061 }, 5000);

    await wallet.searchFurther();

    assert.equal(getState().balanceSat, 25_000);
    assert.deepEqual(getState().search, {
      status: 'complete',
      checkedAddressCount: 2062 + 1000,
      totalAddressCount: 2062 + 1000,
      progress: 1,
      foundTransactionCount: 2,
      errorCode: null,
    });
  });

  test('index 61 shows within 200 requests, also in a wallet with a history', async () => {
    const positions = [...new Array(10).fill({ index: 2 }), { index: 61 }];
    const { wallet, client, getState } = await startRegtestWallet({
      regtestChain: createFundedChain(positions),
    });
    client.requestLog.length = 0;
    wallet.store.subscribe(({ search }) => {
      if (search.status === 'searching' && client.requestLog.length > 200) wallet.cancelSearch();
    });
    const foundCounts = [];
    wallet.store.subscribe(({ search }) => foundCounts.push(search.foundTransactionCount));

    await wallet.searchFurther();

    assert.ok(foundCounts.includes(1));
    assert.equal(getState().balanceSat, 110_000);
  });

  test('cancelling stops the search and keeps what it found', async () => {
    const { wallet, getState } = await startWithDistantCoin();
    cancelOnFirstFind(wallet);

    await wallet.searchFurther();

    assert.equal(getState().search.status, 'cancelled');
    assert.ok(getState().search.checkedAddressCount < 200);
    assert.equal(getState().balanceSat, 20_000);
  });

  test('a distant find does not move the receive address beyond what a restore scans', async () => {
    const { wallet } = await startWithDistantCoin();
    cancelOnFirstFind(wallet);

    await wallet.searchFurther();

    assert.equal((await wallet.getReceiveAddress()).index, 3);
  });

  test('a failed search continues where it stopped', async () => {
    const regtestChain = createRegtestChain();
    const budget = { scriptCount: Infinity };
    const client = createFailingClient(regtestChain, budget);
    const { wallet, getState } = await startWithDistantCoin({ regtestChain, client });
    client.requestedScripts.length = 0;

    budget.scriptCount = 100;
    await wallet.searchFurther();
    assert.equal(getState().search.status, 'failed');
    budget.scriptCount = 200;
    await wallet.searchFurther();

    assert.equal(new Set(client.requestedScripts).size, 200);
  });
});

describe('routine refresh', () => {
  const TEN_COINS = new Array(10).fill(10_000);

  test('a payment to the address on offer is found at once', async () => {
    const { wallet, regtestChain, getState } = await startRegtestWallet();
    regtestChain.fundAddress((await wallet.getReceiveAddress()).address, 7000);

    await wallet.sync();

    const { balanceSat, pendingSat, spendableSat } = getState();
    assert.deepEqual([balanceSat, pendingSat, spendableSat], [7000, 7000, 0]);
  });

  test('a payment to any old address is found within five refreshes', async () => {
    const { wallet, fundAddress, getState } = await startRegtestWallet({
      coinAmountsSat: TEN_COINS,
    });
    for (let index = 0; index < 10; index++) fundAddress({ index }, 1000);

    for (let count = 0; count < 5; count++) await wallet.sync();

    assert.equal(getState().balanceSat, 110_000);
  });

  test('a full refresh finds them all at once', async () => {
    const { wallet, fundAddress, getState } = await startRegtestWallet({
      coinAmountsSat: TEN_COINS,
    });
    for (let index = 0; index < 10; index++) fundAddress({ index }, 1000);

    await wallet.sync({ isFull: true });

    assert.equal(getState().balanceSat, 110_000);
  });

  test('the first refresh on another server is a full one', async () => {
    const { wallet, settings, fundAddress, getState } = await startRegtestWallet({
      coinAmountsSat: TEN_COINS,
    });
    for (let index = 0; index < 10; index++) fundAddress({ index }, 1000);
    await settings.update({ serverUrl: 'https://other.example/api' });

    await wallet.sync();

    assert.equal(getState().balanceSat, 110_000);
  });

  test('an idle refresh polls about a fifth of the addresses', async () => {
    const { wallet, client } = await startRegtestWallet({ coinAmountsSat: TEN_COINS });
    client.requestLog.length = 0;

    await wallet.sync();

    assert.ok(client.requestLog.length <= 170 / 5 + 9, `${client.requestLog.length} requests`);
  });

  test('a new payment leaves the other activities and coins identical', async () => {
    const { wallet, fundAddress, getState } = await startRegtestWallet({ coinAmountsSat: [9000] });
    const { activities, utxos } = getState();
    fundAddress({ index: 1 }, 1000);

    await wallet.sync();

    assert.equal(getState().activities[1], activities[0]);
    assert.equal(getState().utxos[0], utxos[0]);
  });

  test('a new block adds a confirmation', async () => {
    const { mineAndSync, getState } = await startRegtestWallet({ coinAmountsSat: [9000] });

    await mineAndSync(2);

    assert.equal(getState().utxos[0].confirmations, 3);
  });

  test('no request holds an xpub', async () => {
    const { client } = await startRegtestWallet({ coinAmountsSat: [9000] });

    assert.doesNotMatch(client.requestLog.join(), /pub/);
  });
});

describe('a server that is far behind the stored tip', () => {
  async function restartOnShorterChain() {
    const { wallet, database, mineAndSync } = await startRegtestWallet({ coinAmountsSat: [9000] });
    await mineAndSync(50);
    await wallet.stop();
    return startRegtestWallet({ database });
  }

  test('changes no balance', async () => {
    const { getState } = await restartOnShorterChain();

    assert.deepEqual([getState().errorCode, getState().balanceSat], ['SERVER_BEHIND', 9000]);
  });

  test('is believed when the stored tip came from another server', async () => {
    const { wallet, settings, getState } = await restartOnShorterChain();
    await settings.update({ serverUrl: 'https://other.example/api' });

    await wallet.sync({ isFull: true });

    assert.deepEqual([getState().errorCode, getState().balanceSat], [null, 0]);
  });
});
