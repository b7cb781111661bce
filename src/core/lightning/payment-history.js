import { HOT_WALLET_ID } from '../constants.js';
import { MSAT_PER_SAT, roundUpToSat } from '../payments/lightning-amounts.js';

const STATUSES = { pending: 'pending', succeeded: 'confirmed', failed: 'failed' };

/** The activities of the node's payments and of payments imported from a backup file. */
export function createPaymentHistory() {
  const activitiesByHash = new Map();
  let activities = [];

  function setActivities(updatedActivities) {
    let hasChanged = false;
    for (const activity of updatedActivities) {
      if (isSameActivity(activitiesByHash.get(activity.txidOrHash), activity)) continue;
      activitiesByHash.set(activity.txidOrHash, activity);
      hasChanged = true;
    }
    if (!hasChanged) return;
    // The previous order is nearly right already, which keeps the sort close to linear.
    activities = [...activitiesByHash.values()].reverse().sort(compareNewestFirst);
  }

  return {
    /** Newest first. The array and each activity keep their identity until they change. */
    listActivities: () => activities,
    getActivity: (paymentHash) => activitiesByHash.get(paymentHash) ?? null,
    setPayments: (payments) => setActivities(payments.map(createActivity).reverse()),
    /** Adds only unknown payments: the node's own record of a payment wins. */
    addPayments(payments) {
      const newPayments = payments.filter(({ paymentHash }) => !activitiesByHash.has(paymentHash));
      setActivities(newPayments.map(createActivity).reverse());
    },
    clear() {
      activitiesByHash.clear();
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
    createdAtMs: Date.parse(activity.createdAt),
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
    amountMsat,
    feeMsat,
    description: description ?? '',
    invoice: payment.invoice ?? null,
    preimage: payment.preimage ?? null,
    failureCode: payment.failureCode ?? null,
  };
}

function isSameActivity(previous, next) {
  return previous !== undefined && Object.keys(next).every((key) => previous[key] === next[key]);
}

function compareNewestFirst(first, second) {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? 1 : -1;
}
