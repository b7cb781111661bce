import { secp256k1 } from '@noble/curves/secp256k1.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { bech32 } from '@scure/base';
import bolt11 from 'light-bolt11-decoder';

import { WalletError } from '../errors.js';

/** The capacity of the largest QR code, which is also the engine's limit. */
export const MAX_INVOICE_LENGTH = 7089;

const DEFAULT_EXPIRY_SECONDS = 3600;
const SIGNATURE_WORD_COUNT = 104;
const CHECKSUM_LENGTH = 6;
const FIELD_HEADER_LENGTH = 3;
const ROUTE_HOP_BYTE_COUNT = 51;
const FIELD_WORD_COUNTS = { payment_hash: 52, payment_secret: 52, description_hash: 52, payee: 53 };
// var_onion_optin, payment_secret, basic_mpp and option_payment_metadata.
const SUPPORTED_REQUIRED_FEATURE_BITS = [8, 14, 16, 48];
const BECH32_ALPHABET = 'qpzry9x8gf2tvdw0s3jn54khce6mua7l';

/**
 * Decodes a BOLT11 invoice of any network and verifies its signature. An expired invoice decodes.
 * light-bolt11-decoder splits the fields; the reader requirements of BOLT11 are checked here.
 */
export function decodeInvoice(text) {
  if (text.length > MAX_INVOICE_LENGTH) {
    throw new WalletError(
      'REQUEST_TOO_LARGE',
      `invoice length ${text.length} exceeds ${MAX_INVOICE_LENGTH}`,
    );
  }
  const { paymentRequest: encoded, sections } = splitSections(text);
  const getValue = (name) => findUniqueSection(sections, name)?.value ?? null;

  // A field that claims more words than remain shifts every section after it.
  assertValid(getLetters(sections, 'checksum').length === CHECKSUM_LENGTH, 'data is truncated');
  const paymentHash = getValue('payment_hash');
  const paymentSecret = getValue('payment_secret');
  const description = getValue('description');
  const descriptionHash = getValue('description_hash');
  assertValid(paymentHash !== null, 'payment_hash is missing');
  assertValid(paymentSecret !== null, 'payment_secret is missing');
  assertValid(
    (description === null) !== (descriptionHash === null),
    'exactly one of description and description_hash is required',
  );
  assertFeaturesSupported(getFieldWords(findUniqueSection(sections, 'feature_bits')));

  const createdAtMs = getValue('timestamp') * 1000;
  const expiryMs = parseExpirySeconds(findUniqueSection(sections, 'expiry')) * 1000;
  return {
    encoded,
    invoicePrefix: `ln${getLetters(sections, 'coin_network')}`,
    amountMsat: parseAmountMsat(getValue('amount')),
    description: description ?? '',
    descriptionHash,
    paymentHash,
    paymentSecret,
    payeeNodeId: verifySignature(encoded, getValue('payee')),
    createdAtMs,
    expiresAtMs: Math.min(createdAtMs + expiryMs, Number.MAX_SAFE_INTEGER),
    routeHints: sections.filter(({ name }) => name === 'route_hint').map(parseRouteHint),
  };
}

function splitSections(text) {
  try {
    return bolt11.decode(text);
  } catch {
    // The decoder's own message quotes the input, which can be any text from the clipboard.
    throw new WalletError('INVOICE_INVALID', 'invoice encoding, checksum or amount is invalid');
  }
}

function findUniqueSection(sections, name) {
  const [section, duplicate] = sections.filter((candidate) => candidate.name === name);
  assertValid(duplicate === undefined, `${name} appears more than once`);
  if (section && name in FIELD_WORD_COUNTS) {
    const wordCount = getFieldWords(section).length;
    assertValid(wordCount === FIELD_WORD_COUNTS[name], `${name} has ${wordCount} words`);
  }
  return section;
}

function getLetters(sections, name) {
  return findUniqueSection(sections, name)?.letters ?? '';
}

function getFieldWords(section) {
  const letters = section?.letters.slice(FIELD_HEADER_LENGTH) ?? '';
  return [...letters].map((letter) => BECH32_ALPHABET.indexOf(letter));
}

/** The decoder's own value is NaN for a field with many leading zeros. */
function parseExpirySeconds(section) {
  if (!section) return DEFAULT_EXPIRY_SECONDS;
  return getFieldWords(section).reduce((total, word) => total * 32 + word, 0);
}

function parseAmountMsat(digits) {
  if (digits === null) return null;
  const amountMsat = Number(digits);
  assertValid(
    Number.isSafeInteger(amountMsat) && amountMsat > 0,
    `amountMsat ${digits} is out of range`,
  );
  return amountMsat;
}

function parseRouteHint(section) {
  const byteCount = Math.floor((getFieldWords(section).length * 5) / 8);
  assertValid(byteCount % ROUTE_HOP_BYTE_COUNT === 0, `route_hint has ${byteCount} bytes`);
  return section.value.map((hop) => ({
    nodeId: hop.pubkey,
    shortChannelId: hop.short_channel_id,
    feeBaseMsat: hop.fee_base_msat,
    feeProportionalMillionths: hop.fee_proportional_millionths,
    cltvExpiryDelta: hop.cltv_expiry_delta,
  }));
}

/** An even feature bit is a requirement; an odd one may be ignored. */
function assertFeaturesSupported(words) {
  const bits = toBitString(words);
  for (let bit = 0; bit < bits.length; bit += 2) {
    if (bits[bits.length - 1 - bit] === '1' && !SUPPORTED_REQUIRED_FEATURE_BITS.includes(bit)) {
      throw new WalletError(
        'INVOICE_FEATURE_UNSUPPORTED',
        `required feature bit ${bit} is unknown`,
      );
    }
  }
}

/** Returns the payee's node id: the stated one if it signed, or else the recovered one. */
function verifySignature(encoded, statedNodeId) {
  const { prefix, words } = bech32.decode(encoded, false);
  const signedBytes = toPaddedBytes(words.slice(0, -SIGNATURE_WORD_COUNT));
  const digest = sha256(concatBytes(utf8ToBytes(prefix), signedBytes));
  const signatureBytes = bech32.fromWords(words.slice(-SIGNATURE_WORD_COUNT));
  const signature = signatureBytes.slice(0, 64);
  if (statedNodeId === null) return recoverNodeId(signature, signatureBytes[64], digest);

  const options = { prehash: false, lowS: true };
  const isVerified = secp256k1.verify(signature, digest, hexToBytes(statedNodeId), options);
  assertValid(isVerified, 'signature does not verify against the stated payee');
  return statedNodeId;
}

function recoverNodeId(signature, recoveryId, digest) {
  try {
    const recoverable = concatBytes(Uint8Array.of(recoveryId), signature);
    return bytesToHex(secp256k1.recoverPublicKey(recoverable, digest, { prehash: false }));
  } catch {
    throw new WalletError('INVOICE_INVALID', 'signature is not recoverable');
  }
}

function toBitString(words) {
  return words.map((word) => word.toString(2).padStart(5, '0')).join('');
}

/** bech32.fromWords drops leftover bits, but the signed data is padded with zeros to a byte. */
function toPaddedBytes(words) {
  const bitGroups = toBitString(words).match(/.{1,8}/g);
  return Uint8Array.from(bitGroups, (bits) => parseInt(bits.padEnd(8, '0'), 2));
}

function assertValid(condition, message) {
  if (!condition) throw new WalletError('INVOICE_INVALID', message);
}
