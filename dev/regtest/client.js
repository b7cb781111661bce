import { createChainClientFactory } from '../../src/core/chain/client-factory.js';
import { MIN_CHANNEL_SAT } from '../../src/core/lightning/limits.js';

/** The app accepts only encrypted addresses, so these names stand for the regtest server. */
export const REGTEST_ESPLORA_URL = 'https://regtest.test/api';
export const REGTEST_ELECTRUM_URL = 'ssl://regtest.test:50002';

const REGTEST_HOST = 'regtest.test';

/**
 * Connects the dev entry to the regtest server at `origin`. `services` go to the app, `sendCommand`
 * runs a command of `control.js`, and `chainId` changes whenever the server starts a new chain.
 * A dev client passes the phone's `openTlsSocket`; a browser gets Electrum over a WebSocket.
 */
export async function connectRegtest({ origin, openTlsSocket }) {
  const webSocketOrigin = origin.replace(/^http/, 'ws');

  async function sendCommand(name, parameters = {}) {
    const body = JSON.stringify(parameters);
    const response = await fetch(`${origin}/control/${name}`, { method: 'POST', body });
    if (!response.ok) throw new Error(await response.text());
    return response.json();
  }

  const { chainId, peer, electrum } = await sendCommand('getStatus');

  /** Reaches the regtest server and nothing else. */
  async function fetchRegtest(url, options) {
    const { hostname, pathname } = new URL(url);
    if (hostname !== REGTEST_HOST) throw new TypeError(`host ${hostname} is not ${REGTEST_HOST}`);
    return fetch(origin + pathname, options);
  }

  function openElectrumWebSocket({ onSecure, onData, onClose }) {
    const webSocket = new WebSocket(`${webSocketOrigin}/electrum`);
    webSocket.onopen = () => onSecure({ fingerprint: electrum.fingerprint });
    webSocket.onmessage = ({ data }) => onData(data);
    webSocket.onclose = () => onClose();
    return { write: (text) => webSocket.send(text), close: () => webSocket.close() };
  }

  function openRegtestSocket(options) {
    if (options.host !== REGTEST_HOST) {
      Promise.resolve().then(() => options.onClose());
      return { write() {}, close() {} };
    }
    const openSocket = openTlsSocket ?? openElectrumWebSocket;
    return openSocket({ ...options, host: electrum.host, port: electrum.port });
  }

  return {
    origin,
    chainId,
    relayUrl: `${webSocketOrigin}/relay`,
    sendCommand,
    fetch: fetchRegtest,
    services: {
      network: 'regtest',
      defaultServerUrl: REGTEST_ESPLORA_URL,
      lightningPeers: [{ ...peer, name: 'Regtest peer', minChannelSat: MIN_CHANNEL_SAT }],
      createChainClient: createChainClientFactory({
        fetch: fetchRegtest,
        openTlsSocket: openRegtestSocket,
        esploraLimits: { windowMs: 0 },
      }),
    },
  };
}
