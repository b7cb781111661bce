import { HDKey } from '@scure/bip32';

import { ADDRESS_TYPES } from '../constants.js';
import { WalletError } from '../errors.js';
import { getNetworkParameters } from '../networks.js';
import { getAccountPath } from '../seed/derivation.js';

const FINGERPRINT_PATTERN = /^[0-9a-f]{8}$/;
const ACCOUNT_DEPTH = 3;

/** Reads the fingerprint and the four accounts of the wallet that is open on the device. */
export async function readIdentity({ session, network }) {
  const fingerprint = await session.getFingerprint();
  if (!FINGERPRINT_PATTERN.test(fingerprint)) {
    throw new WalletError('DEVICE_FAILED', 'fingerprint is not 8 hex digits');
  }
  const accounts = [];
  for (const addressType of ADDRESS_TYPES) {
    const path = getAccountPath(addressType, network);
    const xpub = await session.getXpub({ path });
    if (!isAccountXpub(xpub, network)) {
      throw new WalletError('DEVICE_FAILED', `key at ${path} is not a ${network} account xpub`);
    }
    accounts.push({ addressType, path, xpub });
  }
  return { fingerprint, accounts };
}

function isAccountXpub(xpub, network) {
  try {
    const key = HDKey.fromExtendedKey(xpub, getNetworkParameters(network).bip32Versions);
    return key.depth === ACCOUNT_DEPTH && !key.privateKey;
  } catch {
    return false;
  }
}

/**
 * A passphrase is entered on the device, so only the fingerprint shows which wallet is open.
 * `wallets` is searched to name the one that is open instead of `wallet`.
 */
export async function assertWalletIsOpen({ session, wallet, wallets }) {
  const fingerprint = await session.getFingerprint();
  if (fingerprint === wallet.fingerprint) return;
  const openWallet = wallets.find((candidate) => candidate.fingerprint === fingerprint);
  throw new WalletError('DEVICE_WALLET_MISMATCH', `open fingerprint is not that of ${wallet.id}`, {
    walletName: wallet.name,
    hasPassphrase: wallet.hasPassphrase,
    openWalletName: openWallet?.name ?? null,
  });
}
