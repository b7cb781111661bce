import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { bech32, bech32m, createBase58check } from '@scure/base';

import { WalletError } from '../errors.js';
import { getNetworkParameters } from '../networks.js';

const MAX_ADDRESS_LENGTH = 90;
const OP_1_OFFSET = 0x50;

// Testnet is listed only to name it in an error. It shares its Base58 prefixes with regtest.
const KNOWN_FORMATS = {
  mainnet: getNetworkParameters('mainnet').addressFormat,
  testnet: { ...getNetworkParameters('regtest').addressFormat, bech32: 'tb' },
  regtest: getNetworkParameters('regtest').addressFormat,
};

const base58check = createBase58check(sha256);

export const getP2pkhScript = (hashHex) => `76a914${hashHex}88ac`;
export const getP2shScript = (hashHex) => `a914${hashHex}87`;

export function getWitnessScript(version, program) {
  const versionOpcode = version === 0 ? 0 : OP_1_OFFSET + version;
  return bytesToHex(Uint8Array.of(versionOpcode, program.length, ...program));
}

/**
 * Returns the output script that `address` stands for. Every standard address is accepted,
 * including witness versions that have no meaning yet, as BIP350 requires of a sender.
 */
export function getAddressScript(address, network) {
  const { addressFormat } = getNetworkParameters(network);
  if (typeof address !== 'string' || address.length > MAX_ADDRESS_LENGTH) {
    throw new WalletError(
      'ADDRESS_INVALID',
      `address is not a string of at most ${MAX_ADDRESS_LENGTH} characters`,
    );
  }
  const script = decodeAddress(address, addressFormat);
  if (script !== null) return script;

  const addressNetwork = Object.keys(KNOWN_FORMATS).find(
    (name) => decodeAddress(address, KNOWN_FORMATS[name]) !== null,
  );
  if (addressNetwork) {
    throw new WalletError(
      'ADDRESS_WRONG_NETWORK',
      `address belongs to ${addressNetwork}, not to network ${network}`,
      { addressNetwork },
    );
  }
  throw new WalletError('ADDRESS_INVALID', 'address is not a valid Base58Check or Bech32 address');
}

/** Returns the address of an output script, or null for a script that has none. */
export function getScriptAddress(script, network) {
  const { addressFormat } = getNetworkParameters(network);
  if (/^76a914.{40}88ac$/.test(script)) {
    return encodeBase58Address(addressFormat.pubKeyHash, script.slice(6, 46));
  }
  if (/^a914.{40}87$/.test(script)) {
    return encodeBase58Address(addressFormat.scriptHash, script.slice(4, 44));
  }
  if (!/^(00|5[1-9a-f]|60).{6,82}$/.test(script)) return null;

  const bytes = hexToBytes(script);
  const version = bytes[0] === 0 ? 0 : bytes[0] - OP_1_OFFSET;
  const program = bytes.subarray(2);
  if (bytes[1] !== program.length || !isWitnessProgram(version, program)) return null;
  return getBech32Coder(version).encode(addressFormat.bech32, [
    version,
    ...bech32.toWords(program),
  ]);
}

function encodeBase58Address(prefix, hashHex) {
  return base58check.encode(Uint8Array.of(prefix, ...hexToBytes(hashHex)));
}

function decodeAddress(address, addressFormat) {
  return address.toLowerCase().startsWith(`${addressFormat.bech32}1`)
    ? decodeWitnessAddress(address, addressFormat)
    : decodeBase58Address(address, addressFormat);
}

function decodeWitnessAddress(address, addressFormat) {
  for (const coder of [bech32, bech32m]) {
    const decoded = coder.decodeUnsafe(address);
    if (decoded?.prefix !== addressFormat.bech32) continue;
    const [version, ...words] = decoded.words;
    const program = coder.fromWordsUnsafe(words);
    if (coder === getBech32Coder(version) && program && isWitnessProgram(version, program)) {
      return getWitnessScript(version, program);
    }
  }
  return null;
}

function decodeBase58Address(address, addressFormat) {
  let payload;
  try {
    payload = base58check.decode(address);
  } catch {
    return null;
  }
  if (payload.length !== 21) return null;
  const hashHex = bytesToHex(payload.subarray(1));
  if (payload[0] === addressFormat.pubKeyHash) return getP2pkhScript(hashHex);
  if (payload[0] === addressFormat.scriptHash) return getP2shScript(hashHex);
  return null;
}

function getBech32Coder(witnessVersion) {
  return witnessVersion === 0 ? bech32 : bech32m;
}

function isWitnessProgram(version, { length }) {
  if (version === 0) return length === 20 || length === 32;
  return version <= 16 && length >= 2 && length <= 40;
}
