import { WalletError } from '../errors.js';
import { decodeRecord, encodeRecord } from '../storage/records.js';

const FORMAT_VERSION = 1;

/**
 * Every item that the app keeps in secure storage. The two `afterFirstUnlock` items are the ones
 * that a background launch needs while the phone is locked.
 */
export function createSecureItems(secureStore) {
  return {
    /** `{ walletId, mnemonic, passphrase }` */
    secret: createSecureItem(secureStore, 'secret', 'whenUnlocked'),
    /** `{ pinHash, salt, pinLength, failedAttemptCount, lockout }` */
    pin: createSecureItem(secureStore, 'pin', 'whenUnlocked'),
    /** `true` from a wallet's creation to its first PIN. Until then it has shown no address. */
    unusedWalletMarker: createSecureItem(secureStore, 'unusedWalletMarker', 'whenUnlocked'),
    /** `{ installationId, identityXpub, keys }` */
    installation: createSecureItem(secureStore, 'installation', 'afterFirstUnlock'),
    /** `true` from the start of a wipe to its end. */
    wipeMarker: createSecureItem(secureStore, 'wipeMarker', 'afterFirstUnlock'),
  };
}

function createSecureItem(secureStore, key, accessibility) {
  function createUnavailableError(operation) {
    return new WalletError('SECURE_STORAGE_UNAVAILABLE', `${operation} of key ${key} failed`);
  }

  async function callStore(operation, ...parameters) {
    try {
      return await secureStore[operation](key, ...parameters);
    } catch {
      // A native error message can quote the stored value.
      throw createUnavailableError(operation);
    }
  }

  return {
    /** Resolves with null only for a missing item. An unreadable item rejects. */
    async read() {
      return decodeRecord(FORMAT_VERSION, await callStore('getItem'));
    },
    async write(data) {
      const value = encodeRecord(FORMAT_VERSION, data);
      await callStore('setItem', value, { accessibility });
      // A mnemonic that cannot be read back must fail now, before the wallet holds funds.
      if ((await callStore('getItem')) !== value) throw createUnavailableError('setItem');
    },
    async remove() {
      await callStore('deleteItem');
      // The iOS adapter of expo-secure-store ignores the status of a failed deletion.
      if ((await callStore('getItem')) !== null) throw createUnavailableError('deleteItem');
    },
  };
}
