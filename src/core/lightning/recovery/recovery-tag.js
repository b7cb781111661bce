import { chacha20 } from '@noble/ciphers/chacha.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { parseIpv4Address } from '../node-uri.js';

// OP_RETURN and a push of 47 bytes: 39 encrypted, then 8 of authentication.
const SCRIPT_PREFIX = '6a2f';
const NODE_ID_BYTES = 33;
const PEER_BYTES = 39;
const AUTHENTICATION_BYTES = 8;
const UNKNOWN_ADDRESS = [0, 0, 0, 0];
// Each funding script has its own cipher key, so the nonce can be constant.
const NONCE = new Uint8Array(12);

/** A script of the recovery tag's length, for computing a fee before the channel exists. */
export const PLACEHOLDER_TAG_SCRIPT =
  SCRIPT_PREFIX + '00'.repeat(PEER_BYTES + AUTHENTICATION_BYTES);

/**
 * The OP_RETURN script that lets a restore find a channel's peer: its node id, IPv4 address and
 * port, encrypted and authenticated under `recoveryTagKey` and `fundingScript`. Any other kind of
 * host is stored as 0.0.0.0. Tags stay on-chain, so this format can never change.
 */
export function encodeRecoveryTag({ recoveryTagKey, fundingScript, peer }) {
  const peerBytes = Uint8Array.of(
    ...hexToBytes(peer.nodeId),
    ...(parseIpv4Address(peer.host) ?? UNKNOWN_ADDRESS),
    peer.port >> 8,
    peer.port & 0xff,
  );
  const { cipherKey, authenticationKey } = deriveTagKeys(recoveryTagKey, fundingScript);
  const ciphertext = chacha20(cipherKey, NONCE, peerBytes);
  const authenticationCode = computeAuthenticationCode(authenticationKey, ciphertext);
  return SCRIPT_PREFIX + bytesToHex(concatBytes(ciphertext, authenticationCode));
}

export function hasRecoveryTagForm(script) {
  return script.length === PLACEHOLDER_TAG_SCRIPT.length && script.startsWith(SCRIPT_PREFIX);
}

/**
 * Returns `{ nodeId, host, port }` (`host` null when the tag holds none), or null unless `script`
 * is this wallet's tag for `fundingScript`.
 */
export function decodeRecoveryTag({ recoveryTagKey, fundingScript, script }) {
  if (!hasRecoveryTagForm(script)) return null;
  const payload = hexToBytes(script.slice(SCRIPT_PREFIX.length));
  const ciphertext = payload.subarray(0, PEER_BYTES);
  const { cipherKey, authenticationKey } = deriveTagKeys(recoveryTagKey, fundingScript);
  const expectedCode = computeAuthenticationCode(authenticationKey, ciphertext);
  if (!equalBytes(expectedCode, payload.subarray(PEER_BYTES))) return null;

  const peerBytes = chacha20(cipherKey, NONCE, ciphertext);
  const host = peerBytes.subarray(NODE_ID_BYTES, NODE_ID_BYTES + 4).join('.');
  const [portHighByte, portLowByte] = peerBytes.subarray(NODE_ID_BYTES + 4);
  return {
    nodeId: bytesToHex(peerBytes.subarray(0, NODE_ID_BYTES)),
    host: host === UNKNOWN_ADDRESS.join('.') ? null : host,
    port: (portHighByte << 8) + portLowByte,
  };
}

function deriveTagKeys(recoveryTagKey, fundingScript) {
  const deriveKey = (label) =>
    hmac(
      sha256,
      hexToBytes(recoveryTagKey),
      concatBytes(utf8ToBytes(label), hexToBytes(fundingScript)),
    );
  return { cipherKey: deriveKey('encrypt'), authenticationKey: deriveKey('authenticate') };
}

function computeAuthenticationCode(authenticationKey, ciphertext) {
  return hmac(sha256, authenticationKey, ciphertext).subarray(0, AUTHENTICATION_BYTES);
}
