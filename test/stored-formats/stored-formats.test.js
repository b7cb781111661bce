import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { createMemoryCacheStorage } from '../../dev/fakes/cache-storage.js';
import { createMemoryDatabase } from '../../dev/fakes/database.js';
import { createFakeSecureStore } from '../../dev/fakes/secure-store.js';
import { startTestWallet } from '../../dev/fixtures/application.js';
import { waitForRuntime } from '../../dev/fixtures/wallet.js';
import { createNodeLightningNode } from '../../dev/lightning/node-lightning.js';
import { createSandbox } from '../../dev/sandbox.js';
import { waitUntil } from '../../dev/wait-until.js';
import { createApplication } from '../../src/core/application.js';
import { describeWallet } from './describe-wallet.js';

const captureDirectory = new URL('.', import.meta.url);
const captureNames = readdirSync(captureDirectory).filter((name) => name.endsWith('.json'));

const convertToMap = (rows) => new Map(Object.entries(rows));

/** Offline, since the chain and the peer of the capture no longer exist. */
async function openCapture(t, capture) {
  const sandbox = createSandbox({
    createLightningNode: createNodeLightningNode,
    secureStore: createFakeSecureStore(convertToMap(capture.secureStore)),
    cacheStorage: createMemoryCacheStorage(convertToMap(capture.cacheStorage)),
    database: createMemoryDatabase(convertToMap(capture.database)),
    lightningDatabase: createMemoryDatabase(convertToMap(capture.lightningDatabase)),
  });
  sandbox.services.clock.setWallTime(capture.capturedAtMs);
  sandbox.setOffline(true);
  const application = createApplication(sandbox.services);
  t.after(application.stop);
  await application.start();
  return application;
}

test('at least one release is captured', () => assert.notEqual(captureNames.length, 0));

for (const name of captureNames) {
  const capture = JSON.parse(readFileSync(new URL(name, captureDirectory), 'utf8'));

  test(`the wallet and channel state of ${name} open whole`, async (t) => {
    const application = await openCapture(t, capture);
    const { hotWallet, lightning } = await waitForRuntime(application);
    await lightning.waitUntilReady();
    await waitUntil(() => hotWallet.store.getState().isHistoryLoaded);

    assert.deepEqual(describeWallet(application), capture.expected);
  });

  test(`the PIN of ${name} unlocks the wallet`, async (t) => {
    const { security } = await openCapture(t, capture);
    await security.unlock(capture.pin);
    assert.equal(security.store.getState().phase, 'unlocked');
  });

  test(`the backup file of ${name} imports`, async (t) => {
    const { application, runtime } = await startTestWallet(t);
    await runtime.backup.importBackup(new Uint8Array(Buffer.from(capture.backupFile, 'base64')));

    const { labels, walletNames } = describeWallet(application);
    assert.deepEqual(
      [labels, walletNames],
      [capture.expected.labels, capture.expected.walletNames],
    );
  });
}
