import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestWallet } from '../../dev/fixtures/application.js';
import {
  OTHER_MNEMONIC,
  TEST_MNEMONIC,
  TEST_PASSPHRASE,
  TEST_PIN,
} from '../../dev/fixtures/credentials.js';
import { pairFakeDevice } from '../../dev/fixtures/hardware-wallet.js';
import { fundAddressAt, startApplication } from '../../dev/fixtures/restore.js';
import { setUpWallet, waitForRuntime } from '../../dev/fixtures/wallet.js';
import { waitUntil } from '../../dev/wait-until.js';
import { restoreWithBackup } from '../../src/core/backup/restore-with-backup.js';
import { ADDRESS_TYPES } from '../../src/core/constants.js';

const SERVER_URL = 'https://node.example/api';

async function exportBytes({ runtime, sandbox }) {
  await runtime.backup.exportBackup();
  return sandbox.services.files.sharedFiles.at(-1).bytes;
}

async function waitForScan(runtime) {
  await waitUntil(() => runtime.hotWallet.store.getState().scan.status === 'complete');
  await runtime.refresh();
}

function describeWallet({ application, runtime }) {
  const { balanceSat, utxos, activities } = runtime.hotWallet.store.getState();
  return {
    balanceSat,
    utxos,
    history: new Map(activities.map(({ id, amountSat, status }) => [id, { amountSat, status }])),
    labels: runtime.labels.store.getState().labelsByKey,
    hardwareWallets: application.registry.store.getState().wallets.slice(1),
    devices: application.registry.store.getState().devices,
    settings: application.settings.store.getState(),
  };
}

function copyStores({ database, cacheStorage }) {
  return [new Map(database.rows), new Map(cacheStorage.rows)];
}

test('export, wipe, restore and import bring back the balance, history and labels', async (context) => {
  const secret = { mnemonic: TEST_MNEMONIC, passphrase: TEST_PASSPHRASE };
  const app = await startTestWallet(context, { ...secret, settings: { fiatCode: 'CHF' } });
  const { application, runtime, sandbox } = app;
  for (const addressType of ADDRESS_TYPES) {
    for (const isChange of [false, true]) {
      const txid = await fundAddressAt(sandbox, { ...secret, addressType, isChange, index: 3 });
      await runtime.labels.updateLabel(`tx:${txid}`, { note: `${addressType} ${isChange}` });
      await runtime.labels.updateLabel(`coin:${txid}:0`, { tags: [addressType], frozen: isChange });
    }
  }
  const { hardwareSigner } = sandbox.services;
  await pairFakeDevice({ hardware: runtime.hardware, hardwareSigner, name: 'Cold storage' });
  await runtime.refresh();
  const expectedWallet = describeWallet(app);
  assert.equal(expectedWallet.balanceSat, 80_000);
  const bytes = await exportBytes(app);

  await application.security.wipe();
  await restoreWithBackup({ application, secret, bytes });
  await application.security.setPin(TEST_PIN);
  const restoredRuntime = await waitForRuntime(application);
  await waitForScan(restoredRuntime);

  assert.deepEqual(describeWallet({ application, runtime: restoredRuntime }), expectedWallet);
});

test('Lightning history comes back on another phone', async (context) => {
  const oldPhone = await startTestWallet(context, {
    channel: { capacitySat: 90_000, localSat: 0 },
  });
  await oldPhone.runtime.lightning.waitUntilReady();
  oldPhone.sandbox.fakeLightning.receivePayment({ amountSat: 2100, description: 'Lunch' });
  await waitUntil(() => oldPhone.runtime.lightning.store.getState().activities.length === 1);

  const { runtime } = await startTestWallet(context);
  await runtime.backup.importBackup(await exportBytes(oldPhone));
  const { activities } = runtime.lightning.store.getState();
  assert.deepEqual(
    activities.map(({ amountSat, description }) => [amountSat, description]),
    [[2100, 'Lunch']],
  );
});

test('an import keeps every local label', async (context) => {
  const oldPhone = await startTestWallet(context);
  await oldPhone.runtime.labels.updateLabel('tx:1', { note: 'From the file', tags: ['Old'] });
  const { runtime } = await startTestWallet(context);
  await runtime.labels.updateLabel('tx:1', { note: 'Local', tags: ['New'], frozen: true });

  await runtime.backup.importBackup(await exportBytes(oldPhone));
  assert.deepEqual(runtime.labels.getLabel('tx:1'), {
    note: 'Local',
    tags: ['New', 'Old'],
    frozen: true,
  });
});

test('an import holds quick pay and the server back until they are approved', async (context) => {
  const settings = { quickPayEnabled: true, quickPayDailyLimitSat: 90_000, serverUrl: SERVER_URL };
  const bytes = await exportBytes(await startTestWallet(context, { settings }));
  const { application, runtime } = await startTestWallet(context);
  const { store, defaults } = application.settings;

  await runtime.backup.importBackup(bytes);
  assert.deepEqual(store.getState(), defaults);
  await runtime.backup.applyPendingSettings();
  assert.deepEqual(store.getState(), { ...defaults, ...settings });
});

test('an import keeps a setting that was changed on this phone', async (context) => {
  const bytes = await exportBytes(
    await startTestWallet(context, { settings: { fiatCode: 'EUR' } }),
  );
  const { application, runtime } = await startTestWallet(context, {
    settings: { fiatCode: 'JPY' },
  });
  await runtime.backup.importBackup(bytes);
  assert.equal(application.settings.store.getState().fiatCode, 'JPY');
});

test('a refused file changes no store', async (context) => {
  const otherWallet = await startTestWallet(context, { mnemonic: OTHER_MNEMONIC });
  await otherWallet.runtime.labels.updateLabel('tx:1', { note: 'Not mine' });
  const bytes = await exportBytes(otherWallet);
  const { runtime, sandbox } = await startTestWallet(context);
  await runtime.lightning.waitUntilReady();
  const expectedStores = copyStores(sandbox.services);

  await assert.rejects(runtime.backup.importBackup(bytes), { code: 'BACKUP_WALLET_MISMATCH' });
  assert.deepEqual(copyStores(sandbox.services), expectedStores);
});

test('a restore whose passphrase does not open the file stores no wallet', async (context) => {
  const bytes = await exportBytes(await startTestWallet(context, { passphrase: TEST_PASSPHRASE }));
  const { application, sandbox } = await startApplication(context);
  const secret = { mnemonic: TEST_MNEMONIC, passphrase: 'red  fox' };
  await assert.rejects(restoreWithBackup({ application, secret, bytes }), {
    code: 'BACKUP_WALLET_MISMATCH',
  });
  assert.equal(sandbox.services.secureStore.items.size, 0);
});

test('an import that stops part-way says so, and a second one completes it', async (context) => {
  const oldPhone = await startTestWallet(context);
  await oldPhone.runtime.labels.updateLabel('tx:1', { note: 'Rent' });
  const bytes = await exportBytes(oldPhone);
  const { runtime, sandbox } = await startTestWallet(context);
  const { cacheStorage } = sandbox.services;
  const failingWrite = context.mock.method(cacheStorage, 'setItem', () => assert.fail('disk full'));

  await assert.rejects(runtime.backup.importBackup(bytes));
  assert.equal(runtime.backup.store.getState().hasImportFailed, true);
  failingWrite.mock.restore();
  await runtime.backup.importBackup(bytes);
  assert.equal(runtime.backup.store.getState().hasImportFailed, false);
});

test('an unfinished import is still reported after a restart', async (context) => {
  const bytes = await exportBytes(await startTestWallet(context));
  const { application, runtime, sandbox } = await startTestWallet(context);
  context.mock.method(sandbox.services.cacheStorage, 'setItem', () => assert.fail('killed'));
  await assert.rejects(runtime.backup.importBackup(bytes));

  await application.stop();
  const restarted = await startApplication(context, sandbox);
  const { backup } = await waitForRuntime(restarted.application);
  assert.equal(backup.store.getState().hasImportFailed, true);
});

test('a cancelled share sheet does not count as an export', async (context) => {
  const { runtime, sandbox } = await startTestWallet(context);
  context.mock.method(sandbox.services.files, 'shareFile', async () => 'cancelled');
  await runtime.backup.exportBackup();
  assert.equal(runtime.backup.store.getState().lastExportedAtMs, null);
});

test('the file is out of date after a change, also after a restart', async (context) => {
  const app = await startTestWallet(context);
  await exportBytes(app);
  assert.equal(app.runtime.backup.store.getState().isOutOfDate, false);
  await app.runtime.labels.updateLabel('tx:1', { note: 'Rent' });
  await waitUntil(() => app.runtime.backup.store.getState().isOutOfDate);

  await app.application.stop();
  const { backup } = await waitForRuntime(
    (await startApplication(context, app.sandbox)).application,
  );
  await waitUntil(() => backup.store.getState().isOutOfDate);
  await backup.exportBackup();
  assert.equal(backup.store.getState().isOutOfDate, false);
});

test('a file that was just imported counts as up to date', async (context) => {
  const oldPhone = await startTestWallet(context);
  await oldPhone.runtime.labels.updateLabel('tx:2', { note: 'Rent' });
  await oldPhone.runtime.labels.updateLabel('tx:1', { tags: ['Home'] });
  const { runtime } = await startTestWallet(context);
  await runtime.backup.importBackup(await exportBytes(oldPhone));
  assert.equal(runtime.backup.store.getState().isOutOfDate, false);
});

test('a restore finds index 2, and Search further finds index 61', async (context) => {
  const app = await startApplication(context);
  for (const index of [2, 61]) await fundAddressAt(app.sandbox, { index });
  const runtime = await setUpWallet(app);
  await waitForScan(runtime);
  assert.equal(runtime.hotWallet.store.getState().balanceSat, 10_000);
  await runtime.hotWallet.searchFurther();
  assert.equal(runtime.hotWallet.store.getState().balanceSat, 20_000);
});

test('the address on offer after 30 unpaid requests is one that a restore finds', async (context) => {
  const { application, runtime, sandbox } = await startTestWallet(context);
  for (let count = 1; count < 30; count += 1) await runtime.hotWallet.getReceiveAddress();
  sandbox.regtestChain.fundAddress((await runtime.hotWallet.getReceiveAddress()).address, 7000);

  await application.security.wipe();
  const restoredRuntime = await setUpWallet({ application, sandbox });
  await waitForScan(restoredRuntime);
  assert.equal(restoredRuntime.hotWallet.store.getState().balanceSat, 7000);
});

test('a wipe of a running wallet leaves nothing in any store', async (context) => {
  const { application, runtime, sandbox } = await startTestWallet(context, {
    coinAmountsSat: [50_000],
    channel: { capacitySat: 90_000, localSat: 40_000 },
  });
  const refresh = runtime.refresh();
  await application.security.wipe();
  await Promise.allSettled([refresh]);

  const { database, lightningDatabase, cacheStorage, secureStore } = sandbox.services;
  const stores = [database.rows, lightningDatabase.rows, cacheStorage.rows, secureStore.items];
  assert.deepEqual(
    stores.flatMap((store) => [...store.keys()]),
    [],
  );
});
