import { isUnreadableItemError } from './wallet-installer.js';

/**
 * Deletes everything local. The marker is written before the first deletion and removed after
 * the last, so a wipe that was interrupted is completed at the next start. It is kept in secure
 * storage, which on iOS outlives even a reinstall.
 */
export function createWiper({ services, settings, registry, items, pin, stopRuntime }) {
  async function isWipePending() {
    try {
      return (await items.wipeMarker.read()) === true;
    } catch (error) {
      if (isUnreadableItemError(error)) return false;
      throw error;
    }
  }

  async function completeWipe() {
    await stopRuntime();
    await items.secret.remove();
    await items.installation.remove();
    await pin.remove();
    await items.unusedWalletMarker.remove();
    await services.lightningDatabase.clear();
    await services.database.clear();
    await services.cacheStorage.clear();
    await services.files.clear();
    await registry.load();
    await settings.load();
    await items.wipeMarker.remove();
  }

  return { beginWipe: () => items.wipeMarker.write(true), isWipePending, completeWipe };
}
