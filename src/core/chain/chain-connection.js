import { createStore } from 'zustand/vanilla';

import { createEmitter } from '../emitter.js';
import { hasErrorCode, WalletError } from '../errors.js';
import { createActiveClient } from './active-client.js';
import { assertServerIsCurrent } from './server-check.js';

export const POLL_INTERVAL_MS = 30_000;
const INITIAL_RETRY_DELAY_MS = 2000;
const NOTIFICATION_DELAY_MS = 100;
const FEE_ESTIMATE_MAX_AGE_MS = 5 * 60_000;

/**
 * The link to the chosen server: its status, the tip, fee rates and the one polling timer.
 * Wallets sync on `onChange`, which fires after every successful poll.
 */
export function createChainConnection({ services, settings }) {
  const { clock, connectivity, appState } = services;
  const store = createStore(() => ({
    status: 'connecting',
    tip: null,
    feeEstimate: null,
    lastOnlineAtMs: null,
    error: null,
  }));
  const changes = createEmitter();
  const activeClient = createActiveClient({
    services,
    settings,
    onFailure: markOffline,
    onNotification: handleNotification,
  });
  const backgroundRequests = new Set();
  let unsubscribeFunctions = [];
  let isStarted = false;
  let wasInBackground = false;
  let pollTimer = null;
  let notificationTimer = null;
  let runningPoll = null;
  let queuedPoll = null;
  let failureCount = 0;
  // Incremented when the result of a running poll stops being relevant.
  let generation = 0;

  function isPollingAllowed() {
    return isStarted && (appState.getState() !== 'background' || backgroundRequests.size > 0);
  }

  function schedulePoll(delayMs) {
    clearTimeout(pollTimer);
    if (!isPollingAllowed()) return;
    pollTimer = setTimeout(() => isPollingAllowed() && requestPoll('poll'), delayMs);
  }

  function markOffline(error) {
    // The other requests of a failed sync must not lengthen the backoff.
    if (store.getState().status === 'offline') return;
    recordFailure(error);
  }

  function recordFailure(error) {
    store.setState({ status: 'offline', error });
    schedulePoll(Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, POLL_INTERVAL_MS));
    failureCount += 1;
  }

  async function loadFeeEstimate(client, isForced) {
    const { feeEstimate } = store.getState();
    const ageMs = feeEstimate
      ? Math.abs(clock.now() - Date.parse(feeEstimate.fetchedAt))
      : Infinity;
    if (!isForced && ageMs < FEE_ESTIMATE_MAX_AGE_MS) return feeEstimate;
    try {
      return { ...(await client.getFeeEstimate()), fetchedAt: new Date(clock.now()).toISOString() };
    } catch (error) {
      // A server whose fee estimator is still starting serves the chain all the same.
      if (hasErrorCode(error, 'SERVER_FAILED')) return feeEstimate;
      throw error;
    }
  }

  async function runPoll(reason) {
    const pollGeneration = generation;
    const { status, tip: previousTip } = store.getState();
    let tip, feeEstimate, isNewTip;
    try {
      const client = await activeClient.getVerifiedClient();
      tip = await client.getTip();
      assertServerIsCurrent(tip, previousTip);
      isNewTip = tip.hash !== previousTip?.hash;
      feeEstimate = await loadFeeEstimate(client, isNewTip || reason === 'refresh');
    } catch (error) {
      if (pollGeneration === generation) recordFailure(error);
      return;
    }
    if (pollGeneration !== generation) return;

    // A server that serves its tip and fails every sync keeps its backoff.
    if (status === 'online') failureCount = 0;
    schedulePoll(POLL_INTERVAL_MS);
    store.setState({
      status: 'online',
      tip: isNewTip ? tip : previousTip,
      feeEstimate,
      lastOnlineAtMs: clock.now(),
      error: null,
    });
    changes.emit({ reason: status === 'online' ? reason : 'reconnect', isNewTip });
  }

  /** Polls run one at a time. Requests that arrive during a poll share the next one. */
  function requestPoll(reason) {
    if (runningPoll === null) {
      runningPoll = runPoll(reason).finally(() => (runningPoll = null));
      return runningPoll;
    }
    queuedPoll ??= { reason, promise: runningPoll.then(runQueuedPoll, runQueuedPoll) };
    if (reason === 'refresh') queuedPoll.reason = reason;
    return queuedPoll.promise;
  }

  function runQueuedPoll() {
    const { reason, isCancelled } = queuedPoll;
    queuedPoll = null;
    return isCancelled ? undefined : requestPoll(reason);
  }

  function handleNotification({ type }) {
    if (store.getState().status !== 'online') return;
    if (type === 'disconnect') return schedulePoll(INITIAL_RETRY_DELAY_MS);
    // The delay gathers the notifications of one block into one poll.
    notificationTimer ??= setTimeout(() => {
      notificationTimer = null;
      if (isPollingAllowed()) requestPoll('notification');
    }, NOTIFICATION_DELAY_MS);
  }

  // The phone's report is a hint. Polling continues, so a wrong report cannot block the wallet.
  function handleConnectivity(isConnected) {
    if (isConnected) {
      if (isPollingAllowed() && store.getState().status === 'offline') requestPoll('poll');
      return;
    }
    generation += 1;
    const error = new WalletError('NO_CONNECTION', 'the phone reports no network connection');
    store.setState({ status: 'offline', error });
    schedulePoll(POLL_INTERVAL_MS);
  }

  // 'inactive' alone, as under a biometric prompt, does not interrupt the timer.
  function handleAppState(state) {
    if (state === 'background') wasInBackground = true;
    if (state !== 'active' || !wasInBackground) return;
    wasInBackground = false;
    requestPoll('poll');
  }

  function handleSettings(current, previous) {
    const isSameServer =
      current.serverUrl === previous.serverUrl &&
      current.serverCertificateFingerprint === previous.serverCertificateFingerprint;
    if (isSameServer) return;
    generation += 1;
    failureCount = 0;
    activeClient.reset();
    store.setState({ status: 'connecting', tip: null, feeEstimate: null, error: null });
    requestPoll('poll');
  }

  function start() {
    if (isStarted) return;
    isStarted = true;
    wasInBackground = appState.getState() === 'background';
    activeClient.open();
    if (isPollingAllowed()) requestPoll('poll');
    unsubscribeFunctions = [
      settings.store.subscribe(handleSettings),
      connectivity.subscribe(handleConnectivity),
      appState.subscribe(handleAppState),
    ];
  }

  function stop() {
    isStarted = false;
    generation += 1;
    if (queuedPoll) queuedPoll.isCancelled = true;
    clearTimeout(pollTimer);
    clearTimeout(notificationTimer);
    notificationTimer = null;
    for (const unsubscribe of unsubscribeFunctions.splice(0)) unsubscribe();
    activeClient.close();
  }

  /** Polling continues in the background until the returned function is called. */
  function keepPollingInBackground() {
    const request = {};
    const wasPollingAllowed = isPollingAllowed();
    backgroundRequests.add(request);
    if (isStarted && !wasPollingAllowed) requestPoll('poll');
    return () => void backgroundRequests.delete(request);
  }

  return {
    store,
    client: activeClient.client,
    start,
    stop,
    refresh: () => requestPoll('refresh'),
    onChange: changes.subscribe,
    keepPollingInBackground,
  };
}
