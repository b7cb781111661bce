import { createStore } from 'zustand/vanilla';

import { WalletError } from '../errors.js';
import { createSerialQueue } from '../scheduling.js';
import { decodeRecord, encodeRecord } from '../storage/records.js';

const STORAGE_KEY = 'quick-pay';
const FORMAT_VERSION = 1;
const EMPTY_LEDGER = { date: '', spentSat: 0, reservations: [] };

/**
 * The daily allowance for Lightning payments without the PIN. The store is the ledger
 * `{ date, spentSat, reservations }`. `spentSat` includes the reservations: payments whose outcome
 * is not known yet, and whose amount returns to the allowance if they fail.
 */
export function createQuickPay({ services: { database, clock }, settings, lightning }) {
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

  /** Only a later date starts a new ledger, so setting the clock back resets nothing. */
  function getCurrentLedger() {
    const date = formatLocalDate(clock.now());
    return date > store.getState().date ? { ...EMPTY_LEDGER, date } : store.getState();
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
      const { date, spentSat, reservations } = getCurrentLedger();
      return saveLedger({
        date,
        spentSat: spentSat + amountSat,
        reservations: [...reservations, { paymentHash, amountSat }],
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
    const { date, spentSat, reservations } = store.getState();
    const filterByStatus = (status) =>
      reservations.filter((reservation) => getReservationStatus(reservation) === status);
    const pendingReservations = filterByStatus('pending');
    if (unsubscribe === null || pendingReservations.length === reservations.length) return;
    const releasedSat = filterByStatus('failed').reduce((sum, item) => sum + item.amountSat, 0);
    await saveLedger({ date, spentSat: spentSat - releasedSat, reservations: pendingReservations });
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

  async function updateSettings(changes, { isPinVerified }) {
    if (isPinVerified) {
      // A clock that once ran ahead would otherwise block the midnight reset until that date.
      const date = formatLocalDate(clock.now());
      await enqueueWrite(() => saveLedger({ ...getCurrentLedger(), date }));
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
