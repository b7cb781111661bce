import { secp256k1 } from '@noble/curves/secp256k1.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { bech32 } from '@scure/base';

export const TIMESTAMP_WORD_COUNT = 7;

/** `value` as big-endian 5-bit words, padded with leading zeros to `minWordCount`. */
export function encodeInteger(value, minWordCount = 1) {
  const digits = value.toString(32).padStart(minWordCount, '0');
  return [...digits].map((digit) => parseInt(digit, 32));
}

/** A tagged field: its type, the length of `words`, and `words`. */
export function encodeField(type, words) {
  return [type, ...encodeInteger(words.length, 2), ...words];
}

/**
 * Encodes a BOLT11 invoice from its human-readable `prefix` and the 5-bit `words` of its
 * timestamp and tagged fields, signed with `privateKey`.
 */
export function signInvoice({ prefix, words, privateKey }) {
  const message = concatBytes(utf8ToBytes(prefix), convertWordsToPaddedBytes(words));
  // The library puts the recovery id first; BOLT11 puts it last.
  const [recoveryId, ...signature] = secp256k1.sign(message, privateKey, { format: 'recovered' });
  const signatureWords = bech32.toWords(Uint8Array.of(...signature, recoveryId));
  return bech32.encode(prefix, [...words, ...signatureWords], false);
}

function convertWordsToPaddedBytes(words) {
  const bits = words.map((word) => word.toString(2).padStart(5, '0')).join('');
  return Uint8Array.from(bits.match(/.{1,8}/g), (byte) => parseInt(byte.padEnd(8, '0'), 2));
}
