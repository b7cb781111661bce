import { hasErrorCode, WalletError } from '../errors.js';
import { getNetworkParameters } from '../networks.js';
import { getAddressScript, getScriptAddress } from '../onchain/addresses.js';
import { decodeInvoice } from './bolt11.js';
import { decodeLnurl, getLightningAddressEndpoint, parseLnurlUrl } from './lnurl.js';
import { decodeComponent, parseQuery, parseUriParameters } from './payment-uri.js';
import { unwrapRequestText } from './request-text.js';
import { assertSupportedIdentifier, createUnsupportedError } from './unsupported-requests.js';
import { compactIdentifier, sanitizeNote } from './untrusted-text.js';

export const MAX_REQUEST_LENGTH = 8192;

const ADDRESS_SHAPE = /^((bc|tb|bcrt)1[a-z0-9]*|[123mn][a-z0-9]{24,39})$/i;
const INVOICE_SHAPE = /^ln(bc|tb|sb)/i;
const WORD_LIST_SHAPE = /^([a-z]{3,8}\s+){11}(([a-z]{3,8}\s+){12})?[a-z]{3,8}$/i;
const NETWORKS_BY_INVOICE_PREFIX = { lnbc: 'mainnet', lnbcrt: 'regtest' };
const NO_DESTINATION = { address: null, invoice: null, lnurlEndpoint: null };

/**
 * Parses an address, an invoice, a payment URI, an LNURL or a Lightning address, as people paste
 * them. Returns `{ address, amountSat, invoice, lnurlEndpoint, note }` with absent parts null.
 * An expired invoice parses. No error quotes `text`, which can be anything from the clipboard.
 */
export function parsePaymentRequest(text, network) {
  const { address, amountSat, invoice, lnurlEndpoint, note } = inspectPaymentRequest(text, network);
  return {
    address,
    amountSat,
    invoice: invoice && {
      encoded: invoice.encoded,
      amountMsat: invoice.amountMsat,
      description: invoice.description,
      paymentHash: invoice.paymentHash,
      expiresAtMs: invoice.expiresAtMs,
    },
    lnurlEndpoint,
    note,
  };
}

/**
 * As parsePaymentRequest, with every field of the invoice, and with `hasInvalidLightningPart` for
 * a unified request of which only the address can be paid.
 */
export function inspectPaymentRequest(text, network) {
  const requestText = unwrapRequestText(assertText(text));
  if (requestText === '') throw new WalletError('REQUEST_EMPTY', 'text holds no request');
  if (WORD_LIST_SHAPE.test(text.trim())) throw createUnsupportedError('mnemonic');

  const { identifier, query } = splitRequest(requestText);
  const parameters = parseUriParameters(query);
  const destination = identifier === '' ? NO_DESTINATION : parseIdentifier(identifier, network);
  const address = destination.address ?? parseFirstAddress(parameters.addresses, network);
  const lightning = parseLightningPart(destination, parameters.lightningRequests, network);

  if (!address && !lightning.invoice && !lightning.lnurlEndpoint) {
    if (lightning.error) throw lightning.error;
    if (parameters.unsupportedKind) throw createUnsupportedError(parameters.unsupportedKind);
    throw new WalletError('REQUEST_MALFORMED', 'request names no address and no invoice');
  }
  return {
    address,
    amountSat: parameters.amountSat,
    invoice: lightning.invoice,
    lnurlEndpoint: lightning.lnurlEndpoint,
    note: sanitizeNote(parameters.note),
    hasInvalidLightningPart: lightning.error !== null,
  };
}

/** Decodes an invoice of `network`, and makes its description safe to show. */
export function parseInvoice(text, network) {
  const invoice = decodeInvoice(text);
  if (invoice.invoicePrefix !== getNetworkParameters(network).invoicePrefix) {
    throw createWrongNetworkError(NETWORKS_BY_INVOICE_PREFIX[invoice.invoicePrefix] ?? 'testnet');
  }
  return { ...invoice, description: sanitizeNote(invoice.description) };
}

function assertText(text) {
  if (typeof text !== 'string') throw new WalletError('REQUEST_EMPTY', 'text is not a string');
  if (text.length > MAX_REQUEST_LENGTH) {
    throw new WalletError(
      'REQUEST_TOO_LARGE',
      `text length ${text.length} exceeds ${MAX_REQUEST_LENGTH}`,
    );
  }
  return text;
}

function splitRequest(requestText) {
  // The query of an LNURL belongs to its server.
  if (/^lnurlp:/i.test(requestText)) return { identifier: requestText, query: '' };
  const [path, ...queryParts] = requestText.split('?');
  const query = queryParts.join('?');
  if (/^https?:\/\//i.test(path)) return { identifier: findLinkedRequest(query), query: '' };
  return { identifier: cleanIdentifier(decodeComponent(path)).replace(/\/$/, ''), query };
}

/** A web address is a request only when it carries one in `lightning` (LUD-01). */
function findLinkedRequest(query) {
  const pair = parseQuery(query).find(([key, value]) => key === 'lightning' && value !== '');
  if (!pair) throw createUnsupportedError('webAddress');
  return cleanIdentifier(unwrapRequestText(pair[1]));
}

/**
 * White space is dropped only where a checksum shows whether the parts belong together.
 * A Lightning address has none: `pay tea@pay.example` must not become `paytea@pay.example`.
 */
function cleanIdentifier(text) {
  return text.includes('@') ? text.trim() : compactIdentifier(text);
}

function parseIdentifier(identifier, network) {
  if (ADDRESS_SHAPE.test(identifier)) {
    return { ...NO_DESTINATION, address: parseAddress(identifier, network) };
  }
  return { ...NO_DESTINATION, ...parseLightningIdentifier(identifier, network) };
}

function parseLightningIdentifier(identifier, network) {
  if (/^lnurlp:/i.test(identifier)) {
    return { lnurlEndpoint: parseLnurlUrl(identifier.replace(/^lnurlp:\/*/i, 'https://')) };
  }
  const lnurlEndpoint = getLightningAddressEndpoint(identifier);
  if (lnurlEndpoint) return { lnurlEndpoint };
  if (/^lnurl1/i.test(identifier)) return { lnurlEndpoint: decodeLnurl(identifier) };
  if (INVOICE_SHAPE.test(identifier)) return { invoice: parseInvoice(identifier, network) };
  assertSupportedIdentifier(identifier);
  throw new WalletError('REQUEST_UNRECOGNIZED', 'text is no address, invoice or LNURL');
}

/** A faulty Lightning part is returned as `error`, because the address can still be paid. */
function parseLightningPart(destination, [lightningRequest], network) {
  if (destination.invoice || destination.lnurlEndpoint || !lightningRequest) {
    return { ...destination, error: null };
  }
  try {
    const identifier = cleanIdentifier(unwrapRequestText(lightningRequest));
    return { ...NO_DESTINATION, ...parseLightningIdentifier(identifier, network), error: null };
  } catch (error) {
    return { ...NO_DESTINATION, error };
  }
}

function parseFirstAddress([address], network) {
  return address ? parseAddress(compactIdentifier(address), network) : null;
}

function parseAddress(text, network) {
  try {
    return getScriptAddress(getAddressScript(text, network), network);
  } catch (error) {
    if (hasErrorCode(error, 'ADDRESS_WRONG_NETWORK')) {
      throw createWrongNetworkError(error.details.addressNetwork);
    }
    const isMixedCase = /^(bc|tb|bcrt)1/i.test(text) && /[a-z]/.test(text) && /[A-Z]/.test(text);
    throw new WalletError('REQUEST_ADDRESS_INVALID', 'address checksum or encoding is invalid', {
      isMixedCase,
    });
  }
}

function createWrongNetworkError(requestNetwork) {
  return new WalletError('REQUEST_WRONG_NETWORK', `request is for network ${requestNetwork}`, {
    requestNetwork,
  });
}
