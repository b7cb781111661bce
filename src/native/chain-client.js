import { fetch } from 'expo/fetch';

import { createChainClientFactory } from '../core/chain/client-factory.js';
import { openTlsSocket } from './tls.js';

/** Esplora over HTTPS or Electrum over TLS, as the server address says. */
export const createChainClient = createChainClientFactory({ fetch, openTlsSocket });
