import { bech32, utf8 } from '@scure/base';

import { WalletError } from '../errors.js';

const MAX_URL_LENGTH = 2048;
// The authority allows no user name and no backslash, so the host that Review shows is the host
// that is contacted.
const WEB_URL = /^(https?):\/\/([a-z0-9.-]+)(:\d{1,5})?([/?][^\s#\\]*)?(?:#\S*)?$/i;
const LIGHTNING_ADDRESS = /^([a-z0-9._+-]{1,64})@((?:[a-z0-9-]{1,63}\.)+[a-z0-9-]{2,63})$/;
const UNSUPPORTED_KINDS_BY_TAG = new Map([
  ['login', 'lnurlAuth'],
  ['withdrawRequest', 'lnurlWithdraw'],
  ['channelRequest', 'lnurlChannel'],
]);

/** Splits an HTTPS URL into `{ url, origin, host }`, and refuses every other URL. */
export function parseHttpsUrl(text) {
  const match = text.length <= MAX_URL_LENGTH ? WEB_URL.exec(text) : null;
  if (!match) throw new WalletError('LNURL_INVALID', 'LNURL does not hold a valid web URL');
  const [, scheme, hostText, port = '', pathAndQuery = ''] = match;
  const host = hostText.toLowerCase();
  if (host.endsWith('.onion')) {
    throw new WalletError('REQUEST_UNSUPPORTED', 'host is an onion service', { kind: 'onion' });
  }
  if (scheme.toLowerCase() !== 'https') {
    throw new WalletError('LNURL_INSECURE', `scheme for host ${host} is not https`, { host });
  }
  const origin = `https://${host}${port}`;
  return { url: origin + pathAndQuery, origin, host };
}

/** Throws when `tag` names an LNURL flow other than paying. */
export function assertSupportedTag(tag) {
  const kind = UNSUPPORTED_KINDS_BY_TAG.get(tag);
  if (kind) throw new WalletError('REQUEST_UNSUPPORTED', `LNURL tag is ${tag}`, { kind });
}

/** Returns the normalized endpoint, unless its query already names another flow than paying. */
export function parseLnurlUrl(text) {
  const { url } = parseHttpsUrl(text);
  assertSupportedTag(/[?&]tag=([^&]*)/.exec(url)?.[1]);
  return url;
}

/** Decodes a bech32 LNURL (LUD-01) to its endpoint. */
export function decodeLnurl(text) {
  return parseLnurlUrl(decodeBech32Text(text));
}

/** The endpoint of a Lightning address (LUD-16), or null when `text` is not one. */
export function getLightningAddressEndpoint(text) {
  const match = LIGHTNING_ADDRESS.exec(text.toLowerCase());
  return match && parseHttpsUrl(`https://${match[2]}/.well-known/lnurlp/${match[1]}`).url;
}

/** What the user sees of an endpoint: its Lightning address, or else its host. */
export function getEndpointName(endpoint) {
  const { origin, host } = parseHttpsUrl(endpoint);
  const userName = /^\/\.well-known\/lnurlp\/([a-z0-9._+-]+)$/.exec(endpoint.slice(origin.length));
  return userName ? `${userName[1]}@${host}` : host;
}

function decodeBech32Text(text) {
  try {
    return utf8.encode(bech32.fromWords(bech32.decode(text, false).words));
  } catch {
    throw new WalletError('LNURL_INVALID', 'LNURL checksum or encoding is invalid');
  }
}
