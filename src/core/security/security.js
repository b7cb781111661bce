import { createStore } from 'zustand/vanilla';

import { HOT_WALLET_ID } from '../constants.js';
import { WalletError } from '../errors.js';
import { createSerialQueue } from '../scheduling.js';
import { generateMnemonic, parseMnemonic } from '../seed/mnemonic.js';
import { AUTO_LOCK_TIMEOUT_MS, subscribeToBackgroundTimeout } from './auto-lock.js';
import { createPinGuard } from './pin.js';
import { createSecureItems } from './secure-items.js';
import { buildOnboardingState, readStoredState } from './stored-state.js';
import { createVault } from './vault.js';
import { createWalletInstaller } from './wallet-installer.js';
import { createWiper } from './wipe.js';

const LOADING_STATE = { phase: 'loading', hasWallet: false, onboardingStep: null };
const RESTORE_STEPS = ['welcome', 'mnemonicRequired', 'pinMissing', 'backup', 'pin'];

/**
 * The wallet's life cycle: creation, restore, the lock and the wipe.
 * `phase` picks the route group; stored-state.js lists the values of `onboardingStep`.
 * `settings` and `registry` are loaded before `start`.
 */
export function createSecurity({ services, settings, registry, stopRuntime }) {
  const { appState, biometrics, clock } = services;
  const store = createStore(() => LOADING_STATE);
  const enqueueTask = createSerialQueue();
  const items = createSecureItems(services.secureStore);
  const vault = createVault(items);
  const pin = createPinGuard({ item: items.pin, clock });
  const installer = createWalletInstaller({ services, registry, items, pin });
  const wiper = createWiper({ services, settings, registry, items, pin, stopRuntime });
  let subscriptions = [];
  // From a restore to its first PIN, the words that were just entered stand in for the PIN.
  let isMnemonicVerified = false;

  async function loadState() {
    const isForeground = appState.getState() === 'active';
    if (await wiper.isWipePending()) {
      try {
        await wiper.completeWipe();
      } catch {
        // The marker is still stored, so the next load continues the wipe.
        store.setState(isForeground ? buildOnboardingState('wipeIncomplete') : LOADING_STATE);
        return;
      }
    }
    store.setState(
      await readStoredState({ items, pin, registry, isForeground, isMnemonicVerified }),
    );
  }

  /** Runs a task that writes to storage, and then shows what is stored, also after a failure. */
  function updateStorage(allowedSteps, task) {
    return enqueueTask(async () => {
      assertState('onboardingStep', allowedSteps);
      try {
        await task();
      } finally {
        await loadState();
      }
    });
  }

  function assertState(field, allowedValues) {
    const value = store.getState()[field];
    if (!allowedValues.includes(value)) {
      throw new WalletError(
        'SECURITY_STATE_INVALID',
        `${field} ${value} is not one of ${allowedValues.join(', ')}`,
      );
    }
  }

  function handleAppState(state) {
    // Unsaved progress only makes the lockout longer after a reboot.
    if (state === 'background') pin.saveLockoutProgress().catch(() => {});
    if (state !== 'active') return;
    enqueueTask(async () => {
      if (store.getState().phase === 'loading') await loadState();
    }).catch(() => store.setState(buildOnboardingState('storageUnavailable')));
  }

  function start() {
    stop();
    subscriptions = [
      subscribeToBackgroundTimeout(services, AUTO_LOCK_TIMEOUT_MS, lock),
      appState.subscribe(handleAppState),
    ];
    return enqueueTask(loadState);
  }

  function stop() {
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
  }

  function createWallet() {
    return updateStorage(['welcome'], async () => {
      const secret = { mnemonic: generateMnemonic(), passphrase: null };
      await installer.installNewWallet(await installer.prepareWallet(secret, 'created'));
    });
  }

  /**
   * Restores from the words. It replaces a wallet whose setup is unfinished and that was created
   * here, since that wallet has never shown an address.
   */
  function restoreWallet({ mnemonic, passphrase }) {
    return updateStorage(RESTORE_STEPS, async () => {
      const secret = { mnemonic: parseMnemonic(mnemonic), passphrase: passphrase || null };
      const isPinMissing = store.getState().onboardingStep === 'pinMissing';
      await (isPinMissing ? confirmStoredSecret(secret) : installSecret(secret));
      isMnemonicVerified = true;
    });
  }

  async function confirmStoredSecret(secret) {
    await vault.verifySecret(secret);
    await markBackedUp();
  }

  async function installSecret(secret) {
    const wallet = await installer.prepareWallet(secret, 'restored');
    const { onboardingStep, hasWallet } = store.getState();
    if (onboardingStep === 'mnemonicRequired') return installer.reinstallSecret(wallet);
    if (hasWallet) await discardUnusedWallet();
    return installer.installNewWallet(wallet);
  }

  async function discardUnusedWallet() {
    if (pin.isSet() || !(await items.unusedWalletMarker.read())) {
      throw new WalletError('WALLET_EXISTS', 'the stored wallet may hold funds');
    }
    // The user may have chosen a server for the restore.
    const chosenSettings = settings.store.getState();
    await wiper.beginWipe();
    store.setState({ hasWallet: false });
    await wiper.completeWipe();
    await settings.update(chosenSettings);
  }

  async function markBackedUp() {
    await registry.saveWallet({ id: HOT_WALLET_ID, backedUp: true });
    if (store.getState().onboardingStep === 'backup') store.setState({ onboardingStep: 'pin' });
  }

  /** Stores the first PIN. Onboarding goes on until `finishOnboarding`. */
  function saveFirstPin(newPin) {
    return enqueueTask(async () => {
      assertState('onboardingStep', ['backup', 'pin']);
      await pin.replace(newPin);
      isMnemonicVerified = false;
      await items.unusedWalletMarker.remove();
      store.setState({ onboardingStep: 'biometrics' });
    });
  }

  function finishOnboarding() {
    assertState('onboardingStep', ['biometrics']);
    store.setState({ phase: 'unlocked', onboardingStep: null });
  }

  async function setPin(newPin) {
    await saveFirstPin(newPin);
    finishOnboarding();
  }

  function lock() {
    if (!pin.isSet()) enqueueTask(expireMnemonicVerification);
    else if (store.getState().hasWallet) store.setState({ phase: 'locked', onboardingStep: null });
  }

  function expireMnemonicVerification() {
    if (isMnemonicVerified) store.setState(buildOnboardingState('pinMissing', true));
    isMnemonicVerified = false;
  }

  function openLock() {
    if (store.getState().phase === 'locked') store.setState({ phase: 'unlocked' });
  }

  async function unlock(enteredPin) {
    await pin.verify(enteredPin);
    openLock();
  }

  /** Biometrics leave the attempt counter alone, or they would buy unlimited PIN guesses. */
  async function unlockWithBiometrics() {
    pin.assertNotLockedOut();
    if (settings.store.getState().biometrics && (await biometrics.authenticate())) openLock();
  }

  /** Turns biometric unlock on once the user is recognised. The caller has asked for the PIN. */
  async function enableBiometrics() {
    if (!(await biometrics.authenticate())) {
      throw new WalletError('BIOMETRICS_FAILED', 'biometrics.authenticate() returned false');
    }
    await settings.update({ biometrics: true });
  }

  async function changePin({ currentPin, newPin }) {
    await pin.verify(currentPin);
    await pin.replace(newPin);
  }

  /** Forgot PIN: the wallet's own words and passphrase set a new PIN and keep everything. */
  async function resetPin({ mnemonic, passphrase, newPin }) {
    await vault.verifySecret({ mnemonic, passphrase });
    await pin.replace(newPin);
    openLock();
  }

  /** Deletes everything local. The caller has asked for the PIN, where one can be read. */
  function wipe() {
    return enqueueTask(async () => {
      await wiper.beginWipe();
      isMnemonicVerified = false;
      store.setState(LOADING_STATE);
      await loadState();
    });
  }

  return {
    store,
    vault,
    pin,
    start,
    stop,
    reload: () => enqueueTask(loadState),
    createWallet,
    restoreWallet,
    adoptExistingWallet: () => updateStorage(['existingWallet'], installer.adoptStoredSecret),
    markBackedUp,
    saveFirstPin,
    finishOnboarding,
    setPin,
    lock,
    unlock,
    unlockWithBiometrics,
    enableBiometrics,
    changePin,
    resetPin,
    wipe,
  };
}
