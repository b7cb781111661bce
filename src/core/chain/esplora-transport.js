import { WalletError } from '../errors.js';
import { createRequestQueue } from './request-queue.js';
import { createInvalidResponseError, MAX_RESPONSE_LENGTH } from './responses.js';

/** The request rate is the one that Esplora's stock nginx configuration allows per address. */
export const DEFAULT_ESPLORA_LIMITS = {
  maxConcurrentCount: 4,
  maxCountPerWindow: 5,
  windowMs: 1000,
  timeoutMs: 15_000,
  bodyTimeoutMs: 60_000,
  maxAttemptCount: 4,
  initialBackoffMs: 1000,
  maxBackoffMs: 30_000,
};

const HTTP_TOO_MANY_REQUESTS = 429;

/**
 * HTTP for the Esplora client: one queue, a timeout and a size limit per request, and backoff on
 * HTTP 429. `sendRequest` resolves with `{ status, text }` for every other status.
 */
export function createEsploraTransport({ baseUrl, fetch, limits }) {
  const queue = createRequestQueue(limits);
  const abortControllers = new Set();
  const closedError = new WalletError('SERVER_UNREACHABLE', 'the Esplora client is closed');
  let isClosed = false;

  async function fetchText(path, { method = 'GET', body }) {
    const abortController = new AbortController();
    let timer = setTimeout(() => abortController.abort(), limits.timeoutMs);
    abortControllers.add(abortController);
    try {
      const response = await fetch(baseUrl + path, {
        method,
        body,
        credentials: 'omit',
        // A redirect would send the wallet's scripts to a server that the user did not choose.
        redirect: 'manual',
        signal: abortController.signal,
      });
      assertResponseLength(Number(response.headers.get('content-length')));
      // A page of history can be megabytes, which takes a slow connection longer than timeoutMs.
      clearTimeout(timer);
      timer = setTimeout(() => abortController.abort(), limits.bodyTimeoutMs);
      const text = await response.text();
      assertResponseLength(text.length);
      const retryAfterMs = Number(response.headers.get('retry-after')) * 1000 || 0;
      return { status: response.status, text, retryAfterMs };
    } catch (cause) {
      const error = toTransportError(cause, abortController.signal.aborted);
      abortController.abort();
      // Each waiting request would meet the same failure, one timeout after another.
      if (!error.details.isOversized) queue.rejectWaitingTasks(error);
      throw error;
    } finally {
      clearTimeout(timer);
      abortControllers.delete(abortController);
    }
  }

  function toTransportError(cause, isAborted) {
    if (cause instanceof WalletError) return cause;
    if (isClosed) return closedError;
    return isAborted
      ? new WalletError('SERVER_TIMEOUT', 'the response exceeded timeoutMs or bodyTimeoutMs')
      : new WalletError('SERVER_UNREACHABLE', `fetch failed with ${cause?.name}`);
  }

  async function sendAttempt(path, options, attemptIndex) {
    const response = await fetchText(path, options);
    if (response.status === HTTP_TOO_MANY_REQUESTS && !isClosed) {
      const backoffMs = Math.max(response.retryAfterMs, limits.initialBackoffMs << attemptIndex);
      queue.pause(Math.min(backoffMs, limits.maxBackoffMs));
    }
    return response;
  }

  async function sendRequest(path, options = {}) {
    for (let attemptIndex = 0; attemptIndex < limits.maxAttemptCount; attemptIndex += 1) {
      if (isClosed) throw closedError;
      const response = await queue.enqueue(() => sendAttempt(path, options, attemptIndex), {
        isUrgent: options.isUrgent || attemptIndex > 0,
      });
      if (response.status !== HTTP_TOO_MANY_REQUESTS) return response;
    }
    const error = new WalletError(
      'SERVER_RATE_LIMITED',
      `HTTP 429 after maxAttemptCount ${limits.maxAttemptCount}`,
    );
    queue.rejectWaitingTasks(error);
    throw error;
  }

  function close() {
    isClosed = true;
    queue.close(closedError);
    for (const abortController of abortControllers) abortController.abort();
  }

  return { sendRequest, close };
}

function assertResponseLength(length) {
  if (length > MAX_RESPONSE_LENGTH) {
    throw createInvalidResponseError(`response length ${length} exceeds ${MAX_RESPONSE_LENGTH}`, {
      isOversized: true,
    });
  }
}
