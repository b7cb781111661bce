import { createStore } from 'zustand/vanilla';

import { WalletError } from '../errors.js';
import { createSerialQueue } from '../scheduling.js';
import { decodeRecord, encodeRecord } from '../storage/records.js';

const STORAGE_KEY = 'quick-pay';
const FORMAT_VERSION = 1;
const EMPTY_LEDGER = { date: '', resetHeight: 0, spentSat: 0, reservations: [] };
// Twice the target of ten minutes, so that a slow day does not delay the reset.
const SLOW_BLOCK_INTERVAL_MS = 20 * 60_000;
const MIN_BLOCKS_PER_DAY = (24 * 60 * 60_000) / SLOW_BLOCK_INTERVAL_MS;

/**
 * The daily allowance for Lightning payments without the PIN. The store is the ledger
 * `{ date, resetHeight, spentSat, reservations }`. `spentSat` includes the reservations: payments
 * whose outcome is not known yet, and whose amount returns to the allowance if they fail.
 */
export function createQuickPay({ services: { database, clock }, settings, chain, lightning }) {
  const store = createStore(() => EMPTY_LEDGER);
  const enqueueWrite = createSerialQueue();
  // Until the node has stored an attempt, its activity is missing or shows an earlier failure.
  const startingPaymentHashes = new Set();
  let unsubscribe = null;

  async function start() {
    store.setState(decodeRecord(FORMAT_VERSION, await database.get(STORAGE_KEY)) ?? EMPTY_LEDGER);
    unsubscribe = lightning.store.subscribe(settleReservations);
    await settleReservations();
  }

  async function stop() {
    unsubscribe?.();
    unsubscribe = null;
    await enqueueWrite(() => {});
  }

  /**
   * Whoever holds the phone can set its clock, but not the block height. A new ledger therefore
   * needs both a later date and a chain that has reached the stored ledger's `resetHeight`.
   */
  function getCurrentLedger() {
    const ledger = store.getState();
    const { tip } = chain.store.getState();
    const date = formatLocalDate(clock.now());
    if (date <= ledger.date || tip === null || tip.height < ledger.resetHeight) return ledger;
    // The second bound holds when the clock is set to a minute before each midnight.
    const resetHeight = Math.max(getMidnightHeight(tip), ledger.resetHeight + MIN_BLOCKS_PER_DAY);
    return { ...EMPTY_LEDGER, date, resetHeight };
  }

  /** The height that even a slow chain has reached by the next local midnight. */
  function getMidnightHeight(tip) {
    const nowMs = clock.now();
    const midnightMs = new Date(nowMs).setHours(24, 0, 0, 0);
    return tip.height + Math.floor((midnightMs - nowMs) / SLOW_BLOCK_INTERVAL_MS);
  }

  function getUsage() {
    const { spentSat } = getCurrentLedger();
    const limitSat = settings.store.getState().quickPayDailyLimitSat;
    return { spentSat, limitSat, remainingSat: Math.max(0, limitSat - spentSat) };
  }

  /** A web page writes the Shop's invoices, so they always need the PIN. */
  function canPay({ amountSat, source }) {
    const { quickPayEnabled } = settings.store.getState();
    return quickPayEnabled && source !== 'shop' && amountSat <= getUsage().remainingSat;
  }

  async function saveLedger(ledger) {
    await database.commit([{ key: STORAGE_KEY, value: encodeRecord(FORMAT_VERSION, ledger) }]);
    store.setState(ledger);
  }

  function reserveAmount({ paymentHash, amountSat }) {
    return enqueueWrite(() => {
      if (!canPay({ amountSat })) {
        throw new WalletError('PIN_REQUIRED', `amountSat ${amountSat} exceeds the allowance`);
      }
      const ledger = getCurrentLedger();
      return saveLedger({
        ...ledger,
        spentSat: ledger.spentSat + amountSat,
        reservations: [...ledger.reservations, { paymentHash, amountSat }],
      });
    });
  }

  /** Stores the reservation, and only then calls `startPayment`. Resolves with its result. */
  async function payWithinAllowance({ paymentHash, amountSat }, startPayment) {
    await settleReservations();
    startingPaymentHashes.add(paymentHash);
    try {
      await reserveAmount({ paymentHash, amountSat });
      return await startPayment();
    } finally {
      startingPaymentHashes.delete(paymentHash);
      await settleReservations();
    }
  }

  /** A payment that the ready node does not know never left the phone. */
  function getReservationStatus({ paymentHash }) {
    const isKnown =
      lightning.store.getState().status === 'ready' && !startingPaymentHashes.has(paymentHash);
    return isKnown ? (lightning.getActivity(paymentHash)?.status ?? 'failed') : 'pending';
  }

  async function writeSettledLedger() {
    const ledger = store.getState();
    const { spentSat, reservations } = ledger;
    const filterByStatus = (status) =>
      reservations.filter((reservation) => getReservationStatus(reservation) === status);
    const pendingReservations = filterByStatus('pending');
    if (unsubscribe === null || pendingReservations.length === reservations.length) return;
    const releasedSat = filterByStatus('failed').reduce((sum, item) => sum + item.amountSat, 0);
    await saveLedger({
      ...ledger,
      spentSat: spentSat - releasedSat,
      reservations: pendingReservations,
    });
  }

  function settleReservations() {
    // After a failed write the amounts stay reserved, and the next change of the node tries again.
    return enqueueWrite(writeSettledLedger).catch(() => {});
  }

  /** Turning quick pay on and raising its limit need the PIN. */
  function isPinRequiredToChange(changes) {
    const { quickPayEnabled, quickPayDailyLimitSat } = settings.store.getState();
    return (
      (changes.quickPayEnabled === true && !quickPayEnabled) ||
      changes.quickPayDailyLimitSat > quickPayDailyLimitSat
    );
  }

  /** A clock or a server that once ran ahead would otherwise block the reset until it is met. */
  function redateLedger() {
    const { tip } = chain.store.getState();
    return saveLedger({
      ...getCurrentLedger(),
      date: formatLocalDate(clock.now()),
      ...(tip && { resetHeight: getMidnightHeight(tip) }),
    });
  }

  async function updateSettings(changes, { isPinVerified }) {
    if (isPinVerified) {
      await enqueueWrite(redateLedger);
    } else if (isPinRequiredToChange(changes)) {
      throw new WalletError('PIN_REQUIRED', 'changes widen the quick pay allowance');
    }
    await settings.update(changes);
  }

  return {
    store,
    start,
    stop,
    getUsage,
    canPay,
    payWithinAllowance,
    isPinRequiredToChange,
    updateSettings,
  };
}

function formatLocalDate(timeMs) {
  const date = new Date(timeMs);
  const padToTwoDigits = (number) => String(number).padStart(2, '0');
  return `${date.getFullYear()}-${padToTwoDigits(date.getMonth() + 1)}-${padToTwoDigits(date.getDate())}`;
}
