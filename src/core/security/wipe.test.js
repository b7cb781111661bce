import assert from 'node:assert/strict';
import { test } from 'node:test';

import { interruptAfterWrites } from '../../../dev/fakes/interruption.js';
import {
  createSecurityServices,
  launchSecurity,
  launchWithWallet,
} from '../../../dev/fixtures/security-harness.js';

async function setUpUsedPhone() {
  const app = await launchWithWallet();
  await app.settings.update({ fiatCode: 'EUR' });
  await app.services.lightningDatabase.commit([{ key: 'monitor', value: 'live' }]);
  return app;
}

function listStoredKeys({ secureStore, database, lightningDatabase, cacheStorage }) {
  const stores = [secureStore.items, database.rows, lightningDatabase.rows, cacheStorage.rows];
  return stores.flatMap((store) => [...store.keys()]);
}

test('a wipe empties every store and returns to Welcome', async () => {
  const { security, services } = await setUpUsedPhone();
  await security.wipe();
  assert.deepEqual(listStoredKeys(services), []);
  assert.equal(security.store.getState().onboardingStep, 'welcome');
});

test('a wipe resets the settings and the registry in memory', async () => {
  const { security, settings, registry } = await setUpUsedPhone();
  await security.wipe();
  assert.deepEqual(settings.store.getState(), settings.defaults);
  assert.equal(registry.getWallet('hot'), null);
});

test('what the runtime writes while it stops is deleted too', async () => {
  const { services } = await setUpUsedPhone();
  const stopRuntime = async () => {
    await new Promise(setImmediate);
    await services.database.commit([{ key: 'summary', value: 'last write' }]);
  };
  await (await launchSecurity(services, stopRuntime)).security.wipe();
  assert.deepEqual(listStoredKeys(services), []);
});

test('a wipe that is killed after any write is completed by the next launch', async () => {
  let wasInterrupted = true;
  for (let writeCount = 1; wasInterrupted; writeCount += 1) {
    const { services } = await setUpUsedPhone();
    const interruption = interruptAfterWrites(services, writeCount);
    await (await launchSecurity(interruption.services)).security.wipe();
    wasInterrupted = interruption.wasInterrupted();

    await launchSecurity(services);
    assert.deepEqual(listStoredKeys(services), [], `writeCount ${writeCount}`);
  }
});

test('a wipe that cannot begin leaves the wallet as it was', async () => {
  const { services } = await setUpUsedPhone();
  const { security } = await launchSecurity(interruptAfterWrites(services, 0).services);
  await assert.rejects(security.wipe());
  assert.equal(security.store.getState().phase, 'locked');
});

test('an interrupted wipe is completed even after a reinstall', async () => {
  const { services } = await setUpUsedPhone();
  await (await launchSecurity(interruptAfterWrites(services, 1).services)).security.wipe();
  await launchSecurity(createSecurityServices({ secureStore: services.secureStore }));
  assert.equal(services.secureStore.items.size, 0);
});

test('a deletion that fails silently is reported as an unfinished wipe', async () => {
  const { security, services } = await setUpUsedPhone();
  services.secureStore.deleteItem = async () => {};
  await security.wipe();
  assert.equal(security.store.getState().onboardingStep, 'wipeIncomplete');
});
