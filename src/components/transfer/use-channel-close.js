import { useStore } from 'zustand';

import { estimateCloseFeeSat } from '../../core/lightning/transfer-quote.js';
import { useRuntime, useServices } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { useAction } from '../../providers/use-action.js';
import { useRequirePin } from '../security/use-require-pin.js';
import { useShowStatus } from './use-show-status.js';

/** Closing `channels`: the action, which asks for the PIN first, and its fee in words. */
export function useChannelClose({ channels, isForced }) {
  const showStatus = useShowStatus();
  const { chain, lightning } = useRuntime();
  const { haptics } = useServices();
  const { formatSats } = useFormat();
  const requirePin = useRequirePin();
  const feeRateSatVb = useStore(chain.store, ({ feeEstimate }) => feeEstimate?.hourSatVb);

  const action = useAction(async () => {
    if (!(await requirePin({ title: isForced ? 'Force close' : 'Move to savings' }))) return;
    for (const { id } of channels) await lightning.closeChannel({ channelId: id, isForced });
    haptics.playSuccess();
    showStatus({ channelIds: channels.map(({ id }) => id).join() });
  });

  function describeFee() {
    // The side that opened a channel pays for its cooperative close.
    const paidCount = channels.filter(({ isOutbound }) => isOutbound || isForced).length;
    if (paidCount === 0) return channels.length > 0 ? 'Paid by the peer' : '—';
    if (!feeRateSatVb) return '—';
    return `about ${formatSats(paidCount * estimateCloseFeeSat({ feeRateSatVb, isForced }))}`;
  }

  return { ...action, feeText: describeFee() };
}
