import { createStore } from 'zustand/vanilla';

import { WalletError } from '../../src/core/errors.js';
import { subscribeToAbort } from '../../src/core/hardware/deadline.js';
import { DEVICE_MNEMONIC } from '../fixtures/credentials.js';
import { createDeviceKeys } from './hardware-keys.js';

const DEFAULT_STATE = {
  device: { id: 'fake-ledger', name: 'Nano X 4F2A', model: 'Ledger Nano X' },
  mnemonic: DEVICE_MNEMONIC,
  passphrase: '',
  bluetooth: 'on',
  isInRange: true,
  isLocked: false,
  isAppOpen: true,
  isAutoApproving: true,
  nextFault: null,
  prompt: null,
  isConnected: false,
};

const ERROR_CODES_BY_BLUETOOTH_STATE = {
  off: 'BLUETOOTH_OFF',
  denied: 'BLUETOOTH_PERMISSION_DENIED',
  unavailable: 'BLUETOOTH_UNAVAILABLE',
};

const ERROR_CODES_BY_FAULT = {
  reject: 'DEVICE_REJECTED',
  timeout: 'DEVICE_TIMEOUT',
  disconnect: 'DEVICE_DISCONNECTED',
};

/**
 * A HardwareSigner that really signs. `configure` changes any field of DEFAULT_STATE.
 *
 * `nextFault` applies to the next prompt: 'reject', 'timeout', 'disconnect', 'wrongAddress' or
 * 'corruptSignature'. Without `isAutoApproving`, `store.prompt` holds what the device displays
 * until `approve`, `reject` or `disconnect` is called.
 */
export function createFakeHardwareSigner(initialState = {}) {
  const store = createStore(() => ({ ...DEFAULT_STATE, ...initialState }));
  let resolvePrompt = null;

  async function requestAccess() {
    const errorCode = ERROR_CODES_BY_BLUETOOTH_STATE[store.getState().bluetooth];
    if (errorCode) throw createFakeError(errorCode);
  }

  async function scanDevices({ signal, onDevice }) {
    const { isInRange, device } = store.getState();
    // An empty scan ends at once, so that nobody waits for the search to time out.
    if (!isInRange) return;
    onDevice(device);
    await new Promise((resolve) => subscribeToAbort(signal, resolve));
  }

  /** `errorCode` is null for an approval. */
  function answerPrompt(errorCode) {
    resolvePrompt?.(errorCode);
    resolvePrompt = null;
    store.setState({ prompt: null });
  }

  async function waitForApproval(prompt, fault) {
    if (ERROR_CODES_BY_FAULT[fault]) throw createFakeError(ERROR_CODES_BY_FAULT[fault]);
    if (store.getState().isAutoApproving) return;
    const errorCode = await new Promise((resolve) => {
      resolvePrompt = resolve;
      store.setState({ prompt });
    });
    if (errorCode) throw createFakeError(errorCode);
  }

  function consumeFault() {
    const { nextFault } = store.getState();
    store.setState({ nextFault: null });
    return nextFault;
  }

  async function showAddress(keys, request) {
    const fault = consumeFault();
    const index = fault === 'wrongAddress' ? request.index + 1 : request.index;
    const address = keys.getAddress({ ...request, index });
    await waitForApproval({ type: 'address', address }, fault);
    return address;
  }

  async function signPsbt(keys, request) {
    const fault = consumeFault();
    const { outputs, feeSat, sign } = keys.readPsbt(request);
    await waitForApproval({ type: 'transaction', outputs, feeSat }, fault);
    const signatures = sign();
    // Byte 20 lies inside R in both a DER and a Schnorr signature, so the result still parses.
    if (fault === 'corruptSignature') signatures[0].signature[20] ^= 1;
    return signatures;
  }

  async function openSession({ deviceId, network }) {
    const { device, mnemonic, passphrase, isInRange, isLocked, isAppOpen } = store.getState();
    if (!isInRange || deviceId !== device.id) throw createFakeError('DEVICE_UNREACHABLE');
    if (isLocked) throw createFakeError('DEVICE_LOCKED');
    if (!isAppOpen) throw createFakeError('DEVICE_APP_CLOSED');
    const keys = createDeviceKeys({ mnemonic, passphrase, network });
    store.setState({ isConnected: true });
    return {
      getFingerprint: async () => keys.fingerprint,
      getXpub: async ({ path }) => keys.getXpub(path),
      showAddress: (request) => showAddress(keys, request),
      signPsbt: (request) => signPsbt(keys, request),
      close: async () => disconnect(),
    };
  }

  function disconnect() {
    answerPrompt('DEVICE_DISCONNECTED');
    store.setState({ isConnected: false });
  }

  return {
    requestAccess,
    scanDevices,
    openSession,
    store,
    configure: (changes) => store.setState(changes),
    approve: () => answerPrompt(null),
    reject: () => answerPrompt('DEVICE_REJECTED'),
    disconnect,
  };
}

function createFakeError(code) {
  return new WalletError(code, `fake device is configured to fail with ${code}`);
}
