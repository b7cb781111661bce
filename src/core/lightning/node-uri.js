import { secp256k1 } from '@noble/curves/secp256k1.js';
import { hexToBytes } from '@noble/hashes/utils.js';

import { WalletError } from '../errors.js';
import { compactIdentifier, removeInvisibleCharacters } from '../payments/untrusted-text.js';

export const MAX_NODE_URI_LENGTH = 512;

const DEFAULT_PORT = 9735;
const MAX_PORT = 65_535;
const MAX_HOSTNAME_LENGTH = 253;
const QUOTES = /["'`<>“”‘’]/g;
const IGNORED_PREFIX = /^(?:lightning|ln):(?:\/\/)?/;
const IGNORED_SUFFIX = /[.,;/]+$/;
const HOSTNAME_LABEL = /^[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?$/;

/** Reads `nodeId@host[:port]` as `{ nodeId, host, port }`. An IPv6 host loses its brackets. */
export function parseNodeUri(text) {
  if (text.length > MAX_NODE_URI_LENGTH) {
    throw new WalletError(
      'NODE_URI_TOO_LONG',
      `length ${text.length} exceeds ${MAX_NODE_URI_LENGTH}`,
    );
  }
  const uri = compactIdentifier(removeInvisibleCharacters(text))
    .replace(QUOTES, '')
    .toLowerCase()
    .replace(IGNORED_PREFIX, '')
    .replace(IGNORED_SUFFIX, '');
  if (uri === '') throw new WalletError('NODE_URI_EMPTY', 'text is empty');

  const [nodeId, ...addressParts] = uri.split('@');
  if (!isNodeId(nodeId)) {
    throw new WalletError('NODE_ID_INVALID', 'nodeId is not a compressed secp256k1 public key');
  }
  const address = addressParts.join('@');
  if (address === '') throw new WalletError('NODE_ADDRESS_MISSING', 'text has no host');
  return { nodeId, ...parseAddress(address) };
}

export function formatNodeUri({ nodeId, host, port }) {
  return `${nodeId}@${host.includes(':') ? `[${host}]` : host}:${port}`;
}

export function isNodeId(text) {
  return /^0[23][0-9a-f]{64}$/.test(text) && secp256k1.utils.isValidPublicKey(hexToBytes(text));
}

/** Returns the four octets of a dotted IPv4 address, or null for any other host. */
export function parseIpv4Address(host) {
  // A leading zero is refused because some resolvers read the octet as octal.
  if (!/^(?:(?:0|[1-9]\d{0,2})\.){3}(?:0|[1-9]\d{0,2})$/.test(host)) return null;
  const octets = host.split('.').map(Number);
  return octets.every((octet) => octet <= 255) ? octets : null;
}

function parseAddress(address) {
  const match = /^(?:\[([0-9a-f:.]+)\]|([^:]+))(?::(\d{1,5}))?$/.exec(address);
  const [, ipv6Host, otherHost, portText = DEFAULT_PORT] = match ?? [];
  const port = Number(portText);
  if (otherHost?.endsWith('.onion')) {
    throw new WalletError('NODE_ADDRESS_TOR', 'host is a Tor onion address');
  }
  const isHostValid = ipv6Host ? isIpv6Address(ipv6Host) : otherHost && isHost(otherHost);
  if (!isHostValid || port < 1 || port > MAX_PORT) {
    throw new WalletError('NODE_ADDRESS_INVALID', 'address is not host[:port]');
  }
  return { host: ipv6Host ?? otherHost, port };
}

function isHost(host) {
  if (/^[\d.]+$/.test(host)) return parseIpv4Address(host) !== null;
  return (
    host.length <= MAX_HOSTNAME_LENGTH &&
    host.split('.').every((label) => HOSTNAME_LABEL.test(label))
  );
}

function isIpv6Address(host) {
  const halves = host.split('::');
  const groups = halves.flatMap((half) => (half === '' ? [] : half.split(':')));
  const isGroupCountValid =
    halves.length === 1 ? groups.length === 8 : halves.length === 2 && groups.length < 8;
  return isGroupCountValid && groups.every((group) => /^[0-9a-f]{1,4}$/.test(group));
}
