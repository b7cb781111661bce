import { concatBytes } from '@noble/hashes/utils.js';
import { utf8 } from '@scure/base';

import { WalletError } from '../errors.js';
import { parseHttpsUrl } from './lnurl.js';
import { sanitizeNote } from './untrusted-text.js';

export const LNURL_TIMEOUT_MS = 15_000;
/** Room for the 100 kB image that the metadata may hold. */
export const MAX_RESPONSE_BYTES = 256 * 1024;

const MAX_REDIRECT_COUNT = 3;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** GETs a JSON document from a payee's server, over HTTPS only and within the limits above. */
export async function fetchLnurlJson({ fetch, url }) {
  const { host } = parseHttpsUrl(url);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), LNURL_TIMEOUT_MS);
  try {
    const response = await followRedirects({ fetch, url, signal: controller.signal });
    return parseBody({ host, status: response.status, bytes: await readBody(response) });
  } catch (error) {
    if (error instanceof WalletError) throw error;
    const code = controller.signal.aborted ? 'LNURL_TIMEOUT' : 'LNURL_UNREACHABLE';
    throw new WalletError(code, `request to host ${host} failed`, { host });
  } finally {
    clearTimeout(timer);
    // Ends a transfer that was left unread.
    controller.abort();
  }
}

/** Redirects are followed here, because `fetch` would also follow one to plain HTTP. */
async function followRedirects({ fetch, url, signal }) {
  let target = parseHttpsUrl(url);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await fetch(target.url, { redirect: 'manual', credentials: 'omit', signal });
    if (!REDIRECT_STATUSES.includes(response.status)) return response;
    const location = response.headers.get('location') ?? '';
    target = parseHttpsUrl(/^\/(?!\/)/.test(location) ? target.origin + location : location);
  }
  throw new WalletError('LNURL_RESPONSE_INVALID', `redirectCount exceeds ${MAX_REDIRECT_COUNT}`);
}

async function readBody(response) {
  const reader = response.body.getReader();
  const chunks = [];
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new WalletError('LNURL_RESPONSE_INVALID', `body exceeds ${MAX_RESPONSE_BYTES} bytes`);
    }
    chunks.push(chunk.value);
  }
  return concatBytes(...chunks);
}

function parseBody({ host, status, bytes }) {
  const body = parseJson(bytes);
  // A service states its refusal in the body, with any HTTP status.
  if (body?.status === 'ERROR') {
    const reason = typeof body.reason === 'string' ? sanitizeNote(body.reason) : null;
    throw new WalletError('LNURL_REFUSED', `host ${host} returned ERROR`, { host, reason });
  }
  if (status >= 400) {
    const code = status === 404 ? 'LNURL_NOT_FOUND' : 'LNURL_UNREACHABLE';
    throw new WalletError(code, `host ${host} returned status ${status}`, { host });
  }
  return body;
}

function parseJson(bytes) {
  try {
    return JSON.parse(utf8.encode(bytes));
  } catch {
    return null;
  }
}
