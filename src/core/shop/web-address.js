const MAX_URL_LENGTH = 8192;
// Narrower than the URL standard on purpose. User information, backslashes, escapes and white
// space in the authority are where parsers disagree about the host, so none of them matches.
const WEB_ADDRESS_PATTERN = /^(https?):\/\/([a-z0-9.-]{1,253})(?::(\d{1,5}))?(?:[/?#]|$)/i;
const DEFAULT_PORTS = { http: '80', https: '443' };

/** Returns `{ scheme, host, port, origin }` (`port` is null for the default), or null. */
export function parseWebAddress(url) {
  if (typeof url !== 'string' || url.length > MAX_URL_LENGTH) return null;
  const match = WEB_ADDRESS_PATTERN.exec(url);
  if (match === null) return null;
  const scheme = match[1].toLowerCase();
  const host = match[2].toLowerCase();
  const port = match[3] === undefined || match[3] === DEFAULT_PORTS[scheme] ? null : match[3];
  return { scheme, host, port, origin: `${scheme}://${host}${port === null ? '' : `:${port}`}` };
}
