import { equalBytes } from '@noble/ciphers/utils.js';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import { createStore } from 'zustand/vanilla';

import { WalletError } from '../errors.js';
import { createSerialQueue } from '../scheduling.js';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

const PIN_PATTERN = new RegExp(`^[0-9]{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);
const ATTEMPTS_PER_LOCKOUT = 5;
const FIRST_LOCKOUT_MS = 60_000;
const SALT_BYTE_COUNT = 16;
// No iteration count protects a million candidates offline; secure storage and the lockout do.
const HASH_OPTIONS = { c: 1000, dkLen: 32 };

/**
 * The PIN and its one attempt counter. Every fifth wrong PIN in a row starts a lockout that is
 * twice as long as the one before.
 *
 * A lockout runs on the monotonic clock, which counts from the phone's boot and so goes on while
 * the app is closed. The wall clock, which the user can set, has no part in it.
 */
export function createPinGuard({ item, clock }) {
  const store = createStore(() => ({ pinLength: null, lockoutEndMs: null }));
  const enqueueTask = createSerialQueue();

  function publishRecord(record) {
    store.setState({
      pinLength: record?.pinLength ?? null,
      lockoutEndMs: record?.lockout ? getLockoutEndMs(record.lockout) : null,
    });
  }

  function createLockout(remainingMs) {
    return remainingMs > 0 ? { remainingMs, savedAtMonotonicMs: clock.getMonotonicMs() } : null;
  }

  /**
   * A clock that is behind `savedAtMonotonicMs` restarted from 0 after the save. A restart that is
   * not detected only makes the lockout longer.
   */
  function getLockoutEndMs({ remainingMs, savedAtMonotonicMs }) {
    const hasClockRestarted = clock.getMonotonicMs() < savedAtMonotonicMs;
    return (hasClockRestarted ? 0 : savedAtMonotonicMs) + remainingMs;
  }

  async function writeRecord(record) {
    await item.write(record);
    publishRecord(record);
  }

  function getLockoutRemainingMs() {
    const { lockoutEndMs } = store.getState();
    return lockoutEndMs === null ? 0 : Math.max(0, lockoutEndMs - clock.getMonotonicMs());
  }

  function assertNotLockedOut() {
    const remainingMs = getLockoutRemainingMs();
    if (remainingMs > 0) {
      throw new WalletError('PIN_LOCKED_OUT', `lockout has remainingMs ${remainingMs}`, {
        remainingMs,
      });
    }
  }

  async function verifyPin(pin) {
    assertPinFormat(pin);
    assertNotLockedOut();
    const record = await item.read();
    if (record === null) throw new WalletError('PIN_NOT_SET', 'no pinHash is stored');

    // The attempt is counted before it is checked, so that killing the app never undoes it.
    const failedAttemptCount = record.failedAttemptCount + 1;
    const failedRecord = {
      ...record,
      failedAttemptCount,
      lockout: createLockout(getLockoutDurationMs(failedAttemptCount)),
    };
    await item.write(failedRecord);

    if (equalBytes(await hashPin(pin, hexToBytes(record.salt)), hexToBytes(record.pinHash))) {
      await writeRecord({ ...record, failedAttemptCount: 0, lockout: null });
      return;
    }
    publishRecord(failedRecord);
    assertNotLockedOut();
    throw new WalletError('PIN_INCORRECT', `failedAttemptCount is ${failedAttemptCount}`, {
      remainingAttemptCount: ATTEMPTS_PER_LOCKOUT - (failedAttemptCount % ATTEMPTS_PER_LOCKOUT),
    });
  }

  async function replacePin(pin) {
    assertPinFormat(pin);
    const salt = randomBytes(SALT_BYTE_COUNT);
    await writeRecord({
      pinHash: bytesToHex(await hashPin(pin, salt)),
      salt: bytesToHex(salt),
      pinLength: pin.length,
      failedAttemptCount: 0,
      lockout: null,
    });
  }

  async function saveLockoutProgress() {
    if (store.getState().lockoutEndMs === null) return;
    const record = await item.read();
    if (record === null) return;
    await writeRecord({ ...record, lockout: createLockout(getLockoutRemainingMs()) });
  }

  async function removePin() {
    await item.remove();
    publishRecord(null);
  }

  return {
    store,
    isSet: () => store.getState().pinLength !== null,
    getLockoutRemainingMs,
    assertNotLockedOut,
    load: () => enqueueTask(async () => publishRecord(await item.read())),
    /** Rejects with PIN_INCORRECT or PIN_LOCKED_OUT. */
    verify: (pin) => enqueueTask(() => verifyPin(pin)),
    /** Stores a PIN and resets the counter. The caller has authorised this. */
    replace: (pin) => enqueueTask(() => replacePin(pin)),
    /** Stores how much of the lockout is left, so that a reboot continues from there. */
    saveLockoutProgress: () => enqueueTask(saveLockoutProgress),
    remove: () => enqueueTask(removePin),
  };
}

function getLockoutDurationMs(failedAttemptCount) {
  if (failedAttemptCount % ATTEMPTS_PER_LOCKOUT !== 0) return 0;
  return FIRST_LOCKOUT_MS * 2 ** (failedAttemptCount / ATTEMPTS_PER_LOCKOUT - 1);
}

function hashPin(pin, salt) {
  return pbkdf2Async(sha256, pin, salt, HASH_OPTIONS);
}

function assertPinFormat(pin) {
  if (typeof pin !== 'string' || !PIN_PATTERN.test(pin)) {
    throw new WalletError(
      'PIN_FORMAT_INVALID',
      `pin is not ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`,
    );
  }
}
