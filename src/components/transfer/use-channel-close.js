import { useStore } from 'zustand';

import { estimateForceCloseCostSat, getMaxCloseCostSat } from '../../core/lightning/close-costs.js';
import { getMaxClosingFeeSat } from '../../core/lightning/limits.js';
import { useRuntime, useServices } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { useRequirePin } from '../security/use-require-pin.js';
import { useShowStatus } from './use-show-status.js';

/**
 * Closing `channels`: the action, which asks for the PIN first, and `costSat`, which is null
 * without a fee estimate. It is a limit for a cooperative close, and an estimate for a forced one.
 */
export function useChannelClose({ channels, isForced }) {
  const showStatus = useShowStatus();
  const { chain, lightning } = useRuntime();
  const { haptics } = useServices();
  const requirePin = useRequirePin();
  const feeEstimate = useStore(chain.store, (state) => state.feeEstimate);

  const action = useAction(async () => {
    // The estimate can change during the PIN prompt, and the limit that was shown must hold.
    const maxFeeSat = isForced ? null : getMaxClosingFeeSat(feeEstimate);
    if (!(await requirePin({ title: isForced ? 'Force close' : 'Move to savings' }))) return;
    for (const { id } of channels)
      await lightning.closeChannel({ channelId: id, isForced, maxFeeSat });
    haptics.playSuccess();
    showStatus({ channelIds: channels.map(({ id }) => id).join() });
  });

  const getCostSat = isForced ? estimateForceCloseCostSat : getMaxCloseCostSat;
  const costSat =
    feeEstimate && channels.reduce((sum, channel) => sum + getCostSat(channel, feeEstimate), 0);
  return { ...action, costSat };
}
