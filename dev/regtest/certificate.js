import { createHash, generateKeyPairSync, sign } from 'node:crypto';

const SHA256_WITH_RSA = Buffer.from('300d06092a864886f70d01010b0500', 'hex');
const COMMON_NAME_OID = Buffer.from('0603550403', 'hex');
const SERIAL_NUMBER = Buffer.from('020101', 'hex');

function encodeDer(tag, ...parts) {
  const content = Buffer.concat(parts.map((part) => Buffer.from(part)));
  const { length } = content;
  const longLength = length < 0x100 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
  return Buffer.concat([Buffer.from([tag, ...(length < 0x80 ? [length] : longLength)]), content]);
}

const encodeSequence = (...parts) => encodeDer(0x30, ...parts);

/** The fingerprint that the app pins: the SHA-256 of a key's SubjectPublicKeyInfo. */
export function getKeyFingerprint(publicKey) {
  const keyInfo = publicKey.export({ type: 'spki', format: 'der' });
  return createHash('sha256').update(keyInfo).digest('hex');
}

/** A new self-signed RSA certificate, so that the repository holds no private key. */
export function createSelfSignedCertificate() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const name = encodeSequence(
    encodeDer(0x31, encodeSequence(COMMON_NAME_OID, encodeDer(0x0c, 'Holdfast regtest'))),
  );
  const validity = encodeSequence(
    encodeDer(0x17, '250101000000Z'),
    encodeDer(0x17, '491231235959Z'),
  );
  const keyInfo = publicKey.export({ type: 'spki', format: 'der' });
  const body = encodeSequence(SERIAL_NUMBER, SHA256_WITH_RSA, name, validity, name, keyInfo);
  const signature = encodeDer(0x03, [0], sign('sha256', body, privateKey));
  const base64Lines = encodeSequence(body, SHA256_WITH_RSA, signature)
    .toString('base64')
    .match(/.{1,64}/g);

  return {
    cert: ['-----BEGIN CERTIFICATE-----', ...base64Lines, '-----END CERTIFICATE-----'].join('\n'),
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    fingerprint: getKeyFingerprint(publicKey),
  };
}
