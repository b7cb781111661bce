import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { bech32 } from '@scure/base';

import {
  encodeField,
  encodeInteger,
  signInvoice,
  TIMESTAMP_WORD_COUNT,
} from '../../../src/core/lightning/bolt11-encoding.js';
import { DEFAULT_INVOICE_EXPIRY_SECONDS } from '../../../src/core/lightning/limits.js';
import { getNetworkParameters } from '../../../src/core/networks.js';

const FIELD_TYPES = {
  paymentHash: 1,
  features: 5,
  expiry: 6,
  description: 13,
  paymentSecret: 16,
  descriptionHash: 23,
};
// var_onion_optin and payment_secret, both required.
const FEATURE_BITS = 2 ** 8 + 2 ** 14;

/** A signed BOLT11 invoice with a random preimage. `amountMsat` null leaves the amount open. */
export function createSignedInvoice({
  privateKey,
  network = 'regtest',
  amountMsat = null,
  description = '',
  descriptionHash = null,
  expirySeconds = DEFAULT_INVOICE_EXPIRY_SECONDS,
  createdAtMs,
}) {
  const preimage = randomBytes(32);
  const paymentHash = sha256(preimage);
  const timestampSeconds = Math.floor(createdAtMs / 1000);
  const words = [
    ...encodeInteger(timestampSeconds, TIMESTAMP_WORD_COUNT),
    ...encodeField(FIELD_TYPES.paymentHash, bech32.toWords(paymentHash)),
    ...encodeField(FIELD_TYPES.paymentSecret, bech32.toWords(randomBytes(32))),
    ...(descriptionHash
      ? encodeField(FIELD_TYPES.descriptionHash, bech32.toWords(hexToBytes(descriptionHash)))
      : encodeField(FIELD_TYPES.description, bech32.toWords(utf8ToBytes(description)))),
    ...encodeField(FIELD_TYPES.expiry, encodeInteger(expirySeconds)),
    ...encodeField(FIELD_TYPES.features, encodeInteger(FEATURE_BITS)),
  ];
  const prefix = getNetworkParameters(network).invoicePrefix + formatAmount(amountMsat);
  return {
    encoded: signInvoice({ prefix, words, privateKey }),
    paymentHash: bytesToHex(paymentHash),
    preimage: bytesToHex(preimage),
    expiresAtMs: (timestampSeconds + expirySeconds) * 1000,
  };
}

function formatAmount(amountMsat) {
  if (amountMsat === null) return '';
  return amountMsat % 100 === 0 ? `${amountMsat / 100}n` : `${amountMsat}0p`;
}
