import { bytesToHex } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { createEventCollector, encodeChannelId, encodeTxid } from './ldk-values.js';

/**
 * The channel monitors, behind LDK's `Watch`. It mirrors LDK's ChainMonitor with synchronous
 * persistence. The bindings of that class copy the whole monitor on every update, and give no
 * access to one monitor's balances or to its commitment.
 *
 * `onUpdated(monitor, update)` gets a null update when only the whole monitor can be stored.
 */
export function createMonitorSet({ broadcaster, feeEstimator, logger, onAdded, onUpdated }) {
  const monitors = new Map();
  const collector = createEventCollector();
  const services = [broadcaster, feeEstimator, logger];
  const { LDKChannelMonitorUpdateStatus_Completed, LDKChannelMonitorUpdateStatus_InProgress } =
    ldk.ChannelMonitorUpdateStatus;

  const watch = ldk.Watch.new_impl({
    watch_channel(fundingOutpoint, monitor) {
      const channelId = encodeChannelId(monitor.channel_id());
      // Two funding outpoints can give one channel id (LDK #5562), so the id is the key.
      if (monitors.has(channelId)) {
        return ldk.Result_ChannelMonitorUpdateStatusNoneZ.constructor_err();
      }
      monitors.set(channelId, monitor);
      onAdded(monitor);
      return ldk.Result_ChannelMonitorUpdateStatusNoneZ.constructor_ok(
        LDKChannelMonitorUpdateStatus_Completed,
      );
    },
    update_channel(fundingOutpoint, update) {
      const channelId = ldk.ChannelId.constructor_v1_from_funding_outpoint(fundingOutpoint);
      const monitor = monitors.get(encodeChannelId(channelId));
      const isApplied = monitor.update_monitor(update, ...services).is_ok();
      onUpdated(monitor, isApplied ? update : null);
      // A monitor refuses an update once its channel is closing on-chain. "In progress" keeps
      // the manager from acting on that update, such as by revoking the broadcast commitment.
      return isApplied
        ? LDKChannelMonitorUpdateStatus_Completed
        : LDKChannelMonitorUpdateStatus_InProgress;
    },
    release_pending_monitor_events: () => [...monitors.values()].flatMap(takeMonitorEvents),
  });

  function takeMonitorEvents(monitor) {
    const events = monitor.get_and_clear_pending_monitor_events();
    if (events.length === 0) return [];
    onUpdated(monitor, null);
    return ldk.FourTuple_OutPointChannelIdCVec_MonitorEventZPublicKeyZ.constructor_new(
      monitor.get_funding_txo().get_a(),
      monitor.channel_id(),
      events,
      monitor.get_counterparty_node_id(),
    );
  }

  /** Applies `change` to each monitor that can still gain or lose funds. */
  function changeActiveMonitors(change) {
    for (const monitor of [...monitors.values()].filter(isMonitorActive)) {
      change(monitor);
      onUpdated(monitor, null);
    }
  }

  return {
    watch,
    get: (channelId) => monitors.get(channelId) ?? null,
    list: () => [...monitors.values()],
    listOthers: (channelIds) =>
      [...monitors].filter(([id]) => !channelIds.includes(id)).map(([, monitor]) => monitor),
    /** Adds a stored monitor, which is already persistent. */
    restore(monitor) {
      monitors.set(encodeChannelId(monitor.channel_id()), monitor);
    },
    /** The pending `SpendableOutputs` and `BumpTransaction` events. */
    takeEvents() {
      return [...monitors.values()].flatMap((monitor) => {
        monitor.process_pending_events(collector.handler, logger);
        const events = collector.takeEvents();
        if (events.length > 0) onUpdated(monitor, null);
        return events;
      });
    },
    unconfirmTransaction(txid) {
      changeActiveMonitors((monitor) => monitor.transaction_unconfirmed(txid, ...services));
    },
    confirmTransactions(header, transactions, height) {
      changeActiveMonitors((monitor) =>
        monitor.transactions_confirmed(header, transactions, height, ...services),
      );
    },
    updateBestBlock(header, height) {
      changeActiveMonitors((monitor) => monitor.best_block_updated(header, height, ...services));
    },
    rebroadcastClaims() {
      for (const monitor of [...monitors.values()].filter(isMonitorActive)) {
        monitor.rebroadcast_pending_claims(...services);
      }
    },
    broadcastCommitment(monitor) {
      monitor.broadcast_latest_holder_commitment_txn(...services);
      onUpdated(monitor, null);
    },
  };
}

/**
 * Whether the monitor has a balance, or a transaction that a reorganization can undo. A pending
 * claim does not count: LDK keeps one forever for an HTLC that the peer claimed before it expired.
 */
export function isMonitorActive(monitor) {
  return monitor.get_claimable_balances().length > 0 || monitor.get_relevant_txids().length > 0;
}

/** The outputs whose spends the monitor must see: { txid, vout, script }. */
export function listWatchedOutputs(monitor) {
  return monitor.get_outputs_to_watch().flatMap((entry) =>
    entry.get_b().map((output) => ({
      txid: encodeTxid(entry.get_a()),
      vout: output.get_a(),
      script: bytesToHex(output.get_b()),
    })),
  );
}

export function getFundingScript(monitor) {
  return bytesToHex(monitor.get_funding_txo().get_b());
}
