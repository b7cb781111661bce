import { HOT_WALLET_ID } from '../constants.js';
import { forEachInSteps, runInSlices } from '../onchain/steps.js';
import { MSAT_PER_SAT, roundUpToSat } from '../payments/lightning-amounts.js';
import { sanitizeNote } from '../payments/untrusted-text.js';

const STATUSES = { pending: 'pending', succeeded: 'confirmed', failed: 'failed' };

/** The activities of the node's payments and of payments imported from a backup file. */
export function createPaymentHistory() {
  const activitiesByHash = new Map();
  const changedHashes = new Set();
  let activities = [];

  function setPayment(payment) {
    const activity = createActivity(payment);
    if (isSameActivity(activitiesByHash.get(payment.paymentHash), activity)) return;
    activitiesByHash.set(payment.paymentHash, activity);
    changedHashes.add(payment.paymentHash);
  }

  /** Adds only an unknown payment: the node's own record wins. */
  function addPayment(payment) {
    if (!activitiesByHash.has(payment.paymentHash)) setPayment(payment);
  }

  /** Newest first. The array and each activity keep their identity until they change. */
  function listActivities() {
    if (changedHashes.size > 0) {
      activities = mergeNewestFirst(
        activities.filter(({ txidOrHash }) => !changedHashes.has(txidOrHash)),
        [...changedHashes].map((hash) => activitiesByHash.get(hash)).sort(compareNewestFirst),
      );
      changedHashes.clear();
    }
    return activities;
  }

  return {
    setPayment,
    addPayment,
    listActivities,
    getActivity: (paymentHash) => activitiesByHash.get(paymentHash) ?? null,
    /** Takes whole lists, yielding to the event loop on the way. */
    async loadPayments({ nodePayments = [], importedPayments = [] }) {
      await runInSlices(forEachInSteps(nodePayments, setPayment));
      await runInSlices(forEachInSteps(importedPayments, addPayment));
    },
    clear() {
      activitiesByHash.clear();
      changedHashes.clear();
      activities = [];
    },
  };
}

/** The stored form of `activity`: the node's Payment without its invoice and preimage. */
export function createPaymentRecord(activity) {
  return {
    paymentHash: activity.txidOrHash,
    direction: activity.direction,
    status: activity.status === 'confirmed' ? 'succeeded' : activity.status,
    amountMsat: activity.amountMsat,
    feeMsat: activity.feeMsat,
    description: activity.description,
    failureCode: activity.failureCode,
    createdAtMs: activity.createdAtMs,
  };
}

function createActivity(payment) {
  const { paymentHash, direction, amountMsat, description } = payment;
  const feeMsat = payment.feeMsat ?? 0;
  return {
    id: `payment:${paymentHash}`,
    walletId: HOT_WALLET_ID,
    layer: 'lightning',
    direction,
    amountSat:
      direction === 'out' ? roundUpToSat(amountMsat) : Math.floor(amountMsat / MSAT_PER_SAT),
    feeSat: roundUpToSat(feeMsat),
    status: STATUSES[payment.status],
    txidOrHash: paymentHash,
    createdAt: new Date(payment.createdAtMs).toISOString(),
    feeRate: null,
    replacesId: null,
    createdAtMs: payment.createdAtMs,
    amountMsat,
    feeMsat,
    description: sanitizeNote(description ?? '') ?? '',
    invoice: payment.invoice ?? null,
    preimage: payment.preimage ?? null,
    failureCode: payment.failureCode ?? null,
  };
}

function isSameActivity(previous, next) {
  return previous !== undefined && Object.keys(next).every((key) => previous[key] === next[key]);
}

// The hash breaks ties, so that the order is the same in every run.
function compareNewestFirst(first, second) {
  return second.createdAtMs - first.createdAtMs || (first.txidOrHash < second.txidOrHash ? -1 : 1);
}

function mergeNewestFirst(first, second) {
  const merged = [];
  let firstIndex = 0;
  for (const activity of second) {
    while (firstIndex < first.length && compareNewestFirst(first[firstIndex], activity) < 0) {
      merged.push(first[firstIndex++]);
    }
    merged.push(activity);
  }
  return merged.concat(first.slice(firstIndex));
}
