import { utf8ToBytes } from '@noble/hashes/utils.js';

export const LIGHTNING_ADDRESS = 'tea@pay.example';
export const LNURL_ENDPOINT = 'https://pay.example/.well-known/lnurlp/tea';
export const LNURL_METADATA = JSON.stringify([['text/plain', 'Tips for the tea house']]);

/** A response whose body arrives as a stream, as a phone's `fetch` delivers it. */
export function createStreamedResponse(body, { status = 200, location = null } = {}) {
  const chunks = [utf8ToBytes(typeof body === 'string' ? body : JSON.stringify(body))];
  const read = async () => (chunks.length > 0 ? { value: chunks.shift() } : { done: true });
  return { status, headers: { get: () => location }, body: { getReader: () => ({ read }) } };
}

/**
 * The server of LIGHTNING_ADDRESS, as a `fetch` that opens no socket. `createInvoice(amountMsat)`
 * returns the encoded invoice. `terms` and `invoiceFields` override parts of the two responses.
 */
export function createFakeLnurlServer({ createInvoice, terms = {}, invoiceFields = {} }) {
  const requestedUrls = [];

  async function fetch(url) {
    requestedUrls.push(url);
    if (url === LNURL_ENDPOINT) {
      return createStreamedResponse({
        tag: 'payRequest',
        callback: 'https://pay.example/invoices/tea',
        minSendable: 10_000,
        maxSendable: 50_000_000,
        metadata: LNURL_METADATA,
        ...terms,
      });
    }
    const amountText = /^https:\/\/pay\.example\/invoices\/tea.*[?&]amount=(\d+)$/.exec(url)?.[1];
    if (!amountText) return createStreamedResponse('Not found', { status: 404 });
    return createStreamedResponse({ pr: createInvoice(Number(amountText)), ...invoiceFields });
  }

  return { fetch, requestedUrls };
}
