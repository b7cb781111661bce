import tls from 'node:tls';

import { getKeyFingerprint } from './certificate.js';

/** `openTlsSocket` for Node. As on the phone, the caller's pin is the authentication. */
export function openNodeTlsSocket({ host, port, onSecure, onData, onClose }) {
  const socket = tls.connect({ host, port, rejectUnauthorized: false }, () => {
    onSecure({ fingerprint: getKeyFingerprint(socket.getPeerX509Certificate().publicKey) });
  });
  socket.setNoDelay().setEncoding('utf8');
  socket.on('data', onData);
  socket.on('error', () => onClose());
  socket.on('close', () => onClose());
  return { write: (text) => socket.write(text), close: () => socket.destroy() };
}
