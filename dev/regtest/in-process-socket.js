import { createElectrumClient } from '../../src/core/chain/electrum-client.js';
import { createElectrumHandler } from './electrum-handler.js';

export const IN_PROCESS_FINGERPRINT =
  '7f3a9c41d2e8b6057c19f4a3e65d08b2c7419e3f5a6d80c1b94e27f05d3c6a18';

/**
 * An Electrum server on a regtest chain with no socket, as an `openTlsSocket`. `faults.fingerprint`
 * is the certificate that it shows, `faults.isOffline` refuses connections,
 * `faults.maxHistoryLength` limits a script's history, and `requestLog` holds each received line.
 */
export function createInProcessElectrumServer(chain) {
  const faults = {
    isOffline: false,
    fingerprint: IN_PROCESS_FINGERPRINT,
    maxHistoryLength: Infinity,
  };
  const requestLog = [];
  const closeFunctions = new Set();

  function openTlsSocket({ onSecure, onData, onClose }) {
    const deliver = (callback) =>
      Promise.resolve().then(() => closeFunctions.has(drop) && callback());
    const sendMessage = (message) => deliver(() => onData(`${JSON.stringify(message)}\n`));
    const handler = createElectrumHandler(chain, sendMessage, faults);

    function close() {
      closeFunctions.delete(drop);
      handler.close();
    }

    function drop() {
      close();
      onClose();
    }

    function write(text) {
      requestLog.push(text);
      handler.handleData(text);
    }

    closeFunctions.add(drop);
    deliver(() => (faults.isOffline ? drop() : onSecure({ fingerprint: faults.fingerprint })));
    return { write, close };
  }

  const dropConnections = () => [...closeFunctions].forEach((drop) => drop());
  return { openTlsSocket, faults, requestLog, dropConnections };
}

/** The real Electrum client on such a server, with the server's `faults` and `requestLog`. */
export function createInProcessElectrumClient(chain) {
  const { openTlsSocket, faults, requestLog } = createInProcessElectrumServer(chain);
  const certificateFingerprint = IN_PROCESS_FINGERPRINT;
  return { ...createElectrumClient({ certificateFingerprint, openTlsSocket }), faults, requestLog };
}
