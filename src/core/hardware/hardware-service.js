import { WalletError } from '../errors.js';
import { assertWalletIsOpen, readIdentity } from './device-identity.js';
import { createDeviceLink } from './device-link.js';
import { getWalletPolicy } from './hardware-signer.js';
import { createPairingRecords } from './pairing-records.js';

export const READ_TIMEOUT_MS = 30_000;
export const APPROVAL_TIMEOUT_MS = 5 * 60_000;

/**
 * Pairs signing devices and uses them through `services.hardwareSigner`. Each operation takes an
 * optional AbortSignal, and calls `onPrompt` when the device starts to wait for its user.
 */
export function createHardwareService({ services, registry }) {
  const { hardwareSigner, network, clock } = services;
  const link = createDeviceLink({ hardwareSigner, network });
  const { getHardwareWallet, ...records } = createPairingRecords({ registry, clock });

  /** Resolves with the identity that `pairWallet` takes. Stores nothing. */
  async function readDevice({ device, signal }) {
    const keys = await link.runSession(
      { deviceId: device.id, signal, timeoutMs: READ_TIMEOUT_MS },
      (session) => readIdentity({ session, network }),
    );
    return { device, ...keys };
  }

  function requestApproval({ wallet, signal, onPrompt, timeoutMs }, sendRequest) {
    return link.runSession({ deviceId: wallet.deviceId, signal, timeoutMs }, async (session) => {
      await assertWalletIsOpen({ session, wallet, wallets: registry.store.getState().wallets });
      onPrompt?.();
      return sendRequest(session, getWalletPolicy(wallet));
    });
  }

  /** Resolves only when the user has confirmed, on the device, exactly `receiveAddress.address`. */
  async function verifyAddress({ walletId, receiveAddress, signal, onPrompt }) {
    const { address, isChange, index } = receiveAddress;
    const displayedAddress = await requestApproval(
      { wallet: getHardwareWallet(walletId), signal, onPrompt, timeoutMs: APPROVAL_TIMEOUT_MS },
      (session, policy) => session.showAddress({ policy, isChange, index }),
    );
    if (displayedAddress !== address) {
      throw new WalletError('DEVICE_ADDRESS_MISMATCH', `address at index ${index} differs`);
    }
  }

  return {
    ...records,
    searchDevices: link.searchDevices,
    readDevice,
    verifyAddress,
    stop: link.cancelAll,
  };
}
