import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';

import { WalletError } from '../errors.js';
import { MSAT_PER_SAT, roundUpToSat } from './lightning-amounts.js';
import { assertSupportedTag, getEndpointName, parseHttpsUrl } from './lnurl.js';
import { fetchLnurlJson } from './lnurl-http.js';
import { parseInvoice } from './payment-request.js';
import { sanitizeNote } from './untrusted-text.js';

// Some services write their limits as strings.
const msatSchema = v.pipe(
  v.union([v.number(), v.pipe(v.string(), v.digits(), v.transform(Number))]),
  v.minValue(0),
);
const metadataSchema = v.pipe(v.string(), v.parseJson(), v.array(v.array(v.unknown())));
const termsSchema = v.object({
  tag: v.literal('payRequest'),
  callback: v.string(),
  minSendable: msatSchema,
  maxSendable: msatSchema,
  metadata: v.string(),
});
const successActionSchema = v.variant('tag', [
  v.object({ tag: v.literal('message'), message: v.string() }),
  v.object({ tag: v.literal('url'), description: v.string(), url: v.string() }),
]);
const invoiceResponseSchema = v.object({
  pr: v.string(),
  successAction: v.fallback(v.nullable(successActionSchema), null),
});

/**
 * Asks an LNURL-pay endpoint (LUD-06) what it accepts. Resolves with
 * `{ name, description, minAmountMsat, maxAmountMsat, callbackUrl, metadataHash }`.
 */
export async function fetchPayTerms({ fetch, endpoint }) {
  const response = await fetchLnurlJson({ fetch, url: endpoint });
  assertSupportedTag(response?.tag);
  const { callback, minSendable, maxSendable, metadata } = parseResponse(termsSchema, response);
  const minAmountMsat = Math.max(1, Math.ceil(minSendable));
  const maxAmountMsat = Math.min(Math.floor(maxSendable), Number.MAX_SAFE_INTEGER);
  if (minAmountMsat > maxAmountMsat) {
    throw new WalletError(
      'LNURL_RESPONSE_INVALID',
      `minSendable ${minSendable} exceeds maxSendable ${maxSendable}`,
    );
  }
  const description = parseResponse(metadataSchema, metadata).find(
    ([type, value]) => type === 'text/plain' && typeof value === 'string',
  );
  return {
    name: getEndpointName(endpoint),
    description: description ? sanitizeNote(description[1]) : null,
    minAmountMsat,
    maxAmountMsat,
    callbackUrl: parseHttpsUrl(callback).url,
    metadataHash: bytesToHex(sha256(utf8ToBytes(metadata))),
  };
}

/** The amounts that `terms` accepts. They are equal when the payee fixes the amount. */
export function getPayTermsRange({ minAmountMsat, maxAmountMsat }) {
  const minAmountSat = roundUpToSat(minAmountMsat);
  return {
    minAmountSat,
    maxAmountSat: Math.max(minAmountSat, Math.floor(maxAmountMsat / MSAT_PER_SAT)),
  };
}

/** Throws LNURL_AMOUNT_OUT_OF_RANGE unless `terms` accepts `amountSat`. */
function assertAmountAccepted(terms, amountSat) {
  const { minAmountSat, maxAmountSat } = getPayTermsRange(terms);
  if (amountSat >= minAmountSat && amountSat <= maxAmountSat) return;
  throw new WalletError(
    'LNURL_AMOUNT_OUT_OF_RANGE',
    `amountSat ${amountSat} is outside ${minAmountSat} to ${maxAmountSat}`,
    { minAmountSat, maxAmountSat },
  );
}

/**
 * Requests an invoice for `amountSat`, and refuses one that differs from what was asked.
 * Resolves with `{ invoice, successMessage }`; the message (LUD-09) is plain text or null.
 */
export async function fetchPayInvoice({ fetch, network, terms, amountSat }) {
  assertAmountAccepted(terms, amountSat);
  // A fixed price can lie between two whole sats.
  const amountMsat = Math.min(amountSat * MSAT_PER_SAT, terms.maxAmountMsat);
  const separator = terms.callbackUrl.includes('?') ? '&' : '?';
  const url = `${terms.callbackUrl}${separator}amount=${amountMsat}`;
  const response = parseResponse(invoiceResponseSchema, await fetchLnurlJson({ fetch, url }));
  const invoice = parseInvoice(response.pr, network);
  if (invoice.amountMsat !== amountMsat) {
    throw new WalletError(
      'LNURL_INVOICE_MISMATCH',
      `invoice amountMsat ${invoice.amountMsat} is not the requested ${amountMsat}`,
    );
  }
  if (invoice.descriptionHash !== null && invoice.descriptionHash !== terms.metadataHash) {
    throw new WalletError('LNURL_INVOICE_MISMATCH', 'descriptionHash does not match the metadata');
  }
  return { invoice, successMessage: getSuccessMessage(response.successAction) };
}

function getSuccessMessage(action) {
  if (action === null) return null;
  if (action.tag === 'message') return sanitizeNote(action.message);
  return [action.description, action.url].map(sanitizeNote).filter(Boolean).join('\n');
}

function parseResponse(schema, response) {
  const result = v.safeParse(schema, response);
  if (result.success) return result.output;
  const fieldPath = v.getDotPath(result.issues[0]) ?? 'body';
  throw new WalletError('LNURL_RESPONSE_INVALID', `response field ${fieldPath} is invalid`);
}
