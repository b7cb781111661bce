import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  OTHER_MNEMONIC,
  TEST_MNEMONIC,
  TEST_PASSPHRASE,
  TEST_PIN,
  WRONG_PIN,
} from '../../../dev/fixtures/credentials.js';
import { launchSecurity, launchWithWallet } from '../../../dev/fixtures/security-harness.js';
import { AUTO_LOCK_TIMEOUT_MS } from './auto-lock.js';

const NEW_PIN = '7391';

const getPhase = ({ security }) => security.store.getState().phase;
const getStep = ({ security }) => security.store.getState().onboardingStep;

async function launchLocked(options) {
  const app = await launchWithWallet(options);
  app.security.lock();
  return app;
}

async function startLockout({ security }) {
  for (let attempt = 0; attempt < 5; attempt += 1) await assert.rejects(security.unlock(WRONG_PIN));
}

describe('onboarding', () => {
  test('a created wallet resumes at the backup, with the same words', async () => {
    const app = await launchSecurity();
    await app.security.createWallet();
    const restarted = await launchSecurity(app.services);
    assert.equal(getStep(restarted), 'backup');
    assert.equal(
      await restarted.security.vault.readMnemonic(),
      await app.security.vault.readMnemonic(),
    );
  });

  test('a wallet that is backed up resumes at Set PIN', async () => {
    const app = await launchSecurity();
    await app.security.createWallet();
    await app.security.markBackedUp();
    assert.equal(getStep(await launchSecurity(app.services)), 'pin');
  });

  test('a second createWallet is refused', async () => {
    const { security } = await launchSecurity();
    const results = await Promise.allSettled([security.createWallet(), security.createWallet()]);
    assert.deepEqual(
      results.map(({ status }) => status),
      ['fulfilled', 'rejected'],
    );
  });

  test('an invalid mnemonic stores nothing', async () => {
    const { security, services } = await launchSecurity();
    await assert.rejects(security.restoreWallet({ mnemonic: 'abandon '.repeat(12) }));
    assert.equal(services.secureStore.items.size + services.database.rows.size, 0);
  });

  test('a restore replaces a created wallet that has no PIN yet', async () => {
    const { security } = await launchSecurity();
    await security.createWallet();
    await security.restoreWallet({ mnemonic: TEST_MNEMONIC });
    assert.equal(await security.vault.readMnemonic(), TEST_MNEMONIC);
  });

  test('a restore that replaces a created wallet keeps the chosen server', async () => {
    const { security, settings } = await launchSecurity();
    await security.createWallet();
    await settings.update({ serverUrl: 'https://node.example/api' });
    await security.restoreWallet({ mnemonic: TEST_MNEMONIC });
    assert.equal(settings.store.getState().serverUrl, 'https://node.example/api');
  });

  test('a restore never replaces a restored wallet', async () => {
    const { security } = await launchSecurity();
    await security.restoreWallet({ mnemonic: TEST_MNEMONIC });
    await assert.rejects(security.restoreWallet({ mnemonic: OTHER_MNEMONIC }), {
      code: 'WALLET_EXISTS',
    });
  });

  test('no wallet is created when the secret cannot be read back', async () => {
    const app = await launchSecurity();
    app.services.secureStore.setItem = async () => {};
    await assert.rejects(app.security.createWallet(), { code: 'SECURE_STORAGE_UNAVAILABLE' });
    assert.equal(app.security.store.getState().hasWallet, false);
  });

  test('only the engine keys are readable while the phone is locked', async () => {
    const { security, services } = await launchWithWallet();
    services.secureStore.setDeviceLocked(true);
    assert.match((await security.vault.getEngineSecrets()).installationId, /^[0-9a-f]{32}$/);
    await assert.rejects(security.vault.readMnemonic(), { code: 'SECURE_STORAGE_UNAVAILABLE' });
  });

  test('the seed is zeroed after use', async () => {
    const { security } = await launchWithWallet();
    assert.deepEqual(await security.vault.withSeed((seed) => seed), new Uint8Array(64));
  });
});

describe('the lock', () => {
  test('a launch is locked until the PIN is entered', async () => {
    const app = await launchSecurity((await launchWithWallet()).services);
    assert.equal(getPhase(app), 'locked');
    await app.security.unlock(TEST_PIN);
    assert.equal(getPhase(app), 'unlocked');
  });

  test('setPin does not open a locked wallet', async () => {
    const app = await launchLocked();
    await assert.rejects(app.security.setPin(NEW_PIN), { code: 'SECURITY_STATE_INVALID' });
  });

  const ABSENCES = {
    'a short absence stays unlocked': [(clock) => clock.advance(30_000), 'unlocked'],
    'the timeout locks': [(clock) => clock.advance(AUTO_LOCK_TIMEOUT_MS), 'locked'],
    'time asleep, which only the wall clock counts, locks': [
      (clock) => clock.setWallTime(clock.now() + AUTO_LOCK_TIMEOUT_MS + 1000),
      'locked',
    ],
    'a clock that was set back locks': [(clock) => clock.setWallTime(clock.now() - 5000), 'locked'],
  };
  for (const [name, [passTime, expectedPhase]] of Object.entries(ABSENCES)) {
    test(`in the background, ${name}`, async () => {
      const app = await launchWithWallet();
      app.services.appState.setState('background');
      passTime(app.services.clock);
      app.services.appState.setState('active');
      assert.equal(getPhase(app), expectedPhase);
    });
  }

  test('biometrics do not unlock until they are turned on', async () => {
    const app = await launchLocked();
    await app.security.unlockWithBiometrics();
    assert.equal(getPhase(app), 'locked');
  });

  test('biometrics unlock only when the user is recognised', async () => {
    const app = await launchLocked();
    await app.security.enableBiometrics();
    app.services.biometrics.setRecognized(false);
    await app.security.unlockWithBiometrics();
    assert.equal(getPhase(app), 'locked');
    app.services.biometrics.setRecognized(true);
    await app.security.unlockWithBiometrics();
    assert.equal(getPhase(app), 'unlocked');
  });

  test('biometrics do not end a lockout', async () => {
    const app = await launchLocked();
    await app.security.enableBiometrics();
    await startLockout(app);
    await assert.rejects(app.security.unlockWithBiometrics(), { code: 'PIN_LOCKED_OUT' });
  });

  test('a biometric unlock does not reset the attempt counter', async () => {
    const { security } = await launchLocked();
    await security.enableBiometrics();
    await assert.rejects(security.unlock(WRONG_PIN));
    await security.unlockWithBiometrics();
    await assert.rejects(security.pin.verify(WRONG_PIN), { details: { remainingAttemptCount: 3 } });
  });

  test('changePin needs the current PIN', async () => {
    const { security } = await launchWithWallet();
    await assert.rejects(security.changePin({ currentPin: WRONG_PIN, newPin: NEW_PIN }));
    await assert.doesNotReject(security.pin.verify(TEST_PIN));
  });
});

describe('Forgot PIN', () => {
  const secret = { mnemonic: TEST_MNEMONIC, passphrase: TEST_PASSPHRASE };

  test('the same words and passphrase set a new PIN, even during a lockout', async () => {
    const app = await launchLocked(secret);
    await startLockout(app);
    await app.security.resetPin({ ...secret, newPin: NEW_PIN });
    assert.equal(getPhase(app), 'unlocked');
    await assert.doesNotReject(app.security.pin.verify(NEW_PIN));
  });

  test('channel state and its installation are kept', async () => {
    const { security, services } = await launchLocked(secret);
    await services.lightningDatabase.commit([{ key: 'monitor', value: 'live' }]);
    const engineSecrets = await security.vault.getEngineSecrets();
    await security.resetPin({ ...secret, newPin: NEW_PIN });
    assert.equal(await services.lightningDatabase.get('monitor'), 'live');
    assert.deepEqual(await security.vault.getEngineSecrets(), engineSecrets);
  });

  for (const [name, changes] of Object.entries({
    'other words': { mnemonic: OTHER_MNEMONIC },
    'a missing passphrase': { passphrase: null },
  })) {
    test(`nothing changes with ${name}`, async () => {
      const app = await launchLocked(secret);
      const itemsBefore = new Map(app.services.secureStore.items);
      await assert.rejects(app.security.resetPin({ ...secret, ...changes, newPin: NEW_PIN }), {
        code: 'WALLET_MISMATCH',
      });
      assert.deepEqual(app.services.secureStore.items, itemsBefore);
      assert.equal(getPhase(app), 'locked');
    });
  }
});
