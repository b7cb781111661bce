import { createCoalescedTask } from '../coalesced-task.js';
import { GAP_LIMIT, getChainKey } from './address-book.js';
import { createAddressScanner } from './address-scanner.js';
import { createServerChecks } from './server-checks.js';

const SEARCH_GAP_LIMIT = 1000;

/** On a server without subscriptions, each address is polled once in this many refreshes. */
const ROTATION_LENGTH = 5;

const NO_PROGRESS = { checkedAddressCount: 0, totalAddressCount: 0, progress: 0, errorCode: null };
export const INITIAL_SCAN = { ...NO_PROGRESS, status: 'idle' };
export const COMPLETE_SCAN = { ...NO_PROGRESS, status: 'complete', progress: 1 };
export const INITIAL_SEARCH = { ...INITIAL_SCAN, foundTransactionCount: 0 };

/**
 * Keeps the wallet in step with the server. A refresh has two passes. The first covers what is
 * likely to have changed: pending transactions, the addresses on offer and unchecked addresses.
 * The second covers the remaining addresses. They run independently, so that a long second pass
 * never delays the news of a payment.
 */
export function createSynchronizer({ resendTransactions, ...context }) {
  const { state, store, chain, clock, settings } = context;
  const serverChecks = createServerChecks(context);
  const scanner = createAddressScanner({ state, serverChecks });
  const priorityPass = createCoalescedTask(runPriorityPass);
  const rotationPass = createCoalescedTask(runRotationPass);
  const rotationRequests = [];
  let syncCount = 0;
  let search = null;
  let isSearched = null;

  function updateProgress(name, changes) {
    const next = { ...store.getState()[name], ...changes };
    const share = next.checkedAddressCount / Math.max(1, next.totalAddressCount);
    // Each find raises the total, and a progress bar must not move backwards.
    const progress = changes.progress ?? Math.max(next.progress, Math.min(share, 0.99));
    store.setState({ [name]: { ...next, progress } });
  }

  /** A find can put addresses out of date that the scan has passed, hence the second scan. */
  async function scanAndPublish(options) {
    try {
      await scanner.scanAddresses(options);
      await scanner.scanAddresses({ gapLimit: GAP_LIMIT, isDue: (entry) => !entry.isChecked });
    } finally {
      await state.getHistory();
    }
  }

  async function runPriorityPass() {
    const isFirstScan = !state.getCheckpoint().isScanComplete;
    if (isFirstScan) updateProgress('scan', { status: 'scanning', errorCode: null });
    const { nextIndexByChainKey } = await state.getHistory();
    await serverChecks.checkTransactions();
    await scanAndPublish({
      gapLimit: GAP_LIMIT,
      isDue: (entry) =>
        !entry.isChecked || entry.index === nextIndexByChainKey.get(getChainKey(entry)),
      onProgress: isFirstScan ? (counts) => updateProgress('scan', counts) : null,
    });
    await resendTransactions();

    const lastSyncedAtMs = clock.now();
    await state.commitDeferred(() => ({ checkpoint: { lastSyncedAtMs, isScanComplete: true } }));
    if (store.getState().tipHeight !== state.getCheckpoint().tip.height) state.refreshUtxos();
    store.setState({ lastSyncedAtMs });
    if (isFirstScan) updateProgress('scan', { status: 'complete', progress: 1 });
  }

  async function runRotationPass() {
    const requests = rotationRequests.splice(0);
    const { rotationIndex } = state.getCheckpoint();
    const isFull = chain.client.hasSubscriptions || requests.some((request) => request.isFull);
    const isFresh = (entry) => requests.every((request) => request.isFresh(entry));
    await scanAndPublish({
      gapLimit: GAP_LIMIT,
      isDue: (entry) =>
        (isFull || entry.index % ROTATION_LENGTH === rotationIndex) && !isFresh(entry),
    });
    // Stored, so that a user who opens the app for one refresh at a time still covers them all.
    const checkpoint = { rotationIndex: (rotationIndex + 1) % ROTATION_LENGTH };
    await state.commitDeferred(() => ({ checkpoint }));
  }

  async function sync({ isFull = false } = {}) {
    const isFresh = scanner.trackChecks();
    // The previous server can have hidden or invented a payment to any address.
    const isNewServer = settings.store.getState().serverUrl !== state.getCheckpoint().serverUrl;
    syncCount += 1;
    store.setState({ isSyncing: true });
    let errorCode = null;
    try {
      await priorityPass.run();
      rotationRequests.push({ isFull: isFull || isNewServer, isFresh });
      await rotationPass.run();
    } catch (error) {
      errorCode = getErrorCode(error);
      if (!state.getCheckpoint().isScanComplete) {
        updateProgress('scan', { status: 'failed', errorCode });
      }
    }
    syncCount -= 1;
    store.setState({ isSyncing: syncCount > 0, errorCode });
  }

  async function runSearch(run) {
    const countActivities = () => state.getPublishedHistory().activities.length;
    const report = (changes) => search === run && updateProgress('search', changes);
    // Kept after a cancel or a failure, so that the next search continues from there.
    if (isSearched === null) {
      isSearched = scanner.trackChecks();
      store.setState({ search: INITIAL_SEARCH });
    }
    const isDone = isSearched;
    report({ status: 'searching', errorCode: null });
    try {
      await state.getHistory();
      const baseCount = countActivities() - store.getState().search.foundTransactionCount;
      const getFindings = () => ({ foundTransactionCount: countActivities() - baseCount });
      await scanAndPublish({
        // The addresses before this index belong to the routine refresh.
        getStartIndex: (addressChain) => addressChain.lastUsedIndex + 1 + GAP_LIMIT,
        gapLimit: SEARCH_GAP_LIMIT,
        isDue: (entry) => !isDone(entry),
        isCancelled: () => search !== run,
        onProgress: (counts) => report({ ...counts, ...getFindings() }),
      });
      if (search === run) isSearched = null;
      report({ status: 'complete', progress: 1, ...getFindings() });
    } catch (error) {
      report({ status: 'failed', errorCode: getErrorCode(error) });
    }
    if (search === run) search = null;
  }

  function searchFurther() {
    if (search !== null) return search.promise;
    const run = {};
    search = run;
    run.promise = runSearch(run);
    return run.promise;
  }

  function cancelSearch() {
    if (search === null) return;
    search = null;
    updateProgress('search', { status: 'cancelled' });
  }

  return { sync, searchFurther, cancelSearch };
}

function getErrorCode(error) {
  return error?.name === 'WalletError' ? error.code : 'SYNC_FAILED';
}
