import { createHash, generateKeyPairSync } from 'node:crypto';
import { EventEmitter } from 'node:events';

import TcpSocket from 'react-native-tcp-socket';

import { createChainClient } from './chain-client.js';

jest.mock('react-native-tcp-socket', () => ({ connectTLS: jest.fn() }));

const rsaKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).publicKey;
const curveKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).publicKey;

const getKeyInfo = (key) => key.export({ type: 'spki', format: 'der' });
const getExpectedFingerprint = (key) => createHash('sha256').update(getKeyInfo(key)).digest('hex');

// The shapes that the library's SSLCertificateHelper.java and TcpSocketClient.m build.
const modulus = Buffer.from(rsaKey.export({ format: 'jwk' }).n, 'base64url')
  .toString('hex')
  .toUpperCase();
const ANDROID_RSA = { modulus, exponent: '0x10001', pubkey: getKeyInfo(rsaKey).toString('base64') };
const IOS_RSA = {
  ...ANDROID_RSA,
  pubkey: rsaKey.export({ type: 'pkcs1', format: 'der' }).toString('base64'),
};
const IOS_CURVE = { pubkey: getKeyInfo(curveKey).subarray(-65).toString('base64') };

/** Asks for the tip from a server whose handshake yields `getPeerCertificate`. */
function requestTip(getPeerCertificate, certificateFingerprint = null) {
  const socket = Object.assign(new EventEmitter(), {
    getPeerCertificate,
    setEncoding: jest.fn(),
    write: jest.fn(() => socket.emit('wrote')),
    destroy: jest.fn(),
  });
  TcpSocket.connectTLS.mockImplementation((options, onSecureConnect) => {
    Promise.resolve().then(onSecureConnect);
    return socket;
  });
  const client = createChainClient({
    serverUrl: 'ssl://node.example:50002',
    certificateFingerprint,
  });
  return { socket, pendingTip: client.getTip() };
}

test.each([
  ['an RSA key on Android', ANDROID_RSA, rsaKey],
  ['an RSA key on iOS', IOS_RSA, rsaKey],
  ['a P-256 key on iOS', IOS_CURVE, curveKey],
])("reports OpenSSL's fingerprint for %s, and writes nothing", async (_, certificate, key) => {
  const { socket, pendingTip } = requestTip(async () => certificate);

  await expect(pendingTip).rejects.toMatchObject({
    code: 'SERVER_CERTIFICATE_UNTRUSTED',
    details: { fingerprint: getExpectedFingerprint(key) },
  });
  expect(socket.write).not.toHaveBeenCalled();
  expect(socket.destroy).toHaveBeenCalled();
});

test.each([
  ['rejects', () => Promise.reject(new Error('Error processing certificate'))],
  ['returns no certificate', async () => null],
  ['returns no key', async () => ({})],
])('refuses the server when the library %s', async (_, getPeerCertificate) => {
  const { socket, pendingTip } = requestTip(getPeerCertificate);

  await expect(pendingTip).rejects.toMatchObject({ code: 'SERVER_CERTIFICATE_UNSUPPORTED' });
  expect(socket.write).not.toHaveBeenCalled();
});

test('writes to a server with the pinned key, and reports its disconnection', async () => {
  const { socket, pendingTip } = requestTip(async () => IOS_RSA, getExpectedFingerprint(rsaKey));
  socket.on('wrote', () => socket.emit('close'));

  await expect(pendingTip).rejects.toMatchObject({ code: 'SERVER_UNREACHABLE' });
  expect(socket.write).toHaveBeenCalledWith(expect.stringContaining('server.version'), 'utf8');
  expect(TcpSocket.connectTLS).toHaveBeenLastCalledWith(
    expect.objectContaining({ host: 'node.example', port: 50002 }),
    expect.any(Function),
  );
});

test('the end of the stream is a disconnection', async () => {
  const { socket, pendingTip } = requestTip(async () => IOS_RSA, getExpectedFingerprint(rsaKey));
  socket.on('wrote', () => socket.emit('end'));

  await expect(pendingTip).rejects.toMatchObject({ code: 'SERVER_UNREACHABLE' });
});
