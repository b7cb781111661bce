import TcpSocket from 'react-native-tcp-socket';

import { WalletError } from '../core/errors.js';
import { getCertificateFingerprint } from './certificate-fingerprint.js';

const CONNECT_TIMEOUT_MS = 20_000;

/**
 * Opens a TLS socket that carries text. The caller must compare the fingerprint that `onSecure`
 * reports with the pinned one before it writes: that comparison is the only authentication, because
 * personal servers sign their own certificates and the library checks no host name on Android.
 */
export function openTlsSocket({ host, port, onSecure, onData, onClose }) {
  const options = { host, port, rejectUnauthorized: false, connectTimeout: CONNECT_TIMEOUT_MS };
  const socket = TcpSocket.connectTLS(options, reportCertificate);

  async function reportCertificate() {
    // On Android the call rejects for every certificate whose key is not RSA.
    const fingerprint = await socket
      .getPeerCertificate()
      .then(getCertificateFingerprint)
      .catch(() => null);
    if (socket.destroyed) return;
    if (fingerprint) onSecure({ fingerprint });
    else onClose(new WalletError('SERVER_CERTIFICATE_UNSUPPORTED', 'the server key is unreadable'));
  }

  socket.setEncoding('utf8');
  socket.on('data', onData);
  // The library releases the socket at 'end', and on Android a later write throws natively.
  socket.on('end', () => onClose());
  socket.on('error', () => onClose());
  socket.on('close', () => onClose());

  return { write: (text) => socket.write(text, 'utf8'), close: () => socket.destroy() };
}
