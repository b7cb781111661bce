import { secp256k1 } from '@noble/curves/secp256k1.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { bech32 } from '@scure/base';

import { getNetworkParameters } from '../networks.js';

/** The blocks that a payer leaves the wallet to claim on-chain: a day, since a phone sleeps. */
export const FINAL_CLTV_EXPIRY_DELTA = 144;

const FIELD_TYPES = {
  paymentHash: 1,
  routeHint: 3,
  features: 5,
  expiry: 6,
  description: 13,
  paymentSecret: 16,
  finalCltvExpiryDelta: 24,
};
// var_onion_optin and payment_secret are required; basic_mpp is optional.
const FEATURE_BITS = 2 ** 8 + 2 ** 14 + 2 ** 17;
const AMOUNT_UNITS = [
  { suffix: 'm', unitMsat: 100_000_000 },
  { suffix: 'u', unitMsat: 100_000 },
  { suffix: 'n', unitMsat: 100 },
];
const TIMESTAMP_WORD_COUNT = 7;

/**
 * Encodes and signs a BOLT11 invoice. `description` holds at most 639 bytes. Each route hint is
 * one hop: { nodeId, shortChannelId (bigint), feeBaseMsat, feeMillionths, cltvExpiryDelta }.
 */
export function encodeInvoice({
  network,
  privateKey,
  amountMsat,
  paymentHash,
  paymentSecret,
  description,
  timestampSeconds,
  expirySeconds,
  finalCltvExpiryDelta = FINAL_CLTV_EXPIRY_DELTA,
  routeHints = [],
}) {
  const prefix = getNetworkParameters(network).invoicePrefix + encodeAmount(amountMsat);
  const words = [
    ...encodeInteger(timestampSeconds, TIMESTAMP_WORD_COUNT),
    ...encodeField('paymentSecret', bech32.toWords(hexToBytes(paymentSecret))),
    ...encodeField('paymentHash', bech32.toWords(hexToBytes(paymentHash))),
    ...encodeField('description', bech32.toWords(utf8ToBytes(description))),
    ...encodeField('expiry', encodeInteger(expirySeconds)),
    ...encodeField('finalCltvExpiryDelta', encodeInteger(finalCltvExpiryDelta)),
    ...routeHints.flatMap((hop) => encodeField('routeHint', bech32.toWords(encodeHop(hop)))),
    ...encodeField('features', encodeInteger(FEATURE_BITS)),
  ];
  const digest = sha256(concatBytes(utf8ToBytes(prefix), packWords(words)));
  const recovered = secp256k1.sign(digest, privateKey, { prehash: false, format: 'recovered' });
  // @noble/curves puts the recovery id first; BOLT11 puts it last.
  const signature = concatBytes(recovered.subarray(1), recovered.subarray(0, 1));
  return bech32.encode(prefix, [...words, ...bech32.toWords(signature)], false);
}

function encodeAmount(amountMsat) {
  if (amountMsat === null) return '';
  const unit = AMOUNT_UNITS.find(({ unitMsat }) => amountMsat % unitMsat === 0);
  return unit ? `${amountMsat / unit.unitMsat}${unit.suffix}` : `${amountMsat}0p`;
}

function encodeField(name, words) {
  return [FIELD_TYPES[name], ...encodeInteger(words.length, 2), ...words];
}

function encodeInteger(value, minWordCount = 1) {
  return [...value.toString(32).padStart(minWordCount, '0')].map((digit) => parseInt(digit, 32));
}

function encodeHop({ nodeId, shortChannelId, feeBaseMsat, feeMillionths, cltvExpiryDelta }) {
  const numbers = new DataView(new ArrayBuffer(18));
  numbers.setBigUint64(0, shortChannelId);
  numbers.setUint32(8, feeBaseMsat);
  numbers.setUint32(12, feeMillionths);
  numbers.setUint16(16, cltvExpiryDelta);
  return concatBytes(hexToBytes(nodeId), new Uint8Array(numbers.buffer));
}

/** The bits of 5-bit `words`, padded with zeros to a whole byte. */
function packWords(words) {
  const paddedWords = [...words, ...new Array((8 - (words.length % 8)) % 8).fill(0)];
  return bech32.fromWords(paddedWords).subarray(0, Math.ceil((words.length * 5) / 8));
}
