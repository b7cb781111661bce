import * as ldk from 'lightningdevkit';

import { WalletError } from '../core/errors.js';
import { decodeBase64, encodeBase64 } from '../core/lightning/node/base64.js';
import { encodeChannelId } from './ldk-values.js';

/** A payment takes about five updates, and a monitor grows with every payment. */
export const MAX_STORED_UPDATE_COUNT = 100;

/** Stores each monitor as a snapshot plus the updates since, and compacts them into a new one. */
export function createMonitorStorage(storage) {
  const snapshots = storage.openTable('monitor');
  const updates = storage.openTable('update');
  const changedMonitors = new Set();
  let hasChanges = false;

  function listUpdateIds(channelId) {
    return updates.listIds().filter((id) => id.startsWith(channelId));
  }

  function loadMonitor(channelId, { entropySource, signerProvider, monitorServices }) {
    const result = ldk.UtilMethods.constructor_C2Tuple_ThirtyTwoBytesChannelMonitorZ_read(
      decodeBase64(snapshots.get(channelId)),
      entropySource,
      signerProvider,
    );
    if (!result.is_ok()) throw createCorruptionError(channelId);
    const monitor = result.res.get_b();
    // A monitor that lacks an update holds a revoked commitment, so any gap is fatal.
    for (let remaining = listUpdateIds(channelId).length; remaining > 0; remaining--) {
      const content = updates.get(`${channelId}:${monitor.get_latest_update_id() + 1n}`);
      const update = content && ldk.ChannelMonitorUpdate.constructor_read(decodeBase64(content));
      if (!update?.is_ok() || !monitor.update_monitor(update.res, ...monitorServices).is_ok()) {
        throw createCorruptionError(channelId);
      }
    }
    return monitor;
  }

  return {
    loadMonitors: (dependencies) => snapshots.listIds().map((id) => loadMonitor(id, dependencies)),
    /** Stores `update`, or the whole monitor at the end of the step when `update` is null. */
    saveMonitor(monitor, update) {
      hasChanges = true;
      const channelId = encodeChannelId(monitor.channel_id());
      if (update && listUpdateIds(channelId).length < MAX_STORED_UPDATE_COUNT) {
        updates.set(`${channelId}:${update.get_update_id()}`, encodeBase64(update.write()));
      } else {
        changedMonitors.add(monitor);
      }
    },
    /** Ends a step. Returns whether any monitor changed in it. */
    flush() {
      for (const monitor of changedMonitors) {
        const channelId = encodeChannelId(monitor.channel_id());
        snapshots.set(channelId, encodeBase64(monitor.write()));
        listUpdateIds(channelId).forEach(updates.delete);
      }
      changedMonitors.clear();
      const hadChanges = hasChanges;
      hasChanges = false;
      return hadChanges;
    },
  };
}

function createCorruptionError(channelId) {
  return new WalletError('STORAGE_CORRUPT', `the monitor of channel ${channelId} is unreadable`);
}
