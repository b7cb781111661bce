import { WalletError } from '../errors.js';
import { assertWalletIsOpen, readIdentity } from './device-identity.js';
import { createDeviceLink } from './device-link.js';
import { getWalletPolicy } from './hardware-signer.js';
import { createPairingRecords } from './pairing-records.js';
import { buildPsbt } from './psbt.js';

const READ_TIMEOUT_MS = 30_000;
export const APPROVAL_TIMEOUT_MS = 5 * 60_000;
// The device fetches each input and its previous transaction in hundreds of small exchanges.
const INPUT_TIMEOUT_MS = 30_000;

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

  /** The signer for an on-chain wallet's `signPlan`, which verifies what the device returns. */
  function createSigner({ walletId, signal, onPrompt }) {
    async function signPlan(plan) {
      const wallet = getHardwareWallet(walletId);
      const psbt = await buildPsbt(plan);
      const timeoutMs = APPROVAL_TIMEOUT_MS + plan.inputs.length * INPUT_TIMEOUT_MS;
      return requestApproval({ wallet, signal, onPrompt, timeoutMs }, (session, policy) =>
        session.signPsbt({ policy, psbt }),
      );
    }
    return { signPlan };
  }

  return {
    ...records,
    searchDevices: link.searchDevices,
    readDevice,
    verifyAddress,
    createSigner,
    stop: link.cancelAll,
  };
}
