import { createStore } from 'zustand/vanilla';

import { createMerchantDirectory } from './merchants/merchant-directory.js';
import { startRuntime } from './runtime.js';
import { createSerialQueue } from './scheduling.js';
import { createSecurity } from './security/security.js';
import { createSettings } from './settings.js';
import { createWalletRegistry } from './wallet-registry.js';

/**
 * The whole wallet, built from an entry point's services and independent of React. `runtime` is in
 * the store while a wallet exists; `startupError` is set when stored data could not be opened.
 */
export function createApplication(services) {
  const store = createStore(() => ({ runtime: null, startupError: null }));
  const settings = createSettings(services);
  const registry = createWalletRegistry(services);
  const security = createSecurity({ services, settings, registry, stopRuntime });
  const merchants = createMerchantDirectory({ services });
  const enqueueTask = createSerialQueue();
  let loadPromise = null;

  function stopRuntime() {
    return enqueueTask(async () => {
      const { runtime } = store.getState();
      store.setState({ runtime: null });
      await runtime?.stop();
    });
  }

  function startRuntimeIfNeeded() {
    return enqueueTask(async () => {
      if (!security.store.getState().hasWallet || store.getState().runtime) return;
      const runtime = await startRuntime({ services, settings, registry, vault: security.vault });
      store.setState({ runtime });
      // The user can forbid background work; the reminders then protect the channels.
      services.backgroundWork.scheduleTask().catch(() => {});
    });
  }

  // A wipe can finish at a later launch, so whatever shows wallet data outside the app is cleared
  // whenever there is no wallet.
  function clearSystemState() {
    const { notifications, widgets, backgroundWork } = services;
    return Promise.allSettled([
      notifications.cancelAll(),
      widgets.clear(),
      backgroundWork.cancelTask(),
    ]);
  }

  async function loadStoredState() {
    await Promise.all([settings.load(), registry.load()]);
    await security.start();
  }

  function reportStartupError(startupError) {
    store.setState({ startupError });
  }

  security.store.subscribe(({ phase, hasWallet }, previous) => {
    if (hasWallet && !previous.hasWallet) startRuntimeIfNeeded().catch(reportStartupError);
    if (!hasWallet && phase === 'onboarding' && previous.phase !== phase) clearSystemState();
  });

  /** Never rejects. Calling it again is harmless, and after a `startupError` it retries. */
  async function start() {
    store.setState({ startupError: null });
    loadPromise ??= loadStoredState().catch((error) => {
      loadPromise = null;
      throw error;
    });
    await loadPromise.then(startRuntimeIfNeeded).catch(reportStartupError);
  }

  async function stop() {
    security.stop();
    await stopRuntime();
  }

  return { services, settings, registry, security, merchants, store, start, stop };
}
