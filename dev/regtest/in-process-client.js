import { createEsploraClient } from '../../src/core/chain/esplora-client.js';
import { createEsploraHandler, respondWithRejection } from './esplora-handler.js';

export const IN_PROCESS_SERVER_URL = 'https://regtest.invalid/api';

/** The parts of a fetch Response that the app reads. */
export function createResponse({ status, body, headers = {} }) {
  return {
    status,
    ok: status >= 200 && status < 300,
    headers: { get: (name) => headers[name] ?? null },
    text: async () => body,
    json: async () => JSON.parse(body),
  };
}

/**
 * The real Esplora client on a regtest chain, with no socket and no rate limit. `faults` makes the
 * server misbehave, and `requestLog` lists what it was asked.
 */
export function createInProcessChainClient(chain, { dialect } = {}) {
  const handleRequest = createEsploraHandler(chain, { dialect });
  const faults = { isOffline: false, rejectNextBroadcast: null, dropNextBroadcastResponse: false };
  const requestLog = [];

  function handleBroadcast(request) {
    const { rejectNextBroadcast, dropNextBroadcastResponse } = faults;
    Object.assign(faults, { rejectNextBroadcast: null, dropNextBroadcastResponse: false });
    if (rejectNextBroadcast) {
      return respondWithRejection({ message: String(rejectNextBroadcast) }, dialect);
    }
    const response = handleRequest(request);
    if (dropNextBroadcastResponse) throw new TypeError('Network request failed');
    return response;
  }

  async function fetch(url, { method = 'GET', body } = {}) {
    const path = url.replace(/^\w+:\/\/[^/]+(\/api)?/, '');
    requestLog.push(`${method} ${path}`);
    if (faults.isOffline) throw new TypeError('Network request failed');
    const request = { method, path, body };
    return createResponse(method === 'POST' ? handleBroadcast(request) : handleRequest(request));
  }

  const limits = { windowMs: 0 };
  const client = createEsploraClient({ baseUrl: IN_PROCESS_SERVER_URL, fetch, limits });
  // It holds nothing to release, and tests reuse it across restarts of the app.
  return { ...client, close() {}, faults, requestLog, fetch };
}
