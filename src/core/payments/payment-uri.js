import { formatBtcAmount, parseBtcAmount } from '../amounts.js';
import { WalletError } from '../errors.js';
import { createUnsupportedError } from './unsupported-requests.js';

const REQUIRED_PREFIX = 'req-';
const SINGLE_USE_KEYS = ['amount', 'label', 'message', 'pop'];
const SEGWIT_KEYS = ['bc', 'tb', 'bcrt'];
const UNDERSTOOD_KEYS = ['amount', 'label', 'message', 'lightning', ...SEGWIT_KEYS];
const UNSUPPORTED_KINDS_BY_KEY = { lno: 'offer', sp: 'silentPayment', r: 'paymentProtocol' };
const SEGWIT_ADDRESS = /^(bc|tb|bcrt)1/;

/** Splits a query into `[key, value]` pairs, with keys in lower case and values decoded. */
export function parseQuery(query) {
  return query
    .split(/&(?:amp;)?/i)
    .filter(Boolean)
    .map((pair) => {
      const [key, ...valueParts] = pair.split('=');
      return [decodeComponent(key).trim().toLowerCase(), decodeFormValue(valueParts.join('='))];
    });
}

/** Percent-decodes `text`. A percent sign that starts no valid escape stays as it is. */
export function decodeComponent(text) {
  return text.replace(/(%[0-9a-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

/** Many apps write a space as `+`. One that writes `%20` means a literal plus. */
function decodeFormValue(text) {
  return decodeComponent(/%20| /.test(text) ? text : text.replace(/\+/g, ' '));
}

/**
 * Checks the syntax of a BIP21 or BIP321 query, and returns
 * `{ amountSat, note, addresses, lightningRequests, unsupportedKind }`.
 * The addresses and Lightning requests are not validated here.
 */
export function parseUriParameters(query) {
  const pairs = parseQuery(query);
  const getValues = (name) =>
    pairs
      .filter(([key]) => key === name || key === REQUIRED_PREFIX + name)
      .map(([, value]) => value.trim());

  for (const name of SINGLE_USE_KEYS) {
    if (getValues(name).length > 1) {
      throw new WalletError('REQUEST_MALFORMED', `parameter ${name} appears more than once`);
    }
  }
  for (const [key] of pairs.filter(([name]) => name.startsWith(REQUIRED_PREFIX))) {
    if (!UNDERSTOOD_KEYS.includes(key.slice(REQUIRED_PREFIX.length))) {
      throw createUnsupportedError('requiredParameter');
    }
  }
  const unsupportedKey = Object.keys(UNSUPPORTED_KINDS_BY_KEY).find((key) => getValues(key)[0]);
  return {
    amountSat: parseUriAmount(getValues('amount')[0] ?? ''),
    note: getValues('message')[0] || getValues('label')[0] || '',
    addresses: SEGWIT_KEYS.flatMap((key) => assertKeyMatches(key, getValues(key))),
    lightningRequests: getValues('lightning').filter(Boolean),
    unsupportedKind: UNSUPPORTED_KINDS_BY_KEY[unsupportedKey] ?? null,
  };
}

function assertKeyMatches(key, addresses) {
  if (addresses.every((address) => address.toLowerCase().startsWith(`${key}1`))) return addresses;
  throw new WalletError('REQUEST_MALFORMED', `parameter ${key} holds another network's address`);
}

/** An empty or zero amount asks the payer to choose, as a missing one does. */
function parseUriAmount(text) {
  if (text === '') return null;
  // BIP21 forbids the comma: `1,000` could mean one bitcoin or a thousand.
  if (text.includes(',')) throw createAmountError('AMOUNT_INVALID');
  try {
    return parseBtcAmount(text) || null;
  } catch (error) {
    throw createAmountError(error.code);
  }
}

function createAmountError(causeCode) {
  return new WalletError('REQUEST_AMOUNT_INVALID', `amount fails with ${causeCode}`, { causeCode });
}

/** Builds a unified request. Without `address`, it is a `lightning:` URI of `invoice` alone. */
export function buildPaymentUri({ address, amountSat, note, invoice }) {
  if (!address) return `lightning:${invoice}`;
  const query = [
    amountSat && `amount=${formatBtcAmount(amountSat)}`,
    note && `message=${encodeURIComponent(replaceLoneSurrogates(note))}`,
    invoice && `lightning=${invoice}`,
  ]
    .filter(Boolean)
    .join('&');
  return `bitcoin:${address}${query && `?${query}`}`;
}

/** The same request with its bech32 parts in upper case, which a QR code stores more densely. */
export function buildQrPayload({ address, amountSat, note, invoice }) {
  const uri = buildPaymentUri({
    address: SEGWIT_ADDRESS.test(address) ? address.toUpperCase() : address,
    amountSat,
    note,
    invoice: invoice?.toUpperCase(),
  });
  return address ? uri : uri.toUpperCase();
}

/** A length limit can cut an emoji in half, and encodeURIComponent throws on the remainder. */
function replaceLoneSurrogates(text) {
  return Array.from(text, (character) =>
    /^[\ud800-\udfff]$/.test(character) ? '\ufffd' : character,
  ).join('');
}
