import { createStore } from 'zustand/vanilla';

import {
  computeBalanceBreakdown,
  EMPTY_BREAKDOWN,
  isHeldBySavings,
  listDepartedItems,
  sumBreakdown,
} from './balance-breakdown.js';
import { createCoalescedTask } from '../coalesced-task.js';
import { getAnchorReserveTopUpSat } from './limits.js';
import { createPaymentHistory, createPaymentRecord } from './payment-history.js';
import { describeRecovery, EMPTY_RECOVERY } from './recovery/recovery-state.js';
import { createReservePaymentIndex, listUnseenReserveItems } from './reserve-payments.js';
import { createSavingsView } from './savings-view.js';
import { EMPTY_SUMMARY, readSummary, writeSummary } from './summary.js';

const RECENT_PAYMENT_COUNT = 30;

const INITIAL_STATE = {
  status: 'starting',
  unavailableError: null,
  nodeId: null,
  blockHeight: null,
  isChainSynced: false,
  isServerStalled: false,
  routing: { status: 'idle', progress: 0 },
  balanceSat: 0,
  canSendSat: 0,
  inboundCapacitySat: 0,
  breakdown: EMPTY_BREAKDOWN,
  feeReserve: { address: null, shortfallSat: 0, isConfirming: false },
  channels: [],
  activities: [],
  transfersByTxid: {},
  approvedPeers: [],
  recovery: describeRecovery(EMPTY_RECOVERY, []).view,
  notificationPermission: null,
};

/** Derives the Spending store from the node's last report, the recovery and the on-chain wallet. */
export function createSpendingState({ database, hotWallet }) {
  const store = createStore(() => INITIAL_STATE);
  const history = createPaymentHistory();
  const savings = createSavingsView(hotWallet);
  const listReservePayments = createReservePaymentIndex(hotWallet);
  let reserveAddress = null;
  let summary = EMPTY_SUMMARY;
  let storedSummaryJson = null;
  let recovery = EMPTY_RECOVERY;

  const summaryWrite = createCoalescedTask(async () => {
    const recentPayments = history
      .listActivities()
      .filter(({ status }, index) => index < RECENT_PAYMENT_COUNT || status === 'pending')
      .map(createPaymentRecord);
    const updatedSummary = {
      ...summary,
      channels: summary.channels.map((channel) => ({ ...channel, isPeerConnected: false })),
      peers: summary.peers.map((peer) => ({ ...peer, isConnected: false })),
      recentPayments,
    };
    const summaryJson = JSON.stringify(updatedSummary);
    if (summaryJson === storedSummaryJson) return;
    await writeSummary(database, updatedSummary);
    storedSummaryJson = summaryJson;
  });

  async function load() {
    summary = await readSummary(database);
    summary.recentPayments.forEach(history.addPayment);
    publish();
  }

  /** Forgets a summary that was copied from another installation. */
  function bindInstallation(installationId) {
    if (summary.installationId === installationId) return;
    history.clear();
    summary = { ...EMPTY_SUMMARY, installationId };
    publish();
  }

  /** Takes the committed state of the running `node`. */
  function recordNodeState(node) {
    const channels = node.listChannels();
    const balances = node.getBalances();
    const departedItems = listDepartedItems({
      previousItems: summary.balances.items,
      items: balances.items,
      channels,
    });
    const savingsTxids = balances.items.flatMap((item) => item.savingsTxids);
    summary = {
      ...summary,
      nodeId: node.getState().nodeId,
      channels,
      balances,
      departedItems: [...summary.departedItems, ...departedItems].filter(
        (item) => !isHeldBySavings(item, null, savings),
      ),
      peers: node.listPeers(),
      savingsTxids: [...new Set([...summary.savingsTxids, ...savingsTxids])],
    };
  }

  /** Stops counting `items`, after a full sync of Savings has had its chance to find them. */
  function removeDepartedItems(items) {
    const departedItems = summary.departedItems.filter((item) => !items.includes(item));
    summary = { ...summary, departedItems };
    publish();
  }

  function publish(changes = {}) {
    const { channels, balances } = summary;
    const { view, items: recoveryItems, transfers } = describeRecovery(recovery, channels);
    const reservePayments = listReservePayments(reserveAddress);
    const reserveItems = listUnseenReserveItems({
      payments: reservePayments,
      anchorReserveTxids: balances.anchorReserveTxids,
      blockHeight: changes.blockHeight ?? store.getState().blockHeight,
    });
    const items = [...balances.items, ...summary.departedItems, ...recoveryItems, ...reserveItems];
    const breakdown = computeBalanceBreakdown({ items, channels, savings });
    const getClosingSat = (channel) =>
      items
        .filter((item) => item.channelId === channel.id && !isHeldBySavings(item, channel, savings))
        .reduce((sum, { amountSat }) => sum + amountSat, 0);

    setChangedState({
      ...changes,
      nodeId: summary.nodeId,
      balanceSat: sumBreakdown(breakdown),
      canSendSat: balances.canSendSat,
      inboundCapacitySat: balances.inboundCapacitySat,
      breakdown,
      feeReserve: {
        address: reserveAddress,
        shortfallSat: getAnchorReserveTopUpSat(balances.anchorReserveSat),
        isConfirming: reserveItems.length > 0,
      },
      channels: channels
        .filter(({ state }) => state !== 'closed')
        .map((channel) => ({
          ...channel,
          closingSat: channel.state === 'closing' ? getClosingSat(channel) : 0,
        })),
      transfersByTxid: { ...transfers, ...listTransfers(summary, reservePayments) },
      approvedPeers: summary.peers.filter(({ isApproved }) => isApproved),
      recovery: view,
    });
  }

  // Values are rebuilt on every change, so only those that differ may replace the stored ones.
  function setChangedState(values) {
    const state = store.getState();
    const entries = Object.entries(values).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(state[key]),
    );
    const activities = history.listActivities();
    if (entries.length === 0 && activities === state.activities) return;
    store.setState({ ...Object.fromEntries(entries), activities });
  }

  return {
    store,
    history,
    load,
    bindInstallation,
    recordNodeState,
    removeDepartedItems,
    publish,
    getSummary: () => summary,
    setReserveAddress(address) {
      reserveAddress = address;
      publish();
    },
    setRecovery(updatedRecovery) {
      recovery = updatedRecovery;
      publish();
    },
    /** Never rejects: a summary that could not be written is written with the next change. */
    saveSummary: () => summaryWrite.run().catch(() => {}),
    waitUntilSaved: summaryWrite.waitUntilIdle,
  };
}

function listTransfers({ channels, savingsTxids }, reservePayments) {
  const transfers = {};
  for (const { txidOrHash } of reservePayments) transfers[txidOrHash] = { direction: 'toSpending' };
  for (const txid of savingsTxids) transfers[txid] = { direction: 'toSavings' };
  for (const { isOutbound, capacitySat, fundingTxid, closingTxid } of channels) {
    if (isOutbound && fundingTxid)
      transfers[fundingTxid] = { direction: 'toSpending', capacitySat };
    if (closingTxid) transfers[closingTxid] = { direction: 'toSavings' };
  }
  return transfers;
}
