import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { interruptAfterWrites } from '../../../dev/fakes/interruption.js';
import { OTHER_MNEMONIC, TEST_MNEMONIC, TEST_PIN } from '../../../dev/fixtures/credentials.js';
import {
  createSecurityServices,
  launchSecurity,
  launchWithWallet,
} from '../../../dev/fixtures/security-harness.js';
import { waitUntil } from '../../../dev/wait-until.js';
import { AUTO_LOCK_TIMEOUT_MS } from './auto-lock.js';

const getState = ({ security }) => security.store.getState();

describe('after a reinstall that only secure storage survived', () => {
  async function launchReinstalled() {
    const original = await launchWithWallet();
    const { secureStore } = original.services;
    return { original, ...(await launchSecurity(createSecurityServices({ secureStore }))) };
  }

  test('the existing wallet is offered', async () => {
    assert.deepEqual(getState(await launchReinstalled()), {
      phase: 'onboarding',
      hasWallet: false,
      onboardingStep: 'existingWallet',
    });
  });

  test('neither a creation nor a restore overwrites it', async () => {
    const { security } = await launchReinstalled();
    await assert.rejects(security.createWallet());
    await assert.rejects(security.restoreWallet({ mnemonic: OTHER_MNEMONIC }));
    assert.equal(await security.vault.readMnemonic(), TEST_MNEMONIC);
  });

  test('taking it brings the same accounts back, behind the old PIN', async () => {
    const app = await launchReinstalled();
    await app.security.adoptExistingWallet();
    assert.equal(getState(app).phase, 'locked');
    await assert.doesNotReject(app.security.unlock(TEST_PIN));
    assert.deepEqual(
      app.registry.getWallet('hot').accounts,
      app.original.registry.getWallet('hot').accounts,
    );
  });
});

describe('a wallet that may hold funds and has no PIN', () => {
  async function launchRestored() {
    const app = await launchSecurity();
    await app.security.restoreWallet({ mnemonic: TEST_MNEMONIC });
    return app;
  }

  async function assertMnemonicIsNeeded(app) {
    assert.equal(getState(app).onboardingStep, 'pinMissing');
    await assert.rejects(app.security.setPin(TEST_PIN), { code: 'SECURITY_STATE_INVALID' });
  }

  test('needs its words after a restart', async () => {
    const { services } = await launchRestored();
    await assertMnemonicIsNeeded(await launchSecurity(services));
  });

  test('needs its words after the auto-lock timeout', async () => {
    const app = await launchRestored();
    app.services.appState.setState('background');
    app.services.clock.advance(AUTO_LOCK_TIMEOUT_MS);
    app.services.appState.setState('active');
    await app.security.reload();
    await assertMnemonicIsNeeded(app);
  });

  test('needs its words after a reinstall', async () => {
    const { secureStore } = (await launchRestored()).services;
    const app = await launchSecurity(createSecurityServices({ secureStore }));
    await app.security.adoptExistingWallet();
    await assertMnemonicIsNeeded(app);
  });

  test('needs its words when it was created here and secure storage lost the PIN', async () => {
    const { security, services } = await launchSecurity();
    await security.createWallet();
    await security.setPin(TEST_PIN);
    services.secureStore.items.delete('pin');
    await assertMnemonicIsNeeded(await launchSecurity(services));
  });

  test('refuses the words of another wallet', async () => {
    const app = await launchSecurity((await launchRestored()).services);
    await assert.rejects(app.security.restoreWallet({ mnemonic: OTHER_MNEMONIC }), {
      code: 'WALLET_MISMATCH',
    });
    await assertMnemonicIsNeeded(app);
  });

  test('goes on to Set PIN with its own words', async () => {
    const app = await launchSecurity((await launchRestored()).services);
    await app.security.restoreWallet({ mnemonic: TEST_MNEMONIC });
    assert.equal(getState(app).onboardingStep, 'pin');
  });
});

const COPIED_PHONES = {
  throws(services) {
    services.secureStore.invalidateItems();
  },
  'is empty'(services) {
    services.secureStore.items.clear();
  },
};

for (const [condition, damageSecureStore] of Object.entries(COPIED_PHONES)) {
  describe(`on a new phone with copied data, where secure storage ${condition}`, () => {
    async function launchCopy() {
      const { services, security } = await launchWithWallet();
      const { installationId } = await security.vault.getEngineSecrets();
      await services.lightningDatabase.commit([{ key: 'monitor', value: 'stale' }]);
      await services.database.commit([{ key: 'label/tx:1', value: 'rent' }]);
      damageSecureStore(services);
      return { installationId, ...(await launchSecurity(services)) };
    }

    test('the words are asked for, and no wallet runs or can be created', async () => {
      const app = await launchCopy();
      await assert.rejects(app.security.createWallet());
      assert.deepEqual(getState(app), {
        phase: 'onboarding',
        hasWallet: false,
        onboardingStep: 'mnemonicRequired',
      });
    });

    test('the words keep the labels and discard the copied channel state', async () => {
      const { security, services, installationId } = await launchCopy();
      await security.restoreWallet({ mnemonic: TEST_MNEMONIC });
      assert.equal(await services.database.get('label/tx:1'), 'rent');
      assert.equal(services.lightningDatabase.rows.size, 0);
      assert.notEqual((await security.vault.getEngineSecrets()).installationId, installationId);
    });

    test('the words of another wallet are refused', async () => {
      const { security } = await launchCopy();
      await assert.rejects(security.restoreWallet({ mnemonic: OTHER_MNEMONIC }), {
        code: 'WALLET_MISMATCH',
      });
    });
  });
}

test("another wallet's copied records never run with this phone's keys", async () => {
  const thisPhone = await launchWithWallet();
  const otherPhone = await launchWithWallet({ mnemonic: OTHER_MNEMONIC });
  const app = await launchSecurity({
    ...thisPhone.services,
    database: otherPhone.services.database,
  });
  assert.equal(getState(app).hasWallet, false);
  await app.security.adoptExistingWallet();
  assert.deepEqual(
    app.registry.getWallet('hot').accounts,
    thisPhone.registry.getWallet('hot').accounts,
  );
});

test('unreadable secure storage with no record is not taken for an empty phone', async () => {
  const { secureStore } = (await launchWithWallet()).services;
  secureStore.invalidateItems();
  const app = await launchSecurity(createSecurityServices({ secureStore }));
  assert.equal(getState(app).onboardingStep, 'storageUnavailable');
});

test('a background launch on a locked phone runs the wallet and locks when it is opened', async () => {
  const { services } = await launchWithWallet();
  services.secureStore.setDeviceLocked(true);
  services.appState.setState('background');
  const app = await launchSecurity(services);
  assert.deepEqual(getState(app), { phase: 'loading', hasWallet: true, onboardingStep: null });

  services.secureStore.setDeviceLocked(false);
  services.appState.setState('active');
  await waitUntil(() => getState(app).phase !== 'loading');
  assert.equal(getState(app).phase, 'locked');
});

test('a secret from a newer release is refused and left alone', async () => {
  const { services } = await launchWithWallet();
  const item = { value: '{"version":2,"data":{}}', accessibility: 'whenUnlocked' };
  services.secureStore.items.set('secret', item);
  await assert.rejects(launchSecurity(services), { code: 'STORAGE_VERSION_UNSUPPORTED' });
  assert.equal(services.secureStore.items.get('secret'), item);
});

test('a restore that is killed after any write can be completed', async () => {
  const resumedSteps = new Set();
  for (let writeCount = 0; !resumedSteps.has('pinMissing'); writeCount += 1) {
    const services = createSecurityServices();
    const killed = await launchSecurity(interruptAfterWrites(services, writeCount).services);
    await Promise.allSettled([killed.security.restoreWallet({ mnemonic: TEST_MNEMONIC })]);

    const app = await launchSecurity(services);
    const step = getState(app).onboardingStep;
    resumedSteps.add(step);
    if (step === 'existingWallet') await app.security.adoptExistingWallet();
    await app.security.restoreWallet({ mnemonic: TEST_MNEMONIC });
    await app.security.setPin(TEST_PIN);
    assert.equal(await app.security.vault.readMnemonic(), TEST_MNEMONIC);
  }
  assert.deepEqual([...resumedSteps], ['welcome', 'existingWallet', 'pinMissing']);
});

test('a creation that is killed after any write can be completed without the words', async () => {
  const resumedSteps = new Set();
  for (let writeCount = 0; !resumedSteps.has('backup'); writeCount += 1) {
    const services = createSecurityServices();
    const killed = await launchSecurity(interruptAfterWrites(services, writeCount).services);
    await Promise.allSettled([killed.security.createWallet()]);

    const app = await launchSecurity(services);
    const step = getState(app).onboardingStep;
    resumedSteps.add(step);
    if (step === 'welcome') await app.security.createWallet();
    if (step === 'existingWallet') await app.security.adoptExistingWallet();
    assert.equal(getState(app).onboardingStep, 'backup');
  }
});

test('a restore after an interrupted creation still needs its words after a restart', async () => {
  const { security, services } = await launchSecurity();
  await security.createWallet();
  services.secureStore.items.delete('secret');
  await services.database.clear();
  await (await launchSecurity(services)).security.restoreWallet({ mnemonic: TEST_MNEMONIC });
  assert.equal(getState(await launchSecurity(services)).onboardingStep, 'pinMissing');
});
