import { HDKey } from '@scure/bip32';
import { mnemonicToSeed } from '@scure/bip39';

import { ADDRESS_TYPES } from '../constants.js';
import { WalletError } from '../errors.js';
import { getNetworkParameters } from '../networks.js';
import { yieldToEventLoop } from '../scheduling.js';
import { parseMnemonic } from './mnemonic.js';

// With the words, the longest passphrase still fits one secure-storage item.
const MAX_PASSPHRASE_LENGTH = 512;
const MIN_SEED_BYTE_COUNT = 16;
const MAX_SEED_BYTE_COUNT = 64;
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;
const SURROGATE = /[\ud800-\udfff]/;
const PURPOSE_BY_ADDRESS_TYPE = { p2pkh: 44, 'p2sh-p2wpkh': 49, p2wpkh: 84, p2tr: 86 };

/**
 * Resolves with the 64-byte BIP39 seed. The passphrase is NFKD-normalised and otherwise used as
 * given; null and '' both mean none.
 */
export async function deriveSeed(mnemonic, passphrase) {
  const passphraseText = passphrase ?? '';
  if (!isValidPassphrase(passphraseText)) {
    throw new WalletError(
      'PASSPHRASE_INVALID',
      `passphrase is not well-formed text of at most ${MAX_PASSPHRASE_LENGTH} characters`,
      { maxLength: MAX_PASSPHRASE_LENGTH },
    );
  }
  return mnemonicToSeed(parseMnemonic(mnemonic), passphraseText);
}

/** The BIP32 master key. The caller wipes it with `wipePrivateData()`. */
export function deriveMasterKey(seed, network) {
  const { bip32Versions } = getNetworkParameters(network);
  const byteCount = seed instanceof Uint8Array ? seed.length : 0;
  if (byteCount < MIN_SEED_BYTE_COUNT || byteCount > MAX_SEED_BYTE_COUNT) {
    throw new WalletError(
      'SEED_INVALID',
      `seed is not ${MIN_SEED_BYTE_COUNT} to ${MAX_SEED_BYTE_COUNT} bytes`,
    );
  }
  return HDKey.fromMasterSeed(seed, bip32Versions);
}

/** The path of the first account under BIP44, BIP49, BIP84 or BIP86, such as m/84'/0'/0'. */
export function getAccountPath(addressType, network) {
  if (!ADDRESS_TYPES.includes(addressType)) {
    throw new WalletError(
      'ADDRESS_TYPE_UNKNOWN',
      `addressType is not one of ${ADDRESS_TYPES.join(', ')}`,
    );
  }
  return `m/${PURPOSE_BY_ADDRESS_TYPE[addressType]}'/${getNetworkParameters(network).coinType}'/0'`;
}

/** The account's extended public key: an xpub (tpub on regtest) for every address type. */
export function deriveAccountXpub(seed, addressType, network) {
  const path = getAccountPath(addressType, network);
  const masterKey = deriveMasterKey(seed, network);
  const { publicExtendedKey } = masterKey.derive(path).wipePrivateData();
  masterKey.wipePrivateData();
  return publicExtendedKey;
}

/** The master key's fingerprint as 8 hex digits. It is the same on every network. */
export function deriveMasterFingerprint(seed) {
  const { fingerprint } = deriveMasterKey(seed, 'mainnet').wipePrivateData();
  return fingerprint.toString(16).padStart(8, '0');
}

/** Resolves with the `accounts` of a wallet record: `{ addressType, path, xpub }` for each type. */
export async function deriveAccounts(seed, network) {
  const accounts = [];
  for (const addressType of ADDRESS_TYPES) {
    accounts.push({
      addressType,
      path: getAccountPath(addressType, network),
      xpub: deriveAccountXpub(seed, addressType, network),
    });
    await yieldToEventLoop();
  }
  return accounts;
}

function isValidPassphrase(passphrase) {
  return (
    typeof passphrase === 'string' &&
    passphrase.length <= MAX_PASSPHRASE_LENGTH &&
    !SURROGATE.test(passphrase.replace(SURROGATE_PAIRS, ''))
  );
}
