import { WalletError } from '../errors.js';

const MAX_SERVER_URL_LENGTH = 300;

const DEFAULT_PORTS = { https: 443, ssl: 50002 };
const UNENCRYPTED_SCHEMES = ['http', 'tcp', 'ws'];
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// How Electrum, Umbrel and Start9 write a server: host:port:s for TLS, host:port:t for plain TCP.
const ELECTRUM_NOTATION = /^([^/]+:\d+):([st])$/i;
const AUTHORITY_AND_PATH = /^(\[[0-9a-f:.]+\]|[\w-]+(?:\.[\w-]+)*)\.?(?::(\d+))?(\/.*)?$/i;
const ONION_HOST = /\.onion\.?([:/]|$)/i;
const PATH = /^(\/[\w~%-][\w.~%-]*)*$/;

/**
 * Reads a server address as people type or paste it. Returns `{ url, protocol, host, port }`, where
 * `url` is the canonical form and `protocol` is 'esplora' (https://) or 'electrum' (ssl://).
 */
export function parseServerUrl(text) {
  if (text.length > MAX_SERVER_URL_LENGTH) {
    throw createUrlError(
      'SERVER_URL_INVALID',
      `is longer than ${MAX_SERVER_URL_LENGTH} characters`,
    );
  }
  const cleanedText = cleanText(text);
  // Resolving an onion name without Tor would leak it to the DNS server.
  if (ONION_HOST.test(cleanedText))
    throw createUrlError('SERVER_URL_NEEDS_TOR', 'is an onion address');
  const { scheme, remainder } = splitScheme(cleanedText);
  if (/^[^/]*@/.test(remainder))
    throw createUrlError('SERVER_URL_HAS_CREDENTIALS', 'contains a user name');

  const [, hostText, portText, pathText = ''] = AUTHORITY_AND_PATH.exec(remainder) ?? [];
  if (hostText === undefined) throw createUrlError('SERVER_URL_INVALID', 'has no valid host');
  const host = hostText.toLowerCase();

  const port = portText === undefined ? DEFAULT_PORTS[scheme] : Number(portText);
  if (port < 1 || port > 65535) throw createUrlError('SERVER_URL_PORT_INVALID', `has port ${port}`);

  const path = pathText.replace(/\/+$/, '');
  if (!PATH.test(path) || (scheme === 'ssl' && path !== '')) {
    throw createUrlError('SERVER_URL_INVALID', 'has an invalid path');
  }

  const isPortImplied = scheme === 'https' && port === DEFAULT_PORTS.https;
  return {
    url: `${scheme}://${host}${isPortImplied ? '' : `:${port}`}${path}`,
    protocol: scheme === 'https' ? 'esplora' : 'electrum',
    host: host.replace(/^\[|\]$/g, ''),
    port,
  };
}

function cleanText(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/^[\s"'`<“”‘’]+|[\s"'`>“”‘’.,]+$/g, '');
}

function splitScheme(text) {
  if (text === '') throw createUrlError('SERVER_URL_EMPTY', 'is empty');
  const [, writtenScheme, remainder] = /^(?:([a-z][a-z0-9+]*):\/\/\s*)?([\s\S]*)$/i.exec(text);
  const [, hostAndPort, transport] = ELECTRUM_NOTATION.exec(remainder) ?? [];
  const impliedScheme = { s: 'ssl', t: 'tcp' }[transport?.toLowerCase()];
  const scheme = writtenScheme?.toLowerCase() ?? impliedScheme;

  if (scheme === undefined) throw createUrlError('SERVER_URL_SCHEME_MISSING', 'has no scheme');
  if (UNENCRYPTED_SCHEMES.includes(scheme) || impliedScheme === 'tcp') {
    throw createUrlError('SERVER_URL_UNENCRYPTED', 'names an unencrypted transport');
  }
  if (scheme !== 'https' && scheme !== 'ssl') {
    throw createUrlError('SERVER_URL_SCHEME_MISSING', 'has a scheme other than https and ssl');
  }
  return { scheme, remainder: hostAndPort ?? remainder };
}

function createUrlError(code, problem) {
  return new WalletError(code, `serverUrl ${problem}`);
}
