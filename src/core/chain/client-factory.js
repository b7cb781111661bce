import { createElectrumClient } from './electrum-client.js';
import { createEsploraClient } from './esplora-client.js';
import { parseServerUrl } from './server-url.js';

/**
 * Returns `services.createChainClient` for a platform's `fetch` and `openTlsSocket`. The address
 * alone decides the protocol, and only encrypted ones parse.
 */
export function createChainClientFactory({ fetch, openTlsSocket, esploraLimits }) {
  return function createChainClient({ serverUrl, certificateFingerprint }) {
    const { url, protocol, host, port } = parseServerUrl(serverUrl);
    return protocol === 'esplora'
      ? createEsploraClient({ baseUrl: url, fetch, limits: esploraLimits })
      : createElectrumClient({ host, port, certificateFingerprint, openTlsSocket });
  };
}
