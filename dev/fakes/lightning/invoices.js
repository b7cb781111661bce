import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

import { encodeInvoice } from '../../../src/core/lightning/invoice-encoder.js';
import { DEFAULT_INVOICE_EXPIRY_SECONDS } from '../../../src/core/lightning/limits.js';

/** A signed BOLT11 invoice with a random preimage. `amountMsat` null leaves the amount open. */
export function createSignedInvoice({
  privateKey,
  network = 'regtest',
  amountMsat = null,
  description = '',
  expirySeconds = DEFAULT_INVOICE_EXPIRY_SECONDS,
  createdAtMs,
}) {
  const preimage = randomBytes(32);
  const paymentHash = bytesToHex(sha256(preimage));
  const timestampSeconds = Math.floor(createdAtMs / 1000);
  const encoded = encodeInvoice({
    network,
    privateKey,
    amountMsat,
    paymentHash,
    paymentSecret: bytesToHex(randomBytes(32)),
    description,
    timestampSeconds,
    expirySeconds,
  });
  const expiresAtMs = (timestampSeconds + expirySeconds) * 1000;
  return { encoded, paymentHash, preimage: bytesToHex(preimage), expiresAtMs };
}
