import { createCoalescedTask } from '../coalesced-task.js';
import { DISPUTE_DELAY_BLOCKS } from './limits.js';

export const BLOCK_INTERVAL_MS = 10 * 60_000;
const BLOCKS_PER_DAY = 144;

const PENDING_PAYMENT_REMINDER_ID = 'spending-pending-payment';
const URGENT_CLAIM_REMINDER_ID = 'spending-urgent-claim';
// LDK starts claiming a received HTLC 18 blocks before it expires, and raises fees only while it runs.
const URGENT_CLAIM_DELAY_BLOCKS = 6;
// Each reminder comes after this share of the dispute delay, since blocks can come early.
const DISPUTE_REMINDERS = [
  {
    id: 'spending-dispute-1',
    delayShare: 0.35,
    title: 'Open Holdfast for a moment',
    body: 'A quick check keeps your Spending balance safe.',
  },
  {
    id: 'spending-dispute-2',
    delayShare: 0.5,
    title: 'Open Holdfast today',
    body: 'Your Spending balance is due for its safety check.',
  },
  {
    id: 'spending-dispute-3',
    delayShare: 0.7,
    title: 'Open Holdfast now',
    body: 'Your Spending balance is at risk unless Holdfast checks it soon.',
  },
];
const REMINDER_IDS = [
  ...DISPUTE_REMINDERS.map(({ id }) => id),
  PENDING_PAYMENT_REMINDER_ID,
  URGENT_CLAIM_REMINDER_ID,
];

/** How often the user should open the app: half the dispute delay, in whole days. */
export function getCheckIntervalDays(disputeDelayBlocks = DISPUTE_DELAY_BLOCKS) {
  return Math.floor(disputeDelayBlocks / 2 / BLOCKS_PER_DAY);
}

/**
 * The shortest dispute delay among `channels`, or null when none needs watching. A closing channel
 * still does: until its close is final, a revoked commitment can confirm in its place.
 */
export function getShortestDisputeDelayBlocks(channels) {
  const watchedChannels = channels.filter(({ state }) => state !== 'closed');
  return getMinimum(watchedChannels.map((channel) => channel.disputeDelayBlocks));
}

/** The reminders that are due if the node, synced to `blockHeight`, does not run after `nowMs`. */
export function planReminders({ channels, blockHeight, nowMs }) {
  const reminders = [];
  const disputeDelayBlocks = getShortestDisputeDelayBlocks(channels);
  if (disputeDelayBlocks !== null) {
    for (const { delayShare, ...reminder } of DISPUTE_REMINDERS) {
      const delayMs = Math.round(disputeDelayBlocks * delayShare) * BLOCK_INTERVAL_MS;
      reminders.push({ ...reminder, triggerAtMs: nowMs + delayMs });
    }
  }
  const expiryHeight = getMinimum(channels.map((channel) => channel.nextHtlcExpiryHeight));
  if (expiryHeight !== null) {
    const delayBlocks = Math.max(1, Math.floor((expiryHeight - blockHeight) / 2));
    reminders.push({
      id: PENDING_PAYMENT_REMINDER_ID,
      title: 'A payment is still pending',
      body: 'Open Holdfast to finish it. Otherwise its channel will close.',
      triggerAtMs: nowMs + delayBlocks * BLOCK_INTERVAL_MS,
    });
  }
  if (channels.some(({ hasUrgentClaim }) => hasUrgentClaim)) {
    reminders.push({
      id: URGENT_CLAIM_REMINDER_ID,
      title: 'Open Holdfast now',
      body: 'A channel is closing, and Holdfast has to run to collect its funds in time.',
      triggerAtMs: nowMs + URGENT_CLAIM_DELAY_BLOCKS * BLOCK_INTERVAL_MS,
    });
  }
  return reminders;
}

/**
 * Returns `{ update, waitUntilIdle }`. `update()` moves the reminders forward, but only while
 * `node` has checked the chain: opening the app offline protects nothing. It never rejects.
 */
export function createReminderScheduler({ notifications, clock, chain, node }) {
  let scheduledPlanKey = null;

  const scheduling = createCoalescedTask(async () => {
    const { status, isChainSynced, blockHeight } = node.getState();
    if (status !== 'ready' || !isChainSynced || chain.store.getState().status !== 'online') return;
    const channels = node.listChannels();
    const planKey = JSON.stringify([
      blockHeight,
      planReminders({ channels, blockHeight, nowMs: 0 }),
    ]);
    if (planKey === scheduledPlanKey) return;

    const reminders = planReminders({ channels, blockHeight, nowMs: clock.now() });
    for (const id of REMINDER_IDS) {
      const reminder = reminders.find((candidate) => candidate.id === id);
      await (reminder ? notifications.schedule(reminder) : notifications.cancel(id));
    }
    scheduledPlanKey = planKey;
  });

  return {
    update({ isForced = false } = {}) {
      if (isForced) scheduledPlanKey = null;
      // The system can refuse without the permission, which Spending reports by itself.
      return scheduling.run().catch(() => {});
    },
    waitUntilIdle: scheduling.waitUntilIdle,
  };
}

function getMinimum(values) {
  const numbers = values.filter((value) => typeof value === 'number');
  return numbers.length > 0 ? Math.min(...numbers) : null;
}
