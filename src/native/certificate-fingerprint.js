import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

const DER_INTEGER = 0x02;
const DER_BIT_STRING = 0x03;
const DER_SEQUENCE = 0x30;

const RSA_ALGORITHM = '300d06092a864886f70d0101010500';
// P-256 and P-384, by the length of an uncompressed point.
const CURVE_ALGORITHMS_BY_POINT_LENGTH = {
  65: '301306072a8648ce3d020106082a8648ce3d030107',
  97: '301006072a8648ce3d020106052b81040022',
};

function encodeDer(tag, ...parts) {
  const content = concatBytes(...parts);
  const { length } = content;
  const longLength = length < 0x100 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
  return concatBytes(Uint8Array.from([tag, ...(length < 0x80 ? [length] : longLength)]), content);
}

function encodeDerInteger(hex) {
  const digits = hex.replace(/^(0x)?0*/, '');
  const bytes = hexToBytes(digits.length % 2 === 0 ? digits : `0${digits}`);
  return encodeDer(DER_INTEGER, new Uint8Array(bytes[0] >= 0x80 ? 1 : 0), bytes);
}

function readPublicKey({ modulus, exponent, pubkey = '' }) {
  if (modulus) {
    const key = encodeDer(DER_SEQUENCE, encodeDerInteger(modulus), encodeDerInteger(exponent));
    return { algorithm: RSA_ALGORITHM, key };
  }
  const key = base64.decode(pubkey);
  return { algorithm: CURVE_ALGORITHMS_BY_POINT_LENGTH[key.length], key };
}

/**
 * The SHA-256 of a certificate's SubjectPublicKeyInfo, or null for an unknown key type.
 *
 * react-native-tcp-socket gives neither the certificate's bytes nor its hash on iOS, so the key is
 * re-encoded from its parts. The result is the same on both platforms, and equals OpenSSL's.
 */
export function getCertificateFingerprint(peerCertificate) {
  const { algorithm, key } = readPublicKey(peerCertificate);
  if (!algorithm) return null;
  const keyBits = encodeDer(DER_BIT_STRING, new Uint8Array(1), key);
  return bytesToHex(sha256(encodeDer(DER_SEQUENCE, hexToBytes(algorithm), keyBits)));
}
