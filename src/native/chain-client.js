import { createChainClientFactory } from '../core/chain/client-factory.js';
import { fetch } from './fetch.js';
import { openTlsSocket } from './tls.js';

/** Esplora over HTTPS or Electrum over TLS, as the server address says. */
export const createChainClient = createChainClientFactory({ fetch, openTlsSocket });
